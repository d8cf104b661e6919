from datetime import date

from neerbhoomi.accounts.models import User
from neerbhoomi.accounts.sessions import create_session_token
from neerbhoomi_dev.builders import create_field
from neerbhoomi_dev.sample_farms import create_sample_farms


def leave_without_fields(user: User) -> None:
    """A new account already has a profile and no fields."""


def clear_profile(user: User) -> None:
    user.name = ""


def create_lost_phone(user: User) -> None:
    create_session_token(user, "Redmi 9A")


def create_old_mango(user: User) -> None:
    field = create_field(user, crop_code="mango", days_since_creation=30)
    field.current_season.sowing_date = date(2015, 7, 15)


SCENARIOS = {
    "old_mango": create_old_mango,
    "lost_phone": create_lost_phone,
    "no_fields": leave_without_fields,
    "no_profile": clear_profile,
    "sample_farms": create_sample_farms,
}
