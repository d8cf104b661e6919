"""Creation of alerts. It runs in the database, so its memory does not grow with the fields."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, Null, Select, delete, literal, null, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.accounts.models import User, UserSession
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.alerts.models import Alert, AlertTopic
from neerbhoomi.alerts.subscribers import build_subscriber_condition
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time, get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.weather.models import FieldWeatherCell, WeatherCell, WeatherDay
from neerbhoomi.weather.warnings import TEMPERATURE_TYPES

MORNING_START = time(6)
# A reminder that an outage has delayed beyond this time is not created.
MORNING_END = time(11)
RETENTION = timedelta(days=7)

# The field, the session and the date of each alert to be.
type Recipients = Select[UUID, UUID, date]


def list_time_zones(*conditions: ColumnElement[bool]) -> list[str]:
    return sorted(db.session.scalars(select(WeatherCell.time_zone).where(*conditions).distinct()))


def select_recipients(topic: AlertTopic, time_zone: str, day: date) -> Recipients:
    """Select each subscribed phone with each of its fields that has weather for day."""
    return (
        select(Field.id, UserSession.id, WeatherDay.date)
        .join_from(Field, User)
        .join(UserSession)
        .join(FieldWeatherCell)
        .join(WeatherCell)
        .join(WeatherDay)
        .where(
            WeatherCell.time_zone == time_zone,
            WeatherDay.date == day,
            build_subscriber_condition(topic),
        )
    )


def build_alerted_condition(topic: AlertTopic, *conditions: ColumnElement[bool]) -> Exists:
    """Return whether a recipient has an alert of topic that meets conditions."""
    alerts = select(Alert.id).where(
        Alert.field_id == Field.id,
        Alert.session_id == UserSession.id,
        Alert.topic == topic,
        *conditions,
    )
    # OFFSET 0 keeps this one index lookup per recipient. As an anti join it becomes quadratic,
    # because the planner's statistics hold no alerts of a new date.
    return alerts.offset(0).exists()


def insert_alerts(
    topic: AlertTopic,
    recipients: Recipients,
    send_at: datetime,
    warning_type: ColumnElement[str] | Null,
) -> int:
    """Add an alert for each of recipients, and return their number."""
    # A fixed order keeps two workers from deadlocking; this one lets a batch share a forecast.
    rows = recipients.add_columns(literal(topic.value), warning_type, literal(send_at)).order_by(
        WeatherCell.id, Field.id, UserSession.id
    )
    key_columns = ["field_id", "session_id", "date", "topic"]
    insertion = insert(Alert).from_select([*key_columns, "type", "next_attempt_at"], rows)
    # A storm or heavy rain replaces the date's frost or heat alert, and is sent anew.
    statement = insertion.on_conflict_do_update(
        index_elements=key_columns,
        set_={"type": insertion.excluded.type, "next_attempt_at": send_at, "attempt_count": 0},
        where=Alert.type.in_(TEMPERATURE_TYPES) & insertion.excluded.type.not_in(TEMPERATURE_TYPES),
    ).execution_options(preserve_rowcount=True)
    return db.session.connection().execute(statement).rowcount


def insert_watering_reminders(time_zone: str) -> int:
    now = get_local_time(time_zone)
    recipients = select_recipients(AlertTopic.WATERING, time_zone, now.date()).where(
        Field.irrigation_type != IrrigationType.RAINFED,
        ~build_alerted_condition(AlertTopic.WATERING, Alert.date == now.date()),
    )
    return insert_alerts(AlertTopic.WATERING, recipients, now, null())


def schedule_watering_reminders() -> None:
    """Add today's reminders where it is morning. Delivery drops those with no water due."""
    for time_zone in list_time_zones():
        if MORNING_START <= get_local_time(time_zone).time() < MORNING_END:
            insert_watering_reminders(time_zone)


def delete_old_alerts() -> None:
    db.session.execute(delete(Alert).where(Alert.date < get_current_time().date() - RETENTION))
