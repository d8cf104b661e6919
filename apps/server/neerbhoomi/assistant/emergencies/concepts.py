"""The concepts that a text mentions, such as a person, a poison or a bite.

In data/concepts, a concept has a line for each of English, Hindi, romanized Hindi, Tamil and
romanized Tamil, in the syntax of phrase_patterns. All of data/ is model-written.
"""

import re
from functools import cache
from pathlib import Path

from neerbhoomi.assistant.phrase_patterns import normalize_text, read_vocabulary
from neerbhoomi.assistant.product_safety.names import has_product_word

DATA_DIRECTORY = Path(__file__).parent / "data"

type Concepts = frozenset[str]


@cache
def load_concept_patterns() -> dict[str, re.Pattern[str]]:
    paths = sorted(DATA_DIRECTORY.glob("concepts/*.yaml"))
    return {name: pattern for path in paths for name, pattern in read_vocabulary(path).items()}


def find_concepts(text: str) -> Concepts:
    words = normalize_text(text)
    names = {name for name, pattern in load_concept_patterns().items() if pattern.search(words)}
    if has_product_word(text):
        names.add("poison")
    if "she" in names and "livestock" not in names:
        names.add("person")
    if "not_present" in names and "absence" not in names:
        names.add("warning_sign")
    return frozenset(names)
