import json
import logging
import subprocess
import sys

import pytest
from sqlalchemy import insert, text

from neerbhoomi.accounts.models import User
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.logs import create_log_formatter
from neerbhoomi.tasks.maintenance import delete_expired_rows

PHONE = "+919876543210"
TRANSCRIPT = "Will my loan be waived"


@pytest.fixture
def log_lines(caplog):
    """The lines that production would have written."""
    formatter, lines = create_log_formatter(), []
    handler = logging.Handler()
    handler.emit = lambda record: lines.append(json.loads(formatter.format(record)))
    caplog.set_level(logging.INFO, logger="neerbhoomi")
    logging.root.addHandler(handler)
    yield lines
    logging.root.removeHandler(handler)


def find_line(log_lines, logger_name):
    return next(line for line in log_lines if line["logger"] == logger_name)


def raise_error_with_transcript(*_arguments):
    raise RuntimeError(TRANSCRIPT) from ValueError(TRANSCRIPT)


def test_request_is_logged_with_its_id_and_route_template(client, field, log_lines):
    response = client.get(f"/fields/{field.id}")

    line = find_line(log_lines, "neerbhoomi.api.request_log")
    assert line["request_id"] == response.headers["X-Request-Id"]
    assert (line["method"], line["route"], line["status"]) == ("GET", "/fields/<fieldId>", 200)


def test_sign_in_call_and_search_log_nothing_personal(
    anonymous_client, code_sender, connect_caller, log_lines
):
    anonymous_client.post("/auth/code", json={"phone": PHONE})
    code = code_sender.last_code_by_phone[PHONE]
    token = anonymous_client.post("/auth/verify", json={"phone": PHONE, "code": code}).json["token"]
    caller = connect_caller(token)
    caller.start_call()
    caller.type_question(TRANSCRIPT)
    caller.end_call()
    headers = {"Authorization": f"Bearer {token}"}
    anonymous_client.get("/conversations", query_string={"q": TRANSCRIPT}, headers=headers)

    # A time or a random id can contain the six digits by chance.
    log = json.dumps([{**line, "timestamp": "", "request_id": ""} for line in log_lines])
    assert "/conversations" in log
    assert [secret for secret in (PHONE[3:], code, token, "loan") if secret in log] == []


def test_unhandled_exception_is_logged_without_its_message(client, log_lines, monkeypatch):
    monkeypatch.setattr(
        "neerbhoomi.api.resources.users.update_profile", raise_error_with_transcript
    )

    response = client.patch("/users/me", json={})

    types = [cause["type"] for cause in find_line(log_lines, "neerbhoomi")["exception"]]
    assert types == ["builtins.RuntimeError", "builtins.ValueError"]
    assert TRANSCRIPT not in json.dumps(log_lines) + response.text


def test_database_error_is_logged_without_the_row_that_it_quotes(
    client, user, log_lines, monkeypatch
):
    def insert_duplicate(*_arguments):
        db.session.execute(insert(User).values(phone=user.phone))

    monkeypatch.setattr("neerbhoomi.api.resources.users.update_profile", insert_duplicate)

    response = client.patch("/users/me", json={})

    assert (
        find_line(log_lines, "neerbhoomi")["exception"][1]["constraint"]
        == "uq_users_attached_phone"
    )
    assert user.phone not in json.dumps(log_lines) + response.text


def test_database_outage_is_logged_with_its_sqlstate(client, log_lines, monkeypatch):
    def exceed_statement_timeout(*_arguments):
        db.session.execute(text("SET LOCAL statement_timeout = 1; SELECT pg_sleep(60)"))

    monkeypatch.setattr("neerbhoomi.api.resources.users.update_profile", exceed_statement_timeout)

    client.patch("/users/me", json={})

    assert "QueryCanceled (SQLSTATE 57014)" in json.dumps(log_lines)


def test_failed_task_is_logged_without_its_message(app, log_lines, monkeypatch):
    monkeypatch.setattr(
        "neerbhoomi.tasks.maintenance.delete_expired_codes", raise_error_with_transcript
    )

    delete_expired_rows.apply()

    line = find_line(log_lines, "celery.app.trace")
    assert (line["task"], line["level"]) == (delete_expired_rows.name, "error")
    assert TRANSCRIPT not in json.dumps(line)


def test_failed_greenlet_is_logged_without_its_message_or_arguments():
    # In another process, since configure_logging replaces pytest's handlers.
    program = (
        "import gevent; from neerbhoomi.infrastructure.logs import configure_logging; "
        f"configure_logging(); gevent.spawn(int, {TRANSCRIPT!r}).join()"
    )

    log = subprocess.check_output([sys.executable, "-c", program], stderr=subprocess.STDOUT)

    assert json.loads(log)["exception"][0]["type"] == "builtins.ValueError"
    assert TRANSCRIPT not in log.decode()
