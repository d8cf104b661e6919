import pytest

from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.weather_conditions import list_weather_conditions
from neerbhoomi_dev.builders import seed_weather


@pytest.mark.parametrize(
    ("t_min_c", "t_max_c", "humidity_pct", "rain_mm", "expected"),
    [
        (2, 16, 85, 0, {"cool", "frost", "humid"}),
        (23, 29, 88, 10, {"warm", "humid", "rainy"}),
        (26, 41, 30, 0, {"hot", "dry"}),
    ],
)
def test_recent_weather_is_classified(field, t_min_c, t_max_c, humidity_pct, rain_mm, expected):
    seed_weather(
        field, t_min_c=t_min_c, t_max_c=t_max_c, humidity_pct=humidity_pct, rain_mm=rain_mm
    )

    assert list_weather_conditions(load_field_state(field)) == expected


def test_field_without_weather_has_no_conditions(field):
    assert list_weather_conditions(load_field_state(field)) == set()


def test_corrected_rain_makes_the_weather_rainy(client, field):
    seed_weather(field)

    client.put(f"/fields/{field.id}/rain-corrections/{field.get_local_date()}", json={"rainMm": 40})

    assert "rainy" in list_weather_conditions(load_field_state(field))
