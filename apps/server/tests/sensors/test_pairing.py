import pytest
from sqlalchemy import select

from neerbhoomi.infrastructure.database import db
from neerbhoomi.sensors.models import SensorReading
from neerbhoomi_dev.builders import create_field, create_user

PAIRING = {"id": "C4:7C:8D:6A:3E:7A", "name": "Flower care"}


def list_stored_readings():
    return db.session.scalars(select(SensorReading)).all()


def test_paired_sensor_is_listed(client, field, sensor_url):
    assert client.get("/sensors").json["items"] == [
        {
            **PAIRING,
            "fieldId": str(field.id),
            "scale": "volumetric",
            "position": None,
            "batteryPct": None,
            "lastSync": None,
            "latestReading": None,
        }
    ]


def test_repeated_pairing_keeps_readings(client, sensor_url, post_readings):
    post_readings({0: 24})

    assert client.put(sensor_url, json=PAIRING).json["latestReading"]["moisturePct"] == 24


def test_latest_reading_names_its_sensor(client, sensor_url, post_readings):
    post_readings({0: 24})

    assert client.get(sensor_url).json["latestReading"]["sensorId"] == PAIRING["id"]


def test_new_device_starts_without_readings(client, sensor_url, post_readings):
    post_readings({0: 24})

    sensor = client.put(sensor_url, json={"id": "F0:CA", "name": "prst"}).json

    assert (sensor["id"], sensor["latestReading"]) == ("F0:CA", None)


def test_pairing_moves_device_from_its_other_field(client, user, sensor_url):
    other_field = create_field(user)

    client.put(f"/fields/{other_field.id}/sensor", json=PAIRING)

    sensors = client.get("/sensors").json["items"]
    assert [sensor["fieldId"] for sensor in sensors] == [str(other_field.id)]


def test_another_user_pairing_same_device_changes_nothing(client, create_client, sensor_url):
    other_user = create_user()
    other_field = create_field(other_user)

    create_client(other_user).put(f"/fields/{other_field.id}/sensor", json=PAIRING)

    assert client.get("/sensors").json["items"] == [client.get(sensor_url).json]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("PUT", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/readings"),
        ("GET", "/report"),
    ],
)
def test_sensor_of_another_user_is_not_found(create_client, sensor_url, method, suffix):
    response = create_client(create_user()).open(sensor_url + suffix, method=method, json={})

    assert response.status_code == 404


def test_unpairing_deletes_readings(client, sensor_url, post_readings):
    post_readings({0: 24})

    client.delete(sensor_url)

    assert list_stored_readings() == []


def test_deleting_field_deletes_readings(client, field, post_readings):
    post_readings({0: 24})

    client.delete(f"/fields/{field.id}")

    assert list_stored_readings() == []


def test_position_inside_field_is_stored(client, field, sensor_url):
    position = {"lat": field.centroid_lat, "lon": field.centroid_lon}

    client.patch(sensor_url, json={"position": position})

    assert client.get(sensor_url).json["position"] == position


def test_position_outside_field_is_rejected(client, field, sensor_url):
    position = {"lat": field.centroid_lat + 0.01, "lon": field.centroid_lon}

    response = client.patch(sensor_url, json={"position": position})

    assert response.json["error"]["code"] == "sensor_outside_field"
