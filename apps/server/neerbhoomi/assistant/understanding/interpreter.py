"""Everything that is learnt from the example utterances, trained once per process."""

from collections import Counter
from collections.abc import Sequence
from functools import cache
from itertools import pairwise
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

# Below this probability, a label is more often wrong than right.
MIN_LABEL_PROBABILITY = 0.4
# A word or word pair can end a question if it does so in this share of its uses.
MIN_ENDING_SHARE = 0.4
# The towns in the examples occur less often than this.
MIN_COMMON_WORD_COUNT = 3


class Prediction(NamedTuple):
    label: Label
    probability: float

    @property
    def confident_label(self) -> Label | None:
        return self.label if self.probability >= MIN_LABEL_PROBABILITY else None


class Interpreter:
    def __init__(self, utterances: Sequence[Utterance]) -> None:
        # Importing scikit-learn takes a second, which workers and commands should not spend.
        from neerbhoomi.assistant.understanding.classifier import (
            CalibratedClassifier,
            SentenceVectorizer,
        )

        word_lists = [split_words(utterance.text) for utterance in utterances]
        self._word_counts = Counter(word for words in word_lists for word in words)
        self._pair_counts = Counter(pair for words in word_lists for pair in pairwise(("", *words)))
        self._last_word_counts = Counter(words[-1] for words in word_lists)
        self._last_pair_counts = Counter(("", *words)[-2:] for words in word_lists)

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
        previous_word, last_word = ("", "", *sentence.words)[-2:]
        if pair_count := self._pair_counts[previous_word, last_word]:
            return self._last_pair_counts[previous_word, last_word] >= MIN_ENDING_SHARE * pair_count
        return self._last_word_counts[last_word] > MIN_ENDING_SHARE * self._word_counts[last_word]


@cache
def load_interpreter() -> Interpreter:
    return Interpreter(load_utterances())
