from datetime import UTC, datetime

import pytest
from cryptography.exceptions import InvalidSignature
from sqlalchemy import func, update

from neerbhoomi.infrastructure.database import db
from neerbhoomi.updates.models import AppUpdate


@pytest.mark.parametrize("platform", ["android", "ios"])
def test_client_downloads_bundle_of_its_platform(
    publish_update, update_client, download_bundle, platform
):
    publish_update()
    update_client.platform = platform

    assert download_bundle() == f"first on {platform}"


def test_client_downloads_assets(publish_update, update_client, fetch_manifest):
    publish_update()

    (asset,) = fetch_manifest()["assets"]

    assert (asset["fileExtension"], asset["contentType"]) == (".png", "image/png")
    assert update_client.download_asset(asset) == b"\x89PNG"


def test_manifest_changed_in_database_fails_verification(publish_update, fetch_manifest):
    publish_update()
    db.session.execute(update(AppUpdate).values(body=func.replace(AppUpdate.body, "png", "jpg")))
    db.session.commit()

    with pytest.raises(InvalidSignature):
        fetch_manifest()


def test_creation_time_has_format_that_android_parses(publish_update, fetch_manifest, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 10, tzinfo=UTC), tick=False)
    publish_update()

    assert fetch_manifest()["createdAt"] == "2027-01-08T10:00:00.000Z"


def test_manifest_carries_app_config(publish_update, fetch_manifest):
    publish_update(extra={"apiUrl": "http://localhost", "eas": {"projectId": "project"}})

    assert fetch_manifest()["extra"]["expoClient"]["extra"]["eas"] == {"projectId": "project"}


def test_manifest_omits_map_keys(publish_update, fetch_manifest):
    publish_update(plugins=[["react-native-maps", {"androidGoogleMapsApiKey": "map-key"}]])

    assert "map-key" not in str(fetch_manifest())


def test_other_runtime_version_gets_no_update(publish_update, update_client):
    publish_update(runtimeVersion="1.1.0")

    assert update_client.fetch_parts() == {}


def test_client_with_latest_update_gets_no_update(publish_update, update_client, fetch_manifest):
    publish_update()
    update_client.current_update_id = fetch_manifest()["id"].upper()

    assert update_client.fetch_parts() == {}


@pytest.mark.parametrize(
    ("header", "expected_status"),
    [
        ({"expo-platform": "web"}, 400),
        ({"expo-protocol-version": "0"}, 400),
        ({"expo-runtime-version": ""}, 400),
        ({"expo-runtime-version": "1\0"}, 400),
        ({"expo-current-update-id": "latest"}, 400),
        ({"accept": "application/json"}, 406),
    ],
)
def test_invalid_header_is_refused(anonymous_client, update_client, header, expected_status):
    headers = update_client.build_headers() | header

    assert anonymous_client.get("/updates/manifest", headers=headers).status_code == expected_status


def test_asset_is_uncompressed_for_client_without_gzip(
    publish_update, fetch_manifest, anonymous_client
):
    publish_update()

    assert anonymous_client.get(fetch_manifest()["launchAsset"]["url"]).text == "first on android"


def test_asset_is_cacheable_forever(publish_update, fetch_manifest, anonymous_client):
    publish_update()

    response = anonymous_client.get(fetch_manifest()["launchAsset"]["url"])

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


def test_unknown_asset_is_not_found(anonymous_client):
    assert anonymous_client.get("/updates/assets/unknown").status_code == 404
