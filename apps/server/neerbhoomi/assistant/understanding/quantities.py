"""Numbers in digits or words, each with the unit that follows it."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from neerbhoomi.assistant.understanding.lexicon import Mention
from neerbhoomi.assistant.understanding.words import is_numeral, split_words

# Before a unit, these mean one: "an hour", "per acre".
ARTICLES = split_words("a an per prati प्रति")
HALF_PHRASE = ("and", "a", "half")
QUARTER = 0.25
# "2.30 hours" is how many people write two and a half.
DOTTED_TIME_PATTERN = re.compile(r"(\d+)\.(15|30|45)")


class Quantity(NamedTuple):
    value: float
    # Empty for a number without a unit.
    unit: str
    word_indices: range


def read_number(words: Sequence[str], values: dict[int, float], start: int) -> tuple[float, int]:
    """Return the value that begins at start, as in "twenty five" or "सवा दो", and its end index."""
    value, end = values[start], start + 1
    if words[end : end + 1] == ("past",) and end + 1 in values and value < 1:
        return values[end + 1] + value, end + 2
    following = None if is_numeral(words[start]) else values.get(end)
    if following is not None and (value < 1 or (value % 10 == 0 and following < 10)):
        return value + following, end + 1
    if tuple(words[end : end + len(HALF_PHRASE)]) == HALF_PHRASE:
        return value + 0.5, end + len(HALF_PHRASE)
    # Alone, सवा and पौन are a quarter more and a quarter less than one.
    is_quarter = abs(value) == QUARTER and not is_numeral(words[start])
    return 1 + value if is_quarter else value, end


def read_quantities(words: Sequence[str], mentions: Sequence[Mention]) -> Iterator[Quantity]:
    units = {min(item.word_indices): item for item in mentions if item.kind == "unit"}
    values = {
        **{
            index: 1.0
            for index, word in enumerate(words)
            if word in ARTICLES and index + 1 in units
        },
        **{min(item.word_indices): float(item.code) for item in mentions if item.kind == "number"},
        **{index: float(word) for index, word in enumerate(words) if is_numeral(word)},
    }
    end = 0
    for start in sorted(values):
        if start < end:
            continue
        value, end = read_number(words, values, start)
        if words[end - 1] in ARTICLES:
            value = values[start]
        unit = units.get(end)
        if unit:
            end = max(unit.word_indices) + 1
            if tuple(words[end : end + len(HALF_PHRASE)]) == HALF_PHRASE:
                value, end = value + 0.5, end + len(HALF_PHRASE)
            dotted_time = DOTTED_TIME_PATTERN.fullmatch(words[start])
            if dotted_time and unit.code in ("hour", "clock"):
                value = int(dotted_time[1]) + int(dotted_time[2]) / 60
        yield Quantity(value, unit.code if unit else "", range(start, end))
