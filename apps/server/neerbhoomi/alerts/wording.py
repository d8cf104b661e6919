"""The text of watering reminders. It is worded at delivery, from the plan of that moment."""

from collections.abc import Sequence

from neerbhoomi.advice.field_state import FieldState, load_field_states
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.alerts.subjects import AlertSubject, AlertText, Notification


def render_watering_reminder(subject: AlertSubject, state: FieldState) -> AlertText | None:
    plan = compute_plan(state) if subject.date == state.today else None
    if plan is None or plan.today.watering is None:
        return None
    text = render_advice(state, plan, plan.today, subject.language)
    return AlertText(
        f"{text.headline} · {subject.field.name}", f"{text.status}\n{text.detail}".strip()
    )


def render_watering_reminders(subjects: Sequence[AlertSubject]) -> list[Notification]:
    """Return a notification for each subject whose plan advises a watering."""
    states = load_field_states([subject.field for subject in subjects])
    return [
        Notification(text, [subject])
        for subject in subjects
        if (text := render_watering_reminder(subject, states[subject.field.id]))
    ]
