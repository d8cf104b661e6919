"""The current time."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_time(time_zone: str) -> datetime:
    """Return the current time in the IANA zone time_zone."""
    return datetime.now(ZoneInfo(time_zone))
