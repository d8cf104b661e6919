"""Committed soil checks and inspections for tests, scenarios and sample farms."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import uuid4

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_checks.models import Inspection, InspectionOutcome
from neerbhoomi.field_checks.records import create_inspection, save_soil_check
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db


def seed_soil_check(field: Field, feel: SoilFeel = SoilFeel.MOIST, days_ago: int = 0) -> None:
    save_soil_check(field, field.get_local_date() - timedelta(days=days_ago), feel)
    db.session.commit()


def seed_inspection(
    field: Field,
    zone_ids: Iterable[int],
    outcome: InspectionOutcome = InspectionOutcome.PESTS,
    days_ago: int = 0,
) -> Inspection:
    day = field.get_local_date() - timedelta(days=days_ago)
    inspection = create_inspection(field, uuid4(), day, set(zone_ids), outcome)
    db.session.commit()
    return inspection
