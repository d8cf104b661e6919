"""The reply of GET /farm-plan."""

import datetime as dt
from typing import Self
from uuid import UUID

from neerbhoomi.advice.farm_field import FarmField
from neerbhoomi.advice.farm_plan import FarmPlan
from neerbhoomi.advice.farm_wording import render_power_shortage
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.api.schemas.water_log import PumpValues, WaterSourceDetails
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language
from neerbhoomi.water_sources.models import WaterSource


class FarmPumpRun(CamelModel):
    """offsetMinutes counts from the start of the day's power."""

    date: dt.date
    offset_minutes: int
    minutes: int


class FarmPlanField(CamelModel):
    """decision is null until the weather arrives. runs are a week's turns on a shared pump."""

    field_id: UUID
    date: dt.date
    decision: Decision | None
    asks_about_watering: bool
    next_irrigation_date: dt.date | None
    runs: list[FarmPumpRun]
    lacks_power: bool

    @classmethod
    def from_field(cls, field: FarmField) -> Self:
        return cls(
            field_id=field.field_id,
            date=field.date,
            decision=field.advice.decision if field.advice else None,
            asks_about_watering=bool(field.advice and field.advice.unlogged_since_date),
            next_irrigation_date=field.next_irrigation_date,
            runs=list(map(FarmPumpRun.model_validate, field.runs)),
            lacks_power=field.lacks_power,
        )


class FarmWaterSource(CamelModel):
    """shortageText is set when the week's power cannot serve every field in time."""

    details: WaterSourceDetails
    pump: PumpValues
    shortage_text: str | None

    @classmethod
    def from_source(cls, source: WaterSource, plan: FarmPlan, language: Language) -> Self:
        details = WaterSourceDetails.model_validate(source)
        fields = [
            field
            for field in plan.fields
            if field.lacks_power and field.field_id in details.field_ids
        ]
        return cls(
            details=details,
            pump=PumpValues.model_validate(source),
            shortage_text=render_power_shortage(fields, language),
        )


class FarmPlanResponse(CamelModel):
    """fields are in the order in which to water them."""

    fields: list[FarmPlanField]
    sources: list[FarmWaterSource]
