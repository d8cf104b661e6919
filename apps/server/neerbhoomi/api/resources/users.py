from datetime import datetime
from typing import Annotated
from uuid import UUID

from flask_jwt_extended import get_jwt_identity
from pydantic import Field, StringConstraints

from neerbhoomi.accounts.models import CodePurpose, RevocationReason, Theme, User
from neerbhoomi.accounts.push_tokens import get_push_token, set_push_token
from neerbhoomi.accounts.sessions import list_user_sessions, revoke_sessions
from neerbhoomi.accounts.users import delete_user, update_profile
from neerbhoomi.api.one_time_codes import require_code, send_code
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.codes import SixDigitCode
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import ConflictError, NotFoundError
from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.localization import AreaUnit, Language

router = Router("users")


class UserResponse(CamelModel):
    id: UUID
    phone: str
    name: str
    language: Language
    theme: Theme
    area_unit: AreaUnit
    bighas_per_acre: float | None
    push_token: str | None
    weather_alerts_enabled: bool
    watering_reminder_enabled: bool
    created_at: datetime


class UserUpdate(CamelModel):
    """An omitted property keeps its stored value."""

    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)] = ""
    language: Language = Language.ENGLISH
    theme: Theme = Theme.SYSTEM
    area_unit: AreaUnit = AreaUnit.ACRE
    bighas_per_acre: Annotated[float, Field(ge=0.5, le=10)] | None = None
    push_token: Annotated[str, StringConstraints(min_length=1, max_length=200)] | None = None
    weather_alerts_enabled: bool = True
    watering_reminder_enabled: bool = False


class DeletionConfirmation(CamelModel):
    code: SixDigitCode


class UserSessionResponse(CamelModel):
    id: UUID
    device_name: str | None
    last_seen_at: datetime
    is_current: bool


class UserSessionList(Page[UserSessionResponse]):
    pass


class UserSessionPath(CamelModel):
    session_id: UUID


def build_user_response(user: User) -> UserResponse:
    """pushToken is that of the requesting session."""
    attributes = UserResponse.model_fields.keys() - {"push_token"}
    return UserResponse(
        **{name: getattr(user, name) for name in attributes},
        push_token=get_push_token(UUID(get_jwt_identity())),
    )


@router.route("GET", "/users/me")
def get_user(user: User) -> UserResponse:
    return build_user_response(user)


@router.route("PATCH", "/users/me")
def update_user(user: User, body: UserUpdate) -> UserResponse:
    update_profile(
        user, body.model_dump(exclude={"push_token"}, exclude_unset=True, by_alias=False)
    )
    if "push_token" in body.model_fields_set:
        set_push_token(UUID(get_jwt_identity()), body.push_token)
    db.session.commit()
    return build_user_response(user)


@router.route("GET", "/users/me/sessions")
def list_sessions(user: User) -> UserSessionList:
    """The signed-in phones. lastSeenAt is accurate to an hour."""
    items = [
        UserSessionResponse(
            id=session.id,
            device_name=session.device_name,
            last_seen_at=session.last_seen_at,
            is_current=str(session.id) == get_jwt_identity(),
        )
        for session in list_user_sessions(user)
    ]
    return UserSessionList(items=items)


@router.route("DELETE", "/users/me/sessions/{sessionId}")
def revoke_session(user: User, path: UserSessionPath) -> None:
    """The phone's next request gets a 401 with details.revocationReason, and erases its data."""
    if not revoke_sessions(RevocationReason.SIGNED_OUT, id=path.session_id, user_id=user.id):
        raise NotFoundError("not_found", f"session {path.session_id} does not exist")
    db.session.commit()


@router.route("POST", "/users/me/deletion-code")
def send_deletion_code(user: User) -> None:
    if user.detached_at:
        raise ConflictError("phone_detached", "the phone number belongs to a newer account")
    send_code(user.phone, CodePurpose.DELETION)


@router.route("POST", "/users/me/deletion")
def delete_account(user: User, body: DeletionConfirmation) -> None:
    require_code(user.phone, CodePurpose.DELETION, body.code)
    delete_user(user)
    db.session.commit()
