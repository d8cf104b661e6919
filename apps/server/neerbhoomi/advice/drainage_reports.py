"""Reports that a paddy has no standing water."""

from datetime import date

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.advice.balance_inputs import build_balance_inputs, build_root_zone
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.agronomy.percolation import estimate_percolation
from neerbhoomi.agronomy.water_balance import compute_balance
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.record_dates import validate_record_date
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import DrainageReport


def estimate_field_percolation(state: FieldState, day: date) -> float | None:
    inputs, root_zone = build_balance_inputs(state), build_root_zone(state)
    days = [item for item in inputs.past if item.date <= day] if inputs else []
    if not days:
        return None
    return estimate_percolation(compute_balance(days, root_zone), root_zone.soil.percolation_mm)


def create_drainage_report(field: Field, day: date) -> None:
    """Store the report with the percolation that it implies. A repeated one changes nothing."""
    validate_record_date(field, day)
    percolation_mm = estimate_field_percolation(load_field_state(field), day)
    db.session.execute(
        insert(DrainageReport)
        .values(field_id=field.id, date=day, percolation_mm=percolation_mm)
        .on_conflict_do_nothing()
    )


def delete_drainage_report(field: Field, day: date) -> None:
    db.session.execute(delete(DrainageReport).filter_by(field_id=field.id, date=day))
