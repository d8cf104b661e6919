"""Numbers in digits or words, each with the unit that follows it."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping
from functools import cache
from typing import NamedTuple

from neerbhoomi.assistant.understanding.sentences import Sentence, build_sentence
from neerbhoomi.assistant.understanding.vocabulary import Name, list_names
from neerbhoomi.assistant.understanding.words import (
    fold_word,
    get_word_keys,
    is_numeral,
    list_base_forms,
    simplify_spelling,
    split_words,
)

VALUE_CATEGORIES = (
    *("number", "unit", "day", "two_way_day", "weekday", "month", "festival"),
    *("direction", "range_word", "day_period", "this_month", "particle"),
)
MIN_KEY_LENGTH = 3
MIN_STEM_KEY_LENGTH = 4
# The first group is a number's stem. The fraction given, or else the second group, follows it.
TAMIL_COMPOUND_PATTERNS = {
    re.compile("(.+)emukal?.*"): "முக்கால்",
    re.compile("(.+)ekal.*"): "கால்",
    re.compile("(.+)ara(i.*|ku)?"): "அரை",
    re.compile("(.+[pbv]a[td]h?)i?y?(.{3,})"): "",
}
QUARTER = 0.25
# ஒரு அரை is "about a half", and not one and a half.
ARTICLES = split_words("ஒரு oru एक ek")
COUNTED_UNITS = ("clock", "ordinal", "day_of_month", "day", "minute", "millimetre")
# "2.30 hours" is how many people write two and a half.
DOTTED_TIME_PATTERN = re.compile(r"(\d+)\.(15|30|45)")


class Quantity(NamedTuple):
    value: float
    # Empty for a number without a unit.
    unit: str
    indices: range


@cache
def index_value_words() -> dict[str, Name]:
    """Return the one-word names of numbers, units and days by their phonetic keys."""
    names_by_key: dict[str, dict[tuple[str, str], Name]] = defaultdict(dict)
    for name in list_names():
        if name.category in VALUE_CATEGORIES and " " not in name.text:
            names_by_key[get_word_keys(name.text).phonetic][name.category, name.code] = name
    return {
        key: next(iter(names.values()))
        for key, names in names_by_key.items()
        if len(names) == 1 and len(key) >= MIN_KEY_LENGTH
    }


def find_value_word(word: str, categories: Collection[str]) -> str | None:
    """Return the name that word sounds like. A long one may be followed by any ending."""
    names_by_key = index_value_words()
    keys = [
        get_word_keys(form).phonetic for form in (word, *sorted(list_base_forms(fold_word(word))))
    ]
    stems = (keys[0][:length] for length in range(len(keys[0]), MIN_STEM_KEY_LENGTH - 1, -1))
    names = [
        *map(names_by_key.get, keys),
        # An ending makes another number: அறுபது, 60, begins like ஆறு, 6.
        *(name for name in map(names_by_key.get, stems) if name and name.category != "number"),
    ]
    return next((name.text for name in names if name and name.category in categories), None)


def find_number_word(word: str) -> str | None:
    is_known = build_sentence([word]).find_code("number")
    return word if is_known else find_value_word(word, ["number"])


def split_tamil_number(word: str) -> list[str]:
    """Return the parts of a word such as இரண்டேகால், two and a quarter, or nothing."""
    spelling = simplify_spelling(word)
    for pattern, fraction in TAMIL_COMPOUND_PATTERNS.items():
        if match := pattern.fullmatch(spelling):
            parts = [find_number_word(f"{match[1]}u"), fraction or find_number_word(match[2])]
            if all(parts):
                return list(filter(None, parts))
    return []


def respell_value(span: Sentence) -> Sentence:
    """Replace each unknown word with the number, unit or day that it sounds like."""
    known_indices = span.collect_indices(*VALUE_CATEGORIES)
    words = []
    for index, word in enumerate(span.written_words):
        if index in known_indices or is_numeral(word):
            words.append(word)
        else:
            words += split_tamil_number(word) or [find_value_word(word, VALUE_CATEGORIES) or word]
    return build_sentence(words)


def combine_numbers(value: float, following: float) -> float | None:
    """Return the value of "twenty five", "सवा दो", "two and a half" or "two hundred"."""
    if following in (100, 1000):
        thousands = max(0, value) // 1000 * 1000
        return thousands + (1 + value if abs(value) == QUARTER else value - thousands) * following
    is_compound = (value % 10 == 0 and following < 10) or (value % 100 == 0 and following < 100)
    return value + following if is_compound or value < 1 or 0 < following < 1 else None


def read_number(span: Sentence, values: Mapping[int, float], start: int) -> tuple[float, int]:
    """Return the value that begins at start, and its end index."""
    value, end = values[start], start + 1
    while True:
        index = end
        while span.words[index:][:1] in (("and",), ("a",), ("past",)):
            index += 1
        if index not in values or (is_numeral(span.words[index]) and value >= 1):
            break
        if span.words[start] in ARTICLES and 0 < values[index] < 1:
            return read_number(span, values, index)
        if (combined := combine_numbers(value, values[index])) is None:
            break
        value, end = combined, index + 1
    if span.find_code_at("particle", end) == "point" and end + 1 in values:
        return float(f"{value:.0f}.{abs(values[end + 1]):.0f}"), end + 2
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
        unit, dotted_time = units.get(unit_index), DOTTED_TIME_PATTERN.fullmatch(span.words[start])
        if dotted_time and (unit is None or unit.code in ("hour", "clock")):
            value = int(dotted_time[1]) + int(dotted_time[2]) / 60
        if unit is None:
            yield Quantity(value, "", range(start, end))
            continue
        end = unit.indices.stop
        if span.words[end:][:2] == ("and", "a") and end + 2 in values:
            value, end = value + values[end + 2], end + 3
        # An unknown word before a unit is probably a number.
        is_bare_unit = span.collect_indices(*VALUE_CATEGORIES).issuperset(range(start)[-1:])
        if start in values or (is_bare_unit and unit.code not in COUNTED_UNITS):
            yield Quantity(value, unit.code, range(start, end))


def sum_quantities(span: Sentence, factor_by_unit: Mapping[str, float]) -> float | None:
    """Add the last quantity of each unit, since a speaker corrects a number by saying another."""
    value_by_unit = {quantity.unit: quantity.value for quantity in read_quantities(span)}
    if value_by_unit.keys().isdisjoint(factor_by_unit):
        return None
    return sum(value_by_unit.get(unit, 0) * factor for unit, factor in factor_by_unit.items())
