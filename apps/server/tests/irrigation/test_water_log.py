from uuid import uuid4

import pytest
from pytest import approx

from neerbhoomi.irrigation_events.waterings import MAX_WATERINGS_PER_DAY
from neerbhoomi_dev.builders import create_field, create_user, seed_weather
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering

TODAY = "2027-01-09"


@pytest.fixture
def events_url(field):
    return f"/fields/{field.id}/irrigation-events"


@pytest.fixture
def post_event(client, events_url):
    return lambda **body: client.post(events_url, json={"id": str(uuid4()), "date": TODAY, **body})


def test_gross_depth_is_stored_as_net(post_event):
    assert post_event(grossMm=100).json["mm"] == 60


def test_pump_time_is_converted_and_stored_with_its_flow(field, post_event):
    seed_setup(field, **TUBE_WELL)

    event = post_event(durationMinutes=300).json

    assert (event["mm"], event["flowLitresPerHour"]) == approx((36, 72_000), rel=0.001)


def test_repeated_id_creates_one_event(client, events_url, post_event):
    event_id = str(uuid4())
    post_event(id=event_id, mm=40)

    assert post_event(id=event_id, mm=40).status_code == 201
    assert len(client.get(events_url).json["items"]) == 1


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ({}, "invalid_request"),
        ({"mm": 10, "grossMm": 10}, "invalid_request"),
        ({"fillsSoil": True, "flowLitresPerHour": 1000}, "invalid_request"),
        ({"mm": -1}, "invalid_request"),
        ({"mm": 501}, "invalid_request"),
        ({"mm": 10, "date": "2027-01-10"}, "date_in_future"),
        ({"mm": 10, "date": "0001-01-01"}, "date_too_old"),
        ({"durationMinutes": 60}, "pump_flow_unknown"),
    ],
)
def test_invalid_event_is_refused(post_event, body, code):
    assert post_event(**body).json["error"]["code"] == code


def test_implausibly_long_run_is_refused(field, post_event):
    seed_setup(field, **TUBE_WELL)

    assert post_event(durationMinutes=6000).json["error"]["code"] == "watering_too_deep"


def test_events_per_day_are_limited(post_event):
    for _ in range(MAX_WATERINGS_PER_DAY):
        post_event(mm=1)

    assert post_event(mm=1).json["error"]["code"] == "too_many_waterings"


def test_corrected_event_changes_the_need(client, field, events_url, post_event, get_plan):
    seed_weather(field, et0_mm=5)
    seed_watering(field, 10)
    event_id = post_event(mm=50).json["id"]

    client.put(f"{events_url}/{event_id}", json={"date": TODAY, "mm": 20})

    assert get_plan(field)["netMm"] == 37.5


def test_corrected_date_keeps_the_flow_of_the_old_pump(client, field, events_url, post_event):
    seed_setup(field, **TUBE_WELL)
    event = post_event(durationMinutes=300).json
    seed_setup(field, drum_fill_seconds=40)

    body = {"date": "2027-01-08", "durationMinutes": 300}
    corrected = client.put(f"{events_url}/{event['id']}", json=body).json

    assert corrected == {**event, "date": "2027-01-08"}


def test_given_flow_replaces_that_of_the_current_pump(field, post_event):
    seed_setup(field, **TUBE_WELL)

    event = post_event(durationMinutes=300, flowLitresPerHour=36_000).json

    assert (event["mm"], event["flowLitresPerHour"]) == approx((18, 36_000), rel=0.001)


def test_deleted_event_leaves_the_log(client, events_url, post_event):
    client.delete(f"{events_url}/{post_event(mm=50).json['id']}")

    assert client.get(events_url).json["items"] == []


@pytest.mark.parametrize("method", ["POST", "PUT", "DELETE"])
def test_another_users_event_id_answers_404(create_client, post_event, method):
    event_id = post_event(mm=50).json["id"]
    other_user = create_user()
    url = f"/fields/{create_field(other_user).id}/irrigation-events"
    body = {"date": TODAY, "mm": 1}

    response = create_client(other_user).open(
        url if method == "POST" else f"{url}/{event_id}",
        method=method,
        json={**body, "id": event_id} if method == "POST" else body,
    )

    assert response.status_code == 404


def test_second_rain_correction_replaces_the_first(client, field):
    url = f"/fields/{field.id}/rain-corrections"
    client.put(f"{url}/{TODAY}", json={"rainMm": 10})
    client.put(f"{url}/{TODAY}", json={"rainMm": 25})

    assert client.get(url).json["items"] == [{"date": TODAY, "rainMm": 25}]


@pytest.mark.parametrize(
    ("stored_mm", "previous_mm", "expected_mm"),
    [
        pytest.param(None, None, 25, id="no entry"),
        pytest.param(10, None, 10, id="own entry"),
        pytest.param(10, 40, 10, id="own entry, corrected copy"),
        pytest.param(40, 40, 25, id="earlier copy"),
    ],
)
def test_copied_rain_keeps_the_fields_own_entry(client, field, stored_mm, previous_mm, expected_mm):
    url = f"/fields/{field.id}/rain-corrections"
    if stored_mm:
        client.put(f"{url}/{TODAY}", json={"rainMm": stored_mm})

    client.put(f"{url}/{TODAY}", json={"rainMm": 25, "isCopy": True, "previousRainMm": previous_mm})

    assert client.get(url).json["items"] == [{"date": TODAY, "rainMm": expected_mm}]


def test_deleted_rain_correction_restores_the_model(client, field, get_plan):
    seed_weather(field)
    url = f"/fields/{field.id}/rain-corrections/{TODAY}"
    client.put(url, json={"rainMm": 25})
    assert get_plan(field)["effRain"] == 20

    client.delete(url)

    assert get_plan(field)["effRain"] == 0


def test_flow_from_horsepower_is_marked_as_estimated(client, field, get_plan):
    client.put(f"/fields/{field.id}/irrigation-setup", json={"horsepower": 5, "liftM": 6})

    delivery = get_plan(field)["delivery"]

    assert delivery["flowLitresPerHour"] == approx(50_000, rel=0.01)
    assert delivery["isFlowEstimated"]


def test_setup_replaces_the_previous_one(client, field, get_plan):
    seed_setup(field, **TUBE_WELL)

    client.put(f"/fields/{field.id}/irrigation-setup", json={"canalWeekdays": [2]})

    setup = get_plan(field)["setup"]
    assert (setup["drumLitres"], setup["canalWeekdays"]) == (None, [2])
