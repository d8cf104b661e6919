"""A scene's index values as bytes: 16-bit thousandths, the five means and then five per zone."""

import struct

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.measurement import IndexMeans

VALUE_SCALE = 1_000
COVERED_VALUE = -32_768
INDEX_NAMES = tuple(IndexName)
ROW_FORMAT = struct.Struct(f"<{len(INDEX_NAMES)}h")


def encode_values(values: IndexMeans) -> bytes:
    scaled = np.rint(np.append(values.means, values.zone_means) * VALUE_SCALE)
    return np.where(np.isnan(scaled), COVERED_VALUE, scaled).astype("<i2").tobytes()


def decode_means(encoded_values: bytes) -> dict[IndexName, float]:
    row = ROW_FORMAT.unpack_from(encoded_values)
    return {name: value / VALUE_SCALE for name, value in zip(INDEX_NAMES, row, strict=True)}


def decode_zone_matrix(encoded_values: bytes) -> NDArray[np.float64]:
    """Return a row per zone. The row of a covered zone is NaN."""
    rows = np.frombuffer(encoded_values, "<i2").reshape(-1, len(INDEX_NAMES))[1:]
    return np.where(rows == COVERED_VALUE, np.nan, rows / VALUE_SCALE)


def decode_zone_values(encoded_values: bytes) -> dict[IndexName, list[float | None]]:
    columns = zip(*ROW_FORMAT.iter_unpack(encoded_values[ROW_FORMAT.size :]), strict=True)
    return {
        name: [None if value == COVERED_VALUE else value / VALUE_SCALE for value in column]
        for name, column in zip(INDEX_NAMES, columns, strict=True)
    }
