"""The records that an answer has stored, as the requests by which a screen would store them."""

from pydantic import JsonValue

from neerbhoomi.assistant.state import DialogueState
from neerbhoomi.calls.payloads import CallWrite
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import IrrigationEvent

EVENTS_PATH = "/fields/{fieldId}/irrigation-events"


def list_writes(
    previous_state: dict[str, JsonValue] | None, state: dict[str, JsonValue]
) -> list[CallWrite]:
    """Return the writes of the turn that took the dialogue from previous_state to state."""
    logged = DialogueState.model_validate(state).logged_watering
    event = db.session.get(IrrigationEvent, logged.event_id) if logged else None
    if event is None:
        return []
    path = {"fieldId": str(event.field_id)}
    body: dict[str, JsonValue] = {"date": event.date.isoformat(), "mm": event.mm}
    confirmed = DialogueState.model_validate(previous_state or {}).watering
    if confirmed and confirmed.is_logged:
        path["eventId"] = str(event.id)
        return [CallWrite(route=f"PUT {EVENTS_PATH}/{{eventId}}", path=path, body=body)]
    return [CallWrite(route=f"POST {EVENTS_PATH}", path=path, body={"id": str(event.id), **body})]
