import pytest

from neerbhoomi.updates.retention import KEPT_UPDATE_COUNT


@pytest.mark.parametrize(
    ("later_count", "expected_status"), [(KEPT_UPDATE_COUNT - 1, 200), (KEPT_UPDATE_COUNT, 404)]
)
def test_bundle_is_deleted_with_its_superseded_update(
    publish_update, fetch_manifest, anonymous_client, later_count, expected_status
):
    publish_update()
    bundle_url = fetch_manifest()["launchAsset"]["url"]

    for index in range(later_count):
        publish_update(f"later {index}")

    assert anonymous_client.get(bundle_url).status_code == expected_status


def test_last_update_of_an_older_runtime_is_kept(publish_update, download_bundle):
    publish_update()

    for index in range(KEPT_UPDATE_COUNT + 1):
        publish_update(f"later {index}", runtimeVersion="2.0.0")

    assert download_bundle() == "first on android"
