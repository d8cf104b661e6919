from datetime import date, timedelta
from uuid import uuid4

import pytest

from neerbhoomi.assistant.dialogue import is_complete_question
from neerbhoomi.irrigation_events.waterings import (
    WateringAmount,
    create_irrigation_event,
    list_irrigation_events,
)
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup


@pytest.fixture
def pumped_field(dialogue, client, field):
    response = client.put(
        f"/fields/{field.id}/irrigation-setup", json={"drumLitres": 200, "drumFillSeconds": 18}
    )
    assert response.status_code < 300
    return field


def list_logged(field):
    return [(event.date, event.duration_minutes) for event in list_irrigation_events(field, 10)]


def test_watering_is_read_back_before_it_is_logged(dialogue, pumped_field):
    reply = dialogue.ask("I watered for three hours")

    assert reply.text == "Shall I log a watering of 3 hours at Canal plot today?"
    assert list_logged(pumped_field) == []


@pytest.mark.parametrize(
    ("language", "report", "confirmation"),
    [
        ("en", "Yesterday I ran the pump for three hours", "Yes"),
        ("hi", "मैंने कल तीन घंटे पानी दिया", "हाँ"),
        ("ta", "நேற்று மூன்று மணி நேரம் தண்ணீர் விட்டேன்", "ஆமாம்"),
    ],
)
def test_confirmed_watering_is_logged(dialogue, pumped_field, language, report, confirmation):
    dialogue.ask(report, language)

    dialogue.ask(confirmation, language)

    assert list_logged(pumped_field) == [(date(2027, 1, 7), 180)]


@pytest.mark.parametrize("text", ["No", "Will it rain?", "yes, no, wait", "that is not right"])
def test_anything_but_yes_logs_nothing(dialogue, pumped_field, text):
    dialogue.ask("I watered for three hours")

    dialogue.ask(text)

    assert list_logged(pumped_field) == []


def test_correction_replaces_the_amount(dialogue, pumped_field):
    dialogue.ask("I watered for three hours")
    dialogue.ask("No, four hours")

    dialogue.ask("Yes")

    assert list_logged(pumped_field) == [(date(2027, 1, 8), 240)]


def test_repeated_confirmation_logs_one_watering(dialogue, pumped_field):
    pending_state = dialogue.ask("I watered for three hours").state
    dialogue.ask("Yes")
    dialogue.state = pending_state

    dialogue.ask("Yes")

    assert len(list_logged(pumped_field)) == 1


def test_yes_on_a_later_day_logs_nothing(dialogue, pumped_field, friday_morning):
    dialogue.ask("I watered for three hours")
    friday_morning.shift(timedelta(days=1))

    dialogue.ask("Yes")

    assert list_logged(pumped_field) == []


def test_confirmation_is_never_answered_early(dialogue, pumped_field):
    assert not is_complete_question("Yes", dialogue.ask("I watered for three hours").state)


def test_hours_without_pump_are_logged_as_full_watering(dialogue, field):
    dialogue.ask("I watered for three hours")

    dialogue.ask("Yes")

    assert [event.fills_soil for event in list_irrigation_events(field, 10)] == [True]


def test_impossible_depth_is_refused(dialogue, field):
    assert "I have not logged it" in dialogue.ask("I gave 900 mm of water").text


def test_bare_day_answers_the_question_about_the_last_watering(dialogue, user):
    seed_weather(create_field(user, days_since_creation=0), et0_mm=2)
    assert "When did you last water?" in dialogue.ask("Should I water today?").text

    reply = dialogue.ask("five days ago")

    assert reply.text == "Shall I log a full watering at Canal plot on 3 January?"


@pytest.mark.parametrize(
    ("language", "correction"),
    [
        ("en", "No, I watered for six hours"),
        ("en", "Sorry, it was six hours"),
        ("hi", "नहीं गलती हो गई छह घंटे चलाई थी"),
        ("ta", "இல்லை, ஆறு மணி நேரம்"),
    ],
)
def test_correction_after_logging_changes_the_entry(dialogue, pumped_field, language, correction):
    dialogue.ask("Yesterday I watered for three hours")
    dialogue.ask("Yes")

    dialogue.ask(correction, language)
    dialogue.ask("Yes")

    assert list_logged(pumped_field) == [(date(2027, 1, 7), 360)]


def test_further_report_after_logging_is_a_new_entry(dialogue, pumped_field):
    dialogue.ask("Yesterday I watered for three hours")
    dialogue.ask("Yes")

    dialogue.ask("Today I watered for two hours")
    dialogue.ask("Yes")

    assert len(list_logged(pumped_field)) == 2


def test_report_without_amount_is_one_day_of_limited_power(dialogue, field):
    seed_setup(field, **TUBE_WELL, power_hours_per_day=3)
    dialogue.ask("I watered today")

    dialogue.ask("Yes")

    assert list_logged(field) == [(date(2027, 1, 8), 180)]


def test_last_watering_is_complete_despite_limited_power(dialogue, user):
    field = create_field(user, days_since_creation=0)
    seed_weather(field, et0_mm=2)
    seed_setup(field, **TUBE_WELL, power_hours_per_day=3)
    dialogue.ask("Should I water today?")
    dialogue.ask("five days ago")

    dialogue.ask("Yes")

    assert [event.fills_soil for event in list_irrigation_events(field, 10)] == [True]


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("I watered two weeks ago", date(2026, 12, 25)),
        ("I watered on the 5th", date(2027, 1, 5)),
        ("I watered on 28 December", date(2026, 12, 28)),
        ("I watered last Friday", date(2027, 1, 1)),
        ("5 तारीख को पानी दिया था", date(2027, 1, 5)),
        ("अट्ठाईस तारीख को सिंचाई की थी", date(2026, 12, 28)),
        ("ஜனவரி 5 அன்று தண்ணீர் பாய்ச்சினேன்", date(2027, 1, 5)),
    ],
)
def test_watering_is_logged_on_the_day_named(dialogue, pumped_field, text, expected_date):
    dialogue.ask(text)

    dialogue.ask("Yes")

    assert list_logged(pumped_field) == [(expected_date, None)]


@pytest.mark.parametrize(
    "text",
    [
        "I have not watered",
        "आज पानी नहीं लगाया",
        "நேத்து தண்ணி பாய்ச்சல",
        "I will water for three hours",
        "I watered on 12 January",
        "I watered last week",
        "I watered 5",
    ],
)
def test_negated_future_or_vague_report_logs_nothing(dialogue, pumped_field, text):
    dialogue.ask(text)

    dialogue.ask("Yes")

    assert list_logged(pumped_field) == []


def test_vague_report_is_completed_by_the_next_turn(dialogue, pumped_field):
    for text in ("I watered for two hours last week", "On Saturday", "Yes"):
        dialogue.ask(text)

    assert list_logged(pumped_field) == [(date(2027, 1, 2), 120)]


def test_corrected_day_moves_the_entry(dialogue, pumped_field):
    for text in ("I watered for three hours", "Yes", "No, it was yesterday", "Yes"):
        dialogue.ask(text)

    assert list_logged(pumped_field) == [(date(2027, 1, 7), 180)]


def test_corrected_field_moves_the_entry(dialogue, user, pumped_field):
    other_field = create_field(user, name="River field", crop_code="potato")
    dialogue.field_id = pumped_field.id

    for text in ("I watered today", "Yes", "No, that was River field", "Yes"):
        dialogue.ask(text)

    assert (list_logged(pumped_field), len(list_logged(other_field))) == ([], 1)


def test_second_watering_of_a_day_is_added_after_a_notice(dialogue, pumped_field):
    for text in ("I watered for three hours", "Yes"):
        dialogue.ask(text)
    assert "already has a watering of 3 hours" in dialogue.ask("I ran the pump for two hours").text

    dialogue.ask("Yes")

    assert len(list_logged(pumped_field)) == 2


def test_question_after_a_report_counts_it_without_storing_it(dialogue, pumped_field):
    seed_weather(pumped_field, et0_mm=5)

    reply = dialogue.ask("I watered yesterday, so should I water today?")

    assert reply.text.startswith("Canal plot: No water today")
    assert list_logged(pumped_field) == []


def test_skipped_confirmation_is_asked_again(dialogue, pumped_field):
    for text in ("kal do ghante pani diya", "When should I water next?", "Yes"):
        dialogue.ask(text)

    assert list_logged(pumped_field) == [(date(2027, 1, 7), 120)]


def test_watering_within_a_routine_is_a_duplicate(dialogue, pumped_field):
    routine = WateringAmount(duration_minutes=60, is_routine=True)
    create_irrigation_event(pumped_field, uuid4(), date(2027, 1, 5), routine)

    assert "already has" in dialogue.ask("I watered today").text
