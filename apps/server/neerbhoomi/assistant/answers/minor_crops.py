"""Answers for a crop that has no full guide."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import answer_unknown, ask_for_crop
from neerbhoomi.assistant.answers.wording import format_month, format_range, format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard, Intent
from neerbhoomi.knowledge_base.models.crops import MinorCrop
from neerbhoomi.localization.formatting import format_list
from neerbhoomi.localization.sentences import capitalize_first

UNCOVERED_KINDS = (
    *(Kind.SOW_SPACING, Kind.SOW_SEED_RATE, Kind.SOW_SEED_TREATMENT, Kind.SOW_DEPTH),
    *(Kind.SOW_NURSERY, Kind.SOW_LAND, Kind.SOW_INTERCROP, Kind.GROW_PRUNING, Kind.GROW_EXCESS),
    *(Kind.HARVEST_YIELD, Kind.HARVEST_STORAGE, Kind.HARVEST_PROCESSING),
    *(Kind.WATER_STOP, Kind.WATER_PER_PLANT),
)
# A list of varieties holds for none of these.
CONDITIONS = (
    *("late", "early", "rainfed", "saline", "hybrid", "short_duration", "resistant"),
    *("direct_seeded", "summer"),
)
ROW_LABELS = {
    Intent.SOWING_DATE: "sowing",
    Intent.SEED_VARIETY: "varieties",
    Intent.HARVEST: "harvest",
    Intent.CROP_HEALTH: "growth",
    Intent.IRRIGATION: "irrigation",
}


def render_sections(context: Context, crop: MinorCrop) -> dict[Intent, str]:
    periods = [
        context.translate(
            "general.range", lower=format_month(context, first), upper=format_month(context, last)
        )
        for first, last in crop.sowing_months
    ]
    varieties = format_list(context.language, crop.varieties)
    harvest = [context.get_text(crop.harvest_advice.text)]
    if crop.duration_days:
        duration = format_range(context, crop.duration_days, "day")
        harvest.insert(0, context.translate("cultivation.harvest.duration", duration=duration))
    sections = {
        Intent.SOWING_DATE: context.translate(
            "cultivation.sowing.months", periods=format_list(context.language, periods)
        ),
        Intent.SEED_VARIETY: context.translate("cultivation.seed.varieties", varieties=varieties),
        Intent.IRRIGATION: context.translate(
            "cultivation.irrigation", advice=context.get_text(crop.irrigation_advice.text)
        ),
        Intent.HARVEST: " ".join(harvest),
    }
    if crop.growth_advice:
        title = context.translate("cultivation.growth.title")
        sections[Intent.CROP_HEALTH] = f"{title}: {context.get_text(crop.growth_advice.text)}"
    return sections


def answer_without_guide(context: Context) -> Answer:
    if context.crop_code is None:
        return ask_for_crop(context)
    crop, intent = context.minor_crop, context.request.intent
    sections = render_sections(context, crop) if crop else {}
    if not (crop and intent in sections) or context.request.kind in UNCOVERED_KINDS:
        return answer_unknown(context, "general.no_guide")
    card = AnswerCard(
        kind="seed",
        title=capitalize_first(context.get_text(crop.name)),
        rows=tuple(context.build_row(ROW_LABELS[key], text) for key, text in sections.items()),
        source=format_sources(context, crop.sources),
    )
    subject = f"{card.title} · {context.translate(f'labels.{ROW_LABELS[intent]}')}"
    sentences = [sections[intent]]
    if context.request.kind is Kind.SOW_GUIDE:
        sentences = [
            f"{sections[intent]} {sections[Intent.SEED_VARIETY]}",
            sections[Intent.HARVEST],
        ]
    elif intent is Intent.SEED_VARIETY and context.request.has_any(*CONDITIONS):
        sentences = [f"{sections[intent]} {context.translate('cultivation.seed.unknown_fit')}"]
    return Answer(sentences, cards=[card], subject=subject)
