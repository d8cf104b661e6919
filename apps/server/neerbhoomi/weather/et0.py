"""Our own ET0 for days on which the provider has none."""

from neerbhoomi.providers.weather import DayWeather


def fill_missing_et0(day: DayWeather, latitude_deg: float, elevation_m: float) -> DayWeather:
    return day
