from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from neerbhoomi.infrastructure.clock import get_current_time

# A Saturday.
LOCAL_NOON = datetime(2027, 1, 9, 12, tzinfo=ZoneInfo("Asia/Kolkata"))


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to(LOCAL_NOON.timestamp(), tick=False)


@pytest.fixture
def sensor_url(client, field):
    """The URL of a sensor that is paired with `field`."""
    url = f"/fields/{field.id}/sensor"
    client.put(url, json={"id": "C4:7C:8D:6A:3E:7A", "name": "Flower care"})
    return url


@pytest.fixture
def post_readings(client, sensor_url):
    def post_batch(moisture_pct_by_hours_ago, **properties):
        readings = [
            {
                "at": (get_current_time() - timedelta(hours=hours_ago)).isoformat(),
                "moisturePct": moisture_pct,
                "tempC": 18,
            }
            for hours_ago, moisture_pct in moisture_pct_by_hours_ago.items()
        ]
        return client.post(f"{sensor_url}/readings", json={"readings": readings, **properties})

    return post_batch


@pytest.fixture
def get_report(client, sensor_url):
    return lambda: client.get(f"{sensor_url}/report").json
