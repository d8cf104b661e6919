"""Correction of misspelt, misrecognized and transliterated words."""

from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA, Indel

from neerbhoomi.assistant.understanding.words import WORD_CACHE_SIZE, list_base_forms
from neerbhoomi.gazetteer.places import build_name_keys

# A shorter word is one edit away from too many others.
MIN_CORRECTED_LENGTH = 5
MIN_SOUND_ALIKE_SIMILARITY = 0.82
MIN_LENGTH_FOR_TWO_EDITS = 9

get_word_keys = lru_cache(maxsize=WORD_CACHE_SIZE)(build_name_keys)


class SpellingCorrector:
    def __init__(self, known_words: Iterable[str]) -> None:
        """Of two equally close known_words, the earlier one is preferred."""
        self._known_words = dict.fromkeys(known_words)
        self._spellings_by_sound: dict[str, dict[str, str]] = defaultdict(dict)
        self._spellings_by_initial: dict[str, dict[str, str]] = defaultdict(dict)
        for word in self._known_words:
            spelling, phonetic_key = get_word_keys(word)
            self._spellings_by_sound[phonetic_key][word] = spelling
            self._spellings_by_initial[word[0]][word] = spelling

    def correct_word(self, word: str) -> str:
        """Return the known word that word most likely is, or word itself."""
        is_known = not self._known_words.keys().isdisjoint(list_base_forms(word))
        if is_known or len(word) < MIN_CORRECTED_LENGTH:
            return word
        return self._find_sound_alike(word) or self._find_look_alike(word) or word

    def _find_sound_alike(self, word: str) -> str | None:
        spelling, phonetic_key = get_word_keys(word)
        match = process.extractOne(
            spelling,
            self._spellings_by_sound.get(phonetic_key, {}),
            scorer=Indel.normalized_similarity,
            score_cutoff=MIN_SOUND_ALIKE_SIMILARITY,
        )
        return match[2] if match else None

    def _find_look_alike(self, word: str) -> str | None:
        spelling = get_word_keys(word).spelling
        match = process.extractOne(
            spelling,
            self._spellings_by_initial.get(word[0], {}),
            scorer=OSA.distance,
            score_cutoff=2 if len(spelling) >= MIN_LENGTH_FOR_TWO_EDITS else 1,
        )
        return match[2] if match else None
