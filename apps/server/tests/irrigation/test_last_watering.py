from pytest import approx

from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import seed_watering

DAYS_TO_HARVEST = 14
# 71 % of the 175 mm that the soil holds.
TRIGGER_MM = 123.7


def create_due_wheat(user, today_et0_mm):
    field = create_field(user, days_since_sowing=150 - DAYS_TO_HARVEST)
    seed_weather(field, {0: {"et0_mm": today_et0_mm}}, et0_mm=6)
    seed_watering(field, 30)
    return field


def test_last_watering_is_only_what_lasts_until_the_harvest(user, get_today):
    today = get_today(create_due_wheat(user, today_et0_mm=6))

    remaining_use_mm = DAYS_TO_HARVEST * today["kc"] * 6
    final_depletion_mm = today["netMm"] - today["watering"]["netMm"] + remaining_use_mm
    assert final_depletion_mm == approx(TRIGGER_MM, abs=0.5)


def test_last_watering_is_deep_enough_to_flood(user, get_today):
    assert get_today(create_due_wheat(user, today_et0_mm=1))["watering"]["netMm"] == 30
