from datetime import timedelta

import pytest

from neerbhoomi.clock import get_current_time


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
