"""The figures by which a field's seasons are compared."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.season_saving import Saving, compute_saving
from neerbhoomi.advice.season_states import load_season_states
from neerbhoomi.advice.season_water import SeasonWater, compute_season_water
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.named_stages import NamedStage, get_shown_stage
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import IndexName


@dataclass(frozen=True)
class StageStart:
    stage: GrowthStage | NamedStage
    date: date


@dataclass(frozen=True)
class SeasonSummary:
    """A figure is None where the season has too little data for it."""

    image_count: int
    peak_ndvi: float | None
    mean_ndvi: float | None
    area_ha: float
    water: SeasonWater
    saving: Saving | None
    # Over the days of water.balance.
    stages: list[StageStart]


def compute_mean_ndvi(scenes: Sequence[ClearScene]) -> float | None:
    """Return the mean over time, so that a cloudy month weighs as much as a clear one."""
    values = [scene.means[IndexName.NDVI] for scene in scenes]
    if len(values) < 2:
        return next(iter(values), None)
    day_numbers = [scene.date.toordinal() for scene in scenes]
    return float(np.trapezoid(values, day_numbers)) / (day_numbers[-1] - day_numbers[0])


def list_stage_starts(state: FieldState, water: SeasonWater) -> list[StageStart]:
    starts: list[StageStart] = []
    for day in water.balance:
        stage = get_shown_stage(state.calendar, day.date)
        if not starts or starts[-1].stage is not stage:
            starts.append(StageStart(stage, day.date))
    return starts


def summarize_season(season: Season, state: FieldState) -> SeasonSummary:
    last_date = season.end_date or state.today
    water = compute_season_water(state, last_date)
    scenes = [
        scene
        for scene in state.scenes.trusted_scenes
        if season.sowing_date <= scene.date <= last_date
    ]
    return SeasonSummary(
        image_count=len(scenes),
        peak_ndvi=max((scene.means[IndexName.NDVI] for scene in scenes), default=None),
        mean_ndvi=compute_mean_ndvi(scenes),
        area_ha=state.field.area_ha,
        water=water,
        saving=compute_saving(season, water),
        stages=list_stage_starts(state, water),
    )


def summarize_seasons(field: Field, seasons: Sequence[Season]) -> list[SeasonSummary]:
    return list(map(summarize_season, seasons, load_season_states(field, seasons)))


def summarize_current_season(field: Field) -> SeasonSummary:
    """For an empty field, this is the season that was harvested last."""
    return summarize_seasons(field, [field.current_season])[0]
