"""Rules that the app repeats offline. Its offlineRules.test.ts reads the same cases."""

import json
from pathlib import Path

import pytest

from neerbhoomi.conversations.words import (
    Vocabulary,
    find_matching_words,
    normalize_text,
    split_normalized_words,
)
from neerbhoomi.localization import AreaUnit, Language, Preferences
from neerbhoomi.localization.transliteration import build_phonetic_key
from neerbhoomi.sensors.history import WET_SENSOR_PCT

CASES = json.loads(Path(__file__).with_name("offline_rule_cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES["wordSearch"], ids=lambda case: case["name"])
def test_word_search(case):
    words = split_normalized_words(case["text"])
    vocabulary = Vocabulary(words, [build_phonetic_key(word) for word in words])

    matches = find_matching_words(normalize_text(case["searchWord"]), vocabulary)

    assert matches == set(case["expected"])


@pytest.mark.parametrize("case", CASES["oneHectare"], ids=lambda case: case["areaUnit"])
def test_area_conversion(case):
    preferences = Preferences(Language.ENGLISH, AreaUnit(case["areaUnit"]), case["bighasPerAcre"])

    assert preferences.convert_area(1) == pytest.approx(case["expected"], abs=5e-4)


def test_wet_sensor_threshold():
    assert CASES["wetSensorPct"] == WET_SENSOR_PCT
