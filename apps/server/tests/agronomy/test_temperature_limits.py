from datetime import date, timedelta

import pytest

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.growth import CropCalendar
from neerbhoomi.agronomy.named_stages import get_shown_stage
from neerbhoomi.agronomy.temperature_limits import find_temperature_limits

SOWING_DATE = date(2026, 11, 1)


@pytest.mark.parametrize(
    ("age_days", "expected_limits"),
    [
        pytest.param(-1, None, id="not sown"),
        pytest.param(40, (-2, 45), id="tillering"),
        pytest.param(100, (3, 35), id="flowering"),
        pytest.param(151, None, id="mature"),
    ],
)
def test_limits_of_wheat_follow_its_stage(age_days, expected_limits):
    calendar = CropCalendar(CROPS["wheat"], SOWING_DATE, 150)

    assert find_temperature_limits(calendar, SOWING_DATE + timedelta(age_days)) == expected_limits


@pytest.mark.parametrize("crop", CROPS.values(), ids=CROPS)
def test_limits_name_only_stages_that_the_crop_has(crop):
    calendar = CropCalendar(crop, SOWING_DATE, 365)
    stages = {get_shown_stage(calendar, SOWING_DATE + timedelta(days)) for days in range(365)}

    assert {stage for limit in (crop.frost, crop.heat) if limit for stage in limit.stages} <= stages
