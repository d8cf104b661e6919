"""Waterings that take several days, or that were stopped early."""

from collections.abc import Sequence

from neerbhoomi.agronomy.irrigation_system import CanalTurns
from neerbhoomi.agronomy.water_balance import BalanceDay
from neerbhoomi.agronomy.watering_rules import WateringRules

# A watering counts as complete at this fraction of its depth, which allows for rounded amounts,
# unless it still lacks more than MAX_REMAINDER_MM.
COMPLETE_FRACTION = 0.8
MAX_REMAINDER_MM = 6
# A run continues after this many supply days without water, as after a power cut or a late log.
MAX_RUN_PAUSE_DAYS = 3
# Long enough for a run over several weekly canal turns.
MAX_RUN_DAYS = 35


def remove_irrigation(day: BalanceDay) -> BalanceDay:
    """Return day with the depletion and water level that it had before its irrigation."""
    irrigation_mm = day.inputs.irrigation_mm
    if not irrigation_mm:
        return day
    return day._replace(
        depletion_mm=day.depletion_mm + max(0, irrigation_mm - day.deep_percolation_mm),
        subsoil_depletion_mm=day.subsoil_depletion_mm + day.deep_percolation_mm,
        water_level_mm=None if day.water_level_mm is None else day.water_level_mm - irrigation_mm,
    )


def compute_run_remainder(
    history: Sequence[BalanceDay],
    rules: WateringRules,
    canal_turns: CanalTurns,
    *,
    is_pump_shared: bool,
) -> float:
    """Return the net depth in mm that a recently started watering still lacks, or 0."""
    days = history[-MAX_RUN_DAYS:]
    target_mm = applied_mm = 0.0
    pause_day_count = 0
    for index, day in enumerate(days):
        if day.inputs.irrigation_mm and not target_mm:
            wetting_date = days[index - 1].last_wetting_date if index else None
            dry_day = remove_irrigation(day)._replace(last_wetting_date=wetting_date)
            # A turn on a canal or a shared pump is used before the watering is due.
            is_early_turn = canal_turns.is_restricted or (
                is_pump_shared and rules.is_nearly_due(dry_day)
            )
            if is_early_turn or rules.is_due(dry_day):
                target_mm, applied_mm = rules.compute_full_depth(dry_day), -day.effective_rain_mm
        if not target_mm:
            continue
        applied_mm += day.inputs.irrigation_mm + day.effective_rain_mm
        if day.inputs.irrigation_mm:
            pause_day_count = 0
        elif day is not days[-1]:
            pause_day_count += canal_turns.has_water_on(day.date)
        complete_mm = max(COMPLETE_FRACTION * target_mm, target_mm - MAX_REMAINDER_MM)
        is_complete = day.inputs.is_refilled or applied_mm >= complete_mm
        if is_complete or pause_day_count > MAX_RUN_PAUSE_DAYS:
            target_mm = 0
    return target_mm - applied_mm if target_mm else 0
