"""When to water and how deep, given the balance so far and the forecast."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from functools import cached_property
from itertools import islice, takewhile
from typing import NamedTuple

from neerbhoomi.agronomy.growth import EARLY_STAGES, CropCalendar, GrowthStage
from neerbhoomi.agronomy.irrigation_system import MINUTES_PER_HOUR, IrrigationSystem
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.named_stages import NamedStage, find_stage_start
from neerbhoomi.agronomy.water_balance import (
    PADDY_REFILL_LEVEL_MM,
    BalanceDay,
    DayInput,
    RootZone,
    advance_balance,
    compute_balance,
)

MAX_RAIN_DEFERRAL_DAYS = 2
# Rain is worth waiting for when it replaces this share of the watering.
MIN_DEFERRING_RAIN_SHARE = 0.25
# A day's watering counts as done at this share of what one day allows.
FULL_DAY_SHARE = 0.8
# A run over several days ends once less than this share of the trigger is left.
RUN_END_FRACTION = 0.15
# A run continues after this many days without water, as after a power cut or a late log.
MAX_RUN_PAUSE_DAYS = 3
# Wheat's crown roots form in the topsoil, which dries long before the root zone is due. Water that
# came at most CROWN_ROOT_LEAD before that stage still serves it.
CROWN_ROOT_TRIGGER_MM = 15
CROWN_ROOT_LEAD = timedelta(days=7)
# A canal turn is skipped when the field has no room for this depth.
MIN_TURN_DEPTH_MM = 5


class Decision(StrEnum):
    WATER_TODAY = "water_today"
    NOT_YET = "not_yet"
    # A watering is logged for the day, and no more is due.
    WATERED = "watered"
    WAIT_FOR_RAIN = "wait_for_rain"
    WAIT_FOR_CANAL = "wait_for_canal"
    # Not due by a balance that had to assume a full soil.
    LAST_WATERING_UNKNOWN = "last_watering_unknown"
    SENSOR_WET = "sensor_wet"
    RAINFED = "rainfed"
    NOT_SOWN = "not_sown"
    # The last days before the harvest.
    DRYING = "drying"
    READY_TO_HARVEST = "ready_to_harvest"


OUT_OF_SEASON_DECISIONS = frozenset({Decision.NOT_SOWN, Decision.DRYING, Decision.READY_TO_HARVEST})


class DepthLimits(NamedTuple):
    """Net depths of one watering. It is due at due_mm even if the soil holds more."""

    min_mm: float
    due_mm: float
    max_mm: float


DEPTH_LIMITS = {
    IrrigationType.FLOOD: DepthLimits(40, 75, 75),
    IrrigationType.SPRINKLER: DepthLimits(15, 40, 40),
    IrrigationType.MANUAL: DepthLimits(15, 40, 40),
    IrrigationType.DRIP: DepthLimits(8, 8, 20),
    IrrigationType.RAINFED: DepthLimits(0, float("inf"), 50),
}


def find_partial_run_minutes(system: IrrigationSystem, root_zone: RootZone) -> int | None:
    """Return one day's power in minutes, if a full watering can take longer than that."""
    capacity_mm, power_hours = system.daily_capacity_mm, system.power_hours_per_day
    max_mm = DEPTH_LIMITS[system.irrigation_type].max_mm
    full_mm = PADDY_REFILL_LEVEL_MM if root_zone.is_ponded else max_mm
    if capacity_mm is None or power_hours is None or capacity_mm >= full_mm:
        return None
    return round(power_hours * MINUTES_PER_HOUR)


def add_water(day: BalanceDay, depth_mm: float) -> BalanceDay:
    level_mm = None if day.water_level_mm is None else day.water_level_mm + depth_mm
    return day._replace(depletion_mm=day.depletion_mm - depth_mm, water_level_mm=level_mm)


@dataclass(frozen=True)
class Scheduler:
    """In each method, history ends with the day to decide and forecast starts with that day.

    The two versions of that day differ in their rain: history has what has fallen so far.
    """

    calendar: CropCalendar
    root_zone: RootZone
    system: IrrigationSystem

    @property
    def limits(self) -> DepthLimits:
        return DEPTH_LIMITS[self.system.irrigation_type]

    @cached_property
    def _crown_root_date(self) -> date | None:
        return find_stage_start(self.calendar, NamedStage.CROWN_ROOT)

    def compute_trigger(self, day: BalanceDay) -> float:
        """Return the depletion in mm at which a watering is due."""
        trigger_mm = min(day.raw_mm, self.limits.due_mm)
        if self._has_dry_crown_roots(day):
            trigger_mm = min(trigger_mm, CROWN_ROOT_TRIGGER_MM)
        return min(trigger_mm, day.taw_mm / 2) if day.inputs.stage in EARLY_STAGES else trigger_mm

    def is_due(self, day: BalanceDay) -> bool:
        if day.water_level_mm is not None:
            return day.water_level_mm <= 0
        return day.depletion_mm >= self.compute_trigger(day)

    def count_due_days(self, history: Sequence[BalanceDay]) -> int:
        return sum(1 for _ in takewhile(self.is_due, reversed(history)))

    def compute_depth(self, day: BalanceDay) -> float:
        """Return the net depth in mm of a watering that starts on day."""
        if day.water_level_mm is not None:
            return PADDY_REFILL_LEVEL_MM - day.water_level_mm
        depth_mm = self._compute_useful_depth(day)
        if depth_mm < day.depletion_mm and self.is_due(day):
            # A shortened watering must still be deep enough to spread over the field.
            depth_mm = min(day.depletion_mm, max(depth_mm, self.limits.min_mm))
        return min(depth_mm, self.limits.max_mm - day.inputs.irrigation_mm)

    def compute_daily_depth(self, day: BalanceDay) -> float:
        """Return the part of compute_depth that day's remaining power can pump."""
        capacity_mm = self.system.daily_capacity_mm
        if capacity_mm is None:
            return self.compute_depth(day)
        return min(self.compute_depth(day), capacity_mm - day.inputs.irrigation_mm)

    def decide_day(self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]) -> Decision:
        day = history[-1]
        if day.inputs.stage is GrowthStage.NOT_SOWN:
            return Decision.NOT_SOWN
        if day.inputs.stage is GrowthStage.MATURE:
            return Decision.READY_TO_HARVEST
        if not self._is_in_season(day.inputs):
            return Decision.DRYING
        if self.system.irrigation_type is IrrigationType.RAINFED:
            return Decision.RAINFED
        if self._has_full_watering(day):
            return Decision.WATERED

        has_water = self.system.has_water_on(day.date.isoweekday())
        if self.is_due(day):
            if not has_water:
                return Decision.WAIT_FOR_CANAL
            is_deferred = self.find_deferring_rain(history, forecast) is not None
            return Decision.WAIT_FOR_RAIN if is_deferred else Decision.WATER_TODAY
        if day.inputs.irrigation_mm > 0:
            return Decision.WATERED
        if has_water and (
            self.is_run_open(history) or self._is_due_before_next_canal_day(history, forecast)
        ):
            return Decision.WATER_TODAY
        return Decision.NOT_YET

    def find_deferring_rain(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
    ) -> DayInput | None:
        """Return the day whose rain makes a due watering unnecessary, if it comes in time."""
        if self.system.canal_weekdays:
            # If the rain failed, the crop would have to wait for the next turn.
            return None
        max_day_count = MAX_RAIN_DEFERRAL_DAYS + 2
        day_count = max_day_count - self.count_due_days(history[-max_day_count:])
        missing_rain_mm = MIN_DEFERRING_RAIN_SHARE * self.compute_depth(history[-1])
        for day in self.project_unwatered(history, forecast[:day_count]):
            missing_rain_mm -= day.effective_rain_mm
            if missing_rain_mm <= 0 and not self.is_due(day):
                return day.inputs
        return None

    def project_unwatered(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
    ) -> list[BalanceDay]:
        """Return the balance over forecast if the farmer does nothing."""
        return compute_balance(forecast, self.root_zone, history[-2] if len(history) > 1 else None)

    def project_watered(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput], *, skips_first_day: bool
    ) -> list[BalanceDay]:
        """Return the balance over forecast if the farmer follows the advice."""
        days = list(history[:-1])
        for index, inputs in enumerate(forecast):
            previous = days[-1] if days else None
            days.append(advance_balance(previous, inputs, self.root_zone))
            if index == 0 and skips_first_day:
                continue
            if self.decide_day(days, forecast[index:]) is Decision.WATER_TODAY:
                depth_mm = inputs.irrigation_mm + self.compute_daily_depth(days[-1])
                watered = inputs._replace(irrigation_mm=depth_mm)
                days[-1] = advance_balance(previous, watered, self.root_zone)
        return days[len(history) - 1 :]

    def is_run_open(self, history: Sequence[BalanceDay]) -> bool:
        """Return whether the power ran out before a recent watering was complete."""
        if self.system.daily_capacity_mm is None or not self._has_remaining_need(history[-1]):
            return False
        pause_day_count = 0
        for day in takewhile(self._has_remaining_need, islice(reversed(history), 1, None)):
            applied_mm = day.inputs.irrigation_mm
            if applied_mm and (self._has_full_watering(day) or self._was_due(day)):
                return True
            pause_day_count = 0 if applied_mm else pause_day_count + 1
            if pause_day_count > MAX_RUN_PAUSE_DAYS:
                break
        return False

    def needs_further_day(self, day: BalanceDay) -> bool:
        """Return whether a run would continue after day's power has been used."""
        return self._has_remaining_need(add_water(day, self.compute_daily_depth(day)))

    def _was_due(self, day: BalanceDay) -> bool:
        return self.is_due(add_water(day, -day.inputs.irrigation_mm))

    def _has_dry_crown_roots(self, day: BalanceDay) -> bool:
        start_date = self._crown_root_date
        return (
            start_date is not None
            and day.last_wetting_date + CROWN_ROOT_LEAD < start_date <= day.date
        )

    def _compute_useful_depth(self, day: BalanceDay) -> float:
        """Return the depletion, or less if that takes a ripening crop to its harvest."""
        harvest_date = self.calendar.harvest_date
        is_ripening = (
            day.inputs.stage is GrowthStage.LATE and not self.calendar.crop.is_picked_green
        )
        if harvest_date is None or not is_ripening:
            return day.depletion_mm
        # Today's Kc is above that of the later days, which leaves a margin for warmer weather.
        remaining_use_mm = (harvest_date - day.date).days * day.inputs.kc * day.inputs.et0_mm
        return day.depletion_mm - max(0, self.compute_trigger(day) - remaining_use_mm)

    def _is_in_season(self, day: DayInput) -> bool:
        end_date = self.calendar.irrigation_end_date
        return end_date is None or day.date < end_date

    def _has_full_watering(self, day: BalanceDay) -> bool:
        limit_mm = min(self.limits.max_mm, self.system.daily_capacity_mm or self.limits.max_mm)
        return day.inputs.is_refilled or day.inputs.irrigation_mm >= FULL_DAY_SHARE * limit_mm

    def _has_remaining_need(self, day: BalanceDay) -> bool:
        if day.water_level_mm is not None:
            return day.water_level_mm < PADDY_REFILL_LEVEL_MM / 2
        return self._compute_useful_depth(day) > RUN_END_FRACTION * self.compute_trigger(day)

    def _is_due_before_next_canal_day(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
    ) -> bool:
        """Return whether a watering falls due before the next canal turn."""
        if not self.system.canal_weekdays or self.compute_depth(history[-1]) < MIN_TURN_DEPTH_MM:
            return False
        dry_days = takewhile(
            lambda day: not self.system.has_water_on(day.date.isoweekday()), forecast[1:]
        )
        days = [
            day if index <= MAX_RAIN_DEFERRAL_DAYS else day._replace(rain_mm=0)
            for index, day in enumerate([forecast[0], *dry_days])
            if self._is_in_season(day)
        ]
        return any(map(self.is_due, self.project_unwatered(history, days)))
