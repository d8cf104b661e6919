from datetime import date, timedelta
from unittest.mock import Mock
from uuid import uuid4

import celery
import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from neerbhoomi.alerts.models import Alert
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization import Language
from neerbhoomi.tasks.weather import refresh_due_weather
from neerbhoomi_dev.builders import build_boundary, create_field, seed_weather

HEAVY_RAIN = {"rain_mm": 70, "gust_km_h": 30}
FIRST_TOKEN = "ExponentPushToken[first]"
SECOND_TOKEN = "ExponentPushToken[second]"


@pytest.fixture
def second_client(create_client, user):
    return create_client(user)


@pytest.fixture
def add_field(client, run_queued_tasks, weather_provider):
    weather_provider.changes_by_offset = {1: HEAVY_RAIN}

    def post_field():
        body = {
            "id": str(uuid4()),
            "name": "Canal plot",
            "boundary": build_boundary(),
            "soilType": "alluvial",
            "irrigationType": "flood",
            "cropCode": "wheat",
            "sowingDate": "2026-11-10",
        }
        client.post("/fields", json=body)
        run_queued_tasks()
        return body["id"]

    return post_field


def test_acceptance_check_8_heavy_rain_tomorrow_sends_one_alert_and_refresh_sends_none(
    client, add_field, push_sender, run_alert_job, time_machine
):
    field_id = add_field()
    assert [message.title for message in push_sender.messages] == ["Heavy rain tomorrow · 70 mm"]

    time_machine.shift(timedelta(hours=7))
    refresh_due_weather()

    assert client.get(f"/fields/{field_id}/weather").json["fetchedAt"] == "2027-01-08T09:00:00Z"
    assert len(run_alert_job()) == 1


def test_new_field_with_cached_forecast_is_alerted_at_once(add_field, push_sender):
    field_ids = [add_field(), add_field()]

    assert [message.data["fieldId"] for message in push_sender.messages] == field_ids


def test_new_field_is_alerted_after_broker_outage(add_field, run_alert_job, monkeypatch):
    with monkeypatch.context() as outage:
        outage.setattr(celery.Task, "apply_async", Mock(side_effect=OperationalError))
        add_field()

    refresh_due_weather()

    assert len(run_alert_job()) == 1


@pytest.mark.parametrize(
    ("rain_mm", "gust_km_h", "expected_titles"),
    [
        (49.9, 59.9, []),
        (None, None, []),
        (50, None, ["Heavy rain today · 50 mm"]),
        (0, 60, ["Storm today · wind 60 km/h"]),
    ],
)
def test_thresholds(field, run_alert_job, rain_mm, gust_km_h, expected_titles):
    seed_weather(field, {0: {"rain_mm": rain_mm, "gust_km_h": gust_km_h}})

    assert [message.title for message in run_alert_job()] == expected_titles


def test_storm_with_heavy_rain_is_one_alert_that_names_both(field, run_alert_job):
    seed_weather(field, {2: {"rain_mm": 70, "gust_km_h": 75}})

    (message,) = run_alert_job()

    assert message.title == "Storm on Sunday · wind 75 km/h"
    assert "Heavy rain on Sunday · 70 mm" in message.body


def test_body_names_field_date_and_action(field, run_alert_job):
    field.name = "{day} <b>"
    seed_weather(field, {1: HEAVY_RAIN})

    assert run_alert_job()[0].body.startswith("{day} <b> · Saturday, 9 January\nOpen the drains")


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [(Language.HINDI, "कल भारी बारिश · 70 मिमी"), (Language.TAMIL, "நாளை கனமழை · 70 மிமீ")],
)
def test_alert_is_in_farmer_language(user, field, run_alert_job, language, expected_title):
    user.language = language
    seed_weather(field, {1: HEAVY_RAIN})

    assert run_alert_job()[0].title == expected_title


def test_alert_expires_at_end_of_forecast_date(field, run_alert_job):
    seed_weather(field, {1: HEAVY_RAIN})

    assert run_alert_job()[0].ttl_seconds == 40.5 * 3600


def test_sent_alert_is_recorded(field, run_alert_job):
    seed_weather(field, {1: HEAVY_RAIN})
    run_alert_job()

    row = db.session.execute(select(Alert.type, Alert.date, Alert.sent_at)).one()

    assert row == ("heavyRain", date(2027, 1, 9), get_current_time())


def test_alert_is_not_repeated_on_forecast_date(field, run_alert_job):
    seed_weather(field, {1: HEAVY_RAIN})
    run_alert_job()

    assert len(run_alert_job(days=1)) == 1


def test_rain_three_days_ahead_is_announced_next_morning_not_at_midnight(field, run_alert_job):
    seed_weather(field, {3: HEAVY_RAIN})

    message_counts = [len(run_alert_job(hours=hours)) for hours in (0, 17, 5.5)]

    assert message_counts == [0, 0, 1]


def test_day_is_named_in_field_time_zone(user, run_alert_job):
    field = create_field(user, boundary=build_boundary((41.9, -93.6)), time_zone="America/Chicago")
    seed_weather(field, {0: HEAVY_RAIN})

    (message,) = run_alert_job()

    assert message.title == "Heavy rain today · 70 mm"
    assert "Thursday, 7 January" in message.body


def test_disabled_alerts_are_not_sent(user, field, run_alert_job):
    user.weather_alerts_enabled = False
    seed_weather(field, {1: HEAVY_RAIN})

    assert run_alert_job() == []


def test_signed_out_phone_gets_no_alert(client, field, run_alert_job):
    seed_weather(field, {1: HEAVY_RAIN})

    client.post("/auth/sign-out")

    assert run_alert_job() == []


def test_phone_that_registers_later_gets_active_alert(second_client, field, run_alert_job):
    seed_weather(field, {1: HEAVY_RAIN})
    run_alert_job()

    second_client.patch("/users/me", json={"pushToken": SECOND_TOKEN})

    assert [message.token for message in run_alert_job()] == [FIRST_TOKEN, SECOND_TOKEN]


def test_sign_out_of_second_phone_keeps_alerts_of_first(second_client, field, run_alert_job):
    seed_weather(field, {1: HEAVY_RAIN})
    second_client.patch("/users/me", json={"pushToken": SECOND_TOKEN})

    second_client.post("/auth/sign-out")

    assert [message.token for message in run_alert_job()] == [FIRST_TOKEN]
