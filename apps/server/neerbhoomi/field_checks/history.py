"""Everything that the farmer has seen in a field, as immutable values."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Executable, Text, bindparam, cast, null, or_, select, union_all

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_checks.models import Inspection, InspectionOutcome, SoilCheck
from neerbhoomi.infrastructure.database import db

# Both tables in one round trip. A row without positions is a soil check.
CHECKS_QUERY: Executable = union_all(
    select(
        Inspection.field_id,
        Inspection.date,
        cast(Inspection.outcome, Text).label("value"),
        Inspection.positions,
        Inspection.created_at,
    ).where(
        Inspection.field_id.in_(bindparam("field_ids")),
        or_(
            Inspection.date >= bindparam("first_date"),
            Inspection.outcome == InspectionOutcome.NOT_CROP,
        ),
    ),
    select(SoilCheck.field_id, SoilCheck.date, cast(SoilCheck.feel, Text), null(), null()).where(
        SoilCheck.field_id.in_(bindparam("field_ids")), SoilCheck.date >= bindparam("first_date")
    ),
).order_by("date", "created_at")


class LoggedInspection(NamedTuple):
    date: date
    outcome: InspectionOutcome
    # Pairs of longitude and latitude.
    positions: Sequence[Sequence[float]]


@dataclass(frozen=True)
class FieldChecks:
    """Both collections are in date order. NOT_CROP inspections are those of every season."""

    feel_by_date: Mapping[date, SoilFeel] = field(default_factory=dict)
    inspections: Sequence[LoggedInspection] = ()


NO_CHECKS = FieldChecks()


def load_field_checks(field_ids: Sequence[UUID], first_date: date) -> dict[UUID, FieldChecks]:
    """Return each field's checks from first_date on, in one query."""
    feels: dict[UUID, dict[date, SoilFeel]] = {field_id: {} for field_id in field_ids}
    inspections: dict[UUID, list[LoggedInspection]] = {field_id: [] for field_id in field_ids}
    parameters = {"field_ids": list(field_ids), "first_date": first_date}
    for row in db.session.execute(CHECKS_QUERY, parameters):
        if row.positions is None:
            feels[row.field_id][row.date] = SoilFeel(row.value)
        else:
            inspection = LoggedInspection(row.date, InspectionOutcome(row.value), row.positions)
            inspections[row.field_id].append(inspection)
    return {field_id: FieldChecks(feels[field_id], inspections[field_id]) for field_id in field_ids}
