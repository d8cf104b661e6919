from datetime import datetime
from typing import Annotated
from uuid import UUID

from flask_jwt_extended import get_jwt_identity
from pydantic import Field, StringConstraints

from neerbhoomi.accounts.codes import consume_code, send_code
from neerbhoomi.accounts.models import CodePurpose, Theme, User
from neerbhoomi.accounts.push_tokens import get_push_token, set_push_token
from neerbhoomi.accounts.users import delete_user, update_profile
from neerbhoomi.api.client_address import get_client_address
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.codes import SixDigitCode
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import AreaUnit, Language
from neerbhoomi.runtime import get_providers, get_settings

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


@router.route("POST", "/users/me/deletion-code")
def send_deletion_code(user: User) -> None:
    sender = get_providers().code_sender
    send_code(get_settings(), sender, user.phone, CodePurpose.DELETION, get_client_address())


@router.route("POST", "/users/me/deletion")
def delete_account(user: User, body: DeletionConfirmation) -> None:
    consume_code(get_settings(), user.phone, CodePurpose.DELETION, body.code)
    delete_user(user)
    db.session.commit()
