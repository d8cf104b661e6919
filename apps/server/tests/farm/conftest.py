from datetime import datetime
from zoneinfo import ZoneInfo

import pytest


@pytest.fixture(autouse=True)
def set_saturday_morning(time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 9, tzinfo=ZoneInfo("Asia/Kolkata")).timestamp())


@pytest.fixture
def get_plan(client):
    return lambda field: client.get(f"/fields/{field.id}/irrigation").json
