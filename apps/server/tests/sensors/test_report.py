import pytest

from neerbhoomi_dev.builders import seed_weather
from neerbhoomi_dev.sensor_builders import seed_sensor
from neerbhoomi_dev.water_builders import seed_watering

# Moisture by hours ago, with a jump on Tuesday 5 January.
JUMP_ON_TUESDAY = {5 * 24: 20, 4 * 24: 30, 0: 27}


def test_jump_without_rain_is_unexplained(post_readings, get_report):
    post_readings(JUMP_ON_TUESDAY)

    assert get_report()["unexplainedJump"] == {
        "previousDate": "2027-01-04",
        "localDate": "2027-01-05",
        "wateringDate": "2027-01-05",
        "previousPct": 20,
        "moisturePct": 30,
    }


def test_jump_between_sparse_readings_is_dated_to_middle(post_readings, get_report):
    post_readings({6 * 24: 20, 0: 28})

    assert get_report()["unexplainedJump"]["wateringDate"] == "2027-01-06"


def test_rain_of_day_before_explains_jump(field, post_readings, get_report):
    seed_weather(field, {-5: {"rain_mm": 12}})

    post_readings(JUMP_ON_TUESDAY)

    assert get_report()["unexplainedJump"] is None


def test_logged_watering_explains_jump(field, post_readings, get_report):
    post_readings(JUMP_ON_TUESDAY)

    seed_watering(field, days_ago=4)

    assert get_report()["unexplainedJump"] is None


def test_dismissed_jump_is_not_reported_again(client, sensor_url, post_readings, get_report):
    post_readings(JUMP_ON_TUESDAY)

    client.patch(sensor_url, json={"dismissedJumpDate": "2027-01-05"})

    assert get_report()["unexplainedJump"] is None


@pytest.mark.parametrize(
    "readings", [{24: 24, 0: 27}, {8 * 24: 20, 7 * 24: 30, 0: 25}], ids=["small", "a week old"]
)
def test_rise_is_not_reported(post_readings, get_report, readings):
    post_readings(readings)

    assert get_report()["unexplainedJump"] is None


def test_water_inputs_leave_out_forecast(field, get_report):
    seed_weather(field, {-3: {"rain_mm": 12}, 2: {"rain_mm": 30}})
    seed_watering(field, days_ago=1, mm=40)

    assert get_report()["waterInputs"] == [
        {"date": "2027-01-06", "rainMm": 12, "irrigationMm": 0},
        {"date": "2027-01-08", "rainMm": 0, "irrigationMm": 40},
    ]


@pytest.mark.parametrize(
    ("readings", "expected"),
    [
        ({2: 22, 0: 21}, "moist"),
        ({6: 22, 0: 20}, "moist"),
        ({11: 25, 0: 20.5}, "drying"),
        ({18: 28, 0: 20}, "dry"),
        ({2: 41, 0: 40}, "wet"),
        ({18: 24, 4: 18, 3: 33, 0: 32.5}, "saturated"),
        ({12: 28, 3: 24}, None),
    ],
)
def test_wetness_follows_calibration_since_watering(field, get_report, readings, expected):
    seed_weather(field, et0_mm=4.6)
    seed_watering(field, days_ago=max(readings))

    seed_sensor(field, readings)

    assert get_report()["wetness"] == expected


def test_40_percent_just_after_dry_readings_is_wet(field, post_readings, get_report):
    seed_weather(field, et0_mm=3.6)

    post_readings({1.5: 15, 1: 15, 0.5: 15, 0: 40})

    assert get_report()["wetness"] == "wet"


def test_six_days_below_the_wilting_point_are_never_moist(field, get_report):
    seed_weather(field, et0_mm=3.6)
    seed_watering(field, days_ago=6)

    seed_sensor(field, {6: 10, 0: 7.5})

    assert get_report()["wetness"] == "disputed"


def test_first_reading_on_a_watering_day_is_not_called_old(field, post_readings, get_report):
    seed_weather(field, et0_mm=3.6)
    seed_watering(field, days_ago=0)

    post_readings({0: 28})

    assert get_report()["wetness"] == "moist"
