"""The link between a field and its sensor."""

from uuid import UUID

from shapely import Point
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.fields.geometry import LocalPlane
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError, NotFoundError
from neerbhoomi.sensors.models import Sensor
from neerbhoomi.sensors.scales import detect_scale_by_name

# The error of a phone's GPS, for a sensor that stands near the boundary.
MAX_DISTANCE_OUTSIDE_M = 10


class SensorNotFoundError(NotFoundError):
    def __init__(self, field: Field) -> None:
        super().__init__("sensor_not_found", f"field {field.id} has no sensor")


def get_sensor(field: Field, *, is_locked: bool = False) -> Sensor:
    sensor = db.session.get(Sensor, field.id, with_for_update=is_locked or None)
    if sensor is None:
        raise SensorNotFoundError(field)
    return sensor


def list_owned_sensors(user_id: UUID) -> list[Sensor]:
    statement = select(Sensor).join(Field).where(Field.user_id == user_id)
    return list(db.session.scalars(statement.order_by(Sensor.paired_at)))


def pair_sensor(field: Field, device_id: str, name: str) -> Sensor:
    """Make device_id the sensor of field, keeping its readings if it already is.

    A calibration holds for one probe in one soil. The field's previous sensor and the device's
    link to another of the farmer's fields are therefore deleted with their readings.
    """
    db.session.execute(
        delete(Sensor).where(
            Sensor.field_id.in_(select(Field.id).where(Field.user_id == field.user_id)),
            (Sensor.field_id == field.id) != (Sensor.device_id == device_id),
        )
    )
    statement = (
        insert(Sensor)
        .values(field_id=field.id, device_id=device_id, name=name, scale=detect_scale_by_name(name))
        .on_conflict_do_update(index_elements=[Sensor.field_id], set_={"name": name})
        .returning(Sensor)
    )
    return db.session.scalars(statement, execution_options={"populate_existing": True}).one()


def unpair_sensor(field: Field) -> None:
    """Delete the sensor of field, if it has one, and its readings."""
    db.session.execute(delete(Sensor).where(Sensor.field_id == field.id))


def set_sensor_position(field: Field, sensor: Sensor, lat: float, lon: float) -> None:
    plane = LocalPlane.from_boundary(field.boundary)
    position = Point(plane.project_point(lon, lat))
    distance_m = plane.project_polygon(field.boundary).distance(position)
    if distance_m > MAX_DISTANCE_OUTSIDE_M:
        raise InvalidInputError(
            "sensor_outside_field", f"position is {distance_m:.0f} m outside the boundary"
        )
    sensor.lat, sensor.lon = lat, lon
