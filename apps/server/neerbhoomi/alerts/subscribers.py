"""Who receives alerts."""

from sqlalchemy import ColumnElement

from neerbhoomi.accounts.models import User, UserSession
from neerbhoomi.alerts.models import AlertTopic

PREFERENCE_COLUMNS = {
    AlertTopic.WEATHER: User.weather_alerts_enabled,
    AlertTopic.WATERING: User.watering_reminder_enabled,
}


def build_subscriber_condition(topic: AlertTopic) -> ColumnElement[bool]:
    return UserSession.push_token.isnot(None) & PREFERENCE_COLUMNS[topic]
