"""Replies that answer nothing: a question back, or a referral to the Kisan Call Centre."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import answer_topic
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.phrases import OPENING_SUGGESTIONS
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardTarget, Intent
from neerbhoomi.knowledge_base.loader import load_knowledge_base

CALL_CENTRE_PHONE = "1800-180-1551"
SYMPTOM_SUGGESTIONS = ("yellow_leaves", "leaf_spots", "wilting", "insects")
SUGGESTIONS_BY_INTENT: dict[Intent | None, tuple[str, ...]] = {
    Intent.IRRIGATION: ("irrigation", "next_watering", "watered"),
    Intent.PEST_CONTROL: SYMPTOM_SUGGESTIONS,
    Intent.SYMPTOM_DIAGNOSIS: SYMPTOM_SUGGESTIONS,
    Intent.SEED_VARIETY: ("variety", "seed_rate", "seed_treatment"),
    Intent.GOVERNMENT_SCHEME: ("pm_kisan", "insurance", "credit_card"),
}


def build_call_centre_card(context: Context) -> AnswerCard:
    return AnswerCard(
        kind="phone",
        title=context.translate("general.call_centre"),
        subtitle=context.translate("general.free_call", phone=CALL_CENTRE_PHONE),
        target=AnswerCardTarget(screen="phone", phone=CALL_CENTRE_PHONE),
    )


def render_referral(context: Context) -> str:
    return context.translate("general.referral", phone=CALL_CENTRE_PHONE)


def answer_unknown(context: Context, key: str = "general.unknown", **parameters: str) -> Answer:
    return Answer(
        [context.translate(key, plural_count=0, **parameters), render_referral(context)],
        cards=[build_call_centre_card(context)],
        is_answered=False,
        is_unknown=True,
    )


def ask_to_rephrase(context: Context) -> Answer:
    word = context.request.unclear_word
    return Answer(
        [context.translate("general.unclear_word" if word else "general.unclear", word=word)],
        is_answered=False,
        is_unknown=True,
        suggestions=SUGGESTIONS_BY_INTENT.get(context.request.intent, OPENING_SUGGESTIONS),
    )


def ask_to_confirm_product(context: Context, ingredient_code: str) -> Answer:
    name = context.get_text(load_knowledge_base().ingredients[ingredient_code].name)
    question = context.translate("general.which_product", product=name)
    return Answer([question], is_answered=False, suggestions=("yes", "no"))


def answer_unclear(context: Context) -> Answer:
    if word := context.request.unknown_subject:
        return answer_unknown(context, "general.unknown_word", word=word)
    return ask_to_rephrase(context) if context.request.unclear_word else answer_unknown(context)


def answer_out_of_scope(context: Context) -> Answer:
    for name in ("livestock", "other_language", "reminder"):
        if context.has_attribute(name):
            return Answer([context.translate(f"general.{name}")], is_answered=False)
    if context.request.has_any("office", "contact"):
        office = answer_topic(context, "agriculture_office")
        return office or answer_unknown(context, "general.no_office")
    return Answer(
        [context.translate("general.out_of_scope"), render_referral(context)],
        cards=[build_call_centre_card(context)],
        is_answered=False,
        suggestions=OPENING_SUGGESTIONS,
    )


def render_unknown_word(context: Context) -> str | None:
    word = context.request.unknown_subject
    return context.translate("general.unknown_word", word=word) if word else None


def ask_for_crop(context: Context) -> Answer:
    return Answer(
        [render_unknown_word(context), context.translate("general.which_crop")],
        is_answered=False,
        suggestions=("rice", "wheat", "cotton", "maize"),
    )


def render_missing_product(context: Context) -> str:
    return context.translate("problems.no_product", phone=CALL_CENTRE_PHONE)


def ask_for_field(context: Context) -> Answer:
    card = AnswerCard(
        kind="health",
        title=context.translate("general.add_field"),
        target=AnswerCardTarget(screen="new_field"),
    )
    key = "general.no_field_with_crop" if context.field else "general.no_field"
    return Answer([context.translate(key)], cards=[card], is_answered=False)
