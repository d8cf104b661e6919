from datetime import date, timedelta
from uuid import uuid4

import pytest

from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import seed_setup, seed_watering


@pytest.fixture
def save_options(client):
    def put_options(field, **options):
        url = f"/fields/{field.id}/seasons/{field.current_season.id}/water-options"
        return client.put(url, json={"date": "2027-01-09", **options})

    return put_options


def test_limited_waterings_have_dates_and_stages(user, save_options, get_advice):
    field = create_field(user, days_since_sowing=5, duration_days=130)
    seed_weather(field, et0_mm=4)

    save_options(field, remainingWateringCount=2)

    stages = [watering["stage"] for watering in get_advice(field)["limitedWaterings"]]
    assert stages == ["crown_root", "jointing"]


def test_wilting_crop_gets_its_last_watering_early(field, save_options, get_advice):
    seed_weather(field, et0_mm=5)
    seed_watering(field, 45)

    save_options(field, remainingWateringCount=1)

    assert [item["date"] for item in get_advice(field)["limitedWaterings"]] == ["2027-01-09"]


def test_last_watering_is_saved_for_the_middle_of_the_remaining_use(field, save_options, get_today):
    seed_weather(field, et0_mm=3)
    seed_watering(field, 26)
    save_options(field, remainingWateringCount=1)

    today = get_today(field)

    assert (today["decision"], today["nextIrrigationDate"]) == ("save_water", "2027-01-26")


def test_field_without_water_needs_rain(due_field, save_options, get_today):
    save_options(due_field, remainingWateringCount=0)

    assert get_today(due_field)["text"]["headline"] == "The crop needs rain"


def test_later_watering_lowers_the_remaining_count(field, save_options, get_plan):
    save_options(field, remainingWateringCount=2)
    seed_watering(field, 0)

    assert get_plan(field)["options"]["remainingWateringCount"] == 1


def test_earlier_watering_of_the_same_day_keeps_the_count(field, save_options, get_plan):
    seed_watering(field, 0)
    save_options(field, remainingWateringCount=2)

    assert get_plan(field)["options"]["remainingWateringCount"] == 2


def test_rest_of_a_begun_watering_keeps_the_count(field, save_options, get_plan):
    seed_watering(field, 1)
    save_options(field, remainingWateringCount=1)
    seed_watering(field, 0)

    assert get_plan(field)["options"]["remainingWateringCount"] == 1


def test_count_stated_after_the_second_day_of_a_watering_is_kept(field, save_options, get_plan):
    seed_watering(field, 1)
    seed_watering(field, 0)
    save_options(field, remainingWateringCount=1)

    assert get_plan(field)["options"]["remainingWateringCount"] == 1


def test_pre_sowing_watering_still_counts_after_sowing(user, save_options, get_plan, time_machine):
    field = create_field(user, days_since_sowing=-3, days_since_creation=0)
    save_options(field, remainingWateringCount=2)
    seed_watering(field, 0)

    time_machine.shift(timedelta(days=4))

    assert get_plan(field)["options"]["remainingWateringCount"] == 1


def test_negative_count_is_rejected(field, save_options):
    assert save_options(field, remainingWateringCount=-1).status_code == 422


def test_next_season_keeps_the_soil_depth(client, field, save_options, get_plan):
    save_options(field, isSoilShallow=True)

    season = {"id": uuid4(), "cropCode": "maize", "sowingDate": "2027-01-09"}
    client.post(f"/fields/{field.id}/seasons", json=season)

    assert get_plan(field)["options"]["isSoilShallow"] is True


def test_direct_seeded_paddy_has_no_water_level(user, save_options, get_today):
    field = create_field(user, crop_code="rice", days_since_sowing=30)
    seed_weather(field)

    save_options(field, paddyMethod="direct_seeded")

    assert get_today(field)["waterLevelMm"] is None


@pytest.mark.parametrize(
    ("crop_code", "options", "name", "expected"),
    [
        ("grapes", {"fruitPruningDate": "2026-11-01"}, "kc", 0.55),
        ("citrus", {"restStartDate": "2027-01-01"}, "decision", "resting"),
    ],
)
def test_orchard_follows_the_farmers_date(
    user, save_options, get_today, crop_code, options, name, expected
):
    field = create_field(user, crop_code=crop_code, days_since_sowing=2500, days_since_creation=0)
    seed_weather(field)

    save_options(field, **options)

    assert get_today(field)[name] == expected


@pytest.fixture
def canal_field(user):
    """Wheat that has had the first two parts of a watering, on weekly turns."""
    field = create_field(user, days_since_sowing=60)
    seed_weather(field, et0_mm=4)
    seed_setup(field, canal_weekdays=[6])
    for days_ago in (14, 7):
        seed_watering(field, days_ago, mm=20)
    return field


def test_watering_over_several_canal_turns_counts_once(canal_field, save_options, get_plan):
    save_options(canal_field, remainingWateringCount=3, date="2026-12-20")

    assert get_plan(canal_field)["options"]["remainingWateringCount"] == 2


def test_season_lists_a_watering_over_several_canal_turns_once(client, canal_field):
    season = client.get(f"/fields/{canal_field.id}/seasons").json["items"][0]

    assert season["record"]["wateringDates"] == ["2026-12-26"]


def test_limited_waterings_fall_on_canal_days(canal_field, save_options, get_advice):
    save_options(canal_field, remainingWateringCount=2)

    waterings = get_advice(canal_field)["limitedWaterings"]

    assert [date.fromisoformat(item["date"]).isoweekday() for item in waterings] == [6, 6]


def test_finished_watering_of_five_canal_turns_is_not_resumed(user, save_options, get_today):
    field = create_field(user, days_since_sowing=100)
    seed_weather(field, et0_mm=4)
    seed_setup(field, canal_weekdays=[6])
    for days_ago in range(14, 49, 7):
        seed_watering(field, days_ago, mm=15)

    save_options(field, remainingWateringCount=0)

    assert get_today(field)["decision"] == "save_water"
