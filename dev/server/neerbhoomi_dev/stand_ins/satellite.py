"""Synthetic Sentinel-2 products for any location: a pass every five days, some of them clouded."""

import zlib
from contextlib import AbstractContextManager, nullcontext
from datetime import date, timedelta
from functools import partial

import numpy as np
from scipy.spatial import KDTree
from sqlalchemy import make_url, select
from sqlalchemy.orm import defer

from neerbhoomi.fields.models import Season
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.copernicus import SatelliteProvider, create_satellite_provider
from neerbhoomi.providers.copernicus.products import BandReader, Bounds, Product
from neerbhoomi.satellite.canopy import build_calendar
from neerbhoomi.satellite.coverage import Floats
from neerbhoomi.satellite.models import SceneRequest, SceneSubscription
from neerbhoomi.satellite.next_pass import REVISIT_DAYS
from neerbhoomi.satellite.outlines import project_to_pixels
from neerbhoomi_dev.databases import DEVELOPMENT_DATABASE_NAME
from neerbhoomi_dev.synthetic_bands import (
    Ground,
    SyntheticBandReader,
    build_synthetic_product,
    compute_variation,
)

# Of compute_variation. About a quarter of the sky is cloud, and a tenth of the land is dry.
CLOUD_THRESHOLD = 0.35
DRY_THRESHOLD = 0.55


def load_crops(product: Product) -> tuple[KDTree, Floats]:
    """Return the pixel positions of the fields that wait for product, and their expected NDVI."""
    rows = db.session.execute(
        select(SceneSubscription.lon, SceneSubscription.lat, Season)
        .select_from(SceneRequest)
        .join(SceneSubscription)
        .join(Season)
        .where(SceneRequest.product_id == product.id)
        .options(defer(Season.zones))
    )
    day = product.acquired_at.date()
    crops = [
        (lon, lat, build_calendar(season).get_crop_day(day).expected_ndvi)
        for lon, lat, season in rows
    ]
    lons, lats, expected_ndvi = np.reshape(crops, (-1, 3)).T
    return KDTree(np.column_stack(project_to_pixels(product.grid, lons, lats))), expected_ndvi


def describe_ground(
    product: Product, positions: KDTree, expected_ndvi: Floats, x: Floats, y: Floats
) -> Ground:
    """Give each pixel the crop of the nearest field. Soil patterns stay; clouds differ by pass."""
    pass_seed = zlib.crc32(product.id.encode())
    _, nearest_field = positions.query(np.stack([x, y], axis=-1))
    dryness = np.clip(compute_variation(x, y, seed=1) - DRY_THRESHOLD, 0, 0.5)
    vigour = 1 + 0.1 * compute_variation(x, y, seed=2) + 0.03 * compute_variation(x, y, pass_seed)
    return Ground(
        ndvi=expected_ndvi[nearest_field] * (vigour - dryness),
        is_cloud=compute_variation(x / 6, y / 6, pass_seed) > CLOUD_THRESHOLD,
        moisture_offset=-0.3 * dryness,
        nitrogen_offset=0.02 * compute_variation(x, y, seed=4),
    )


class StandInSatelliteProvider:
    def __init__(self, *, has_products: bool = True) -> None:
        self._has_products = has_products

    def search_products(self, bounds: Bounds, first_date: date) -> list[Product]:
        if not self._has_products:
            return []
        now = get_current_time()
        days = (
            first_date + timedelta(index) for index in range((now.date() - first_date).days + 1)
        )
        products = [
            build_synthetic_product(bounds, day)
            for day in days
            if (day.toordinal() + bounds.west) % REVISIT_DAYS == 0
        ]
        return [product for product in products if product.processed_at <= now]

    def open_product(
        self, product: Product, block_count: int
    ) -> AbstractContextManager[BandReader]:
        describe = partial(describe_ground, product, *load_crops(product))
        return nullcontext(SyntheticBandReader(describe))


def choose_satellite_provider(settings: Settings) -> SatelliteProvider:
    """On a temporary database nothing is published, so that a test's field keeps its state."""
    if settings.copernicus_username:
        return create_satellite_provider(settings)
    database_name = make_url(settings.database_url).database
    return StandInSatelliteProvider(has_products=database_name == DEVELOPMENT_DATABASE_NAME)
