import pytest
from pydantic import ValidationError

from neerbhoomi.knowledge_base.loader import TableReader
from neerbhoomi.knowledge_base.models.base import Entry, Range
from neerbhoomi.knowledge_base.models.crops import MonthDay, NutrientSchedule, NutrientSplit
from neerbhoomi.knowledge_base.models.problems import Symptom
from neerbhoomi.knowledge_base.models.remedies import Remedy
from tests.knowledge_base.traversal import TABLES

TEXT = {"en": "text", "hi": "पाठ", "ta": "உரை"}


def build_remedy(amounts_by_source, ingredient="propiconazole", formulation="25% EC"):
    evidence = [{"source": code, "amount": amount} for code, amount in amounts_by_source.items()]
    dose = {
        "amount": 500,
        "unit": "ml_per_hectare",
        "formulation": formulation,
        "evidence": evidence,
    }
    return Remedy.model_validate({"ingredient": ingredient, "dose": dose}, context=TABLES)


def test_dose_within_the_amounts_of_two_publishers_is_accepted():
    remedy = build_remedy({"cibrc_fungicides": [400, 600], "pau_rabi": 500})

    assert remedy.dose.amount == Range(minimum=500, maximum=500)


@pytest.mark.parametrize(
    "source_codes", [[], ["pau_rabi"], ["pau_rabi", "pau_kharif"], ["pau_rabi", "model_written"]]
)
def test_pesticide_dose_without_two_publishers_is_rejected(source_codes):
    with pytest.raises(ValidationError, match="expected at least 2"):
        build_remedy(dict.fromkeys(source_codes, 500))


def test_dose_that_a_source_contradicts_is_rejected():
    with pytest.raises(ValidationError, match="outside that of pau_rabi"):
        build_remedy({"cibrc_fungicides": 500, "pau_rabi": 750})


def test_pesticide_dose_without_formulation_is_rejected():
    with pytest.raises(ValidationError, match="no formulation"):
        build_remedy({"cibrc_fungicides": 500, "pau_rabi": 500}, formulation=None)


def test_nutrient_dose_needs_no_evidence():
    assert build_remedy({}, ingredient="urea").dose.evidence == ()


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
