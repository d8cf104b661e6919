"""What the farmer has told us about how a season is grown. Every option has a default."""

from collections.abc import Container
from dataclasses import dataclass
from datetime import date

from neerbhoomi.agronomy.kinds import PaddyMethod
from neerbhoomi.fields.models import Field, Season


@dataclass(frozen=True)
class WaterOptions:
    is_soil_shallow: bool = False
    paddy_method: PaddyMethod | None = None
    foundation_pruning_date: date | None = None
    fruit_pruning_date: date | None = None
    rest_start_date: date | None = None
    # None for unlimited water.
    remaining_watering_count: int | None = None


def save_water_options(
    field: Field, season: Season, options: WaterOptions, day: date, start_dates: Container[date]
) -> None:
    """Store options, which the farmer stated on day. start_dates are those of logged waterings."""
    season.is_soil_shallow = options.is_soil_shallow
    season.paddy_method = options.paddy_method
    season.foundation_pruning_date = options.foundation_pruning_date
    season.fruit_pruning_date = options.fruit_pruning_date
    season.rest_start_date = options.rest_start_date
    season.watering_limit = season.watering_limit_date = None
    if options.remaining_watering_count is not None:
        day = min(day, field.get_local_date())
        # The limit counts from the morning of day, so it includes an already logged watering.
        logged_count = int(day in start_dates)
        season.watering_limit = options.remaining_watering_count + logged_count
        season.watering_limit_date = day
