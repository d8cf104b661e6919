"""Replies that answer nothing: a question back, or a referral to the Kisan Call Centre."""

from dataclasses import replace

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.wording import format_alternatives
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.phrases import OPENING_SUGGESTIONS
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardTarget
from neerbhoomi.knowledge_base.loader import load_knowledge_base

CALL_CENTRE_PHONE = "1800-180-1551"
SPOKEN_FIELD_COUNT = 6
SYMPTOM_SUGGESTIONS = ("yellow_leaves", "leaf_spots", "wilting", "insects")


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


def ask_to_confirm_product(context: Context, ingredient_code: str) -> Answer:
    name = context.get_text(load_knowledge_base().ingredients[ingredient_code].name)
    question = context.translate("general.which_product", product=name)
    return Answer([question], is_answered=False, suggestions=("yes", "no"))


def answer_other(context: Context) -> Answer:
    match context.request.kind:
        case Kind.OTHER_LIVESTOCK:
            return Answer([context.translate("general.livestock")], is_answered=False)
        case Kind.OTHER_FARMING:
            return answer_unknown(context)
        case Kind.OTHER_OFF_TOPIC:
            answer = answer_unknown(context, "general.out_of_scope")
            return replace(answer, is_unknown=False, suggestions=OPENING_SUGGESTIONS)
    text = context.translate("general.unclear")
    return Answer(
        [text],
        cards=[build_call_centre_card(context)],
        is_answered=False,
        is_unknown=True,
        suggestions=OPENING_SUGGESTIONS,
    )


def ask_for_crop(context: Context) -> Answer:
    return Answer(
        [context.translate("general.which_crop")],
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


def ask_which_field(context: Context) -> Answer:
    names = [field.name for field in context.fields[:SPOKEN_FIELD_COUNT]]
    if not names:
        return ask_for_field(context)
    question = context.translate("general.which_field", names=format_alternatives(context, names))
    return Answer([question], is_answered=False)
