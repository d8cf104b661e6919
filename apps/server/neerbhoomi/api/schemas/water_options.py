import datetime as dt
from typing import Annotated, Self

from pydantic import Field

from neerbhoomi.advice.balance_inputs import build_scheduler, can_limit_water
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.agronomy.crops import PruningKind
from neerbhoomi.agronomy.kinds import PaddyMethod
from neerbhoomi.agronomy.limited_water import MAX_WATERING_LIMIT
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.irrigation_events.setups import can_pond_water
from neerbhoomi.irrigation_events.water_options import WaterOptions


class WaterOptionsUpdate(CamelModel):
    """null selects the default. date is the day on which the farmer stated the options."""

    date: dt.date
    is_soil_shallow: bool = False
    paddy_method: PaddyMethod | None = None
    foundation_pruning_date: dt.date | None = None
    fruit_pruning_date: dt.date | None = None
    rest_start_date: dt.date | None = None
    remaining_watering_count: Annotated[int, Field(ge=0, le=MAX_WATERING_LIMIT)] | None = None

    @property
    def options(self) -> WaterOptions:
        return WaterOptions(**self.model_dump(by_alias=False, exclude={"date"}))


class WaterOptionsResponse(CamelModel):
    """The options in effect. A method or date that does not apply to the crop is null.

    The dates repeat every year. remainingWateringCount is null for unlimited water.
    """

    is_soil_shallow: bool
    paddy_method: PaddyMethod | None
    foundation_pruning_date: dt.date | None
    fruit_pruning_date: dt.date | None
    rest_start_date: dt.date | None
    can_limit_water: bool
    remaining_watering_count: int | None

    @classmethod
    def from_plan(cls, state: FieldState, plan: Plan | None) -> Self:
        calendar, history = state.calendar, plan.history if plan else ()
        pruning_dates = {
            pruning.kind: calendar.find_pruning_date(pruning, state.today.year)
            for pruning in calendar.crop.prunings
        }
        paddy_method = state.season.paddy_method or PaddyMethod.FLOODED
        return cls(
            is_soil_shallow=calendar.is_soil_shallow,
            paddy_method=paddy_method if can_pond_water(state.field, calendar.crop) else None,
            foundation_pruning_date=pruning_dates.get(PruningKind.FOUNDATION),
            fruit_pruning_date=pruning_dates.get(PruningKind.FRUIT),
            rest_start_date=calendar.find_rest_start_date(state.today),
            can_limit_water=can_limit_water(state),
            remaining_watering_count=build_scheduler(state).count_remaining_waterings(history),
        )
