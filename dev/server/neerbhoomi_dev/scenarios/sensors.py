"""The states of the Sensor screen."""

from collections.abc import Mapping
from datetime import timedelta
from functools import partial

from neerbhoomi.accounts.models import User
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.sensors.readings import store_readings
from neerbhoomi.sensors.screening import Reading
from neerbhoomi_dev.scenarios.insights import create_observed_field
from neerbhoomi_dev.sensor_builders import seed_sensor

# Moisture by days ago, with a watering 25 and 5 days ago and rain 14 and 2 days ago.
MONTH_OF_READINGS = {
    29: 21, 26: 19.5, 25: 31, 22: 28, 15: 23.5, 14: 25.5, 6: 20.5, 5: 31, 4: 29, 3: 28, 2: 29.5
}  # fmt: skip


def create_sensor_field(
    user: User, last_readings: Mapping[int, float], battery_pct: int = 86
) -> Field:
    field = create_observed_field(
        user, watered_days_ago=[25, 5], rain_mm_by_offset={-14: 16, -2: 12}
    )
    seed_sensor(field, {**MONTH_OF_READINGS, **last_readings}, battery_pct=battery_pct)
    return field


def create_pulled_out_sensor(user: User) -> None:
    now = get_current_time()
    readings = [Reading(now - timedelta(hours=age), 0, 24 - age) for age in range(6)]
    store_readings(create_sensor_field(user, {}), readings)


SCENARIOS = {
    "sensor_none": partial(create_observed_field, watered_days_ago=[19]),
    "sensor_paired": partial(create_sensor_field, last_readings={0: 28}),
    "sensor_unsynced": partial(create_sensor_field, last_readings={}),
    "sensor_low_battery": partial(create_sensor_field, last_readings={0: 28}, battery_pct=9),
    "sensor_out_of_soil": create_pulled_out_sensor,
    "sensor_wet_yesterday": partial(create_observed_field, watered_days_ago=[19], readings={1: 40}),
    "sensor_unlogged_watering": partial(
        create_observed_field, watered_days_ago=[19], readings={19: 30, 4: 21, 3: 31, 0: 28}
    ),
}
