"""When the row of a background job is next due: after a worker's lease, or after a failure."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Select
from sqlalchemy.orm import QueryableAttribute

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base, db

RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (1, 4, 16, 60))


def lease_due_rows[Row: Base](
    query: Select[Row], due_at: QueryableAttribute[datetime | None], duration: timedelta
) -> Sequence[Row]:
    """Return the rows of query whose due_at has passed, and postpone due_at by duration.

    Once the caller commits, no other worker gets these rows, and they become due again by
    themselves if this worker dies.
    """
    now = get_current_time()
    rows = db.session.scalars(
        query.where(due_at <= now).with_for_update(of=due_at, key_share=True, skip_locked=True),
        execution_options={"populate_existing": True},
    ).all()
    for row in rows:
        setattr(row, due_at.key, now + duration)
    return rows


def compute_retry_delay(failure_count: int) -> timedelta:
    """Return the delay after failure_count consecutive failures, which is at least 1."""
    return RETRY_DELAYS[min(failure_count, len(RETRY_DELAYS)) - 1]
