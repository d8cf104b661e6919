from neerbhoomi.accounts.models import User
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.fields import (
    FieldCentroid,
    FieldCreation,
    FieldList,
    FieldResponse,
    FieldUpdate,
    FieldZone,
    GeoPolygon,
    SeasonResponse,
)
from neerbhoomi.database import db
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import (
    FieldChanges,
    NewField,
    add_field,
    change_field,
    find_created_field,
    list_owned_fields,
    remove_field,
)
from neerbhoomi.tasks.weather import request_field_weather

router = Router("fields")


def build_field_response(field: Field) -> FieldResponse:
    return FieldResponse(
        id=field.id,
        name=field.name,
        boundary=GeoPolygon.model_validate(field.boundary),
        area_ha=field.area_ha,
        centroid=FieldCentroid(lat=field.centroid_lat, lon=field.centroid_lon),
        time_zone=field.time_zone,
        soil_type=field.soil_type,
        soil_detected=field.soil_detected,
        irrigation_type=field.irrigation_type,
        created_at=field.created_at,
        active_season=SeasonResponse.model_validate(field.active_season),
        zones=[FieldZone.model_validate(zone) for zone in field.active_season.zones],
    )


@router.route("GET", "/fields")
def list_fields(user: User) -> FieldList:
    return FieldList(items=[build_field_response(field) for field in list_owned_fields(user)])


@router.route("POST", "/fields", 201)
def create_field(user: User, body: FieldCreation) -> FieldResponse:
    field = find_created_field(user, body.id)
    if field is None:
        field = add_field(user, NewField(**body.model_dump(by_alias=False)))
    request_field_weather(field, field.active_season.sowing_date)
    return build_field_response(field)


@router.route("GET", "/fields/{fieldId}")
def get_field(field: Field) -> FieldResponse:
    return build_field_response(field)


@router.route("PATCH", "/fields/{fieldId}")
def update_field(field: Field, body: FieldUpdate) -> FieldResponse:
    change_field(field, FieldChanges(**body.model_dump(by_alias=False)))
    request_field_weather(field, field.active_season.sowing_date)
    return build_field_response(field)


@router.route("DELETE", "/fields/{fieldId}")
def delete_field(field: Field) -> None:
    remove_field(field)
    db.session.commit()
