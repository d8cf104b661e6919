"""An ended season keeps its record, and a watering belongs to one season."""

import pytest
from sqlalchemy import delete

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.infrastructure.database import db
from neerbhoomi.weather.models import WeatherDay
from neerbhoomi_dev.builders import build_boundary, create_field, seed_weather
from neerbhoomi_dev.scenarios.operations import create_unsown_field
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.sensor_builders import seed_sensor

PUMP_RUN = {"durationMinutes": 300, "flowLitresPerHour": 30_000}


@pytest.fixture
def dry_seasons(client, user, open_seasons):
    """Sandy wheat that was added today, and was not watered since its sowing 100 days ago."""
    field = create_field(
        user, days_since_sowing=100, days_since_creation=0, soil_type=SoilType.SANDY
    )
    seed_weather(field, {-50: {"rain_mm": 20}}, et0_mm=4)
    seed_scenes(field, [Pass(30), Pass(10)])
    client.put(f"/fields/{field.id}/log-confirmation", json={"isSinceSowing": True})
    return open_seasons(field)


@pytest.fixture(params=["change_crop", "save_harvest"])
def end_season(request, dry_seasons):
    return getattr(dry_seasons, request.param)


def test_ending_keeps_the_stress_days(dry_seasons, end_season):
    expected_count = dry_seasons.get_first_season()["summary"]["stressDayCount"]

    end_season()

    assert dry_seasons.get_first_season()["summary"]["stressDayCount"] == expected_count > 40


@pytest.mark.parametrize(
    "changes",
    [
        {"soilType": "clay"},
        {"irrigationType": "rainfed"},
        {"boundary": build_boundary((10.9, 79.1), area_ha=2)},
    ],
    ids=["soil", "irrigation_type", "boundary"],
)
def test_field_edit_leaves_ended_season_unchanged(client, dry_seasons, end_season, changes):
    dry_seasons.log_watering(20, **PUMP_RUN)
    end_season()
    expected = dry_seasons.get_first_season()

    assert client.patch(dry_seasons.url, json=changes).status_code == 200
    assert dry_seasons.get_first_season() == expected


def test_ended_season_needs_no_cached_weather(dry_seasons, end_season):
    end_season()
    expected = dry_seasons.get_first_season()

    db.session.execute(delete(WeatherDay))
    db.session.commit()

    assert dry_seasons.get_first_season() == expected


def test_ended_season_outlasts_its_sensor(client, dry_seasons, end_season):
    seed_sensor(dry_seasons.field, {9: 6, 8: 6, 7: 14, 6: 13})
    end_season()
    expected = dry_seasons.get_first_season()

    client.delete(f"{dry_seasons.url}/sensor")

    assert dry_seasons.get_first_season() == expected


def test_watering_can_be_added_to_ended_season(seasons):
    seasons.change_crop()

    seasons.log_watering(10)

    assert seasons.list_applied_depths() == [0, 50]


def test_late_delivery_ends_season_on_the_date_of_the_change(seasons):
    seasons.change_crop(days_since_sowing=-2, date="2027-01-05")

    assert seasons.get_first_season()["endDate"] == "2027-01-05"


def test_back_dated_sowing_ends_the_previous_season(seasons):
    seasons.change_crop(days_since_sowing=5)

    assert seasons.get_first_season()["endDate"] == "2027-01-03"


def test_back_dated_sowing_takes_the_later_waterings(seasons):
    seasons.log_watering(3)

    seasons.change_crop(days_since_sowing=5)

    assert seasons.list_applied_depths() == [50, 0]


def test_sowing_before_the_previous_sowing_is_refused(seasons):
    response = seasons.change_crop(days_since_sowing=71)

    assert response.json["error"]["code"] == "sowing_before_previous_season"
    assert seasons.list_values("cropCode", "status") == [("wheat", "active")]


def test_correcting_sowing_to_before_the_previous_one_is_refused(client, seasons):
    seasons.change_crop()

    response = client.patch(seasons.url, json={"sowingDate": seasons.format_date(71)})

    assert response.json["error"]["code"] == "sowing_before_previous_season"


def test_unsown_season_is_replaced_without_a_record(user, open_seasons):
    seasons = open_seasons(create_field(user, days_since_sowing=-20))

    seasons.change_crop(days_since_sowing=3)

    assert seasons.list_values("cropCode") == [("mustard",)]


def test_watering_before_the_change_stays_with_the_old_crop(seasons):
    seasons.log_watering()

    seasons.change_crop()

    assert seasons.list_applied_depths() == [0, 50]


def test_plan_of_the_new_crop_omits_the_old_crops_watering(field, seasons):
    seed_weather(field)
    seasons.log_watering()

    seasons.change_crop()

    assert seasons.get_json("/irrigation")["advice"]["lastWateringDate"] is None


def test_watering_after_the_change_belongs_to_the_new_crop(seasons):
    seasons.change_crop()

    seasons.log_watering()

    assert seasons.list_applied_depths() == [50, 0]


def test_watering_of_the_empty_field_belongs_to_the_next_crop(seasons):
    seasons.save_harvest(10)
    seasons.log_watering(4)

    seasons.change_crop()

    assert seasons.list_applied_depths() == [50, 0]


def test_pump_runs_on_consecutive_days_are_one_watering(seasons):
    for days_ago in (30, 29, 28, 5):
        seasons.log_watering(days_ago, **PUMP_RUN)

    assert seasons.get_first_season()["record"]["wateringDates"] == ["2026-12-09", "2027-01-03"]


def test_watering_resumed_after_a_pause_is_one_watering(dry_seasons):
    for days_ago in (30, 27):
        dry_seasons.log_watering(days_ago, mm=20)

    assert dry_seasons.get_first_season()["record"]["wateringDates"] == ["2026-12-09"]


def test_watering_soon_after_a_complete_one_is_a_second_watering(dry_seasons):
    for days_ago in (30, 27):
        dry_seasons.log_watering(days_ago, mm=75)

    assert dry_seasons.get_first_season()["record"]["wateringDates"] == ["2026-12-09", "2026-12-12"]


def test_undoing_a_change_restores_the_season(dry_seasons):
    expected = dry_seasons.list_seasons()
    season_id = dry_seasons.change_crop(days_since_sowing=5).json["id"]

    dry_seasons.delete_season(season_id)

    assert dry_seasons.list_seasons() == expected


def test_undoing_a_sowing_leaves_a_harvested_field_empty(seasons):
    seasons.save_harvest()

    seasons.delete_season(seasons.change_crop().json["id"])

    assert seasons.get_json()["activeSeason"]["status"] == "closed"


def test_deleted_middle_season_passes_its_waterings_on(seasons):
    season_id = seasons.change_crop(days_since_sowing=5).json["id"]
    seasons.log_watering(3)
    seasons.change_crop(cropCode="potato")

    seasons.delete_season(season_id)

    assert seasons.list_applied_depths() == [50, 0]


def test_only_season_cannot_be_deleted(field, seasons):
    assert seasons.delete_season(field.current_season.id).json["error"]["code"] == "only_season"


def test_corrected_sowing_date_returns_its_days_to_the_previous_season(client, seasons):
    seasons.change_crop(days_since_sowing=40)

    client.patch(seasons.url, json={"sowingDate": "2027-01-04"})

    assert seasons.get_first_season()["endDate"] == "2027-01-04"


def test_unsown_season_has_no_rain_total(user, open_seasons):
    seasons = open_seasons(create_unsown_field(user, {-4: 32}))

    assert seasons.get_first_season()["summary"]["rainMm"] is None
