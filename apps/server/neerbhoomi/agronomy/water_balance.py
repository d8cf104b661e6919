"""The daily root-zone water balance of FAO-56, with a single crop coefficient."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from neerbhoomi.agronomy.balance_equations import (
    compute_crop_evapotranspiration,
    compute_deep_percolation,
    compute_depletion,
    compute_effective_rain,
    compute_readily_available_water,
    compute_stress_coefficient,
)
from neerbhoomi.agronomy.growth import EARLY_STAGES, GrowthStage
from neerbhoomi.agronomy.sensor_fusion import SensorCalibration, SensorObservation, fuse_reading
from neerbhoomi.agronomy.soil_feel import SoilCheckObservation, fuse_soil_check
from neerbhoomi.agronomy.soils import Soil

# One day's effective rain that wets the topsoil through.
MIN_SOAKING_RAIN_MM = 10
PADDY_REFILL_LEVEL_MM = 50.0
PADDY_MAX_LEVEL_MM = 100.0


@dataclass(frozen=True)
class RootZone:
    soil: Soil
    depletion_fraction: float
    # Bunded paddy, which keeps water standing.
    is_ponded: bool = False


class DayInput(NamedTuple):
    date: date
    stage: GrowthStage
    kc: float
    root_depth_m: float
    et0_mm: float
    rain_mm: float = 0
    irrigation_mm: float = 0
    # A watering of unknown depth, which is taken to have filled the soil.
    is_refilled: bool = False
    sensor: SensorObservation | None = None
    soil_check: SoilCheckObservation | None = None


class BalanceDay(NamedTuple):
    """Every term of one day. Depletion and water level are those at the end of the day."""

    inputs: DayInput
    ks: float
    etc_mm: float
    effective_rain_mm: float
    deep_percolation_mm: float
    depletion_mm: float
    taw_mm: float
    raw_mm: float
    # Ponded paddy only. A negative level is the depletion of the drained soil.
    water_level_mm: float | None
    calibration: SensorCalibration | None
    # The latest day that wetted the topsoil, or else the start of the balance.
    last_wetting_date: date

    @property
    def date(self) -> date:
        return self.inputs.date

    @property
    def water_left_pct(self) -> float:
        return 100 * (1 - self.depletion_mm / self.taw_mm)

    @property
    def standing_water_mm(self) -> float | None:
        return None if self.water_level_mm is None else max(0, self.water_level_mm)


def compute_water_level(
    previous: BalanceDay | None, day: DayInput, etc_mm: float, soil: Soil
) -> float:
    """Return a paddy's water level after day. Bunds hold all of the rain until they overflow."""
    level_mm = get_initial_level(previous, day) + day.rain_mm - etc_mm
    if day.is_refilled:
        return min(PADDY_MAX_LEVEL_MM, max(PADDY_REFILL_LEVEL_MM, level_mm))
    level_mm += day.irrigation_mm
    if level_mm > 0:
        level_mm = max(0.0, level_mm - soil.percolation_mm)
    return min(PADDY_MAX_LEVEL_MM, level_mm)


def get_initial_level(previous: BalanceDay | None, day: DayInput) -> float:
    """Return a paddy's level before day. A watering on the first day is part of the first fill."""
    if previous is None or previous.water_level_mm is None:
        return max(0.0, PADDY_REFILL_LEVEL_MM - day.irrigation_mm)
    return previous.water_level_mm


def apply_sensor_reading(
    depletion_mm: float, day: DayInput, soil: Soil, calibration: SensorCalibration | None
) -> tuple[float, SensorCalibration | None]:
    """Return depletion_mm corrected by day's reading, and the sensor's updated calibration."""
    if day.sensor is None:
        return depletion_mm, calibration
    fused_mm, calibration = fuse_reading(
        depletion_mm, day.root_depth_m, soil, day.sensor, calibration
    )
    # Young roots draw on the soil above the sensor, which dries before the sensor shows it.
    return max(depletion_mm, fused_mm) if day.stage in EARLY_STAGES else fused_mm, calibration


def find_last_wetting_date(previous: BalanceDay | None, day: DayInput) -> date:
    is_wetted = day.irrigation_mm > 0 or compute_effective_rain(day.rain_mm) >= MIN_SOAKING_RAIN_MM
    return day.date if is_wetted or previous is None else previous.last_wetting_date


def advance_balance(previous: BalanceDay | None, day: DayInput, root_zone: RootZone) -> BalanceDay:
    """Return the balance after day. Without previous the soil starts at field capacity."""
    initial_mm = previous.depletion_mm if previous else 0.0
    calibration = previous.calibration if previous else None
    taw_mm = root_zone.soil.compute_total_available_water(day.root_depth_m)
    raw_mm = compute_readily_available_water(taw_mm, root_zone.depletion_fraction)
    deficit_mm = -get_initial_level(previous, day) if root_zone.is_ponded else initial_mm
    ks = compute_stress_coefficient(deficit_mm, taw_mm, raw_mm)
    etc_mm = compute_crop_evapotranspiration(day.et0_mm, day.kc, ks)
    effective_rain_mm = compute_effective_rain(day.rain_mm)
    inflow_mm = effective_rain_mm + day.irrigation_mm
    is_full = day.is_refilled or day.stage is GrowthStage.NOT_SOWN
    depletion_mm = 0.0 if is_full else compute_depletion(initial_mm, inflow_mm, etc_mm, taw_mm)

    level_mm = None
    if root_zone.is_ponded:
        level_mm = compute_water_level(previous, day, etc_mm, root_zone.soil)
    elif day.soil_check:
        # The farmer's hand outranks the sensor, which only calibrates itself against the result.
        depletion_mm = fuse_soil_check(
            depletion_mm, raw_mm, taw_mm if is_full else inflow_mm, day.soil_check
        )
        _, calibration = apply_sensor_reading(depletion_mm, day, root_zone.soil, calibration)
    else:
        depletion_mm, calibration = apply_sensor_reading(
            depletion_mm, day, root_zone.soil, calibration
        )
    return BalanceDay(
        inputs=day,
        ks=ks,
        etc_mm=etc_mm,
        effective_rain_mm=effective_rain_mm,
        deep_percolation_mm=compute_deep_percolation(initial_mm, inflow_mm, etc_mm),
        depletion_mm=min(depletion_mm, taw_mm),
        taw_mm=taw_mm,
        raw_mm=raw_mm,
        water_level_mm=level_mm,
        calibration=calibration,
        last_wetting_date=find_last_wetting_date(previous, day),
    )


def compute_balance(
    days: Iterable[DayInput], root_zone: RootZone, previous: BalanceDay | None = None
) -> list[BalanceDay]:
    balance = []
    for day in days:
        previous = advance_balance(previous, day, root_zone)
        balance.append(previous)
    return balance
