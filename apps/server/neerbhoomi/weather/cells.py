"""Assignment of fields to weather grid cells."""

import math
from datetime import date, timedelta

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.weather import WeatherLocation
from neerbhoomi.weather.models import FieldWeatherCell, WeatherCell

# About 4,600 cells cover India, which Open-Meteo's free tier can refresh daily.
CELL_SIZE_DEGREES = 0.25
# A cell is forecast near its first field, since the cell's centre can be a hill or the sea.
LOCATION_STEP_DEGREES = 0.05
MAX_HISTORY = timedelta(days=550)
VIEW_RECORD_INTERVAL = timedelta(minutes=30)
VIEWED_MAX_AGE = timedelta(hours=3)


def build_cell_key(location: WeatherLocation) -> str:
    row_index = math.floor(location.lat / CELL_SIZE_DEGREES)
    column_index = math.floor(location.lon / CELL_SIZE_DEGREES)
    return f"{row_index}:{column_index}:{location.time_zone}"


def build_field_location(field: Field) -> WeatherLocation:
    """Return the centre of the LOCATION_STEP_DEGREES square that holds field."""
    lat, lon = (
        round((math.floor(degrees / LOCATION_STEP_DEGREES) + 0.5) * LOCATION_STEP_DEGREES, 3)
        for degrees in (field.centroid_lat, field.centroid_lon)
    )
    return WeatherLocation(lat, lon, field.time_zone)


def find_field_cell(field: Field) -> WeatherCell | None:
    return db.session.scalar(
        select(WeatherCell).join(FieldWeatherCell).where(FieldWeatherCell.field_id == field.id)
    )


def link_field_to_cell(field: Field, cell_key: str) -> WeatherCell:
    """Link field to the cell called cell_key, which is created if necessary."""
    now = get_current_time()
    location = build_field_location(field)
    cell = db.session.scalars(
        insert(WeatherCell)
        .values(
            key=cell_key,
            lat=location.lat,
            lon=location.lon,
            time_zone=location.time_zone,
            first_needed_date=field.get_local_date(),
            next_refresh_at=now,
            viewed_at=now,
        )
        .on_conflict_do_update(index_elements=["key"], set_={"viewed_at": now})
        .returning(WeatherCell)
    ).one()
    db.session.execute(
        insert(FieldWeatherCell)
        .values(field_id=field.id, cell_id=cell.id)
        .on_conflict_do_update(index_elements=["field_id"], set_={"cell_id": cell.id})
    )
    return cell


def register_field(field: Field, first_date: date) -> WeatherCell:
    """Return field's cell, made due for a refresh unless it is current from first_date on."""
    cell_key = build_cell_key(build_field_location(field))
    cell = find_field_cell(field)
    if cell is None or build_cell_key(cell.location) != cell_key:
        cell = link_field_to_cell(field, cell_key)

    now = get_current_time()
    first_date = max(first_date, field.get_local_date() - MAX_HISTORY)
    is_current = cell.fetched_at is not None and now - cell.fetched_at < VIEWED_MAX_AGE
    if first_date < cell.first_needed_date or not is_current:
        db.session.execute(
            update(WeatherCell)
            .where(WeatherCell.id == cell.id)
            .values(
                first_needed_date=func.least(WeatherCell.first_needed_date, first_date),
                next_refresh_at=now,
                viewed_at=now,
            )
        )
    return cell


def record_view(cell_id: int) -> bool:
    """Make the cell due for a refresh. Return False if a recent view has done so already."""
    now = get_current_time()
    updated_id = db.session.scalar(
        update(WeatherCell)
        .where(WeatherCell.id == cell_id, WeatherCell.viewed_at <= now - VIEW_RECORD_INTERVAL)
        .values(viewed_at=now, next_refresh_at=now)
        .returning(WeatherCell.id)
    )
    return updated_id is not None


def delete_unused_cells() -> None:
    # A locked cell is skipped, because a new field is being linked to it.
    unused_ids = (
        select(WeatherCell.id)
        .where(~exists().where(FieldWeatherCell.cell_id == WeatherCell.id))
        .with_for_update(skip_locked=True)
    )
    db.session.execute(delete(WeatherCell).where(WeatherCell.id.in_(unused_ids)))
