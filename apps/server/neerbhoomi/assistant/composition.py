"""Joins a turn's answers into one short reply, and the state for the next turn."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.intents import PESTICIDE_INTENTS
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.assistant.state import DialogueState, Request
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization.sentences import capitalize_first

# About 11 seconds of speech, in each of the three languages.
MAX_SPOKEN_LENGTH = 170
MAX_SUGGESTION_COUNT = 4
# The potato's price or sowing date is no reason to answer the next question for the potato field.
FIELD_INDEPENDENT_AREAS = ("price", "topic", "sow", "other")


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
    answer_count = sum(part.answer.is_answered for part in parts) or 1
    for context, answer in parts:
        # A precaution, or a limit on a pesticide's use, can refer to any of the sentences.
        is_whole = answer.precaution or context.request.intent in PESTICIDE_INTENTS
        max_length = len(answer.join_sentences()) if is_whole else MAX_SPOKEN_LENGTH // answer_count
        spoken, remaining = partition_sentences(answer, max_length)
        texts += [*answer.warnings, *spoken, *filter(None, [answer.precaution])]
        remaining_texts += remaining
    if remaining_texts and not any(text.endswith("?") for text in texts):
        texts.append(parts[-1].context.translate("general.offer_more"))
    return " ".join(map(capitalize_first, dict.fromkeys(texts))), " ".join(remaining_texts) or None


def is_redundant(part: Part, later_parts: Sequence[Part]) -> bool:
    """A question to the farmer is asked once, at the end of the reply."""
    answer = part.answer
    if answer.diagnosis:
        return any(later.context.request.intent in PESTICIDE_INTENTS for later in later_parts)
    return bool(later_parts and answer.pending_change and answer.pending_change.old is None)


def select_parts(parts: Sequence[Part]) -> list[Part]:
    """Leave out a greeting, and a clause that was not understood, if the turn has more."""
    parts = [part for index, part in enumerate(parts) if not is_redundant(part, parts[index + 1 :])]
    substantial_parts = [
        part
        for part in parts
        if part.answer.warnings
        or not (
            part.answer.intent is Intent.GREETING or part.context.request.kind is Kind.OTHER_UNCLEAR
        )
    ]
    return substantial_parts or [parts[-1]]


def choose_selected_field(part: Part, selected_id: UUID | None) -> UUID | None:
    request, field = part.context.request, part.context.crop_field
    is_named = request.field_id or (
        request.crop_code and request.area not in FIELD_INDEPENDENT_AREAS
    )
    is_new = request.area or request.kind is Kind.SELECT_FIELD
    return field.id if field and is_named and is_new else selected_id


def choose_next_request(part: Part, previous: Request) -> Request:
    """A reaction, or a turn that was not understood, leaves the conversation on its subject."""
    request = part.context.request
    if part.answer.request or (request.kind and request.kind.sets_subject):
        return part.answer.request or request
    is_new_crop = request.crop_code not in (None, previous.crop_code)
    return request.select_slots("crop_code") if is_new_crop else previous


def build_problem_request(request: Request, answer: Answer) -> Request | None:
    """If the farmer skips the question about a cause, that cause is the one to treat."""
    if request.intent not in PESTICIDE_INTENTS or request.area == "topic":
        return None
    codes = answer.diagnosis.asked_codes[-1:] if answer.diagnosis else ()
    assumption = Request(problem_codes=codes, is_problem_assumed=bool(codes))
    return request.omit_slots("is_problem_assumed").merge_slots(assumption)


def build_state(part: Part, previous: DialogueState) -> DialogueState:
    context, answer = part
    request = choose_next_request(part, previous.request)
    text, remaining_text = compose_text([part])
    kind = context.request.kind
    is_unclear = kind is Kind.OTHER_UNCLEAR
    # A record whose question the farmer has skipped is asked about once more, and not lost.
    is_skipped = (
        previous.request.area == "log"
        and (kind is Kind.WHY or context.request.area not in (None, "log"))
        and previous.proposed_record
        and not answer.diagnosis
    )
    problem_request = None if is_unclear else build_problem_request(request, answer)
    return DialogueState(
        updated_at=get_current_time(),
        selected_field_id=choose_selected_field(part, previous.selected_field_id),
        request=request,
        problem_request=problem_request or previous.problem_request,
        crop_request=previous.crop_request if request.area in ("weather", "other") else request,
        diagnosis=previous.diagnosis if is_unclear else answer.diagnosis,
        pending_change=previous.pending_change if is_skipped else answer.pending_change,
        last_record=answer.stored_change.new if answer.stored_change else previous.last_record,
        incomplete_report=answer.incomplete_report,
        awaits_watering_date=answer.awaits_watering_date,
        last_text=text,
        remaining_text=remaining_text,
        last_language=answer.language or context.language,
        was_answered=answer.is_answered,
        emergency_kind=answer.emergency_kind,
        deferred_question=previous.deferred_question,
        has_self_harm_risk=previous.has_self_harm_risk,
        product_codes=answer.product_codes,
    )


def compose_reply(parts: Sequence[Part], state: DialogueState) -> Reply:
    """state is the one after the turn's last request."""
    text, remaining_text = compose_text(parts)
    answers = [part.answer for part in parts]
    state = state.model_copy(
        update={
            "last_text": text,
            "remaining_text": remaining_text,
            "was_answered": any(item.is_answered for item in answers),
            "stored_change": next(filter(None, (item.stored_change for item in answers)), None),
        }
    )
    context, answer = parts[0]
    is_new_subject = context.request.area or answer.pending_change or answer.stored_change
    subject = answer.subject if is_new_subject else None
    is_farm_answer = subject and answer.is_answered and answer.intent is not Intent.EMERGENCY
    suggestions = [*(["more"] if remaining_text else []), *answers[-1].suggestions]
    return Reply(
        text=text,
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
