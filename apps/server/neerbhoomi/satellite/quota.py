"""One account's part of the Copernicus quota. Work beyond it is delayed, never refused."""

from datetime import timedelta

from neerbhoomi.infrastructure.rate_limits import RateLimit

IMMEDIATE_SEARCH_LIMIT = RateLimit("immediate_scene_searches", 100, timedelta(days=1))
# A whole season of 50 fields. At about 8 MB a product, it is 4 % of a day's transfer quota.
BACK_FILL_LIMIT = RateLimit("back_filled_products", 2_000, timedelta(days=1))
