import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.database import Base
from neerbhoomi.weather.warnings import WarningType


class AlertTopic(StrEnum):
    """Also the id of the app's Android notification channel."""

    WEATHER = "weather"
    WATERING = "watering"


class Alert(Base):
    """One field's notification for one date and phone, and the state of its delivery."""

    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("field_id", "topic", "date", "session_id"),
        Index(
            "ix_alerts_unsent",
            "topic",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
        Index("ix_alerts_awaiting_receipt", "id", postgresql_where=text("ticket_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id", ondelete="CASCADE"))
    # None after the phone has signed out.
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="SET NULL"), index=True
    )
    topic: Mapped[AlertTopic]
    # None for a watering reminder.
    type: Mapped[WarningType | None]
    date: Mapped[dt.date]
    # None when there is nothing more to send.
    next_attempt_at: Mapped[dt.datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[dt.datetime | None]
    # Both are kept only until the receipt has been read.
    ticket_id: Mapped[str | None]
    push_token: Mapped[str | None]
