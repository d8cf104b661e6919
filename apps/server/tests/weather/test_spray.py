import json
from datetime import date, datetime
from pathlib import Path

import pytest

from neerbhoomi.providers.weather import DayWeather, HourWeather
from neerbhoomi.weather.spray import SprayWindow, assess_spraying, list_remaining_windows
from neerbhoomi.weather.warnings import list_day_warnings

CALM_DAY = DayWeather(date(2027, 1, 8), 15, 28, humidity_pct=60, wind_km_h=8, rain_mm=0)
WINDOW_CASES = json.loads(Path(__file__).with_name("window_cases.json").read_text())


def parse_time(time):
    return datetime.fromisoformat(f"2027-01-08T{time}+05:30")


def build_hours(changes_by_hour):
    return tuple(
        HourWeather(hour, 25, 60, 6, 0)._replace(**changes_by_hour.get(hour, {}))
        for hour in range(24)
    )


def assess_calm_day(time="05:00", **changes):
    day = CALM_DAY._replace(**changes)
    return assess_spraying(day, list_day_warnings(day), parse_time(time))


def test_heat_splits_the_day():
    hours = build_hours({13: {"temperature_c": 38}})

    assert assess_calm_day(hours=hours).windows == [(6, 13), (14, 18)]


def test_hour_with_unknown_wind_is_not_suitable():
    assert assess_calm_day(hours=build_hours({6: {"wind_km_h": None}})).windows == [(7, 18)]


def test_day_without_hours_has_all_daylight_as_its_window():
    assert assess_calm_day().windows == [(6, 18)]


def test_windy_daylight_rules_out_day_with_calm_mean():
    hours = build_hours({hour: {"wind_km_h": 19} for hour in range(6, 18)})

    assert assess_calm_day(wind_km_h=12.5, hours=hours).verdict == "wind"


@pytest.mark.parametrize(
    ("changes", "expected_verdict"),
    [
        ({"wind_km_h": 13, "gust_km_h": 72}, "storm"),
        ({"t_max_c": 45}, "heat"),
        ({"t_min_c": 1}, "frost"),
    ],
)
def test_extreme_rules_out_day_with_suitable_hours(changes, expected_verdict):
    assert assess_calm_day(hours=build_hours({}), **changes).verdict == expected_verdict


def test_hot_day_without_hours_is_not_suitable():
    assert assess_calm_day(t_max_c=37).verdict == "heat"


def test_day_is_over_after_its_last_window():
    assert assess_calm_day("17:30").verdict == "over"


@pytest.mark.parametrize("case", WINDOW_CASES, ids=str)
def test_remaining_window(case):
    windows = [SprayWindow(*case["window"])]

    remaining = list_remaining_windows(windows, CALM_DAY.date, parse_time(case["time"]))

    assert list(map(list, remaining)) == case["expected"]
