"""An advised watering as the one amount that the farmer applies, rounded as a farmer says it."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime, time, timedelta
from itertools import takewhile
from typing import NamedTuple

from neerbhoomi.advice.plan_types import DatedRun, Watering
from neerbhoomi.agronomy.irrigation_system import AmountUnit, IrrigationSystem
from neerbhoomi.agronomy.runs import MAX_REMAINDER_MM, MAX_RUN_DAYS
from neerbhoomi.agronomy.scheduling import Scheduler
from neerbhoomi.agronomy.water_balance import BalanceDay, DayInput

# Rounding steps, by the smallest value to which each applies. Largest first.
MINUTE_STEPS = {180: 30, 60: 15, 20: 5, 0: 1}
INCH_STEPS = {2: 0.5, 0: 0.25}
PLANT_LITRE_STEPS = {200: 10, 30: 5, 5: 1, 2: 0.5, 0: 0.1}


def round_to_step(value: float, step_by_minimum: Mapping[int, float]) -> float:
    step = next(step for minimum, step in step_by_minimum.items() if value >= minimum)
    return round(step * max(1, round(value / step)), 2)


def compute_amount(system: IrrigationSystem, net_mm: float) -> float:
    """Return what the farmer applies for net_mm, in system's unit."""
    amount = net_mm / system.net_mm_per_unit
    if system.amount_unit is AmountUnit.LITRE:
        return float(f"{amount:.2g}")
    is_inch = system.amount_unit is AmountUnit.INCH
    return round_to_step(amount, INCH_STEPS if is_inch else PLANT_LITRE_STEPS)


def list_daily_depths(
    scheduler: Scheduler, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
) -> list[float]:
    """Return the net depth in mm of each day of power that a watering takes."""
    depths_mm = [scheduler.compute_daily_depth(history, forecast)]
    remainder_mm = scheduler.compute_depth(history, forecast) - depths_mm[0]
    while remainder_mm > MAX_REMAINDER_MM and len(depths_mm) < MAX_RUN_DAYS:
        depths_mm.append(min(remainder_mm, scheduler.system.daily_capacity_mm))
        remainder_mm -= depths_mm[-1]
    return depths_mm


def compute_minutes(system: IrrigationSystem, net_mm: float, logged_mm: float = 0) -> int | None:
    """Return one day's pump time for net_mm, within the power that logged_mm has left."""
    if system.net_mm_per_minute is None:
        return None
    minutes = round_to_step(net_mm / system.net_mm_per_minute, MINUTE_STEPS)
    return round(min(minutes, system.max_daily_minutes - logged_mm / system.net_mm_per_minute))


class WateringPart(NamedTuple):
    date: date
    net_mm: float
    minutes: int | None


def list_parts(
    scheduler: Scheduler, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
) -> list[WateringPart]:
    """Return each day's part of a watering: its turns on a shared pump, or else all the power."""
    day, system, turns = history[-1], scheduler.system, scheduler.pump_turns
    if turns and turns.find_run(day.date) and system.net_mm_per_minute:
        return [
            WateringPart(run.date, run.minutes * system.net_mm_per_minute, run.minutes)
            for run in turns.list_watering_runs(day.date)
        ]
    return [
        WateringPart(
            date=day.date + timedelta(days=index),
            net_mm=net_mm,
            minutes=compute_minutes(system, net_mm, 0 if index else day.inputs.irrigation_mm),
        )
        for index, net_mm in enumerate(list_daily_depths(scheduler, history, forecast))
    ]


def add_minutes(start_time: time, minutes: int) -> time:
    return (datetime.combine(date.min, start_time) + timedelta(minutes=minutes)).time()


def find_start_time(scheduler: Scheduler, day: BalanceDay) -> time | None:
    power_start_time = scheduler.system.power_start_time
    if power_start_time is None or scheduler.system.net_mm_per_minute is None:
        return None
    if scheduler.pump_turns and (run := scheduler.pump_turns.find_run(day.date)):
        return add_minutes(power_start_time, run.offset_minutes)
    # The log does not say at what time a part of the day's run ended.
    return None if day.inputs.irrigation_mm else power_start_time


def build_watering(
    scheduler: Scheduler, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
) -> Watering:
    """Return the watering that starts on history's last day, up to the end of a canal turn."""
    day, system = history[-1], scheduler.system
    all_parts = list_parts(scheduler, history, forecast)
    parts = list(takewhile(lambda part: system.canal_turns.has_water_on(part.date), all_parts))
    _, daily_mm, daily_minutes = parts[0]
    net_mm, day_count = sum(part.net_mm for part in parts), len(parts)
    runs = tuple(DatedRun(part.date, part.minutes) for part in parts if part.minutes)
    is_continued = scheduler.is_run_open(history, forecast)
    return Watering(
        purpose=scheduler.rules.get_purpose(day),
        # Less than the shallowest watering goes to a part of the field.
        amount=compute_amount(system, max(scheduler.rules.get_min_depth(day), net_mm)),
        net_mm=net_mm,
        daily_net_mm=daily_mm,
        net_litres=system.compute_litres(net_mm),
        gross_litres=system.compute_litres(net_mm / system.efficiency),
        is_light=net_mm <= scheduler.rules.limits.min_mm and not is_continued,
        is_continued=is_continued,
        is_cut_short=day_count < len(all_parts),
        duration_minutes=daily_minutes and sum(run.minutes for run in runs),
        daily_minutes=daily_minutes,
        day_count=day_count,
        litres_per_plant=system.compute_litres_per_plant(net_mm / system.efficiency),
        supply_fraction=scheduler.compute_supply_fraction(forecast),
        runs=runs,
        start_time=find_start_time(scheduler, day),
    )
