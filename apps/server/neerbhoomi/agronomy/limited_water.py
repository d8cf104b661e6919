"""The dates on which a few remaining waterings protect most yield."""

from bisect import bisect_left
from collections.abc import Iterable, Iterator
from datetime import date, timedelta
from itertools import accumulate, count
from typing import NamedTuple

from neerbhoomi.agronomy.growth import CropCalendar
from neerbhoomi.agronomy.irrigation_system import CanalTurns
from neerbhoomi.agronomy.named_stages import compute_critical_dates
from neerbhoomi.agronomy.watering_rules import list_topsoil_waterings

MAX_WATERING_LIMIT = 6
MIN_INTERVAL = timedelta(days=4)
MAX_CRITICAL_STAGE_SHIFT_DAYS = 10


class WaterLimit(NamedTuple):
    """The farmer has water for watering_count waterings that begin on start_date or later."""

    watering_count: int
    start_date: date

    def count_remaining(self, start_dates: Iterable[date]) -> int:
        used_count = sum(day >= self.start_date for day in start_dates)
        return max(0, self.watering_count - used_count)


def find_next_date(calendar: CropCalendar, last_date: date, watering_count: int) -> date:
    """Return the first of watering_count dates that divide the crop's use after last_date evenly.

    A critical stage near that date takes its place.
    """
    end_date = calendar.irrigation_end_date or last_date
    dates = [last_date + timedelta(days=days) for days in range((end_date - last_date).days)]
    if not dates:
        return end_date
    kc_sums = list(accumulate(calendar.get_crop_day(day).kc for day in dates))
    even_date = dates[bisect_left(kc_sums, kc_sums[-1] / (watering_count + 1))]
    max_shift = min(timedelta(days=MAX_CRITICAL_STAGE_SHIFT_DAYS), (even_date - last_date) / 2)
    near_dates = [
        day
        for day in compute_critical_dates(calendar).values()
        if abs(day - even_date) <= max_shift
    ]
    return min(near_dates, key=lambda day: abs(day - even_date), default=even_date)


def find_nearest_turn(canal_turns: CanalTurns, best_date: date, first_date: date) -> date:
    """Return the day with water, from first_date on, that is nearest to best_date."""
    best_date = max(first_date, best_date)
    dates = (best_date + timedelta(days=sign * offset) for offset in count() for sign in (-1, 1))
    return next(day for day in dates if day >= first_date and canal_turns.has_water_on(day))


def schedule_limited_waterings(
    calendar: CropCalendar,
    canal_turns: CanalTurns,
    watering_count: int,
    last_watering_date: date | None,
    today: date,
) -> Iterator[date]:
    """Yield at most watering_count dates from today on.

    The first watering of a season goes to establishment or crown roots where the crop needs one,
    since no later water makes up for a thin stand.
    """
    first_dates = [
        watering.start_date
        for watering in list_topsoil_waterings(calendar)
        if last_watering_date is None and today <= watering.end_date
    ][:1]
    day = last_watering_date or calendar.sowing_date
    for remaining_count in range(watering_count, 0, -1):
        best_date = (
            first_dates.pop() if first_dates else find_next_date(calendar, day, remaining_count)
        )
        day = find_nearest_turn(canal_turns, best_date, today)
        if not calendar.needs_water_on(day):
            return
        yield day
        today = day + MIN_INTERVAL
