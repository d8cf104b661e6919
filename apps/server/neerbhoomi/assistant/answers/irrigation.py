"""Questions about water, answered from the plan that the Irrigation tab shows."""

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import compute_plan, estimate_next_watering
from neerbhoomi.advice.plan_evidence import list_source_effects
from neerbhoomi.advice.plan_types import DailyAdvice, Plan
from neerbhoomi.advice.plan_wording import render_advice, render_next_amount
from neerbhoomi.advice.soil_moisture import assess_sensor
from neerbhoomi.advice.zone_depths import find_dry_region
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.farm import (
    answer_farm_order,
    answer_farm_water,
    answer_season_water,
    render_other_due_fields,
)
from neerbhoomi.assistant.answers.field_log import answer_field_log
from neerbhoomi.assistant.answers.watering_stages import answer_stages
from neerbhoomi.assistant.answers.weather import render_staleness
from neerbhoomi.assistant.answers.wording import (
    WEATHER_SOURCE,
    format_day,
    format_day_label,
    format_depth,
)
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardTarget
from neerbhoomi.assistant.state import RecordKind
from neerbhoomi.localization.formatting import format_date, format_quantity
from neerbhoomi.localization.sentences import capitalize_first, split_sentences
from neerbhoomi.satellite.regions import FieldRegion, format_region_locative

MIN_SPOKEN_EFFECT_MM = 1
# Only a saved field can answer these.
RECORDED_KINDS = (Kind.WATER_LAST, Kind.WATER_TOTAL, Kind.WATER_MOISTURE, Kind.WATER_WHERE)


def render_sensor(context: Context, state: FieldState, plan: Plan | None) -> str | None:
    assessment = assess_sensor(state, plan, state.today)
    if assessment is None:
        return None
    return context.translate(
        "irrigation.sensor",
        day=format_day(context, assessment.date),
        moisture=format_quantity(context.language, assessment.moisture_pct, "percent"),
    )


def render_water_left(context: Context, day: DailyAdvice) -> str:
    if day.water_level_mm is not None:
        level = format_quantity(context.language, day.water_level_mm, "millimetre")
        return context.translate("irrigation.standing_water", level=level)
    percentage = format_quantity(context.language, day.water_left_pct, "percent")
    return context.translate("irrigation.water_left", percentage=percentage)


def render_dry_region(context: Context, state: FieldState) -> str | None:
    region = find_dry_region(state)
    if region is None or region in (FieldRegion.SCATTERED, FieldRegion.MOST, FieldRegion.WHOLE):
        return None
    where = format_region_locative(context.language, region)
    return context.translate("irrigation.dry_region", where=where)


def render_last_watering(context: Context, plan: Plan) -> str | None:
    if plan.last_watering_date is None:
        return None
    day = format_day(context, plan.last_watering_date)
    return context.translate("irrigation.reason.last_watering", day=day)


def render_irrigation_end(context: Context, state: FieldState) -> str | None:
    end_date, harvest_date = state.calendar.irrigation_end_date, state.calendar.harvest_date
    if end_date is None or harvest_date is None or end_date <= state.today:
        return None
    return context.translate(
        f"irrigation.end.{'dried' if end_date < harvest_date else 'picked_green'}",
        end_date=format_date(context.language, end_date),
        harvest_date=format_date(context.language, harvest_date),
    )


def list_reasons(context: Context, state: FieldState, plan: Plan, day: DailyAdvice) -> list[str]:
    reasons = [
        context.translate(
            "irrigation.reason.balance"
            if day.water_level_mm is None
            else "irrigation.reason.paddy",
            use=format_depth(context, day.etc_mm),
            depletion=format_depth(context, day.depletion_mm),
            trigger=format_depth(context, plan.trigger_mm),
            level=format_quantity(context.language, day.water_level_mm or 0, "millimetre"),
        )
    ]
    if last_watering := render_last_watering(context, plan):
        reasons.append(last_watering)
    return reasons + [
        context.translate(
            f"irrigation.reason.{'raised' if effect.change_mm > 0 else 'lowered'}",
            source=context.translate(f"irrigation.source.{effect.source}"),
            change=format_depth(context, abs(effect.change_mm)),
        )
        for effect in list_source_effects(state, plan)
        if abs(effect.change_mm) >= MIN_SPOKEN_EFFECT_MM
    ]


def build_plan_card(
    context: Context, state: FieldState, plan: Plan, day: DailyAdvice
) -> AnswerCard:
    sources = [WEATHER_SOURCE] + [
        f"{capitalize_first(context.translate(f'irrigation.source.{effect.source}'))}, "
        f"{format_date(context.language, effect.date)}"
        for effect in list_source_effects(state, plan)
    ]
    return AnswerCard(
        kind="water",
        title=render_advice(state, plan, day, context.language, context.today).headline,
        subtitle=f"{state.field.name} · {format_day_label(context, day.date)}",
        source=" · ".join(sources),
        target=AnswerCardTarget(screen="irrigation", field_id=state.field.id),
    )


def render_usual_amount(context: Context, state: FieldState, plan: Plan) -> str:
    """Return the pump time of a watering that is due only after the forecast's end."""
    if not state.system.net_mm_per_minute or plan.today.decision is not Decision.NOT_YET:
        return context.translate("irrigation.no_amount")
    depth_mm = min(plan.trigger_mm, plan.scheduler.rules.limits.max_mm)
    hours = max(1, round(depth_mm / state.system.net_mm_per_minute / 60))
    duration = format_quantity(context.language, hours, "hour")
    return context.translate("irrigation.usual_amount", duration=duration)


def choose_day(context: Context, plan: Plan) -> DailyAdvice:
    """Return the first watering up to the day asked about, so that none is taken to wait."""
    days = [day for day in plan.coming_days if day.date <= context.last_asked_date]
    asked_days = (day for day in days if day.date == context.asked_date == context.last_asked_date)
    return next((day for day in (plan.today, *days) if day.watering), next(asked_days, plan.today))


def render_asked_fact(context: Context, state: FieldState, plan: Plan) -> str | None:
    match context.request.kind:
        case Kind.WATER_STOP:
            return render_irrigation_end(context, state)
        case Kind.WATER_MOISTURE:
            return render_sensor(context, state, plan) or render_water_left(context, plan.today)
        case Kind.WATER_WHERE:
            return render_dry_region(context, state) or context.translate("irrigation.uniform")
        case Kind.WATER_USE:
            return context.translate("irrigation.use", use=format_depth(context, plan.today.etc_mm))
    is_too_far = context.asked_date > plan.projection[-1].date if plan.projection else False
    return context.translate("irrigation.too_far") if is_too_far else None


def list_details(context: Context, state: FieldState, plan: Plan, day: DailyAdvice) -> list[str]:
    if day.decision is Decision.LAST_WATERING_UNKNOWN or day.unlogged_since_date:
        return [context.translate("irrigation.date_example")]
    if context.request.kind in (Kind.WATER_AMOUNT, Kind.WATER_PER_PLANT) and not day.watering:
        if watering := estimate_next_watering(state, plan):
            return [render_next_amount(state, plan, watering, context.language)]
        return [render_usual_amount(context, state, plan)]
    if day.watering and day.date < context.last_asked_date:
        later_days = (item for item in plan.coming_days if item.date == context.asked_date)
        if later := next(later_days, None):
            advice = render_advice(state, plan, later, context.language, context.today).spoken
            return [context.translate("irrigation.afterwards", advice=split_sentences(advice)[0])]
    return []


def answer_plan(context: Context, state: FieldState, plan: Plan) -> Answer:
    request, day = context.request, choose_day(context, plan)
    advice = split_sentences(
        render_advice(state, plan, day, context.language, context.today).spoken
    )
    is_start_unknown = day.decision is Decision.LAST_WATERING_UNKNOWN
    advice = [f"{state.field.name}: {advice[0]}", *([] if is_start_unknown else advice[1:])]
    is_field_implied = request.kind is Kind.WATER_WHEN and not request.has_any_slot(
        "field_id", "crop_code"
    )
    if day.watering:
        note = render_dry_region(context, state)
    else:
        note = render_other_due_fields(context) if is_field_implied else None
    reasons = [render_sensor(context, state, plan), advice[0]]
    if day.net_mm > 0 or day.depletion_mm == 0:
        reasons = [*list_reasons(context, state, plan, day)]
    last_suggestion = "watered" if day.watering else "weather"
    return Answer(
        [
            render_asked_fact(context, state, plan),
            " ".join([*advice, *list_details(context, state, plan, day)]),
            note,
        ],
        precaution=render_staleness(context, state.weather),
        cards=[build_plan_card(context, state, plan, day)],
        subject=context.translate("irrigation.subject"),
        reasons=reasons,
        suggestions=("watered",) if is_start_unknown else ("why", "tomorrow", last_suggestion),
        awaits_watering_date=is_start_unknown or plan.today.unlogged_since_date is not None,
    )


def answer_irrigation(context: Context) -> Answer:
    kind, is_about_farm = context.request.kind, context.request.has_any("all_fields")
    if context.field and kind is Kind.WATER_TOTAL and is_about_farm:
        return answer_farm_water(context)
    if context.field and (
        kind is Kind.WATER_ORDER or (is_about_farm and kind is not Kind.WATER_LAST)
    ):
        return answer_farm_order(context)
    state = context.field_state
    if state is None:
        is_general = context.crop_code and kind not in RECORDED_KINDS
        return answer_stages(context) if is_general else ask_for_field(context)
    if kind is Kind.WATER_TOTAL:
        return answer_season_water(context, state.field)
    if kind is Kind.WATER_LAST:
        return answer_field_log(context, state.field, RecordKind.WATERING)
    if kind in (Kind.WATER_SCHEDULE, Kind.WATER_FIRST):
        return answer_stages(context)
    if plan := compute_plan(state):
        return answer_plan(context, state, plan)
    return Answer([context.translate("weather.pending")], is_answered=False)
