from uuid import UUID

from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.fields import FieldZone, FieldZoneList, SeasonCreation, SeasonResponse
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.seasons import Planting, get_season, list_seasons, start_season
from neerbhoomi.schema import CamelModel, Page
from neerbhoomi.tasks.weather import request_field_weather

router = Router("seasons")


class SeasonPath(CamelModel):
    season_id: UUID


class SeasonList(Page[SeasonResponse]):
    pass


@router.route("GET", "/fields/{fieldId}/seasons")
def list_field_seasons(field: Field) -> SeasonList:
    return SeasonList(items=[SeasonResponse.model_validate(item) for item in list_seasons(field)])


@router.route("POST", "/fields/{fieldId}/seasons", 201)
def create_season(field: Field, body: SeasonCreation) -> SeasonResponse:
    planting = Planting(body.crop_code, body.sowing_date, body.duration_days)
    season = start_season(field, body.id, planting)
    request_field_weather(field, field.active_season.sowing_date)
    return SeasonResponse.model_validate(season)


@router.route("GET", "/fields/{fieldId}/seasons/{seasonId}/zones")
def list_season_zones(field: Field, path: SeasonPath) -> FieldZoneList:
    zones = get_season(field, path.season_id).zones
    return FieldZoneList(items=[FieldZone.model_validate(zone) for zone in zones])
