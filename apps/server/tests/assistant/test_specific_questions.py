"""Questions that today's advice or a general forecast would not answer."""

import pytest

from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering


@pytest.fixture
def watered_field(dialogue, field):
    seed_weather(field, et0_mm=5, t_min_c=9)
    seed_setup(field, **TUBE_WELL)
    seed_watering(field, 4)
    return field


@pytest.mark.parametrize(
    ("language", "question", "expected"),
    [
        ("en", "How long should I run the pump?", "10 hours 30 minutes"),
        ("hi", "मोटर कितने घंटे चलानी पड़ेगी", "10 घंटे 30 मिनट"),
        ("ta", "மோட்டார் எவ்வளவு நேரம் ஓட்டணும்", "10 மணி நேரம் 30 நிமிடம்"),
    ],
)
def test_amount_is_that_of_the_next_watering(dialogue, watered_field, language, question, expected):
    assert expected in dialogue.ask(question, language).text


def test_end_of_irrigation_has_its_date(dialogue, watered_field):
    text = dialogue.ask("When do I stop watering?").text

    assert text.startswith("Stop watering Canal plot on 19 March, for a harvest around 29 March.")


def test_stage_is_the_one_that_the_irrigation_tab_shows(dialogue, watered_field):
    assert "its stage should be jointing" in dialogue.ask("What stage is my crop?").text


@pytest.mark.parametrize(
    ("t_min_c", "expected"), [(7, "No frost is expected"), (1, "There is a risk of frost")]
)
def test_frost_question_is_answered_about_frost(dialogue, field, t_min_c, expected):
    seed_weather(field, {3: {"t_min_c": t_min_c}}, t_min_c=9)

    assert dialogue.ask("Will there be frost?").text.startswith(expected)


def test_missing_image_is_explained_without_the_map(dialogue, watered_field):
    seed_scenes(watered_field, [Pass(30), Pass(2, cloud_fraction=1)])

    text = dialogue.ask("Why is there no new picture of my field?").text

    assert text.startswith("Clouds have hidden Canal plot from the satellite since")


def test_young_orchard_is_advised_to_water_its_basins(dialogue, user):
    field = create_field(user, crop_code="mango", days_since_sowing=60, days_since_creation=0)
    seed_weather(field, et0_mm=5)
    seed_watering(field, 50)

    assert "only a circle around each" in dialogue.ask("Should I water today?").text


def test_fertilizer_answer_that_cites_the_forecast_credits_it(dialogue, field):
    seed_weather(field, {1: {"rain_mm": 70}})

    assert dialogue.ask("How much urea?").cards[0].source.endswith("Open-Meteo")
