"""The figures by which a field's seasons are compared."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

import numpy as np

from neerbhoomi.advice.season_water import SeasonWater, compute_season_water
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.satellite.history import ClearScene, SceneHistory, load_scene_histories
from neerbhoomi.satellite.indices import IndexName


@dataclass(frozen=True)
class SeasonSummary:
    """A figure is None where the season has too little data for it."""

    image_count: int
    peak_ndvi: float | None
    mean_ndvi: float | None
    applied_mm: float
    rain_mm: float | None
    stress_day_count: int | None


def compute_mean_ndvi(scenes: Sequence[ClearScene]) -> float | None:
    """Return the mean over time, so that a cloudy month weighs as much as a clear one."""
    values = [scene.means[IndexName.NDVI] for scene in scenes]
    if len(values) < 2:
        return next(iter(values), None)
    day_numbers = [scene.date.toordinal() for scene in scenes]
    return float(np.trapezoid(values, day_numbers)) / (day_numbers[-1] - day_numbers[0])


def summarize_season(season: Season, history: SceneHistory, water: SeasonWater) -> SeasonSummary:
    scenes = [scene for scene in history.trusted_scenes if scene.date >= season.sowing_date]
    return SeasonSummary(
        image_count=len(scenes),
        peak_ndvi=max((scene.means[IndexName.NDVI] for scene in scenes), default=None),
        mean_ndvi=compute_mean_ndvi(scenes),
        applied_mm=water.applied_mm,
        rain_mm=water.rain_mm,
        stress_day_count=water.stress_day_count,
    )


def summarize_seasons(field: Field, seasons: Sequence[Season]) -> dict[UUID, SeasonSummary]:
    histories = load_scene_histories([season.id for season in seasons])
    water = compute_season_water(field, seasons)
    return {
        season.id: summarize_season(season, histories[season.id], water[season.id])
        for season in seasons
    }
