from datetime import date, timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import update

from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import RainCorrection
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.tasks.weather import refresh_cell_weather
from neerbhoomi.weather.account_limits import request_field_weather
from neerbhoomi.weather.models import WeatherDay
from neerbhoomi_dev.builders import create_field, seed_weather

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
def test_spray_verdict_of_daily_values(field, fetch_forecast, changes, expected):
    seed_weather(field, {0: changes}, **CALM_DAY)
    db.session.execute(update(WeatherDay).values(hours=None))
    db.session.commit()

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


@pytest.mark.parametrize("post_office", ["Govt Poly", "Kalpi RS", "Rourkela - 15", "Sugar Mill"])
def test_place_name_skips_post_office_of_institution(fetch_forecast, post_office):
    positions = {post_office: 30.83, "Mandiani": 30.86}
    replace_places("test", [Place(name, "", "", lat, 75.64) for name, lat in positions.items()])
    db.session.commit()

    assert fetch_forecast()["placeName"] == "Mandiani"


@pytest.mark.parametrize(
    ("name", "language", "expected_name"),
    [
        ("Madanpur Kalan", "hi", "मदनपुर कलां"),
        ("Ramgarh", "hi", "रामगढ़"),
        ("Perambalur", "ta", "பெரம்பலூர்"),
        ("Kovilpatti", "ta", "கோவில்பட்டி"),
    ],
)
def test_place_name_is_in_requested_script(client, field, name, language, expected_name):
    replace_places("test", [Place(name, "", "", 30.84, 75.64)])
    db.session.commit()

    forecast = client.get(f"/fields/{field.id}/weather?language={language}").json

    assert forecast["placeName"] == expected_name


def test_frost_warning_reaches_the_dawn_after_the_third_evening(user, client):
    field = create_field(user, crop_code="potato", days_since_sowing=50)
    seed_weather(field, t_min_c=1)

    warnings = client.get(f"/fields/{field.id}/weather").json["warnings"]

    assert [item["date"] for item in warnings] == ["2027-01-10", "2027-01-11", "2027-01-12"]


def test_past_rain_covers_14_days(field, fetch_forecast):
    seed_weather(field, {-13: {"rain_mm": 14}})

    assert [day["rainMm"] for day in fetch_forecast()["pastRain"]] == [0, 14] + [0] * 12


def test_past_rain_follows_correction_of_farmer(field, fetch_forecast):
    seed_weather(field, {-1: {"rain_mm": 14}})
    db.session.add(RainCorrection(field_id=field.id, date=date(2027, 1, 8), rain_mm=30))
    db.session.commit()

    assert fetch_forecast()["pastRain"][-1] == {"date": "2027-01-08", "rainMm": 30}


@pytest.mark.parametrize(
    ("rain_mm", "expected_spell"),
    [
        (5, {"firstDate": "2027-01-05", "isStartKnown": True}),
        (0.3, {"firstDate": "2026-12-21", "isStartKnown": True}),
        (None, {"firstDate": "2027-01-05", "isStartKnown": False}),
    ],
)
def test_dry_spell_starts_after_last_rainy_day(field, fetch_forecast, rain_mm, expected_spell):
    seed_weather(field, {-20: {"rain_mm": 9}, -5: {"rain_mm": rain_mm}})

    assert fetch_forecast()["drySpell"] == expected_spell


def test_field_sown_today_gets_past_rain(user, client, run_queued_tasks):
    field = create_field(user, days_since_sowing=0)
    refresh_cell_weather.delay(request_field_weather(field, field.get_local_date()).id)
    run_queued_tasks()

    assert client.get(f"/fields/{field.id}/weather").json["pastRain"][0]["rainMm"] == 0


def test_failed_first_request_is_reported_as_outage(
    field, fetch_forecast, weather_provider, run_queued_tasks
):
    weather_provider.fetch_forecast = Mock(side_effect=ProviderError("Open-Meteo answered 503"))
    refresh_cell_weather.delay(request_field_weather(field, field.get_local_date()).id)
    db.session.commit()
    pending = fetch_forecast()

    run_queued_tasks()

    assert (pending["isServiceDown"], fetch_forecast()["isServiceDown"]) == (False, True)
