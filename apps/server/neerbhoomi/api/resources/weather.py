from datetime import datetime, timedelta

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.weather_outlook import DayOutlook, assess_day, render_warning_action
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.language import LanguageQuery
from neerbhoomi.api.schemas.weather import (
    DayWarningResponse,
    DrySpellResponse,
    RainDayResponse,
    SprayWindowResponse,
    WeatherDayResponse,
    WeatherForecast,
    WeatherHourResponse,
    WeatherWarningResponse,
)
from neerbhoomi.fields.models import Field
from neerbhoomi.gazetteer.nearest import find_nearest_place_name
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.irrigation_events.water_log import load_water_logs
from neerbhoomi.localization import Language
from neerbhoomi.localization.place_names import transliterate_place_name
from neerbhoomi.providers.weather import FORECAST_DAY_COUNT
from neerbhoomi.tasks.weather import request_viewed_weather
from neerbhoomi.weather.field_weather import STALE_AGE, load_field_weather
from neerbhoomi.weather.rain import (
    MAX_DRY_SPELL,
    PAST_RAIN_PERIOD,
    FieldRain,
    find_dry_spell,
    find_rain_end_hour,
)
from neerbhoomi.weather.spray import DAYLIGHT_HOURS, SprayVerdict, get_hour_verdict
from neerbhoomi.weather.warnings import (
    WARNING_LEAD_TIME,
    WeatherWarning,
    get_action_date,
    is_warning_active,
)

# Later hours decide their day's verdict, but are too uncertain to be worth their bytes.
LISTED_HOURS_PERIOD = timedelta(days=3)

router = Router("weather")


def build_warning_response(
    field: Field, warning: WeatherWarning, language: Language
) -> DayWarningResponse:
    action_date = get_action_date(warning)
    return DayWarningResponse(
        **warning._asdict(),
        action=render_warning_action(field, warning, language),
        first_date=action_date - WARNING_LEAD_TIME,
        action_date=action_date,
    )


def build_day_response(
    field: Field, outlook: DayOutlook, fetched_at: datetime | None, language: Language
) -> WeatherDayResponse:
    day, warnings, spray = outlook
    hours = day.hours if day.date < field.get_local_date() + LISTED_HOURS_PERIOD else ()
    return WeatherDayResponse(
        field_id=field.id,
        date=day.date,
        t_min=day.t_min_c,
        t_max=day.t_max_c,
        humidity_avg=day.humidity_pct,
        wind_avg=day.wind_km_h,
        gust_km_h=day.gust_km_h,
        rain_mm=day.rain_mm,
        rain_end_hour=find_rain_end_hour(day),
        rain_probability_pct=day.rain_probability_pct,
        et0_mm=day.et0_mm,
        weather_code=day.weather_code,
        fetched_at=fetched_at,
        spray_suitable=spray.verdict is SprayVerdict.SUITABLE,
        spray_verdict=spray.verdict,
        spray_windows=[SprayWindowResponse(**window._asdict()) for window in spray.windows],
        hours=[
            WeatherHourResponse(**hour._asdict(), spray_verdict=get_hour_verdict(spray, hour))
            for hour in hours
            if hour.hour in DAYLIGHT_HOURS
        ],
        warning_types=[warning.type for warning in warnings],
        warnings=[build_warning_response(field, warning, language) for warning in warnings],
    )


@router.route("GET", "/fields/{fieldId}/weather")
def get_weather_forecast(user: User, field: Field, query: LanguageQuery) -> WeatherForecast:
    """The cached forecast from the field's today. An old one is refreshed in the background."""
    language = query.language or user.language
    now = get_local_time(field.time_zone)
    today = now.date()
    weather = load_field_weather(field, today - MAX_DRY_SPELL)
    is_refresh_requested = request_viewed_weather(field, weather)
    days = [day for day in weather.days.values() if day.date >= today][:FORECAST_DAY_COUNT]
    outlooks = [assess_day(field, day) for day in days]
    log = load_water_logs([field], today - MAX_DRY_SPELL)[field.id]
    fallen_rain_mm = FieldRain(weather, log.rain_mm_by_date, now).list_fallen_totals()
    past_dates = (today + timedelta(days=offset) for offset in range(-PAST_RAIN_PERIOD.days, 0))
    place_name = find_nearest_place_name(field.centroid_lat, field.centroid_lon)
    return WeatherForecast(
        items=[build_day_response(field, item, weather.fetched_at, language) for item in outlooks],
        warnings=[
            WeatherWarningResponse(**warning._asdict())
            for outlook in outlooks
            for warning in outlook.warnings
            if is_warning_active(warning, today)
        ],
        past_rain=[
            RainDayResponse(date=day, rain_mm=fallen_rain_mm.get(day)) for day in past_dates
        ],
        dry_spell=DrySpellResponse(**find_dry_spell(fallen_rain_mm, today)._asdict()),
        fetched_at=weather.fetched_at,
        stale_at=weather.fetched_at and weather.fetched_at + STALE_AGE,
        is_stale=weather.is_stale,
        is_refreshing=is_refresh_requested or weather.is_refreshing,
        is_service_down=weather.is_service_down,
        place_name=place_name and transliterate_place_name(place_name, language),
        language=language,
        utc_offset_minutes=(now.utcoffset() or timedelta(0)) // timedelta(minutes=1),
    )
