import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base


class InspectionOutcome(StrEnum):
    DRY = "dry"
    WATERLOGGED = "waterlogged"
    PESTS = "pests"
    YELLOW = "yellow"
    NOTHING_WRONG = "nothing_wrong"
    # A tree, a path or a building.
    NOT_CROP = "not_crop"


class SoilCheck(Base):
    """The farmer's hand test. A later test on the same date replaces it."""

    __tablename__ = "soil_checks"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    feel: Mapped[SoilFeel]


class Inspection(Base):
    """What the farmer saw in a part of the field."""

    __tablename__ = "inspections"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id", ondelete="CASCADE"), index=True)
    date: Mapped[dt.date]
    outcome: Mapped[InspectionOutcome]
    # The [longitude, latitude] of each zone. Unlike zone ids, they survive a new boundary.
    # Empty for the whole field.
    positions: Mapped[list[list[float]]] = mapped_column(JSONB)
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
