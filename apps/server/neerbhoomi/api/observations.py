from datetime import timedelta

from neerbhoomi.advice.field_state import compute_first_date
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import RateLimit, reserve_quota
from neerbhoomi.satellite.subscriptions import subscribe_field
from neerbhoomi.tasks.satellite import search_area_products
from neerbhoomi.tasks.weather import refresh_cell_weather
from neerbhoomi.weather.account_limits import request_field_weather

# The queues are first in, first out, so one account's burst would delay every other farmer.
IMMEDIATE_JOB_LIMIT = RateLimit("immediate_field_jobs", 10, timedelta(minutes=1))


def request_field_observations(field: Field, *, has_new_zones: bool = False) -> None:
    """Commit, and fetch the scenes and weather of the field's current season in the background.

    Both requests share the field's transaction, so the schedule finds them within a minute if a
    task is lost or the account is over IMMEDIATE_JOB_LIMIT.
    """
    cell = request_field_weather(field, compute_first_date(field))
    subscription = None if field.is_empty else subscribe_field(field, has_new_zones=has_new_zones)
    is_immediate = reserve_quota(IMMEDIATE_JOB_LIMIT, field.user_id)
    db.session.commit()
    if is_immediate:
        refresh_cell_weather.delay(cell.id)
    if is_immediate and subscription:
        search_area_products.delay(subscription.area_id)
