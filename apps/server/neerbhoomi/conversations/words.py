"""Splitting of text into words, and matching of a search word against a vocabulary."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from neerbhoomi.localization.transliteration import build_phonetic_key, romanize_text

# \w leaves out the vowel signs of Devanagari and Tamil.
WORD_CHARACTER = r"[\w\u0900-\u0963\u0b80-\u0bff]"
WORD_PATTERN = re.compile(WORD_CHARACTER + "{2,40}")
# Hindi is written with either nasal sign, and with or without the nukta.
SPELLING_VARIANTS = str.maketrans({"\u0901": "\u0902", "\u093c": None})
# A Tamil suffix replaces the virama that ends its stem.
TAMIL_VIRAMA = "\u0bcd"
CHARACTERS_PER_EDIT = 4
MAX_EDIT_COUNT = 2
# Phonetic keys are too coarse alone: "wheat" and "விட" have the same one.
MIN_ROMANIZED_SIMILARITY = 60


@dataclass(frozen=True)
class Vocabulary:
    """Normalized words, and the phonetic key of each at the same index."""

    words: Sequence[str]
    phonetic_keys: Sequence[str]


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", text).lower().translate(SPELLING_VARIANTS)


def split_normalized_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(normalize_text(text))


def find_similar_indices(text: str, candidates: Sequence[str], word_length: int) -> list[int]:
    max_edit_count = min(word_length // CHARACTERS_PER_EDIT, MAX_EDIT_COUNT)
    matches = process.extract(
        text, candidates, scorer=OSA.distance, score_cutoff=max_edit_count, limit=None
    )
    return [index for _, _, index in matches]


def get_script_name(word: str) -> str:
    return unicodedata.name(word[0], "").partition(" ")[0]


def find_transliterations(search_word: str, vocabulary: Vocabulary) -> set[str]:
    romanized = romanize_text(search_word)
    key = build_phonetic_key(search_word)
    indices = find_similar_indices(key, vocabulary.phonetic_keys, len(key) + 1)
    return {
        word
        for word in (vocabulary.words[index] for index in indices)
        if get_script_name(word) != get_script_name(search_word)
        and fuzz.ratio(romanized, romanize_text(word)) >= MIN_ROMANIZED_SIMILARITY
    }


def find_matching_words(search_word: str, vocabulary: Vocabulary) -> set[str]:
    """Return the words that begin with search_word or spell it in another script.

    Misspellings are tried only when no word begins with it, or "price" would also find "rice".
    """
    stem = search_word.removesuffix(TAMIL_VIRAMA)
    words = {word for word in vocabulary.words if word.startswith(stem)}
    if not words and not search_word.isdigit():
        indices = find_similar_indices(search_word, vocabulary.words, len(search_word))
        words = {vocabulary.words[index] for index in indices}
    return words | find_transliterations(search_word, vocabulary)
