"""Recent weather, in the terms by which the knowledge base says what favours a pest or disease."""

from collections.abc import Iterable
from statistics import fmean

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.knowledge_base.models.problems import WeatherCondition
from neerbhoomi.weather.spray import MAX_FROST_C

RECENT_DAY_COUNT = 5
MIN_HUMID_PCT = 75
MAX_DRY_HUMIDITY_PCT = 55
MIN_RAINY_MM = 15
MAX_COOL_C = 20
MIN_HOT_C = 29


def list_known(values: Iterable[float | None]) -> list[float]:
    return [value for value in values if value is not None]


def list_weather_conditions(state: FieldState) -> set[WeatherCondition]:
    days = [
        weather
        for day, weather in state.weather.days.items()
        if 0 <= (state.today - day).days < RECENT_DAY_COUNT
    ]
    conditions: set[WeatherCondition] = set()
    if sum(list_known(state.rain.get_daily_total(day.date) for day in days)) >= MIN_RAINY_MM:
        conditions.add("rainy")
    if humidities_pct := list_known(day.humidity_pct for day in days):
        if fmean(humidities_pct) >= MIN_HUMID_PCT:
            conditions.add("humid")
        elif fmean(humidities_pct) <= MAX_DRY_HUMIDITY_PCT and "rainy" not in conditions:
            conditions.add("dry")
    if temperatures_c := list_known(value for day in days for value in (day.t_min_c, day.t_max_c)):
        mean_c = fmean(temperatures_c)
        if mean_c < MAX_COOL_C:
            conditions.add("cool")
        else:
            conditions.add("hot" if mean_c >= MIN_HOT_C else "warm")
        if min(temperatures_c) <= MAX_FROST_C:
            conditions.add("frost")
    return conditions
