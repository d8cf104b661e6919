"""The Belgian and Tanzanian time series, measured by the production code."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.fields.geometry import GeoJsonPolygon
from neerbhoomi.fields.zones import build_zones
from neerbhoomi.providers.copernicus.products import Band, BandFile, PixelWindow, Product, TileGrid
from neerbhoomi.satellite.measurement import FieldMeasurement, measure_fields

SITE_NAMES = ("belgium", "tanzania")
PADDING_PIXELS = 16

# By field id, then by ISO timestamp in order.
type MeasuredSeries = dict[str, dict[str, FieldMeasurement]]


@dataclass(frozen=True)
class ArrayBandReader:
    bands: dict[Band, NDArray[np.uint16]]

    def read_band(self, band: Band, window: PixelWindow) -> NDArray[np.uint16]:
        column, row, width, height = window.scale_to_band(band)
        padded = np.pad(self.bands[band], PADDING_PIXELS)
        return padded[row + PADDING_PIXELS :, column + PADDING_PIXELS :][:height, :width]


def iterate_acquisitions(path: Path) -> Iterator[tuple[ArrayBandReader, Product]]:
    arrays = dict(np.load(path))
    _, _, west, _, _, north = arrays["transform_10m"]
    for index, timestamp in enumerate(arrays["timestamps"].tolist()):
        acquired_at = datetime.fromisoformat(timestamp).replace(tzinfo=UTC)
        bands = {band: arrays[band.partition("_")[0]][index] for band in Band}
        product = Product(
            id=timestamp,
            acquired_at=acquired_at,
            processing_version=0,
            processed_at=acquired_at,
            footprint_wkt="POLYGON EMPTY",
            grid=TileGrid(epsg_code=int(arrays["epsg"]), west=west, north=north),
            files=dict.fromkeys(Band, BandFile(url="", byte_count=0, scale=0.0001, offset=0)),
        )
        yield ArrayBandReader(bands), product


def read_boundaries(directory: Path) -> dict[str, GeoJsonPolygon]:
    features = json.loads((directory / "fields.geojson").read_text())["features"]
    return {item["properties"]["field_id"]: item["geometry"] for item in features}


def measure_series(directory: Path, margin_pixels: int) -> MeasuredSeries:
    zones = {key: build_zones(boundary) for key, boundary in read_boundaries(directory).items()}
    series: MeasuredSeries = {field_id: {} for field_id in zones}
    for site_name in SITE_NAMES:
        site_zones = {key: value for key, value in zones.items() if key.startswith(site_name)}
        for reader, product in iterate_acquisitions(directory / f"{site_name}.npz"):
            measurements = measure_fields(reader, product, list(site_zones.values()), margin_pixels)
            for field_id, measurement in zip(site_zones, measurements, strict=True):
                series[field_id][product.id] = measurement
    return series


def get_pass_date(timestamp: str) -> date:
    return datetime.fromisoformat(timestamp).date()
