"""Every source, assessed once, for the rules to combine."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from neerbhoomi.advice.cloud_guidance import ImageConfidence, rate_confidence
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.imagery.anomalies import SceneZones
from neerbhoomi.advice.imagery.scenes import AssessedScene
from neerbhoomi.advice.insights.soil import SoilAssessment, assess_soil
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.water_inputs import WaterInput, list_water_inputs
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.satellite.history import ClearScene

# With one of these, a due balance means that the Irrigation screen shows a lack of water.
SHORTAGE_DECISIONS = frozenset(
    {
        Decision.WATER_TODAY,
        Decision.WAIT_FOR_RAIN,
        Decision.WAIT_FOR_CANAL,
        Decision.WAIT_FOR_PUMP,
        Decision.WAIT_FOR_WIND,
        Decision.SAVE_WATER,
        Decision.DRY_SPELL,
    }
)


@dataclass(frozen=True)
class FieldObservations:
    state: FieldState
    plan: Plan | None
    # None without a trusted image that is recent enough for advice.
    image: AssessedScene | None
    is_image_old: bool
    # The greenest scene of each earlier season.
    past_peaks: Sequence[SceneZones]
    water_inputs: Sequence[WaterInput]
    # Today.
    soil: SoilAssessment

    @property
    def lacks_water(self) -> bool:
        """Whether the plan says so. No finding claims a present shortage without it."""
        today = self.plan.today if self.plan else None
        return today is not None and today.is_due and today.decision in SHORTAGE_DECISIONS

    @property
    def needs_water(self) -> bool:
        """Also true for an early watering, as on the last canal turn before water falls due."""
        return self.lacks_water or (self.plan is not None and self.plan.today.watering is not None)

    @property
    def can_be_waterlogged(self) -> bool:
        """Whether a present excess of water is possible for the crop and agrees with the plan."""
        return not self.state.calendar.crop.is_paddy and not self.needs_water

    def assess_past_soil(self, day: date) -> SoilAssessment:
        return assess_soil(self.state, self.plan, self.water_inputs, day)


def observe_field(
    state: FieldState, plan: Plan | None, past_peaks: Sequence[ClearScene]
) -> FieldObservations:
    water_inputs = list_water_inputs(state)
    confidence = rate_confidence(state.scenes.latest_trusted_scene, state.today)
    return FieldObservations(
        state=state,
        plan=plan,
        image=None if confidence is ImageConfidence.NONE else state.imagery.latest,
        is_image_old=confidence is ImageConfidence.LOW,
        past_peaks=[SceneZones(scene, state.imagery.grid) for scene in past_peaks],
        water_inputs=water_inputs,
        soil=assess_soil(state, plan, water_inputs, state.today),
    )
