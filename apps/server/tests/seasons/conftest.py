from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """It is noon on 8 January in India."""
    time_machine.move_to(datetime(2027, 1, 8, 6, 30, tzinfo=UTC))


class SeasonClient:
    """The season routes of one field. Dates are given in days before today."""

    def __init__(self, client, field):
        self.client, self.field, self.url = client, field, f"/fields/{field.id}"
        self.first_season_url = f"{self.url}/seasons/{field.current_season.id}"

    def format_date(self, days_ago):
        return (self.field.get_local_date() - timedelta(days=days_ago)).isoformat()

    def change_crop(self, days_since_sowing=0, **changes):
        sowing_date = self.format_date(days_since_sowing)
        body = {"id": str(uuid4()), "cropCode": "mustard", "sowingDate": sowing_date}
        return self.client.post(f"{self.url}/seasons", json=body | changes)

    def save_harvest(self, days_ago=0, **changes):
        body = {"date": self.format_date(days_ago)}
        return self.client.put(f"{self.first_season_url}/harvest", json=body | changes)

    def log_watering(self, days_ago=0, **amount):
        body = {"id": str(uuid4()), "date": self.format_date(days_ago), **(amount or {"mm": 50})}
        assert self.client.post(f"{self.url}/irrigation-events", json=body).status_code == 201

    def delete_season(self, season_id):
        return self.client.delete(f"{self.url}/seasons/{season_id}")

    def get_json(self, path=""):
        return self.client.get(self.url + path).json

    def list_seasons(self):
        return self.get_json("/seasons")["items"]

    def list_values(self, *names):
        return [tuple(season[name] for name in names) for season in self.list_seasons()]

    def list_applied_depths(self):
        return [season["summary"]["appliedMm"] for season in self.list_seasons()]

    def get_first_season(self):
        return self.list_seasons()[-1]


@pytest.fixture
def open_seasons(client):
    return lambda field: SeasonClient(client, field)


@pytest.fixture
def seasons(open_seasons, field):
    return open_seasons(field)
