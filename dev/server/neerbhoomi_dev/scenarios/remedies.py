"""A crop that is young enough to be sprayed, on a day that suits spraying."""

from neerbhoomi.accounts.models import User
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scenarios.weather import CALM_DAY


def create_potato_field(user: User) -> None:
    seed_weather(create_field(user, crop_code="potato", days_since_sowing=50), {0: CALM_DAY})


SCENARIOS = {"remedies_potato": create_potato_field}
