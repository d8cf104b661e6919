import json
from datetime import date
from pathlib import Path

import pytest

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.durations import get_default_duration
from neerbhoomi.agronomy.named_stages import STAGE_BY_CODE
from neerbhoomi.api.resources.crops import build_crop_response

DURATION_CASES = json.loads((Path(__file__).parent / "duration_cases.json").read_text())


@pytest.mark.parametrize("case", DURATION_CASES, ids=str)
def test_default_duration_follows_latitude_and_sowing_date(case):
    crop, sowing_date = CROPS[case["cropCode"]], date.fromisoformat(case["sowingDate"])

    assert get_default_duration(crop, case["lat"], sowing_date) == case["expectedDays"]


def test_stage_codes_are_defined():
    assert {code for crop in CROPS.values() for code in crop.stage_starts_pct} <= set(STAGE_BY_CODE)


@pytest.mark.parametrize(
    ("alias", "crop_code"),
    [("corn", "maize"), ("चावल", "rice"), ("gehu", "wheat"), ("sarson", "mustard")],
)
def test_crop_response_includes_alias(alias, crop_code):
    assert alias in build_crop_response(CROPS[crop_code]).aliases


def test_crop_response_lists_the_states_of_a_sowing_season():
    seasons = build_crop_response(CROPS["wheat"]).sowing_seasons

    assert [season.start for season in seasons if "Punjab" in season.states] == ["10-25", "11-21"]
