"""The reply of GET /fields/{fieldId}/irrigation."""

import datetime as dt
from collections.abc import Sequence
from typing import Literal, Self
from uuid import UUID, uuid5

from pydantic import Field

from neerbhoomi.advice.balance_inputs import build_scheduler
from neerbhoomi.advice.cloud_guidance import CloudSituation, classify_situation
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.need_terms import NeedCause, list_need_terms
from neerbhoomi.advice.plan import list_followed_days, list_limited_waterings
from neerbhoomi.advice.plan_evidence import list_source_effects
from neerbhoomi.advice.plan_types import AdviceSource, Plan, QuestionKind, UniformReason
from neerbhoomi.advice.sensor_report import find_sensor_jump
from neerbhoomi.advice.zone_depths import find_dry_region
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.irrigation_system import AmountUnit, IrrigationSystem
from neerbhoomi.agronomy.named_stages import NamedStage
from neerbhoomi.agronomy.orchards import is_young_orchard
from neerbhoomi.agronomy.scheduling import find_partial_run_minutes
from neerbhoomi.agronomy.water_balance import BalanceDay
from neerbhoomi.api.schemas.cloud_guidance import CloudGuidanceResponse
from neerbhoomi.api.schemas.irrigation_day import IrrigationDay
from neerbhoomi.api.schemas.sensors import SensorMoistureJump
from neerbhoomi.api.schemas.water_log import IrrigationSetupResponse, Rounded
from neerbhoomi.api.schemas.water_options import WaterOptionsResponse
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language
from neerbhoomi.satellite.regions import FieldRegion
from neerbhoomi.sensors.models import ExclusionReason

CHART_DAY_COUNT = 14
# The zone map already says that the first image is pending.
STATUSES_WITHOUT_GUIDANCE = frozenset({CloudSituation.CLEAR, CloudSituation.PENDING})


def list_soil_water(days: Sequence[BalanceDay]) -> list[int]:
    return [
        round(day.water_left_pct if day.standing_water_mm is None else day.standing_water_mm)
        for day in days
    ]


class LimitedWatering(CamelModel):
    date: dt.date
    stage: GrowthStage | NamedStage


class IrrigationForecastDay(CamelModel):
    date: dt.date
    rain_mm: float | None
    weather_code: int | None


class IrrigationQuestion(CamelModel):
    kind: QuestionKind
    date: dt.date
    rain_mm: Rounded | None


class IrrigationEffect(CamelModel):
    """changeMm is today's need minus the need of a balance without the source."""

    source: AdviceSource
    date: dt.date
    change_mm: Rounded


class IrrigationNeedTerm(CamelModel):
    """The terms add up to today's rounded need. They cover the time since the last watering."""

    cause: NeedCause
    date: dt.date
    mm: int


class IrrigationZone(CamelModel):
    """factor is mm as a multiple of the field's need, and applies to the later days too."""

    zone_id: int
    mm: Rounded
    factor: Rounded
    is_covered: bool


class IrrigationSensorReading(CamelModel):
    at: dt.datetime
    moisture_pct: float
    exclusion_reason: ExclusionReason | None = Field(serialization_alias="setAsideReason")


class IrrigationDelivery(CamelModel):
    """partialRunMinutes is one day's power, where a full watering can take longer than that."""

    efficiency: float
    flow_litres_per_hour: Rounded | None
    is_flow_estimated: bool
    net_mm_per_minute: float | None
    partial_run_minutes: int | None
    amount_unit: AmountUnit
    net_mm_per_unit: float

    @classmethod
    def from_system(cls, system: IrrigationSystem) -> Self:
        return cls(
            efficiency=system.efficiency,
            flow_litres_per_hour=system.flow_litres_per_hour,
            is_flow_estimated=system.is_flow_estimated,
            net_mm_per_minute=system.net_mm_per_minute,
            partial_run_minutes=find_partial_run_minutes(system),
            amount_unit=system.amount_unit,
            net_mm_per_unit=system.net_mm_per_unit,
        )


class IrrigationAdvice(CamelModel):
    """Everything else that the Irrigation screen shows.

    days starts with today, and holds if nothing is logged. followedDays starts tomorrow, and holds
    if each watering is logged as advised; it is empty unless one is advised today.

    The soil water series hold the available water in %, or a paddy's water level in mm.
    pastSoilWater ends yesterday. projectedSoilWater starts tomorrow and follows the advice.
    """

    days: list[IrrigationDay]
    followed_days: list[IrrigationDay]
    limited_waterings: list[LimitedWatering]
    forecast: list[IrrigationForecastDay]
    following_irrigation_date: dt.date | None
    last_watering_date: dt.date | None
    harvest_date: dt.date | None
    # Depths and litres are for a basin around each plant, not for the ground between them.
    is_young_orchard: bool
    is_estimate: bool
    missing_weather_day_count: int
    needs_hand_check: bool
    question: IrrigationQuestion | None
    effects: list[IrrigationEffect]
    need_terms: list[IrrigationNeedTerm]
    uniform_reason: UniformReason | None
    dry_region: FieldRegion | None
    past_soil_water: list[int]
    projected_soil_water: list[int]
    stress_threshold_pct: int
    percolation_mm: float | None
    weather_fetched_at: dt.datetime | None
    is_weather_stale: bool
    sensor_reading: IrrigationSensorReading | None
    cloud_guidance: CloudGuidanceResponse | None
    sensor_jump: SensorMoistureJump | None

    @classmethod
    def from_plan(cls, state: FieldState, plan: Plan, language: Language) -> Self:
        calendar, rules = state.calendar, build_scheduler(state).rules
        days, followed_days = (plan.today, *plan.coming_days), list_followed_days(state, plan)
        forecast = (day for day in state.weather.days.values() if day.date >= state.today)
        has_guidance = classify_situation(state) not in STATUSES_WITHOUT_GUIDANCE
        return cls(
            days=[IrrigationDay.from_advice(state, plan, day, language) for day in days],
            followed_days=[
                IrrigationDay.from_advice(state, plan, day, language) for day in followed_days
            ],
            limited_waterings=list(
                map(LimitedWatering.model_validate, list_limited_waterings(state, plan))
            ),
            forecast=list(map(IrrigationForecastDay.model_validate, forecast)),
            following_irrigation_date=plan.following_irrigation_date,
            last_watering_date=plan.last_watering_date,
            harvest_date=calendar.harvest_date,
            is_young_orchard=state.system.watered_fraction < 1
            and is_young_orchard(calendar.crop, state.today - calendar.sowing_date),
            is_estimate=plan.is_estimate,
            missing_weather_day_count=plan.missing_weather_day_count,
            needs_hand_check=plan.needs_hand_check,
            question=IrrigationQuestion.from_optional(plan.question),
            effects=list(map(IrrigationEffect.model_validate, list_source_effects(state, plan))),
            need_terms=list(map(IrrigationNeedTerm.model_validate, list_need_terms(state, plan))),
            uniform_reason=plan.uniform_reason,
            dry_region=find_dry_region(state),
            past_soil_water=list_soil_water(plan.history[-CHART_DAY_COUNT:-1]),
            projected_soil_water=list_soil_water(plan.projection[1:]),
            stress_threshold_pct=round(
                100 * (1 - rules.compute_allowed_fraction(plan.history[-1]))
            ),
            percolation_mm=rules.root_zone.soil.percolation_mm if state.system.is_ponded else None,
            weather_fetched_at=state.weather.fetched_at,
            is_weather_stale=state.weather.is_stale,
            sensor_reading=IrrigationSensorReading.from_optional(
                state.sensor and state.sensor.latest_reading
            ),
            cloud_guidance=CloudGuidanceResponse.from_state(state, language)
            if has_guidance
            else None,
            sensor_jump=SensorMoistureJump.from_optional(find_sensor_jump(state)),
        )


class IrrigationPlanResponse(CamelModel):
    """While status is pending, the weather has not arrived and every figure is null."""

    id: UUID
    season_id: UUID
    date: dt.date
    status: Literal["pending", "ready"]
    et0: Rounded | None
    kc: Rounded | None
    etc: Rounded | None
    eff_rain: Rounded | None
    net_mm: float | None
    net_litres: Rounded | None
    depletion_mm: Rounded | None
    next_irrigation_date: dt.date | None
    zones: list[IrrigationZone]
    delivery: IrrigationDelivery
    setup: IrrigationSetupResponse
    options: WaterOptionsResponse
    advice: IrrigationAdvice | None

    @classmethod
    def from_plan(cls, state: FieldState, plan: Plan | None, language: Language) -> Self:
        return cls(
            id=uuid5(state.season.id, state.today.isoformat()),
            season_id=state.season.id,
            date=state.today,
            status="ready" if plan else "pending",
            et0=plan.today.et0_mm if plan else None,
            kc=plan.today.kc if plan else None,
            etc=plan.today.etc_mm if plan else None,
            eff_rain=plan.today.effective_rain_mm if plan else None,
            net_mm=plan.today.net_mm if plan else None,
            net_litres=plan.today.net_litres if plan else None,
            depletion_mm=plan.today.depletion_mm if plan else None,
            next_irrigation_date=plan.today.next_irrigation_date if plan else None,
            zones=list(map(IrrigationZone.model_validate, plan.zones if plan else ())),
            delivery=IrrigationDelivery.from_system(state.system),
            setup=IrrigationSetupResponse.from_log(state.log),
            options=WaterOptionsResponse.from_plan(state, plan),
            advice=IrrigationAdvice.from_plan(state, plan, language) if plan else None,
        )
