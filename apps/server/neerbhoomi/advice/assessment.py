"""One conclusion about a field from satellite, sensor, weather and the farmer's own checks.

The map, the reading, the field's card, AR, the assistant and the report all show this one value.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.imagery.conditions import CropCondition
from neerbhoomi.advice.imagery.scenes import AssessedScene
from neerbhoomi.advice.insights.diagnosis import diagnose_field
from neerbhoomi.advice.insights.findings import Finding
from neerbhoomi.advice.insights.observations import observe_field
from neerbhoomi.advice.insights.past_seasons import load_past_peaks
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.soil_moisture import MoistureClass, classify_soil_moisture
from neerbhoomi.satellite.history import ClearScene


@dataclass(frozen=True)
class Assessment:
    # At least one, the worst first.
    findings: Sequence[Finding]
    # imagery.conditions gives the condition of its zones.
    image: AssessedScene | None
    moisture_class: MoistureClass | None

    @property
    def condition(self) -> CropCondition:
        return self.findings[0].condition

    @property
    def problems(self) -> list[Finding]:
        return [finding for finding in self.findings if finding.is_problem]


def assess_field(
    state: FieldState, plan: Plan | None, past_peaks: Sequence[ClearScene] = ()
) -> Assessment:
    return Assessment(
        findings=diagnose_field(observe_field(state, plan, past_peaks)),
        image=state.imagery.latest,
        moisture_class=classify_soil_moisture(state, plan),
    )


def load_assessment(state: FieldState, plan: Plan | None) -> Assessment:
    """Like assess_field. Earlier seasons are read only where they can explain a thin patch."""
    image = state.imagery.latest
    has_thin_patch = image and any(patch.anomalies.is_thin for patch in image.patches)
    return assess_field(state, plan, load_past_peaks(state.season) if has_thin_patch else ())
