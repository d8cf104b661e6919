"""Turns a turn's text into one request for each thing that it asks or tells."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import replace
from functools import reduce
from itertools import pairwise

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.field_names import mark_field_names
from neerbhoomi.assistant.understanding.network import Reading, Tag, find_likeliest, load_network
from neerbhoomi.assistant.understanding.sentences import Sentence, build_sentence, parse_sentence
from neerbhoomi.assistant.understanding.slots import Span, Speaker, read_span

# Below these, the assistant asks back. A wrong answer costs more than a question.
MIN_KIND_PROBABILITY = 0.5
MIN_SUBJECT_PROBABILITY = 0.5
MIN_PLAIN_YES_PROBABILITY = 0.85
MIN_SYMPTOM_PROBABILITY = 0.25
MIN_CAUSE_PROBABILITY = 0.01
MIN_TURN_END_PROBABILITY = 0.33
MAX_SYMPTOM_COUNT = 3
MAX_CLAUSE_COUNT = 3
# "The price of wheat and mustard" is two requests.
SEPARATE_TAGS = (Tag.FIELD, Tag.CROP, Tag.PROBLEM, Tag.PLACE)
# These compare or combine the things that they name.
JOINT_KINDS = (Kind.WATER_ORDER, Kind.SOW_INTERCROP, Kind.SOW_CHOICE, Kind.PEST_DIAGNOSE)


def list_likely(probabilities: Mapping[str, float], minimum: float = 0.5) -> list[str]:
    labels = [label for label in probabilities if label and probabilities[label] >= minimum]
    return sorted(labels, key=lambda label: -probabilities[label])


def list_spans(sentence: Sentence, reading: Reading) -> Iterator[Span]:
    tags = list(map(find_likeliest, reading.tags))
    inner_indices = {index for item in sentence.mentions for index in item.indices[1:]}
    starts = [
        index
        for index, tag in enumerate(tags)
        if tags[:index][-1:] != [tag]
        or (reading.span_starts[index] > 0.5 and index not in inner_indices)
    ]
    for start, end in pairwise([*starts, len(tags)]):
        if tags[start] is not Tag.NONE:
            yield Span(tags[start], build_sentence(sentence.written_words[start:end]))


def choose_kind(reading: Reading) -> Kind:
    kind = find_likeliest(reading.kinds)
    is_subject_unclear = max(reading.subjects.values()) < MIN_SUBJECT_PROBABILITY
    if reading.kinds[kind] < MIN_KIND_PROBABILITY or (kind.area == "topic" and is_subject_unclear):
        return Kind.OTHER_UNCLEAR
    return kind


def read_labels(sentence: Sentence, reading: Reading) -> Request:
    kind = choose_kind(reading)
    recalled = sentence.list_codes("recalled") if kind is Kind.RECALL else ()
    request = Request(
        kind=kind,
        attributes=(*list_likely(reading.flags), *sentence.list_codes("detail"), *recalled),
        subject_code=find_likeliest(reading.subjects) or None,
        form_codes=sentence.list_codes("form"),
        season_code=sentence.find_code("season"),
        day_period=sentence.find_code("day_period"),
        is_plain_yes=reading.kinds[Kind.YES] >= MIN_PLAIN_YES_PROBABILITY,
    )
    if kind is not Kind.PEST_DIAGNOSE:
        return request
    causes = list_likely(reading.causes, MIN_CAUSE_PROBABILITY)
    symptoms = list_likely(reading.symptoms, MIN_SYMPTOM_PROBABILITY)[:MAX_SYMPTOM_COUNT]
    description = Request(
        symptom_codes=tuple(symptoms),
        cause_probabilities={code: reading.causes[code] for code in causes},
    )
    return request.merge_slots(description)


def add_slots(request: Request, other: Request) -> Request:
    """Return request with the slots of other. Lists are joined, and other values replaced."""
    joined = {
        name: tuple(dict.fromkeys(values + getattr(other, name)))
        for name, values in request
        if isinstance(values, tuple)
    }
    return request.merge_slots(other).model_copy(update=joined)


def separate_spans(spans: Sequence[Span], kind: Kind) -> list[list[Span]]:
    """Return the spans of each of one or two requests."""
    tags = (*SEPARATE_TAGS, Tag.PRODUCT) if kind.area == "log" else SEPARATE_TAGS
    for tag in () if kind in JOINT_KINDS or not kind.sets_subject else tags:
        if len(names := [span for span in spans if span.tag is tag]) > 1:
            return [[span for span in spans if span.tag is not tag] + [name] for name in names[:2]]
    return [list(spans)]


def parse_clause(sentence: Sentence, reading: Reading, speaker: Speaker) -> Iterator[Request]:
    labels, kind = read_labels(sentence, reading), choose_kind(reading)
    is_past = ((kind is Kind.SAME and speaker.previous_kind) or kind).is_about_past
    for spans in separate_spans(list(list_spans(sentence, reading)), kind):
        slots = (read_span(span, speaker, is_past=is_past) for span in spans)
        yield reduce(add_slots, slots, labels)


def has_usual_ending(text: str) -> bool:
    """Return whether turns often end as text does, unlike "how much water for"."""
    reading = load_network().read_sentence(parse_sentence(text), None)
    return reading.turn_ends[-1] >= MIN_TURN_END_PROBABILITY


def parse_requests(text: str, speaker: Speaker) -> list[Request]:
    """Return at least one request, in the order in which they were said."""
    sentence = mark_field_names(parse_sentence(text), speaker.field_names)
    if not sentence.words:
        return [Request(kind=Kind.OTHER_UNCLEAR)]
    reading = load_network().read_sentence(sentence, speaker.previous_kind)
    starts = [index for index, value in enumerate(reading.request_starts) if index and value > 0.5]
    requests: list[Request] = []
    for start, end in pairwise([0, *starts[: MAX_CLAUSE_COUNT - 1], len(sentence.words)]):
        clause = sentence
        if starts:
            words = build_sentence(sentence.written_words[start:end])
            clause = mark_field_names(words, speaker.field_names)
            reading = load_network().read_sentence(clause, speaker.previous_kind)
        for request in parse_clause(clause, reading, speaker):
            requests += [request] if request not in requests else []
        if (kind := choose_kind(reading)).sets_subject:
            speaker = replace(speaker, previous_kind=kind)
    return requests
