from datetime import timedelta

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.task_queue import SATELLITE_QUEUE, celery_app
from neerbhoomi.runtime import get_providers
from neerbhoomi.satellite.area_search import list_due_area_ids
from neerbhoomi.satellite.catalogue import delete_old_products
from neerbhoomi.satellite.product_job import count_due_products
from neerbhoomi.satellite.subscriptions import subscribe_field
from neerbhoomi.tasks.satellite_jobs import process_next_product, search_area

DISPATCH_INTERVAL = timedelta(minutes=1)
AREAS_PER_DISPATCH = 20
MAX_CONCURRENT_PRODUCTS = 8


@celery_app.task(queue=SATELLITE_QUEUE)
def process_due_products() -> None:
    """Run product jobs for one DISPATCH_INTERVAL, so that a queued search gets its turn."""
    deadline = get_current_time() + DISPATCH_INTERVAL
    has_more = True
    while has_more and get_current_time() < deadline:
        has_more = process_next_product(get_providers().satellite_provider)


@celery_app.task(queue=SATELLITE_QUEUE)
def search_area_products(area_id: int) -> None:
    search_area(area_id, get_providers().satellite_provider)
    enqueue_product_jobs()


@celery_app.task
def dispatch_satellite_jobs() -> None:
    """Enqueue what is due. A message that waits too long expires, since the rows stay due."""
    for area_id in list_due_area_ids(AREAS_PER_DISPATCH):
        search_area_products.apply_async([area_id], expires=DISPATCH_INTERVAL.total_seconds())
    enqueue_product_jobs()


@celery_app.task
def delete_old_catalogue_entries() -> None:
    delete_old_products()
    db.session.commit()


def enqueue_product_jobs() -> None:
    for _ in range(count_due_products(MAX_CONCURRENT_PRODUCTS)):
        process_due_products.apply_async(expires=DISPATCH_INTERVAL.total_seconds())


def request_field_scenes(field: Field) -> None:
    """Commit, and fetch the missing scenes of the field's active season in the background."""
    subscription = subscribe_field(field, has_new_zones=False)
    db.session.commit()
    search_area_products.delay(subscription.area_id)


SCHEDULE = {
    "dispatch-satellite-jobs": {
        "task": dispatch_satellite_jobs.name,
        "schedule": DISPATCH_INTERVAL,
        "options": {"expires": DISPATCH_INTERVAL.total_seconds()},
    },
    "delete-old-catalogue-entries": {
        "task": delete_old_catalogue_entries.name,
        "schedule": timedelta(days=1),
    },
}
