from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from neerbhoomi_dev.builders import seed_weather
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """Saturday 9 January 2027, 9 am in India."""
    time_machine.move_to(datetime(2027, 1, 9, 9, tzinfo=ZoneInfo("Asia/Kolkata")).timestamp())


@pytest.fixture
def get_plan(client):
    def request_plan(field):
        response = client.get(f"/fields/{field.id}/irrigation")
        assert response.status_code == 200
        return response.json

    return request_plan


@pytest.fixture
def get_advice(get_plan):
    return lambda field: get_plan(field)["advice"]


@pytest.fixture
def get_today(get_advice):
    return lambda field: get_advice(field)["days"][0]


@pytest.fixture
def due_field(field):
    """Wheat on its first due day."""
    seed_weather(field, et0_mm=5)
    seed_watering(field, 15)
    return field
