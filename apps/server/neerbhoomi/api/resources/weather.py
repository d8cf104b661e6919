from datetime import datetime, timedelta

from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.weather import (
    SprayWindowResponse,
    WeatherDayResponse,
    WeatherForecast,
    WeatherHourResponse,
    WeatherWarningResponse,
)
from neerbhoomi.fields.models import Field
from neerbhoomi.gazetteer.nearest import find_nearest_place_name
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.providers.weather import FORECAST_DAY_COUNT, DayWeather
from neerbhoomi.tasks.weather import request_viewed_weather
from neerbhoomi.weather.field_weather import load_field_weather
from neerbhoomi.weather.spray import (
    SprayVerdict,
    assess_conditions,
    assess_daylight_hours,
    list_spray_windows,
)
from neerbhoomi.weather.warnings import list_day_warnings, list_warning_dates

router = Router("weather")


def build_day_response(
    field: Field, day: DayWeather, fetched_at: datetime | None
) -> WeatherDayResponse:
    verdict = assess_conditions(day)
    is_suitable = verdict is SprayVerdict.SUITABLE
    # A window on an unsuitable day would contradict the day's verdict.
    windows = list_spray_windows(day) if is_suitable else []
    verdicts_by_hour = assess_daylight_hours(day)
    return WeatherDayResponse(
        field_id=field.id,
        date=day.date,
        t_min=day.t_min_c,
        t_max=day.t_max_c,
        humidity_avg=day.humidity_pct,
        wind_avg=day.wind_km_h,
        gust_km_h=day.gust_km_h,
        rain_mm=day.rain_mm,
        rain_probability_pct=day.rain_probability_pct,
        et0_mm=day.et0_mm,
        weather_code=day.weather_code,
        fetched_at=fetched_at,
        spray_suitable=is_suitable,
        spray_verdict=verdict,
        spray_windows=[SprayWindowResponse(**window._asdict()) for window in windows],
        hours=[
            WeatherHourResponse(**hour._asdict(), spray_verdict=verdicts_by_hour[hour.hour])
            for hour in day.hours
            if hour.hour in verdicts_by_hour
        ],
        warning_types=[warning.type for warning in list_day_warnings(day)],
    )


@router.route("GET", "/fields/{fieldId}/weather")
def get_weather_forecast(field: Field) -> WeatherForecast:
    """The cached forecast from the field's today. An old one is refreshed in the background."""
    now = get_local_time(field.time_zone)
    weather = load_field_weather(field, now.date())
    is_refresh_requested = request_viewed_weather(field, weather)
    days = list(weather.days.values())[:FORECAST_DAY_COUNT]
    warning_dates = list_warning_dates(now.date())
    return WeatherForecast(
        items=[build_day_response(field, day, weather.fetched_at) for day in days],
        warnings=[
            WeatherWarningResponse(**warning._asdict())
            for day in days
            if day.date in warning_dates
            for warning in list_day_warnings(day)
        ],
        fetched_at=weather.fetched_at,
        is_stale=weather.is_stale,
        is_refreshing=is_refresh_requested or weather.is_refreshing,
        place_name=find_nearest_place_name(field.centroid_lat, field.centroid_lon),
        utc_offset_minutes=(now.utcoffset() or timedelta(0)) // timedelta(minutes=1),
    )
