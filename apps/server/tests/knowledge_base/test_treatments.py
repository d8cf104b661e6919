import csv
from pathlib import Path

import pytest

from neerbhoomi.knowledge_base.treatments import list_herbicides, list_treatments, round_amount
from tests.knowledge_base.traversal import KNOWLEDGE_BASE

# As the Punjab and Tamil Nadu universities publish them, independently of the register.
UNIVERSITY_DOSES = list(
    csv.DictReader(Path(__file__).with_name("university_doses.csv").read_text().splitlines())
)


def get_treatment(problem_code, crop_code, ingredient_code):
    treatments = list_treatments(KNOWLEDGE_BASE.problems[problem_code], crop_code)
    return next(item for item in treatments if item.ingredient.code == ingredient_code)


def list_ingredient_codes(problem_code, crop_code):
    treatments = list_treatments(KNOWLEDGE_BASE.problems[problem_code], crop_code)
    return [item.ingredient.code for item in treatments]


@pytest.mark.parametrize("row", UNIVERSITY_DOSES, ids=lambda row: row["problem"])
def test_dose_agrees_with_the_state_university(row):
    treatment = get_treatment(row["problem"], row["crop"], row["ingredient"])
    litres = treatment.water_litres_per_hectare if row["basis"] == "hectare" else 1

    amount = round(treatment.amount_per_litre * litres, 3)

    assert float(row["minimum"]) <= amount <= float(row["maximum"])


@pytest.mark.parametrize(
    ("amount", "expected"), [(30, 30), (18.75, 19), (4.5, 4.5), (5.7, 6), (0.6, 0.6)]
)
def test_amount_is_rounded_to_what_can_be_measured(amount, expected):
    assert round_amount(amount) == expected


@pytest.mark.parametrize("area_ha", [0.01, 0.03, 0.05, 0.25, 4])
def test_tanks_deliver_the_registered_amount_on_any_area(area_ha):
    treatment = get_treatment("late_blight", "potato", "mancozeb")

    total_g = treatment.compute_tank_amount() * treatment.compute_tank_count(area_ha)

    assert total_g == pytest.approx(1500 * area_ha, rel=0.07)


def test_dilution_for_trees_has_no_tank_count():
    assert get_treatment("apple_scab", "apple", "mancozeb").compute_tank_count(1) is None


def test_pesticide_of_one_crop_is_not_given_for_another():
    assert list_ingredient_codes("onion_purple_blotch", "garlic") == ["pseudomonas"]


def test_unlisted_crop_gets_only_biological_treatments():
    assert list_ingredient_codes("aphid", "onion") == ["neem", "verticillium"]


@pytest.mark.parametrize(
    ("problem_code", "crop_code"), [("root_rot", "mushroom"), ("hairy_caterpillar", "mulberry")]
)
def test_biological_that_would_destroy_the_produce_is_not_given(problem_code, crop_code):
    assert list_ingredient_codes(problem_code, crop_code) == []


def test_seed_treatment_follows_the_treatment_of_the_standing_crop():
    assert list_ingredient_codes("termite", "chickpea") == ["metarhizium", "imidacloprid"]


def test_short_waiting_period_is_preferred_on_a_continually_picked_crop():
    # 3 days, against chlorantraniliprole's 22.
    assert list_ingredient_codes("brinjal_shoot_borer", "brinjal")[0] == "emamectin"


def test_every_herbicide_use_is_listed():
    for formulation in KNOWLEDGE_BASE.formulations:
        for use in formulation.uses if formulation.ingredient.kind == "herbicide" else ():
            ingredients = [item.treatment.ingredient for item in list_herbicides(use.crop_code)]

            assert formulation.ingredient in ingredients
