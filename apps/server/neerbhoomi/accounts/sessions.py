"""Session tokens: JWTs whose subject is the id of a UserSession."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select, update
from sqlalchemy.orm import joinedload

from neerbhoomi.accounts.models import RevocationReason, RevokedSession, User, UserSession
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db

# Longer than a crop season, since each sign-in costs a message.
SESSION_LIFETIME = timedelta(days=180)
# Limits the writes that reading requests cause.
ACTIVITY_RESOLUTION = timedelta(hours=1)
# A phone can lie unused for longer than its token lasts.
REVOCATION_RETENTION = timedelta(days=730)


def create_session_token(user: User, device_name: str | None = None) -> str:
    user.last_active_at = now = get_current_time()
    session = UserSession(
        user_id=user.id, device_name=device_name, expires_at=now + SESSION_LIFETIME
    )
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(session.id), expires_delta=SESSION_LIFETIME)
    return token


def decode_session_id(token: str, *, allow_expired: bool = False) -> str | None:
    """Return the session id in token, or None if token is malformed, forged or expired."""
    try:
        return str(decode_token(token, allow_expired=allow_expired)["sub"])
    except (PyJWTError, JWTExtendedException):
        return None


def find_session(session_id: str) -> UserSession | None:
    """Return the session with its user, or None after sign-out or account deletion."""
    query = select(UserSession).filter_by(id=UUID(session_id))
    return db.session.scalar(query.options(joinedload(UserSession.user, innerjoin=True)))


def record_activity(session: UserSession) -> bool:
    """Mark session and its user as active now. Return whether that needs a commit."""
    now = get_current_time()
    is_outdated = now - session.last_seen_at >= ACTIVITY_RESOLUTION
    if is_outdated:
        # The user's row first, the order in which a deletion locks them.
        db.session.execute(update(User).filter_by(id=session.user_id).values(last_active_at=now))
        db.session.execute(update(UserSession).filter_by(id=session.id).values(last_seen_at=now))
    return is_outdated


def list_user_sessions(user: User) -> list[UserSession]:
    query = select(UserSession).where(
        UserSession.user_id == user.id, UserSession.expires_at > get_current_time()
    )
    return list(db.session.scalars(query.order_by(UserSession.last_seen_at.desc(), UserSession.id)))


def delete_session(session_id: str) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == UUID(session_id)))


def revoke_sessions(reason: RevocationReason, **filters: UUID) -> int:
    """End the sessions that match filters so that their phones learn reason; return their count."""
    ids = db.session.scalars(
        delete(UserSession).filter_by(**filters).returning(UserSession.id)
    ).all()
    db.session.add_all(RevokedSession(id=session_id, reason=reason) for session_id in ids)
    return len(ids)


def find_revocation_reason(token: str) -> RevocationReason | None:
    session_id = decode_session_id(token, allow_expired=True)
    revoked = db.session.get(RevokedSession, UUID(session_id)) if session_id else None
    return revoked.reason if revoked else None


def delete_expired_sessions() -> None:
    now = get_current_time()
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    db.session.execute(
        delete(RevokedSession).where(RevokedSession.revoked_at <= now - REVOCATION_RETENTION)
    )
