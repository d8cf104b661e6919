"""The records that an answer has stored, as the requests by which a screen would store them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from neerbhoomi.calls.payloads import CallWrite
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import IrrigationEvent


def list_writes(field_id: UUID | None, since: datetime) -> list[CallWrite]:
    events = db.session.scalars(
        select(IrrigationEvent).where(
            IrrigationEvent.field_id == field_id, IrrigationEvent.created_at >= since
        )
    )
    return [
        CallWrite(
            route="POST /fields/{fieldId}/irrigation-events",
            path={"fieldId": str(event.field_id)},
            body={"id": str(event.id), "date": event.date.isoformat(), "mm": event.mm},
        )
        for event in events
    ]
