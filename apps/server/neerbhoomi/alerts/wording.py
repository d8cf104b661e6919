"""The day's one watering reminder. It is worded at delivery, from the farm plan of that moment."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from neerbhoomi.advice.farm_field import build_farm_field, get_order_key
from neerbhoomi.advice.farm_state import load_field_states
from neerbhoomi.advice.farm_wording import render_later_fields, render_power_shortage
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.alerts.subjects import AlertSubject, AlertText, Notification


def render_watering_reminder(
    subjects: Sequence[AlertSubject], states: Mapping[UUID, FieldState]
) -> Notification | None:
    """Return the reminder for the subjects of one phone, if any field is to be watered."""
    language, day = subjects[0].language, subjects[0].date
    subject_by_field_id = {subject.field.id: subject for subject in subjects}
    plans = {field_id: compute_plan(states[field_id]) for field_id in subject_by_field_id}
    fields = [build_farm_field(states[field_id], plan) for field_id, plan in plans.items()]
    fields.sort(key=get_order_key)
    due_fields = [field for field in fields if field.is_watered_today and field.date == day]
    first = next(iter(due_fields), None)
    if first is None or (plan := plans[first.field_id]) is None:
        return None
    text = render_advice(states[first.field_id], plan, plan.today, language)
    lines = (
        text.status,
        text.detail,
        render_later_fields(due_fields[1:], language),
        render_power_shortage(fields, language),
    )
    return Notification(
        AlertText(f"{text.headline} · {first.name}", "\n".join(filter(None, lines))),
        [subject_by_field_id[field.field_id] for field in due_fields],
    )


def render_watering_reminders(subjects: Sequence[AlertSubject]) -> list[Notification]:
    subjects_by_phone = defaultdict(list)
    for subject in subjects:
        subjects_by_phone[subject.push_token, subject.date].append(subject)
    states = load_field_states([subject.field for subject in subjects])
    reminders = (render_watering_reminder(items, states) for items in subjects_by_phone.values())
    return [reminder for reminder in reminders if reminder]
