"""Storage of fields."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import joinedload

from neerbhoomi.accounts.models import User
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.fields.boundaries import list_vertices, parse_boundary
from neerbhoomi.fields.geometry import GeoJsonPolygon
from neerbhoomi.fields.models import DeletedField, Field, Season, Zone
from neerbhoomi.fields.seasons import Planting, add_season, apply_planting
from neerbhoomi.fields.time_zones import select_time_zone
from neerbhoomi.fields.zones import build_zones
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import ConflictError, NotFoundError

MAX_FIELDS_PER_USER = 100
OWNED_FIELD_QUERY = select(Field).filter_by(id=bindparam("id"), user_id=bindparam("user_id"))


@dataclass(frozen=True)
class NewField:
    id: UUID
    name: str
    boundary: GeoJsonPolygon
    soil_type: SoilType
    irrigation_type: IrrigationType
    crop_code: str
    sowing_date: date
    duration_days: int | None = None
    soil_detected: bool = False
    # The phone's zone, which select_time_zone takes as a hint.
    time_zone: str | None = None


@dataclass(frozen=True)
class FieldChanges:
    """None keeps the stored value, so edits of different attributes never undo each other."""

    name: str | None = None
    boundary: GeoJsonPolygon | None = None
    soil_type: SoilType | None = None
    irrigation_type: IrrigationType | None = None
    crop_code: str | None = None
    sowing_date: date | None = None
    duration_days: int | None = None


def get_owned_field(user: User, field_id: UUID) -> Field:
    field = db.session.scalar(OWNED_FIELD_QUERY, {"id": field_id, "user_id": user.id})
    if field is None:
        raise NotFoundError("field_not_found", f"field {field_id} does not exist")
    return field


def list_owned_fields(user: User) -> list[Field]:
    return list(
        db.session.scalars(
            select(Field).where(Field.user_id == user.id).order_by(Field.created_at, Field.id)
        )
    )


def list_fields_without_zones(field_ids: Collection[UUID]) -> Sequence[Field]:
    query = select(Field).where(Field.id.in_(field_ids)).order_by(Field.created_at, Field.id)
    return db.session.scalars(
        query.options(joinedload(Field.current_season).defer(Season.zones))
    ).all()


def load_zones(field_ids: Collection[UUID]) -> dict[UUID, list[Zone]]:
    """Return the zones of each field's current season."""
    query = select(Season.field_id, Season.zones).where(
        Season.field_id.in_(field_ids), Season.is_current
    )
    return {row.field_id: row.zones for row in db.session.execute(query)}


def find_created_field(user: User, field_id: UUID) -> Field | None:
    """Return the field that an earlier delivery of a creation request stored.

    The user's row stays locked until the commit, so concurrent creations run one at a time.
    """
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    field = db.session.get(Field, field_id)
    if field is None and db.session.get(DeletedField, (user.id, field_id)) is not None:
        raise NotFoundError("field_not_found", f"field {field_id} was deleted")
    is_in_use = field.user_id != user.id if field else db.session.get(Season, field_id) is not None
    if is_in_use:
        raise ConflictError("id_in_use", f"field id {field_id} is in use")
    return field


def validate_field_count(user: User) -> None:
    field_count = db.session.scalars(select(func.count()).where(Field.user_id == user.id)).one()
    if field_count >= MAX_FIELDS_PER_USER:
        raise ConflictError(
            "too_many_fields",
            f"an account holds at most {MAX_FIELDS_PER_USER} fields",
            {"maxCount": MAX_FIELDS_PER_USER},
        )


def apply_boundary(field: Field, polygon: GeoJsonPolygon, time_zone: str | None) -> None:
    boundary = parse_boundary(polygon)
    field.boundary = boundary.polygon
    field.area_ha = boundary.area_ha
    field.centroid_lat = boundary.centroid_lat
    field.centroid_lon = boundary.centroid_lon
    field.time_zone = select_time_zone(boundary.centroid_lat, boundary.centroid_lon, time_zone)


def add_field(user: User, new_field: NewField) -> Field:
    validate_field_count(user)
    field = Field(
        id=new_field.id,
        user_id=user.id,
        name=new_field.name,
        soil_type=new_field.soil_type,
        soil_detected=new_field.soil_detected,
        irrigation_type=new_field.irrigation_type,
    )
    apply_boundary(field, new_field.boundary, new_field.time_zone)
    db.session.add(field)
    db.session.flush()
    planting = Planting(new_field.crop_code, new_field.sowing_date, new_field.duration_days)
    # With the field's id, a phone can address this season before the field is delivered.
    add_season(field, field.id, planting, build_zones(field.boundary))
    return field


def is_new_boundary(field: Field, polygon: GeoJsonPolygon) -> bool:
    return list_vertices(polygon) != list_vertices(field.boundary)


def change_field(field: Field, changes: FieldChanges) -> None:
    """Apply changes. The crop, sowing date and duration correct the active season."""
    season = field.current_season
    field.name = changes.name or field.name
    field.irrigation_type = changes.irrigation_type or field.irrigation_type
    if changes.soil_type and changes.soil_type != field.soil_type:
        field.soil_type = changes.soil_type
        field.soil_detected = False
    if changes.boundary and is_new_boundary(field, changes.boundary):
        apply_boundary(field, changes.boundary, field.time_zone)
        if not field.is_empty:
            season.zones = build_zones(field.boundary)
    if changes.crop_code or changes.sowing_date or changes.duration_days:
        if field.is_empty:
            raise ConflictError("field_empty", f"field {field.id} has no active season to correct")
        crop_code = changes.crop_code or season.crop_code
        kept_duration_days = season.duration_days if crop_code == season.crop_code else None
        planting = Planting(
            crop_code,
            changes.sowing_date or season.sowing_date,
            changes.duration_days or kept_duration_days,
        )
        apply_planting(field, season, planting)
    db.session.flush()


def remove_field(field: Field) -> None:
    """Delete field. Foreign keys delete its seasons, scenes, waterings and sensor."""
    if db.session.scalar(delete(Field).where(Field.id == field.id).returning(Field.id)):
        db.session.add(DeletedField(user_id=field.user_id, id=field.id))
