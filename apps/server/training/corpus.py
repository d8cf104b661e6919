"""Reads labelled conversations, in the format that labels.yaml describes."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path
from typing import NamedTuple

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.understanding.network import Tag
from neerbhoomi.assistant.understanding.vocabulary import read_data_file
from neerbhoomi.assistant.understanding.words import split_written_words
from neerbhoomi.localization import Language

DIRECTORY = Path(__file__).parent
SPAN_PATTERN = re.compile(r"\[([^\[\]]+)\]\(([-!]?[a-z])(?::([^()]*))?\)")
LANGUAGE_BY_INITIAL = {"e": Language.ENGLISH, "h": Language.HINDI, "t": Language.TAMIL}
SECOND_REQUEST_MARK = "+"


class LabelledSpan(NamedTuple):
    tag: Tag
    indices: range
    value: str | None


@dataclass(frozen=True)
class Example:
    words: tuple[str, ...]
    spans: tuple[LabelledSpan, ...]
    kind: Kind
    # With their marks: @subject, +flag, ~symptom and =cause.
    labels: tuple[str, ...]
    # A code of `languages` in labels.yaml, or "?".
    language_form: str
    previous_kind: Kind | None = None
    # The indices of the words at which a further request begins.
    request_starts: tuple[int, ...] = ()

    @property
    def language(self) -> Language | None:
        return LANGUAGE_BY_INITIAL.get(self.language_form[0])

    def list_labels(self, mark: str) -> list[str]:
        return [label[1:] for label in self.labels if label[0] == mark]

    def get_span_words(self, span: LabelledSpan) -> tuple[str, ...]:
        return self.words[span.indices.start : span.indices.stop]


@cache
def load_label_descriptions() -> dict[str, dict[str, str]]:
    return dict(read_data_file(DIRECTORY / "labels.yaml"))


def parse_line(line: str) -> Example:
    head, _, text = line.partition(" | ")
    language, kind, *labels = head.split()
    words: list[str] = []
    spans = []
    position = 0
    for match in SPAN_PATTERN.finditer(text):
        words += split_written_words(text[position : match.start()])
        start, position = len(words), match.end()
        words += split_written_words(match[1])
        tag = Tag(match[2]) if match[2] in Tag else Tag.DENIED
        spans += [LabelledSpan(tag, range(start, len(words)), match[3])] if words[start:] else []
    words += split_written_words(text[position:])
    return Example(tuple(words), tuple(spans), Kind(kind), tuple(labels), language)


def splice_words(example: Example, indices: range, words: tuple[str, ...]) -> Example:
    """Return example with words in place of those at indices, which are a span's or empty."""
    shift = len(words) - len(indices)

    def move_span(span: LabelledSpan) -> LabelledSpan:
        start, stop = span.indices.start, span.indices.stop
        if start >= indices.stop:
            return span._replace(indices=range(start + shift, stop + shift))
        return (
            span._replace(indices=range(start, stop + shift)) if span.indices == indices else span
        )

    return replace(
        example,
        words=(*example.words[: indices.start], *words, *example.words[indices.stop :]),
        spans=tuple(map(move_span, example.spans)),
        request_starts=tuple(
            start + shift * (start >= indices.stop) for start in example.request_starts
        ),
    )


def join_requests(first: Example, second: Example) -> Example:
    """Return one turn of both. Where the network misses their boundary, the second is answered."""
    joined = splice_words(second, range(0), first.words)
    return replace(
        joined,
        spans=(*first.spans, *joined.spans),
        previous_kind=first.previous_kind,
        request_starts=(*first.request_starts, len(first.words)),
    )


def parse_conversation(lines: Iterable[str]) -> Iterator[Example]:
    """Yield each request, and each turn of several requests once more as a whole."""
    turn, previous_kind = None, None
    for line in lines:
        example = replace(parse_line(line), previous_kind=previous_kind)
        if turn and line.startswith(SECOND_REQUEST_MARK):
            example = replace(example, language_form=turn.language_form)
            yield (turn := join_requests(turn, example))
        else:
            turn = example
        yield example
        previous_kind = example.kind if example.kind.sets_subject else previous_kind


def read_examples(paths: Iterable[Path]) -> list[Example]:
    return [
        example
        for path in sorted(paths)
        for conversation in path.read_text(encoding="utf-8").split("\n\n")
        for example in parse_conversation(conversation.strip().splitlines())
        if example.words
    ]


def read_conversations() -> list[Example]:
    return read_examples(DIRECTORY.glob("conversations/*.txt"))
