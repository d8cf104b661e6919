"""The assistant's entry point."""

from contextlib import nullcontext
from dataclasses import replace
from uuid import UUID

from pydantic import JsonValue

from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.emergencies import answer_emergency, withhold_products
from neerbhoomi.assistant.answers.product_warnings import apply_product_checks
from neerbhoomi.assistant.answers.reports import repeat_proposal
from neerbhoomi.assistant.composition import Part, compose_reply
from neerbhoomi.assistant.context import Context, choose_field
from neerbhoomi.assistant.emergencies.detector import load_emergency_classifier
from neerbhoomi.assistant.open_questions import answer_open_question, resolve_intent
from neerbhoomi.assistant.product_safety.checks import (
    ProductCheck,
    asks_permission,
    check_product_safety,
    mentions_leftover,
)
from neerbhoomi.assistant.product_safety.harvest_time import parse_days_to_harvest
from neerbhoomi.assistant.records import preview_record
from neerbhoomi.assistant.references import PROBLEM_INTENTS, resolve_references
from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.assistant.state import DialogueAct, DialogueState, Record, Request, restore_state
from neerbhoomi.assistant.triage import triage_turn
from neerbhoomi.assistant.turns import answer_request
from neerbhoomi.assistant.understanding.acts import collect_forms
from neerbhoomi.assistant.understanding.intents import guess_intent
from neerbhoomi.assistant.understanding.interpreter import load_interpreter
from neerbhoomi.assistant.understanding.requests import Speaker, parse_requests
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import Language
from neerbhoomi.providers.language_model import LanguageModel

EARLY_ACTS = (
    DialogueAct.WHY,
    DialogueAct.MORE,
    DialogueAct.REPEAT,
    DialogueAct.RECALL,
    DialogueAct.THANKS,
)
YES_OR_NO_ACTS = (DialogueAct.AFFIRM, DialogueAct.DENY, DialogueAct.UNSURE)


def prepare_assistant() -> None:
    """Load the knowledge base and train the classifiers, unless this process has done so."""
    load_emergency_classifier()
    load_interpreter()


def is_complete_question(text: str, state: dict[str, JsonValue] | None) -> bool:
    """Return whether text can be answered before the farmer's pause has ended the turn.

    Such an answer is dropped if the farmer goes on, so it must be one that stores nothing.
    """
    previous = restore_state(state)
    sentence, [*_, request] = parse_requests(text, Speaker(get_current_time().date(), {}))
    if previous.pending_change or request.act in (DialogueAct.REPORT, DialogueAct.UNDO):
        return False
    if request.act in YES_OR_NO_ACTS and request.intent is None:
        return previous.diagnosis is not None
    # A bare crop or day is also how a Hindi or Tamil question begins.
    is_whole = request.intent is not None or request.act in EARLY_ACTS
    return is_whole and load_interpreter().has_usual_ending(sentence)


def select_field(state: DialogueState, field_id: UUID | None) -> DialogueState:
    """A field that the farmer picks on the screen replaces the one that was being discussed."""
    is_changed = state.selected_field_id not in (None, field_id)
    changes = {"request": state.request.select_slots("intent"), "problem_request": None}
    return state.model_copy(
        update={"selected_field_id": field_id, **(changes if is_changed else {})}
    )


def find_skipped_record(state: DialogueState, request: Request) -> Record | None:
    """Return the record that was just read back, if request asks about its effect instead."""
    change = state.pending_change if state.request.act is DialogueAct.REPORT else None
    is_related = request.intent in (Intent.IRRIGATION, Intent.FERTILIZER_DOSE)
    is_question = request.is_question and request.act is None
    return change.new if change and change.old is None and is_related and is_question else None


def complete_request(
    request: Request, text: str, sentence: Sentence, language_model: LanguageModel | None
) -> Request:
    """Find the meaning of a request that names no area and follows no other."""
    if request.intent or request.act or request.language or not sentence.words:
        return request
    is_bare_name = not (request.unexplained_words or request.attributes)
    if request.field_id and is_bare_name:
        return request.merge_slots(Request(act=DialogueAct.SELECT_FIELD))
    if (
        request.crop_code
        and is_bare_name
        and (len(sentence.words) <= 2 or "inquiry" in collect_forms(text))
    ):
        return request.merge_slots(Request(intent=Intent.SOWING_DATE, attributes=("cultivation",)))
    intent = guess_intent(sentence)
    if request.unclear_word and intent not in (Intent.OUT_OF_SCOPE, *PROBLEM_INTENTS):
        intent = None
    if intent is None and language_model and (intent := resolve_intent(language_model, text)):
        request = request.omit_slots("unknown_subject", "has_weak_evidence")
    return request.merge_slots(Request(intent=intent))


def check_named_products(
    context: Context,
    text: str,
    sentence: Sentence,
    selected_field: Field | None,
    implied_codes: tuple[str, ...],
) -> list[ProductCheck]:
    """Check the products of text on every crop that the farmer may be about to treat."""
    # "Tobacco caterpillar" names no crop.
    problem_indices = sentence.collect_word_indices("problem", "symptom", "topic")
    mentions = [
        mention
        for mention in sentence.mentions
        if mention.kind == "crop" and not mention.word_indices <= problem_indices
    ]
    named_codes = sorted({item.code for item in mentions if not sentence.is_corrected(item)})
    crop_codes: list[str | None] = [*named_codes] or [context.crop_code]
    is_guess = mentions and not named_codes
    if selected_field and (is_guess or (len(named_codes) == 1 and mentions_leftover(text))):
        crop_codes.append(selected_field.crop_code)
    crops = (replace(context, request=Request(crop_code=code)).target_crop for code in crop_codes)
    # Beside "medicine" in a question about a pest, an unknown word is the pest and not a product.
    is_about_use = context.request.intent is Intent.SPRAY_WINDOW or asks_permission(text)
    unknown_indices = sentence.list_unexplained_indices() if is_about_use else ()
    return check_product_safety(
        text,
        list(dict.fromkeys(crops)),
        unknown_words=[sentence.original_words[index] for index in unknown_indices],
        implied_codes=implied_codes,
    )


def answer_question(
    *,
    user: User,
    field_id: UUID | None,
    text: str,
    language: Language,
    state: dict[str, JsonValue] | None,
    conversation_id: UUID | None = None,
    language_model: LanguageModel | None = None,
) -> Reply:
    """Return the reply to one turn. A confirmed record is flushed; the caller commits."""
    text, previous, emergency = triage_turn(text, select_field(restore_state(state), field_id))
    previous = previous.model_copy(
        update={
            "deferred_question": text if emergency and not emergency.is_certain else None,
            "has_self_harm_risk": previous.has_self_harm_risk
            or bool(emergency and emergency.has_self_harm_risk),
        }
    )
    if emergency:
        context = Context(user, language, Request(), field=None)
        return compose_reply([Part(context, answer_emergency(context, emergency))], previous)

    fields = list_owned_fields(user)
    selected_field = choose_field(Request(), fields, field_id)
    speaker = Speaker(
        today=Context(user, language, Request(), selected_field).today,
        field_names={field.id: field.name for field in fields},
        bighas_per_acre=user.bighas_per_acre,
        is_past_implied=previous.is_about_past,
        language=language,
        has_subject=previous.request.has_any_slot("intent", "crop_code"),
    )
    sentence, requests = parse_requests(text, speaker)

    def answer_safely(context: Context) -> Answer:
        request = context.request
        answer = answer_request(context, previous, conversation_id)
        if answer.is_unknown and language_model and not previous.has_self_harm_risk:
            answer = answer_open_question(language_model, context, text, sentence) or answer
        is_same_product = (
            request.is_follow_up
            or request.act in (DialogueAct.WHY, DialogueAct.MORE)
            or request.language
            or request.intent is Intent.SPRAY_WINDOW
        )
        implied_codes = previous.product_codes if is_same_product else ()
        checks = check_named_products(context, text, sentence, selected_field, implied_codes)
        if checks or request.act is not DialogueAct.REPEAT:
            answer = apply_product_checks(context, answer, checks)
        return withhold_products(context, text, answer) if previous.has_self_harm_risk else answer

    def answer_clause(stated_request: Request) -> Part:
        request = resolve_references(stated_request, previous)
        request = complete_request(request, text, sentence, language_model)
        field = choose_field(request, fields, field_id)
        context = Context(
            user, request.language or language, request, field, parse_days_to_harvest(text)
        )
        return Part(context, answer_safely(context))

    *earlier_requests, last_request = requests
    if not earlier_requests and (skipped := find_skipped_record(previous, last_request)):
        with preview_record(user, skipped):
            context, answer = answer_clause(last_request)
        return compose_reply([Part(context, repeat_proposal(context, answer, skipped))], previous)
    last_part = answer_clause(last_request)
    change = last_part.answer.pending_change
    record = change.new if earlier_requests and change and change.old is None else None
    # In "I watered today, so when next?", the answer counts the watering that awaits its yes.
    with preview_record(user, record) if record else nullcontext():
        earlier_parts = [answer_clause(request) for request in earlier_requests]
    return compose_reply([*earlier_parts, last_part], previous)
