"""Corrects mistyped words to words that the network knows."""

from collections.abc import Sequence
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from neerbhoomi.assistant.understanding.network import load_network
from neerbhoomi.assistant.understanding.sentences import Sentence

FEATURE_PREFIX = "word:"
MIN_CORRECTED_LENGTH = 5
MIN_PART_LENGTH = 2
# Rarer words are often misspellings themselves.
COMMON_WORD_COUNT = 4000


@cache
def index_common_words() -> dict[str, None]:
    """Return the corpus's words as keys, the most frequent first."""
    features = load_network().labels.features
    words = [
        name.removeprefix(FEATURE_PREFIX) for name in features if name.startswith(FEATURE_PREFIX)
    ]
    return dict.fromkeys(words[:COMMON_WORD_COUNT])


def correct_word(word: str) -> Sequence[str]:
    """Return a word that is one edit away, or else the two words that were joined."""
    known = index_common_words()
    if word in known or len(word) < MIN_CORRECTED_LENGTH or not (word.isascii() and word.isalpha()):
        return [word]
    if match := process.extractOne(word, known.keys(), scorer=OSA.distance, score_cutoff=1):
        return [match[0]]
    indices = range(MIN_PART_LENGTH, len(word) - MIN_PART_LENGTH + 1)
    pairs = ((word[:index], word[index:]) for index in indices)
    return next((pair for pair in pairs if all(part in known for part in pair)), [word])


def correct_spelling(sentence: Sentence) -> tuple[str, ...]:
    """Return the words of sentence. Those of a known name stay as they are."""
    name_indices = {index for mention in sentence.mentions for index in mention.indices}
    return tuple(
        part
        for index, word in enumerate(sentence.written_words)
        for part in ([word] if index in name_indices else correct_word(word))
    )
