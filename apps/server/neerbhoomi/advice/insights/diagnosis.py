"""The findings of a field, as a pure function of its records and its plan."""

from collections.abc import Sequence
from dataclasses import replace

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.actions import list_main_actions, list_own_actions
from neerbhoomi.advice.insights.evidence import build_finding
from neerbhoomi.advice.insights.field_rules import (
    conclude_without_problem,
    diagnose_dry_soil,
    diagnose_off_season,
    diagnose_saturated_soil,
)
from neerbhoomi.advice.insights.findings import Diagnosis, Finding
from neerbhoomi.advice.insights.observations import FieldObservations, observe_field
from neerbhoomi.advice.insights.stand_rules import diagnose_stand
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.satellite.history import ClearScene

MAX_FINDING_COUNT = 3


def list_problems(observations: FieldObservations) -> list[Finding]:
    findings = []
    if canopy := observations.canopy:
        findings = [
            build_finding(observations, diagnose_stand(observations, canopy, stand), stand)
            for stand in (*canopy.patches, canopy.whole_field)
            if any(stand.signs)
        ]
    # A finding in the image says the same as the soil, and also says where.
    located_diagnoses = {finding.diagnosis for finding in findings if finding.is_current}
    for conclusion in (diagnose_dry_soil(observations), diagnose_saturated_soil(observations)):
        if conclusion and conclusion.diagnosis not in located_diagnoses:
            findings.append(build_finding(observations, conclusion))
    urgency_order = list(Diagnosis)
    return sorted(
        findings,
        key=lambda item: (not item.is_current, urgency_order.index(item.diagnosis), -item.area_ha),
    )


def diagnose_field(
    state: FieldState, plan: Plan | None, past_peaks: Sequence[ClearScene]
) -> list[Finding]:
    """Return at least one finding, most urgent first. past_peaks are of load_past_peaks."""
    observations = observe_field(state, plan, past_peaks)
    if conclusion := diagnose_off_season(observations):
        findings = [build_finding(observations, conclusion)]
    else:
        findings = list_problems(observations) or [
            build_finding(observations, conclude_without_problem(observations))
        ]
    first, *others = findings[:MAX_FINDING_COUNT]
    return [
        replace(first, actions=list_main_actions(state, plan, first)),
        *(replace(item, actions=tuple(list_own_actions(state, None, item))) for item in others),
    ]
