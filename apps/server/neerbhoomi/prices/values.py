"""Prices and dates as exports and spreadsheets spell them. Errors are ValueError."""

import re
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache

from dateutil import parser

CURRENCY_AND_SPACE_PATTERN = re.compile(r"₹|rs\.?|inr|/-|[\s'’]", re.IGNORECASE)
# Three decimals would be a price in tenths of a paisa, or else a thousands separator.
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[1-9]\d{0,2}\.\d{3}")
DECIMAL_POINT_PATTERN = re.compile(r"(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?")
DECIMAL_COMMA_PATTERN = re.compile(r"\d+(\.\d{3})*,\d{1,2}")

NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2,4}\b")
YEAR_FIRST_PATTERN = re.compile(r"\d{4}")
SERIAL_DATE_PATTERN = re.compile(r"(\d{5})(\.\d+)?")
SERIAL_DATE_EPOCH = date(1899, 12, 30)
# dateutil takes a missing day, month or year from its default, so two defaults reveal it.
DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))
MONTH_COUNT = 12


class DateOrderError(ValueError):
    """A date is valid only with day and month exchanged, so no date of its file can be trusted."""


def parse_price(text: str) -> float | None:
    """Return None for the spellings of "not reported": empty, 0, a dash, NR and NA."""
    digits = CURRENCY_AND_SPACE_PATTERN.sub("", text)
    if digits.lower() in ("", "-", "nr", "na", "n/a"):
        return None
    if AMBIGUOUS_NUMBER_PATTERN.fullmatch(digits):
        raise ValueError(f"price {text!r} is ambiguous; save it without a thousands separator")
    if DECIMAL_POINT_PATTERN.fullmatch(digits):
        return float(digits.replace(",", "")) or None
    if DECIMAL_COMMA_PATTERN.fullmatch(digits):
        return float(digits.replace(".", "").replace(",", ".")) or None
    raise ValueError(f"price {text!r} is not a positive number")


@lru_cache(maxsize=8192)
def parse_date(text: str, is_month_first: bool) -> date:
    if serial_match := SERIAL_DATE_PATTERN.fullmatch(text):
        return SERIAL_DATE_EPOCH + timedelta(days=int(serial_match[1]))
    if numeric_match := NUMERIC_DATE_PATTERN.match(text):
        first, second = map(int, numeric_match.groups())
        month, day = (first, second) if is_month_first else (second, first)
        if day <= MONTH_COUNT < month:
            fix = "leave out" if is_month_first else "pass"
            raise DateOrderError(f"date {text!r} would be in month {month}; {fix} --month-first")
    is_day_first = not is_month_first and not YEAR_FIRST_PATTERN.match(text)
    try:
        (parsed_date,) = {
            parser.parse(text, dayfirst=is_day_first, ignoretz=True, default=default).date()
            for default in DEFAULT_DATES
        }
    except (ValueError, OverflowError):
        raise ValueError(f"date {text!r} is not a day, month and year") from None
    return parsed_date
