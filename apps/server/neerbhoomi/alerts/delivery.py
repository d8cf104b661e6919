"""The steps of the job that sends due alerts, one batch at a time."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import defer

from neerbhoomi.accounts.models import User, UserSession
from neerbhoomi.alerts.models import Alert, AlertTopic
from neerbhoomi.alerts.outcomes import AlertOutcome, delete_alerts, record_failures, update_alerts
from neerbhoomi.alerts.subjects import AlertSubject, Notification
from neerbhoomi.alerts.subscribers import build_subscriber_condition
from neerbhoomi.alerts.weather_wording import render_weather_alerts
from neerbhoomi.alerts.wording import render_watering_reminders
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.leases import lease_due_rows
from neerbhoomi.providers.push import MAX_BATCH_SIZE, PushMessage, PushOutcome, PushTicket

LEASE_DURATION = timedelta(minutes=5)
# Expo allows 600. Any one second holds at most this many messages and one more batch.
MESSAGES_PER_SECOND = 500
RENDERERS = {
    AlertTopic.WEATHER: render_weather_alerts,
    AlertTopic.WATERING: render_watering_reminders,
}


class AlertMessage(NamedTuple):
    message: PushMessage
    alert_ids: list[UUID]


def acquire_transaction_lock(name: str) -> None:
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))


def count_due_alerts(topic: AlertTopic) -> int:
    is_due = (Alert.topic == topic) & (Alert.next_attempt_at <= get_current_time())
    return db.session.scalars(select(func.count()).where(is_due)).one()


def lease_due_alerts(topic: AlertTopic) -> list[UUID]:
    """Lease a batch, and the other due alerts of its phones, which can share their messages."""
    # Another worker must not take a phone's remaining alerts between the two statements.
    acquire_transaction_lock("alert_leases")
    query = select(Alert).filter_by(topic=topic)
    batch_query = query.order_by(Alert.next_attempt_at).limit(MAX_BATCH_SIZE)
    alerts = list(lease_due_rows(batch_query, Alert.next_attempt_at, LEASE_DURATION))
    remainder_query = query.where(
        Alert.session_id.in_({alert.session_id for alert in alerts}),
        Alert.id.not_in([alert.id for alert in alerts]),
    )
    # Without this, each row would be updated twice.
    with db.session.no_autoflush:
        alerts += lease_due_rows(remainder_query, Alert.next_attempt_at, LEASE_DURATION)
    for alert in alerts:
        alert.attempt_count += 1
    return [alert.id for alert in alerts]


def load_subjects(topic: AlertTopic, alert_ids: Sequence[UUID]) -> list[AlertSubject]:
    """Return the subject of each alert that still has a subscriber, oldest field first."""
    query = (
        select(Alert.id, Alert.date, User.language, UserSession.push_token, Field)
        .join_from(Alert, Field)
        .join(User)
        .join(UserSession, UserSession.id == Alert.session_id)
        .where(Alert.id.in_(alert_ids), build_subscriber_condition(topic))
        .order_by(Field.created_at, Field.name)
    )
    if topic is AlertTopic.WEATHER:
        # A warning needs no boundary. Its crop calendar reads the season's zones.
        query = query.options(defer(Field.boundary))
    return [
        AlertSubject(row.Field, row.date, row.language, row.push_token, row.id)
        for row in db.session.execute(query)
    ]


def build_message(topic: AlertTopic, notification: Notification) -> AlertMessage:
    subject = notification.subjects[0]
    time_zone = ZoneInfo(subject.field.time_zone)
    day_end = datetime.combine(subject.date + timedelta(days=1), time.min, time_zone)
    message = PushMessage(
        token=subject.push_token,
        title=notification.text.title,
        body=notification.text.body,
        data={"topic": topic.value, "fieldId": str(subject.field.id)},
        channel_id=topic.value,
        ttl_seconds=max(0, round((day_end - get_current_time()).total_seconds())),
    )
    return AlertMessage(message, [item.alert_id for item in notification.subjects])


def build_messages(topic: AlertTopic, alert_ids: Sequence[UUID]) -> list[AlertMessage]:
    subjects = load_subjects(topic, alert_ids)
    notifications = RENDERERS[topic](subjects) if subjects else []
    return [build_message(topic, notification) for notification in notifications]


def cancel_obsolete_alerts(
    topic: AlertTopic, alert_ids: Sequence[UUID], messages: Sequence[AlertMessage]
) -> None:
    """Cancel those of alert_ids that are in none of messages."""
    obsolete_ids = list(set(alert_ids).difference(*(message.alert_ids for message in messages)))
    if topic is AlertTopic.WEATHER:
        delete_alerts(obsolete_ids)
    else:
        # The row stays, so that a field's plan is computed only once each morning.
        update_alerts(obsolete_ids, next_attempt_at=None)


def wait_for_send_slot(message_count: int) -> None:
    """Keep all workers together within MESSAGES_PER_SECOND. The caller commits, then sends."""
    acquire_transaction_lock("push_rate")
    db.session.execute(select(func.pg_sleep(message_count / MESSAGES_PER_SECOND)))


def record_tickets(messages: Sequence[AlertMessage], tickets: Sequence[PushTicket]) -> None:
    failures, accepted_rows = [], []
    for (message, alert_ids), ticket in zip(messages, tickets, strict=True):
        for alert_id in alert_ids:
            if ticket.outcome is PushOutcome.ACCEPTED:
                accepted_rows.append(
                    {"alert_id": alert_id, "ticket_id": ticket.id, "push_token": message.token}
                )
            else:
                failures.append(AlertOutcome(alert_id, message.token, ticket.outcome))
    record_failures(failures)
    if accepted_rows:
        db.session.connection().execute(
            update(Alert)
            .where(Alert.id == bindparam("alert_id"))
            .values(sent_at=get_current_time(), next_attempt_at=None),
            accepted_rows,
        )
