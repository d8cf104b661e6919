"""Links the words that the network marks as a name to the entries of the knowledge base."""

from functools import cache
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import Indel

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
MIN_SIMILARITY = 0.8


class Link(NamedTuple):
    # Empty for a name that the knowledge base lacks.
    mentions: list[Mention]
    # The name is only spelt like a known one.
    is_guess: bool = False

    def list_codes(self, category: str) -> list[str]:
        return [mention.code for mention in self.mentions if mention.category == category]


def join_spellings(words: tuple[str, ...]) -> str:
    return "".join(map(simplify_spelling, words))


@cache
def index_spellings(tag: Tag) -> dict[str, str]:
    """Return a name that the lexicon can be asked for, by each spelling that is known for tag."""
    names = {
        item.text: item.text for item in list_names() if item.category in CATEGORIES_BY_TAG[tag]
    }
    names = load_network().labels.english_names[tag] | names
    return {join_spellings(split_words(text)): name for text, name in names.items()}


def list_longest_mentions(name: Sentence, tag: Tag) -> list[Mention]:
    mentions = name.list_mentions(*CATEGORIES_BY_TAG[tag])
    length = max((len(mention.indices) for mention in mentions), default=0)
    return [mention for mention in mentions if len(mention.indices) == length]


def find_similar_name(span: Sentence, tag: Tag) -> tuple[float, str | None]:
    """Return the known name that is spelt most like span or its base form, and their similarity."""
    names = index_spellings(tag)
    matches = (
        process.extractOne(
            join_spellings((*span.words[:-1], form)),
            names.keys(),
            scorer=Indel.normalized_similarity,
            score_cutoff=MIN_SIMILARITY,
        )
        for form in sorted(list_base_forms(span.words[-1]), key=lambda form: (-len(form), form))
    )
    best = max(filter(None, matches), key=lambda match: match[1], default=None)
    return (best[1], names[best[0]]) if best else (0, None)


def link_name(span: Sentence, tag: Tag) -> Link:
    """Prefer the knowledge base's own name, then one of the corpus, then a similar spelling."""
    mentions = list_longest_mentions(span, tag)
    is_whole = bool(mentions) and len(mentions[0].indices) == len(span.words)
    if is_whole and any(mention.is_exact for mention in mentions):
        return Link(mentions)
    name = load_network().labels.english_names[tag].get(" ".join(span.words))
    similarity, name = (1, name) if name else find_similar_name(span, tag)
    if name is None or (is_whole and similarity < 1):
        return Link(mentions)
    return Link(list_longest_mentions(parse_sentence(name), tag) or mentions, similarity < 1)
