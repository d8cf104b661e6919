"""Division of Open-Meteo's daily quota between scheduled, viewed and back-fill requests."""

from datetime import timedelta

from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import GLOBAL_SUBJECT, RateLimit, consume_rate_limit
from neerbhoomi.providers.open_meteo import compute_forecast_weight

# Separate quotas, so that a busy day of views or new fields cannot stop the daily forecasts.
QUOTA_FRACTIONS = {"scheduled": 0.6, "viewed": 0.25, "history": 0.15}
# The free tier allows 5,000 calls an hour and 600 a minute of its 10,000 a day.
HOURLY_FRACTION = 0.5
MINUTE_FRACTION = 0.06
MIN_REFRESH_INTERVAL = timedelta(hours=6)


def build_quota_limit(quota_name: str, daily_call_limit: int) -> RateLimit:
    max_count = QUOTA_FRACTIONS[quota_name] * daily_call_limit
    return RateLimit(f"open_meteo_{quota_name}", max_count, timedelta(days=1))


def reserve_calls(quota_name: str, call_weight: float, daily_call_limit: int) -> None:
    """Count call_weight against the quota, or raise RateLimitError."""
    limits = (
        build_quota_limit(quota_name, daily_call_limit),
        RateLimit("open_meteo_hourly", HOURLY_FRACTION * daily_call_limit, timedelta(hours=1)),
        RateLimit(
            "open_meteo_per_minute", MINUTE_FRACTION * daily_call_limit, timedelta(minutes=1)
        ),
    )
    with db.session.begin_nested():
        for limit in limits:
            consume_rate_limit(limit, GLOBAL_SUBJECT, call_weight)


def compute_refresh_interval(cell_count: int, daily_call_limit: int) -> timedelta:
    """Return the shortest interval at which cell_count cells fit in the scheduled quota."""
    calls_per_round = cell_count * compute_forecast_weight(has_hours=False)
    interval = timedelta(days=calls_per_round / (QUOTA_FRACTIONS["scheduled"] * daily_call_limit))
    return max(MIN_REFRESH_INTERVAL, interval)
