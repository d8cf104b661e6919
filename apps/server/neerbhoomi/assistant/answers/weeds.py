"""A herbicide that suits the weed and the crop's age, and otherwise weeding."""

from dataclasses import replace

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.dose_questions import (
    answer_dose_question,
    build_treatment_request,
    choose_treatment,
    render_other_product_notice,
)
from neerbhoomi.assistant.answers.doses import (
    build_remedy_details,
    list_mixing_notes,
    render_treatment,
)
from neerbhoomi.assistant.answers.facts import answer_topic
from neerbhoomi.assistant.answers.fallbacks import ask_for_crop, render_missing_product
from neerbhoomi.assistant.answers.product_warnings import (
    render_remedy_precaution,
    render_remedy_warning,
)
from neerbhoomi.assistant.answers.wording import format_range, format_sources, list_area_notices
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.intents import WEED_ATTRIBUTES
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard
from neerbhoomi.knowledge_base.treatments import Herbicide, list_herbicides

GENERAL_TOPIC_CODE = "weed_control"
SEDGE_TOPIC_CODE = "perennial_weeds"


def render_herbicide(context: Context, herbicide: Herbicide) -> str:
    return context.translate(
        "cultivation.weeds.timed_herbicide",
        target=context.translate(f"cultivation.weeds.target.{herbicide.weed_kind}"),
        days=format_range(context, herbicide.days_after_sowing, "day"),
        remedy=render_treatment(context, herbicide.treatment),
    )


def compute_age_days(context: Context) -> float | None:
    """Return the crop's age as the farmer states it, or else as the field has it."""
    if context.request.age_days or context.crop_field is None:
        return context.request.age_days
    return (context.today - context.crop_field.current_season.sowing_date).days


def count_late_days(context: Context, herbicide: Herbicide) -> float:
    return max(0, (compute_age_days(context) or 0) - herbicide.days_after_sowing.maximum)


def is_too_early(context: Context, herbicide: Herbicide) -> bool:
    age_days = compute_age_days(context)
    return age_days is not None and age_days < herbicide.days_after_sowing.minimum


def choose_herbicide(context: Context, herbicides: list[Herbicide]) -> Herbicide | None:
    """Return the herbicide named, or one for the kind of weed named, a timely one if possible."""
    kinds = [kind for kind in WEED_ATTRIBUTES if context.request.has_any(kind)]
    # Herbicides for mixed annual weeds do not kill nut grass, which regrows from its tubers.
    suitable_kinds = kinds if "sedges" in kinds else [*kinds, "mixed"]
    suitable = sorted(
        (item for item in herbicides if not kinds or item.weed_kind in suitable_kinds),
        key=lambda item: (
            count_late_days(context, item),
            item.weed_kind not in kinds,
            # Whoever asks without a sowing date usually has weeds standing already.
            compute_age_days(context) is None and item.treatment.method == "pre_emergence",
        ),
    )
    treatment = choose_treatment(context.request, [item.treatment for item in suitable])
    return next((item for item in suitable if item.treatment is treatment), None)


def build_weed_card(context: Context, herbicides: list[Herbicide]) -> AnswerCard:
    guide = context.guide
    practices = [context.get_text(guide.weed_control.practice.text)] if guide else []
    rows = [context.build_row("first", text) for text in practices]
    for herbicide in herbicides:
        texts = [
            render_herbicide(context, herbicide),
            *list_mixing_notes(context, herbicide.treatment),
            render_remedy_precaution(context, herbicide.treatment),
        ]
        rows.append(context.build_row("product", " ".join(filter(None, texts))))
    sources = [source for item in herbicides for source in item.treatment.sources]
    return AnswerCard(
        kind="weed",
        title=context.translate("cultivation.weeds.title"),
        rows=tuple(rows),
        source=format_sources(context, [*sources, *(guide.sources if guide else ())]),
    )


def answer_herbicide(context: Context, herbicide: Herbicide, card: AnswerCard) -> Answer:
    treatment = herbicide.treatment
    text = f"{card.title}: {render_herbicide(context, herbicide)}"
    if count_late_days(context, herbicide):
        days = format_range(context, herbicide.days_after_sowing, "day")
        name = context.get_text(treatment.ingredient.name)
        refusal = context.translate("doses.too_late", product=name, days=days)
        return Answer([f"{card.title}: {refusal}"], cards=[card], subject=card.title)
    # A dose is first given together with the crop's age at which it is safe.
    is_dose = context.request.kind in (Kind.PRODUCT_DOSE, Kind.PRODUCT_WATER)
    is_timing_known = context.request.is_follow_up and not is_too_early(context, herbicide)
    if (is_timing_known or not is_dose) and (fact := answer_dose_question(context, treatment)):
        return fact
    remedy = build_remedy_details(context, treatment)
    if remedy and is_too_early(context, herbicide):
        remedy = remedy.model_copy(update={"spray_time": None})
    return Answer(
        [
            render_other_product_notice(context, treatment),
            text,
            *list_area_notices(context),
            context.translate("doses.sole_crop"),
        ],
        precaution=render_remedy_precaution(context, treatment),
        cards=[card.model_copy(update={"remedy": remedy})],
        subject=card.title,
        suggestions=("other_product", "spray"),
        request=build_treatment_request(context.request, treatment),
    )


def answer_weed_control(context: Context) -> Answer:
    if context.crop_code is None:
        return ask_for_crop(context)
    registered = list_herbicides(context.crop_code)
    legal = [item for item in registered if render_remedy_warning(context, item.treatment) is None]
    card = build_weed_card(context, legal)
    if herbicide := choose_herbicide(context, [] if context.request.has_any("organic") else legal):
        latest = choose_herbicide(context, registered) or herbicide
        return answer_herbicide(
            context, latest if count_late_days(context, latest) else herbicide, card
        )
    if context.request.has_any("sedges") and (answer := answer_topic(context, SEDGE_TOPIC_CODE)):
        return answer
    if context.guide is None:
        answer = answer_topic(context, GENERAL_TOPIC_CODE) or Answer([])
        return replace(answer, sentences=[*answer.sentences, render_missing_product(context)])
    reason = None
    if legal and context.request.kind is Kind.PRODUCT_OTHER:
        reason = context.translate("doses.no_other")
    elif excluded := choose_herbicide(context, registered):
        if count_late_days(context, excluded):
            return answer_herbicide(context, excluded, card)
        reason = render_remedy_warning(context, excluded.treatment)
    return Answer([f"{card.title}: {card.rows[0].text}", reason], cards=[card], subject=card.title)
