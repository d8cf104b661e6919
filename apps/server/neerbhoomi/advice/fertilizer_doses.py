"""A field's next dose of fertilizer: how much is still due, and when to give it."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from typing import NamedTuple

from neerbhoomi.advice.field_state import PREPARATION_HISTORY, FieldState
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.agronomy.balance_equations import compute_effective_rain
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE
from neerbhoomi.gazetteer.regions import find_region
from neerbhoomi.knowledge_base.fertilizer import (
    GRACE_PERIOD,
    FertilizerAmounts,
    FertilizerApplication,
    compute_applications,
)
from neerbhoomi.knowledge_base.fertilizer_credit import GivenFertilizer, find_open_application
from neerbhoomi.knowledge_base.loader import load_knowledge_base

MIN_LEACHING_RAIN_MM = 20
LEACHING_DAY_COUNT = 3
# A dose is brought forward by this much to go with a watering or a rain.
MAX_ADVANCE = timedelta(days=4)
# The surface stays moist enough to dissolve urea for this long after a wetting.
MOIST_PERIOD = timedelta(days=3)


class TimingKind(StrEnum):
    AT_SOWING = "at_sowing"
    AFTER_HEAVY_RAIN = "after_heavy_rain"
    AFTER_WATERING = "after_watering"
    AFTER_RAIN = "after_rain"
    # Urea on dry soil is lost to the air, and scorches a crop that lacks water.
    HELD_FOR_RAIN = "held_for_rain"
    WITH_DRIP = "with_drip"
    IN_SHALLOW_WATER = "in_shallow_water"
    ON_MOIST_SOIL = "on_moist_soil"


class Timing(NamedTuple):
    kind: TimingKind
    # Of the watering or rain that kind names, or else the first day for the dose.
    date: date


@dataclass(frozen=True)
class Dose:
    # Less what the farmer has recorded.
    amounts: FertilizerAmounts
    due_date: date
    timing: Timing

    @property
    def last_date(self) -> date:
        return self.due_date + GRACE_PERIOD


def list_field_applications(
    state: FieldState, area_ha: float | None = None
) -> list[FertilizerApplication]:
    """Return the guide's splits for area_ha of the field, by default for all of it."""
    field, plant_area_m2 = state.field, state.system.plant_area_m2
    area_ha = area_ha or field.area_ha
    guide = load_knowledge_base().crops[state.season.crop_code]
    has_regions = bool(guide.regional_nutrients)
    region = find_region(field.centroid_lat, field.centroid_lon) if has_regions else None
    return compute_applications(
        guide,
        area_ha,
        plant_count=area_ha * SQUARE_METRES_PER_HECTARE / plant_area_m2 if plant_area_m2 else None,
        state=region.state if region else None,
        age_days=(state.today - state.season.sowing_date).days,
        is_rainfed=field.irrigation_type is IrrigationType.RAINFED,
    )


def list_season_operations(state: FieldState, kind: OperationKind) -> list[LoggedOperation]:
    """Return the operations of kind since the land was prepared for this crop."""
    season = state.season
    preparation_date = min(state.today, season.sowing_date) - PREPARATION_HISTORY
    first_date = max(preparation_date, season.start_date or date.min)
    return [item for item in state.operations if item.kind is kind and item.date >= first_date]


def find_leaching_date(state: FieldState, day: date) -> date | None:
    """Return the last day of the heavy rain that would wash away urea given on day."""
    days = (state.weather.days.get(day + timedelta(offset)) for offset in range(LEACHING_DAY_COUNT))
    dates = [item.date for item in days if item and (item.rain_mm or 0) >= MIN_LEACHING_RAIN_MM]
    if not dates:
        return None
    return find_leaching_date(state, dates[-1] + timedelta(days=1)) or dates[-1]


def choose_moist_timing(state: FieldState, plan: Plan | None, due_date: date) -> Timing:
    """Return when the soil is moist around due_date."""
    day, irrigation_type = max(state.today, due_date), state.field.irrigation_type
    if irrigation_type is IrrigationType.DRIP:
        return Timing(TimingKind.WITH_DRIP, day)
    if state.system.is_ponded and irrigation_type is not IrrigationType.RAINFED:
        return Timing(TimingKind.IN_SHALLOW_WATER, day)
    if plan is None:
        return Timing(TimingKind.ON_MOIST_SOIL, day)

    first_date, last_date = due_date - MAX_ADVANCE, due_date + GRACE_PERIOD
    wetting_date = plan.history[-1].last_wetting_date
    if wetting_date and first_date <= state.today <= wetting_date + MOIST_PERIOD:
        return Timing(TimingKind.ON_MOIST_SOIL, state.today)
    days = [item for item in plan.projection if first_date <= item.date <= last_date]
    for item in days:
        if item.inputs.irrigation_mm:
            return Timing(TimingKind.AFTER_WATERING, item.date)
        if compute_effective_rain(item.inputs.rain_mm):
            return Timing(TimingKind.AFTER_RAIN, item.date)
    is_dry = irrigation_type is IrrigationType.RAINFED and plan.today.is_due
    return Timing(TimingKind.HELD_FOR_RAIN if is_dry else TimingKind.ON_MOIST_SOIL, day)


def choose_timing(state: FieldState, plan: Plan | None, due_date: date) -> Timing:
    if due_date == state.season.sowing_date:
        return Timing(TimingKind.AT_SOWING, max(state.today, due_date))
    timing = choose_moist_timing(state, plan, due_date)
    rain_date = find_leaching_date(state, timing.date)
    return Timing(TimingKind.AFTER_HEAVY_RAIN, rain_date) if rain_date else timing


def find_next_dose(state: FieldState, plan: Plan | None) -> Dose | None:
    """Return the dose that is due now or next, or None after the season's last one."""
    if state.calendar.has_ended_by(state.today):
        return None
    given = [
        GivenFertilizer(item.date, item.product_code, item.amount_kg)
        for item in list_season_operations(state, OperationKind.FERTILIZER)
    ]
    applications = list_field_applications(state)
    due = find_open_application(applications, given, state.season.sowing_date, state.today)
    if due is None or state.calendar.has_irrigation_ended_by(due.due_date):
        return None
    return Dose(due.application.amounts, due.due_date, choose_timing(state, plan, due.due_date))
