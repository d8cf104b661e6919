"""The job that reads the receipts of sent alerts. It commits as it goes."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from neerbhoomi.alerts.models import Alert
from neerbhoomi.alerts.outcomes import AlertOutcome, record_failures, update_alerts
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.push import PushSender

# Expo has a receipt ready within the first age, and deletes it at the second.
MIN_RECEIPT_AGE = timedelta(minutes=15)
MAX_RECEIPT_AGE = timedelta(hours=24)
RECEIPT_BATCH_SIZE = 300

logger = logging.getLogger(__name__)


def read_receipt_batch(sender: PushSender, previous_id: UUID) -> UUID | None:
    """Apply the receipts of the alerts after previous_id. Return the id to continue from."""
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
    ).all()
    db.session.commit()
    if not rows:
        return None
    try:
        receipts = sender.fetch_receipts([row.ticket_id for row in rows])
    except ProviderError as error:
        logger.warning("push receipts could not be read: %s", error)
        return None

    outcomes = [
        AlertOutcome(row.id, row.push_token, receipts[row.ticket_id])
        for row in rows
        if row.ticket_id in receipts
    ]
    record_failures(outcomes)
    update_alerts([item.alert_id for item in outcomes], ticket_id=None, push_token=None)
    db.session.commit()
    return rows[-1].id if len(rows) == RECEIPT_BATCH_SIZE else None
