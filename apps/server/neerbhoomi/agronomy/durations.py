"""Default crop durations.

Winter crops ripen later in the cooler north, and the heat of spring ends a late sowing early.
"""

from datetime import date

from neerbhoomi.agronomy.crops import Crop, RegionalDuration, SeasonalDuration

DAYS_PER_YEAR = 365


def list_regional_durations(crop: Crop) -> list[RegionalDuration]:
    """Return crop's durations, of which the first that matches applies. The last always does."""
    durations = list(crop.regional_durations)
    if not durations or durations[-1].min_latitude_deg > 0:
        table_days = DAYS_PER_YEAR if crop.is_perennial else sum(crop.stage_days)
        durations.append(RegionalDuration(0, table_days))
    return durations


def get_regional_duration(crop: Crop, latitude_deg: float) -> int:
    return next(
        duration.duration_days
        for duration in list_regional_durations(crop)
        if abs(latitude_deg) >= duration.min_latitude_deg
    )


def includes_date(period: SeasonalDuration, day: date) -> bool:
    month_day = f"{day:%m-%d}"
    if period.start <= period.end:
        return period.start <= month_day <= period.end
    return month_day >= period.start or month_day <= period.end


def get_default_duration(crop: Crop, latitude_deg: float, sowing_date: date) -> int:
    """Return the usual days from sowing or transplanting to harvest."""
    periods = (period for period in crop.seasonal_durations if includes_date(period, sowing_date))
    duration_pct = next((period.duration_pct for period in periods), 100)
    return get_regional_duration(crop, latitude_deg) * duration_pct // 100
