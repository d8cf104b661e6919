"""The dates on which a farmer can record something about a field."""

from datetime import date, timedelta

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.errors import InvalidInputError

# Longer than the longest season.
MAX_RECORD_AGE = timedelta(days=550)


def validate_record_date(field: Field, day: date) -> None:
    today = field.get_local_date()
    if day > today:
        raise InvalidInputError("date_in_future", f"date {day} is after the local date {today}")
    if day < today - MAX_RECORD_AGE:
        raise InvalidInputError(
            "date_too_old", f"date {day} is over {MAX_RECORD_AGE.days} days ago"
        )
