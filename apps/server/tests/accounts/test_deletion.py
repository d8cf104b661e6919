import pytest


@pytest.fixture
def deletion_code(client, code_sender, user):
    client.post("/users/me/deletion-code")
    return code_sender.last_code_by_phone[user.phone]


@pytest.fixture
def request_sign_in_code(anonymous_client, code_sender, user):
    def request_code():
        anonymous_client.post("/auth/code", json={"phone": user.phone})
        return code_sender.last_code_by_phone[user.phone]

    return request_code


def confirm_deletion(client, code):
    return client.post("/users/me/deletion", json={"code": code})


def build_wrong_code(code):
    return "222222" if code == "111111" else "111111"


def test_other_phone_learns_of_deletion(client, create_client, user, deletion_code):
    other_client = create_client(user)

    confirm_deletion(client, deletion_code)

    error = other_client.get("/users/me").json["error"]
    assert error["details"] == {"revocationReason": "account_deleted"}


def test_sign_in_code_does_not_delete(client, request_sign_in_code):
    confirm_deletion(client, request_sign_in_code())

    assert client.get("/users/me").status_code == 200


def test_deletion_code_does_not_sign_in(anonymous_client, user, deletion_code):
    body = {"phone": user.phone, "code": deletion_code}

    assert anonymous_client.post("/auth/verify", json=body).json["error"]["code"] == "code_expired"


def test_wrong_code_keeps_account(client, deletion_code):
    confirm_deletion(client, build_wrong_code(deletion_code))

    assert client.get("/users/me").status_code == 200


def test_five_wrong_codes_lock_right_one(client, deletion_code):
    for _ in range(5):
        confirm_deletion(client, build_wrong_code(deletion_code))

    assert confirm_deletion(client, deletion_code).json["error"]["code"] == "code_locked"


def test_deletion_requires_token(anonymous_client, deletion_code):
    assert confirm_deletion(anonymous_client, deletion_code).status_code == 401


def test_deleted_number_signs_in_as_new_user(
    client, anonymous_client, user, deletion_code, request_sign_in_code
):
    confirm_deletion(client, deletion_code)

    body = {"phone": user.phone, "code": request_sign_in_code()}

    assert anonymous_client.post("/auth/verify", json=body).json["isNewUser"] is True
