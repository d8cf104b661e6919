import pytest

from neerbhoomi.accounts.users import DORMANCY_PERIOD, find_user
from neerbhoomi.infrastructure.clock import get_current_time

UNKNOWN_PHONE = "+919812300000"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"support_contact": "support@example.org"})


@pytest.fixture
def submit_form(anonymous_client):
    return lambda **form: anonymous_client.post("/delete-account", data=form)


@pytest.fixture
def request_code(submit_form, code_sender):
    def request_deletion_code(phone):
        submit_form(phone=phone)
        return code_sender.last_code_by_phone[phone]

    return request_deletion_code


@pytest.mark.parametrize("path", ["/privacy", "/support", "/delete-account"])
@pytest.mark.parametrize(
    ("language", "name"), [("en", "NeerBhoomi"), ("hi", "नीरभूमि"), ("ta", "நீர்பூமி")]
)
def test_page_is_public_in_each_language(anonymous_client, path, language, name):
    assert f"· {name}</title>" in anonymous_client.get(f"{path}?language={language}").text


def test_unknown_language_falls_back_to_that_of_the_browser(anonymous_client):
    headers = {"Accept-Language": "fr, ta-IN;q=0.8"}

    assert '<html lang="ta">' in anonymous_client.get("/privacy?language=xx", headers=headers).text


def test_policy_names_the_support_contact(anonymous_client):
    assert 'href="mailto:support@example.org"' in anonymous_client.get("/privacy").text


def test_right_code_deletes_the_account(submit_form, request_code, user):
    phone = user.phone

    submit_form(phone=phone, code=request_code(phone))

    assert find_user(phone) is None


@pytest.mark.parametrize("code", ["", "12345", "१२३४५६"])
def test_wrong_code_keeps_the_account(submit_form, request_code, user, code):
    request_code(user.phone)

    response = submit_form(phone=user.phone, code=code)

    assert "That code is wrong" in response.text
    assert find_user(user.phone)


def test_code_of_another_number_keeps_the_account(submit_form, request_code, user):
    submit_form(phone=user.phone, code=request_code(UNKNOWN_PHONE))

    assert find_user(user.phone)


def test_sign_in_code_keeps_the_account(submit_form, anonymous_client, code_sender, user):
    anonymous_client.post("/auth/code", json={"phone": user.phone})

    submit_form(phone=user.phone, code=code_sender.last_code_by_phone[user.phone])

    assert find_user(user.phone)


def test_dormant_account_is_kept(submit_form, request_code, user, time_machine):
    time_machine.move_to(get_current_time() + DORMANCY_PERIOD)

    submit_form(phone=user.phone, code=request_code(user.phone))

    assert find_user(user.phone)


def test_first_step_does_not_reveal_whether_an_account_exists(submit_form, user):
    known, unknown = (
        submit_form(phone=phone).text.replace(phone, "") for phone in (user.phone, UNKNOWN_PHONE)
    )

    assert known == unknown


def test_repeated_request_is_limited(submit_form, request_code, user):
    request_code(user.phone)

    assert submit_form(phone=user.phone).status_code == 429


def test_invalid_number_is_returned_as_text(submit_form):
    assert 'value="&#34;&gt;&lt;b&gt;"' in submit_form(phone='"><b>').text


def test_form_of_another_site_sends_no_code(anonymous_client, code_sender, user):
    headers = {"Sec-Fetch-Site": "cross-site"}

    anonymous_client.post("/delete-account", data={"phone": user.phone}, headers=headers)

    assert code_sender.last_code_by_phone == {}
