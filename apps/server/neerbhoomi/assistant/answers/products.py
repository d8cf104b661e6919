"""Questions about a pesticide, a fertilizer or a home-made input that is named or was advised."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import answer_topic
from neerbhoomi.assistant.answers.fallbacks import (
    SYMPTOM_SUGGESTIONS,
    answer_unknown,
    ask_to_confirm_product,
)
from neerbhoomi.assistant.answers.fertilizer import answer_fertilizer_dose
from neerbhoomi.assistant.answers.pests import answer_crop_problem, find_treated_problem
from neerbhoomi.assistant.answers.weeds import answer_weed_control
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.intents import NUTRIENTS
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.knowledge_base.loader import load_knowledge_base

# The answer to these is the same for any product, unless its topic has a fact of that kind.
GENERAL_KINDS = (Kind.PRODUCT_COST, Kind.PRODUCT_WHERE, Kind.PRODUCT_MIX, Kind.PRODUCT_ORDER)


def answer_input_topic(context: Context) -> Answer | None:
    request, topics = context.request, load_knowledge_base().topics
    is_own_subject = not (request.ingredient_code or request.has_any(*NUTRIENTS))
    codes = [*request.topic_codes, *([request.subject_code] if is_own_subject else [])]
    for topic in filter(None, (topics.get(code or "") for code in codes)):
        is_asked = any(request.kind in fact.kinds for fact in topic.facts)
        if (is_asked or request.kind not in GENERAL_KINDS) and (
            answer := answer_topic(context, topic.code)
        ):
            return answer
    return None


def answer_general_question(context: Context) -> Answer:
    request = context.request
    is_soil_fertilizer = request.intent is Intent.FERTILIZER_DOSE and not (
        request.has_any("spray") or request.problem_codes
    )
    name = "fertilizer" if is_soil_fertilizer else "pesticide"
    if request.intent is Intent.WEED_CONTROL and request.kind is Kind.PRODUCT_ORDER:
        name = "herbicide"
    text = context.translate(f"inputs.{str(request.kind).partition('.')[2]}.{name}")
    return Answer([text], is_answered=request.kind is not Kind.PRODUCT_COST)


def answer_product(context: Context) -> Answer:
    request = context.request
    ingredient = load_knowledge_base().ingredients.get(request.ingredient_code or "")
    if ingredient and request.is_product_uncertain and not request.problem_codes:
        return ask_to_confirm_product(context, ingredient.code)
    # A dose against the farmer's own pest says more than a general fact about neem.
    is_remedy = request.problem_codes and find_treated_problem(context, request.problem_codes)
    if not is_remedy and (answer := answer_input_topic(context)):
        return answer
    if request.kind in GENERAL_KINDS:
        return answer_general_question(context)
    if request.unknown_product and not request.problem_codes:
        return answer_unknown(context, "general.unknown_word", word=request.unknown_product)
    if request.intent is Intent.FERTILIZER_DOSE:
        return answer_fertilizer_dose(context)
    if request.intent is Intent.WEED_CONTROL:
        return answer_weed_control(context)
    if request.has_any_slot("ingredient_code", "problem_codes", "group_code", "symptom_codes"):
        return answer_crop_problem(context)
    question = context.translate("inputs.which_product")
    return Answer([question], is_answered=False, suggestions=SYMPTOM_SUGGESTIONS)
