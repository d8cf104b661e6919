"""With ET0 at 5 mm, the wheat of `field` uses 5.75 mm a day and is due 15 days after a watering."""

from datetime import timedelta

import pytest
from pytest import approx
from sqlalchemy import event

from neerbhoomi.advice.farm_state import load_field_states
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import BANANA_DRIP, TUBE_WELL, seed_setup, seed_watering

DUE_DAYS = 15


def seed_dry_spell(field, watered_days_ago=DUE_DAYS, changes_by_offset=None):
    seed_weather(field, changes_by_offset, et0_mm=5)
    seed_watering(field, watered_days_ago)


def test_need_of_a_new_field_is_one_days_etc(user, get_plan):
    field = create_field(user, days_since_creation=0)
    seed_weather(field, et0_mm=5)

    plan = get_plan(field)

    figures = [plan[name] for name in ("et0", "kc", "etc", "effRain", "netMm", "netLitres")]
    assert figures == approx([5, 1.15, 5.75, 0, 5.75, 5.75 * field.area_ha * 10_000])


def test_plan_is_pending_without_weather(field, get_plan):
    plan = get_plan(field)

    assert (plan["status"], plan["netMm"], plan["advice"]) == ("pending", None, None)


def test_need_is_shown_before_it_is_due(field, get_today):
    seed_dry_spell(field, 10)

    today = get_today(field)

    assert (today["decision"], today["netMm"], today["watering"]) == ("not_yet", 57.5, None)


def test_next_date_is_the_first_due_day(field, get_plan):
    seed_dry_spell(field, 10)

    assert get_plan(field)["nextIrrigationDate"] == "2027-01-14"


def test_forecast_rain_delays_the_next_date_but_not_todays_need(field, get_plan):
    seed_dry_spell(field, 10, {2: {"rain_mm": 30}})

    plan = get_plan(field)

    assert (plan["netMm"], plan["nextIrrigationDate"]) == (57.5, "2027-01-18")


def test_coming_days_hold_each_days_own_advice(field, get_advice):
    seed_dry_spell(field, DUE_DAYS - 1)

    days = get_advice(field)["days"][:2]

    assert [(day["date"], day["decision"], day["netMm"]) for day in days] == [
        ("2027-01-09", "not_yet", 80.5),
        ("2027-01-10", "water_today", 86.25),
    ]


def test_one_watering_is_capped(field, get_today):
    seed_dry_spell(field, 19)

    assert get_today(field)["watering"]["netMm"] == 75


def test_pump_time_includes_the_losses(field, get_today):
    seed_dry_spell(field)
    seed_setup(field, **TUBE_WELL)

    # 75 mm on 0.6 ha at 60 % efficiency is 750,000 L. At 72,000 L/h: 625 minutes.
    assert get_today(field)["watering"]["durationMinutes"] == 630


def test_long_run_is_spread_over_the_days_of_power(field, get_today):
    seed_dry_spell(field)
    seed_setup(field, **TUBE_WELL, power_hours_per_day=4)

    watering = get_today(field)["watering"]

    assert (watering["dailyMinutes"], watering["dayCount"]) == (240, 3)


def test_spread_run_continues_on_the_next_day(field, get_today):
    seed_dry_spell(field, DUE_DAYS + 1)
    seed_setup(field, **TUBE_WELL, power_hours_per_day=4)
    seed_watering(field, 1, duration_minutes=240)

    assert get_today(field)["decision"] == "water_today"


def test_drip_is_advised_in_minutes_and_litres_per_plant(user, get_today):
    field = create_field(
        user, crop_code="banana", days_since_sowing=220, irrigation_type=IrrigationType.DRIP
    )
    seed_dry_spell(field, 2)
    seed_setup(field, **BANANA_DRIP)

    watering = get_today(field)["watering"]

    # 5.5 mm at 90 % efficiency on 4 m², through emitters of 16 L/h.
    assert (watering["amount"], watering["durationMinutes"]) == (25, 90)


@pytest.mark.parametrize(
    ("watered_days_ago", "turn_weekday", "decision", "next_date"),
    [
        (12, 6, "water_today", "2027-01-09"),
        (7, 6, "not_yet", "2027-01-16"),
        (DUE_DAYS, 1, "wait_for_canal", "2027-01-11"),
    ],
)
def test_canal_field_is_watered_at_the_last_turn_before_stress(
    field, get_today, watered_days_ago, turn_weekday, decision, next_date
):
    seed_dry_spell(field, watered_days_ago)
    seed_setup(field, canal_weekdays=[turn_weekday])

    today = get_today(field)

    assert (today["decision"], today["nextIrrigationDate"]) == (decision, next_date)


def test_canal_turn_is_skipped_when_the_paddy_is_full(user, get_today):
    field = create_field(user, crop_code="rice", days_since_sowing=60)
    seed_dry_spell(field, 2, {-1: {"rain_mm": 25}})
    seed_setup(field, canal_weekdays=[6])

    assert get_today(field)["decision"] == "not_yet"


@pytest.mark.parametrize(
    ("overdue_days", "rain_offset", "rain_mm", "decision"),
    [
        (0, 0, 40, "wait_for_rain"),
        (0, 2, 40, "wait_for_rain"),
        (0, 3, 40, "water_today"),
        (1, 2, 40, "water_today"),
        (0, 1, 8, "water_today"),
    ],
)
def test_rain_defers_a_watering_by_two_days_at_most(
    field, get_today, overdue_days, rain_offset, rain_mm, decision
):
    seed_dry_spell(field, DUE_DAYS + overdue_days, {rain_offset: {"rain_mm": rain_mm}})

    assert get_today(field)["decision"] == decision


@pytest.mark.parametrize(("hours_later", "effective_rain_mm"), [(0, 0), (7, 16), (12, 32)])
def test_todays_rain_counts_only_for_hours_that_have_passed(
    field, get_plan, time_machine, hours_later, effective_rain_mm
):
    # The rain falls from 2 pm to 6 pm.
    seed_dry_spell(field, 10, {0: {"rain_mm": 40}})
    time_machine.shift(timedelta(hours=hours_later))

    assert get_plan(field)["effRain"] == effective_rain_mm


def test_logging_the_advised_depth_ends_todays_advice(field, get_today):
    seed_dry_spell(field)
    seed_watering(field, 0, mm=75)

    assert get_today(field)["decision"] == "watered"


def test_logging_too_little_leaves_the_rest_due(field, get_today):
    seed_dry_spell(field)
    seed_watering(field, 0, mm=5)

    assert get_today(field)["watering"]["netMm"] == 70


def test_paddy_shows_its_water_level_apart_from_the_need(user, get_today):
    field = create_field(user, crop_code="rice", days_since_sowing=60)
    seed_dry_spell(field, 1)

    today = get_today(field)

    assert (today["netMm"], today["waterLevelMm"]) == (6, 50 - 6 - 4)


def test_drained_paddy_is_refilled_to_50_mm(user, get_today):
    field = create_field(user, crop_code="rice", days_since_sowing=60)
    seed_dry_spell(field, 5)

    assert get_today(field)["watering"]["netMm"] == 50


def test_rainfed_field_gets_no_watering(user, get_today):
    field = create_field(user, irrigation_type=IrrigationType.RAINFED)
    seed_weather(field, et0_mm=5)

    today = get_today(field)

    assert (today["decision"], today["isDue"], today["watering"]) == ("dry_spell", True, None)


@pytest.mark.parametrize(
    ("days_since_sowing", "decision"),
    [(-20, "not_sown"), (140, "drying"), (150, "ready_to_harvest")],
)
def test_no_need_outside_the_watering_season(user, get_today, days_since_sowing, decision):
    field = create_field(user, days_since_sowing=days_since_sowing)
    seed_weather(field, et0_mm=5)

    today = get_today(field)

    assert (today["decision"], today["netMm"]) == (decision, 0)


def test_coming_sowing_starts_from_a_full_soil(user, get_advice):
    field = create_field(user, days_since_sowing=-3)
    seed_weather(field, et0_mm=5)

    assert get_advice(field)["days"][3]["netMm"] == 1.5


def test_day_without_et0_repeats_the_last_one_as_an_estimate(field, get_plan):
    seed_dry_spell(field, 4, {-1: {"et0_mm": None, "t_max_c": None}})

    plan = get_plan(field)

    assert (plan["netMm"], plan["advice"]["isEstimate"]) == (23, True)


def test_old_weather_is_marked_stale(field, get_advice):
    seed_weather(field, age=timedelta(days=2))

    assert get_advice(field)["isWeatherStale"]


def test_viewing_old_weather_requests_a_refresh(field, get_plan, queued_tasks, time_machine):
    seed_weather(field)
    time_machine.shift(timedelta(hours=4))

    get_plan(field)

    assert [task.__name__ for task, *_ in queued_tasks] == ["refresh_cell_weather"]


def test_plan_date_changes_at_the_fields_midnight(field, get_plan, time_machine):
    seed_weather(field)
    time_machine.shift(timedelta(hours=15, minutes=1))

    assert get_plan(field)["date"] == "2027-01-10"


def test_query_count_does_not_grow_with_the_fields(user):
    fields = [create_field(user) for _ in range(3)]
    statements = []
    event.listen(db.engine, "before_cursor_execute", lambda *values: statements.append(values[2]))

    load_field_states(fields[:1])
    single_count = len(statements)
    load_field_states(fields)

    assert len(statements) == 2 * single_count > 0


def test_crop_list_starts_with_the_most_asked_crops(client):
    items = client.get("/crops").json["items"]

    assert (len(items), items[0]["code"], items[0]["isTransplanted"]) == (39, "rice", True)


@pytest.mark.parametrize(
    ("gusts_km_h", "decision"),
    [([75], "wait_for_wind"), ([20, 50], "wait_for_wind"), ([50] * 7, "water_today")],
)
def test_passing_gusts_defer_a_tall_crops_watering(field, get_today, gusts_km_h, decision):
    seed_dry_spell(
        field, DUE_DAYS, {index: {"gust_km_h": gust} for index, gust in enumerate(gusts_km_h)}
    )

    assert get_today(field)["decision"] == decision
