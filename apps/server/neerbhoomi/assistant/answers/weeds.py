"""Weeding first, then a herbicide."""

from dataclasses import replace

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import answer_topic
from neerbhoomi.assistant.answers.fallbacks import ask_for_crop, render_missing_product
from neerbhoomi.assistant.answers.product_warnings import (
    render_remedy_precaution,
    render_remedy_warning,
)
from neerbhoomi.assistant.answers.remedies import render_remedy
from neerbhoomi.assistant.answers.wording import format_range, format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard
from neerbhoomi.knowledge_base.models.crops import Herbicide

GENERAL_TOPIC_CODE = "weed_control"
# A pre-emergence herbicide acts on germinating weeds only.
PRE_EMERGENCE_DAY_COUNT = 3


def render_herbicide(context: Context, herbicide: Herbicide) -> str:
    days = herbicide.days_after_sowing
    return context.translate(
        "cultivation.weeds.timed_herbicide" if days else "cultivation.weeds.herbicide",
        target=context.translate(f"cultivation.weeds.target.{herbicide.target}"),
        days=format_range(context, days, "day") if days else "",
        remedy=render_remedy(context, herbicide),
    )


def is_too_late(context: Context, herbicide: Herbicide) -> bool:
    if context.crop_field is None:
        return False
    age_days = (context.today - context.crop_field.active_season.sowing_date).days
    if herbicide.days_after_sowing:
        return age_days > herbicide.days_after_sowing.maximum
    return herbicide.method == "pre_emergence" and age_days > PRE_EMERGENCE_DAY_COUNT


def choose_herbicides(context: Context, herbicides: tuple[Herbicide, ...]) -> list[Herbicide]:
    """Return the herbicide named, or those for the kind of weed named, timely ones first."""
    named = [item for item in herbicides if item.ingredient.code == context.request.ingredient_code]
    targets = [target for target in ("grasses", "broadleaf") if context.has_attribute(target)]
    suitable = [item for item in herbicides if not targets or item.target in (*targets, "mixed")]
    return named or sorted(
        suitable, key=lambda item: (is_too_late(context, item), item.target not in targets)
    )


def answer_weed_control(context: Context) -> Answer:
    guide = context.guide
    if guide is None:
        answer = answer_topic(context, GENERAL_TOPIC_CODE) if context.crop_code else None
        if answer is None:
            return ask_for_crop(context)
        return replace(answer, sentences=[*answer.sentences, render_missing_product(context)])

    practice = context.get_text(guide.weed_control.practice.text)
    herbicides = tuple(
        item
        for item in guide.weed_control.herbicides
        if render_remedy_warning(context, item) is None
    )
    rows = [context.build_row("product", render_herbicide(context, item)) for item in herbicides]
    if rows:
        rows.append(context.build_row("safety", context.translate("products.precautions.clothing")))
    card = AnswerCard(
        kind="weed",
        title=context.translate("cultivation.weeds.title"),
        rows=(context.build_row("first", practice), *rows),
        source=format_sources(context, guide.sources),
    )
    chosen = choose_herbicides(context, herbicides)
    advice = [render_herbicide(context, herbicide) for herbicide in chosen[:1]]
    precaution = None
    if chosen and is_too_late(context, chosen[0]):
        advice.append(context.translate("cultivation.weeds.too_late"))
    elif chosen:
        precaution = render_remedy_precaution(context, chosen[0])
    return Answer(
        [f"{card.title}: {practice}", *advice],
        precaution=precaution,
        cards=[card],
        subject=card.title,
        suggestions=("spray",) if chosen else (),
    )
