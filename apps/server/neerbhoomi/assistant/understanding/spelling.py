"""Correction of misspelt, misrecognized and transliterated words."""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA, Indel
from wordfreq import get_frequency_dict

from neerbhoomi.assistant.understanding.words import WORD_CACHE_SIZE, list_base_forms
from neerbhoomi.gazetteer.places import build_name_keys
from neerbhoomi.localization import Language
from neerbhoomi.localization.transliteration import REPEATED_LETTER_PATTERN

# Romanized Hindi and Tamil have no standard spelling: phool, fool and ful are one word.
EQUIVALENT_SPELLINGS = {"ee": "i", "oo": "u", "ph": "f", "sh": "s", "w": "v", "zh": "l", "z": "j"}
EQUIVALENT_SPELLING_PATTERN = re.compile("|".join(EQUIVALENT_SPELLINGS))
MIN_RESPELT_LENGTH = 3
# A shorter word is one edit away from too many others.
MIN_CORRECTED_LENGTH = 5
MIN_SOUND_ALIKE_SIMILARITY = 0.82
MIN_LENGTH_FOR_TWO_EDITS = 9
MIN_CONSONANT_COUNT = 4
MIN_CONSONANT_MATCH_SIMILARITY = 0.7
# A phonetic key has no "a", so a shorter one fits too many words.
MIN_NATIVE_KEY_LENGTH = 4
MIN_HINDI_SIMILARITY = 0.65
MIN_COMPOUND_PART_LENGTH = 4
JOINED_WORDS = ("in", "of", "on", "the", "for", "me")
VOWEL_REMOVAL = str.maketrans("", "", "aiuy")

get_word_keys = lru_cache(maxsize=WORD_CACHE_SIZE)(build_name_keys)


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_consonants(word: str) -> str:
    return get_word_keys(word).phonetic.translate(VOWEL_REMOVAL)


def get_word_frequency(written_word: str) -> float:
    """Return the fraction of written_word in general text, or 0 below one in a million words."""
    return max(
        get_frequency_dict(language, "small").get(written_word, 0.0) for language in Language
    )


def get_script_language(word: str) -> Language:
    if word.isascii():
        return Language.ENGLISH
    return Language.HINDI if word[0] < "\u0b80" else Language.TAMIL


def simplify_spelling(word: str) -> str:
    word = EQUIVALENT_SPELLING_PATTERN.sub(lambda match: EQUIVALENT_SPELLINGS[match[0]], word)
    return REPEATED_LETTER_PATTERN.sub(r"\1", word)


class SpellingCorrector:
    def __init__(self, known_words: Iterable[str]) -> None:
        """Of two equally close known_words, the earlier one is preferred."""
        self._known_words = dict.fromkeys(known_words)
        self._word_by_simple_spelling: dict[str, str] = {}
        self._spellings_by_sound: dict[str, dict[str, str]] = defaultdict(dict)
        self._spellings_by_initial: dict[str, dict[str, str]] = defaultdict(dict)
        self._words_by_consonants: dict[str, list[str]] = defaultdict(list)
        for word in self._known_words:
            self._words_by_consonants[get_consonants(word)].append(word)
            spelling, phonetic_key = get_word_keys(word)
            self._word_by_simple_spelling.setdefault(simplify_spelling(word), word)
            self._spellings_by_sound[phonetic_key][word] = spelling
            self._spellings_by_initial[word[0]][word] = spelling

    def is_known(self, word: str) -> bool:
        return not self._known_words.keys().isdisjoint(list_base_forms(word))

    def respell_word(self, word: str) -> str:
        return self._word_by_simple_spelling.get(simplify_spelling(word), word)

    def correct_word(self, word: str, *, is_english: bool) -> str:
        """Return the known word that word most likely is, or word itself."""
        if len(word) < MIN_RESPELT_LENGTH or word in self._known_words:
            return word
        if respelt_word := self._word_by_simple_spelling.get(simplify_spelling(word)):
            return respelt_word
        if len(word) < MIN_CORRECTED_LENGTH or self.is_known(word):
            return word
        match = self._find_sound_alike(word) or self._find_edit_distance_match(word)
        if match or not is_english:
            return match or word
        # "Varities" is two edits from "variety", but its base form is one.
        forms = [
            form for form in sorted(list_base_forms(word)) if len(form) >= MIN_CORRECTED_LENGTH
        ]
        matches = map(self._find_edit_distance_match, forms)
        return next(filter(None, matches), None) or self._find_consonant_match(word) or word

    def split_compound(self, word: str) -> tuple[str, ...]:
        """Return the two known words that a missing space has joined, as in "inpaddy"."""
        for index in range(1, len(word)):
            parts = word[:index], word[index:]
            if all(
                part in JOINED_WORDS
                or (len(part) >= MIN_COMPOUND_PART_LENGTH and self.is_known(part))
                for part in parts
            ):
                return parts
        return (word,)

    def _find_sound_alike(self, word: str) -> str | None:
        spelling, phonetic_key = get_word_keys(word)
        match = process.extractOne(
            spelling,
            self._spellings_by_sound.get(phonetic_key, {}),
            scorer=Indel.normalized_similarity,
            score_cutoff=MIN_SOUND_ALIKE_SIMILARITY,
        )
        return match[2] if match else None

    def _find_edit_distance_match(self, word: str) -> str | None:
        spelling = get_word_keys(word).spelling
        match = process.extractOne(
            spelling,
            self._spellings_by_initial.get(word[0], {}),
            scorer=OSA.distance,
            score_cutoff=2 if word.isascii() and len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1,
        )
        return match[2] if match else None

    def _find_consonant_match(self, word: str) -> str | None:
        consonants = get_consonants(word)
        if not word.isascii() or len(consonants) < MIN_CONSONANT_COUNT:
            return None
        match = process.extractOne(
            word,
            self._words_by_consonants.get(consonants, ()),
            scorer=Indel.normalized_similarity,
            score_cutoff=MIN_CONSONANT_MATCH_SIMILARITY,
        )
        return match[0] if match else None


def is_spelt_alike(word: str, native_word: str) -> bool:
    """A phonetic key joins b with p and d with t, as Tamil does. In Hindi they tell words apart."""
    native = get_word_keys(native_word).spelling
    spelling = get_word_keys(word).spelling[: len(native) + 1]
    return Indel.normalized_similarity(spelling, native) >= MIN_HINDI_SIMILARITY


class NativeSpellings:
    """Finds the Hindi or Tamil word or stem that a romanized word sounds like."""

    def __init__(self, words: Iterable[str], stems: Iterable[str]) -> None:
        self._words, self._stems = (
            {
                (get_script_language(item), get_word_keys(item).phonetic): item
                for item in reversed(list(items))
            }
            for items in (words, stems)
        )

    def find_word(self, word: str, language: Language) -> str | None:
        keys = [get_word_keys(form).phonetic for form in (word, *sorted(list_base_forms(word)))]
        prefixes = [keys[0][:length] for length in range(len(keys[0]), 0, -1)]
        matches = (
            table.get((language, key))
            for table, candidates in ((self._words, keys), (self._stems, prefixes))
            for key in candidates
            if len(key) >= MIN_NATIVE_KEY_LENGTH
        )
        return next(
            (
                match
                for match in filter(None, matches)
                if language is Language.TAMIL or is_spelt_alike(word, match)
            ),
            None,
        )
