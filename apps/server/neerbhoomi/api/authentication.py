"""Bearer token checks of HTTP requests."""

from http import HTTPStatus

from flask import Flask, Response
from flask_jwt_extended import JWTManager, get_current_user, verify_jwt_in_request

from neerbhoomi.accounts.models import User
from neerbhoomi.accounts.sessions import find_session_user
from neerbhoomi.api.errors import build_error_response


def authenticate_request() -> User:
    verify_jwt_in_request()
    user: User = get_current_user()
    return user


def reject_token(*_reason: object) -> Response:
    return build_error_response(
        HTTPStatus.UNAUTHORIZED,
        "unauthorized",
        "the bearer token is missing, malformed, expired or revoked",
    )


def register_authentication(app: Flask) -> None:
    manager = JWTManager(app)
    manager.user_lookup_loader(lambda _header, claims: find_session_user(claims["sub"]))
    manager.unauthorized_loader(reject_token)
    manager.invalid_token_loader(reject_token)
    manager.expired_token_loader(reject_token)
    manager.user_lookup_error_loader(reject_token)
