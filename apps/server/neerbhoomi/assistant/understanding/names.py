"""Links the words that the network marks as a name to the entries of the knowledge base."""

from collections.abc import Mapping
from functools import cache
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from neerbhoomi.assistant.understanding.lexicon import Mention
from neerbhoomi.assistant.understanding.network import Tag, load_network
from neerbhoomi.assistant.understanding.sentences import Sentence, parse_sentence
from neerbhoomi.assistant.understanding.vocabulary import list_names
from neerbhoomi.assistant.understanding.words import list_base_forms, simplify_spelling, split_words

CATEGORIES_BY_TAG = {
    Tag.CROP: ("crop",),
    Tag.PROBLEM: ("problem", "group"),
    Tag.WEED: ("weed",),
    Tag.PRODUCT: ("ingredient", "banned_pesticide", "nutrient", "topic"),
}
# One wrong letter in five, or two in nine.
MIN_SIMILARITY = 0.76


class Link(NamedTuple):
    # Empty for a name that the knowledge base lacks.
    mentions: list[Mention]

    def list_codes(self, category: str) -> list[str]:
        return [mention.code for mention in self.mentions if mention.category == category]


def join_spellings(words: tuple[str, ...]) -> str:
    return "".join(map(simplify_spelling, words))


def list_longest_mentions(name: Sentence, tag: Tag) -> list[Mention]:
    mentions = name.list_mentions(*CATEGORIES_BY_TAG[tag])
    length = max((len(mention.indices) for mention in mentions), default=0)
    return [mention for mention in mentions if len(mention.indices) == length]


def find_similar_name(words: tuple[str, ...], names_by_spelling: Mapping[str, str]) -> str | None:
    """Return the name that is spelt most like words or their base form."""
    matches = (
        process.extractOne(
            join_spellings((*words[:-1], form)),
            names_by_spelling.keys(),
            scorer=OSA.normalized_similarity,
            score_cutoff=MIN_SIMILARITY,
        )
        for form in sorted(list_base_forms(words[-1]), key=lambda form: (-len(form), form))
    )
    best = max(filter(None, matches), key=lambda match: match[1], default=None)
    return names_by_spelling[best[0]] if best else None


@cache
def index_spellings(tag: Tag) -> dict[str, str]:
    """Return a name of the knowledge base for each spelling that it or the corpus has."""
    names = {
        item.text: item.text for item in list_names() if item.category in CATEGORIES_BY_TAG[tag]
    }
    learnt_names = load_network().labels.english_names[tag]
    known_names = {
        name
        for name in set(learnt_names.values())
        if list_longest_mentions(parse_sentence(name), tag)
    }
    names = {text: name for text, name in learnt_names.items() if name in known_names} | names
    return {join_spellings(split_words(text)): name for text, name in names.items()}


def link_name(span: Sentence, tag: Tag) -> Link:
    """Prefer the knowledge base's own name, then one of the corpus, then a similar spelling."""
    mentions = list_longest_mentions(span, tag)
    name = load_network().labels.english_names[tag].get(" ".join(span.words))
    is_whole = bool(mentions) and len(mentions[0].indices) == len(span.words)
    if is_whole and (name is None or any(mention.is_exact for mention in mentions)):
        return Link(mentions)
    if name and (named := list_longest_mentions(parse_sentence(name), tag)):
        return Link(named)
    name = find_similar_name(split_words(name or "") or span.words, index_spellings(tag))
    return Link(list_longest_mentions(parse_sentence(name), tag) if name else mentions)
