"""The text of alerts. It is worded at delivery, from the forecast and the plan of that moment."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from neerbhoomi.advice.field_state import FieldState, load_field_states
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.fields.models import Field
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import (
    format_date,
    format_duration,
    format_number,
    format_weekday,
    get_fraction_digits,
)
from neerbhoomi.weather.field_weather import FieldWeather, load_weather_by_field
from neerbhoomi.weather.warnings import list_day_warnings

RELATIVE_DAY_KEYS = {0: "alerts.days.today", 1: "alerts.days.tomorrow"}


class AlertSubject(NamedTuple):
    field: Field
    date: date
    language: Language


class AlertText(NamedTuple):
    title: str
    body: str


def render_weather_alert(subject: AlertSubject, weather: FieldWeather) -> AlertText | None:
    field, day, language = subject
    days_ahead = (day - field.get_local_date()).days
    warnings = list_day_warnings(weather.days[day]) if day in weather.days else []
    if days_ahead < 0 or not warnings:
        return None
    weekday = format_weekday(language, day)
    day_key = RELATIVE_DAY_KEYS.get(days_ahead, "alerts.days.weekday")
    day_text = translate(language, day_key, weekday=weekday)
    title, *other_titles = (
        translate(
            language, f"alerts.{item.type}.title", day=day_text, value=format_number(item.value)
        )
        for item in warnings
    )
    lines = [
        # The date stays true when the notification is read a day later.
        f"{field.name} · {weekday}, {format_date(language, day)}",
        *other_titles,
        *(translate(language, f"alerts.{item.type}.advice") for item in warnings),
    ]
    return AlertText(title, "\n".join(lines))


def render_watering_reminder(subject: AlertSubject, state: FieldState) -> AlertText | None:
    field, day, language = subject
    plan = compute_plan(state) if day == state.today else None
    if plan is None or (watering := plan.today.watering) is None:
        return None
    if watering.daily_minutes:
        duration = format_duration(language, watering.daily_minutes)
        action = translate(language, "alerts.watering.run_pump", duration=duration)
    else:
        depth = format_number(watering.net_mm, get_fraction_digits(watering.net_mm))
        action = translate(language, "alerts.watering.give_depth", depth=depth)
    note_key = "alerts.watering.estimate" if plan.is_estimate else "alerts.watering.log"
    return AlertText(
        translate(language, "alerts.watering.title", field=field.name),
        f"{action} {translate(language, note_key)}",
    )


def render_weather_alerts(subjects: Sequence[AlertSubject]) -> list[AlertText | None]:
    """Return each subject's text, or None where the warning no longer holds."""
    weather = load_weather_by_field(
        [subject.field for subject in subjects], min(subject.date for subject in subjects)
    )
    return [render_weather_alert(subject, weather[subject.field.id]) for subject in subjects]


def render_watering_reminders(subjects: Sequence[AlertSubject]) -> list[AlertText | None]:
    """Return each subject's text, or None where no watering is advised."""
    states = load_field_states([subject.field for subject in subjects])
    return [render_watering_reminder(subject, states[subject.field.id]) for subject in subjects]
