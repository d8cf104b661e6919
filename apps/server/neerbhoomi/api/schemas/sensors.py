import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, field_validator

from neerbhoomi.advice.soil_moisture import MoistureClass
from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.sensors.models import ExclusionReason, SensorScale

MAX_BATCH_SIZE = 2000
READING_YEARS = range(2000, 2200)


class SensorPairing(CamelModel):
    id: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=64)]
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]


class SensorPosition(CamelModel):
    lat: Annotated[float, Field(ge=-90, le=90)]
    lon: Annotated[float, Field(ge=-180, le=180)]


class SensorUpdate(CamelModel):
    """An omitted or null property keeps its stored value."""

    position: SensorPosition | None = None
    scale: SensorScale | None = None
    dismissed_jump_date: dt.date | None = None


class SensorReadingValues(CamelModel):
    at: AwareDatetime
    moisture_pct: Annotated[float, Field(ge=0, le=100)]
    temp_c: Annotated[float, Field(ge=-40, le=85)] | None = None

    @field_validator("at")
    @classmethod
    def validate_year(cls, at: dt.datetime) -> dt.datetime:
        if at.year not in READING_YEARS:
            raise ValueError(f"year {at.year} is outside {READING_YEARS}")
        return at


class SensorReadingBatch(CamelModel):
    readings: Annotated[list[SensorReadingValues], Field(min_length=1, max_length=MAX_BATCH_SIZE)]
    battery_pct: Annotated[int, Field(ge=0, le=100)] | None = None
    scale: SensorScale | None = Field(None, description="Applies if the sensor has none yet.")


class SensorBatchReceipt(CamelModel):
    """A reading whose time is stored already is not counted."""

    stored_count: int


class SensorReadingResponse(CamelModel):
    """moisturePct is volumetric, also where the probe is relative."""

    at: dt.datetime
    moisture_pct: float
    temp_c: float | None


class LatestSensorReading(SensorReadingResponse):
    sensor_id: str
    exclusion_reason: ExclusionReason | None = Field(serialization_alias="setAsideReason")


class SensorResponse(CamelModel):
    id: str
    field_id: UUID
    name: str
    scale: SensorScale | None
    position: SensorPosition | None
    battery_pct: int | None
    last_sync: dt.datetime | None
    latest_reading: LatestSensorReading | None


class SensorPage(Page[SensorResponse]):
    pass


class SensorDayResponse(CamelModel):
    date: dt.date
    moisture_pct: float
    temp_c: float | None


class SensorWaterInput(CamelModel):
    date: dt.date
    rain_mm: float
    irrigation_mm: float


class SensorExclusionCount(CamelModel):
    reason: ExclusionReason
    reading_count: int


class SensorMoistureJump(CamelModel):
    previous_date: dt.date
    local_date: dt.date
    watering_date: dt.date
    previous_pct: float
    moisture_pct: float


class SensorReportResponse(CamelModel):
    """readings and setAside cover the last 7 days; days and waterInputs cover the season."""

    wetness: MoistureClass | None
    full_moisture_pct: float | None
    readings: list[SensorReadingResponse]
    days: list[SensorDayResponse]
    water_inputs: list[SensorWaterInput]
    exclusions: list[SensorExclusionCount] = Field(serialization_alias="setAside")
    unexplained_jump: SensorMoistureJump | None
