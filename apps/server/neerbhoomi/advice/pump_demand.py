"""What a field would ask of its pump, if it had the pump to itself."""

from collections.abc import Sequence
from datetime import date
from itertools import pairwise
from typing import NamedTuple

from neerbhoomi.advice.field_balance import FieldBalance, compute_field_balance
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import DecidedDay, build_plan, decide_unwatered_days
from neerbhoomi.advice.plan_amounts import MINUTE_STEPS, round_to_step
from neerbhoomi.advice.plan_evidence import MAX_UNLOGGED_ADVICE_DAYS
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.agronomy.pump_schedule import DemandDay, PumpDemand, PumpTurns
from neerbhoomi.agronomy.runs import COMPLETE_FRACTION, MAX_REMAINDER_MM
from neerbhoomi.agronomy.scheduling import Decision, Scheduler, list_watering_dates
from neerbhoomi.agronomy.water_balance import BalanceDay


class DatedDemand(NamedTuple):
    # Of the first of demand.days.
    date: date
    demand: PumpDemand


def convert_to_minutes(net_mm: float, net_mm_per_minute: float) -> int:
    return round(round_to_step(net_mm / net_mm_per_minute, MINUTE_STEPS))


def build_demand_day(scheduler: Scheduler, day: DecidedDay, net_mm_per_minute: float) -> DemandDay:
    decision, history, forecast = day
    is_due = decision is Decision.WATER_TODAY
    if not is_due and not (
        decision is Decision.NOT_YET and scheduler.can_start_early(history, forecast)
    ):
        return DemandDay()
    depth_mm = scheduler.compute_depth(history, forecast)
    # Serving the highest cost per minute first gives the least total cost (Smith's rule).
    loss = scheduler.rules.estimate_delay_loss(history[-1]) * scheduler.system.area_ha
    # Rounded, so that floating-point noise does not reorder equal fields from day to day.
    delay_cost = round(loss / (depth_mm / net_mm_per_minute), 10)
    return DemandDay(convert_to_minutes(depth_mm, net_mm_per_minute), is_due, delay_cost)


def list_decided_days(scheduler: Scheduler, plan: Plan) -> list[DecidedDay]:
    # The plan's own decisions also account for the sensor and an unknown last watering.
    decisions = {day.date: day.decision for day in (plan.today, *plan.coming_days)}
    return [
        day._replace(decision=decisions.get(day.date, day.decision))
        for day in decide_unwatered_days(scheduler, plan.history, plan.forecast)
    ]


def list_watering_demands(
    scheduler: Scheduler, plan: Plan, net_mm_per_minute: float
) -> list[DemandDay]:
    days = list_decided_days(scheduler, plan)
    return [build_demand_day(scheduler, day, net_mm_per_minute) for day in days]


def list_drip_demands(
    scheduler: Scheduler, plan: Plan, logged_mm: float, net_mm_per_minute: float
) -> list[DemandDay]:
    depth_mm_by_date = {day.date: day.inputs.irrigation_mm for day in plan.projection}
    depth_mm_by_date[plan.today.date] -= logged_mm
    # A routine stays in the balance when a wet sensor or the end of the season suspends it.
    suspended_dates = scheduler.routine_dates.intersection(
        day.date
        for day in list_decided_days(scheduler, plan)
        if day.decision is not Decision.ROUTINE
    )
    return [
        DemandDay(convert_to_minutes(depth_mm, net_mm_per_minute), is_due=True)
        if depth_mm > 0 and day not in suspended_dates
        else DemandDay()
        for day, depth_mm in depth_mm_by_date.items()
    ]


def find_watering_interval(projection: Sequence[BalanceDay]) -> int | None:
    """Return the days between the starts of the first two waterings of projection."""
    dates = list_watering_dates(projection)
    later_starts = (day for previous, day in pairwise(dates) if (day - previous).days > 1)
    return next(((day - dates[0]).days for day in later_starts), None)


def compute_pump_demand(state: FieldState) -> PumpDemand:
    return build_pump_demand(state, compute_field_balance(state))


def build_pump_demand(state: FieldState, balance: FieldBalance | None) -> PumpDemand:
    """Return a demand without days while the field's weather or its pump's flow is unknown."""
    net_mm_per_minute = state.system.net_mm_per_minute
    if net_mm_per_minute is None or balance is None:
        return PumpDemand(state.field.id)
    plan = build_plan(state.replace_turns(PumpTurns()), balance)
    scheduler = plan.scheduler
    # A routine is logged in advance, so its run of today is still to come.
    logged_mm = sum(
        item.mm
        for item in state.applied_waterings
        if item.date == state.today and not item.is_routine
    )
    tolerance_mm = min(MAX_REMAINDER_MM, (1 - COMPLETE_FRACTION) * scheduler.rules.limits.min_mm)
    past_days = plan.history[-MAX_UNLOGGED_ADVICE_DAYS - 1 : -1]
    return PumpDemand(
        field_id=state.field.id,
        days=tuple(
            list_drip_demands(scheduler, plan, logged_mm, net_mm_per_minute)
            if scheduler.is_drip
            else list_watering_demands(scheduler, plan, net_mm_per_minute)
        ),
        is_daily=scheduler.is_drip,
        is_begun=not scheduler.is_drip and scheduler.is_run_open(plan.history, plan.forecast),
        interval_days=find_watering_interval(plan.projection),
        # Half of it is left for the rounding of the minutes.
        tolerance_minutes=int(tolerance_mm / 2 / net_mm_per_minute),
        logged_minutes_today=round(logged_mm / net_mm_per_minute),
        # A daily drip run leaves the pump free for the other fields.
        past_watering_dates=frozenset(() if scheduler.is_drip else list_watering_dates(past_days)),
    )
