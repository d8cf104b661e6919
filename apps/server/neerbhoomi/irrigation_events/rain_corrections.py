"""Rain as the farmer saw it. A weather model can be wrong by a whole shower."""

from datetime import date

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.fields.models import Field
from neerbhoomi.fields.record_dates import validate_record_date
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import RainCorrection


def correct_rain(field: Field, day: date, rain_mm: float) -> None:
    validate_record_date(field, day)
    db.session.execute(
        insert(RainCorrection)
        .values(field_id=field.id, date=day, rain_mm=rain_mm)
        .on_conflict_do_update(index_elements=["field_id", "date"], set_={"rain_mm": rain_mm})
    )


def copy_rain(field: Field, day: date, rain_mm: float, previous_rain_mm: float | None) -> None:
    """Store a neighbour's rain_mm, unless field has an entry other than previous_rain_mm."""
    stored = db.session.get(RainCorrection, (field.id, day), with_for_update=True)
    if stored is None or stored.rain_mm == previous_rain_mm:
        correct_rain(field, day, rain_mm)


def restore_modelled_rain(field: Field, day: date) -> None:
    db.session.execute(delete(RainCorrection).filter_by(field_id=field.id, date=day))


def list_rain_corrections(field: Field, max_count: int) -> list[RainCorrection]:
    """Return the newest corrections, newest first."""
    query = select(RainCorrection).filter_by(field_id=field.id)
    return list(db.session.scalars(query.order_by(RainCorrection.date.desc()).limit(max_count)))
