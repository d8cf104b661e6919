"""One account's part of the SMS and weather quotas. tests/satellite covers Copernicus."""

from dataclasses import replace
from datetime import timedelta

import pytest

from neerbhoomi.accounts.codes import PHONE_LIMITS
from neerbhoomi.infrastructure.rate_limits import GLOBAL_SUBJECT, get_used_count
from neerbhoomi.providers.open_meteo import compute_history_weight
from neerbhoomi.tasks.weather import refresh_due_weather, resume_weather_back_fills
from neerbhoomi.weather import account_limits
from neerbhoomi.weather.quota import build_quota_limit
from neerbhoomi_dev.builders import create_field, create_user, seed_weather
from tests.access.operations import post_field

AGE_DAYS = 100


@pytest.fixture
def add_field(client, run_queued_tasks, monkeypatch):
    """Returns the function that adds a field, under a daily limit of one back-fill."""
    limit = replace(account_limits.BACK_FILL_LIMIT, max_count=compute_history_weight(AGE_DAYS))
    monkeypatch.setattr(account_limits, "BACK_FILL_LIMIT", limit)

    def add_field_at(lat, client=client):
        field_id = post_field(client, lat, AGE_DAYS).json["id"]
        run_queued_tasks()
        return field_id

    return add_field_at


def count_missing_days(client, field_id):
    return client.get(f"/fields/{field_id}/irrigation").json["advice"]["missingWeatherDayCount"]


def test_deleting_an_account_does_not_reset_its_code_limit(app, code_sender, create_client):
    statuses = []
    for _ in range(PHONE_LIMITS[0].max_count + 1):
        user = create_user("+919876543210")
        client = create_client(user)
        statuses.append(client.post("/users/me/deletion-code").status_code)
        client.post("/users/me/deletion", json={"code": code_sender.last_code_by_phone[user.phone]})

    assert statuses[-2:] == [204, 429]


def test_back_fill_over_account_limit_spends_no_quota(stopped_clock, add_field, settings):
    limit = build_quota_limit("history", settings.open_meteo_daily_call_limit)
    add_field(lat=20)
    used_count = get_used_count(limit, GLOBAL_SUBJECT)

    add_field(lat=21)

    assert get_used_count(limit, GLOBAL_SUBJECT) == used_count > 0


def test_deferred_back_fill_runs_on_next_day(stopped_clock, add_field, client):
    add_field(lat=20)
    field_id = add_field(lat=21)

    stopped_clock.shift(timedelta(days=1))
    resume_weather_back_fills()
    refresh_due_weather()

    assert count_missing_days(client, field_id) == 0


def test_deferred_back_fill_does_not_delay_a_neighbour(stopped_clock, add_field, create_client):
    add_field(lat=20)
    add_field(lat=21)
    neighbour = create_client(create_user())

    assert count_missing_days(neighbour, add_field(lat=21, client=neighbour)) == 0


def test_only_new_weather_cells_are_limited(client, monkeypatch):
    limit = replace(account_limits.NEW_CELL_LIMIT, max_count=1)
    monkeypatch.setattr(account_limits, "NEW_CELL_LIMIT", limit)

    assert [post_field(client, lat).status_code for lat in (20, 21, 20)] == [201, 429, 201]


def test_view_over_account_limit_is_served_without_refresh(client, user, queued_tasks, monkeypatch):
    limit = replace(account_limits.VIEW_REFRESH_LIMIT, max_count=1)
    monkeypatch.setattr("neerbhoomi.tasks.weather.VIEW_REFRESH_LIMIT", limit)
    monkeypatch.setattr("neerbhoomi.weather.cells.VIEW_RECORD_INTERVAL", timedelta(0))
    fields = [create_field(user), create_field(user)]
    for field in fields:
        seed_weather(field, age=timedelta(hours=4))

    statuses = [client.get(f"/fields/{field.id}/irrigation").status_code for field in fields]

    assert (statuses, len(queued_tasks)) == ([200, 200], 1)
