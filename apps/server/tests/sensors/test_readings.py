from datetime import datetime, timedelta

import pytest

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi_dev.builders import seed_weather
from neerbhoomi_dev.water_builders import seed_watering

VALID_READING = {"at": "2027-01-09T06:00:00Z", "moisturePct": 24}


@pytest.fixture
def get_need_mm(client, field):
    seed_weather(field, et0_mm=4)
    seed_watering(field, days_ago=10)
    return lambda: client.get(f"/fields/{field.id}/irrigation").json["netMm"]


def test_repeated_batch_is_stored_once(post_readings, get_report):
    post_readings({1: 25, 0: 24})

    response = post_readings({2: 26, 1: 25, 0: 24})

    assert response.json == {"storedCount": 1}
    assert [reading["moisturePct"] for reading in get_report()["readings"]] == [26, 25, 24]


def test_reading_without_temperature_is_stored(client, sensor_url):
    client.post(f"{sensor_url}/readings", json={"readings": [VALID_READING]})

    reading = client.get(sensor_url).json["latestReading"]
    assert (reading["moisturePct"], reading["tempC"]) == (24, None)


def test_last_sync_is_when_phone_read_sensor(client, sensor_url, post_readings):
    post_readings({30: 24})

    last_sync = datetime.fromisoformat(client.get(sensor_url).json["lastSync"])
    assert last_sync == get_current_time() - timedelta(hours=30)


def test_older_batch_does_not_replace_battery_level(client, sensor_url, post_readings):
    post_readings({0: 24}, batteryPct=60)

    post_readings({30: 25}, batteryPct=70)

    assert client.get(sensor_url).json["batteryPct"] == 60


def test_days_end_at_local_midnight(post_readings, get_report):
    post_readings({12.5: 25, 11.5: 24})

    days = [(day["date"], day["moisturePct"]) for day in get_report()["days"]]
    assert days == [("2027-01-08", 25), ("2027-01-09", 24)]


def test_day_value_is_last_reading(post_readings, get_report):
    post_readings({8: 18, 7: 18, 6: 18, 5: 18, 2: 31, 1: 33, 0: 30})

    assert get_report()["days"][0]["moisturePct"] == 30


def test_later_batch_completes_stuck_run(post_readings, get_report):
    post_readings(dict.fromkeys(range(20, 30), 24))

    post_readings(dict.fromkeys(range(20), 24))

    report = get_report()
    assert (report["setAside"], report["days"]) == ([{"reason": "stuck", "readingCount": 30}], [])


def test_future_dated_reading_stays_excluded_after_its_time(
    post_readings, get_report, time_machine
):
    post_readings({-2: 40})
    time_machine.shift(timedelta(hours=3))

    post_readings({0: 24})

    assert get_report()["setAside"] == [{"reason": "future_dated", "readingCount": 1}]


def test_40_percent_today_zeroes_need(post_readings, get_need_mm):
    post_readings({0: 40})

    assert get_need_mm() == 0


@pytest.mark.parametrize("hours_ago", [12.1, -2], ids=["before midnight", "future-dated"])
def test_40_percent_of_another_time_leaves_need(post_readings, get_need_mm, hours_ago):
    post_readings({hours_ago: 40})

    assert get_need_mm() == pytest.approx(10 * 4 * 1.15)


@pytest.mark.parametrize(
    "changes",
    [
        {"moisturePct": 101},
        {"moisturePct": -1},
        {"tempC": 300},
        {"at": "2027-01-09T06:00:00"},
        {"at": "9999-12-31T23:59:59Z"},
    ],
)
def test_malformed_reading_is_rejected(client, sensor_url, changes):
    response = client.post(f"{sensor_url}/readings", json={"readings": [VALID_READING | changes]})

    assert response.json["error"]["code"] == "invalid_request"


def test_readings_need_paired_sensor(client, field):
    response = client.post(
        f"/fields/{field.id}/sensor/readings", json={"readings": [VALID_READING]}
    )

    assert response.json["error"]["code"] == "sensor_not_found"


@pytest.mark.parametrize("scale", ["volumetric", "relative"])
def test_reading_of_100_percent_leaves_need(client, sensor_url, post_readings, get_need_mm, scale):
    client.patch(sensor_url, json={"scale": scale})

    post_readings({0: 100})

    assert get_need_mm() == pytest.approx(10 * 4 * 1.15)


def test_sensor_that_is_stuck_at_40_percent_leaves_need(post_readings, get_need_mm):
    post_readings(dict.fromkeys(range(30), 40))

    assert get_need_mm() == pytest.approx(10 * 4 * 1.15)


def test_first_reading_below_the_wilting_point_raises_need(post_readings, get_need_mm):
    post_readings({0: 8})

    assert get_need_mm() > 1.5 * 10 * 4 * 1.15
