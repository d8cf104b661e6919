"""The reply of GET /fields/{fieldId}/irrigation."""

import datetime as dt
from typing import Literal
from uuid import UUID

from neerbhoomi.advice.plan_types import AdviceSource, QuestionKind, UniformReason
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.named_stages import NamedStage
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.api.schemas.cloud_guidance import CloudGuidanceResponse
from neerbhoomi.api.schemas.sensors import SensorMoistureJump
from neerbhoomi.api.schemas.water_log import IrrigationSetupResponse, Rounded
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.satellite.regions import FieldRegion
from neerbhoomi.sensors.models import ExclusionReason


class AdvisedWatering(CamelModel):
    """With limited power, dailyMinutes is the first of dayCount days' share of durationMinutes."""

    net_mm: Rounded
    net_litres: Rounded
    gross_litres: Rounded
    is_light: bool
    is_continued: bool
    duration_minutes: int | None
    daily_minutes: int | None
    day_count: int
    litres_per_plant: Rounded | None


class ExpectedRain(CamelModel):
    date: dt.date
    rain_mm: Rounded


class IrrigationDay(CamelModel):
    """One day's advice, if nothing is logged until then."""

    date: dt.date
    decision: Decision
    stage: GrowthStage | NamedStage
    et0_mm: Rounded
    kc: Rounded
    ks: Rounded
    etc_mm: Rounded
    effective_rain_mm: Rounded
    net_mm: float
    net_litres: Rounded
    water_left_pct: Rounded
    water_level_mm: Rounded | None
    is_due: bool
    watering: AdvisedWatering | None
    next_irrigation_date: dt.date | None
    next_rain: ExpectedRain | None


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


class IrrigationZone(CamelModel):
    """factor is mm as a multiple of the field's need, and applies to the later days too."""

    zone_id: int
    mm: Rounded
    factor: Rounded
    is_covered: bool


class IrrigationSensorReading(CamelModel):
    at: dt.datetime
    moisture_pct: float
    set_aside_reason: ExclusionReason | None


class IrrigationDelivery(CamelModel):
    """partialRunMinutes is one day's power, where a full watering can take longer than that."""

    efficiency: float
    flow_litres_per_hour: Rounded | None
    is_flow_estimated: bool
    net_mm_per_minute: float | None
    partial_run_minutes: int | None


class IrrigationAdvice(CamelModel):
    """Everything else that the Irrigation screen shows. days starts with today.

    The soil water series hold the share of available water in %, or a paddy's water level in mm.
    pastSoilWater ends yesterday. projectedSoilWater starts tomorrow and follows the advice.
    """

    days: list[IrrigationDay]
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
    advice: IrrigationAdvice | None
