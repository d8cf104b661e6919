"""Our copy of the catalogue entries of each area."""

from collections.abc import Sequence
from datetime import date, timedelta

import shapely
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.fields.time_zones import DEGREES_PER_HOUR
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.copernicus.products import Bounds, Product
from neerbhoomi.satellite.models import (
    AreaProduct,
    SatelliteArea,
    SatelliteProduct,
    SatelliteScene,
)
from neerbhoomi.satellite.scene_requests import delete_unrequested_scenes
from neerbhoomi.satellite.subscriptions import MAX_BACK_FILL

PRODUCT_RETENTION = MAX_BACK_FILL + timedelta(days=30)


def get_area_bounds(area: SatelliteArea) -> Bounds:
    return Bounds(area.west, area.south, area.west + 1, area.south + 1)


def store_product(area: SatelliteArea, product: Product) -> bool:
    """Store product for area, and return whether it is new to the area."""
    footprint = shapely.make_valid(shapely.from_wkt(product.footprint_wkt))
    overlap = footprint.intersection(shapely.box(*get_area_bounds(area))).convex_hull
    if overlap.area == 0:
        return False
    # A pass is in the late morning, so the date by solar time is the local date.
    local_date = (product.acquired_at + timedelta(hours=area.west / DEGREES_PER_HOUR)).date()
    description = product.model_dump(mode="json")
    db.session.execute(
        insert(SatelliteProduct)
        .values(
            id=product.id,
            date=local_date,
            description=description,
            next_attempt_at=get_current_time(),
        )
        .on_conflict_do_update(index_elements=["id"], set_={"description": description})
    )
    new_product_id = db.session.scalar(
        insert(AreaProduct)
        .values(
            area_id=area.id, product_id=product.id, footprint=str(tuple(overlap.exterior.coords))
        )
        .on_conflict_do_nothing()
        .returning(AreaProduct.product_id)
    )
    return new_product_id is not None


def delete_withdrawn_products(
    area: SatelliteArea, first_date: date, listed_products: Sequence[Product]
) -> None:
    """Delete the area's products that could not be read and that the catalogue no longer lists."""
    dates = db.session.scalars(
        delete(SatelliteProduct)
        .where(
            SatelliteProduct.id.in_(select(AreaProduct.product_id).filter_by(area_id=area.id)),
            SatelliteProduct.id.not_in([product.id for product in listed_products]),
            SatelliteProduct.date > first_date,
            SatelliteProduct.attempt_count > 0,
        )
        .returning(SatelliteProduct.date)
    ).all()
    if dates:
        delete_unrequested_scenes(SatelliteScene.date.in_(dates))


def delete_old_products() -> None:
    oldest_date = (get_current_time() - PRODUCT_RETENTION).date()
    db.session.execute(delete(SatelliteProduct).where(SatelliteProduct.date < oldest_date))
