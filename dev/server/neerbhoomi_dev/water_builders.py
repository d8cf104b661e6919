"""Committed waterings and pump set-ups for tests, scenarios and sample farms."""

from datetime import timedelta
from uuid import uuid4

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.setups import save_setup
from neerbhoomi.irrigation_events.waterings import WateringAmount, create_irrigation_event

# 72,000 L/h.
TUBE_WELL = {"drum_litres": 200, "drum_fill_seconds": 10}
BANANA_DRIP = {
    "row_spacing_m": 2,
    "plant_spacing_m": 2,
    "emitters_per_plant": 2,
    "emitter_litres_per_hour": 8,
}
COCONUT_DRIP = {
    **BANANA_DRIP,
    "row_spacing_m": 7.5,
    "plant_spacing_m": 7.5,
    "emitters_per_plant": 4,
}


def seed_watering(
    field: Field, days_ago: int, mm: float | None = None, duration_minutes: float | None = None
) -> None:
    """Log a watering. Without an amount, it fills the soil."""
    day = field.get_local_date() - timedelta(days=days_ago)
    create_irrigation_event(
        field, uuid4(), day, WateringAmount(mm=mm, duration_minutes=duration_minutes)
    )
    db.session.commit()


def seed_setup(field: Field, **values: object) -> None:
    """Store values, which are columns of IrrigationSetup."""
    save_setup(field, values)
    db.session.commit()
