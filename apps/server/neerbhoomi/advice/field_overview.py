"""What a field's card in the list shows."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from neerbhoomi.advice.cloud_guidance import CloudSituation, classify_situation, forecast_next_pass
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.satellite.canopy import CanopyPhase, get_canopy_phase
from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import IndexName, ZoneClass
from neerbhoomi.satellite.models import SceneStatus


class CropCondition(StrEnum):
    HEALTHY = "healthy"
    WATCH = "watch"
    STRESSED = "stressed"
    SMALL = "small"
    RIPENING = "ripening"
    # A sudden drop that can be haze, until the next image confirms it.
    UNCONFIRMED = "unconfirmed"


@dataclass(frozen=True)
class ImageOverview:
    date: date
    ndvi_mean: float
    # Indexed by zone_id. A covered zone is None.
    zone_levels: list[int | None]
    canopy_phase: CanopyPhase
    condition: CropCondition
    # The number of zones that cause a WATCH or STRESSED condition.
    affected_zone_count: int


@dataclass(frozen=True)
class FieldOverview:
    scene_status: SceneStatus
    cloud_situation: CloudSituation
    next_pass_date: date | None
    image: ImageOverview | None
    next_irrigation_date: date | None
    # A rainfed crop lacks water, which an image can take weeks to show.
    needs_rain: bool
    harvest_date: date | None


def assess_condition(scene: ClearScene, phase: CanopyPhase) -> tuple[CropCondition, int]:
    """Return the condition of the worst zones, and their number."""
    if phase is not CanopyPhase.GROWN:
        return CropCondition(phase.value), 0
    if not scene.is_trusted:
        return CropCondition.UNCONFIRMED, 0
    zone_classes = scene.classify_zones()
    for zone_class in (ZoneClass.STRESSED, ZoneClass.WATCH):
        if zone_count := zone_classes.count(zone_class):
            return CropCondition(zone_class.value), zone_count
    return CropCondition.HEALTHY, 0


def build_image_overview(state: FieldState) -> ImageOverview | None:
    scene = state.scenes.latest_scene
    if scene is None:
        return None
    phase = get_canopy_phase(state.calendar, scene.date)
    condition, affected_zone_count = assess_condition(scene, phase)
    return ImageOverview(
        date=scene.date,
        ndvi_mean=scene.means[IndexName.NDVI],
        zone_levels=scene.list_zone_levels(),
        canopy_phase=phase,
        condition=condition,
        affected_zone_count=affected_zone_count,
    )


def find_next_irrigation_date(plan: Plan | None) -> date | None:
    if plan is None or plan.today.decision in (Decision.RAINFED, Decision.LAST_WATERING_UNKNOWN):
        return None
    return plan.today.next_irrigation_date


def build_field_overview(state: FieldState) -> FieldOverview:
    next_pass, plan = forecast_next_pass(state), compute_plan(state)
    return FieldOverview(
        scene_status=state.scenes.status,
        cloud_situation=classify_situation(state),
        next_pass_date=next_pass.date if next_pass else None,
        image=build_image_overview(state),
        next_irrigation_date=find_next_irrigation_date(plan),
        needs_rain=bool(plan and plan.today.decision is Decision.RAINFED and plan.today.is_due),
        harvest_date=state.calendar.harvest_date,
    )
