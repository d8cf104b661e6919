"""One field's part in the farm's plan."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from neerbhoomi.advice.field_overview import find_next_irrigation_date
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import COMING_DAY_COUNT
from neerbhoomi.advice.plan_types import DailyAdvice, Plan
from neerbhoomi.advice.plan_wording import AdviceText
from neerbhoomi.agronomy.pump_schedule import PumpRun, PumpTurns

# A field can wait this long at its trigger without a loss that a farmer would notice.
MAX_HARMLESS_WAIT_DAYS = 2


@dataclass(frozen=True)
class FarmField:
    field_id: UUID
    name: str
    date: dt.date
    # None until the field's weather has arrived.
    advice: DailyAdvice | None = None
    # Today's watering in the reader's language. A field that is not watered today has none.
    text: AdviceText | None = None
    next_irrigation_date: dt.date | None = None
    delay_loss: float = 0
    # Of the coming week, on a shared pump.
    runs: tuple[PumpRun, ...] = ()
    waiting_day_count: int = 0

    @property
    def is_watered_today(self) -> bool:
        return self.advice is not None and self.advice.watering is not None

    @property
    def lacks_power(self) -> bool:
        return self.waiting_day_count > MAX_HARMLESS_WAIT_DAYS


def build_farm_field(state: FieldState, plan: Plan | None) -> FarmField:
    """Return the field without its text."""
    if plan is None:
        return FarmField(state.field.id, state.field.name, state.today)
    turns = state.pump_turns or PumpTurns()
    last_date = state.today + dt.timedelta(days=COMING_DAY_COUNT)
    return FarmField(
        field_id=state.field.id,
        name=state.field.name,
        date=state.today,
        advice=plan.today,
        next_irrigation_date=find_next_irrigation_date(plan),
        delay_loss=plan.scheduler.rules.estimate_delay_loss(plan.history[-1])
        if plan.today.is_due
        else 0,
        runs=tuple(run for run in turns.runs if run.date <= last_date),
        waiting_day_count=sum(day <= last_date for day in turns.waiting_dates),
    )


def get_order_key(field: FarmField) -> tuple[dt.date, int, float]:
    day = field.next_irrigation_date
    offset_minutes = next((run.offset_minutes for run in field.runs if run.date == day), 0)
    return day or dt.date.max, offset_minutes, -field.delay_loss
