import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base


class OperationKind(StrEnum):
    FERTILIZER = "fertilizer"
    WEEDING = "weeding"
    SCOUTING = "scouting"
    SPRAY = "spray"


class FieldOperation(Base):
    """Work done in a field, other than watering. Each product is an operation of its own."""

    __tablename__ = "field_operations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id", ondelete="CASCADE"), index=True)
    date: Mapped[dt.date]
    kind: Mapped[OperationKind]
    # None for a product that is not listed, and for a kind without products.
    product_code: Mapped[str | None]
    # Of a fertilizer, on the whole field.
    amount_kg: Mapped[float | None]
    # From a spray to the harvest. None where neither the register nor the farmer has given it.
    waiting_days: Mapped[int | None]
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
