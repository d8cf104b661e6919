from collections.abc import Sequence

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.field_overview import FieldOverview, build_field_overview
from neerbhoomi.advice.field_state import compute_first_date
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.summaries.farm_summaries import load_farm_summaries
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
from neerbhoomi.field_operations.records import recompute_waiting_periods
from neerbhoomi.fields.models import Field, Zone
from neerbhoomi.fields.records import (
    FieldChanges,
    NewField,
    add_field,
    change_field,
    find_created_field,
    list_fields_without_zones,
    load_zones,
    remove_field,
)
from neerbhoomi.fields.seasons import lock_field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.setups import load_irrigation_system
from neerbhoomi.irrigation_events.waterings import recompute_timed_depths, record_last_watering

router = Router("fields")


def build_field_response(
    field: Field, overview: FieldOverview, zones: Sequence[Zone]
) -> FieldResponse:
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
        active_season=SeasonResponse.model_validate(field.current_season),
        zones=[FieldZone.model_validate(zone) for zone in zones],
        zones_version=overview.zones_version,
        overview=FieldOverviewResponse.model_validate(overview),
    )


def load_field_response(field: Field) -> FieldResponse:
    state = load_field_state(field)
    overview = build_field_overview(state, compute_plan(state))
    return build_field_response(field, overview, state.season.zones)


@router.route("GET", "/fields")
def list_fields(user: User, query: FieldListQuery) -> FieldList:
    summaries = load_farm_summaries(user.id, stores_new=True)
    db.session.commit()
    # Zone polygons are most of a field's bytes, so the list omits those that the client has.
    known_versions = query.known_zones.split(",")
    zones = load_zones(
        [
            key
            for key, item in summaries.items()
            if item.overview.zones_version not in known_versions
        ]
    )
    return FieldList(
        items=[
            build_field_response(field, summaries[field.id].overview, zones.get(field.id, ()))
            for field in list_fields_without_zones(summaries)
        ]
    )


@router.route("POST", "/fields", 201)
def create_field(user: User, body: FieldCreation) -> FieldResponse:
    field = find_created_field(user, body.id)
    if field is None:
        attributes = body.model_dump(by_alias=False, exclude={"last_watering"})
        field = add_field(user, NewField(**attributes))
        if body.last_watering:
            # The phone's date can be ahead of the field's.
            day, answer_date = body.last_watering.date, body.last_watering.answer_date
            record_last_watering(field, day and min(day, field.get_local_date()), answer_date)
    request_field_observations(field)
    return load_field_response(field)


@router.route("GET", "/fields/{fieldId}")
def get_field(field: Field) -> FieldResponse:
    return load_field_response(field)


@router.route("PATCH", "/fields/{fieldId}")
def update_field(field: Field, body: FieldUpdate) -> FieldResponse:
    lock_field(field)
    previous_boundary, previous_system = field.boundary, load_irrigation_system(field)
    previous_first_date = compute_first_date(field)
    previous_crop_code = field.current_season.crop_code
    change_field(field, FieldChanges(**body.model_dump(by_alias=False)))
    recompute_timed_depths(field, previous_system)
    recompute_waiting_periods(field, previous_crop_code)
    needs_earlier_weather = compute_first_date(field) < previous_first_date
    if body.boundary or body.sowing_date or needs_earlier_weather:
        request_field_observations(field, has_new_zones=field.boundary != previous_boundary)
    db.session.commit()
    return load_field_response(field)


@router.route("DELETE", "/fields/{fieldId}")
def delete_field(field: Field) -> None:
    remove_field(field)
    db.session.commit()
