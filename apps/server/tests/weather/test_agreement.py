"""The forecast's rows, hours and warnings, the assistant and the alerts agree about each day."""

from datetime import datetime, time, timedelta

import time_machine
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from neerbhoomi.alerts.models import Alert
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization import Language, translate
from neerbhoomi.providers.weather import DayWeather, HourWeather, WeatherSeries
from neerbhoomi.tasks.alerts import check_alerts
from neerbhoomi.weather.cells import find_field_cell
from neerbhoomi.weather.models import WeatherDay
from neerbhoomi.weather.storage import store_series
from neerbhoomi_dev.builders import create_field, seed_weather

MIDNIGHT = datetime.fromisoformat("2027-01-08T00:00+05:30")


def sample_values(usual, *boundary_values):
    """The usual value dominates, so that many generated days suit spraying."""
    return st.sampled_from([usual] * 5 * len(boundary_values) + list(boundary_values))


HUMIDITIES = sample_values(60, 84.6, 85, None)
WINDS = sample_values(8, 14.6, 15, None)
# Each set of values lasts for three hours.
HOURS = st.lists(
    st.tuples(sample_values(25, 35, 36), HUMIDITIES, st.sampled_from([8, 14.6, 19]), st.just(0)),
    min_size=8,
    max_size=8,
).map(lambda blocks: tuple(HourWeather(hour, *blocks[hour // 3]) for hour in range(24)))
DAYS = st.tuples(
    *(
        st.builds(
            lambda **values: DayWeather(**values),
            date=st.just(MIDNIGHT.date() + timedelta(days=offset)),
            t_min_c=sample_values(12, 1, 3, 3.1, None),
            t_max_c=sample_values(28, 35, 36, 45, None),
            humidity_pct=HUMIDITIES,
            wind_km_h=WINDS,
            gust_km_h=sample_values(20, 59.9, 60, None),
            rain_mm=sample_values(0, 0.1, 50, None),
            hours=st.just(()) | HOURS,
        )
        for offset in range(4)
    )
)
# The client signs in at 9:00.
TIMES = st.times(min_value=time(9), max_value=time(19))


def seed_potato_field(user):
    field = create_field(user, crop_code="potato", days_since_sowing=50)
    seed_weather(field)
    return field


def fetch_forecast(client, field, days):
    db.session.execute(delete(WeatherDay))
    db.session.execute(delete(Alert))
    store_series(find_field_cell(field), WeatherSeries(200, list(days)))
    db.session.commit()
    return client.get(f"/fields/{field.id}/weather").json


def format_spoken_hour(hour):
    period = "morning" if hour < 12 else "afternoon" if hour < 16 else "evening"
    return f"{hour % 12 or 12} in the {period}"


def test_verdict_agrees_with_figures_windows_hours_and_warnings(friday_morning, client, user):
    field = seed_potato_field(user)

    @settings(max_examples=60)
    @given(DAYS)
    def check_forecast(days):
        for day in fetch_forecast(client, field, days)["items"]:
            window_hours = {
                hour
                for window in day["sprayWindows"]
                for hour in range(window["startHour"], window["endHour"])
            }
            assert day["spraySuitable"] == (day["sprayVerdict"] == "suitable") == bool(window_hours)
            for hour in day["hours"]:
                assert (hour["sprayVerdict"] == "suitable") == (hour["hour"] in window_hours)
            if day["spraySuitable"]:
                assert (day["rainMm"], day["warnings"]) == (0, [])
                assert day["windAvg"] < 15
                assert day["humidityAvg"] < 85

    check_forecast()


def test_assistant_reports_the_verdicts_and_first_window_of_the_forecast(dialogue, client, user):
    field = seed_potato_field(user)

    @settings(max_examples=60)
    @given(DAYS, TIMES)
    def check_answer(days, local_time):
        now = datetime.combine(MIDNIGHT, local_time, MIDNIGHT.tzinfo)
        with time_machine.travel(now, tick=False):
            items = fetch_forecast(client, field, days)["items"]
            dialogue.state = None
            reply = dialogue.ask("Can I spray today?")

        assert [row.text for row in reply.cards[0].rows] == [
            translate(Language.ENGLISH, f"assistant/spray.verdict.{day['sprayVerdict']}")
            for day in items
        ]
        assert ("suits spraying today" in reply.text) == items[0]["spraySuitable"]
        for window in next((day["sprayWindows"] for day in items if day["spraySuitable"]), []):
            start, end = map(format_spoken_hour, window.values())
            assert f"from {start} to {end}" in reply.text

    check_answer()


def test_alerts_give_the_actions_of_the_forecast_warnings(
    friday_morning, client, user, push_sender, run_queued_tasks
):
    field = seed_potato_field(user)
    client.patch("/users/me", json={"pushToken": "ExponentPushToken[a]"})

    @settings(max_examples=60)
    @given(DAYS)
    def check_messages(days):
        (day,) = fetch_forecast(client, field, days[:2])["items"][1:]
        push_sender.messages.clear()
        check_alerts()
        run_queued_tasks()

        bodies = [item.body for item in push_sender.messages if "9 January" in item.body]
        expected_actions = "\n".join(warning["action"] for warning in day["warnings"])
        assert all(body.endswith(f"\n{expected_actions}") for body in bodies)
        # Today's alert can cover a spell of frost or heat that includes tomorrow.
        assert push_sender.messages or not expected_actions

    check_messages()
