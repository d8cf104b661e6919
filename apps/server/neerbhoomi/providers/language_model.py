"""The operator's self-hosted chat-completions server, such as llama.cpp's llama-server."""

import logging
from collections.abc import Mapping, Sequence
from typing import Literal, Protocol, TypedDict

import requests
from pydantic import BaseModel, Field, ValidationError

from neerbhoomi.infrastructure.counters import ProviderName
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.errors import ProviderError, count_provider_errors
from neerbhoomi.providers.http import DeadlineSession, describe_request_error
from neerbhoomi.providers.validation import NoneIfInvalid

# Hindi and Tamil take several tokens a word.
MAX_TOKEN_COUNT = 512

logger = logging.getLogger(__name__)


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModel(Protocol):
    def complete_chat(
        self,
        messages: Sequence[ChatMessage],
        *,
        timeout_seconds: float,
        json_schema: Mapping[str, object] | None = None,
    ) -> str:
        """Return the reply to messages, as JSON text when json_schema is given.

        Raises ProviderError on a timeout, a refusal or a reply that MAX_TOKEN_COUNT cut off.
        """


class ReplyMessage(BaseModel):
    content: str


class ReplyChoice(BaseModel):
    message: ReplyMessage
    finish_reason: NoneIfInvalid[str] = None


class ChatCompletion(BaseModel):
    choices: list[ReplyChoice] = Field(min_length=1)


class ChatCompletionsClient:
    def __init__(self, base_url: str) -> None:
        self._url = f"{base_url.rstrip('/').removesuffix('/v1')}/v1/chat/completions"

    @count_provider_errors(ProviderName.LANGUAGE_MODEL)
    def complete_chat(
        self,
        messages: Sequence[ChatMessage],
        *,
        timeout_seconds: float,
        json_schema: Mapping[str, object] | None = None,
    ) -> str:
        body: dict[str, object] = {
            "messages": messages,
            "max_tokens": MAX_TOKEN_COUNT,
            "temperature": 0,
            # A reasoning model would spend MAX_TOKEN_COUNT before its reply.
            "chat_template_kwargs": {"enable_thinking": False},
        }
        if json_schema is not None:
            body["response_format"] = {
                "type": "json_schema",
                "json_schema": {"name": "reply", "strict": True, "schema": json_schema},
            }
        try:
            with DeadlineSession(timeout_seconds) as session:
                response = session.post(self._url, json=body)
            response.raise_for_status()
            choice = ChatCompletion.model_validate_json(response.content).choices[0]
        except (requests.RequestException, ValidationError) as error:
            reason = describe_request_error(error)
            raise ProviderError(f"chat completion failed with {reason}") from None
        if choice.finish_reason == "length":
            raise ProviderError(f"chat completion was cut off at max_tokens {MAX_TOKEN_COUNT}")
        return choice.message.content.strip()


def request_structured_reply[Reply: BaseModel](
    model: LanguageModel,
    reply_type: type[Reply],
    instructions: str,
    content: str,
    timeout_seconds: float,
) -> Reply | None:
    """Return model's reply to content, or None if the request fails or the reply is invalid."""
    try:
        reply = model.complete_chat(
            [{"role": "system", "content": instructions}, {"role": "user", "content": content}],
            timeout_seconds=timeout_seconds,
            json_schema=reply_type.model_json_schema(),
        )
        return reply_type.model_validate_json(reply)
    except (ProviderError, ValidationError) as error:
        logger.warning("%s request failed with %s", reply_type.__name__, type(error).__name__)
        return None


def create_language_model(settings: Settings) -> LanguageModel | None:
    return ChatCompletionsClient(settings.llm_url) if settings.llm_url else None
