import pytest

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering


def test_depth_is_the_one_to_apply(due_field, get_today):
    # 75 mm reach the roots, of 125 mm.
    assert get_today(due_field)["text"]["headline"] == "Give 5\u00a0inches of water"


def test_pump_time_is_written_in_half_hours(due_field, get_today):
    seed_setup(due_field, **TUBE_WELL)

    assert get_today(due_field)["text"]["headline"] == "Run the pump 10½\u00a0hours"


def test_spoken_text_has_the_same_amount_in_words(due_field, get_today):
    seed_setup(due_field, **TUBE_WELL)

    assert get_today(due_field)["text"]["spoken"] == (
        "Water today. Run the pump 10 hours 30 minutes. That is about 5 inches of water."
    )


@pytest.mark.parametrize(
    ("power_hours", "expected"),
    [(4.5, "4½\u00a0மணி நேரம்"), (4.34, "4\u00a0மணி நேரம் 20\u00a0நிமிடம்")],
)
def test_tamil_duration_is_not_a_clock_time(client, due_field, power_hours, expected):
    seed_setup(due_field, **TUBE_WELL, power_hours_per_day=power_hours)

    plan = client.get(f"/fields/{due_field.id}/irrigation?language=ta").json

    assert plan["advice"]["days"][0]["text"]["headline"].startswith(expected)


def test_coming_day_is_worded_for_its_own_date(field, get_advice):
    seed_weather(field, et0_mm=5)
    seed_watering(field, 13)

    assert get_advice(field)["days"][1]["text"]["detail"] == "The next watering is due tomorrow."


def test_ripening_rainfed_crop_is_not_advised_to_stop_watering(user, get_today):
    field = create_field(
        user, crop_code="groundnut", days_since_sowing=115, irrigation_type=IrrigationType.RAINFED
    )
    seed_weather(field)

    assert get_today(field)["text"]["headline"] == "Get ready to harvest"


def test_canal_user_without_a_pump_is_not_advised_to_pump(due_field, get_today):
    seed_setup(due_field, canal_weekdays=[6])

    assert "pump" not in get_today(due_field)["text"]["spoken"]


def test_fourth_day_of_unanswered_advice_leads_with_a_question(due_field, get_advice):
    headlines = [day["text"]["headline"] for day in get_advice(due_field)["days"]]

    assert headlines.index("Did you water?") == 3


def test_question_keeps_the_advice_for_a_no(due_field, get_advice):
    text = get_advice(due_field)["days"][3]["textIfUnwatered"]

    assert text["headline"] == "Give 5\u00a0inches of water"
