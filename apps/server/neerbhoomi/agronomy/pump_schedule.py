"""One pump's power, divided among the fields that it serves.

Each day goes first to drip lines, then to waterings that are begun, then to due fields by what a
delay would cost. Power that is left starts a field early if it would otherwise have to wait.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

# A shorter first part is spent on filling the channel, and is not worth a walk to the field.
MIN_FIRST_RUN_MINUTES = 60


class DemandDay(NamedTuple):
    """A field's need on one day, if it gets no water until then."""

    # The pump time of a watering that starts on the day. 0 where the field must not be watered.
    minutes: int = 0
    # A day with minutes that is not due allows an early start.
    is_due: bool = False
    # The relative loss of yield per minute of pump time, for each day that the watering waits.
    delay_cost: float = 0


@dataclass(frozen=True)
class PumpDemand:
    field_id: UUID
    # Starts with today.
    days: tuple[DemandDay, ...] = ()
    # Each day's minutes are a run of their own, which cannot move to another day.
    is_daily: bool = False
    is_begun: bool = False
    # The days from one watering to the next, where the forecast has room for both.
    interval_days: int | None = None
    # A watering that lacks no more than this counts as complete.
    tolerance_minutes: int = 0
    logged_minutes_today: int = 0
    past_watering_dates: frozenset[date] = frozenset()


class PumpRun(NamedTuple):
    date: date
    # From the start of the day's power.
    offset_minutes: int
    minutes: int
    # What the watering still needs after this run.
    remaining_minutes: int = 0


@dataclass(frozen=True)
class PumpTurns:
    """One field's runs on a shared pump."""

    runs: tuple[PumpRun, ...] = ()
    # The dates, also past ones, on which the pump serves any of its fields.
    busy_dates: frozenset[date] = frozenset()
    # The coming dates on which the field is due and its watering cannot begin.
    waiting_dates: tuple[date, ...] = ()

    def find_run(self, day: date) -> PumpRun | None:
        return next((run for run in self.runs if run.date == day), None)

    def list_watering_runs(self, day: date) -> Iterator[PumpRun]:
        """Yield the run of day and the later runs of the same watering."""
        for run in self.runs:
            if run.date >= day:
                yield run
                if not run.remaining_minutes:
                    return


class FieldQueueEntry:
    """A field's progress while the days are divided. index counts days from today."""

    def __init__(self, demand: PumpDemand) -> None:
        self.demand = demand
        self.runs: list[PumpRun] = []
        self.waiting_dates: list[date] = []
        self.is_begun = demand.is_begun
        self.due_index = self._find_due_index(0)
        self._remaining_minutes = self._first_minutes = self._earliest_index = self._start_index = 0

    def get_day(self, index: int) -> DemandDay:
        return self.demand.days[index] if index < len(self.demand.days) else DemandDay()

    def get_minutes(self, index: int) -> int:
        """Return the pump time that the field can use from index on, or 0."""
        minutes = self.get_day(index).minutes
        if not minutes or self.due_index is None or index < self._earliest_index:
            return 0
        # demand.days assume no watering, and so overstate every watering after the first.
        return self._remaining_minutes or self._first_minutes or minutes

    def is_due(self, index: int) -> bool:
        is_reached = self.due_index is not None and self.due_index <= index
        is_due = self.is_begun or (is_reached and self.get_day(index).is_due)
        return is_due and self.get_minutes(index) > 0

    def add_run(self, index: int, day: date, offset_minutes: int, free_minutes: int) -> int:
        """Take what the field needs of free_minutes, and return that."""
        needed_minutes = self.get_minutes(index)
        minutes = min(needed_minutes, free_minutes)
        if minutes < min(needed_minutes, MIN_FIRST_RUN_MINUTES):
            return 0
        remaining_minutes = needed_minutes - minutes
        if self.demand.is_daily or remaining_minutes <= self.demand.tolerance_minutes:
            remaining_minutes = 0
        self.runs.append(PumpRun(day, offset_minutes, minutes, remaining_minutes))
        self._earliest_index = index + 1
        if not self.is_begun:
            self._start_index = index
        self.is_begun, self._remaining_minutes = remaining_minutes > 0, remaining_minutes
        if not self.is_begun and not self.demand.is_daily:
            self._queue_next_watering(index)
        return minutes

    def _queue_next_watering(self, index: int) -> None:
        interval_days = self.demand.interval_days
        if interval_days is None or self.due_index is None:
            self.due_index = None
            return
        if not self._first_minutes and not self.demand.is_begun:
            self._first_minutes = self.get_day(self.due_index).minutes
        self._earliest_index = max(index + 1, self._start_index + interval_days)
        self.due_index = self._find_due_index(self._earliest_index)

    def _find_due_index(self, first_index: int) -> int | None:
        days = self.demand.days
        return next((index for index in range(first_index, len(days)) if days[index].is_due), None)


def find_early_entry(
    entries: Sequence[FieldQueueEntry], index: int, daily_minutes: int
) -> FieldQueueEntry | None:
    """Return the field to start on index, if the later days cannot serve each on its due day."""
    drip_minutes = sum(item.get_day(index).minutes for item in entries if item.demand.is_daily)
    free_minutes = daily_minutes - drip_minutes
    needed_minutes = sum(entry.get_minutes(index + 1) for entry in entries if entry.is_begun)
    pending = [
        (entry.due_index, entry)
        for entry in entries
        if entry.due_index is not None
        and entry.due_index > index
        and not (entry.is_begun or entry.demand.is_daily)
    ]
    first_ready = None
    for due_index, entry in sorted(pending, key=lambda item: item[0]):
        if first_ready is None and entry.get_minutes(index):
            first_ready = entry
        minutes = entry.get_minutes(due_index)
        is_late = needed_minutes + min(minutes, free_minutes) > free_minutes * (due_index - index)
        if is_late and first_ready:
            return first_ready
        needed_minutes += minutes
    return None


def divide_day(
    entries: Sequence[FieldQueueEntry], index: int, day: date, daily_minutes: int
) -> None:
    used_minutes = 0 if index else sum(entry.demand.logged_minutes_today for entry in entries)
    for entry in sorted(
        (entry for entry in entries if entry.is_due(index)),
        key=lambda entry: (entry.demand.is_daily, entry.is_begun, entry.get_day(index).delay_cost),
        reverse=True,
    ):
        minutes = entry.add_run(index, day, used_minutes, daily_minutes - used_minutes)
        used_minutes += minutes
        if not minutes:
            entry.waiting_dates.append(day)
    while used_minutes < daily_minutes:
        early_entry = find_early_entry(entries, index, daily_minutes)
        if early_entry is None:
            return
        minutes = early_entry.add_run(index, day, used_minutes, daily_minutes - used_minutes)
        if not minutes:
            return
        used_minutes += minutes


def schedule_pump(
    demands: Sequence[PumpDemand], today: date, daily_minutes: int
) -> dict[UUID, PumpTurns]:
    """Return each field's turns. Fields with equal costs keep the order of demands."""
    entries = [FieldQueueEntry(demand) for demand in demands]
    for index in range(max((len(demand.days) for demand in demands), default=0)):
        divide_day(entries, index, today + timedelta(days=index), daily_minutes)
    busy_dates = frozenset(
        {run.date for entry in entries for run in entry.runs}
        | {day for demand in demands for day in demand.past_watering_dates}
        | {today for demand in demands if demand.logged_minutes_today}
    )
    return {
        entry.demand.field_id: PumpTurns(tuple(entry.runs), busy_dates, tuple(entry.waiting_dates))
        for entry in entries
        if entry.demand.days
    }
