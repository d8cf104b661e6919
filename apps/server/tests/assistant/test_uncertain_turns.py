from datetime import date

import pytest

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.understanding.labels import Clause, choose_kind
from neerbhoomi.assistant.understanding.network import load_network
from neerbhoomi.assistant.understanding.requests import parse_requests
from neerbhoomi.assistant.understanding.sentences import MAX_WORD_COUNT, parse_sentence
from neerbhoomi.assistant.understanding.slots import Speaker
from neerbhoomi.assistant.understanding.spelling import correct_spelling
from neerbhoomi.localization import Language
from neerbhoomi_dev.builders import create_field, seed_weather

RUST_QUESTION = "How to control yellow rust?"


def test_nutrient_named_during_a_diagnosis_gets_no_fungicide(dialogue, field):
    dialogue.ask("गेहूं की पत्तियों पर धब्बे हैं", language=Language.HINDI)

    text = dialogue.ask("मैंगनीज कितना लगेगा", language=Language.HINDI).text

    assert "सल्फेट" in text
    assert "WP" not in text


def test_unknown_name_does_not_inherit_the_last_dose(dialogue, field):
    dialogue.ask(RUST_QUESTION)

    assert dialogue.ask("How much kerosene?").text.startswith("Do not use")


def test_corrected_product_name_is_confirmed_first(dialogue, field):
    assert dialogue.ask("propiconazol dose").text.startswith("Do you mean propiconazole?")


def test_confirmed_product_name_gets_its_dose(dialogue, field):
    dialogue.ask("propiconazol dose")

    assert "millilitres of propiconazole" in dialogue.ask("Yes").text


@pytest.mark.parametrize(
    "text", ["I already tried propiconazole", "I sprayed propiconazole but it did not work"]
)
def test_tried_product_is_not_prescribed_again(dialogue, field, text):
    dialogue.ask(RUST_QUESTION)

    reply = dialogue.ask(text)

    assert reply.is_answered
    assert "propiconazole" not in reply.text


@pytest.mark.parametrize(
    ("question", "is_expected"),
    [("aphids in mustard", True), ("white rust in mustard", False), ("aphids in wheat", False)],
)
def test_insecticide_on_a_crop_with_bees_has_the_precaution(dialogue, field, question, is_expected):
    assert ("bees" in dialogue.ask(question).text) is is_expected


def test_spray_window_on_a_crop_with_bees_has_the_precaution(dialogue, user):
    seed_weather(create_field(user, crop_code="mustard"))

    assert "bees" in dialogue.ask("Can I spray tomorrow?").text


def test_undo_offers_no_record_that_was_not_made_or_named(dialogue, field):
    assert dialogue.ask("Scrap that").text.startswith("I have removed nothing.")


@pytest.mark.parametrize(
    ("other_kind", "expected_kind"),
    [(Kind.PRICE_MARKET, Kind.OTHER_UNCLEAR), (Kind.WATER_AMOUNT, Kind.WATER_WHEN)],
)
def test_tie_is_unclear_only_between_unlike_kinds(other_kind, expected_kind):
    sentence = parse_sentence("When?")
    kinds = dict.fromkeys(Kind, 0.0) | {Kind.WATER_WHEN: 0.51, other_kind: 0.49}
    reading = load_network().read_sentence(sentence, None)._replace(kinds=kinds)

    assert choose_kind(Clause(sentence, reading, Speaker(date(2027, 1, 8)))) is expected_kind


def test_new_question_does_not_get_the_last_reply(dialogue, field):
    dialogue.ask("Which wheat variety is good?")

    assert not dialogue.ask("And when?").is_answered


def test_repeated_question_gets_the_same_reply(dialogue, field):
    assert dialogue.ask(RUST_QUESTION).text == dialogue.ask(RUST_QUESTION).text


def test_statement_with_pump_hours_can_become_a_record(dialogue, field):
    dialogue.ask("Pump 3 hours")

    assert "pending_change" in dialogue.ask("Yesterday").state


def test_planned_pump_hours_are_no_record(dialogue, field):
    assert "incomplete_report" not in dialogue.ask("I will run the pump 3 hours").state


def test_unusual_description_gets_a_question_and_no_dose(dialogue, field):
    text = dialogue.ask("The stem of my wheat is brown and it is hollow and spongy").text

    assert text.endswith("?")
    assert "tank" not in text


def test_question_on_a_coming_stage_gets_its_date(dialogue, field):
    dialogue.ask("How old is the crop?")

    assert "Next comes" in dialogue.ask("And when do the ears come?").text


def test_season_total_of_all_fields_names_each_field(dialogue, user, field):
    other_field = create_field(user, crop_code="mustard", name="Well side")
    seed_weather(field)

    text = dialogue.ask("How much water so far on all fields?").text

    assert field.name in text
    assert other_field.name in text


def test_rain_told_without_a_verb_is_read_back(dialogue, field):
    assert "pending_change" in dialogue.ask("Heavy rain yesterday").state


def test_nutrient_without_a_fact_does_not_get_the_urea_dose(dialogue, field):
    assert "urea" not in dialogue.ask("How much molybdenum for wheat?").text


def test_named_crop_lasts_through_a_watering_question(dialogue, field):
    dialogue.ask("When do I sow onion?")
    dialogue.ask("How often should I water?")

    assert "onion" in dialogue.ask("How much fertilizer?").text


def test_bare_number_corrects_the_rain(dialogue, field):
    dialogue.ask("It rained 8 mm yesterday")

    assert "18 millimetres" in dialogue.ask("8 nahi 18").text


def test_unknown_crop_is_not_replaced_by_the_selected_field(dialogue, field):
    dialogue.ask("fertilizer for quinoa")

    assert not dialogue.ask("How much?").is_answered


def test_medicine_alone_starts_no_diagnosis(dialogue, field):
    assert "diagnosis" not in dialogue.ask("dosage of products").state


def test_wash_off_after_a_spray_report_gets_the_rainfast_time(dialogue, field):
    dialogue.ask("I sprayed propiconazole today")

    assert "6 dry hours" in dialogue.ask("Will it wash off?").text


def test_longer_item_name_chooses_the_scheme(dialogue, field):
    state = dialogue.ask("subsidy on seed drill").state

    assert state["request"]["subject_code"] == "machinery_subsidy"


def test_phone_number_of_a_market_is_no_price_question(dialogue, field):
    assert dialogue.ask("mandi phone number").intent is Intent.OUT_OF_SCOPE


def test_unconfirmed_dry_soil_orders_no_watering(dialogue, user):
    field = create_field(user)
    seed_weather(field)
    dialogue.ask("I watered nine days ago")
    dialogue.ask("Yes")

    assert "Water today" not in dialogue.ask("The soil is dry, should I water today?").text


def test_yellow_lines_on_wheat_suggest_rust(dialogue, field):
    assert "rust" in dialogue.ask("My wheat has yellow lines on the leaves").text.lower()


def test_stated_harvest_day_holds_for_the_next_turn(dialogue, field):
    dialogue.ask("Whitefly in okra, and we are picking tomorrow")

    assert dialogue.ask("Is there another medicine?").state["request"]["days_to_harvest"] == 1


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [("kiasan", ("kisan",)), ("ofwheat", ("of", "wheat")), ("12000", ("12000",))],
)
def test_spelling_is_corrected(text, expected_words):
    assert correct_spelling(parse_sentence(text)) == expected_words


def test_bare_crop_after_an_unclear_turn_gets_a_question(dialogue, field):
    dialogue.ask("hmm uh the the")

    assert not dialogue.ask("And the mustard?").is_answered


def test_crop_past_its_last_dose_gets_no_fertilizer(dialogue, field):
    assert "little good" in dialogue.ask("How much urea for 90 days old wheat?").text


def test_refused_weedkiller_gets_no_spray_window(dialogue, field):
    dialogue.ask("How do I control weeds in 90 days old wheat?")

    assert "too old" in dialogue.ask("Can I spray today?").text


def test_crop_that_follows_another_gets_its_sowing_time(dialogue, field):
    assert "maize" in dialogue.ask("Can I put in spring maize once the potato is out?").text


def test_words_beyond_the_limit_are_not_parsed():
    text, speaker = "price " * MAX_WORD_COUNT, Speaker(date(2027, 1, 8))

    assert parse_requests(f"{text} of onion", speaker) == parse_requests(text, speaker)
