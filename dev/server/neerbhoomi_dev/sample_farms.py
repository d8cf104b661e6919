"""The test login's fields, dated relative to today."""

from neerbhoomi.accounts.models import User
from neerbhoomi_dev.builders import create_field, seed_weather

TEST_LOGIN_PHONE = "+919876543210"


def create_sample_farms(user: User) -> None:
    seed_weather(create_field(user))


def seed_test_login() -> None:
    pass
