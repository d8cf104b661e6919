"""The concepts that a text mentions, such as a person, a poison or a bite."""

import re
from functools import cache
from pathlib import Path

from neerbhoomi.assistant.phrase_patterns import normalize_text, read_vocabulary
from neerbhoomi.assistant.product_safety.names import has_product_word

DATA_DIRECTORY = Path(__file__).parent / "data"

type Concepts = frozenset[str]


@cache
def load_concept_patterns() -> dict[str, re.Pattern[str]]:
    return read_vocabulary(DATA_DIRECTORY / "concepts.yaml")


def find_concepts(text: str) -> Concepts:
    words = normalize_text(text)
    names = {name for name, pattern in load_concept_patterns().items() if pattern.search(words)}
    if has_product_word(text):
        names.add("poison")
    if "she" in names and "livestock" not in names:
        names.add("person")
    return frozenset(names)
