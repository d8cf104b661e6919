"""Validation of a provider's reply in which one invalid value costs only that value."""

from typing import Annotated

from pydantic import ValidationError, ValidatorFunctionWrapHandler, WrapValidator


def replace_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


type NoneIfInvalid[Value] = Annotated[Value | None, WrapValidator(replace_invalid_value)]
