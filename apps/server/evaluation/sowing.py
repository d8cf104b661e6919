"""The sowing rule on station rain, against sowing with the first good shower."""

from collections.abc import Iterator
from datetime import date, timedelta
from pathlib import Path
from statistics import fmean, median

from evaluation.station_weather import read_station_weather
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.sowing import assess_seedbed
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi_dev.measurements import Measurement
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates

type Weather = dict[date, DayWeather]

FILE_NAMES = ("hyderabad_2000_2010.csv", "karnal_1979_2019.csv", "patancheru_1975_1999.csv")
# From 1 June to 31 July.
SEASON_DAY_COUNT = 61
GOOD_SHOWER_MM = 20
# A false start leaves the seedlings with less than MIN_SEEDLING_RAIN_MM in their first weeks.
SEEDLING_DAY_COUNT = 14
MIN_SEEDLING_RAIN_MM = 25


def find_advised_date(weather: Weather, dates: list[date]) -> date | None:
    """Use past rain only, since the records have no forecasts."""
    sowing_date = dates[-1] + timedelta(days=1)
    field = SimulatedField("soybean", sowing_date, weather, irrigation_type=IrrigationType.RAINFED)
    for day in dates:
        if assess_seedbed(field.compute_plan(day).history, {}).allows_sowing:
            return day
    return None


def find_shower_date(weather: Weather, dates: list[date]) -> date | None:
    shower_dates = (day for day in dates if (weather[day].rain_mm or 0) >= GOOD_SHOWER_MM)
    return next((day + timedelta(days=1) for day in shower_dates), None)


def is_false_start(weather: Weather, sowing_date: date) -> bool:
    dates = list_dates(sowing_date, SEEDLING_DAY_COUNT)
    return sum(weather[day].rain_mm or 0 for day in dates) < MIN_SEEDLING_RAIN_MM


def has_early_dry_spell(weather: Weather, sowing_date: date) -> bool:
    """Unlike is_false_start, this allows for stored water, by the project's own balance."""
    field = SimulatedField("soybean", sowing_date, weather, irrigation_type=IrrigationType.RAINFED)
    history = field.compute_plan(sowing_date + timedelta(days=SEEDLING_DAY_COUNT)).history
    return any(day.ks < 1 for day in history if day.date >= sowing_date)


def list_seasons(data_directory: Path) -> Iterator[tuple[Weather, list[date]]]:
    for file_name in FILE_NAMES:
        weather = read_station_weather(data_directory, file_name)
        for year in sorted({day.year for day in weather}):
            dates = list_dates(date(year, 6, 1), SEASON_DAY_COUNT + SEEDLING_DAY_COUNT)
            if all(day in weather for day in dates):
                yield weather, dates[:SEASON_DAY_COUNT]


def evaluate(data_directory: Path) -> Iterator[Measurement]:
    seasons = list(list_seasons(data_directory))
    yield Measurement("monsoons", len(seasons))
    for name, find_date in (("advice", find_advised_date), ("first shower", find_shower_date)):
        sowings = [
            (weather, day) for weather, dates in seasons if (day := find_date(weather, dates))
        ]
        offsets = [(day - date(day.year, 6, 1)).days for _, day in sowings]
        false_start_fraction = fmean(is_false_start(*sowing) for sowing in sowings)
        yield Measurement(f"{name}: sown by 31 July", 100 * len(sowings) / len(seasons), "%")
        yield Measurement(f"{name}: median delay after 1 June", median(offsets), "days")
        yield Measurement(f"{name}: false starts", 100 * false_start_fraction, "%")
        stressed_fraction = fmean(has_early_dry_spell(*sowing) for sowing in sowings)
        yield Measurement(f"{name}: seedlings short of water", 100 * stressed_fraction, "%")
