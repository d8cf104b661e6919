import datetime as dt
from typing import Self

from neerbhoomi.advice.cloud_guidance import (
    CloudSituation,
    GuidanceStep,
    ImageConfidence,
    PassOutlook,
    build_cloud_guidance,
)
from neerbhoomi.advice.cloud_wording import render_cloud_guidance
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language


class CloudGuidanceQuery(CamelModel):
    """language defaults to that of the profile."""

    language: Language | None = None


class NextPassResponse(CamelModel):
    date: dt.date
    clear_chance_pct: int | None
    outlook: PassOutlook


class GuidanceStepResponse(CamelModel):
    kind: GuidanceStep
    text: str


class CloudGuidanceResponse(CamelModel):
    language: Language
    situation: CloudSituation
    title: str
    message: str
    explanation: str
    image_date: dt.date | None
    image_age_days: int | None
    confidence: ImageConfidence
    next_pass: NextPassResponse | None
    steps: list[GuidanceStepResponse]
    walk_zone_ids: list[int]

    @classmethod
    def from_state(cls, state: FieldState, language: Language) -> Self:
        guidance = build_cloud_guidance(state)
        values = vars(guidance) | vars(render_cloud_guidance(guidance, language))
        return cls.model_validate({**values, "language": language}, extra="ignore")
