import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from neerbhoomi.advice.season_summary import SeasonSummary
from neerbhoomi.agronomy.balance_equations import compute_effective_rain
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.named_stages import NamedStage
from neerbhoomi.api.schemas.fields import SeasonCreation, SeasonResponse
from neerbhoomi.api.schemas.irrigation import list_soil_water
from neerbhoomi.api.schemas.water_log import Rounded
from neerbhoomi.fields.models import Season
from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.irrigation_events.waterings import MAX_DURATION_MINUTES

MAX_YIELD_KG = 100_000_000
MAX_WATERING_COUNT = 500


class SeasonPath(CamelModel):
    season_id: UUID


class SeasonChange(SeasonCreation):
    """An active season ends on date, by default today, or on sowingDate if that is earlier."""

    date: dt.date | None = None


class HarvestUpdate(CamelModel):
    date: dt.date
    yield_kg: Annotated[float, Field(ge=0, le=MAX_YIELD_KG)] | None = None


class UsualWatering(CamelModel):
    """The farmer's own routine: the waterings of a season, and the pump's minutes for each."""

    count: Annotated[int, Field(ge=1, le=MAX_WATERING_COUNT)] | None = None
    minutes: Annotated[float, Field(ge=1, le=MAX_DURATION_MINUTES)] | None = None


class UsualWateringResponse(UsualWatering):
    pass


class SeasonSaving(CamelModel):
    """Exactly one of the two is set."""

    watering_count: int | None
    pump_minutes: Rounded | None


class SeasonSummaryResponse(CamelModel):
    image_count: int
    peak_ndvi: float | None
    mean_ndvi: float | None
    applied_mm: float
    rain_mm: float | None
    stress_day_count: int | None


class SeasonStage(CamelModel):
    stage: GrowthStage | NamedStage
    date: dt.date


class SeasonRain(CamelModel):
    date: dt.date
    rain_mm: Rounded


class SeasonRecord(CamelModel):
    """soilWater has a value for each day from the first stage's date on.

    It is the percentage of available water, or the water level in mm if isPonded.
    """

    area_ha: float
    watering_dates: list[dt.date]
    pump_minutes: Rounded | None
    saving: SeasonSaving | None
    rain_days: list[SeasonRain]
    soil_water: list[int]
    is_ponded: bool
    stages: list[SeasonStage]

    @classmethod
    def from_summary(cls, summary: SeasonSummary) -> Self:
        water = summary.water
        return cls(
            area_ha=summary.area_ha,
            watering_dates=water.watering_dates,
            pump_minutes=water.pump_minutes,
            saving=SeasonSaving.from_optional(summary.saving),
            rain_days=[
                SeasonRain(date=day, rain_mm=rain_mm)
                for day, rain_mm in water.reported_rain_mm_by_date.items()
                if compute_effective_rain(rain_mm)
            ],
            soil_water=list_soil_water(water.balance),
            is_ponded=any(day.water_level_mm is not None for day in water.balance),
            stages=list(map(SeasonStage.model_validate, summary.stages)),
        )


class SummarizedSeason(SeasonResponse):
    is_harvested: bool
    yield_kg: float | None
    usual_watering: UsualWateringResponse
    summary: SeasonSummaryResponse
    record: SeasonRecord | None

    @classmethod
    def from_summary(cls, season: Season, summary: SeasonSummary) -> Self:
        return cls(
            **dict(SeasonResponse.model_validate(season)),
            is_harvested=season.is_harvested,
            yield_kg=season.yield_kg,
            usual_watering=UsualWateringResponse(
                count=season.usual_watering_count, minutes=season.usual_watering_minutes
            ),
            summary=SeasonSummaryResponse(
                image_count=summary.image_count,
                peak_ndvi=summary.peak_ndvi,
                mean_ndvi=summary.mean_ndvi,
                applied_mm=summary.water.applied_mm,
                rain_mm=summary.water.rain_mm,
                stress_day_count=summary.water.stress_day_count,
            ),
            record=SeasonRecord.from_summary(summary),
        )


class SeasonList(Page[SummarizedSeason]):
    """nextCropCode is the crop that usually follows the first item's at this time of the year."""

    next_crop_code: str | None
