"""A field's plain-language reading. It is computed on each read, so it never lags its evidence."""

from dataclasses import dataclass
from uuid import UUID, uuid5

from neerbhoomi.advice.assessment import load_assessment
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.findings import Diagnosis, InsightConfidence
from neerbhoomi.advice.insights.wording import RenderedFinding, render_finding
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.localization import Language, Preferences, translate
from neerbhoomi.localization.sentences import split_sentences

ADVICE_SENTENCE_COUNT = 2


@dataclass(frozen=True)
class Insight:
    """diagnosis, confidence, title, summary and actions are those of the first finding."""

    # Changes whenever title or summary does.
    id: UUID
    scene_id: UUID | None
    language: Language
    diagnosis: Diagnosis
    confidence: InsightConfidence
    title: str
    summary: str
    actions: list[str]
    findings: list[RenderedFinding]
    disclaimer: str


def build_insight(state: FieldState, plan: Plan | None, preferences: Preferences) -> Insight:
    spoken = render_advice(state, plan, plan.today, preferences.language).spoken if plan else ""
    advice = " ".join(split_sentences(spoken)[:ADVICE_SENTENCE_COUNT])
    findings = [
        render_finding(preferences, finding, advice)
        for finding in load_assessment(state, plan).findings
    ]
    first = findings[0]
    scene = state.scenes.latest_trusted_scene
    return Insight(
        id=uuid5(state.season.id, f"{first.title}\n{first.summary}"),
        scene_id=scene.id if scene else None,
        language=preferences.language,
        diagnosis=first.finding.diagnosis,
        confidence=first.finding.confidence,
        title=first.title,
        summary=first.summary,
        actions=first.actions,
        findings=findings,
        disclaimer=translate(preferences.language, "dialogue.disclaimer"),
    )
