"""A field's records as the daily inputs of the water balance."""

from dataclasses import dataclass
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from neerbhoomi.advice.field_state import MAX_HISTORY, FieldState
from neerbhoomi.advice.soil_observations import weigh_soil_checks
from neerbhoomi.advice.zone_depths import compute_sensor_zone_factor
from neerbhoomi.agronomy.canopy import CanopyObservation
from neerbhoomi.agronomy.daily_inputs import Observations, WaterDay, list_day_inputs
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.soils import SOILS
from neerbhoomi.agronomy.water_balance import DayInput, RootZone
from neerbhoomi.providers.weather import FORECAST_DAY_COUNT, DayWeather
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.weather.field_weather import compute_elapsed_rain

ONE_DAY = timedelta(days=1)
# The soil is wet at sowing, and a seedling takes next to nothing from it in this time.
SOWING_GRACE = timedelta(days=3)
UNPONDED_TYPES = frozenset({IrrigationType.DRIP, IrrigationType.SPRINKLER})


@dataclass(frozen=True)
class BalanceInputs:
    # From the start of the balance to today, with only the rain that has fallen so far today.
    past: list[DayInput]
    # From today, with its whole rain, to the end of the forecast.
    forecast: list[DayInput]
    # Nothing says that the soil was full when the balance started.
    is_start_assumed: bool
    # Past dates without ET0 or rain.
    missing_dates: list[date]


def build_root_zone(state: FieldState) -> RootZone:
    crop = state.calendar.crop
    is_ponded = crop.is_paddy and state.field.irrigation_type not in UNPONDED_TYPES
    return RootZone(SOILS[state.field.soil_type], crop.depletion_fraction, is_ponded)


def find_start(state: FieldState) -> tuple[date, bool]:
    """Return the date on which the soil counts as full, and whether that is an assumption."""
    sowing_date = state.season.sowing_date
    first_date = min(state.today, max(sowing_date, state.today - MAX_HISTORY))
    is_rainfed = state.field.irrigation_type is IrrigationType.RAINFED
    if is_rainfed or state.log.is_confirmed_since_sowing:
        return first_date, False
    created_date = state.season.created_at.astimezone(ZoneInfo(state.field.time_zone)).date()
    watering_dates = [item.date for item in state.log.waterings if item.date >= sowing_date]
    start_date = max(first_date, min(state.today, created_date, *watering_dates[:1]))
    return start_date, not watering_dates and created_date > sowing_date + SOWING_GRACE


def find_last_weather_date(state: FieldState) -> date:
    """Return the last date of the unbroken forecast, or today if there is none."""
    day = state.today
    while day + ONE_DAY in state.weather.days and (day - state.today).days < FORECAST_DAY_COUNT - 1:
        day += ONE_DAY
    return day


def find_latest_et0(state: FieldState) -> float | None:
    """Return the newest ET0 up to today, unless it is older than a whole forecast."""
    days = (
        state.weather.days.get(state.today - age * ONE_DAY) for age in range(FORECAST_DAY_COUNT)
    )
    return next((day.et0_mm for day in days if day and day.et0_mm is not None), None)


def compute_fallen_rain(state: FieldState) -> float:
    """Return today's rain in mm so far."""
    if state.today in state.log.rain_mm_by_date:
        return state.log.rain_mm_by_date[state.today]
    weather = state.weather.days.get(state.today)
    return compute_elapsed_rain(weather, state.now.hour) if weather else 0


def list_water_days(
    state: FieldState, start_date: date, et0_mm: float
) -> tuple[list[WaterDay], list[date]]:
    """Return the days from start_date to the end of the forecast, and the incomplete past dates.

    A day without ET0 repeats the last known one, which is et0_mm at first.
    """
    irrigation_mm_by_date = state.log.sum_depths_by_date()
    refill_dates = {watering.date for watering in state.log.waterings if watering.fills_soil}

    days, missing_dates = [], []
    ordinals = range(start_date.toordinal(), find_last_weather_date(state).toordinal() + 1)
    for day in map(date.fromordinal, ordinals):
        weather = state.weather.days.get(day) or DayWeather(day)
        rain_mm = state.log.rain_mm_by_date.get(day, weather.rain_mm)
        if (rain_mm is None or weather.et0_mm is None) and day <= state.today:
            missing_dates.append(day)
        if weather.et0_mm is not None:
            et0_mm = weather.et0_mm
        irrigation_mm = irrigation_mm_by_date.get(day, 0)
        days.append(WaterDay(day, et0_mm, rain_mm or 0, irrigation_mm, day in refill_dates))
    return days, missing_dates


def build_observations(state: FieldState) -> Observations:
    return Observations(
        canopy=[
            CanopyObservation(scene.date, scene.means[IndexName.NDVI])
            for scene in state.scenes.trusted_scenes
            if scene.date >= state.season.sowing_date
        ],
        moisture_pct_by_date=state.sensor.moisture_pct_by_date if state.sensor else {},
        sensor_zone_factor=compute_sensor_zone_factor(state),
        soil_check_by_date=weigh_soil_checks(state),
    )


def build_balance_inputs(state: FieldState) -> BalanceInputs | None:
    """Return None while there is no weather, or its history is being fetched."""
    et0_mm = find_latest_et0(state)
    if et0_mm is None:
        return None
    start_date, is_start_assumed = find_start(state)
    if state.weather.is_refreshing and start_date not in state.weather.days:
        return None
    water_days, missing_dates = list_water_days(state, start_date, et0_mm)
    days = list_day_inputs(state.calendar, water_days, build_observations(state))
    today_index = (state.today - start_date).days
    past = [*days[:today_index], days[today_index]._replace(rain_mm=compute_fallen_rain(state))]
    return BalanceInputs(past, days[today_index:], is_start_assumed, missing_dates)
