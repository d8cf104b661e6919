import datetime as dt
from typing import Self

from neerbhoomi.advice.cloud_guidance import (
    CloudSituation,
    GuidanceStep,
    ImageConfidence,
    PassOutlook,
    build_cloud_guidance,
)
from neerbhoomi.advice.cloud_wording import render_cloud_guidance, render_next_pass
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.api.schemas.assessment import ImageConfidencePeriod
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language


class NextPassResponse(CamelModel):
    date: dt.date
    clear_chance_pct: int | None
    outlook: PassOutlook
    text: str


class GuidanceStepResponse(CamelModel):
    kind: GuidanceStep
    text: str


class CloudGuidanceResponse(CamelModel):
    """explanation, confidencePeriods and upcomingPasses stay true on later dates."""

    language: Language
    situation: CloudSituation
    title: str
    message: str
    explanation: str
    image_date: dt.date | None
    image_age_days: int | None
    confidence: ImageConfidence
    confidence_periods: list[ImageConfidencePeriod]
    next_pass: NextPassResponse | None
    upcoming_passes: list[NextPassResponse]
    steps: list[GuidanceStepResponse]
    walk_zone_ids: list[int]

    @classmethod
    def from_state(cls, state: FieldState, language: Language) -> Self:
        guidance = build_cloud_guidance(state)
        rendered = render_cloud_guidance(guidance, language)
        passes = [
            NextPassResponse(**vars(item), text=render_next_pass(item, language))
            for item in guidance.upcoming_passes
        ]
        return cls(
            language=language,
            situation=guidance.situation,
            title=rendered.title,
            message=rendered.message,
            explanation=rendered.explanation,
            image_date=guidance.image_date,
            image_age_days=guidance.image_age_days,
            confidence=guidance.confidence,
            confidence_periods=list(
                map(ImageConfidencePeriod.model_validate, guidance.confidence_periods)
            ),
            next_pass=passes[0] if passes else None,
            upcoming_passes=passes,
            steps=list(map(GuidanceStepResponse.model_validate, rendered.steps)),
            walk_zone_ids=guidance.walk_zone_ids,
        )
