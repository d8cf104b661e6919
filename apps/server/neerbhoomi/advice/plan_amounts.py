"""An advised watering as the one amount that the farmer applies, rounded as a farmer says it."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from itertools import takewhile

from neerbhoomi.advice.plan_types import Watering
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


def build_watering(
    scheduler: Scheduler, history: Sequence[BalanceDay], forecast: Sequence[DayInput]
) -> Watering:
    """Return the watering that starts on history's last day, up to the end of a canal turn."""
    day, system, min_mm = history[-1], scheduler.system, scheduler.rules.limits.min_mm
    all_depths_mm = list_daily_depths(scheduler, history, forecast)
    dates = (day.date + timedelta(days=index) for index in range(len(all_depths_mm)))
    day_count = len(list(takewhile(system.canal_turns.has_water_on, dates)))
    daily_mm, *later_depths_mm = all_depths_mm[:day_count]
    net_mm = daily_mm + sum(later_depths_mm)
    daily_minutes = compute_minutes(system, daily_mm, day.inputs.irrigation_mm)
    later_minutes = sum(compute_minutes(system, depth_mm) or 0 for depth_mm in later_depths_mm)
    is_continued = scheduler.is_run_open(history, forecast)
    return Watering(
        purpose=scheduler.rules.get_purpose(day),
        # Less than the shallowest watering goes to a part of the field.
        amount=compute_amount(system, max(min_mm, net_mm)),
        net_mm=net_mm,
        daily_net_mm=daily_mm,
        net_litres=system.compute_litres(net_mm),
        gross_litres=system.compute_litres(net_mm / system.efficiency),
        is_light=net_mm <= min_mm and not is_continued,
        is_continued=is_continued,
        is_cut_short=day_count < len(all_depths_mm),
        duration_minutes=daily_minutes and daily_minutes + later_minutes,
        daily_minutes=daily_minutes,
        day_count=day_count,
        litres_per_plant=system.compute_litres_per_plant(net_mm / system.efficiency),
        supply_fraction=scheduler.compute_supply_fraction(forecast),
    )
