import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.database import Base


class SceneStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    CLOUDY = "cloudy"
    FAILED = "failed"


class SearchStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class SatelliteScene(Base):
    """One pass over one season's zones."""

    __tablename__ = "satellite_scenes"
    __table_args__ = (UniqueConstraint("season_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    season_id: Mapped[UUID] = mapped_column(ForeignKey("seasons.id", ondelete="CASCADE"))
    date: Mapped[dt.date]
    status: Mapped[SceneStatus] = mapped_column(server_default=SceneStatus.PENDING.value)
    cloud_pct: Mapped[float | None]
    # In the format of satellite.encoding.
    index_values: Mapped[bytes | None]
    # Of several products of one date, the one that is highest in these columns is kept.
    coverage_pct: Mapped[float | None]
    processing_version: Mapped[float | None]
    processed_at: Mapped[dt.datetime | None]
    product_id: Mapped[str | None]


class SatelliteArea(Base):
    """A square degree whose fields share one catalogue search, and the state of that job."""

    __tablename__ = "satellite_areas"
    __table_args__ = (UniqueConstraint("south", "west"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    south: Mapped[int]
    west: Mapped[int]
    next_search_at: Mapped[dt.datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    first_searched_date: Mapped[dt.date | None]
    searched_at: Mapped[dt.datetime | None]


class SatelliteProduct(Base):
    """A catalogue entry, and the state of the job that serves its requests."""

    __tablename__ = "satellite_products"

    id: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date]
    # A serialized Product.
    description: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    next_attempt_at: Mapped[dt.datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)


class AreaProduct(Base):
    __tablename__ = "satellite_area_products"

    area_id: Mapped[int] = mapped_column(
        ForeignKey("satellite_areas.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[str] = mapped_column(
        ForeignKey("satellite_products.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The part of the area for which the product has data, as a PostgreSQL polygon literal.
    footprint: Mapped[str]


class SceneSubscription(Base):
    """An active season that receives scenes. A new boundary or season replaces the row."""

    __tablename__ = "scene_subscriptions"
    __table_args__ = (
        Index(None, "area_id", "search_status"),
        Index("ix_scene_subscriptions_urgent", "id", postgresql_where=text("is_urgent")),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    season_id: Mapped[UUID] = mapped_column(
        ForeignKey("seasons.id", ondelete="CASCADE"), unique=True
    )
    area_id: Mapped[int] = mapped_column(ForeignKey("satellite_areas.id"))
    lat: Mapped[float]
    lon: Mapped[float]
    first_date: Mapped[dt.date]
    search_status: Mapped[SearchStatus] = mapped_column(default=SearchStatus.PENDING)
    # Its products are read before all others, until one gives a clear scene.
    is_urgent: Mapped[bool] = mapped_column(default=True)


class SceneRequest(Base):
    """A field still to be measured in a product. Storing the result deletes the row."""

    __tablename__ = "scene_requests"
    __table_args__ = (Index(None, "product_id", "lat"),)

    subscription_id: Mapped[int] = mapped_column(
        ForeignKey("scene_subscriptions.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[str] = mapped_column(
        ForeignKey("satellite_products.id", ondelete="CASCADE"), primary_key=True
    )
    # The subscription's latitude, so that an index returns the requests from north to south.
    lat: Mapped[float]
    requested_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
