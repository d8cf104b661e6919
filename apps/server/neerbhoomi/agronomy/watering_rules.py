"""When one day of the balance makes a watering due, and how deep a whole watering is."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from functools import cached_property
from typing import NamedTuple

from neerbhoomi.agronomy.balance_equations import compute_stress_coefficient
from neerbhoomi.agronomy.growth import (
    EARLY_STAGES,
    CropCalendar,
    GrowthStage,
    interpolate_value,
)
from neerbhoomi.agronomy.kinds import IrrigationType, PaddyMethod
from neerbhoomi.agronomy.named_stages import NamedStage, compute_critical_dates, find_stage_start
from neerbhoomi.agronomy.water_balance import PADDY_REFILL_LEVEL_MM, BalanceDay, RootZone

# Fractions of TAW at which a watering is due. Without the early limit, the worst season in AquaCrop
# yields 87 %: a canopy that is held back in its growth does not recover.
MAX_EARLY_FRACTION = 0.5
DROUGHT_TOLERANT_FRACTION = 0.75
HARVEST_FRACTION = 0.8
# A soil that holds less than the shallowest watering is watered at this fraction.
MAX_FRACTION = 0.8
# Around a critical stage the trigger keeps a margin for the error of the balance.
CRITICAL_STAGE_FACTOR = 0.85
CRITICAL_STAGE_MARGIN_DAYS = 7
# The margin fades more slowly than the soil dries, so that a due watering stays due.
CRITICAL_STAGE_FADE_DAYS = 14
# Wheat's crown roots form in the topsoil, which dries long before the root zone is due.
CROWN_ROOT_TRIGGER_MM = 15
CROWN_ROOT_LEAD = timedelta(days=7)
CROWN_ROOT_PERIOD = timedelta(days=21)
ESTABLISHMENT_LEAD = timedelta(days=2)
ESTABLISHMENT_PERIOD = timedelta(days=4)
# IRRI's safe limit is a water table 15 cm below the surface, of which a tenth is drained water.
ALTERNATE_DRYING_LEVEL_MM = -15
# Water stays standing for this long after transplanting, against weeds.
MIN_ALTERNATE_DRYING_AGE_DAYS = 14
PUDDLING_LEAD_DAYS = 2
PUDDLING_MM = 130
# A seedbed with less than this depletion is moist enough to sow into.
PRE_SOWING_TRIGGER_FRACTION = 0.4
# A watering before this fraction of the trigger would add too many waterings to the season.
EARLY_START_FRACTION = 0.6
# A paddy with no more than this standing has room for most of a refill.
EARLY_START_LEVEL_MM = 15
# How much more or less yield a dry day costs than at an ordinary stage. Assumed, not measured.
CRITICAL_YIELD_FACTOR = 2.0
TOLERANT_YIELD_FACTOR = 0.5
# A field that loses its turn waits about this long for the next one.
TYPICAL_DELAY_DAYS = 3
# A watering that is due before the root zone is dry, as for crown roots, still has a cost.
MIN_DELAY_STRESS = 0.1


class WateringPurpose(StrEnum):
    REFILL = "refill"
    PRE_SOWING = "pre_sowing"
    PUDDLING = "puddling"
    ESTABLISHMENT = "establishment"
    CROWN_ROOT = "crown_root"


class DepthLimits(NamedTuple):
    """Net depths of one watering. It is due at max_trigger_mm even if the soil holds more."""

    min_mm: float
    max_mm: float
    max_trigger_mm: float = float("inf")


DEPTH_LIMITS = {
    # A shallower flood does not reach the end of the plot.
    IrrigationType.FLOOD: DepthLimits(min_mm=30, max_mm=75),
    IrrigationType.SPRINKLER: DepthLimits(min_mm=10, max_mm=40, max_trigger_mm=40),
    IrrigationType.MANUAL: DepthLimits(min_mm=10, max_mm=40, max_trigger_mm=40),
    IrrigationType.DRIP: DepthLimits(min_mm=0, max_mm=20, max_trigger_mm=8),
    IrrigationType.RAINFED: DepthLimits(min_mm=0, max_mm=50),
}


class TopsoilWatering(NamedTuple):
    """Due from start_date to end_date, unless the topsoil was wetted from earliest_date on."""

    purpose: WateringPurpose
    earliest_date: date
    start_date: date
    end_date: date
    trigger_mm: float = 0


def list_topsoil_waterings(calendar: CropCalendar) -> list[TopsoilWatering]:
    planting_date = calendar.sowing_date
    waterings = [
        TopsoilWatering(
            purpose=WateringPurpose.ESTABLISHMENT,
            earliest_date=max(planting_date, day - ESTABLISHMENT_LEAD),
            start_date=day,
            end_date=day + ESTABLISHMENT_PERIOD,
        )
        for day in (planting_date + timedelta(days=age) for age in calendar.crop.establishment_days)
    ]
    if day := find_stage_start(calendar, NamedStage.CROWN_ROOT):
        waterings.append(
            TopsoilWatering(
                purpose=WateringPurpose.CROWN_ROOT,
                earliest_date=day - CROWN_ROOT_LEAD,
                start_date=day,
                end_date=day + CROWN_ROOT_PERIOD,
                trigger_mm=CROWN_ROOT_TRIGGER_MM,
            )
        )
    return waterings


@dataclass(frozen=True)
class WateringRules:
    calendar: CropCalendar
    root_zone: RootZone
    irrigation_type: IrrigationType
    paddy_method: PaddyMethod = PaddyMethod.FLOODED

    @cached_property
    def limits(self) -> DepthLimits:
        return DEPTH_LIMITS[
            IrrigationType.FLOOD if self.root_zone.is_ponded else self.irrigation_type
        ]

    @cached_property
    def _topsoil_waterings(self) -> list[TopsoilWatering]:
        return list_topsoil_waterings(self.calendar)

    @cached_property
    def _critical_dates(self) -> dict[str, date]:
        return compute_critical_dates(self.calendar)

    @cached_property
    def _critical_factor_by_date(self) -> dict[date, float]:
        """Filled on demand, since a plan asks about each of its few dates many times."""
        return {}

    def compute_allowed_fraction(self, day: BalanceDay) -> float:
        """Return the fraction of TAW that the crop can use up on day without a loss of yield."""
        crop = self.calendar.crop
        fraction = (
            DROUGHT_TOLERANT_FRACTION if crop.is_drought_tolerant else crop.depletion_fraction
        )
        if crop.ripens_dry and day.inputs.stage is GrowthStage.LATE:
            late_days = self.calendar.duration_days * crop.stage_days[-1] / sum(crop.stage_days)
            remaining_fraction = self._count_days_to_harvest(day) / late_days
            fraction = interpolate_value(HARVEST_FRACTION, fraction, remaining_fraction)
        fraction *= self._get_critical_factor(day.date)
        # A mild stress is accepted only to save a watering, which a rainfed field does not get.
        if self.irrigation_type is IrrigationType.RAINFED:
            return min(fraction, self.root_zone.depletion_fraction)
        return fraction

    def compute_refill_trigger(self, day: BalanceDay) -> float:
        """Return the depletion in mm at which the root zone is refilled."""
        fraction = self.compute_allowed_fraction(day)
        if day.inputs.stage in EARLY_STAGES and not self.calendar.crop.is_drought_tolerant:
            fraction = min(fraction, MAX_EARLY_FRACTION)
        trigger_mm = min(fraction * day.taw_mm, self.limits.max_trigger_mm)
        return max(trigger_mm, min(self.limits.min_mm, MAX_FRACTION * day.taw_mm))

    def compute_trigger(self, day: BalanceDay) -> float:
        """Return the depletion in mm at which a watering is due."""
        trigger_mm = self.compute_refill_trigger(day)
        topsoil_watering = self._find_topsoil_watering(day)
        return min(trigger_mm, topsoil_watering.trigger_mm) if topsoil_watering else trigger_mm

    def is_due(self, day: BalanceDay) -> bool:
        if day.inputs.stage is GrowthStage.NOT_SOWN:
            return not self.calendar.has_ended_by(day.date) and self._needs_preparation(day)
        if day.water_level_mm is not None:
            return day.water_level_mm <= self._get_lowest_level(day)
        return day.depletion_mm >= self.compute_trigger(day) and not self._is_rooting(day)

    def is_nearly_due(self, day: BalanceDay) -> bool:
        if day.water_level_mm is not None:
            return day.water_level_mm <= self._get_lowest_level(day) + EARLY_START_LEVEL_MM
        early_trigger_mm = EARLY_START_FRACTION * self.compute_trigger(day)
        return day.depletion_mm >= early_trigger_mm and not self._is_rooting(day)

    def estimate_delay_loss(self, day: BalanceDay) -> float:
        """Return the relative daily loss of yield if a watering waits: Ky (1 - Ks)."""
        deficit_mm = day.depletion_mm if day.water_level_mm is None else -day.water_level_mm
        deficit_mm += TYPICAL_DELAY_DAYS * day.inputs.kc * day.inputs.et0_mm
        stress = 1 - compute_stress_coefficient(deficit_mm, day.taw_mm, day.raw_mm)
        yield_factor = 1.0
        if self._get_critical_factor(day.date) < 1 or self._find_topsoil_watering(day):
            yield_factor = CRITICAL_YIELD_FACTOR
        elif self.calendar.crop.is_drought_tolerant or day.inputs.stage is GrowthStage.LATE:
            yield_factor = TOLERANT_YIELD_FACTOR
        return yield_factor * max(MIN_DELAY_STRESS, stress)

    def get_purpose(self, day: BalanceDay) -> WateringPurpose:
        if day.inputs.stage is GrowthStage.NOT_SOWN:
            is_ponded = self.root_zone.is_ponded
            return WateringPurpose.PUDDLING if is_ponded else WateringPurpose.PRE_SOWING
        topsoil_watering = self._find_topsoil_watering(day)
        return topsoil_watering.purpose if topsoil_watering else WateringPurpose.REFILL

    def compute_full_depth(self, day: BalanceDay) -> float:
        """Return the net depth in mm of a watering that starts on day."""
        if day.inputs.stage is GrowthStage.NOT_SOWN:
            if self.root_zone.is_ponded:
                return PUDDLING_MM
            depth_mm = day.depletion_mm + day.subsoil_depletion_mm
        elif day.water_level_mm is not None:
            depth_mm = PADDY_REFILL_LEVEL_MM - day.water_level_mm
        else:
            depth_mm = self._compute_useful_depth(day)
        return min(self.limits.max_mm, max(self.get_min_depth(day), depth_mm))

    def get_min_depth(self, day: BalanceDay) -> float:
        """Return the net depth in mm that spreads over the field. On standing water, any does."""
        return 0 if day.standing_water_mm else self.limits.min_mm

    def _count_days_since_sowing(self, day: BalanceDay) -> int:
        return (day.date - self.calendar.sowing_date).days

    def _count_days_to_harvest(self, day: BalanceDay) -> int:
        return self.calendar.duration_days - self._count_days_since_sowing(day)

    def _get_critical_factor(self, day: date) -> float:
        if day not in self._critical_factor_by_date:
            self._critical_factor_by_date[day] = self._compute_critical_factor(day)
        return self._critical_factor_by_date[day]

    def _compute_critical_factor(self, day: date) -> float:
        ages = ((day - stage_date).days for stage_date in self._critical_dates.values())
        age_days = min((age for age in ages if age >= -CRITICAL_STAGE_MARGIN_DAYS), default=None)
        if age_days is None:
            return 1
        faded_fraction = max(0, age_days - CRITICAL_STAGE_MARGIN_DAYS) / CRITICAL_STAGE_FADE_DAYS
        return interpolate_value(CRITICAL_STAGE_FACTOR, 1, faded_fraction)

    def _find_topsoil_watering(self, day: BalanceDay) -> TopsoilWatering | None:
        if self.irrigation_type is IrrigationType.RAINFED:
            return None
        for watering in self._topsoil_waterings:
            is_wetted = (day.last_wetting_date or date.min) >= watering.earliest_date
            if watering.start_date <= day.date <= watering.end_date and not is_wetted:
                return watering
        return None

    def _is_rooting(self, day: BalanceDay) -> bool:
        """Return whether a flood is held back. Early depletion is mostly surface evaporation."""
        is_young = self._count_days_since_sowing(day) < self.calendar.crop.first_watering_day
        return is_young and self.irrigation_type is IrrigationType.FLOOD

    def _needs_preparation(self, day: BalanceDay) -> bool:
        """Return whether a dry field must be watered now to be ready on its sowing date."""
        remaining_days = -self._count_days_since_sowing(day)
        if day.water_level_mm is not None:
            return remaining_days <= PUDDLING_LEAD_DAYS and day.water_level_mm <= 0
        crop = self.calendar.crop
        is_watered_after_planting = (
            crop.establishment_days
            or crop.is_perennial
            or self.irrigation_type is IrrigationType.DRIP
        )
        return (
            not is_watered_after_planting
            and remaining_days <= self.root_zone.soil.draining_days
            and day.depletion_mm >= PRE_SOWING_TRIGGER_FRACTION * day.taw_mm
        )

    def _get_lowest_level(self, day: BalanceDay) -> float:
        """Return the water level in mm at which a paddy is refilled."""
        can_dry = (
            self.paddy_method is PaddyMethod.ALTERNATE
            and self._count_days_since_sowing(day) >= MIN_ALTERNATE_DRYING_AGE_DAYS
            and abs((day.date - self._critical_dates[NamedStage.FLOWERING]).days)
            > CRITICAL_STAGE_MARGIN_DAYS
        )
        return ALTERNATE_DRYING_LEVEL_MM if can_dry else 0

    def _compute_useful_depth(self, day: BalanceDay) -> float:
        """Return the depletion, or less if that takes a ripening crop to its harvest."""
        crop = self.calendar.crop
        if day.inputs.stage is not GrowthStage.LATE or crop.is_picked_green or crop.is_perennial:
            return day.depletion_mm
        # Today's Kc is above that of the later days, which leaves a margin for warmer weather.
        remaining_use_mm = self._count_days_to_harvest(day) * day.inputs.kc * day.inputs.et0_mm
        return day.depletion_mm - max(0, self.compute_trigger(day) - remaining_use_mm)
