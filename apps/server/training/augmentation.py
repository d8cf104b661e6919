"""Varies the examples: other names, words around them, and two requests in one turn."""

import random
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from pathlib import Path

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.understanding.network import Tag
from neerbhoomi.assistant.understanding.sentences import parse_sentence
from neerbhoomi.assistant.understanding.spans import TAG_BY_CATEGORY
from neerbhoomi.assistant.understanding.vocabulary import list_names, load_crop_terms
from neerbhoomi.assistant.understanding.words import split_written_words
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization import Language, translate
from training.corpus import (
    Example,
    LabelledSpan,
    join_requests,
    load_label_descriptions,
    parse_line,
    splice_words,
)
from training.wordings import PLACEHOLDER, Words, read_wordings

VARIANT_COUNT = 2
SUGGESTION_COPY_COUNT = 6
# Fewer spans than this do not show what a kind's spans look like, so those of any kind are used.
MIN_POOL_SIZE = 12
EXCHANGEABLE_TAGS = (Tag.CROP, Tag.FIELD, Tag.PLACE, Tag.PROBLEM)
EXCHANGE_FRACTION = 0.4
# An invented name teaches the network to mark a word that it has never seen.
INVENTED_TAGS = (Tag.PRODUCT, Tag.CROP, Tag.PLACE)
INVENTED_FRACTION = 0.07
LATIN_FORMS = ("en", "hl", "tl")
FILLER_FRACTION = 0.2
BACKGROUND_FRACTION = 0.25
TRAILING_BACKGROUND_FRACTION = 0.25
JOINED_FRACTION = 0.025
REPEATED_KIND_FRACTION = 0.1
ANY_CONTEXT_FRACTION = 0.2
MISSPELT_FRACTION = 0.06
MIN_MISSPELT_LENGTH = 5
VOWELS = "aeiou"
CONSONANTS = "bcdfgklmnprstvxz"
# Only the previous turn tells these two apart: "no, the potato".
CONTEXT_BOUND_KINDS = (Kind.SAME, Kind.LOG_CORRECT)


def misspell_word(word: str) -> str:
    """Return word without one letter, with two exchanged, or with another vowel."""
    if (
        len(word) < MIN_MISSPELT_LENGTH
        or not word.isalpha()
        or random.random() >= MISSPELT_FRACTION
    ):
        return word
    index = random.randrange(1, len(word) - 1)
    start, letter, following, rest = word[:index], word[index], word[index + 1], word[index + 2 :]
    vowel = random.choice(VOWELS) if letter in VOWELS else letter * 2
    return start + random.choice([following, following + letter, vowel + following]) + rest


def invent_name() -> str:
    consonants = random.choices(CONSONANTS, k=random.randint(3, 5))
    return "".join(letter + random.choice([*VOWELS, ""]) for letter in consonants)


class Augmenter:
    def __init__(self, conversations: Sequence[Example], wording_paths: Iterable[Path]) -> None:
        self.wordings, self._pools = read_wordings(wording_paths)
        self._previous_kinds: dict[Kind, list[Kind | None]] = defaultdict(lambda: [None])
        for example in conversations:
            self._previous_kinds[example.kind].append(example.previous_kind)
            for span in example.spans:
                key = (example.language_form, span.tag)
                self._pools[key].append(example.get_span_words(span))
                self._pools[*key, example.kind].append(example.get_span_words(span))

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
        is_nameable = span.tag in INVENTED_TAGS and example.language_form in LATIN_FORMS
        if is_nameable and not example.list_labels("@") and random.random() < INVENTED_FRACTION:
            return (invent_name(),)
        if is_placeholder and span.value:
            return self._draw_words(example, span.value) or words
        is_exchanged = span.tag in EXCHANGEABLE_TAGS and random.random() < EXCHANGE_FRACTION
        return (self._draw_words(example, span.tag) if is_exchanged else ()) or words

    def draw_context(self, example: Example) -> Example:
        """Return example after a turn of its own kind, of any kind, or of a usual kind."""
        kind = example.kind
        if kind.sets_subject and random.random() < REPEATED_KIND_FRACTION:
            return replace(example, previous_kind=kind)
        if kind not in CONTEXT_BOUND_KINDS and random.random() < ANY_CONTEXT_FRACTION:
            kind = random.choice(list(self._previous_kinds))
        return replace(example, previous_kind=random.choice(self._previous_kinds[kind]))

    def vary_example(self, example: Example) -> Example:
        for span in reversed(example.spans):
            example = splice_words(example, span.indices, self._draw_span(example, span))
        if example.kind.sets_subject and random.random() < BACKGROUND_FRACTION:
            index = len(example.words) if random.random() < TRAILING_BACKGROUND_FRACTION else 0
            words = self._draw_words(example, "background")
            example = splice_words(example, range(index, index), words)
        if random.random() < FILLER_FRACTION:
            example = splice_words(example, range(0), self._draw_words(example, "filler"))
        return replace(example, words=tuple(map(misspell_word, example.words)))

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
            # Half of the pairs start with a report, as in "I watered, so when is the next?".
            reports = [example for example in group if example.kind.area == "log"]
            count = round(JOINED_FRACTION * len(group))
            for first in (*random.sample(group, count), *random.sample(reports, count)):
                second = random.choice(group)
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


def list_suggestion_examples() -> Iterator[Example]:
    for name, labels in load_label_descriptions()["suggestions"].items():
        for language in Language:
            text = translate(language, f"assistant/suggestions.{name}")
            sentence = parse_sentence(text)
            spans = [
                LabelledSpan(TAG_BY_CATEGORY[mention.category], mention.indices, None)
                for mention in sentence.list_mentions("crop", "nutrient", "day", "two_way_day")
                if mention.is_exact
            ]
            yield replace(parse_line(f"{language} {labels} | {text}"), spans=tuple(spans))


def build_examples(
    conversations: Sequence[Example], wording_paths: Iterable[Path]
) -> list[Example]:
    augmenter = Augmenter(conversations, wording_paths)
    wordings = [*augmenter.wordings, *list(list_suggestion_examples()) * SUGGESTION_COPY_COUNT]
    variants = [
        augmenter.vary_example(example)
        for _ in range(VARIANT_COUNT)
        for example in (*conversations, *map(augmenter.draw_context, wordings))
        if example.words
    ]
    return [*variants, *augmenter.join_examples(variants), *list_name_examples()]
