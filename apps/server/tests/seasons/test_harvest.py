import json
from datetime import UTC, datetime
from pathlib import Path

import pytest
from sqlalchemy import select

from neerbhoomi.advice.weather_outlook import list_field_warnings
from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.satellite.models import SceneSubscription
from neerbhoomi_dev.builders import build_boundary, create_field, load_gazetteer, seed_weather
from neerbhoomi_dev.conversation_builders import ask_questions
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes
from neerbhoomi_dev.sensor_builders import seed_sensor

OPENAPI_PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())["paths"]
THANJAVUR = (10.9, 79.1)


@pytest.fixture
def empty_seasons(field, seasons):
    """Dry wheat with a weak patch and a sensor, which was harvested today."""
    seed_weather(field, et0_mm=5)
    seed_scenes(field, [Pass(2, ndvi=0.75, patches=[Patch(ndvi=0.3)])])
    seed_sensor(field, {1: 12, 0: 11})
    seasons.save_harvest()
    return seasons


def test_harvest_closes_the_season_with_its_yield(seasons):
    seasons.save_harvest(2, yieldKg=1900)

    assert seasons.list_values("status", "endDate", "yieldKg") == [("closed", "2027-01-06", 1900)]


def test_harvest_can_be_corrected_after_the_next_sowing(seasons):
    seasons.save_harvest(9)
    seasons.change_crop(days_since_sowing=2)

    seasons.save_harvest(4, yieldKg=800)

    assert seasons.list_values("endDate", "yieldKg") == [(None, None), ("2027-01-04", 800)]


@pytest.mark.parametrize("days_ago", [71, 1], ids=["before_sowing", "after_next_sowing"])
def test_harvest_outside_its_season_is_refused(seasons, days_ago):
    seasons.change_crop(days_since_sowing=2)

    assert seasons.save_harvest(days_ago).json["error"]["code"] == "harvest_date_out_of_range"


def test_sowing_before_the_harvest_is_refused(seasons):
    seasons.save_harvest(2)

    response = seasons.change_crop(days_since_sowing=3)

    assert response.json["error"]["code"] == "sowing_before_previous_season"


def test_undone_harvest_resumes_the_advice(client, empty_seasons):
    client.delete(f"{empty_seasons.first_season_url}/harvest")

    assert empty_seasons.get_json("/irrigation")["advice"]["days"][0]["decision"] == "water_today"


def test_undone_harvest_keeps_the_scenes(client, field, seasons):
    seed_scenes(field, [Pass(7), Pass(2)])
    seasons.save_harvest()

    client.delete(f"{seasons.first_season_url}/harvest")

    assert len(seasons.get_json("/scenes")["items"]) == 2


def test_undone_change_of_crop_keeps_the_scenes(field, seasons):
    seed_scenes(field, [Pass(7), Pass(2)])

    seasons.delete_season(seasons.change_crop().json["id"])

    assert len(seasons.get_json("/scenes")["items"]) == 2


def test_harvest_undone_after_a_boundary_change_deletes_the_scenes(client, field, seasons):
    seed_scenes(field, [Pass(2)])
    seasons.save_harvest()
    client.patch(seasons.url, json={"boundary": build_boundary(area_ha=2)})

    client.delete(f"{seasons.first_season_url}/harvest")

    assert seasons.get_json("/scenes")["items"] == []


@pytest.mark.parametrize("crop_code", ["wheat", "rice", "mango"])
@pytest.mark.parametrize("irrigation_type", ["flood", "drip", "rainfed"])
def test_empty_field_is_never_due(user, open_seasons, crop_code, irrigation_type):
    field = create_field(user, crop_code=crop_code, irrigation_type=IrrigationType(irrigation_type))
    seed_weather(field, et0_mm=6)
    seasons = open_seasons(field)

    seasons.save_harvest(20)

    days = seasons.get_json("/irrigation")["advice"]["days"]
    assert {(day["decision"], day["netMm"], day["isDue"]) for day in days} == {("empty", 0, False)}


def test_overview_of_empty_field_omits_the_harvested_crop(empty_seasons):
    overview = empty_seasons.get_json()["overview"]

    names = ("image", "findings", "nextIrrigationDate", "harvestDate")
    assert [name for name in names if overview[name]] == []


def test_every_read_of_an_empty_field_succeeds(client, field, empty_seasons):
    paths = [
        path.replace("{fieldId}", str(field.id))
        for path, operations in OPENAPI_PATHS.items()
        if "get" in operations and "{fieldId}" in path and path.count("{") == 1
    ]

    assert {path: client.get(path).status_code for path in paths} == dict.fromkeys(paths, 200)


def test_empty_field_has_no_frost_warning(field, empty_seasons):
    db.session.expire_all()

    assert list_field_warnings(field, DayWeather(field.get_local_date(), t_min_c=-5)) == []


@pytest.mark.parametrize("question", ["Should I water today?", "How is my crop?"])
def test_assistant_reports_the_empty_field(user, field, empty_seasons, question):
    db.session.expire_all()

    [exchange] = ask_questions(user, field, [question])

    assert "The field is empty" in exchange.reply.text


def test_empty_field_requests_no_scenes(client, empty_seasons):
    client.post(f"{empty_seasons.url}/scenes/retry")
    client.patch(empty_seasons.url, json={"boundary": build_boundary(area_ha=2)})

    assert db.session.scalars(select(SceneSubscription)).all() == []


def test_planting_of_empty_field_cannot_be_corrected(client, empty_seasons):
    response = client.patch(empty_seasons.url, json={"cropCode": "rice"})

    assert response.json["error"]["code"] == "field_empty"


@pytest.mark.parametrize(
    ("crop_code", "month", "expected"),
    [
        ("wheat", 4, "rice"),
        ("rice", 10, "wheat"),
        ("mango", 6, None),
    ],
)
def test_usual_next_crop_is_suggested_in_punjab(
    create_client, user, time_machine, crop_code, month, expected
):
    time_machine.move_to(datetime(2027, month, 15, tzinfo=UTC))
    field = create_field(user, crop_code=crop_code)

    assert create_client(user).get(f"/fields/{field.id}/seasons").json["nextCropCode"] == expected


def test_rice_follows_rice_in_the_cauvery_delta(create_client, user, time_machine):
    time_machine.move_to(datetime(2027, 10, 1, tzinfo=UTC))
    load_gazetteer(["Tamil Nadu"])
    field = create_field(user, crop_code="rice", boundary=build_boundary(THANJAVUR))

    assert create_client(user).get(f"/fields/{field.id}/seasons").json["nextCropCode"] == "rice"


def test_fields_own_rotation_is_suggested_first(seasons):
    seasons.save_harvest(20)
    seasons.change_crop(days_since_sowing=15, cropCode="watermelon")
    seasons.change_crop(cropCode="wheat")

    assert seasons.get_json("/seasons")["nextCropCode"] == "watermelon"


def test_every_next_crop_exists():
    codes = {code for crop in CROPS.values() for code in crop.next_crops + crop.southern_next_crops}

    assert codes <= CROPS.keys()
