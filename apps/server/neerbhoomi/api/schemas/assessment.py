import datetime as dt
from typing import Literal, Self
from uuid import UUID

from neerbhoomi.advice.cloud_guidance import ImageConfidence
from neerbhoomi.advice.imagery.conditions import CropCondition
from neerbhoomi.advice.imagery.stands import Trend
from neerbhoomi.advice.insights.findings import (
    Diagnosis,
    EvidenceSource,
    EvidenceStance,
    InsightConfidence,
    SourceTone,
)
from neerbhoomi.advice.insights.wording import RenderedFinding
from neerbhoomi.field_checks.models import InspectionOutcome
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language
from neerbhoomi.satellite.canopy import CanopyPhase
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.regions import FieldRegion


class ImageConfidencePeriod(CamelModel):
    start_date: dt.date
    confidence: ImageConfidence


class FieldImage(CamelModel):
    """The latest trusted image. Its zone lists are indexed by zoneId, and null under cloud."""

    date: dt.date
    ndvi_mean: float
    zone_levels: list[int | None]
    zone_conditions: list[CropCondition | None]
    canopy_phase: CanopyPhase
    confidence_periods: list[ImageConfidencePeriod]
    condition: Literal["stressed", "watch", "healthy", "small", "ripening", "unconfirmed"]
    affected_zone_count: int


class FieldFinding(CamelModel):
    """zoneIds is empty for the whole field. indexName is null unless the image shows it."""

    id: UUID
    diagnosis: Diagnosis
    condition: CropCondition
    is_current: bool
    region: FieldRegion
    zone_ids: list[int]
    index_name: IndexName | None
    outcome: InspectionOutcome | None


class InsightSource(CamelModel):
    source: EvidenceSource
    tone: SourceTone
    text: str


class InsightEvidence(CamelModel):
    source: EvidenceSource
    stance: EvidenceStance
    date: dt.date | None
    text: str
    figures: list[str]


class InsightFinding(FieldFinding):
    confidence: InsightConfidence
    trend: Trend | None
    first_seen_date: dt.date | None
    title: str
    location: str
    summary: str
    sources: list[InsightSource]
    evidence: list[InsightEvidence]
    actions: list[str]

    @classmethod
    def from_rendered(cls, rendered: RenderedFinding) -> Self:
        finding, stand = rendered.finding, rendered.finding.stand
        return cls(
            **dict(FieldFinding.model_validate(finding)),
            confidence=finding.confidence,
            trend=stand.trend if stand else None,
            first_seen_date=stand.first_seen_date if stand else None,
            title=rendered.title,
            location=rendered.location,
            summary=rendered.summary,
            sources=[InsightSource.model_validate(item) for item in rendered.sources],
            evidence=[InsightEvidence.model_validate(item) for item in rendered.evidence],
            actions=rendered.actions,
        )


class InsightResponse(InsightFinding):
    """The worst finding. "Today" in its text means date."""

    scene_id: UUID | None
    date: dt.date
    language: Language
    is_reworded: bool
    other_findings: list[InsightFinding]
    disclaimer: str
