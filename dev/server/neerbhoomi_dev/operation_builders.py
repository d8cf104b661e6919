"""Builds stored field operations."""

from datetime import timedelta
from uuid import uuid4

from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.field_operations.models import FieldOperation, OperationKind
from neerbhoomi.field_operations.records import save_operation
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db


def seed_operation(
    field: Field,
    kind: str = "weeding",
    product_code: str | None = None,
    *,
    days_ago: int = 0,
    amount_kg: float | None = None,
) -> FieldOperation:
    day = field.get_local_date() - timedelta(days=days_ago)
    values = LoggedOperation(day, OperationKind(kind), product_code, amount_kg)
    operation = save_operation(field, uuid4(), values)
    db.session.commit()
    return operation
