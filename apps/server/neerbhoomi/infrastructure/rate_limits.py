"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base, db
from neerbhoomi.infrastructure.errors import RateLimitError

GLOBAL_SUBJECT = "global"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: float
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    subject: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    used_count: Mapped[float]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def consume_rate_limit(limit: RateLimit, subject: str, cost: float = 1) -> None:
    """Count cost against limit for subject, or raise RateLimitError.

    subject is a user id, the hash of a phone number, a network address or GLOBAL_SUBJECT. The
    counter is locked until the transaction ends, and a rollback undoes the count.
    """
    now = get_current_time()
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    used_count, expires_at = db.session.execute(
        insert(RateLimitCounter)
        .values(subject=subject, name=limit.name, used_count=cost, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=["subject", "name"],
            set_={
                "used_count": case((is_expired, cost), else_=RateLimitCounter.used_count + cost),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.used_count, RateLimitCounter.expires_at)
    ).one()
    if used_count > limit.max_count:
        raise RateLimitError(
            "too_many_requests",
            f"{limit.name} is limited to {limit.max_count:g} per {limit.window}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


def refund_rate_limit(limit: RateLimit, subject: str) -> None:
    """Take back one count that an earlier transaction committed."""
    db.session.execute(
        update(RateLimitCounter)
        .filter_by(subject=subject, name=limit.name)
        .values(used_count=func.greatest(0, RateLimitCounter.used_count - 1))
    )


def reserve_quota(limit: RateLimit, user_id: UUID, cost: float = 1) -> bool:
    """Count cost against limit. Return False, and count nothing, if it does not fit."""
    try:
        with db.session.begin_nested():
            consume_rate_limit(limit, str(user_id), cost)
    except RateLimitError:
        return False
    return True


def get_used_count(limit: RateLimit, subject: str) -> float:
    query = select(RateLimitCounter.used_count).filter_by(subject=subject, name=limit.name)
    return db.session.scalar(query.where(RateLimitCounter.expires_at > get_current_time())) or 0


def delete_subject_counters(subject: str) -> None:
    db.session.execute(delete(RateLimitCounter).where(RateLimitCounter.subject == subject))


def delete_expired_counters() -> None:
    db.session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )
