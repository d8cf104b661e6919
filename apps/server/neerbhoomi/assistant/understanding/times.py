"""The days and durations that a sentence names."""

from collections.abc import Iterator
from datetime import date, timedelta
from itertools import pairwise
from typing import NamedTuple

from neerbhoomi.agronomy.durations import DAYS_PER_YEAR
from neerbhoomi.assistant.understanding.quantities import Quantity
from neerbhoomi.assistant.understanding.sentences import Sentence

DAYS_PER_WEEK = 7
DAYS_BY_UNIT = {"day": 1, "week": DAYS_PER_WEEK, "month": 30, "year": DAYS_PER_YEAR}
MINUTES_BY_UNIT = {"hour": 60.0, "minute": 1.0}
MAX_DAY_COUNT = 366
NOON_HOUR = 12
HOURS_PER_DAY = 24
# "At night" is before midnight from this hour on, and after midnight below it.
FIRST_NIGHT_HOUR = 6
MAX_RANGE_GAP = 4
PERIOD_BY_SUFFIX = {
    **dict.fromkeys(("am", "morning"), "morning"),
    **dict.fromkeys(("pm", "afternoon", "evening"), "afternoon"),
    "night": "night",
}


class Period(NamedTuple):
    # The first day, counted from today.
    day_offset: int
    day_count: int = 1


def find_date_offset(today: date, day: int, month: int | None, *, is_past: bool) -> int | None:
    """Return the offset of the nearest such date, on the side of today that the tense shows."""
    step = -1 if is_past else 1
    for offset in range(0, step * MAX_DAY_COUNT, step):
        candidate = today + timedelta(days=offset)
        if candidate.day == day and month in (None, candidate.month):
            # "12 January", said on the 9th, is not last year's, whatever the tense.
            is_far = abs(offset) > MAX_DAY_COUNT / 2
            return (
                (candidate.replace(day=1, year=candidate.year - step) - today).days + day - 1
                if is_far
                else offset
            )
    return None


def read_dates(sentence: Sentence, today: date, *, is_past: bool) -> Iterator[Period]:
    """Yield "5 January", "January 5th", "on the 5th" and "5 तारीख"."""
    for value, unit, indices in sentence.quantities:
        if unit not in ("", "ordinal", "day_of_month"):
            continue
        after_of = indices.stop + (sentence.words[indices.stop :][:1] == ("of",))
        month = sentence.find_code_at("month", after_of, indices.start - 1)
        is_ordinal_date = unit == "ordinal" and not {"on", "was"}.isdisjoint(
            sentence.words[: indices.start][-2:]
        )
        if month or unit == "day_of_month" or is_ordinal_date:
            offset = find_date_offset(
                today, int(value), int(month) if month else None, is_past=is_past
            )
            if offset is not None:
                yield Period(offset)


def read_festivals(sentence: Sentence, today: date) -> Iterator[Period]:
    for code in sentence.list_codes("festival"):
        month, day = map(int, code.split("-"))
        yield Period(find_date_offset(today, day, month, is_past=False) or 0)


def find_direction(sentence: Sentence, quantity: Quantity) -> str | None:
    """Return "ago", "later" or "last" if that word stands beside quantity."""
    after = sentence.find_code_at("direction", quantity.word_indices.stop)
    before = sentence.find_code_at("direction", quantity.word_indices.start - 1)
    if after in ("ago", "later"):
        return after
    return before if before in ("last", "later") else None


def read_counted_days(sentence: Sentence) -> Iterator[Period]:
    """Yield "two weeks ago", "after 3 days" and "the last 10 days"."""
    for quantity in sentence.quantities:
        count = round(quantity.value * DAYS_BY_UNIT.get(quantity.unit, 0))
        direction = find_direction(sentence, quantity)
        if 0 < count <= MAX_DAY_COUNT and direction:
            periods = {
                "ago": Period(-count),
                "later": Period(count),
                "last": Period(-count, count + 1),
            }
            yield periods[direction]


def read_named_days(sentence: Sentence, today: date, *, is_past: bool) -> Iterator[Period]:
    if sentence.find_code("this_month"):
        yield Period(1 - today.day, today.day) if is_past else Period(0, DAYS_BY_UNIT["month"])
    for mention in sentence.list_mentions("day", "two_way_day", "weekday"):
        if mention.kind == "weekday":
            difference = int(mention.code) - today.weekday()
            is_last = sentence.find_code_at("direction", min(mention.word_indices) - 1) == "last"
            days_ago = -difference % DAYS_PER_WEEK or (DAYS_PER_WEEK if is_last else 0)
            yield Period(-days_ago if is_past else difference % DAYS_PER_WEEK)
            continue
        offset, count = map(int, mention.code.split(":"))
        is_mirrored = is_past and mention.kind == "two_way_day"
        yield Period(1 - offset - count if is_mirrored else offset, count)


def read_period(sentence: Sentence, today: date, *, is_past: bool) -> Period | None:
    """Prefer a single day, as in "on Monday last week", that agrees with the tense."""
    periods = [
        *read_dates(sentence, today, is_past=is_past),
        *read_festivals(sentence, today),
        *read_counted_days(sentence),
        *read_named_days(sentence, today, is_past=is_past),
    ]
    period = min(
        periods,
        key=lambda period: (period.day_offset < 0 and not is_past, period.day_count > 1),
        default=None,
    )
    range_words = sentence.list_codes("range_word")
    if period and period.day_offset < 0 and "since" in range_words:
        return Period(period.day_offset, 1 - period.day_offset)
    if period and period.day_offset > 0 and "until" in range_words:
        return Period(0, period.day_offset + period.day_count)
    return period


def read_span_days(sentence: Sentence) -> float | None:
    """Return a number of days without a direction: a crop's age, or the length of a forecast."""
    spans = (
        quantity.value * DAYS_BY_UNIT[quantity.unit]
        for quantity in sentence.quantities
        if quantity.unit in DAYS_BY_UNIT
        and find_direction(sentence, quantity) is None
        and sentence.words[quantity.word_indices.start] != "per"
    )
    return next(spans, None)


def read_clock_hour(sentence: Sentence, quantity: Quantity) -> float | None:
    """Return the hour from 0 to 24, or None if the sentence does not say which half of the day."""
    start, stop = quantity.word_indices.start, quantity.word_indices.stop
    suffixes = ("".join(sentence.words[start + 1 : stop]), sentence.words[stop - 1])
    period = next(filter(None, map(PERIOD_BY_SUFFIX.get, suffixes)), None)
    period = period or sentence.find_code_at("day_period", start - 1)
    hour = quantity.value % NOON_HOUR
    if period is None:
        return quantity.value if quantity.value > NOON_HOUR else None
    is_after_noon = period == "afternoon" or (period == "night" and hour >= FIRST_NIGHT_HOUR)
    return hour + NOON_HOUR * is_after_noon


def read_clock_range_minutes(sentence: Sentence) -> float | None:
    """Return the length of "from 6 am to 9 am" or "सुबह छह से नौ बजे तक"."""
    for start, end in pairwise(item for item in sentence.quantities if item.unit in ("", "clock")):
        gap = range(start.word_indices.stop, end.word_indices.start)
        is_joined = start.unit == end.unit == "clock" or (
            sentence.find_code_at("direction", *gap) == "until"
            and ("clock" in (start.unit, end.unit) or "from" in sentence.words)
        )
        if is_joined and len(gap) <= MAX_RANGE_GAP and max(start.value, end.value) <= HOURS_PER_DAY:
            start_hour, end_hour = (read_clock_hour(sentence, item) for item in (start, end))
            if start_hour is None or end_hour is None:
                return 60 * ((end.value - start.value) % NOON_HOUR or NOON_HOUR)
            return 60 * ((end_hour - start_hour) % HOURS_PER_DAY or HOURS_PER_DAY)
    return None


def sum_quantities(sentence: Sentence, factor_by_unit: dict[str, float]) -> float | None:
    """Add the last quantity of each unit, since a speaker corrects a number by saying another."""
    value_by_unit = {quantity.unit: quantity.value for quantity in sentence.quantities}
    if value_by_unit.keys().isdisjoint(factor_by_unit):
        return None
    return sum(value_by_unit.get(unit, 0) * factor for unit, factor in factor_by_unit.items())


def read_duration_minutes(sentence: Sentence) -> int | None:
    minutes = sum_quantities(sentence, MINUTES_BY_UNIT) or read_clock_range_minutes(sentence)
    return round(minutes) if minutes else None
