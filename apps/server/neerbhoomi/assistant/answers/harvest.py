"""When a crop is ready, how to tell, and how to store it."""

from datetime import timedelta

from neerbhoomi.advice.waiting_periods import render_waiting_warning
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.weather import OUTLOOK_DAY_COUNT, list_days, render_rain_outlook
from neerbhoomi.assistant.answers.wording import format_range, format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard
from neerbhoomi.knowledge_base.models.crops import CropGuide
from neerbhoomi.localization.formatting import format_date, format_quantity

HARVEST_SOON = timedelta(days=14)


def render_timing(context: Context, guide: CropGuide) -> tuple[str | None, str | None]:
    """Return when the crop is ready and, if that is soon, the rain to plan around."""
    state = context.field_state
    if state is None or (harvest_date := state.calendar.harvest_date) is None:
        if guide.duration_days is None:
            return None, None
        duration = format_range(context, guide.duration_days, "day")
        return context.translate("cultivation.harvest.duration", duration=duration), None
    remaining = harvest_date - context.today
    timing = context.translate(
        "cultivation.harvest.expected" if remaining.days > 0 else "cultivation.harvest.due",
        date=format_date(context.language, harvest_date),
        days=format_quantity(context.language, remaining.days, "day"),
    )
    week = list_days(context, state.weather, OUTLOOK_DAY_COUNT)
    return timing, render_rain_outlook(context, week) if remaining <= HARVEST_SOON else None


def answer_harvest(context: Context) -> Answer:
    guide = context.guide
    if guide is None or context.request.kind in (Kind.HARVEST_YIELD, Kind.HARVEST_PROCESSING):
        return answer_without_guide(context)

    timing, rain = render_timing(context, guide)
    signs, storage = context.get_text(guide.harvest_signs), context.get_text(guide.storage.text)
    texts = {"timing": timing, "signs": signs, "storage": storage}
    card = AnswerCard(
        kind="harvest",
        title=context.translate("cultivation.harvest.title"),
        rows=tuple(context.build_row(name, text) for name, text in texts.items() if text),
        source=format_sources(context, guide.sources, has_weather=rain is not None),
    )
    if context.request.kind is Kind.HARVEST_STORAGE:
        sentences: list[str | None] = [
            context.translate("cultivation.harvest.storage", advice=storage)
        ]
    else:
        sentences = [timing, rain, signs if timing else f"{card.title}: {signs}"]
    warning = context.field_state and render_waiting_warning(context.field_state, context.language)
    return Answer(
        sentences,
        warnings=[warning] if warning else (),
        cards=[card],
        subject=card.title,
        suggestions=("price",),
    )
