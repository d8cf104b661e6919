"""Publishes an export to a temporary database, then verifies and downloads it as a phone does."""

import argparse
import json
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.x509 import load_pem_x509_certificate

from neerbhoomi.updates.exports import CONFIG_FILE_NAME, METADATA_FILE_NAME
from neerbhoomi_dev.application import open_temporary_app
from neerbhoomi_dev.update_client import UpdateClient


def check_download(client: UpdateClient, bundle_path: Path, asset_paths: list[Path]) -> None:
    manifest = client.fetch_parts()["manifest"]
    bundle = client.download_asset(manifest["launchAsset"])
    assets = {client.download_asset(asset) for asset in manifest["assets"]}
    if bundle != bundle_path.read_bytes() or assets != {path.read_bytes() for path in asset_paths}:
        raise SystemExit(f"{client.platform}: the downloaded files differ from the export")
    if {asset["key"] for asset in manifest["assets"]} != {path.name for path in asset_paths}:
        raise SystemExit(f"{client.platform}: the asset keys differ from Metro's")
    print(f"{client.platform}: verified the signature, the bundle and {len(assets)} assets")


def check_export(directory: Path, private_key_path: Path, certificate_path: Path) -> None:
    public_key = load_pem_x509_certificate(certificate_path.read_bytes()).public_key()
    assert isinstance(public_key, RSAPublicKey)
    config = json.loads((directory / CONFIG_FILE_NAME).read_bytes())
    metadata = json.loads((directory / METADATA_FILE_NAME).read_bytes())

    with open_temporary_app() as app:
        arguments = ["updates", "publish", str(directory), f"--private-key={private_key_path}"]
        result = app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
        if result.exit_code:
            raise SystemExit(result.output)
        url, runtime_version = config["updates"]["url"], config["runtimeVersion"]
        for platform, files in metadata["fileMetadata"].items():
            client = UpdateClient(app.test_client(), public_key, url, platform, runtime_version)
            asset_paths = [directory / asset["path"] for asset in files["assets"]]
            check_download(client, directory / files["bundle"], asset_paths)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("directory", "private_key_path", "certificate_path"):
        parser.add_argument(name, type=Path)
    check_export(**vars(parser.parse_args()))
