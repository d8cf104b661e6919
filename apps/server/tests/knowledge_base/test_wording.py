import re
from collections import Counter

import pytest

from neerbhoomi.knowledge_base.lookup import list_problems
from neerbhoomi.knowledge_base.models.base import LocalizedText
from tests.knowledge_base.traversal import KNOWLEDGE_BASE, TABLES, find_instances

SCRIPT_PATTERNS = {"en": "[A-Za-z]", "hi": "[\u0900-\u097f]", "ta": "[\u0b80-\u0bff]"}
SENTENCE_END_PATTERN = re.compile(r"[.?।](?:\s|$)")


def detect_scripts(text):
    return {language for language, pattern in SCRIPT_PATTERNS.items() if re.search(pattern, text)}


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def list_names(terms):
    return [name.casefold() for term in terms for name in term.all_names]


@pytest.mark.parametrize("language", SCRIPT_PATTERNS)
def test_text_uses_only_the_script_of_its_language(language):
    texts = {text.get_text(language) for text in find_instances(TABLES, LocalizedText)}

    assert [text for text in texts if detect_scripts(text) != {language}] == []


def test_no_alias_mixes_scripts():
    assert [
        text for text in set(find_instances(TABLES, str)) if len(detect_scripts(text)) > 1
    ] == []


@pytest.mark.parametrize("language", ["hi", "ta"])
def test_translation_has_the_numbers_of_the_english_text(language):
    def extract_numbers(text):
        return sorted(re.findall(r"\d+(?:[.,]\d+)*", text))

    assert {
        text.en
        for text in find_instances(TABLES, LocalizedText)
        if extract_numbers(text.get_text(language)) != extract_numbers(text.en)
    } == set()


@pytest.mark.parametrize(
    ("table_name", "attribute", "maximum_count"),
    [
        ("practices", "text", 1),
        ("problems", "question", 1),
        ("crops", "harvest_signs", 1),
        ("crops", "seed_rate", 1),
        ("crops", "nutrients", 2),
        ("problem_groups", "advice", 2),
        ("schemes", "benefit", 1),
        ("schemes", "eligibility", 1),
        ("schemes", "application", 1),
        ("schemes", "questions", 2),
    ],
)
def test_spoken_text_is_within_its_sentence_limit(table_name, attribute, maximum_count):
    values = tuple(getattr(entry, attribute) for entry in TABLES[table_name].values())
    texts = [text for localized in find_instances(values, LocalizedText) for _, text in localized]

    assert [text for text in texts if len(SENTENCE_END_PATTERN.findall(text)) > maximum_count] == []


def test_distinguishing_questions_end_with_a_question_mark():
    texts = [text for problem in KNOWLEDGE_BASE.problems.values() for _, text in problem.question]

    assert [text for text in texts if not text.endswith("?")] == []


@pytest.mark.parametrize(
    "table_name",
    [
        "banned_pesticides",
        "crops",
        "ingredients",
        "problem_groups",
        "schemes",
        "seasons",
        "symptoms",
        "topics",
    ],
)
def test_name_identifies_one_entry_of_its_table(table_name):
    assert find_duplicates(list_names(TABLES[table_name].values())) == []


def test_name_identifies_one_question_of_its_scheme():
    for scheme in KNOWLEDGE_BASE.schemes.values():
        assert find_duplicates(list_names(scheme.questions)) == [], scheme.code


@pytest.mark.parametrize("attribute", ["name", "question"])
def test_problems_of_one_crop_are_distinguishable(attribute):
    for crop_code in (*KNOWLEDGE_BASE.crops, *KNOWLEDGE_BASE.minor_crops):
        problems = list_problems(crop_code)
        texts = [text for problem in problems for _, text in getattr(problem, attribute)]

        assert find_duplicates(texts) == [], crop_code
