"""Soil wetness in words: of the estimate that the plan uses, and of the sensor alone."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import Plan, QuestionKind
from neerbhoomi.advice.water_inputs import list_water_inputs
from neerbhoomi.agronomy.daily_inputs import WET_DAY_MM
from neerbhoomi.agronomy.soils import MM_PER_M, SOILS
from neerbhoomi.agronomy.water_balance import BalanceDay
from neerbhoomi.sensors.history import WET_SENSOR_PCT, SensorHistory

# With fewer days of readings, the calibration only repeats what the balance says.
MIN_CALIBRATION_DAY_COUNT = 5
# Depletion moves by about 17 mm in 3 to 8 days, so an older reading or check says little.
MAX_READING_AGE_DAYS = 2
# Fractions of the readily available water that are used up. The lightest soil of a field runs
# short before the field's average does.
MAX_MOIST_FRACTION = 0.5
MIN_DRY_FRACTION = 0.7
# Soil that drains falls back to field capacity within two days.
SATURATED_DAY_COUNT = 3
MIN_SATURATED_EXCESS_PCT = 5
MAX_SATURATED_RANGE_PCT = 2


class MoistureClass(StrEnum):
    SATURATED = "saturated"
    WET = "wet"
    MOIST = "moist"
    DRYING = "drying"
    DRY = "dry"
    # The sensor says dry and the estimate moist, or the reverse.
    DISPUTED = "disputed"
    UNCALIBRATED = "uncalibrated"

    @property
    def has_enough_water(self) -> bool:
        return self in (MoistureClass.SATURATED, MoistureClass.WET, MoistureClass.MOIST)


@dataclass(frozen=True)
class SensorAssessment:
    date: date
    moisture_pct: float
    moisture_class: MoistureClass


def compute_used_fraction(day: BalanceDay) -> float:
    depletion_mm = day.depletion_mm if day.water_level_mm is None else -day.water_level_mm
    return depletion_mm / day.raw_mm


def is_start_unknown(plan: Plan) -> bool:
    """A balance that had to assume a full soil is a lower bound, which cannot show moisture."""
    return plan.question is not None and plan.question.kind is QuestionKind.LAST_WATERING


def get_full_moisture_pct(plan: Plan | None) -> float | None:
    """Return the sensor's reading at field capacity, once it has been learned."""
    calibration = plan.history[-1].calibration if plan else None
    if calibration is None or calibration.reading_count < MIN_CALIBRATION_DAY_COUNT:
        return None
    return 100 * calibration.full_water_content


def is_saturated(sensor: SensorHistory, day: date, full_pct: float) -> bool:
    moistures_pct = [
        sensor.moisture_pct_by_date.get(day - timedelta(days=age), 0)
        for age in range(SATURATED_DAY_COUNT)
    ]
    is_steady = max(moistures_pct) - min(moistures_pct) <= MAX_SATURATED_RANGE_PCT
    return is_steady and min(moistures_pct) >= full_pct + MIN_SATURATED_EXCESS_PCT


def classify_reading(
    state: FieldState, sensor: SensorHistory, plan: Plan | None, day: date
) -> MoistureClass:
    moisture_pct = sensor.moisture_pct_by_date[day]
    full_pct = get_full_moisture_pct(plan)
    if full_pct is not None and is_saturated(sensor, day, full_pct):
        return MoistureClass.SATURATED
    if moisture_pct > WET_SENSOR_PCT:
        return MoistureClass.WET
    if moisture_pct < 100 * SOILS[state.field.soil_type].wilting_point:
        return MoistureClass.DRY
    if plan is None or full_pct is None:
        return MoistureClass.UNCALIBRATED
    balance = plan.history[-1]
    depletion_mm = (full_pct - moisture_pct) / 100 * MM_PER_M * balance.inputs.root_depth_m
    if depletion_mm <= MAX_MOIST_FRACTION * balance.raw_mm:
        return MoistureClass.MOIST
    is_dry = depletion_mm >= MIN_DRY_FRACTION * balance.raw_mm
    return MoistureClass.DRY if is_dry else MoistureClass.DRYING


def has_water_since(state: FieldState, first_date: date, last_date: date) -> bool:
    return any(
        first_date <= item.date <= last_date and item.rain_mm + item.irrigation_mm > WET_DAY_MM
        for item in list_water_inputs(state)
    )


def list_recent_dates(day: date) -> list[date]:
    return [day - timedelta(days=age) for age in range(MAX_READING_AGE_DAYS + 1)]


def assess_sensor(state: FieldState, plan: Plan | None, day: date) -> SensorAssessment | None:
    """Assess the accepted reading of day or shortly before, unless water has made it obsolete."""
    if (sensor := state.sensor) is None:
        return None
    dates = (item for item in list_recent_dates(day) if item in sensor.moisture_pct_by_date)
    if (reading_date := next(dates, None)) is None:
        return None
    moisture_class = classify_reading(state, sensor, plan, reading_date)
    is_low = moisture_class in (MoistureClass.DRYING, MoistureClass.DRY)
    if is_low and has_water_since(state, reading_date, day):
        return None
    return SensorAssessment(reading_date, sensor.moisture_pct_by_date[reading_date], moisture_class)


def classify_estimate(plan: Plan | None) -> MoistureClass | None:
    """Return the class of today's depletion, or None if it is unknown."""
    if plan is None:
        return None
    used_fraction = compute_used_fraction(plan.history[-1])
    if plan.today.is_due:
        # Drip and a seedling fall due long before the root zone is dry.
        return MoistureClass.DRY if used_fraction >= MIN_DRY_FRACTION else MoistureClass.DRYING
    if used_fraction > MAX_MOIST_FRACTION or plan.today.watering:
        return MoistureClass.DRYING
    return None if is_start_unknown(plan) else MoistureClass.MOIST


def classify_soil_moisture(state: FieldState, plan: Plan | None) -> MoistureClass | None:
    """Return the one word for today's soil that every screen shows."""
    estimate, sensor = classify_estimate(plan), assess_sensor(state, plan, state.today)
    if sensor is None:
        return estimate
    if state.is_sensor_wet_on(state.today):
        return sensor.moisture_class
    classes = (sensor.moisture_class, estimate or MoistureClass.MOIST)
    is_disputed = MoistureClass.DRY in classes and any(item.has_enough_water for item in classes)
    if is_disputed:
        return MoistureClass.DISPUTED
    # The balance drains any excess at once, so only the sensor can see soil that does not drain.
    is_watering_day = plan is not None and plan.today.watering is not None
    is_waterlogged = sensor.moisture_class is MoistureClass.SATURATED and not is_watering_day
    return MoistureClass.SATURATED if is_waterlogged else estimate
