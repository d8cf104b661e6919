from typing import Annotated

from flask_jwt_extended import get_jwt_identity
from pydantic import StringConstraints

from neerbhoomi.accounts.codes import consume_code, send_code
from neerbhoomi.accounts.models import CodePurpose
from neerbhoomi.accounts.phone_numbers import normalize_phone
from neerbhoomi.accounts.sessions import create_session_token, revoke_session
from neerbhoomi.accounts.users import get_or_create_user
from neerbhoomi.api.client_address import get_client_address
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.codes import SixDigitCode
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.runtime import get_providers, get_settings

router = Router("auth")


class CodeRequest(CamelModel):
    phone: Annotated[str, StringConstraints(max_length=40)]


class CodeVerification(CodeRequest):
    code: SixDigitCode


class SessionResponse(CamelModel):
    token: str
    is_new_user: bool


@router.route("POST", "/auth/code", is_public=True)
def send_sign_in_code(body: CodeRequest) -> None:
    phone = normalize_phone(body.phone)
    sender = get_providers().code_sender
    send_code(get_settings(), sender, phone, CodePurpose.SIGN_IN, get_client_address())


@router.route("POST", "/auth/verify", is_public=True)
def verify_sign_in_code(body: CodeVerification) -> SessionResponse:
    """isNewUser is true until the profile has a name."""
    phone = normalize_phone(body.phone)
    consume_code(get_settings(), phone, CodePurpose.SIGN_IN, body.code)
    user = get_or_create_user(phone)
    token = create_session_token(user)
    db.session.commit()
    return SessionResponse(token=token, is_new_user=not user.name)


@router.route("POST", "/auth/sign-out")
def sign_out() -> None:
    """Revoke the bearer token and detach the push token that was registered with it."""
    revoke_session(get_jwt_identity())
    db.session.commit()
