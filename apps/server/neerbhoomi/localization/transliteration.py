"""Comparison of words across the Latin, Devanagari and Tamil scripts."""

import re
import unicodedata
from functools import cache

import icu

# Applied in order to lower-case Latin letters. Tamil writes no voicing or aspiration, Hindi drops
# its inherent "a" in speech, and romanized spellings double letters freely.
PHONETIC_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"zh", "l"),
        (r"x", "ks"),
        (r"(?<=[bcdgjkprst])h+", ""),
        (r"m(?=[cdgjkst])", "n"),
        (r"(?<=[ei])y", ""),
        (r"y\b", "i"),
        (r"\Ba+", ""),
    )
]
SIMILAR_LETTERS = str.maketrans("bfdgqcjzweo", "pptkksssviu")
REPEATED_LETTER_PATTERN = re.compile(r"([a-z])\1+")


@cache
def get_latin_transliterator() -> icu.Transliterator:
    return icu.Transliterator.createInstance("Any-Latin; Latin-ASCII")


def romanize_text(text: str) -> str:
    """Return text as lower-case ASCII words separated by single spaces."""
    if not text.isascii():
        text = get_latin_transliterator().transliterate(unicodedata.normalize("NFC", text))
    ascii_text = text.encode("ascii", "ignore").decode().replace("'", "")
    return " ".join(re.findall(r"[a-z0-9]+", ascii_text.lower()))


def build_phonetic_key(text: str) -> str:
    """Return a rough spelling that is the same for Thanjavur, तंजावुर and தஞ்சாவூர்."""
    key = romanize_text(text)
    for pattern, replacement in PHONETIC_RULES:
        key = pattern.sub(replacement, key)
    return REPEATED_LETTER_PATTERN.sub(r"\1", key.translate(SIMILAR_LETTERS))
