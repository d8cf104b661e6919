"""The job that sends due alerts, one batch at a time. It commits as it goes."""

import logging
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlalchemy.orm import defer, lazyload

from neerbhoomi.accounts.models import User, UserSession
from neerbhoomi.alerts.models import Alert, AlertTopic
from neerbhoomi.alerts.outcomes import (
    AlertOutcome,
    build_retry_time,
    delete_alerts,
    record_failures,
    update_alerts,
)
from neerbhoomi.alerts.subscribers import build_subscriber_condition
from neerbhoomi.alerts.wording import (
    AlertSubject,
    AlertText,
    render_watering_reminders,
    render_weather_alerts,
)
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.push import (
    MAX_BATCH_SIZE,
    PushMessage,
    PushOutcome,
    PushSender,
    PushTicket,
)

WORDING_BY_TOPIC = {
    AlertTopic.WEATHER: render_weather_alerts,
    AlertTopic.WATERING: render_watering_reminders,
}

logger = logging.getLogger(__name__)


def build_due_condition(topic: AlertTopic) -> ColumnElement[bool]:
    return (Alert.topic == topic) & (Alert.next_attempt_at <= get_current_time())


def count_due_alerts(topic: AlertTopic) -> int:
    return db.session.scalars(select(func.count()).where(build_due_condition(topic))).one()


def claim_due_alerts(topic: AlertTopic) -> Sequence[UUID]:
    """Postpone a batch to its retry time, which hides it from other workers, and return its ids."""
    batch = (
        select(Alert.id)
        .where(build_due_condition(topic))
        .order_by(Alert.next_attempt_at)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    alert_ids = db.session.scalars(batch).all()
    update_alerts(
        alert_ids, next_attempt_at=build_retry_time(), attempt_count=Alert.attempt_count + 1
    )
    db.session.commit()
    return alert_ids


def build_message(
    topic: AlertTopic, subject: AlertSubject, text: AlertText, token: str
) -> PushMessage:
    time_zone = ZoneInfo(subject.field.time_zone)
    day_end = datetime.combine(subject.date + timedelta(days=1), time.min, time_zone)
    return PushMessage(
        token=token,
        title=text.title,
        body=text.body,
        data={"topic": topic.value, "fieldId": str(subject.field.id)},
        channel_id=topic.value,
        ttl_seconds=max(0, round((day_end - get_current_time()).total_seconds())),
    )


def build_messages(topic: AlertTopic, alert_ids: Sequence[UUID]) -> dict[UUID, PushMessage]:
    """Return the message of each alert that still has a subscriber and something to say."""
    query = (
        select(Alert.id, Alert.date, User.language, UserSession.push_token, Field)
        .join_from(Alert, Field)
        .join(User)
        .join(UserSession, UserSession.id == Alert.session_id)
        .where(Alert.id.in_(alert_ids), build_subscriber_condition(topic))
    )
    if topic is AlertTopic.WEATHER:
        # The boundary and the zones are most of a field's bytes, and a warning needs neither.
        query = query.options(defer(Field.boundary), lazyload(Field.active_season))
    rows = db.session.execute(query).all()
    if not rows:
        return {}
    subjects = [AlertSubject(row.Field, row.date, row.language) for row in rows]
    texts = WORDING_BY_TOPIC[topic](subjects)
    return {
        row.id: build_message(topic, subject, text, row.push_token)
        for row, subject, text in zip(rows, subjects, texts, strict=True)
        if text
    }


def record_tickets(messages: dict[UUID, PushMessage], tickets: Sequence[PushTicket]) -> None:
    failures, accepted_rows = [], []
    for (alert_id, message), ticket in zip(messages.items(), tickets, strict=True):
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


def deliver_batch(topic: AlertTopic, sender: PushSender) -> bool:
    """Send one batch of due alerts. Return whether another batch should follow at once."""
    alert_ids = claim_due_alerts(topic)
    messages = build_messages(topic, alert_ids)
    obsolete_ids = [alert_id for alert_id in alert_ids if alert_id not in messages]
    if topic is AlertTopic.WEATHER:
        delete_alerts(obsolete_ids)
    else:
        # The row stays, so that a field's plan is computed only once each morning.
        update_alerts(obsolete_ids, next_attempt_at=None)
    db.session.commit()

    if messages:
        try:
            tickets = sender.send_batch(list(messages.values()))
        except ProviderError as error:
            logger.warning("a batch of %s %s alerts failed: %s", len(messages), topic, error)
            return False
        record_tickets(messages, tickets)
        db.session.commit()
    return len(alert_ids) == MAX_BATCH_SIZE
