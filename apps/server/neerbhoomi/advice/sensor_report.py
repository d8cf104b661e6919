"""A sensor's readings beside the rain and waterings that should explain them."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta

from neerbhoomi.advice.assessment import load_assessment
from neerbhoomi.advice.field_state import FieldState, compute_first_date
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.soil_moisture import (
    MoistureClass,
    assess_sensor,
    get_full_moisture_pct,
)
from neerbhoomi.advice.water_inputs import WaterInput, list_water_inputs
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.sensors.history import MoistureJump, SensorHistory
from neerbhoomi.sensors.models import ExclusionReason, SensorDay, SensorReading
from neerbhoomi.sensors.readings import list_hourly_readings, list_measured_days

RECENT_PERIOD = timedelta(days=7)
MIN_CHART_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class ExclusionCount:
    reason: ExclusionReason
    reading_count: int


@dataclass(frozen=True)
class SensorReport:
    wetness: MoistureClass | None
    full_moisture_pct: float | None
    readings: list[SensorReading]
    days: list[SensorDay]
    water_inputs: list[WaterInput]
    exclusions: list[ExclusionCount]
    unexplained_jump: MoistureJump | None


def count_recent_exclusions(sensor: SensorHistory, today: date) -> list[ExclusionCount]:
    counts: Counter[ExclusionReason] = Counter()
    for item in sensor.exclusions:
        if item.local_date > today - RECENT_PERIOD:
            counts[item.reason] += item.reading_count
    return [ExclusionCount(*item) for item in counts.most_common()]


def find_sensor_jump(state: FieldState) -> MoistureJump | None:
    """Return the recent rise in moisture that can be an unlogged watering."""
    if state.sensor is None or state.field.irrigation_type is IrrigationType.RAINFED:
        return None
    wet_dates = {item.date for item in list_water_inputs(state)}
    return state.sensor.find_unexplained_jump(state.today, wet_dates)


def build_sensor_report(
    state: FieldState, plan: Plan | None, sensor: SensorHistory
) -> SensorReport:
    moisture_class = load_assessment(state, plan).moisture_class or MoistureClass.UNCALIBRATED
    first_date = min(compute_first_date(state.field), state.today - MIN_CHART_PERIOD)
    return SensorReport(
        wetness=moisture_class if assess_sensor(state, plan, state.today) else None,
        full_moisture_pct=get_full_moisture_pct(plan),
        readings=list_hourly_readings(state.field, state.now - RECENT_PERIOD),
        days=list_measured_days(state.field, first_date),
        water_inputs=[item for item in list_water_inputs(state) if item.date >= first_date],
        exclusions=count_recent_exclusions(sensor, state.today),
        unexplained_jump=find_sensor_jump(state),
    )
