"""No input causes a server error. FUZZ_CASE_COUNT=1000 runs a longer search."""

import pytest

from tests.access.events import SCHEMAS_BY_EVENT
from tests.access.generators import CASE_COUNT, ValueGenerator
from tests.access.operations import OPERATIONS, build_example

BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.body_schema]
QUERY_OPERATIONS = [operation for operation in OPERATIONS if operation.query_schema["properties"]]
FIELD_READS = [
    item for item in OPERATIONS if item.method == "GET" and item.path_names == ["fieldId"]
]
VALID_HEADERS = {
    "Accept": "*/*",
    "Accept-Encoding": "gzip",
    "Content-Type": "application/json",
    "Expo-Current-Update-Id": "0" * 32,
    "Expo-Platform": "android",
    "Expo-Protocol-Version": "1",
    "Expo-Runtime-Version": "1",
    "If-Modified-Since": "Fri, 08 Jan 2027 09:00:00 GMT",
    "If-None-Match": 'W/"1"',
    "Range": "bytes=0-",
    "X-Forwarded-For": "192.0.2.1",
}


@pytest.fixture
def settings(settings):
    changes = {"user_requests_per_minute": 10**6, "address_requests_per_minute": 10**6}
    return settings.model_copy(update={**changes, "trusted_proxy_count": 1})


@pytest.fixture
def generator(request):
    return ValueGenerator(request.node.name)


def assert_no_server_error(response, case):
    assert response.status_code < 500, f"{response.request.path} after {case!r:.1000}"
    assert response.status_code < 400 or "code" in response.json["error"]


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=str)
def test_body_causes_no_server_error_now_or_in_later_read(account, generator, operation):
    for _ in range(CASE_COUNT):
        body = generator.generate_body(operation.body_schema)
        response = operation.send_request(account.client, account.path_values, data=body)
        assert_no_server_error(response, body)

        if response.status_code < 300 and operation.path.startswith("/fields"):
            is_new_field = operation.path == "/fields"
            path_values = {"fieldId": response.json["id"]} if is_new_field else account.path_values
            for read in generator.sample(FIELD_READS, 2):
                assert_no_server_error(read.send_request(account.client, path_values), body)


@pytest.mark.parametrize("operation", QUERY_OPERATIONS, ids=str)
def test_query_causes_no_server_error(account, generator, operation):
    for _ in range(CASE_COUNT):
        name, schema = generator.choice(list(operation.query_schema["properties"].items()))
        query = build_example(operation.query_schema) | {name: generator.generate_url_text(schema)}

        response = operation.send_request(account.client, account.path_values, query_string=query)

        assert_no_server_error(response, query)


def test_path_causes_no_server_error(account, generator):
    parameters = [(operation, name) for operation in OPERATIONS for name in operation.path_names]
    for operation, name in parameters * (CASE_COUNT // 8):
        schema = generator.choice([{"type": "string"}, {"format": "date"}])
        path_values = account.path_values | {name: generator.generate_url_text(schema)}

        assert_no_server_error(operation.send_request(account.client, path_values), name)


def test_header_causes_no_server_error(account, generator):
    valid_headers = {**VALID_HEADERS, "Authorization": f"Bearer {account.client.token}"}
    reads = [operation for operation in OPERATIONS if operation.method == "GET"]
    for operation in reads * (CASE_COUNT // 8):
        name = generator.choice(list(valid_headers))
        # WSGI presents a header's bytes as Latin-1, and they hold no line break.
        text = generator.generate_url_text({"type": "string"}).encode().decode("latin-1")
        text = generator.choice(["", valid_headers[name]]) + " ".join(text.splitlines())

        response = operation.send_request(
            account.client, account.path_values, headers=valid_headers | {name: text}
        )

        assert_no_server_error(response, {name: text})


@pytest.mark.parametrize("event", SCHEMAS_BY_EVENT)
def test_payload_causes_no_server_error(account, connect_caller, generator, event):
    caller = connect_caller(account.client.token)
    for _ in range(CASE_COUNT // 4):
        chunk = generator.randbytes(generator.choice([0, 1, 3_200, 32_000, 32_002]))
        payloads = [chunk, *(generator.generate_value(SCHEMAS_BY_EVENT[event]) for _ in range(3))]
        events = [(event, payload) for payload in payloads]
        start = ("call:start", {"language": "en", "isResumed": True})

        # The payloads arrive both before a call and during it.
        for name, payload in [*events, start, *events, ("call:end", None)]:
            caller.send_event(name, payload)

        while (received := caller.receive_event()).name != "call:end":
            code = received.payload.get("code")
            assert code not in ("internal_server_error", "service_unavailable"), payloads[1:]
