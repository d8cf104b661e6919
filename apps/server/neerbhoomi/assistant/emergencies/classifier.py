"""The trained half of the detector. Importing this module imports scikit-learn."""

from collections.abc import Sequence
from itertools import combinations, cycle
from typing import NamedTuple

from sklearn.calibration import CalibratedClassifierCV
from sklearn.feature_extraction.text import CountVectorizer, TfidfVectorizer
from sklearn.model_selection import StratifiedKFold
from sklearn.pipeline import FeatureUnion, Pipeline
from sklearn.svm import LinearSVC

from neerbhoomi.assistant.emergencies.concepts import DATA_DIRECTORY, Concepts, find_concepts
from neerbhoomi.assistant.emergencies.kinds import Category
from neerbhoomi.assistant.phrase_patterns import normalize_text
from neerbhoomi.localization.transliteration import build_phonetic_key

# Concepts are not normalized by length, so that a long farm question cannot dilute them.
FEATURE_WEIGHTS = {"spelling": 1.0, "sound": 0.8, "concepts": 0.2}
CALIBRATION_FOLD_COUNT = 3
AUGMENTATION_STEP = 3
ORDINARY_CONCEPTS = {"plant", "pest", "fertilizer", "scheme", "farm_request", "medicine"}


class Sample(NamedTuple):
    spelling: str
    # The same for a word in its own script and romanized.
    sound: str
    concepts: Concepts


def build_sample(text: str, concepts: Concepts) -> Sample:
    return Sample(normalize_text(text), build_phonetic_key(text), concepts)


def list_concept_features(sample: Sample) -> list[str]:
    names = sorted(sample.concepts)
    return [*names, *map("+".join, combinations(names, 2))]


def read_examples() -> list[tuple[str, Category]]:
    return [
        (line, category)
        for category in Category
        for path in sorted(DATA_DIRECTORY.glob(f"examples/{category}*.txt"))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]


def augment_samples(samples: list[Sample], labels: list[str]) -> tuple[list[Sample], list[str]]:
    """Add copies of samples that are joined to a farm question and keep their label."""
    questions = [
        sample
        for sample, label in zip(samples, labels, strict=True)
        if label == Category.NONE and sample.concepts and sample.concepts <= ORDINARY_CONCEPTS
    ]
    joined_samples = [
        Sample(
            f"{question.spelling} {sample.spelling}",
            f"{question.sound} {sample.sound}",
            question.concepts | sample.concepts,
        )
        for sample, question in zip(samples[::AUGMENTATION_STEP], cycle(questions))
    ]
    return samples + joined_samples, labels + labels[::AUGMENTATION_STEP]


def build_pipeline() -> Pipeline:
    ngram_options = {"analyzer": "char_wb", "ngram_range": (3, 5), "min_df": 2, "binary": True}
    features = FeatureUnion(
        [
            ("spelling", TfidfVectorizer(preprocessor=lambda item: item.spelling, **ngram_options)),
            ("sound", TfidfVectorizer(preprocessor=lambda item: item.sound, **ngram_options)),
            ("concepts", CountVectorizer(analyzer=list_concept_features)),
        ],
        transformer_weights=FEATURE_WEIGHTS,
    )
    classifier = CalibratedClassifierCV(
        LinearSVC(class_weight="balanced", tol=0.01, random_state=0),
        method="temperature",
        cv=StratifiedKFold(CALIBRATION_FOLD_COUNT, shuffle=True, random_state=0),
        ensemble=False,
    )
    return Pipeline([("features", features), ("classifier", classifier)])


class EmergencyClassifier:
    def __init__(self, examples: Sequence[tuple[str, Category]]) -> None:
        samples = [build_sample(text, find_concepts(text)) for text, _ in examples]
        labels = [category.value for _, category in examples]
        self._pipeline = build_pipeline().fit(*augment_samples(samples, labels))

    def predict_probabilities(self, text: str, concepts: Concepts) -> dict[Category, float]:
        [probabilities] = self._pipeline.predict_proba([build_sample(text, concepts)])
        return dict(
            zip(map(Category, self._pipeline.classes_), probabilities.tolist(), strict=True)
        )
