"""Bearer token checks of HTTP requests."""

from flask import Flask
from flask_jwt_extended import JWTManager, get_current_user, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from neerbhoomi.accounts.models import User
from neerbhoomi.accounts.sessions import find_session_user
from neerbhoomi.api.client_address import get_client_address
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
        raise UnauthorizedError(
            "unauthorized", "the bearer token is missing, malformed, expired or revoked"
        ) from None
    user: User = get_current_user()
    count_user_request(user.id)
    return user


def register_authentication(app: Flask) -> None:
    app.config["JWT_DECODE_LEEWAY"] = MAX_CLOCK_SKEW_SECONDS
    JWTManager(app).user_lookup_loader(lambda _header, claims: find_session_user(claims["sub"]))
