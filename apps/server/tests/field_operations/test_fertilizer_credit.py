"""One hectare of wheat: 79 kg of urea, 130 of DAP and 67 of potash, then 65 of urea twice."""

from datetime import date, timedelta

import pytest

from neerbhoomi.advice.fertilizer_wording import render_weight
from neerbhoomi.knowledge_base.fertilizer import compute_applications
from neerbhoomi.knowledge_base.fertilizer_credit import GivenFertilizer, find_open_application
from neerbhoomi.knowledge_base.fertilizer_products import UREA
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization import Language

SOWING_DATE = date(2026, 11, 1)


def find_open(age_days, *given):
    applications = compute_applications(load_knowledge_base().crops["wheat"], 1)
    records = [GivenFertilizer(SOWING_DATE + timedelta(day), *rest) for day, *rest in given]
    today = SOWING_DATE + timedelta(age_days)
    due = find_open_application(applications, records, SOWING_DATE, today)
    weights = due.application.amounts.list_weights() if due else []
    return due and (due.application.split.day, {item.code: round(kg) for item, kg in weights})


@pytest.mark.parametrize("record", [(21, "urea", 65), (21, "urea", 45), (21, "urea"), (21,)])
def test_given_split_leaves_the_next_one_whole(record):
    assert find_open(22, record) == (45, {"urea": 65})


def test_small_part_leaves_the_rest_due():
    assert find_open(22, (21, "urea", 20)) == (21, {"urea": 45})


def test_surplus_reduces_the_next_split():
    assert find_open(22, (21, "urea", 90)) == (45, {"urea": 40})


def test_double_dose_replaces_the_next_split():
    assert find_open(22, (21, "urea", 130)) is None


def test_repeated_record_without_amount_is_no_surplus():
    assert find_open(22, (21, "urea", 65), (21, "urea")) == (45, {"urea": 65})


def test_one_product_leaves_the_others_due():
    assert find_open(1, (0, "dap")) == (0, {"urea": 79, "potash": 67})


def test_super_phosphate_in_place_of_dap_needs_more_urea():
    assert find_open(1, (0, "ssp", 375)) == (0, {"urea": 130, "potash": 67})


def test_unrecorded_split_is_not_added_to_the_next():
    assert find_open(40) == (45, {"urea": 65})


@pytest.mark.parametrize(
    ("amount_kg", "expected"),
    [
        (23, "half a bag"),
        (43, "1 bag"),
        (65, "1.5 bags"),
        (36, "35 kilograms"),
        (13.4, "13 kilograms"),
        (0.217, "220 grams"),
    ],
)
def test_weight_is_in_bags_only_near_a_half_bag(amount_kg, expected):
    assert render_weight(UREA, amount_kg, Language.ENGLISH) == expected
