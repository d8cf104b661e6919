from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.database import Base
from neerbhoomi.localization import Language


class InsightRewording(Base):
    """The language model's version of a field's current summary, and the state of that job."""

    __tablename__ = "insight_rewordings"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    insight_id: Mapped[UUID]
    language: Mapped[Language]
    catalog_summary: Mapped[str]
    # None until the model has answered, and when its answer was rejected.
    summary: Mapped[str | None]
    requested_at: Mapped[datetime]


class StoredSummary(Base):
    """A field's latest FieldSummary. Any row can be deleted, since a request computes it again."""

    __tablename__ = "field_summaries"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    # The field's version at the computation. None for a provisional summary, which is not reused.
    version: Mapped[str | None]
    computed_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    json: Mapped[str]
