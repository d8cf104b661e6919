"""The inputs of the balance: tables and weather, joined with what satellite and sensor saw."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple

from neerbhoomi.agronomy.canopy import CanopyObservation, apply_kc_offset, compute_kc_offsets
from neerbhoomi.agronomy.growth import CropCalendar
from neerbhoomi.agronomy.sensor_fusion import SensorObservation
from neerbhoomi.agronomy.soil_feel import SoilCheckObservation
from neerbhoomi.agronomy.water_balance import DayInput

# A reading on a wetter day is not used, since it may have been taken before the water arrived.
# A day of drip stays below this.
WET_DAY_MM = 10
# This much reaches a sensor one hand deep, which then stays near field capacity for two days.
SENSOR_WETTING_MM = 25
WETTED_DAY_COUNT = 2


class WaterDay(NamedTuple):
    date: date
    et0_mm: float
    rain_mm: float = 0
    irrigation_mm: float = 0
    is_refilled: bool = False
    is_drained: bool = False
    gust_km_h: float = 0


@dataclass(frozen=True)
class Observations:
    # In date order.
    canopy: Sequence[CanopyObservation] = ()
    moisture_pct_by_date: Mapping[date, float] = field(default_factory=dict)
    sensor_zone_factor: float = 1
    soil_check_by_date: Mapping[date, SoilCheckObservation] = field(default_factory=dict)


def find_sensor_observation(
    day: WaterDay, observations: Observations, wetting_date: date
) -> SensorObservation | None:
    moisture_pct = observations.moisture_pct_by_date.get(day.date)
    if moisture_pct is None or day.irrigation_mm + day.rain_mm > WET_DAY_MM:
        return None
    is_after_wetting = (day.date - wetting_date).days <= WETTED_DAY_COUNT
    return SensorObservation(
        day.date, moisture_pct / 100, observations.sensor_zone_factor, is_after_wetting
    )


def list_day_inputs(
    calendar: CropCalendar, days: Iterable[WaterDay], observations: Observations
) -> list[DayInput]:
    kc_offsets = compute_kc_offsets(calendar, observations.canopy)
    inputs, wetting_date = [], date.min
    for day in days:
        if day.irrigation_mm + day.rain_mm >= SENSOR_WETTING_MM:
            wetting_date = day.date
        crop_day = calendar.get_crop_day(day.date)
        kc_offset = kc_offsets.get(day.date)
        inputs.append(
            DayInput(
                date=day.date,
                stage=crop_day.stage,
                kc=apply_kc_offset(crop_day.kc, kc_offset) if kc_offset else crop_day.kc,
                root_depth_m=crop_day.root_depth_m,
                et0_mm=day.et0_mm,
                rain_mm=day.rain_mm,
                irrigation_mm=day.irrigation_mm,
                is_refilled=day.is_refilled,
                is_drained=day.is_drained,
                gust_km_h=day.gust_km_h,
                sensor=find_sensor_observation(day, observations, wetting_date),
                soil_check=observations.soil_check_by_date.get(day.date),
            )
        )
    return inputs
