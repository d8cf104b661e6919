from datetime import date

import pytest

from neerbhoomi.knowledge_base.lookup import (
    get_nutrient_schedule,
    list_problems,
    list_sowing_periods,
    list_support_prices,
    list_varieties,
)
from tests.knowledge_base.traversal import KNOWLEDGE_BASE

RICE = KNOWLEDGE_BASE.crops["rice"]
MUSTARD = KNOWLEDGE_BASE.crops["mustard"]


def test_sowing_periods_are_those_of_the_state_in_date_order():
    periods = list_sowing_periods(RICE, "Tamil Nadu", date(2027, 7, 20))
    season_codes = [period.window.season.code for period in periods]

    assert season_codes == ["samba", "thaladi", "navarai", "sornavari", "kuruvai"]


@pytest.mark.parametrize("state", [None, "Gujarat", "Unknown"])
def test_state_without_its_own_windows_gets_the_default(state):
    [period] = list_sowing_periods(RICE, state, date(2027, 1, 8))

    assert period.start_date == date(2027, 5, 25)


@pytest.mark.parametrize("today", [date(2026, 12, 1), date(2027, 1, 31)])
def test_window_is_open_on_both_sides_of_new_year(today):
    period = list_sowing_periods(RICE, "Tamil Nadu", today)[0]

    assert (period.start_date, period.end_date) == (date(2026, 12, 1), date(2027, 1, 31))
    assert period.is_open


def test_closed_window_moves_to_next_year():
    [period] = list_sowing_periods(MUSTARD, "Rajasthan", date(2026, 11, 1))

    assert (period.start_date, period.is_open) == (date(2027, 10, 1), False)


def test_varieties_depend_on_the_state():
    assert "PR 126" in list_varieties(RICE, "Punjab")
    assert "PR 126" not in list_varieties(RICE, "Tamil Nadu")


@pytest.mark.parametrize(
    ("state", "expected_nitrogen"), [("Punjab", 105), ("Tamil Nadu", 150), (None, 120)]
)
def test_nutrient_schedule_depends_on_the_state(state, expected_nitrogen):
    assert get_nutrient_schedule(RICE, state).total.n == expected_nitrogen


def test_problem_is_listed_under_its_secondary_group():
    assert [problem.code for problem in list_problems("chickpea", "borer")] == ["gram_pod_borer"]


def test_remedies_are_filtered_by_crop():
    remedies = KNOWLEDGE_BASE.problems["flower_drop"].list_remedies("pea")

    assert [remedy.ingredient.code for remedy in remedies] == ["borax"]


def test_support_prices_start_with_the_latest_year():
    latest_price, previous_price, *_ = list_support_prices("wheat")

    assert latest_price.marketing_year > previous_price.marketing_year


def test_common_grade_precedes_other_grades():
    assert list_support_prices("rice")[0].grade.en == "common"


def test_vegetable_has_no_support_price():
    assert list_support_prices("onion") == []
