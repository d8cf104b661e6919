"""Prediction of the next pass from a field's own acquisition dates.

Each orbit that sees a field repeats at a multiple of five days. A field where swaths overlap has
two such series, so its passes are 2 and 3 days apart.
"""

import math
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta

REVISIT_DAYS = 5
PATTERN_WINDOW = timedelta(days=30)


def predict_next_pass(acquisition_dates: Sequence[date], today: date) -> date | None:
    """Return the first pass from today on that is not in acquisition_dates, which are sorted."""
    if not acquisition_dates:
        return None
    last_date = acquisition_dates[-1]
    earliest_date = max(today, last_date + timedelta(days=1))
    dates_by_orbit = defaultdict(list)
    for day in acquisition_dates:
        if last_date - day <= PATTERN_WINDOW:
            dates_by_orbit[day.toordinal() % REVISIT_DAYS].append(day)
    repeating_orbits = [dates for dates in dates_by_orbit.values() if len(dates) > 1]

    predictions = []
    for dates in repeating_orbits or dates_by_orbit.values():
        period = timedelta(math.gcd(*((day - dates[0]).days for day in dates)) or REVISIT_DAYS)
        predictions.append(dates[-1] + math.ceil((earliest_date - dates[-1]) / period) * period)
    return min(predictions)


def predict_passes(acquisition_dates: Sequence[date], today: date, count: int) -> list[date]:
    """Return the next count passes, or none without any acquisition."""
    pass_dates: list[date] = []
    while len(pass_dates) < count and (day := predict_next_pass(acquisition_dates, today)):
        pass_dates.append(day)
        today = day + timedelta(days=1)
    return pass_dates
