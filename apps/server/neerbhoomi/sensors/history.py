"""What a field's sensor has measured in the active season, as immutable values."""

import math
from collections.abc import Container, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import pairwise
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, bindparam, func, select, true

from neerbhoomi.fields.geometry import LocalPlane
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.sensors.models import ExclusionReason, Sensor, SensorDay, SensorReading

# Above the daily temperature drift of a capacitive probe, which is about 2 points.
MIN_JUMP_PCT = 4.0
# A farmer cannot be expected to recall an older watering by its weekday.
MAX_JUMP_AGE_DAYS = 6
WET_SENSOR_PCT = 35

LATEST_READING = (
    select(
        SensorReading.at,
        SensorReading.moisture_pct,
        SensorReading.temp_c,
        SensorReading.exclusion_reason.label("exclusion_reason"),
    )
    .where(
        SensorReading.field_id == Sensor.field_id,
        SensorReading.exclusion_reason.is_distinct_from(ExclusionReason.FUTURE_DATED),
    )
    .order_by(SensorReading.at.desc())
    .limit(1)
    .lateral()
)
HAS_MOISTURE = SensorDay.moisture_pct.is_not(None)
HAS_EXCLUSIONS = SensorDay.exclusion_reason.is_not(None)
# A season of days is read several times faster as arrays than as rows. An empty array is NULL.
DAY_ARRAYS = (
    select(
        func.array_agg(SensorDay.date).filter(HAS_MOISTURE).label("moisture_dates"),
        func.array_agg(SensorDay.moisture_pct).filter(HAS_MOISTURE).label("moistures_pct"),
        func.array_agg(SensorDay.date).filter(HAS_EXCLUSIONS).label("exclusion_dates"),
        func.array_agg(SensorDay.exclusion_reason)
        .filter(HAS_EXCLUSIONS)
        .label("exclusion_reasons"),
        func.array_agg(SensorDay.exclusion_count).filter(HAS_EXCLUSIONS).label("exclusion_counts"),
    )
    .where(SensorDay.field_id == Season.field_id, SensorDay.date >= Season.sowing_date)
    .lateral()
)
SENSORS_QUERY = (
    select(Sensor.field_id, Sensor.lat, Sensor.lon, Sensor.dismissed_jump_date)
    .add_columns(LATEST_READING, DAY_ARRAYS)
    .join_from(Sensor, Season, Season.field_id == Sensor.field_id)
    .outerjoin(LATEST_READING, true())
    .join(DAY_ARRAYS, true())
    .where(Sensor.field_id.in_(bindparam("field_ids")), Season.is_current)
)


@dataclass(frozen=True)
class LatestReading:
    at: datetime
    local_date: date
    moisture_pct: float
    temp_c: float | None
    exclusion_reason: ExclusionReason | None


@dataclass(frozen=True)
class ExcludedReadings:
    local_date: date
    reason: ExclusionReason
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
    # The newest reading that is not future-dated, whether or not it was excluded.
    latest_reading: LatestReading | None
    # In date order: each date's last accepted reading.
    moisture_pct_by_date: Mapping[date, float]
    exclusions: tuple[ExcludedReadings, ...] = ()
    dismissed_jump_date: date | None = None

    def is_wet_on(self, day: date) -> bool:
        """Return whether day's last reading is believable and above WET_SENSOR_PCT."""
        reading = self.latest_reading
        if reading and reading.local_date == day:
            return reading.moisture_pct > WET_SENSOR_PCT and not reading.exclusion_reason
        return self.moisture_pct_by_date.get(day, 0) > WET_SENSOR_PCT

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


def find_nearest_zone_id(field: Field, lat: float, lon: float) -> int:
    plane = LocalPlane.from_origin(lat, lon)
    nearest_zone = min(
        field.current_season.zones,
        key=lambda zone: math.hypot(*plane.project_point(zone["lon"], zone["lat"])),
    )
    return nearest_zone["zone_id"]


def build_history(field: Field, row: Row[*tuple[Any, ...]]) -> SensorHistory:
    """Build the history from a row of SENSORS_QUERY."""
    latest_reading = None
    if row.at is not None:
        local_date = row.at.astimezone(ZoneInfo(field.time_zone)).date()
        latest_reading = LatestReading(
            row.at, local_date, row.moisture_pct, row.temp_c, row.exclusion_reason
        )
    moistures = zip(row.moisture_dates or [], row.moistures_pct or [], strict=True)
    columns = (row.exclusion_dates, row.exclusion_reasons, row.exclusion_counts)
    exclusion_days = sorted(zip(*columns, strict=True)) if row.exclusion_dates else []
    return SensorHistory(
        zone_id=None if row.lat is None else find_nearest_zone_id(field, row.lat, row.lon),
        latest_reading=latest_reading,
        moisture_pct_by_date=dict(sorted(moistures)),
        exclusions=tuple(ExcludedReadings(*values) for values in exclusion_days),
        dismissed_jump_date=row.dismissed_jump_date,
    )


def load_sensor_histories(fields: Sequence[Field]) -> dict[UUID, SensorHistory]:
    """Return the history of each of fields that has a sensor, by field id, in one query."""
    fields_by_id = {field.id: field for field in fields}
    rows = db.session.execute(SENSORS_QUERY, {"field_ids": list(fields_by_id)})
    return {row.field_id: build_history(fields_by_id[row.field_id], row) for row in rows}
