"""Finds pesticides by ingredient, brand or short name, in any script and as misheard."""

from collections.abc import Sequence
from functools import cache, lru_cache
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA
from wordfreq import iter_wordlist

from neerbhoomi.assistant.phrase_patterns import normalize_text
from neerbhoomi.assistant.product_safety.vocabulary import has_concept, load_vocabulary
from neerbhoomi.assistant.understanding.words import WORD_CACHE_SIZE
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization import Language
from neerbhoomi.localization.transliteration import build_phonetic_key

MAX_NAME_WORD_COUNT = 3
MAX_MISHEARD_WORD_COUNT = 2
# Shorter phonetic keys equal those of everyday words.
MIN_KEY_LENGTH = 6
MIN_KEY_LENGTHS_BY_EDIT_COUNT = (MIN_KEY_LENGTH, 8, 10)
# The vowels of a foreign name vary most between speakers and scripts.
VOWEL_REMOVAL = str.maketrans("", "", "aiu")
MIN_CONSONANT_COUNT = 6
# Tamil joins "it", "and" and "with" to a name, in place of its final virama; Bhojpuri adds वा.
NAME_SUFFIXES = (
    "",
    *("ை", "ா", "ும்", "ோட", "ு", "வ", "வை", "ட", "டு", "ப", "பை", "டை", "ல", "ுக்கு", "ய"),
    *("a", "ah", "u", "um", "va", "oda", "वा"),
)
TAMIL_VIRAMA = "்"


class NameIndex(NamedTuple):
    """The pesticide's code for each form of a name."""

    by_spelling: dict[str, str]
    by_ambiguous_spelling: dict[str, str]
    by_key: dict[str, str]
    by_consonants: dict[str, str]


class NameMatch(NamedTuple):
    edit_count: int
    word_indices: range
    code: str


@lru_cache(maxsize=WORD_CACHE_SIZE)
def build_word_key(word: str) -> str:
    # The "y" of "glyphosate" is a vowel in Hindi and Tamil.
    return build_phonetic_key(word).replace("y", "i").replace("ii", "i")


@cache
def load_name_index() -> NameIndex:
    knowledge = load_knowledge_base()
    pesticides = [item.ingredient for item in knowledge.registrations.values()]
    index = NameIndex({}, {}, {}, {})
    for pesticide in (*pesticides, *knowledge.banned_pesticides.values()):
        for name in (*pesticide.all_names, *pesticide.brands):
            words = normalize_text(name).split()
            for spelling in ("".join(words), " ".join(words)):
                index.by_spelling[spelling.removesuffix(TAMIL_VIRAMA)] = pesticide.code
            key = "".join(map(build_word_key, words))
            index.by_key[key] = index.by_consonants[key.translate(VOWEL_REMOVAL)] = pesticide.code
        for name in pesticide.ambiguous_brands:
            index.by_ambiguous_spelling[normalize_text(name)] = pesticide.code
    return index


@cache
def load_everyday_words() -> frozenset[str]:
    words = (word for language in Language for word in iter_wordlist(language.value, "small"))
    return frozenset(normalize_text(" ".join(words)).split())


def split_candidate_words(text: str) -> list[str]:
    return load_vocabulary()["not_a_product"].sub("", normalize_text(text)).split()


def is_product_position(words: Sequence[str], index: int) -> bool:
    """Return whether words[index] stands where a product does: "spray X", "X छिड़कें"."""
    vocabulary = load_vocabulary()
    preceding_texts = (" ".join(words[max(index - count, 0) : index]) for count in (1, 2))
    return bool(
        any(map(vocabulary["before_product"].fullmatch, preceding_texts))
        or vocabulary["after_product"].match(" ".join(words[index + 1 :]))
    )


@lru_cache(maxsize=WORD_CACHE_SIZE)
def match_name(words: tuple[str, ...]) -> tuple[int, str] | None:
    """Return the edit count and the code of the name that words spell."""
    # Everyday words are neither joined nor corrected: "ka rate" is not Karate, "sensor" not Sencor.
    is_everyday = load_everyday_words().issuperset(words)
    index, spelling = load_name_index(), (" " if is_everyday else "").join(words)
    for suffix in ("",) if is_everyday else NAME_SUFFIXES:
        if code := index.by_spelling.get(spelling.removesuffix(suffix).removesuffix(TAMIL_VIRAMA)):
            return 0, code
    if is_everyday or len(words) > MAX_MISHEARD_WORD_COUNT:
        return None
    key = "".join(map(build_word_key, words))
    # Several words in a row resemble a name more often than one does.
    length = len(key) - 2 * (len(words) - 1)
    max_edit_count = sum(length >= minimum for minimum in MIN_KEY_LENGTHS_BY_EDIT_COUNT) - 1
    if max_edit_count < 0:
        return None
    nearest = process.extractOne(
        key, index.by_key.keys(), scorer=OSA.distance, score_cutoff=max_edit_count
    )
    if nearest:
        return int(nearest[1]), index.by_key[nearest[0]]
    consonants = key.translate(VOWEL_REMOVAL)
    is_transliterated = len(words) == 1 and not spelling.isascii()
    if (
        is_transliterated
        and len(consonants) >= MIN_CONSONANT_COUNT
        and consonants in index.by_consonants
    ):
        return max_edit_count + 1, index.by_consonants[consonants]
    return None


def list_name_matches(words: Sequence[str]) -> list[NameMatch]:
    """Return matches that do not overlap, preferring the closest and then the longest."""
    ambiguous_codes = load_name_index().by_ambiguous_spelling
    candidates = []
    for start, word in enumerate(words):
        if word in ambiguous_codes and (
            is_product_position(words, start)
            or (word not in load_everyday_words() and has_concept(" ".join(words), "application"))
        ):
            candidates.append(NameMatch(0, range(start, start + 1), ambiguous_codes[word]))
        for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1):
            if match := match_name(tuple(words[start:end])):
                candidates.append(NameMatch(match[0], range(start, end), match[1]))
    matches: list[NameMatch] = []
    for candidate in sorted(
        candidates, key=lambda item: (item.edit_count, -len(item.word_indices))
    ):
        if all(set(item.word_indices).isdisjoint(candidate.word_indices) for item in matches):
            matches.append(candidate)
    return sorted(matches, key=lambda item: item.word_indices.start)


def find_product_codes(text: str) -> list[str]:
    """Return the codes of the chemical pesticides that text names, in order."""
    matches = list_name_matches(split_candidate_words(text))
    codes: list[str] = []
    for match in matches:
        # "Metalaxyl mancozeb" is one product, with a registration of its own.
        mixtures = (f"{codes[-1]}_{match.code}", f"{match.code}_{codes[-1]}") if codes else ()
        if mixture := next(filter(load_knowledge_base().registrations.get, mixtures), None):
            codes[-1] = mixture
        else:
            codes.append(match.code)
    return list(dict.fromkeys(codes))


def has_product_word(text: str) -> bool:
    """Return whether one word of text is a product. This is much faster than find_product_codes."""
    return any(match_name((word,)) for word in split_candidate_words(text))


def has_unidentified_product(text: str) -> bool:
    """Return whether text speaks of a product without its name, such as "the loose powder"."""
    words = split_candidate_words(text)
    known_indices = {index for match in list_name_matches(words) for index in match.word_indices}
    other_words = (word for index, word in enumerate(words) if index not in known_indices)
    return has_concept(" ".join(other_words), "unidentified_product")
