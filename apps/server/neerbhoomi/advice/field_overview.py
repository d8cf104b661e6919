"""What a field's card in the list shows."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from neerbhoomi.advice.assessment import Assessment, load_assessment
from neerbhoomi.advice.cloud_guidance import (
    CloudSituation,
    ConfidencePeriod,
    classify_situation,
    forecast_next_pass,
    list_confidence_periods,
)
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.imagery.conditions import CropCondition, list_zone_conditions
from neerbhoomi.advice.imagery.scenes import AssessedScene
from neerbhoomi.advice.insights.findings import Diagnosis, Finding
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.field_checks.models import InspectionOutcome
from neerbhoomi.fields.models import Zone
from neerbhoomi.satellite.canopy import CanopyPhase
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.models import SceneStatus
from neerbhoomi.satellite.regions import FieldRegion

# The versions of 100 fields must fit in a query string.
ZONES_VERSION_BYTE_COUNT = 5


@dataclass(frozen=True)
class ImageOverview:
    date: date
    ndvi_mean: float
    # Both are indexed by zone_id. A covered zone is None.
    zone_levels: list[int | None]
    zone_conditions: list[CropCondition | None]
    canopy_phase: CanopyPhase
    confidence_periods: list[ConfidencePeriod]
    condition: CropCondition
    # The number of zones that have a WATCH or STRESSED condition of the field.
    affected_zone_count: int


@dataclass(frozen=True)
class FindingOverview:
    id: UUID
    diagnosis: Diagnosis
    condition: CropCondition
    is_current: bool
    region: FieldRegion
    zone_ids: tuple[int, ...]
    index_name: IndexName | None
    outcome: InspectionOutcome | None


@dataclass(frozen=True)
class FieldOverview:
    # Of the zones that image and findings refer to.
    zones_version: str
    scene_status: SceneStatus
    cloud_situation: CloudSituation
    next_pass_date: date | None
    image: ImageOverview | None
    # The problems, worst first.
    findings: list[FindingOverview]
    next_irrigation_date: date | None
    # A rainfed crop lacks water, which an image can take weeks to show.
    needs_rain: bool
    harvest_date: date | None


def compute_zones_version(zones: Sequence[Zone]) -> str:
    outline = repr([(zone["lat"], zone["lon"], zone["area_ha"]) for zone in zones])
    return hashlib.blake2s(outline.encode(), digest_size=ZONES_VERSION_BYTE_COUNT).hexdigest()


def build_finding_overview(finding: Finding) -> FindingOverview:
    return FindingOverview(
        id=finding.id,
        diagnosis=finding.diagnosis,
        condition=finding.condition,
        is_current=finding.is_current,
        region=finding.region,
        zone_ids=finding.zone_ids,
        index_name=finding.index_name,
        outcome=finding.outcome,
    )


def build_image_overview(image: AssessedScene, assessment: Assessment) -> ImageOverview:
    zones = list_zone_conditions(image)
    conditions = [zone.condition if zone else None for zone in zones]
    is_affected = assessment.findings[0].is_problem
    return ImageOverview(
        date=image.scene.date,
        ndvi_mean=image.scene.means[IndexName.NDVI],
        zone_levels=[zone.level if zone else None for zone in zones],
        zone_conditions=conditions,
        condition=assessment.condition,
        affected_zone_count=conditions.count(assessment.condition) if is_affected else 0,
        canopy_phase=image.phase,
        confidence_periods=list_confidence_periods(image.scene),
    )


def find_next_irrigation_date(plan: Plan | None) -> date | None:
    if plan is None or plan.today.decision is Decision.LAST_WATERING_UNKNOWN:
        return None
    return plan.today.next_irrigation_date


def build_field_overview(state: FieldState, plan: Plan | None) -> FieldOverview:
    next_pass, assessment = forecast_next_pass(state), load_assessment(state, plan)
    return FieldOverview(
        zones_version=compute_zones_version(state.season.zones),
        scene_status=state.scenes.status,
        cloud_situation=classify_situation(state),
        next_pass_date=next_pass.date if next_pass else None,
        image=build_image_overview(assessment.image, assessment) if assessment.image else None,
        findings=list(map(build_finding_overview, assessment.problems)),
        next_irrigation_date=find_next_irrigation_date(plan),
        needs_rain=bool(plan and plan.today.decision is Decision.DRY_SPELL),
        harvest_date=state.calendar.harvest_date,
    )
