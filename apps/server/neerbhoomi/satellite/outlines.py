"""Zone outlines in a tile's pixel coordinates, batched so that each batch has a small window."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import chain

import numpy as np
from numpy.typing import NDArray
from pyproj import Transformer

from neerbhoomi.fields.models import Zone
from neerbhoomi.providers.copernicus.products import PIXEL_SIZE_M, PixelWindow, TileGrid
from neerbhoomi.satellite.coverage import Floats, Integers, compute_offsets

WGS84_EPSG_CODE = 4326
# Together they bound the memory of a batch: the first its window, the second its coverage matrix.
BATCH_CELL_PIXELS = 256
MAX_BATCH_AREA_HA = 2_000


@dataclass(frozen=True)
class ZoneOutlines:
    """The closed rings of several fields' zones, one after another."""

    x: Floats
    y: Floats
    vertex_counts: Integers

    def compute_centres(self) -> NDArray[np.complex128]:
        """Return the mean of each ring's distinct vertices as x + iy."""
        points, offsets = self.x + 1j * self.y, compute_offsets(self.vertex_counts)
        sums = np.add.reduceat(points, offsets) - points[offsets]
        return np.asarray(sums / (self.vertex_counts - 1), np.complex128)

    def get_window(self, padding_pixels: int) -> PixelWindow:
        """Return a window with more than padding_pixels of 20 m around every ring."""
        left, top = (int(axis.min() // 2) - padding_pixels - 1 for axis in (self.x, self.y))
        right, bottom = (int(axis.max() // 2) + padding_pixels + 2 for axis in (self.x, self.y))
        return PixelWindow(2 * left, 2 * top, 2 * (right - left), 2 * (bottom - top))


@cache
def get_transformer(epsg_code: int) -> Transformer:
    """Return the transformer from longitude and latitude to the projection epsg_code."""
    return Transformer.from_crs(WGS84_EPSG_CODE, epsg_code, always_xy=True)


def project_to_pixels(grid: TileGrid, lons: Floats, lats: Floats) -> tuple[Floats, Floats]:
    easting, northing = get_transformer(grid.epsg_code).transform(lons, lats)
    return (easting - grid.west) / PIXEL_SIZE_M, (grid.north - northing) / PIXEL_SIZE_M


def project_zones(grid: TileGrid, fields: Sequence[Sequence[Zone]]) -> ZoneOutlines:
    rings = [zone["polygon"]["coordinates"][0] for zones in fields for zone in zones]
    coordinates = np.fromiter(chain.from_iterable(chain.from_iterable(rings)), np.float64)
    x, y = project_to_pixels(grid, coordinates[0::2], coordinates[1::2])
    return ZoneOutlines(x, y, np.fromiter(map(len, rings), np.int64))


def batch_nearby_fields(grid: TileGrid, fields: Sequence[Sequence[Zone]]) -> Iterator[list[int]]:
    """Yield lists of indices into fields, from north to south."""
    lons, lats = np.array([(zones[0]["lon"], zones[0]["lat"]) for zones in fields]).T
    x, y = project_to_pixels(grid, lons, lats)
    indices_by_cell = defaultdict(list)
    for index, cell in enumerate(zip(y // BATCH_CELL_PIXELS, x // BATCH_CELL_PIXELS, strict=True)):
        indices_by_cell[cell].append(index)

    for _, indices in sorted(indices_by_cell.items()):
        batch: list[int] = []
        area_ha = 0.0
        for index in indices:
            if area_ha >= MAX_BATCH_AREA_HA:
                yield batch
                batch, area_ha = [], 0.0
            batch.append(index)
            area_ha += sum(zone["area_ha"] for zone in fields[index])
        yield batch
