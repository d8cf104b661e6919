from datetime import date, datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neerbhoomi.agronomy.kinds import IrrigationType, PaddyMethod, SoilType
from neerbhoomi.fields.geometry import GeoJsonPolygon
from neerbhoomi.infrastructure.clock import get_current_time, get_local_time
from neerbhoomi.infrastructure.database import Base


class SeasonStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class Zone(TypedDict):
    """One grid cell, clipped to the boundary. zone_id is its index in Season.zones."""

    zone_id: int
    polygon: GeoJsonPolygon
    area_ha: float
    lat: float
    lon: float


class SeasonConditions(TypedDict):
    """What an ended season was grown in. Both mappings are keyed by ISO date."""

    soil_type: str
    irrigation_type: str
    area_ha: float
    # Pairs of ET0 and rain in mm.
    weather: dict[str, list[float | None]]
    sensor_zone_id: int | None
    sensor_moisture_pct: dict[str, float]


class Field(Base):
    __tablename__ = "fields"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    boundary: Mapped[GeoJsonPolygon] = mapped_column(JSONB)
    area_ha: Mapped[float]
    centroid_lat: Mapped[float]
    centroid_lon: Mapped[float]
    time_zone: Mapped[str]
    soil_type: Mapped[SoilType]
    soil_detected: Mapped[bool] = mapped_column(default=False)
    irrigation_type: Mapped[IrrigationType]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The newest season. It is closed while the field is empty.
    current_season: Mapped["Season"] = relationship(
        primaryjoin="and_(Season.field_id == Field.id, Season.is_current)",
        lazy="joined",
        innerjoin=True,
        viewonly=True,
    )

    @property
    def is_empty(self) -> bool:
        """Whether the crop has been harvested and no next one is entered."""
        return self.current_season.end_date is not None

    @property
    def crop_code(self) -> str | None:
        return None if self.is_empty else self.current_season.crop_code

    def get_local_date(self) -> date:
        return get_local_time(self.time_zone).date()


class DeletedField(Base):
    """Keeps a creation request that arrives again from restoring a deleted field."""

    __tablename__ = "deleted_fields"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)


class Season(Base):
    __tablename__ = "seasons"
    __table_args__ = (
        Index(
            "uq_seasons_active_field_id",
            "field_id",
            unique=True,
            postgresql_where=text("is_current"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id", ondelete="CASCADE"), index=True)
    crop_code: Mapped[str]
    # The transplanting date of a transplanted crop.
    sowing_date: Mapped[date]
    # sowing_date was set ahead of time, and the farmer has not confirmed it since.
    is_sowing_planned: Mapped[bool] = mapped_column(server_default="false")
    duration_days: Mapped[int]
    # The end of the previous season, so that a watering before sowing belongs to this one.
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    status: Mapped[SeasonStatus] = mapped_column(default=SeasonStatus.ACTIVE)
    # True for exactly one season of a field, the newest.
    is_current: Mapped[bool] = mapped_column(server_default="true")
    # Otherwise a closed season was ended by a change of crop.
    is_harvested: Mapped[bool] = mapped_column(server_default="false")
    yield_kg: Mapped[float | None]
    # The farmer's own routine for this crop, against which a saving is stated.
    usual_watering_count: Mapped[int | None]
    usual_watering_minutes: Mapped[float | None]
    # Copied when the season ends, since the field can be edited and weather is pruned.
    conditions: Mapped[SeasonConditions | None] = mapped_column(JSONB(none_as_null=True))
    # Kept per season, so that a closed season's scenes survive a change of the boundary.
    zones: Mapped[list[Zone]] = mapped_column(JSONB)
    # The water options. None selects the crop's default.
    is_soil_shallow: Mapped[bool] = mapped_column(server_default="false")
    paddy_method: Mapped[PaddyMethod | None]
    foundation_pruning_date: Mapped[date | None]
    fruit_pruning_date: Mapped[date | None]
    rest_start_date: Mapped[date | None]
    # The number of waterings that the farmer had water for on the morning of the date.
    watering_limit: Mapped[int | None]
    watering_limit_date: Mapped[date | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
