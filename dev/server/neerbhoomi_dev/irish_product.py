"""The real Sentinel-2 product in the evaluation data: 10.8 km of Irish farmland."""

from datetime import UTC, datetime
from pathlib import Path

import rasterio

from neerbhoomi.providers.copernicus.products import Band, TileGrid

PRODUCT_ID = "S2A_MSIL2A_20221005T115411_N0400_R023_T29UNU_20221005T164454"
ACQUIRED_AT = datetime(2022, 10, 5, 11, 54, 11, tzinfo=UTC)


def find_band_files(data_directory: Path) -> dict[Band, Path]:
    directory = data_directory / "sentinel2" / "safe" / f"{PRODUCT_ID}.SAFE"
    return {band: next(directory.rglob(f"*_{band}.jp2")) for band in Band}


def read_tile_grid(path: Path) -> TileGrid:
    with rasterio.open(path) as dataset:
        bounds = dataset.bounds
        return TileGrid(epsg_code=dataset.crs.to_epsg(), west=bounds.left, north=bounds.top)
