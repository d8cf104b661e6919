"""Logged pump hours after a correction of the field, the pump or the hours."""

import pytest
from pytest import approx

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi_dev.builders import build_boundary, create_field
from neerbhoomi_dev.water_builders import BANANA_DRIP, TUBE_WELL, seed_setup, seed_watering


@pytest.fixture
def get_event(client):
    return lambda field: client.get(f"/fields/{field.id}/irrigation-events").json["items"][0]


@pytest.mark.parametrize(
    ("irrigation_type", "setup", "expected_factor"),
    [(IrrigationType.FLOOD, TUBE_WELL, 3), (IrrigationType.DRIP, BANANA_DRIP, 1)],
)
def test_depth_follows_a_corrected_area(
    client, user, get_event, irrigation_type, setup, expected_factor
):
    field = create_field(user, crop_code="banana", irrigation_type=irrigation_type)
    seed_setup(field, **setup)
    seed_watering(field, 2, duration_minutes=180)
    previous_mm = get_event(field)["mm"]

    client.patch(f"/fields/{field.id}", json={"boundary": build_boundary(area_ha=0.2)})

    assert get_event(field)["mm"] == approx(expected_factor * previous_mm, rel=0.01)


def test_corrected_hours_keep_the_flow_of_the_pump_that_ran_them(client, field, get_event):
    seed_setup(field, **TUBE_WELL)
    seed_watering(field, 2, duration_minutes=480)
    event = get_event(field)
    seed_setup(field, drum_fill_seconds=5)

    changes = {"date": event["date"], "durationMinutes": 420}
    client.put(f"/fields/{field.id}/irrigation-events/{event['id']}", json=changes)

    assert get_event(field)["mm"] == approx(event["mm"] * 7 / 8, abs=0.01)
