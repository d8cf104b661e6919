"""Creation of weather alerts. Delivery checks each one against the warning rules again."""

from collections import defaultdict
from datetime import date, datetime, timedelta

from sqlalchemy import ARRAY, Text, any_, case, cast, literal, true, tuple_
from sqlalchemy.dialects.postgresql import distinct_on

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.growth import MIN_DORMANCY_LATITUDE_DEG
from neerbhoomi.agronomy.lodging import STORM_GUST_KM_H
from neerbhoomi.agronomy.temperature_limits import (
    HEAT_WAVE_C,
    TemperatureLimits,
    find_temperature_limits,
)
from neerbhoomi.alerts.models import Alert, AlertTopic
from neerbhoomi.alerts.scheduling import (
    MORNING_START,
    Recipients,
    build_alerted_condition,
    insert_alerts,
    list_time_zones,
    select_recipients,
)
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite.canopy import build_calendar
from neerbhoomi.weather.models import WeatherCell, WeatherDay
from neerbhoomi.weather.warnings import (
    HEAVY_RAIN_MM,
    TEMPERATURE_TYPES,
    WARNING_LEAD_TIME,
    WarningType,
    list_warning_dates,
)

# A cold or hot spell lasts for days, and a daily message would get all alerts turned off.
TEMPERATURE_ALERT_INTERVAL = timedelta(days=5)
SEVERE_WEATHER_TYPE = case(
    (WeatherDay.gust_km_h >= STORM_GUST_KM_H, WarningType.STORM.value),
    (WeatherDay.rain_mm >= HEAVY_RAIN_MM, WarningType.HEAVY_RAIN.value),
)
HIGHEST_FROST_LIMIT_C = max(crop.frost.limit_c for crop in CROPS.values() if crop.frost)
LOWEST_HEAT_LIMIT = case(
    {code: crop.heat.limit_c for code, crop in CROPS.items() if crop.heat},
    value=Season.crop_code,
    else_=HEAT_WAVE_C,
)
# Seasons with the same key are in the same stage on every date.
CALENDAR_KEY = cast(
    tuple_(
        Season.crop_code,
        Season.sowing_date,
        Season.duration_days,
        Season.foundation_pruning_date,
        Season.fruit_pruning_date,
        Season.rest_start_date,
        Field.centroid_lat >= MIN_DORMANCY_LATITUDE_DEG,
    ),
    Text,
)


def insert_severe_weather_alerts(recipients: Recipients, day: date, send_at: datetime) -> int:
    # A frost or heat alert for day must not suppress that of a storm.
    is_alerted = build_alerted_condition(
        AlertTopic.WEATHER, Alert.date == day, Alert.type.not_in(TEMPERATURE_TYPES)
    )
    recipients = recipients.where(SEVERE_WEATHER_TYPE.isnot(None), ~is_alerted)
    return insert_alerts(AlertTopic.WEATHER, recipients, send_at, SEVERE_WEATHER_TYPE)


def group_calendar_keys(recipients: Recipients, day: date) -> dict[TemperatureLimits, list[str]]:
    """Return the CALENDAR_KEY of each of recipients' growing crops, by its limits on day."""
    rows = db.session.execute(
        recipients.with_only_columns(CALENDAR_KEY, Season).ext(distinct_on(CALENDAR_KEY))
    )
    keys_by_limits = defaultdict(list)
    for key, season in rows:
        if limits := find_temperature_limits(build_calendar(season), day):
            keys_by_limits[limits].append(key)
    return keys_by_limits


def insert_temperature_alerts(recipients: Recipients, day: date, send_at: datetime) -> int:
    # Unlike a storm, frost and heat are no reason to wake anyone.
    send_at = max(send_at, datetime.combine(send_at, MORNING_START, send_at.tzinfo))
    is_same_spell = Alert.type.in_(TEMPERATURE_TYPES) & (
        Alert.date > day - TEMPERATURE_ALERT_INTERVAL
    )
    is_alerted = build_alerted_condition(
        AlertTopic.WEATHER, Alert.date <= day, (Alert.date == day) | is_same_spell
    )
    recipients = recipients.join(Field.current_season).where(
        Season.end_date.is_(None),
        (WeatherDay.t_min_c <= HIGHEST_FROST_LIMIT_C) | (WeatherDay.t_max_c >= LOWEST_HEAT_LIMIT),
        ~is_alerted,
    )
    # Nothing can be done against a frost once its date has begun.
    is_frost_ahead = literal(day > send_at.date())
    alert_count = 0
    for limits, keys in sorted(group_calendar_keys(recipients, day).items()):
        warning_type = case(
            (is_frost_ahead & (WeatherDay.t_min_c <= limits.frost_c), WarningType.FROST.value),
            (WeatherDay.t_max_c >= limits.heat_c, WarningType.HEAT.value),
        )
        has_limits = any_(literal(keys, ARRAY(Text))) == CALENDAR_KEY
        affected = recipients.where(has_limits, warning_type.isnot(None))
        alert_count += insert_alerts(AlertTopic.WEATHER, affected, send_at, warning_type)
    return alert_count


def schedule_weather_alerts(cell_id: int | None = None) -> int:
    """Add the alerts of the fields in cell_id, or of all fields, and return their number."""
    is_in_scope = true() if cell_id is None else WeatherCell.id == cell_id
    alert_count = 0
    for time_zone in list_time_zones(is_in_scope):
        now = get_local_time(time_zone)
        for day in list_warning_dates(now.date()):
            recipients = select_recipients(AlertTopic.WEATHER, time_zone, day).where(is_in_scope)
            # A date comes within the lead time at midnight, which is no reason to wake anyone.
            send_at = max(now, datetime.combine(day - WARNING_LEAD_TIME, MORNING_START, now.tzinfo))
            alert_count += insert_severe_weather_alerts(recipients, day, send_at)
            alert_count += insert_temperature_alerts(recipients, day, send_at)
    return alert_count
