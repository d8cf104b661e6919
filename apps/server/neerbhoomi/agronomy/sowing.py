"""Whether a rainfed field can be sown."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from neerbhoomi.agronomy.balance_equations import compute_effective_rain
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.agronomy.water_balance import BalanceDay

# Maharashtra's agriculture department advises sowing only after 80 to 100 mm (statement of
# 2 June 2021, as reported by the Hindustan Times). It names no period; the others here are ours.
MIN_SOWING_RAIN_MM = 80
# Showers of the hot months evaporate within two weeks. Later rain stays in the soil, and a winter
# crop is sown on what the monsoon has left.
HOT_MONTHS = (3, 4, 5, 6)
HOT_RAIN_DAY_COUNT = 14
RAIN_DAY_COUNT = 60
# Of the available water in the top 30 cm.
MIN_SEEDBED_WATER_PCT = 50
# Rain on the day of sowing or the next that washes seed out or seals the soil above it.
MIN_WASHOUT_RAIN_MM = 50
WASHOUT_DAY_COUNT = 2
SOIL_CHECK_DAY_COUNT = 3
OUTLOOK_DAY_COUNT = 7


class SowingReason(StrEnum):
    ENOUGH_RAIN = "enough_rain"
    FELT_MOIST = "felt_moist"
    TOO_LITTLE_RAIN = "too_little_rain"
    DRIED_OUT = "dried_out"
    NO_STANDING_WATER = "no_standing_water"
    FELT_DRY = "felt_dry"
    FELT_WET = "felt_wet"
    HEAVY_RAIN = "heavy_rain"

    @property
    def allows_sowing(self) -> bool:
        return self in (SowingReason.ENOUGH_RAIN, SowingReason.FELT_MOIST)


REASON_BY_FEEL = {
    SoilFeel.DRY: SowingReason.FELT_DRY,
    SoilFeel.DRYING: SowingReason.FELT_DRY,
    SoilFeel.MOIST: SowingReason.FELT_MOIST,
    SoilFeel.WET: SowingReason.FELT_WET,
}


@dataclass(frozen=True)
class SowingOutlook:
    reason: SowingReason
    fallen_mm: float
    # In the coming week.
    forecast_mm: float
    # The coming rain after which to sow.
    rain_date: date | None
    needed_mm: float = MIN_SOWING_RAIN_MM


def sum_sowing_rain(history: Sequence[BalanceDay]) -> float:
    day_count = HOT_RAIN_DAY_COUNT if history[-1].date.month in HOT_MONTHS else RAIN_DAY_COUNT
    return sum(day.inputs.rain_mm for day in history[-day_count:])


def assess_seedbed(
    history: Sequence[BalanceDay], feel_by_date: Mapping[date, SoilFeel]
) -> SowingReason:
    """Assess the last day of history. A hand test outranks the rain, until it rains again."""
    last_day = history[-1]
    if last_day.water_level_mm is None:
        for day in reversed(history[-SOIL_CHECK_DAY_COUNT:]):
            if feel := feel_by_date.get(day.date):
                return REASON_BY_FEEL[feel]
            if compute_effective_rain(day.inputs.rain_mm):
                break
    if sum_sowing_rain(history) < MIN_SOWING_RAIN_MM:
        return SowingReason.TOO_LITTLE_RAIN
    if last_day.standing_water_mm == 0:
        return SowingReason.NO_STANDING_WATER
    is_moist = last_day.water_left_pct >= MIN_SEEDBED_WATER_PCT
    return SowingReason.ENOUGH_RAIN if is_moist else SowingReason.DRIED_OUT


def assess_sowing(
    histories: Sequence[Sequence[BalanceDay]], feel_by_date: Mapping[date, SoilFeel]
) -> SowingOutlook:
    """The first of histories ends with the day to assess, and each other one a day later."""
    history, *later_histories = histories = histories[:OUTLOOK_DAY_COUNT]
    # Unlike history, this has the whole rain of the first day.
    week = [day.inputs for day in histories[-1][len(history) - 1 :]]
    reason, rain_dates = assess_seedbed(history, feel_by_date), []
    if not reason.allows_sowing:
        sowing_dates = (
            days[-1].date
            for days in later_histories
            if assess_seedbed(days, feel_by_date).allows_sowing
        )
        sowing_date = next(sowing_dates, date.min)
        rain_dates = [day.date for day in week if day.rain_mm and day.date <= sowing_date]
    elif history[-1].water_level_mm is None:
        first_days = week[:WASHOUT_DAY_COUNT]
        rain_dates = [day.date for day in first_days if day.rain_mm >= MIN_WASHOUT_RAIN_MM]
        reason = SowingReason.HEAVY_RAIN if rain_dates else reason
    return SowingOutlook(
        reason=reason,
        fallen_mm=sum_sowing_rain(history),
        forecast_mm=max(0, sum(day.rain_mm for day in week) - history[-1].inputs.rain_mm),
        rain_date=None if reason is SowingReason.FELT_WET else max(rain_dates, default=None),
    )
