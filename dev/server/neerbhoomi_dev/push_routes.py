"""The route through which the app's tests run the alert job and read what it sent."""

from uuid import UUID

from flask import Blueprint, Response, abort, jsonify
from flask_jwt_extended import get_jwt_identity

from neerbhoomi.accounts.push_tokens import get_push_token
from neerbhoomi.alerts.models import AlertTopic
from neerbhoomi.alerts.weather_scheduling import schedule_weather_alerts
from neerbhoomi.api.authentication import authenticate_request
from neerbhoomi.runtime import get_providers
from neerbhoomi.tasks.alerts import deliver_batch
from neerbhoomi_dev.stand_ins.push import StandInPushSender

blueprint = Blueprint("dev_push", __name__, url_prefix="/dev")


@blueprint.post("/alert-checks")
def run_alert_check() -> Response:
    """Send due weather alerts, and list all that the signed-in user's phone has been sent."""
    authenticate_request()
    token = get_push_token(UUID(get_jwt_identity()))
    sender = get_providers().push_sender
    if not isinstance(sender, StandInPushSender):
        abort(404, "messages are not recorded while EXPO_PUSH_URL is set")
    schedule_weather_alerts()
    deliver_batch(AlertTopic.WEATHER, sender)
    return jsonify(items=[item for item in sender.recent_messages if item.token == token])
