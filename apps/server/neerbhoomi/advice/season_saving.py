"""What a harvested season saved against the routine that the farmer has stated."""

from dataclasses import dataclass

from neerbhoomi.advice.season_water import SeasonWater
from neerbhoomi.fields.models import Season

# More stress means a dry crop or waterings that were never logged, and neither is a saving.
MAX_STRESS_DAY_FRACTION = 0.1
MIN_SAVED_MINUTES = 60


@dataclass(frozen=True)
class Saving:
    """Has pump_minutes where both running times are known, and otherwise watering_count."""

    watering_count: int | None = None
    pump_minutes: float | None = None


def compute_saving(season: Season, water: SeasonWater) -> Saving | None:
    usual_count, stress_day_count = season.usual_watering_count, water.stress_day_count
    if not (season.is_harvested and usual_count and water.is_logged_since_sowing):
        return None
    if stress_day_count is None or stress_day_count > MAX_STRESS_DAY_FRACTION * len(water.balance):
        return None
    if season.usual_watering_minutes and water.pump_minutes:
        saved_minutes = usual_count * season.usual_watering_minutes - water.pump_minutes
        return Saving(pump_minutes=saved_minutes) if saved_minutes >= MIN_SAVED_MINUTES else None
    saved_count = usual_count - water.watering_count
    return Saving(watering_count=saved_count) if 0 < saved_count < usual_count else None
