"""The transactions of the two satellite jobs: an area's search and a product's measurement."""

import logging
from datetime import datetime, timedelta

from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.database_connections import DATABASE_OUTAGE_ERRORS
from neerbhoomi.infrastructure.leases import compute_retry_delay
from neerbhoomi.providers.copernicus.products import (
    Product,
    ProductNotFoundError,
    SatelliteProvider,
)
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.satellite import area_search, product_job
from neerbhoomi.satellite.area_search import LEASE_DURATION, MAX_ATTEMPT_COUNT
from neerbhoomi.satellite.measurement import measure_fields
from neerbhoomi.satellite.models import SatelliteArea, SatelliteProduct

RECONNECT_INTERVAL = timedelta(seconds=1)

logger = logging.getLogger(__name__)
retry_during_outage = retry(
    retry=retry_if_exception_type(DATABASE_OUTAGE_ERRORS),
    wait=wait_fixed(RECONNECT_INTERVAL),
    stop=stop_after_delay(LEASE_DURATION),
    reraise=True,
)


def search_area(area_id: int, provider: SatelliteProvider) -> None:
    """Search the area if it is due and no other worker has leased it."""
    area = area_search.lease_area(area_id)
    db.session.commit()
    if area is None:
        return
    lease_end = area.next_search_at
    try:
        area_search.schedule_next_search(area_id, lease_end, attempt_search(area, provider))
        db.session.commit()
    except DATABASE_OUTAGE_ERRORS:
        logger.exception("a database outage interrupted a search")
        release_area(area_id, lease_end)


def attempt_search(area: SatelliteArea, provider: SatelliteProvider) -> timedelta:
    """Return the delay before the next search."""
    try:
        if first_date := area_search.find_search_start(area):
            area_search.update_catalogue(area, provider, first_date)
            db.session.commit()
    except ProviderError as error:
        return area_search.record_search_failure(area, error)
    for subscription_id, user_id in area_search.list_new_subscriptions(area):
        area_search.request_back_fill(subscription_id, user_id)
        db.session.commit()
    return area_search.record_search_success(area)


@retry_during_outage
def release_area(area_id: int, lease_end: datetime) -> None:
    db.session.rollback()
    area_search.schedule_next_search(area_id, lease_end, RECONNECT_INTERVAL)
    db.session.commit()


def process_next_product(provider: SatelliteProvider) -> bool:
    """Run one product's job. Return False when none is due or the provider asks for a pause."""
    job = product_job.lease_next_product()
    db.session.commit()
    if job is None:
        return False
    product_id, previous_attempt_count = job.id, job.attempt_count - 1
    try:
        attempt_product(job, provider)
    # Neither error says anything about the product, so the attempt is not counted.
    except ProviderRateLimitError as error:
        delay = timedelta(seconds=error.retry_after_seconds)
        release_product(product_id, delay, previous_attempt_count)
        return False
    except DATABASE_OUTAGE_ERRORS:
        logger.exception("a database outage interrupted a product job")
        release_product(product_id, RECONNECT_INTERVAL, previous_attempt_count)
    return True


def attempt_product(job: SatelliteProduct, provider: SatelliteProvider) -> None:
    try:
        if job.attempt_count > MAX_ATTEMPT_COUNT:
            raise ProviderError(f"attempt {MAX_ATTEMPT_COUNT} ended without a result")
        serve_requests(job, provider)
    except ProviderRateLimitError:
        raise
    except ProviderError as error:
        logger.warning("attempt %s at product %s failed: %s", job.attempt_count, job.id, error)
        if isinstance(error, ProductNotFoundError):
            area_search.schedule_repeat_search(job)
            db.session.commit()
        if job.attempt_count < MAX_ATTEMPT_COUNT:
            release_product(job.id, compute_retry_delay(job.attempt_count), job.attempt_count)
            return
        product_job.fail_requests(job)
    product_job.schedule_attempt(job.id, timedelta(0), attempt_count=0)
    db.session.commit()


def serve_requests(job: SatelliteProduct, provider: SatelliteProvider) -> None:
    """Measure the requested fields in pages from north to south.

    One transaction stores a page's scenes and deletes its requests, so a worker that dies loses
    and repeats nothing that was stored.
    """
    product = Product.model_validate(job.description)
    with provider.open_product(product, product_job.estimate_block_count(job)) as reader:
        while page := product_job.load_next_page(job):
            # A download can take minutes, which is too long to keep a transaction open.
            db.session.commit()
            measurements = measure_fields(reader, product, list(page.values()))
            product_job.store_page(job, product, dict(zip(page, measurements, strict=True)))
            db.session.commit()
            product_job.schedule_attempt(job.id, LEASE_DURATION, job.attempt_count)


@retry_during_outage
def release_product(product_id: str, delay: timedelta, attempt_count: int) -> None:
    """End the lease of an unfinished product, as soon as the database answers."""
    db.session.rollback()
    product_job.schedule_attempt(product_id, delay, attempt_count)
    db.session.commit()
