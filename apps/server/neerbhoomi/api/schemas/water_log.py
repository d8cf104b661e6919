"""Waterings, rain corrections and the pump set-up."""

import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from neerbhoomi.api.schemas.fields import FieldName
from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.irrigation_events.water_log import WaterLog
from neerbhoomi.irrigation_events.waterings import (
    MAX_DEPTH_MM,
    MAX_DURATION_MINUTES,
    WateringAmount,
)

MAX_RAIN_MM = 1000
MAX_FLOW_LITRES_PER_HOUR = 1_000_000_000
MAX_SOURCE_FIELD_COUNT = 200

LocalTime = Annotated[dt.time, AfterValidator(lambda value: dt.time(value.hour, value.minute))]
Rounded = Annotated[float, AfterValidator(lambda value: round(value, 2))]
Depth = Annotated[float, Field(ge=0.01, le=MAX_DEPTH_MM)]


class IrrigationEventUpdate(CamelModel):
    """Has exactly one of mm (net), grossMm, durationMinutes and fillsSoil (amount unknown).

    flowLitresPerHour converts durationMinutes, and defaults to the flow that the watering was
    logged with, or else to that of the current pump. isRoutine repeats the amount daily for a week.
    """

    date: dt.date
    mm: Depth | None = None
    gross_mm: Depth | None = None
    duration_minutes: Annotated[float, Field(ge=1, le=MAX_DURATION_MINUTES)] | None = None
    flow_litres_per_hour: Annotated[float, Field(ge=0.01, le=MAX_FLOW_LITRES_PER_HOUR)] | None = (
        None
    )
    fills_soil: bool = False
    is_routine: bool = False

    @model_validator(mode="after")
    def check_amount_count(self) -> Self:
        if sum(map(bool, (self.mm, self.gross_mm, self.duration_minutes, self.fills_soil))) != 1:
            raise ValueError("exactly one of mm, grossMm, durationMinutes and fillsSoil is needed")
        if self.flow_litres_per_hour and not self.duration_minutes:
            raise ValueError("flowLitresPerHour needs durationMinutes")
        if self.is_routine and self.fills_soil:
            raise ValueError("isRoutine needs mm, grossMm or durationMinutes")
        return self

    @property
    def amount(self) -> WateringAmount:
        return WateringAmount(
            mm=self.mm,
            gross_mm=self.gross_mm,
            duration_minutes=self.duration_minutes,
            flow_litres_per_hour=self.flow_litres_per_hour,
            is_routine=self.is_routine,
        )


class IrrigationEventCreation(IrrigationEventUpdate):
    id: UUID


class IrrigationEventResponse(CamelModel):
    """mm is net. With fillsSoil, it is a typical depth."""

    id: UUID
    field_id: UUID
    season_id: UUID | None
    date: dt.date
    mm: Rounded
    duration_minutes: float | None
    flow_litres_per_hour: Rounded | None
    fills_soil: bool
    is_routine: bool


class IrrigationEventList(Page[IrrigationEventResponse]):
    pass


class IrrigationEventPath(CamelModel):
    event_id: UUID


class RainCorrectionUpdate(CamelModel):
    """With isCopy, a stored entry is kept unless it equals previousRainMm, an earlier copy."""

    rain_mm: Annotated[float, Field(ge=0, le=MAX_RAIN_MM)]
    is_copy: bool = False
    previous_rain_mm: Annotated[float, Field(ge=0, le=MAX_RAIN_MM)] | None = None


class RainCorrectionResponse(CamelModel):
    date: dt.date
    rain_mm: float


class RainCorrectionList(Page[RainCorrectionResponse]):
    pass


class LogDatePath(CamelModel):
    date: dt.date


class LogConfirmationUpdate(CamelModel):
    """isSinceSowing extends the confirmation to the days before the field was added.

    date is the day on which the farmer confirmed it. It is at most, and by default, today.
    """

    is_since_sowing: bool
    date: dt.date | None = None


class PumpValues(CamelModel):
    """Flow comes from the drum, or else from horsepower and lift."""

    drum_litres: Annotated[float, Field(ge=1, le=5000)] | None = None
    drum_fill_seconds: Annotated[float, Field(ge=1, le=3600)] | None = None
    horsepower: Annotated[float, Field(ge=0.5, le=50)] | None = None
    lift_m: Annotated[float, Field(ge=0, le=400)] | None = None
    power_hours_per_day: Annotated[float, Field(ge=1, le=24)] | None = None


class WaterSourceDetails(CamelModel):
    """powerStartTime is local. A time before 04:00 belongs to the night of the previous date."""

    id: UUID
    name: FieldName | None
    power_start_time: LocalTime | None
    field_ids: list[UUID] = Field(max_length=MAX_SOURCE_FIELD_COUNT)


class IrrigationSetupUpdate(PumpValues):
    """The pump values are those of the field's water source, and so apply to all of its fields.

    With source, they are saved under that id, for this field and fieldIds. Without it, they change
    the field's present source, or if all are null, take the field off it. The four drip values
    give the flow in place of the pump.
    """

    source: WaterSourceDetails | None = None
    row_spacing_m: Annotated[float, Field(ge=0.05, le=15)] | None = None
    plant_spacing_m: Annotated[float, Field(ge=0.05, le=15)] | None = None
    emitters_per_plant: Annotated[float, Field(ge=0.1, le=20)] | None = None
    emitter_litres_per_hour: Annotated[float, Field(ge=0.5, le=100)] | None = None
    canal_weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(
        default=[], max_length=7, description="ISO weekdays: 1 is Monday."
    )
    canal_interval_days: Annotated[int, Field(ge=2, le=45)] | None = None
    canal_turn_date: dt.date | None = Field(default=None, description="Any one of the turns.")

    @model_validator(mode="after")
    def check_canal_interval(self) -> Self:
        if (self.canal_interval_days is None) != (self.canal_turn_date is None):
            raise ValueError("canalIntervalDays and canalTurnDate are needed together")
        return self


class IrrigationSetupResponse(IrrigationSetupUpdate):
    @classmethod
    def from_log(cls, log: WaterLog) -> Self:
        pump = PumpValues.model_validate(log.source or {})
        source = WaterSourceDetails.from_optional(log.source)
        return cls.model_validate(log.setup or {}).model_copy(update=dict(pump, source=source))
