import datetime as dt
from uuid import UUID

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.field_state import load_field_state
from neerbhoomi.advice.insights import build_insight
from neerbhoomi.advice.insights.findings import (
    Diagnosis,
    EvidenceSource,
    EvidenceStance,
    InsightConfidence,
)
from neerbhoomi.advice.insights.wording import RenderedFinding
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.api.routing import Router
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language
from neerbhoomi.tasks.insights import request_reworded_summary

router = Router("insights")


class InsightEvidence(CamelModel):
    source: EvidenceSource
    stance: EvidenceStance
    date: dt.date | None
    text: str
    figures: list[str]


class InsightFinding(CamelModel):
    """zoneIds is empty for a finding about the whole field."""

    diagnosis: Diagnosis
    confidence: InsightConfidence
    title: str
    location: str
    zone_ids: list[int]
    summary: str
    evidence: list[InsightEvidence]
    actions: list[str]


class InsightResponse(InsightFinding):
    """The most urgent finding. "Today" in its text means date."""

    id: UUID
    scene_id: UUID | None
    date: dt.date
    language: Language
    is_reworded: bool
    other_findings: list[InsightFinding]
    disclaimer: str


def build_finding_response(rendered: RenderedFinding) -> InsightFinding:
    return InsightFinding(
        diagnosis=rendered.finding.diagnosis,
        confidence=rendered.finding.confidence,
        title=rendered.title,
        location=rendered.location,
        zone_ids=list(rendered.finding.zone_ids),
        summary=rendered.summary,
        evidence=[InsightEvidence.model_validate(item) for item in rendered.evidence],
        actions=rendered.actions,
    )


@router.route("GET", "/fields/{fieldId}/insight")
def get_insight(user: User, field: Field) -> InsightResponse:
    state = load_field_state(field)
    insight = build_insight(state, compute_plan(state), user.preferences)
    reworded_summary = request_reworded_summary(field.id, insight)
    first_finding, *other_findings = map(build_finding_response, insight.findings)
    first_finding.summary = reworded_summary or insight.summary
    return InsightResponse(
        **dict(first_finding),
        id=insight.id,
        scene_id=insight.scene_id,
        date=state.today,
        language=insight.language,
        is_reworded=reworded_summary is not None,
        other_findings=other_findings,
        disclaimer=insight.disclaimer,
    )
