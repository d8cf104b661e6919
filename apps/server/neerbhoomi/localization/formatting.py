"""Numbers, dates and quantities as text. Units are whole words, so that they can be spoken."""

from collections.abc import Sequence
from datetime import date, time
from decimal import ROUND_HALF_UP, localcontext

from babel import dates, lists, numbers

from neerbhoomi.localization.catalog import LOCALES, translate
from neerbhoomi.localization.preferences import Language, Preferences

MIN_WHOLE_AMOUNT = 10
DAY_NAME_BY_OFFSET = {-1: "yesterday", 0: "today", 1: "tomorrow"}
MAX_WEEKDAY_OFFSET = 6
PERIOD_BY_FIRST_HOUR = {
    20: "night",
    16: "evening",
    12: "afternoon",
    4: "morning",
    0: "after_midnight",
}


def format_number(value: float, max_fraction_digits: int = 0) -> str:
    """Return value with Indian digit grouping: 2,52,000."""
    pattern = "#,##,##0." + "#" * max_fraction_digits
    # The app rounds halves up, and speech must give the figure that the screen shows.
    with localcontext(rounding=ROUND_HALF_UP):
        return numbers.format_decimal(value, pattern, locale=LOCALES[Language.ENGLISH])


def format_quantity(
    language: Language, value: float, unit: str, max_fraction_digits: int = 0
) -> str:
    """Return value followed by unit, a key of catalogs/units.yaml."""
    return translate(
        language,
        f"units.{unit}",
        plural_count=round(value, max_fraction_digits),
        value=format_number(value, max_fraction_digits),
    )


def get_fraction_digits(amount: float) -> int:
    """Return the number of decimals with which the app shows a depth or weight of amount."""
    return 1 if amount < MIN_WHOLE_AMOUNT else 0


def format_millimetres(language: Language, depth_mm: float) -> str:
    return format_quantity(language, depth_mm, "millimetre", get_fraction_digits(depth_mm))


def format_area(preferences: Preferences, area_ha: float) -> str:
    """Return area_ha in the farmer's unit: 1.5 acres."""
    area = preferences.convert_area(area_ha)
    max_fraction_digits = 2 if area < 1 else 1
    return format_quantity(preferences.language, area, preferences.area_unit, max_fraction_digits)


def format_duration(language: Language, total_minutes: float) -> str:
    """Return total_minutes as hours and minutes: 9 hours 20 minutes."""
    hours, minutes = divmod(round(total_minutes), 60)
    parts = [format_quantity(language, hours, "hour")] if hours else []
    if minutes or not hours:
        parts.append(format_quantity(language, minutes, "minute"))
    return " ".join(parts)


def format_date(language: Language, day: date, *, has_year: bool = False) -> str:
    """Return day as 8 January or 8 January 2027."""
    return dates.format_date(day, "d MMMM y" if has_year else "d MMMM", locale=LOCALES[language])


def format_weekday(language: Language, day: date) -> str:
    return dates.format_date(day, "EEEE", locale=LOCALES[language])


def format_relative_day(language: Language, day: date, today: date) -> str:
    """Return day as an adverb: "tomorrow", "on Friday" or "on 20 January"."""
    offset = (day - today).days
    format_name = format_weekday if 0 < offset <= MAX_WEEKDAY_OFFSET else format_date
    key = f"days.{DAY_NAME_BY_OFFSET.get(offset, 'other')}"
    return translate(language, key, day=format_name(language, day))


def format_clock_time(language: Language, value: time) -> str:
    """Return value as 10 pm or 5:30 am. Hindi and Tamil leave "o'clock" to the sentence."""
    period = next(name for hour, name in PERIOD_BY_FIRST_HOUR.items() if value.hour >= hour)
    digits = dates.format_time(
        value, "h:mm" if value.minute else "h", locale=LOCALES[Language.ENGLISH]
    )
    return translate(language, f"clock.{period}", time=digits)


def format_list(language: Language, items: Sequence[str]) -> str:
    """Return items joined as "a, b and c"."""
    return lists.format_list(items, locale=LOCALES[language])
