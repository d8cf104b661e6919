import json

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from neerbhoomi_dev.update_client import UpdateClient

MANIFEST_URL = "http://localhost/updates/manifest"


@pytest.fixture(scope="session")
def private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def private_key_path(tmp_path, private_key):
    path = tmp_path / "private-key.pem"
    path.write_bytes(
        private_key.private_bytes(Encoding.PEM, PrivateFormat.TraditionalOpenSSL, NoEncryption())
    )
    return path


@pytest.fixture
def write_export(tmp_path_factory):
    """Writes an export whose bundles hold "<name> on <platform>" and whose one asset is a PNG."""

    def write_directory(name="first", **config_changes):
        directory = tmp_path_factory.mktemp("export")
        (directory / "image").write_bytes(b"\x89PNG")
        file_metadata = {}
        for platform in ("android", "ios"):
            (directory / f"{platform}.hbc").write_text(f"{name} on {platform}")
            assets = [{"path": "image", "ext": "png"}]
            file_metadata[platform] = {"bundle": f"{platform}.hbc", "assets": assets}
        config = {
            "runtimeVersion": "1.0.0",
            "updates": {"url": MANIFEST_URL},
            "extra": {"apiUrl": "http://localhost"},
            **config_changes,
        }
        (directory / "metadata.json").write_text(json.dumps({"fileMetadata": file_metadata}))
        (directory / "expoConfig.json").write_text(json.dumps(config))
        return directory

    return write_directory


@pytest.fixture
def run_command(app, private_key_path):
    def run_updates_command(name, argument, *options):
        arguments = ["updates", name, str(argument), f"--private-key={private_key_path}", *options]
        with app.app_context():
            return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run_updates_command


@pytest.fixture
def publish_update(run_command, write_export):
    def publish_export(name="first", **config_changes):
        result = run_command("publish", write_export(name, **config_changes))
        assert result.exit_code == 0, result.output

    return publish_export


@pytest.fixture
def update_client(anonymous_client, private_key):
    public_key = private_key.public_key()
    return UpdateClient(anonymous_client, public_key, MANIFEST_URL, "android", "1.0.0")


@pytest.fixture
def fetch_manifest(update_client):
    return lambda: update_client.fetch_parts()["manifest"]


@pytest.fixture
def download_bundle(update_client, fetch_manifest):
    return lambda: update_client.download_asset(fetch_manifest()["launchAsset"]).decode()
