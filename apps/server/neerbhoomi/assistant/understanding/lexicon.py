"""Finds known names among words. Whether a name is meant is for the network to say."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import cache
from typing import NamedTuple

from neerbhoomi.assistant.understanding.vocabulary import Name, list_names
from neerbhoomi.assistant.understanding.words import list_base_forms, split_words


class Phrase(NamedTuple):
    category: str
    code: str
    words: tuple[str, ...]


class Mention(NamedTuple):
    category: str
    code: str
    indices: range
    # False if a word matched only through its base form.
    is_exact: bool


def is_hidden(mention: Mention, other: Mention) -> bool:
    """Within a category, a name hides the shorter names inside it: "black gram" hides "gram"."""
    is_inside = other.indices[0] <= mention.indices[0] and mention.indices[-1] <= other.indices[-1]
    is_weaker = (len(mention.indices), mention.is_exact) < (len(other.indices), other.is_exact)
    return mention.category == other.category and is_inside and is_weaker


class Lexicon:
    def __init__(self, names: Iterable[Name]) -> None:
        self._phrases_by_first_word: dict[str, dict[Phrase, None]] = defaultdict(dict)
        for category, code, text in names:
            words = split_words(text)
            # "White fly" is also written as one word.
            for form in (words, ("".join(words),)) if len(words) == 2 else filter(None, [words]):
                self._phrases_by_first_word[form[0]][Phrase(category, code, form)] = None

    def _match_phrases(self, words: Sequence[str], start: int) -> Iterator[Mention]:
        for form in sorted(list_base_forms(words[start])):
            for category, code, expected_words in self._phrases_by_first_word.get(form, ()):
                end = start + len(expected_words)
                if end <= len(words) and all(
                    expected in list_base_forms(word)
                    for word, expected in zip(words[start:end], expected_words, strict=True)
                ):
                    is_exact = expected_words == tuple(words[start:end])
                    yield Mention(category, code, range(start, end), is_exact)

    def find_mentions(self, words: Sequence[str]) -> tuple[Mention, ...]:
        mentions = dict.fromkeys(
            mention for start in range(len(words)) for mention in self._match_phrases(words, start)
        )
        return tuple(
            mention
            for mention in mentions
            if not any(is_hidden(mention, other) for other in mentions)
        )


@cache
def load_lexicon() -> Lexicon:
    return Lexicon(list_names())
