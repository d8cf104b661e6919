"""Everything that is learnt from the example utterances, trained once per process."""

from collections import Counter
from collections.abc import Sequence
from functools import cache

from neerbhoomi.assistant.understanding.sentences import Sentence, SentenceParser
from neerbhoomi.assistant.understanding.spelling import get_word_frequency
from neerbhoomi.assistant.understanding.utterances import Utterance, load_utterances
from neerbhoomi.assistant.understanding.words import split_words
from neerbhoomi.localization import Language

# Words can end a question if they do so in this fraction of their uses.
MIN_ENDING_FRACTION = 0.33
# A Hindi question is complete with or without one of these at its end.
QUESTION_PARTICLES = ("क्या", "kya")


def list_endings(words: tuple[str, ...]) -> list[tuple[str, ...]]:
    """Return the last three words, the last two and the last one."""
    return [words[-length:] for length in (3, 2, 1) if length <= len(words)]


class Interpreter:
    def __init__(self, utterances: Sequence[Utterance]) -> None:
        # Importing scikit-learn takes a second, which workers and commands should not spend.
        from neerbhoomi.assistant.understanding.classifier import SentenceClassifier

        word_lists = [split_words(utterance.text) for utterance in utterances]
        # The English examples have misspellings on purpose, which must not count as words.
        word_counts = Counter(
            word
            for words, utterance in zip(word_lists, utterances, strict=True)
            for word in words
            if utterance.language is not Language.ENGLISH or get_word_frequency(word)
        )
        word_lists += [words[:-1] for words in word_lists if words[-1] in QUESTION_PARTICLES]
        self._final_counts = Counter(item for words in word_lists for item in list_endings(words))
        self._ending_counts = Counter(
            ending
            for words in word_lists
            for length in range(1, len(words) + 1)
            for ending in list_endings(words[:length])
        )

        self.parser = SentenceParser(word_counts)
        self.classifier = SentenceClassifier(
            [self.parser.parse_text(utterance.text) for utterance in utterances], utterances
        )

    def has_usual_ending(self, sentence: Sentence) -> bool:
        """Return whether the examples often end as sentence does, unlike "how much water for"."""
        for ending in list_endings(sentence.words):
            if count := self._ending_counts[ending]:
                return self._final_counts[ending] >= MIN_ENDING_FRACTION * count
        return False


@cache
def load_interpreter() -> Interpreter:
    return Interpreter(load_utterances())
