from datetime import timedelta

import pytest

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.waterings import record_last_watering
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scenarios.irrigation import create_canal_field
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture
def new_field(user):
    field = create_field(user, days_since_creation=0)
    seed_weather(field, et0_mm=5)
    return field


def confirm_log(client, field, is_since_sowing, **values):
    body = {"isSinceSowing": is_since_sowing, **values}
    client.put(f"/fields/{field.id}/log-confirmation", json=body)


def test_assumed_full_soil_never_gives_no_water_needed(new_field, get_advice):
    assert {day["decision"] for day in get_advice(new_field)["days"]} == {"last_watering_unknown"}


def test_unknown_last_watering_is_asked_for(new_field, get_advice):
    advice = get_advice(new_field)

    assert (advice["question"]["kind"], advice["isEstimate"]) == ("last_watering", True)


def test_balance_starts_at_an_earlier_logged_watering(new_field, get_plan):
    seed_watering(new_field, 4)

    plan = get_plan(new_field)

    assert (plan["netMm"], plan["advice"]["question"]) == (23, None)


def test_not_watered_since_sowing_starts_the_balance_at_sowing(new_field, get_advice):
    record_last_watering(new_field, None)
    db.session.commit()

    advice = get_advice(new_field)

    assert (advice["days"][0]["decision"], advice["question"]) == ("water_today", None)


def test_later_confirmation_keeps_the_start_at_sowing(client, new_field, get_today):
    confirm_log(client, new_field, is_since_sowing=True)
    confirm_log(client, new_field, is_since_sowing=False)

    assert get_today(new_field)["decision"] == "water_today"


def test_field_added_at_sowing_is_not_asked(user, get_advice):
    field = create_field(user, days_since_sowing=2, days_since_creation=0)
    seed_weather(field, et0_mm=5)

    assert get_advice(field)["question"] is None


def test_soaking_rain_settles_an_unknown_start(user, get_today):
    field = create_field(user, days_since_creation=6)
    seed_weather(field, {-4: {"rain_mm": 150}}, et0_mm=5)

    assert get_today(field)["decision"] == "not_yet"


def test_long_overdue_field_asks_about_an_unlogged_watering(field, get_advice):
    seed_weather(field, et0_mm=5)
    seed_watering(field, 22)

    question = get_advice(field)["question"]

    assert (question["kind"], question["date"]) == ("unlogged_watering", "2026-12-18")


def test_confirmed_log_is_not_questioned_again(client, field, get_advice):
    seed_weather(field, et0_mm=5)
    confirm_log(client, field, is_since_sowing=False)

    advice = get_advice(field)

    assert (advice["question"], advice["isEstimate"]) == (None, False)


@pytest.mark.parametrize("hours_later", [0, 14, 24])
def test_confirmed_missed_turn_gets_the_canal_advice(user, get_today, time_machine, hours_later):
    create_canal_field(user)

    time_machine.shift(timedelta(hours=hours_later))

    (field,) = list_owned_fields(user)
    assert get_today(field)["text"]["headline"] == "Water at your next canal turn"


def test_delayed_confirmation_does_not_cover_later_days(client, field, get_advice):
    seed_weather(field, et0_mm=5)

    confirm_log(client, field, is_since_sowing=False, date="2027-01-03")

    assert get_advice(field)["question"]["date"] == "2027-01-03"


def test_delayed_confirmation_keeps_a_newer_one(client, field, get_advice):
    seed_weather(field, et0_mm=5)
    confirm_log(client, field, is_since_sowing=False)

    confirm_log(client, field, is_since_sowing=False, date="2027-01-03")

    assert get_advice(field)["question"] is None


def test_confirmation_does_not_cover_future_days(client, field, get_advice, time_machine):
    seed_weather(field, et0_mm=5)
    confirm_log(client, field, is_since_sowing=False, date="2027-02-01")

    time_machine.shift(timedelta(days=4))

    assert get_advice(field)["question"]["date"] == "2027-01-09"


def test_rain_that_cancels_a_watering_is_questioned(field, get_advice):
    seed_weather(field, {-1: {"rain_mm": 30}}, et0_mm=5)
    seed_watering(field, 15)

    assert get_advice(field)["question"] == {"kind": "rain", "date": "2027-01-08", "rainMm": 30}


def test_rain_that_cancels_nothing_is_not_questioned(field, get_advice):
    seed_weather(field, {-1: {"rain_mm": 30}}, et0_mm=5)
    seed_watering(field, 5)

    assert get_advice(field)["question"] is None


@pytest.mark.parametrize(("rain_mm", "decision"), [(0, "water_today"), (30, "not_yet")])
def test_answer_replaces_the_modelled_rain(client, field, get_advice, rain_mm, decision):
    seed_weather(field, {-1: {"rain_mm": 30}}, et0_mm=5)
    seed_watering(field, 15)

    client.put(f"/fields/{field.id}/rain-corrections/2027-01-08", json={"rainMm": rain_mm})

    advice = get_advice(field)
    assert (advice["days"][0]["decision"], advice["question"]) == (decision, None)


def test_farmer_who_waits_for_rain_is_not_asked_about_a_watering(user, get_advice):
    field = create_field(user, irrigation_type=IrrigationType.DRIP)
    seed_weather(field, {0: {"rain_mm": 40}}, et0_mm=5)
    seed_watering(field, 4)

    advice = get_advice(field)

    assert (advice["days"][0]["decision"], advice["question"]) == ("wait_for_rain", None)


def test_watering_that_starts_the_balance_has_no_effect_figure(new_field, get_advice):
    seed_watering(new_field, 7)

    assert get_advice(new_field)["effects"] == []


@pytest.mark.parametrize(("crop_code", "depth_mm"), [("maize", 2), ("rice", 5)])
def test_small_watering_leaves_an_unknown_start_unknown(user, get_today, crop_code, depth_mm):
    field = create_field(user, crop_code=crop_code, days_since_sowing=60, days_since_creation=0)
    seed_weather(field, et0_mm=5)
    seed_watering(field, 0, mm=depth_mm)

    assert get_today(field)["decision"] == "last_watering_unknown"


def test_question_about_todays_rain_has_the_whole_days_depth(field, get_advice, time_machine):
    seed_weather(field, {0: {"rain_mm": 60}}, et0_mm=5)
    seed_watering(field, 15)
    time_machine.shift(timedelta(hours=6))

    assert get_advice(field)["question"]["rainMm"] == 60
