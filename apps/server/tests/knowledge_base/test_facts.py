import re
from collections import Counter

import pytest

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.understanding.vocabulary import list_names, load_crop_terms
from tests.knowledge_base.traversal import KNOWLEDGE_BASE
from training.corpus import load_label_descriptions

FACTS_BY_SUBJECT = {code: topic.facts for code, topic in KNOWLEDGE_BASE.topics.items()} | {
    "crop": KNOWLEDGE_BASE.crop_facts
}
FACTS = [fact for facts in FACTS_BY_SUBJECT.values() for fact in facts]
REMEDIES = [remedy for problem in KNOWLEDGE_BASE.problems.values() for remedy in problem.remedies]
MAX_WORD_COUNT = 40
TANK_LITRES = 15
# The universities' strongest foliar feed is 2 %.
MAX_SPRAY_GRAMS_PER_LITRE = 20
# The answer to these comes from the guide or the field, and a fact would take its place.
GUIDE_KINDS = {
    Kind.FERTILIZER_DOSE,
    Kind.HARVEST_TIME,
    Kind.SOW_SEED_RATE,
    Kind.SOW_TIME,
    Kind.SOW_SPACING,
    Kind.SOW_VARIETY,
}


def find_ingredients(text):
    """A mixture's name hides the names of its parts."""
    ingredients = {item.name.en.casefold(): item for item in KNOWLEDGE_BASE.ingredients.values()}
    pattern = "|".join(map(re.escape, sorted(ingredients, key=len, reverse=True)))
    return [ingredients[name] for name in re.findall(rf"\b({pattern})\b", text.casefold())]


def list_ingredient_uses():
    """Return (ingredient, crop code) pairs. The code is None in a fact for every crop."""
    return [
        (ingredient, crop_code)
        for fact in FACTS
        for ingredient in find_ingredients(" ".join(text.en for text in (fact.text, *fact.details)))
        for crop_code in fact.crops or [None]
    ]


def collect_amounts(pattern, facts):
    return {float(amount) for fact in facts for amount in re.findall(pattern, fact.text.en)}


SPRAY_FACTS = [fact for fact in FACTS if f"per {TANK_LITRES}-litre tank" in fact.text.en]


def test_scan_finds_a_mixture_and_not_its_parts():
    ingredients = find_ingredients("Use 3 grams of carboxin with thiram 75 WS.")

    assert [ingredient.code for ingredient in ingredients] == ["carboxin_thiram"]


def test_pesticide_is_named_only_for_its_registered_crops():
    unregistered_uses = {
        (ingredient.code, crop_code)
        for ingredient, crop_code in list_ingredient_uses()
        # Sulphur is also a nutrient, and the facts give amounts only for that use.
        if ingredient.is_chemical_pesticide
        and ingredient.code != "sulphur"
        and crop_code not in KNOWLEDGE_BASE.registrations[ingredient.code].waiting_days_by_crop
    }

    assert unregistered_uses == set()


def test_growth_regulator_is_named_only_for_the_crops_of_its_remedies():
    expected_uses = {
        (remedy.ingredient.code, crop_code)
        for remedy in REMEDIES
        for crop_code in remedy.crop_codes
    }
    uses = {(item.code, code) for item, code in list_ingredient_uses() if item.kind == "hormone"}

    assert set() < uses <= expected_uses


@pytest.mark.parametrize(
    "code",
    [
        "borax",
        "calcium_nitrate",
        "ferrous_sulphate",
        "magnesium_sulphate",
        "manganese_sulphate",
        "urea",
        "zinc_sulphate",
    ],
)
def test_nutrient_spray_has_the_strength_of_a_remedy(code):
    expected_amounts = {
        remedy.dose.amount * TANK_LITRES
        for remedy in REMEDIES
        if remedy.ingredient.code == code and remedy.dose and remedy.dose.unit == "g_per_litre"
    }
    name = KNOWLEDGE_BASE.ingredients[code].name.en

    assert set() < collect_amounts(rf"(\d+) grams of {name}", SPRAY_FACTS) <= expected_amounts


def test_no_spray_is_stronger_than_the_universities_advise():
    amounts = collect_amounts(r"(\d+) grams", SPRAY_FACTS)

    assert max(amounts) <= MAX_SPRAY_GRAMS_PER_LITRE * TANK_LITRES


def test_crop_fact_does_not_replace_an_answer_of_the_guide():
    assert [
        fact.text.en
        for fact in KNOWLEDGE_BASE.crop_facts
        if GUIDE_KINDS & set(fact.kinds)
        and not fact.attributes
        and set(fact.crops) & set(KNOWLEDGE_BASE.crops)
    ] == []


@pytest.mark.parametrize("crop_code", ["wheat", "rice"])
def test_variety_duration_is_within_the_range_of_the_guide(crop_code):
    guide = KNOWLEDGE_BASE.crops[crop_code]
    durations = collect_amounts(rf"{guide.name.en} matures in about (\d+) days", FACTS)

    assert guide.duration_days.minimum <= min(durations)
    assert max(durations) <= guide.duration_days.maximum


def test_no_two_facts_answer_the_same_request():
    keys = Counter(
        (subject, kind, attribute, crop_code, state)
        for subject, facts in FACTS_BY_SUBJECT.items()
        for fact in facts
        for kind in fact.kinds or [None]
        for attribute in fact.attributes or [None]
        for crop_code in fact.crops or [None]
        for state in fact.states or [None]
    )

    assert [key for key, count in keys.items() if count > 1] == []


def test_kinds_are_defined():
    assert {kind for fact in FACTS for kind in fact.kinds} <= set(Kind)


def test_attributes_are_flags_or_names():
    expected_codes = {
        *load_label_descriptions()["flags"],
        *(name.code for name in list_names() if name.category in ("nutrient", "weed", "detail")),
    }

    assert {code for fact in FACTS for code in fact.attributes} <= expected_codes


def test_crops_are_defined():
    assert {code for fact in FACTS for code in fact.crops} <= set(load_crop_terms())


def test_states_are_defined():
    expected_names = {name for region in KNOWLEDGE_BASE.regions.values() for name in region.states}

    assert {name for fact in FACTS for name in fact.states} <= expected_names


def test_spoken_text_is_within_the_word_limit():
    assert [fact.text.en for fact in FACTS if len(fact.text.en.split()) > MAX_WORD_COUNT] == []
