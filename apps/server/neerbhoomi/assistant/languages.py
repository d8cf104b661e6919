"""The language of typed text."""

import re

from neerbhoomi.assistant.understanding.network import load_network
from neerbhoomi.assistant.understanding.sentences import parse_sentence
from neerbhoomi.localization import Language

SCRIPT_PATTERNS = {
    Language.HINDI: re.compile("[\u0900-\u097f]"),
    Language.TAMIL: re.compile("[\u0b80-\u0bff]"),
}
# "OK", "urea" and "PM Kisan" belong to all three languages.
MIN_WORD_COUNT = 3
MIN_PROBABILITY = 0.7
MIN_SHORT_TEXT_PROBABILITY = 0.97


def detect_language(text: str, previous_language: Language) -> Language:
    """Return the language of text, or previous_language where text does not show it."""
    letter_counts = {key: len(pattern.findall(text)) for key, pattern in SCRIPT_PATTERNS.items()}
    if any(letter_counts.values()):
        return max(letter_counts, key=lambda language: letter_counts[language])
    sentence = parse_sentence(text)
    if not sentence.words:
        return previous_language
    probabilities = load_network().read_sentence(sentence, None).languages
    language, probability = max(probabilities.items(), key=lambda item: item[1])
    if len(text.split()) >= MIN_WORD_COUNT:
        is_clear = probability >= MIN_PROBABILITY
    else:
        is_clear = probability >= MIN_SHORT_TEXT_PROBABILITY and language is not Language.ENGLISH
    return language if is_clear else previous_language
