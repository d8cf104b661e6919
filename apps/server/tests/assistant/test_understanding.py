from datetime import date
from uuid import uuid4

import pytest
from wordfreq import top_n_list

from neerbhoomi.assistant.dialogue import is_complete_question
from neerbhoomi.assistant.languages import detect_language
from neerbhoomi.assistant.understanding.interpreter import load_interpreter
from neerbhoomi.assistant.understanding.requests import Speaker, parse_requests
from neerbhoomi.localization import Language
from neerbhoomi.localization.catalog import load_catalog

FRIDAY = date(2027, 1, 8)


def list_requests(text, field_names=None, **values):
    return parse_requests(text, Speaker(FRIDAY, field_names or {}, **values))[1]


def read_slots(text, is_past=False, **values):
    return list_requests(text, is_past_implied=is_past, **values)[0]


@pytest.mark.parametrize(
    ("text", "expected_intent"),
    [
        ("wen to irigate my barly", "irrigation"),
        ("बाजरे में कितनी खाद डालनी है", "fertilizer_dose"),
        ("jau ka rate kya hai mandi me", "market_price"),
        ("சோளத்தில் களை அதிகம் என்ன செய்வது", "weed_control"),
        ("kambu eppo aruvadai seiyalam", "harvest"),
        ("my buffalo gives less milk", "out_of_scope"),
    ],
)
def test_unseen_question_is_classified(text, expected_intent):
    assert read_slots(text).intent == expected_intent


@pytest.mark.parametrize("text", ["", "?!", "xqzv plmk wrtg"])
def test_nonsense_has_no_intent(text):
    assert read_slots(text).intent is None


def test_every_suggestion_means_the_same_in_three_languages():
    meanings_by_key = {
        key: {
            read_slots(text).select_slots("intent", "act", "crop_code") for text in message.values()
        }
        for key, message in load_catalog("assistant/suggestions").items()
    }

    assert [key for key, meanings in meanings_by_key.items() if len(meanings) > 1] == []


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
    ("text", "expected_intents"),
    [
        ("कल बारिश होगी क्या और गेहूं में यूरिया कितना डालूं", ["weather", "fertilizer_dose"]),
        ("sowing time and varieties of pea", ["sowing_date", "seed_variety"]),
        ("the leaves are yellow and the plants are wilting", ["symptom_diagnosis"]),
        ("पानी लगा दिया है अब यूरिया कितना डालूं", ["fertilizer_dose"]),
    ],
)
def test_each_question_of_a_turn_is_a_request(text, expected_intents):
    assert [request.intent for request in list_requests(text)] == expected_intents


@pytest.mark.parametrize("language", ["hi", "ta"])
def test_no_everyday_word_is_corrected(language):
    sentences = map(load_interpreter().parser.parse_text, top_n_list(language, 5000))

    assert [item.words for item in sentences if item.words != item.original_words] == []


def test_misheard_pest_name_is_recognized():
    expected_codes = read_slots("pink bollworm").problem_codes

    assert expected_codes
    assert read_slots("pink bolwarm").problem_codes == expected_codes


@pytest.mark.parametrize(
    ("text", "expected_minutes"),
    [
        ("2 hours 20 minutes", 140),
        ("two and a half hours", 150),
        ("an hour and a half", 90),
        ("half an hour", 30),
        ("1:30 hours", 90),
        ("2.30 ghante", 150),
        ("from 6 am to 9 am", 180),
        ("nine at night to two in the morning", 300),
        ("from seven till half past ten", 210),
        ("from 10 pm to 4:30 am", 390),
        ("सुबह छह बजे से शाम सात बजे तक", 780),
        ("four hours, not three hours", 240),
        ("forty five minutes", 45),
        ("साढ़े तीन घंटे", 210),
        ("सवा घंटा", 75),
        ("३ घंटे", 180),
        ("ஒன்றரை மணி நேரம்", 90),
        ("how many hours do I pump", None),
    ],
)
def test_duration_is_extracted(text, expected_minutes):
    assert read_slots(text).duration_minutes == expected_minutes


@pytest.mark.parametrize(
    ("text", "is_past", "expected_offset"),
    [
        ("कल", False, 1),
        ("कल", True, -1),
        ("the day after tomorrow", False, 2),
        ("on Monday", False, 3),
        ("on Monday", True, -4),
        ("ten days ago", True, -10),
        ("நாளைக்கு", False, 1),
    ],
)
def test_day_is_extracted(text, is_past, expected_offset):
    assert read_slots(text, is_past).day_offset == expected_offset


def test_bigha_counts_only_with_its_confirmed_size():
    assert read_slots("5 bigha").area_ha is None
    assert read_slots("5 bigha", bighas_per_acre=5).area_ha == pytest.approx(0.4047, abs=1e-4)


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
