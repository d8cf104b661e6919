from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from neerbhoomi_dev.builders import PUNJAB, build_boundary, create_field, seed_weather

NEW_DATE = "2027-01-10"
# A location in each zone, and the start of NEW_DATE there.
MIDNIGHTS = {
    "Asia/Kolkata": (PUNJAB, datetime(2027, 1, 9, 18, 30, tzinfo=UTC)),
    "America/Los_Angeles": ((39.1, -121.7), datetime(2027, 1, 10, 8, tzinfo=UTC)),
    "Pacific/Auckland": ((-37.8, 175.4), datetime(2027, 1, 9, 11, tzinfo=UTC)),
}


@pytest.fixture(params=MIDNIGHTS)
def field(request, stopped_clock, user):
    """A field one second before its midnight."""
    location, midnight = MIDNIGHTS[request.param]
    stopped_clock.move_to(midnight - timedelta(seconds=1))
    field = create_field(user, boundary=build_boundary(location), time_zone=request.param)
    seed_weather(field)
    return field


def test_plan_insight_and_forecast_change_date_at_field_midnight(field, client, stopped_clock):
    def fetch_dates():
        return {
            client.get(f"/fields/{field.id}/irrigation").json["date"],
            client.get(f"/fields/{field.id}/insight").json["date"],
            client.get(f"/fields/{field.id}/weather").json["items"][0]["date"],
        }

    earlier_dates = fetch_dates()
    stopped_clock.shift(1)

    assert (earlier_dates, fetch_dates()) == ({"2027-01-09"}, {NEW_DATE})


def test_watering_date_is_future_until_field_midnight(field, client, stopped_clock):
    def post_watering():
        body = {"id": str(uuid4()), "date": NEW_DATE, "mm": 40}
        return client.post(f"/fields/{field.id}/irrigation-events", json=body).status_code

    earlier_status = post_watering()
    stopped_clock.shift(1)

    assert (earlier_status, post_watering()) == (422, 201)
