from datetime import date, timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.tasks.maintenance import delete_expired_rows
from neerbhoomi.tasks.weather import (
    refresh_cell_weather,
    refresh_due_weather,
    request_viewed_weather,
)
from neerbhoomi.weather.cells import register_field
from neerbhoomi.weather.field_weather import compute_elapsed_rain, load_field_weather
from neerbhoomi.weather.models import WeatherDay
from neerbhoomi.weather.quota import QUOTA_FRACTIONS, compute_refresh_interval
from neerbhoomi.weather.refresh import lease_due_cell
from neerbhoomi_dev.builders import THANJAVUR, build_boundary, create_field
from neerbhoomi_dev.stand_ins.weather import StandInWeatherProvider

TODAY = date(2027, 1, 8)
SOWING_DATE = TODAY - timedelta(days=70)


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to("2027-01-08T02:00:00+00:00", tick=False)


@pytest.fixture
def stand_in():
    return StandInWeatherProvider({"rain_mm": 8, "et0_mm": 5})


@pytest.fixture
def weather_provider(stand_in):
    return Mock(wraps=stand_in)


@pytest.fixture
def fetch_weather(run_queued_tasks):
    def request_and_load(field):
        refresh_cell_weather.delay(register_field(field, SOWING_DATE).id)
        run_queued_tasks()
        return load_field_weather(field, SOWING_DATE)

    return request_and_load


@pytest.fixture
def run_schedule_after(time_machine):
    def shift_and_run(**delay):
        time_machine.shift(timedelta(**delay))
        refresh_due_weather()

    return shift_and_run


def test_new_field_gets_days_from_sowing_to_end_of_forecast(field, fetch_weather):
    expected_dates = [SOWING_DATE + timedelta(days=index) for index in range(70 + 14)]

    assert list(fetch_weather(field).days) == expected_dates


def test_neighbouring_field_uses_cached_forecast(user, field, fetch_weather, weather_provider):
    fetch_weather(field)

    weather = fetch_weather(create_field(user, boundary=build_boundary((30.9, 75.7))))

    assert (weather.days[TODAY].et0_mm, weather_provider.fetch_forecast.call_count) == (5, 1)


def test_history_is_fetched_once(field, fetch_weather, weather_provider, run_schedule_after):
    fetch_weather(field)

    run_schedule_after(days=1)

    assert weather_provider.fetch_history.call_count == 1


def test_unknown_rain_is_not_stored_as_zero(field, fetch_weather, stand_in):
    stand_in.changes_by_offset = {13: {"rain_mm": None}}

    assert fetch_weather(field).days[TODAY + timedelta(days=13)].rain_mm is None


def test_unknown_value_keeps_stored_one(field, fetch_weather, stand_in, run_schedule_after):
    fetch_weather(field)
    stand_in.daily_values["rain_mm"] = None

    run_schedule_after(hours=7)

    assert load_field_weather(field, TODAY).days[TODAY].rain_mm == 8


def test_only_past_hours_count_as_elapsed_rain(field, fetch_weather):
    assert compute_elapsed_rain(fetch_weather(field).days[TODAY], local_hour=15) == 2


def test_outage_keeps_cached_days(field, fetch_weather, weather_provider, run_schedule_after):
    cached_weather = fetch_weather(field)
    weather_provider.fetch_forecast.side_effect = ProviderError("Open-Meteo answered 503")

    run_schedule_after(hours=7)

    assert load_field_weather(field, SOWING_DATE) == cached_weather


def test_failed_refresh_is_retried(field, fetch_weather, weather_provider, run_schedule_after):
    weather_provider.fetch_forecast.side_effect = ProviderError("Open-Meteo answered 503")
    fetch_weather(field)
    weather_provider.fetch_forecast.side_effect = None

    run_schedule_after(minutes=1)

    assert not load_field_weather(field, TODAY).is_stale


def test_retry_waits_for_rate_limit(field, fetch_weather, weather_provider, run_schedule_after):
    weather_provider.fetch_forecast.side_effect = ProviderRateLimitError("429", 600)
    fetch_weather(field)

    run_schedule_after(minutes=9)

    assert weather_provider.fetch_forecast.call_count == 1


def test_cell_of_dead_worker_is_refreshed_after_its_lease(field, run_schedule_after):
    lease_due_cell(register_field(field, SOWING_DATE).id)
    db.session.commit()

    run_schedule_after(minutes=5)

    assert not load_field_weather(field, TODAY).is_stale


def test_new_field_does_not_break_lease(user, field, fetch_weather, weather_provider):
    lease_due_cell(register_field(field, SOWING_DATE).id)

    fetch_weather(create_field(user))

    assert weather_provider.fetch_forecast.call_count == 0


def test_new_field_does_not_shorten_retry_delay(user, field, fetch_weather, weather_provider):
    weather_provider.fetch_forecast.side_effect = ProviderRateLimitError("429", 600)
    fetch_weather(field)

    fetch_weather(create_field(user))

    assert weather_provider.fetch_forecast.call_count == 1


def test_retry_delay_is_capped(field, fetch_weather, weather_provider, run_schedule_after):
    weather_provider.fetch_forecast.side_effect = ProviderRateLimitError("429", 10**20)
    fetch_weather(field)

    run_schedule_after(hours=1)

    assert weather_provider.fetch_forecast.call_count == 2


def test_history_retry_reuses_forecast(field, fetch_weather, weather_provider, run_schedule_after):
    weather_provider.fetch_history.side_effect = ProviderError("Open-Meteo answered 503")
    fetch_weather(field)

    run_schedule_after(minutes=1)

    assert weather_provider.fetch_history.call_count == 2
    assert weather_provider.fetch_forecast.call_count == 1


def test_days_of_outage_are_back_filled(field, fetch_weather, stand_in, run_schedule_after):
    fetch_weather(field)
    stand_in.daily_values["rain_mm"] = 0

    run_schedule_after(days=5)

    assert load_field_weather(field, TODAY).days[TODAY].rain_mm == 0


@pytest.fixture
def two_due_cells(user, field):
    register_field(field, TODAY)
    register_field(create_field(user, boundary=build_boundary(THANJAVUR)), TODAY)
    db.session.commit()


def test_rate_limit_ends_round(two_due_cells, weather_provider):
    weather_provider.fetch_forecast.side_effect = ProviderRateLimitError("429", 600)

    refresh_due_weather()

    assert weather_provider.fetch_forecast.call_count == 1


def test_timeout_ends_round(two_due_cells, weather_provider, time_machine):
    def raise_timeout(*_args, **_kwargs):
        time_machine.shift(timedelta(seconds=20))
        raise ProviderError("Open-Meteo request failed: ReadTimeout")

    weather_provider.fetch_forecast.side_effect = raise_timeout

    refresh_due_weather()

    assert weather_provider.fetch_forecast.call_count == 1


def test_views_do_not_spend_scheduled_quota(
    field, fetch_weather, weather_provider, run_queued_tasks, time_machine, monkeypatch
):
    monkeypatch.setitem(QUOTA_FRACTIONS, "viewed", 0)
    weather = fetch_weather(field)
    time_machine.shift(timedelta(hours=1))

    request_viewed_weather(field, weather)
    run_queued_tasks()

    assert weather_provider.fetch_forecast.call_count == 1


def test_used_up_quota_sends_no_request(settings, field, fetch_weather, weather_provider):
    settings.open_meteo_daily_call_limit = 1

    fetch_weather(field)

    assert weather_provider.fetch_forecast.call_count == 0


def test_cell_without_recent_view_gets_no_hours(field, fetch_weather, run_schedule_after):
    fetch_weather(field)

    run_schedule_after(days=2)

    assert not any(day.hours for day in load_field_weather(field, TODAY).days.values())


def test_views_of_old_weather_enqueue_one_refresh(field, fetch_weather, queued_tasks, time_machine):
    weather = fetch_weather(field)
    time_machine.shift(timedelta(hours=4))

    request_viewed_weather(field, weather)
    request_viewed_weather(field, weather)

    assert len(queued_tasks) == 1


def test_all_cells_of_india_are_refreshed_daily(settings):
    interval = compute_refresh_interval(4_600, settings.open_meteo_daily_call_limit)

    assert interval <= timedelta(days=1)


def test_weather_is_deleted_with_last_field_of_cell(field, fetch_weather):
    fetch_weather(field)
    db.session.delete(field)
    db.session.commit()

    delete_expired_rows()

    assert db.session.scalar(select(func.count()).select_from(WeatherDay)) == 0
