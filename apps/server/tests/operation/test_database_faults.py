import threading
from contextlib import ExitStack
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import create_engine, delete, event

from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from tests.access.operations import post_field
from tests.fixtures.satellite import list_statuses


@pytest.fixture
def settings(settings, database_proxy):
    return settings.model_copy(update={"database_url": database_proxy.url})


@pytest.fixture
def outage(client, database_proxy):
    database_proxy.start_outage()
    yield
    database_proxy.end_outage()


def test_request_during_outage_is_retryable(client, outage):
    response = client.get("/users/me")

    assert (response.status_code, response.json["error"]["code"]) == (503, "service_unavailable")


def test_process_is_healthy_but_not_ready_during_outage(client, outage):
    assert (client.get("/health").status_code, client.get("/ready").status_code) == (200, 503)


def test_first_request_after_restart_succeeds(client, database_proxy):
    client.get("/users/me")

    database_proxy.start_outage()
    database_proxy.end_outage()

    assert client.get("/users/me").status_code == 200


def test_write_cut_off_at_its_commit_is_stored_once_by_its_retry(client, database_proxy):
    field_id = str(uuid4())
    event.listen(db.engine, "commit", lambda _connection: database_proxy.start_outage(), once=True)
    interrupted_status = post_field(client, id=field_id).status_code
    database_proxy.end_outage()

    post_field(client, id=field_id)

    stored_ids = [item["id"] for item in client.get("/fields").json["items"]]
    assert (interrupted_status, stored_ids) == (503, [field_id])


def test_call_continues_after_restart(caller, fetch_conversation, database_proxy, monkeypatch):
    monkeypatch.setattr("neerbhoomi.calls.call.HEARTBEAT_INTERVAL_SECONDS", 3_600)
    call = caller.start_call()
    db.session.rollback()
    database_proxy.start_outage()
    caller.send_event("chat:text", {"text": "Hello"})
    error_code = caller.wait_for_event("call:error")["code"]
    database_proxy.end_outage()

    caller.type_question("Hello")

    texts = [turn["text"] for turn in fetch_conversation(call)["turns"]]
    assert (error_code, texts.count("Hello")) == ("service_unavailable", 1)


@pytest.mark.parametrize("path", ["/v1/search", "/files"])
def test_satellite_job_is_due_again_after_restart(pipeline, database_proxy, path):
    def end_outage_after_reconnection():
        database_proxy.has_refused_connection.wait(60)
        database_proxy.end_outage()

    def restart_database(request):
        if not request.path.startswith(path):
            return
        pipeline.stop_intercepting()
        database_proxy.start_outage()
        threading.Thread(target=end_outage_after_reconnection).start()

    pipeline.publish_product()
    field = pipeline.add_field()
    pipeline.server.intercept = restart_database
    pipeline.run_jobs()

    pipeline.run_jobs(after=timedelta(seconds=1))

    assert list_statuses(field) == ["ready"]


def test_exhausted_pool_is_retryable(client, monkeypatch):
    engine = create_engine(db.engine.url, pool_size=1, max_overflow=0, pool_timeout=0)
    with ExitStack() as stack:
        stack.callback(engine.dispose)
        stack.enter_context(engine.connect())
        stack.enter_context(monkeypatch.context()).setitem(db.engines, None, engine)

        assert client.get("/users/me").status_code == 503


def test_write_to_concurrently_deleted_field_is_not_found(client, field):
    @event.listens_for(db.engine, "before_cursor_execute")
    def delete_field_before_insert(_connection, _cursor, statement, *_arguments):
        if statement.startswith("INSERT"):
            with db.engine.begin() as connection:
                connection.execute(delete(Field))

    response = client.put(f"/fields/{field.id}/log-confirmation", json={"isSinceSowing": True})

    assert response.status_code == 404


def test_state_of_concurrently_deleted_field_is_empty(field):
    with db.engine.begin() as connection:
        connection.execute(delete(Field))

    assert load_field_state(field).log.waterings == []
