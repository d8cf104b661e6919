import pytest


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to("2027-01-09T06:30:00Z", tick=False)
