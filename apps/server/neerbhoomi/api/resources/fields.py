from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_state import list_field_results, load_field_state
from neerbhoomi.advice.field_overview import build_field_overview
from neerbhoomi.advice.field_state import FieldState, compute_first_date
from neerbhoomi.api.field_zones import add_unknown_zones, compute_zones_version
from neerbhoomi.api.observations import request_field_observations
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.fields import (
    FieldCentroid,
    FieldCreation,
    FieldList,
    FieldListQuery,
    FieldOverviewResponse,
    FieldResponse,
    FieldUpdate,
    FieldZone,
    GeoPolygon,
    SeasonResponse,
)
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import (
    FieldChanges,
    NewField,
    add_field,
    change_field,
    find_created_field,
    remove_field,
)
from neerbhoomi.fields.seasons import lock_field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.setups import load_irrigation_system
from neerbhoomi.irrigation_events.waterings import recompute_timed_depths, record_last_watering

router = Router("fields")


def build_field_response(state: FieldState) -> FieldResponse:
    field = state.field
    return FieldResponse(
        id=field.id,
        user_id=field.user_id,
        name=field.name,
        boundary=GeoPolygon.model_validate(field.boundary),
        area_ha=field.area_ha,
        centroid=FieldCentroid(lat=field.centroid_lat, lon=field.centroid_lon),
        time_zone=field.time_zone,
        soil_type=field.soil_type,
        soil_detected=field.soil_detected,
        irrigation_type=field.irrigation_type,
        created_at=field.created_at,
        active_season=SeasonResponse.model_validate(state.season),
        zones=[FieldZone.model_validate(zone) for zone in state.season.zones],
        zones_version=compute_zones_version(state.season.zones),
        overview=FieldOverviewResponse.model_validate(build_field_overview(state)),
    )


def build_response_without_zones(state: FieldState) -> FieldResponse:
    return build_field_response(state).model_copy(update={"zones": []})


@router.route("GET", "/fields")
def list_fields(user: User, query: FieldListQuery) -> FieldList:
    fields = list_field_results(user.id, build_response_without_zones)
    return FieldList(items=add_unknown_zones(fields, query.known_zones.split(",")))


@router.route("POST", "/fields", 201)
def create_field(user: User, body: FieldCreation) -> FieldResponse:
    field = find_created_field(user, body.id)
    if field is None:
        attributes = body.model_dump(by_alias=False, exclude={"last_watering"})
        field = add_field(user, NewField(**attributes))
        if body.last_watering:
            # The phone's date can be ahead of the field's.
            day = body.last_watering.date
            record_last_watering(field, day and min(day, field.get_local_date()))
    request_field_observations(field)
    return build_field_response(load_field_state(field))


@router.route("GET", "/fields/{fieldId}")
def get_field(field: Field) -> FieldResponse:
    return build_field_response(load_field_state(field))


@router.route("PATCH", "/fields/{fieldId}")
def update_field(field: Field, body: FieldUpdate) -> FieldResponse:
    lock_field(field)
    previous_boundary, previous_system = field.boundary, load_irrigation_system(field)
    previous_first_date = compute_first_date(field)
    change_field(field, FieldChanges(**body.model_dump(by_alias=False)))
    recompute_timed_depths(field, previous_system)
    needs_earlier_weather = compute_first_date(field) < previous_first_date
    if body.boundary or body.sowing_date or needs_earlier_weather:
        request_field_observations(field, has_new_zones=field.boundary != previous_boundary)
    db.session.commit()
    return build_field_response(load_field_state(field))


@router.route("DELETE", "/fields/{fieldId}")
def delete_field(field: Field) -> None:
    remove_field(field)
    db.session.commit()
