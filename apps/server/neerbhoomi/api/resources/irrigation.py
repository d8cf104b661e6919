from collections.abc import Sequence
from uuid import uuid5

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.balance_inputs import build_root_zone
from neerbhoomi.advice.cloud_guidance import CloudSituation, classify_situation
from neerbhoomi.advice.field_state import FieldState, load_field_state
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_evidence import list_source_effects
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.sensor_report import find_sensor_jump
from neerbhoomi.advice.zone_depths import find_dry_region
from neerbhoomi.agronomy.scheduling import find_partial_run_minutes
from neerbhoomi.agronomy.soils import SOILS
from neerbhoomi.agronomy.water_balance import BalanceDay
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.cloud_guidance import CloudGuidanceResponse
from neerbhoomi.api.schemas.irrigation import (
    IrrigationAdvice,
    IrrigationDelivery,
    IrrigationPlanResponse,
)
from neerbhoomi.fields.models import Field
from neerbhoomi.localization import Language
from neerbhoomi.tasks.weather import request_viewed_weather

CHART_DAY_COUNT = 14
# The zone map already says that the first image is pending.
STATUSES_WITHOUT_GUIDANCE = frozenset({CloudSituation.CLEAR, CloudSituation.PENDING})

router = Router("irrigation")


def list_soil_water(days: Sequence[BalanceDay]) -> list[int]:
    return [
        round(day.water_left_pct if day.standing_water_mm is None else day.standing_water_mm)
        for day in days
    ]


def build_advice(state: FieldState, plan: Plan, language: Language) -> IrrigationAdvice:
    cloud_guidance = None
    if classify_situation(state) not in STATUSES_WITHOUT_GUIDANCE:
        cloud_guidance = CloudGuidanceResponse.from_state(state, language)
    is_ponded = plan.today.water_level_mm is not None
    return IrrigationAdvice.model_validate(
        {
            "days": [plan.today, *plan.coming_days],
            "forecast": [day for day in state.weather.days.values() if day.date >= state.today],
            "following_irrigation_date": plan.following_irrigation_date,
            "last_watering_date": plan.last_watering_date,
            "harvest_date": state.calendar.harvest_date,
            "is_young_orchard": state.system.watered_share < 1,
            "is_estimate": plan.is_estimate,
            "missing_weather_day_count": plan.missing_weather_day_count,
            "needs_hand_check": plan.needs_hand_check,
            "question": plan.question,
            "effects": list_source_effects(state, plan),
            "uniform_reason": plan.uniform_reason,
            "dry_region": find_dry_region(state),
            "past_soil_water": list_soil_water(plan.history[-CHART_DAY_COUNT:-1]),
            "projected_soil_water": list_soil_water(plan.projection[1:]),
            "stress_threshold_pct": round(100 * (1 - state.calendar.crop.depletion_fraction)),
            "percolation_mm": SOILS[state.field.soil_type].percolation_mm if is_ponded else None,
            "weather_fetched_at": state.weather.fetched_at,
            "is_weather_stale": state.weather.is_stale,
            "sensor_reading": state.sensor and state.sensor.latest_reading,
            "cloud_guidance": cloud_guidance,
            "sensor_jump": find_sensor_jump(state),
        }
    )


def build_delivery_response(state: FieldState) -> IrrigationDelivery:
    delivery = state.system
    return IrrigationDelivery(
        efficiency=delivery.efficiency,
        flow_litres_per_hour=delivery.flow_litres_per_hour,
        is_flow_estimated=delivery.is_flow_estimated,
        net_mm_per_minute=delivery.net_mm_per_minute,
        partial_run_minutes=find_partial_run_minutes(delivery, build_root_zone(state)),
    )


@router.route("GET", "/fields/{fieldId}/irrigation")
def get_irrigation_plan(user: User, field: Field) -> IrrigationPlanResponse:
    state = load_field_state(field)
    request_viewed_weather(field, state.weather)
    plan = compute_plan(state)
    today = plan and plan.today
    return IrrigationPlanResponse.model_validate(
        {
            "id": uuid5(state.season.id, state.today.isoformat()),
            "season_id": state.season.id,
            "date": state.today,
            "status": "ready" if plan else "pending",
            "et0": today and today.et0_mm,
            "kc": today and today.kc,
            "etc": today and today.etc_mm,
            "eff_rain": today and today.effective_rain_mm,
            "net_mm": today and today.net_mm,
            "net_litres": today and today.net_litres,
            "depletion_mm": today and today.depletion_mm,
            "next_irrigation_date": today and today.next_irrigation_date,
            "zones": plan.zones if plan else [],
            "delivery": build_delivery_response(state),
            "setup": state.log.setup or {},
            "advice": plan and build_advice(state, plan, user.language),
        }
    )
