from datetime import UTC, datetime, timedelta

import pytest

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.sensors.models import ExclusionReason
from neerbhoomi.sensors.screening import Reading, screen_readings

START = datetime(2027, 1, 1, tzinfo=UTC)


def screen_hourly(moistures_pct, soil_type=SoilType.LOAMY, *, temp_c=None, is_paddy=False):
    """Return the reason of each reading. Without temp_c, the temperature changes hourly."""
    readings = [
        Reading(START + timedelta(hours=hour), moisture_pct, temp_c or 15 + hour % 5)
        for hour, moisture_pct in enumerate(moistures_pct)
    ]
    reasons = screen_readings(readings, soil_type, is_paddy=is_paddy)
    return [reasons.get(reading.at) for reading in readings]


def test_rise_after_watering_is_accepted():
    assert screen_hourly([18, 18, 34, 33, 32]) == [None] * 5


def test_reading_of_air_is_out_of_soil():
    assert screen_hourly([24, 2]) == [None, ExclusionReason.OUT_OF_SOIL]


def test_dry_sand_is_not_out_of_soil():
    assert screen_hourly([3, 2], SoilType.SANDY) == [None, None]


def test_moisture_above_any_soil_porosity_is_implausible():
    assert screen_hourly([70, 71]) == [None, ExclusionReason.IMPLAUSIBLE]


def test_reading_at_65_degrees_is_implausible():
    assert screen_hourly([24], temp_c=65) == [ExclusionReason.IMPLAUSIBLE]


@pytest.mark.parametrize("spike_pct", [10, 45])
def test_spike_between_two_readings_is_implausible(spike_pct):
    assert screen_hourly([24, spike_pct, 24]) == [None, ExclusionReason.IMPLAUSIBLE, None]


def test_peak_between_readings_of_other_weeks_is_accepted():
    readings = [
        Reading(START + timedelta(weeks=week), moisture_pct)
        for week, moisture_pct in enumerate([18, 33, 20])
    ]

    assert screen_readings(readings, SoilType.LOAMY) == {}


def test_day_of_identical_moisture_and_temperature_is_stuck():
    assert set(screen_hourly([24] * 25, temp_c=18)) == {ExclusionReason.STUCK}


def test_three_days_of_one_moisture_are_accepted():
    assert set(screen_hourly([24] * 72)) == {None}


def test_week_of_one_moisture_is_stuck():
    assert set(screen_hourly([45] * 170)) == {ExclusionReason.STUCK}


def test_week_of_saturation_under_paddy_is_accepted():
    assert set(screen_hourly([45] * 170, is_paddy=True)) == {None}


def test_week_in_air_is_reported_as_out_of_soil_rather_than_stuck():
    assert set(screen_hourly([0] * 170)) == {ExclusionReason.OUT_OF_SOIL}
