"""Every socket event without a token, with a revoked one and with foreign ids."""

from unittest.mock import Mock

import pytest
from socketio.packet import EVENT, Packet

from neerbhoomi.calls.server import EVENT_HANDLERS
from tests.access.events import SCHEMAS_BY_EVENT
from tests.access.operations import build_example

START_ID_NAMES = [
    name for name in SCHEMAS_BY_EVENT["call:start"]["properties"] if name.endswith("Id")
]


@pytest.fixture
def list_handled_events(app, connect_caller, monkeypatch):
    """Returns the function that sends every event after a handshake, even a refused one."""
    for name in EVENT_HANDLERS:
        monkeypatch.setitem(EVENT_HANDLERS, name, Mock())
    receive_message = app.extensions["socketio"].server.eio.handlers["message"]

    def send_events(token):
        transport_id = connect_caller(token).client.eio_sid
        for name, schema in SCHEMAS_BY_EVENT.items():
            receive_message(transport_id, Packet(EVENT, [name, build_example(schema)]).encode())
        return [name for name, handler in EVENT_HANDLERS.items() if handler.called]

    return send_events


def test_every_event_is_handled_with_valid_token(list_handled_events, client):
    assert list_handled_events(client.token) == list(EVENT_HANDLERS)


def test_no_event_is_handled_without_token(list_handled_events):
    assert list_handled_events(None) == []


def test_no_event_is_handled_with_revoked_token(list_handled_events, client):
    client.post("/auth/sign-out")

    assert list_handled_events(client.token) == []


def test_token_revoked_after_handshake_starts_no_call(caller, client):
    client.post("/auth/sign-out")

    caller.send_event("call:start", {"language": "en"})

    assert caller.wait_for_event("call:error")["code"] == "signed_out"


@pytest.mark.parametrize("event", sorted(SCHEMAS_BY_EVENT.keys() - {"call:start"}))
def test_event_does_not_reach_call_of_another_user(call, connect_caller, other_account, event):
    other_caller = connect_caller(other_account.client.token)

    other_caller.send_event(event, build_example(SCHEMAS_BY_EVENT[event]))

    assert other_caller.wait_for_event("call:error")["code"] == "call_not_started"


@pytest.mark.parametrize("id_name", START_ID_NAMES)
def test_call_with_foreign_id_is_not_found(account, other_account, connect_caller, id_name):
    caller = connect_caller(account.client.token)

    caller.send_event("call:start", {"language": "en", id_name: other_account.record_ids[id_name]})

    assert caller.wait_for_event("call:error")["code"].endswith("_not_found")
