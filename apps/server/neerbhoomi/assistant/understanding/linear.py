"""A linear classifier over the network's inputs.

It errs on other sentences than the network does, so their disagreement shows when to ask back.
"""

from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy import sparse
from scipy.special import softmax

OUTPUT_NAMES = ("kinds", "subjects", "causes")
# Turns the margins of a support vector machine into logits.
MARGIN_SCALE = 5

type Floats = NDArray[np.float32]


def build_rows(indices: NDArray[np.integer], feature_weights: Floats) -> sparse.csr_array:
    """Return a row of about unit length for each row of feature indices."""
    values = feature_weights[indices]
    values /= np.linalg.norm(values, axis=1, keepdims=True)
    rows, columns = values.nonzero()
    positions = (rows.astype(np.int32), indices[rows, columns].astype(np.int32))
    return sparse.csr_array(
        (values[rows, columns], positions), (len(indices), len(feature_weights))
    )


def join_inputs(*inputs: NDArray[np.integer], feature_count: int) -> NDArray[np.integer]:
    """Return a batch of the network's inputs as rows of indices. The kinds follow the features."""
    *word_inputs, previous_kinds = inputs
    rows = (
        array.reshape(len(array), -1) for array in (*word_inputs, previous_kinds + feature_count)
    )
    return np.hstack(list(rows))


class LinearModel(NamedTuple):
    feature_weights: Floats
    # For each output, a row for each feature and a last one of intercepts.
    coefficients: dict[str, sparse.csr_array]

    def combine_probabilities(
        self, name: str, indices: NDArray[np.integer], probabilities: Floats
    ) -> Floats:
        """Return the geometric mean of its own probabilities and those of the network."""
        row, coefficients = build_rows(indices, self.feature_weights), self.coefficients[name]
        margins = np.append(row.data, 1) @ coefficients[np.append(row.indices, -1)]
        logits = MARGIN_SCALE * margins + np.log(probabilities + np.finfo(np.float32).tiny)
        return np.asarray(softmax(logits / 2))


def read_linear_model(directory: Path) -> LinearModel:
    coefficients = {name: sparse.load_npz(directory / f"{name}.npz") for name in OUTPUT_NAMES}
    return LinearModel(np.load(directory / "feature_weights.npy"), coefficients)
