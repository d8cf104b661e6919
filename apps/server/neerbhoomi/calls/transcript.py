"""What a call writes to its conversation."""

from dataclasses import dataclass
from datetime import timedelta
from textwrap import shorten
from uuid import UUID

from sqlalchemy import delete, func, select

from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.phrases import get_disclaimer, get_greeting, list_opening_suggestions
from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.calls.payloads import CallCaption, CallStart
from neerbhoomi.clock import get_current_time
from neerbhoomi.conversations.history import get_owned_conversation
from neerbhoomi.conversations.models import CallEndReason, Conversation, Turn, TurnRole
from neerbhoomi.conversations.search_index import index_text
from neerbhoomi.database import db
from neerbhoomi.errors import ConflictError
from neerbhoomi.fields.records import get_owned_field
from neerbhoomi.localization import Language
from neerbhoomi.localization.sentences import split_sentences
from neerbhoomi.rate_limits import RateLimit, consume_rate_limit

CALL_RATE_LIMIT = RateLimit("calls", 500, timedelta(days=1))
MAX_CONCURRENT_CALLS = 3
# A call without a heartbeat for this long has lost its server process.
HEARTBEAT_TIMEOUT = timedelta(seconds=30)
MAX_TITLE_LENGTH = 60


@dataclass(frozen=True)
class Exchange:
    question: CallCaption
    answer: CallCaption
    reply: Reply


def build_exchange(text: str, language: Language, reply: Reply) -> Exchange:
    answer = CallCaption(
        role=TurnRole.ASSISTANT,
        text=reply.text,
        language=reply.language,
        intent=reply.intent,
        is_answered=reply.is_answered,
        cards=reply.cards,
        suggestions=reply.suggestions,
    )
    return Exchange(CallCaption(role=TurnRole.USER, text=text, language=language), answer, reply)


def build_disclaimer(language: Language) -> CallCaption:
    text = get_disclaimer(language)
    return CallCaption(role=TurnRole.ASSISTANT, text=text, language=language, intent="disclaimer")


def check_call_limits(user: User, conversation_id: UUID) -> None:
    # This locks the user's counter, so concurrent starts are counted one after another.
    consume_rate_limit(CALL_RATE_LIMIT, str(user.id))
    open_call_count = db.session.execute(
        select(func.count()).where(
            Conversation.user_id == user.id,
            Conversation.id != conversation_id,
            Conversation.ended_at.is_(None),
            Conversation.heartbeat_at > get_current_time() - HEARTBEAT_TIMEOUT,
        )
    ).scalar_one()
    if open_call_count >= MAX_CONCURRENT_CALLS:
        raise ConflictError("too_many_calls", f"a user has at most {MAX_CONCURRENT_CALLS} calls")


def open_conversation(user: User, start: CallStart, connection_id: str) -> Conversation:
    """Create, continue or resume the conversation of start, and assign it to connection_id."""
    check_call_limits(user, start.conversation_id)
    if start.field_id:
        get_owned_field(user, start.field_id)
    if db.session.get(Conversation, start.conversation_id, with_for_update=True) is None:
        db.session.add(
            Conversation(
                id=start.conversation_id,
                user_id=user.id,
                field_id=start.field_id,
                language=start.language,
            )
        )
    conversation = get_owned_conversation(user.id, start.conversation_id)

    now = get_current_time()
    if not start.is_resumed:
        conversation.call_started_at = now
    elif conversation.end_reason == CallEndReason.CONNECTION_LOST:
        remove_disclaimer(conversation)
    conversation.ended_at = conversation.end_reason = None
    conversation.heartbeat_at = conversation.updated_at = now
    conversation.connection_id = connection_id
    return conversation


def remove_disclaimer(conversation: Conversation) -> None:
    conversation.turn_count -= 1
    db.session.execute(
        delete(Turn).where(
            Turn.conversation_id == conversation.id, Turn.position == conversation.turn_count
        )
    )


def append_turn(
    conversation: Conversation, caption: CallCaption, field_id: UUID | None, *, is_searchable: bool
) -> None:
    db.session.add(
        Turn(
            id=caption.id,
            conversation_id=conversation.id,
            user_id=conversation.user_id,
            field_id=field_id,
            position=conversation.turn_count,
            role=caption.role,
            text=caption.text,
            language=caption.language,
            is_searchable=is_searchable,
            intent=caption.intent,
            is_answered=caption.is_answered,
            cards=[card.model_dump(mode="json") for card in caption.cards],
        )
    )
    conversation.turn_count += 1
    conversation.updated_at = get_current_time()


def append_greeting(conversation: Conversation, language: Language) -> CallCaption:
    greeting = CallCaption(
        role=TurnRole.ASSISTANT,
        text=get_greeting(language),
        language=language,
        intent=Intent.GREETING,
        suggestions=list_opening_suggestions(language),
    )
    append_turn(conversation, greeting, None, is_searchable=False)
    return greeting


def append_exchange(conversation: Conversation, exchange: Exchange) -> None:
    reply = exchange.reply
    field_id = reply.field_id or conversation.field_id
    index_text(conversation, f"{reply.subject or ''} {exchange.question.text} {reply.text}")
    for caption in (exchange.question, exchange.answer):
        append_turn(conversation, caption, field_id, is_searchable=True)
    conversation.last_turn_at = get_current_time()
    conversation.dialogue_state = reply.state

    is_small_talk = reply.intent == Intent.GREETING
    if not conversation.title or (conversation.topic is None and not is_small_talk):
        conversation.title = reply.subject or shorten(
            exchange.question.text, MAX_TITLE_LENGTH, placeholder="…"
        )
        conversation.summary = split_sentences(reply.text)[0]
        conversation.topic = reply.intent if reply.is_answered and not is_small_talk else None
        conversation.language = reply.language
        conversation.field_id = field_id


def record_heartbeat(conversation: Conversation) -> None:
    now = get_current_time()
    conversation.duration_seconds += (now - conversation.heartbeat_at).total_seconds()
    conversation.heartbeat_at = now


def close_conversation(
    conversation: Conversation, reason: CallEndReason, disclaimer: CallCaption
) -> None:
    """End conversation at its last heartbeat, or delete it if no question was asked."""
    if not conversation.title:
        db.session.delete(conversation)
        return
    append_turn(conversation, disclaimer, None, is_searchable=False)
    conversation.ended_at = conversation.heartbeat_at
    conversation.end_reason = reason
    conversation.connection_id = None


def close_abandoned_conversations() -> None:
    """Close the conversations whose server process ended in mid-call."""
    statement = select(Conversation).where(
        Conversation.ended_at.is_(None),
        Conversation.heartbeat_at <= get_current_time() - HEARTBEAT_TIMEOUT,
    )
    for conversation in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        disclaimer = build_disclaimer(conversation.language)
        close_conversation(conversation, CallEndReason.CONNECTION_LOST, disclaimer)
