import pytest

from neerbhoomi_dev.builders import create_field, seed_weather


@pytest.fixture
def get_saving(client, user, open_seasons):
    """Returns the saving of 70 days of wheat with three waterings of 15 hours."""

    def grow_season(usual_watering, *, is_harvested=True, et0_mm=2, days_since_creation=None):
        field = create_field(user, days_since_creation=days_since_creation)
        seed_weather(field, et0_mm=et0_mm)
        seasons = open_seasons(field)
        for days_ago in (50, 30, 10):
            seasons.log_watering(days_ago, durationMinutes=900, flowLitresPerHour=40_000)
        client.put(f"{seasons.first_season_url}/usual-watering", json=usual_watering)
        if is_harvested:
            seasons.save_harvest()
        return seasons.get_first_season()["record"]["saving"]

    return grow_season


def test_saving_is_in_pump_time_where_the_routine_has_one(get_saving):
    assert get_saving({"count": 5, "minutes": 720}) == {"pumpMinutes": 900, "wateringCount": None}


def test_saving_is_in_waterings_otherwise(get_saving):
    assert get_saving({"count": 5}) == {"pumpMinutes": None, "wateringCount": 2}


def test_fewer_but_longer_waterings_are_no_saving(get_saving):
    assert get_saving({"count": 5, "minutes": 480}) is None


def test_no_saving_without_a_stated_routine(get_saving):
    assert get_saving({}) is None


def test_no_saving_before_the_harvest(get_saving):
    assert get_saving({"count": 5}, is_harvested=False) is None


def test_no_saving_for_a_crop_that_lacked_water(get_saving):
    assert get_saving({"count": 5}, et0_mm=10) is None


def test_no_saving_for_a_field_added_in_mid_season(get_saving):
    assert get_saving({"count": 5}, days_since_creation=20) is None
