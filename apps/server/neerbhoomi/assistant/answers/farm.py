"""The order of the fields, the week's work and the season's totals, as their screens give them."""

from dataclasses import replace

from neerbhoomi.advice.farm_plan import load_farm_plan
from neerbhoomi.advice.farm_state import load_field_states
from neerbhoomi.advice.farm_wording import render_farm_order
from neerbhoomi.advice.insights.insight import build_insight
from neerbhoomi.advice.operation_advice import render_weekly_operations
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.advice.season_summary import summarize_current_season
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.wording import WEATHER_SOURCE, format_day_label, format_depth
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardTarget
from neerbhoomi.assistant.state import Request
from neerbhoomi.fields.models import Field
from neerbhoomi.localization.formatting import format_duration, format_list
from neerbhoomi.localization.sentences import split_sentences

MAX_CARD_COUNT = 3


def answer_farm_order(context: Context) -> Answer:
    plan = load_farm_plan(context.user.id, context.language)
    wet_names = [
        item.name
        for item in plan.fields
        if item.advice and item.advice.decision is Decision.SENSOR_WET and item.advice.is_due
    ]
    names = format_list(context.language, wet_names)
    cards = [
        AnswerCard(
            kind="water",
            title=item.text.headline,
            subtitle=f"{item.name} · {format_day_label(context, item.date)}",
            source=WEATHER_SOURCE,
            target=AnswerCardTarget(screen="irrigation", field_id=item.field_id),
        )
        for item in plan.fields
        if item.text and item.is_watered_today
    ]
    waiting_count = sum(
        item.advice.decision is Decision.NOT_YET and item.next_irrigation_date is None
        for item in plan.fields
        if item.advice
    )
    due_ids = [item.field_id for item in plan.fields if item.is_watered_today]
    is_only_field_due = len(cards) == 1 and waiting_count == len(plan.fields) - 1 > 0
    others = context.translate("irrigation.others_wait") if is_only_field_due else None
    return Answer(
        [*render_farm_order(plan, context.language), others],
        precaution=context.translate("irrigation.wet_but_due", names=names) if names else None,
        cards=cards[:MAX_CARD_COUNT],
        subject=context.translate("irrigation.order_subject"),
        reasons=[context.translate("irrigation.order_reason")],
        request=context.request.merge_slots(Request(first_field_id=next(iter(due_ids), None))),
    )


def render_other_due_fields(context: Context) -> str | None:
    """Keep "no water today" for the selected field from being taken for the whole farm."""
    fields = load_farm_plan(context.user.id, context.language).fields if context.fields[1:] else ()
    names = [item.name for item in fields if item.is_watered_today][:MAX_CARD_COUNT]
    text = context.translate("irrigation.others_due", names=format_list(context.language, names))
    return text if names else None


def answer_farm_health(context: Context) -> Answer:
    """Return each field's finding, those with a problem first."""
    insights = [
        (state.field.name, build_insight(state, compute_plan(state), context.preferences))
        for state in load_field_states(context.fields).values()
    ]
    insights.sort(key=lambda item: not item[1].findings[0].finding.is_problem)
    return Answer(
        [
            context.translate("general.sentence", text=f"{name}: {insight.title}")
            for name, insight in insights
        ],
        subject=context.translate("cultivation.growth.farm_subject"),
    )


def answer_weekly_work(context: Context) -> Answer:
    """Return the work of the field that is named, or else of the whole farm."""
    request, language = context.request, context.language
    if (request.field_id or request.crop_code) and (state := context.field_state):
        states, plan = [state], compute_plan(state)
        advice = plan and render_advice(state, plan, plan.today, language, context.today).spoken
        sentences = [f"{state.field.name}: {advice}"] if advice else []
    else:
        states = list(load_field_states(context.fields).values())
        sentences = [
            " ".join(render_farm_order(load_farm_plan(context.user.id, language), language))
        ]
    jobs = [
        f"{state.field.name}: {' '.join(texts)}"
        for state in states
        if (texts := render_weekly_operations(state, compute_plan(state), language))
    ]
    return Answer(
        [*sentences, *(jobs or [context.translate("irrigation.no_other_work")])],
        subject=context.translate("irrigation.work_subject"),
        suggestions=("weather", "crop_health"),
    )


def answer_season_water(context: Context, field: Field) -> Answer:
    water = summarize_current_season(field).water
    total = context.translate(
        "irrigation.season.waterings" if water.watering_count else "irrigation.none_logged",
        plural_count=water.watering_count,
        count=water.watering_count,
        depth=format_depth(context, water.applied_mm),
    )
    pumping = context.translate("irrigation.season.no_hours") if water.watering_count else None
    if water.pump_minutes:
        duration = format_duration(context.language, water.pump_minutes)
        pumping = context.translate("irrigation.season.pump", duration=duration)
    return Answer([total, pumping], subject=context.translate("irrigation.subject"))


def answer_farm_water(context: Context) -> Answer:
    texts = []
    for field in context.fields:
        text = answer_season_water(replace(context, field=field), field).join_sentences()
        texts += split_sentences(text if field.name in text else f"{field.name}: {text}")
    no_hours = context.translate("irrigation.season.no_hours")
    if no_hours in texts:
        texts = [*(text for text in texts if text != no_hours), no_hours]
    return Answer([" ".join(texts)], subject=context.translate("records.subject"))
