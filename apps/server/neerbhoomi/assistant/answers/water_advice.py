"""One day's irrigation decision in words."""

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import estimate_next_watering
from neerbhoomi.advice.plan_types import DailyAdvice, Plan, Watering
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.assistant.answers.wording import format_day, format_depth
from neerbhoomi.assistant.context import Context
from neerbhoomi.localization.formatting import (
    format_date,
    format_duration,
    format_litres,
    format_quantity,
)


def render_water_left(context: Context, day: DailyAdvice) -> str:
    if day.water_level_mm is not None:
        level = format_quantity(context.language, day.water_level_mm, "millimetre")
        return context.translate("irrigation.standing_water", level=level)
    share = format_quantity(context.language, day.water_left_pct, "percent")
    return context.translate("irrigation.water_left", share=share)


def render_next_watering(context: Context, day: DailyAdvice) -> str:
    if day.next_irrigation_date is None:
        return context.translate("irrigation.no_next")
    return context.translate("irrigation.next", day=format_day(context, day.next_irrigation_date))


def render_next_rain(context: Context, day: DailyAdvice) -> str:
    if day.next_rain is None:
        return context.translate("irrigation.no_rain")
    return context.translate(
        "irrigation.rain",
        day=format_day(context, day.next_rain.date),
        depth=format_depth(context, day.next_rain.rain_mm),
    )


def render_amount(context: Context, day: DailyAdvice, watering: Watering) -> str:
    if day.water_level_mm is not None:
        name = "paddy"
    else:
        name = "per_plant" if watering.litres_per_plant else "field"
    return context.translate(
        f"irrigation.amount.{name}",
        day=format_day(context, day.date),
        depth=format_depth(context, watering.net_mm),
        litres=format_litres(context.language, watering.net_litres),
        each=format_quantity(context.language, watering.litres_per_plant or 0, "litre", 1),
    )


def render_run_time(context: Context, state: FieldState, watering: Watering) -> str | None:
    if not watering.daily_minutes or not watering.duration_minutes:
        return None
    is_drip = state.field.irrigation_type is IrrigationType.DRIP
    return context.translate(
        f"irrigation.run.{'spread' if watering.day_count > 1 else 'drip' if is_drip else 'pump'}",
        duration=format_duration(context.language, watering.daily_minutes),
        total=format_duration(context.language, watering.duration_minutes),
        count=watering.day_count,
    )


def render_next_amount(context: Context, state: FieldState, plan: Plan) -> str | None:
    """Return the size of the next watering, if the farmer asked how much or how long."""
    watering = estimate_next_watering(state, plan) if context.has_aspect("water_amount") else None
    if watering is None:
        return None
    return context.translate(
        f"irrigation.next_amount.{'timed' if watering.duration_minutes else 'depth'}",
        depth=format_depth(context, watering.net_mm),
        duration=format_duration(context.language, watering.duration_minutes or 0),
    )


def render_decision(
    context: Context, state: FieldState, plan: Plan, day: DailyAdvice
) -> list[str | None]:
    """Return the advice, and then its details in order of importance."""
    estimate = context.translate("irrigation.estimate") if plan.is_estimate else None
    if watering := day.watering:
        run_time = render_run_time(context, state, watering)
        has_basins = state.system.watered_share < 1
        basins = context.translate("irrigation.basins") if has_basins else None
        return [render_amount(context, day, watering), run_time, basins, estimate]

    name: str = day.decision
    details: list[str | None] = []
    match day.decision:
        case Decision.NOT_YET | Decision.WATERED:
            details = [
                render_next_watering(context, day),
                render_next_amount(context, state, plan),
                estimate,
                render_water_left(context, day),
            ]
        case Decision.WAIT_FOR_RAIN:
            details = [render_next_rain(context, day), context.translate("irrigation.if_no_rain")]
        case Decision.WAIT_FOR_CANAL:
            details = [render_next_watering(context, day)] if day.next_irrigation_date else []
        case Decision.SENSOR_WET if plan.needs_hand_check:
            name = "hand_check"
        case Decision.SENSOR_WET if day.is_due:
            details = [context.translate("irrigation.wet_but_due")]
        case Decision.RAINFED:
            name = "rainfed_dry" if day.is_due else "rainfed_moist"
            details = [render_next_rain(context, day), render_water_left(context, day)]
    headline = context.translate(
        f"irrigation.decision.{name}",
        day=format_day(context, day.date),
        need=format_depth(context, day.net_mm),
        sowing_date=format_date(context.language, state.season.sowing_date),
    )
    return [headline, *details]
