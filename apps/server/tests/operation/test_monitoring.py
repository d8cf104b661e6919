from datetime import timedelta

import pytest
from prometheus_client.parser import text_string_to_metric_families
from sqlalchemy import text, update
from werkzeug import Response

from neerbhoomi.alerts.models import Alert, AlertTopic
from neerbhoomi.api.monitoring import get_readiness
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.counters import store_pending_counts
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import UnavailableError
from neerbhoomi.satellite.models import SceneRequest
from tests.access.operations import post_field

METRICS_TOKEN = "metrics-token"
LAG = timedelta(minutes=5)

pytestmark = pytest.mark.usefixtures("stopped_clock")


@pytest.fixture(autouse=True)
def set_metrics_token(monkeypatch):
    monkeypatch.setenv("METRICS_TOKEN", METRICS_TOKEN)


@pytest.fixture
def read_metric(anonymous_client):
    def read_sample(name, **labels):
        headers = {"Authorization": f"Bearer {METRICS_TOKEN}"}
        families = text_string_to_metric_families(
            anonymous_client.get("/metrics", headers=headers).text
        )
        samples = (sample for family in families for sample in family.samples)
        return next(item.value for item in samples if item[:2] == (f"neerbhoomi_{name}", labels))

    return read_sample


def test_migrated_database_is_ready(anonymous_client):
    assert anonymous_client.get("/ready").json == {"status": "ok"}


def test_unmigrated_database_is_not_ready(app):
    db.session.execute(text("DELETE FROM alembic_version"))

    with pytest.raises(UnavailableError, match="db upgrade"):
        get_readiness()


def test_database_of_newer_release_is_ready(app):
    db.session.execute(text("UPDATE alembic_version SET version_num = 'newer'"))

    assert get_readiness() == {"status": "ok"}


@pytest.mark.parametrize("authorization", ["", "Bearer wrong", "Bearer é"])
def test_metrics_are_hidden_without_their_token(anonymous_client, authorization):
    response = anonymous_client.get("/metrics", headers={"Authorization": authorization})

    assert response.status_code == 404


def test_metrics_are_hidden_without_the_setting(anonymous_client, settings):
    settings.metrics_token = None

    assert anonymous_client.get("/metrics").status_code == 404


@pytest.mark.parametrize("kind", ["weather", "satellite_search"])
def test_lag_lasts_until_job_has_run(client, stopped_clock, read_metric, run_queued_tasks, kind):
    post_field(client)
    stopped_clock.shift(LAG)
    waiting_lag = read_metric("job_lag_seconds", kind=kind)

    run_queued_tasks()

    assert (waiting_lag, read_metric("job_lag_seconds", kind=kind)) == (LAG.seconds, 0)


def test_unsent_alert_is_due(field, read_metric):
    now = get_current_time()
    db.session.add(
        Alert(field_id=field.id, topic=AlertTopic.WEATHER, date=now.date(), next_attempt_at=now)
    )
    db.session.commit()

    assert read_metric("due_jobs", kind="alerts") == 1


def test_lag_of_old_product_counts_from_its_request(pipeline, read_metric):
    pipeline.publish_product()
    pipeline.add_field()
    pipeline.search_areas()
    pipeline.clock.shift(timedelta(days=1))
    db.session.execute(update(SceneRequest).values(requested_at=get_current_time() - LAG))
    db.session.commit()

    assert read_metric("job_lag_seconds", kind="satellite_products") == LAG.seconds


def test_copernicus_bytes_are_counted(pipeline, read_metric):
    reply = '{"features": [], "links": []}'
    pipeline.server.intercept = lambda _request: Response(reply)
    pipeline.add_field()

    pipeline.run_jobs()
    store_pending_counts()

    assert read_metric("copernicus_received_bytes_total") == len(reply)


def test_provider_errors_add_up(pipeline, read_metric):
    pipeline.server.intercept = lambda _request: Response(status=503)
    pipeline.add_field()

    for _ in range(2):
        pipeline.run_jobs(after=timedelta(hours=1))
        store_pending_counts()

    assert read_metric("provider_errors_total", provider="copernicus") == 2


def test_quota_use_ends_with_its_window(anonymous_client, stopped_clock, read_metric):
    anonymous_client.post("/auth/code", json={"phone": "+919876543210"})
    used_count = read_metric("quota_used", quota="codes_daily")

    stopped_clock.shift(timedelta(days=1))

    assert (used_count, read_metric("quota_used", quota="codes_daily")) == (1, 0)
