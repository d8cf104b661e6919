from datetime import timedelta

import pytest

from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.insights.insight import build_insight
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.localization.formatting import format_number
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scenarios.irrigation import seed_daily_readings
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture
def dry_field(dialogue, field):
    seed_weather(field, et0_mm=5)
    return field


@pytest.fixture
def mustard_field(dry_field, user):
    field = create_field(user, name="Well side", crop_code="mustard", days_since_sowing=3)
    seed_weather(field, et0_mm=1)
    return field


def test_watering_answer_is_the_spoken_text_of_the_plan(dialogue, client, dry_field):
    seed_watering(dry_field, 17)
    text = client.get(f"/fields/{dry_field.id}/irrigation").json["advice"]["days"][0]["text"]

    assert dialogue.ask("Should I water today?").text == f"Canal plot: {text['spoken']}"


def test_answer_after_unanswered_advice_leads_with_a_question(dialogue, dry_field):
    assert dialogue.ask("Should I water today?").text.startswith("Canal plot: Did you water?")


@pytest.mark.parametrize("text", ["Should I water Well side?", "Does my mustard need water?"])
def test_named_field_replaces_the_selected_one(dialogue, dry_field, mustard_field, text):
    dialogue.field_id = dry_field.id

    reply = dialogue.ask(text)

    assert reply.text.startswith("Well side: No water today.")
    assert reply.cards[0].target.field_id == mustard_field.id


def test_selected_field_is_the_default(dialogue, mustard_field):
    dialogue.field_id = mustard_field.id

    assert dialogue.ask("Should I water today?").field_id == mustard_field.id


def test_later_question_stays_with_the_named_field(dialogue, mustard_field):
    dialogue.ask("How is my mustard?")

    assert dialogue.ask("Should I water today?").field_id == mustard_field.id


def test_follow_up_changes_the_day(dialogue, mustard_field):
    dialogue.ask("Does my mustard need water?")

    assert "Well side: No water tomorrow" in dialogue.ask("And tomorrow?").text


def test_why_gives_the_water_balance(dialogue, dry_field):
    depletion_mm = compute_plan(load_field_state(dry_field)).today.depletion_mm
    dialogue.ask("Should I water today?")

    assert f"{format_number(depletion_mm)} millimetres short" in dialogue.ask("Why?").text


def test_repetition_keeps_text_and_language(dialogue, dry_field):
    first_reply = dialogue.ask("क्या आज पानी दूँ?", "hi")

    reply = dialogue.ask("Say that again")

    assert (reply.text, reply.language) == (first_reply.text, "hi")


def test_question_without_field_offers_to_add_one(dialogue):
    reply = dialogue.ask("Should I water today?")

    assert not reply.is_answered
    assert reply.cards[0].target.screen == "new_field"


@pytest.mark.parametrize("text", ["Should I water today?", "Will it rain?", "Can I spray today?"])
def test_missing_weather_is_admitted(dialogue, field, text):
    reply = dialogue.ask(text)

    assert not reply.is_answered
    assert "has not arrived yet" in reply.text


@pytest.mark.parametrize("text", ["Should I water today?", "Will it rain?", "Can I spray today?"])
def test_stale_weather_is_admitted(dialogue, field, text):
    seed_weather(field, age=timedelta(days=2))

    assert "over a day old" in dialogue.ask(text).text


def test_forecast_is_for_the_day_named(dialogue, field):
    seed_weather(field, {3: {"rain_mm": 12, "t_min_c": 8, "t_max_c": 19}})

    text = dialogue.ask("Will it rain on Monday?").text

    assert text.startswith(
        "On Monday at Canal plot, expect 12 millimetres of rain, 8 to 19 degrees"
    )


def test_forecast_warns_of_heavy_rain(dialogue, field):
    seed_weather(field, {1: {"rain_mm": 70}})

    assert "Heavy rain is likely tomorrow" in dialogue.ask("What is the weather today?").text


def test_spray_refusal_gives_the_reason_and_next_day(dialogue, field):
    seed_weather(field, {0: {"wind_km_h": 22}, 1: {"rain_mm": 4}}, wind_km_h=6, humidity_pct=50)

    text = dialogue.ask("Can I spray today?").text

    assert "the wind is 22 kilometres an hour. The next good time is on Sunday" in text


def test_spraying_is_not_advised_after_dark(dialogue, field, friday_morning):
    friday_morning.shift(timedelta(hours=11))
    seed_weather(field, wind_km_h=6, humidity_pct=50)

    assert "The next good time is tomorrow" in dialogue.ask("Can I spray today?").text


def test_crop_health_is_the_insight(dialogue, user, dry_field):
    seed_scenes(dry_field, [Pass(days_ago=2, moisture=-0.3)])
    state = load_field_state(dry_field)
    insight = build_insight(state, compute_plan(state), user.preferences)

    text = dialogue.ask("How is my crop?").text

    assert text.startswith(f"Canal plot: {insight.title}.")


def test_crop_health_under_cloud_names_the_image_date(dialogue, dry_field):
    seed_scenes(dry_field, [Pass(days_ago=12), Pass(days_ago=2, cloud_fraction=1)])

    assert "27 December" in dialogue.ask("How is my crop?").text


def test_question_about_all_fields_sorts_them(dialogue, mustard_field):
    text = dialogue.ask("Which of my fields needs water?").text

    assert text.startswith("Water Canal plot first.")


def test_amount_after_the_order_is_that_of_the_first_field(dialogue, mustard_field):
    dialogue.ask(f"Switch to {mustard_field.name}")
    dialogue.ask("Which of my fields needs water?")

    assert dialogue.ask("How much water?").text.startswith("Canal plot")


@pytest.mark.parametrize("question", ["Should I water today?", "Which field needs water?"])
@pytest.mark.parametrize(("watered_days_ago", "has_warning"), [(18, True), (3, False)])
def test_wet_sensor_gets_a_warning_while_water_is_due(
    dialogue, dry_field, question, watered_days_ago, has_warning
):
    seed_watering(dry_field, watered_days_ago)
    seed_daily_readings(dry_field, [40])

    assert ("water was due" in dialogue.ask(question).text.lower()) is has_warning
