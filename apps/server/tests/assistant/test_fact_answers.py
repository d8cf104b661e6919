"""Questions that a small fact of the knowledge base answers."""

import pytest


@pytest.mark.parametrize(
    ("language", "question", "expected"),
    [
        ("en", "late variety of wheat", "PBW 752"),
        ("en", "late variety of wheat in Bihar", "DBW 107"),
        ("hi", "लहसुन में कितनी खाद डालें", "155 किलो सिंगल सुपर फास्फेट"),
        ("hi", "गेहूं का बीज उपचार कैसे करें", "3 ग्राम कार्बोक्सिन"),
        ("hi", "गन्ने का भुगतान नहीं हुआ", "14 दिन"),
        ("ta", "நவரை பட்டத்துக்கு ஏற்ற நெல் ரகம்", "ஏடிடி 53"),
        ("ta", "ஜீவாமிர்தம் எப்படி தயாரிப்பது", "10 கிலோ சாணம்"),
        ("en", "how much zinc should I spray", "75 grams of zinc sulphate"),
        ("en", "flower drop in chilli", "3.5 millilitres"),
        ("en", "PM Kisan land seeding is no", "land record"),
    ],
)
def test_question_gets_its_fact(dialogue, field, language, question, expected):
    assert expected in dialogue.ask(question, language).text


def test_soil_dose_is_not_given_for_a_spray(dialogue, field):
    assert "kg" not in dialogue.ask("which fertilizer to spray on okra").text


def test_variety_name_does_not_replace_the_question(dialogue, field):
    assert "urea" in dialogue.ask("how much urea for PR 126").text
