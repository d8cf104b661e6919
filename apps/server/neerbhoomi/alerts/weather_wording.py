"""The text of weather alerts. It is worded at delivery, from the forecast of that moment."""

from collections import defaultdict
from collections.abc import Sequence

from neerbhoomi.advice.weather_outlook import list_field_warnings, render_warning_action
from neerbhoomi.alerts.subjects import AlertSubject, AlertText, Notification
from neerbhoomi.localization import translate
from neerbhoomi.localization.formatting import format_date, format_number, format_weekday
from neerbhoomi.weather.field_weather import FieldWeather, load_weather_by_field
from neerbhoomi.weather.warnings import WeatherWarning, is_warning_active

RELATIVE_DAY_KEYS = {0: "warnings.days.today", 1: "warnings.days.tomorrow"}
# Keeps the longest Tamil names and actions within Expo's 4,096 bytes a message.
MAX_NAMED_FIELD_COUNT = 8


def list_subject_warnings(subject: AlertSubject, weather: FieldWeather) -> list[WeatherWarning]:
    day = weather.days.get(subject.date)
    warnings = list_field_warnings(subject.field, day) if day else []
    return [item for item in warnings if is_warning_active(item, subject.field.get_local_date())]


def format_field_names(subjects: Sequence[AlertSubject]) -> str:
    names = ", ".join(subject.field.name for subject in subjects[:MAX_NAMED_FIELD_COUNT])
    unnamed_count = len(subjects) - MAX_NAMED_FIELD_COUNT
    return f"{names} +{unnamed_count}" if unnamed_count > 0 else names


def render_text(subjects: Sequence[AlertSubject], warnings: Sequence[WeatherWarning]) -> AlertText:
    field, day, language = subjects[0].field, subjects[0].date, subjects[0].language
    weekday = format_weekday(language, day)
    day_key = RELATIVE_DAY_KEYS.get((day - field.get_local_date()).days, "warnings.days.weekday")
    day_text = translate(language, day_key, weekday=weekday)
    title, *other_titles = (
        translate(
            language, f"warnings.{item.type}.title", day=day_text, value=format_number(item.value)
        )
        for item in warnings
    )
    actions = (
        render_warning_action(subject.field, warning, language)
        for warning in warnings
        for subject in subjects[:MAX_NAMED_FIELD_COUNT]
    )
    lines = [
        # The date stays true when the notification is read a day later.
        f"{format_field_names(subjects)} · {weekday}, {format_date(language, day)}",
        *other_titles,
        *dict.fromkeys(actions),
    ]
    return AlertText(title, "\n".join(lines))


def render_weather_alerts(subjects: Sequence[AlertSubject]) -> list[Notification]:
    """Return one notification for a phone's fields that share a forecast that still warns."""
    weather_by_field = load_weather_by_field(
        [subject.field for subject in subjects], min(subject.date for subject in subjects)
    )
    groups: dict[tuple[str, tuple[WeatherWarning, ...]], list[AlertSubject]] = defaultdict(list)
    for subject in subjects:
        if warnings := list_subject_warnings(subject, weather_by_field[subject.field.id]):
            groups[subject.push_token, tuple(warnings)].append(subject)
    return [
        Notification(render_text(group, key_warnings), group)
        for (_, key_warnings), group in groups.items()
    ]
