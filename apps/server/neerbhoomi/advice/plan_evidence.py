"""What the plan rests on: each source's effect, and the question that would firm it up."""

from collections.abc import Callable, Sequence
from datetime import date

from neerbhoomi.advice.balance_inputs import build_root_zone, get_creation_date
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import AdviceSource, Plan, Question, QuestionKind, SourceEffect
from neerbhoomi.agronomy.scheduling import OUT_OF_SEASON_DECISIONS, Decision, Scheduler
from neerbhoomi.agronomy.water_balance import (
    PADDY_REFILL_LEVEL_MM,
    BalanceDay,
    DayInput,
    RootZone,
    compute_balance,
)

RECENT_RAIN_DAYS = 7
RAIN_QUESTION_DAYS = 3
# A farmer who was told to water this long ago has probably done so.
UNLOGGED_ADVICE_DAYS = 3
MAX_UNLOGGED_ADVICE_DAYS = 14
# Logged water below this says nothing of how dry the soil was before it.
MIN_FILLING_IRRIGATION_MM = 25


def rerun_balance(
    history: Sequence[BalanceDay],
    root_zone: RootZone,
    first_index: int,
    change_inputs: Callable[[DayInput], DayInput],
) -> BalanceDay:
    """Return history's last day as it would be with change_inputs applied from first_index on."""
    first_index = max(0, first_index)
    days = (change_inputs(day.inputs) for day in history[first_index:])
    return compute_balance(days, root_zone, history[first_index - 1] if first_index else None)[-1]


def remove_rain(day: DayInput) -> DayInput:
    return day._replace(rain_mm=0)


def remove_watering(day: DayInput) -> DayInput:
    return day._replace(irrigation_mm=0, is_refilled=False)


def remove_sensor(day: DayInput) -> DayInput:
    return day._replace(sensor=None) if day.sensor else day


def remove_soil_check(day: DayInput) -> DayInput:
    return day._replace(soil_check=None)


def list_source_effects(state: FieldState, plan: Plan) -> tuple[SourceEffect, ...]:
    """Return the effect of each source that the field has. It reruns the balance for each."""
    if plan.today.decision in OUT_OF_SEASON_DECISIONS:
        return ()
    history, root_zone, net_mm = plan.history, build_root_zone(state), plan.today.net_mm
    depletion_mm = history[-1].depletion_mm

    def compute_change(first_date: date, change_inputs: Callable[[DayInput], DayInput]) -> float:
        first_index = min((first_date - history[0].date).days, len(history) - 1)
        other_day = rerun_balance(history, root_zone, first_index, change_inputs)
        return depletion_mm - other_day.depletion_mm

    def remove_canopy(day: DayInput) -> DayInput:
        table_kc = state.calendar.get_crop_day(day.date).kc
        return day if table_kc == day.kc else day._replace(kc=table_kc)

    effects = []
    if scenes := state.scenes.trusted_scenes:
        change_mm = compute_change(scenes[0].date, remove_canopy)
        effects.append(SourceEffect(AdviceSource.SATELLITE, scenes[-1].date, change_mm))
    if state.sensor and (reading := state.sensor.latest_reading):
        first_date = min(state.sensor.moisture_pct_by_date, default=state.today)
        cancelled_mm = 0 if net_mm else depletion_mm
        change_mm = compute_change(first_date, remove_sensor) - cancelled_mm
        effects.append(SourceEffect(AdviceSource.SENSOR, reading.local_date, change_mm))
    if check_date := find_applied_check_date(history):
        change_mm = compute_change(check_date, remove_soil_check)
        effects.append(SourceEffect(AdviceSource.SOIL_CHECK, check_date, change_mm))
    if rain_dates := [day.date for day in history[-RECENT_RAIN_DAYS:] if day.effective_rain_mm]:
        change_mm = compute_change(rain_dates[0], remove_rain)
        effects.append(SourceEffect(AdviceSource.RAIN, rain_dates[-1], change_mm))
    watering_date = find_last_watering_date(history)
    # The balance starts from a full soil, so a watering on its first day has no measurable effect.
    if watering_date and watering_date > history[0].date:
        change_mm = compute_change(watering_date, remove_watering)
        effects.append(SourceEffect(AdviceSource.WATERING, watering_date, change_mm))
    return tuple(effects)


def find_last_watering_date(history: Sequence[BalanceDay]) -> date | None:
    return next((day.date for day in reversed(history) if day.inputs.irrigation_mm), None)


def find_applied_check_date(history: Sequence[BalanceDay]) -> date | None:
    """Return the date of the latest soil check that corrected the balance."""
    days = (day for day in reversed(history) if day.water_level_mm is None)
    return next((day.date for day in days if day.inputs.soil_check), None)


def has_soil_been_filled(history: Sequence[BalanceDay]) -> bool:
    """Return whether enough water has come for the soil's state at the start not to matter."""
    today = history[-1]
    filling_mm = today.raw_mm if today.water_level_mm is None else PADDY_REFILL_LEVEL_MM
    return (
        any(day.inputs.is_refilled for day in history)
        or sum(day.inputs.irrigation_mm for day in history) >= MIN_FILLING_IRRIGATION_MM
        or sum(day.deep_percolation_mm for day in history) >= filling_mm
    )


def is_soil_water_known(history: Sequence[BalanceDay]) -> bool:
    is_observed = find_applied_check_date(history) or any(day.inputs.is_drained for day in history)
    return bool(is_observed) or has_soil_been_filled(history)


def find_unlogged_since_date(
    state: FieldState, history: Sequence[BalanceDay], scheduler: Scheduler
) -> date | None:
    """Return the last day up to which the log is complete, if later advice went unanswered."""
    known_dates = (
        history[0].date,
        state.log.confirmed_date,
        find_last_watering_date(history),
        find_applied_check_date(history),
        # A drainage report changes the past balance, which then implies advice that was not given.
        max(state.log.percolation_mm_by_drained_date, default=None),
    )
    since_date = max(filter(None, known_dates))
    max_age = (history[-1].date - max(since_date, get_creation_date(state))).days
    for age in range(UNLOGGED_ADVICE_DAYS, min(max_age, MAX_UNLOGGED_ADVICE_DAYS) + 1):
        forecast = [day.inputs for day in history[-age - 1 :]]
        if scheduler.decide_day(history[:-age], forecast) is Decision.WATER_TODAY:
            return since_date
    return None


def find_rain_question(
    state: FieldState, history: Sequence[BalanceDay], today: DayInput, scheduler: Scheduler
) -> Question | None:
    """Ask about recent modelled rain without which a watering would be due."""
    rain_mm_by_date = {
        day.date: day.inputs.rain_mm
        for day in history[-RAIN_QUESTION_DAYS:]
        if day.effective_rain_mm and day.date not in state.log.rain_mm_by_date
    }
    has_pump_turn = scheduler.pump_turns and scheduler.pump_turns.find_run(today.date)
    has_drip_run = today.date in scheduler.routine_dates - scheduler.skipped_dates
    if not rain_mm_by_date or has_pump_turn or has_drip_run or scheduler.rules.is_due(history[-1]):
        return None
    dry_day = rerun_balance(
        history,
        scheduler.rules.root_zone,
        len(history) - RAIN_QUESTION_DAYS,
        lambda day: remove_rain(day) if day.date in rain_mm_by_date else day,
    )
    if not scheduler.rules.is_due(dry_day):
        return None
    rain_date, rain_mm = max(rain_mm_by_date.items(), key=lambda item: item[1])
    # The answer replaces the whole day's rain, also that of the hours still to come.
    return Question(
        QuestionKind.RAIN, rain_date, today.rain_mm if rain_date == today.date else rain_mm
    )
