from datetime import time
from uuid import uuid4

import pytest

from neerbhoomi.advice.farm_plan import load_farm_plan
from neerbhoomi.advice.farm_wording import render_farm_order
from neerbhoomi.localization import Language
from neerbhoomi_dev.builders import seed_weather
from neerbhoomi_dev.scenarios.farm import create_farm


@pytest.fixture
def get_today(get_plan):
    return lambda field: get_plan(field)["advice"]["days"][0]


@pytest.fixture
def due_fields(user):
    """Three due fields, of which the last is the driest."""
    return create_farm(user, [17, 17, 18])


def get_headline(day):
    return day["text"]["headline"].replace("\N{NO-BREAK SPACE}", " ")


def log_run(client, field, minutes):
    body = {"id": str(uuid4()), "date": str(field.get_local_date()), "durationMinutes": minutes}
    assert client.post(f"/fields/{field.id}/irrigation-events", json=body).status_code == 201


def test_only_the_driest_due_field_gets_the_power(due_fields, get_today):
    headlines = [get_headline(get_today(field)) for field in due_fields]

    assert headlines == ["Wait for the pump", "Wait for the pump", "Run the pump 10 pm to 5 am"]


def test_plan_list_and_farm_plan_have_the_same_dates(client, user, get_plan):
    fields = create_farm(user)
    expected = {str(field.id): get_plan(field)["nextIrrigationDate"] for field in fields}

    listed, planned = client.get("/fields").json["items"], client.get("/farm-plan").json["fields"]

    assert {item["id"]: item["overview"]["nextIrrigationDate"] for item in listed} == expected
    assert {item["fieldId"]: item["nextIrrigationDate"] for item in planned} == expected


def test_watering_has_the_runs_of_the_farm_plan(client, user, get_today):
    field, *_ = create_farm(user)

    runs = client.get("/farm-plan").json["fields"][0]["runs"]

    expected = [{"date": run["date"], "minutes": run["minutes"]} for run in runs]
    assert get_today(field)["watering"]["runs"] == expected


def test_second_field_starts_when_the_first_stops(user, get_today):
    fields = create_farm(user, [18, 17], drum_fill_seconds=10, power_start_time=time(9))

    headlines = [get_headline(get_today(field)) for field in fields]

    assert headlines == ["Run the pump 9 am to 1:30 pm", "Run the pump 1:30 pm to 4 pm"]


def test_logged_run_leaves_no_power_for_other_fields(client, due_fields, get_today):
    log_run(client, due_fields[0], 420)

    assert [get_today(field)["watering"] for field in due_fields] == [None] * 3


def test_colliding_field_starts_before_it_is_due(user, get_today):
    today = get_today(create_farm(user, [14, 14, 14, 14])[0])

    assert (today["decision"], today["isDue"]) == ("water_today", False)


def test_early_watering_has_no_rain_question(user, get_plan):
    fields = create_farm(user, [18, 18, 18])
    for field in fields:
        seed_weather(field, {-1: {"rain_mm": 35}}, et0_mm=4.9)

    advice = [get_plan(field)["advice"] for field in fields]

    assert [item["question"] for item in advice if item["days"][0]["watering"]] == [None]


def test_early_watering_continues_on_the_next_day(client, user, get_today, time_machine):
    field = create_farm(user, [14, 14, 14, 14], power_hours_per_day=4)[0]
    log_run(client, field, 240)

    time_machine.shift(24 * 3600)

    assert get_today(field)["watering"]["isContinued"]


def test_field_that_waited_for_the_pump_is_not_asked_about(client, user, get_today, time_machine):
    waiting_field, large_field = create_farm(user, [15, 18], power_hours_per_day=3)
    for _ in range(3):
        log_run(client, large_field, 180)
        time_machine.shift(24 * 3600)

    assert get_today(waiting_field)["text"]["headline"] == "Wait for the pump"


@pytest.mark.parametrize(("power_hours", "expected"), [(3, True), (16, False)])
def test_power_shortage_is_reported(client, user, power_hours, expected):
    create_farm(user, [17, 17, 17], power_hours_per_day=power_hours)

    (source,) = client.get("/farm-plan").json["sources"]

    assert bool(source["shortageText"]) == expected


def test_spoken_order_leads_with_the_first_field(user, due_fields):
    sentences = render_farm_order(load_farm_plan(user.id, Language.ENGLISH), Language.ENGLISH)

    assert sentences[:2] == ["Water Sadak wala first.", "Run the pump 10 pm to 5 am."]


def test_field_without_weather_has_no_decision(client, field):
    assert client.get("/farm-plan").json["fields"][0]["decision"] is None
