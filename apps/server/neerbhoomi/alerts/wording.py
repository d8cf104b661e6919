"""The day's one watering reminder. It is worded at delivery, from the farm plan of that moment."""

from collections import defaultdict
from collections.abc import Sequence

from neerbhoomi.advice.farm_plan import load_farm_plan
from neerbhoomi.advice.farm_wording import render_later_fields, render_power_shortage
from neerbhoomi.alerts.subjects import AlertSubject, AlertText, Notification


def render_watering_reminder(subjects: Sequence[AlertSubject]) -> Notification | None:
    """Return the reminder for the subjects of one phone, if any field is to be watered."""
    language, day = subjects[0].language, subjects[0].date
    fields = load_farm_plan(subjects[0].field.user_id, language).fields
    due_fields = [field for field in fields if field.is_watered_today and field.date == day]
    subject_by_field_id = {subject.field.id: subject for subject in subjects}
    first = next(iter(due_fields), None)
    # The first field has no subject when its reminder has already been sent.
    if first is None or first.text is None or first.field_id not in subject_by_field_id:
        return None
    lines = (
        first.text.status,
        first.text.detail,
        render_later_fields(due_fields[1:], language),
        render_power_shortage(fields, language),
    )
    return Notification(
        AlertText(f"{first.text.headline} · {first.name}", "\n".join(filter(None, lines))),
        [subject for field in due_fields if (subject := subject_by_field_id.get(field.field_id))],
    )


def render_watering_reminders(subjects: Sequence[AlertSubject]) -> list[Notification]:
    subjects_by_phone = defaultdict(list)
    for subject in subjects:
        subjects_by_phone[subject.push_token, subject.date].append(subject)
    return list(filter(None, map(render_watering_reminder, subjects_by_phone.values())))
