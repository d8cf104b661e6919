"""Which days of irrigation form one watering, and what a begun watering still lacks."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from neerbhoomi.agronomy.irrigation_system import CanalTurns
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.water_balance import BalanceDay, advance_balance
from neerbhoomi.agronomy.watering_rules import WateringRules

# A watering counts as complete at this fraction of its depth, which allows for rounded amounts,
# unless it still lacks more than MAX_REMAINDER_MM.
COMPLETE_FRACTION = 0.8
MAX_REMAINDER_MM = 6
# A run continues after this many supply days without water, as after a power cut or a late log.
MAX_RUN_PAUSE_DAYS = 3
# In days on which the supply has water.
MAX_RUN_DAYS = 35
# These cross a field part by part, so water on the next day belongs to the same watering.
PARTWISE_TYPES = frozenset({IrrigationType.FLOOD, IrrigationType.SPRINKLER, IrrigationType.RAINFED})
ONE_DAY = timedelta(days=1)


@dataclass
class Run:
    """A watering that began when the advice was to water."""

    dates: list[date]
    target_mm: float
    # Includes the rain since its first day.
    applied_mm: float
    pause_day_count: int = 0
    is_open: bool = True

    @property
    def is_complete(self) -> bool:
        min_mm = max(COMPLETE_FRACTION * self.target_mm, self.target_mm - MAX_REMAINDER_MM)
        return self.applied_mm >= min_mm


@dataclass(frozen=True)
class RunTracker:
    rules: WateringRules
    canal_turns: CanalTurns
    # A field on a shared pump has its turn before the watering is due.
    allows_early_start: bool = True

    def compute_remainder(self, history: Sequence[BalanceDay]) -> float:
        """Return the net depth in mm that a recently started watering still lacks, or 0."""
        runs = self._list_runs(history, self._find_first_open_index(history))
        return runs[-1].target_mm - runs[-1].applied_mm if runs and runs[-1].is_open else 0

    def list_start_dates(
        self, dates: Collection[date], history: Sequence[BalanceDay]
    ) -> list[date]:
        """Return the first date of each watering. dates may reach outside history.

        Every day of drip is a watering. Otherwise, all that prepared the field is one.
        """
        if self.rules.irrigation_type is IrrigationType.DRIP:
            return sorted(dates)
        start_dates = set(dates)
        if self.rules.irrigation_type in PARTWISE_TYPES:
            start_dates -= {day + ONE_DAY for day in dates}
        for run in self._list_runs(history, 0):
            start_dates.difference_update(run.dates)
            start_dates.add(run.dates[0])
        preparation_dates = sorted(day for day in dates if day < self.rules.calendar.sowing_date)
        return sorted(start_dates.difference(preparation_dates[1:]))

    def _find_first_open_index(self, history: Sequence[BalanceDay]) -> int:
        """Return the index from which a run could still be open on history's last day."""
        supply_day_count = pause_day_count = 0
        for index in reversed(range(len(history) - 1)):
            inputs = history[index].inputs
            has_water = self.canal_turns.has_water_on(inputs.date)
            supply_day_count += has_water
            pause_day_count = 0 if inputs.irrigation_mm else pause_day_count + has_water
            is_too_old = pause_day_count > MAX_RUN_PAUSE_DAYS or supply_day_count >= MAX_RUN_DAYS
            if inputs.is_refilled or is_too_old:
                return index + 1
        return 0

    def _list_runs(self, history: Sequence[BalanceDay], first_index: int) -> list[Run]:
        runs: list[Run] = []
        for index, day in enumerate(history[first_index:], first_index):
            if not (runs and runs[-1].is_open):
                new_run = self._start_run(history[index - 1] if index else None, day)
                if new_run is None:
                    continue
                runs.append(new_run)
            run = runs[-1]
            run.applied_mm += day.inputs.irrigation_mm + day.effective_rain_mm
            if day.inputs.irrigation_mm:
                run.dates.append(day.date)
                run.pause_day_count = 0
            elif day is not history[-1]:
                run.pause_day_count += self.canal_turns.has_water_on(day.date)
                # A paddy that has drained again needs a whole new refill.
                run.is_open = day.standing_water_mm != 0
            is_abandoned = run.pause_day_count > MAX_RUN_PAUSE_DAYS
            run.is_open &= not (day.inputs.is_refilled or run.is_complete or is_abandoned)
        return runs

    def _start_run(self, previous: BalanceDay | None, day: BalanceDay) -> Run | None:
        if not day.inputs.irrigation_mm:
            return None
        dry_inputs = day.inputs._replace(irrigation_mm=0, is_refilled=False)
        dry_day = advance_balance(previous, dry_inputs, self.rules.root_zone)
        is_early_turn = not (previous and previous.inputs.irrigation_mm) and (
            self.canal_turns.is_restricted
            or (self.allows_early_start and self.rules.is_nearly_due(dry_day))
        )
        if not (is_early_turn or self.rules.is_due(dry_day)):
            return None
        return Run([], self.rules.compute_full_depth(dry_day), -day.effective_rain_mm)
