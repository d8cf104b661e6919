"""The farms whose summaries a worker computes before the farmer asks for them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, Text, cast, func, or_, select

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.models import StoredSummary
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.weather.models import FieldWeatherCell, WeatherCell

# A smaller farm is computed within a request in about the time of two plans.
MIN_FIELD_COUNT = 5
MAX_INACTIVITY = timedelta(days=30)
# Comparing versions costs as much as a request, so each minute covers only a part of the farms.
FULL_CHECK_MINUTES = 30
HAS_NEWER_WEATHER = WeatherCell.fetched_at > StoredSummary.computed_at


def select_large_farms() -> Select[UUID]:
    """Select the active users with a large farm, the most recently active first."""
    return (
        select(User.id)
        .join(Field)
        .outerjoin(StoredSummary)
        .outerjoin(FieldWeatherCell)
        .outerjoin(WeatherCell)
        .where(User.last_active_at > get_current_time() - MAX_INACTIVITY)
        .group_by(User.id)
        .having(func.count() >= MIN_FIELD_COUNT)
        .order_by(User.last_active_at.desc())
    )


def list_due_user_ids() -> list[UUID]:
    """Return the farms with an expired summary or newer weather, and this minute's part of all.

    That part finds the rarer changes, such as a new image or a release.
    """
    now = get_current_time()
    is_outdated = func.bool_or(or_(StoredSummary.expires_at <= now, HAS_NEWER_WEATHER))
    check_minute = func.abs(func.hashtext(cast(User.id, Text)) % FULL_CHECK_MINUTES)
    is_due = or_(is_outdated, check_minute == now.minute % FULL_CHECK_MINUTES)
    return list(db.session.scalars(select_large_farms().having(is_due)))


def list_cell_user_ids(cell_id: int) -> list[UUID]:
    """Return the farms with a field in the cell and with weather newer than their summaries."""
    user_ids = select(Field.user_id).join(FieldWeatherCell).filter_by(cell_id=cell_id)
    query = select_large_farms().where(User.id.in_(user_ids.correlate(None)))
    return list(db.session.scalars(query.having(func.bool_or(HAS_NEWER_WEATHER))))
