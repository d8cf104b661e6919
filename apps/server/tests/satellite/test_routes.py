import gzip
from uuid import uuid4

import pytest

from neerbhoomi.fields.seasons import Planting, start_season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.tasks.satellite import dispatch_satellite_jobs, request_field_scenes
from neerbhoomi_dev.builders import build_boundary, create_field, seed_weather
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes, seed_unread_scene
from neerbhoomi_dev.stand_ins.satellite import StandInSatelliteProvider
from tests.fixtures.satellite import list_statuses

pytestmark = pytest.mark.usefixtures("stopped_clock")


@pytest.fixture
def satellite_provider():
    return StandInSatelliteProvider()


def get_scenes(client, field, **query):
    return client.get(f"/fields/{field.id}/scenes", query_string=query).json


def test_ready_scene_has_five_indices_for_every_zone(client, field):
    seed_scenes(field, [Pass(2, ndvi=0.7)], variation=0)

    indices = get_scenes(client, field)["items"][0]["indices"]

    assert indices["ndvi"]["zones"][0] == {
        "zoneId": 0,
        "value": 0.7,
        "class": "healthy",
        "condition": "healthy",
        "level": 4,
    }
    zone_counts = [len(index["zones"]) for index in indices.values()]
    assert zone_counts == [len(field.current_season.zones)] * 5


def test_cloudy_scene_has_no_indices(client, field):
    seed_scenes(field, [Pass(2, cloud_fraction=1)])

    (scene,) = get_scenes(client, field)["items"]

    assert (scene["status"], scene["cloudPct"], scene["indices"]) == ("cloudy", 100, None)


def test_covered_zones_are_left_out_and_never_stressed(client, field):
    seed_scenes(field, [Pass(2, cloud_fraction=0.2)])

    zones = get_scenes(client, field)["items"][0]["indices"]["ndvi"]["zones"]

    assert len(zones) < len(field.current_season.zones)
    assert {zone["class"] for zone in zones} == {"healthy"}


def test_change_skips_cloudy_and_hazy_passes(client, field):
    seed_scenes(field, [Pass(17), Pass(12, canopy=-0.3), Pass(7, cloud_fraction=1), Pass(2)])

    scene = get_scenes(client, field)["items"][0]

    assert scene["previousDate"] == "2026-12-22"
    assert scene["indices"]["ndvi"]["change"]["direction"] == "steady"


def test_change_lists_the_zones_that_fell(client, field):
    seed_scenes(
        field, [Pass(7, ndvi=0.7), Pass(2, ndvi=0.7, patches=[Patch(ndvi=0.3)])], variation=0
    )

    ndvi = get_scenes(client, field)["items"][0]["indices"]["ndvi"]

    expected_ids = [zone["zoneId"] for zone in ndvi["zones"] if zone["value"] < 0.65]
    assert ndvi["change"]["fallenZoneIds"] == expected_ids != []


def test_pages_hold_every_pass_once(client, field):
    seed_scenes(field, [Pass(days, cloud_fraction=days % 15 == 0) for days in range(0, 70, 5)])

    first_page = get_scenes(client, field)
    last_page = get_scenes(client, field, cursor=first_page["nextCursor"])

    dates = [scene["date"] for scene in first_page["items"] + last_page["items"]]
    assert dates[::-1] == [item["date"] for item in first_page["passes"]]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(("area_ha", "expected"), [(0.1, True), (0.6, False)])
def test_field_of_few_pixels_has_approximate_zones(client, user, area_ha, expected):
    field = create_field(user, boundary=build_boundary(area_ha=area_ha))

    assert get_scenes(client, field)["areZonesApproximate"] is expected


def test_season_of_another_field_is_not_found(client, user, field):
    season_id = create_field(user).current_season.id

    assert client.get(f"/fields/{field.id}/scenes?seasonId={season_id}").status_code == 404


def test_history_keeps_a_closed_season_by_days_since_sowing(client, field):
    seed_scenes(field, [Pass(10), Pass(5, cloud_fraction=1)])
    start_season(field, uuid4(), Planting("mustard", field.get_local_date()))
    db.session.commit()

    mustard, wheat = client.get(f"/fields/{field.id}/index-history").json["items"]

    assert mustard["observed"] == []
    assert ([point["day"] for point in wheat["observed"]], wheat["cloudyDays"]) == ([60], [65])


def test_history_of_an_orchard_covers_its_last_year(client, user):
    field = create_field(user, crop_code="mango", days_since_sowing=4_000)
    seed_scenes(field, [Pass(400), Pass(5)])

    (season,) = client.get(f"/fields/{field.id}/index-history").json["items"]

    assert [point["day"] for point in season["observed"]] == [360]


def test_retry_replaces_a_failed_scene(client, field, run_queued_tasks):
    seed_unread_scene(field, days_ago=2, status="failed")

    client.post(f"/fields/{field.id}/scenes/retry")
    run_queued_tasks()

    assert set(list_statuses(field)) == {"ready", "cloudy"}


def test_retries_are_rate_limited(client, field):
    statuses = [client.post(f"/fields/{field.id}/scenes/retry").status_code for _ in range(21)]

    assert statuses == [204] * 20 + [429]


def test_lost_task_is_dispatched_again(field, queued_tasks, run_queued_tasks):
    request_field_scenes(field)
    queued_tasks.clear()

    dispatch_satellite_jobs()
    run_queued_tasks()

    assert "ready" in list_statuses(field)


def test_new_boundary_recomputes_the_scenes(client, field, run_queued_tasks):
    seed_scenes(field, [Pass(2)])

    changed = client.patch(f"/fields/{field.id}", json={"boundary": build_boundary(area_ha=0.1)})
    assert get_scenes(client, field)["items"] == []

    run_queued_tasks()
    scenes = [scene for scene in get_scenes(client, field)["items"] if scene["indices"]]
    zone_count = max(len(scene["indices"]["ndvi"]["zones"]) for scene in scenes)
    assert zone_count == len(changed.json["zones"])


def test_field_detail_with_a_year_of_scenes_is_under_40_kb(client, user):
    boundary = build_boundary(area_ha=5)
    field = create_field(user, crop_code="sugarcane", days_since_sowing=360, boundary=boundary)
    seed_weather(field)
    days = [day for day in range(360) if day % 5 in (0, 2)]
    seed_scenes(field, [Pass(day, canopy=day % 7 / 100) for day in days], variation=0.4)
    routes = ["", "/scenes", "/index-history", "/cloud-guidance", "/insight"]

    responses = [client.get(f"/fields/{field.id}{route}") for route in routes]

    assert {response.status_code for response in responses} == {200}
    assert sum(len(gzip.compress(response.data, 6)) for response in responses) <= 40_000
