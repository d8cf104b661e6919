"""Reading of the directory that `npm run export` writes."""

import mimetypes
from dataclasses import dataclass
from pathlib import Path

from pydantic import AliasPath, BaseModel, Field, HttpUrl, JsonValue, RootModel, ValidationError

from neerbhoomi.infrastructure.errors import InvalidInputError
from neerbhoomi.updates.errors import UpdateError
from neerbhoomi.updates.models import Platform

METADATA_FILE_NAME = "metadata.json"
CONFIG_FILE_NAME = "expoConfig.json"


class AssetMetadata(BaseModel):
    path: str
    extension: str = Field(validation_alias="ext")


class PlatformMetadata(BaseModel):
    bundle: str
    assets: list[AssetMetadata]


class ExportMetadata(BaseModel):
    platforms: dict[Platform, PlatformMetadata] = Field(
        validation_alias="fileMetadata", min_length=1
    )


class UpdatesConfig(BaseModel):
    runtime_version: str = Field(validation_alias="runtimeVersion")
    manifest_url: HttpUrl = Field(validation_alias=AliasPath("updates", "url"))
    api_url: str = Field(validation_alias=AliasPath("extra", "apiUrl"))


@dataclass(frozen=True)
class ExportedFile:
    content: bytes
    extension: str
    content_type: str


@dataclass(frozen=True)
class PlatformExport:
    platform: Platform
    runtime_version: str
    manifest_url: str
    api_url: str
    app_config: dict[str, JsonValue]
    bundle: ExportedFile
    assets: list[ExportedFile]


def read_file(directory: Path, relative_path: str) -> bytes:
    path = (directory / relative_path).resolve()
    if not (path.is_relative_to(directory.resolve()) and path.is_file()):
        raise UpdateError(f"{directory} does not contain the file {relative_path}")
    return path.read_bytes()


def read_json[Model: BaseModel](directory: Path, file_name: str, model: type[Model]) -> Model:
    try:
        return model.model_validate_json(read_file(directory, file_name))
    except ValidationError as error:
        reasons = InvalidInputError.from_validation_error(error).message
        raise UpdateError(f"{directory / file_name} is invalid: {reasons}") from None


def read_asset(directory: Path, asset: AssetMetadata) -> ExportedFile:
    extension = f".{asset.extension}"
    content_type = mimetypes.types_map.get(extension, "application/octet-stream")
    return ExportedFile(read_file(directory, asset.path), extension, content_type)


def read_export(directory: Path) -> list[PlatformExport]:
    """Return the export of each platform, or raise UpdateError if directory is incomplete."""
    metadata = read_json(directory, METADATA_FILE_NAME, ExportMetadata)
    config = read_json(directory, CONFIG_FILE_NAME, UpdatesConfig)
    app_config = read_json(directory, CONFIG_FILE_NAME, RootModel[dict[str, JsonValue]]).root
    # Only a native build reads the plugins' options, and they hold the map keys.
    app_config.pop("plugins", None)
    return [
        PlatformExport(
            platform=platform,
            runtime_version=config.runtime_version,
            manifest_url=str(config.manifest_url),
            api_url=config.api_url,
            app_config=app_config,
            bundle=ExportedFile(
                read_file(directory, files.bundle), ".bundle", "application/javascript"
            ),
            assets=[read_asset(directory, asset) for asset in files.assets],
        )
        for platform, files in metadata.platforms.items()
    ]
