"""A new field's forecast arrives before the weather since its sowing date."""

from datetime import timedelta

import pytest

from neerbhoomi.infrastructure.database import db
from neerbhoomi.weather.cells import register_field
from neerbhoomi.weather.storage import store_series


@pytest.fixture
def cell(field, weather_provider):
    cell = register_field(field, field.current_season.sowing_date)
    store_series(cell, weather_provider.fetch_forecast(cell.location, has_hours=True))
    cell.fetched_at = cell.next_refresh_at
    db.session.commit()
    return cell


def test_plan_waits_for_the_back_fill(field, cell, get_plan):
    assert get_plan(field)["status"] == "pending"


def test_plan_is_an_estimate_after_the_back_fill_has_failed(field, cell, get_advice):
    cell.failure_count = 1
    db.session.commit()

    assert get_advice(field)["missingWeatherDayCount"] > 0


def test_plan_does_not_wait_for_a_stopped_worker(field, cell, get_plan, time_machine):
    time_machine.shift(timedelta(minutes=6))

    assert get_plan(field)["status"] == "ready"
