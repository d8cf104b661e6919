"""How a conversation grows, stays open and is closed."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from neerbhoomi.conversations.models import CallEndReason, Conversation, Turn
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db

# A call without a heartbeat for this long has lost its server process.
HEARTBEAT_TIMEOUT = timedelta(seconds=30)


def append_turn(conversation: Conversation, turn: Turn) -> None:
    turn.conversation_id = conversation.id
    turn.user_id = conversation.user_id
    turn.position = conversation.turn_count
    db.session.add(turn)
    conversation.turn_count += 1
    conversation.updated_at = get_current_time()


def record_heartbeat(conversation: Conversation) -> None:
    now = get_current_time()
    conversation.duration_seconds += (now - conversation.heartbeat_at).total_seconds()
    conversation.heartbeat_at = now


def close_conversation(conversation: Conversation, reason: CallEndReason, disclaimer: Turn) -> None:
    """End conversation at its last heartbeat, or delete it if no question was asked."""
    if not conversation.title:
        db.session.delete(conversation)
        return
    append_turn(conversation, disclaimer)
    conversation.ended_at = conversation.heartbeat_at
    conversation.end_reason = reason
    conversation.connection_id = None


def lock_abandoned_conversations() -> Sequence[Conversation]:
    """Return the open conversations whose server process ended in mid-call."""
    statement = select(Conversation).where(
        Conversation.ended_at.is_(None),
        Conversation.heartbeat_at <= get_current_time() - HEARTBEAT_TIMEOUT,
    )
    return db.session.scalars(statement.with_for_update(skip_locked=True)).all()
