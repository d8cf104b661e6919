"""What the classifiers see of a sentence."""

from functools import lru_cache
from itertools import groupby, pairwise

from neerbhoomi.assistant.understanding.lexicon import Mention
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.spelling import get_word_keys
from neerbhoomi.assistant.understanding.words import WORD_CACHE_SIZE, is_numeral
from neerbhoomi.knowledge_base.loader import load_knowledge_base

NGRAM_LENGTHS = (3, 4, 5)
# Which crop, field or day is named says nothing about the intent.
PLACEHOLDER_BY_KIND = {
    "crop": "<crop>",
    "field": "<crop>",
    "day": "<day>",
    "two_way_day": "<day>",
    "weekday": "<day>",
    "quantity": "<quantity>",
}
LONG_SENTENCE_TOKEN_COUNT = 4


def list_tokens(sentence: Sentence) -> list[str]:
    tokens = ["<number>" if is_numeral(word) else word for word in sentence.words]
    for mention in sentence.mentions:
        if placeholder := PLACEHOLDER_BY_KIND.get(mention.kind):
            for index in mention.word_indices:
                tokens[index] = placeholder
    return [token for token, _ in groupby(tokens)]


@lru_cache(maxsize=WORD_CACHE_SIZE)
def list_word_ngrams(word: str) -> tuple[str, ...]:
    padded = f" {get_word_keys(word).spelling} "
    return tuple(
        padded[start : start + length]
        for length in NGRAM_LENGTHS
        for start in range(len(padded) - length + 1)
    )


def list_character_features(sentence: Sentence) -> list[str]:
    """Return n-grams of the romanized words, which survive inflection and misspelling."""
    words = [token for token in list_tokens(sentence) if not token.startswith("<")]
    return [ngram for word in words for ngram in list_word_ngrams(word)]


def list_word_features(sentence: Sentence) -> list[str]:
    """Return words and word pairs as phonetic keys, which are equal across scripts."""
    keys = [
        token if token.startswith("<") else get_word_keys(token).phonetic
        for token in list_tokens(sentence)
    ]
    return [*keys, *map(" ".join, pairwise(["^", *keys, "$"]))]


def categorize_mention(mention: Mention) -> str | None:
    knowledge = load_knowledge_base()
    match mention.kind:
        case "problem":
            return f"problem:{knowledge.problems[mention.code].group.kind}"
        case "group":
            return f"problem:{knowledge.problem_groups[mention.code].kind}"
        case "ingredient":
            return f"ingredient:{knowledge.ingredients[mention.code].kind}"
        case "topic":
            return f"topic:{knowledge.topics[mention.code].category}"
        case "attribute":
            return f"{mention.kind}:{mention.code}"
        case "crop" | "symptom" | "scheme" | "banned_pesticide":
            return mention.kind
    return None


def list_name_features(sentence: Sentence) -> list[str]:
    """Return the categories of the names, so that a pest absent from the examples is still one."""
    token_count = min(len(list_tokens(sentence)), LONG_SENTENCE_TOKEN_COUNT)
    return [*filter(None, map(categorize_mention, sentence.mentions)), f"length:{token_count}"]
