"""Index means through each season, beside what a healthy stand of the crop would show."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from neerbhoomi.agronomy.durations import DAYS_PER_YEAR
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.fields.seasons import list_seasons
from neerbhoomi.satellite.canopy import build_calendar
from neerbhoomi.satellite.history import SceneHistory, load_scene_histories
from neerbhoomi.satellite.indices import IndexName, estimate_index
from neerbhoomi.satellite.models import SceneStatus

MAX_SEASON_COUNT = 6
EXPECTED_SEGMENT_COUNT = 24


class ExpectedPoint(NamedTuple):
    day: int
    means: dict[IndexName, float]


class ObservedPoint(NamedTuple):
    day: int
    means: dict[IndexName, float]
    is_trusted: bool


@dataclass(frozen=True)
class SeasonCurves:
    """Days are counted from start_date."""

    season_id: UUID
    crop_code: str
    sowing_date: date
    start_date: date
    day_count: int
    observed: list[ObservedPoint]
    expected: list[ExpectedPoint]
    cloudy_days: list[int]


def list_expected_points(season: Season, start_date: date, day_count: int) -> list[ExpectedPoint]:
    calendar = build_calendar(season)
    points = []
    for segment_index in range(EXPECTED_SEGMENT_COUNT + 1):
        day = day_count * segment_index // EXPECTED_SEGMENT_COUNT
        ndvi = calendar.get_crop_day(start_date + timedelta(day)).expected_ndvi
        means = {name: round(estimate_index(name, ndvi), 2) for name in IndexName}
        points.append(ExpectedPoint(day, means))
    return points


def build_season_curves(season: Season, history: SceneHistory, today: date) -> SeasonCurves:
    start_date, duration_days = season.sowing_date, season.duration_days
    if build_calendar(season).crop.is_perennial:
        start_date = max(start_date, (season.end_date or today) - timedelta(DAYS_PER_YEAR))
        duration_days = DAYS_PER_YEAR
    passes = [item for item in history.passes if item.date >= start_date]
    return SeasonCurves(
        season_id=season.id,
        crop_code=season.crop_code,
        sowing_date=season.sowing_date,
        start_date=start_date,
        day_count=max(duration_days, (passes[-1].date - start_date).days if passes else 0),
        observed=[
            ObservedPoint((scene.date - start_date).days, scene.means, scene.is_trusted)
            for scene in history.clear_scenes
            if scene.date >= start_date
        ],
        expected=list_expected_points(season, start_date, duration_days),
        cloudy_days=[
            (item.date - start_date).days for item in passes if item.status is SceneStatus.CLOUDY
        ],
    )


def load_season_curves(field: Field) -> list[SeasonCurves]:
    """Return the current season, then those of the latest closed seasons that have an image."""
    seasons = list_seasons(field)[:MAX_SEASON_COUNT]
    histories = load_scene_histories([season.id for season in seasons])
    return [
        build_season_curves(season, histories[season.id], field.get_local_date())
        for season in seasons
        if season.id == field.current_season.id or histories[season.id].clear_scenes
    ]
