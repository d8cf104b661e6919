import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.orm import Mapped, column_property, mapped_column

from neerbhoomi.infrastructure.database import Base


class FieldWaterSource(Base):
    __tablename__ = "field_water_sources"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    source_id: Mapped[UUID] = mapped_column(
        ForeignKey("water_sources.id", ondelete="CASCADE"), index=True
    )


class WaterSource(Base):
    """A pump and its power, as the farmer described them."""

    __tablename__ = "water_sources"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str | None]
    drum_litres: Mapped[float | None]
    drum_fill_seconds: Mapped[float | None]
    horsepower: Mapped[float | None]
    lift_m: Mapped[float | None]
    power_hours_per_day: Mapped[float | None]
    # In the local time of the fields.
    power_start_time: Mapped[dt.time | None]

    # None once its last field is deleted.
    field_ids: Mapped[list[UUID] | None] = column_property(
        select(
            func.array_agg(
                aggregate_order_by(FieldWaterSource.field_id, FieldWaterSource.field_id),
                type_=ARRAY(Uuid),
            )
        )
        .where(FieldWaterSource.source_id == id)  # noqa: A003
        .correlate_except(FieldWaterSource)
        .scalar_subquery()
    )

    @property
    def is_shared(self) -> bool:
        return len(self.field_ids or ()) > 1
