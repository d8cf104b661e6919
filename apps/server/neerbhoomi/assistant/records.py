"""Stores, finds and deletes the records that a farmer can tell."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import date
from uuid import uuid4

from neerbhoomi.accounts.models import User
from neerbhoomi.agronomy.drip import ROUTINE_DAY_COUNT
from neerbhoomi.assistant.state import Record, RecordChange, RecordKind
from neerbhoomi.field_checks.records import (
    delete_soil_check,
    list_soil_checks,
    save_soil_check,
)
from neerbhoomi.field_operations import records as operations
from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.record_dates import validate_record_date
from neerbhoomi.fields.records import get_owned_field
from neerbhoomi.infrastructure.database import db, discard_writes
from neerbhoomi.infrastructure.errors import InvalidInputError, NotFoundError
from neerbhoomi.irrigation_events import rain_corrections, waterings
from neerbhoomi.irrigation_events.setups import load_irrigation_system

MAX_LISTED_COUNT = 100


def build_amount(record: Record) -> waterings.WateringAmount:
    return waterings.WateringAmount(
        gross_mm=record.depth_mm,
        duration_minutes=record.duration_minutes,
        is_routine=record.is_routine,
    )


def build_operation(record: Record) -> LoggedOperation | None:
    kind = record.operation_kind
    return (
        LoggedOperation(record.date, kind, record.product_code, record.amount_kg) if kind else None
    )


def validate_record(field: Field, record: Record) -> None:
    """Raise the InvalidInputError that storing record would."""
    validate_record_date(field, record.date)
    is_too_large = (record.duration_minutes or 0) > waterings.MAX_DURATION_MINUTES or (
        record.depth_mm or 0
    ) > waterings.MAX_DEPTH_MM
    if is_too_large:
        raise InvalidInputError("watering_too_deep", f"record {record.id} exceeds the limits")
    if record.kind is RecordKind.WATERING:
        waterings.build_amount_columns(field, build_amount(record))
    if operation := build_operation(record):
        operations.validate_details(field, operation)


def list_values(field: Field, kind: RecordKind) -> Iterator[dict[str, object]]:
    match kind:
        case RecordKind.WATERING:
            efficiency = load_irrigation_system(field).efficiency
            for event in waterings.list_irrigation_events(field, MAX_LISTED_COUNT):
                has_depth = not (event.fills_soil or event.duration_minutes)
                yield {
                    "id": event.id,
                    "date": event.date,
                    "is_routine": event.is_routine,
                    "duration_minutes": event.duration_minutes,
                    "depth_mm": round(event.mm / efficiency, 1) if has_depth else None,
                }
        case RecordKind.RAIN:
            for rain in rain_corrections.list_rain_corrections(field, MAX_LISTED_COUNT):
                yield {"date": rain.date, "depth_mm": rain.rain_mm}
        case RecordKind.SOIL_CHECK:
            for check in list_soil_checks(field):
                yield {"date": check.date, "soil_feel": check.feel}
        case RecordKind.JOB:
            for operation in operations.list_operations(field):
                yield {
                    "id": operation.id,
                    "date": operation.date,
                    "operation_kind": operation.kind,
                    "product_code": operation.product_code,
                    "amount_kg": operation.amount_kg,
                }


def covers_day(record: Record, day: date) -> bool:
    return 0 <= (day - record.date).days < (ROUTINE_DAY_COUNT if record.is_routine else 1)


def list_records(field: Field, kind: RecordKind, day: date | None) -> list[Record]:
    """Return the stored records of day, or of any day if it is None, newest first."""
    records = (
        Record.model_validate({"kind": kind, "id": uuid4(), "field_id": field.id, **values})
        for values in list_values(field, kind)
    )
    return [record for record in records if day is None or covers_day(record, day)]


def save_record(field: Field, record: Record, *, is_stored: bool) -> None:
    match record.kind:
        case RecordKind.WATERING:
            save_event = (
                waterings.update_irrigation_event
                if is_stored
                else waterings.create_irrigation_event
            )
            save_event(field, record.id, record.date, build_amount(record))
        case RecordKind.RAIN:
            rain_corrections.correct_rain(field, record.date, record.depth_mm or 0)
        case RecordKind.SOIL_CHECK if record.soil_feel:
            save_soil_check(field, record.date, record.soil_feel)
        case RecordKind.JOB if operation := build_operation(record):
            operations.save_operation(field, record.id, operation)


def delete_record(field: Field, record: Record) -> None:
    match record.kind:
        case RecordKind.WATERING:
            waterings.delete_irrigation_event(field, record.id)
        case RecordKind.RAIN:
            rain_corrections.restore_modelled_rain(field, record.date)
        case RecordKind.SOIL_CHECK:
            delete_soil_check(field, record.date)
        case RecordKind.JOB:
            operations.delete_operation(field, record.id)


def apply_change(user: User, change: RecordChange) -> None:
    """Store all of change or, if a domain error is raised, none of it."""
    old, new = change.old, change.new
    with db.session.begin_nested():
        for record in old.list_copies() if old and not change.is_update else ():
            delete_record(get_owned_field(user, record.field_id), record)
        for record in new.list_copies() if new else ():
            save_record(get_owned_field(user, record.field_id), record, is_stored=change.is_update)


@contextmanager
def preview_record(user: User, record: Record) -> Iterator[None]:
    """Store the new record only while the context is open."""
    with discard_writes():
        # A misheard "dry" would order a full watering, so a soil check counts only once confirmed.
        if record.kind is not RecordKind.SOIL_CHECK:
            with suppress(InvalidInputError, NotFoundError):
                apply_change(user, RecordChange(new=record))
        yield
