"""Sentences of English, Hindi and Tamil text."""

import re

# A full stop before a lower-case letter, or between a short word and a digit, ends an
# abbreviation, as in "Plot No. 2".
SENTENCE_BREAK_PATTERN = re.compile(r"(?<=[?!।])\s+|(?<=\.)\s+(?![a-z\d])|(?<=\S{4}\.)\s+(?=\d)")


def split_sentences(text: str) -> list[str]:
    return SENTENCE_BREAK_PATTERN.split(text.strip())


def capitalize_first(text: str) -> str:
    """Unlike str.capitalize, this keeps DAP and names as they are."""
    return text[:1].upper() + text[1:]
