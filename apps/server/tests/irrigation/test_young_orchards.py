from uuid import uuid4

import pytest
from pytest import approx

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import BANANA_DRIP, seed_setup, seed_watering

MANGO_DRIP = {**BANANA_DRIP, "row_spacing_m": 10, "plant_spacing_m": 10}
DRY_DAYS = 5


def create_orchard(user, age_days, irrigation_type=IrrigationType.DRIP):
    field = create_field(
        user,
        crop_code="mango",
        days_since_sowing=age_days,
        days_since_creation=DRY_DAYS,
        irrigation_type=irrigation_type,
    )
    seed_weather(field, et0_mm=5)
    seed_setup(field, **MANGO_DRIP)
    seed_watering(field, DRY_DAYS)
    return field


@pytest.mark.parametrize(("age_years", "is_young"), [(1, True), (5, False)])
def test_young_orchard_is_marked(user, get_advice, age_years, is_young):
    assert get_advice(create_orchard(user, 365 * age_years))["isYoungOrchard"] is is_young


def test_mango_sapling_gets_5_to_12_litres_a_day(user, get_today):
    watering = get_today(create_orchard(user, age_days=30))["watering"]

    assert 5 < watering["litresPerPlant"] < 12


def test_advised_run_time_gives_the_advised_depth_to_the_basins(user, client, get_today):
    field = create_orchard(user, age_days=365)
    today = get_today(field)
    event = {"date": today["date"], "durationMinutes": today["watering"]["durationMinutes"]}

    response = client.post(f"/fields/{field.id}/irrigation-events", json={"id": uuid4(), **event})

    assert response.json["mm"] == approx(today["watering"]["netMm"], rel=0.15)


def test_sprinkler_waters_the_whole_area_of_a_young_orchard(user, get_today):
    field = create_orchard(user, 365, IrrigationType.SPRINKLER)

    today = get_today(field)

    assert today["netLitres"] == approx(today["netMm"] * field.area_ha * 10_000)
