"""The running time that words name: "ढाई घंटे", "from 6 am to 9 am"."""

from neerbhoomi.assistant.understanding.quantities import Quantity, read_quantities, sum_quantities
from neerbhoomi.assistant.understanding.sentences import Sentence

NOON_HOUR = 12
HOURS_PER_DAY = 24
# "At night" is before midnight from this hour on, and after midnight below it.
FIRST_NIGHT_HOUR = 6
# Spoken Tamil also says மணி, "o'clock", for hours.
MINUTES_BY_UNIT = {"hour": 60, "clock": 60, "minute": 1}
PERIOD_BY_SUFFIX = {
    **dict.fromkeys(("am", "morning"), "morning"),
    **dict.fromkeys(("pm", "afternoon", "evening"), "afternoon"),
    "night": "night",
}


def read_clock_hour(span: Sentence, quantity: Quantity) -> float | None:
    """Return the hour from 0 to 24, or None if span does not say which half of the day."""
    start, stop = quantity.indices.start, quantity.indices.stop
    suffixes = ("".join(span.words[start + 1 : stop]), span.words[stop - 1])
    period = next(filter(None, map(PERIOD_BY_SUFFIX.get, suffixes)), None)
    period = period or span.find_code_at("day_period", start - 1)
    hour = quantity.value % NOON_HOUR
    if period is None:
        return quantity.value if quantity.value > NOON_HOUR else None
    is_after_noon = period != "morning" and (period != "night" or hour >= FIRST_NIGHT_HOUR)
    return hour + NOON_HOUR * is_after_noon


def read_clock_range_minutes(span: Sentence) -> float | None:
    times = [item for item in read_quantities(span) if item.unit in ("", "clock")]
    if len(times) != 2 or max(time.value for time in times) > HOURS_PER_DAY:
        return None
    start_hour, end_hour = (read_clock_hour(span, time) for time in times)
    if start_hour is None or end_hour is None:
        return 60 * ((times[1].value - times[0].value) % NOON_HOUR or NOON_HOUR)
    return 60 * ((end_hour - start_hour) % HOURS_PER_DAY or HOURS_PER_DAY)


def read_duration_minutes(span: Sentence) -> int | None:
    """Return None for one end of a range, such as "till three o'clock"."""
    units = {quantity.unit for quantity in read_quantities(span)}
    is_one_end = units == {"clock"} and span.list_mentions("range_word", "day_period")
    minutes = read_clock_range_minutes(span) if units <= {"", "clock"} else None
    minutes = minutes or (None if is_one_end else sum_quantities(span, MINUTES_BY_UNIT))
    return round(minutes) if minutes else None
