from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from neerbhoomi.accounts.models import OneTimeCode
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi_dev.builders import create_user

PHONE = "+919876543210"


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to("2027-01-08T06:00:00+00:00", tick=False)


@pytest.fixture
def request_code(app):
    def post_phone(phone=PHONE, **options):
        return app.test_client().post("/auth/code", json={"phone": phone}, **options)

    return post_phone


@pytest.fixture
def verify_code(app):
    def post_code(code):
        return app.test_client().post("/auth/verify", json={"phone": PHONE, "code": code})

    return post_code


@pytest.fixture
def code(request_code, code_sender):
    request_code()
    return code_sender.last_code_by_phone[PHONE]


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def get_error_code(response):
    return response.json["error"]["code"]


def test_correct_code_returns_token_of_new_user(anonymous_client, verify_code, code):
    session = verify_code(code).json

    profile = anonymous_client.get(
        "/users/me", headers={"Authorization": f"Bearer {session['token']}"}
    )
    assert (session["isNewUser"], profile.json["phone"]) == (True, PHONE)


def test_user_with_name_is_not_new(user, verify_code, code):
    user.phone = PHONE
    db.session.commit()

    assert verify_code(code).json["isNewUser"] is False


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("98765 43210", PHONE),
        ("098765-43210", PHONE),
        ("९८७६५४३२१०", PHONE),
        ("+254 712 123456", "+254712123456"),
    ],
)
def test_phone_is_normalized(request_code, code_sender, typed_phone, expected_phone):
    request_code(typed_phone)

    assert list(code_sender.last_code_by_phone) == [expected_phone]


@pytest.mark.parametrize("phone", ["", "12345", "not a number", "+91 12345"])
def test_invalid_phone_is_rejected(request_code, phone):
    assert get_error_code(request_code(phone)) == "invalid_phone"


def test_code_in_devanagari_digits_is_accepted(verify_code, code):
    devanagari_code = code.translate(str.maketrans("0123456789", "०१२३४५६७८९"))

    assert verify_code(devanagari_code).status_code == 200


def test_stored_hash_depends_on_secret_key(settings, verify_code, code):
    settings.secret_key = type(settings.secret_key)("another-" * 5)

    assert get_error_code(verify_code(code)) == "code_wrong"


def test_code_is_stored_as_sha256_digest(code):
    assert len(bytes.fromhex(db.session.scalar(select(OneTimeCode.code_hash)))) == 32


def test_code_works_once(verify_code, code):
    verify_code(code)

    assert get_error_code(verify_code(code)) == "code_expired"


def test_code_expires_after_ten_minutes(verify_code, code, time_machine):
    time_machine.shift(timedelta(minutes=10))

    assert get_error_code(verify_code(code)) == "code_expired"


def test_wrong_code_reports_remaining_tries(verify_code, wrong_code):
    assert verify_code(wrong_code).json["error"]["details"] == {"remainingTries": 4}


def test_correct_code_is_rejected_after_five_wrong_codes(verify_code, code, wrong_code):
    for _ in range(5):
        verify_code(wrong_code)

    assert get_error_code(verify_code(code)) == "code_locked"


def test_resend_unlocks_entry(request_code, verify_code, wrong_code, code_sender, time_machine):
    for _ in range(5):
        verify_code(wrong_code)
    time_machine.shift(60)
    request_code()

    assert verify_code(code_sender.last_code_by_phone[PHONE]).status_code == 200


def test_concurrent_guesses_share_five_tries(verify_code, wrong_code):
    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(verify_code, [wrong_code] * 12))

    assert Counter(map(get_error_code, responses)) == {"code_wrong": 4, "code_locked": 8}


def test_resend_within_sixty_seconds_reports_remaining_time(request_code, code, time_machine):
    time_machine.shift(45)

    error = request_code().json["error"]

    assert (error["code"], error["details"]) == ("code_recently_sent", {"retryAfterSeconds": 15})


def test_concurrent_requests_send_one_code(request_code):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(request_code, [PHONE] * 8))

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 7}


def test_sixth_code_in_an_hour_is_refused(request_code, time_machine):
    for _ in range(5):
        request_code()
        time_machine.shift(60)

    assert get_error_code(request_code()) == "too_many_requests"


def test_address_limit_ignores_untrusted_forwarded_header(request_code):
    statuses = [
        request_code(
            f"+9198765{index:05d}", headers={"X-Forwarded-For": f"192.0.2.{index}"}
        ).status_code
        for index in range(201)
    ]

    assert statuses == [204] * 200 + [429]


def test_daily_message_budget_is_enforced(settings, request_code):
    settings.sms_daily_limit = 1
    request_code("+919876500001")

    assert get_error_code(request_code("+919876500002")) == "too_many_requests"


def refuse_message(phone, code):
    raise ProviderError("SMTP delivery failed")


def test_gateway_refusal_is_reported(request_code, code_sender, monkeypatch):
    monkeypatch.setattr(code_sender, "send_code", refuse_message)

    assert get_error_code(request_code()) == "code_not_sent"


def test_refused_messages_count_against_no_limit(settings, request_code, code_sender, monkeypatch):
    settings.sms_daily_limit = 1
    with monkeypatch.context() as patch:
        patch.setattr(code_sender, "send_code", refuse_message)
        for _ in range(5):
            request_code()

    assert request_code().status_code == 204


def test_refused_message_counts_after_a_guess(request_code, verify_code, code_sender, monkeypatch):
    def guess_and_refuse(phone, code):
        verify_code(f"{(int(code) + 1) % 1_000_000:06d}")
        refuse_message(phone, code)

    monkeypatch.setattr(code_sender, "send_code", guess_and_refuse)
    for _ in range(5):
        request_code()

    assert get_error_code(request_code()) == "too_many_requests"


@pytest.mark.parametrize(
    "phone",
    [
        pytest.param("+44 909 879 0123", id="premium"),
        pytest.param("+881 612 345 678", id="satellite"),
        pytest.param("1800 123 4567", id="toll-free"),
        pytest.param("011 2345 6789", id="landline"),
    ],
)
def test_non_mobile_number_is_rejected(request_code, phone):
    response = request_code(phone)

    assert (response.status_code, get_error_code(response)) == (422, "phone_not_mobile")


@pytest.mark.parametrize("phone", [PHONE, "+254712123456"])
def test_new_numbers_cannot_exhaust_budget_of_accounts(settings, request_code, phone):
    create_user(phone)
    settings.sms_daily_limit = 20
    for index in range(20):
        request_code(f"+9198765{index:05d}")
        request_code(f"+2547120{index:05d}")

    assert request_code(phone).status_code == 204


def test_foreign_numbers_cannot_exhaust_budget_of_new_indian_numbers(settings, request_code):
    settings.sms_daily_limit = 20
    for index in range(20):
        request_code(f"+2547120{index:05d}")

    assert request_code().status_code == 204


def test_early_resend_after_lock_reports_lock(request_code, verify_code, wrong_code):
    for _ in range(5):
        verify_code(wrong_code)

    assert get_error_code(request_code()) == "code_locked"
