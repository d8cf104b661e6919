from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.database import Base


class Platform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class UpdateKind(StrEnum):
    """Also the name of the part that carries the update in the protocol's reply."""

    MANIFEST = "manifest"
    DIRECTIVE = "directive"


class AppUpdate(Base):
    """A signed message to the phones of one platform and runtime version. The newest is served."""

    __tablename__ = "app_updates"
    __table_args__ = (UniqueConstraint("platform", "runtime_version", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    platform: Mapped[Platform]
    runtime_version: Mapped[str]
    created_at: Mapped[datetime]
    kind: Mapped[UpdateKind]
    # JSON, stored as text because the signature covers its exact bytes.
    body: Mapped[str]
    signature: Mapped[str]


class UpdateAsset(Base):
    """A bundle, font or image. It is kept unchanged for as long as a stored update names it."""

    __tablename__ = "update_assets"

    # SHA-256 of the uncompressed content, in base64url without padding.
    hash: Mapped[str] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    gzip_content: Mapped[bytes]
