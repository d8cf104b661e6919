"""Reads wordings/, whose format labels.yaml describes."""

import random
import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import chain
from math import prod
from pathlib import Path
from typing import NamedTuple

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.understanding.network import Tag
from neerbhoomi.assistant.understanding.words import split_written_words
from training.corpus import Example, parse_line

PLACEHOLDER = "placeholder"
PLACEHOLDER_PATTERN = re.compile(r"\{([-!]?[a-z]|past|hours)\}")
ALTERNATIVES_PATTERN = re.compile(r"\(([^()]*\|[^()]*)\)")
MAX_DRAW_COUNT = 30
# These placeholders are filled from the lines of their name, and not from the conversations.
TAG_BY_LIST_NAME = {"past": Tag.DAY, "hours": Tag.DURATION}

type Words = tuple[str, ...]


class Wordings(NamedTuple):
    examples: list[Example]
    # The lines that are no requests, by language form and name.
    word_lists: dict[tuple[str, ...], list[Words]]


def draw_alternatives(text: str) -> Iterator[str]:
    count = prod(len(group.split("|")) for group in ALTERNATIVES_PATTERN.findall(text))
    for _ in range(min(count, MAX_DRAW_COUNT)):
        yield ALTERNATIVES_PATTERN.sub(lambda match: random.choice(match[1].split("|")), text)


def mark_placeholder(match: re.Match[str]) -> str:
    """Return a span whose value names the list that fills it."""
    return f"[{PLACEHOLDER}]({TAG_BY_LIST_NAME.get(match[1], match[1])}:{match[1].lstrip('-!')})"


def read_wordings(paths: Iterable[Path]) -> Wordings:
    wordings = Wordings([], defaultdict(list))
    for path in sorted(paths):
        for line in path.read_text(encoding="utf-8").splitlines():
            head, _, texts = line.partition(" | ")
            language_form, name, *_ = head.split()
            for text in chain.from_iterable(map(draw_alternatives, texts.split(";"))):
                if name in Kind:
                    marked_text = PLACEHOLDER_PATTERN.sub(mark_placeholder, text)
                    wordings.examples.append(parse_line(f"{head} | {marked_text}"))
                else:
                    wordings.word_lists[language_form, name].append(split_written_words(text))
    return wordings
