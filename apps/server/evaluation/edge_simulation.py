"""Raw bands of a crop in a real Indian outline, mixed linearly with bare soil at 1 m.

The spectra of crop and soil are medians from the Belgian series.
"""

import json
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from rasterio.features import rasterize
from rasterio.transform import from_origin
from rasterio.warp import transform_geom
from scipy.ndimage import gaussian_filter
from scipy.optimize import brentq
from shapely import Polygon, affinity
from shapely.geometry import mapping, shape

from evaluation.satellite_series import ArrayBandReader, iterate_acquisitions, read_boundaries
from neerbhoomi.fields.geometry import GeoJsonPolygon, LocalPlane
from neerbhoomi.fields.models import Zone
from neerbhoomi.fields.zones import build_zones
from neerbhoomi.providers.copernicus.products import PIXEL_SIZE_M, Band
from neerbhoomi.satellite.coverage import Floats
from neerbhoomi.satellite.masks import PixelClass
from neerbhoomi.satellite.measurement import FieldMeasurement, measure_fields
from neerbhoomi.satellite.outlines import project_to_pixels

CROP_SAMPLE = ("belgium_1110", date(2019, 4, 21))
SOIL_SAMPLE = ("belgium_1200", date(2019, 5, 16))
SAMPLE_INSET_M = 25
TILE_SIZE_M = 320
BUND_WIDTH_M = 1
BARE_SIDE_WIDTH_M = 60
# Standard deviations of the sensor's blur, and of the error of the drawn boundary.
BLUR_PIXELS = 0.35
POSITION_ERROR_M = 3
PATCH_FRACTION = 0.25
PATCH_NDVI_DEFICIT = 0.2

type Mask = NDArray[np.bool_]


class Surround(StrEnum):
    BUND = "a bund only"
    ONE_SIDE = "bare on one side"
    ALL_ROUND = "bare all round"


class PatchShape(StrEnum):
    # The ground nearest to a random point of the field.
    COMPACT = "compact"
    # All that lies beyond a line in a random direction: a corner, an end, or a strip along a side.
    OUTER = "along the boundary"


@dataclass(frozen=True)
class SimulatedScene:
    zones: list[Zone]
    measurement: FieldMeasurement
    patch_zone_ids: frozenset[int]


def read_outlines(data_directory: Path) -> list[Polygon]:
    path = data_directory / "boundaries/india_fields_simplified.geojson"
    boundaries = [feature["geometry"] for feature in json.loads(path.read_text())["features"]]
    return [LocalPlane.from_boundary(item).project_polygon(item) for item in boundaries]


def select_patch(field: Mask, patch_shape: PatchShape, random: np.random.Generator) -> Mask:
    rows, columns = np.indices(field.shape)
    if patch_shape is PatchShape.COMPACT:
        row, column = np.argwhere(field)[random.integers(field.sum())]
        distances = np.hypot(rows - row, columns - column)
    else:
        angle = random.uniform(0, 2 * np.pi)
        distances = rows * np.sin(angle) + columns * np.cos(angle)
    return np.asarray(field & (distances <= np.quantile(distances[field], PATCH_FRACTION)))


def select_bare_land(outline: Polygon, surround: Surround, random: np.random.Generator) -> Polygon:
    if surround is Surround.ALL_ROUND:
        return outline.buffer(TILE_SIZE_M)
    if surround is Surround.BUND:
        return outline.buffer(BUND_WIDTH_M)
    index = random.integers(4)
    side = outline.minimum_rotated_rectangle.exterior.coords[index : index + 2]
    centre = outline.centroid
    sector = affinity.scale(Polygon([centre.coords[0], *side]), 8, 8, origin=centre)
    return outline.buffer(BUND_WIDTH_M) | (outline.buffer(BARE_SIDE_WIDTH_M) & sector)


class EdgeSimulator:
    def __init__(self, series_directory: Path) -> None:
        acquisitions = list(iterate_acquisitions(series_directory / "belgium.npz"))
        self._product = acquisitions[0][1]
        self._grid = self._product.grid
        self._projection = f"EPSG:{self._grid.epsg_code}"
        readers = {product.acquired_at.date(): reader for reader, product in acquisitions}
        boundaries = read_boundaries(series_directory)
        self._crop, self._soil = (
            self._read_spectrum(readers[day], boundaries[field_id])
            for field_id, day in (CROP_SAMPLE, SOIL_SAMPLE)
        )
        patch_ndvi = self._compute_ndvi(0) - PATCH_NDVI_DEFICIT
        self._patch_soil_fraction = brentq(lambda x: self._compute_ndvi(x) - patch_ndvi, 0, 1)

    def _rasterize_polygon(self, polygon: Polygon, size: int, pixel_size_m: int) -> Mask:
        transform = from_origin(self._grid.west, self._grid.north, pixel_size_m, pixel_size_m)
        return np.asarray(rasterize([polygon], (size, size), transform=transform) == 1)

    def _read_spectrum(
        self, reader: ArrayBandReader, boundary: GeoJsonPolygon
    ) -> dict[Band, float]:
        outline = shape(transform_geom("EPSG:4326", self._projection, boundary))
        interior = outline.buffer(-SAMPLE_INSET_M)
        return {
            band: float(
                np.median(raster[self._rasterize_polygon(interior, len(raster), band.pixel_size_m)])
            )
            for band, raster in reader.bands.items()
        }

    def _mix_band[T: (float, Floats)](self, band: Band, soil_fraction: T) -> T:
        return self._crop[band] * (1 - soil_fraction) + self._soil[band] * soil_fraction

    def _compute_ndvi(self, soil_fraction: float) -> float:
        red, nir = (self._mix_band(band, soil_fraction) for band in (Band.RED, Band.NIR))
        return (nir - red) / (nir + red)

    def _render_bands(self, soil_fractions: Floats) -> ArrayBandReader:
        fractions_by_size = {
            size_m: gaussian_filter(soil_fractions, BLUR_PIXELS * size_m)
            .reshape(TILE_SIZE_M // size_m, size_m, -1, size_m)
            .mean(axis=(1, 3))
            for size_m in (10, 20)
        }
        bands = {
            band: self._mix_band(band, fractions_by_size[band.pixel_size_m]).astype(np.uint16)
            for band in Band
        }
        bands[Band.CLASSIFICATION][:] = PixelClass.VEGETATION
        return ArrayBandReader(bands)

    def simulate_scene(
        self,
        outline: Polygon,
        surround: Surround,
        random: np.random.Generator,
        patch_shape: PatchShape | None = None,
    ) -> SimulatedScene:
        x, y = random.uniform(150, 170, 2)
        actual = affinity.translate(outline, self._grid.west + x, self._grid.north - y)
        field = self._rasterize_polygon(actual, TILE_SIZE_M, 1)
        bare = self._rasterize_polygon(select_bare_land(actual, surround, random), TILE_SIZE_M, 1)
        patch = select_patch(field, patch_shape, random) if patch_shape else np.zeros_like(field)
        reader = self._render_bands((bare & ~field) + self._patch_soil_fraction * patch)

        drawn = affinity.translate(actual, *random.normal(0, POSITION_ERROR_M, 2))
        zones = build_zones(transform_geom(self._projection, "EPSG:4326", mapping(drawn)))
        lons, lats = np.array([(zone["lon"], zone["lat"]) for zone in zones]).T
        pixels = np.array(project_to_pixels(self._grid, lons, lats))
        columns, rows = np.clip(PIXEL_SIZE_M * pixels, 0, TILE_SIZE_M - 1).astype(int)
        return SimulatedScene(
            zones=zones,
            measurement=measure_fields(reader, self._product, [zones])[0],
            patch_zone_ids=frozenset(np.flatnonzero(patch[rows, columns]).tolist()),
        )
