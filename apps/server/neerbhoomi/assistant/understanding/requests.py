"""Turns a turn's text into one request for each thing that it asks or tells."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.state import RECORD_KIND_BY_KIND, Request
from neerbhoomi.assistant.understanding.field_names import mark_field_names
from neerbhoomi.assistant.understanding.labels import (
    Clause,
    choose_kind,
    compute_certainty,
    read_labels,
)
from neerbhoomi.assistant.understanding.network import Tag, load_network
from neerbhoomi.assistant.understanding.sentences import (
    MAX_WORD_COUNT,
    build_sentence,
    parse_sentence,
)
from neerbhoomi.assistant.understanding.slots import Speaker, fill_slots
from neerbhoomi.assistant.understanding.spans import VALUE_TAGS, Span, list_spans
from neerbhoomi.assistant.understanding.spelling import correct_spelling
from neerbhoomi.assistant.understanding.words import is_numeral, split_written_words

MIN_LISTED_PROBABILITY = 0.8
MIN_TURN_END_PROBABILITY = 0.25
MIN_SPLIT_PROBABILITY = 0.35
MIN_SPLIT_REPORT_CERTAINTY = 0.8
MAX_CLAUSE_COUNT = 3
# "The price of wheat and mustard" is two requests.
SEPARATE_TAGS = (Tag.FIELD, Tag.CROP, Tag.PROBLEM, Tag.PLACE)
REPORT_SEPARATE_TAGS = (*SEPARATE_TAGS, Tag.PRODUCT, Tag.DAY)
# These compare or combine the things that they name.
JOINT_KINDS = (Kind.WATER_ORDER, Kind.SOW_INTERCROP, Kind.SOW_CHOICE, Kind.PEST_DIAGNOSE)


def separate_spans(spans: Sequence[Span], kind: Kind) -> list[list[Span]]:
    """Return each request's spans. "2 bags of urea and 1 of DAP" pairs its values in order."""
    spans_by_tag: dict[Tag, list[Span]] = defaultdict(list)
    # Of "maize after the potato", either can be meant, and the wrong crop's figures would mislead.
    min_probability = 0.5 if kind.area == "sow" else MIN_LISTED_PROBABILITY
    for span in spans:
        if span.probability >= min_probability:
            spans_by_tag[span.tag].append(span)
    tags = REPORT_SEPARATE_TAGS if kind in RECORD_KIND_BY_KIND else SEPARATE_TAGS
    for tag in () if kind in JOINT_KINDS or not kind.sets_subject else tags:
        count = len(spans_by_tag[tag])
        paired_tags = [item for item in (tag, *VALUE_TAGS) if len(spans_by_tag[item]) == count]
        # Two days without two amounts are one day, as in "yesterday ... in the morning".
        if count > 1 and set(paired_tags) != {Tag.DAY}:
            shared = [span for span in spans if span.tag not in paired_tags]
            return [
                shared + [spans_by_tag[item][index] for item in paired_tags]
                for index in range(min(count, MAX_CLAUSE_COUNT))
            ]
    # Of two names for one slot, the likelier comes last and is kept.
    return [sorted(spans, key=lambda span: span.probability)]


def parse_clause(clause: Clause) -> Iterator[Request]:
    labels, spans = read_labels(clause), list(list_spans(clause.sentence, clause.reading))
    marked_words = {word for span in spans for word in span.words.words}
    if labels.record_kind and any(map(is_numeral, set(clause.sentence.words) - marked_words)):
        labels = labels.merge_slots(Request(has_unread_amount=True))
    for group in separate_spans(spans, choose_kind(clause)):
        yield fill_slots(labels, group, clause.speaker)


def has_usual_ending(text: str) -> bool:
    """Return whether turns often end as text does, unlike "how much water for"."""
    reading = load_network().read_sentence(parse_sentence(text), None)
    return reading.turn_ends[-1] >= MIN_TURN_END_PROBABILITY


def read_clause(words: Sequence[str], speaker: Speaker) -> Clause:
    sentence = mark_field_names(build_sentence(words), speaker.field_names)
    return Clause(sentence, load_network().read_sentence(sentence, speaker.previous_kind), speaker)


def is_own_request(clause: Clause) -> bool:
    """A circumstance, such as "we have not watered yet", can look like a report."""
    kind = choose_kind(clause)
    if kind not in RECORD_KIND_BY_KIND:
        return kind not in (Kind.OTHER_UNCLEAR, Kind.SAME)
    is_denied = kind is Kind.LOG_WATERING and clause.sentence.list_mentions("negation")
    return compute_certainty(clause, kind) >= MIN_SPLIT_REPORT_CERTAINTY and not is_denied


def split_clauses(whole: Clause) -> list[Clause]:
    """Split whole where a second request begins, if each part is then understood."""
    sentence, reading, speaker = whole
    starts = [
        index
        for index, value in enumerate(reading.request_starts)
        if index and value > MIN_SPLIT_PROBABILITY
    ]
    bounds = [0, *starts[: MAX_CLAUSE_COUNT - 1], len(sentence.words)] if starts else []
    clauses = []
    for start, end in pairwise(bounds):
        clause = read_clause(sentence.written_words[start:end], speaker)
        if not is_own_request(clause) and choose_kind(whole) is not Kind.OTHER_UNCLEAR:
            return [whole]
        clauses.append(clause)
        kind = choose_kind(clause)
        speaker = replace(speaker, previous_kind=kind) if kind.sets_subject else speaker
    return clauses or [whole]


def parse_requests(text: str, speaker: Speaker) -> list[Request]:
    """Return at least one request, in the order in which they were said."""
    if not (words := split_written_words(text)[:MAX_WORD_COUNT]):
        return [Request(kind=Kind.OTHER_UNCLEAR)]
    whole = read_clause(words, speaker)
    if choose_kind(whole) is Kind.OTHER_UNCLEAR:
        corrected_words = correct_spelling(whole.sentence)
        whole = whole if corrected_words == words else read_clause(corrected_words, speaker)
    requests: list[Request] = []
    for clause in split_clauses(whole):
        for request in parse_clause(clause):
            requests += [request] if request not in requests else []
    if any(request.kind in (Kind.NO, Kind.LOG_CORRECT, Kind.OTHER_UNCLEAR) for request in requests):
        requests = [request for request in requests if request.kind is not Kind.YES]
    # In "sowing time and varieties of pea", the first request's crop comes last.
    first, last = requests[0], requests[-1]
    if first.area == last.area and not first.has_any_slot("crop_code", "field_id"):
        requests[0] = first.merge_slots(last.select_slots("crop_code", "field_id", "unknown_crop"))
    return requests
