from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.clock import get_current_time
from neerbhoomi.database import Base
from neerbhoomi.localization import Language


class TurnRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class CallEndReason(StrEnum):
    HANG_UP = "hang_up"
    TIME_LIMIT = "time_limit"
    CONNECTION_LOST = "connection_lost"
    SIGNED_OUT = "signed_out"


class Conversation(Base):
    """One call, and every later call that continued it."""

    __tablename__ = "conversations"
    __table_args__ = (
        Index(None, "user_id", "last_turn_at", "id"),
        Index(None, "heartbeat_at", postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    field_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fields.id", ondelete="SET NULL"), index=True
    )
    language: Mapped[Language]
    # The question, answer and intent of the exchange that represents it in the list.
    title: Mapped[str] = mapped_column(default="")
    summary: Mapped[str] = mapped_column(default="")
    topic: Mapped[str | None]
    turn_count: Mapped[int] = mapped_column(default=0)
    duration_seconds: Mapped[float] = mapped_column(default=0)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_turn_at: Mapped[datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[CallEndReason | None]

    # The state of the latest call, from which any server process can resume it.
    call_started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)
    connection_id: Mapped[str | None]
    dialogue_state: Mapped[dict[str, JsonValue]] = mapped_column(JSONB, default=dict)


class Turn(Base):
    __tablename__ = "conversation_turns"
    __table_args__ = (
        UniqueConstraint("conversation_id", "position"),
        Index(None, "user_id", "intent", "at"),
        Index(None, "user_id", "at", postgresql_where=text("is_saved")),
        # Needs the extensions btree_gin and pg_trgm.
        Index(
            None,
            "user_id",
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Repeats the conversation's user, so that search and recall read one user's rows only.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    field_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fields.id", ondelete="SET NULL"), index=True
    )
    position: Mapped[int]
    role: Mapped[TurnRole]
    text: Mapped[str]
    language: Mapped[Language]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_key: Mapped[str] = mapped_column(default="")

    # Assistant turns only.
    intent: Mapped[str | None]
    is_answered: Mapped[bool] = mapped_column(default=False)
    cards: Mapped[list[JsonValue]] = mapped_column(JSONB, default=list)
    is_interrupted: Mapped[bool] = mapped_column(default=False)
    is_saved: Mapped[bool] = mapped_column(default=False)
