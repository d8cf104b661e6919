"""Routes that only the development server has, for the app's tests and screenshots."""

from collections.abc import Callable
from uuid import UUID

from flask import Blueprint, Response, abort, jsonify, request

from neerbhoomi.accounts.models import User
from neerbhoomi.accounts.phone_numbers import normalize_phone
from neerbhoomi.accounts.sessions import create_session_token
from neerbhoomi.accounts.users import DORMANCY_PERIOD, find_user, update_profile
from neerbhoomi.api.resources.users import UserUpdate
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.discovery import import_submodules
from neerbhoomi.runtime import get_providers
from neerbhoomi_dev import scenarios
from neerbhoomi_dev.builders import create_user
from neerbhoomi_dev.sample_farms import TEST_LOGIN_PHONE
from neerbhoomi_dev.sample_names import translate_sample_names
from neerbhoomi_dev.stand_ins.code_sender import StandInCodeSender

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


def find_scenario(name: str) -> Callable[[User], object] | None:
    for module in import_submodules(scenarios):
        if name in module.SCENARIOS:
            scenario: Callable[[User], object] = module.SCENARIOS[name]
            return scenario
    return None


@blueprint.after_app_request
def translate_test_login(response: Response) -> Response:
    """Give the test login's sample fields the language that it has chosen."""
    is_profile_update = (request.method, request.path) == ("PATCH", "/users/me")
    if is_profile_update and response.status_code == 200 and (user := find_user(TEST_LOGIN_PHONE)):
        translate_sample_names(user)
        db.session.commit()
    return response


@blueprint.get("/ready")
def get_readiness() -> Response:
    return Response(status=204)


@blueprint.get("/codes/<phone>")
def get_last_code(phone: str) -> Response:
    sender = get_providers().code_sender
    codes = sender.last_code_by_phone if isinstance(sender, StandInCodeSender) else {}
    code = codes.get(normalize_phone(phone)) or abort(404, "no code was sent to phone")
    return jsonify(code=code)


@blueprint.post("/users/<uuid:user_id>/dormancy")
def make_user_dormant(user_id: UUID) -> Response:
    db.get_or_404(User, user_id).last_active_at -= DORMANCY_PERIOD
    db.session.commit()
    return Response(status=204)


@blueprint.post("/scenarios/<name>")
def create_scenario_account(name: str) -> Response:
    """Create an account in the named state. The optional body changes its profile."""
    build_scenario = find_scenario(name) or abort(404, f"scenario {name} does not exist")
    profile = UserUpdate.model_validate_json(request.get_data() or "{}")
    user = create_user()
    update_profile(user, profile.model_dump(exclude_unset=True, by_alias=False))
    build_scenario(user)
    token = create_session_token(user)
    db.session.commit()
    field_ids = [field.id for field in list_owned_fields(user)]
    return jsonify(token=token, userId=user.id, phone=user.phone, fieldIds=field_ids)
