"""Varies the examples: other names, words around them, and two requests in one turn."""

import random
import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from pathlib import Path

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.understanding.network import Tag
from neerbhoomi.assistant.understanding.vocabulary import list_names, load_crop_terms
from neerbhoomi.assistant.understanding.words import split_written_words
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from training.corpus import (
    Example,
    LabelledSpan,
    join_requests,
    load_label_descriptions,
    parse_line,
    splice_words,
)

VARIANT_COUNT = 3
PLACEHOLDER_PATTERN = re.compile(r"\{([-!]?[a-z])\}")
PLACEHOLDER = "placeholder"
SURROUNDING_HEADS = ("background", "filler", "connective")
# Fewer spans than this do not show what a kind's spans look like, so those of any kind are used.
MIN_POOL_SIZE = 12
EXCHANGEABLE_TAGS = (Tag.CROP, Tag.FIELD, Tag.PLACE, Tag.PROBLEM)
EXCHANGE_FRACTION = 0.4
FILLER_FRACTION = 0.2
BACKGROUND_FRACTION = 0.25
TRAILING_BACKGROUND_FRACTION = 0.25
JOINED_FRACTION = 0.04

type Words = tuple[str, ...]


class Augmenter:
    def __init__(self, conversations: Sequence[Example], wording_paths: Iterable[Path]) -> None:
        self._pools: dict[tuple[str, ...], list[Words]] = defaultdict(list)
        self._previous_kinds: dict[Kind, list[Kind | None]] = defaultdict(lambda: [None])
        for example in conversations:
            self._previous_kinds[example.kind].append(example.previous_kind)
            for span in example.spans:
                key = (example.language_form, span.tag)
                self._pools[key].append(example.get_span_words(span))
                self._pools[*key, example.kind].append(example.get_span_words(span))
        self.wordings = [
            example
            for path in sorted(wording_paths)
            for line in path.read_text(encoding="utf-8").splitlines()
            for example in self._read_wordings(line)
        ]

    def _read_wordings(self, line: str) -> Iterator[Example]:
        head, _, texts = line.partition(" | ")
        language_form, kind, *_ = head.split()
        for text in texts.split(";"):
            if kind in SURROUNDING_HEADS:
                self._pools[language_form, kind].append(split_written_words(text))
            else:
                yield parse_line(
                    f"{head} | {PLACEHOLDER_PATTERN.sub(rf'[{PLACEHOLDER}](\1:\1)', text)}"
                )

    def _draw_words(self, example: Example, name: str) -> Words:
        pool = self._pools[example.language_form, name, example.kind]
        if len(pool) < MIN_POOL_SIZE or name in EXCHANGEABLE_TAGS:
            pool = self._pools[example.language_form, name]
        return random.choice(pool or [()])

    def _draw_span(self, example: Example, span: LabelledSpan) -> Words:
        words, causes = example.get_span_words(span), example.list_labels("=")
        is_placeholder = words == (PLACEHOLDER,)
        if span.tag is Tag.CROP and causes:
            code = random.choice(load_knowledge_base().problems[causes[0]].crop_codes)
            name = load_crop_terms()[code].name.get_text(example.language or "en")
            return split_written_words(name) if is_placeholder else words
        if is_placeholder and span.value:
            return self._draw_words(example, span.value[-1]) or words
        is_exchanged = span.tag in EXCHANGEABLE_TAGS and random.random() < EXCHANGE_FRACTION
        return (self._draw_words(example, span.tag) if is_exchanged else ()) or words

    def draw_context(self, example: Example) -> Example:
        return replace(example, previous_kind=random.choice(self._previous_kinds[example.kind]))

    def vary_example(self, example: Example) -> Example:
        for span in reversed(example.spans):
            example = splice_words(example, span.indices, self._draw_span(example, span))
        if example.kind.sets_subject and random.random() < BACKGROUND_FRACTION:
            index = len(example.words) if random.random() < TRAILING_BACKGROUND_FRACTION else 0
            words = self._draw_words(example, "background")
            example = splice_words(example, range(index, index), words)
        if random.random() < FILLER_FRACTION:
            example = splice_words(example, range(0), self._draw_words(example, "filler"))
        return example

    def join_examples(self, examples: Sequence[Example]) -> Iterator[Example]:
        groups: dict[str, list[Example]] = defaultdict(list)
        for example in examples:
            if (
                example.language
                and example.kind.area not in (None, "other")
                and not example.request_starts
            ):
                groups[example.language_form].append(example)
        for group in groups.values():
            for _ in range(round(JOINED_FRACTION * len(group))):
                first, second = random.sample(group, 2)
                connective = self._draw_words(second, "connective")
                yield join_requests(first, splice_words(second, range(0), connective))


def list_name_examples() -> Iterator[Example]:
    """Yield each name of a problem, symptom or subject as a request, as a farmer might type it."""
    for category, code, text in list_names():
        if category in ("problem", "group"):
            yield parse_line(f"? {Kind.PEST_CONTROL} | [{text}]({Tag.PROBLEM})")
        elif category == "symptom":
            yield parse_line(f"? {Kind.PEST_DIAGNOSE} ~{code} | {text}")
        elif code in load_label_descriptions()["subjects"]:
            yield parse_line(f"? {Kind.TOPIC_ABOUT} @{code} | {text}")


def build_examples(
    conversations: Sequence[Example], wording_paths: Iterable[Path]
) -> list[Example]:
    augmenter = Augmenter(conversations, wording_paths)
    variants = [
        augmenter.vary_example(example)
        for _ in range(VARIANT_COUNT)
        for example in (*conversations, *map(augmenter.draw_context, augmenter.wordings))
        if example.words
    ]
    return [*variants, *augmenter.join_examples(variants), *list_name_examples()]
