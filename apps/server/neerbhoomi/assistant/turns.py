"""Which answer a complete request gets."""

from collections.abc import Callable
from dataclasses import replace
from uuid import UUID

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.crop_health import answer_crop_health
from neerbhoomi.assistant.answers.diagnosis import continue_diagnosis
from neerbhoomi.assistant.answers.emergencies import ask_whether_hurt
from neerbhoomi.assistant.answers.facts import answer_fact
from neerbhoomi.assistant.answers.fallbacks import (
    answer_out_of_scope,
    answer_unclear,
    answer_unknown,
    ask_for_crop,
    ask_for_field,
    ask_to_confirm_product,
    ask_to_rephrase,
    render_unknown_word,
)
from neerbhoomi.assistant.answers.fertilizer import answer_fertilizer_dose
from neerbhoomi.assistant.answers.harvest import answer_harvest
from neerbhoomi.assistant.answers.irrigation import answer_irrigation
from neerbhoomi.assistant.answers.pests import answer_crop_problem
from neerbhoomi.assistant.answers.prices import answer_market_price
from neerbhoomi.assistant.answers.recall import recall_answer
from neerbhoomi.assistant.answers.reports import (
    answer_possible_report,
    answer_report,
    answer_undo,
    store_change,
)
from neerbhoomi.assistant.answers.schemes import answer_government_scheme
from neerbhoomi.assistant.answers.seed import answer_seed_variety
from neerbhoomi.assistant.answers.sowing import answer_sowing_date
from neerbhoomi.assistant.answers.spray import answer_spray_window
from neerbhoomi.assistant.answers.weather import answer_weather
from neerbhoomi.assistant.answers.weeds import answer_weed_control, has_specific_herbicide
from neerbhoomi.assistant.composition import MAX_SPOKEN_LENGTH, partition_sentences
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.phrases import OPENING_SUGGESTIONS
from neerbhoomi.assistant.references import (
    ASKED_ATTRIBUTES,
    CULTIVATION_INTENTS,
    PESTICIDE_INTENTS,
    PROBLEM_INTENTS,
)
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueAct, DialogueState, Request
from neerbhoomi.assistant.understanding.spelling import get_word_frequency
from neerbhoomi.localization import Language

ANSWER_FUNCTIONS: dict[Intent, Callable[[Context], Answer]] = {
    Intent.IRRIGATION: answer_irrigation,
    Intent.CROP_HEALTH: answer_crop_health,
    Intent.WEATHER: answer_weather,
    Intent.SPRAY_WINDOW: answer_spray_window,
    Intent.PEST_CONTROL: answer_crop_problem,
    Intent.SYMPTOM_DIAGNOSIS: answer_crop_problem,
    Intent.FERTILIZER_DOSE: answer_fertilizer_dose,
    Intent.WEED_CONTROL: answer_weed_control,
    Intent.SOWING_DATE: answer_sowing_date,
    Intent.SEED_VARIETY: answer_seed_variety,
    Intent.HARVEST: answer_harvest,
    Intent.MARKET_PRICE: answer_market_price,
    Intent.GOVERNMENT_SCHEME: answer_government_scheme,
    Intent.OUT_OF_SCOPE: answer_out_of_scope,
    # Only a language model chooses this intent, after the detector has found nothing.
    Intent.EMERGENCY: ask_whether_hurt,
}
# Only a fact can answer these. The area's usual answer would be about something else.
FACT_ONLY_ATTRIBUTES: dict[Intent | None, tuple[str, ...]] = {
    Intent.FERTILIZER_DOSE: ("compatibility", "cost", "location", "preparation", "other_nutrient"),
    Intent.SOWING_DATE: ("intercrop", "land_preparation", "depth"),
    Intent.IRRIGATION: ("water_saved", "cost", "benefit"),
    Intent.WEATHER: ("benefit",),
    Intent.HARVEST: ("yield",),
    Intent.CROP_HEALTH: ("pruning",),
}
DISTINCT_ATTRIBUTES = ("location", "cost", "deadline", "prevention", "preparation", "compatibility")
# These often ask again for a part of the last reply.
RESTATING_ATTRIBUTES = frozenset(
    {
        "amount",
        "time",
        "next",
        "first",
        "mixing",
        "season_total",
        "method",
        "application",
        "per_plant",
        "safety",
    }
)
# The usual answers of these areas do not say when.
UNTIMED_INTENTS = (Intent.SEED_VARIETY, Intent.GOVERNMENT_SCHEME, *PROBLEM_INTENTS)


def depends_on_crop(request: Request) -> bool:
    """Return False for a question that is about the selected field whatever else it mentions."""
    is_general = not (request.is_question or request.day_count) or request.has_any("growth")
    return request.intent in CULTIVATION_INTENTS or (
        is_general and request.intent in (Intent.CROP_HEALTH, Intent.IRRIGATION)
    )


def is_outside_health_summary(request: Request) -> bool:
    """Return whether a follow-up asks when or how much, which the crop's health does not say."""
    return (
        request.intent is Intent.CROP_HEALTH
        and request.is_follow_up
        and request.has_any("time", "amount")
        and not request.has_any(
            "image", "satellite", "ndvi", "cloud", "jobs", "age", "zone", "location", "health"
        )
    )


def answer_subject(context: Context) -> Answer:
    """Give the fact that was asked for, or else say what is missing."""
    request = context.request
    if request.intent is None:
        return answer_unclear(context)
    if (
        request.is_product_uncertain
        and request.ingredient_code
        and request.intent in PESTICIDE_INTENTS
    ):
        return ask_to_confirm_product(context, request.ingredient_code)
    if not has_specific_herbicide(context) and (answer := answer_fact(context)):
        return answer
    for name in FACT_ONLY_ATTRIBUTES.get(request.intent, ()):
        if context.has_attribute(name):
            matter = context.translate(f"general.missing.{name}")
            return answer_unknown(context, "general.no_fact", matter=matter)
    if is_outside_health_summary(request):
        return ask_to_rephrase(context)
    is_unexplained = request.unknown_subject and depends_on_crop(request) and not context.named_town
    if is_unexplained and not (request.crop_code or request.field_id):
        return ask_for_crop(context)
    answer = ANSWER_FUNCTIONS[request.intent](context)
    if is_unexplained and answer.is_answered and request.intent not in PROBLEM_INTENTS:
        # In speech, and in a misspelling, a stray word seldom changes the answer.
        is_stray = (
            request.is_question
            or context.language is Language.HINDI
            or not any(map(get_word_frequency, request.unexplained_words))
        )
        notice = None if request.variety_name or is_stray else render_unknown_word(context)
        return replace(answer, warnings=[*answer.warnings, *filter(None, [notice])])
    return answer


def answer_follow_up(context: Context, state: DialogueState) -> Answer:
    """The last reply once more is no answer to a new question, such as "where do I get it?"."""
    request, answer = context.request, answer_subject(context)
    spoken_texts, _ = partition_sentences(answer, MAX_SPOKEN_LENGTH)
    if not (answer.is_answered and all(text in (state.last_text or "") for text in spoken_texts)):
        return answer
    new_attributes = set(request.attributes) - set(state.request.attributes)
    if not new_attributes.isdisjoint(DISTINCT_ATTRIBUTES):
        return replace(answer_unknown(context, "general.nothing_more"), request=state.request)
    asks_for_time = "time" in new_attributes and request.intent in UNTIMED_INTENTS
    is_new_question = (
        request.is_follow_up and (new_attributes & ASKED_ATTRIBUTES) - RESTATING_ATTRIBUTES
    )
    if request.unclear_word or asks_for_time or is_new_question:
        return keep_subject(ask_to_rephrase(context), Request(), state)
    return answer


def keep_subject(answer: Answer, request: Request, state: DialogueState) -> Answer:
    """A turn that was not understood leaves the conversation where it was, or on its crop."""
    is_new_crop = request.crop_code not in (None, state.request.crop_code)
    kept = Request(crop_code=request.crop_code) if is_new_crop else state.request
    return replace(answer, request=kept, diagnosis=state.diagnosis)


def build_fixed_answer(context: Context, key: str) -> Answer:
    text = context.translate(key)
    return Answer([text], intent=Intent.GREETING, suggestions=OPENING_SUGGESTIONS)


def explain_answer(context: Context) -> Answer:
    answer = answer_subject(context)
    source = next((card.source for card in answer.cards if card.source), None)
    if not any(answer.reasons) and source is None:
        return answer
    reasons = answer.reasons if any(answer.reasons) else [context.translate("general.see_source")]
    return replace(answer, sentences=reasons, precaution=None, suggestions=(), diagnosis=None)


def repeat_answer(state: DialogueState, last_text: str) -> Answer:
    return Answer(
        [last_text],
        is_answered=state.was_answered,
        language=state.last_language,
        suggestions=("yes", "no") if state.diagnosis or state.pending_change else (),
        diagnosis=state.diagnosis,
        pending_change=state.pending_change,
        incomplete_report=state.incomplete_report,
        awaits_watering_date=state.awaits_watering_date,
        product_codes=state.product_codes,
        request=state.request,
    )


def answer_yes_or_no(context: Context, state: DialogueState) -> Answer:
    request = context.request
    is_yes = request.act is DialogueAct.AFFIRM
    if state.pending_change and request.is_plain_yes:
        return store_change(context, state.pending_change)
    if (state.pending_change or state.incomplete_report) and is_yes and state.last_text:
        return repeat_answer(state, state.last_text)
    if state.pending_change or state.incomplete_report:
        return build_fixed_answer(context, "records.not_stored")
    if request.act is DialogueAct.THANKS:
        return build_fixed_answer(context, "general.welcome")
    if state.request.is_product_uncertain and is_yes and not state.was_answered:
        return answer_subject(context)
    if state.diagnosis:
        return continue_diagnosis(context, state.diagnosis, is_yes)
    if state.awaits_watering_date and is_yes:
        question = context.translate("records.which_day")
        return Answer([question], is_answered=False, awaits_watering_date=True)
    if state.remaining_text and is_yes:
        return Answer([state.remaining_text])
    return replace(build_fixed_answer(context, "general.anything_else"), request=state.request)


def answer_request(context: Context, state: DialogueState, conversation_id: UUID | None) -> Answer:
    request = context.request
    match request.act:
        case DialogueAct.REPORT:
            return answer_report(context, state)
        case DialogueAct.UNDO:
            return answer_undo(context, state)
        case DialogueAct.RECALL:
            return recall_answer(context, conversation_id)
        case DialogueAct.SELECT_FIELD if context.crop_field:
            return build_fixed_answer(context, "general.field_selected")
        case DialogueAct.SELECT_FIELD:
            return ask_for_field(context)
        case _ if request.language:
            introduction = build_fixed_answer(context, "general.language_selected")
            return answer_subject(context) if request.intent else introduction
        case DialogueAct.REPEAT if state.last_text:
            return repeat_answer(state, state.last_text)
        case DialogueAct.MORE if state.remaining_text:
            return Answer([state.remaining_text])
        case DialogueAct.WHY | DialogueAct.MORE if request.intent:
            return explain_answer(context)
        case DialogueAct.AFFIRM | DialogueAct.DENY | DialogueAct.UNSURE | DialogueAct.THANKS:
            return answer_yes_or_no(context, state)
        case None if request.is_possible_report and not request.is_follow_up:
            return answer_possible_report(context, state)
        case None if request.intent is None:
            return keep_subject(answer_unclear(context), request, state)
        case None if request.has_weak_evidence and request.intent is not Intent.OUT_OF_SCOPE:
            return keep_subject(ask_to_rephrase(context), request, state)
        case None:
            return answer_follow_up(context, state)
    return build_fixed_answer(context, "general.introduction")
