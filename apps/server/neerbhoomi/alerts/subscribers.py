"""Who receives alerts."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, update

from neerbhoomi.accounts.models import User
from neerbhoomi.alerts.models import AlertTopic
from neerbhoomi.infrastructure.database import db

PREFERENCE_COLUMNS = {
    AlertTopic.WEATHER: User.weather_alerts_enabled,
    AlertTopic.WATERING: User.watering_reminder_enabled,
}


def build_subscriber_condition(topic: AlertTopic) -> ColumnElement[bool]:
    return User.push_token.isnot(None) & PREFERENCE_COLUMNS[topic]


def remove_push_tokens(tokens: Collection[str]) -> None:
    db.session.execute(update(User).where(User.push_token.in_(tokens)).values(push_token=None))
