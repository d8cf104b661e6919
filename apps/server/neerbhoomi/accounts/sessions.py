"""Session tokens: JWTs whose subject is the id of a UserSession."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select

from neerbhoomi.accounts.models import User, UserSession
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db

# Longer than a crop season, since each sign-in costs a message.
SESSION_LIFETIME = timedelta(days=180)


def create_session_token(user: User) -> str:
    session = UserSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(session.id), expires_delta=SESSION_LIFETIME)
    return token


def decode_session_id(token: str) -> str | None:
    """Return the session id in token, or None if token is malformed, forged or expired."""
    try:
        return str(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException):
        return None


def find_session_user(session_id: str) -> User | None:
    """Return the session's user, or None after sign-out or account deletion."""
    return db.session.scalar(
        select(User).join(UserSession).where(UserSession.id == UUID(session_id))
    )


def revoke_session(session_id: str) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == UUID(session_id)))


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= get_current_time()))
