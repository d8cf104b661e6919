import re
from string import Formatter

import pytest

from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.catalog import CATALOG_DIRECTORY, load_catalog

DOMAINS = sorted(
    path.relative_to(CATALOG_DIRECTORY).with_suffix("").as_posix()
    for path in CATALOG_DIRECTORY.rglob("*.yaml")
)
FOREIGN_SCRIPT_PATTERNS = {
    "en": "[\u0900-\u097f\u0b80-\u0bff]",
    "hi": "[\u0b80-\u0bff]",
    "ta": "[\u0900-\u097f]",
}


def join_plural_forms(template):
    return " ".join(template.values()) if isinstance(template, dict) else template


def list_placeholders(template):
    parts = Formatter().parse(join_plural_forms(template))
    return frozenset(name for _, name, _, _ in parts if name)


@pytest.mark.parametrize("domain", DOMAINS)
def test_every_message_has_three_languages(domain):
    messages = load_catalog(domain)

    assert [key for key, message in messages.items() if set(message) != set(Language)] == []


@pytest.mark.parametrize("domain", DOMAINS)
def test_translations_use_the_same_placeholders(domain):
    differing_keys = [
        key
        for key, message in load_catalog(domain).items()
        if len(set(map(list_placeholders, message.values()))) > 1
    ]

    assert differing_keys == []


@pytest.mark.parametrize("domain", DOMAINS)
def test_translations_hold_no_script_of_another_language(domain):
    mixed_keys = [
        (key, language)
        for key, message in load_catalog(domain).items()
        for language, template in message.items()
        if re.search(FOREIGN_SCRIPT_PATTERNS[language], join_plural_forms(template))
    ]

    assert mixed_keys == []


def test_braces_in_parameter_stay_text():
    assert translate(Language.TAMIL, "units.acre", value="{value}") == "{value} ஏக்கர்"
