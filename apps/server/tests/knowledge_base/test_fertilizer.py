from datetime import date, timedelta

import pytest

from neerbhoomi.knowledge_base.fertilizer import (
    MAX_ROUNDING_FRACTION,
    compute_applications,
    sum_applications,
)
from neerbhoomi.knowledge_base.fertilizer_credit import find_open_application
from tests.knowledge_base.traversal import KNOWLEDGE_BASE

CROPS = KNOWLEDGE_BASE.crops
SOWING_DATE = date(2026, 11, 10)


def compute_total(crop_code, area_ha=1.0, **options):
    return sum_applications(compute_applications(CROPS[crop_code], area_ha, **options))


def find_due_date(crop_code, today):
    due = find_open_application(compute_applications(CROPS[crop_code], 1.0), [], SOWING_DATE, today)
    return due and due.due_date


def test_120_60_40_converts_to_urea_dap_and_potash():
    total = compute_total("wheat")

    assert (total.urea_kg, total.dap_kg, total.potash_kg) == pytest.approx(
        (209.8, 130.4, 66.7), abs=0.1
    )


def test_punjab_paddy_matches_the_published_amounts_per_acre():
    total = compute_total("rice", area_ha=0.4047, state="Punjab")

    assert (total.dap_kg, total.potash_kg) == pytest.approx((27, 20), abs=1)


def test_surplus_nitrogen_from_dap_reduces_the_next_split():
    applications = compute_applications(CROPS["sugarcane"], 1.0, state="Tamil Nadu")

    assert [application.amounts.urea_kg for application in applications] == pytest.approx(
        [0, 132.3, 217.4, 217.4], abs=0.1
    )


def test_urea_is_zero_when_dap_supplies_more_than_the_nitrogen_total():
    assert compute_total("turmeric", state="Punjab").urea_kg == 0


def test_products_supply_the_nitrogen_total_of_every_crop():
    for crop in CROPS.values():
        total = compute_total(crop.code, plant_count=1000)
        nitrogen_kg = 0.46 * total.urea_kg + 0.18 * total.dap_kg

        # Where DAP alone comes this near, no urea is advised.
        tolerance = 1e-6 if total.urea_kg else MAX_ROUNDING_FRACTION
        assert nitrogen_kg == pytest.approx(crop.nutrients.total.n, rel=tolerance), crop.code


def test_soybean_gets_no_handful_of_urea_beside_its_dap():
    assert compute_total("soybean").urea_kg == 0


def test_per_plant_schedule_scales_with_plant_count():
    assert compute_total("coconut", plant_count=10).potash_kg == pytest.approx(20)


def test_plant_count_defaults_to_the_recommended_density():
    assert compute_total("coconut", area_ha=2.0).potash_kg == pytest.approx(700)


@pytest.mark.parametrize(
    ("age_days", "expected_potash_kg"), [(-30, 2), (364, 2), (365, 5), (4 * 365, 20)]
)
def test_young_perennial_gets_a_fraction_of_the_dose(age_days, expected_potash_kg):
    total = compute_total("coconut", plant_count=10, age_days=age_days)

    assert total.potash_kg == pytest.approx(expected_potash_kg)


def test_age_does_not_change_the_dose_of_an_annual_crop():
    assert compute_total("wheat", age_days=10) == compute_total("wheat")


@pytest.mark.parametrize("parameter", ["area_ha", "plant_count"])
def test_zero_size_is_rejected(parameter):
    with pytest.raises(ValueError, match=f"{parameter} must be positive"):
        compute_total("coconut", **{parameter: 0})


@pytest.mark.parametrize(("age_days", "expected_day"), [(-5, 0), (15, 21), (31, 21), (32, 45)])
def test_split_stays_due_for_ten_days(age_days, expected_day):
    due_date = find_due_date("wheat", SOWING_DATE + timedelta(days=age_days))

    assert due_date == SOWING_DATE + timedelta(days=expected_day)


def test_nothing_is_due_after_the_last_split():
    assert find_due_date("wheat", SOWING_DATE + timedelta(days=56)) is None


@pytest.mark.parametrize(
    ("today", "expected_date"),
    [(date(2030, 8, 1), date(2030, 12, 20)), (date(2030, 12, 31), date(2031, 6, 20))],
)
def test_perennial_splits_repeat_every_year(today, expected_date):
    assert find_due_date("coconut", today) == expected_date
