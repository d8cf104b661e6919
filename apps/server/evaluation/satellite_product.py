"""The main job on the real Irish product: production client, local HTTP, indices, zone depths."""

import json
from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path

import numpy as np
import rasterio
import time_machine
from rasterio.mask import mask
from rasterio.warp import transform_geom
from scipy import ndimage

from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.fields.geometry import GeoJsonPolygon
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.copernicus.products import Band
from neerbhoomi.providers.copernicus.stac import convert_item
from neerbhoomi.runtime import get_settings
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.masks import PixelClass
from neerbhoomi.satellite.models import SceneStatus
from neerbhoomi.satellite.subscriptions import subscribe_field
from neerbhoomi.tasks.satellite_jobs import process_next_product, search_area
from neerbhoomi_dev.application import open_temporary_app
from neerbhoomi_dev.builders import build_boundary, create_field, create_user, seed_weather
from neerbhoomi_dev.copernicus_server import run_copernicus_server
from neerbhoomi_dev.irish_product import ACQUIRED_AT, PRODUCT_ID, find_band_files, read_tile_grid
from neerbhoomi_dev.jp2_products import unproject_pixel
from neerbhoomi_dev.measurements import Measurement

FIELD_AREA_HA = 8
EXPECTED_STATUSES = {
    PixelClass.VEGETATION: [SceneStatus.READY],
    PixelClass.CLOUD: [SceneStatus.CLOUDY],
    PixelClass.NODATA: [],
}


def build_interior_boundary(files: Mapping[Band, Path], pixel_class: PixelClass) -> GeoJsonPolygon:
    """Return a boundary at the point that lies deepest inside pixel_class."""
    with rasterio.open(files[Band.CLASSIFICATION]) as dataset:
        is_in_class = np.pad(dataset.read(1) == pixel_class, 1)
    row, column = ndimage.maximum_position(ndimage.distance_transform_edt(is_in_class))
    location = unproject_pixel(read_tile_grid(files[Band.RED]), 2 * column - 1, 2 * row - 1)
    return build_boundary(location, FIELD_AREA_HA)


def compute_reference_means(
    files: Mapping[Band, Path], boundary: GeoJsonPolygon
) -> dict[IndexName, float]:
    """Return the means by rasterio's pixel-centre mask, with none of the production code."""
    reflectance = {}
    for band, path in files.items():
        with rasterio.open(path) as dataset:
            outline = transform_geom("EPSG:4326", dataset.crs, boundary)
            values, _ = mask(dataset, [outline], crop=True, filled=False)
        reflectance[band] = (values.compressed().astype(float) - 1_000) / 10_000
    red, nir, red_edge, narrow_nir, swir, _ = (reflectance[band] for band in Band)
    return {
        IndexName.NDVI: np.mean((nir - red) / (nir + red)),
        IndexName.NDWI: np.mean((narrow_nir - swir) / (narrow_nir + swir)),
        IndexName.NDRE: np.mean((narrow_nir - red_edge) / (narrow_nir + red_edge)),
        IndexName.SAVI: np.mean(1.5 * (nir - red) / (nir + red + 0.5)),
        IndexName.MSI: np.mean(swir / narrow_nir),
    }


def parse_recorded_items(data_directory: Path) -> Measurement:
    paths = (data_directory / "providers").glob("cdse_stac_*_l2a_*.json")
    replies = [json.loads(path.read_text()) for path in paths]
    products = [convert_item(item) for reply in replies for item in reply.get("features", [reply])]
    count = sum(product.files[Band.RED].offset == -0.1 for product in products)
    return Measurement("Recorded STAC items read with their offset", count, minimum=len(replies))


def evaluate_product(data_directory: Path) -> list[Measurement]:
    files = find_band_files(data_directory)
    evening = ACQUIRED_AT + timedelta(hours=6)
    with time_machine.travel(evening), run_copernicus_server() as server, open_temporary_app():
        server.publish_product(PRODUCT_ID, ACQUIRED_AT, files)
        client = server.create_client(get_settings())
        states = {}
        for pixel_class in EXPECTED_STATUSES:
            boundary = build_interior_boundary(files, pixel_class)
            field = create_field(create_user(), boundary=boundary, time_zone="Europe/Dublin")
            seed_weather(field, et0_mm=2)
            area_id = subscribe_field(field, has_new_zones=False).area_id
            db.session.commit()
            search_area(area_id, client)
            process_next_product(client)
            states[pixel_class] = load_field_state(field)

    state = states[PixelClass.VEGETATION]
    scene, plan = state.scenes.latest_scene, compute_plan(state)
    if scene is None or plan is None:
        raise RuntimeError("the clear Irish field has no scene or no plan")
    reference = compute_reference_means(files, state.field.boundary)
    max_error = max(abs(scene.means[name] - reference[name]) for name in IndexName)
    status_error_count = sum(
        [item.status for item in states[pixel_class].scenes.passes] != statuses
        for pixel_class, statuses in EXPECTED_STATUSES.items()
    )
    depths = np.array([zone.mm for zone in plan.zones])
    ndwi = np.array(scene.zone_values[IndexName.NDWI])
    factors = np.clip(2 - (ndwi + 1) / (scene.means[IndexName.NDWI] + 1), 0.5, 1.5)
    depth_error = np.abs(depths - factors * np.mean(depths / factors)).max()
    return [
        *(Measurement(f"Irish field: {name.upper()}", scene.means[name]) for name in IndexName),
        Measurement(
            "Irish field: largest difference from a rasterio mask", max_error, maximum=0.01
        ),
        Measurement(
            "Irish field: zones with a depth", len(depths), minimum=len(state.season.zones)
        ),
        Measurement("Irish field: shallowest zone", depths.min(), "mm"),
        Measurement("Irish field: deepest zone", depths.max(), "mm"),
        Measurement("Irish field: depth error by the zone formula", depth_error, "mm", maximum=0.1),
        Measurement("Clear, clouded and off-swath fields misjudged", status_error_count, maximum=0),
    ]
