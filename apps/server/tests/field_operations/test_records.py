from uuid import uuid4

import pytest

from neerbhoomi_dev.builders import create_field
from neerbhoomi_dev.operation_builders import seed_operation

OPERATION_ID = str(uuid4())
UREA = {"date": "2027-01-08", "kind": "fertilizer", "productCode": "urea", "amountKg": 45}
SPRAY = {"date": "2027-01-08", "kind": "spray"}


@pytest.fixture
def field(user):
    return create_field(user)


@pytest.fixture
def put_operation(client, field):
    return lambda body: client.put(f"/fields/{field.id}/operations/{OPERATION_ID}", json=body)


@pytest.fixture
def list_operations(client, field):
    return lambda: client.get(f"/fields/{field.id}/operations").json["items"]


def test_saved_operation_is_listed(put_operation, list_operations):
    put_operation(UREA)

    assert list_operations() == [{**UREA, "id": OPERATION_ID, "waitingDays": None}]


def test_second_save_replaces_the_operation(put_operation, list_operations):
    put_operation(UREA)
    put_operation({**UREA, "amountKg": 20})

    assert [item["amountKg"] for item in list_operations()] == [20]


def test_deleted_operation_is_not_listed(client, field, put_operation, list_operations):
    put_operation(UREA)
    client.delete(f"/fields/{field.id}/operations/{OPERATION_ID}")

    assert list_operations() == []


def test_id_of_another_fields_operation_is_not_found(client, user, field):
    other = seed_operation(create_field(user))

    response = client.put(f"/fields/{field.id}/operations/{other.id}", json=UREA)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("details", "expected"),
    [
        ({"productCode": "azoxystrobin_difenoconazole"}, 35),
        ({"productCode": "azoxystrobin_difenoconazole", "waitingDays": 40}, 40),
        # Not registered on wheat.
        ({"productCode": "abamectin"}, None),
        ({"productCode": "trichoderma"}, 0),
        ({}, None),
    ],
)
def test_waiting_period_comes_from_the_label_or_the_register(put_operation, details, expected):
    assert put_operation({**SPRAY, **details}).json["waitingDays"] == expected


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"date": "2027-01-10"}, "date_in_future"),
        ({"date": "2020-01-09"}, "date_too_old"),
        ({"productCode": "abamectin"}, "unknown_product"),
        ({"amountKg": 0}, "invalid_request"),
        ({"amountKg": 90_000}, "amount_too_large"),
        ({"waitingDays": 3}, "invalid_request"),
        ({"kind": "weeding", "productCode": None}, "invalid_request"),
    ],
)
def test_invalid_operation_is_rejected(put_operation, changes, expected):
    assert put_operation({**UREA, **changes}).json["error"]["code"] == expected


def test_corrected_crop_changes_a_registered_waiting_period(
    client, field, put_operation, list_operations
):
    put_operation({**SPRAY, "productCode": "propiconazole"})

    client.patch(f"/fields/{field.id}", json={"cropCode": "cucumber"})

    assert list_operations()[0]["waitingDays"] is None


def test_corrected_crop_keeps_the_farmers_own_waiting_period(
    client, field, put_operation, list_operations
):
    put_operation({**SPRAY, "productCode": "propiconazole", "waitingDays": 44})

    client.patch(f"/fields/{field.id}", json={"cropCode": "cucumber"})

    assert list_operations()[0]["waitingDays"] == 44
