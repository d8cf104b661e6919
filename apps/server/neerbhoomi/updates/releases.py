"""Publishing and rolling back, in the formats of the Expo Updates protocol, version 1."""

import json
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from pydantic import JsonValue
from sqlalchemy import select

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.updates.assets import store_asset
from neerbhoomi.updates.errors import UpdateError
from neerbhoomi.updates.exports import PlatformExport
from neerbhoomi.updates.models import AppUpdate, Platform, UpdateKind
from neerbhoomi.updates.signing import sign_body

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)

type Manifest = dict[str, JsonValue]


def find_latest_update(platform: Platform, runtime_version: str) -> AppUpdate | None:
    return db.session.scalar(
        select(AppUpdate)
        .filter_by(platform=platform, runtime_version=runtime_version)
        .order_by(AppUpdate.created_at.desc())
        .limit(1)
    )


def is_update_running(update: AppUpdate, current_id: UUID | None, embedded_id: UUID | None) -> bool:
    """Return whether a phone that runs current_id, and was built with embedded_id, has update."""
    target_id = update.id if update.kind is UpdateKind.MANIFEST else embedded_id
    return current_id is not None and current_id == target_id


def format_timestamp(instant: datetime) -> str:
    """Return instant as 2027-01-08T10:00:00.000Z, the only form that Android's client parses."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_next_update(platform: Platform, runtime_version: str) -> AppUpdate:
    """Return an update without a body that is newer than every other, whatever the clock says."""
    created_at = get_current_time()
    if latest := find_latest_update(platform, runtime_version):
        created_at = max(created_at, latest.created_at + TIMESTAMP_RESOLUTION)
    return AppUpdate(
        id=uuid4(), platform=platform, runtime_version=runtime_version, created_at=created_at
    )


def store_update(update: AppUpdate, manifest: Manifest | None, private_key: RSAPrivateKey) -> None:
    """Sign and store update. Without manifest, it returns phones to the bundle of their build."""
    timestamp = format_timestamp(update.created_at)
    if manifest is None:
        update.kind = UpdateKind.DIRECTIVE
        update.body = json.dumps(
            {"type": "rollBackToEmbedded", "parameters": {"commitTime": timestamp}}
        )
    else:
        update.kind = UpdateKind.MANIFEST
        update.body = json.dumps({**manifest, "id": str(update.id), "createdAt": timestamp})
    update.signature = sign_body(update.body, private_key)
    db.session.add(update)
    db.session.flush()


def check_api_url(export: PlatformExport, expected_api_url: str | None) -> None:
    """Raise UpdateError if export would move phones to another API than expected_api_url.

    Without expected_api_url, the address of the newest published update is expected.
    """
    latest_body = db.session.scalar(
        select(AppUpdate.body)
        .filter_by(kind=UpdateKind.MANIFEST)
        .order_by(AppUpdate.created_at.desc())
        .limit(1)
    )
    if expected_api_url is None and latest_body is not None:
        app_config = json.loads(latest_body)["extra"]["expoClient"]
        expected_api_url = app_config.get("extra", {}).get("apiUrl")
    if expected_api_url and export.api_url.rstrip("/") != expected_api_url.rstrip("/"):
        raise UpdateError(
            f"the export is for the API at {export.api_url}, but {expected_api_url} is expected; "
            "export it again, or confirm its address with --api-url"
        )


def publish_export(export: PlatformExport, private_key: RSAPrivateKey) -> AppUpdate:
    # An export lists equal files once for each of their names.
    distinct_assets = dict.fromkeys(export.assets)
    manifest: Manifest = {
        "runtimeVersion": export.runtime_version,
        "launchAsset": store_asset(export.bundle, export.manifest_url),
        "assets": [store_asset(asset, export.manifest_url) for asset in distinct_assets],
        "metadata": {},
        "extra": {"expoClient": export.app_config},
    }
    update = build_next_update(export.platform, export.runtime_version)
    store_update(update, manifest, private_key)
    return update


def withdraw_update(latest: AppUpdate, private_key: RSAPrivateKey) -> AppUpdate:
    """Replace latest with a newly dated copy of its predecessor, as phones load only newer ones."""
    replacement = build_next_update(latest.platform, latest.runtime_version)
    db.session.delete(latest)
    manifest = None
    if previous := find_latest_update(latest.platform, latest.runtime_version):
        db.session.delete(previous)
        if previous.kind is UpdateKind.MANIFEST:
            manifest = json.loads(previous.body)
    store_update(replacement, manifest, private_key)
    return replacement


def roll_back_updates(runtime_version: str, private_key: RSAPrivateKey) -> list[AppUpdate]:
    """Withdraw each platform's latest update of runtime_version, and return the replacements."""
    replacements = []
    for platform in Platform:
        latest = find_latest_update(platform, runtime_version)
        if latest and latest.kind is UpdateKind.MANIFEST:
            replacements.append(withdraw_update(latest, private_key))
    if not replacements:
        raise UpdateError(f"runtime version {runtime_version} has no update to roll back")
    return replacements
