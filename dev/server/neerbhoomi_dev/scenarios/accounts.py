from neerbhoomi.accounts.models import User
from neerbhoomi_dev.sample_farms import create_sample_farms


def leave_without_fields(user: User) -> None:
    """A new account already has a profile and no fields."""


def clear_profile(user: User) -> None:
    user.name = ""


SCENARIOS = {
    "no_fields": leave_without_fields,
    "no_profile": clear_profile,
    "sample_farms": create_sample_farms,
}
