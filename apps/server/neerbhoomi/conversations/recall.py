"""Past answers, for the assistant to repeat."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from neerbhoomi.conversations.models import Turn
from neerbhoomi.infrastructure.database import db


def list_past_answers(
    user_id: UUID,
    intents: Collection[str],
    since: datetime,
    until: datetime,
    *,
    field_id: UUID | None = None,
    limit: int = 3,
) -> list[Turn]:
    """Return the answered turns with one of intents in [since, until), newest first."""
    statement = select(Turn).where(
        Turn.user_id == user_id,
        Turn.intent.in_(intents),
        Turn.is_answered,
        Turn.is_searchable,
        Turn.at >= since,
        Turn.at < until,
    )
    if field_id is not None:
        statement = statement.where(Turn.field_id == field_id)
    return list(db.session.scalars(statement.order_by(Turn.at.desc()).limit(limit)))
