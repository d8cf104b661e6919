from datetime import timedelta

import pytest

from neerbhoomi.infrastructure.clock import get_current_time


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
