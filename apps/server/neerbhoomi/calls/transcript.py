"""What a call writes to its conversation."""

from dataclasses import dataclass
from datetime import timedelta
from textwrap import shorten
from uuid import UUID

from sqlalchemy import delete, func, select

from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.phrases import get_greeting, list_opening_suggestions
from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.calls.payloads import CallCaption, CallStart
from neerbhoomi.conversations.history import get_owned_conversation
from neerbhoomi.conversations.lifecycle import HEARTBEAT_TIMEOUT, append_turn
from neerbhoomi.conversations.models import CallEndReason, Conversation, Turn, TurnRole
from neerbhoomi.conversations.search_index import index_text
from neerbhoomi.fields.records import get_owned_field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import ConflictError
from neerbhoomi.infrastructure.rate_limits import RateLimit, consume_rate_limit
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.sentences import split_sentences

CALL_RATE_LIMIT = RateLimit("calls", 500, timedelta(days=1))
MAX_CONCURRENT_CALLS = 3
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
        selected_field_id=reply.selected_field_id,
    )
    return Exchange(CallCaption(role=TurnRole.USER, text=text, language=language), answer, reply)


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


def build_turn(caption: CallCaption, field_id: UUID | None, *, is_searchable: bool) -> Turn:
    return Turn(
        id=caption.id,
        field_id=field_id,
        role=caption.role,
        text=caption.text,
        language=caption.language,
        is_searchable=is_searchable,
        intent=caption.intent,
        is_answered=caption.is_answered,
        cards=[card.model_dump(mode="json") for card in caption.cards],
    )


def append_greeting(conversation: Conversation, language: Language) -> CallCaption:
    greeting = CallCaption(
        role=TurnRole.ASSISTANT,
        text=get_greeting(language),
        language=language,
        intent=Intent.GREETING,
        suggestions=list_opening_suggestions(language),
    )
    append_turn(conversation, build_turn(greeting, None, is_searchable=False))
    return greeting


def append_exchange(conversation: Conversation, exchange: Exchange) -> None:
    reply = exchange.reply
    field_id = reply.field_id or conversation.field_id
    for caption in (exchange.question, exchange.answer):
        append_turn(conversation, build_turn(caption, field_id, is_searchable=not reply.is_private))
    conversation.last_turn_at = get_current_time()
    conversation.dialogue_state = reply.state
    if reply.is_private:
        # A conversation without a title is deleted when its call ends.
        neutral_title = translate(reply.language, "assistant/emergencies.private_title")
        conversation.title = conversation.title or neutral_title
        return

    index_text(conversation, f"{reply.subject or ''} {exchange.question.text} {reply.text}")
    has_topic = reply.intent not in (Intent.GREETING, Intent.EMERGENCY)
    if not conversation.title or (conversation.topic is None and has_topic):
        conversation.title = reply.subject or shorten(
            exchange.question.text, MAX_TITLE_LENGTH, placeholder="…"
        )
        conversation.summary = split_sentences(reply.text)[0]
        conversation.topic = reply.intent if reply.is_answered and has_topic else None
        conversation.language = reply.language
        conversation.field_id = field_id
