import pytest

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi_dev.check_builders import seed_soil_check
from neerbhoomi_dev.scenarios.insights import create_observed_field
from neerbhoomi_dev.scene_builders import Pass
from neerbhoomi_dev.water_builders import seed_watering

LONG_CLOUD = [Pass(17), Pass(7, cloud_fraction=1), Pass(2, cloud_fraction=1)]


@pytest.fixture
def get_plan(client):
    return lambda field: client.get(f"/fields/{field.id}/irrigation").json


@pytest.fixture
def get_decision(get_plan):
    return lambda field: get_plan(field)["advice"]["days"][0]["decision"]


@pytest.fixture
def get_advice(client):
    return lambda field: client.get(f"/fields/{field.id}/soil-check-advice").json


def test_second_check_of_a_date_replaces_the_first(client, field):
    url = f"/fields/{field.id}/soil-checks"
    client.put(f"{url}/2027-01-09", json={"feel": "dry"})

    client.put(f"{url}/2027-01-09", json={"feel": "moist"})

    assert client.get(url).json["items"] == [{"date": "2027-01-09", "feel": "moist"}]


def test_check_of_a_future_date_is_rejected(client, field):
    response = client.put(f"/fields/{field.id}/soil-checks/2027-01-10", json={"feel": "dry"})

    assert response.json["error"]["code"] == "date_in_future"


def test_deleted_check_restores_the_need(client, user, get_plan):
    field = create_observed_field(user)
    expected_mm = get_plan(field)["netMm"]
    seed_soil_check(field, SoilFeel.DRY)

    client.delete(f"/fields/{field.id}/soil-checks/2027-01-09")

    assert get_plan(field)["netMm"] == expected_mm


@pytest.mark.parametrize(("feel", "expected"), [("dry", "water_today"), ("moist", "not_yet")])
def test_check_replaces_an_unknown_last_watering(user, get_decision, feel, expected):
    field = create_observed_field(user, watered_days_ago=())

    seed_soil_check(field, SoilFeel(feel))

    assert get_decision(field) == expected


def test_dry_check_makes_a_drought_tolerant_crop_due(user, get_decision):
    field = create_observed_field(user, watered_days_ago=(), crop_code="chickpea")

    seed_soil_check(field, SoilFeel.DRY)

    assert get_decision(field) == "water_today"


def test_check_that_agrees_with_the_balance_changes_nothing(user, get_plan):
    field = create_observed_field(user)
    expected_mm = get_plan(field)["netMm"]

    seed_soil_check(field, SoilFeel.MOIST)

    assert get_plan(field)["netMm"] == expected_mm


def test_check_counts_for_less_just_after_a_logged_watering(user, get_plan):
    fields = [create_observed_field(user, watered_days_ago=ages) for ages in ([1], [])]
    for field in fields:
        seed_soil_check(field, SoilFeel.DRY)

    known_mm, unknown_mm = (get_plan(field)["netMm"] for field in fields)

    assert 20 < known_mm < 0.7 * unknown_mm


def test_dry_check_outranks_a_wet_sensor(user, get_decision):
    field = create_observed_field(user, watered_days_ago=[25], readings={0: 40})

    seed_soil_check(field, SoilFeel.DRY)

    assert get_decision(field) == "water_today"


def test_watering_after_a_dry_check_of_that_day_counts(user, get_plan):
    field = create_observed_field(user, watered_days_ago=())
    seed_soil_check(field, SoilFeel.DRY)
    dry_mm = get_plan(field)["netMm"]

    seed_watering(field, days_ago=0, mm=60)

    assert get_plan(field)["netMm"] == pytest.approx(dry_mm - 60)


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({}, None),
        ({"watered_days_ago": ()}, "unknown_watering"),
        ({"passes": LONG_CLOUD, "watered_days_ago": [12]}, "long_cloud"),
        ({"passes": LONG_CLOUD, "watered_days_ago": [2]}, None),
        ({"watered_days_ago": [30], "readings": {0: 40}}, "sensor_disagrees"),
        ({"watered_days_ago": (), "crop_code": "rice"}, None),
        ({"watered_days_ago": (), "days_since_sowing": 145}, None),
    ],
)
def test_check_is_requested_only_where_it_matters(user, get_advice, options, expected):
    assert get_advice(create_observed_field(user, **options))["reason"] == expected


def test_predicted_date_is_the_one_that_the_check_gives(user, get_advice, get_plan):
    field = create_observed_field(user, watered_days_ago=())
    dates = {item["feel"]: item["nextIrrigationDate"] for item in get_advice(field)["effects"]}

    seed_soil_check(field, SoilFeel.DRYING)

    assert get_plan(field)["nextIrrigationDate"] == dates["drying"] > "2027-01-09"
