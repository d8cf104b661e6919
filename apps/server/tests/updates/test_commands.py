import json
from datetime import timedelta

import pytest

from neerbhoomi.infrastructure.clock import get_current_time

STAGING_URL = "https://staging.example.org"


def test_latest_publication_is_served(publish_update, download_bundle):
    publish_update("first")
    publish_update("second")

    assert download_bundle() == "second on android"


def test_publication_from_slow_clock_is_still_newest(publish_update, fetch_manifest, time_machine):
    publish_update("first")
    first_time = fetch_manifest()["createdAt"]
    time_machine.move_to(get_current_time() - timedelta(hours=1))

    publish_update("second")

    assert fetch_manifest()["createdAt"] > first_time


@pytest.mark.parametrize("file_name", ["metadata.json", "expoConfig.json", "ios.hbc", "image"])
def test_incomplete_export_publishes_nothing(run_command, write_export, update_client, file_name):
    directory = write_export()
    (directory / file_name).unlink()

    result = run_command("publish", directory)

    assert f"does not contain the file {file_name}" in result.output
    assert update_client.fetch_parts() == {}


def test_export_with_updates_disabled_is_refused(run_command, write_export):
    result = run_command("publish", write_export(updates={"enabled": False}))

    assert result.exit_code == 1
    assert "updates.url: Field required" in result.output


def test_export_for_other_api_than_previous_update_is_refused(
    publish_update, run_command, write_export, download_bundle
):
    publish_update("first")

    result = run_command("publish", write_export("second", extra={"apiUrl": STAGING_URL}))

    assert f"{STAGING_URL}, but http://localhost is expected" in result.output
    assert download_bundle() == "first on android"


def test_first_export_for_other_api_than_stated_is_refused(run_command, write_export):
    assert run_command("publish", write_export(), f"--api-url={STAGING_URL}").exit_code == 1


def test_stated_api_url_moves_phones(publish_update, run_command, write_export, download_bundle):
    publish_update("first")
    directory = write_export("second", extra={"apiUrl": STAGING_URL})

    run_command("publish", directory, f"--api-url={STAGING_URL}/")

    assert download_bundle() == "second on android"


def test_file_outside_export_is_refused(run_command, write_export, private_key_path):
    directory = write_export()
    files = {"android": {"bundle": str(private_key_path), "assets": []}}
    (directory / "metadata.json").write_text(json.dumps({"fileMetadata": files}))

    assert "does not contain the file" in run_command("publish", directory).output


def test_invalid_private_key_is_refused(run_command, write_export, private_key_path):
    private_key_path.write_text("not a key")

    assert "not an unencrypted RSA private key" in run_command("publish", write_export()).output


def test_rollback_serves_previous_bundle(publish_update, run_command, download_bundle):
    publish_update("first")
    publish_update("second")

    run_command("roll-back", "1.0.0")

    assert download_bundle() == "first on android"


def test_rollback_is_new_update_to_clients(publish_update, run_command, fetch_manifest):
    publish_update("first")
    first = fetch_manifest()
    publish_update("second")
    second = fetch_manifest()

    run_command("roll-back", "1.0.0")

    assert fetch_manifest()["id"] not in (first["id"], second["id"])
    assert fetch_manifest()["createdAt"] > second["createdAt"]


def test_repeated_rollback_goes_further_back(publish_update, run_command, download_bundle):
    for name in ("first", "second", "third"):
        publish_update(name)

    run_command("roll-back", "1.0.0")
    run_command("roll-back", "1.0.0")

    assert download_bundle() == "first on android"


def test_rollback_of_only_update_sends_signed_directive(
    publish_update, run_command, update_client, fetch_manifest
):
    publish_update()
    withdrawn = fetch_manifest()
    update_client.current_update_id = withdrawn["id"]

    run_command("roll-back", "1.0.0")

    directive = update_client.fetch_parts()["directive"]
    assert directive["type"] == "rollBackToEmbedded"
    assert directive["parameters"]["commitTime"] > withdrawn["createdAt"]


def test_client_on_embedded_bundle_gets_no_directive(publish_update, run_command, update_client):
    publish_update()

    run_command("roll-back", "1.0.0")

    assert update_client.fetch_parts() == {}


def test_rollback_keeps_assets_of_running_download(
    publish_update, run_command, update_client, fetch_manifest
):
    publish_update()
    withdrawn = fetch_manifest()

    run_command("roll-back", "1.0.0")

    assert update_client.download_asset(withdrawn["launchAsset"]) == b"first on android"


def test_rollback_past_embedded_bundle_is_refused(publish_update, run_command):
    publish_update()
    run_command("roll-back", "1.0.0")

    result = run_command("roll-back", "1.0.0")

    assert result.exit_code == 1
    assert "1.0.0 has no update to roll back" in result.output
