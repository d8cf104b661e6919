from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base
from neerbhoomi.localization import Language


class TurnRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class CallEndReason(StrEnum):
    HANG_UP = "hang_up"
    TIME_LIMIT = "time_limit"
    CONNECTION_LOST = "connection_lost"
    SIGNED_OUT = "signed_out"
    # Another connection continued the conversation, or it was deleted.
    SUPERSEDED = "superseded"


class Conversation(Base):
    """One call, and every later call that continued it."""

    __tablename__ = "conversations"
    __table_args__ = (
        Index(None, "user_id", "last_turn_at", "id"),
        Index(None, "heartbeat_at", postgresql_where=text("ended_at IS NULL")),
        # Needs the extension btree_gin.
        Index(None, "user_id", "search_words", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    field_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fields.id", ondelete="SET NULL"), index=True
    )
    language: Mapped[Language]
    # From the first question that was answered. title is empty until a question is asked.
    title: Mapped[str] = mapped_column(default="")
    summary: Mapped[str] = mapped_column(default="")
    topic: Mapped[str | None]
    search_words: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, deferred=True)
    turn_count: Mapped[int] = mapped_column(default=0)
    duration_seconds: Mapped[float] = mapped_column(default=0)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_turn_at: Mapped[datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[CallEndReason | None]
    # When the transcript last changed. The app's offline copy is refreshed by it.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The state of the latest call, from which any server process can resume it.
    call_started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)
    connection_id: Mapped[str | None]
    dialogue_state: Mapped[dict[str, JsonValue]] = mapped_column(JSONB, default=dict)

    turns: Mapped[list["Turn"]] = relationship(order_by="Turn.position", viewonly=True)


class Turn(Base):
    __tablename__ = "conversation_turns"
    __table_args__ = (
        UniqueConstraint("conversation_id", "position"),
        Index(None, "user_id", "intent", "at"),
        Index(None, "user_id", "at", postgresql_where=text("is_saved")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Repeats the conversation's user, so that filters and recall read one user's rows only.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    field_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fields.id", ondelete="SET NULL"), index=True
    )
    position: Mapped[int]
    role: Mapped[TurnRole]
    text: Mapped[str]
    language: Mapped[Language]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    # False for the greeting and the disclaimer, which every conversation has, and for a private
    # exchange.
    is_searchable: Mapped[bool] = mapped_column(default=True)

    # Assistant turns only.
    intent: Mapped[str | None]
    is_answered: Mapped[bool] = mapped_column(default=False)
    cards: Mapped[list[JsonValue]] = mapped_column(JSONB, default=list)
    is_interrupted: Mapped[bool] = mapped_column(default=False)
    is_saved: Mapped[bool] = mapped_column(default=False)


class VocabularyWord(Base):
    """A word of a user's conversations. Misspelled search words are resolved against these."""

    __tablename__ = "conversation_words"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    word: Mapped[str] = mapped_column(primary_key=True)
    phonetic_key: Mapped[str]
