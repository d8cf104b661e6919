"""Push notifications, and the client of Expo's push service."""

import logging
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from typing import Annotated, Literal, NamedTuple, Protocol

import requests
from pydantic import BaseModel, Field, ValidationError

from neerbhoomi.infrastructure.counters import CounterName, ProviderName, increment_counter
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.errors import ProviderError, count_provider_errors
from neerbhoomi.providers.http import DeadlineSession
from neerbhoomi.providers.validation import NoneIfInvalid

MAX_BATCH_SIZE = 100
TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: Mapping[str, str] | None = None
    # An Android channel that the app has created.
    channel_id: str | None = None
    # How long the message waits for a phone that is offline.
    ttl_seconds: int | None = None


class PushOutcome(StrEnum):
    ACCEPTED = "accepted"
    UNREGISTERED_TOKEN = "unregistered_token"
    TEMPORARY_FAILURE = "temporary_failure"
    PERMANENT_FAILURE = "permanent_failure"


class PushTicket(NamedTuple):
    outcome: PushOutcome
    # Identifies the receipt of an accepted message.
    id: str | None = None


class PushSender(Protocol):
    """Each method raises ProviderError when the whole request can be tried again."""

    def send_batch(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        """Send up to MAX_BATCH_SIZE messages, and return their tickets in the same order."""

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushOutcome]:
        """Return what Google or Apple answered. An id without a receipt yet is left out."""

    def send(
        self, token: str, title: str, body: str, data: Mapping[str, str] | None = None
    ) -> PushTicket:
        return self.send_batch([PushMessage(token, title, body, data)])[0]


OUTCOMES_BY_ERROR = {
    "DeviceNotRegistered": PushOutcome.UNREGISTERED_TOKEN,
    "ExpoError": PushOutcome.TEMPORARY_FAILURE,
    "MessageRateExceeded": PushOutcome.TEMPORARY_FAILURE,
    "ProviderError": PushOutcome.TEMPORARY_FAILURE,
    # These end when the operator has corrected the project's FCM or APNs credentials.
    "InvalidCredentials": PushOutcome.TEMPORARY_FAILURE,
    "MismatchSenderId": PushOutcome.TEMPORARY_FAILURE,
}


class ExpoErrorDetails(BaseModel):
    error: str


class ExpoResult(BaseModel):
    status: Literal["ok", "error"]
    id: NoneIfInvalid[Annotated[str, Field(pattern=r"^[\w-]{1,100}$")]] = None
    details: NoneIfInvalid[ExpoErrorDetails] = None


class ExpoTickets(BaseModel):
    data: list[NoneIfInvalid[ExpoResult]]


class ExpoReceipts(BaseModel):
    data: dict[str, NoneIfInvalid[ExpoResult]]


def record_refusal(error_code: str) -> None:
    # Only the code is logged, because Expo's message quotes the token.
    logger.error("Expo refused a push message: %s", error_code)
    increment_counter(CounterName.ERRORS, ProviderName.EXPO_PUSH)


def convert_result(result: ExpoResult | None) -> PushOutcome:
    """result is None where Expo's entry for the message is malformed."""
    if result is None:
        record_refusal("malformed result")
        return PushOutcome.TEMPORARY_FAILURE
    if result.status == "ok":
        return PushOutcome.ACCEPTED
    error_code = result.details.error if result.details else "unknown"
    outcome = OUTCOMES_BY_ERROR.get(error_code, PushOutcome.PERMANENT_FAILURE)
    # An uninstalled app is no fault of the service.
    if outcome is not PushOutcome.UNREGISTERED_TOKEN:
        record_refusal(error_code)
    return outcome


def build_payload(message: PushMessage) -> dict[str, object]:
    payload = {
        "to": message.token,
        "title": message.title,
        "body": message.body,
        "data": message.data,
        "channelId": message.channel_id,
        "ttl": message.ttl_seconds,
        # A sleeping Android phone holds back messages of normal priority.
        "priority": "high",
        "sound": "default",
    }
    return {name: value for name, value in payload.items() if value is not None}


def parse_reply[Reply: BaseModel](response: requests.Response, model: type[Reply]) -> Reply:
    if response.status_code != HTTPStatus.OK:
        raise ProviderError(f"Expo answered {response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise ProviderError(f"Expo's reply is not a valid {model.__name__}") from None


class ExpoPushSender(PushSender):
    def __init__(self, settings: Settings) -> None:
        self._url = settings.expo_push_url
        self._headers = {}
        if access_token := settings.expo_access_token:
            self._headers["Authorization"] = f"Bearer {access_token.get_secret_value()}"

    @count_provider_errors(ProviderName.EXPO_PUSH)
    def send_batch(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        response = self._post_json("send", [build_payload(message) for message in messages])
        if response.status_code == HTTPStatus.BAD_REQUEST:
            return self._bisect_refused_batch(messages)
        results = parse_reply(response, ExpoTickets).data
        if len(results) != len(messages):
            raise ProviderError(f"Expo sent {len(results)} tickets for {len(messages)} messages")
        return [
            PushTicket(convert_result(result), result.id if result else None) for result in results
        ]

    @count_provider_errors(ProviderName.EXPO_PUSH)
    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushOutcome]:
        reply = parse_reply(self._post_json("getReceipts", {"ids": ticket_ids}), ExpoReceipts)
        return {ticket_id: convert_result(result) for ticket_id, result in reply.data.items()}

    def _bisect_refused_batch(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        """Deliver the valid messages. One token of another project fails a whole request."""
        if len(messages) <= 1:
            record_refusal("status 400")
            return [PushTicket(PushOutcome.PERMANENT_FAILURE) for _ in messages]
        middle_index = len(messages) // 2
        return self.send_batch(messages[:middle_index]) + self.send_batch(messages[middle_index:])

    def _post_json(self, path: str, body: object) -> requests.Response:
        try:
            with DeadlineSession(TIMEOUT_SECONDS) as session:
                return session.post(f"{self._url}/{path}", json=body, headers=self._headers)
        except requests.RequestException as error:
            raise ProviderError(f"Expo request failed: {type(error).__name__}") from None
