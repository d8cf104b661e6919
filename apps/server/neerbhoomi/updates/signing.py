"""Code signing. Updates are signed when they are published, so the API never holds the key."""

import base64
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from neerbhoomi.updates.errors import UpdateError

# Equals updates.codeSigningMetadata.keyid in the app's configuration.
KEY_ID = "main"


def load_private_key(path: Path) -> RSAPrivateKey:
    error = UpdateError(f"{path} is not an unencrypted RSA private key in PEM format")
    try:
        private_key = load_pem_private_key(path.read_bytes(), password=None)
    except (TypeError, ValueError):
        raise error from None
    if not isinstance(private_key, RSAPrivateKey):
        raise error
    return private_key


def sign_body(body: str, private_key: RSAPrivateKey) -> str:
    """Return the value of the expo-signature header for body."""
    signature = private_key.sign(body.encode(), PKCS1v15(), SHA256())
    return f'sig="{base64.b64encode(signature).decode()}", keyid="{KEY_ID}"'
