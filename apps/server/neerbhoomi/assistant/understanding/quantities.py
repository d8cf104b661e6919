"""Numbers in digits or words, each with the unit that follows it."""

import re
from collections.abc import Iterator, Mapping
from functools import cache
from typing import NamedTuple

from neerbhoomi.assistant.understanding.sentences import Sentence, build_sentence
from neerbhoomi.assistant.understanding.vocabulary import list_names
from neerbhoomi.assistant.understanding.words import (
    get_word_keys,
    is_numeral,
    split_written_words,
)

VALUE_CATEGORIES = (
    *("number", "unit", "day", "two_way_day", "weekday", "month", "festival"),
    *("direction", "range_word", "day_period", "this_month", "particle"),
)
MIN_STEM_KEY_LENGTH = 3
QUARTER = 0.25
# "2.30 hours" is how many people write two and a half.
DOTTED_TIME_PATTERN = re.compile(r"(\d+)\.(15|30|45)")


class Quantity(NamedTuple):
    value: float
    # Empty for a number without a unit.
    unit: str
    indices: range


@cache
def index_value_words() -> dict[str, str]:
    """Return the one-word names of numbers, units and days by their phonetic keys."""
    codes_by_key: dict[str, dict[tuple[str, str], str]] = {}
    for category, code, text in list_names():
        if category in VALUE_CATEGORIES and len(words := split_written_words(text)) == 1:
            codes_by_key.setdefault(get_word_keys(words[0]).phonetic, {})[category, code] = words[0]
    return {
        key: next(iter(words.values())) for key, words in codes_by_key.items() if len(words) == 1
    }


def respell_value(span: Sentence) -> Sentence:
    """Replace each unknown word with the number, unit or day that its beginning sounds like."""
    known_indices, words_by_key = span.collect_indices(*VALUE_CATEGORIES), index_value_words()

    def respell_word(word: str) -> str:
        key = get_word_keys(word).phonetic
        stems = (key[:length] for length in range(len(key), MIN_STEM_KEY_LENGTH - 1, -1))
        return next(filter(None, map(words_by_key.get, stems)), word)

    return build_sentence(
        [
            word if index in known_indices or is_numeral(word) else respell_word(word)
            for index, word in enumerate(span.written_words)
        ]
    )


def combine_numbers(value: float, following: float) -> float | None:
    """Return the value of "twenty five", "सवा दो", "two and a half" or "two hundred"."""
    if following in (100, 1000):
        return (1 + value if abs(value) == QUARTER else value) * following
    is_compound = (value % 10 == 0 and following < 10) or (value % 100 == 0 and following < 100)
    return value + following if is_compound or value < 1 or 0 < following < 1 else None


def read_number(span: Sentence, values: Mapping[int, float], start: int) -> tuple[float, int]:
    """Return the value that begins at start, and its end index."""
    value, end = values[start], start + 1
    while True:
        index = end
        while span.words[index:][:1] in (("and",), ("a",), ("past",)):
            index += 1
        if index not in values or is_numeral(span.words[index]):
            break
        if (combined := combine_numbers(value, values[index])) is None:
            break
        value, end = combined, index + 1
    # Alone, सवा and पौन are a quarter more and a quarter less than one.
    is_beside_one = span.find_code_at("beside_one", start) and end == start + 1
    return 1 + value if is_beside_one else value, end


def read_quantities(span: Sentence) -> Iterator[Quantity]:
    """Yield each number with its unit. A unit alone is one of it: "an hour", "ஏக்கருக்கு"."""
    units = {item.indices.start: item for item in reversed(span.list_mentions("unit"))}
    numbers = sorted(span.list_mentions("number"), key=lambda item: item.is_exact)
    values = {
        item.indices[-1]: float(item.code)
        for item in numbers
        if item.is_exact or item.indices.start not in units
    }
    values |= {index: float(word) for index, word in enumerate(span.words) if is_numeral(word)}
    end = 0
    for start in sorted({*values, *units}):
        if start < end:
            continue
        value, end = read_number(span, values, start) if start in values else (1, start)
        unit_index = end
        while unit_index not in units and span.find_code_at("particle", unit_index):
            unit_index += 1
        if (unit := units.get(unit_index)) is None:
            yield Quantity(value, "", range(start, end))
            continue
        end = unit.indices.stop
        if span.words[end:][:2] == ("and", "a") and end + 2 in values:
            value, end = value + values[end + 2], end + 3
        dotted_time = DOTTED_TIME_PATTERN.fullmatch(span.words[start])
        if dotted_time and unit.code in ("hour", "clock"):
            value = int(dotted_time[1]) + int(dotted_time[2]) / 60
        if start in values or unit.code not in ("clock", "ordinal", "day_of_month", "day"):
            yield Quantity(value, unit.code, range(start, end))


def sum_quantities(span: Sentence, factor_by_unit: Mapping[str, float]) -> float | None:
    """Add the last quantity of each unit, since a speaker corrects a number by saying another."""
    value_by_unit = {quantity.unit: quantity.value for quantity in read_quantities(span)}
    if value_by_unit.keys().isdisjoint(factor_by_unit):
        return None
    return sum(value_by_unit.get(unit, 0) * factor for unit, factor in factor_by_unit.items())
