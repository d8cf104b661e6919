"""Committed scenes for tests, scenarios and sample farms, measured from synthetic raw bands."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from uuid import uuid4

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.copernicus.products import Bounds
from neerbhoomi.satellite.canopy import build_calendar
from neerbhoomi.satellite.confirmation import classify_drops
from neerbhoomi.satellite.coverage import Floats, build_coverage_matrix
from neerbhoomi.satellite.encoding import decode_means
from neerbhoomi.satellite.history import ClearScene, SceneHistory, ScenePass
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.measurement import measure_fields
from neerbhoomi.satellite.models import SatelliteScene, SceneStatus
from neerbhoomi.satellite.outlines import ZoneOutlines, project_zones
from neerbhoomi.satellite.regions import COMPASS_REGIONS, FieldRegion
from neerbhoomi.satellite.storage import store_scenes
from neerbhoomi_dev.synthetic_bands import (
    Ground,
    SyntheticBandReader,
    build_synthetic_product,
    compute_variation,
    list_pixel_centres,
)


@dataclass(frozen=True)
class Patch:
    """A part of the field at a compass point or the centre. The attributes are those of Pass."""

    region: FieldRegion = FieldRegion.NORTH_EAST
    fraction: float = 0.2
    ndvi: float | None = None
    canopy: float = 0
    moisture: float = 0
    nitrogen: float = 0


@dataclass(frozen=True)
class Pass:
    days_ago: int
    cloud_fraction: float = 0
    # None gives a healthy stand of the crop at that age.
    ndvi: float | None = None
    # Added to NDVI. The other indices follow, as on a thinner stand of healthy leaves.
    canopy: float = 0
    # Added to NDWI; MSI follows.
    moisture: float = 0
    # Added to NDRE.
    nitrogen: float = 0
    patches: Sequence[Patch] = ()
    cloud_region: FieldRegion = FieldRegion.SOUTH_WEST


class FieldParts:
    """Selects whole 20 m pixels that cover a given fraction of a field."""

    def __init__(self, outlines: ZoneOutlines) -> None:
        window = outlines.get_window(0)
        coverage = build_coverage_matrix(outlines.x, outlines.y, outlines.vertex_counts, window)
        self._outlines = outlines
        self._pixel_fractions = coverage.sum(axis=0) / coverage.sum()
        self._pixel_centres = list_pixel_centres(window, 10)

    def _measure_distance(self, region: FieldRegion, x: Floats, y: Floats) -> Floats:
        east, south = (
            2 * (values // 2 * 2 + 1 - axis.min()) / np.ptp(axis) - 1
            for values, axis in ((x, self._outlines.x), (y, self._outlines.y))
        )
        if region != FieldRegion.CENTRE:
            bearing = np.radians(45 * COMPASS_REGIONS.index(region))
            east, south = east - 2 * np.sin(bearing), south + 2 * np.cos(bearing)
        distance: Floats = np.hypot(east, south)
        return distance

    def select_part(
        self, region: FieldRegion, fraction: float, x: Floats, y: Floats
    ) -> NDArray[np.bool_]:
        if fraction in (0, 1):
            return np.full(x.shape, bool(fraction))
        distances, indices = np.unique(
            self._measure_distance(region, *self._pixel_centres).ravel(), return_inverse=True
        )
        fractions = np.bincount(indices, self._pixel_fractions).cumsum()
        max_distance = float(distances[np.abs(fractions - fraction).argmin()])
        return self._measure_distance(region, x, y) <= max_distance


def describe_ground(
    scene: Pass, parts: FieldParts, healthy_ndvi: float, variation: float, x: Floats, y: Floats
) -> Ground:
    ndvi = np.full(x.shape, (healthy_ndvi if scene.ndvi is None else scene.ndvi) + scene.canopy)
    moisture, nitrogen = np.full(x.shape, scene.moisture), np.full(x.shape, scene.nitrogen)
    for patch in scene.patches:
        is_inside = parts.select_part(patch.region, patch.fraction, x, y)
        patch_ndvi = (ndvi if patch.ndvi is None else patch.ndvi) + patch.canopy
        ndvi = np.where(is_inside, patch_ndvi, ndvi)
        moisture = moisture + is_inside * patch.moisture
        nitrogen = nitrogen + is_inside * patch.nitrogen
    is_cloud = parts.select_part(scene.cloud_region, scene.cloud_fraction, x, y)
    ndvi = ndvi * (1 + variation * compute_variation(x, y, seed=3))
    return Ground(ndvi, is_cloud, moisture, nitrogen)


def seed_scenes(
    field: Field, passes: Iterable[Pass], *, season: Season | None = None, variation: float = 0.08
) -> None:
    """Store a scene per pass for season, by default the active one.

    variation is the fraction by which NDVI differs across the field; 0 makes it uniform. Parts of
    the field are rounded to whole 20 m pixels, of which a hectare has 25.
    """
    season = season or field.current_season
    calendar = build_calendar(season)
    bounds = Bounds(*(field.centroid_lon, field.centroid_lat) * 2)
    today = field.get_local_date()
    parts = FieldParts(project_zones(build_synthetic_product(bounds, today).grid, [season.zones]))
    for scene in passes:
        day = today - timedelta(days=scene.days_ago)
        product = build_synthetic_product(bounds, day)
        healthy_ndvi = calendar.get_crop_day(day).expected_ndvi
        reader = SyntheticBandReader(
            partial(describe_ground, scene, parts, healthy_ndvi, variation)
        )
        (measurement,) = measure_fields(reader, product, [season.zones])
        store_scenes(product, day, {season.id: measurement})
    db.session.commit()


def seed_unread_scene(field: Field, days_ago: int, status: SceneStatus) -> None:
    """Store a pending or failed scene."""
    day = field.get_local_date() - timedelta(days=days_ago)
    db.session.add(SatelliteScene(season_id=field.current_season.id, date=day, status=status))
    db.session.commit()


def build_scene_history(values_by_date: Mapping[date, bytes | None]) -> SceneHistory:
    """Return an unstored history of encoded index values in date order. None is a cloudy pass."""
    clear_values = {day: values for day, values in values_by_date.items() if values}
    ndvi_means = [decode_means(values)[IndexName.NDVI] for values in clear_values.values()]
    return SceneHistory(
        passes=[
            ScenePass(uuid4(), day, SceneStatus.READY if values else SceneStatus.CLOUDY, 0)
            for day, values in values_by_date.items()
        ],
        clear_scenes=[
            ClearScene(uuid4(), day, 0, decode_means(values), status, values)
            for (day, values), status in zip(
                clear_values.items(), classify_drops(ndvi_means), strict=True
            )
        ],
    )
