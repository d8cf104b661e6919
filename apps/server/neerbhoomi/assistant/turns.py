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
    render_unknown_word,
)
from neerbhoomi.assistant.answers.fertilizer import answer_fertilizer_dose
from neerbhoomi.assistant.answers.harvest import answer_harvest
from neerbhoomi.assistant.answers.irrigation import answer_irrigation
from neerbhoomi.assistant.answers.pests import answer_crop_problem
from neerbhoomi.assistant.answers.prices import answer_market_price
from neerbhoomi.assistant.answers.recall import recall_answer
from neerbhoomi.assistant.answers.reports import answer_report, answer_undo, store_change
from neerbhoomi.assistant.answers.schemes import answer_government_scheme
from neerbhoomi.assistant.answers.seed import answer_seed_variety
from neerbhoomi.assistant.answers.sowing import answer_sowing_date
from neerbhoomi.assistant.answers.spray import answer_spray_window
from neerbhoomi.assistant.answers.weather import answer_weather
from neerbhoomi.assistant.answers.weeds import answer_weed_control, has_specific_herbicide
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.phrases import OPENING_SUGGESTIONS
from neerbhoomi.assistant.references import CULTIVATION_INTENTS, PROBLEM_INTENTS
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueAct, DialogueState, Request
from neerbhoomi.assistant.understanding.spelling import get_word_frequency
from neerbhoomi.localization import Language
from neerbhoomi.localization.sentences import capitalize_first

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
    Intent.FERTILIZER_DOSE: ("compatibility", "cost", "location", "preparation"),
    Intent.SOWING_DATE: ("intercrop", "land_preparation", "depth"),
    Intent.IRRIGATION: ("water_saved", "cost", "benefit"),
    Intent.WEATHER: ("benefit",),
    Intent.HARVEST: ("yield",),
    Intent.CROP_HEALTH: ("pruning",),
}
DISTINCT_ATTRIBUTES = ("location", "cost", "deadline", "prevention", "preparation", "compatibility")


def depends_on_crop(request: Request) -> bool:
    """Return False for a question that is about the selected field whatever else it mentions."""
    is_general = not (request.is_question or request.day_count) or request.has_any("growth")
    return request.intent in CULTIVATION_INTENTS or (
        is_general and request.intent in (Intent.CROP_HEALTH, Intent.IRRIGATION)
    )


def answer_subject(context: Context) -> Answer:
    """Give the fact that was asked for, or else say what is missing."""
    request = context.request
    if request.intent is None:
        return answer_unclear(context)
    if not has_specific_herbicide(context) and (answer := answer_fact(context)):
        return answer
    for name in FACT_ONLY_ATTRIBUTES.get(request.intent, ()):
        if context.has_attribute(name):
            matter = context.translate(f"general.missing.{name}")
            return answer_unknown(context, "general.no_fact", matter=matter)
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
    """The last reply once more is no answer to a new attribute, such as "where do I get it?"."""
    answer = answer_subject(context)
    new_attributes = set(context.request.attributes) - set(state.request.attributes)
    first_text = capitalize_first(next(filter(None, answer.sentences), ""))
    if first_text in (state.last_text or "") and not new_attributes.isdisjoint(DISTINCT_ATTRIBUTES):
        return replace(answer_unknown(context, "general.nothing_more"), request=state.request)
    return answer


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
        case None if request.intent is None:
            # A turn that was not understood leaves the conversation where it was, or on its crop.
            kept = Request(crop_code=request.crop_code) if request.crop_code else state.request
            return replace(answer_unclear(context), request=kept, diagnosis=state.diagnosis)
        case None:
            return (
                answer_follow_up(context, state)
                if request.is_follow_up
                else answer_subject(context)
            )
    return build_fixed_answer(context, "general.introduction")
