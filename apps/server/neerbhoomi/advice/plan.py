"""The irrigation plan of a field."""

import math
from collections.abc import Sequence
from datetime import date
from itertools import dropwhile

from neerbhoomi.advice.balance_inputs import BalanceInputs, build_balance_inputs, build_root_zone
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_evidence import (
    find_applied_check_date,
    find_last_watering_date,
    find_rain_question,
    find_unlogged_question,
    has_rain_filled_soil,
    remove_watering,
)
from neerbhoomi.advice.plan_types import (
    DailyAdvice,
    DatedRain,
    Plan,
    Question,
    QuestionKind,
    Watering,
)
from neerbhoomi.advice.soil_observations import is_sensor_wet
from neerbhoomi.advice.zone_depths import compute_zone_depths, find_uniform_reason
from neerbhoomi.agronomy.balance_equations import compute_effective_rain
from neerbhoomi.agronomy.irrigation_system import MINUTES_PER_HOUR
from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.agronomy.named_stages import get_shown_stage
from neerbhoomi.agronomy.scheduling import OUT_OF_SEASON_DECISIONS, Decision, Scheduler
from neerbhoomi.agronomy.water_balance import (
    BalanceDay,
    DayInput,
    compute_balance,
)

# These soils can hold over WET_SENSOR_PCT of water while the crop already lacks it.
HEAVY_SOILS = frozenset({SoilType.BLACK, SoilType.CLAY})
COMING_DAY_COUNT = 6
RECENT_WEATHER_DAYS = 30
MINUTE_STEP = 5


def round_minutes(minutes: float) -> int:
    step = MINUTE_STEP if minutes >= MINUTES_PER_HOUR else 1
    return max(1, step * round(minutes / step))


def build_watering(history: Sequence[BalanceDay], scheduler: Scheduler) -> Watering:
    """Return the watering of history's last day."""
    day, system = history[-1], scheduler.system
    daily_mm = scheduler.compute_daily_depth(day)
    net_mm = scheduler.compute_depth(day) if scheduler.needs_further_day(day) else daily_mm
    is_continued = day.inputs.irrigation_mm > 0 or scheduler.is_run_open(history)
    gross_mm = net_mm / system.efficiency
    duration_minutes = daily_minutes = None
    day_count = 1
    if mm_per_minute := system.net_mm_per_minute:
        duration_minutes = round_minutes(net_mm / mm_per_minute)
        daily_minutes = round_minutes(daily_mm / mm_per_minute)
        if power_hours := system.power_hours_per_day:
            later_minutes = duration_minutes - daily_minutes
            day_count += math.ceil(later_minutes / (power_hours * MINUTES_PER_HOUR))
    return Watering(
        net_mm=net_mm,
        net_litres=system.compute_litres(net_mm),
        gross_litres=system.compute_litres(gross_mm),
        is_light=net_mm < scheduler.limits.min_mm and not is_continued,
        is_continued=is_continued,
        duration_minutes=duration_minutes,
        daily_minutes=daily_minutes,
        day_count=day_count,
        litres_per_plant=system.compute_litres_per_plant(gross_mm),
    )


def find_next_rain(day: BalanceDay, forecast: Sequence[DayInput]) -> DayInput | None:
    """Return the first useful rain of forecast that day's balance has not counted yet."""
    coming_days = forecast if forecast[0].rain_mm > day.inputs.rain_mm + 1 else forecast[1:]
    return next((item for item in coming_days if compute_effective_rain(item.rain_mm)), None)


def list_daily_advice(
    state: FieldState,
    scheduler: Scheduler,
    history: Sequence[BalanceDay],
    forecast: Sequence[DayInput],
    *,
    is_start_unknown: bool,
) -> list[DailyAdvice]:
    """Return the advice of today and the coming days, if nothing is logged meanwhile."""
    unwatered_days = [*history[:-1], *scheduler.project_unwatered(history, forecast)]
    later_lengths = range(len(history) + 1, len(history) + len(forecast))
    histories = [history, *(unwatered_days[:length] for length in later_lengths)]
    decisions = [
        scheduler.decide_day(days, forecast[index:]) for index, days in enumerate(histories)
    ]
    if is_start_unknown:
        unknown = Decision.LAST_WATERING_UNKNOWN
        decisions = [unknown if item is Decision.NOT_YET else item for item in decisions]
    is_wet = is_sensor_wet(state)
    keeps_decision = decisions[0] in {*OUT_OF_SEASON_DECISIONS, Decision.RAINFED, Decision.WATERED}
    if is_wet and not keeps_decision and not scheduler.root_zone.is_ponded:
        decisions[0] = Decision.SENSOR_WET
    watering_dates = [
        day.date
        for day, decision in zip(forecast, decisions, strict=True)
        if decision is Decision.WATER_TODAY
    ]

    advice = []
    for index, decision in enumerate(decisions[: COMING_DAY_COUNT + 1]):
        day = histories[index][-1]
        has_no_need = decision in OUT_OF_SEASON_DECISIONS or (is_wet and index == 0)
        net_mm = 0.0 if has_no_need else round(day.depletion_mm, 2)
        if decision is Decision.WAIT_FOR_RAIN:
            rain = scheduler.find_deferring_rain(histories[index], forecast[index:])
        else:
            rain = find_next_rain(day, forecast[index:])
        next_date = next((item for item in watering_dates if item >= day.date), None)
        is_watering_day = decision is Decision.WATER_TODAY
        advice.append(
            DailyAdvice(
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
                is_due=scheduler.is_due(day),
                water_level_mm=day.standing_water_mm,
                watering=build_watering(histories[index], scheduler) if is_watering_day else None,
                next_irrigation_date=next_date,
                next_rain=DatedRain(rain.date, rain.rain_mm) if rain else None,
            )
        )
    return advice


def find_following_date(today: DailyAdvice, projection: Sequence[BalanceDay]) -> date | None:
    if today.watering is None:
        return None
    later_days = iter(projection[1:])
    if today.watering.day_count > 1:
        later_days = dropwhile(lambda day: day.inputs.irrigation_mm, later_days)
    return next((day.date for day in later_days if day.inputs.irrigation_mm), None)


def count_missing_days(state: FieldState, inputs: BalanceInputs) -> int:
    return sum((state.today - day).days < RECENT_WEATHER_DAYS for day in inputs.missing_dates)


def compute_plan(state: FieldState) -> Plan | None:
    """Return the plan, or None until the field's weather has arrived."""
    inputs = build_balance_inputs(state)
    if inputs is None:
        return None
    root_zone = build_root_zone(state)
    scheduler = Scheduler(state.calendar, root_zone, state.system)
    history = compute_balance(inputs.past, root_zone)
    is_observed = has_rain_filled_soil(history) or find_applied_check_date(history) is not None
    is_start_unknown = inputs.is_start_assumed and not is_observed
    today, *coming_days = list_daily_advice(
        state, scheduler, history, inputs.forecast, is_start_unknown=is_start_unknown
    )
    projection = scheduler.project_watered(
        history, inputs.forecast, skips_first_day=today.watering is None
    )

    is_in_season = today.decision not in OUT_OF_SEASON_DECISIONS
    question: Question | None
    if not is_in_season or today.decision in (Decision.RAINFED, Decision.SENSOR_WET):
        question = None
    elif is_start_unknown:
        question = Question(QuestionKind.LAST_WATERING, history[0].date)
    elif today.decision is Decision.WAIT_FOR_RAIN:
        # The log is empty because the farmer is following the advice.
        question = None
    else:
        question = find_unlogged_question(state, history, scheduler)
        question = question or find_rain_question(state, history, scheduler)
    lacks_watering = question is not None and question.kind is not QuestionKind.RAIN
    missing_day_count = count_missing_days(state, inputs)

    return Plan(
        today=today,
        coming_days=tuple(coming_days),
        history=tuple(history),
        projection=tuple(projection),
        trigger_mm=scheduler.compute_trigger(history[-1]),
        following_irrigation_date=find_following_date(today, projection),
        last_watering_date=find_last_watering_date(history),
        is_estimate=lacks_watering or missing_day_count > 0,
        missing_weather_day_count=missing_day_count,
        needs_hand_check=today.decision is Decision.SENSOR_WET
        and today.is_due
        and state.field.soil_type in HEAVY_SOILS,
        question=question,
        zones=compute_zone_depths(state, today.net_mm),
        uniform_reason=find_uniform_reason(state),
    )


def estimate_next_watering(state: FieldState, plan: Plan) -> Watering | None:
    """Return the watering of plan's next irrigation date, if that is after today."""
    next_date = plan.today.next_irrigation_date
    if next_date is None or next_date == state.today:
        return None
    scheduler = Scheduler(state.calendar, build_root_zone(state), state.system)
    today, *later_days = (day.inputs for day in plan.projection if day.date <= next_date)
    days = scheduler.project_unwatered(plan.history, [today, *map(remove_watering, later_days)])
    return build_watering([*plan.history[:-1], *days], scheduler)
