"""Committed sensors with hourly readings for tests, scenarios and sample farms."""

import math
from collections.abc import Mapping
from datetime import datetime, time, timedelta

import numpy as np

from neerbhoomi.fields.models import Field, Zone
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite.regions import COMPASS_REGIONS, FieldRegion
from neerbhoomi.sensors.pairing import pair_sensor, set_sensor_position
from neerbhoomi.sensors.readings import store_readings
from neerbhoomi.sensors.screening import Reading

# The Flower Care of the app's Bluetooth stand-in.
STAND_IN_DEVICE_ID = "C4:7C:8D:6A:3E:7A"


def find_outermost_zone(field: Field, region: FieldRegion) -> Zone:
    bearing = math.radians(45 * COMPASS_REGIONS.index(region))
    return max(
        field.current_season.zones,
        key=lambda zone: zone["lon"] * math.sin(bearing) + zone["lat"] * math.cos(bearing),
    )


def build_readings(now: datetime, moisture_pct_by_days_ago: Mapping[int, float]) -> list[Reading]:
    knots: list[tuple[float, float]] = []
    for days_ago, moisture_pct in sorted(moisture_pct_by_days_ago.items(), reverse=True):
        day_start = datetime.combine(now - timedelta(days=days_ago), time.min, now.tzinfo)
        day_length = timedelta(hours=23) if days_ago else now - day_start
        if knots and moisture_pct > knots[-1][1]:
            knots.append(((day_start + 0.4 * day_length).timestamp(), knots[-1][1]))
            knots.append(((day_start + 0.5 * day_length).timestamp(), moisture_pct + 1))
        knots.append(((day_start + day_length).timestamp(), moisture_pct))

    timestamps, moistures_pct = zip(*knots, strict=True)
    readings = []
    for timestamp in np.arange(timestamps[-1], timestamps[0] - 1, -3600):
        at = datetime.fromtimestamp(timestamp, now.tzinfo)
        daily_mean_c = 17 + 2 * math.sin((now - at) / timedelta(days=3))
        temp_c = daily_mean_c - 4 * math.cos((at.hour - 4) * math.pi / 12)
        moisture_pct = float(np.interp(timestamp, timestamps, moistures_pct))
        readings.append(Reading(at, round(moisture_pct, 2), round(temp_c, 1)))
    return readings


def seed_sensor(
    field: Field,
    moisture_pct_by_days_ago: Mapping[int, float],
    *,
    region: FieldRegion = FieldRegion.CENTRE,
    battery_pct: int = 86,
) -> None:
    """Pair a sensor in region whose soil ends each given day at the given moisture.

    Between two days the soil dries evenly, or is wetted within hours on the later one.
    """
    sensor = pair_sensor(field, STAND_IN_DEVICE_ID, "Flower care")
    if region is FieldRegion.CENTRE:
        set_sensor_position(field, sensor, field.centroid_lat, field.centroid_lon)
    else:
        zone = find_outermost_zone(field, region)
        set_sensor_position(field, sensor, zone["lat"], zone["lon"])
    readings = build_readings(get_local_time(field.time_zone), moisture_pct_by_days_ago)
    store_readings(field, readings, battery_pct)
    db.session.commit()
