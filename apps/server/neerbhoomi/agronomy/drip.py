"""Drip replaces the crop's use every day, with one amount for a whole week."""

from collections.abc import Callable, Sequence
from datetime import date, timedelta
from itertools import accumulate

from neerbhoomi.agronomy.balance_equations import compute_effective_rain
from neerbhoomi.agronomy.runs import COMPLETE_FRACTION
from neerbhoomi.agronomy.water_balance import BalanceDay, DayInput

ROUTINE_DAY_COUNT = 7
# A longer run drains below the wetted bulb, so a deficit is made up slowly.
MAX_CATCH_UP_FRACTION = 0.2
# This depletion is left as room for the days on which the crop uses less than the routine gives.
BUFFER_MM = 5
MAX_RAIN_PAUSE_DAYS = 3


def compute_daily_use(forecast: Sequence[DayInput]) -> float:
    """Return the mean ETc in mm of the coming week, without water stress."""
    days = forecast[:ROUTINE_DAY_COUNT]
    return sum(day.kc * day.et0_mm for day in days) / len(days)


def compute_routine_depth(day: BalanceDay, forecast: Sequence[DayInput]) -> float:
    """Return the daily net depth in mm of a routine that starts on day."""
    use_mm = compute_daily_use(forecast)
    stored_mm = max(0, day.inputs.irrigation_mm - day.deep_percolation_mm)
    deficit_mm = max(0, day.depletion_mm + stored_mm - day.etc_mm - BUFFER_MM)
    return use_mm + min(deficit_mm / ROUTINE_DAY_COUNT, MAX_CATCH_UP_FRACTION * use_mm)


def is_daily_run_due(history: Sequence[BalanceDay], forecast: Sequence[DayInput]) -> bool:
    """Return whether the drip has run lately, without rain since, and the soil has room again."""
    days = history[-MAX_RAIN_PAUSE_DAYS:]
    return (
        any(day.inputs.irrigation_mm for day in days)
        and not any(day.effective_rain_mm for day in days)
        and days[-1].depletion_mm >= COMPLETE_FRACTION * compute_daily_use(forecast)
    )


def is_run_replaced_by_rain(day: date, run_mm: float, get_rain: Callable[[date], float]) -> bool:
    """Return whether the rain of day or of the days before it equals their routine runs."""
    dates = (day - timedelta(days=age) for age in range(MAX_RAIN_PAUSE_DAYS))
    sums_mm = accumulate(compute_effective_rain(get_rain(item)) for item in dates)
    return any(rain_mm >= day_count * run_mm for day_count, rain_mm in enumerate(sums_mm, 1))
