"""Joins a turn's answers into one short reply, and the state for the next turn."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.references import PESTICIDE_INTENTS
from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.assistant.state import DialogueAct, DialogueState
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization.sentences import capitalize_first

# About 11 seconds of speech, in each of the three languages.
MAX_SPOKEN_LENGTH = 170
MAX_SUGGESTION_COUNT = 4
# The potato's price or sowing date is no reason to answer the next question for the potato field.
FIELD_INDEPENDENT_INTENTS = (
    Intent.MARKET_PRICE,
    Intent.GOVERNMENT_SCHEME,
    Intent.SOWING_DATE,
    Intent.SEED_VARIETY,
    Intent.OUT_OF_SCOPE,
)


class Part(NamedTuple):
    """One request of a turn, and its answer."""

    context: Context
    answer: Answer


def partition_sentences(answer: Answer, max_length: int) -> tuple[list[str], list[str]]:
    """Return what is spoken, which includes the first item and any question, and the rest."""
    spoken: list[str] = []
    remaining: list[str] = []
    for text in map(capitalize_first, dict.fromkeys(filter(None, answer.sentences))):
        fits = not remaining and len(" ".join([*spoken, text])) <= max_length
        (spoken if fits or not spoken or text.endswith("?") else remaining).append(text)
    return spoken, remaining


def compose_text(parts: Sequence[Part]) -> tuple[str, str | None]:
    """Return the text of the reply, and the text that it offers."""
    texts: list[str] = []
    remaining_texts: list[str] = []
    for context, answer in parts:
        # A precaution, or a limit on a pesticide's use, can refer to any of the sentences.
        is_whole = answer.precaution or context.request.intent in PESTICIDE_INTENTS
        max_length = len(answer.join_sentences()) if is_whole else MAX_SPOKEN_LENGTH // len(parts)
        spoken, remaining = partition_sentences(answer, max_length)
        texts += [*answer.warnings, *spoken, *filter(None, [answer.precaution])]
        remaining_texts += remaining
    if remaining_texts and not any(text.endswith("?") for text in texts):
        texts.append(parts[-1].context.translate("general.offer_more"))
    return " ".join(map(capitalize_first, dict.fromkeys(texts))), " ".join(remaining_texts) or None


def choose_selected_field(part: Part, selected_id: UUID | None) -> UUID | None:
    request, field = part.context.request, part.context.crop_field
    is_named = request.field_id or (
        request.crop_code and request.intent not in FIELD_INDEPENDENT_INTENTS
    )
    return field.id if field and is_named and request.act is not DialogueAct.RECALL else selected_id


def build_state(parts: Sequence[Part], previous: DialogueState) -> DialogueState:
    context, answer = parts[-1]
    request = answer.request or context.request
    text, remaining_text = compose_text(parts)
    problem_request = previous.problem_request
    if request.intent in PESTICIDE_INTENTS:
        problem_request = request
    return DialogueState(
        updated_at=get_current_time(),
        selected_field_id=choose_selected_field(parts[-1], previous.selected_field_id),
        request=request,
        problem_request=problem_request,
        diagnosis=answer.diagnosis,
        pending_change=answer.pending_change,
        stored_change=answer.stored_change,
        last_record=answer.stored_change.new if answer.stored_change else previous.last_record,
        incomplete_report=answer.incomplete_report,
        awaits_watering_date=answer.awaits_watering_date,
        last_text=text,
        remaining_text=remaining_text,
        last_language=answer.language or context.language,
        was_answered=any(part.answer.is_answered for part in parts),
        emergency_kind=answer.emergency_kind,
        deferred_question=previous.deferred_question,
        has_self_harm_risk=previous.has_self_harm_risk,
        product_codes=tuple(code for part in parts for code in part.answer.product_codes),
    )


def compose_reply(parts: Sequence[Part], previous: DialogueState) -> Reply:
    state = build_state(parts, previous)
    context, answer = parts[0]
    is_new_subject = context.request.act is None or answer.pending_change or answer.stored_change
    subject = answer.subject if is_new_subject else None
    is_farm_answer = subject and answer.is_answered and answer.intent is not Intent.EMERGENCY
    suggestions = [*(["more"] if state.remaining_text else []), *parts[-1].answer.suggestions]
    return Reply(
        text=state.last_text or "",
        language=state.last_language or context.language,
        intent=answer.intent or context.request.intent or Intent.OUT_OF_SCOPE,
        is_answered=state.was_answered,
        subject=capitalize_first(subject) if subject else None,
        field_id=context.crop_field.id if context.crop_field else None,
        selected_field_id=state.selected_field_id,
        cards=tuple(
            card
            for index, part in enumerate(parts)
            for card in part.answer.cards
            if not (index and card in answer.cards)
        ),
        suggestions=tuple(
            context.translate(f"suggestions.{name}") for name in suggestions[-MAX_SUGGESTION_COUNT:]
        ),
        state=state.model_dump(mode="json", exclude_defaults=True),
        is_private=state.has_self_harm_risk and not is_farm_answer,
    )
