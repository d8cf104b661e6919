"""The files of updates, stored once by the hash of their content."""

import base64
import gzip
import hashlib
from urllib.parse import urljoin

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import NotFoundError
from neerbhoomi.updates.exports import ExportedFile
from neerbhoomi.updates.models import UpdateAsset


def store_asset(file: ExportedFile, manifest_url: str) -> dict[str, JsonValue]:
    """Store file, and return its entry in a manifest that is served at manifest_url."""
    digest = hashlib.sha256(file.content).digest()
    asset_hash = base64.urlsafe_b64encode(digest).decode().rstrip("=")
    gzip_content = gzip.compress(file.content)
    db.session.execute(
        insert(UpdateAsset)
        .values(hash=asset_hash, content_type=file.content_type, gzip_content=gzip_content)
        .on_conflict_do_nothing()
    )
    return {
        "hash": asset_hash,
        # Metro's name for the file. A phone does not download a key that its build contains.
        "key": hashlib.md5(file.content, usedforsecurity=False).hexdigest(),
        "contentType": file.content_type,
        "fileExtension": file.extension,
        "url": urljoin(manifest_url, f"assets/{asset_hash}"),
    }


def get_asset(asset_hash: str) -> UpdateAsset:
    asset = db.session.get(UpdateAsset, asset_hash)
    if asset is None:
        raise NotFoundError("not_found", "no asset has this assetHash")
    return asset
