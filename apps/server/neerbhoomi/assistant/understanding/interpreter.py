"""Everything that is learnt from the example utterances, trained once per process."""

from collections import Counter
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from neerbhoomi.assistant.understanding.sentences import Sentence, SentenceParser
from neerbhoomi.assistant.understanding.utterances import (
    Label,
    Utterance,
    load_utterances,
    parse_label,
)
from neerbhoomi.assistant.understanding.words import split_words
from neerbhoomi.localization import Language

# Below this probability, the classifier abstains.
MIN_LABEL_PROBABILITY = 0.35
# Words can end a question if they do so in this share of their uses.
MIN_ENDING_SHARE = 0.33
# A Hindi question is complete with or without one of these at its end.
QUESTION_PARTICLES = ("क्या", "kya")
# The towns in the examples occur less often than this.
MIN_COMMON_WORD_COUNT = 3


class Prediction(NamedTuple):
    label: Label
    probability: float

    @property
    def confident_label(self) -> Label | None:
        return self.label if self.probability >= MIN_LABEL_PROBABILITY else None


def list_endings(words: tuple[str, ...]) -> list[tuple[str, ...]]:
    """Return the last three words, the last two and the last one."""
    return [words[-length:] for length in (3, 2, 1) if length <= len(words)]


class Interpreter:
    def __init__(self, utterances: Sequence[Utterance]) -> None:
        # Importing scikit-learn takes a second, which workers and commands should not spend.
        from neerbhoomi.assistant.understanding.classifier import (
            CalibratedClassifier,
            SentenceVectorizer,
        )

        word_lists = [split_words(utterance.text) for utterance in utterances]
        self._word_counts = Counter(word for words in word_lists for word in words)
        word_lists += [words[:-1] for words in word_lists if words[-1] in QUESTION_PARTICLES]
        self._final_counts = Counter(item for words in word_lists for item in list_endings(words))
        self._ending_counts = Counter(
            ending
            for words in word_lists
            for length in range(1, len(words) + 1)
            for ending in list_endings(words[:length])
        )

        self.parser = SentenceParser(self._word_counts)
        self._vectorizer = SentenceVectorizer()
        features = self._vectorizer.fit_transform(
            [self.parser.parse_text(utterance.text) for utterance in utterances]
        )
        self._label_classifier = CalibratedClassifier(features, [item.label for item in utterances])
        self._language_classifier = CalibratedClassifier(
            features, [item.language for item in utterances]
        )

    def predict_label(self, sentence: Sentence) -> Prediction:
        name, probability = self._label_classifier.predict(self._vectorizer.transform(sentence))
        has_known_word = len(sentence.unknown_word_indices) < len(sentence.words)
        return Prediction(parse_label(name), probability if has_known_word else 0)

    def predict_language(self, text: str) -> tuple[Language, float]:
        features = self._vectorizer.transform(self.parser.parse_text(text))
        name, probability = self._language_classifier.predict(features)
        return Language(name), probability

    def is_common_word(self, word: str) -> bool:
        return self._word_counts[word] >= MIN_COMMON_WORD_COUNT

    def has_usual_ending(self, sentence: Sentence) -> bool:
        """Return whether the examples often end as sentence does, unlike "how much water for"."""
        for ending in list_endings(sentence.words):
            if count := self._ending_counts[ending]:
                return self._final_counts[ending] >= MIN_ENDING_SHARE * count
        return False


@cache
def load_interpreter() -> Interpreter:
    return Interpreter(load_utterances())
