import pytest

from neerbhoomi_dev.builders import build_boundary, create_field, seed_weather
from neerbhoomi_dev.scenarios.farm import create_farm
from neerbhoomi_dev.scenarios.irrigation import create_wheat
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture(autouse=True)
def enable_reminder(stop_clock, user):
    user.watering_reminder_enabled = True


def test_reminder_opens_field_with_water_due(user, run_alert_job):
    field = create_wheat(user)

    (message,) = run_alert_job()

    assert message.data == {"topic": "watering", "fieldId": str(field.id)}


def test_reminder_has_the_headline_of_the_plan(client, user, run_alert_job):
    field = create_wheat(user)
    text = client.get(f"/fields/{field.id}/irrigation").json["advice"]["days"][0]["text"]

    assert run_alert_job()[0].title == f"{text['headline']} · Canal plot"


def test_reminder_after_unanswered_advice_leads_with_a_question(user, run_alert_job):
    create_wheat(user, watered_days_ago=60)

    assert run_alert_job()[0].title == "Did you water? · Canal plot"


def test_reminder_is_sent_once_each_morning(user, run_alert_job):
    create_wheat(user)

    assert [len(run_alert_job(hours=hours)) for hours in (0, 1, 23)] == [1, 1, 2]


@pytest.mark.parametrize(
    "field_options",
    [{"watered_days_ago": 3}, {"moistures_pct": [40]}, {"rain_mm_by_offset": {1: 40}}],
    ids=["recent_watering", "wet_sensor", "coming_rain"],
)
def test_no_reminder_unless_plan_advises_watering(user, run_alert_job, field_options):
    create_wheat(user, **field_options)

    assert run_alert_job() == []


def test_disabled_reminder_is_not_sent(user, run_alert_job):
    user.watering_reminder_enabled = False
    create_wheat(user)

    assert run_alert_job() == []


def test_reminder_waits_for_morning_in_field_time_zone(user, run_alert_job):
    field = create_field(user, boundary=build_boundary((-1.1, 36.9)), time_zone="Africa/Nairobi")
    seed_weather(field, et0_mm=5)
    seed_watering(field, days_ago=20)

    assert [len(run_alert_job(minutes=minutes)) for minutes in (59, 1)] == [0, 1]


def test_farm_gets_one_reminder_that_leads_with_its_first_field(user, run_alert_job):
    create_farm(user, [17, 18], drum_fill_seconds=5)

    (message,) = run_alert_job()

    assert message.title.endswith("· Nahar wala")
    assert message.body.endswith("Then Bagiya today.")
