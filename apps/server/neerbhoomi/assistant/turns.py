"""Which answer a request gets, given what the last reply asked or offered."""

from dataclasses import replace
from uuid import UUID

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.diagnosis import continue_diagnosis
from neerbhoomi.assistant.answers.emergencies import ask_whether_hurt
from neerbhoomi.assistant.answers.fallbacks import answer_unknown, ask_for_field, ask_which_field
from neerbhoomi.assistant.answers.recall import recall_answer
from neerbhoomi.assistant.answers.reports import answer_report, store_change
from neerbhoomi.assistant.composition import MAX_SPOKEN_LENGTH, partition_sentences
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.phrases import OPENING_SUGGESTIONS
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueState
from neerbhoomi.assistant.subjects import answer_subject

# The last reply once more is no answer to one of these.
DISTINCT_KINDS = (
    *(Kind.TOPIC_COST, Kind.TOPIC_DEADLINE, Kind.TOPIC_DOCUMENTS, Kind.TOPIC_STATUS),
    *(Kind.PRODUCT_COST, Kind.PRODUCT_WHERE, Kind.PRODUCT_OTHER),
)


def answer_follow_up(context: Context, state: DialogueState) -> Answer:
    kind, answer = context.request.kind, answer_subject(context)
    spoken_texts, _ = partition_sentences(answer, MAX_SPOKEN_LENGTH)
    is_repeated = all(text in (state.last_text or "") for text in spoken_texts)
    if is_repeated and answer.is_answered and kind in DISTINCT_KINDS and kind != state.request.kind:
        return replace(answer_unknown(context, "general.nothing_more"), request=state.request)
    return answer


def build_fixed_answer(context: Context, key: str) -> Answer:
    text = context.translate(key)
    return Answer([text], intent=Intent.GREETING, suggestions=OPENING_SUGGESTIONS)


def answer_previous_question(context: Context, state: DialogueState) -> Answer:
    """After a record, the question is what it means for the watering."""
    kind = Kind.WATER_WHEN if state.request.area == "log" else state.request.kind
    return answer_subject(context.update_request(kind=kind))


def explain_answer(context: Context, state: DialogueState) -> Answer:
    answer = answer_previous_question(context, state)
    source = next((card.source for card in answer.cards if card.source), None)
    if not any(answer.reasons) and source is None:
        return answer
    reasons = answer.reasons if any(answer.reasons) else [context.translate("general.see_source")]
    return replace(answer, sentences=reasons, precaution=None, suggestions=())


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
    )


def answer_yes_or_no(context: Context, state: DialogueState) -> Answer:
    request = context.request
    is_yes = request.kind is Kind.YES
    if state.pending_change and is_yes and request.is_unequivocal and not state.incomplete_report:
        return store_change(context, state.pending_change)
    if state.pending_change or state.incomplete_report:
        # "Okay, thanks" neither stores nor drops the record.
        if request.kind in (Kind.YES, Kind.THANKS) and state.last_text:
            return repeat_answer(state, state.last_text)
        return build_fixed_answer(context, "records.not_stored")
    if request.kind is Kind.THANKS:
        return build_fixed_answer(context, "general.welcome")
    if state.request.is_product_uncertain and not state.was_answered:
        if is_yes:
            return answer_previous_question(context, state)
        crop = request.select_slots("crop_code")
        return Answer([context.translate("inputs.which_product")], is_answered=False, request=crop)
    if state.diagnosis:
        context = context.update_request(kind=Kind.PEST_CONTROL)
        return continue_diagnosis(context, state.diagnosis, is_yes)
    is_more_offered = (state.last_text or "").endswith(context.translate("general.offer_more"))
    if state.remaining_text and is_yes and (is_more_offered or not state.awaits_watering_date):
        return Answer([state.remaining_text])
    if state.awaits_watering_date and is_yes:
        question = context.translate("records.which_day")
        return Answer([question], is_answered=False, awaits_watering_date=True)
    return build_fixed_answer(context, "general.anything_else")


def answer_language(context: Context, state: DialogueState) -> Answer:
    """Give the last answer again, since the farmer may not have understood it."""
    if context.request.language is None:
        return Answer([context.translate("general.other_language")], is_answered=False)
    if state.was_answered and state.request.kind and state.request.area not in ("log", "other"):
        return answer_previous_question(context, state)
    return build_fixed_answer(context, "general.language_selected")


def answer_field_choice(context: Context) -> Answer:
    if not context.request.has_any_slot("field_id", "crop_code"):
        return ask_which_field(context)
    if context.crop_field is None:
        return ask_for_field(context)
    answer = build_fixed_answer(context, "general.field_selected")
    return replace(answer, request=context.request.select_slots("field_id"))


def answer_request(context: Context, state: DialogueState, conversation_id: UUID | None) -> Answer:
    request = context.request
    # Only a language model sets this flag, after the detector has found nothing.
    if request.has_any(Intent.EMERGENCY):
        return ask_whether_hurt(context)
    match request.kind:
        case _ if request.area == "log":
            return answer_report(context, state)
        case _ if request.area:
            return answer_follow_up(context, state)
        case Kind.RECALL:
            return recall_answer(context, conversation_id)
        case Kind.SELECT_FIELD:
            return answer_field_choice(context)
        case Kind.REPEAT if state.last_text and request.language in (None, state.last_language):
            return repeat_answer(state, state.last_text)
        case Kind.LANGUAGE | Kind.REPEAT if request.language or request.kind is Kind.LANGUAGE:
            return answer_language(context, state)
        case Kind.MORE if state.remaining_text:
            return Answer([state.remaining_text], diagnosis=state.diagnosis)
        case Kind.WHY | Kind.MORE if state.request.kind:
            return explain_answer(context, state)
        case Kind.YES | Kind.NO | Kind.UNSURE | Kind.THANKS:
            return answer_yes_or_no(context, state)
    return build_fixed_answer(context, "general.introduction")
