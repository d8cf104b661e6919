"""Bearer token checks of HTTP requests."""

from flask import Flask, request
from flask_jwt_extended import JWTManager, get_current_user, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from neerbhoomi.accounts.models import User, UserSession
from neerbhoomi.accounts.sessions import find_revocation_reason, find_session, record_activity
from neerbhoomi.api.client_address import get_client_address
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import UnauthorizedError
from neerbhoomi.infrastructure.request_limits import count_anonymous_request, count_user_request

# A host whose clock is behind would refuse a token that another host has just issued.
MAX_CLOCK_SKEW_SECONDS = 60


def authenticate_request() -> User:
    """Return the token's user, and count the request against the user or else the address."""
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError):
        count_anonymous_request(get_client_address())
        reason = find_revocation_reason(
            request.headers.get("Authorization", "").removeprefix("Bearer ")
        )
        raise UnauthorizedError(
            "unauthorized",
            "the bearer token is missing, malformed, expired or revoked",
            {"revocationReason": reason} if reason else None,
        ) from None
    session: UserSession = get_current_user()
    count_user_request(session.user_id)
    if record_activity(session):
        db.session.commit()
    return session.user


def register_authentication(app: Flask) -> None:
    app.config["JWT_DECODE_LEEWAY"] = MAX_CLOCK_SKEW_SECONDS
    JWTManager(app).user_lookup_loader(lambda _header, claims: find_session(claims["sub"]))
