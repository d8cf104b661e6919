"""Storage of a field's seasons. Exactly one is active."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from neerbhoomi.agronomy.crops import CROPS, MAX_DURATION_DAYS, Crop
from neerbhoomi.agronomy.durations import get_default_duration
from neerbhoomi.fields.models import Field, Season, SeasonStatus, Zone
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import ConflictError, InvalidInputError, NotFoundError

MAX_DAYS_UNTIL_SOWING = 365
MAX_PERENNIAL_AGE_DAYS = 100 * 365
MAX_LISTED_SEASONS = 30


@dataclass(frozen=True)
class Planting:
    crop_code: str
    sowing_date: date
    # None selects the crop's usual duration at the field's latitude.
    duration_days: int | None = None


def get_crop(crop_code: str) -> Crop:
    if crop_code not in CROPS:
        raise InvalidInputError("unknown_crop", f"crop_code {crop_code!r} is not in GET /crops")
    return CROPS[crop_code]


def validate_sowing_date(crop: Crop, sowing_date: date, today: date) -> None:
    max_age_days = MAX_PERENNIAL_AGE_DAYS if crop.is_perennial else MAX_DURATION_DAYS
    earliest_date = today - timedelta(days=max_age_days)
    latest_date = today + timedelta(days=MAX_DAYS_UNTIL_SOWING)
    if not earliest_date <= sowing_date <= latest_date:
        raise InvalidInputError(
            "sowing_date_out_of_range",
            f"sowing_date {sowing_date} is not between {earliest_date} and {latest_date}",
        )


def apply_planting(field: Field, season: Season, planting: Planting) -> None:
    crop = get_crop(planting.crop_code)
    validate_sowing_date(crop, planting.sowing_date, field.get_local_date())
    season.crop_code = crop.code
    season.sowing_date = planting.sowing_date
    season.duration_days = planting.duration_days or get_default_duration(
        crop, field.centroid_lat, planting.sowing_date
    )


def add_season(field: Field, season_id: UUID, planting: Planting, zones: list[Zone]) -> Season:
    season = Season(id=season_id, field_id=field.id, zones=zones)
    apply_planting(field, season, planting)
    db.session.add(season)
    db.session.flush()
    db.session.expire(field, ["active_season"])
    return season


def lock_field(field: Field) -> None:
    """Wait for concurrent changes of field to end, and reload it with its active season."""
    query = select(Field.id).where(Field.id == field.id).with_for_update(key_share=True)
    if db.session.scalar(query) is None:
        raise NotFoundError("field_not_found", f"field {field.id} does not exist")
    db.session.expire(field.active_season)
    db.session.refresh(field)


def start_season(field: Field, season_id: UUID, planting: Planting) -> Season:
    """Close the active season today and open a new one, unless season_id exists already."""
    lock_field(field)
    if existing_season := db.session.get(Season, season_id):
        if existing_season.field_id != field.id:
            raise ConflictError("id_in_use", f"season id {season_id} is in use")
        return existing_season

    previous_season = field.active_season
    previous_season.status = SeasonStatus.CLOSED
    previous_season.end_date = field.get_local_date()
    db.session.flush()
    season = add_season(field, season_id, planting, previous_season.zones)
    season.is_soil_shallow = previous_season.is_soil_shallow
    return season


def get_season(field: Field, season_id: UUID) -> Season:
    season = db.session.get(Season, season_id)
    if season is None or season.field_id != field.id:
        raise NotFoundError("not_found", f"field {field.id} has no season {season_id}")
    return season


def list_seasons(field: Field) -> list[Season]:
    """Return the active season, followed by the most recently closed ones."""
    query = (
        select(Season)
        .where(Season.field_id == field.id)
        .order_by(Season.end_date.desc().nulls_first(), Season.created_at.desc())
        .limit(MAX_LISTED_SEASONS)
    )
    return list(db.session.scalars(query))
