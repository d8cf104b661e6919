from datetime import timedelta

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.sensor_report import build_sensor_report
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.sensors import (
    LatestSensorReading,
    SensorBatchReceipt,
    SensorPage,
    SensorPairing,
    SensorPosition,
    SensorReadingBatch,
    SensorReportResponse,
    SensorResponse,
    SensorUpdate,
)
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import RateLimit, consume_rate_limit
from neerbhoomi.sensors.history import LatestReading, SensorHistory, load_sensor_histories
from neerbhoomi.sensors.models import Sensor
from neerbhoomi.sensors.pairing import (
    SensorNotFoundError,
    get_sensor,
    list_owned_sensors,
    pair_sensor,
    set_sensor_position,
    unpair_sensor,
)
from neerbhoomi.sensors.readings import set_sensor_scale, store_readings
from neerbhoomi.sensors.screening import Reading

READINGS_PER_USER = RateLimit("sensor_readings", 100_000, timedelta(days=1))

router = Router("sensors")


def build_reading_response(sensor: Sensor, reading: LatestReading) -> LatestSensorReading:
    return LatestSensorReading(
        sensor_id=sensor.device_id,
        at=reading.at,
        moisture_pct=reading.moisture_pct,
        temp_c=reading.temp_c,
        exclusion_reason=reading.exclusion_reason,
    )


def build_sensor_response(sensor: Sensor, history: SensorHistory | None) -> SensorResponse:
    reading = history.latest_reading if history else None
    lat, lon = sensor.lat, sensor.lon
    return SensorResponse(
        id=sensor.device_id,
        field_id=sensor.field_id,
        name=sensor.name,
        scale=sensor.scale,
        position=None if lat is None or lon is None else SensorPosition(lat=lat, lon=lon),
        battery_pct=sensor.battery_pct,
        last_sync=sensor.last_sync,
        latest_reading=build_reading_response(sensor, reading) if reading else None,
    )


@router.route("GET", "/sensors")
def list_sensors(user: User) -> SensorPage:
    sensors = list_owned_sensors(user.id)
    histories = load_sensor_histories(list_owned_fields(user)) if sensors else {}
    return SensorPage(
        items=[build_sensor_response(sensor, histories.get(sensor.field_id)) for sensor in sensors]
    )


@router.route("GET", "/fields/{fieldId}/sensor")
def get_field_sensor(field: Field) -> SensorResponse:
    return build_sensor_response(get_sensor(field), load_sensor_histories([field]).get(field.id))


@router.route("PUT", "/fields/{fieldId}/sensor")
def pair_field_sensor(field: Field, body: SensorPairing) -> SensorResponse:
    pair_sensor(field, body.id, body.name)
    db.session.commit()
    return get_field_sensor(field)


@router.route("PATCH", "/fields/{fieldId}/sensor")
def update_field_sensor(field: Field, body: SensorUpdate) -> SensorResponse:
    sensor = get_sensor(field, is_locked=True)
    if body.position:
        set_sensor_position(field, sensor, body.position.lat, body.position.lon)
    if body.scale:
        set_sensor_scale(field, sensor, body.scale)
    if body.dismissed_jump_date:
        sensor.dismissed_jump_date = body.dismissed_jump_date
    db.session.commit()
    return get_field_sensor(field)


@router.route("DELETE", "/fields/{fieldId}/sensor")
def unpair_field_sensor(field: Field) -> None:
    unpair_sensor(field)
    db.session.commit()


@router.route("POST", "/fields/{fieldId}/sensor/readings", 201)
def create_sensor_readings(field: Field, body: SensorReadingBatch) -> SensorBatchReceipt:
    consume_rate_limit(READINGS_PER_USER, str(field.user_id), cost=len(body.readings))
    readings = [Reading(item.at, item.moisture_pct, item.temp_c) for item in body.readings]
    sensor = get_sensor(field, is_locked=True)
    if body.scale and sensor.scale is None:
        set_sensor_scale(field, sensor, body.scale)
    stored_count = store_readings(field, readings, body.battery_pct)
    db.session.commit()
    return SensorBatchReceipt(stored_count=stored_count)


@router.route("GET", "/fields/{fieldId}/sensor/report")
def get_sensor_report(field: Field) -> SensorReportResponse:
    state = load_field_state(field)
    if state.sensor is None:
        raise SensorNotFoundError(field)
    report = build_sensor_report(state, compute_plan(state), state.sensor)
    return SensorReportResponse.model_validate(report)
