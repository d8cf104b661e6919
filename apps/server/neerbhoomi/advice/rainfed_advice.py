"""The decisions of a field without irrigation: when to sow, and when the crop is short of rain."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import DailyAdvice, Question, QuestionKind
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.agronomy.sowing import assess_sowing
from neerbhoomi.agronomy.water_balance import BalanceDay
from neerbhoomi.weather.rain import find_dry_spell

# Earlier rain says nothing about the planned date, and the crop's season may not have begun.
SOWING_ADVICE_PERIOD = timedelta(days=14)
# A winter crop waits for cooler weather, so the monsoon's moisture is no reason to sow it early.
WINTER_SOWING_MONTHS = (10, 11, 12)
WINTER_ADVICE_PERIOD = timedelta(days=5)


def decide_rainfed_day(
    state: FieldState, advice: DailyAdvice, histories: Sequence[Sequence[BalanceDay]]
) -> DailyAdvice:
    if advice.decision is Decision.RAINFED and advice.is_due:
        rain_mm_by_date = {day.date: day.inputs.rain_mm for day in histories[0]}
        first_date = find_dry_spell(rain_mm_by_date, advice.date).first_date
        day_count = max(0, (advice.date - first_date).days)
        return replace(advice, decision=Decision.DRY_SPELL, dry_day_count=day_count)
    sowing_date = state.season.sowing_date
    is_winter_crop = sowing_date.month in WINTER_SOWING_MONTHS
    period = WINTER_ADVICE_PERIOD if is_winter_crop else SOWING_ADVICE_PERIOD
    if advice.decision is Decision.NOT_SOWN and sowing_date - advice.date <= period:
        outlook = assess_sowing(histories, state.checks.feel_by_date)
        decision = Decision.SOW if outlook.reason.allows_sowing else Decision.WAIT_TO_SOW
        return replace(advice, decision=decision, sowing=outlook)
    return advice


def decide_rainfed_days(
    state: FieldState, days: list[DailyAdvice], histories: Sequence[Sequence[BalanceDay]]
) -> list[DailyAdvice]:
    """histories has the balance up to each of days, and up to each later day of the forecast."""
    if state.field.irrigation_type is not IrrigationType.RAINFED:
        return days
    return [decide_rainfed_day(state, day, histories[index:]) for index, day in enumerate(days)]


def find_sowing_question(state: FieldState) -> Question | None:
    """Ask for the true date once a planned one has come. The rain decides it, not the plan."""
    if not state.season.is_sowing_planned:
        return None
    return Question(QuestionKind.SOWING, state.season.sowing_date)
