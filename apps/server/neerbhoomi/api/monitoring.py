"""Routes for the operator's tools. The app does not call them, so openapi.json omits them."""

import hmac
from functools import cache
from http import HTTPStatus

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import Blueprint, Response, abort, current_app, request
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, generate_latest

from neerbhoomi.api.metrics import DatabaseCollector
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import UnavailableError
from neerbhoomi.runtime import get_settings

blueprint = Blueprint("monitoring", __name__)


@cache
def list_outdated_revisions(migrations_directory: str) -> list[str | None]:
    """Return the revisions before the newest. An unknown one belongs to a newer release."""
    scripts = ScriptDirectory(migrations_directory).walk_revisions()
    return [None, *(script.revision for script in scripts if not script.is_head)]


def has_metrics_token() -> bool:
    token = get_settings().metrics_token
    return token is not None and hmac.compare_digest(
        request.headers.get("Authorization", "").encode(),
        f"Bearer {token.get_secret_value()}".encode(),
    )


@blueprint.get("/health")
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def get_readiness() -> dict[str, str]:
    """Check the database only, since the API works without the broker and the providers."""
    revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    if revision in list_outdated_revisions(current_app.extensions["migrate"].directory):
        raise UnavailableError("migration_pending", "the schema is old; run `flask db upgrade`")
    return {"status": "ok"}


@blueprint.get("/metrics")
def get_metrics() -> Response:
    if not has_metrics_token():
        abort(HTTPStatus.NOT_FOUND)
    return Response(generate_latest(DatabaseCollector()), content_type=CONTENT_TYPE_PLAIN_0_0_4)
