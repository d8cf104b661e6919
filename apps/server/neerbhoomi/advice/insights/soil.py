"""What the balance, the log, the rain and the sensor say about the root zone on one date."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import HEAVY_SOILS
from neerbhoomi.advice.plan_types import Plan, QuestionKind
from neerbhoomi.advice.sensor_verdict import SensorAssessment, assess_sensor
from neerbhoomi.advice.water_inputs import WaterInput
from neerbhoomi.agronomy.daily_inputs import WET_DAY_MM
from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.agronomy.water_balance import BalanceDay

# Shares of the readily available water that are used up. The lightest soil of a field runs short
# before the field's average does.
MIN_LOW_SHARE = 0.7
MAX_MOIST_SHARE = 0.5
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


@dataclass(frozen=True)
class SoilWater:
    balance: BalanceDay | None
    is_low: bool
    is_moist: bool
    # None too where rain or a watering has made a dry reading obsolete.
    sensor: SensorAssessment | None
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


def compute_used_share(day: BalanceDay) -> float:
    depletion_mm = day.depletion_mm if day.water_level_mm is None else -day.water_level_mm
    return depletion_mm / day.raw_mm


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
) -> SoilWater:
    balance = find_balance_day(plan, day)
    used_share = compute_used_share(balance) if balance else None
    # A balance that had to assume a full soil is a lower bound, which cannot show moisture.
    is_lower_bound = plan and plan.question and plan.question.kind is QuestionKind.LAST_WATERING
    recent_inputs = [item for item in inputs if day - RECENT_PERIOD <= item.date <= day]
    sensor = assess_sensor(state.sensor, plan, day)
    has_later_water = sensor and any(
        item.date >= sensor.date and item.rain_mm + item.irrigation_mm > WET_DAY_MM
        for item in recent_inputs
    )
    if sensor and has_later_water and not sensor.has_enough_water:
        sensor = None
    return SoilWater(
        balance=balance,
        is_low=used_share is not None and used_share >= MIN_LOW_SHARE,
        is_moist=used_share is not None and used_share <= MAX_MOIST_SHARE and not is_lower_bound,
        sensor=sensor,
        watering_date=max(
            (item.date for item in recent_inputs if item.irrigation_mm), default=None
        ),
        wet_spell=find_wet_spell(state, plan, recent_inputs),
    )
