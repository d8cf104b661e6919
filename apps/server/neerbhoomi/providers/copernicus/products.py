"""What a satellite provider supplies: Sentinel-2 L2A products and their raw bands."""

from contextlib import AbstractContextManager
from datetime import date
from enum import StrEnum
from typing import NamedTuple, Protocol

import numpy as np
from numpy.typing import NDArray
from pydantic import AwareDatetime, BaseModel

from neerbhoomi.providers.errors import ProviderError

PIXEL_SIZE_M = 10
NODATA_VALUE = 0
SATURATED_VALUE = 65_535


class Band(StrEnum):
    """The values are STAC asset keys."""

    RED = "B04_10m"
    NIR = "B08_10m"
    RED_EDGE = "B05_20m"
    NARROW_NIR = "B8A_20m"
    SWIR = "B11_20m"
    CLASSIFICATION = "SCL_20m"

    @property
    def pixel_size_m(self) -> int:
        return 10 if self in (Band.RED, Band.NIR) else 20


class Bounds(NamedTuple):
    """In degrees."""

    west: float
    south: float
    east: float
    north: float


class PixelWindow(NamedTuple):
    """A rectangle of 10 m pixels. All four values are even, so it holds whole 20 m pixels."""

    column: int
    row: int
    width: int
    height: int

    def scale_to_band(self, band: Band) -> "PixelWindow":
        """Return the same rectangle in the pixels of band."""
        return PixelWindow._make(value * PIXEL_SIZE_M // band.pixel_size_m for value in self)


class TileGrid(BaseModel, frozen=True):
    """A tile's projection, and its north-west corner in metres."""

    epsg_code: int
    west: float
    north: float


class BandFile(BaseModel, frozen=True):
    """Reflectance is value × scale + offset."""

    url: str
    byte_count: int
    scale: float
    offset: float


class Product(BaseModel, frozen=True):
    id: str
    acquired_at: AwareDatetime
    processing_version: float
    processed_at: AwareDatetime
    # The part of the tile that has data, in degrees.
    footprint_wkt: str
    grid: TileGrid
    files: dict[Band, BandFile]


class ProductNotFoundError(ProviderError):
    """A file answers 404, as when its product has been withdrawn."""


class BandReader(Protocol):
    def read_band(self, band: Band, window: PixelWindow) -> NDArray[np.uint16]:
        """Return raw values at the band's own resolution, with NODATA_VALUE outside the tile."""


class SatelliteProvider(Protocol):
    def search_products(self, bounds: Bounds, first_date: date) -> list[Product]:
        """Return the products that overlap bounds and were acquired from first_date on."""

    def open_product(
        self, product: Product, block_count: int
    ) -> AbstractContextManager[BandReader]:
        """Open product to read about block_count blocks of each band, from north to south."""
