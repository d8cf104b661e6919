"""Correction of depletion by a soil sensor that calibrates itself against the balance."""

from datetime import date
from typing import NamedTuple

from neerbhoomi.agronomy.soils import MM_PER_M

# Daily readings repeat each other's error, so each counts for less than a sparse one.
GAIN_PER_DAY = 0.1
MAX_GAIN = 0.5


class SensorObservation(NamedTuple):
    date: date
    # In m³/m³.
    water_content: float
    # The depletion of the sensor's zone as a multiple of the field's.
    zone_factor: float = 1


class SensorCalibration(NamedTuple):
    # What this sensor would read at field capacity, in m³/m³.
    full_water_content: float
    reading_count: int
    last_date: date


def fuse_reading(
    depletion_mm: float,
    root_depth_m: float,
    reading: SensorObservation,
    calibration: SensorCalibration | None,
) -> tuple[float, SensorCalibration]:
    """Return depletion_mm moved towards the sensor's estimate, and the updated calibration."""
    mm_per_water_content = MM_PER_M * root_depth_m / reading.zone_factor
    implied_full_content = reading.water_content + depletion_mm / mm_per_water_content
    if calibration is None:
        return depletion_mm, SensorCalibration(implied_full_content, 1, reading.date)

    reading_count = calibration.reading_count + 1
    full_content = calibration.full_water_content
    full_content += (implied_full_content - full_content) / reading_count
    sensor_depletion_mm = max(0.0, (full_content - reading.water_content) * mm_per_water_content)
    gain = min(MAX_GAIN, GAIN_PER_DAY * (reading.date - calibration.last_date).days)
    return (
        depletion_mm + gain * (sensor_depletion_mm - depletion_mm),
        SensorCalibration(full_content, reading_count, reading.date),
    )
