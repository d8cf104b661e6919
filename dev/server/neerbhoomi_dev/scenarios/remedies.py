"""A crop that is young enough to be sprayed, on a day that suits spraying."""

from neerbhoomi.accounts.models import User
from neerbhoomi_dev.builders import create_field, seed_weather

STILL_DAY = {"wind_km_h": 4, "humidity_pct": 60}


def create_potato_field(user: User) -> None:
    seed_weather(create_field(user, crop_code="potato", days_since_sowing=50), {0: STILL_DAY})


SCENARIOS = {"remedies_potato": create_potato_field}
