"""The findings of a field, as a pure function of its records and its plan."""

from dataclasses import replace

from neerbhoomi.advice.imagery.conditions import CropCondition
from neerbhoomi.advice.insights.actions import list_main_actions, list_own_actions
from neerbhoomi.advice.insights.evidence import Conclusion, build_finding, build_image_evidence
from neerbhoomi.advice.insights.field_rules import (
    conclude_without_problem,
    diagnose_dry_soil,
    diagnose_off_season,
    diagnose_saturated_soil,
)
from neerbhoomi.advice.insights.findings import Diagnosis, EvidenceKind, Finding
from neerbhoomi.advice.insights.observations import FieldObservations
from neerbhoomi.advice.insights.sources import summarize_sources
from neerbhoomi.advice.insights.stand_rules import diagnose_stand


def list_anomaly_findings(observations: FieldObservations) -> list[Finding]:
    if (image := observations.image) is None:
        return []
    return [
        build_finding(observations, diagnose_stand(observations, image, stand), stand)
        for stand in image.anomalous_stands
    ]


def list_recovery_findings(observations: FieldObservations) -> list[Finding]:
    if (image := observations.image) is None:
        return []
    conclusion = Conclusion(
        Diagnosis.RECOVERED, [build_image_evidence(EvidenceKind.RECOVERED_PATCH, image)]
    )
    return [
        build_finding(observations, conclusion, patch)
        for patch in observations.state.imagery.list_recovered_patches(image)
    ]


def rank_finding(finding: Finding) -> tuple[bool, bool, int, float]:
    is_mild = finding.condition is not CropCondition.STRESSED
    urgency_rank = list(Diagnosis).index(finding.diagnosis)
    return is_mild, not finding.is_current, urgency_rank, -finding.area_ha


def list_findings(observations: FieldObservations) -> list[Finding]:
    findings = list_anomaly_findings(observations)
    if off_season := diagnose_off_season(observations):
        return [build_finding(observations, off_season), *sorted(findings, key=rank_finding)]
    # A finding in the image says the same as the soil, and also says where.
    located_diagnoses = {finding.diagnosis for finding in findings if finding.is_current}
    for conclusion in (diagnose_dry_soil(observations), diagnose_saturated_soil(observations)):
        if conclusion and conclusion.diagnosis not in located_diagnoses:
            findings.append(build_finding(observations, conclusion))
    findings.sort(key=lambda finding: (not finding.is_problem, rank_finding(finding)))
    if not any(finding.is_problem for finding in findings):
        findings.insert(0, build_finding(observations, conclude_without_problem(observations)))
    return [*findings, *list_recovery_findings(observations)]


def diagnose_field(observations: FieldObservations) -> list[Finding]:
    """Return at least one finding, the worst first."""
    state, plan = observations.state, observations.plan
    first, *others = (
        replace(finding, sources=summarize_sources(observations, finding))
        for finding in list_findings(observations)
    )
    return [
        replace(first, actions=list_main_actions(state, plan, first)),
        *(replace(item, actions=tuple(list_own_actions(state, None, item))) for item in others),
    ]
