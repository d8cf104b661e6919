"""What one turn leaves for the next."""

import pytest

from neerbhoomi.assistant.inflection import inflect_names
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture
def potato_field(dialogue, user, field):
    potato_field = create_field(user, name="River field", crop_code="potato")
    for item in (field, potato_field):
        seed_weather(item, {-3: {"rain_mm": 9}})
        seed_watering(item, 2)
    dialogue.field_id = field.id
    return potato_field


def test_price_of_a_crop_does_not_select_its_field(dialogue, potato_field):
    dialogue.ask("What is the potato price?")

    assert dialogue.ask("Should I water today?").text.startswith("Canal plot")


@pytest.mark.parametrize(
    "text", ["Switch to River field", "नदी वाले खेत की बात करो", "How is my potato?"]
)
def test_named_field_is_selected(dialogue, potato_field, text):
    assert dialogue.ask(text).selected_field_id == potato_field.id


def test_field_chosen_on_the_screen_replaces_the_one_discussed(dialogue, field, potato_field):
    dialogue.ask("Should I water the potato?")
    dialogue.field_id = field.id

    assert dialogue.ask("And tomorrow?").text.startswith("Canal plot")


def test_last_answer_is_repeated_in_the_language_asked_for(dialogue, potato_field):
    dialogue.ask("Should I water today?")

    reply = dialogue.ask("Speak in Hindi")

    assert (reply.language, "पानी" in reply.text) == ("hi", True)


def test_water_after_a_pesticide_is_the_spray_water(dialogue, potato_field):
    dialogue.ask("sarso me mahu ki dawa batao", "hi")

    assert dialogue.ask("kitne pani me ghole", "hi").intent == "pest_control"


def test_diagnosed_nitrogen_shortage_gets_urea(dialogue, potato_field):
    dialogue.ask("My wheat has nitrogen deficiency")

    assert dialogue.ask("How much urea?").text.startswith("For the nitrogen shortage, spread")


def test_yes_to_the_offer_gives_the_rest(dialogue):
    assert dialogue.ask("How do I grow maize?").text.endswith("Want more?")

    assert "Good varieties of maize" in dialogue.ask("Yes").text


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("How much did it rain last week?", "about 9 millimetres of rain since 1 January"),
        ("When did it last rain?", "on 5 January"),
        ("How many times have I watered so far?", "one watering this season"),
        ("When did I last water?", "a full watering on 6 January"),
    ],
)
def test_question_about_the_past_is_answered_from_the_log(
    dialogue, potato_field, question, expected
):
    assert expected in dialogue.ask(question).text


@pytest.mark.parametrize(
    ("name", "expected"), [("नहर वाला खेत", "नहर वाले खेत की फसल"), ("गंगा खेत", "गंगा खेत की फसल")]
)
def test_hindi_field_name_is_oblique_before_a_postposition(name, expected):
    assert inflect_names(f"{name} की फसल", "", name) == expected
