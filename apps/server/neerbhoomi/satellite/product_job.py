"""The steps of the job that measures every requested field in one product."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, func, select, tuple_, update

from neerbhoomi.fields.models import Season, Zone
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.leases import lease_due_rows
from neerbhoomi.providers.copernicus.products import Product
from neerbhoomi.satellite.area_search import LEASE_DURATION
from neerbhoomi.satellite.measurement import FieldMeasurement
from neerbhoomi.satellite.models import (
    SatelliteProduct,
    SatelliteScene,
    SceneRequest,
    SceneStatus,
    SceneSubscription,
)
from neerbhoomi.satellite.scene_requests import delete_unrequested_scenes
from neerbhoomi.satellite.storage import store_scenes
from neerbhoomi.satellite.subscriptions import lock_seasons

PAGE_SIZE = 1_000
# A JP2 block is 10 to 13 km wide.
BLOCKS_PER_DEGREE = 10


def count_due_products(max_count: int) -> int:
    products = select(SatelliteProduct.id).where(
        SatelliteProduct.id.in_(select(SceneRequest.product_id)),
        SatelliteProduct.next_attempt_at <= get_current_time(),
    )
    return db.session.scalars(
        select(func.count()).select_from(products.limit(max_count).subquery())
    ).one()


def lease_newest_product(product_ids: Select[str]) -> SatelliteProduct | None:
    query = (
        select(SatelliteProduct)
        .where(SatelliteProduct.id.in_(product_ids))
        .order_by(SatelliteProduct.date.desc(), SatelliteProduct.id)
        .limit(1)
    )
    products = lease_due_rows(query, SatelliteProduct.next_attempt_at, LEASE_DURATION)
    return products[0] if products else None


def lease_next_product() -> SatelliteProduct | None:
    """Lease the newest product that a new field waits for, or else the newest with any request."""
    requested_ids = select(SceneRequest.product_id)
    urgent_ids = requested_ids.join(SceneSubscription).where(SceneSubscription.is_urgent)
    job = lease_newest_product(urgent_ids) or lease_newest_product(requested_ids)
    if job is not None:
        # Counted in advance, so that a product that kills its worker also runs out of attempts.
        job.attempt_count += 1
    return job


def estimate_block_count(job: SatelliteProduct) -> int:
    block = tuple_(
        func.floor(SceneSubscription.lat * BLOCKS_PER_DEGREE),
        func.floor(SceneSubscription.lon * BLOCKS_PER_DEGREE),
    )
    return db.session.scalars(
        select(func.count(block.distinct()))
        .select_from(SceneRequest)
        .join(SceneSubscription)
        .where(SceneRequest.product_id == job.id)
    ).one()


def load_next_page(job: SatelliteProduct) -> dict[int, list[Zone]]:
    """Return the zones of the northernmost requests, by subscription id."""
    subscription_ids = (
        select(SceneRequest.subscription_id)
        .where(SceneRequest.product_id == job.id)
        .order_by(SceneRequest.lat.desc())
        .limit(PAGE_SIZE)
    )
    rows = db.session.execute(
        select(SceneSubscription.id, Season.zones)
        .join(Season)
        .where(SceneSubscription.id.in_(subscription_ids))
    )
    return {row.id: row.zones for row in rows}


def store_page(
    job: SatelliteProduct, product: Product, measurements: Mapping[int, FieldMeasurement]
) -> None:
    """Store measurements, which are keyed by subscription id."""
    subscriptions = select(SceneSubscription.id, SceneSubscription.season_id).where(
        SceneSubscription.id.in_(measurements.keys())
    )
    season_ids = subscriptions.with_only_columns(SceneSubscription.season_id)
    lock_seasons(Season.id.in_(season_ids))
    # A subscription that was replaced since the page was loaded had other zones.
    measurement_by_season: dict[UUID, FieldMeasurement] = {
        row.season_id: measurements[row.id] for row in db.session.execute(subscriptions)
    }
    store_scenes(product, job.date, measurement_by_season)
    db.session.execute(
        delete(SceneRequest).where(
            SceneRequest.product_id == job.id, SceneRequest.subscription_id.in_(measurements.keys())
        )
    )
    if missed_ids := [key for key, item in measurement_by_season.items() if item.is_missed]:
        delete_unrequested_scenes(SatelliteScene.season_id.in_(missed_ids))
    clear_ids = [key for key, item in measurements.items() if item.values]
    db.session.execute(
        update(SceneSubscription)
        .where(SceneSubscription.id.in_(clear_ids), SceneSubscription.is_urgent)
        .values(is_urgent=False)
    )


def fail_requests(job: SatelliteProduct) -> None:
    is_job_request = SceneRequest.product_id == job.id
    season_ids = select(SceneSubscription.season_id).join(SceneRequest).where(is_job_request)
    db.session.execute(
        update(SatelliteScene)
        .where(
            SatelliteScene.season_id.in_(season_ids),
            SatelliteScene.date == job.date,
            SatelliteScene.status == SceneStatus.PENDING,
        )
        .values(status=SceneStatus.FAILED),
        execution_options={"synchronize_session": False},
    )
    db.session.execute(delete(SceneRequest).where(is_job_request))


def schedule_attempt(product_id: str, delay: timedelta, attempt_count: int) -> None:
    db.session.execute(
        update(SatelliteProduct)
        .where(SatelliteProduct.id == product_id)
        .values(next_attempt_at=get_current_time() + delay, attempt_count=attempt_count)
    )
