"""Today's need as a sum of whole millimetres, by what caused each part since the last watering."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.agronomy.scheduling import OUT_OF_SEASON_DECISIONS
from neerbhoomi.agronomy.water_balance import BalanceDay


class NeedCause(StrEnum):
    CROP_USE = "crop_use"
    # What the soil lacked at the start of the period, also where the roots have grown since.
    EARLIER_DEFICIT = "earlier_deficit"
    RAIN = "rain"
    SATELLITE = "satellite"
    SENSOR = "sensor"
    SOIL_CHECK = "soil_check"


@dataclass(frozen=True)
class NeedTerm:
    cause: NeedCause
    # The start of the period for the first two causes, and else the latest observation.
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


def list_need_terms(state: FieldState, plan: Plan) -> list[NeedTerm]:
    """Return terms that add up to the rounded need. A paddy goes by its water level instead."""
    if plan.today.decision in OUT_OF_SEASON_DECISIONS or state.system.is_ponded:
        return []
    start_date = max(plan.last_watering_date or plan.history[0].date, state.season.sowing_date)
    days = [day for day in plan.history if day.date >= start_date]
    if not days:
        return []
    sums_mm = defaultdict(float, {NeedCause.EARLIER_DEFICIT: days[0].depletion_mm})
    dates: dict[NeedCause, dt.date] = {}
    for previous, day in pairwise(days):
        for cause, depth_mm in split_day(state, previous, day):
            sums_mm[cause] += depth_mm
            dates[cause] = day.date
    if state.sensor and (reading := state.sensor.latest_reading) and not reading.set_aside_reason:
        # A wet reading cancels the day's need.
        sums_mm[NeedCause.SENSOR] += plan.today.net_mm - days[-1].depletion_mm
        dates[NeedCause.SENSOR] = reading.local_date
    if scene := state.scenes.latest_trusted_scene:
        dates[NeedCause.SATELLITE] = scene.date
    dates |= {NeedCause.CROP_USE: start_date, NeedCause.EARLIER_DEFICIT: start_date}

    depths_mm = {cause: round(sums_mm[cause]) for cause in dates}
    # The largest term takes the rounding. Halves round up, as the app shows the need.
    depths_mm[NeedCause.CROP_USE] = int(plan.today.net_mm + 0.5) - sum(depths_mm.values())
    if not depths_mm[NeedCause.EARLIER_DEFICIT]:
        del depths_mm[NeedCause.EARLIER_DEFICIT]
    return [NeedTerm(item, dates[item], depths_mm[item]) for item in NeedCause if item in depths_mm]
