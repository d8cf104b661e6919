"""The text of weather alerts. It is worded at delivery, from the forecast of that moment."""

from collections import defaultdict
from collections.abc import Hashable, Sequence

from neerbhoomi.alerts.subjects import AlertSubject, AlertText, Notification
from neerbhoomi.localization import translate
from neerbhoomi.localization.formatting import format_date, format_number, format_weekday
from neerbhoomi.weather.field_weather import FieldWeather, load_weather_by_field
from neerbhoomi.weather.warnings import WeatherWarning, list_day_warnings

RELATIVE_DAY_KEYS = {0: "alerts.days.today", 1: "alerts.days.tomorrow"}
# Keeps names of 40 Tamil characters well within Expo's 4,096 bytes a message.
MAX_NAMED_FIELD_COUNT = 10


def list_subject_warnings(subject: AlertSubject, weather: FieldWeather) -> list[WeatherWarning]:
    day = weather.days.get(subject.date)
    if day is None or subject.date < subject.field.get_local_date():
        return []
    return list_day_warnings(day)


def format_field_names(subjects: Sequence[AlertSubject]) -> str:
    names = ", ".join(subject.field.name for subject in subjects[:MAX_NAMED_FIELD_COUNT])
    unnamed_count = len(subjects) - MAX_NAMED_FIELD_COUNT
    return f"{names} +{unnamed_count}" if unnamed_count > 0 else names


def render_text(subjects: Sequence[AlertSubject], warnings: Sequence[WeatherWarning]) -> AlertText:
    """warnings are those of all subjects, which can differ in their crop's advice."""
    field, day, language = subjects[0].field, subjects[0].date, subjects[0].language
    weekday = format_weekday(language, day)
    day_key = RELATIVE_DAY_KEYS.get((day - field.get_local_date()).days, "alerts.days.weekday")
    day_text = translate(language, day_key, weekday=weekday)
    title, *other_titles = dict.fromkeys(
        translate(
            language, f"alerts.{item.type}.title", day=day_text, value=format_number(item.value)
        )
        for item in warnings
    )
    lines = [
        # The date stays true when the notification is read a day later.
        f"{format_field_names(subjects)} · {weekday}, {format_date(language, day)}",
        *other_titles,
        *dict.fromkeys(translate(language, f"alerts.{item.type}.advice") for item in warnings),
    ]
    return AlertText(title, "\n".join(lines))


def render_weather_alerts(subjects: Sequence[AlertSubject]) -> list[Notification]:
    """Return one notification for a phone's fields that share a forecast that still warns."""
    weather_by_field = load_weather_by_field(
        [subject.field for subject in subjects], min(subject.date for subject in subjects)
    )
    subjects_by_key: dict[Hashable, list[AlertSubject]] = defaultdict(list)
    warnings_by_key: dict[Hashable, list[WeatherWarning]] = defaultdict(list)
    for subject in subjects:
        if warnings := list_subject_warnings(subject, weather_by_field[subject.field.id]):
            key = (subject.push_token, *((item.date, item.type, item.value) for item in warnings))
            subjects_by_key[key].append(subject)
            warnings_by_key[key] += warnings
    return [
        Notification(render_text(group, warnings_by_key[key]), group)
        for key, group in subjects_by_key.items()
    ]
