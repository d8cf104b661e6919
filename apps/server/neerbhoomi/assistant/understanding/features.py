"""What the network sees of each word. A change here needs a new training run."""

import re
from functools import lru_cache

from neerbhoomi.assistant.understanding.lexicon import Mention
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.words import (
    WORD_CACHE_SIZE,
    get_word_keys,
    is_numeral,
    simplify_spelling,
)
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization.transliteration import REPEATED_LETTER_PATTERN

MAX_SPELLING_FEATURE_COUNT = 48
MAX_NAME_FEATURE_COUNT = 6
# Which crop, number or day is named says nothing about what is asked. Which of these is, does.
SPECIFIC_CATEGORIES = (
    "symptom",
    "scheme",
    "scheme_question",
    "topic",
    "unit",
    "direction",
    "negation",
)
# Like the gazetteer's phonetic key, these make a word equal in its own script and in Latin letters.
# They keep more vowels, since short words must stay apart.
SOUND_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        ("zh", "l"),
        ("ee", "i"),
        ("oo", "u"),
        ("(?<=[bcdgjkprst])h+", ""),
        ("m(?=[cdgjkst])", "n"),
        ("a[iy]", "e"),
        ("ei", "e"),
        ("(?<=[ei])y", ""),
        (r"\Ba+", ""),
    )
]
SIMILAR_CONSONANTS = str.maketrans("bfdgqcjzw", "pptkksssv")


def build_sound_key(word: str) -> str:
    key = get_word_keys(word).spelling
    for pattern, replacement in SOUND_RULES:
        key = pattern.sub(replacement, key)
    return REPEATED_LETTER_PATTERN.sub(r"\1", key.translate(SIMILAR_CONSONANTS))


def list_ngrams(prefix: str, text: str, lengths: tuple[int, ...]) -> list[str]:
    padded = f"<{text}>"
    return [
        prefix + padded[start : start + length]
        for length in lengths
        for start in range(len(padded) - length + 1)
    ]


@lru_cache(maxsize=WORD_CACHE_SIZE)
def list_spelling_features(word: str) -> tuple[str, ...]:
    """Return n-grams, which survive inflection and misspelling. Phonetic ones cross scripts."""
    if is_numeral(word):
        return (f"word:{word}", f"digits:{len(word)}", "script:digit")
    key, spelling = get_word_keys(word).phonetic, simplify_spelling(word)
    script = "latin" if word.isascii() else "devanagari" if word < "\u0b80" else "tamil"
    return (
        f"word:{word}",
        f"key:{key}",
        f"script:{script}",
        f"end:{word[-2:]}",
        *list_ngrams("~", build_sound_key(word), (3, 4, 5)),
        *list_ngrams("", spelling, (4,)),
        *dict.fromkeys(f"<{spelling[:length]}" for length in (4, 5, 6)),
    )


def describe_mention(mention: Mention) -> list[str]:
    """Return the classes of a name, so that a pest that the corpus lacks is still a pest."""
    knowledge, (category, code, *_) = load_knowledge_base(), mention
    match category:
        case "problem":
            return [category, f"problem:{knowledge.problems[code].group.kind}"]
        case "group":
            return ["problem", category]
        case "ingredient":
            return ["product", f"ingredient:{knowledge.ingredients[code].kind}"]
        case "nutrient":
            return ["product", "ingredient:nutrient"]
        case "banned_pesticide":
            return ["product", "ingredient:insecticide"]
    return [category, f"{category}:{code}"] if category in SPECIFIC_CATEGORIES else [category]


def list_name_features(sentence: Sentence) -> list[tuple[str, ...]]:
    features: list[list[str]] = [[] for _ in sentence.words]
    for mention in sentence.mentions:
        for index in mention.indices:
            features[index] += (f"name:{feature}" for feature in describe_mention(mention))
    return [tuple(dict.fromkeys(items)) for items in features]
