"""Linear classifiers of a sentence's intent and language."""

from collections.abc import Sequence

from scipy.sparse import csr_matrix
from sklearn.calibration import CalibratedClassifierCV
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.model_selection import StratifiedKFold
from sklearn.pipeline import FeatureUnion
from sklearn.svm import LinearSVC

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.understanding.features import (
    list_character_features,
    list_name_features,
    list_word_features,
)
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.utterances import Utterance
from neerbhoomi.localization import Language

CALIBRATION_FOLD_COUNT = 3


def build_vectorizer() -> FeatureUnion:
    # Each block has unit length, so that a few names count against hundreds of n-grams.
    return FeatureUnion(
        [
            ("characters", TfidfVectorizer(analyzer=list_character_features, binary=True)),
            ("words", TfidfVectorizer(analyzer=list_word_features, binary=True)),
            ("names", TfidfVectorizer(analyzer=list_name_features, binary=True)),
        ],
        transformer_weights={"words": 0.7, "names": 0.5},
    )


def train_model(features: csr_matrix, labels: Sequence[str]) -> CalibratedClassifierCV:
    return CalibratedClassifierCV(
        LinearSVC(dual=True, tol=0.01, random_state=0),
        method="temperature",
        cv=StratifiedKFold(CALIBRATION_FOLD_COUNT, shuffle=True, random_state=0),
        ensemble=False,
    ).fit(features, labels)


class SentenceClassifier:
    def __init__(self, sentences: Sequence[Sentence], utterances: Sequence[Utterance]) -> None:
        self._vectorizer = build_vectorizer()
        features = self._vectorizer.fit_transform(sentences)
        intents = [(item.intent or Intent.GREETING).value for item in utterances]
        self._intent_model = train_model(features, intents)
        self._language_model = train_model(features, [item.language.value for item in utterances])

    def _predict(self, model: CalibratedClassifierCV, sentence: Sentence) -> dict[str, float]:
        [probabilities] = model.predict_proba(self._vectorizer.transform([sentence]))
        return dict(zip(model.classes_.tolist(), probabilities.tolist(), strict=True))

    def predict_intents(self, sentence: Sentence) -> dict[Intent, float]:
        probabilities = self._predict(self._intent_model, sentence)
        return {Intent(name): probability for name, probability in probabilities.items()}

    def predict_languages(self, sentence: Sentence) -> dict[Language, float]:
        probabilities = self._predict(self._language_model, sentence)
        return {Language(name): probability for name, probability in probabilities.items()}
