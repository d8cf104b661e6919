"""The day or period that words name: "परसों", "since Christmas", "5 January"."""

from calendar import monthrange
from collections.abc import Iterator
from datetime import date, timedelta
from typing import NamedTuple

from neerbhoomi.agronomy.durations import DAYS_PER_YEAR
from neerbhoomi.assistant.understanding.quantities import read_quantities
from neerbhoomi.assistant.understanding.sentences import Sentence

DAYS_PER_WEEK = 7
DAYS_BY_UNIT = {
    "day": 1,
    "week": DAYS_PER_WEEK,
    "fortnight": 14,
    "month": 30,
    "year": DAYS_PER_YEAR,
}
MAX_DAY_COUNT = 366
# In the past tense, a date up to this far ahead is a user error, and a later one is last year's.
MAX_MISTAKEN_OFFSET = 31


class Period(NamedTuple):
    # The first day, counted from today.
    day_offset: int
    day_count: int = 1


def find_date_offset(today: date, day: int, month: int | None, *, is_past: bool) -> int | None:
    """Return the offset of the nearest such date. Without a month, the tense gives its side."""
    offsets = sorted(range(-MAX_DAY_COUNT, MAX_DAY_COUNT), key=abs)
    for offset in offsets:
        candidate = today + timedelta(days=offset)
        if month:
            is_possible = month == candidate.month and not (
                is_past and offset > MAX_MISTAKEN_OFFSET
            )
        else:
            is_possible = offset == 0 or is_past == (offset < 0)
        if candidate.day == day and is_possible:
            return offset
    return None


def read_dates(span: Sentence, today: date, *, is_past: bool) -> Iterator[Period]:
    """Yield "5 January", "January 5th", "the fifth", "5 तारीख" and festivals of a fixed date."""
    month = span.find_code("month")
    is_date = month or span.find_code("unit") == "day_of_month"
    dates = [
        (int(value), int(month) if month else None)
        for value, unit, indices in read_quantities(span)
        if unit in ("ordinal", "day_of_month")
        or (unit == "" and (is_date or span.find_code_at("ordinal", indices[-1])))
    ]
    for code in span.list_codes("festival"):
        festival_month, day = map(int, code.split("-"))
        dates.append((day, festival_month))
    offsets = (find_date_offset(today, *item, is_past=is_past) for item in dates)
    yield from (Period(offset) for offset in offsets if offset is not None)


def read_counted_days(span: Sentence, *, is_past: bool) -> Iterator[Period]:
    """Yield "two weeks ago", "after 3 days", "the last 10 days" and "three days"."""
    directions = set(span.list_codes("direction"))
    for value, unit, indices in read_quantities(span):
        count = round(value * DAYS_BY_UNIT.get(unit, 0))
        if not 0 < count <= MAX_DAY_COUNT:
            continue
        if "ago" in directions:
            yield Period(-count)
        elif "later" in directions:
            yield Period(count)
        elif len(indices) > 1 or not span.list_mentions("day", "this_month"):
            is_earlier = "last" in directions or (is_past and "next" not in directions)
            yield Period(-count, count + 1) if is_earlier else Period(0, count)


def read_weekdays(span: Sentence, today: date, *, is_past: bool) -> Iterator[Period]:
    directions = span.list_codes("direction")
    for code in span.list_codes("weekday"):
        weekday, _, count = code.partition(":")
        difference = int(weekday) - today.weekday()
        same_day_distance = DAYS_PER_WEEK if {"last", "next"} & set(directions) else 0
        if "last" in directions or (is_past and "next" not in directions):
            yield Period(-(-difference % DAYS_PER_WEEK or same_day_distance), int(count or 1))
        else:
            yield Period(difference % DAYS_PER_WEEK or same_day_distance, int(count or 1))


def read_named_days(span: Sentence, today: date, *, is_past: bool) -> Iterator[Period]:
    mentions = span.list_mentions("day", "two_way_day")
    for mention in sorted(mentions, key=lambda item: -len(item.indices)):
        offset, count = map(int, mention.code.split(":"))
        is_mirrored = is_past and mention.category == "two_way_day"
        yield Period(1 - offset - count if is_mirrored else offset, count)
    if span.find_code("this_month"):
        day_count = monthrange(today.year, today.month)[1]
        yield Period(1 - today.day, today.day) if is_past else Period(0, day_count - today.day + 1)
    for month in map(int, span.list_codes("month")):
        first_offset = find_date_offset(today, 1, month, is_past=is_past)
        yield Period(first_offset or 0, monthrange(today.year, month)[1])


def read_period(span: Sentence, today: date, *, is_past: bool) -> Period | None:
    periods = [
        *read_dates(span, today, is_past=is_past),
        *read_weekdays(span, today, is_past=is_past),
        *reversed(list(read_counted_days(span, is_past=is_past))),
        *read_named_days(span, today, is_past=is_past),
    ]
    if not periods:
        return None
    (offset, count), range_words = periods[0], span.list_codes("range_word")
    if offset < 0 and "since" in range_words:
        return Period(offset, 1 - offset)
    if offset > 0 and "until" in range_words:
        return Period(0, offset + count)
    return periods[0]
