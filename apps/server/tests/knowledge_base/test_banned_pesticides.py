import re

import pytest

from neerbhoomi.knowledge_base.lookup import list_problems
from tests.knowledge_base.traversal import KNOWLEDGE_BASE, find_instances, omit_table

PESTICIDES = KNOWLEDGE_BASE.banned_pesticides.values()
FULLY_BANNED_PESTICIDES = [pesticide for pesticide in PESTICIDES if not pesticide.crop_codes]


def find_mentions(value, pesticides):
    """Match at the start of a word only, because Tamil appends case endings."""
    text = "\n".join(set(find_instances(value, str))).casefold()
    return {
        pesticide.code
        for pesticide in pesticides
        for name in map(str.casefold, pesticide.all_names)
        if name in text and re.search(rf"(?<![a-z\u0900-\u0bff]){re.escape(name)}", text)
    }


@pytest.mark.parametrize(
    "text", ["Spray Endosulfan.", "Use Thiodan.", "एंडोसल्फान छिड़कें।", "எண்டோசல்பான் தெளியுங்கள்."]
)
def test_scan_detects_a_banned_pesticide(text):
    assert find_mentions(text, FULLY_BANNED_PESTICIDES) == {"endosulfan"}


def test_list_includes_the_bans_of_2018_and_2023():
    expected_codes = {"carbaryl", "dichlorvos", "phorate", "triazophos", "dicofol", "methomyl"}

    assert expected_codes <= {pesticide.code for pesticide in FULLY_BANNED_PESTICIDES}


def test_no_banned_pesticide_appears_in_any_language():
    assert find_mentions(omit_table("banned_pesticides"), FULLY_BANNED_PESTICIDES) == set()


def test_no_pesticide_appears_for_a_crop_on_which_it_is_banned():
    for crop in KNOWLEDGE_BASE.crops.values():
        advice = tuple(
            (problem.group.advice, problem.practices, *problem.list_remedies(crop.code))
            for problem in list_problems(crop.code)
        )
        pesticides = [pesticide for pesticide in PESTICIDES if crop.code in pesticide.crop_codes]

        assert find_mentions((crop, advice), pesticides) == set(), crop.code


def test_no_restricted_pesticide_appears_in_advice_for_all_crops():
    assert find_mentions(KNOWLEDGE_BASE.topics, PESTICIDES) == set()
