"""One account's share of the Copernicus quota. Work beyond it is delayed, never refused."""

from datetime import timedelta
from uuid import UUID

from neerbhoomi.database import db
from neerbhoomi.errors import RateLimitError
from neerbhoomi.rate_limits import RateLimit, consume_rate_limit

IMMEDIATE_SEARCH_LIMIT = RateLimit("immediate_scene_searches", 100, timedelta(days=1))
# A whole season of 50 fields. At about 8 MB a product, it is 4 % of a day's transfer quota.
BACK_FILL_LIMIT = RateLimit("back_filled_products", 2_000, timedelta(days=1))


def reserve_quota(limit: RateLimit, user_id: UUID, cost: int = 1) -> bool:
    """Count cost against limit. Return False, and count nothing, if it does not fit."""
    try:
        with db.session.begin_nested():
            consume_rate_limit(limit, str(user_id), cost)
    except RateLimitError:
        return False
    return True
