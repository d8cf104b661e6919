"""A season's stored scenes. Reading them never waits for the provider."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from itertools import groupby
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from neerbhoomi.fields.models import Season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite.confirmation import DropStatus, classify_drops
from neerbhoomi.satellite.encoding import decode_means, decode_zone_values
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value, compute_level
from neerbhoomi.satellite.models import (
    SatelliteScene,
    SceneStatus,
    SceneSubscription,
    SearchStatus,
)

HISTORY_QUERY = (
    select(
        Season.id.label("season_id"),
        SceneSubscription.search_status,
        SatelliteScene.id,
        SatelliteScene.date,
        SatelliteScene.status,
        SatelliteScene.cloud_pct,
        SatelliteScene.index_values,
    )
    .select_from(Season)
    .outerjoin(SceneSubscription)
    .outerjoin(SatelliteScene)
    .where(Season.id.in_(bindparam("season_ids")))
    .order_by(Season.id, SatelliteScene.date)
)


class ScenePass(NamedTuple):
    """A pass over the field, whether or not it gave an image."""

    id: UUID
    date: date
    status: SceneStatus
    # None while pending or failed.
    cloud_pct: float | None


@dataclass(frozen=True)
class ClearScene:
    """A pass whose status is READY."""

    id: UUID
    date: date
    cloud_pct: float
    means: dict[IndexName, float]
    drop_status: DropStatus
    encoded_values: bytes

    @property
    def is_trusted(self) -> bool:
        """False for a drop that is or may be haze, which must not lower Kc or raise an alarm."""
        return self.drop_status.is_trusted

    @cached_property
    def zone_values(self) -> dict[IndexName, list[float | None]]:
        """Each list is indexed by zone_id. A covered zone is None."""
        return decode_zone_values(self.encoded_values)

    def classify_zones(self, index_name: IndexName = IndexName.NDVI) -> list[ZoneClass | None]:
        return [
            None if value is None else classify_value(index_name, value)
            for value in self.zone_values[index_name]
        ]

    def list_zone_levels(self, index_name: IndexName = IndexName.NDVI) -> list[int | None]:
        return [
            None if value is None else compute_level(index_name, value)
            for value in self.zone_values[index_name]
        ]


@dataclass(frozen=True)
class SceneHistory:
    """Both sequences are in date order."""

    passes: Sequence[ScenePass] = ()
    clear_scenes: Sequence[ClearScene] = ()
    has_search_failed: bool = False

    @property
    def status(self) -> SceneStatus:
        """The outcome of the newest finished pass; PENDING while a first image may yet arrive."""
        outcomes = [item.status for item in self.passes if item.status is not SceneStatus.PENDING]
        if not self.clear_scenes and len(outcomes) < len(self.passes):
            return SceneStatus.PENDING
        if outcomes:
            return outcomes[-1]
        return SceneStatus.FAILED if self.has_search_failed else SceneStatus.PENDING

    @property
    def latest_scene(self) -> ClearScene | None:
        return self.clear_scenes[-1] if self.clear_scenes else None

    @cached_property
    def trusted_scenes(self) -> list[ClearScene]:
        return [scene for scene in self.clear_scenes if scene.is_trusted]

    @property
    def latest_trusted_scene(self) -> ClearScene | None:
        """The scene to show and to base advice on."""
        return self.trusted_scenes[-1] if self.trusted_scenes else None

    def find_previous_scene(self, scene: ClearScene) -> ClearScene | None:
        """Return the trusted scene with which to compare scene."""
        return next(
            (item for item in reversed(self.trusted_scenes) if item.date < scene.date), None
        )


def build_history(rows: Sequence[Any]) -> SceneHistory:
    """Build the history from one season's rows of HISTORY_QUERY."""
    ready_rows = [row for row in rows if row.status is SceneStatus.READY]
    all_means = [decode_means(row.index_values) for row in ready_rows]
    drop_statuses = classify_drops([means[IndexName.NDVI] for means in all_means])
    return SceneHistory(
        passes=[ScenePass(row.id, row.date, row.status, row.cloud_pct) for row in rows if row.id],
        clear_scenes=[
            ClearScene(row.id, row.date, row.cloud_pct, means, drop_status, row.index_values)
            for row, means, drop_status in zip(ready_rows, all_means, drop_statuses, strict=True)
        ],
        has_search_failed=rows[0].search_status is SearchStatus.FAILED,
    )


def load_scene_histories(season_ids: Sequence[UUID]) -> dict[UUID, SceneHistory]:
    """Return the history of each season, in one query."""
    rows = db.session.execute(HISTORY_QUERY, {"season_ids": list(season_ids)})
    # A season that has been deleted since it was loaded has no row.
    return dict.fromkeys(season_ids, SceneHistory()) | {
        season_id: build_history(list(season_rows))
        for season_id, season_rows in groupby(rows, lambda row: row.season_id)
    }


def load_scene_history(season: Season) -> SceneHistory:
    return load_scene_histories([season.id])[season.id]
