from datetime import date, timedelta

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
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.fields.seasons import get_season
from neerbhoomi.infrastructure.rate_limits import RateLimit, consume_rate_limit
from neerbhoomi.satellite.canopy import build_calendar, get_canopy_phase
from neerbhoomi.satellite.changes import compare_scenes
from neerbhoomi.satellite.history import ClearScene, SceneHistory, ScenePass, load_scene_history
from neerbhoomi.satellite.indices import CLASS_BY_LEVEL, IndexName
from neerbhoomi.satellite.measurement import are_zones_approximate
from neerbhoomi.satellite.season_curves import load_season_curves
from neerbhoomi.tasks.satellite import request_field_scenes

# Zone values are nearly all of a reply's size, so a page is measured in clear scenes.
CLEAR_SCENES_PER_PAGE = 8
RETRY_LIMIT = RateLimit("scene_retries", 20, timedelta(hours=1))

router = Router("scenes")


def build_index_response(
    index_name: IndexName, scene: ClearScene, previous: ClearScene | None
) -> SceneIndexResponse:
    values = zip(scene.zone_values[index_name], scene.list_zone_levels(index_name), strict=True)
    zones = [
        ZoneValueResponse(
            zone_id=zone_id, value=value, zone_class=CLASS_BY_LEVEL[level], level=level
        )
        for zone_id, (value, level) in enumerate(values)
        if value is not None and level is not None
    ]
    change = None
    if previous is not None:
        change = IndexChangeResponse.model_validate(compare_scenes(index_name, previous, scene))
    return SceneIndexResponse(mean=scene.means[index_name], zones=zones, change=change)


def build_scene_response(
    season: Season, history: SceneHistory, scene_pass: ScenePass
) -> SatelliteSceneResponse:
    response = SatelliteSceneResponse(
        **scene_pass._asdict(),
        field_id=season.field_id,
        canopy_phase=get_canopy_phase(build_calendar(season), scene_pass.date),
    )
    if scene := next((item for item in history.clear_scenes if item.id == scene_pass.id), None):
        previous = history.find_previous_scene(scene)
        response.drop_status = scene.drop_status
        response.previous_date = previous.date if previous else None
        response.indices = SceneIndicesResponse.model_validate(
            {name: build_index_response(name, scene, previous) for name in IndexName}
        )
    return response


@router.route("GET", "/fields/{fieldId}/scenes")
def list_scenes(field: Field, query: SceneQuery) -> SatelliteSceneList:
    season = get_season(field, query.season_id) if query.season_id else field.active_season
    history = load_scene_history(season)
    last_date = query.cursor or date.max
    clear_dates = [scene.date for scene in history.clear_scenes if scene.date <= last_date]
    next_date = max(clear_dates[:-CLEAR_SCENES_PER_PAGE], default=None)
    return SatelliteSceneList(
        items=[
            build_scene_response(season, history, scene_pass)
            for scene_pass in reversed(history.passes)
            if (next_date or date.min) < scene_pass.date <= last_date
        ],
        next_cursor=next_date.isoformat() if next_date else None,
        season_id=season.id,
        passes=[ScenePassResponse.model_validate(scene_pass) for scene_pass in history.passes],
        are_zones_approximate=are_zones_approximate(season.zones),
    )


@router.route("POST", "/fields/{fieldId}/scenes/retry")
def retry_scenes(field: Field) -> None:
    consume_rate_limit(RETRY_LIMIT, str(field.user_id))
    request_field_scenes(field)


@router.route("GET", "/fields/{fieldId}/index-history")
def list_index_history(field: Field) -> SeasonIndexHistoryList:
    curves = load_season_curves(field)
    return SeasonIndexHistoryList(
        items=list(map(SeasonIndexHistoryResponse.model_validate, curves))
    )
