from datetime import date

import pytest

from neerbhoomi.localization import AreaUnit, Language, Preferences
from neerbhoomi.localization.formatting import (
    format_area,
    format_date,
    format_duration,
    format_number,
)


def test_number_has_indian_digit_grouping():
    assert format_number(252_000) == "2,52,000"


def test_half_is_rounded_up():
    assert format_number(42.5) == "43"


@pytest.mark.parametrize(
    ("area_unit", "expected"),
    [
        (AreaUnit.HECTARE, "0.4 hectares"),
        (AreaUnit.ACRE, "1 acre"),
        (AreaUnit.GUNTHA, "40 gunthas"),
        (AreaUnit.CENT, "100 cents"),
        (AreaUnit.KANAL, "8 kanals"),
        (AreaUnit.BIGHA, "1.6 bighas"),
    ],
)
def test_one_acre_in_each_unit(area_unit, expected):
    preferences = Preferences(Language.ENGLISH, area_unit, bighas_per_acre=1.6)

    assert format_area(preferences, 0.40468564224) == expected


@pytest.mark.parametrize(
    ("language", "minutes", "expected"),
    [("en", 560, "9 hours 20 minutes"), ("en", 0, "0 minutes"), ("hi", 60, "1 घंटा")],
)
def test_duration_omits_zero_parts(language, minutes, expected):
    assert format_duration(Language(language), minutes) == expected


def test_date_uses_month_name_of_language():
    assert format_date(Language.TAMIL, date(2027, 1, 8)) == "8 ஜனவரி"
