import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from neerbhoomi.advice.soil_check_advice import SoilCheckReason
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_checks.models import InspectionOutcome
from neerbhoomi.fields.zones import MAX_ZONE_COUNT
from neerbhoomi.infrastructure.schema import CamelModel, Page

ZoneId = Annotated[int, Field(ge=0, lt=MAX_ZONE_COUNT)]


class SoilCheckPath(CamelModel):
    date: dt.date


class SoilCheckUpdate(CamelModel):
    feel: SoilFeel


class SoilCheckResponse(CamelModel):
    date: dt.date
    feel: SoilFeel


class SoilCheckList(Page[SoilCheckResponse]):
    """Newest first."""


class SoilCheckEffectResponse(CamelModel):
    feel: SoilFeel
    next_irrigation_date: dt.date | None


class SoilCheckAdviceResponse(CamelModel):
    """reason is set only where a check on date would change the advice."""

    date: dt.date
    reason: SoilCheckReason | None
    is_ponded: bool = Field(description="A hand test does not apply under standing water.")
    next_irrigation_date: dt.date | None
    effects: list[SoilCheckEffectResponse]


class InspectionPath(CamelModel):
    inspection_id: UUID


class InspectionResponse(CamelModel):
    id: UUID
    date: dt.date
    outcome: InspectionOutcome


class InspectionCreation(InspectionResponse):
    """zoneIds are those of the finding: empty for the whole field."""

    zone_ids: Annotated[list[ZoneId], Field(max_length=MAX_ZONE_COUNT)]


class InspectionList(Page[InspectionResponse]):
    """Newest first."""
