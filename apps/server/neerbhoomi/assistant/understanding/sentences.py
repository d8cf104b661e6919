"""A sentence with the names and quantities that it contains."""

from collections.abc import Mapping
from dataclasses import dataclass

from neerbhoomi.assistant.understanding.lexicon import NAME_KINDS, Lexicon, Mention
from neerbhoomi.assistant.understanding.quantities import Quantity, read_quantities
from neerbhoomi.assistant.understanding.spelling import (
    NativeSpellings,
    SpellingCorrector,
    get_word_frequency,
)
from neerbhoomi.assistant.understanding.vocabulary import DATA_DIRECTORY, list_names, read_data_file
from neerbhoomi.assistant.understanding.words import fold_word, is_numeral, split_written_words
from neerbhoomi.localization import Language

MAX_WORD_COUNT = 80
# About the 500 commonest words of a language, among which there are hardly any names of things.
MIN_FUNCTION_WORD_FREQUENCY = 2e-4
# The towns and goods in the examples occur less often than this.
MIN_COMMON_WORD_COUNT = 2
MIN_CONTENT_WORD_LENGTH = 3


@dataclass(frozen=True)
class Sentence:
    written_words: tuple[str, ...]
    # Before spelling correction, which does not know the names of fields and markets.
    original_words: tuple[str, ...]
    words: tuple[str, ...]
    mentions: tuple[Mention, ...]
    quantities: tuple[Quantity, ...]
    content_word_indices: frozenset[int]

    def list_mentions(self, *kinds: str) -> list[Mention]:
        return [mention for mention in self.mentions if mention.kind in kinds]

    def list_codes(self, kind: str) -> tuple[str, ...]:
        """Return the codes of kind that are named: the longest name first, then the earliest."""
        mentions = sorted(self.list_mentions(kind), key=lambda item: -len(item.word_indices))
        return tuple(dict.fromkeys(mention.code for mention in mentions))

    def find_code(self, kind: str) -> str | None:
        return next(iter(self.list_codes(kind)), None)

    def find_code_at(self, kind: str, *indices: int) -> str | None:
        """Return the code of kind at the first of indices that has one."""
        mentions = self.list_mentions(kind)
        codes = (item.code for index in indices for item in mentions if index in item.word_indices)
        return next(codes, None)

    def collect_word_indices(self, *kinds: str) -> set[int]:
        return {index for mention in self.list_mentions(*kinds) for index in mention.word_indices}

    def is_corrected(self, mention: Mention) -> bool:
        return any(
            self.words[index] != self.original_words[index] for index in mention.word_indices
        )

    def list_unexplained_indices(self) -> list[int]:
        explained_indices = {index for item in self.mentions for index in item.word_indices}
        return sorted(self.content_word_indices - explained_indices)


def is_false_inflection(mention: Mention, written_words: tuple[str, ...]) -> bool:
    """A very common word is no inflection of a name: எல்லாம் (all) is not எள் (sesame)."""
    return (
        mention.kind in NAME_KINDS
        and not mention.is_exact
        and all(
            get_word_frequency(written_words[index]) >= MIN_FUNCTION_WORD_FREQUENCY
            for index in mention.word_indices
        )
    )


def mark_quantities(mentions: list[Mention], quantities: tuple[Quantity, ...]) -> list[Mention]:
    """Replace the mentions inside each quantity, since "50 gram" names no crop."""
    for quantity in quantities:
        if quantity.unit:
            indices = frozenset(quantity.word_indices)
            mentions = [mention for mention in mentions if not mention.word_indices <= indices]
            mentions.append(Mention("quantity", quantity.unit, indices, is_exact=True))
    return mentions


class SentenceParser:
    def __init__(self, example_word_counts: Mapping[str, int]) -> None:
        self._example_word_counts = example_word_counts
        self._lexicon = Lexicon(list_names())
        known_words = [*self._lexicon.words, *example_word_counts]
        self._corrector = SpellingCorrector(known_words)
        # By sound alone, "potten" (I put) would be புதினா (mint).
        self._native_spellings = NativeSpellings(
            [word for word in known_words if word not in self._lexicon.name_words],
            self._lexicon.stems,
        )
        self._homographs = read_data_file(DATA_DIRECTORY / "homographs.yaml")

    def _correct_word(self, written_word: str, language: Language = Language.ENGLISH) -> str:
        """An everyday word is never corrected, or "bank" would become a farming term."""
        if meaning := self._homographs[language].get(written_word):
            return fold_word(meaning)
        word = fold_word(written_word)
        is_correct = (
            is_numeral(word)
            or get_word_frequency(written_word)
            or self._lexicon.list_stem_phrases(word)
        )
        if is_correct:
            return word
        is_romanized = word.isascii() and language is not Language.ENGLISH
        is_unknown = is_romanized and not self._corrector.is_known(
            self._corrector.respell_word(word)
        )
        if is_unknown and (native_word := self._native_spellings.find_word(word, language)):
            return native_word
        # An English plural keeps its "s" in a Hindi or Tamil sentence.
        is_english = word.isascii() and (not is_romanized or word.endswith("s"))
        return self._corrector.correct_word(word, is_english=is_english)

    def _split_compound(self, written_word: str) -> tuple[str, ...]:
        is_unknown = (
            written_word.isascii()
            and written_word.isalpha()
            and not get_word_frequency(written_word)
            and not self._corrector.is_known(self._correct_word(written_word))
        )
        return self._corrector.split_compound(written_word) if is_unknown else (written_word,)

    def _is_content_word(self, written_word: str, word: str) -> bool:
        return (
            len(word) >= MIN_CONTENT_WORD_LENGTH
            and not is_numeral(word)
            and get_word_frequency(written_word) < MIN_FUNCTION_WORD_FREQUENCY
            and self._example_word_counts.get(word, 0) < MIN_COMMON_WORD_COUNT
        )

    def parse_text(self, text: str, language: Language = Language.ENGLISH) -> Sentence:
        written_words = tuple(
            part
            for word in split_written_words(text)[:MAX_WORD_COUNT]
            for part in (self._split_compound(word) if language is not Language.TAMIL else (word,))
        )
        original_words = tuple(map(fold_word, written_words))
        words = tuple(self._correct_word(word, language) for word in written_words)
        mentions = [
            mention
            for mention in self._lexicon.find_mentions(words, original_words)
            if not is_false_inflection(mention, written_words)
        ]
        quantities = tuple(read_quantities(words, mentions))
        content_indices = frozenset(
            index
            for index, word in enumerate(words)
            if self._is_content_word(written_words[index], word)
        )
        return Sentence(
            written_words,
            original_words,
            words,
            tuple(mark_quantities(mentions, quantities)),
            quantities,
            content_indices,
        )
