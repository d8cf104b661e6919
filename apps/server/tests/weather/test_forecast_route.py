from datetime import timedelta

import pytest

from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.builders import seed_weather

CALM_DAY = {"t_min_c": 8, "t_max_c": 21, "humidity_pct": 60, "wind_km_h": 8, "et0_mm": 2}


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    """00:30 on 9 January in India."""
    time_machine.move_to("2027-01-08T19:00:00+00:00", tick=False)


@pytest.fixture
def fetch_forecast(client, field):
    return lambda: client.get(f"/fields/{field.id}/weather").json


def test_forecast_has_14_days_from_field_local_date(field, fetch_forecast):
    seed_weather(field)

    dates = [day["date"] for day in fetch_forecast()["items"]]

    assert dates == [f"2027-01-{day:02d}" for day in range(9, 23)]


def test_day_has_weather_day_properties(field, fetch_forecast):
    seed_weather(field, **CALM_DAY)
    expected = {
        "fieldId": str(field.id),
        "tMin": 8,
        "tMax": 21,
        "humidityAvg": 60,
        "windAvg": 8,
        "rainMm": 0,
        "et0Mm": 2,
        "fetchedAt": "2027-01-08T19:00:00Z",
    }

    day = fetch_forecast()["items"][0]

    assert {name: day[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"wind_km_h": 14.9, "humidity_pct": 84.9}, (True, "suitable")),
        ({"wind_km_h": 15}, (False, "wind")),
        ({"humidity_pct": 85}, (False, "humidity")),
        ({"rain_mm": 0.1}, (False, "rain")),
        ({"rain_mm": None}, (False, "unknown")),
    ],
)
def test_spray_verdict(field, fetch_forecast, changes, expected):
    seed_weather(field, {0: changes}, **CALM_DAY)

    day = fetch_forecast()["items"][0]

    assert (day["spraySuitable"], day["sprayVerdict"]) == expected


def test_spray_window_ends_when_wind_rises(field, fetch_forecast):
    seed_weather(field, {1: {"wind_km_h": 11}}, **CALM_DAY)

    assert fetch_forecast()["items"][1]["sprayWindows"] == [{"startHour": 6, "endHour": 11}]


def test_dry_morning_of_rainy_day_is_no_spray_window(field, fetch_forecast):
    seed_weather(field, {0: {"rain_mm": 20}}, **CALM_DAY)

    assert fetch_forecast()["items"][0]["sprayWindows"] == []


def test_warnings_reach_two_days_ahead(field, fetch_forecast):
    seed_weather(field, {2: {"gust_km_h": 65}, 3: {"gust_km_h": 80}})

    assert fetch_forecast()["warnings"] == [{"type": "storm", "date": "2027-01-11", "value": 65}]


def test_later_severe_day_is_marked(field, fetch_forecast):
    seed_weather(field, {9: {"rain_mm": 80, "gust_km_h": 30}})

    assert fetch_forecast()["items"][9]["warningTypes"] == ["heavyRain"]


def test_field_without_weather_has_no_days(fetch_forecast):
    forecast = fetch_forecast()

    assert (forecast["items"], forecast["fetchedAt"]) == ([], None)


def test_old_forecast_is_served_then_refreshed(
    field, fetch_forecast, run_queued_tasks, time_machine
):
    seed_weather(field)
    time_machine.shift(timedelta(days=2))

    old = fetch_forecast()
    run_queued_tasks()
    new = fetch_forecast()

    assert (len(old["items"]), old["isStale"], old["isRefreshing"]) == (12, True, True)
    assert (len(new["items"]), new["isStale"], new["isRefreshing"]) == (14, False, False)


def test_refresh_is_not_awaited_from_a_stopped_worker(field, fetch_forecast, time_machine):
    seed_weather(field)
    time_machine.shift(timedelta(days=2))
    fetch_forecast()

    time_machine.shift(timedelta(minutes=6))

    assert fetch_forecast()["isRefreshing"] is False


@pytest.mark.parametrize(("village_lat", "expected_name"), [(30.84, "Mandiani"), (31.2, None)])
def test_place_name_is_of_nearby_village(fetch_forecast, village_lat, expected_name):
    replace_places("test", [Place("Mandiani", "Ludhiana", "Punjab", village_lat, 75.64, True)])
    db.session.commit()

    assert fetch_forecast()["placeName"] == expected_name
