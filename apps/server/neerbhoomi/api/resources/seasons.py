from uuid import UUID

from neerbhoomi.advice.season_summary import summarize_seasons
from neerbhoomi.api.observations import request_field_observations
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.fields import FieldZone, FieldZoneList, SeasonCreation, SeasonResponse
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.seasons import Planting, get_season, list_seasons, start_season
from neerbhoomi.infrastructure.schema import CamelModel, Page

router = Router("seasons")


class SeasonPath(CamelModel):
    season_id: UUID


class SeasonSummaryResponse(CamelModel):
    image_count: int
    peak_ndvi: float | None
    mean_ndvi: float | None
    applied_mm: float
    rain_mm: float | None
    stress_day_count: int | None


class SummarizedSeason(SeasonResponse):
    summary: SeasonSummaryResponse


class SeasonList(Page[SummarizedSeason]):
    pass


@router.route("GET", "/fields/{fieldId}/seasons")
def list_field_seasons(field: Field) -> SeasonList:
    """The active season comes first, then the closed ones from the newest."""
    seasons = list_seasons(field)
    summaries = summarize_seasons(field, seasons)
    return SeasonList(
        items=[
            SummarizedSeason(
                **dict(SeasonResponse.model_validate(season)),
                summary=SeasonSummaryResponse.model_validate(summaries[season.id]),
            )
            for season in seasons
        ]
    )


@router.route("POST", "/fields/{fieldId}/seasons", 201)
def create_season(field: Field, body: SeasonCreation) -> SeasonResponse:
    planting = Planting(body.crop_code, body.sowing_date, body.duration_days)
    season = start_season(field, body.id, planting)
    request_field_observations(field)
    return SeasonResponse.model_validate(season)


@router.route("GET", "/fields/{fieldId}/seasons/{seasonId}/zones")
def list_season_zones(field: Field, path: SeasonPath) -> FieldZoneList:
    """A closed season keeps the zones of the boundary that it had."""
    zones = get_season(field, path.season_id).zones
    return FieldZoneList(items=[FieldZone.model_validate(zone) for zone in zones])
