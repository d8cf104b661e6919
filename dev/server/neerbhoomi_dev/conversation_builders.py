"""Past conversations for tests, scenarios and sample farms. The real assistant answers them."""

from collections.abc import Sequence
from datetime import timedelta

from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.dialogue import answer_question
from neerbhoomi.assistant.languages import detect_language
from neerbhoomi.assistant.phrases import build_disclaimer_turn
from neerbhoomi.calls import transcript
from neerbhoomi.calls.payloads import CallStart
from neerbhoomi.calls.transcript import Exchange
from neerbhoomi.conversations.lifecycle import close_conversation
from neerbhoomi.conversations.models import CallEndReason, Conversation
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db

TURN_DURATION = timedelta(seconds=20)


def ask_questions(user: User, field: Field, questions: Sequence[str]) -> list[Exchange]:
    exchanges: list[Exchange] = []
    for text in questions:
        language = detect_language(text, user.language)
        state = exchanges[-1].reply.state if exchanges else None
        field_id = exchanges[-1].reply.selected_field_id if exchanges else field.id
        reply = answer_question(
            user=user, field_id=field_id, text=text, language=language, state=state
        )
        exchanges.append(transcript.build_exchange(text, language, reply))
    return exchanges


def store_conversation(
    user: User,
    exchanges: Sequence[Exchange],
    *,
    field: Field | None = None,
    age: timedelta = timedelta(0),
    end_reason: CallEndReason = CallEndReason.HANG_UP,
) -> Conversation:
    """Commit a call of exchanges that ended age ago."""
    language = exchanges[0].answer.language
    start = CallStart(language=language, field_id=field.id if field else None)
    conversation = transcript.open_conversation(user, start, connection_id="")
    transcript.append_greeting(conversation, language)
    for exchange in exchanges:
        transcript.append_exchange(conversation, exchange)
    close_conversation(conversation, end_reason, build_disclaimer_turn(language))
    db.session.flush()

    duration = (conversation.turn_count - 1) * TURN_DURATION
    conversation.duration_seconds = duration.total_seconds()
    conversation.last_turn_at = conversation.ended_at = get_current_time() - age
    conversation.started_at = conversation.last_turn_at - duration
    for turn in conversation.turns:
        turn.at = conversation.started_at + turn.position * TURN_DURATION
    db.session.commit()
    return conversation
