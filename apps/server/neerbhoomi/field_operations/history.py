"""The operations of fields, as immutable values."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from neerbhoomi.field_operations.models import FieldOperation, OperationKind
from neerbhoomi.infrastructure.database import db


@dataclass(frozen=True)
class LoggedOperation:
    date: date
    kind: OperationKind
    product_code: str | None = None
    amount_kg: float | None = None
    waiting_days: int | None = None


OPERATIONS_QUERY = (
    select(
        FieldOperation.field_id,
        FieldOperation.date,
        FieldOperation.kind,
        FieldOperation.product_code,
        FieldOperation.amount_kg,
        FieldOperation.waiting_days,
    )
    .where(
        FieldOperation.field_id.in_(bindparam("field_ids")),
        FieldOperation.date >= bindparam("first_date"),
    )
    .order_by(FieldOperation.date, FieldOperation.created_at)
)


def load_operations(
    field_ids: Sequence[UUID], first_date: date
) -> dict[UUID, list[LoggedOperation]]:
    """Return each field's operations from first_date on, in date order, in one query."""
    operations: dict[UUID, list[LoggedOperation]] = {field_id: [] for field_id in field_ids}
    parameters = {"field_ids": list(field_ids), "first_date": first_date}
    for row in db.session.execute(OPERATIONS_QUERY, parameters):
        operations[row.field_id].append(LoggedOperation(*row[1:]))
    return operations
