"""Trains the linear classifier."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from scipy import sparse
from sklearn.svm import LinearSVC

from neerbhoomi.assistant.understanding.linear import OUTPUT_NAMES, Floats, build_rows, join_inputs
from neerbhoomi.assistant.understanding.network import INPUT_NAMES, Labels
from training.batches import Arrays

# A name or the previous kind is one feature, where a word has some twenty.
NAME_WEIGHT = 2.5
PREVIOUS_KIND_WEIGHT = 4
MAX_ROW_COUNT = 120_000
# Smaller coefficients change next to no prediction, and are most of the file.
MIN_COEFFICIENT = 0.06
# The margin of a label that the corpus lacks.
ABSENT_MARGIN = -2


def compute_feature_weights(index_groups: Sequence[NDArray[np.integer]], labels: Labels) -> Floats:
    """Return each feature's inverse document frequency. That of the padding is 0."""
    feature_count = len(labels.features)
    size = feature_count + len(labels.kinds) + 1
    counts = np.sum([np.bincount(group.ravel(), minlength=size) for group in index_groups], axis=0)
    weights = np.log1p(sum(map(len, index_groups)) / (1 + counts))
    weights[[index for index, name in enumerate(labels.features) if "name:" in name]] *= NAME_WEIGHT
    weights[feature_count:] *= PREVIOUS_KIND_WEIGHT
    weights[0] = 0
    return np.asarray(weights, np.float32)


def select_rows(name: str, targets: NDArray[np.int32]) -> NDArray[np.intp]:
    """Most requests have no subject and no cause, so only as many of those as of the rest count."""
    rows = np.random.default_rng(0).permutation(len(targets))
    if name == "kinds":
        return rows[:MAX_ROW_COUNT]
    labelled = rows[targets[rows] > 0]
    return np.append(labelled, rows[targets[rows] == 0][: len(labelled)])


def train_linear_model(groups: Sequence[Arrays], labels: Labels, directory: Path) -> None:
    index_groups = [
        join_inputs(*(group[name] for name in INPUT_NAMES), feature_count=len(labels.features))
        for group in groups
    ]
    weights = compute_feature_weights(index_groups, labels)
    np.save(directory / "feature_weights.npy", weights)
    features = sparse.vstack([build_rows(indices, weights) for indices in index_groups], "csr")
    for name in OUTPUT_NAMES:
        targets = np.concatenate([group[name] for group in groups])
        rows = select_rows(name, targets)
        model = LinearSVC(C=0.4, tol=0.5, dual=True, random_state=0).fit(
            features[rows], targets[rows]
        )
        coefficients = np.zeros((len(weights) + 1, len(getattr(labels, name))), np.float32)
        coefficients[-1] = ABSENT_MARGIN
        coefficients[:, model.classes_] = np.vstack([model.coef_.T, model.intercept_]).round(2)
        coefficients[np.abs(coefficients) < MIN_COEFFICIENT] = 0
        sparse.save_npz(directory / f"{name}.npz", sparse.csr_array(coefficients))
