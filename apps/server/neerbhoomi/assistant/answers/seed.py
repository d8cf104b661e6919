"""Varieties, seed rate, seed treatment and spacing."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import answer_topic
from neerbhoomi.assistant.answers.minor_crops import CONDITIONS, answer_without_guide
from neerbhoomi.assistant.answers.wording import (
    choose_area,
    format_range,
    format_sources,
    list_area_notices,
)
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard
from neerbhoomi.assistant.understanding.words import split_words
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
    text = context.translate(
        "cultivation.seed.weight" if rate.unit in ("kg", "g") else "cultivation.seed.count",
        area=area,
        amount=format_range(context, rate.per_hectare, unit, area_ha),
    )
    return " ".join([*list_area_notices(context), text])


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


def render_varieties(context: Context, guide: CropGuide) -> str:
    names = list_varieties(guide, context.state_name)[:SPOKEN_VARIETY_COUNT]
    varieties = format_list(context.language, names)
    return context.translate("cultivation.seed.varieties", varieties=varieties)


def render_variety_status(context: Context, name: str, varieties: list[str]) -> str:
    is_listed = split_words(name) in map(split_words, varieties)
    key = "cultivation.seed.listed_variety" if is_listed else "cultivation.seed.unknown_variety"
    return context.translate(key, name=name)


def answer_seed_variety(context: Context) -> Answer:
    guide, request = context.guide, context.request
    if request.kind is Kind.SOW_SEED_SOURCE and (answer := answer_topic(context, "buying_seed")):
        return answer
    if guide is None:
        general = (
            answer_topic(context, "seed_treatment")
            if request.kind is Kind.SOW_SEED_TREATMENT
            else None
        )
        return general or answer_without_guide(context)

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
    recommendation = render_varieties(context, guide)
    sentences: list[str | None]
    if request.kind is Kind.SOW_SEED_TREATMENT:
        sentences = [treatment]
    elif request.kind is Kind.SOW_SEED_RATE:
        sentences = [" ".join(filter(None, (seed_rate, rate_note)))]
    elif request.variety_name:
        sentences = [
            f"{render_variety_status(context, request.variety_name, varieties)} {recommendation}"
        ]
    elif request.has_any(*CONDITIONS) or request.season_code:
        sentences = [f"{recommendation} {context.translate('cultivation.seed.unknown_fit')}"]
    else:
        sentences = [recommendation]
    return Answer(sentences, cards=[card], subject=card.title, suggestions=("seed_rate", "sowing"))
