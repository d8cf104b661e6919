"""The irrigation plan of a field."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from neerbhoomi.advice.balance_inputs import BalanceInputs, build_scheduler
from neerbhoomi.advice.field_balance import FieldBalance, compute_field_balance
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_amounts import build_watering
from neerbhoomi.advice.plan_evidence import (
    find_last_watering_date,
    find_rain_question,
    find_unlogged_since_date,
    is_soil_water_known,
)
from neerbhoomi.advice.plan_types import (
    WATERING_QUESTION_KINDS,
    DailyAdvice,
    DatedRain,
    Plan,
    Question,
    QuestionKind,
    ScheduledWatering,
    Watering,
)
from neerbhoomi.advice.rainfed_advice import decide_rainfed_days, find_sowing_question
from neerbhoomi.advice.zone_depths import compute_zone_depths, find_uniform_reason
from neerbhoomi.agronomy.balance_equations import compute_effective_rain
from neerbhoomi.agronomy.named_stages import find_critical_stage, get_shown_stage
from neerbhoomi.agronomy.scheduling import (
    OUT_OF_SEASON_DECISIONS,
    RAINFED_DECISIONS,
    Decision,
    Scheduler,
    compute_room,
)
from neerbhoomi.agronomy.soils import HEAVY_SOILS
from neerbhoomi.agronomy.water_balance import BalanceDay, DayInput, advance_balance

COMING_DAY_COUNT = 6
RECENT_WEATHER_DAYS = 30
SENSOR_INDEPENDENT_DECISIONS = OUT_OF_SEASON_DECISIONS | RAINFED_DECISIONS | {Decision.WATERED}


class DecidedDay(NamedTuple):
    decision: Decision
    # Ends with the day.
    history: Sequence[BalanceDay]
    # Starts with the day.
    forecast: Sequence[DayInput]

    @property
    def date(self) -> date:
        return self.forecast[0].date


def decide_days(
    scheduler: Scheduler, histories: Sequence[Sequence[BalanceDay]], forecast: Sequence[DayInput]
) -> list[DecidedDay]:
    return [
        DecidedDay(scheduler.decide_day(history, forecast[index:]), history, forecast[index:])
        for index, history in enumerate(histories)
    ]


def decide_unwatered_days(
    scheduler: Scheduler, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
) -> list[DecidedDay]:
    """Decide each day of forecast, as it would be if nothing were logged until then."""
    days = [*history[:-1], *scheduler.project_unwatered(history, forecast)]
    later_histories = (days[:length] for length in range(len(history) + 1, len(days) + 1))
    return decide_days(scheduler, [history, *later_histories], forecast)


def apply_unknown_start(day: DecidedDay) -> DecidedDay:
    """A balance that assumed a full soil cannot say that the soil has enough water."""
    has_enough = day.decision in (Decision.NOT_YET, Decision.WATERED)
    return day._replace(decision=Decision.LAST_WATERING_UNKNOWN) if has_enough else day


def is_need_cancelled_by_sensor(state: FieldState) -> bool:
    """Mud reads wet with or without water above it, so a drainage report outranks the sensor."""
    is_drained = state.today in state.log.percolation_mm_by_drained_date
    return state.is_sensor_wet_on(state.today) and not is_drained


def apply_wet_sensor(state: FieldState, today: DecidedDay) -> DecidedDay:
    if today.decision in SENSOR_INDEPENDENT_DECISIONS or not is_need_cancelled_by_sensor(state):
        return today
    if state.system.is_ponded and today.decision is not Decision.WATER_TODAY:
        return today
    return today._replace(decision=Decision.SENSOR_WET)


def find_next_rain(scheduler: Scheduler, day: DecidedDay) -> DatedRain | None:
    """Return the rain that day waits for, or the first useful one that it has not counted yet."""
    if day.decision is Decision.WAIT_FOR_RAIN:
        rain = scheduler.find_deferring_rain(day.history, day.forecast)
    else:
        has_more_today = day.forecast[0].rain_mm > day.history[-1].inputs.rain_mm + 1
        coming_days = day.forecast if has_more_today else day.forecast[1:]
        rain = next((item for item in coming_days if compute_effective_rain(item.rain_mm)), None)
    return DatedRain(rain.date, rain.rain_mm) if rain else None


def find_next_irrigation_date(scheduler: Scheduler, days: Sequence[DecidedDay]) -> date | None:
    """Return the first of days on which to water, or a later one for which water is saved."""
    for day in days:
        if day.decision is Decision.WATER_TODAY:
            return day.date
    if any(day.decision is Decision.SAVE_WATER for day in days):
        return next(scheduler.list_limited_dates(days[-1].history, days[-1].date), None)
    return None


def build_daily_advice(
    state: FieldState, scheduler: Scheduler, days: Sequence[DecidedDay]
) -> DailyAdvice:
    """Return the advice of the first of days."""
    decision, history, forecast = days[0]
    day = history[-1]
    is_wet = day.date == state.today and is_need_cancelled_by_sensor(state)
    is_due, is_watering_day = scheduler.rules.is_due(day), decision is Decision.WATER_TODAY
    need_mm = max(0.0, compute_room(day)) if is_due or is_watering_day else day.depletion_mm
    net_mm = 0.0 if is_wet or decision in OUT_OF_SEASON_DECISIONS else round(need_mm, 2)
    lacks_water = is_watering_day or decision in (Decision.WAIT_FOR_CANAL, Decision.WAIT_FOR_PUMP)
    return DailyAdvice(
        date=day.date,
        decision=decision,
        stage=get_shown_stage(state.calendar, day.date),
        et0_mm=day.inputs.et0_mm,
        kc=day.inputs.kc,
        ks=day.ks,
        etc_mm=day.etc_mm,
        effective_rain_mm=day.effective_rain_mm,
        net_mm=net_mm,
        net_litres=state.system.compute_litres(net_mm),
        depletion_mm=day.depletion_mm,
        water_left_pct=day.water_left_pct,
        is_due=is_due,
        water_level_mm=day.standing_water_mm,
        watering=build_watering(scheduler, history, forecast) if is_watering_day else None,
        next_irrigation_date=find_next_irrigation_date(scheduler, days),
        next_rain=find_next_rain(scheduler, days[0]),
        unlogged_since_date=find_unlogged_since_date(state, history, scheduler)
        if lacks_water
        else None,
    )


def list_daily_advice(
    state: FieldState, scheduler: Scheduler, days: Sequence[DecidedDay]
) -> list[DailyAdvice]:
    return [
        build_daily_advice(state, scheduler, days[index:])
        for index, day in enumerate(days)
        if (day.date - state.today).days <= COMING_DAY_COUNT
    ]


def count_missing_days(state: FieldState, inputs: BalanceInputs) -> int:
    return sum((state.today - day).days < RECENT_WEATHER_DAYS for day in inputs.missing_dates)


def compute_plan(state: FieldState) -> Plan | None:
    """Return the plan, or None until the field's weather has arrived."""
    balance = compute_field_balance(state)
    return build_plan(state, balance) if balance else None


def build_plan(state: FieldState, balance: FieldBalance) -> Plan:
    scheduler, inputs, history = build_scheduler(state), balance.inputs, balance.history
    is_start_unknown = inputs.is_start_assumed and not is_soil_water_known(history)
    days = decide_unwatered_days(scheduler, history, inputs.forecast)
    if is_start_unknown:
        days = [apply_unknown_start(day) for day in days]
    days[0] = apply_wet_sensor(state, days[0])
    today, *coming_days = decide_rainfed_days(
        state, list_daily_advice(state, scheduler, days), [day.history for day in days]
    )

    question: Question | None
    if today.decision in RAINFED_DECISIONS:
        question = find_sowing_question(state)
    elif today.decision in OUT_OF_SEASON_DECISIONS | {Decision.SENSOR_WET}:
        question = None
    elif today.unlogged_since_date:
        question = Question(QuestionKind.UNLOGGED_WATERING, today.unlogged_since_date)
    elif is_start_unknown and not scheduler.routine_dates:
        question = Question(QuestionKind.LAST_WATERING, history[0].date)
    else:
        question = find_rain_question(state, history, inputs.forecast[0], scheduler)
    lacks_watering = question is not None and question.kind in WATERING_QUESTION_KINDS
    missing_day_count = count_missing_days(state, inputs)

    return Plan(
        today=today,
        coming_days=tuple(coming_days),
        history=tuple(history),
        forecast=tuple(inputs.forecast),
        scheduler=scheduler,
        trigger_mm=scheduler.rules.compute_trigger(history[-1]),
        last_watering_date=find_last_watering_date(history),
        is_estimate=lacks_watering or missing_day_count > 0,
        missing_weather_day_count=missing_day_count,
        needs_hand_check=today.decision is Decision.SENSOR_WET
        and today.is_due
        # These soils can hold over WET_SENSOR_PCT of water while the crop already lacks it.
        and state.field.soil_type in HEAVY_SOILS
        and not state.system.is_ponded,
        question=question,
        zones=compute_zone_depths(state, today.net_mm),
        uniform_reason=find_uniform_reason(state),
    )


def list_followed_days(state: FieldState, plan: Plan) -> list[DailyAdvice]:
    """Return the advice of the coming days, if today's and each later watering is logged."""
    if plan.today.watering is None:
        return []
    scheduler, forecast = build_scheduler(state), plan.forecast[1:]
    histories = [
        [
            *plan.history[:-1],
            *plan.projection[: index + 1],
            advance_balance(plan.projection[index], inputs, scheduler.rules.root_zone),
        ]
        for index, inputs in enumerate(forecast)
    ]
    return list_daily_advice(state, scheduler, decide_days(scheduler, histories, forecast))


def list_limited_waterings(state: FieldState, plan: Plan) -> list[ScheduledWatering]:
    """Return the waterings for which a farmer with limited water has enough."""
    calendar, next_date = state.calendar, plan.today.next_irrigation_date
    scheduler = plan.scheduler
    first_date = next_date or plan.forecast[-1].date
    dates = list(scheduler.list_limited_dates(plan.history, first_date))
    if dates and next_date and not scheduler.is_run_open(plan.history, plan.forecast):
        # A wilting crop gets its watering before the scheduled date.
        dates[0] = next_date
    return [
        ScheduledWatering(day, find_critical_stage(calendar, day) or get_shown_stage(calendar, day))
        for day in dates
    ]


def estimate_next_watering(state: FieldState, plan: Plan) -> Watering | None:
    """Return the first watering of the forecast, unless one is advised today."""
    if plan.today.watering:
        return None
    scheduler = build_scheduler(state)
    for day in decide_unwatered_days(scheduler, plan.history, plan.forecast)[1:]:
        if day.decision is Decision.WATER_TODAY:
            return build_watering(scheduler, day.history, day.forecast)
    return None
