"""Runs the trained network, which says what a request is and which words fill its slots."""

from collections.abc import Iterable, Mapping, Sequence
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from pydantic import BaseModel

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.understanding import linear
from neerbhoomi.assistant.understanding.features import (
    MAX_NAME_FEATURE_COUNT,
    MAX_SPELLING_FEATURE_COUNT,
    list_name_features,
    list_spelling_features,
)
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.vocabulary import DATA_DIRECTORY
from neerbhoomi.localization import Language

MODEL_DIRECTORY = DATA_DIRECTORY / "model"
NETWORK_FILE_NAME = "network.onnx"
METADATA_KEY = "labels"
INPUT_NAMES = ("spellings", "names", "previous_kind")


class Tag(StrEnum):
    """What a word is to its request. The values are those of the corpus."""

    NONE = ""
    CROP = "c"
    PROBLEM = "p"
    WEED = "w"
    PRODUCT = "x"
    VARIETY = "v"
    FIELD = "f"
    PLACE = "l"
    DAY = "d"
    DURATION = "t"
    AMOUNT = "q"
    AGE = "a"
    DENIED = "-"
    DENIED_PROBLEM = "-p"
    DENIED_PRODUCT = "-x"
    TRIED_PRODUCT = "!x"


class Labels(BaseModel):
    """The meaning of each index of the network's inputs and outputs. "" stands for none."""

    features: list[str]
    kinds: list[Kind]
    subjects: list[str]
    causes: list[str]
    languages: list[Language]
    flags: list[str]
    symptoms: list[str]
    tags: list[Tag]
    # For each tag, the English name of what the corpus calls by another.
    english_names: dict[Tag, dict[str, str]]


class Reading(NamedTuple):
    """Probabilities for a request, and then for each of its words."""

    kinds: dict[Kind, float]
    subjects: dict[str, float]
    causes: dict[str, float]
    languages: dict[Language, float]
    flags: dict[str, float]
    symptoms: dict[str, float]
    tags: list[dict[Tag, float]]
    span_starts: list[float]
    request_starts: list[float]
    # Judged from the words up to there only.
    turn_ends: list[float]


def encode_features(
    features_by_word: Sequence[Iterable[str]], index_by_feature: Mapping[str, int], width: int
) -> NDArray[np.int64]:
    """Return a row of feature indices for each word, padded with 0."""
    rows = np.zeros((len(features_by_word), width), np.int64)
    for row, features in zip(rows, features_by_word, strict=True):
        indices = list(filter(None, map(index_by_feature.get, features)))[:width]
        row[: len(indices)] = indices
    return rows


def encode_previous_kind(labels: Labels, kind: Kind | None) -> int:
    return labels.kinds.index(kind) + 1 if kind else 0


def label_probabilities[Label](labels: Sequence[Label], row: list[float]) -> dict[Label, float]:
    return dict(zip(labels, row, strict=True))


def find_likeliest_label[Label](probabilities: Mapping[Label, float]) -> Label:
    return max(probabilities, key=lambda label: probabilities[label])


class Network:
    def __init__(self, directory: Path) -> None:
        # Imported here, since workers and commands create the application but answer nobody.
        import onnxruntime

        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = options.inter_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(directory / NETWORK_FILE_NAME, options)
        self._linear_model = linear.read_linear_model(directory)
        metadata = self._session.get_modelmeta().custom_metadata_map
        self.labels = Labels.model_validate_json(metadata[METADATA_KEY])
        self._index_by_feature = {name: index for index, name in enumerate(self.labels.features)}

    def read_sentence(self, sentence: Sentence, previous_kind: Kind | None) -> Reading:
        """Return the reading of sentence, which must have a word."""
        labels, indices = self.labels, self._index_by_feature
        spellings = list(map(list_spelling_features, sentence.words))
        inputs = (
            encode_features(spellings, indices, MAX_SPELLING_FEATURE_COUNT),
            encode_features(list_name_features(sentence), indices, MAX_NAME_FEATURE_COUNT),
            np.array(encode_previous_kind(labels, previous_kind)),
        )
        batch = {name: array[np.newaxis] for name, array in zip(INPUT_NAMES, inputs, strict=True)}
        outputs = dict(zip(Reading._fields, self._session.run(Reading._fields, batch), strict=True))
        row = linear.join_inputs(*batch.values(), feature_count=len(labels.features))
        for name in linear.OUTPUT_NAMES:
            outputs[name] = self._linear_model.combine_probabilities(name, row, outputs[name])
        kinds, subjects, causes, languages, flags, symptoms, tags, *boundaries = (
            output[0].tolist() for output in outputs.values()
        )
        return Reading(
            label_probabilities(labels.kinds, kinds),
            label_probabilities(labels.subjects, subjects),
            label_probabilities(labels.causes, causes),
            label_probabilities(labels.languages, languages),
            label_probabilities(labels.flags, flags),
            label_probabilities(labels.symptoms, symptoms),
            [label_probabilities(labels.tags, row) for row in tags],
            *boundaries,
        )


@cache
def load_network() -> Network:
    return Network(MODEL_DIRECTORY)
