from collections.abc import Callable
from uuid import UUID

from neerbhoomi.advice.field_overview import compute_zones_version
from neerbhoomi.advice.season_rotation import suggest_next_crop
from neerbhoomi.advice.season_states import capture_conditions
from neerbhoomi.advice.season_summary import summarize_seasons
from neerbhoomi.api.observations import request_field_observations
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.fields import FieldZone, FieldZoneList, SeasonResponse
from neerbhoomi.api.schemas.seasons import (
    HarvestUpdate,
    SeasonChange,
    SeasonList,
    SeasonPath,
    SummarizedSeason,
    UsualWatering,
)
from neerbhoomi.fields import seasons
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.fields.seasons import Harvest, Planting, get_season, list_seasons, lock_field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite.subscriptions import cancel_subscription

router = Router("seasons")


@router.route("GET", "/fields/{fieldId}/seasons")
def list_field_seasons(field: Field) -> SeasonList:
    """The current season comes first, then the ended ones from the newest."""
    items = list_seasons(field)
    return SeasonList(
        items=list(map(SummarizedSeason.from_summary, items, summarize_seasons(field, items))),
        next_crop_code=suggest_next_crop(field, items),
    )


@router.route("POST", "/fields/{fieldId}/seasons", 201)
def create_season(field: Field, body: SeasonChange) -> SeasonResponse:
    planting = Planting(body.crop_code, body.sowing_date, body.duration_days)
    season = seasons.start_season(field, body.id, planting, body.date, capture_conditions(field))
    request_field_observations(field)
    return SeasonResponse.model_validate(season)


def undo_season_end(field: Field, season_id: UUID, undo: Callable[[Field, Season], None]) -> None:
    """Commit undo, and observe the season that it reopens, whose boundary may have changed."""
    lock_field(field)
    zones_versions = {item.id: compute_zones_version(item.zones) for item in list_seasons(field)}
    undo(field, get_season(field, season_id))
    season = field.current_season
    has_new_zones = compute_zones_version(season.zones) != zones_versions.get(season.id)
    request_field_observations(field, has_new_zones=has_new_zones)


@router.route("DELETE", "/fields/{fieldId}/seasons/{seasonId}", 204)
def delete_season(field: Field, path: SeasonPath) -> None:
    """Deleting the current season restores the previous one. The field keeps its waterings."""
    undo_season_end(field, path.season_id, seasons.delete_season)


@router.route("PUT", "/fields/{fieldId}/seasons/{seasonId}/harvest", 204)
def save_harvest(field: Field, path: SeasonPath, body: HarvestUpdate) -> None:
    """Harvesting the current season leaves the field empty: its activeSeason is then closed."""
    lock_field(field)
    season, harvest = get_season(field, path.season_id), Harvest(body.date, body.yield_kg)
    seasons.save_harvest(field, season, harvest, capture_conditions(field))
    if field.is_empty:
        cancel_subscription(field)
    db.session.commit()


@router.route("DELETE", "/fields/{fieldId}/seasons/{seasonId}/harvest", 204)
def delete_harvest(field: Field, path: SeasonPath) -> None:
    undo_season_end(field, path.season_id, seasons.delete_harvest)


@router.route("PUT", "/fields/{fieldId}/seasons/{seasonId}/usual-watering", 204)
def save_usual_watering(field: Field, path: SeasonPath, body: UsualWatering) -> None:
    season = get_season(field, path.season_id)
    season.usual_watering_count, season.usual_watering_minutes = body.count, body.minutes
    db.session.commit()


@router.route("GET", "/fields/{fieldId}/seasons/{seasonId}/zones")
def list_season_zones(field: Field, path: SeasonPath) -> FieldZoneList:
    """A closed season keeps the zones of the boundary that it had."""
    zones = get_season(field, path.season_id).zones
    return FieldZoneList(items=[FieldZone.model_validate(zone) for zone in zones])
