"""Wind that would flatten a freshly watered crop."""

from collections.abc import Sequence

from neerbhoomi.agronomy.crops import Crop
from neerbhoomi.agronomy.growth import EARLY_STAGES
from neerbhoomi.agronomy.irrigation_system import IrrigationSystem
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.water_balance import DayInput

# The soil holds the roots loosely on the day of a watering and the next.
SOFT_SOIL_DAY_COUNT = 2
LODGING_GUST_KM_H = 45
# A storm is defined by its gusts, since a day's mean wind almost never reaches this.
# Weaker gusts can last for weeks in the monsoon, and then defer nothing.
STORM_GUST_KM_H = 60
MAX_WIND_DEFERRAL_DAYS = 3


def get_max_gust(forecast: Sequence[DayInput]) -> float:
    """Return the strongest gust in km/h while a watering on forecast's first day is fresh."""
    return max((day.gust_km_h for day in forecast[:SOFT_SOIL_DAY_COUNT]), default=0)


def has_lodging_risk(crop: Crop, system: IrrigationSystem, forecast: Sequence[DayInput]) -> bool:
    """Return whether a watering on forecast's first day should wait for calmer weather."""
    if system.irrigation_type is IrrigationType.DRIP or not crop.can_lodge:
        return False
    gust_km_h = get_max_gust(forecast)
    if forecast[0].stage in EARLY_STAGES or gust_km_h < LODGING_GUST_KM_H:
        return False
    has_calm_turn = any(
        get_max_gust(forecast[index:]) < LODGING_GUST_KM_H
        and system.canal_turns.has_water_on(day.date)
        for index, day in enumerate(forecast[: MAX_WIND_DEFERRAL_DAYS + 1])
    )
    return has_calm_turn or gust_km_h >= STORM_GUST_KM_H
