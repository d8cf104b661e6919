import re
from functools import cache
from pathlib import Path

from neerbhoomi.assistant.phrase_patterns import read_vocabulary


@cache
def load_vocabulary() -> dict[str, re.Pattern[str]]:
    return read_vocabulary(Path(__file__).with_name("vocabulary.yaml"))


def has_concept(normalized_text: str, concept: str) -> bool:
    return load_vocabulary()[concept].search(normalized_text) is not None
