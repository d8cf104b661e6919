import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column

from neerbhoomi.fields.models import Season
from neerbhoomi.fields.seasons import NEWEST_FIRST
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base


class IrrigationEvent(Base):
    __tablename__ = "irrigation_events"
    __table_args__ = (Index(None, "field_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id", ondelete="CASCADE"))
    date: Mapped[dt.date] = mapped_column()
    # Net: what reached the root zone.
    mm: Mapped[float]
    duration_minutes: Mapped[float | None]
    # The flow that converted duration_minutes, which a later change of pump must not alter.
    flow_litres_per_hour: Mapped[float | None]
    # The farmer gave only the date. mm is then a typical depth.
    fills_soil: Mapped[bool] = mapped_column(default=False)
    # The amount repeats daily for a week, or until a later routine starts.
    is_routine: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    # The newest season that had started. On the day of a change, the order of entry decides.
    season_id: Mapped[UUID] = column_property(
        select(Season.id)
        .where(
            Season.field_id == field_id,
            tuple_(func.coalesce(Season.start_date, dt.date.min), Season.created_at)
            < tuple_(date, created_at),
        )
        .order_by(*NEWEST_FIRST)
        .limit(1)
        .correlate_except(Season)
        .scalar_subquery()
    )


class RainCorrection(Base):
    """The rain that the farmer saw, which replaces the weather model's."""

    __tablename__ = "rain_corrections"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    rain_mm: Mapped[float]


class DrainageReport(Base):
    """The farmer saw no standing water in a paddy on date."""

    __tablename__ = "drainage_reports"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # The daily loss that explains the report. None where the report says nothing about it.
    percolation_mm: Mapped[float | None]


class LogConfirmation(Base):
    """The farmer's statement, on date, that no watering is missing from the log."""

    __tablename__ = "log_confirmations"

    season_id: Mapped[UUID] = mapped_column(
        ForeignKey("seasons.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date]
    # Whether it covers the days between sowing and the creation of the season too.
    is_since_sowing: Mapped[bool]


class IrrigationSetup(Base):
    """The drip lines and canal turns of a field, as the farmer described them."""

    __tablename__ = "irrigation_setups"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    row_spacing_m: Mapped[float | None]
    plant_spacing_m: Mapped[float | None]
    emitters_per_plant: Mapped[float | None]
    emitter_litres_per_hour: Mapped[float | None]
    canal_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    # Together they replace canal_weekdays.
    canal_interval_days: Mapped[int | None]
    canal_turn_date: Mapped[dt.date | None]
