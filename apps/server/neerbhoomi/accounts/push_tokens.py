"""Push tokens. Each belongs to one session, so it ends with that phone's sign-out only."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update

from neerbhoomi.accounts.models import UserSession
from neerbhoomi.infrastructure.database import db


def get_push_token(session_id: UUID) -> str | None:
    return db.session.scalar(select(UserSession.push_token).filter_by(id=session_id))


def remove_push_tokens(tokens: Collection[str]) -> None:
    db.session.execute(
        update(UserSession).where(UserSession.push_token.in_(tokens)).values(push_token=None)
    )


def set_push_token(session_id: UUID, token: str | None) -> None:
    if token:
        # The phone's earlier session can belong to another account, whose alerts must stop.
        remove_push_tokens([token])
    db.session.execute(update(UserSession).filter_by(id=session_id).values(push_token=token))
