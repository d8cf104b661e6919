"""A field's records, read once. Every kind of advice is a function of this state."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from copy import copy
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import Self
from uuid import UUID

from sqlalchemy import select

from neerbhoomi.advice.imagery.scenes import SeasonImagery
from neerbhoomi.agronomy.crops import MAX_DURATION_DAYS
from neerbhoomi.agronomy.drip import is_run_replaced_by_rain
from neerbhoomi.agronomy.growth import CropCalendar
from neerbhoomi.agronomy.irrigation_system import IrrigationSystem
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.pump_schedule import PumpTurns
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_checks.history import NO_CHECKS, FieldChecks, load_field_checks
from neerbhoomi.field_operations.history import LoggedOperation, load_operations
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.duplicate_runs import remove_duplicate_runs
from neerbhoomi.irrigation_events.setups import build_irrigation_system
from neerbhoomi.irrigation_events.water_log import LoggedWatering, WaterLog, load_water_logs
from neerbhoomi.satellite.canopy import build_field_calendar
from neerbhoomi.satellite.history import SceneHistory, load_scene_histories
from neerbhoomi.sensors.history import SensorHistory, load_sensor_histories
from neerbhoomi.weather.field_weather import FieldWeather, load_weather_by_field
from neerbhoomi.weather.rain import FieldRain

# A perennial's balance has forgotten its starting value long before this.
MAX_HISTORY = timedelta(days=MAX_DURATION_DAYS)
# The weather that decides how moist an unwatered field is at sowing. For a winter crop it has to
# reach back into the monsoon.
FALLOW_HISTORY = timedelta(days=60)
# The first watering and the first dose of fertilizer go in while the land is prepared.
PREPARATION_HISTORY = timedelta(days=15)


@dataclass(frozen=True)
class FieldState:
    field: Field
    season: Season
    # In the field's time zone.
    now: datetime
    # weather and log can reach back before the season.
    weather: FieldWeather
    log: WaterLog
    scenes: SceneHistory
    sensor: SensorHistory | None
    checks: FieldChecks = NO_CHECKS
    # None unless the field shares its pump.
    pump_turns: PumpTurns | None = None
    # In date order. They reach back before the season.
    operations: Sequence[LoggedOperation] = ()

    @cached_property
    def today(self) -> date:
        return self.now.date()

    @cached_property
    def calendar(self) -> CropCalendar:
        return build_field_calendar(self.season)

    @cached_property
    def system(self) -> IrrigationSystem:
        return build_irrigation_system(
            self.field, self.season, self.today, self.log.setup, self.log.source
        )

    @cached_property
    def imagery(self) -> SeasonImagery:
        return SeasonImagery(self.calendar, self.season.zones, self.scenes, self.checks.inspections)

    @cached_property
    def rain(self) -> FieldRain:
        return FieldRain(self.weather, self.log.rain_mm_by_date, self.now)

    @cached_property
    def skipped_routine_dates(self) -> frozenset[date]:
        runs = (item for item in self.log.waterings if item.is_routine)
        return frozenset(run.date for run in runs if self._is_run_suspended(run))

    @cached_property
    def applied_waterings(self) -> list[LoggedWatering]:
        """The log's waterings without duplicates and the routine runs that the advice suspends."""
        return [
            item
            for item in remove_duplicate_runs(self.log.waterings, self.system)
            if not (item.is_routine and item.date in self.skipped_routine_dates)
        ]

    def replace_turns(self, turns: PumpTurns | None) -> Self:
        """Return a copy with turns. It keeps the cached properties, which must not read them."""
        state = copy(self)
        object.__setattr__(state, "pump_turns", turns)
        return state

    def sum_depths_by_date(self) -> dict[date, float]:
        """Return the net depth in mm of each date that has an applied watering."""
        depths_mm: dict[date, float] = defaultdict(float)
        for watering in self.applied_waterings:
            depths_mm[watering.date] += watering.mm
        return dict(depths_mm)

    def is_sensor_wet_on(self, day: date) -> bool:
        """Return whether the sensor zeroes day's need. A hand test of that day outranks it."""
        is_felt_wet = self.checks.feel_by_date.get(day, SoilFeel.WET) is SoilFeel.WET
        return self.sensor is not None and self.sensor.is_wet_on(day) and is_felt_wet

    def _is_run_suspended(self, run: LoggedWatering) -> bool:
        """Rain suspends any run. A wet sensor or a rest suspends a routine confirmed before it."""
        rain = self.rain
        if is_run_replaced_by_rain(run.date, run.mm, lambda day: rain.get_daily_total(day) or 0):
            return True
        confirmed_date = run.date - timedelta(days=run.routine_age_days)
        if not self.calendar.needs_water_on(run.date):
            return self.calendar.needs_water_on(confirmed_date)
        return run.date > confirmed_date and self.is_sensor_wet_on(run.date)


def compute_first_date(field: Field) -> date:
    today = field.get_local_date()
    first_date = min(today, field.current_season.sowing_date)
    if field.irrigation_type is IrrigationType.RAINFED or today < field.current_season.sowing_date:
        first_date -= FALLOW_HISTORY
    return max(today - MAX_HISTORY, first_date)


def compute_history_start(field: Field) -> date:
    """Return the earliest date whose records advice reads.

    A batch is loaded from its earliest start, so reading further back makes a field's advice
    depend on the other fields of the batch.
    """
    fallow_start = field.get_local_date() - FALLOW_HISTORY
    return min(compute_first_date(field) - PREPARATION_HISTORY, fallow_start)


def load_unscheduled_states(fields: Sequence[Field]) -> dict[UUID, FieldState]:
    """Return the state of each field's active season, in a constant number of queries.

    The states lack their pump turns. Advice loads them through farm_state.
    """
    if not fields:
        return {}
    first_date = min(map(compute_history_start, fields))
    weather = load_weather_by_field(fields, first_date)
    logs = load_water_logs(fields, first_date)
    scenes = load_scene_histories([field.current_season.id for field in fields])
    sensors = load_sensor_histories(fields)
    checks = load_field_checks([field.id for field in fields], first_date)
    operations = load_operations([field.id for field in fields], first_date)
    return {
        field.id: FieldState(
            field=field,
            season=field.current_season,
            now=get_local_time(field.time_zone),
            weather=weather[field.id],
            log=logs[field.id],
            # The images of a harvested crop do not describe the field.
            scenes=SceneHistory() if field.is_empty else scenes[field.current_season.id],
            sensor=sensors.get(field.id),
            checks=checks[field.id],
            operations=operations[field.id],
        )
        for field in fields
    }


def reload_unscheduled_states(field_ids: Collection[UUID]) -> dict[UUID, FieldState]:
    """Like load_unscheduled_states, but a field that the session holds is read again."""
    if not field_ids:
        return {}
    query = select(Field).where(Field.id.in_(field_ids)).execution_options(populate_existing=True)
    return load_unscheduled_states(db.session.scalars(query).all())
