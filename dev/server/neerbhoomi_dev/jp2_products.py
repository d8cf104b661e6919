"""JP2 band files on disk, and the STAC item that describes them."""

from collections.abc import Mapping
from datetime import datetime
from pathlib import Path
from typing import Any

import numpy as np
import rasterio
import shapely
from numpy.typing import NDArray
from rasterio.warp import transform_geom

from neerbhoomi.providers.copernicus.products import PIXEL_SIZE_M, Band, TileGrid
from neerbhoomi.satellite.outlines import get_transformer
from neerbhoomi_dev.synthetic_bands import REFLECTANCE_OFFSET, REFLECTANCE_SCALE


def write_band_file(
    directory: Path, band: Band, values: NDArray[np.uint16], grid: TileGrid, block_size: int
) -> Path:
    """Write values without loss, in square blocks of block_size pixels."""
    path = directory / f"{band}.jp2"
    size = band.pixel_size_m
    with rasterio.open(
        path,
        "w",
        driver="JP2OpenJPEG",
        height=values.shape[0],
        width=values.shape[1],
        count=1,
        dtype="uint8" if band is Band.CLASSIFICATION else "uint16",
        crs=f"EPSG:{grid.epsg_code}",
        transform=rasterio.Affine(size, 0, grid.west, 0, -size, grid.north),
        tiled=True,
        BLOCKXSIZE=block_size,
        BLOCKYSIZE=block_size,
        QUALITY=100,
        REVERSIBLE="YES",
        TLM="YES",
    ) as dataset:
        dataset.write(values, 1)
    return path


def build_stac_item(
    product_id: str, acquired_at: datetime, files: Mapping[Band, Path], base_url: str
) -> dict[str, Any]:
    """Describe files from their own georeferencing, with the radiometry of baseline 04.00 on."""
    radiometry = {"raster:scale": REFLECTANCE_SCALE, "raster:offset": REFLECTANCE_OFFSET}
    assets = {}
    for band, path in files.items():
        with rasterio.open(path) as dataset:
            footprint = transform_geom(dataset.crs, "EPSG:4326", shapely.box(*dataset.bounds))
            assets[band.value] = {
                "alternate": {"https": {"href": f"{base_url}/{band}"}},
                "file:size": path.stat().st_size,
                "proj:code": dataset.crs.to_string(),
                "proj:transform": dataset.transform[:6],
                **({} if band is Band.CLASSIFICATION else radiometry),
            }
    properties = {"datetime": acquired_at.isoformat(), "processing:version": "05.12"}
    return {"id": product_id, "geometry": footprint, "properties": properties, "assets": assets}


def unproject_pixel(grid: TileGrid, x: float, y: float) -> tuple[float, float]:
    """Return the (latitude, longitude) of a position in 10 m pixels."""
    easting, northing = grid.west + x * PIXEL_SIZE_M, grid.north - y * PIXEL_SIZE_M
    lon, lat = get_transformer(grid.epsg_code).transform(easting, northing, direction="INVERSE")
    return lat, lon
