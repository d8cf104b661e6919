"""Today's need as a sum of whole millimetres, by what caused each part since the last watering."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise

from neerbhoomi.advice.balance_inputs import build_root_zone
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.agronomy.scheduling import OUT_OF_SEASON_DECISIONS, compute_room
from neerbhoomi.agronomy.water_balance import BalanceDay


class NeedCause(StrEnum):
    CROP_USE = "crop_use"
    # What the soil lacked at the start of the period, also where the roots have grown since.
    EARLIER_DEFICIT = "earlier_deficit"
    # Of a paddy's standing water.
    SEEPAGE = "seepage"
    RAIN = "rain"
    SATELLITE = "satellite"
    SENSOR = "sensor"
    SOIL_CHECK = "soil_check"


# The farmer's own observations are listed even when they change nothing.
OBSERVED_CAUSES = frozenset({NeedCause.SENSOR, NeedCause.SOIL_CHECK})


@dataclass(frozen=True)
class NeedTerm:
    cause: NeedCause
    # The start of the period for the first three causes, and else the latest observation.
    date: dt.date
    mm: int


def split_day(
    state: FieldState, previous: BalanceDay, day: BalanceDay
) -> Iterator[tuple[NeedCause, float]]:
    """Yield the parts of day's change of depletion, except for the use of a typical crop."""
    stored_rain_mm = max(0, day.effective_rain_mm - day.deep_percolation_mm)
    if stored_rain_mm:
        yield NeedCause.RAIN, -stored_rain_mm
    table_kc = state.calendar.get_crop_day(day.date).kc
    if state.scenes.trusted_scenes and day.inputs.kc:
        yield NeedCause.SATELLITE, day.etc_mm * (1 - table_kc / day.inputs.kc)
    correction_mm = day.depletion_mm - previous.depletion_mm - day.etc_mm + stored_rain_mm
    if day.inputs.soil_check:
        yield NeedCause.SOIL_CHECK, correction_mm
    elif day.inputs.sensor:
        yield NeedCause.SENSOR, correction_mm
    elif correction_mm > 0:
        yield NeedCause.EARLIER_DEFICIT, correction_mm


def split_paddy_day(
    state: FieldState, previous: BalanceDay, day: BalanceDay
) -> Iterator[tuple[NeedCause, float]]:
    """Yield the parts of day's fall of the water level, except for the crop's use."""
    previous_level_mm, level_mm = previous.water_level_mm or 0, day.water_level_mm or 0
    percolation_mm = build_root_zone(state).soil.percolation_mm
    standing_mm = max(0, previous_level_mm + day.inputs.rain_mm)
    # A drainage report means that all standing water has seeped away.
    seepage_mm = (
        standing_mm
        if day.inputs.is_drained
        else min(percolation_mm, max(0, standing_mm - day.etc_mm))
    )
    yield NeedCause.SEEPAGE, seepage_mm
    if day.inputs.rain_mm:
        yield NeedCause.RAIN, previous_level_mm - level_mm - day.etc_mm - seepage_mm


def list_need_terms(state: FieldState, plan: Plan) -> list[NeedTerm]:
    """Return terms that add up to the rounded need."""
    is_ponded = state.system.is_ponded
    if plan.today.decision in OUT_OF_SEASON_DECISIONS or (is_ponded and not plan.today.watering):
        return []
    start_date = max(plan.last_watering_date or plan.history[0].date, state.season.sowing_date)
    days = [day for day in plan.history if day.date >= start_date]
    if not days:
        return []
    need_mm = plan.today.net_mm
    split_change = split_paddy_day if is_ponded else split_day
    sums_mm = defaultdict(float, {NeedCause.EARLIER_DEFICIT: compute_room(days[0])})
    dates: dict[NeedCause, dt.date] = {}
    for previous, day in pairwise(days):
        for cause, depth_mm in split_change(state, previous, day):
            sums_mm[cause] += depth_mm
            dates[cause] = start_date if cause is NeedCause.SEEPAGE else day.date
    reading = state.sensor.latest_reading if state.sensor and not is_ponded else None
    if reading and not reading.exclusion_reason:
        # A wet reading cancels the day's need.
        sums_mm[NeedCause.SENSOR] += need_mm - days[-1].depletion_mm
        dates[NeedCause.SENSOR] = reading.local_date
    if scene := state.scenes.latest_trusted_scene:
        dates[NeedCause.SATELLITE] = scene.date
    dates |= {NeedCause.CROP_USE: start_date, NeedCause.EARLIER_DEFICIT: start_date}

    depths_mm = {cause: round(sums_mm[cause]) for cause in dates}
    # The largest term takes the rounding. Halves round up, as the app shows the need.
    depths_mm[NeedCause.CROP_USE] = int(need_mm + 0.5) - sum(depths_mm.values())
    return [
        NeedTerm(cause, dates[cause], depths_mm[cause])
        for cause in NeedCause
        if cause in dates and (depths_mm[cause] or cause in OBSERVED_CAUSES)
    ]
