"""Every operation of openapi.json without a token, with a revoked one and with foreign ids."""

import json

from neerbhoomi.api.routing import PATH_PARAMETER_PATTERN
from tests.access.operations import OPERATIONS, PRIVATE_OPERATIONS, build_example

RECORD_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if operation.path_names]
READ_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if operation.method == "GET"]


def collect_statuses(operations, client, path_values):
    return {str(item): item.send_request(client, path_values).status_code for item in operations}


def read_records(account):
    return [item.send_request(account.client, account.path_values).json for item in READ_OPERATIONS]


def test_only_sign_in_and_updates_are_public():
    assert {str(operation) for operation in OPERATIONS if operation.is_public} == {
        "POST /auth/code",
        "POST /auth/verify",
        "GET /updates/manifest",
        "GET /updates/assets/{assetHash}",
    }


def test_only_monitoring_routes_and_web_pages_are_undocumented(app):
    documented_rules = {PATH_PARAMETER_PATTERN.sub(r"<\1>", item.path) for item in OPERATIONS}

    rules = {rule.rule for rule in app.url_map.iter_rules()}

    assert rules - documented_rules == {
        "/health",
        "/ready",
        "/metrics",
        "/privacy",
        "/support",
        "/delete-account",
    }


def test_missing_token_is_refused(account, anonymous_client):
    statuses = collect_statuses(PRIVATE_OPERATIONS, anonymous_client, account.path_values)

    assert statuses == dict.fromkeys(statuses, 401)


def test_revoked_token_is_refused(account):
    account.client.post("/auth/sign-out")

    statuses = collect_statuses(PRIVATE_OPERATIONS, account.client, account.path_values)

    assert statuses == dict.fromkeys(statuses, 401)


def test_owner_is_served(account, create_account):
    """The requests are valid, so the refusals in the other tests are due to ownership."""
    statuses = {}
    for operation in RECORD_OPERATIONS:
        owner = create_account() if operation.method == "DELETE" else account
        statuses |= collect_statuses([operation], owner.client, owner.path_values)

    assert {name: status for name, status in statuses.items() if status >= 300} == {}


def test_foreign_record_is_not_found(account, other_account):
    statuses = collect_statuses(RECORD_OPERATIONS, account.client, other_account.path_values)

    assert statuses == dict.fromkeys(statuses, 404)


def test_foreign_record_under_own_parent_is_not_found(account, other_account):
    statuses = {}
    for name, foreign_id in other_account.record_ids.items():
        operations = [item for item in RECORD_OPERATIONS if name in item.path_names[1:]]
        path_values = account.path_values | {name: foreign_id}
        statuses |= collect_statuses(operations, account.client, path_values)

    assert set(statuses.values()) == {404}, statuses


def test_no_read_returns_foreign_record_even_if_query_names_it(account, other_account):
    foreign_ids = other_account.record_ids
    for operation in READ_OPERATIONS:
        query = build_example(operation.query_schema)
        id_names = operation.query_schema["properties"].keys() & foreign_ids.keys()
        for filters in ({}, {name: foreign_ids[name] for name in id_names}):
            response = operation.send_request(
                account.client, account.path_values, query_string=query | filters
            )

            has_foreign_id = any(item in response.text for item in foreign_ids.values())
            assert response.status_code == 404 or not has_foreign_id, str(operation)


def test_creation_with_foreign_id_neither_returns_nor_changes_that_record(account, other_account):
    expected_records = read_records(other_account)

    for operation in PRIVATE_OPERATIONS:
        if operation.body_schema and "id" in operation.body_schema["properties"]:
            for name, foreign_id in other_account.record_ids.items():
                data = json.dumps(build_example(operation.body_schema) | {"id": foreign_id})
                reply = operation.send_request(account.client, account.path_values, data=data).text
                returned_names = {
                    key for key, value in other_account.record_ids.items() if value in reply
                }
                assert returned_names <= {name}, str(operation)

    assert read_records(other_account) == expected_records


def test_no_write_changes_another_account(create_client, user, other_account):
    expected_records = read_records(other_account)

    for operation in PRIVATE_OPERATIONS:
        if operation.method != "GET":
            # A new session each time, since one of the operations signs out.
            operation.send_request(create_client(user), other_account.path_values)

    assert read_records(other_account) == expected_records
