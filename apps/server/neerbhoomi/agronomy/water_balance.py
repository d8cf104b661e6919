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

# The water that the topsoil can lose, and the depletion up to which it counts as wetted through.
TOPSOIL_CAPACITY_MM = 15
MAX_WETTED_TOPSOIL_DEPLETION_MM = 5
# The previous crop leaves the soil about this dry, as a fraction of TAW.
FALLOW_DEPLETION_FRACTION = 0.6
PADDY_REFILL_LEVEL_MM = 50.0
PADDY_MAX_LEVEL_MM = 100.0


@dataclass(frozen=True)
class RootZone:
    soil: Soil
    depletion_fraction: float
    # Bunded paddy, which keeps water standing.
    is_ponded: bool = False
    max_root_depth_m: float = 0
    # Otherwise the field is taken to have been watered for its sowing.
    is_rainfed: bool = False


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
    # The farmer saw no standing water before any watering of the day.
    is_drained: bool = False
    gust_km_h: float = 0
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
    topsoil_depletion_mm: float
    # The latest day that wetted the topsoil through.
    last_wetting_date: date | None
    # Of the soil that the roots have yet to reach.
    subsoil_depletion_mm: float

    @property
    def date(self) -> date:
        return self.inputs.date

    @property
    def water_left_pct(self) -> float:
        return 100 * (1 - self.depletion_mm / self.taw_mm)

    @property
    def standing_water_mm(self) -> float | None:
        return None if self.water_level_mm is None else max(0, self.water_level_mm)


class SoilWater(NamedTuple):
    """The state before a day, at that day's root depth."""

    depletion_mm: float
    subsoil_depletion_mm: float
    water_level_mm: float


def compute_first_soil_water(day: DayInput, root_zone: RootZone) -> SoilWater:
    """Return a dry soil for a fallow field, and a full one under a crop."""
    if day.stage is not GrowthStage.NOT_SOWN:
        # A watering on the first day is a part of the paddy's first fill.
        return SoilWater(0, 0, water_level_mm=max(0, PADDY_REFILL_LEVEL_MM - day.irrigation_mm))
    depletion_mm_per_m = FALLOW_DEPLETION_FRACTION * root_zone.soil.compute_total_available_water(1)
    depletion_mm = depletion_mm_per_m * day.root_depth_m
    subsoil_depth_m = max(0, root_zone.max_root_depth_m - day.root_depth_m)
    return SoilWater(depletion_mm, depletion_mm_per_m * subsoil_depth_m, -depletion_mm)


def extend_root_zone(previous: BalanceDay, day: DayInput, root_zone: RootZone) -> SoilWater:
    """Return previous's soil water after the roots have grown into a part of a dry subsoil."""
    reached_mm = 0.0
    growth_m = day.root_depth_m - previous.inputs.root_depth_m
    if previous.subsoil_depletion_mm and growth_m > 0:
        subsoil_depth_m = root_zone.max_root_depth_m - previous.inputs.root_depth_m
        reached_mm = previous.subsoil_depletion_mm * growth_m / max(growth_m, subsoil_depth_m)
    return SoilWater(
        previous.depletion_mm + reached_mm,
        previous.subsoil_depletion_mm - reached_mm,
        previous.water_level_mm or 0,
    )


def is_moist_sowing(previous: BalanceDay, day: DayInput, root_zone: RootZone) -> bool:
    """Return whether day restarts the balance: a farmer who has water sows into a full soil."""
    was_fallow = previous.inputs.stage is GrowthStage.NOT_SOWN
    return was_fallow and day.stage is not GrowthStage.NOT_SOWN and not root_zone.is_rainfed


def compute_water_level(level_mm: float, day: DayInput, etc_mm: float, soil: Soil) -> float:
    """Return a paddy's water level after day. Bunds hold all of the rain until they overflow."""
    level_mm += day.rain_mm
    level_mm = (min(0, level_mm) if day.is_drained else level_mm) - etc_mm
    if day.is_refilled:
        return min(PADDY_MAX_LEVEL_MM, max(PADDY_REFILL_LEVEL_MM, level_mm))
    level_mm += day.irrigation_mm
    if level_mm > 0:
        level_mm = max(0.0, level_mm - soil.percolation_mm)
    return min(PADDY_MAX_LEVEL_MM, level_mm)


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


def advance_topsoil(
    previous: BalanceDay | None, day: DayInput, inflow_mm: float, etc_mm: float
) -> tuple[float, date | None]:
    """Return the topsoil's depletion in mm after day, and the last date that wetted it through."""
    depletion_mm = previous.topsoil_depletion_mm + etc_mm if previous else TOPSOIL_CAPACITY_MM
    depletion_mm = (
        0 if day.is_refilled else max(0, min(depletion_mm, TOPSOIL_CAPACITY_MM) - inflow_mm)
    )
    if inflow_mm and depletion_mm <= MAX_WETTED_TOPSOIL_DEPLETION_MM:
        return depletion_mm, day.date
    return depletion_mm, previous.last_wetting_date if previous else None


def advance_balance(previous: BalanceDay | None, day: DayInput, root_zone: RootZone) -> BalanceDay:
    """Return the balance after day."""
    if previous is None or is_moist_sowing(previous, day, root_zone):
        initial = compute_first_soil_water(day, root_zone)
    else:
        initial = extend_root_zone(previous, day, root_zone)
    calibration = previous.calibration if previous else None
    taw_mm = root_zone.soil.compute_total_available_water(day.root_depth_m)
    raw_mm = compute_readily_available_water(taw_mm, root_zone.depletion_fraction)
    deficit_mm = -initial.water_level_mm if root_zone.is_ponded else initial.depletion_mm
    ks = compute_stress_coefficient(deficit_mm, taw_mm, raw_mm)
    etc_mm = compute_crop_evapotranspiration(day.et0_mm, day.kc, ks)
    effective_rain_mm = compute_effective_rain(day.rain_mm)
    inflow_mm = effective_rain_mm + day.irrigation_mm
    deep_percolation_mm = compute_deep_percolation(initial.depletion_mm, inflow_mm, etc_mm)
    topsoil_depletion_mm, last_wetting_date = advance_topsoil(previous, day, inflow_mm, etc_mm)
    depletion_mm = (
        0.0
        if day.is_refilled
        else compute_depletion(initial.depletion_mm, inflow_mm, etc_mm, taw_mm)
    )

    level_mm = None
    if root_zone.is_ponded:
        level_mm = compute_water_level(initial.water_level_mm, day, etc_mm, root_zone.soil)
    elif day.soil_check:
        # The farmer's hand outranks the sensor, which only calibrates itself against the result.
        depletion_mm = fuse_soil_check(
            depletion_mm, raw_mm, taw_mm if day.is_refilled else inflow_mm, day.soil_check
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
        deep_percolation_mm=deep_percolation_mm,
        depletion_mm=min(depletion_mm, taw_mm),
        taw_mm=taw_mm,
        raw_mm=raw_mm,
        water_level_mm=level_mm,
        calibration=calibration,
        topsoil_depletion_mm=topsoil_depletion_mm,
        last_wetting_date=last_wetting_date,
        subsoil_depletion_mm=max(0, initial.subsoil_depletion_mm - deep_percolation_mm),
    )


def compute_balance(
    days: Iterable[DayInput], root_zone: RootZone, previous: BalanceDay | None = None
) -> list[BalanceDay]:
    balance = []
    for day in days:
        previous = advance_balance(previous, day, root_zone)
        balance.append(previous)
    return balance
