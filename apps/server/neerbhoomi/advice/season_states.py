"""The state of any season of a field. An ended one is rebuilt from its stored conditions."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime, time

from neerbhoomi.advice.balance_inputs import ONE_DAY
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.field_state import FALLOW_HISTORY, FieldState
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.field_checks.history import load_field_checks
from neerbhoomi.fields.models import Field, Season, SeasonConditions
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.infrastructure.database import Base
from neerbhoomi.irrigation_events.water_log import load_season_logs
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.satellite.history import load_scene_histories
from neerbhoomi.sensors.history import SensorHistory, load_sensor_histories
from neerbhoomi.weather.field_weather import FieldWeather, compute_elapsed_rain, load_field_weather


def capture_conditions(field: Field) -> SeasonConditions:
    """Return the conditions of the field's current season up to now."""
    state = load_field_state(field)
    hour = state.now.hour
    moisture_pct_by_date = state.sensor.moisture_pct_by_date if state.sensor else {}
    return SeasonConditions(
        soil_type=field.soil_type,
        irrigation_type=field.irrigation_type,
        area_ha=field.area_ha,
        weather={
            day.date.isoformat(): [
                day.et0_mm,
                day.rain_mm if day.date < state.today else compute_elapsed_rain(day, hour),
            ]
            for day in state.weather.days.values()
            if day.date <= state.today
        },
        sensor_zone_id=state.sensor.zone_id if state.sensor else None,
        sensor_moisture_pct={day.isoformat(): pct for day, pct in moisture_pct_by_date.items()},
    )


def copy_row[Row: Base](row: Row, **changes: object) -> Row:
    """Return a copy of row's columns that belongs to no database session."""
    values = {column.key: getattr(row, column.key) for column in row.__table__.columns}
    return type(row)(**values | changes)


def restore_weather(conditions: SeasonConditions, cached: FieldWeather) -> FieldWeather:
    """cached supplies the days that had not been fetched when the season ended."""
    days = dict(cached.days)
    for text, (et0_mm, rain_mm) in conditions["weather"].items():
        day = date.fromisoformat(text)
        days[day] = DayWeather(day, et0_mm=et0_mm, rain_mm=rain_mm)
    return replace(cached, days=dict(sorted(days.items())), is_refreshing=False)


def restore_sensor(conditions: SeasonConditions) -> SensorHistory:
    readings = sorted(conditions["sensor_moisture_pct"].items())
    return SensorHistory(
        zone_id=conditions["sensor_zone_id"],
        latest_reading=None,
        moisture_pct_by_date={date.fromisoformat(text): pct for text, pct in readings},
    )


def restore_conditions(state: FieldState, conditions: SeasonConditions) -> FieldState:
    field = copy_row(
        state.field,
        soil_type=SoilType(conditions["soil_type"]),
        irrigation_type=IrrigationType(conditions["irrigation_type"]),
        area_ha=conditions["area_ha"],
    )
    weather = restore_weather(conditions, state.weather)
    return replace(state, field=field, weather=weather, sensor=restore_sensor(conditions))


def rewind_state(state: FieldState, end_date: date) -> FieldState:
    """Return state at the midnight that follows end_date, with the crop still standing."""
    reports = state.log.percolation_mm_by_drained_date
    earlier_reports = {day: depth_mm for day, depth_mm in reports.items() if day <= end_date}
    return replace(
        state,
        season=copy_row(state.season, end_date=None),
        now=datetime.combine(end_date + ONE_DAY, time.min, state.now.tzinfo),
        log=replace(state.log, percolation_mm_by_drained_date=earlier_reports),
    )


def load_season_states(field: Field, seasons: Sequence[Season]) -> list[FieldState]:
    """Return the last state of each of field's seasons, in a constant number of queries."""
    now, season_ids = get_local_time(field.time_zone), [season.id for season in seasons]
    first_date = min(now.date(), *(season.sowing_date for season in seasons)) - FALLOW_HISTORY
    weather = load_field_weather(field, first_date)
    logs = load_season_logs(season_ids, first_date)
    scenes = load_scene_histories(season_ids)
    sensor = load_sensor_histories([field]).get(field.id)
    checks = load_field_checks([field.id], first_date)[field.id]

    states = []
    for season in seasons:
        state = FieldState(
            field, season, now, weather, logs[season.id], scenes[season.id], sensor, checks
        )
        if season.conditions:
            state = restore_conditions(state, season.conditions)
        states.append(rewind_state(state, season.end_date) if season.end_date else state)
    return states
