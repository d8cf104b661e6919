from uuid import uuid4

import pytest

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import COCONUT_DRIP, seed_setup, seed_shared_pump


@pytest.fixture
def coconut(client, user):
    """Shares a pump, and has a routine from 9 to 15 January."""
    field = create_field(
        user,
        crop_code="coconut",
        days_since_sowing=4000,
        days_since_creation=0,
        irrigation_type=IrrigationType.DRIP,
    )
    seed_weather(field, et0_mm=5)
    seed_setup(field, **COCONUT_DRIP)
    seed_shared_pump([field, create_field(user)], power_hours_per_day=7)
    event = {"id": uuid4(), "date": "2027-01-09", "durationMinutes": 120, "isRoutine": True}
    client.post(f"/fields/{field.id}/irrigation-events", json=event)
    return field


def list_run_days(client, field):
    entries = client.get("/farm-plan").json["fields"]
    (entry,) = (item for item in entries if item["fieldId"] == str(field.id))
    return [int(run["date"][-2:]) for run in entry["runs"]]


def test_routine_has_no_pump_run_on_days_skipped_for_rain(client, coconut):
    seed_weather(coconut, {3: {"rain_mm": 30}}, et0_mm=5)

    assert list_run_days(client, coconut) == [9, 10, 11, 15]


def test_routine_has_no_pump_run_after_the_harvest(client, coconut):
    url = f"/fields/{coconut.id}/seasons/{coconut.current_season.id}/harvest"

    client.put(url, json={"date": "2027-01-09"})

    assert list_run_days(client, coconut) == []
