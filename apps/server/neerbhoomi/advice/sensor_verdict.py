"""What a sensor's reading means in its own field, by the calibration that the balance learned."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from neerbhoomi.advice.plan import WET_SENSOR_PCT
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.agronomy.soils import MM_PER_M
from neerbhoomi.sensors.history import SensorHistory

# With fewer days of readings, the calibration only repeats what the balance says.
MIN_CALIBRATION_DAY_COUNT = 5
# Depletion moves by about 17 mm in 3 to 8 days, so an older reading says little.
MAX_READING_AGE_DAYS = 2
# Shares of the readily available water that are used up.
MAX_MOIST_SHARE = 0.4
MIN_DRY_SHARE = 0.8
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
    UNCALIBRATED = "uncalibrated"


@dataclass(frozen=True)
class SensorAssessment:
    date: date
    moisture_pct: float
    wetness: MoistureClass

    @property
    def has_enough_water(self) -> bool:
        return self.wetness in (MoistureClass.SATURATED, MoistureClass.WET, MoistureClass.MOIST)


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


def classify_wetness(sensor: SensorHistory, plan: Plan | None, day: date) -> MoistureClass:
    moisture_pct = sensor.moisture_pct_by_date[day]
    full_pct = get_full_moisture_pct(plan)
    if full_pct is not None and is_saturated(sensor, day, full_pct):
        return MoistureClass.SATURATED
    if moisture_pct > WET_SENSOR_PCT:
        return MoistureClass.WET
    if plan is None or full_pct is None:
        return MoistureClass.UNCALIBRATED
    balance = plan.history[-1]
    depletion_mm = (full_pct - moisture_pct) / 100 * MM_PER_M * balance.inputs.root_depth_m
    if depletion_mm <= MAX_MOIST_SHARE * balance.raw_mm:
        return MoistureClass.MOIST
    return (
        MoistureClass.DRY
        if depletion_mm >= MIN_DRY_SHARE * balance.raw_mm
        else MoistureClass.DRYING
    )


def assess_sensor(
    sensor: SensorHistory | None, plan: Plan | None, day: date
) -> SensorAssessment | None:
    """Return the verdict of the accepted reading of day or shortly before it, if there is one."""
    if sensor is None:
        return None
    for age in range(MAX_READING_AGE_DAYS + 1):
        reading_date = day - timedelta(days=age)
        if (moisture_pct := sensor.moisture_pct_by_date.get(reading_date)) is not None:
            wetness = classify_wetness(sensor, plan, reading_date)
            return SensorAssessment(reading_date, moisture_pct, wetness)
    return None
