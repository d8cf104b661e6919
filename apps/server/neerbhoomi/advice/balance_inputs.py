"""A field's records as the daily inputs of the water balance."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from neerbhoomi.advice.field_state import FALLOW_HISTORY, MAX_HISTORY, FieldState
from neerbhoomi.advice.soil_observations import weigh_soil_checks
from neerbhoomi.advice.zone_depths import compute_sensor_zone_factor
from neerbhoomi.agronomy.canopy import CanopyObservation
from neerbhoomi.agronomy.daily_inputs import Observations, WaterDay, list_day_inputs
from neerbhoomi.agronomy.kinds import IrrigationType, PaddyMethod
from neerbhoomi.agronomy.limited_water import WaterLimit
from neerbhoomi.agronomy.percolation import average_percolation
from neerbhoomi.agronomy.scheduling import Scheduler
from neerbhoomi.agronomy.soils import SOILS
from neerbhoomi.agronomy.water_balance import DayInput, RootZone, advance_balance
from neerbhoomi.agronomy.watering_rules import WateringRules
from neerbhoomi.providers.weather import FORECAST_DAY_COUNT, DayWeather
from neerbhoomi.satellite.indices import IndexName

ONE_DAY = timedelta(days=1)
# The soil is wet at sowing, and a seedling takes next to nothing from it in this time.
SOWING_GRACE = timedelta(days=3)
# With less weather before sowing, the dry start of a fallow would be only an assumption.
MIN_FALLOW_HISTORY = timedelta(days=14)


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
    soil, reports = SOILS[state.field.soil_type], state.log.percolation_mm_by_drained_date
    estimates_mm = [depth_mm for _, depth_mm in sorted(reports.items()) if depth_mm]
    return RootZone(
        soil=replace(soil, percolation_mm=average_percolation(soil.percolation_mm, estimates_mm)),
        depletion_fraction=state.calendar.crop.depletion_fraction,
        is_ponded=state.system.is_ponded,
        max_root_depth_m=state.calendar.max_root_depth_m,
        is_rainfed=state.field.irrigation_type is IrrigationType.RAINFED,
    )


def can_limit_water(state: FieldState) -> bool:
    """Return whether the season consists of a countable number of waterings."""
    is_countable = state.field.irrigation_type not in (IrrigationType.DRIP, IrrigationType.RAINFED)
    return is_countable and not state.calendar.crop.is_perennial


def find_water_limit(state: FieldState) -> WaterLimit | None:
    watering_count, start_date = state.season.watering_limit, state.season.watering_limit_date
    if watering_count is None or start_date is None or not can_limit_water(state):
        return None
    return WaterLimit(watering_count, start_date)


def build_rules(state: FieldState) -> WateringRules:
    return WateringRules(
        calendar=state.calendar,
        root_zone=build_root_zone(state),
        irrigation_type=state.field.irrigation_type,
        paddy_method=state.season.paddy_method or PaddyMethod.FLOODED,
    )


def build_scheduler(state: FieldState) -> Scheduler:
    return Scheduler(
        rules=build_rules(state),
        system=state.system,
        water_limit=find_water_limit(state),
        routine_dates=frozenset(state.log.routine_mm_by_date),
        pump_turns=state.pump_turns,
        skipped_dates=state.skipped_routine_dates,
        logged_dates=frozenset(item.date for item in state.applied_waterings),
    )


def get_creation_date(state: FieldState) -> date:
    return state.season.created_at.astimezone(ZoneInfo(state.field.time_zone)).date()


def find_fallow_start(state: FieldState, end_date: date) -> date:
    """Return the first date of the unbroken weather that leads up to end_date."""
    day = end_date
    while day - ONE_DAY in state.weather.days and end_date - day < FALLOW_HISTORY:
        day -= ONE_DAY
    return day


def find_start(state: FieldState) -> tuple[date, bool]:
    """Return the first date of the balance, and whether its full soil is only an assumption."""
    sowing_date = state.season.sowing_date
    if not state.calendar.has_crop_on(state.today):
        return find_fallow_start(state, state.today), False
    first_date = max(sowing_date, state.today - MAX_HISTORY)
    if state.field.irrigation_type is IrrigationType.RAINFED:
        fallow_date = max(find_fallow_start(state, first_date), state.today - MAX_HISTORY)
        return fallow_date if first_date - fallow_date >= MIN_FALLOW_HISTORY else first_date, False
    if state.log.is_confirmed_since_sowing:
        return first_date, False
    creation_date = get_creation_date(state)
    watering_dates = [item.date for item in state.log.waterings if item.date >= sowing_date]
    start_date = min(state.today, creation_date, *watering_dates[:1])
    return max(first_date, start_date), start_date > sowing_date + SOWING_GRACE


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


def list_water_days(
    state: FieldState, start_date: date, et0_mm: float
) -> tuple[list[WaterDay], list[date]]:
    """Return the days from start_date to the end of the forecast, and the incomplete past dates.

    A day without ET0 repeats the last known one, which is et0_mm at first.
    """
    irrigation_mm_by_date = state.sum_depths_by_date()
    refill_dates = {watering.date for watering in state.log.waterings if watering.fills_soil}

    days, missing_dates = [], []
    ordinals = range(start_date.toordinal(), find_last_weather_date(state).toordinal() + 1)
    for day in map(date.fromordinal, ordinals):
        weather = state.weather.days.get(day) or DayWeather(day)
        rain_mm = state.rain.get_daily_total(day)
        if (rain_mm is None or weather.et0_mm is None) and day <= state.today:
            missing_dates.append(day)
        if weather.et0_mm is not None:
            et0_mm = weather.et0_mm
        days.append(
            WaterDay(
                date=day,
                et0_mm=et0_mm,
                rain_mm=rain_mm or 0,
                irrigation_mm=irrigation_mm_by_date.get(day, 0),
                is_refilled=day in refill_dates,
                is_drained=day in state.log.percolation_mm_by_drained_date,
                gust_km_h=weather.gust_km_h or 0,
            )
        )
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


def add_check_trigger(day: DayInput, rules: WateringRules) -> DayInput:
    if day.soil_check is None:
        return day
    # The refill trigger does not depend on earlier days.
    trigger_mm = rules.compute_refill_trigger(advance_balance(None, day, rules.root_zone))
    return day._replace(soil_check=day.soil_check._replace(trigger_mm=trigger_mm))


def build_balance_inputs(state: FieldState) -> BalanceInputs | None:
    """Return None while there is no weather, or its history is being fetched."""
    et0_mm = find_latest_et0(state)
    if et0_mm is None:
        return None
    start_date, is_start_assumed = find_start(state)
    if state.weather.is_refreshing and start_date not in state.weather.days:
        return None
    water_days, missing_dates = list_water_days(state, start_date, et0_mm)
    rules = build_rules(state)
    days = [
        add_check_trigger(day, rules)
        for day in list_day_inputs(state.calendar, water_days, build_observations(state))
    ]
    today_index = (state.today - start_date).days
    fallen_mm = state.rain.compute_fallen_total(state.today) or 0
    past = [*days[:today_index], days[today_index]._replace(rain_mm=fallen_mm)]
    return BalanceInputs(past, days[today_index:], is_start_assumed, missing_dates)
