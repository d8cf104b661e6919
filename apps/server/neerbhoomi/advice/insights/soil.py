"""What the balance, the sensor and the farmer say about the root zone on one date."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.soil_moisture import (
    MAX_MOIST_FRACTION,
    MIN_DRY_FRACTION,
    SensorAssessment,
    assess_sensor,
    compute_used_fraction,
    has_water_since,
    is_start_unknown,
    list_recent_dates,
)
from neerbhoomi.advice.water_inputs import WaterInput
from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.agronomy.soils import HEAVY_SOILS
from neerbhoomi.agronomy.water_balance import BalanceDay

# A crop sheds leaves only under a shortage this deep.
MAX_WILTING_KS = 0.8
RECENT_PERIOD = timedelta(days=10)
WET_SPELL_DURATION = timedelta(days=3)
# Water beyond field capacity that takes the soil more than two days to drain.
MIN_EXCESS_MM = 90
MIN_HEAVY_SOIL_EXCESS_MM = 60


class WetSpell(NamedTuple):
    end_date: date
    depth_mm: float


class DatedCheck(NamedTuple):
    date: date
    feel: SoilFeel


@dataclass(frozen=True)
class SoilAssessment:
    balance: BalanceDay | None
    is_low: bool
    is_moist: bool
    # Both are None too where rain or a watering has made a dry result obsolete.
    sensor: SensorAssessment | None
    check: DatedCheck | None
    # These two look back RECENT_PERIOD.
    watering_date: date | None
    wet_spell: WetSpell | None

    @property
    def is_wilting(self) -> bool:
        return self.is_low and self.balance is not None and self.balance.ks <= MAX_WILTING_KS


def find_balance_day(plan: Plan | None, day: date) -> BalanceDay | None:
    if plan is None or day < plan.history[0].date:
        return None
    return plan.history[(day - plan.history[0].date).days]


def find_recent_check(state: FieldState, day: date) -> DatedCheck | None:
    for check_date in list_recent_dates(day):
        if feel := state.checks.feel_by_date.get(check_date):
            is_obsolete = not feel.has_enough_water and has_water_since(state, check_date, day)
            return None if is_obsolete else DatedCheck(check_date, feel)
    return None


def find_wet_spell(
    state: FieldState, plan: Plan | None, inputs: Sequence[WaterInput]
) -> WetSpell | None:
    """Return the latest spell of inputs that brought far more water than the soil could hold."""
    soil_type = state.field.soil_type
    if plan is None or soil_type is SoilType.SANDY:
        return None
    min_excess_mm = MIN_HEAVY_SOIL_EXCESS_MM if soil_type in HEAVY_SOILS else MIN_EXCESS_MM
    for end_date in reversed([item.date for item in inputs]):
        previous_date = end_date - WET_SPELL_DURATION
        depth_mm = sum(
            item.rain_mm + item.irrigation_mm
            for item in inputs
            if previous_date < item.date <= end_date
        )
        previous_day = find_balance_day(plan, previous_date)
        capacity_mm = previous_day.depletion_mm if previous_day else plan.trigger_mm
        if depth_mm - capacity_mm >= min_excess_mm:
            return WetSpell(end_date, depth_mm)
    return None


def assess_soil(
    state: FieldState, plan: Plan | None, inputs: Sequence[WaterInput], day: date
) -> SoilAssessment:
    balance = find_balance_day(plan, day)
    used_fraction = compute_used_fraction(balance) if balance else None
    is_lower_bound = plan is not None and is_start_unknown(plan)
    recent_inputs = [item for item in inputs if day - RECENT_PERIOD <= item.date <= day]
    return SoilAssessment(
        balance=balance,
        is_low=used_fraction is not None and used_fraction >= MIN_DRY_FRACTION,
        is_moist=used_fraction is not None
        and used_fraction <= MAX_MOIST_FRACTION
        and not is_lower_bound,
        sensor=assess_sensor(state, plan, day),
        check=find_recent_check(state, day),
        watering_date=max(
            (item.date for item in recent_inputs if item.irrigation_mm), default=None
        ),
        wet_spell=find_wet_spell(state, plan, recent_inputs),
    )
