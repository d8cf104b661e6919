"""Committed waterings and pump set-ups for tests, scenarios and sample farms."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import IrrigationSetup
from neerbhoomi.irrigation_events.setups import save_setup
from neerbhoomi.irrigation_events.water_log import WaterLog
from neerbhoomi.irrigation_events.waterings import WateringAmount, create_irrigation_event
from neerbhoomi.water_sources.models import WaterSource
from neerbhoomi.water_sources.records import PUMP_COLUMNS, save_field_pump, save_source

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


def split_setup_values(values: Mapping[str, object]) -> tuple[dict[str, object], dict[str, object]]:
    """Return the columns of IrrigationSetup and those of WaterSource."""
    return (
        {name: value for name, value in values.items() if name not in PUMP_COLUMNS},
        {name: value for name, value in values.items() if name in PUMP_COLUMNS},
    )


def seed_setup(field: Field, **values: object) -> None:
    """Store values, which are columns of IrrigationSetup or of the field's own pump."""
    setup_values, pump_values = split_setup_values(values)
    if pump_values:
        save_field_pump(field, pump_values)
    if setup_values:
        save_setup(field, setup_values)
    db.session.commit()


def seed_shared_pump(fields: Sequence[Field], **values: object) -> None:
    """Store values, which are columns of WaterSource, as the one pump of fields."""
    save_source(fields[0].user_id, uuid4(), values, [field.id for field in fields])
    db.session.commit()


def add_setup(log: WaterLog, **values: object) -> WaterLog:
    """Return log with the set-up that seed_setup would store."""
    setup_values, pump_values = split_setup_values(values)
    return replace(log, setup=IrrigationSetup(**setup_values), source=WaterSource(**pump_values))
