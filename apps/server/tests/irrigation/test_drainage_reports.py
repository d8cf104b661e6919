import pytest

from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scenarios.irrigation import seed_daily_readings
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture
def paddy(user):
    """It has 30 mm standing, two days after a refill."""
    field = create_field(user, crop_code="rice", days_since_sowing=60)
    seed_weather(field, et0_mm=5)
    seed_watering(field, 2)
    return field


@pytest.fixture
def report_url(paddy):
    return f"/fields/{paddy.id}/drainage-reports/2027-01-09"


def test_report_makes_a_refill_due(client, paddy, report_url, get_today):
    client.put(report_url)

    assert get_today(paddy)["decision"] == "water_today"


def test_report_moves_percolation_halfway_to_the_implied_rate(
    client, paddy, report_url, get_advice
):
    client.put(report_url)

    assert get_advice(paddy)["percolationMm"] == (4 + 19) / 2


def test_repeated_report_changes_nothing(client, paddy, report_url, get_advice):
    client.put(report_url)
    expected = get_advice(paddy)

    client.put(report_url)

    assert get_advice(paddy) == expected


def test_deleted_report_restores_the_level(client, paddy, report_url, get_today):
    client.put(report_url)
    client.delete(report_url)

    assert get_today(paddy)["waterLevelMm"] == 30


def test_report_outranks_a_wet_sensor(client, paddy, report_url, get_today):
    seed_daily_readings(paddy, [45])
    client.put(report_url)

    assert get_today(paddy)["decision"] == "water_today"


def test_report_raises_no_question_about_an_unlogged_watering(client, user, get_advice):
    field = create_field(user, crop_code="rice", days_since_sowing=60)
    seed_weather(field, et0_mm=5)
    seed_watering(field, 10)

    client.put(f"/fields/{field.id}/drainage-reports/2027-01-09")

    assert get_advice(field)["question"] is None


def test_advised_refill_of_a_leaky_paddy_leaves_no_remainder(client, paddy, report_url, get_today):
    client.put(report_url)

    seed_watering(paddy, 0, mm=get_today(paddy)["watering"]["netMm"])

    assert get_today(paddy)["decision"] == "watered"
