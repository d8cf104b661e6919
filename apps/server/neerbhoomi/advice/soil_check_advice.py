"""Whether a hand test is worth the farmer's walk, and what each answer would change."""

from dataclasses import dataclass, replace
from datetime import date
from enum import StrEnum

from neerbhoomi.advice.farm_state import reschedule_state
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_types import WATERING_QUESTION_KINDS, Plan
from neerbhoomi.advice.soil_moisture import (
    MAX_READING_AGE_DAYS,
    MoistureClass,
    assess_sensor,
    classify_soil_moisture,
)
from neerbhoomi.advice.soil_observations import find_last_check_date
from neerbhoomi.agronomy.canopy import FULL_WEIGHT_DAYS
from neerbhoomi.agronomy.scheduling import OUT_OF_SEASON_DECISIONS, RAINFED_DECISIONS, Decision
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.satellite.models import SceneStatus

CLOUD_CHECK_INTERVAL_DAYS = 7


class SoilCheckReason(StrEnum):
    SENSOR_DISAGREES = "sensor_disagrees"
    UNKNOWN_WATERING = "unknown_watering"
    LONG_CLOUD = "long_cloud"


@dataclass(frozen=True)
class SoilCheckEffect:
    feel: SoilFeel
    next_irrigation_date: date | None


def is_correctable(plan: Plan) -> bool:
    """Standing water, and not the feel of the soil, decides a ponded paddy's watering."""
    is_irrigated = plan.today.decision not in OUT_OF_SEASON_DECISIONS | RAINFED_DECISIONS
    return is_irrigated and plan.today.water_level_mm is None


def compute_check_effect(state: FieldState, feel: SoilFeel) -> SoilCheckEffect:
    checks = replace(state.checks, feel_by_date={**state.checks.feel_by_date, state.today: feel})
    plan = compute_plan(reschedule_state(replace(state, checks=checks)))
    return SoilCheckEffect(feel, plan.today.next_irrigation_date if plan else None)


def list_check_effects(state: FieldState, plan: Plan | None) -> list[SoilCheckEffect]:
    if plan is None or not is_correctable(plan):
        return []
    return [compute_check_effect(state, feel) for feel in SoilFeel]


def find_uncertainty(state: FieldState, plan: Plan) -> SoilCheckReason | None:
    check_date = find_last_check_date(state)
    if check_date and (state.today - check_date).days <= MAX_READING_AGE_DAYS:
        return None
    cancels_watering = plan.today.decision is Decision.SENSOR_WET and plan.today.is_due
    if cancels_watering or classify_soil_moisture(state, plan) is MoistureClass.DISPUTED:
        return SoilCheckReason.SENSOR_DISAGREES
    if plan.question and plan.question.kind in WATERING_QUESTION_KINDS:
        return SoilCheckReason.UNKNOWN_WATERING
    scene = state.scenes.latest_trusted_scene
    image_date = scene.date if scene else state.season.sowing_date
    observed_date = max(plan.last_wetting_date, check_date or date.min)
    is_unobserved = (
        state.scenes.status is SceneStatus.CLOUDY
        and (state.today - image_date).days > FULL_WEIGHT_DAYS
        and (state.today - observed_date).days >= CLOUD_CHECK_INTERVAL_DAYS
        and assess_sensor(state, plan, state.today) is None
    )
    return SoilCheckReason.LONG_CLOUD if is_unobserved else None


def find_soil_check_reason(state: FieldState, plan: Plan | None) -> SoilCheckReason | None:
    """Return why to ask for a check, if the plan is uncertain and the answer would change it."""
    if plan is None or not is_correctable(plan) or not (reason := find_uncertainty(state, plan)):
        return None
    dry, wet = (compute_check_effect(state, feel) for feel in (SoilFeel.DRY, SoilFeel.WET))
    return None if dry.next_irrigation_date == wet.next_irrigation_date else reason
