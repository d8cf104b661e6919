"""What the push service's answer, in a ticket or in a receipt, does to an alert."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, literal, update

from neerbhoomi.accounts.push_tokens import remove_push_tokens
from neerbhoomi.alerts.models import Alert
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.push import PushOutcome

RETRY_DELAY_STEP = timedelta(minutes=5)
MAX_RETRY_DELAY_STEPS = 6


class AlertOutcome(NamedTuple):
    alert_id: UUID
    push_token: str
    outcome: PushOutcome


def build_retry_time() -> ColumnElement[datetime]:
    """Return the time of an alert's next attempt, which is further away after each one."""
    step_count = func.least(Alert.attempt_count + 1, MAX_RETRY_DELAY_STEPS)
    return literal(get_current_time()) + literal(RETRY_DELAY_STEP).op("*")(step_count)


def update_alerts(alert_ids: Sequence[UUID], **values: object) -> None:
    if alert_ids:
        db.session.connection().execute(update(Alert).where(Alert.id.in_(alert_ids)).values(values))


def delete_alerts(alert_ids: Sequence[UUID]) -> None:
    """Delete unsent alerts, so that they are scheduled again if their conditions return."""
    if alert_ids:
        db.session.connection().execute(delete(Alert).where(Alert.id.in_(alert_ids)))


def record_failures(outcomes: Sequence[AlertOutcome]) -> None:
    def list_alert_ids(outcome: PushOutcome) -> list[UUID]:
        return [item.alert_id for item in outcomes if item.outcome is outcome]

    unregistered = PushOutcome.UNREGISTERED_TOKEN
    if tokens := {item.push_token for item in outcomes if item.outcome is unregistered}:
        remove_push_tokens(tokens)
    delete_alerts(list_alert_ids(unregistered))
    update_alerts(list_alert_ids(PushOutcome.PERMANENT_FAILURE), sent_at=None, next_attempt_at=None)
    update_alerts(
        list_alert_ids(PushOutcome.TEMPORARY_FAILURE),
        sent_at=None,
        next_attempt_at=build_retry_time(),
    )
