import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base


class ExclusionReason(StrEnum):
    FUTURE_DATED = "future_dated"
    OUT_OF_SOIL = "out_of_soil"
    IMPLAUSIBLE = "implausible"
    STUCK = "stuck"


class SensorScale(StrEnum):
    # The percentage of the soil's volume that is water.
    VOLUMETRIC = "volumetric"
    # 0 in air and 100 in water.
    RELATIVE = "relative"


class Sensor(Base):
    """A field has at most one sensor, and its calibration holds for that field alone."""

    __tablename__ = "sensors"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    # A MAC address on Android and a UUID on iOS.
    device_id: Mapped[str]
    name: Mapped[str]
    # While it is unknown, readings count as volumetric.
    scale: Mapped[SensorScale | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    battery_pct: Mapped[int | None]
    paired_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    last_sync: Mapped[dt.datetime | None]
    # The farmer answered that the moisture jump on this date was not a watering.
    dismissed_jump_date: Mapped[dt.date | None]


class SensorReading(Base):
    __tablename__ = "sensor_readings"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("sensors.field_id", ondelete="CASCADE"), primary_key=True
    )
    at: Mapped[dt.datetime] = mapped_column(primary_key=True)
    # Volumetric.
    moisture_pct: Mapped[float]
    # What a relative probe reported.
    relative_pct: Mapped[float | None]
    temp_c: Mapped[float | None]
    exclusion_reason: Mapped[ExclusionReason | None] = mapped_column("set_aside_reason")


class SensorDay(Base):
    """One local date's readings, aggregated when they are stored so that reads stay cheap."""

    __tablename__ = "sensor_days"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("sensors.field_id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # None where every reading of the date was excluded.
    moisture_pct: Mapped[float | None]
    temp_c: Mapped[float | None]
    exclusion_count: Mapped[int] = mapped_column("set_aside_count")
    # The most frequent reason of the date.
    exclusion_reason: Mapped[ExclusionReason | None] = mapped_column("set_aside_reason")
