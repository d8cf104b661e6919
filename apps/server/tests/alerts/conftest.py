from datetime import timedelta

import pytest

from neerbhoomi.infrastructure.database import db
from neerbhoomi.tasks.alerts import check_alerts


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    """Friday, 07:30 in India."""
    time_machine.move_to("2027-01-08T02:00:00+00:00", tick=False)


@pytest.fixture(autouse=True)
def register_push_token(stop_clock, client):
    client.patch("/users/me", json={"pushToken": "ExponentPushToken[first]"})


@pytest.fixture
def run_alert_job(run_queued_tasks, push_sender, time_machine):
    """Runs the scheduled check after a delay, and returns every message sent so far."""

    def run_job(**delay):
        db.session.commit()
        time_machine.shift(timedelta(**delay))
        check_alerts()
        run_queued_tasks()
        return push_sender.messages

    return run_job
