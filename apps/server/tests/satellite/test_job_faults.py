import signal
import sys
from datetime import timedelta
from multiprocessing import get_context

import pytest
from flask import Response
from sqlalchemy import delete

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite import product_job
from neerbhoomi.satellite.area_search import LEASE_DURATION
from neerbhoomi.satellite.history import load_scene_history
from neerbhoomi.tasks import satellite_jobs
from tests.fixtures.satellite import list_ndvi_means, list_statuses
from tests.satellite.killed_worker import run_killed_worker

ONE_HOUR = timedelta(hours=1)


def run_attempts(pipeline, attempt_count):
    for _ in range(attempt_count):
        pipeline.run_jobs(after=ONE_HOUR)


def run_after_measurement(monkeypatch, action):
    measure_fields = satellite_jobs.measure_fields

    def call_and_act(*arguments):
        result = measure_fields(*arguments)
        action()
        return result

    monkeypatch.setattr(satellite_jobs, "measure_fields", call_and_act)


@pytest.fixture
def unreadable_field(pipeline):
    pipeline.publish_product()
    pipeline.intercept_downloads(lambda request: Response(status=503))
    return pipeline.add_field()


@pytest.mark.parametrize(("attempt_count", "expected"), [(3, "pending"), (4, "failed")])
def test_scene_fails_after_three_retries(pipeline, unreadable_field, attempt_count, expected):
    run_attempts(pipeline, attempt_count)

    assert list_statuses(unreadable_field) == [expected]


def test_retry_is_delayed(pipeline, unreadable_field):
    pipeline.run_jobs()
    pipeline.run_jobs(after=timedelta(seconds=59))

    assert len(pipeline.server.list_requests("/files")) == 1


def test_failed_scene_is_fetched_on_a_new_request(pipeline, unreadable_field):
    run_attempts(pipeline, 4)
    pipeline.stop_intercepting()

    pipeline.subscribe_field(unreadable_field)
    pipeline.run_jobs()

    assert list_statuses(unreadable_field) == ["ready"]


def test_failed_scene_recovers_with_the_daily_search(pipeline, unreadable_field):
    run_attempts(pipeline, 4)
    pipeline.stop_intercepting()

    pipeline.run_jobs(after=timedelta(days=1))

    assert list_statuses(unreadable_field) == ["ready"]


def test_429_is_not_counted_as_a_retry(pipeline, unreadable_field):
    pipeline.intercept_downloads(lambda request: Response(status=429))

    run_attempts(pipeline, 6)

    assert list_statuses(unreadable_field) == ["pending"]


def test_wrong_password_causes_one_login_for_all_products(pipeline):
    for days_ago in (0, 5, 10):
        pipeline.publish_product(days_ago)
    pipeline.add_field()
    pipeline.server.password = "changed"

    for _ in range(3):
        pipeline.run_jobs(after=timedelta(minutes=1))

    assert len(pipeline.server.list_requests("/token")) == 1


def test_failed_logins_use_no_attempt_of_a_scene(pipeline):
    pipeline.publish_product()
    field = pipeline.add_field()
    pipeline.server.password = "changed"
    run_attempts(pipeline, 6)

    pipeline.server.password = "password"
    run_attempts(pipeline, 1)

    assert list_statuses(field) == ["ready"]


def test_unreadable_duplicate_does_not_replace_a_scene(pipeline):
    pipeline.publish_product()
    del pipeline.server.files[pipeline.publish_product()["id"]]
    field = pipeline.add_field()

    run_attempts(pipeline, 4)

    assert list_statuses(field) == ["ready"]


@pytest.mark.parametrize(("is_replaced", "expected"), [(True, ["ready"]), (False, [])])
def test_withdrawn_product_leads_to_a_new_search(pipeline, is_replaced, expected):
    product_id = pipeline.publish_product(days_ago=30)["id"]
    field = pipeline.add_field()
    pipeline.search_areas()
    del pipeline.server.files[product_id], pipeline.server.items[product_id]
    if is_replaced:
        pipeline.publish_product(days_ago=30)

    run_attempts(pipeline, 2)

    assert list_statuses(field) == expected


def test_unreachable_catalogue_shows_as_failed_and_recovers(pipeline):
    pipeline.publish_product()
    pipeline.server.intercept = lambda request: Response(status=503)
    field = pipeline.add_field()

    run_attempts(pipeline, 4)
    assert load_scene_history(field.current_season).status == "failed"

    pipeline.stop_intercepting()
    run_attempts(pipeline, 1)
    assert load_scene_history(field.current_season).status == "ready"


def test_worker_killed_in_mid_product_loses_and_duplicates_nothing(pipeline, settings):
    pipeline.publish_product()
    fields = [pipeline.add_field(y=y) for y in (20, 60, 100)]
    pipeline.search_areas()

    worker = get_context("spawn").Process(
        target=run_killed_worker, args=[settings, pipeline.client]
    )
    worker.start()
    worker.join()
    assert worker.exitcode == -signal.SIGKILL
    assert list(map(list_statuses, fields)) == [["ready"], ["pending"], ["pending"]]

    pipeline.run_jobs(after=LEASE_DURATION)
    assert list(map(list_ndvi_means, fields)) == [[0.7]] * 3


def test_leased_product_is_not_given_to_a_second_worker(pipeline):
    pipeline.publish_product()
    pipeline.add_field()
    pipeline.search_areas()

    assert product_job.lease_next_product() is not None
    assert product_job.lease_next_product() is None


def test_product_that_always_kills_its_worker_fails(pipeline, monkeypatch):
    run_after_measurement(monkeypatch, sys.exit)
    pipeline.publish_product()
    field = pipeline.add_field()
    for _ in range(4):
        with pytest.raises(SystemExit):
            pipeline.run_jobs(after=LEASE_DURATION)

    pipeline.run_jobs(after=LEASE_DURATION)

    assert list_statuses(field) == ["failed"]


def test_measurement_of_replaced_zones_is_discarded(pipeline, monkeypatch):
    pipeline.publish_product()
    field = pipeline.add_field()
    run_after_measurement(monkeypatch, lambda: pipeline.subscribe_field(field, has_new_zones=True))

    pipeline.run_jobs()

    assert list_statuses(field) == []


def test_field_deleted_in_mid_product_does_not_stop_the_job(pipeline, monkeypatch):
    pipeline.publish_product()
    deleted_field, kept_field = pipeline.add_field(), pipeline.add_field()
    deletion = delete(Field).filter_by(id=deleted_field.id)
    run_after_measurement(monkeypatch, lambda: db.session.execute(deletion))

    pipeline.run_jobs()

    assert list_statuses(kept_field) == ["ready"]
