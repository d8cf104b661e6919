"""Questions about water, answered from the plan that the Irrigation tab shows."""

from dataclasses import replace

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import compute_plan, estimate_next_watering
from neerbhoomi.advice.plan_evidence import list_source_effects
from neerbhoomi.advice.plan_types import DailyAdvice, Plan
from neerbhoomi.advice.plan_wording import render_advice, render_next_amount
from neerbhoomi.advice.soil_moisture import assess_sensor
from neerbhoomi.advice.zone_depths import find_dry_region
from neerbhoomi.agronomy.named_stages import compute_critical_dates
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.farm import answer_farm_order, answer_season_water
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.weather import render_staleness
from neerbhoomi.assistant.answers.wording import (
    WEATHER_SOURCE,
    format_day,
    format_day_label,
    format_depth,
    format_sources,
    format_stage,
)
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.knowledge_base.models.crops import CropGuide
from neerbhoomi.localization.formatting import format_date, format_list, format_quantity
from neerbhoomi.localization.sentences import capitalize_first, split_sentences
from neerbhoomi.satellite.regions import FieldRegion, format_region_locative

MIN_SPOKEN_EFFECT_MM = 1


def answer_stages(context: Context, guide: CropGuide) -> Answer:
    day_by_stage = {}
    if state := context.field_state:
        dates = compute_critical_dates(state.calendar)
        day_by_stage = {code: (day - state.season.sowing_date).days for code, day in dates.items()}
    stages = [
        format_stage(context, item.stage, day_by_stage.get(item.stage.code, item.day))
        for item in guide.irrigation_stages
    ]
    card = AnswerCard(
        kind="water",
        title=context.translate("irrigation.stages_title"),
        rows=tuple(AnswerCardRow(text=capitalize_first(stage)) for stage in stages),
        source=format_sources(context, guide.sources),
    )
    return Answer(
        [
            context.translate("irrigation.stages", stages=format_list(context.language, stages)),
            context.translate("irrigation.add_field"),
        ],
        cards=[card],
        subject=context.translate("irrigation.subject"),
    )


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


def render_dry_region(context: Context, state: FieldState, plan: Plan) -> str | None:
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
    hours = max(1, round(plan.trigger_mm / state.system.net_mm_per_minute / 60))
    duration = format_quantity(context.language, hours, "hour")
    return context.translate("irrigation.usual_amount", duration=duration)


def is_about_past(context: Context) -> bool:
    request = context.request
    return request.is_past and (
        request.has_any("time", "last_watering") or context.asked_date < context.today
    )


def answer_plan(context: Context, state: FieldState, plan: Plan) -> Answer:
    day = next((item for item in plan.coming_days if item.date == context.asked_date), plan.today)
    text = render_advice(state, plan, day, context.language, context.today)
    first_sentence, *details = split_sentences(text.spoken)
    headline = f"{state.field.name}: {first_sentence}"
    is_start_unknown = day.decision is Decision.LAST_WATERING_UNKNOWN
    if is_start_unknown:
        details = [context.translate("irrigation.date_example")]
    elif day is plan.today and day.unlogged_since_date:
        details.append(context.translate("irrigation.date_example"))
    elif context.has_attribute("amount") and not (
        day.watering or context.has_attribute("soil_moisture")
    ):
        watering = estimate_next_watering(state, plan)
        details.append(
            render_next_amount(state, plan, watering, context.language)
            if watering
            else render_usual_amount(context, state, plan)
        )
    sensor, dry_region = (
        render_sensor(context, state, plan),
        render_dry_region(context, state, plan),
    )
    cards = [build_plan_card(context, state, plan, day)]

    opening = None
    if context.asked_date > day.date:
        opening = context.translate("irrigation.too_far")
    elif is_about_past(context):
        opening = render_last_watering(context, plan) or context.translate("irrigation.none_logged")
    elif context.request.has_any("irrigation_end", "last_watering"):
        opening = render_irrigation_end(context, state)
    elif context.has_attribute("soil_moisture"):
        opening = sensor or render_water_left(context, day)
    elif context.request.has_any("location", "zone"):
        opening, dry_region = dry_region or context.translate("irrigation.uniform"), None
    elif (
        context.request.has_any("schedule", "interval", "control", "first")
        and not context.request.is_follow_up
        and context.guide
    ):
        stages = answer_stages(context, context.guide)
        opening, cards = stages.sentences[0], [*cards, *stages.cards]

    sentences = [opening, " ".join([headline, *details])]
    last_suggestion = "watered" if day.watering else "weather"
    follows_balance = day.net_mm > 0 or day.depletion_mm == 0
    return Answer(
        [*sentences, dry_region if day.watering else None],
        precaution=render_staleness(context, state.weather),
        cards=cards,
        subject=context.translate("irrigation.subject"),
        reasons=list_reasons(context, state, plan, day) if follows_balance else [sensor, headline],
        suggestions=("watered",) if is_start_unknown else ("why", "tomorrow", last_suggestion),
        awaits_watering_date=is_start_unknown or plan.today.unlogged_since_date is not None,
    )


def answer_farm_water(context: Context) -> Answer:
    totals = []
    for field in list_owned_fields(context.user):
        text = answer_season_water(replace(context, field=field), field).sentences[0] or ""
        totals.append(text if field.name in text else f"{field.name}: {text}")
    return Answer([" ".join(totals)])


def answer_irrigation(context: Context) -> Answer:
    request = context.request
    if request.has_any("all_fields") and request.has_any("season_total") and context.field:
        return answer_farm_water(context)
    if request.has_any("all_fields") and context.field:
        return answer_farm_order(context)
    is_past_amount = request.is_past and request.has_any("amount", "interval", "schedule")
    is_about_total = request.has_any("season_total") or (
        is_past_amount and not (request.day_count or request.has_any("now"))
    )
    if is_about_total and context.crop_field and not request.has_any("last_watering"):
        return answer_season_water(context, context.crop_field)
    state = context.field_state
    if state is None:
        if context.guide:
            return answer_stages(context, context.guide)
        if context.crop_code:
            return answer_without_guide(context)
        return ask_for_field(context)
    if plan := compute_plan(state):
        return answer_plan(context, state, plan)
    return Answer([context.translate("weather.pending")], is_answered=False)
