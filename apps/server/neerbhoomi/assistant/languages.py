"""The language of typed or transcribed text."""

import re

from neerbhoomi.localization import Language


def detect_language(text: str, previous_language: Language) -> Language:
    """Return the language of text, or previous_language where text does not show it."""
    if re.search("[\u0900-\u097f]", text):
        return Language.HINDI
    if re.search("[\u0b80-\u0bff]", text):
        return Language.TAMIL
    return previous_language
