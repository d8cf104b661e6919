"""What the list of fields, the farm's plan and the other fields of a pump need of one field."""

from datetime import datetime, time, timedelta

from pydantic import BaseModel

from neerbhoomi.advice.balance_inputs import find_start
from neerbhoomi.advice.farm_field import FarmField, build_farm_field
from neerbhoomi.advice.field_overview import FieldOverview, build_field_overview
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.plan_wording import AdviceText, render_advice
from neerbhoomi.advice.pump_demand import DatedDemand
from neerbhoomi.agronomy.pump_schedule import PumpTurns
from neerbhoomi.localization import Language


class FieldSummary(BaseModel, frozen=True, ser_json_inf_nan="constants"):
    computed_at: datetime
    # When the clock alone changes the advice.
    expires_at: datetime
    # The balance's first day lacks weather, so the advice depends on whether a fetch is under way.
    is_provisional: bool
    overview: FieldOverview
    farm_field: FarmField
    # Empty unless the field is to be watered today.
    watering_texts: dict[Language, AdviceText]
    # Both are None unless the field shares its pump. The advice holds only for these turns.
    demand: DatedDemand | None
    turns: PumpTurns | None


def find_expiry(state: FieldState) -> datetime:
    """Return the end of the local day, or of an earlier hour that adds to the fallen rain."""
    weather = state.weather.days.get(state.today)
    rain_hours = [item.hour for item in weather.hours if item.rain_mm] if weather else []
    last_hour = min((hour for hour in rain_hours if hour >= state.now.hour), default=time.max.hour)
    midnight = datetime.combine(state.today, time.min, state.now.tzinfo)
    return midnight + timedelta(hours=last_hour + 1)


def render_watering_texts(state: FieldState, plan: Plan | None) -> dict[Language, AdviceText]:
    if plan is None or plan.today.watering is None:
        return {}
    return {language: render_advice(state, plan, plan.today, language) for language in Language}


def build_field_summary(
    state: FieldState, plan: Plan | None, demand: DatedDemand | None
) -> FieldSummary:
    start_date, _ = find_start(state)
    return FieldSummary(
        computed_at=state.now,
        expires_at=find_expiry(state),
        is_provisional=start_date not in state.weather.days,
        overview=build_field_overview(state, plan),
        farm_field=build_farm_field(state, plan),
        watering_texts=render_watering_texts(state, plan),
        demand=demand,
        turns=state.pump_turns,
    )
