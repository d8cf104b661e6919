"""What the push service's answer, in a ticket or in a receipt, does to an alert."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, func, select, update

from neerbhoomi.accounts.push_tokens import remove_push_tokens
from neerbhoomi.alerts.models import Alert
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.leases import compute_retry_delay
from neerbhoomi.providers.push import PushOutcome


class AlertOutcome(NamedTuple):
    alert_id: UUID
    push_token: str
    outcome: PushOutcome


def update_alerts(alert_ids: Sequence[UUID], **values: object) -> None:
    if alert_ids:
        db.session.connection().execute(update(Alert).where(Alert.id.in_(alert_ids)).values(values))


def delete_alerts(alert_ids: Sequence[UUID]) -> None:
    """Delete unsent alerts, so that they are scheduled again if their conditions return."""
    if alert_ids:
        db.session.connection().execute(delete(Alert).where(Alert.id.in_(alert_ids)))


def schedule_retries(alert_ids: Sequence[UUID]) -> None:
    if not alert_ids:
        return
    now = get_current_time()
    rows = db.session.execute(
        select(Alert.attempt_count, func.array_agg(Alert.id))
        .where(Alert.id.in_(alert_ids))
        .group_by(Alert.attempt_count)
    ).all()
    for attempt_count, ids in rows:
        update_alerts(ids, sent_at=None, next_attempt_at=now + compute_retry_delay(attempt_count))


def record_failures(outcomes: Sequence[AlertOutcome]) -> None:
    def list_alert_ids(outcome: PushOutcome) -> list[UUID]:
        return [item.alert_id for item in outcomes if item.outcome is outcome]

    unregistered = PushOutcome.UNREGISTERED_TOKEN
    if tokens := {item.push_token for item in outcomes if item.outcome is unregistered}:
        remove_push_tokens(tokens)
    delete_alerts(list_alert_ids(unregistered))
    update_alerts(list_alert_ids(PushOutcome.PERMANENT_FAILURE), sent_at=None, next_attempt_at=None)
    schedule_retries(list_alert_ids(PushOutcome.TEMPORARY_FAILURE))
