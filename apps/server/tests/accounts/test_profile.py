import pytest

from neerbhoomi_dev.builders import create_user


def test_update_keeps_omitted_properties(client):
    client.patch("/users/me", json={"name": " முருகன் ", "language": "ta"})
    client.patch("/users/me", json={"theme": "dark"})

    profile = client.get("/users/me").json

    assert (profile["name"], profile["language"], profile["theme"]) == ("முருகன்", "ta", "dark")


@pytest.mark.parametrize(
    "change", [{"name": " "}, {"name": None}, {"language": "fr"}, {"phone": "+919876543210"}]
)
def test_invalid_update_names_the_property(client, change):
    response = client.patch("/users/me", json=change)

    assert response.json["error"]["details"]["properties"].keys() == change.keys()


def test_null_character_is_rejected(client):
    assert client.patch("/users/me", json={"name": "a\0b"}).status_code == 422


def test_bigha_requires_its_local_size(client):
    response = client.patch("/users/me", json={"areaUnit": "bigha"})

    assert response.json["error"]["code"] == "bigha_size_required"


def test_push_token_moves_to_next_account_on_shared_phone(client, create_client):
    client.patch("/users/me", json={"pushToken": "ExponentPushToken[a]"})

    create_client(create_user()).patch("/users/me", json={"pushToken": "ExponentPushToken[a]"})

    assert client.get("/users/me").json["pushToken"] is None


def test_unchanged_profile_answers_not_modified(client):
    etag = client.get("/users/me").headers["ETag"]

    assert client.get("/users/me", headers={"If-None-Match": etag}).status_code == 304
