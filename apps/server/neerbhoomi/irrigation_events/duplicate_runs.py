"""A pump run that was logged twice, as from two phones. It stays stored, and counts once."""

from collections.abc import Iterable, Sequence
from datetime import date
from math import isclose

from neerbhoomi.agronomy.irrigation_system import IrrigationSystem
from neerbhoomi.irrigation_events.water_log import LoggedWatering

# A timer's minutes and a spoken "four and a half hours" differ by up to this fraction.
DURATION_TOLERANCE = 0.1


def is_duplicate_run(
    run: LoggedWatering, counted_runs: Sequence[LoggedWatering], system: IrrigationSystem
) -> bool:
    """Return whether run repeats one of its day's counted_runs, and exceeds that day's power.

    Neither suffices alone: a power cut can split a run into equal parts, and one entry can
    cover several nights.
    """
    other_runs = [item for item in counted_runs if not item.is_routine]
    if run.is_routine or not other_runs or system.net_mm_per_minute is None:
        return False
    minutes, *other_minutes = (
        item.duration_minutes or round(item.mm / system.net_mm_per_minute)
        for item in (run, *other_runs)
    )
    # An entry without an amount can describe any run.
    is_repeated = run.fills_soil or any(
        isclose(minutes, other, rel_tol=DURATION_TOLERANCE) for other in other_minutes
    )
    return is_repeated and minutes + sum(other_minutes) > system.max_daily_minutes


def remove_duplicate_runs(
    waterings: Iterable[LoggedWatering], system: IrrigationSystem
) -> list[LoggedWatering]:
    """Return waterings in date order. Of two entries for one run, one with an amount is kept."""
    runs_by_date: dict[date, list[LoggedWatering]] = {}
    for run in sorted(waterings, key=lambda item: (item.date, item.fills_soil, -item.mm)):
        counted_runs = runs_by_date.setdefault(run.date, [])
        if not is_duplicate_run(run, counted_runs, system):
            counted_runs.append(run)
    return [run for runs in runs_by_date.values() for run in runs]
