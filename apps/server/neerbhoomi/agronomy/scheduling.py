"""What to do on a day, given the balance so far, the forecast and the water supply."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from itertools import count, takewhile

from neerbhoomi.agronomy.drip import compute_daily_use, compute_routine_depth, is_daily_run_due
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.irrigation_system import IrrigationSystem
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.limited_water import WaterLimit, schedule_limited_waterings
from neerbhoomi.agronomy.lodging import has_lodging_risk
from neerbhoomi.agronomy.pump_schedule import PumpTurns
from neerbhoomi.agronomy.runs import COMPLETE_FRACTION, RunTracker
from neerbhoomi.agronomy.water_balance import (
    PADDY_REFILL_LEVEL_MM,
    BalanceDay,
    DayInput,
    advance_balance,
    compute_balance,
)
from neerbhoomi.agronomy.watering_rules import DEPTH_LIMITS, WateringPurpose, WateringRules

MAX_RAIN_DEFERRAL_DAYS = 2
# Rain is worth waiting for when it replaces this fraction of the watering.
MIN_DEFERRING_RAIN_FRACTION = 0.25
# However long a watering has been due, it waits a day for this much rain, which would otherwise
# fall on a full soil and waterlog the crop.
MIN_SOAKING_RAIN_MM = 50
# A canal turn is skipped when the field has no room for this depth.
MIN_TURN_DEPTH_MM = 10
# Limited water is used early at this point: in AquaCrop, maize on sand dies before its date.
WILTING_WATER_LEFT_PCT = 15


class Decision(StrEnum):
    WATER_TODAY = "water_today"
    NOT_YET = "not_yet"
    # A watering is logged for the day, and no more is due.
    WATERED = "watered"
    # The day is covered by a drip routine that the farmer has confirmed.
    ROUTINE = "routine"
    SKIP_ROUTINE = "skip_routine"
    WAIT_FOR_RAIN = "wait_for_rain"
    WAIT_FOR_WIND = "wait_for_wind"
    WAIT_FOR_CANAL = "wait_for_canal"
    # Due, but the day's power goes to other fields.
    WAIT_FOR_PUMP = "wait_for_pump"
    # Due, but the farmer's limited water is used up, or is worth more on a later date.
    SAVE_WATER = "save_water"
    # Not due by a balance that had to assume a full soil.
    LAST_WATERING_UNKNOWN = "last_watering_unknown"
    SENSOR_WET = "sensor_wet"
    RAINFED = "rainfed"
    # A rainfed crop lacks water.
    DRY_SPELL = "dry_spell"
    NOT_SOWN = "not_sown"
    # A rainfed field, near its planned sowing date.
    WAIT_TO_SOW = "wait_to_sow"
    SOW = "sow"
    # An orchard's weeks without water before flowering.
    RESTING = "resting"
    # The last days before the harvest.
    DRYING = "drying"
    READY_TO_HARVEST = "ready_to_harvest"
    # Harvested, with no next crop entered.
    EMPTY = "empty"


RAINFED_DECISIONS = frozenset({Decision.RAINFED, Decision.DRY_SPELL})
OUT_OF_SEASON_DECISIONS = frozenset(
    {
        Decision.NOT_SOWN,
        Decision.WAIT_TO_SOW,
        Decision.SOW,
        Decision.RESTING,
        Decision.DRYING,
        Decision.READY_TO_HARVEST,
        Decision.EMPTY,
    }
)


def find_partial_run_minutes(system: IrrigationSystem) -> int | None:
    """Return one day's power in minutes, if a full watering can take longer than that."""
    max_mm = DEPTH_LIMITS[system.irrigation_type].max_mm
    full_mm = PADDY_REFILL_LEVEL_MM if system.is_ponded else max_mm
    is_partial = system.power_hours_per_day is not None and system.daily_capacity_mm < full_mm
    return system.max_daily_minutes if is_partial else None


def compute_room(day: BalanceDay) -> float:
    """Return the depth in mm that the soil, or a paddy's bunds, can take."""
    level_mm = day.water_level_mm
    return day.depletion_mm if level_mm is None else PADDY_REFILL_LEVEL_MM - level_mm


def list_watering_dates(history: Sequence[BalanceDay]) -> list[date]:
    return [day.date for day in history if day.inputs.irrigation_mm]


@dataclass(frozen=True)
class Scheduler:
    """In each method, history ends with the day to decide and forecast starts with that day.

    The two versions of that day differ in their rain: history has what has fallen so far.
    """

    rules: WateringRules
    system: IrrigationSystem
    water_limit: WaterLimit | None = None
    routine_dates: frozenset[date] = frozenset()
    # None unless the field shares its pump.
    pump_turns: PumpTurns | None = None
    # The routine_dates without a run.
    skipped_dates: frozenset[date] = frozenset()
    # The dates of the season's irrigation, also of that before the balance starts.
    logged_dates: frozenset[date] = frozenset()

    @property
    def is_drip(self) -> bool:
        return self.system.irrigation_type is IrrigationType.DRIP

    def decide_day(self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]) -> Decision:
        decision, turns, day = self._decide_by_need(history, forecast), self.pump_turns, history[-1]
        if turns is None or decision not in (Decision.WATER_TODAY, Decision.NOT_YET):
            return decision
        if turns.find_run(day.date):
            return Decision.WATER_TODAY
        is_waiting = decision is Decision.WATER_TODAY and day.date in turns.busy_dates
        return Decision.WAIT_FOR_PUMP if is_waiting else decision

    def can_start_early(self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]) -> bool:
        """Return whether a watering that is not due yet would do no harm."""
        return (
            self.rules.is_nearly_due(history[-1])
            and self.water_limit is None
            and self.system.canal_turns.has_water_on(history[-1].date)
            and not has_lodging_risk(self.rules.calendar.crop, self.system, forecast)
        )

    def _decide_by_need(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
    ) -> Decision:
        day = history[-1]
        if decision := self._decide_by_calendar(day.inputs):
            return decision
        if day.date in self.routine_dates:
            return Decision.SKIP_ROUTINE if day.date in self.skipped_dates else Decision.ROUTINE
        is_run_open = self.is_run_open(history, forecast)
        if day.inputs.irrigation_mm:
            has_power = day.inputs.irrigation_mm < COMPLETE_FRACTION * self.system.daily_capacity_mm
            if not (is_run_open and has_power):
                return Decision.WATERED

        has_water = self.system.canal_turns.has_water_on(day.date)
        if not self.rules.is_due(day) and not (
            has_water and (is_run_open or self._is_due_early(history, forecast))
        ):
            is_sown = day.inputs.stage is not GrowthStage.NOT_SOWN
            return Decision.NOT_YET if is_sown else Decision.NOT_SOWN
        if self.water_limit and not is_run_open and self._is_water_saved(history):
            return Decision.SAVE_WATER
        if not has_water:
            return Decision.WAIT_FOR_CANAL
        if self.find_deferring_rain(history, forecast):
            return Decision.WAIT_FOR_RAIN
        if has_lodging_risk(self.rules.calendar.crop, self.system, forecast):
            return Decision.WAIT_FOR_WIND
        return Decision.WATER_TODAY

    def is_run_open(self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]) -> bool:
        """Return whether a part of a watering is logged and the rest is still due."""
        if not self.is_drip:
            return self._compute_run_remainder(history) > 0
        inputs = history[-1].inputs
        if not inputs.irrigation_mm or inputs.is_refilled:
            return False
        return inputs.irrigation_mm < COMPLETE_FRACTION * compute_routine_depth(
            history[-1], forecast
        )

    def compute_depth(self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]) -> float:
        """Return the net depth in mm that a watering still needs, however many days it takes."""
        day = history[-1]
        if self.is_drip:
            depth_mm = min(compute_routine_depth(day, forecast), self.system.daily_capacity_mm)
            return depth_mm - day.inputs.irrigation_mm
        remainder_mm = self._compute_run_remainder(history)
        if not remainder_mm:
            return self.rules.compute_full_depth(day)
        # A paddy is filled to its level, whatever has drained since the run began. A supply that
        # cannot keep up has no power to spare once a run ends.
        if self.system.is_ponded or self.compute_supply_fraction(forecast) < 1:
            capacity_mm = self.system.daily_capacity_mm - day.inputs.irrigation_mm
            return max(
                remainder_mm,
                min(
                    capacity_mm,
                    compute_room(day),
                    self.rules.limits.max_mm - day.inputs.irrigation_mm,
                ),
            )
        return remainder_mm

    def compute_daily_depth(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
    ) -> float:
        """Return the part of compute_depth that the day's remaining power can pump."""
        run = self.pump_turns.find_run(history[-1].date) if self.pump_turns else None
        if run and self.system.net_mm_per_minute:
            return run.minutes * self.system.net_mm_per_minute
        capacity_mm = self.system.daily_capacity_mm - history[-1].inputs.irrigation_mm
        return min(self.compute_depth(history, forecast), capacity_mm)

    def compute_supply_fraction(self, forecast: Sequence[DayInput]) -> float:
        """Return the fraction of the coming week's use that pump, power and canal can supply."""
        turns, root_zone = self.system.canal_turns, self.rules.root_zone
        supply_mm = (
            min(self.system.daily_capacity_mm, self.rules.limits.max_mm) * turns.day_fraction
        )
        percolation_mm = root_zone.soil.percolation_mm if root_zone.is_ponded else 0
        return supply_mm / max(supply_mm, compute_daily_use(forecast) + percolation_mm)

    def list_start_dates(self, history: Sequence[BalanceDay]) -> list[date]:
        """Return the first date of each watering that is logged, or projected in history."""
        dates = self.logged_dates.union(list_watering_dates(history))
        return RunTracker(self.rules, self.system.canal_turns).list_start_dates(dates, history)

    def count_remaining_waterings(self, history: Sequence[BalanceDay]) -> int | None:
        """Return None for unlimited water."""
        limit = self.water_limit
        return limit.count_remaining(self.list_start_dates(history)) if limit else None

    def list_limited_dates(self, history: Sequence[BalanceDay], first_date: date) -> Iterator[date]:
        """Yield the dates of the waterings that water_limit leaves, from first_date on."""
        if remaining_count := self.count_remaining_waterings(history):
            calendar, dates = self.rules.calendar, list_watering_dates(history)
            last_date = max((day for day in dates if day >= calendar.sowing_date), default=None)
            yield from schedule_limited_waterings(
                calendar, self.system.canal_turns, remaining_count, last_date, first_date
            )

    def find_deferring_rain(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
    ) -> DayInput | None:
        """Return the day whose rain makes a due watering unnecessary, if it comes in time."""
        if self.system.canal_turns.is_restricted:
            # If the rain failed, the crop would have to wait for the next turn.
            return None
        max_day_count = MAX_RAIN_DEFERRAL_DAYS + 2
        due_days = takewhile(self.rules.is_due, reversed(history[-max_day_count:]))
        day_count, soaking_day_count = max_day_count - max(1, len(list(due_days))), 2
        if self.is_drip or self.rules.get_purpose(history[-1]) is WateringPurpose.ESTABLISHMENT:
            # A wetted bulb or a seedling's root ball holds water for one day.
            day_count = soaking_day_count = 1
        missing_rain_mm = MIN_DEFERRING_RAIN_FRACTION * self.compute_depth(history, forecast)
        for day in self.project_unwatered(history, forecast[:day_count]):
            missing_rain_mm -= day.effective_rain_mm
            if day.date == history[-1].date:
                missing_rain_mm += history[-1].effective_rain_mm
            if missing_rain_mm <= 0 and not self.rules.is_due(day):
                return day.inputs
        days = forecast[:soaking_day_count]
        coming_mm = sum(item.rain_mm for item in days) - history[-1].inputs.rain_mm
        if coming_mm < MIN_SOAKING_RAIN_MM:
            return None
        return max(days, key=lambda item: item.rain_mm)

    def project_unwatered(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
    ) -> list[BalanceDay]:
        """Return the balance over forecast if the farmer does nothing."""
        previous = history[-2] if len(history) > 1 else None
        return compute_balance(forecast, self.rules.root_zone, previous)

    def project_watered(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput], *, skips_first_day: bool
    ) -> list[BalanceDay]:
        """Return the balance over forecast if the farmer follows the advice."""
        days = list(history[:-1])
        for index, inputs in enumerate(forecast):
            previous = days[-1] if days else None
            days.append(advance_balance(previous, inputs, self.rules.root_zone))
            if index == 0 and skips_first_day:
                continue
            if self.decide_day(days, forecast[index:]) is Decision.WATER_TODAY:
                depth_mm = inputs.irrigation_mm + self.compute_daily_depth(days, forecast[index:])
                watered = inputs._replace(irrigation_mm=depth_mm)
                days[-1] = advance_balance(previous, watered, self.rules.root_zone)
        return days[len(history) - 1 :]

    def _compute_run_remainder(self, history: Sequence[BalanceDay]) -> float:
        is_pump_shared = self.pump_turns is not None
        tracker = RunTracker(self.rules, self.system.canal_turns, allows_early_start=is_pump_shared)
        return tracker.compute_remainder(history)

    def _decide_by_calendar(self, day: DayInput) -> Decision | None:
        """Return the decision of a day on which no state of the soil leads to a watering."""
        calendar = self.rules.calendar
        is_rainfed = self.system.irrigation_type is IrrigationType.RAINFED
        if calendar.has_ended_by(day.date):
            return Decision.EMPTY
        if day.stage is GrowthStage.NOT_SOWN:
            return Decision.NOT_SOWN if is_rainfed else None
        if day.stage is GrowthStage.MATURE:
            return Decision.READY_TO_HARVEST
        if not calendar.needs_water_on(day.date):
            return Decision.RESTING if calendar.crop.is_perennial else Decision.DRYING
        return Decision.RAINFED if is_rainfed else None

    def _is_water_saved(self, history: Sequence[BalanceDay]) -> bool:
        day = history[-1]
        if day.inputs.stage is GrowthStage.NOT_SOWN:
            return False
        next_date = next(self.list_limited_dates(history, day.date), None)
        return next_date is None or (
            next_date > day.date and day.water_left_pct > WILTING_WATER_LEFT_PCT
        )

    def _is_due_early(self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]) -> bool:
        """Return whether a day that has water must be used before the soil reaches its trigger."""
        if self.system.canal_turns.is_restricted:
            return self._is_due_before_next_canal_day(history, forecast)
        return self.is_drip and is_daily_run_due(history, forecast)

    def _is_due_before_next_canal_day(
        self, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
    ) -> bool:
        room_mm = compute_room(history[-1])
        if room_mm < min(MIN_TURN_DEPTH_MM, self.rules.limits.min_mm):
            return False
        if room_mm >= self.system.daily_capacity_mm and self.compute_supply_fraction(forecast) < 1:
            return True
        days = self.project_unwatered(history, list(self._list_days_to_next_turn(forecast)))
        return any(
            self.rules.is_due(item) and self._decide_by_calendar(item.inputs) is None
            for item in days
        )

    def _list_days_to_next_turn(self, forecast: Sequence[DayInput]) -> Iterator[DayInput]:
        """Yield today and the days without water, with only the rain that is near enough to trust.

        The forecast's last day repeats until a later turn.
        """
        yield forecast[0]
        for index in count(1):
            day = forecast[0].date + timedelta(days=index)
            if self.system.canal_turns.has_water_on(day):
                return
            inputs = forecast[min(index, len(forecast) - 1)]
            is_rain_trusted = index <= MAX_RAIN_DEFERRAL_DAYS and inputs.date == day
            yield inputs if is_rain_trusted else inputs._replace(date=day, rain_mm=0)
