from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.database import Base


class CopernicusToken(Base):
    """The one token that all workers share, since each new one uses up a session."""

    __tablename__ = "copernicus_tokens"

    username: Mapped[str] = mapped_column(primary_key=True)
    access_token: Mapped[str]
    refresh_token: Mapped[str | None]
    expires_at: Mapped[datetime]
