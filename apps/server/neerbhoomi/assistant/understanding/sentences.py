"""Words with the known names among them."""

from collections.abc import Sequence
from dataclasses import dataclass

from neerbhoomi.assistant.understanding.lexicon import Mention, load_lexicon
from neerbhoomi.assistant.understanding.words import fold_word, split_written_words

MAX_WORD_COUNT = 80


@dataclass(frozen=True)
class Sentence:
    written_words: tuple[str, ...]
    words: tuple[str, ...]
    mentions: tuple[Mention, ...]

    @property
    def text(self) -> str:
        return " ".join(self.written_words)

    def list_mentions(self, *categories: str) -> list[Mention]:
        return [mention for mention in self.mentions if mention.category in categories]

    def list_codes(self, category: str) -> tuple[str, ...]:
        """Return the codes of category: that of the longest name first, then the earliest."""
        mentions = sorted(self.list_mentions(category), key=lambda item: -len(item.indices))
        return tuple(dict.fromkeys(mention.code for mention in mentions))

    def find_code(self, category: str) -> str | None:
        return next(iter(self.list_codes(category)), None)

    def find_code_at(self, category: str, *indices: int) -> str | None:
        """Return the code of category at the first of indices that has one."""
        mentions = self.list_mentions(category)
        return next((item.code for at in indices for item in mentions if at in item.indices), None)

    def collect_indices(self, *categories: str) -> set[int]:
        return {index for mention in self.list_mentions(*categories) for index in mention.indices}


def build_sentence(written_words: Sequence[str]) -> Sentence:
    words = tuple(map(fold_word, written_words))
    return Sentence(tuple(written_words), words, load_lexicon().find_mentions(words))


def parse_sentence(text: str) -> Sentence:
    return build_sentence(split_written_words(text)[:MAX_WORD_COUNT])
