import pytest
from pydantic import ValidationError

from neerbhoomi.knowledge_base.loader import TableReader
from neerbhoomi.knowledge_base.models.base import Entry, Range
from neerbhoomi.knowledge_base.models.crops import MonthDay, NutrientSchedule, NutrientSplit
from neerbhoomi.knowledge_base.models.formulations import Formulation
from neerbhoomi.knowledge_base.models.problems import Symptom
from neerbhoomi.knowledge_base.models.remedies import Remedy
from tests.knowledge_base.traversal import TABLES

TEXT = {"en": "text", "hi": "पाठ", "ta": "உரை"}


def build_formulation(name="25% EC", **changes):
    use = {"crop_code": "wheat", "active_g": 125, "amount": 500, "water_litres": 750} | changes
    row = {"ingredient": "propiconazole", "name": name, "sources": ["cibrc_fungicides"]}
    return Formulation.model_validate(row | {"uses": [use]}, context=TABLES)


@pytest.mark.parametrize("amount", [50, 375, 600, 1000])
def test_amount_that_contradicts_the_active_ingredient_is_rejected(amount):
    with pytest.raises(ValidationError, match="active_g of propiconazole on wheat is 125"):
        build_formulation(amount=amount)


def test_only_a_liquid_can_hold_more_than_its_percentage():
    assert build_formulation("25% SC", active_g=150).is_liquid
    with pytest.raises(ValidationError, match="expected about 125"):
        build_formulation("25% WP", active_g=150)


def test_implausible_concentration_is_rejected():
    with pytest.raises(ValidationError, match="exceeds 5 a litre"):
        build_formulation(active_g=250, amount=1000, water_litres=100)


def test_pesticide_dose_outside_the_register_is_rejected():
    row = {"ingredient": "mancozeb", "dose": {"amount": 2, "unit": "g_per_litre"}}

    with pytest.raises(ValidationError, match="must be a use in formulations"):
        Remedy.model_validate(row, context=TABLES)


def test_remedy_without_a_dose_is_rejected():
    with pytest.raises(ValidationError, match="neem has no dose for method soil"):
        Remedy.model_validate({"ingredient": "neem", "method": "soil"}, context=TABLES)


@pytest.mark.parametrize("changes", [{"method": "soil"}, {"water_litres": None}])
def test_water_volume_must_agree_with_the_method(changes):
    with pytest.raises(ValidationError, match="contradicts method"):
        build_formulation(**changes)


def test_crop_group_is_expanded_without_duplicates():
    row = {"ingredient": "neem", "crop_codes": ["okra", "fruit_vegetables"]}

    remedy = Remedy.model_validate(row, context=TABLES)

    assert remedy.crop_codes == ("okra", "tomato", "brinjal", "chilli", "capsicum")


def test_undefined_reference_is_rejected():
    with pytest.raises(ValidationError, match="'endosulfan' is not defined in ingredients"):
        Remedy.model_validate({"ingredient": "endosulfan"}, context=TABLES)


def test_splits_that_do_not_sum_to_the_total_are_rejected():
    splits = [{"stage": "sowing", "day": 0, "n": 60}]

    with pytest.raises(ValidationError, match="splits of n sum to 60"):
        NutrientSchedule.model_validate(
            {"total": {"n": 120}, "splits": splits, "advice": TEXT}, context=TABLES
        )


@pytest.mark.parametrize("timing", [{}, {"day": 0, "month": 6}])
def test_split_requires_exactly_one_of_day_and_month(timing):
    with pytest.raises(ValidationError, match="exactly one"):
        NutrientSplit.model_validate({"stage": "sowing", **timing}, context=TABLES)


def test_reversed_range_is_rejected():
    with pytest.raises(ValidationError, match="greater than maximum"):
        Range.model_validate([5, 2])


def test_leap_day_is_rejected():
    with pytest.raises(ValidationError, match="out of range"):
        MonthDay.model_validate("02-29")


def test_symptom_requires_aliases_in_five_language_forms():
    with pytest.raises(ValidationError, match="must have entries for each"):
        Symptom.model_validate({"code": "wilting", "name": TEXT, "aliases": {"en": ["drooping"]}})


def test_duplicate_code_is_rejected(tmp_path):
    (tmp_path / "stages.yaml").write_text("[{code: sowing}, {code: sowing}]")

    with pytest.raises(ValueError, match="'sowing' is defined twice in stages"):
        TableReader(tmp_path).read_table("stages", Entry)
