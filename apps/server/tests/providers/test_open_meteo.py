import json
from datetime import date

import pytest
import requests
import responses

from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.providers.open_meteo import OpenMeteoClient, compute_call_weight
from neerbhoomi.providers.weather import WeatherLocation
from tests.providers.test_http import serve_slowly

FORECAST_URL = "http://127.0.0.1/v1/forecast"
ARCHIVE_URL = "http://127.0.0.1/v1/archive"
LOCATION = WeatherLocation(30.825, 75.625, "Asia/Kolkata")
REPLY = {
    "elevation": 244.0,
    "daily": {
        "time": ["2027-01-08", "2027-01-09"],
        "precipitation_sum": [0.0, None],
        "et0_fao_evapotranspiration": [1.8, None],
    },
    "hourly": {
        "time": ["2027-01-08T09:00", "2027-01-08T10:00"],
        "precipitation": [0.0, 1.5],
        "cloud_cover": [20, 85],
    },
}


@pytest.fixture
def service():
    with responses.RequestsMock() as mock:
        yield mock


@pytest.fixture
def open_meteo():
    return OpenMeteoClient(
        Settings(
            database_url="",
            secret_key="",
            open_meteo_forecast_url=FORECAST_URL,
            open_meteo_archive_url=ARCHIVE_URL,
            open_meteo_api_key="key",
        )
    )


@pytest.fixture
def days(service, open_meteo):
    service.get(FORECAST_URL, json=REPLY)
    return open_meteo.fetch_forecast(LOCATION, has_hours=True).days


def test_null_stays_distinct_from_zero(days):
    assert [day.rain_mm for day in days] == [0, None]


def test_hourly_rain_belongs_to_preceding_hour(days):
    assert [(hour.hour, hour.rain_mm) for hour in days[0].hours] == [(9, 1.5), (10, None)]


def test_pass_cloud_is_that_of_ten_o_clock(days):
    assert days[0].pass_cloud_pct == 85


def test_request_names_time_zone(service, days):
    assert service.calls[0].request.params["timezone"] == "Asia/Kolkata"


def test_hourly_variables_are_optional(service, open_meteo):
    service.get(FORECAST_URL, json=REPLY)

    open_meteo.fetch_forecast(LOCATION, has_hours=False)

    assert "hourly" not in service.calls[0].request.params


def test_history_requests_date_range(service, open_meteo):
    service.get(ARCHIVE_URL, json=REPLY)

    open_meteo.fetch_history(LOCATION, date(2026, 11, 1), date(2027, 1, 5))

    parameters = service.calls[0].request.params
    assert (parameters["start_date"], parameters["end_date"]) == ("2026-11-01", "2027-01-05")


@pytest.mark.parametrize(
    ("value", "expected_mm"),
    [(-3276.8, None), (-0.1, 0), (9999, None), ("n/a", None), (float("nan"), None), ([], None)],
)
def test_invalid_rain_costs_only_that_value(service, open_meteo, value, expected_mm):
    daily = REPLY["daily"] | {"precipitation_sum": [4, value]}
    service.get(FORECAST_URL, json=REPLY | {"daily": daily})

    days = open_meteo.fetch_forecast(LOCATION, has_hours=True).days

    assert [day.rain_mm for day in days] == [4, expected_mm]


def test_cloud_cover_of_101_is_clamped(service, open_meteo):
    service.get(FORECAST_URL, json=REPLY | {"hourly": REPLY["hourly"] | {"cloud_cover": [0, 101]}})

    assert open_meteo.fetch_forecast(LOCATION, has_hours=True).days[0].pass_cloud_pct == 100


@pytest.mark.parametrize(
    "changes",
    [
        {"elevation": -9999},
        {"hourly": "unavailable"},
        {"hourly": {"time": ["invalid"]}},
        {"daily": REPLY["daily"] | {"time": ["2027-01-08", "invalid"]}},
    ],
)
def test_invalid_part_keeps_the_valid_day(service, open_meteo, changes):
    service.get(FORECAST_URL, json=REPLY | changes)

    assert open_meteo.fetch_forecast(LOCATION, has_hours=True).days[0].et0_mm == 1.8


def fetch_history_et0(open_meteo):
    series = open_meteo.fetch_history(LOCATION, date(2026, 11, 1), date(2027, 1, 8))
    return [day.et0_mm for day in series.days]


def test_archive_is_read_without_key_whose_plan_excludes_it(service, open_meteo):
    def answer_request(request):
        return 403 if "apikey" in request.params else 200, {}, json.dumps(REPLY)

    service.add_callback("GET", ARCHIVE_URL, answer_request)

    assert fetch_history_et0(open_meteo) == [1.8, None]


def test_forbidden_archive_is_replaced_by_past_days_of_forecast(service, open_meteo, time_machine):
    time_machine.move_to("2027-01-09T02:00:00+00:00")
    service.get(ARCHIVE_URL, status=403)
    matcher = responses.matchers.query_param_matcher({"past_days": 69}, strict_match=False)
    service.get(FORECAST_URL, json=REPLY, match=[matcher])

    assert fetch_history_et0(open_meteo) == [1.8]


def test_rate_limit_carries_retry_delay(service, open_meteo):
    service.get(FORECAST_URL, status=429, headers={"Retry-After": "120"})

    with pytest.raises(ProviderRateLimitError) as raised:
        open_meteo.fetch_forecast(LOCATION, has_hours=False)

    assert raised.value.retry_after_seconds == 120


@pytest.mark.parametrize(
    "reply",
    [
        {"status": 503},
        {"body": requests.ConnectionError()},
        {"body": requests.ReadTimeout()},
        {"body": "<html>Bad gateway</html>"},
        {"json": {"daily": {"time": []}}},
    ],
)
def test_fault_raises_provider_error(service, open_meteo, reply):
    service.get(FORECAST_URL, **reply)

    with pytest.raises(ProviderError):
        open_meteo.fetch_forecast(LOCATION, has_hours=False)


def test_trickling_reply_ends_at_the_deadline(monkeypatch):
    monkeypatch.setattr("neerbhoomi.providers.open_meteo.TIMEOUT_SECONDS", 0.2)
    with serve_slowly(b"HTTP/1.0 200 OK\r\n\r\n", json.dumps(REPLY).encode()) as url:
        settings = Settings(database_url="", secret_key="", open_meteo_forecast_url=url)

        with pytest.raises(ProviderError):
            OpenMeteoClient(settings).fetch_forecast(LOCATION, has_hours=False)


def test_call_weight_grows_with_variables_and_days():
    assert compute_call_weight(variable_count=13, day_count=21) == pytest.approx(1.95)
