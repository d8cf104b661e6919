"""The assistant's entry point."""

from collections.abc import Sequence
from contextlib import nullcontext
from dataclasses import dataclass
from uuid import UUID

from pydantic import JsonValue

from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.answers.emergencies import answer_emergency, withhold_products
from neerbhoomi.assistant.answers.product_warnings import apply_product_checks
from neerbhoomi.assistant.answers.reports import repeat_proposal
from neerbhoomi.assistant.composition import Part, build_state, compose_reply, select_parts
from neerbhoomi.assistant.context import Context, choose_field
from neerbhoomi.assistant.emergencies.detector import load_emergency_classifier
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.open_questions import answer_open_question, clarify_request
from neerbhoomi.assistant.product_mentions import check_mentioned_products
from neerbhoomi.assistant.product_safety.harvest_time import parse_days_to_harvest
from neerbhoomi.assistant.records import preview_record
from neerbhoomi.assistant.references import resolve_references
from neerbhoomi.assistant.replies import Reply
from neerbhoomi.assistant.report_queue import (
    build_queued_report,
    drop_orphaned_records,
    expand_farm_reports,
)
from neerbhoomi.assistant.state import DialogueState, Request, restore_state
from neerbhoomi.assistant.triage import triage_turn
from neerbhoomi.assistant.turns import answer_request
from neerbhoomi.assistant.understanding.names import CATEGORIES_BY_TAG, index_spellings
from neerbhoomi.assistant.understanding.requests import has_usual_ending, parse_requests
from neerbhoomi.assistant.understanding.slots import Speaker
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import Language
from neerbhoomi.providers.language_model import LanguageModel

# In "I watered today, so when next?", the answer counts the watering that awaits its yes.
PREVIEWING_KINDS = (
    *(Kind.WATER_WHEN, Kind.WATER_AMOUNT, Kind.WATER_ORDER, Kind.WATER_MOISTURE),
    *(Kind.FIELD_JOBS, Kind.FERTILIZER_DOSE, Kind.PRODUCT_DOSE, Kind.PRODUCT_TIME),
)


def prepare_assistant() -> None:
    """Load the knowledge base and the models, unless this process has done so."""
    load_emergency_classifier()
    for tag in CATEGORIES_BY_TAG:
        index_spellings(tag)


def is_complete_question(text: str, state: dict[str, JsonValue] | None) -> bool:
    """Return whether text can be answered before the farmer's pause has ended the turn.

    Such an answer is dropped if the farmer goes on, so it must be one that stores nothing.
    """
    previous = restore_state(state)
    speaker = Speaker(get_current_time().date(), previous_kind=previous.previous_kind)
    requests = parse_requests(text, speaker)
    if previous.pending_change or any(request.area == "log" for request in requests):
        return False
    if requests[-1].kind in (Kind.YES, Kind.NO, Kind.UNSURE):
        return previous.diagnosis is not None
    # A greeting, a bare crop or a day is also how a question begins.
    is_opening = requests[-1].kind in (Kind.HELLO, Kind.SAME, Kind.SOW_GUIDE, Kind.OTHER_UNCLEAR)
    return not is_opening and has_usual_ending(text)


def select_field(state: DialogueState, field_id: UUID | None) -> DialogueState:
    """A field that the farmer picks on the screen replaces the one that was being discussed."""
    is_changed = state.selected_field_id not in (None, field_id)
    changes = {
        "request": state.request.select_slots("kind", "intent"),
        "problem_request": None,
        "crop_request": None,
    }
    return state.model_copy(
        update={"selected_field_id": field_id, **(changes if is_changed else {})}
    )


@dataclass(frozen=True)
class FarmerTurn:
    user: User
    text: str
    fields: Sequence[Field]
    conversation_id: UUID | None
    language_model: LanguageModel | None

    def build_checked_answer(self, context: Context, state: DialogueState) -> Part:
        answer = answer_request(context, state, self.conversation_id)
        if answer.emergency_kind:
            return Part(context, answer)
        if answer.is_unknown and self.language_model and not state.has_self_harm_risk:
            answer = answer_open_question(self.language_model, context, self.text) or answer
        checks = check_mentioned_products(context, self.text, state)
        if checks or context.request.kind is not Kind.REPEAT:
            answer = apply_product_checks(context, answer, checks)
        if state.has_self_harm_risk:
            answer = withhold_products(context, self.text, answer)
        return Part(context, answer)

    def answer_clause(self, request: Request, language: Language, state: DialogueState) -> Part:
        if request.kind is Kind.OTHER_UNCLEAR and self.language_model:
            request = clarify_request(self.language_model, request, self.text)
        if request.kind is not Kind.PRODUCT_WAITING or request.day_count:
            request = request.merge_slots(Request(days_to_harvest=parse_days_to_harvest(self.text)))
        request = resolve_references(request, state)
        field = choose_field(request, self.fields, state.selected_field_id)
        if request.kind in (Kind.LANGUAGE, Kind.REPEAT):
            language = request.language or language
        record = state.proposed_record if request.kind in PREVIEWING_KINDS else None
        with preview_record(self.user, record) if record else nullcontext():
            context = Context(self.user, language, request, field)
            return self.build_checked_answer(context, state)

    def answer_clauses(
        self, requests: Sequence[Request], language: Language, previous: DialogueState
    ) -> Reply:
        """Answer each request as if it were a turn of its own, but read back one record only."""
        parts: list[Part] = []
        state, remaining = previous, list(expand_farm_reports(requests, self.fields))
        queued = list(previous.queued_reports)
        while remaining:
            request = remaining.pop(0)
            if report := build_queued_report(request, state, is_first_request=not parts):
                queued.append(report)
                remaining += [] if parts or remaining else [Request(kind=Kind.REPEAT)]
                continue
            parts.append(part := self.answer_clause(request, language, state))
            state, language = build_state(part, state), part.context.language
            if part.answer.stored_change:
                remaining, queued = remaining + queued, []
        spoken_parts, context = select_parts(parts), parts[-1].context
        if state.proposed_record and not spoken_parts[-1].answer.pending_change:
            proposals = [part for part in parts if part.answer.pending_change] or [
                Part(context, repeat_proposal(context, state.proposed_record))
            ]
            spoken_parts.append(proposals[-1])
        reports = tuple(queued) if state.pending_change or state.incomplete_report else ()
        return compose_reply(spoken_parts, state.model_copy(update={"queued_reports": reports}))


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
        part = Part(context, answer_emergency(context, emergency))
        return compose_reply([part], build_state(part, previous))

    fields = list_owned_fields(user)
    previous = drop_orphaned_records(previous, fields)
    speaker = Speaker(
        Context(user, language, Request(), choose_field(Request(), fields, field_id)).today,
        {field.id: field.name for field in fields},
        previous.previous_kind,
    )
    turn = FarmerTurn(user, text, fields, conversation_id, language_model)
    return turn.answer_clauses(parse_requests(text, speaker), language, previous)
