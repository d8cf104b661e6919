"""Storage of a field's seasons. They follow each other without overlap."""

from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from neerbhoomi.agronomy.crops import CROPS, MAX_DURATION_DAYS, Crop
from neerbhoomi.agronomy.durations import get_default_duration
from neerbhoomi.fields.models import Field, Season, SeasonConditions, SeasonStatus, Zone
from neerbhoomi.fields.zones import build_zones
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import ConflictError, InvalidInputError, NotFoundError

MAX_DAYS_UNTIL_SOWING = 365
MAX_PERENNIAL_AGE_DAYS = 100 * 365
MAX_LISTED_SEASONS = 30
NEWEST_FIRST = (Season.is_current.desc(), Season.end_date.desc(), Season.created_at.desc())
# A season that was replaced before its sowing date is kept only so that the change can be undone.
WAS_SOWN = Season.sowing_date <= Season.end_date


@dataclass(frozen=True)
class Planting:
    crop_code: str
    sowing_date: date
    # None selects the crop's usual duration at the field's latitude.
    duration_days: int | None = None


@dataclass(frozen=True)
class Harvest:
    date: date
    yield_kg: float | None = None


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


def follow_ended_seasons(field: Field, season: Season, sowing_date: date) -> None:
    """Start season where the field's earlier ones end, which is at sowing_date at the latest."""
    query = select(Season).where(
        Season.field_id == season.field_id, Season.id != season.id, WAS_SOWN
    )
    end_dates = []
    for ended in db.session.scalars(query):
        end_date = ended.end_date or sowing_date
        if end_date == season.sowing_date and not ended.is_harvested:
            # The date that is being corrected cut it short. It ran up to the change of crop.
            end_date = max(end_date, season.created_at.astimezone(ZoneInfo(field.time_zone)).date())
        earliest_date = end_date if ended.is_harvested else ended.sowing_date
        if sowing_date < earliest_date:
            raise InvalidInputError(
                "sowing_before_previous_season",
                f"sowing_date {sowing_date} is before {earliest_date} of season {ended.id}",
            )
        ended.end_date = min(end_date, sowing_date)
        end_dates.append(ended.end_date)
    season.start_date = max(end_dates, default=None)


def apply_planting(field: Field, season: Season, planting: Planting) -> None:
    crop = get_crop(planting.crop_code)
    validate_sowing_date(crop, planting.sowing_date, field.get_local_date())
    if planting.sowing_date != season.sowing_date:
        follow_ended_seasons(field, season, planting.sowing_date)
    season.crop_code = crop.code
    season.sowing_date = planting.sowing_date
    season.is_sowing_planned = planting.sowing_date > field.get_local_date()
    season.duration_days = planting.duration_days or get_default_duration(
        crop, field.centroid_lat, planting.sowing_date
    )


def add_season(field: Field, season_id: UUID, planting: Planting, zones: list[Zone]) -> Season:
    season = Season(id=season_id, field_id=field.id, zones=zones)
    apply_planting(field, season, planting)
    db.session.add(season)
    db.session.flush()
    db.session.expire(field, ["current_season"])
    return season


def lock_field(field: Field) -> None:
    """Wait for concurrent changes of field to end, and reload it with its active season."""
    query = select(Field.id).where(Field.id == field.id).with_for_update(key_share=True)
    if db.session.scalar(query) is None:
        raise NotFoundError("field_not_found", f"field {field.id} does not exist")
    db.session.expire(field.current_season)
    db.session.refresh(field)


def close_season(season: Season, end_date: date, conditions: SeasonConditions | None) -> None:
    season.status, season.end_date = SeasonStatus.CLOSED, end_date
    season.conditions = season.conditions or conditions


def reopen_season(field: Field, season: Season) -> None:
    season.status, season.end_date, season.conditions = SeasonStatus.ACTIVE, None, None
    season.zones = build_zones(field.boundary)


def start_season(
    field: Field,
    season_id: UUID,
    planting: Planting,
    change_date: date | None = None,
    conditions: SeasonConditions | None = None,
) -> Season:
    """Open a season, unless season_id exists. An active one ends on change_date."""
    lock_field(field)
    if existing_season := db.session.get(Season, season_id):
        if existing_season.field_id != field.id:
            raise ConflictError("id_in_use", f"season id {season_id} is in use")
        return existing_season

    previous_season, today = field.current_season, field.get_local_date()
    validate_sowing_date(get_crop(planting.crop_code), planting.sowing_date, today)
    if not field.is_empty:
        end_date = max(min(change_date or today, today), previous_season.start_date or date.min)
        close_season(previous_season, end_date, conditions)
    previous_season.is_current = False
    db.session.flush()
    season = add_season(field, season_id, planting, build_zones(field.boundary))
    season.is_soil_shallow = previous_season.is_soil_shallow
    return season


def validate_harvest_date(field: Field, season: Season, harvest_date: date) -> None:
    next_season = find_next_season(field, season)
    latest_date = next_season.sowing_date if next_season else date.max
    if not season.sowing_date <= harvest_date <= latest_date:
        raise InvalidInputError(
            "harvest_date_out_of_range",
            f"harvest_date {harvest_date} is not between {season.sowing_date} and {latest_date}",
        )


def save_harvest(
    field: Field, season: Season, harvest: Harvest, conditions: SeasonConditions
) -> None:
    """End season with harvest, or correct its harvest. An ended season keeps its conditions."""
    # The phone's date can be ahead of the field's.
    harvest_date = min(harvest.date, field.get_local_date())
    validate_harvest_date(field, season, harvest_date)
    if next_season := find_next_season(field, season):
        next_season.start_date = harvest_date
    close_season(season, harvest_date, conditions)
    season.is_harvested, season.yield_kg = True, harvest.yield_kg


def delete_harvest(field: Field, season: Season) -> None:
    """The season grows again, unless another has followed it."""
    if season.is_harvested and season.is_current:
        reopen_season(field, season)
    season.is_harvested, season.yield_kg = False, None


def delete_season(field: Field, season: Season) -> None:
    """Delete season and its scenes. Deleting the current one undoes the change of crop."""
    others = select(Season).where(Season.field_id == field.id, Season.id != season.id)
    newest_season = db.session.scalar(others.order_by(Season.created_at.desc()).limit(1))
    if newest_season is None:
        raise ConflictError("only_season", f"season {season.id} is the only one of its field")
    if next_season := find_next_season(field, season):
        next_season.start_date = season.start_date
    db.session.delete(season)
    db.session.flush()
    if season.is_current:
        newest_season.is_current = True
        if not newest_season.is_harvested:
            reopen_season(field, newest_season)
        db.session.flush()
        db.session.expire(field, ["current_season"])


def get_season(field: Field, season_id: UUID) -> Season:
    season = db.session.get(Season, season_id)
    if season is None or season.field_id != field.id:
        raise NotFoundError("not_found", f"field {field.id} has no season {season_id}")
    return season


def list_seasons(field: Field) -> list[Season]:
    """Return the current season, followed by the most recently ended ones."""
    query = select(Season).where(Season.field_id == field.id, Season.is_current | WAS_SOWN)
    return list(db.session.scalars(query.order_by(*NEWEST_FIRST).limit(MAX_LISTED_SEASONS)))


def find_next_season(field: Field, season: Season) -> Season | None:
    pairs = pairwise(list_seasons(field))
    return next((newer for newer, older in pairs if older.id == season.id), None)
