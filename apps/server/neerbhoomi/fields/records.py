"""Storage of fields."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select

from neerbhoomi.accounts.models import User
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.database import db
from neerbhoomi.errors import NotFoundError
from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE, GeoJsonPolygon, LocalPlane
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.fields.zones import build_zones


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
    time_zone: str | None = None


def get_owned_field(user: User, field_id: UUID) -> Field:
    field = db.session.scalar(select(Field).where(Field.id == field_id, Field.user_id == user.id))
    if field is None:
        raise NotFoundError("field_not_found", f"field {field_id} does not exist")
    return field


def list_owned_fields(user: User) -> list[Field]:
    return list(
        db.session.scalars(
            select(Field).where(Field.user_id == user.id).order_by(Field.created_at, Field.id)
        )
    )


def add_field(user: User, new_field: NewField) -> Field:
    plane = LocalPlane.from_boundary(new_field.boundary)
    outline = plane.project_polygon(new_field.boundary)
    lon, lat = plane.unproject_point(outline.centroid.x, outline.centroid.y)
    field = Field(
        id=new_field.id,
        user_id=user.id,
        name=new_field.name,
        boundary=new_field.boundary,
        area_ha=outline.area / SQUARE_METRES_PER_HECTARE,
        centroid_lat=lat,
        centroid_lon=lon,
        time_zone=new_field.time_zone or "Asia/Kolkata",
        soil_type=new_field.soil_type,
        irrigation_type=new_field.irrigation_type,
    )
    db.session.add(field)
    db.session.flush()
    db.session.add(
        Season(
            id=uuid4(),
            field_id=field.id,
            crop_code=new_field.crop_code,
            sowing_date=new_field.sowing_date,
            duration_days=new_field.duration_days or 150,
            zones=build_zones(field.boundary),
        )
    )
    db.session.flush()
    return field
