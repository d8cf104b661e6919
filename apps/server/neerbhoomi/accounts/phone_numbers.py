"""Phone numbers as people type them."""

import phonenumbers

from neerbhoomi.infrastructure.errors import InvalidInputError

DEFAULT_REGION = "IN"


def normalize_phone(text: str) -> str:
    """Return text in E.164 form. A number without a country code is Indian."""
    error = InvalidInputError("invalid_phone", "phone is not a valid phone number")
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        raise error from None
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
