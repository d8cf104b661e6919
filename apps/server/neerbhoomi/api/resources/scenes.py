from datetime import date, timedelta

from neerbhoomi.advice.imagery.conditions import list_zone_conditions
from neerbhoomi.advice.imagery.scenes import AssessedScene, SeasonImagery
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.scenes import (
    IndexChangeResponse,
    SatelliteSceneList,
    SatelliteSceneResponse,
    SceneIndexResponse,
    SceneIndicesResponse,
    ScenePassResponse,
    SceneQuery,
    SeasonIndexHistoryList,
    SeasonIndexHistoryResponse,
    ZoneValueResponse,
)
from neerbhoomi.field_checks.history import load_field_checks
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.fields.seasons import get_season
from neerbhoomi.infrastructure.rate_limits import RateLimit, consume_rate_limit
from neerbhoomi.satellite.canopy import build_calendar, get_canopy_phase
from neerbhoomi.satellite.changes import compare_scenes
from neerbhoomi.satellite.history import ClearScene, SceneHistory, ScenePass, load_scene_history
from neerbhoomi.satellite.indices import IndexName, classify_value
from neerbhoomi.satellite.measurement import are_zones_approximate
from neerbhoomi.satellite.season_curves import load_season_curves
from neerbhoomi.tasks.satellite import request_field_scenes

# Zone values are nearly all of a reply's size, so a page is measured in clear scenes.
CLEAR_SCENES_PER_PAGE = 8
RETRY_LIMIT = RateLimit("scene_retries", 20, timedelta(hours=1))

router = Router("scenes")


def build_index_response(
    index_name: IndexName, image: AssessedScene, previous: ClearScene | None
) -> SceneIndexResponse:
    scene = image.scene
    rows = zip(scene.zone_values[index_name], list_zone_conditions(image, index_name), strict=True)
    zones = [
        ZoneValueResponse(
            zone_id=zone_id,
            value=value,
            zone_class=classify_value(index_name, value),
            condition=zone.condition,
            level=zone.level,
        )
        for zone_id, (value, zone) in enumerate(rows)
        if value is not None and zone is not None
    ]
    change = None
    if previous is not None:
        change = IndexChangeResponse.model_validate(compare_scenes(index_name, previous, scene))
    return SceneIndexResponse(mean=scene.means[index_name], zones=zones, change=change)


def build_scene_response(
    season: Season, history: SceneHistory, scene_pass: ScenePass, image: AssessedScene | None
) -> SatelliteSceneResponse:
    phase = image.phase if image else get_canopy_phase(build_calendar(season), scene_pass.date)
    response = SatelliteSceneResponse(
        **scene_pass._asdict(), field_id=season.field_id, canopy_phase=phase
    )
    if image:
        previous = history.find_previous_scene(image.scene)
        response.drop_status = image.scene.drop_status
        response.previous_date = previous.date if previous else None
        response.indices = SceneIndicesResponse.model_validate(
            {name: build_index_response(name, image, previous) for name in IndexName}
        )
    return response


def build_pass_response(scene_pass: ScenePass, image: AssessedScene | None) -> ScenePassResponse:
    zones = list_zone_conditions(image) if image else []
    return ScenePassResponse(
        date=scene_pass.date,
        status=scene_pass.status,
        cloud_pct=scene_pass.cloud_pct,
        thumbnail_levels=[zone.level if zone and zone.is_coloured else None for zone in zones],
    )


def assess_scenes(season: Season, history: SceneHistory) -> dict[date, AssessedScene]:
    checks = load_field_checks([season.field_id], season.sowing_date)[season.field_id]
    imagery = SeasonImagery(build_calendar(season), season.zones, history, checks.inspections)
    return {scene.date: imagery.assess_scene(scene) for scene in history.clear_scenes}


@router.route("GET", "/fields/{fieldId}/scenes")
def list_scenes(field: Field, query: SceneQuery) -> SatelliteSceneList:
    season = get_season(field, query.season_id) if query.season_id else field.current_season
    history = load_scene_history(season)
    images = assess_scenes(season, history)
    last_date = query.cursor or date.max
    clear_dates = [scene.date for scene in history.clear_scenes if scene.date <= last_date]
    next_date = max(clear_dates[:-CLEAR_SCENES_PER_PAGE], default=None)
    return SatelliteSceneList(
        items=[
            build_scene_response(season, history, scene_pass, images.get(scene_pass.date))
            for scene_pass in reversed(history.passes)
            if (next_date or date.min) < scene_pass.date <= last_date
        ],
        next_cursor=next_date.isoformat() if next_date else None,
        season_id=season.id,
        passes=[build_pass_response(item, images.get(item.date)) for item in history.passes],
        are_zones_approximate=are_zones_approximate(season.zones),
    )


@router.route("POST", "/fields/{fieldId}/scenes/retry")
def retry_scenes(field: Field) -> None:
    consume_rate_limit(RETRY_LIMIT, str(field.user_id))
    if not field.is_empty:
        request_field_scenes(field)


@router.route("GET", "/fields/{fieldId}/index-history")
def list_index_history(field: Field) -> SeasonIndexHistoryList:
    curves = load_season_curves(field)
    return SeasonIndexHistoryList(
        items=list(map(SeasonIndexHistoryResponse.model_validate, curves))
    )
