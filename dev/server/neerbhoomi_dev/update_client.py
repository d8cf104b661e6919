"""A client of the Expo Updates protocol. It shares no code with the server that it checks."""

import base64
import email
import gzip
import hashlib
import json
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from flask.testing import FlaskClient
from werkzeug.http import parse_dict_header

EMBEDDED_UPDATE_ID = "00000000-0000-4000-8000-000000000001"


@dataclass
class UpdateClient:
    http_client: FlaskClient
    public_key: RSAPublicKey
    manifest_url: str
    platform: str
    runtime_version: str
    current_update_id: str = EMBEDDED_UPDATE_ID

    def build_headers(self) -> dict[str, str]:
        return {
            "accept": "multipart/mixed,application/expo+json,application/json",
            "expo-protocol-version": "1",
            "expo-platform": self.platform,
            "expo-runtime-version": self.runtime_version,
            "expo-current-update-id": self.current_update_id,
            "expo-embedded-update-id": EMBEDDED_UPDATE_ID,
            "expo-expect-signature": 'sig, keyid="main", alg="rsa-v1_5-sha256"',
        }

    def fetch_parts(self) -> dict[str, Any]:
        """Return the reply's parts by name. Raise InvalidSignature if one does not verify."""
        response = self.http_client.get(self.manifest_url, headers=self.build_headers())
        if response.headers.get("expo-protocol-version") != "1":
            raise ValueError(f"the reply is not of protocol version 1: {response.text}")
        if response.status_code == HTTPStatus.NO_CONTENT:
            return {}

        header = f"content-type: {response.content_type}\r\n\r\n"
        _envelope, *parts = email.message_from_string(header + response.text).walk()
        content_by_name = {}
        for part in parts:
            body = str(part.get_payload()).encode()
            signature = parse_dict_header(part.get("expo-signature", "")).get("sig") or ""
            self.public_key.verify(base64.b64decode(signature), body, PKCS1v15(), SHA256())
            name = str(part.get_param("name", header="content-disposition"))
            content_by_name[name] = json.loads(body)
        return content_by_name

    def download_asset(self, asset: dict[str, str]) -> bytes:
        """Return the content of a manifest's asset. Raise ValueError unless it has asset's hash."""
        response = self.http_client.get(asset["url"], headers={"accept-encoding": "gzip"})
        is_compressed = response.content_encoding == "gzip"
        content: bytes = gzip.decompress(response.data) if is_compressed else response.data
        content_hash = base64.urlsafe_b64encode(hashlib.sha256(content).digest()).rstrip(b"=")
        if content_hash.decode() != asset["hash"]:
            raise ValueError(f"{asset['url']} does not have the hash {asset['hash']}")
        return content
