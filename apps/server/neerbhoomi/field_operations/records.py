"""Storage of field operations."""

from dataclasses import asdict, replace
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.field_operations.models import FieldOperation, OperationKind
from neerbhoomi.field_operations.products import find_product
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.record_dates import validate_record_date
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError, NotFoundError

MAX_OPERATIONS_PER_DAY = 12
MAX_LISTED_COUNT = 400
# Above any single dose of the crop guides, even with super phosphate in place of DAP.
MAX_FERTILIZER_KG_PER_HECTARE = 3000


def validate_date(field: Field, operation_id: UUID, operation: LoggedOperation) -> None:
    day = operation.date
    validate_record_date(field, day)
    other_count = db.session.scalars(
        select(func.count()).where(
            FieldOperation.field_id == field.id,
            FieldOperation.date == day,
            FieldOperation.id != operation_id,
        )
    ).one()
    if other_count >= MAX_OPERATIONS_PER_DAY:
        raise InvalidInputError("too_many_operations", f"date {day} has {other_count} operations")


def validate_details(field: Field, operation: LoggedOperation) -> None:
    kind, code, amount_kg = operation.kind, operation.product_code, operation.amount_kg
    if code is not None and find_product(kind, code) is None:
        raise InvalidInputError("unknown_product", f"kind {kind} has no productCode {code!r}")
    if amount_kg is not None and kind is not OperationKind.FERTILIZER:
        raise InvalidInputError("invalid_request", f"kind {kind} takes no amountKg")
    if operation.waiting_days is not None and kind is not OperationKind.SPRAY:
        raise InvalidInputError("invalid_request", f"kind {kind} takes no waitingDays")
    max_kg = MAX_FERTILIZER_KG_PER_HECTARE * field.area_ha
    if amount_kg and amount_kg > max_kg:
        raise InvalidInputError("amount_too_large", f"amountKg {amount_kg} exceeds {max_kg:.0f}")


def get_operation(field: Field, operation_id: UUID) -> FieldOperation:
    operation = db.session.get(FieldOperation, operation_id, populate_existing=True)
    if operation is None or operation.field_id != field.id:
        raise NotFoundError("not_found", f"operation {operation_id} does not exist")
    return operation


def save_operation(field: Field, operation_id: UUID, operation: LoggedOperation) -> FieldOperation:
    """Create or replace an operation. A spray without waiting_days gets the registered period."""
    validate_date(field, operation_id, operation)
    validate_details(field, operation)
    product = find_product(operation.kind, operation.product_code)
    if product and operation.kind is OperationKind.SPRAY and operation.waiting_days is None:
        waiting_days = product.get_waiting_days(field.current_season.crop_code)
        operation = replace(operation, waiting_days=waiting_days)
    db.session.execute(
        insert(FieldOperation)
        .values(id=operation_id, field_id=field.id, **asdict(operation))
        .on_conflict_do_update(
            index_elements=["id"], set_=asdict(operation), where=FieldOperation.field_id == field.id
        )
    )
    return get_operation(field, operation_id)


def recompute_waiting_periods(field: Field, previous_crop_code: str) -> None:
    """Give the season's sprays the corrected crop's period, unless the farmer entered another."""
    season = field.current_season
    sprays = select(FieldOperation).where(
        FieldOperation.field_id == field.id,
        FieldOperation.kind == OperationKind.SPRAY,
        FieldOperation.date >= season.sowing_date,
    )
    for spray in db.session.scalars(sprays):
        product = find_product(spray.kind, spray.product_code)
        if product and spray.waiting_days == product.get_waiting_days(previous_crop_code):
            spray.waiting_days = product.get_waiting_days(season.crop_code)


def delete_operation(field: Field, operation_id: UUID) -> None:
    db.session.delete(get_operation(field, operation_id))


def list_operations(field: Field) -> list[FieldOperation]:
    """Return the newest operations of every season, newest first."""
    query = select(FieldOperation).filter_by(field_id=field.id)
    order = (FieldOperation.date.desc(), FieldOperation.created_at.desc())
    return list(db.session.scalars(query.order_by(*order).limit(MAX_LISTED_COUNT)))
