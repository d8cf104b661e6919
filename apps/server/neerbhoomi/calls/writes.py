"""The records that an answer has stored, as the requests by which a screen would store them."""

from pydantic import JsonValue

from neerbhoomi.assistant.state import DialogueState, Record, RecordChange, RecordKind
from neerbhoomi.calls.payloads import CallWrite
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import IrrigationEvent

EVENTS_PATH = "/fields/{fieldId}/irrigation-events"
PATH_BY_KIND = {
    RecordKind.WATERING: f"{EVENTS_PATH}/{{eventId}}",
    RecordKind.RAIN: "/fields/{fieldId}/rain-corrections/{date}",
    RecordKind.SOIL_CHECK: "/fields/{fieldId}/soil-checks/{date}",
    RecordKind.JOB: "/fields/{fieldId}/operations/{operationId}",
}


def build_write(
    method: str, template: str, record: Record, body: dict[str, JsonValue] | None = None
) -> CallWrite:
    values = {
        "fieldId": record.field_id,
        "eventId": record.id,
        "operationId": record.id,
        "date": record.date,
    }
    path = {name: str(value) for name, value in values.items() if f"{{{name}}}" in template}
    return CallWrite(route=f"{method} {template}", path=path, body=body)


def build_body(record: Record) -> dict[str, JsonValue]:
    if record.kind is RecordKind.WATERING:
        event = db.session.get_one(IrrigationEvent, record.id)
        return {"date": record.date.isoformat(), "mm": event.mm, "isRoutine": event.is_routine}
    if record.kind is RecordKind.JOB:
        return {
            "date": record.date.isoformat(),
            "kind": record.operation_kind,
            "productCode": record.product_code,
            "amountKg": record.amount_kg,
        }
    return {"feel": record.soil_feel} if record.soil_feel else {"rainMm": record.depth_mm}


def build_saving_write(record: Record, *, is_update: bool) -> CallWrite:
    if record.kind is RecordKind.WATERING and not is_update:
        return build_write(
            "POST", EVENTS_PATH, record, {"id": str(record.id), **build_body(record)}
        )
    return build_write("PUT", PATH_BY_KIND[record.kind], record, build_body(record))


def list_writes(state: dict[str, JsonValue]) -> list[CallWrite]:
    """Return the writes of the turn that led to state."""
    change = DialogueState.model_validate(state).stored_change or RecordChange()
    deleted = change.old.list_copies() if change.old and not change.is_update else []
    saved = change.new.list_copies() if change.new else []
    return [
        *(build_write("DELETE", PATH_BY_KIND[record.kind], record) for record in deleted),
        *(build_saving_write(record, is_update=change.is_update) for record in saved),
    ]
