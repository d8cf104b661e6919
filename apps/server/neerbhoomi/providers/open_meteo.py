"""The Open-Meteo client."""

from collections import defaultdict
from datetime import date, datetime
from http import HTTPStatus
from typing import Annotated

import requests
from pydantic import BaseModel, Field, ValidationError

from neerbhoomi.infrastructure.counters import ProviderName
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError, count_provider_errors
from neerbhoomi.providers.weather import (
    FORECAST_DAY_COUNT,
    PAST_DAY_COUNT,
    DayWeather,
    HourWeather,
    WeatherLocation,
    WeatherSeries,
)

TIMEOUT_SECONDS = 20
DEFAULT_RETRY_AFTER_SECONDS = 900
SATELLITE_PASS_HOUR = 10

# The bounds are beyond every weather record; a value outside them means a faulty reply.
type Temperatures = tuple[Annotated[float, Field(ge=-90, le=60)] | None, ...]
type Percentages = tuple[Annotated[float, Field(ge=0, le=100)] | None, ...]
type WindSpeeds = tuple[Annotated[float, Field(ge=0, le=500)] | None, ...]
type RainDepths = tuple[Annotated[float, Field(ge=0, le=2_000)] | None, ...]


class DailyColumns(BaseModel):
    time: Annotated[list[date], Field(min_length=1)]
    temperature_2m_min: Temperatures = ()
    temperature_2m_max: Temperatures = ()
    relative_humidity_2m_mean: Percentages = ()
    wind_speed_10m_mean: WindSpeeds = ()
    wind_gusts_10m_max: WindSpeeds = ()
    precipitation_sum: RainDepths = ()
    precipitation_probability_max: Percentages = ()
    shortwave_radiation_sum: tuple[Annotated[float, Field(ge=0, le=50)] | None, ...] = ()
    et0_fao_evapotranspiration: tuple[Annotated[float, Field(ge=0, le=30)] | None, ...] = ()
    weather_code: tuple[Annotated[int, Field(ge=0, le=999)] | None, ...] = ()


class HourlyColumns(BaseModel):
    time: tuple[datetime, ...] = ()
    temperature_2m: Temperatures = ()
    relative_humidity_2m: Percentages = ()
    wind_speed_10m: WindSpeeds = ()
    precipitation: RainDepths = ()
    cloud_cover: Percentages = ()


class OpenMeteoReply(BaseModel):
    elevation: Annotated[float, Field(ge=-500, le=9_000)] = 0
    daily: DailyColumns
    hourly: HourlyColumns = HourlyColumns()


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


def get_value[T](column: tuple[T | None, ...], index: int) -> T | None:
    return column[index] if index < len(column) else None


def convert_reply(reply: OpenMeteoReply) -> WeatherSeries:
    hourly, daily = reply.hourly, reply.daily
    hours_by_date: dict[date, list[HourWeather]] = defaultdict(list)
    pass_cloud_by_date: dict[date, float | None] = {}
    for index, time in enumerate(hourly.time):
        hours_by_date[time.date()].append(
            HourWeather(
                hour=time.hour,
                temperature_c=get_value(hourly.temperature_2m, index),
                humidity_pct=get_value(hourly.relative_humidity_2m, index),
                wind_km_h=get_value(hourly.wind_speed_10m, index),
                # Open-Meteo labels precipitation with the end of its hour.
                rain_mm=get_value(hourly.precipitation, index + 1),
            )
        )
        if time.hour == SATELLITE_PASS_HOUR:
            pass_cloud_by_date[time.date()] = get_value(hourly.cloud_cover, index)

    days = [
        DayWeather(
            date=day,
            t_min_c=get_value(daily.temperature_2m_min, index),
            t_max_c=get_value(daily.temperature_2m_max, index),
            humidity_pct=get_value(daily.relative_humidity_2m_mean, index),
            wind_km_h=get_value(daily.wind_speed_10m_mean, index),
            gust_km_h=get_value(daily.wind_gusts_10m_max, index),
            rain_mm=get_value(daily.precipitation_sum, index),
            rain_probability_pct=get_value(daily.precipitation_probability_max, index),
            solar_radiation_mj_m2=get_value(daily.shortwave_radiation_sum, index),
            et0_mm=get_value(daily.et0_fao_evapotranspiration, index),
            weather_code=get_value(daily.weather_code, index),
            pass_cloud_pct=pass_cloud_by_date.get(day),
            hours=tuple(hours_by_date[day]),
        )
        for index, day in enumerate(daily.time)
    ]
    return WeatherSeries(reply.elevation, days)


class OpenMeteoClient:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._session = requests.Session()

    def fetch_forecast(self, location: WeatherLocation, *, has_hours: bool) -> WeatherSeries:
        parameters = {
            "daily": ",".join(DAILY_VARIABLES),
            "past_days": str(PAST_DAY_COUNT),
            "forecast_days": str(FORECAST_DAY_COUNT),
        }
        if has_hours:
            parameters["hourly"] = ",".join(HOURLY_VARIABLES)
        return self._fetch_series(self._settings.open_meteo_forecast_url, location, parameters)

    def fetch_history(
        self, location: WeatherLocation, first_date: date, last_date: date
    ) -> WeatherSeries:
        parameters = {
            "daily": ",".join(HISTORY_VARIABLES),
            "start_date": first_date.isoformat(),
            "end_date": last_date.isoformat(),
        }
        return self._fetch_series(self._settings.open_meteo_archive_url, location, parameters)

    @count_provider_errors(ProviderName.OPEN_METEO)
    def _fetch_series(
        self, url: str, location: WeatherLocation, parameters: dict[str, str]
    ) -> WeatherSeries:
        query = {
            "latitude": str(location.lat),
            "longitude": str(location.lon),
            "timezone": location.time_zone,
            **parameters,
        }
        if self._settings.open_meteo_api_key:
            query["apikey"] = self._settings.open_meteo_api_key.get_secret_value()
        try:
            response = self._session.get(url, params=query, timeout=TIMEOUT_SECONDS)
        except requests.RequestException as error:
            # The exception's text holds the URL, with the location and the key.
            raise ProviderError(f"Open-Meteo request failed: {type(error).__name__}") from None

        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            retry_after = response.headers.get("Retry-After", "")
            raise ProviderRateLimitError(
                "Open-Meteo answered 429",
                int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS,
            )
        if response.status_code != HTTPStatus.OK:
            raise ProviderError(f"Open-Meteo answered {response.status_code}")
        try:
            return convert_reply(OpenMeteoReply.model_validate_json(response.content))
        except ValidationError as error:
            raise ProviderError(
                f"Open-Meteo reply is invalid at {error.errors()[0]['loc']}"
            ) from None
