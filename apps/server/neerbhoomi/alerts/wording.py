"""The text of watering reminders. It is worded at delivery, from the plan of that moment."""

from collections.abc import Sequence

from neerbhoomi.advice.field_state import FieldState, load_field_states
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.alerts.subjects import AlertSubject, AlertText, Notification
from neerbhoomi.localization import translate
from neerbhoomi.localization.formatting import (
    format_duration,
    format_number,
    get_fraction_digits,
)


def render_watering_reminder(subject: AlertSubject, state: FieldState) -> AlertText | None:
    field, day, language = subject.field, subject.date, subject.language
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


def render_watering_reminders(subjects: Sequence[AlertSubject]) -> list[Notification]:
    """Return a notification for each subject whose plan advises a watering."""
    states = load_field_states([subject.field for subject in subjects])
    return [
        Notification(text, [subject])
        for subject in subjects
        if (text := render_watering_reminder(subject, states[subject.field.id]))
    ]
