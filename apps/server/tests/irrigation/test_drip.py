from datetime import timedelta
from uuid import uuid4

import pytest
from pytest import approx

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scenarios.irrigation import seed_daily_readings
from neerbhoomi_dev.water_builders import COCONUT_DRIP, seed_setup, seed_watering


@pytest.fixture
def coconut(user):
    field = create_field(
        user,
        crop_code="coconut",
        days_since_sowing=4000,
        days_since_creation=0,
        irrigation_type=IrrigationType.DRIP,
    )
    seed_weather(field, {3: {"rain_mm": 30}}, et0_mm=5)
    seed_setup(field, **COCONUT_DRIP)
    seed_watering(field, 6)
    return field


@pytest.fixture
def confirm_routine(client, coconut):
    def post_routine(duration_minutes):
        event = {"id": uuid4(), "date": "2027-01-09", "durationMinutes": duration_minutes}
        client.post(f"/fields/{coconut.id}/irrigation-events", json={**event, "isRoutine": True})

    return post_routine


def test_coconut_gets_about_65_litres_a_palm(coconut, get_today):
    assert get_today(coconut)["watering"]["litresPerPlant"] == approx(65, rel=0.1)


def test_drip_is_advised_as_a_daily_run(coconut, get_today):
    assert get_today(coconut)["text"]["headline"] == "Run the drip 2\u00a0hours a day"


def test_system_that_cannot_keep_up_is_reported(coconut, get_today):
    seed_setup(coconut, power_hours_per_day=1)

    assert "covers only about 60 percent" in get_today(coconut)["text"]["detail"]


def test_routine_is_shown_as_confirmed(coconut, confirm_routine, get_advice):
    confirm_routine(90)

    assert get_advice(coconut)["days"][1]["text"]["headline"] == "Run the drip 1½\u00a0hours a day"


def test_routine_counts_on_days_without_a_log(coconut, confirm_routine, get_today, time_machine):
    confirm_routine(106)
    time_machine.shift(timedelta(days=2))

    assert get_today(coconut)["netMm"] == approx(25, abs=0.1)


def test_routine_is_skipped_after_rain(coconut, confirm_routine, get_advice):
    confirm_routine(120)

    decisions = [day["decision"] for day in get_advice(coconut)["days"]]

    assert decisions == ["routine"] * 3 + ["skip_routine"] * 3 + ["routine"]


def test_skipped_run_does_not_wet_the_soil(coconut, confirm_routine, get_advice):
    confirm_routine(120)

    previous_day, skipped_day = get_advice(coconut)["days"][4:6]

    assert skipped_day["netMm"] - previous_day["netMm"] == approx(skipped_day["etcMm"], abs=0.1)


def test_skipped_runs_are_not_in_the_season_record(client, coconut, confirm_routine, time_machine):
    confirm_routine(120)
    time_machine.shift(timedelta(days=6))

    [season] = client.get(f"/fields/{coconut.id}/seasons").json["items"]

    assert [int(day[-2:]) for day in season["record"]["wateringDates"]] == [3, 9, 10, 11, 15]


def test_routine_runs_if_the_farmer_saw_no_rain(client, coconut, confirm_routine, get_today):
    seed_weather(coconut, {-1: {"rain_mm": 30}}, et0_mm=5)
    confirm_routine(120)

    client.put(f"/fields/{coconut.id}/rain-corrections/2027-01-08", json={"rainMm": 0})

    assert get_today(coconut)["decision"] == "routine"


def test_routine_is_due_again_after_a_week(coconut, confirm_routine, get_today):
    confirm_routine(120)

    assert get_today(coconut)["nextIrrigationDate"] == "2027-01-16"


def test_newer_routine_replaces_the_one_of_the_same_date(coconut, confirm_routine, get_today):
    confirm_routine(120)
    confirm_routine(60)

    assert get_today(coconut)["text"]["headline"] == "Run the drip 1\u00a0hour a day"


def test_routine_without_an_amount_is_rejected(client, coconut):
    event = {"id": uuid4(), "date": "2027-01-09", "fillsSoil": True, "isRoutine": True}

    assert client.post(f"/fields/{coconut.id}/irrigation-events", json=event).status_code == 422


def get_pump_minutes(client, field):
    return client.get(f"/fields/{field.id}/seasons").json["items"][0]["record"]["pumpMinutes"]


def create_routine_field(client, user, **values):
    """Return a field with 60 minutes of drip a day since 5 January."""
    field = create_field(user, irrigation_type=IrrigationType.DRIP, days_since_creation=5, **values)
    seed_weather(field, et0_mm=4)
    seed_setup(field, **COCONUT_DRIP)
    event = {"id": uuid4(), "date": "2027-01-05", "durationMinutes": 60, "isRoutine": True}
    client.post(f"/fields/{field.id}/irrigation-events", json=event)
    return field


def test_routine_days_with_a_wet_sensor_are_not_counted(client, user):
    tomato = create_routine_field(client, user, crop_code="tomato")

    seed_daily_readings(tomato, [37, 36, 33])

    assert get_pump_minutes(client, tomato) == 180


@pytest.mark.parametrize(("rest_day", "expected_minutes"), [(8, 180), (1, 300)])
def test_rest_suspends_only_a_routine_confirmed_before_it(client, user, rest_day, expected_minutes):
    citrus = create_routine_field(client, user, crop_code="citrus", days_since_sowing=2500)
    url = f"/fields/{citrus.id}/seasons/{citrus.current_season.id}/water-options"

    client.put(url, json={"date": "2027-01-09", "restStartDate": f"2027-01-0{rest_day}"})

    assert get_pump_minutes(client, citrus) == expected_minutes
