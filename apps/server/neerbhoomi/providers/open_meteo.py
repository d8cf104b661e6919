"""The Open-Meteo client."""

from contextlib import suppress
from datetime import date
from http import HTTPStatus

import requests
from pydantic import ValidationError

from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.infrastructure.counters import ProviderName
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError, count_provider_errors
from neerbhoomi.providers.http import DeadlineSession
from neerbhoomi.providers.open_meteo_reply import (
    DailyColumns,
    HourlyColumns,
    OpenMeteoReply,
    convert_reply,
)
from neerbhoomi.providers.weather import (
    FORECAST_DAY_COUNT,
    PAST_DAY_COUNT,
    WeatherLocation,
    WeatherSeries,
)

TIMEOUT_SECONDS = 15
DEFAULT_RETRY_AFTER_SECONDS = 900
# The forecast endpoint's limit for past_days.
MAX_PAST_DAY_COUNT = 92

DAILY_VARIABLES = [name for name in DailyColumns.model_fields if name != "time"]
HOURLY_VARIABLES = [name for name in HourlyColumns.model_fields if name != "time"]
HISTORY_VARIABLES = [
    "temperature_2m_min",
    "temperature_2m_max",
    "precipitation_sum",
    "et0_fao_evapotranspiration",
]


def compute_call_weight(variable_count: int, day_count: int) -> float:
    """Return the number of calls that Open-Meteo counts for one request."""
    return max(1, variable_count / 10 * max(1, day_count / 14))


def compute_forecast_weight(*, has_hours: bool) -> float:
    variable_count = len(DAILY_VARIABLES) + (len(HOURLY_VARIABLES) if has_hours else 0)
    return compute_call_weight(variable_count, PAST_DAY_COUNT + FORECAST_DAY_COUNT)


def compute_history_weight(day_count: int) -> float:
    return compute_call_weight(len(HISTORY_VARIABLES), day_count)


class AccessDeniedError(ProviderError):
    """The plan of the API key, or the lack of a key, excludes the request."""


def parse_response(response: requests.Response) -> WeatherSeries:
    message = f"Open-Meteo answered {response.status_code}"
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        retry_after = response.headers.get("Retry-After", "")
        raise ProviderRateLimitError(
            message, int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
        )
    if response.status_code in {HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN}:
        raise AccessDeniedError(message)
    if response.status_code != HTTPStatus.OK:
        raise ProviderError(message)
    try:
        series = convert_reply(OpenMeteoReply.model_validate_json(response.content))
    except ValidationError as error:
        raise ProviderError(f"Open-Meteo reply is invalid at {error.errors()[0]['loc']}") from None
    if not series.days:
        raise ProviderError("Open-Meteo reply has no valid date")
    return series


class OpenMeteoClient:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    @count_provider_errors(ProviderName.OPEN_METEO)
    def fetch_forecast(self, location: WeatherLocation, *, has_hours: bool) -> WeatherSeries:
        parameters = {
            "daily": ",".join(DAILY_VARIABLES),
            "past_days": str(PAST_DAY_COUNT),
            "forecast_days": str(FORECAST_DAY_COUNT),
        }
        if has_hours:
            parameters["hourly"] = ",".join(HOURLY_VARIABLES)
        return self._fetch_series(self._settings.open_meteo_forecast_url, location, parameters)

    @count_provider_errors(ProviderName.OPEN_METEO)
    def fetch_history(
        self, location: WeatherLocation, first_date: date, last_date: date
    ) -> WeatherSeries:
        """The cheapest paid plan excludes the archive, so a refusal has two fallbacks."""
        url = self._settings.open_meteo_archive_url
        parameters = {
            "daily": ",".join(HISTORY_VARIABLES),
            "start_date": first_date.isoformat(),
            "end_date": last_date.isoformat(),
        }
        if self._settings.open_meteo_api_key:
            with suppress(AccessDeniedError):
                return self._fetch_series(url, location, parameters)
        with suppress(AccessDeniedError):
            return self._fetch_series(url, location, parameters, sends_key=False)
        return self._fetch_past_days(location, first_date, last_date)

    def _fetch_past_days(
        self, location: WeatherLocation, first_date: date, last_date: date
    ) -> WeatherSeries:
        """Return the part of first_date to last_date that the forecast endpoint still holds."""
        day_count = (get_local_time(location.time_zone).date() - first_date).days
        parameters = {
            "daily": ",".join(HISTORY_VARIABLES),
            "past_days": str(min(day_count, MAX_PAST_DAY_COUNT)),
            "forecast_days": "1",
        }
        series = self._fetch_series(self._settings.open_meteo_forecast_url, location, parameters)
        days = [day for day in series.days if first_date <= day.date <= last_date]
        return WeatherSeries(series.elevation_m, days)

    def _fetch_series(
        self,
        url: str,
        location: WeatherLocation,
        parameters: dict[str, str],
        *,
        sends_key: bool = True,
    ) -> WeatherSeries:
        query = {
            "latitude": str(location.lat),
            "longitude": str(location.lon),
            "timezone": location.time_zone,
            **parameters,
        }
        if sends_key and self._settings.open_meteo_api_key:
            query["apikey"] = self._settings.open_meteo_api_key.get_secret_value()
        try:
            with DeadlineSession(TIMEOUT_SECONDS) as session:
                response = session.get(url, params=query)
        except requests.RequestException as error:
            # The exception's text holds the URL, with the location and the key.
            raise ProviderError(f"Open-Meteo request failed: {type(error).__name__}") from None
        return parse_response(response)
