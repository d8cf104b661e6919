from datetime import UTC, datetime

import pytest
from sqlalchemy import event

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.builders import create_field, create_user, seed_weather
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 6, tzinfo=UTC))


def get_overview(client):
    (item,) = client.get("/fields").json["items"]
    return item["overview"]


def count_list_queries(client):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    client.get("/fields")
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_list_holds_only_the_users_fields(client, field):
    create_field(create_user())

    assert [item["id"] for item in client.get("/fields").json["items"]] == [str(field.id)]


def test_card_has_the_latest_images_date_and_ndvi(client, field):
    seed_scenes(field, [Pass(7, ndvi=0.68), Pass(2, ndvi=0.74)], variation=0)

    image = get_overview(client)["image"]

    assert (image["date"], image["ndviMean"]) == ("2027-01-06", pytest.approx(0.74, abs=0.01))


def test_clouded_field_keeps_its_last_clear_image(client, field):
    seed_scenes(field, [Pass(7), Pass(2, cloud_fraction=0.6)])

    overview = get_overview(client)

    assert (overview["sceneStatus"], overview["image"]["date"]) == ("cloudy", "2027-01-01")


@pytest.mark.parametrize(
    ("days_since_sowing", "passes", "expected_condition"),
    [
        (70, [Pass(2, ndvi=0.75)], "healthy"),
        (70, [Pass(2, ndvi=0.75, patches=[Patch(ndvi=0.4)])], "watch"),
        (70, [Pass(2, ndvi=0.75, patches=[Patch(ndvi=0.2)])], "stressed"),
        (70, [Pass(7, ndvi=0.75), Pass(2, ndvi=0.25)], "unconfirmed"),
        (10, [Pass(2, ndvi=0.2)], "small"),
        (148, [Pass(2, ndvi=0.2)], "ripening"),
    ],
)
def test_condition_follows_zones_and_crop_age(
    client, user, days_since_sowing, passes, expected_condition
):
    seed_scenes(create_field(user, days_since_sowing=days_since_sowing), passes)

    assert get_overview(client)["image"]["condition"] == expected_condition


def test_every_zone_of_a_failed_crop_counts_as_stressed(client, field):
    seed_scenes(field, [Pass(2, ndvi=0.2)])

    assert get_overview(client)["image"]["affectedZoneCount"] == len(field.current_season.zones)


@pytest.mark.parametrize("days_since_watering", [4, 14])
def test_water_is_due_on_the_plans_date(client, field, days_since_watering):
    seed_weather(field, et0_mm=5)
    seed_watering(field, days_since_watering)

    plan = client.get(f"/fields/{field.id}/irrigation").json

    assert plan["nextIrrigationDate"] is not None
    assert get_overview(client)["nextIrrigationDate"] == plan["nextIrrigationDate"]


def test_rainfed_field_is_never_due(client, user):
    seed_weather(create_field(user, irrigation_type=IrrigationType.RAINFED), et0_mm=5)

    assert get_overview(client)["nextIrrigationDate"] is None


@pytest.mark.parametrize(("rain_mm", "needs_rain"), [(0, True), (10, False)])
def test_rainfed_field_needs_rain_when_dry(client, user, rain_mm, needs_rain):
    field = create_field(user, irrigation_type=IrrigationType.RAINFED)
    seed_weather(field, et0_mm=5, rain_mm=rain_mm)

    assert get_overview(client)["needsRain"] is needs_rain


def test_query_count_does_not_grow_with_fields(client, user, field):
    seed_weather(field)
    single_field_count = count_list_queries(client)
    for _ in range(3):
        other_field = create_field(user)
        seed_weather(other_field)
        seed_scenes(other_field, [Pass(2)])

    assert count_list_queries(client) == single_field_count


def test_overview_does_not_depend_on_the_other_fields(client, user, field):
    new_field = create_field(user, days_since_sowing=10)
    seed_weather(new_field, {-2: {"rain_mm": 90}, -1: {"rain_mm": 120}})
    new_field.current_season.sowing_date = new_field.get_local_date()
    db.session.commit()
    expected = client.get(f"/fields/{new_field.id}").json["overview"]

    overviews = {item["id"]: item["overview"] for item in client.get("/fields").json["items"]}

    assert overviews[str(new_field.id)] == expected
