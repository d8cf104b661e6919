"""The water that a season received."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from neerbhoomi.advice.balance_inputs import (
    build_balance_inputs,
    build_scheduler,
)
from neerbhoomi.advice.field_balance import compute_field_balance
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.agronomy.water_balance import BalanceDay, compute_balance

STRESS_KS = 0.9
# With less weather than this, a total would be misleadingly low.
MIN_WEATHER_FRACTION = 0.9


@dataclass(frozen=True)
class SeasonWater:
    # The first date of each watering, from the preparation of the field on.
    watering_dates: list[date]
    # None unless every watering was logged by its running time.
    pump_minutes: float | None
    # Net depth of the logged waterings.
    applied_mm: float
    # The weather service's rain on the dates that the farmer has not corrected.
    reported_rain_mm_by_date: dict[date, float]
    # Both are None where too little of the season's weather is known, and rain_mm before sowing.
    rain_mm: float | None
    stress_day_count: int | None
    # From sowing, or from the start of the log, to the last date.
    balance: list[BalanceDay]
    # False for a field that was added in mid-season.
    is_logged_since_sowing: bool

    @property
    def watering_count(self) -> int:
        return len(self.watering_dates)


def list_start_dates(state: FieldState) -> list[date]:
    """Return the first date of each of the season's waterings."""
    balance = compute_field_balance(state)
    return build_scheduler(state).list_start_dates(balance.history if balance else ())


def collect_rain(state: FieldState, last_date: date) -> dict[date, float]:
    """Return the rain in mm of each date of the season on which it is known."""
    return {
        day: rain_mm
        for day, rain_mm in state.rain.list_fallen_totals().items()
        if state.season.sowing_date <= day <= last_date
    }


def count_stress_days(state: FieldState, balance: Sequence[BalanceDay]) -> int:
    """Count the days, past the trigger of a growing crop, with Ks below STRESS_KS."""
    rules = build_scheduler(state).rules
    return sum(
        day.ks < STRESS_KS and state.calendar.needs_water_on(day.date) and rules.is_due(day)
        for day in balance
    )


def compute_season_water(state: FieldState, last_date: date) -> SeasonWater:
    sowing_date, inputs = state.season.sowing_date, build_balance_inputs(state)
    scheduler = build_scheduler(state)
    days = compute_balance(inputs.past, scheduler.rules.root_zone) if inputs else []
    has_weather = inputs and len(inputs.missing_dates) <= (1 - MIN_WEATHER_FRACTION) * len(days)
    balance = [day for day in days if has_weather and sowing_date <= day.date <= last_date]
    waterings = [item for item in state.applied_waterings if item.date <= last_date]
    durations = [item.duration_minutes for item in waterings]
    rain_mm_by_date = collect_rain(state, last_date)
    day_count = (last_date - sowing_date).days + 1
    has_rain_total = day_count > 0 and len(rain_mm_by_date) >= MIN_WEATHER_FRACTION * day_count
    return SeasonWater(
        watering_dates=[day for day in scheduler.list_start_dates(days) if day <= last_date],
        pump_minutes=sum(durations) if durations and all(durations) else None,
        applied_mm=sum(item.mm for item in waterings),
        reported_rain_mm_by_date={
            day: rain_mm
            for day, rain_mm in rain_mm_by_date.items()
            if day not in state.log.rain_mm_by_date
        },
        rain_mm=sum(rain_mm_by_date.values()) if has_rain_total else None,
        stress_day_count=count_stress_days(state, balance) if has_weather else None,
        balance=balance,
        is_logged_since_sowing=inputs is not None and not inputs.is_start_assumed,
    )
