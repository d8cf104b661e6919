"""Raw Sentinel-2 bands made from a description of the ground, for seeded and stand-in scenes."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from neerbhoomi.fields.time_zones import DEGREES_PER_HOUR
from neerbhoomi.providers.copernicus.products import (
    PIXEL_SIZE_M,
    Band,
    BandFile,
    Bounds,
    PixelWindow,
    Product,
    TileGrid,
)
from neerbhoomi.satellite.coverage import Floats
from neerbhoomi.satellite.masks import PixelClass
from neerbhoomi.satellite.outlines import get_transformer

REFLECTANCE_SCALE = 0.0001
REFLECTANCE_OFFSET = -0.1
CLOUD_REFLECTANCE = 0.6
PASS_SOLAR_TIME = time(10, 40)


class Ground(NamedTuple):
    """The offsets move NDWI and NDRE from what a healthy canopy of that NDVI has."""

    ndvi: Floats
    is_cloud: NDArray[np.bool_]
    moisture_offset: Floats | float = 0
    nitrogen_offset: Floats | float = 0


def compute_variation(x: Floats, y: Floats, seed: int) -> Floats:
    """Return a smooth pattern from about -1 to 1, with features 3 to 12 units wide."""
    generator = np.random.default_rng(seed)
    angles, phases = generator.uniform(0, 2 * np.pi, (2, 6, 1, 1))
    frequencies = 2 * np.pi / generator.uniform(6, 24, (6, 1, 1))
    waves = np.sin(frequencies * (x * np.cos(angles) + y * np.sin(angles)) + phases)
    variation: Floats = waves.sum(axis=0) / 3.5
    return variation


def render_band(band: Band, ground: Ground) -> NDArray[np.uint16]:
    ndvi = np.clip(ground.ndvi, 0.02, 0.95)
    if band is Band.CLASSIFICATION:
        classes = np.where(ndvi > 0.3, PixelClass.VEGETATION, PixelClass.BARE)
        return np.where(ground.is_cloud, PixelClass.CLOUD, classes).astype(np.uint16)
    nir = 0.2 + 0.26 * ndvi
    difference = {
        Band.RED: ndvi,
        Band.RED_EDGE: 0.66 * ndvi + ground.nitrogen_offset,
        Band.SWIR: 0.85 * ndvi - 0.33 + ground.moisture_offset,
    }.get(band, 0.0)
    reflectance = np.where(
        ground.is_cloud, CLOUD_REFLECTANCE, nir * (1 - difference) / (1 + difference)
    )
    return np.round((reflectance - REFLECTANCE_OFFSET) / REFLECTANCE_SCALE).astype(np.uint16)


def list_pixel_centres(window: PixelWindow, pixel_size_m: int) -> tuple[Floats, Floats]:
    """Return grids of x and y, in 10 m pixels of the tile."""
    step = pixel_size_m // PIXEL_SIZE_M
    x, y = np.meshgrid(
        window.column + np.arange(0, window.width, step) + step / 2,
        window.row + np.arange(0, window.height, step) + step / 2,
    )
    return x, y


class SyntheticBandReader:
    """describe_ground receives the grids of list_pixel_centres."""

    def __init__(self, describe_ground: Callable[[Floats, Floats], Ground]) -> None:
        self._get_ground = lru_cache(maxsize=2)(
            lambda window, pixel_size_m: describe_ground(*list_pixel_centres(window, pixel_size_m))
        )

    def read_band(self, band: Band, window: PixelWindow) -> NDArray[np.uint16]:
        return render_band(band, self._get_ground(window, band.pixel_size_m))


def build_tile_grid(lat: float, lon: float) -> TileGrid:
    """Return a UTM grid with its north-west corner at the position, rounded to 20 m."""
    epsg_code = (32601 if lat > 0 else 32701) + int((lon + 180) // 6) % 60
    easting, northing = get_transformer(epsg_code).transform(lon, lat)
    return TileGrid(epsg_code=epsg_code, west=easting // 20 * 20, north=northing // 20 * 20)


def build_synthetic_product(bounds: Bounds, day: date) -> Product:
    solar_offset = timedelta(hours=bounds.west / DEGREES_PER_HOUR)
    acquired_at = datetime.combine(day, PASS_SOLAR_TIME, UTC) - solar_offset
    file = BandFile(url="", byte_count=0, scale=REFLECTANCE_SCALE, offset=REFLECTANCE_OFFSET)
    return Product(
        id=f"SYNTHETIC_{day:%Y%m%d}_{bounds.south:g}_{bounds.west:g}",
        acquired_at=acquired_at,
        processing_version=5.12,
        processed_at=acquired_at + timedelta(hours=3),
        footprint_wkt=shapely.box(*bounds).wkt,
        grid=build_tile_grid(bounds.north, bounds.west),
        files=dict.fromkeys(Band, file),
    )
