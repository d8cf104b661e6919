from datetime import date

from neerbhoomi.providers.weather import DayWeather, HourWeather
from neerbhoomi.weather.spray import list_spray_windows


def build_day(changes_by_hour):
    hours = (
        HourWeather(hour, 25, 60, 5, 0)._replace(**changes_by_hour.get(hour, {}))
        for hour in range(24)
    )
    return DayWeather(date(2027, 1, 8), rain_mm=0, hours=tuple(hours))


def test_window_ends_six_hours_before_rain():
    assert list_spray_windows(build_day({20: {"rain_mm": 2}})) == [(6, 14)]


def test_heat_splits_the_day():
    assert list_spray_windows(build_day({13: {"temperature_c": 38}})) == [(6, 13), (14, 18)]


def test_hour_with_unknown_wind_is_not_suitable():
    assert list_spray_windows(build_day({6: {"wind_km_h": None}})) == [(7, 18)]


def test_last_hour_of_daylight_is_too_short_for_a_window():
    assert list_spray_windows(build_day({}), first_hour=17) == []
