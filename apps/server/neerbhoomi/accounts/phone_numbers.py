"""Phone numbers as people type them."""

import phonenumbers

from neerbhoomi.infrastructure.errors import InvalidInputError

DEFAULT_REGION = "IN"
MOBILE_TYPES = (
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
)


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


def is_indian_phone(phone: str) -> bool:
    return phonenumbers.region_code_for_number(phonenumbers.parse(phone)) == DEFAULT_REGION


def validate_mobile_phone(phone: str) -> None:
    """Refuse numbers that take no messages, or whose holder earns from each one."""
    number = phonenumbers.parse(phone)
    # Satellite networks count as mobile, but belong to no country.
    has_country = (
        phonenumbers.region_code_for_number(number) != phonenumbers.REGION_CODE_FOR_NON_GEO_ENTITY
    )
    if phonenumbers.number_type(number) not in MOBILE_TYPES or not has_country:
        raise InvalidInputError("phone_not_mobile", "phone is not a mobile number of a country")
