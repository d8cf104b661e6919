from typing import Annotated

from pydantic import AfterValidator, StringConstraints


def convert_digits_to_ascii(code: str) -> str:
    return "".join(str(int(digit)) for digit in code)


# Digits of any script, as a Hindi or Tamil keyboard types them.
SixDigitCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^\d{6}$"),
    AfterValidator(convert_digits_to_ascii),
]
