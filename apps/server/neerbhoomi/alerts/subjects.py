"""What a renderer of alerts receives and returns."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from neerbhoomi.fields.models import Field
from neerbhoomi.localization import Language


class AlertSubject(NamedTuple):
    field: Field
    date: date
    language: Language
    push_token: str
    alert_id: UUID


class AlertText(NamedTuple):
    title: str
    body: str


class Notification(NamedTuple):
    """One text for subjects, which share a phone and a date. A tap opens the first one's field."""

    text: AlertText
    subjects: list[AlertSubject]
