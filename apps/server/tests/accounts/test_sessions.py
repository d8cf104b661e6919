from datetime import timedelta

import pytest

from neerbhoomi.accounts.sessions import decode_session_id
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.tasks.maintenance import delete_expired_rows


@pytest.mark.parametrize("header", [None, "Bearer", "Bearer not.a.token", "Basic dXNlcg=="])
def test_request_without_valid_token_is_unauthorized(anonymous_client, header):
    headers = {"Authorization": header} if header else {}

    response = anonymous_client.get("/users/me", headers=headers)

    assert (response.status_code, response.json["error"]["code"]) == (401, "unauthorized")


def test_token_expires_after_180_days(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=181))

    assert client.get("/users/me").status_code == 401


def test_sign_out_revokes_token(client):
    client.post("/auth/sign-out")

    assert client.get("/users/me").status_code == 401


def test_sign_out_keeps_other_sessions(client, create_client, user):
    other_client = create_client(user)

    client.post("/auth/sign-out")

    assert other_client.get("/users/me").status_code == 200


def test_sign_out_detaches_push_token(client, create_client, user):
    client.patch("/users/me", json={"pushToken": "ExponentPushToken[a]"})

    client.post("/auth/sign-out")

    assert create_client(user).get("/users/me").json["pushToken"] is None


@pytest.mark.parametrize(
    "later_token",
    [
        pytest.param("ExponentPushToken[a]", id="same phone"),
        pytest.param("ExponentPushToken[b]", id="other phone"),
    ],
)
def test_sign_out_keeps_push_token_of_later_session(client, create_client, user, later_token):
    client.patch("/users/me", json={"pushToken": "ExponentPushToken[a]"})
    later_client = create_client(user)
    later_client.patch("/users/me", json={"pushToken": later_token})

    client.post("/auth/sign-out")

    assert later_client.get("/users/me").json["pushToken"] == later_token


def test_profile_change_does_not_take_over_push_token(client, create_client, user):
    client.patch("/users/me", json={"pushToken": "ExponentPushToken[a]"})
    other_client = create_client(user)
    other_client.patch("/users/me", json={"theme": "dark"})

    other_client.post("/auth/sign-out")

    assert client.get("/users/me").json["pushToken"] == "ExponentPushToken[a]"


def get_error_details(client):
    return client.get("/users/me").json["error"]["details"]


def test_list_marks_requesting_session(client, create_client, user, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=5))
    create_client(user)

    items = client.get("/users/me/sessions").json["items"]

    assert [item["isCurrent"] for item in items] == [False, True]


def test_revoked_phone_learns_reason(client, create_client, user):
    lost_client = create_client(user)

    client.delete(f"/users/me/sessions/{decode_session_id(lost_client.token)}")

    assert get_error_details(lost_client) == {"revocationReason": "signed_out"}


def test_revocation_outlasts_token(client, time_machine):
    client.delete(f"/users/me/sessions/{decode_session_id(client.token)}")
    time_machine.move_to(get_current_time() + timedelta(days=365))
    delete_expired_rows()

    assert get_error_details(client) == {"revocationReason": "signed_out"}


def test_expired_session_has_no_revocation_reason(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=181))
    delete_expired_rows()

    assert get_error_details(client) == {}
