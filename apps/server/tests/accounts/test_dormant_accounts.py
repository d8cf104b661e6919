from datetime import timedelta

import pytest

from neerbhoomi.accounts.models import User
from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.tasks.maintenance import delete_expired_rows
from neerbhoomi_dev.builders import PUNJAB

PLACES = [
    Place("Begowal", "Ludhiana", "Punjab", PUNJAB[0] + 0.02, PUNJAB[1], pin_code="141418"),
    Place("Patiala", "Patiala", "Punjab", 30.34, 76.39),
]


@pytest.fixture
def sign_in(anonymous_client, client, code_sender, user, time_machine):
    """Signs in with the right code, 90 days after the account was last used."""
    replace_places("test", PLACES)
    db.session.commit()
    time_machine.move_to(get_current_time() + timedelta(days=90))
    anonymous_client.post("/auth/code", json={"phone": user.phone})
    body = {"phone": user.phone, "code": code_sender.last_code_by_phone[user.phone]}
    return lambda **options: anonymous_client.post("/auth/verify", json=body | options).json


@pytest.fixture
def list_items(anonymous_client):
    def get_items(path, session):
        headers = {"Authorization": f"Bearer {session['token']}"}
        return anonymous_client.get(path, headers=headers).json["items"]

    return get_items


def test_account_with_field_asks_for_place(field, sign_in):
    assert sign_in()["error"]["details"] == {"question": "place"}


def test_account_without_fields_asks_for_name(sign_in):
    assert sign_in()["error"]["details"] == {"question": "name"}


def test_request_of_signed_in_phone_ends_dormancy(client, sign_in):
    client.get("/users/me")

    assert "token" in sign_in()


def test_phone_that_holds_account_is_not_asked(user, sign_in):
    assert "token" in sign_in(knownAccountIds=[str(user.id)])


@pytest.mark.parametrize("answer", ["Begowal", "गांव बेगोवाल", "141418"])
def test_place_near_field_opens_account(field, sign_in, list_items, answer):
    fields = list_items("/fields", sign_in(accountAnswer=answer))

    assert [item["id"] for item in fields] == [str(field.id)]


@pytest.mark.parametrize("answer", ["Patiala", "Gurpreet Singh"])
def test_distant_place_or_name_is_refused(field, sign_in, answer):
    assert sign_in(accountAnswer=answer)["error"]["details"] == {"remainingTries": 4}


@pytest.mark.parametrize(
    ("answer", "is_accepted"), [("गुरप्रीत", True), ("Singh", False), ("?", False)]
)
def test_first_name_answers_name_question(sign_in, answer, is_accepted):
    assert ("token" in sign_in(accountAnswer=answer)) is is_accepted


def test_five_wrong_answers_lock_correct_one(field, sign_in):
    for _ in range(5):
        sign_in(accountAnswer="Patiala")

    assert sign_in(accountAnswer="Begowal")["error"]["code"] == "too_many_requests"


def test_new_account_has_no_fields(field, sign_in, list_items):
    assert list_items("/fields", sign_in(startsNewAccount=True)) == []


def test_active_account_is_not_replaced(client, sign_in):
    client.get("/users/me")

    assert sign_in(startsNewAccount=True)["isNewUser"] is False


@pytest.mark.parametrize(("day_count", "expected_user_count"), [(179, 2), (181, 1)])
def test_replaced_account_is_deleted_after_180_days(
    sign_in, time_machine, day_count, expected_user_count
):
    sign_in(startsNewAccount=True)
    time_machine.shift(timedelta(days=day_count))

    delete_expired_rows()

    assert db.session.query(User).count() == expected_user_count


def test_session_keeps_device_name(sign_in, list_items):
    session = sign_in(startsNewAccount=True, deviceName="Redmi 9A")

    assert list_items("/users/me/sessions", session)[0]["deviceName"] == "Redmi 9A"


def test_replaced_account_sends_no_deletion_code_to_the_new_holder(client, sign_in):
    sign_in(startsNewAccount=True)

    assert client.post("/users/me/deletion-code").json["error"]["code"] == "phone_detached"
