import pytest

from neerbhoomi_dev.builders import seed_weather
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture
def pair_device(client, sensor_url):
    return lambda name: client.put(sensor_url, json={"id": "F0:CA:F0:CA:01:02", "name": name})


@pytest.fixture
def get_latest_pct(client, sensor_url):
    return lambda: client.get(sensor_url).json["latestReading"]["moisturePct"]


def test_b_parasite_is_converted_from_its_first_reading(pair_device, post_readings, get_latest_pct):
    pair_device("prst")

    post_readings({0: 50})

    assert get_latest_pct() == 20


def test_readings_that_no_soil_can_hold_convert_the_history(pair_device, post_readings, get_report):
    pair_device("Probe")
    post_readings({48: 90, 24: 85})

    post_readings({0: 80})

    assert [day["moisturePct"] for day in get_report()["days"]] == [36, 34, 32]


def test_minutes_in_a_glass_of_water_leave_the_scale_unknown(
    client, sensor_url, pair_device, post_readings
):
    pair_device("Probe")

    post_readings({0.2: 80, 0.1: 85, 0: 90})

    assert client.get(sensor_url).json["scale"] is None


def test_changing_the_scale_twice_restores_the_readings(
    client, sensor_url, post_readings, get_latest_pct
):
    post_readings({0: 31.33})
    client.patch(sensor_url, json={"scale": "relative"})

    client.patch(sensor_url, json={"scale": "volumetric"})

    assert get_latest_pct() == 31.33


def test_water_is_due_after_a_b_parasite_falls_from_93_to_45(
    client, field, pair_device, post_readings
):
    seed_weather(field, et0_mm=5)
    seed_watering(field, days_ago=25)
    pair_device("prst")

    post_readings({24 * age: 45 + 48 * age / 25 for age in range(26)})

    advice = client.get(f"/fields/{field.id}/irrigation").json["advice"]
    assert advice["days"][0]["decision"] == "water_today"
