"""Varieties, seed rate, seed treatment and spacing."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.topics import answer_topic
from neerbhoomi.assistant.answers.wording import choose_area, format_range, format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_varieties
from neerbhoomi.knowledge_base.models.crops import CropGuide
from neerbhoomi.localization.formatting import format_list, format_quantity
from neerbhoomi.localization.sentences import capitalize_first

SPOKEN_VARIETY_COUNT = 4
CENTIMETRES_PER_METRE = 100


def render_seed_rate(context: Context, guide: CropGuide) -> str:
    area_ha, area = choose_area(context)
    rate = guide.seed_rate
    unit = {"kg": "kilogram", "g": "gram", "setts": "sett", "plants": "plant"}[rate.unit]
    return context.translate(
        "cultivation.seed.weight" if rate.unit in ("kg", "g") else "cultivation.seed.count",
        area=area,
        amount=format_range(context, rate.per_hectare, unit, area_ha),
    )


def render_rate_note(context: Context, guide: CropGuide) -> str | None:
    return context.get_text(guide.seed_rate.note) if guide.seed_rate.note else None


def format_length(context: Context, length_cm: float) -> str:
    if length_cm > CENTIMETRES_PER_METRE:
        return format_quantity(context.language, length_cm / CENTIMETRES_PER_METRE, "metre", 2)
    return format_quantity(context.language, length_cm, "centimetre", 1)


def render_spacing(context: Context, guide: CropGuide) -> str:
    spacing = guide.spacing
    return context.translate(
        "cultivation.seed.spacing" if spacing.plant_cm else "cultivation.seed.row_spacing",
        row=format_length(context, spacing.row_cm),
        plant=format_length(context, spacing.plant_cm or 0),
    )


def answer_seed_variety(context: Context) -> Answer:
    guide = context.guide
    if guide is None:
        return answer_topic(context, "sowing") or answer_without_guide(context)

    varieties = list_varieties(guide, context.state_name)
    seed_rate = render_seed_rate(context, guide)
    rate_note = render_rate_note(context, guide)
    treatment = context.get_text(guide.seed_treatment.text)
    supplier = context.translate("cultivation.seed.supplier")
    card = AnswerCard(
        kind="seed",
        title=capitalize_first(context.translate("cultivation.seed.title")),
        rows=(
            context.build_row("varieties", ", ".join(varieties)),
            context.build_row("seed_rate", " ".join(filter(None, (seed_rate, rate_note)))),
            context.build_row("seed_treatment", treatment),
            context.build_row("spacing", render_spacing(context, guide)),
            context.build_row("note", supplier),
        ),
        source=format_sources(context, guide.sources),
    )
    names = format_list(context.language, varieties[:SPOKEN_VARIETY_COUNT])
    recommendation = context.translate("cultivation.seed.varieties", varieties=names)
    sentences: list[str | None]
    if context.has_attribute("seed_treatment"):
        sentences = [treatment, seed_rate]
    elif context.has_attribute("seed_rate"):
        is_about_variety = "variety" in context.request.attributes
        sentences = [seed_rate, recommendation if is_about_variety else rate_note, treatment]
    elif context.request.has_condition or context.request.season_code:
        sentences = [recommendation, context.translate("cultivation.seed.unknown_fit")]
    elif "buying_seed" in context.request.topic_codes or context.has_attribute("location"):
        summary = load_knowledge_base().topics["buying_seed"].facts[0].text
        sentences = [context.get_text(summary), recommendation]
    else:
        sentences = [recommendation, supplier]
    return Answer(sentences, cards=[card], subject=card.title, suggestions=("seed_rate", "sowing"))
