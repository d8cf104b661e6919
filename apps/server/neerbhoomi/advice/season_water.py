"""The water that each season of a field received."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, time
from uuid import UUID

from neerbhoomi.advice.balance_inputs import ONE_DAY, build_balance_inputs, build_scheduler
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.agronomy.water_balance import compute_balance
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.irrigation_events.water_log import load_water_logs
from neerbhoomi.satellite.history import load_scene_histories
from neerbhoomi.weather.field_weather import load_field_weather

STRESS_KS = 0.9
# With less weather than this, a total would be misleadingly low.
MIN_WEATHER_SHARE = 0.9


@dataclass(frozen=True)
class SeasonWater:
    # Net depth of the logged waterings.
    applied_mm: float
    # None where too little of the season's weather is stored.
    rain_mm: float | None
    stress_day_count: int | None


def sum_rain(state: FieldState) -> float | None:
    rain_mm_by_date = {day.date: day.rain_mm for day in state.weather.days.values()}
    known_depths = [
        rain_mm
        for day, rain_mm in {**rain_mm_by_date, **state.log.rain_mm_by_date}.items()
        if state.season.sowing_date <= day <= state.today and rain_mm is not None
    ]
    day_count = (state.today - state.season.sowing_date).days + 1
    return sum(known_depths) if len(known_depths) >= MIN_WEATHER_SHARE * day_count else None


def count_stress_days(state: FieldState) -> int | None:
    """Count the days, past the trigger of a growing crop, with Ks below STRESS_KS."""
    inputs = build_balance_inputs(state)
    if inputs is None or len(inputs.missing_dates) > (1 - MIN_WEATHER_SHARE) * len(inputs.past):
        return None
    rules = build_scheduler(state).rules
    return sum(
        day.ks < STRESS_KS and state.calendar.needs_water_on(day.date) and rules.is_due(day)
        for day in compute_balance(inputs.past, rules.root_zone)
    )


def compute_season_water(field: Field, seasons: Sequence[Season]) -> dict[UUID, SeasonWater]:
    """Return the water of each of field's seasons, by season id."""
    now = get_local_time(field.time_zone)
    first_date = min(season.sowing_date for season in seasons)
    weather = load_field_weather(field, first_date)
    log = load_water_logs([field], first_date)[field.id]
    scenes = load_scene_histories([season.id for season in seasons])

    water_by_season_id = {}
    for season in seasons:
        state = FieldState(field, season, now, weather, log, scenes[season.id], sensor=None)
        if season.end_date:
            # The end date is the first day of the next season.
            end = datetime.combine(season.end_date - ONE_DAY, time.max, now.tzinfo)
            state = replace(state, now=end, log=replace(log, is_confirmed_since_sowing=False))
        applied_mm = sum(
            item.mm for item in log.waterings if season.sowing_date <= item.date <= state.today
        )
        water_by_season_id[season.id] = SeasonWater(
            applied_mm, sum_rain(state), count_stress_days(state)
        )
    return water_by_season_id
