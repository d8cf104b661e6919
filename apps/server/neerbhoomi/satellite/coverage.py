"""The exact fraction of each pixel that each zone covers, for thousands of zones at once.

A zone can be as small as one pixel, so a mask by pixel centre could be empty. This is the
signed-area method of font rasterizers: cut every edge at the pixel borders, and let each piece add
its signed height to all that lies to its right. Outside a ring, the pieces cancel.
"""

import numpy as np
from numpy.typing import NDArray
from scipy import sparse

from neerbhoomi.providers.copernicus.products import PixelWindow

# Both in pixels. The padding keeps a piece inside its ring's bounding box despite rounding.
MIN_PIECE_WIDTH = 1e-9
BOX_PADDING = 1e-6

type Floats = NDArray[np.float64]
type Integers = NDArray[np.int64]


def compute_offsets(counts: Integers) -> Integers:
    """Return the index at which each of several consecutive runs of counts items starts."""
    return np.cumsum(counts) - counts


def find_pixel_ranges(low: Floats, high: Floats) -> tuple[Integers, Integers]:
    """Return the first pixel and the pixel count of each interval of positive coordinates."""
    first = low.astype(np.int64)
    return first, high.astype(np.int64) - first + 1


def expand_ranges(first: Integers, counts: Integers) -> tuple[Integers, Integers]:
    """Return, for every integer in the ranges, the index of its range and the integer."""
    range_index = np.repeat(np.arange(len(counts)), counts)
    return range_index, np.arange(len(range_index)) + (first - compute_offsets(counts))[range_index]


def find_box_ranges(coordinates: Floats, vertex_counts: Integers) -> tuple[Integers, Integers]:
    """Return the first pixel and the pixel count of each ring along one axis."""
    offsets = compute_offsets(vertex_counts)
    return find_pixel_ranges(
        np.minimum.reduceat(coordinates, offsets) - BOX_PADDING,
        np.maximum.reduceat(coordinates, offsets) + BOX_PADDING,
    )


def cut_edges_at_rows(
    x: Floats, y: Floats, vertex_counts: Integers
) -> tuple[Integers, Integers, Floats, Floats, Floats]:
    """Return the ring index, row, left x, right x and signed height of each piece."""
    vertex_ring = np.repeat(np.arange(len(vertex_counts)), vertex_counts)
    start = np.flatnonzero((vertex_ring[:-1] == vertex_ring[1:]) & (y[:-1] != y[1:]))
    x0, y0, x1, y1 = x[start], y[start], x[start + 1], y[start + 1]
    edge, row = expand_ranges(*find_pixel_ranges(np.minimum(y0, y1), np.maximum(y0, y1)))

    slope = ((x1 - x0) / (y1 - y0))[edge]
    top, edge_y = row.astype(np.float64), y0[edge]
    entry_y = np.clip(edge_y, top, top + 1)
    height = np.clip(y1[edge], top, top + 1) - entry_y
    entry_x = x0[edge] + (entry_y - edge_y) * slope
    exit_x = entry_x + height * slope
    left, right = np.minimum(entry_x, exit_x), np.maximum(entry_x, exit_x) + MIN_PIECE_WIDTH
    return vertex_ring[start][edge], row, left, right, height


def build_coverage_matrix(
    x: Floats, y: Floats, vertex_counts: Integers, window: PixelWindow
) -> sparse.csr_array:
    """Return a matrix with a row per ring and a column per pixel of window, row by row.

    x and y are the pixel coordinates of consecutive closed rings of vertex_counts vertices. They
    must lie strictly inside window.
    """
    x, y = x - window.column, y - window.row
    box_left, box_width = find_box_ranges(x, vertex_counts)
    box_top, box_height = find_box_ranges(y, vertex_counts)
    # The pixels of all bounding boxes are laid out in one array, box by box and row by row.
    box_offsets = np.concatenate([[0], np.cumsum(box_width * box_height)])
    box_origin = box_offsets[:-1] - box_top * box_width - box_left

    ring, row, left, right, height = cut_edges_at_rows(x, y, vertex_counts)
    piece, column = expand_ranges(*find_pixel_ranges(left, right))
    pixel_left = np.maximum(left[piece] - column, 0)
    pixel_right = np.minimum(right[piece] - column, 1)
    pixel_height = (height / (right - left))[piece] * (pixel_right - pixel_left)
    area_on_left = pixel_height * (pixel_left + pixel_right) / 2

    position = (box_origin[ring] + row * box_width[ring])[piece] + column
    fractions = np.cumsum(np.bincount(position, pixel_height, box_offsets[-1]))
    fractions -= np.bincount(position, area_on_left, box_offsets[-1])

    box, box_row = expand_ranges(box_top, box_height)
    _, pixel_indices = expand_ranges(box_row * window.width + box_left[box], box_width[box])
    return sparse.csr_array(
        (np.abs(fractions).astype(np.float32), pixel_indices, box_offsets),
        shape=(len(vertex_counts), window.width * window.height),
    )
