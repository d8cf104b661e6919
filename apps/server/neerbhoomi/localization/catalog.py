"""Message catalogs.

A message in catalogs/<domain>.yaml maps `en`, `hi` and `ta` to a str.format template. Its key is
the domain and the path to it, joined by dots. A template that depends on a number is a mapping of
`one` and `other`, selected by `plural_count`.
"""

from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import Any

import yaml
from babel import Locale

from neerbhoomi.localization.preferences import Language

CATALOG_DIRECTORY = Path(__file__).parent / "catalogs"
LOCALES = {language: Locale(language.value, "IN") for language in Language}

type Message = dict[str, str | dict[str, str]]


def flatten_messages(key: str, node: dict[str, Any]) -> Iterator[tuple[str, Message]]:
    if Language.ENGLISH in node:
        yield key, node
        return
    for name, child in node.items():
        yield from flatten_messages(f"{key}.{name}", child)


@cache
def load_catalog(domain: str) -> dict[str, Message]:
    content = (CATALOG_DIRECTORY / f"{domain}.yaml").read_bytes()
    return dict(flatten_messages(domain, yaml.load(content, yaml.CBaseLoader)))


def translate(
    language: Language, key: str, /, *, plural_count: float = 0, **parameters: object
) -> str:
    """Return the message called key in language, with parameters filled in."""
    template = load_catalog(key.partition(".")[0])[key][language]
    if isinstance(template, dict):
        template = template[LOCALES[language].plural_form(plural_count)]
    return template.format(**parameters)
