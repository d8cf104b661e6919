"""Plausibility limits that catch a wrong unit or a misplaced digit."""

from itertools import pairwise

import pytest

from neerbhoomi.knowledge_base.lookup import list_support_prices
from neerbhoomi.knowledge_base.models.remedies import Dose
from tests.knowledge_base.traversal import KNOWLEDGE_BASE, TABLES, find_instances

CROPS = KNOWLEDGE_BASE.crops.values()
SCHEDULES = [
    (crop, schedule) for crop in CROPS for schedule in (crop.nutrients, *crop.regional_nutrients)
]
SQUARE_CM_PER_HECTARE = 10**8
MAX_NUTRIENT_TOTALS = {"kg_per_hectare": 300, "g_per_plant": 1500}
MAX_DOSES = {"ml_per_litre": 5, "g_per_kg_seed": 20, "g_per_litre": 20, "kg_per_hectare": 500}


@pytest.mark.parametrize("attribute", ["sowing_windows", "varieties"])
def test_crop_has_a_default_for_an_unknown_state(attribute):
    for crop in CROPS:
        assert any(not entry.regions for entry in getattr(crop, attribute)), crop.code


def test_only_regional_schedules_name_regions():
    for crop, schedule in SCHEDULES:
        assert bool(schedule.regions) == (schedule is not crop.nutrients), crop.code


def test_sowing_window_lasts_two_weeks_to_seven_months():
    for crop in CROPS:
        for window in crop.sowing_windows:
            day_count = (window.end.to_date(2027) - window.start.to_date(2027)).days % 365

            assert 14 <= day_count <= 210, crop.code


def test_nutrient_totals_are_plausible():
    for crop, schedule in SCHEDULES:
        largest_total = max(total for _, total in schedule.total)

        assert 0 < largest_total <= MAX_NUTRIENT_TOTALS[schedule.unit], crop.code


def test_nutrient_splits_are_in_chronological_order():
    for crop, schedule in SCHEDULES:
        timings = [split.month or split.day for split in schedule.splits]

        assert timings == sorted(set(timings)), crop.code


def test_only_perennial_crops_are_fertilized_by_month():
    for crop, schedule in SCHEDULES:
        for split in schedule.splits:
            assert (split.month is not None) == (crop.duration_days is None), crop.code


def test_splits_and_irrigation_stages_precede_the_harvest():
    for crop, schedule in SCHEDULES:
        if crop.duration_days:
            last_day = max(event.day for event in (*schedule.splits, *crop.irrigation_stages))

            assert last_day < crop.duration_days.maximum, crop.code


def test_per_plant_schedule_has_a_plant_count_that_matches_the_spacing():
    for crop, schedule in SCHEDULES:
        if schedule.unit == "g_per_plant":
            expected_count = SQUARE_CM_PER_HECTARE / crop.spacing.row_cm / crop.spacing.plant_cm

            assert crop.seed_rate.unit == "plants", crop.code
            assert crop.seed_rate.per_hectare.minimum == pytest.approx(expected_count, rel=0.02)


def test_doses_are_plausible_for_their_unit():
    doses = find_instances(TABLES, Dose)

    assert [dose for dose in doses if dose.amount > MAX_DOSES[dose.unit]] == []


def test_support_prices_of_one_crop_differ_by_under_15_percent():
    for crop in CROPS:
        prices = [price.rupees_per_quintal for price in list_support_prices(crop.code)]
        for first_price, second_price in pairwise(prices):
            assert first_price == pytest.approx(second_price, rel=0.15), crop.code


def test_no_support_price_is_model_written():
    prices = KNOWLEDGE_BASE.support_prices

    assert "model_written" not in {source.code for price in prices for source in price.sources}
