"""When a satellite job runs again."""

from datetime import timedelta

# A job whose worker died becomes due again after this time.
LEASE_DURATION = timedelta(minutes=15)
RETRY_DELAYS = (timedelta(minutes=2), timedelta(minutes=10), timedelta(hours=1))
MAX_ATTEMPT_COUNT = 1 + len(RETRY_DELAYS)


def compute_retry_delay(failure_count: int) -> timedelta:
    return RETRY_DELAYS[min(failure_count, len(RETRY_DELAYS)) - 1]
