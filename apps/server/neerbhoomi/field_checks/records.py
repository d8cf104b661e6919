"""Storage of the farmer's soil checks and inspections."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_checks.models import Inspection, InspectionOutcome, SoilCheck
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.record_dates import validate_record_date
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError, NotFoundError

MAX_INSPECTIONS_PER_DAY = 12
MAX_LISTED_COUNT = 400
# If more of a field is no crop, its boundary is wrong.
MAX_NOT_CROP_FRACTION = 0.5


def save_soil_check(field: Field, day: date, feel: SoilFeel) -> None:
    validate_record_date(field, day)
    db.session.execute(
        insert(SoilCheck)
        .values(field_id=field.id, date=day, feel=feel)
        .on_conflict_do_update(index_elements=["field_id", "date"], set_={"feel": feel})
    )


def delete_soil_check(field: Field, day: date) -> None:
    db.session.execute(delete(SoilCheck).filter_by(field_id=field.id, date=day))


def list_soil_checks(field: Field) -> list[SoilCheck]:
    """Return the newest checks of every season, newest first."""
    query = select(SoilCheck).filter_by(field_id=field.id).order_by(SoilCheck.date.desc())
    return list(db.session.scalars(query.limit(MAX_LISTED_COUNT)))


def get_inspection(field: Field, inspection_id: UUID) -> Inspection:
    inspection = db.session.get(Inspection, inspection_id)
    if inspection is None or inspection.field_id != field.id:
        raise NotFoundError("not_found", f"inspection {inspection_id} does not exist")
    return inspection


def validate_inspection(
    field: Field, day: date, zone_ids: Collection[int], outcome: InspectionOutcome
) -> None:
    validate_record_date(field, day)
    zones = field.current_season.zones
    if zone_ids and max(zone_ids) >= len(zones):
        raise InvalidInputError(
            "invalid_request", f"zone id {max(zone_ids)} is not among {len(zones)} zones"
        )
    fraction = sum(zones[zone_id]["area_ha"] for zone_id in zone_ids) / field.area_ha or 1
    if outcome is InspectionOutcome.NOT_CROP and fraction > MAX_NOT_CROP_FRACTION:
        raise InvalidInputError(
            "invalid_request", f"not_crop zones cover {fraction:.0%} of the field"
        )
    count = db.session.scalars(
        select(func.count()).where(Inspection.field_id == field.id, Inspection.date == day)
    ).one()
    if count >= MAX_INSPECTIONS_PER_DAY:
        raise InvalidInputError("invalid_request", f"date {day} has {count} inspections")


def create_inspection(
    field: Field, inspection_id: UUID, day: date, zone_ids: set[int], outcome: InspectionOutcome
) -> Inspection:
    """Store an inspection of zone_ids, or of the whole field if that is empty.

    Repeating an inspection_id returns the stored inspection unchanged.
    """
    if db.session.get(Inspection, inspection_id) is None:
        validate_inspection(field, day, zone_ids, outcome)
        zones = [field.current_season.zones[zone_id] for zone_id in sorted(zone_ids)]
        positions = [[zone["lon"], zone["lat"]] for zone in zones]
        db.session.execute(
            insert(Inspection)
            .values(
                id=inspection_id, field_id=field.id, date=day, outcome=outcome, positions=positions
            )
            .on_conflict_do_nothing()
        )
    return get_inspection(field, inspection_id)


def delete_inspection(field: Field, inspection_id: UUID) -> None:
    db.session.delete(get_inspection(field, inspection_id))


def list_inspections(field: Field) -> list[Inspection]:
    """Return the newest inspections of every season, newest first."""
    query = select(Inspection).filter_by(field_id=field.id)
    order = (Inspection.date.desc(), Inspection.created_at.desc())
    return list(db.session.scalars(query.order_by(*order).limit(MAX_LISTED_COUNT)))
