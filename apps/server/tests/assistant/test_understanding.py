from datetime import date
from uuid import uuid4

import pytest

from neerbhoomi.assistant.dialogue import is_complete_question
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.languages import detect_language
from neerbhoomi.assistant.understanding.network import load_network
from neerbhoomi.assistant.understanding.requests import parse_requests
from neerbhoomi.assistant.understanding.slots import Speaker
from neerbhoomi.assistant.understanding.vocabulary import list_names
from neerbhoomi.localization import Language, translate
from training.corpus import load_label_descriptions

FRIDAY = date(2027, 1, 8)


def list_requests(text, field_names=None, previous_kind=None):
    return parse_requests(text, Speaker(FRIDAY, field_names or {}, previous_kind))


def read_slots(text, **values):
    return list_requests(text, **values)[0]


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("should I irigate my barly today", "water.when"),
        ("बाजरे में कितनी खाद डालनी है", "fertilizer.dose"),
        ("jau ka rate kya hai mandi me", "price.market"),
        ("சோளத்தில் களை அதிகம் என்ன செய்வது", "weed.control"),
        ("kambu eppo aruvadai seiyalam", "harvest.time"),
        ("my buffalo gives less milk", "other.livestock"),
    ],
)
def test_question_is_classified(text, expected_kind):
    assert read_slots(text).kind == expected_kind


@pytest.mark.parametrize("text", ["", "?!", "xqzv plmk wrtg"])
def test_nonsense_is_no_request(text):
    assert read_slots(text).area == "other"


def test_network_has_the_labels_of_the_corpus():
    labels, descriptions = load_network().labels, load_label_descriptions()

    assert (labels.kinds, labels.subjects[1:], labels.flags) == tuple(
        list(descriptions[name]) for name in ("kinds", "subjects", "flags")
    )


def test_every_label_of_the_network_is_in_the_knowledge_base():
    labels, expected_codes = load_network().labels, {name.code for name in list_names()}
    codes = {*labels.subjects, *labels.causes, *labels.symptoms}

    assert codes - expected_codes == {"", "any_scheme", "unknown_scheme"}


@pytest.mark.parametrize("language", Language)
def test_every_suggestion_is_understood(language):
    expected_kinds = {
        name: labels.split()[0] for name, labels in load_label_descriptions()["suggestions"].items()
    }
    texts = {name: translate(language, f"assistant/suggestions.{name}") for name in expected_kinds}

    assert {
        name: read_slots(text, previous_kind=Kind.PEST_CONTROL).kind for name, text in texts.items()
    } == expected_kinds


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("black gram varieties", "black_gram"),
        ("suger cane borer", "sugarcane"),
        ("चने में पानी", "chickpea"),
        ("கரும்புக்கு உரம்", "sugarcane"),
        ("மக்காச்சோளத்துல புழு", "maize"),
        ("மஞ்சள் விலை என்ன", "turmeric"),
        ("tobacco caterpillar on soybean", "soybean"),
        ("urea for PBW-826", "wheat"),
        ("இலை மஞ்சளாக இருக்கு", None),
        ("what is the price", None),
        ("is 50 gram enough", None),
        ("thiamethoxam kitne gram", None),
        ("சேலத்தில் மஞ்சள் விலை என்ன", "turmeric"),
        ("இலை எல்லாம் வாடுது", None),
        ("गेहूं नहीं सरसों की पूछ रहा हूं", "mustard"),
        ("गेहूं के बाद मूंग बो सकते हैं क्या", "green_gram"),
    ],
)
def test_crop_is_extracted(text, expected_code):
    assert read_slots(text).crop_code == expected_code


@pytest.mark.parametrize(
    ("text", "is_present"),
    [
        ("सरसों में माहू नहीं है, पत्ते के नीचे सफेद फफोले", False),
        ("there are no aphids but the leaves curl", False),
        ("அசுவினி எதுவும் இல்ல, இலை சுருண்டு இருக்கு", False),
        ("सरसों में माहू नहीं मर रहा", True),
        ("सरसों में माहू है कि नहीं", True),
    ],
)
def test_denied_pest_is_no_subject(text, is_present):
    assert bool(read_slots(text).problem_codes) == is_present


@pytest.mark.parametrize(
    ("text", "expected_areas"),
    [
        ("कल बारिश होगी क्या और गेहूं में यूरिया कितना डालूं", ["weather", "product"]),
        ("sowing time and varieties of pea", ["sow", "sow"]),
        ("the leaves are yellow and the plants are wilting", ["pest"]),
        ("पानी लगा दिया है अब यूरिया कितना डालूं", ["product"]),
    ],
)
def test_each_question_of_a_turn_is_a_request(text, expected_areas):
    assert [request.area for request in list_requests(text)] == expected_areas


def test_misheard_pest_name_is_recognized():
    expected_codes = read_slots("pink bollworm").problem_codes

    assert expected_codes
    assert read_slots("pink bolwarm").problem_codes == expected_codes


@pytest.mark.parametrize(
    ("name", "text", "is_expected"),
    [
        ("Canal plot", "should I water the canal field", True),
        ("नहर वाला खेत", "नहर वाले खेत में पानी दूँ", True),
        ("नहर वाला खेत", "nahar wale khet me pani", True),
        ("வாய்க்கால் வயல்", "வாய்க்கால் வயலுக்கு தண்ணீர்", True),
        ("Field 2", "how is field two", True),
        ("A", "how is plot A", True),
        ("A", "is a storm coming", False),
        ("Field 2", "I watered the field 2 hours", False),
        ("Canal plot", "the canal is dry", False),
    ],
)
def test_field_name_is_found(name, text, is_expected):
    request = read_slots(text, field_names={uuid4(): name})

    assert (request.field_id is not None) == is_expected


@pytest.mark.parametrize(
    ("text", "previous", "expected"),
    [
        ("wheat में urea कितना", "en", "hi"),
        ("இன்று spray பண்ணலாமா", "hi", "ta"),
        ("sarso me khad kab dalni hai", "en", "hi"),
        ("nellukku eppo uram podanum", "en", "ta"),
        ("is it going to rain", "hi", "en"),
        ("ok", "hi", "hi"),
        ("123", "ta", "ta"),
    ],
)
def test_language_is_detected(text, previous, expected):
    assert detect_language(text, Language(previous)) == expected


@pytest.mark.parametrize(
    ("text", "is_expected"),
    [
        ("Should I water today?", True),
        ("क्या आज पानी देना चाहिए", True),
        ("क्या कल बारिश होगी", True),
        ("कल बारिश होगी क्या", True),
        ("நாளை மழை வருமா", True),
        ("How much water should I give to the", False),
        ("मेरे गेहूँ के खेत में", False),
        ("நெல் வயலுக்கு", False),
        ("I watered for three hours", False),
    ],
)
def test_complete_question_is_recognized(text, is_expected):
    assert is_complete_question(text, None) == is_expected
