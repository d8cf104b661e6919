"""Finds phrases of three languages in text without correcting any word.

A vocabulary file maps each concept to lines of comma-separated phrases. A phrase is a regular
expression that matches from the start of a word, so a stem covers its inflections. In a phrase:

    $      ends the word
    *      is the rest of the word
    ~      is the rest of the word and up to three more words
    space  is optional, since speech recognizers join and split words freely

Phrases are folded like the text, so they cannot use a class such as [a-z].
"""

import re
import unicodedata
from pathlib import Path

import yaml

# \w leaves out the vowel signs of Devanagari and Tamil.
WORD_PATTERN = re.compile(r"\d+|[a-z]+|[\u0900-\u0963]+|[\u0b82-\u0bd7]+")
# Letters that writers and speech recognizers confuse, and marks that they leave out.
EQUIVALENT_LETTERS = str.maketrans("ँीूईऊशषॉணநறளழwz", "ंिुइउससाனனரலலvj", "\u093c\u200c\u200d'’")
# "ee" and "oo" are kept, or "feel" would equal "fell".
DOUBLED_LETTER_PATTERN = re.compile(r"([a-df-np-z])\1+")
PHRASE_OPERATORS = {" ~ ": r"(?:\S*(?: \S+){0,3}? )?", "*": r"\S*", "$": r"(?!\S)", " ": " ?"}
PHRASE_OPERATOR_PATTERN = re.compile("|".join(map(re.escape, PHRASE_OPERATORS)))


def fold_spelling(text: str) -> str:
    letters = unicodedata.normalize("NFKD", text).lower().replace("zh", "l").replace("dh", "th")
    letters = unicodedata.normalize("NFC", letters.translate(EQUIVALENT_LETTERS))
    return DOUBLED_LETTER_PATTERN.sub(r"\1", letters.replace("ph", "f"))


def normalize_text(text: str) -> str:
    """Return the words of text in folded spelling, separated by single spaces."""
    return " ".join(WORD_PATTERN.findall(fold_spelling(text)))


def compile_phrases(lines: list[str]) -> re.Pattern[str]:
    phrases = (phrase.strip() for line in lines for phrase in fold_spelling(line).split(","))
    source = PHRASE_OPERATOR_PATTERN.sub(
        lambda match: PHRASE_OPERATORS[match[0]], "|".join(phrases)
    )
    # Groups that capture make a long alternation several times slower.
    source = re.sub(r"\((?!\?)", "(?:", source)
    return re.compile(rf"(?<!\S)(?:{source})")


def read_vocabulary(path: Path) -> dict[str, re.Pattern[str]]:
    """Return each concept's pattern, which applies to the output of normalize_text."""
    lines_by_concept = yaml.load(path.read_bytes(), yaml.CBaseLoader)
    return {concept: compile_phrases(lines) for concept, lines in lines_by_concept.items()}
