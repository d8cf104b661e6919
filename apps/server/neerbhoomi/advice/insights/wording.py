"""Findings as text from the catalogs, in the farmer's language and units."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from neerbhoomi.advice.fertilizer_wording import render_weight
from neerbhoomi.advice.insights.findings import (
    Action,
    ActionKind,
    Amount,
    Diagnosis,
    Evidence,
    EvidenceKind,
    EvidenceSource,
    EvidenceStance,
    Finding,
    IndexFigure,
    SourceSummary,
    SourceTone,
)
from neerbhoomi.knowledge_base.fertilizer_products import UREA
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization import Language, Preferences, translate
from neerbhoomi.localization.formatting import (
    format_area,
    format_date,
    format_list,
    format_millimetres,
    format_number,
    format_quantity,
)
from neerbhoomi.localization.sentences import capitalize_first
from neerbhoomi.satellite.regions import format_region, format_region_locative

SUMMARY_SENTENCE_COUNT = 3
CLOUD_KINDS = (EvidenceKind.CLOUDED, EvidenceKind.MOSTLY_CLOUDED)
# The titles of these are guesses until the farmer has looked.
CONFIRMABLE_DIAGNOSES = (
    Diagnosis.WATERLOGGING,
    Diagnosis.NEEDS_SCOUTING,
    Diagnosis.NITROGEN_SHORTAGE,
)


@dataclass(frozen=True)
class RenderedSource:
    source: EvidenceSource
    tone: SourceTone
    text: str


@dataclass(frozen=True)
class RenderedEvidence:
    source: EvidenceSource
    stance: EvidenceStance
    date: date | None
    text: str
    # The index values behind text.
    figures: list[str]


@dataclass(frozen=True)
class RenderedFinding:
    finding: Finding
    title: str
    location: str
    summary: str
    sources: list[RenderedSource]
    evidence: list[RenderedEvidence]
    actions: list[str]


def format_amount(preferences: Preferences, amount: Amount, value: float) -> str:
    language = preferences.language
    match amount:
        case Amount.DEPTH_MM:
            return format_millimetres(language, value)
        case Amount.UREA_KG:
            return render_weight(UREA, value, language)
        case Amount.PERCENTAGE:
            return format_quantity(language, value, "percent")
        case Amount.DAYS:
            return format_quantity(language, value, "day")
        case Amount.HECTARES:
            return format_area(preferences, value)
        case Amount.COUNT:
            return format_number(value)


def format_parameters(
    preferences: Preferences, day: date | None, amounts: Mapping[Amount, float]
) -> dict[str, str]:
    parameters = {
        amount.value: format_amount(preferences, amount, value) for amount, value in amounts.items()
    }
    return parameters | ({"date": format_date(preferences.language, day)} if day else {})


def render_sentence(language: Language, key: str, parameters: Mapping[str, str]) -> str:
    return capitalize_first(translate(language, key, plural_count=0, **parameters))


def render_figure(language: Language, figure: IndexFigure) -> str:
    text = f"{figure.name.upper()} {figure.value:.2f}"
    if figure.reference is None:
        return text
    reference = f"{figure.reference:.2f}"
    return translate(language, "insight_evidence.comparison", figure=text, reference=reference)


def render_evidence(preferences: Preferences, evidence: Evidence) -> RenderedEvidence:
    language, source = preferences.language, evidence.kind.source
    parameters = format_parameters(preferences, evidence.date, evidence.amounts)
    return RenderedEvidence(
        source=source,
        stance=evidence.stance,
        date=evidence.date if source in (EvidenceSource.SATELLITE, EvidenceSource.SENSOR) else None,
        text=render_sentence(language, f"insight_evidence.{evidence.kind}", parameters),
        figures=[render_figure(language, figure) for figure in evidence.figures],
    )


def render_source(preferences: Preferences, summary: SourceSummary) -> RenderedSource:
    key = f"insight_sources.{summary.source}.{summary.status}"
    parameters = format_parameters(preferences, None, summary.amounts)
    return RenderedSource(
        summary.source, summary.tone, render_sentence(preferences.language, key, parameters)
    )


def render_action(preferences: Preferences, action: Action, where: str, advice: str) -> str:
    if action.kind is ActionKind.FOLLOW_PLAN:
        return advice
    language = preferences.language
    parameters = format_parameters(preferences, action.date, action.amounts) | {"where": where}
    if action.problem_codes:
        problems = load_knowledge_base().problems
        names = [problems[code].name.get_text(language) for code in action.problem_codes]
        parameters["problems"] = format_list(language, names)
    return render_sentence(language, f"insight_actions.{action.kind}", parameters)


def select_summary_evidence(finding: Finding) -> list[Evidence]:
    """Return the main reasons, and always what speaks against them or limits them."""
    supporting = finding.list_evidence(EvidenceStance.SUPPORTS)
    disagreeing = finding.list_evidence(EvidenceStance.DISAGREES)
    context = finding.list_evidence(EvidenceStance.CONTEXT)
    if not supporting:
        return [*context[: SUMMARY_SENTENCE_COUNT - len(disagreeing)], *disagreeing]
    clouds = [item for item in context if item.kind in CLOUD_KINDS][:1]
    reservations = disagreeing or ([] if clouds else context[:1])
    reason_count = max(1, SUMMARY_SENTENCE_COUNT - len(clouds) - len(reservations))
    return [*clouds, *supporting[:reason_count], *reservations]


def select_title_group(finding: Finding) -> str:
    if not finding.is_current:
        return "past"
    return (
        "confirmed" if finding.outcome and finding.diagnosis in CONFIRMABLE_DIAGNOSES else "current"
    )


def render_finding(preferences: Preferences, finding: Finding, advice: str) -> RenderedFinding:
    """advice is the wording of today's plan."""
    language = preferences.language
    names = {
        "region": format_region(language, finding.region),
        "where": format_region_locative(language, finding.region),
        "area": format_area(preferences, finding.area_ha),
    }
    group = select_title_group(finding)
    return RenderedFinding(
        finding=finding,
        title=render_sentence(language, f"insight_titles.{group}.{finding.diagnosis}", names),
        location=render_sentence(language, "insight_titles.location", names),
        summary=" ".join(
            render_evidence(preferences, item).text for item in select_summary_evidence(finding)
        ),
        sources=[render_source(preferences, summary) for summary in finding.sources],
        evidence=[render_evidence(preferences, item) for item in finding.evidence],
        actions=[
            render_action(preferences, action, names["where"], advice) for action in finding.actions
        ],
    )
