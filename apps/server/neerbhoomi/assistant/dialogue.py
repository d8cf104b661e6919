"""The assistant's entry point."""

from dataclasses import replace
from uuid import UUID

from pydantic import JsonValue

from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.emergencies import answer_emergency, withhold_products
from neerbhoomi.assistant.answers.product_warnings import apply_product_checks
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.emergencies.detector import load_emergency_classifier
from neerbhoomi.assistant.open_questions import answer_open_question, resolve_intent
from neerbhoomi.assistant.product_safety.checks import (
    ProductCheck,
    asks_permission,
    check_product_safety,
    mentions_leftover,
)
from neerbhoomi.assistant.product_safety.harvest_time import parse_days_to_harvest
from neerbhoomi.assistant.queries import choose_field
from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.assistant.state import DialogueState, Request, restore_state
from neerbhoomi.assistant.triage import triage_turn
from neerbhoomi.assistant.turns import answer_turn, interpret_turn
from neerbhoomi.assistant.understanding.field_names import mark_field_name
from neerbhoomi.assistant.understanding.interpreter import load_interpreter
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.slots import (
    MILLIMETRES_BY_UNIT,
    MINUTES_BY_UNIT,
    extract_slots,
)
from neerbhoomi.assistant.understanding.utterances import DialogueAct, Label
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import Language
from neerbhoomi.localization.sentences import capitalize_first
from neerbhoomi.providers.language_model import LanguageModel

CERTAIN_PROBABILITY = 0.8


def prepare_assistant() -> None:
    """Load the knowledge base and train the classifiers, unless this process has done so."""
    load_emergency_classifier()
    load_interpreter()


def is_complete_question(text: str, state: dict[str, JsonValue] | None) -> bool:
    """Return whether text can be answered before the farmer's pause has ended the turn.

    Such an answer is dropped if the farmer goes on, so it must be one that stores nothing.
    """
    interpreter, previous = load_interpreter(), restore_state(state)
    sentence = interpreter.parser.parse_text(text)
    label = interpreter.predict_label(sentence).confident_label
    if previous.watering or label in (None, DialogueAct.LOG_WATERING, DialogueAct.HELLO):
        return False
    if label in (DialogueAct.AFFIRM, DialogueAct.DENY, DialogueAct.UNSURE):
        return previous.diagnosis is not None
    # A bare crop or day is also how a Hindi or Tamil question begins.
    return label is not DialogueAct.FOLLOW_UP and interpreter.has_usual_ending(sentence)


def choose_label(
    text: str, sentence: Sentence, previous: DialogueState, language_model: LanguageModel | None
) -> Label | None:
    """Return None when neither the classifier nor language_model can tell."""
    prediction = load_interpreter().predict_label(sentence)
    is_certain = prediction.probability >= CERTAIN_PROBABILITY
    if previous.watering and prediction.label is DialogueAct.AFFIRM:
        # Anything but a plain yes gets the question again.
        is_plain = is_certain and sentence.find_code("negation") is None
        return prediction.label if is_plain else DialogueAct.REPEAT
    if previous.awaits_watering_date and prediction.label is DialogueAct.FOLLOW_UP:
        is_about_other_field = sentence.collect_word_indices("crop", "field")
        return prediction.label if is_about_other_field else DialogueAct.LOG_WATERING
    # A farming question in unfamiliar words can look like one that is out of scope.
    is_doubtful_refusal = prediction.label is Intent.OUT_OF_SCOPE and not is_certain
    is_unsure = prediction.confident_label is None or is_doubtful_refusal
    if is_unsure and language_model and sentence.words:
        return resolve_intent(language_model, text)
    return prediction.confident_label


def reopen_logged_watering(previous: DialogueState, sentence: Sentence) -> DialogueState:
    """Make the watering that was just logged pending again after "No, it was six hours"."""
    has_amount = sentence.quantity_by_unit.keys() & (MINUTES_BY_UNIT | MILLIMETRES_BY_UNIT).keys()
    is_correction = sentence.find_code("negation") or "mistake" in sentence.list_codes("attribute")
    if previous.logged_watering and has_amount and is_correction:
        return previous.model_copy(update={"watering": previous.logged_watering})
    return previous


def build_reply(
    context: Context,
    label: Label | None,
    answer: Answer,
    *,
    has_self_harm_risk: bool,
    deferred_question: str | None = None,
) -> Reply:
    text, request = answer.join_sentences(), answer.request or context.request
    if request.crop_code and context.crop_field:
        # Later questions stay with the field that was named by its crop.
        request = request.merge_slots(Request(field_id=context.crop_field.id))
    state = DialogueState(
        updated_at=get_current_time(),
        request=request,
        diagnosis=answer.diagnosis,
        watering=answer.watering,
        logged_watering=answer.logged_watering,
        awaits_watering_date=answer.awaits_watering_date,
        last_text=text,
        last_language=answer.language or context.language,
        was_answered=answer.is_answered,
        emergency_kind=answer.emergency_kind,
        deferred_question=deferred_question,
        has_self_harm_risk=has_self_harm_risk,
        product_codes=answer.product_codes,
    )
    has_subject = isinstance(label, Intent) or answer.watering or answer.logged_watering
    subject = answer.subject if has_subject else None
    is_farm_answer = subject and answer.is_answered and answer.intent is not Intent.EMERGENCY
    return Reply(
        text=text,
        language=answer.language or context.language,
        intent=answer.intent or context.request.intent or Intent.OUT_OF_SCOPE,
        is_answered=answer.is_answered,
        subject=capitalize_first(subject) if subject else None,
        field_id=context.crop_field.id if context.crop_field else None,
        cards=tuple(answer.cards),
        suggestions=tuple(context.translate(f"suggestions.{name}") for name in answer.suggestions),
        state=state.model_dump(mode="json", exclude_defaults=True),
        is_private=has_self_harm_risk and not is_farm_answer,
    )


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
    corrected_indices = {
        index for index, word in enumerate(sentence.words) if word != sentence.original_words[index]
    }
    named_codes = sorted(
        {item.code for item in mentions if not item.word_indices & corrected_indices}
    )
    crop_codes: list[str | None] = [*named_codes] or [context.crop_code]
    is_guess = mentions and not named_codes
    if selected_field and (is_guess or (len(named_codes) == 1 and mentions_leftover(text))):
        crop_codes.append(selected_field.active_season.crop_code)
    crops = (replace(context, request=Request(crop_code=code)).target_crop for code in crop_codes)
    # Beside "medicine" in a question about a pest, an unknown word is the pest and not a product.
    is_about_use = context.request.intent is Intent.SPRAY_WINDOW or asks_permission(text)
    unknown_indices = sentence.unknown_word_indices if is_about_use else ()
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
    """Return the reply to one turn. A confirmed watering is flushed; the caller commits."""
    text, previous, emergency = triage_turn(text, restore_state(state))
    if emergency:
        context = Context(user, language, Request(field_id=previous.request.field_id), field=None)
        return build_reply(
            context,
            Intent.EMERGENCY,
            answer_emergency(context, emergency),
            has_self_harm_risk=previous.has_self_harm_risk or emergency.has_self_harm_risk,
            deferred_question=None if emergency.is_certain else text,
        )

    parser = load_interpreter().parser
    fields = list_owned_fields(user)
    selected_field = choose_field(Request(), fields, field_id)
    today = Context(user, language, Request(), selected_field).today
    names_by_id = {field.id: field.name for field in fields}
    sentence = mark_field_name(parser.parse_text(text), names_by_id, parser)
    previous = reopen_logged_watering(previous, sentence)

    label = choose_label(text, sentence, previous, language_model)
    is_past = (
        label in (DialogueAct.LOG_WATERING, DialogueAct.RECALL)
        or (previous.watering is not None and not isinstance(label, Intent))
        or (label is Intent.WEATHER and sentence.find_code("past") is not None)
    )
    slots = extract_slots(sentence, today, is_past=is_past, bighas_per_acre=user.bighas_per_acre)
    label, request = interpret_turn(label, slots, previous)
    field = choose_field(request, fields, field_id)
    context = Context(user, language, request, field, parse_days_to_harvest(text))

    answer = answer_turn(context, label, previous, conversation_id)
    if answer.is_unknown and language_model and not previous.has_self_harm_risk:
        answer = answer_open_question(language_model, context, text, sentence) or answer
    is_same_product = label in (DialogueAct.FOLLOW_UP, DialogueAct.WHY, Intent.SPRAY_WINDOW)
    implied_codes = previous.product_codes if is_same_product else ()
    checks = check_named_products(context, text, sentence, selected_field, implied_codes)
    if checks or label is not DialogueAct.REPEAT:
        answer = apply_product_checks(context, answer, checks)
    if previous.has_self_harm_risk:
        answer = withhold_products(context, text, answer)
    return build_reply(context, label, answer, has_self_harm_risk=previous.has_self_harm_risk)
