from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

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


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str] = mapped_column(unique=True)
    # Empty until the profile has been set up.
    name: Mapped[str] = mapped_column(default="")
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    area_unit: Mapped[AreaUnit] = mapped_column(default=AreaUnit.ACRE)
    bighas_per_acre: Mapped[float | None]
    weather_alerts_enabled: Mapped[bool] = mapped_column(default=True)
    watering_reminder_enabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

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


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    sent_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
