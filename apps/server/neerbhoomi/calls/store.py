"""A call's transactions. Each has its own session, so an idle call holds no connection."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from flask import Flask
from pydantic import JsonValue
from sqlalchemy import select, update
from sqlalchemy.orm import undefer

from neerbhoomi.accounts.models import User
from neerbhoomi.accounts.sessions import find_session
from neerbhoomi.assistant.dialogue import answer_question
from neerbhoomi.calls import transcript
from neerbhoomi.calls.payloads import (
    CallCaption,
    CallSaved,
    CallStart,
    ConversationSummary,
    ConversationTurn,
)
from neerbhoomi.calls.transcript import Exchange
from neerbhoomi.calls.writes import list_writes
from neerbhoomi.conversations import lifecycle
from neerbhoomi.conversations.models import CallEndReason, Conversation, Turn
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import ConflictError, DomainError
from neerbhoomi.localization import Language
from neerbhoomi.runtime import get_providers

MAX_TURNS_PER_CONVERSATION = 1_000


class CallRevokedError(DomainError):
    """The connection may no longer write to its conversation."""

    def __init__(self, reason: CallEndReason) -> None:
        super().__init__(reason, f"the call was ended with reason {reason}")
        self.reason = reason


class CallStore:
    def __init__(self, app: Flask, session_id: str, connection_id: str, start: CallStart) -> None:
        self.start = start
        self.dialogue_state: dict[str, JsonValue] | None = None
        self._field_id = start.field_id
        self._app = app
        self._session_id = session_id
        self._connection_id = connection_id
        self._started_at = get_current_time()
        self._turn_count = 0

    def get_elapsed_time(self) -> timedelta:
        return get_current_time() - self._started_at

    def open_conversation(self) -> tuple[list[ConversationTurn], CallCaption | None]:
        """Return the conversation's earlier turns, and the greeting unless the call is resumed."""
        with self._open_transaction():
            conversation = transcript.open_conversation(
                self._load_user(), self.start, self._connection_id
            )
            turns = [ConversationTurn.model_validate(turn) for turn in conversation.turns]
            self.dialogue_state = conversation.dialogue_state or None
            self._started_at = conversation.call_started_at
            self._turn_count = conversation.turn_count
            if self.start.is_resumed:
                return turns, None
            return turns, transcript.append_greeting(conversation, self.start.language)

    def answer_question(self, text: str, language: Language) -> Exchange:
        """Return the assistant's answer without storing it."""
        if self._turn_count >= MAX_TURNS_PER_CONVERSATION:
            raise ConflictError(
                "conversation_full",
                f"a conversation has at most {MAX_TURNS_PER_CONVERSATION} turns",
            )
        with self._open_transaction():
            user = self._load_user()
            # A stalled connection can deliver a yes that the phone has since sent on another.
            self._check_ownership()
            reply = answer_question(
                user=user,
                field_id=self._field_id,
                text=text,
                language=language,
                state=self.dialogue_state,
                conversation_id=self.start.conversation_id,
                language_model=get_providers().language_model,
            )
        return transcript.build_exchange(text, language, reply)

    def append_exchange(self, exchange: Exchange) -> CallSaved:
        with self._open_transaction():
            conversation = self._lock_conversation()
            transcript.append_exchange(conversation, exchange)
            lifecycle.record_heartbeat(conversation)
            turns = db.session.scalars(
                select(Turn)
                .where(Turn.id.in_([exchange.question.id, exchange.answer.id]))
                .order_by(Turn.position)
            )
            saved = CallSaved(
                conversation=ConversationSummary.model_validate(conversation),
                turns=[ConversationTurn.model_validate(turn) for turn in turns],
                writes=list_writes(exchange.reply.state),
            )
        self.dialogue_state = exchange.reply.state
        self._field_id = exchange.reply.selected_field_id
        self._turn_count = conversation.turn_count
        return saved

    def set_interrupted(self, turn_id: UUID, *, is_interrupted: bool) -> None:
        with self._open_transaction():
            self._lock_conversation().updated_at = get_current_time()
            db.session.execute(
                update(Turn).where(Turn.id == turn_id).values(is_interrupted=is_interrupted)
            )

    def record_heartbeat(self) -> None:
        with self._open_transaction():
            self._load_user()
            lifecycle.record_heartbeat(self._lock_conversation())

    def close_conversation(self, reason: CallEndReason, disclaimer: Turn) -> None:
        with self._open_transaction():
            conversation = self._lock_conversation()
            lifecycle.record_heartbeat(conversation)
            lifecycle.close_conversation(conversation, reason, disclaimer)

    @contextmanager
    def _open_transaction(self) -> Iterator[None]:
        with self._app.app_context():
            yield
            db.session.commit()

    def _load_user(self) -> User:
        session = find_session(self._session_id)
        if session is None:
            raise CallRevokedError(CallEndReason.SIGNED_OUT)
        return session.user

    def _check_ownership(self) -> None:
        """Take no lock, which would be held for as long as a language model answers."""
        connection_id = db.session.scalar(
            select(Conversation.connection_id).where(Conversation.id == self.start.conversation_id)
        )
        if connection_id != self._connection_id:
            raise CallRevokedError(CallEndReason.SUPERSEDED)

    def _lock_conversation(self) -> Conversation:
        conversation = db.session.scalar(
            select(Conversation)
            .where(
                Conversation.id == self.start.conversation_id,
                Conversation.connection_id == self._connection_id,
            )
            .options(undefer(Conversation.search_words))
            .with_for_update()
        )
        if conversation is None:
            raise CallRevokedError(CallEndReason.SUPERSEDED)
        return conversation
