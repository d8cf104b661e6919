"""The steps of the job that reads the receipts of sent alerts."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from neerbhoomi.alerts.models import Alert
from neerbhoomi.alerts.outcomes import AlertOutcome, record_failures, update_alerts
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.push import PushOutcome

# Expo has a receipt ready within the first age, and deletes it at the second.
MIN_RECEIPT_AGE = timedelta(minutes=15)
MAX_RECEIPT_AGE = timedelta(hours=24)
RECEIPT_BATCH_SIZE = 300


class SentAlert(NamedTuple):
    id: UUID
    ticket_id: str
    push_token: str


def list_alerts_awaiting_receipt(previous_id: UUID) -> list[SentAlert]:
    """Return one batch of the alerts after previous_id."""
    now = get_current_time()
    rows = db.session.execute(
        select(Alert.id, Alert.ticket_id, Alert.push_token)
        .where(
            Alert.id > previous_id,
            Alert.ticket_id.isnot(None),
            Alert.sent_at.between(now - MAX_RECEIPT_AGE, now - MIN_RECEIPT_AGE),
        )
        .order_by(Alert.id)
        .limit(RECEIPT_BATCH_SIZE)
    )
    return list(map(SentAlert._make, rows))


def record_receipts(alerts: Sequence[SentAlert], receipts: Mapping[str, PushOutcome]) -> None:
    outcomes = [
        AlertOutcome(alert.id, alert.push_token, receipts[alert.ticket_id])
        for alert in alerts
        if alert.ticket_id in receipts
    ]
    record_failures(outcomes)
    update_alerts([item.alert_id for item in outcomes], ticket_id=None, push_token=None)
