"""Storage of readings, with their screening and daily aggregates."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from itertools import groupby
from statistics import fmean, mode
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.sensors.models import ExclusionReason, Sensor, SensorDay, SensorReading, SensorScale
from neerbhoomi.sensors.pairing import get_sensor
from neerbhoomi.sensors.scales import (
    convert_to_volumetric,
    detect_scale_by_name,
    detect_scale_by_readings,
)
from neerbhoomi.sensors.screening import Reading, screen_readings

MAX_CLOCK_SKEW = timedelta(minutes=10)
# A new reading can complete a stuck run that started this long before it.
SCREENING_CONTEXT = timedelta(days=14)


def store_readings(
    field: Field, readings: Sequence[Reading], battery_pct: int | None = None
) -> int:
    """Store the readings whose time is new for the sensor of field, and return their count."""
    sensor = get_sensor(field, is_locked=True)
    now = get_current_time()
    rows = [
        {
            "field_id": field.id,
            "at": reading.at,
            "moisture_pct": convert_to_volumetric(reading.moisture_pct, sensor.scale),
            "relative_pct": reading.moisture_pct if sensor.scale is SensorScale.RELATIVE else None,
            "temp_c": reading.temp_c,
            "exclusion_reason": (
                ExclusionReason.FUTURE_DATED if reading.at > now + MAX_CLOCK_SKEW else None
            ),
        }
        for reading in readings
    ]
    statement = insert(SensorReading).on_conflict_do_nothing().returning(SensorReading.at)
    new_times = db.session.scalars(statement, rows, execution_options={"render_nulls": True}).all()
    if not new_times:
        return 0

    # Queued readings can arrive days after the phone took them.
    sync_time = min(now, max(new_times))
    if sensor.last_sync is None or sync_time >= sensor.last_sync:
        sensor.last_sync = sync_time
        if battery_pct is not None:
            sensor.battery_pct = battery_pct
    start, end = min(new_times) - SCREENING_CONTEXT, max(new_times) + SCREENING_CONTEXT
    if sensor.scale is None and (scale := detect_scale(field, sensor, start, end)):
        set_sensor_scale(field, sensor, scale)
    else:
        rescreen_period(field, start, end)
    return len(new_times)


def convert_row(row: SensorReading) -> Reading:
    return Reading(row.at, row.moisture_pct, row.temp_c, row.relative_pct)


def detect_scale(
    field: Field, sensor: Sensor, start: datetime, end: datetime
) -> SensorScale | None:
    return detect_scale_by_name(sensor.name) or detect_scale_by_readings(
        [convert_row(row) for row in list_readings(field, start, end)]
    )


def set_sensor_scale(field: Field, sensor: Sensor, scale: SensorScale) -> None:
    """Store scale, and convert and screen every stored reading again."""
    sensor.scale = scale
    query = select(SensorReading).filter_by(field_id=field.id).order_by(SensorReading.at)
    rows = db.session.scalars(query).all()
    for row in rows:
        reported_pct = row.moisture_pct if row.relative_pct is None else row.relative_pct
        row.moisture_pct = convert_to_volumetric(reported_pct, scale)
        row.relative_pct = reported_pct if scale is SensorScale.RELATIVE else None
    if rows:
        rescreen_period(field, rows[0].at, rows[-1].at)


def list_readings(field: Field, start: datetime, end: datetime) -> list[SensorReading]:
    return list(
        db.session.scalars(
            select(SensorReading)
            .where(SensorReading.field_id == field.id, SensorReading.at.between(start, end))
            .order_by(SensorReading.at)
        )
    )


def list_hourly_readings(field: Field, start: datetime) -> list[SensorReading]:
    """Return the last accepted reading of each hour from start on."""
    rows = list_readings(field, start, get_current_time() + MAX_CLOCK_SKEW)
    rows_by_hour = {
        row.at.replace(minute=0, second=0, microsecond=0): row
        for row in rows
        if row.exclusion_reason is None
    }
    return list(rows_by_hour.values())


def list_measured_days(field: Field, first_date: date) -> list[SensorDay]:
    """Return the days from first_date on that have an accepted reading."""
    return list(
        db.session.scalars(
            select(SensorDay)
            .where(
                SensorDay.field_id == field.id,
                SensorDay.date >= first_date,
                SensorDay.moisture_pct.is_not(None),
            )
            .order_by(SensorDay.date)
        )
    )


def rescreen_period(field: Field, start: datetime, end: datetime) -> None:
    """Screen the readings of the local dates from start to end again, and rebuild those days."""
    time_zone = ZoneInfo(field.time_zone)
    start = datetime.combine(start.astimezone(time_zone), time.min, time_zone)
    end = datetime.combine(end.astimezone(time_zone), time.max, time_zone)
    context = list_readings(field, start - SCREENING_CONTEXT, end + SCREENING_CONTEXT)
    # A future-dated reading stays excluded once its time has passed: its real time is unknown.
    dated_rows = [row for row in context if row.exclusion_reason != ExclusionReason.FUTURE_DATED]
    reasons = screen_readings(
        [convert_row(row) for row in dated_rows],
        field.soil_type,
        is_paddy=CROPS[field.current_season.crop_code].is_paddy,
    )
    for row in dated_rows:
        if start <= row.at <= end:
            row.exclusion_reason = reasons.get(row.at)

    db.session.execute(
        delete(SensorDay).where(
            SensorDay.field_id == field.id, SensorDay.date.between(start.date(), end.date())
        )
    )
    rows = [row for row in context if start <= row.at <= end]
    for local_date, day_rows in groupby(rows, lambda row: row.at.astimezone(time_zone).date()):
        db.session.add(summarize_day(local_date, list(day_rows)))
    db.session.flush()


def summarize_day(local_date: date, rows: Sequence[SensorReading]) -> SensorDay:
    accepted_rows = [row for row in rows if row.exclusion_reason is None]
    temperatures_c = [row.temp_c for row in accepted_rows if row.temp_c is not None]
    reasons = [row.exclusion_reason for row in rows if row.exclusion_reason is not None]
    return SensorDay(
        field_id=rows[0].field_id,
        date=local_date,
        # The balance describes the end of a day, and the app shows this same reading.
        moisture_pct=accepted_rows[-1].moisture_pct if accepted_rows else None,
        temp_c=round(fmean(temperatures_c), 1) if temperatures_c else None,
        exclusion_count=len(reasons),
        exclusion_reason=mode(reasons) if reasons else None,
    )
