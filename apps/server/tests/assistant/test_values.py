"""Durations, days and amounts, read from the words that the network has marked."""

from datetime import date

import pytest

from neerbhoomi.assistant.understanding.network import Tag
from neerbhoomi.assistant.understanding.sentences import parse_sentence
from neerbhoomi.assistant.understanding.slots import Speaker, read_span
from neerbhoomi.assistant.understanding.spans import Span

FRIDAY = date(2027, 1, 8)


def read_slots(tag, text, is_past=False):
    return read_span(Span(tag, parse_sentence(text)), Speaker(FRIDAY), is_past=is_past)


@pytest.mark.parametrize(
    ("text", "expected_minutes"),
    [
        ("2 hours 20 minutes", 140),
        ("two and a half hours", 150),
        ("an hour and a half", 90),
        ("half an hour", 30),
        ("1:30 hours", 90),
        ("2 1/2 hours", 150),
        ("1½ hours", 90),
        (".5 hours", 30),
        ("one point five hours", 90),
        ("2.30 ghante", 150),
        ("from 6 am to 9 am", 180),
        ("nine at night to two in the morning", 300),
        ("from seven till half past ten", 210),
        ("from 10 pm to 4:30 am", 390),
        ("सुबह छह बजे से शाम सात बजे तक", 780),
        ("forty five minutes", 45),
        ("साढ़े तीन घंटे", 210),
        ("सवा घंटा", 75),
        ("३ घंटे", 180),
        ("ஒன்றரை மணி நேரம்", 90),
        ("இரண்டேகால் மணி நேரம்", 135),
        ("rendara mani neram", 150),
        ("an hour and a quarter", 75),
        ("umpteen hours", None),
        ("till three o'clock", None),
    ],
)
def test_duration_is_extracted(text, expected_minutes):
    assert read_slots(Tag.DURATION, text).duration_minutes == expected_minutes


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
    assert read_slots(Tag.DAY, text, is_past).day_offset == expected_offset


@pytest.mark.parametrize(
    ("text", "expected_period"),
    [("since Christmas", (-14, 15)), ("December", (-38, 31)), ("पिछले दस दिन", (-10, 11))],
)
def test_past_period_is_extracted(text, expected_period):
    request = read_slots(Tag.DAY, text, is_past=True)

    assert (request.day_offset, request.day_count) == expected_period


@pytest.mark.parametrize(
    ("text", "expected_acres"),
    [
        ("1/2 acre", 0.5),
        ("2 acre 4 kanal", 2.5),
        ("छह कनाल", 0.75),
        ("அறுபது சென்ட்டுக்கு", 0.6),
        ("moonu maa", 1),
        ("two and a quarter acres", 2.25),
        ("ஏக்கருக்கு", 1),
    ],
)
def test_area_is_extracted(text, expected_acres):
    assert read_slots(Tag.AMOUNT, text).area_ha == pytest.approx(expected_acres * 0.4047, rel=1e-3)


@pytest.mark.parametrize("text", ["umpteen bags", "two buckets"])
def test_unknown_number_or_unit_is_not_guessed(text):
    assert read_slots(Tag.AMOUNT, text).has_unread_amount


@pytest.mark.parametrize(
    ("text", "expected_kg"), [("1,200 kg", 1200), ("do hazar paanch sau kilo", 2500)]
)
def test_weight_is_extracted(text, expected_kg):
    assert read_slots(Tag.AMOUNT, text).weight_kg == expected_kg


@pytest.mark.parametrize(
    ("text", "expected_code"), [("கத்திரிக்கு", "brinjal"), ("aalo", "potato"), ("sorgum", "sorghum")]
)
def test_crop_is_linked_by_a_spelling_of_the_corpus(text, expected_code):
    assert read_slots(Tag.CROP, text).crop_code == expected_code
