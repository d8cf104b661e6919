from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from neerbhoomi.fields import records
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import LogConfirmation
from neerbhoomi_dev.builders import THANJAVUR, build_boundary, create_user


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 6, tzinfo=UTC))


def post_field(client, **changes):
    body = {
        "id": str(uuid4()),
        "name": "Canal plot",
        "boundary": build_boundary(area_ha=0.6),
        "soilType": "alluvial",
        "irrigationType": "flood",
        "cropCode": "wheat",
        "sowingDate": "2026-11-10",
    }
    return client.post("/fields", json=body | changes)


def list_fields(client):
    return client.get("/fields").json["items"]


def test_creation_answers_201(client):
    assert post_field(client).status_code == 201


def test_new_field_has_its_area(client):
    assert post_field(client).json["areaHa"] == pytest.approx(0.6, abs=1e-3)


def test_new_field_names_its_owner(client, user):
    assert post_field(client).json["userId"] == str(user.id)


def test_altitude_of_a_position_is_ignored(client):
    [ring] = build_boundary()["coordinates"]
    boundary = {"type": "Polygon", "coordinates": [[[lon, lat, 244.5] for lon, lat in ring]]}

    stored_boundary = post_field(client, boundary=boundary).json["boundary"]

    assert stored_boundary["coordinates"] == [[[lon, lat] for lon, lat in ring]]


def test_new_field_is_pending(client):
    assert post_field(client).json["overview"]["sceneStatus"] == "pending"


def test_new_field_requests_weather_and_scenes(client, queued_tasks):
    post_field(client)

    task_names = {task.name.rpartition(".")[2] for task, _, _ in queued_tasks}
    assert task_names == {"refresh_cell_weather", "search_area_products"}


@pytest.mark.parametrize(
    ("changes", "expected_days"),
    [({}, 150), ({"boundary": build_boundary(THANJAVUR)}, 120), ({"durationDays": 135}, 135)],
)
def test_duration_defaults_to_the_regions(client, changes, expected_days):
    assert post_field(client, **changes).json["activeSeason"]["durationDays"] == expected_days


def test_repeated_request_creates_one_field(client):
    first_reply = post_field(client).json

    assert post_field(client, id=first_reply["id"]).json == first_reply
    assert len(list_fields(client)) == 1


def test_concurrent_deliveries_create_one_field(create_client, user):
    field_id = str(uuid4())
    clients = [create_client(user) for _ in range(4)]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(lambda client: post_field(client, id=field_id), clients))

    assert {response.status_code for response in responses} == {201}
    assert len(list_fields(clients[0])) == 1


def test_id_of_another_users_field_is_refused(create_client, field):
    response = post_field(create_client(create_user()), id=str(field.id))

    assert response.json["error"]["code"] == "id_in_use"


def test_field_beyond_the_limit_is_refused(client, field, monkeypatch):
    monkeypatch.setattr(records, "MAX_FIELDS_PER_USER", 1)

    assert post_field(client).json["error"]["code"] == "too_many_fields"


def test_repeated_request_succeeds_at_the_limit(client, field, monkeypatch):
    monkeypatch.setattr(records, "MAX_FIELDS_PER_USER", 1)

    assert post_field(client, id=str(field.id)).status_code == 201


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"boundary": build_boundary(area_ha=0.04)}, "boundary_too_small"),
        ({"boundary": {"type": "Polygon", "coordinates": []}}, "invalid_request"),
        ({"cropCode": "quinoa"}, "unknown_crop"),
        ({"sowingDate": "2020-11-10"}, "sowing_date_out_of_range"),
        ({"sowingDate": "9999-12-31"}, "sowing_date_out_of_range"),
        ({"name": "  "}, "invalid_request"),
        ({"name": "x" * 41}, "invalid_request"),
        ({"durationDays": 5}, "invalid_request"),
    ],
)
def test_invalid_field_is_not_stored(client, changes, expected_code):
    assert post_field(client, **changes).json["error"]["code"] == expected_code
    assert list_fields(client) == []


def test_orchard_can_be_decades_old(client):
    assert post_field(client, cropCode="mango", sowingDate="1990-07-01").status_code == 201


@pytest.mark.parametrize(
    ("answered_date", "expected_date"), [("2027-01-01", "2027-01-01"), ("2027-01-09", "2027-01-08")]
)
def test_last_watering_is_logged_no_later_than_today(client, answered_date, expected_date):
    field_id = post_field(client, lastWatering={"date": answered_date}).json["id"]

    events = client.get(f"/fields/{field_id}/irrigation-events").json["items"]

    assert [event["date"] for event in events] == [expected_date]


@pytest.mark.parametrize(("last_watering", "is_estimate"), [(None, True), ({"date": None}, False)])
def test_advice_is_an_estimate_without_a_last_watering(
    client, run_queued_tasks, last_watering, is_estimate
):
    field_id = post_field(client, sowingDate="2026-12-20", lastWatering=last_watering).json["id"]
    run_queued_tasks()

    assert client.get(f"/fields/{field_id}/irrigation").json["advice"]["isEstimate"] is is_estimate


def test_repeated_creation_does_not_restore_deleted_field(client):
    field_id = post_field(client).json["id"]
    client.delete(f"/fields/{field_id}")

    response = post_field(client, id=field_id)

    assert (response.status_code, list_fields(client)) == (404, [])


def test_never_watered_holds_only_up_to_the_date_of_the_answer(client):
    last_watering = {"date": None, "answerDate": "2027-01-02"}

    field_id = post_field(client, lastWatering=last_watering).json["id"]

    assert db.session.get(LogConfirmation, field_id).date.isoformat() == "2027-01-02"
