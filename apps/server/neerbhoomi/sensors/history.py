"""What a field's sensor has measured in the active season, as immutable values."""

import math
from collections import defaultdict
from collections.abc import Container, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import pairwise
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, select
from sqlalchemy.orm import aliased

from neerbhoomi.database import db
from neerbhoomi.fields.geometry import LocalPlane
from neerbhoomi.fields.models import Field, Season, SeasonStatus
from neerbhoomi.sensors.models import Sensor, SensorDay, SensorReading, SetAsideReason

# Above the daily temperature drift of a capacitive probe, which is about 2 points.
MIN_JUMP_PCT = 4.0
# A farmer cannot be expected to recall an older watering by its weekday.
MAX_JUMP_AGE_DAYS = 6


@dataclass(frozen=True)
class LatestReading:
    at: datetime
    local_date: date
    moisture_pct: float
    temp_c: float | None
    set_aside_reason: SetAsideReason | None


@dataclass(frozen=True)
class SetAsideReadings:
    local_date: date
    reason: SetAsideReason
    reading_count: int


@dataclass(frozen=True)
class MoistureJump:
    """The soil became wetter between the readings of previous_date and local_date."""

    previous_date: date
    local_date: date
    previous_pct: float
    moisture_pct: float

    @property
    def watering_date(self) -> date:
        """local_date after a reading of the day before; otherwise the middle of the gap."""
        return self.local_date - timedelta(days=(self.local_date - self.previous_date).days // 2)


@dataclass(frozen=True)
class SensorHistory:
    # The zone that holds the sensor; None until the farmer marks its position.
    zone_id: int | None
    # The newest reading that is not future-dated, whether or not it was set aside.
    latest_reading: LatestReading | None
    # In date order: the median of each date's last hours of accepted readings.
    moisture_pct_by_date: Mapping[date, float]
    set_aside: tuple[SetAsideReadings, ...] = ()
    dismissed_jump_date: date | None = None

    def get_raw_moisture_pct(self, today: date) -> float | None:
        """Return today's latest reading before screening, which the 35 % rule uses."""
        reading = self.latest_reading
        return reading.moisture_pct if reading and reading.local_date == today else None

    def find_unexplained_jump(self, today: date, wet_dates: Container[date]) -> MoistureJump | None:
        """Return the newest recent jump, unless rain or a watering on wet_dates explains it."""
        for newer, older in pairwise(reversed(list(self.moisture_pct_by_date.items()))):
            (local_date, moisture_pct), (previous_date, previous_pct) = newer, older
            jump = MoistureJump(previous_date, local_date, previous_pct, moisture_pct)
            if (today - jump.watering_date).days > MAX_JUMP_AGE_DAYS:
                break
            if moisture_pct - previous_pct < MIN_JUMP_PCT:
                continue
            # Water can take a day to reach the probe.
            day_count = (local_date - previous_date).days + 2
            is_explained = any(
                local_date - timedelta(days=offset) in wet_dates for offset in range(day_count)
            )
            return None if is_explained or local_date == self.dismissed_jump_date else jump
        return None


def find_sensor_zone_id(field: Field, sensor: Sensor) -> int | None:
    """Return the zone whose centre is nearest to the sensor."""
    if sensor.lat is None or sensor.lon is None:
        return None
    plane = LocalPlane.from_origin(sensor.lat, sensor.lon)
    nearest_zone = min(
        field.active_season.zones,
        key=lambda zone: math.hypot(*plane.project_point(zone["lon"], zone["lat"])),
    )
    return nearest_zone["zone_id"]


def build_history(
    field: Field, sensor: Sensor, reading: SensorReading | None, days: Sequence[SensorDay]
) -> SensorHistory:
    latest_reading = None
    if reading is not None:
        latest_reading = LatestReading(
            at=reading.at,
            local_date=reading.at.astimezone(ZoneInfo(field.time_zone)).date(),
            moisture_pct=reading.moisture_pct,
            temp_c=reading.temp_c,
            set_aside_reason=reading.set_aside_reason,
        )
    return SensorHistory(
        zone_id=find_sensor_zone_id(field, sensor),
        latest_reading=latest_reading,
        moisture_pct_by_date={
            day.date: day.moisture_pct for day in days if day.moisture_pct is not None
        },
        set_aside=tuple(
            SetAsideReadings(day.date, day.set_aside_reason, day.set_aside_count)
            for day in days
            if day.set_aside_reason is not None
        ),
        dismissed_jump_date=sensor.dismissed_jump_date,
    )


def load_sensor_histories(fields: Sequence[Field]) -> dict[UUID, SensorHistory]:
    """Return the history of each of fields that has a sensor, by field id, in two queries."""
    fields_by_id = {field.id: field for field in fields}
    candidate = aliased(SensorReading)
    latest_time = (
        select(candidate.at)
        .where(
            candidate.field_id == Sensor.field_id,
            candidate.set_aside_reason.is_distinct_from(SetAsideReason.FUTURE_DATED),
        )
        .order_by(candidate.at.desc())
        .limit(1)
        .correlate(Sensor)
        .scalar_subquery()
    )
    is_latest = and_(SensorReading.field_id == Sensor.field_id, SensorReading.at == latest_time)
    rows = db.session.execute(
        select(Sensor, SensorReading)
        .outerjoin(SensorReading, is_latest)
        .where(Sensor.field_id.in_(fields_by_id))
    ).all()
    if not rows:
        return {}

    days_by_field_id = defaultdict(list)
    for day in db.session.scalars(
        select(SensorDay)
        .join(Season, Season.field_id == SensorDay.field_id)
        .where(
            SensorDay.field_id.in_(fields_by_id),
            Season.status == SeasonStatus.ACTIVE,
            SensorDay.date >= Season.sowing_date,
        )
        .order_by(SensorDay.date)
    ):
        days_by_field_id[day.field_id].append(day)
    return {
        sensor.field_id: build_history(
            fields_by_id[sensor.field_id], sensor, reading, days_by_field_id[sensor.field_id]
        )
        for sensor, reading in rows
    }
