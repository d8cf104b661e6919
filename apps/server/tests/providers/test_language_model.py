import json

import pytest
import requests
import responses

from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.language_model import ChatCompletionsClient, create_language_model

BASE_URL = "http://llm.test"
COMPLETIONS_URL = f"{BASE_URL}/v1/chat/completions"
MESSAGES = [{"role": "user", "content": "खेत सूखा है"}]


def build_completion(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    return {"choices": [{"index": 0, "finish_reason": finish_reason, "message": message}]}


def test_there_is_no_model_without_url(settings):
    assert create_language_model(settings) is None


@responses.activate
@pytest.mark.parametrize("suffix", ["", "/", "/v1"])
def test_reply_text_is_returned(suffix):
    responses.post(COMPLETIONS_URL, json=build_completion(" पानी दें\n"))

    reply = ChatCompletionsClient(BASE_URL + suffix).complete_chat(MESSAGES, timeout_seconds=5)

    assert reply == "पानी दें"


@responses.activate
def test_json_schema_constrains_reply():
    responses.post(COMPLETIONS_URL, json=build_completion("{}"))
    schema = {"type": "object"}

    ChatCompletionsClient(BASE_URL).complete_chat(MESSAGES, timeout_seconds=5, json_schema=schema)

    body = json.loads(responses.calls[0].request.body)
    assert body["response_format"]["json_schema"]["schema"] == schema


@responses.activate
@pytest.mark.parametrize(
    "response",
    [
        pytest.param({"body": requests.ReadTimeout()}, id="timeout"),
        pytest.param({"status": 503}, id="model loading"),
        pytest.param({"json": {"choices": []}}, id="no choice"),
        pytest.param({"json": build_completion("Do not", "length")}, id="cut off"),
    ],
)
def test_failure_raises_provider_error(response):
    responses.post(COMPLETIONS_URL, **response)

    with pytest.raises(ProviderError):
        ChatCompletionsClient(BASE_URL).complete_chat(MESSAGES, timeout_seconds=5)


@responses.activate
def test_reasoning_model_replies_within_the_token_budget():
    def answer_request(request):
        options = json.loads(request.body).get("chat_template_kwargs", {})
        is_thinking = options.get("enable_thinking", True)
        completion = build_completion("", "length") if is_thinking else build_completion("Yes")
        return 200, {}, json.dumps(completion)

    responses.add_callback("POST", COMPLETIONS_URL, answer_request)

    assert ChatCompletionsClient(BASE_URL).complete_chat(MESSAGES, timeout_seconds=5) == "Yes"


@responses.activate
def test_null_finish_reason_keeps_the_reply():
    responses.post(COMPLETIONS_URL, json=build_completion("Yes", finish_reason=None))

    assert ChatCompletionsClient(BASE_URL).complete_chat(MESSAGES, timeout_seconds=5) == "Yes"
