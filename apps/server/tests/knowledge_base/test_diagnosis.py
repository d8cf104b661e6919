import pytest

from neerbhoomi.knowledge_base.diagnosis import rank_problems
from tests.knowledge_base.traversal import KNOWLEDGE_BASE


def rank_codes(crop_code, symptom_codes, **options):
    candidates = rank_problems(crop_code, symptom_codes, **options)
    return [candidate.problem.code for candidate in candidates]


@pytest.mark.parametrize(
    ("crop_code", "symptom_code", "expected_code"),
    [
        ("wheat", "yellow_leaves", "nitrogen_deficiency"),
        ("rice", "dead_heart", "rice_stem_borer"),
        ("black_gram", "yellow_leaves", "yellow_mosaic"),
        ("sugarcane", "red_pith", "sugarcane_red_rot"),
        ("coconut", "fruit_drop", "coconut_button_shedding"),
    ],
)
def test_typical_cause_ranks_first(crop_code, symptom_code, expected_code):
    assert rank_codes(crop_code, [symptom_code])[0] == expected_code


def test_problem_that_explains_more_symptoms_ranks_first():
    assert rank_codes("wheat", ["yellow_leaves", "rust_powder"])[0] == "wheat_yellow_rust"


def test_repeated_symptom_counts_once():
    assert rank_problems("rice", ["stunting", "stunting"]) == rank_problems("rice", ["stunting"])


def test_vague_symptom_matches_its_specific_forms():
    assert "early_blight" in rank_codes("potato", ["leaf_spots"])


def test_symptom_that_no_problem_of_the_crop_has_gives_no_candidates():
    assert rank_codes("wheat", ["red_pith"]) == []


def test_weather_reorders_close_candidates():
    assert rank_codes("chilli", ["leaf_curl"], weather=["hot", "dry"])[0] == "chilli_thrips"
    assert rank_codes("chilli", ["leaf_curl"], weather=["warm", "dry"])[0] == "leaf_curl_virus"


def test_weather_matches_only_when_all_conditions_hold():
    candidate = rank_problems("potato", ["black_spots"], weather=["cool"])[0]

    assert (candidate.problem.code, candidate.matches_weather) == ("late_blight", False)


def test_index_signal_reorders_close_candidates():
    assert rank_codes("tomato", ["wilting"], index_signals=["ndwi_low"])[0] == "water_stress"
    assert rank_codes("tomato", ["wilting"], index_signals=["ndvi_patches"])[0] == "bacterial_wilt"


def test_group_without_symptoms_is_ranked_by_prevalence():
    codes = rank_codes("cotton", [], group_code="sucking_pest")

    assert codes[:3] == ["cotton_whitefly", "cotton_jassid", "cotton_thrips"]


@pytest.mark.parametrize(
    ("crop_code", "group_code", "expected_code"),
    [("cumin", "sucking_pest", "aphid"), ("chickpea", "caterpillar", "gram_pod_borer")],
)
def test_prevalence_depends_on_the_crop(crop_code, group_code, expected_code):
    assert rank_codes(crop_code, [], group_code=group_code)[0] == expected_code


def test_unknown_crop_ranks_the_problems_of_all_crops():
    assert rank_codes(None, ["red_pith"]) == ["sugarcane_red_rot", "banana_panama_wilt"]


def test_every_problem_is_in_the_top_three_for_its_own_symptoms():
    assert [
        (problem.code, crop_code)
        for problem in KNOWLEDGE_BASE.problems.values()
        for crop_code in problem.crop_codes
        if problem.code not in rank_codes(crop_code, problem.symptom_codes)[:3]
    ] == []
