"""Correction of depletion by a soil sensor that calibrates itself against the balance."""

import math
from datetime import date
from typing import NamedTuple

from neerbhoomi.agronomy.soils import MM_PER_M, Soil

# Daily readings repeat each other's error, so each counts for less than a sparse one.
GAIN_PER_DAY = 0.1
MAX_GAIN = 0.5
# Fields of one soil type differ by about 0.1 m³/m³ in field capacity, but none is full at the
# type's wilting point. This is the lowest field capacity, as a fraction of the way up from there.
MIN_CAPACITY_FRACTION = 0.3
# A reading levels off once the roots can draw no more, however dry the crop is. So it shows that
# water is left only near field capacity (in m³/m³, half of the available water of sand), or within
# this fraction of the range over which this sensor has already seen the soil dry.
MAX_TRUSTED_DRAWDOWN = 0.035
MAX_TRUSTED_RANGE_FRACTION = 0.7
# Evaporation and the densest roots dry the soil at the sensor up to this many times as much as the
# whole root zone. MAX_GAIN allows for that in a sparse reading, but frequent ones add up.
MAX_TOPSOIL_DRYING_RATIO = 2


class SensorObservation(NamedTuple):
    date: date
    # In m³/m³.
    water_content: float
    # The depletion of the sensor's zone as a multiple of the field's.
    zone_factor: float = 1
    is_after_wetting: bool = False


class SensorCalibration(NamedTuple):
    """Water contents are in m³/m³."""

    # What this sensor would read at field capacity.
    full_water_content: float
    reading_count: int
    last_date: date
    lowest_water_content: float
    # The highest reading just after heavy rain or a watering, once there has been one.
    wetted_water_content: float | None


def compute_min_field_capacity(soil: Soil) -> float:
    return soil.wilting_point + MIN_CAPACITY_FRACTION * (soil.field_capacity - soil.wilting_point)


def update_calibration(
    calibration: SensorCalibration | None,
    reading: SensorObservation,
    implied_full_content: float,
    soil: Soil,
) -> SensorCalibration:
    """Add implied_full_content to the running mean, which stays within what soil allows.

    A reading of freshly wetted soil lowers that limit. Otherwise a wrong soil type would keep a
    full field due for ever.
    """
    previous = calibration or SensorCalibration(0, 0, reading.date, reading.water_content, None)
    full_content, count, _, lowest_content, wetted_content = previous
    if reading.is_after_wetting:
        wetted_content = max(wetted_content or 0, reading.water_content)
    min_full_content = min(compute_min_field_capacity(soil), wetted_content or 1)
    full_content += (max(min_full_content, implied_full_content) - full_content) / (count + 1)
    lowest_content = min(lowest_content, reading.water_content)
    return SensorCalibration(full_content, count + 1, reading.date, lowest_content, wetted_content)


def shows_remaining_water(drawdown: float, calibration: SensorCalibration) -> bool:
    observed_range = calibration.full_water_content - calibration.lowest_water_content
    return drawdown <= max(MAX_TRUSTED_DRAWDOWN, MAX_TRUSTED_RANGE_FRACTION * observed_range)


def fuse_reading(
    depletion_mm: float,
    root_depth_m: float,
    soil: Soil,
    reading: SensorObservation,
    calibration: SensorCalibration | None,
) -> tuple[float, SensorCalibration]:
    """Return depletion_mm moved towards the sensor's estimate, and the updated calibration."""
    mm_per_water_content = MM_PER_M * root_depth_m / reading.zone_factor
    implied_full_content = reading.water_content + depletion_mm / mm_per_water_content
    updated = update_calibration(calibration, reading, implied_full_content, soil)
    drawdown = max(0.0, updated.full_water_content - reading.water_content)
    sensor_mm = drawdown * mm_per_water_content
    day_count = (reading.date - calibration.last_date).days if calibration else math.inf
    gain = min(MAX_GAIN, GAIN_PER_DAY * day_count)
    if sensor_mm < depletion_mm and not shows_remaining_water(drawdown, updated):
        sensor_mm = depletion_mm
    elif sensor_mm > depletion_mm and gain < MAX_GAIN:
        sensor_mm = max(depletion_mm, sensor_mm / MAX_TOPSOIL_DRYING_RATIO)
    return depletion_mm + gain * (sensor_mm - depletion_mm), updated
