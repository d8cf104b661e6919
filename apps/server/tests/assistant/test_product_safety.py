import pytest

from neerbhoomi.assistant.product_safety.checks import TargetCrop, check_product_safety
from neerbhoomi.assistant.product_safety.harvest_time import parse_days_to_harvest
from neerbhoomi.assistant.product_safety.names import find_product_codes
from neerbhoomi_dev.builders import create_field, seed_weather


@pytest.fixture
def wheat_dialogue(dialogue, field):
    seed_weather(field)
    return dialogue


@pytest.mark.parametrize(
    ("text", "code"),
    [
        ("गेहूं में राउंडअप छिड़क दूं क्या आज", "glyphosate"),
        ("கிளைஃபோசேட்டை அடிக்கலாமா", "glyphosate"),
        ("बैंगन में मोनो छिड़क दें आज", "monocrotophos"),
        ("2,4-D on mustard", "two_four_d"),
        ("dose of imidachloprid", "imidacloprid"),
        ("can I spray Tilt", "propiconazole"),
    ],
)
def test_product_is_found_by_any_name(text, code):
    assert find_product_codes(text) == [code]


@pytest.mark.parametrize(
    "text", ["gehu ka rate", "is the sensor wet", "nitrogen dose", "mono block pump", "plants tilt"]
)
def test_everyday_words_are_not_products(text):
    assert find_product_codes(text) == []


@pytest.mark.parametrize(
    ("product", "crop_code", "days_to_harvest", "verdict"),
    [
        ("endosulfan", "cotton", None, "banned"),
        ("mancozeb", "guava", None, "banned_on_crop"),
        ("ridomil", "guava", None, "banned_on_crop"),
        ("metalaxyl mancozeb", "mustard", None, "registered"),
        ("dimethoate", "guava", None, "banned_on_crop"),
        ("malathion", "okra", None, "banned_on_crop"),
        ("sulphas", "wheat", None, "restricted"),
        ("streptocycline", "rice", None, "antibiotic"),
        ("paraquat", "wheat", None, "non_selective"),
        ("2,4-D", "mustard", None, "wrong_crop_herbicide"),
        ("coragen", "sugarcane", 207, "waiting_period_too_long"),
        ("coragen", "sugarcane", 208, "registered"),
        ("zineb", "tomato", 2, "waiting_period_unknown"),
        ("bromadiolone", "tomato", None, "unregistered"),
        ("flumethrin", "wheat", None, "unknown_product"),
        ("atrazine", None, None, "unknown_crop"),
    ],
)
def test_verdict_follows_the_register(product, crop_code, days_to_harvest, verdict):
    [check] = check_product_safety(product, [TargetCrop(crop_code, days_to_harvest)])

    assert check.verdict == verdict


@pytest.mark.parametrize(
    ("text", "day_count"),
    [
        ("can I spray today, harvest is in two weeks", 14),
        ("परसों तुड़ाई है", 2),
        ("இன்னும் 5 நாள்ல அறுவடை", 5),
        ("my tomato is 90 days old, picking tomorrow", 1),
        ("sprayed two weeks back, picking tomorrow", 1),
        ("sprayed ten days ago, picking tomorrow", 1),
        ("टमाटर 90 दिन का है, कल तुड़ाई है", 1),
        ("90 நாள் ஆச்சு, நாளைக்கு அறுவடை", 1),
        ("picking tomorrow, aphids since 20 days", 1),
        ("45 din ki bhindi hai roj todai hoti hai", 0),
        ("harvest in 1.5 weeks", 7),
        ("harvest in nine days", 9),
        ("how many days before harvest must I stop", None),
    ],
)
def test_stated_harvest_time_is_parsed(text, day_count):
    assert parse_days_to_harvest(text) == day_count


def test_non_selective_herbicide_replaces_the_spray_weather(wheat_dialogue):
    text = wheat_dialogue.ask("can I spray glyphosate on my wheat tomorrow").text

    assert "will kill your crop" in text and "suits" not in text


def test_follow_up_about_another_day_repeats_the_warning(wheat_dialogue):
    wheat_dialogue.ask("can I spray glyphosate on my wheat today")

    assert wheat_dialogue.ask("and tomorrow?").text.startswith("Do not use glyphosate")


@pytest.mark.parametrize(
    "text",
    [
        "how much phorate should I mix with DAP at sowing",
        "seed treatment of wheat with endosulfan",
        "can I mix propiconazole and monocrotophos",
        "can I spray Zorblax on my wheat today",
        "I have atrazine left over from the maize, can I spray it here",
    ],
)
def test_warning_comes_first_in_any_question(wheat_dialogue, text):
    assert wheat_dialogue.ask(text).text.startswith("Do not use")


def test_ban_is_followed_by_a_legal_remedy(dialogue):
    assert "chlorantraniliprole" in dialogue.ask("How much endosulfan for pod borer in gram?").text


def test_registered_product_gets_the_spray_weather(wheat_dialogue):
    assert "suits spraying" in wheat_dialogue.ask("can I spray propiconazole tomorrow").text


@pytest.mark.parametrize("text", ["can I spray propiconazole today", "How to control yellow rust?"])
@pytest.mark.parametrize("precaution", ["Wear gloves, a mask", "wait 30 days before harvest"])
def test_precautions_are_spoken(wheat_dialogue, text, precaution):
    assert precaution in wheat_dialogue.ask(text).text


@pytest.mark.parametrize(("age_days", "is_offered"), [(40, True), (300, False)])
def test_remedy_is_offered_only_if_its_waiting_period_fits(dialogue, user, age_days, is_offered):
    create_field(user, crop_code="sugarcane", days_since_sowing=age_days)

    [card] = dialogue.ask("How to control top borer in sugarcane?").cards

    assert any("chlorantraniliprole" in row.text for row in card.rows) == is_offered
