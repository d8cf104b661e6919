import datetime as dt
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from neerbhoomi.advice.cloud_guidance import CloudSituation
from neerbhoomi.agronomy.crops import MAX_DURATION_DAYS, MIN_DURATION_DAYS
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.api.schemas.assessment import FieldFinding, FieldImage
from neerbhoomi.fields.models import SeasonStatus
from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.satellite.models import SceneStatus

# Above the vertex limit, so that a ring with too many vertices gets its own error code.
MAX_RING_LENGTH = 2_000

FieldName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
CropCode = Annotated[str, StringConstraints(min_length=1, max_length=40)]
DurationDays = Annotated[int, Field(ge=MIN_DURATION_DAYS, le=MAX_DURATION_DAYS)]
# Sentinel-2 takes no images nearer to the poles.
Latitude = Annotated[float, Field(ge=-83, le=83)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


def remove_altitude(position: object) -> object:
    """Return a GeoJSON position without its optional third number."""
    match position:
        case [lon, lat, int() | float()]:
            return lon, lat
    return position


Position = Annotated[tuple[Longitude, Latitude], BeforeValidator(remove_altitude)]
Ring = Annotated[list[Position], Field(max_length=MAX_RING_LENGTH)]


class GeoPolygon(CamelModel):
    """A GeoJSON polygon without holes."""

    type: Literal["Polygon"]
    coordinates: Annotated[list[Ring], Field(min_length=1, max_length=1)]


class FieldCentroid(CamelModel):
    lat: float
    lon: float


class FieldZone(CamelModel):
    zone_id: int
    polygon: GeoPolygon
    area_ha: float
    lat: float
    lon: float


class FieldZoneList(Page[FieldZone]):
    pass


class SeasonCreation(CamelModel):
    id: UUID
    crop_code: CropCode
    sowing_date: date
    duration_days: DurationDays | None = None


class SeasonResponse(CamelModel):
    id: UUID
    field_id: UUID
    crop_code: str
    sowing_date: date
    duration_days: int
    end_date: date | None
    status: SeasonStatus


class FieldLastWatering(CamelModel):
    """A null date means that the field has not been watered since sowing.

    answerDate is the day on which the farmer said so, by default today.
    """

    date: dt.date | None
    answer_date: dt.date | None = None


class FieldCreation(SeasonCreation):
    name: FieldName
    boundary: GeoPolygon
    soil_type: SoilType
    irrigation_type: IrrigationType
    soil_detected: bool = False
    time_zone: Annotated[str, StringConstraints(max_length=64)] | None = None
    last_watering: FieldLastWatering | None = None


class FieldUpdate(CamelModel):
    """An omitted or null property keeps its stored value."""

    name: FieldName | None = None
    boundary: GeoPolygon | None = None
    soil_type: SoilType | None = None
    irrigation_type: IrrigationType | None = None
    crop_code: CropCode | None = None
    sowing_date: date | None = None
    duration_days: DurationDays | None = None


class FieldOverviewResponse(CamelModel):
    scene_status: SceneStatus
    cloud_situation: CloudSituation
    next_pass_date: date | None
    image: FieldImage | None
    findings: list[FieldFinding]
    next_irrigation_date: date | None
    needs_rain: bool
    harvest_date: date | None


class FieldResponse(CamelModel):
    id: UUID
    user_id: UUID
    name: str
    boundary: GeoPolygon
    area_ha: float
    centroid: FieldCentroid
    time_zone: str
    soil_type: SoilType
    soil_detected: bool
    irrigation_type: IrrigationType
    created_at: datetime
    active_season: SeasonResponse
    zones: list[FieldZone]
    zones_version: str
    overview: FieldOverviewResponse


class FieldListQuery(CamelModel):
    """A field whose zonesVersion is in the comma-separated knownZones is listed without zones."""

    known_zones: Annotated[str, StringConstraints(max_length=2_000)] = ""


class FieldList(Page[FieldResponse]):
    pass
