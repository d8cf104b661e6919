import math
from datetime import date, timedelta

import pytest
from pytest import approx

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.growth import CropCalendar, list_crop_days, scale_to_crown
from neerbhoomi.agronomy.orchards import compute_basin_fraction

TODAY = date(2027, 7, 1)
PERENNIAL_CODES = [code for code, crop in CROPS.items() if crop.is_perennial]


def compute_field_kc(crop, age):
    basin_kc = CropCalendar(crop, TODAY - age, 365).get_crop_day(TODAY).kc
    return basin_kc * compute_basin_fraction(crop, age)


@pytest.mark.parametrize(
    ("cover_pct", "expected_kc", "expected_root_depth_m"), [(20, 0.45, 0.8), (50, 0.6, 1.1)]
)
def test_scaling_reproduces_the_citrus_rows_of_fao56(cover_pct, expected_kc, expected_root_depth_m):
    grown_day = list_crop_days(CROPS["citrus"], duration_days=365, is_soil_shallow=True)[200]

    day = scale_to_crown(grown_day, math.sqrt(cover_pct / 70))

    assert (day.kc, day.root_depth_m) == approx((expected_kc, expected_root_depth_m), abs=0.04)


@pytest.mark.parametrize("crop_code", PERENNIAL_CODES)
def test_water_use_rises_with_age(crop_code):
    ages = [timedelta(days=365 * years) for years in (0, 1, 10)]

    sapling, young, grown = (compute_field_kc(CROPS[crop_code], age) for age in ages)

    assert sapling < young < grown


def test_annual_crop_is_watered_over_the_whole_field():
    assert compute_basin_fraction(CROPS["wheat"], timedelta(days=1)) == 1
