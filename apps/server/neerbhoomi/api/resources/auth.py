from datetime import timedelta
from typing import Annotated
from uuid import UUID

from flask_jwt_extended import get_jwt_identity
from pydantic import Field, StringConstraints

from neerbhoomi.accounts.codes import delete_code
from neerbhoomi.accounts.models import CodePurpose, User
from neerbhoomi.accounts.phone_numbers import normalize_phone
from neerbhoomi.accounts.sessions import create_session_token, delete_session
from neerbhoomi.accounts.users import detach_phone, find_user, get_or_create_user, is_dormant
from neerbhoomi.api.one_time_codes import require_code, send_code
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.codes import SixDigitCode
from neerbhoomi.fields.account_check import is_correct_answer, select_question
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import ConflictError, InvalidInputError
from neerbhoomi.infrastructure.rate_limits import RateLimit, consume_rate_limit, get_used_count
from neerbhoomi.infrastructure.schema import CamelModel

ANSWER_LIMIT = RateLimit("account_answers", 5, timedelta(days=7))

router = Router("auth")

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]


class CodeRequest(CamelModel):
    phone: Annotated[str, StringConstraints(max_length=40)]


class CodeVerification(CodeRequest):
    code: SixDigitCode
    device_name: ShortText | None = None
    # The accounts whose data the phone still holds. Only a signed-in phone learns such an id.
    known_account_ids: list[UUID] = Field(default_factory=list, max_length=10)
    account_answer: ShortText | None = None
    starts_new_account: bool = False


class SessionResponse(CamelModel):
    token: str
    is_new_user: bool


def require_account_answer(user: User, answer: str | None) -> None:
    if answer is None:
        raise ConflictError(
            "account_check_required",
            "the account is dormant; repeat the request with accountAnswer or startsNewAccount",
            {"question": select_question(user)},
        )
    consume_rate_limit(ANSWER_LIMIT, str(user.id))
    if not is_correct_answer(user, answer):
        remaining_tries = int(ANSWER_LIMIT.max_count - get_used_count(ANSWER_LIMIT, str(user.id)))
        db.session.commit()
        raise InvalidInputError(
            "account_answer_wrong", "accountAnswer is wrong", {"remainingTries": remaining_tries}
        )


@router.route("POST", "/auth/code", is_public=True)
def send_sign_in_code(body: CodeRequest) -> None:
    send_code(normalize_phone(body.phone), CodePurpose.SIGN_IN)


@router.route("POST", "/auth/verify", is_public=True)
def verify_sign_in_code(body: CodeVerification) -> SessionResponse:
    """isNewUser is true until the profile has a name.

    An account that was not used for 90 days answers 409 account_check_required, unless its id is
    in knownAccountIds. The code stays valid for a request with accountAnswer or startsNewAccount.
    """
    phone = normalize_phone(body.phone)
    require_code(phone, CodePurpose.SIGN_IN, body.code)
    owner = find_user(phone)
    if owner and owner.name and is_dormant(owner) and owner.id not in body.known_account_ids:
        if body.starts_new_account:
            detach_phone(owner)
        else:
            require_account_answer(owner, body.account_answer)
    delete_code(phone, CodePurpose.SIGN_IN)
    user = get_or_create_user(phone)
    token = create_session_token(user, body.device_name)
    db.session.commit()
    return SessionResponse(token=token, is_new_user=not user.name)


@router.route("POST", "/auth/sign-out")
def sign_out() -> None:
    """Revoke the bearer token and detach the push token that was registered with it."""
    delete_session(get_jwt_identity())
    db.session.commit()
