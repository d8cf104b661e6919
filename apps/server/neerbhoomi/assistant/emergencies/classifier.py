"""The trained half of the detector. Importing this module imports scikit-learn."""

from collections.abc import Mapping, Sequence
from itertools import combinations, starmap
from operator import attrgetter
from typing import NamedTuple

from sklearn.calibration import CalibratedClassifierCV
from sklearn.ensemble import VotingClassifier
from sklearn.feature_extraction.text import CountVectorizer, TfidfVectorizer
from sklearn.model_selection import StratifiedKFold
from sklearn.naive_bayes import MultinomialNB
from sklearn.pipeline import FeatureUnion, Pipeline
from sklearn.svm import LinearSVC

from neerbhoomi.assistant.emergencies.concepts import DATA_DIRECTORY, Concepts, find_concepts
from neerbhoomi.assistant.emergencies.kinds import Category
from neerbhoomi.assistant.emergencies.rules import NOT_HUMAN, RULES, VICTIM
from neerbhoomi.assistant.phrase_patterns import normalize_text
from neerbhoomi.localization.transliteration import build_phonetic_key

# Concepts are not normalized by length, so that a long farm question cannot dilute them.
FEATURE_WEIGHTS = {"spelling": 1.0, "syllables": 0.8, "words": 0.7, "concepts": 0.06}
CALIBRATION_FOLD_COUNT = 3


class Sample(NamedTuple):
    spelling: str
    # The same for a word in its own script and romanized.
    phonetic_key: str
    concepts: Concepts

    @property
    def joined_key(self) -> str:
        """Unchanged when a speech recognizer splits or joins words."""
        return self.phonetic_key.replace(" ", "")


def build_sample(text: str, concepts: Concepts) -> Sample:
    return Sample(normalize_text(text), build_phonetic_key(text), concepts)


def list_concept_features(sample: Sample) -> list[str]:
    """Return the concepts, their pairs and the matching rules."""
    concepts = sample.concepts
    # The same sign is harmless when it is a plant that has it.
    subject = "victim" if concepts & VICTIM else "not_human" if concepts & NOT_HUMAN else "nobody"
    names = sorted({subject, *concepts})
    rule_names = (
        f"rule_{index}" for index, rule in enumerate(RULES) if rule.matches_concepts(concepts)
    )
    return [*names, *map("+".join, combinations(names, 2)), *rule_names]


def read_examples() -> list[tuple[str, Category]]:
    return [
        (line, category)
        for category in Category
        for path in sorted(DATA_DIRECTORY.glob(f"examples/{category}*.txt"))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]


def calibrate_classifier(classifier: LinearSVC | MultinomialNB) -> CalibratedClassifierCV:
    folds = StratifiedKFold(CALIBRATION_FOLD_COUNT, shuffle=True, random_state=0)
    return CalibratedClassifierCV(classifier, method="temperature", cv=folds, ensemble=False)


def build_vectorizer(attribute: str, analyzer: str, lengths: tuple[int, int]) -> TfidfVectorizer:
    return TfidfVectorizer(
        preprocessor=attrgetter(attribute), analyzer=analyzer, ngram_range=lengths, binary=True
    )


def build_pipeline() -> Pipeline:
    features = FeatureUnion(
        [
            ("spelling", build_vectorizer("spelling", "char_wb", (3, 5))),
            ("syllables", build_vectorizer("joined_key", "char", (5, 6))),
            ("words", build_vectorizer("phonetic_key", "word", (1, 2))),
            ("concepts", CountVectorizer(analyzer=list_concept_features)),
        ],
        transformer_weights=FEATURE_WEIGHTS,
    )
    # The SVM separates look-alikes, and naive Bayes gives weight to a word that was seen once.
    estimators = [
        ("svm", calibrate_classifier(LinearSVC(class_weight="balanced", tol=0.01, random_state=0))),
        ("bayes", calibrate_classifier(MultinomialNB(alpha=0.1))),
    ]
    return Pipeline([("features", features), ("vote", VotingClassifier(estimators, voting="soft"))])


class EmergencyClassifier:
    def __init__(self, examples: Sequence[tuple[str, Category]]) -> None:
        samples = [build_sample(text, find_concepts(text)) for text, _ in examples]
        labels = [category.value for _, category in examples]
        self._pipeline = build_pipeline().fit(samples, labels)

    def predict_probabilities(
        self, concepts_by_text: Mapping[str, Concepts]
    ) -> list[dict[Category, float]]:
        rows = self._pipeline.predict_proba(list(starmap(build_sample, concepts_by_text.items())))
        categories = list(map(Category, self._pipeline.classes_))
        return [dict(zip(categories, row, strict=True)) for row in rows.tolist()]
