"""Linear classifiers of a sentence's label and language."""

from collections.abc import Sequence

import numpy as np
from scipy.optimize import minimize_scalar
from scipy.sparse import csr_matrix, hstack
from scipy.special import log_softmax, softmax
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.model_selection import StratifiedKFold, cross_val_predict
from sklearn.svm import LinearSVC

from neerbhoomi.assistant.understanding.features import (
    list_character_features,
    list_name_features,
    list_word_features,
)
from neerbhoomi.assistant.understanding.sentences import Sentence

# Each block has unit length, so that a few names count against hundreds of n-grams.
WEIGHT_BY_ANALYZER = {
    list_character_features: 1.0,
    list_word_features: 0.7,
    list_name_features: 0.5,
}
CALIBRATION_FOLD_COUNT = 3
SCORE_SCALE_BOUNDS = (1, 20)


class SentenceVectorizer:
    def __init__(self) -> None:
        self._blocks = [
            (TfidfVectorizer(analyzer=analyzer, binary=True), weight)
            for analyzer, weight in WEIGHT_BY_ANALYZER.items()
        ]

    def fit_transform(self, sentences: Sequence[Sentence]) -> csr_matrix:
        return hstack([block.fit_transform(sentences) * weight for block, weight in self._blocks])

    def transform(self, sentence: Sentence) -> csr_matrix:
        return hstack([block.transform([sentence]) * weight for block, weight in self._blocks])


class CalibratedClassifier:
    """A linear SVM whose softmax temperature is fitted on cross-validated scores."""

    def __init__(self, features: csr_matrix, labels: Sequence[str]) -> None:
        self._labels, targets = np.unique(labels, return_inverse=True)
        model = LinearSVC(dual=True, tol=0.01, random_state=0)
        folds = StratifiedKFold(CALIBRATION_FOLD_COUNT, shuffle=True, random_state=0)
        scores = cross_val_predict(model, features, targets, cv=folds, method="decision_function")

        def compute_log_loss(scale: float) -> float:
            log_probabilities = log_softmax(scale * scores, axis=1)
            return -float(log_probabilities[np.arange(len(targets)), targets].mean())

        scale = minimize_scalar(compute_log_loss, bounds=SCORE_SCALE_BOUNDS).x
        model.fit(features, targets)
        self._weights = np.ascontiguousarray(scale * model.coef_.T)
        self._intercepts = scale * model.intercept_

    def predict(self, features: csr_matrix) -> tuple[str, float]:
        """Return the most probable label of one row of features, and its probability."""
        probabilities = softmax((features @ self._weights)[0] + self._intercepts)
        return str(self._labels[probabilities.argmax()]), float(probabilities.max())
