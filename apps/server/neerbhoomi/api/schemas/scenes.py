import datetime as dt
from uuid import UUID

from pydantic import Field

from neerbhoomi.advice.imagery.conditions import CropCondition
from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.satellite.canopy import CanopyPhase
from neerbhoomi.satellite.changes import ChangeDirection
from neerbhoomi.satellite.confirmation import DropStatus
from neerbhoomi.satellite.indices import ZoneClass
from neerbhoomi.satellite.models import SceneStatus


class ZoneValueResponse(CamelModel):
    zone_id: int
    value: float
    zone_class: ZoneClass = Field(serialization_alias="class")
    condition: CropCondition = Field(description="What the zone is shown as.")
    level: int = Field(description="The step of the heatmap, from 0 (worst) to 5.")


class IndexChangeResponse(CamelModel):
    previous_mean: float
    direction: ChangeDirection
    risen_zone_ids: list[int]
    fallen_zone_ids: list[int]


class SceneIndexResponse(CamelModel):
    mean: float
    zones: list[ZoneValueResponse] = Field(description="A zone under cloud is absent.")
    change: IndexChangeResponse | None


class SceneIndicesResponse(CamelModel):
    ndvi: SceneIndexResponse
    ndwi: SceneIndexResponse
    ndre: SceneIndexResponse
    savi: SceneIndexResponse
    msi: SceneIndexResponse


class ScenePassValues(CamelModel):
    date: dt.date
    status: SceneStatus
    cloud_pct: float | None


class ScenePassResponse(ScenePassValues):
    thumbnail_levels: list[int | None] = Field(
        description="The NDVI map by zoneId; null for an uncoloured zone. Empty unless ready."
    )


class SatelliteSceneResponse(ScenePassValues):
    id: UUID
    field_id: UUID
    canopy_phase: CanopyPhase
    drop_status: DropStatus = DropStatus.NONE
    previous_date: dt.date | None = Field(
        None, description="The scene that `change` compares with."
    )
    indices: SceneIndicesResponse | None = Field(None, description="Null unless ready.")


class SceneQuery(CamelModel):
    season_id: UUID | None = Field(None, description="By default the active season.")
    cursor: dt.date | None = Field(None, description="The date of the newest scene to return.")


class SatelliteSceneList(Page[SatelliteSceneResponse]):
    """Newest first."""

    season_id: UUID
    passes: list[ScenePassResponse] = Field(description="The whole season, oldest first.")
    are_zones_approximate: bool


class IndexMeansResponse(CamelModel):
    ndvi: float
    ndwi: float
    ndre: float
    savi: float
    msi: float


class IndexPointResponse(CamelModel):
    day: int = Field(description="Days since the season's startDate.")
    means: IndexMeansResponse


class ObservedIndexPointResponse(IndexPointResponse):
    is_trusted: bool


class SeasonIndexHistoryResponse(CamelModel):
    season_id: UUID
    crop_code: str
    sowing_date: dt.date
    start_date: dt.date = Field(description="sowingDate, or the start of a perennial's last year.")
    day_count: int
    observed: list[ObservedIndexPointResponse]
    expected: list[IndexPointResponse]
    cloudy_days: list[int]


class SeasonIndexHistoryList(Page[SeasonIndexHistoryResponse]):
    """The active season, then the most recent earlier seasons that have an image."""
