from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import event

from neerbhoomi.app import MAX_BODY_BYTES
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.request_limits import WINDOW_MINUTES


@pytest.fixture
def settings(settings):
    changes = {"user_requests_per_minute": 1, "address_requests_per_minute": 1}
    return settings.model_copy(update={**changes, "trusted_proxy_count": 1})


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 6, tzinfo=UTC), tick=False)


def get_status(client, forwarded_for="192.0.2.1"):
    return client.get("/users/me", headers={"X-Forwarded-For": forwarded_for}).status_code


def send_burst(client, forwarded_for="192.0.2.1"):
    return {get_status(client, forwarded_for) for _ in range(WINDOW_MINUTES)}


def test_burst_is_served(client):
    assert send_burst(client) == {200}


def test_request_after_burst_is_refused_with_delay(client):
    send_burst(client)

    response = client.get("/users/me")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "300")


def test_request_is_served_after_delay(client, time_machine):
    send_burst(client)

    time_machine.shift(300)

    assert get_status(client) == 200


def test_user_limit_spans_sessions_and_addresses(client, create_client, user):
    send_burst(client)

    assert get_status(create_client(user), "192.0.2.2") == 429


def test_user_limit_covers_socket_handshakes(client, connect_caller):
    send_burst(client)

    assert not connect_caller(client.token).client.is_connected()


def test_user_is_served_whatever_others_at_the_address_send(client, anonymous_client, account):
    send_burst(client)
    send_burst(anonymous_client)

    assert get_status(account.client) == 200


def test_address_limit_covers_public_routes(anonymous_client):
    statuses = [anonymous_client.post("/auth/code").status_code for _ in range(WINDOW_MINUTES + 1)]

    assert statuses[-2:] == [422, 429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        pytest.param("192.0.2.1", "192.0.2.2", 401, id="another client of the proxy"),
        pytest.param("192.0.2.1", "192.0.2.2, 192.0.2.1", 429, id="entry added by the client"),
        pytest.param("192.0.2.1", "::ffff:192.0.2.1", 429, id="IPv4-mapped"),
        pytest.param("2001:db8::1", "2001:db8::2", 429, id="same IPv6 subscriber"),
        pytest.param("2001:db8::1", "2001:db8:0:1::1", 401, id="another IPv6 subscriber"),
    ],
)
def test_address_behind_proxy(anonymous_client, first_address, second_address, expected_status):
    send_burst(anonymous_client, first_address)

    assert get_status(anonymous_client, second_address) == expected_status


def test_counting_a_read_writes_nothing(client):
    statements = []
    event.listen(db.engine, "before_cursor_execute", lambda *values: statements.append(values[2]))

    get_status(client)

    assert {statement.split()[0] for statement in statements} == {"SELECT"}


def test_large_body_is_refused(client):
    response = client.patch("/users/me", data=bytes(MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json["error"]["code"]) == (413, "request_too_large")


def test_deep_nesting_is_refused(client):
    response = client.patch("/users/me", data='{"name":' + "[" * 100_000 + "]" * 100_000 + "}")

    assert "recursion limit" in response.json["error"]["message"]


def test_text_that_spells_the_null_escape_is_stored(client):
    assert client.patch("/users/me", json={"name": r"\u0000"}).json["name"] == r"\u0000"


def test_wrong_method_names_the_allowed_ones(client):
    response = client.post(f"/fields/{uuid4()}/weather")

    assert (response.json["error"]["code"], "GET" in response.allow) == ("method_not_allowed", True)
