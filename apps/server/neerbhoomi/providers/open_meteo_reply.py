"""Open-Meteo's reply. An invalid value becomes unknown, and leaves all others usable."""

from collections import defaultdict
from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field

from neerbhoomi.providers.validation import NoneIfInvalid
from neerbhoomi.providers.weather import DayWeather, HourWeather, WeatherSeries

SATELLITE_PASS_HOUR = 10


def clamp_to_range(minimum: float, maximum: float, tolerance: float) -> AfterValidator:
    """Return a validator that clamps a value within tolerance of the range, and rejects others.

    Interpolation overshoots a physical limit slightly (cloud cover 101). A value far outside it
    is a fill value (rain -3276.8), which says nothing about the weather.
    """

    def clamp_value(value: float) -> float:
        if not minimum - tolerance <= value <= maximum + tolerance:
            raise ValueError(f"{value} is outside {minimum} to {maximum}")
        return min(max(value, minimum), maximum)

    return AfterValidator(clamp_value)


# The upper bounds other than 100 % are beyond every weather record.
type Temperature = Annotated[float, Field(ge=-90, le=60)]
type Percentage = Annotated[float, clamp_to_range(0, 100, tolerance=5)]
type WindSpeed = Annotated[float, clamp_to_range(0, 500, tolerance=0.5)]
type RainDepth = Annotated[float, clamp_to_range(0, 2_000, tolerance=0.5)]
type Radiation = Annotated[float, clamp_to_range(0, 50, tolerance=0.5)]
type Evapotranspiration = Annotated[float, clamp_to_range(0, 30, tolerance=0.5)]
type Column[Value] = tuple[NoneIfInvalid[Value], ...]


class DailyColumns(BaseModel):
    time: Column[date]
    temperature_2m_min: Column[Temperature] = ()
    temperature_2m_max: Column[Temperature] = ()
    relative_humidity_2m_mean: Column[Percentage] = ()
    wind_speed_10m_mean: Column[WindSpeed] = ()
    wind_gusts_10m_max: Column[WindSpeed] = ()
    precipitation_sum: Column[RainDepth] = ()
    precipitation_probability_max: Column[Percentage] = ()
    shortwave_radiation_sum: Column[Radiation] = ()
    et0_fao_evapotranspiration: Column[Evapotranspiration] = ()
    weather_code: Column[Annotated[int, Field(ge=0, le=999)]] = ()


class HourlyColumns(BaseModel):
    time: Column[datetime] = ()
    temperature_2m: Column[Temperature] = ()
    relative_humidity_2m: Column[Percentage] = ()
    wind_speed_10m: Column[WindSpeed] = ()
    precipitation: Column[RainDepth] = ()
    cloud_cover: Column[Percentage] = ()


class OpenMeteoReply(BaseModel):
    elevation: NoneIfInvalid[Annotated[float, Field(ge=-500, le=9_000)]] = None
    daily: DailyColumns
    hourly: NoneIfInvalid[HourlyColumns] = None


def get_value[T](column: tuple[T | None, ...], index: int) -> T | None:
    return column[index] if index < len(column) else None


def convert_reply(reply: OpenMeteoReply) -> WeatherSeries:
    hourly, daily = reply.hourly or HourlyColumns(), reply.daily
    hours_by_date: dict[date, list[HourWeather]] = defaultdict(list)
    pass_cloud_by_date: dict[date, float | None] = {}
    for index, time in enumerate(hourly.time):
        if time is None:
            continue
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
        if day is not None
    ]
    return WeatherSeries(reply.elevation or 0, days)
