from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from neerbhoomi.fields.seasons import Planting, add_season
from neerbhoomi_dev.builders import build_boundary, create_field, seed_weather
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """It is 8 January in India, and still 7 January in UTC."""
    time_machine.move_to(datetime(2027, 1, 7, 19, tzinfo=UTC))


def post_season(client, field, **changes):
    body = {"id": str(uuid4()), "cropCode": "mustard", "sowingDate": "2027-01-08"}
    return client.post(f"/fields/{field.id}/seasons", json=body | changes)


def list_seasons(client, field):
    return client.get(f"/fields/{field.id}/seasons").json["items"]


def list_statuses(client, field):
    return [(season["cropCode"], season["status"]) for season in list_seasons(client, field)]


def get_first_summary(client, field):
    return list_seasons(client, field)[-1]["summary"]


def test_new_season_closes_the_previous_one(client, field):
    post_season(client, field)

    assert list_statuses(client, field) == [("mustard", "active"), ("wheat", "closed")]


def test_season_ends_on_the_fields_local_date(client, field):
    post_season(client, field)

    assert list_seasons(client, field)[1]["endDate"] == "2027-01-08"


def test_late_duplicate_does_not_reopen_a_season(client, field):
    season_id = post_season(client, field).json["id"]
    post_season(client, field, cropCode="potato")

    assert post_season(client, field, id=season_id).json["status"] == "closed"
    assert len(list_seasons(client, field)) == 3


def test_invalid_season_leaves_the_previous_one_active(client, field):
    assert post_season(client, field, cropCode="quinoa").json["error"]["code"] == "unknown_crop"
    assert list_statuses(client, field) == [("wheat", "active")]


def test_id_of_another_fields_season_is_refused(client, user, field):
    other_season_id = str(create_field(user).current_season.id)

    assert post_season(client, field, id=other_season_id).json["error"]["code"] == "id_in_use"


def test_concurrent_changes_leave_one_current_season(create_client, user, field):
    clients = [create_client(user) for _ in range(4)]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(lambda client: post_season(client, field), clients))

    assert {response.status_code for response in responses} == {201}
    assert [status for _, status in list_statuses(clients[0], field)] == ["active"] + ["closed"] * 4


def test_database_refuses_a_second_current_season(field):
    with pytest.raises(IntegrityError, match="uq_seasons_active_field_id"):
        add_season(field, uuid4(), Planting("mustard", date(2027, 1, 8)), zones=[])


def test_closed_season_keeps_its_zones_after_a_boundary_change(client, field):
    original_zones = client.get(f"/fields/{field.id}").json["zones"]
    zones_url = f"/fields/{field.id}/seasons/{field.current_season.id}/zones"
    post_season(client, field)

    client.patch(f"/fields/{field.id}", json={"boundary": build_boundary(area_ha=2)})

    assert client.get(zones_url).json["items"] == original_zones


def test_zones_of_another_fields_season_answer_404(client, user, field):
    other_season_id = create_field(user).current_season.id

    assert client.get(f"/fields/{field.id}/seasons/{other_season_id}/zones").status_code == 404


def test_closed_season_keeps_its_peak_ndvi(client, field):
    seed_scenes(field, [Pass(30, ndvi=0.5), Pass(10, ndvi=0.8), Pass(5, ndvi=0.78)], variation=0)
    post_season(client, field)

    assert get_first_summary(client, field)["peakNdvi"] == pytest.approx(0.8, abs=0.01)


def test_mean_ndvi_is_weighted_by_time(client, field):
    late_passes = [Pass(days_ago, ndvi=0.8) for days_ago in (10, 5, 0)]
    seed_scenes(field, [Pass(60, ndvi=0.2), *late_passes], variation=0)

    expected_mean = (50 * 0.5 + 10 * 0.8) / 60
    assert get_first_summary(client, field)["meanNdvi"] == pytest.approx(expected_mean, abs=0.01)


def test_summary_adds_up_waterings_and_rain(client, field):
    seed_weather(field, {-20: {"rain_mm": 30}, -10: {"rain_mm": 12}})
    seed_watering(field, 40, mm=50)
    seed_watering(field, 5, mm=60)

    summary = get_first_summary(client, field)

    assert (summary["appliedMm"], summary["rainMm"]) == (110, 42)


def test_summary_without_data_is_null_not_zero(client, field):
    summary = get_first_summary(client, field)

    assert {summary[name] for name in ("peakNdvi", "meanNdvi", "rainMm", "stressDayCount")} == {
        None
    }


@pytest.mark.parametrize(("rain_mm", "has_stress"), [(0, True), (10, False)])
def test_only_dry_season_has_stress_days(client, field, rain_mm, has_stress):
    seed_weather(field, et0_mm=5, rain_mm=rain_mm)

    assert (get_first_summary(client, field)["stressDayCount"] > 0) is has_stress
