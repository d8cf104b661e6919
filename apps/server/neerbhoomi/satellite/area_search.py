"""The steps of the job that searches an area's catalogue and requests its fields' scenes."""

import logging
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.leases import compute_retry_delay, lease_due_rows
from neerbhoomi.infrastructure.rate_limits import reserve_quota
from neerbhoomi.providers.copernicus.products import SatelliteProvider
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.satellite.catalogue import delete_withdrawn_products, get_area_bounds, store_product
from neerbhoomi.satellite.models import (
    AreaProduct,
    SatelliteArea,
    SatelliteProduct,
    SceneStatus,
    SceneSubscription,
    SearchStatus,
)
from neerbhoomi.satellite.quota import BACK_FILL_LIMIT
from neerbhoomi.satellite.scene_requests import (
    count_matches,
    create_requests,
    has_scene,
    select_matches,
)
from neerbhoomi.satellite.subscriptions import SEARCH_INTERVAL

# A product can be published days after its pass.
SEARCH_OVERLAP = timedelta(days=7)
# Longer than the deadline of a download.
LEASE_DURATION = timedelta(minutes=15)
# A search or a scene is reported as failed after three retries.
MAX_ATTEMPT_COUNT = 4

logger = logging.getLogger(__name__)


def list_due_area_ids(max_count: int) -> list[int]:
    return list(
        db.session.scalars(
            select(SatelliteArea.id)
            .where(SatelliteArea.next_search_at <= get_current_time())
            .order_by(SatelliteArea.next_search_at)
            .limit(max_count)
        )
    )


def lease_area(area_id: int) -> SatelliteArea | None:
    query = select(SatelliteArea).filter_by(id=area_id)
    areas = lease_due_rows(query, SatelliteArea.next_search_at, LEASE_DURATION)
    return areas[0] if areas else None


def schedule_repeat_search(product: SatelliteProduct) -> None:
    """Have the areas of product searched again now, from before its date."""
    earlier_time = datetime.combine(product.date, time(), UTC) - 2 * SEARCH_INTERVAL
    db.session.execute(
        update(SatelliteArea)
        .where(SatelliteArea.id.in_(select(AreaProduct.area_id).filter_by(product_id=product.id)))
        .values(
            next_search_at=get_current_time(),
            searched_at=func.least(SatelliteArea.searched_at, earlier_time),
        )
    )


def is_awaiting_back_fill(area: SatelliteArea) -> ColumnElement[bool]:
    return (SceneSubscription.area_id == area.id) & SceneSubscription.search_status.in_(
        [SearchStatus.PENDING, SearchStatus.FAILED]
    )


def find_search_start(area: SatelliteArea) -> date | None:
    """Return the date from which to search, or None when the stored products are enough."""
    now = get_current_time()
    first_date_query = select(func.min(SceneSubscription.first_date))
    needed_date = db.session.scalar(first_date_query.where(is_awaiting_back_fill(area)))
    if needed_date and needed_date < (area.first_searched_date or date.max):
        return min(needed_date, now.date())
    if area.searched_at is None or now - area.searched_at < SEARCH_INTERVAL:
        return None
    has_fields = db.session.scalar(first_date_query.filter_by(area_id=area.id)) is not None
    return (area.searched_at - SEARCH_OVERLAP).date() if has_fields else None


def update_catalogue(area: SatelliteArea, provider: SatelliteProvider, first_date: date) -> None:
    """Store the products from first_date on, and request the new ones and those that failed."""
    products = provider.search_products(get_area_bounds(area), first_date)
    # Neighbouring areas share products, and one order of locking prevents a deadlock.
    products.sort(key=lambda product: product.id)
    new_ids = [product.id for product in products if store_product(area, product)]
    matches = select_matches(
        SceneSubscription.area_id == area.id, SceneSubscription.search_status == SearchStatus.DONE
    )
    create_requests(matches.where(SatelliteProduct.id.in_(new_ids)))
    create_requests(
        matches.where(SatelliteProduct.date >= first_date, has_scene(SceneStatus.FAILED))
    )
    delete_withdrawn_products(area, first_date, products)
    area.first_searched_date = min(first_date, area.first_searched_date or date.max)
    area.searched_at = get_current_time()


def list_new_subscriptions(area: SatelliteArea) -> list[tuple[int, UUID]]:
    """Return the id and user id of each subscription whose back-fill the catalogue now covers."""
    rows = db.session.execute(
        select(SceneSubscription.id, Field.user_id)
        .select_from(SceneSubscription)
        .join(Season)
        .join(Field)
        .join(SatelliteArea, SatelliteArea.id == SceneSubscription.area_id)
        .where(
            is_awaiting_back_fill(area),
            SceneSubscription.first_date >= SatelliteArea.first_searched_date,
        )
        .order_by(SceneSubscription.id)
    )
    return [(row.id, row.user_id) for row in rows]


def request_back_fill(subscription_id: int, user_id: UUID) -> None:
    """Request every missing scene of the subscription, if that fits in the account's limit."""
    is_subscription = SceneSubscription.id == subscription_id
    matches = select_matches(is_subscription, ~has_scene(SceneStatus.READY, SceneStatus.CLOUDY))
    if reserve_quota(BACK_FILL_LIMIT, user_id, count_matches(matches)):
        create_requests(matches)
        set_search_status(is_subscription, SearchStatus.DONE)


def set_search_status(condition: ColumnElement[bool], status: SearchStatus) -> None:
    db.session.execute(update(SceneSubscription).where(condition).values(search_status=status))


def record_search_failure(area: SatelliteArea, error: ProviderError) -> timedelta:
    """Return the delay before the next search."""
    logger.warning("catalogue search of area %s failed: %s", area.id, error)
    if isinstance(error, ProviderRateLimitError):
        return timedelta(seconds=error.retry_after_seconds)
    failure_count = area.failure_count + 1
    if failure_count >= MAX_ATTEMPT_COUNT:
        set_search_status(is_awaiting_back_fill(area), SearchStatus.FAILED)
    area.failure_count = failure_count
    return compute_retry_delay(failure_count)


def record_search_success(area: SatelliteArea) -> timedelta:
    """Return the delay before the next search."""
    area.failure_count = 0
    search_age = get_current_time() - area.searched_at if area.searched_at else timedelta(0)
    return SEARCH_INTERVAL - search_age % SEARCH_INTERVAL


def schedule_next_search(area_id: int, lease_end: datetime, delay: timedelta) -> None:
    # A field that was added during the lease has made the area due again, which must stand.
    db.session.execute(
        update(SatelliteArea)
        .where(SatelliteArea.id == area_id, SatelliteArea.next_search_at == lease_end)
        .values(next_search_at=get_current_time() + delay)
    )
