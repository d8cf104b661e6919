from datetime import date, timedelta

import pytest

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.durations import get_regional_duration
from neerbhoomi.agronomy.growth import CropCalendar
from neerbhoomi.agronomy.named_stages import get_shown_stage
from neerbhoomi.knowledge_base.loader import load_knowledge_base

SOWING_DATE = date(2026, 11, 1)
UTTAR_PRADESH_LATITUDE_DEG = 26
STAGE_START_PCT_BY_CROP = {
    code: crop.stage_starts_pct for code, crop in CROPS.items() if crop.stage_starts_pct
}


def get_stage(crop_code, age_days, duration_days):
    calendar = CropCalendar(CROPS[crop_code], SOWING_DATE, duration_days)
    return get_shown_stage(calendar, SOWING_DATE + timedelta(days=age_days))


@pytest.mark.parametrize(
    ("age_days", "expected"),
    [(-1, "not_sown"), (5, "initial"), (21, "crown_root"), (58, "jointing"), (150, "mature")],
)
def test_wheat_has_its_own_stages(age_days, expected):
    assert get_stage("wheat", age_days, duration_days=150) == expected


def test_shorter_variety_reaches_a_stage_sooner():
    stages = [get_stage("rice", 70, duration_days) for duration_days in (100, 140)]

    assert stages == ["flowering", "panicle_initiation"]


def test_crop_without_a_list_has_the_table_stage():
    assert get_stage("castor", 90, duration_days=180) == "mid"


@pytest.mark.parametrize("crop_code", STAGE_START_PCT_BY_CROP)
def test_stages_are_listed_in_order(crop_code):
    starts_pct = list(STAGE_START_PCT_BY_CROP[crop_code].values())

    assert starts_pct == sorted(set(starts_pct))


@pytest.mark.parametrize("crop_code", STAGE_START_PCT_BY_CROP)
def test_stages_agree_with_the_days_that_the_assistant_names(crop_code):
    duration_days = get_regional_duration(CROPS[crop_code], UTTAR_PRADESH_LATITUDE_DEG)
    expected = {
        item.day: item.stage.code
        for item in load_knowledge_base().crops[crop_code].irrigation_stages
        if item.stage.code in STAGE_START_PCT_BY_CROP[crop_code]
    }

    assert {day: get_stage(crop_code, day, duration_days) for day in expected} == expected
