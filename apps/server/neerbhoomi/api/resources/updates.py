"""The Expo Updates protocol, version 1, as expo-updates speaks it."""

import gzip
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from flask import Response, abort, request
from pydantic import BaseModel, ConfigDict, StringConstraints, ValidationError

from neerbhoomi.api.routing import Router
from neerbhoomi.infrastructure.errors import InvalidInputError
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.updates.assets import get_asset
from neerbhoomi.updates.models import AppUpdate, Platform
from neerbhoomi.updates.releases import find_latest_update, is_update_running

MANIFEST_HEADERS = {
    "expo-protocol-version": "1",
    "expo-sfv-version": "0",
    "cache-control": "private, max-age=0",
}
ASSET_HEADERS = {"cache-control": "public, max-age=31536000, immutable", "vary": "Accept-Encoding"}

router = Router("updates")


class ManifestRequestHeaders(BaseModel):
    model_config = ConfigDict(alias_generator=lambda name: f"expo-{name.replace('_', '-')}")

    protocol_version: Literal["1"]
    platform: Platform
    runtime_version: Annotated[str, StringConstraints(pattern=r"^[ -~]{1,100}$")]
    current_update_id: UUID | None = None
    embedded_update_id: UUID | None = None


class UpdateAssetPath(CamelModel):
    asset_hash: str


def parse_request_headers() -> ManifestRequestHeaders:
    headers = {name.lower(): value for name, value in request.headers}
    try:
        return ManifestRequestHeaders.model_validate(headers)
    except ValidationError as error:
        abort(HTTPStatus.BAD_REQUEST, InvalidInputError.from_validation_error(error).message)


def build_multipart_response(update: AppUpdate) -> Response:
    boundary = update.id.hex
    lines = [
        f"--{boundary}",
        "content-type: application/json; charset=utf-8",
        f'content-disposition: form-data; name="{update.kind}"',
        f"expo-signature: {update.signature}",
        "",
        update.body,
        f"--{boundary}--",
        "",
    ]
    content_type = f"multipart/mixed; boundary={boundary}"
    return Response("\r\n".join(lines), headers=MANIFEST_HEADERS, content_type=content_type)


@router.route("GET", "/updates/manifest", is_public=True)
def get_update_manifest() -> Response:
    """The signed update for the phone that the expo-* headers describe, or 204 if it has it."""
    headers = parse_request_headers()
    if not request.accept_mimetypes["multipart/mixed"]:
        abort(HTTPStatus.NOT_ACCEPTABLE, "accept must include multipart/mixed")
    update = find_latest_update(headers.platform, headers.runtime_version)
    if update is None or is_update_running(
        update, headers.current_update_id, headers.embedded_update_id
    ):
        return Response(status=HTTPStatus.NO_CONTENT, headers=MANIFEST_HEADERS)
    return build_multipart_response(update)


@router.route("GET", "/updates/assets/{assetHash}", is_public=True)
def get_update_asset(path: UpdateAssetPath) -> Response:
    asset = get_asset(path.asset_hash)
    response = Response(headers=ASSET_HEADERS, content_type=asset.content_type)
    if request.accept_encodings["gzip"]:
        response.content_encoding = "gzip"
        response.set_data(asset.gzip_content)
    else:
        response.set_data(gzip.decompress(asset.gzip_content))
    return response
