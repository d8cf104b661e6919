import json

import pytest
import requests
import responses

from neerbhoomi.infrastructure.counters import pop_pending_rows
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.push import ExpoPushSender, PushMessage, PushOutcome

PUSH_URL = "http://127.0.0.1/push"
TOKEN = "ExponentPushToken[first]"
ACCEPTED = {"status": "ok", "id": "ticket-1"}


def build_error(code):
    return {"status": "error", "message": f"{TOKEN} failed", "details": {"error": code}}


@pytest.fixture
def service():
    with responses.RequestsMock() as mock:
        yield mock


@pytest.fixture
def sender():
    return ExpoPushSender(
        Settings(database_url="", secret_key="", expo_push_url=PUSH_URL, expo_access_token="access")
    )


def test_message_is_posted_as_array_with_high_priority(service, sender):
    service.post(f"{PUSH_URL}/send", json={"data": [ACCEPTED]})

    sender.send_batch([PushMessage(TOKEN, "Title", "Body", {"fieldId": "1"}, "weather", 600)])

    assert json.loads(service.calls[0].request.body) == [
        {
            "to": TOKEN,
            "title": "Title",
            "body": "Body",
            "data": {"fieldId": "1"},
            "channelId": "weather",
            "ttl": 600,
            "priority": "high",
            "sound": "default",
        }
    ]


def test_request_carries_access_token(service, sender):
    service.post(f"{PUSH_URL}/send", json={"data": [ACCEPTED]})

    sender.send(TOKEN, "Title", "Body")

    assert service.calls[0].request.headers["Authorization"] == "Bearer access"


@pytest.mark.parametrize(
    ("result", "expected_ticket"),
    [
        (ACCEPTED, (PushOutcome.ACCEPTED, "ticket-1")),
        (build_error("DeviceNotRegistered"), (PushOutcome.UNREGISTERED_TOKEN, None)),
        (build_error("MessageRateExceeded"), (PushOutcome.TEMPORARY_FAILURE, None)),
        (build_error("InvalidCredentials"), (PushOutcome.TEMPORARY_FAILURE, None)),
        ({"status": "ok", "id": "\0"}, (PushOutcome.ACCEPTED, None)),
        (build_error("MessageTooBig"), (PushOutcome.PERMANENT_FAILURE, None)),
        ({"status": "error"}, (PushOutcome.PERMANENT_FAILURE, None)),
    ],
)
def test_ticket_outcome(service, sender, result, expected_ticket):
    service.post(f"{PUSH_URL}/send", json={"data": [result]})

    assert sender.send(TOKEN, "Title", "Body") == expected_ticket


def test_malformed_ticket_costs_only_its_message(service, sender):
    service.post(f"{PUSH_URL}/send", json={"data": [{"status": 1}, ACCEPTED]})

    tickets = sender.send_batch([PushMessage(token, "T", "B") for token in ("a", "b")])

    assert [ticket.outcome for ticket in tickets] == ["temporary_failure", "accepted"]


@pytest.mark.parametrize(
    ("error_code", "expected_counts"), [("InvalidCredentials", [1]), ("DeviceNotRegistered", [])]
)
def test_refusal_is_counted_as_provider_error(service, sender, error_code, expected_counts):
    service.post(f"{PUSH_URL}/send", json={"data": [build_error(error_code)]})
    pop_pending_rows()

    sender.send(TOKEN, "Title", "Body")

    assert [row["value"] for row in pop_pending_rows()] == expected_counts


def test_refusal_is_logged_without_token(service, sender, caplog):
    service.post(f"{PUSH_URL}/send", json={"data": [build_error("InvalidCredentials")]})

    sender.send(TOKEN, "Title", "Body")

    assert caplog.messages == ["Expo refused a push message: InvalidCredentials"]


def test_token_that_fails_whole_request_does_not_block_others(service, sender):
    def answer_request(request):
        tokens = [message["to"] for message in json.loads(request.body)]
        if "foreign" in tokens:
            return 400, {}, json.dumps({"errors": [{"code": "PUSH_TOO_MANY_EXPERIENCE_IDS"}]})
        return 200, {}, json.dumps({"data": [ACCEPTED] * len(tokens)})

    service.add_callback("POST", f"{PUSH_URL}/send", answer_request)

    tickets = sender.send_batch([PushMessage(token, "T", "B") for token in ("a", "foreign", "b")])

    assert [ticket.outcome for ticket in tickets] == ["accepted", "permanent_failure", "accepted"]


def test_receipts_omit_unknown_ids(service, sender):
    service.post(
        f"{PUSH_URL}/getReceipts", json={"data": {"1": build_error("DeviceNotRegistered")}}
    )

    assert sender.fetch_receipts(["1", "2"]) == {"1": PushOutcome.UNREGISTERED_TOKEN}


@pytest.mark.parametrize(
    "reply",
    [
        {"status": 429},
        {"status": 503},
        {"body": requests.ReadTimeout()},
        {"body": "<html>Bad gateway</html>"},
        {"json": {"data": []}},
    ],
)
def test_fault_raises_provider_error(service, sender, reply):
    service.post(f"{PUSH_URL}/send", **reply)

    with pytest.raises(ProviderError):
        sender.send(TOKEN, "Title", "Body")
