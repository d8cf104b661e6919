from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base
from neerbhoomi.localization import AreaUnit, Language, Preferences


class Theme(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETION = "deletion"


class RevocationReason(StrEnum):
    SIGNED_OUT = "signed_out"
    ACCOUNT_DELETED = "account_deleted"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "uq_users_attached_phone",
            "phone",
            unique=True,
            postgresql_where=text("detached_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str]
    # Empty until the profile has been set up.
    name: Mapped[str] = mapped_column(default="")
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    area_unit: Mapped[AreaUnit] = mapped_column(default=AreaUnit.ACRE)
    bighas_per_acre: Mapped[float | None]
    weather_alerts_enabled: Mapped[bool] = mapped_column(default=True)
    watering_reminder_enabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When the holder of the number started a new account in place of this one.
    detached_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def preferences(self) -> Preferences:
        return Preferences(self.language, self.area_unit, self.bighas_per_acre)


class UserSession(Base):
    """One sign-in. Its token is valid only while this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    push_token: Mapped[str | None] = mapped_column(index=True)
    device_name: Mapped[str | None]
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(viewonly=True)


class RevokedSession(Base):
    """A session that another phone ended. It tells its own phone to erase the account's data."""

    __tablename__ = "revoked_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reason: Mapped[RevocationReason]
    revoked_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    sent_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
