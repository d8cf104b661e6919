"""A sentence with the names and quantities that it contains."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from neerbhoomi.assistant.understanding.lexicon import Lexicon, Mention
from neerbhoomi.assistant.understanding.spelling import SpellingCorrector
from neerbhoomi.assistant.understanding.vocabulary import list_names
from neerbhoomi.assistant.understanding.words import is_numeral, split_words

MAX_WORD_COUNT = 80
# Without a number, all but "and" mean one: "an hour", "per acre".
NUMBER_JOINERS = split_words("and a an per prati प्रति")
QUARTER = 0.25


@dataclass(frozen=True)
class Sentence:
    # Before spelling correction, which does not know the names of fields and markets.
    original_words: tuple[str, ...]
    words: tuple[str, ...]
    mentions: tuple[Mention, ...]
    quantity_by_unit: dict[str, float]
    unknown_word_indices: frozenset[int]

    def list_codes(self, kind: str) -> list[str]:
        """Return the codes of kind that are named: the longest name first, then the earliest."""
        mentions = [mention for mention in self.mentions if mention.kind == kind]
        mentions.sort(key=lambda mention: -len(mention.word_indices))
        return list(dict.fromkeys(mention.code for mention in mentions))

    def find_code(self, kind: str) -> str | None:
        return next(iter(self.list_codes(kind)), None)

    def collect_word_indices(self, *kinds: str) -> set[int]:
        return {
            index
            for mention in self.mentions
            if mention.kind in kinds
            for index in mention.word_indices
        }


def combine_numbers(numbers: Sequence[float]) -> float:
    """Return the value of adjacent numbers: "twenty five", "two and a half", "सवा दो"."""
    *earlier_numbers, last = numbers
    if not earlier_numbers:
        # Alone, सवा and पौन are a quarter more and a quarter less than one.
        return 1 + last if abs(last) == QUARTER else last
    previous = earlier_numbers[-1]
    is_compound = previous < 1 or last < 1 or (previous % 10 == 0 and last < 10)
    return previous + last if is_compound else last


def read_quantity(
    words: Sequence[str], number_by_index: dict[int, float], unit_index: int
) -> tuple[float, range] | None:
    """Return the number before unit_index and the indices of its words."""
    if unit_index > 0 and is_numeral(words[unit_index - 1]):
        return float(words[unit_index - 1]), range(unit_index - 1, unit_index)
    start = unit_index
    while start > 0 and (start - 1 in number_by_index or words[start - 1] in NUMBER_JOINERS):
        start -= 1
    indices = range(start, unit_index)
    if numbers := [number_by_index[index] for index in indices if index in number_by_index]:
        return combine_numbers(numbers), indices
    return (1, indices) if indices and words[unit_index - 1] != "and" else None


def extract_quantities(
    words: tuple[str, ...], mentions: list[Mention]
) -> tuple[list[Mention], dict[str, float]]:
    """Return mentions with each number and its unit joined, and the quantities by unit."""
    number_by_index = {
        min(mention.word_indices): float(mention.code)
        for mention in mentions
        if mention.kind == "number"
    }
    quantity_by_unit = {}
    for unit in [mention for mention in mentions if mention.kind == "unit"]:
        if quantity := read_quantity(words, number_by_index, min(unit.word_indices)):
            value, number_indices = quantity
            has_trailing_half = words[max(unit.word_indices) + 1 :][:3] == ("and", "a", "half")
            quantity_by_unit[unit.code] = value + (0.5 if has_trailing_half else 0)
            indices = unit.word_indices.union(number_indices)
            # "50 gram" names no crop.
            mentions = [mention for mention in mentions if not mention.word_indices <= indices]
            mentions.append(Mention("quantity", unit.code, indices, is_exact=True))
    return mentions, quantity_by_unit


class SentenceParser:
    def __init__(self, ordinary_words: Iterable[str]) -> None:
        """ordinary_words are known to be spelt correctly, so "price" never becomes "rice"."""
        self._lexicon = Lexicon(list_names())
        self._corrector = SpellingCorrector([*self._lexicon.words, *ordinary_words])

    def parse_text(self, text: str) -> Sentence:
        original_words = split_words(text)[:MAX_WORD_COUNT]
        words = tuple(
            word if is_numeral(word) else self._corrector.correct_word(word)
            for word in original_words
        )
        mentions, quantity_by_unit = extract_quantities(
            words, self._lexicon.find_mentions(words, original_words)
        )
        unknown_indices = frozenset(
            index
            for index, word in enumerate(words)
            if not is_numeral(word) and not self._corrector.is_known(word)
        )
        return Sentence(original_words, words, tuple(mentions), quantity_by_unit, unknown_indices)
