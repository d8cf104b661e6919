"""Creation of alerts. It runs in the database, so its memory does not grow with the fields."""

from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, case, delete, exists, literal, null, select, true
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.accounts.models import User, UserSession
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.alerts.models import Alert, AlertTopic
from neerbhoomi.alerts.subscribers import build_subscriber_condition
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time, get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.weather.models import FieldWeatherCell, WeatherCell, WeatherDay
from neerbhoomi.weather.warnings import (
    HEAVY_RAIN_MM,
    STORM_GUST_KM_H,
    WARNING_LEAD_TIME,
    WarningType,
    list_warning_dates,
)

MORNING_START = time(6)
# A reminder that an outage has delayed beyond this time is not created.
MORNING_END = time(11)
RETENTION = timedelta(days=7)
WARNING_TYPE = case(
    (WeatherDay.gust_km_h >= STORM_GUST_KM_H, WarningType.STORM.value),
    (WeatherDay.rain_mm >= HEAVY_RAIN_MM, WarningType.HEAVY_RAIN.value),
)


def list_time_zones(*conditions: ColumnElement[bool]) -> list[str]:
    return sorted(db.session.scalars(select(WeatherCell.time_zone).where(*conditions).distinct()))


def insert_alerts(
    topic: AlertTopic, day: date, send_at: datetime, *conditions: ColumnElement[bool]
) -> int:
    """Add the missing alert of each subscribed field that has weather for day and meets conditions.

    Return the number of alerts added.
    """
    rows = (
        select(
            Field.id,
            UserSession.id,
            literal(topic.value),
            WARNING_TYPE if topic is AlertTopic.WEATHER else null(),
            WeatherDay.date,
            literal(send_at),
        )
        .join_from(Field, User)
        .join(UserSession)
        .join(FieldWeatherCell)
        .join(WeatherCell)
        .join(WeatherDay)
        .where(
            WeatherDay.date == day,
            build_subscriber_condition(topic),
            ~exists().where(
                Alert.field_id == Field.id,
                Alert.topic == topic,
                Alert.date == day,
                Alert.session_id == UserSession.id,
            ),
            *conditions,
        )
        # A fixed order keeps two workers from deadlocking; this one lets a batch share a forecast.
        .order_by(WeatherCell.id, Field.id)
    )
    statement = (
        insert(Alert)
        .from_select(["field_id", "session_id", "topic", "type", "date", "next_attempt_at"], rows)
        .on_conflict_do_nothing()
        .execution_options(preserve_rowcount=True)
    )
    return db.session.connection().execute(statement).rowcount


def schedule_weather_alerts(cell_id: int | None = None) -> int:
    """Add the alerts of the fields in cell_id, or of all fields, and return their number."""
    is_in_scope = true() if cell_id is None else WeatherCell.id == cell_id
    alert_count = 0
    for time_zone in list_time_zones(is_in_scope):
        now = get_local_time(time_zone)
        conditions = (is_in_scope, WeatherCell.time_zone == time_zone, WARNING_TYPE.isnot(None))
        for day in list_warning_dates(now.date()):
            # A date comes within the lead time at midnight, which is no reason to wake anyone.
            morning = datetime.combine(day - WARNING_LEAD_TIME, MORNING_START, now.tzinfo)
            alert_count += insert_alerts(AlertTopic.WEATHER, day, max(now, morning), *conditions)
    return alert_count


def schedule_watering_reminders() -> None:
    """Add today's reminders where it is morning. Delivery drops those with no water due."""
    for time_zone in list_time_zones():
        now = get_local_time(time_zone)
        if MORNING_START <= now.time() < MORNING_END:
            insert_alerts(
                AlertTopic.WATERING,
                now.date(),
                now,
                WeatherCell.time_zone == time_zone,
                Field.irrigation_type != IrrigationType.RAINFED,
            )


def delete_old_alerts() -> None:
    db.session.execute(delete(Alert).where(Alert.date < get_current_time().date() - RETENTION))
