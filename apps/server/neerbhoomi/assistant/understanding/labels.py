"""What a clause asks as a whole: its kind, subject, flags and symptoms."""

from collections import defaultdict
from collections.abc import Mapping
from typing import NamedTuple

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.network import Reading, Tag, find_likeliest_label
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.slots import Speaker
from neerbhoomi.assistant.understanding.spans import KNOWN_NAME_ODDS_FACTOR

# Below these, the assistant asks back. A wrong answer costs more than a question.
MIN_CERTAINTY = 0.55
MIN_SUBJECT_PROBABILITY = 0.5
MIN_UNEQUIVOCAL_PROBABILITY = 0.85
# Training favours flags and symptoms, since they are rare.
MIN_FLAG_PROBABILITY = 0.65
MIN_SYMPTOM_PROBABILITY = 0.3
MIN_CAUSE_PROBABILITY = 0.003
MAX_SYMPTOM_COUNT = 3
REPEATING_KINDS = (Kind.SAME, Kind.LOG_CORRECT, Kind.SELECT_FIELD)
SIMILAR_KINDS = (
    *({kind for kind in Kind if kind.area == area} for area in ("topic", "weather", "price")),
    {Kind.PEST_CONTROL, Kind.PEST_DIAGNOSE, Kind.PEST_PREVENT},
    {
        Kind.PRODUCT_DOSE,
        Kind.PRODUCT_WATER,
        Kind.PRODUCT_SUITABLE,
        Kind.PRODUCT_ABOUT,
        Kind.FERTILIZER_DOSE,
    },
    {Kind.WATER_WHEN, Kind.WATER_AMOUNT},
    {Kind.FIELD_STATUS, Kind.FIELD_ZONE, Kind.FIELD_NDVI, Kind.FIELD_CHANGE},
    {Kind.FIELD_IMAGE, Kind.FIELD_NEXT_IMAGE, Kind.FIELD_CLOUDS},
    {Kind.GROW_GENERAL, Kind.GROW_TILLERING, Kind.GROW_FLOWERING, Kind.GROW_SIZE},
    {Kind.SOW_VARIETY, Kind.SOW_VARIETY_TRAITS},
    {Kind.SOW_SEED_TREATMENT, Kind.PRODUCT_METHOD},
)


class Clause(NamedTuple):
    sentence: Sentence
    reading: Reading
    speaker: Speaker


def list_likely_labels(probabilities: Mapping[str, float], minimum: float) -> list[str]:
    labels = [label for label in probabilities if label and probabilities[label] >= minimum]
    return sorted(labels, key=lambda label: -probabilities[label])


def compute_certainty(clause: Clause, kind: Kind) -> float:
    """Return the probability of kind, and of the kinds that would get much the same answer."""
    group = next((kinds for kinds in SIMILAR_KINDS if kind in kinds), {kind})
    repeating_kinds = {*REPEATING_KINDS, clause.speaker.previous_kind or Kind.SAME}
    group = group | repeating_kinds if kind in repeating_kinds else group
    return sum(clause.reading.kinds[item] for item in group)


def choose_subject(clause: Clause) -> str | None:
    """Return "" for no subject, and None if unsure. A scheme's questions count together."""
    named_codes = {item.code for item in clause.sentence.list_mentions("scheme", "topic")}
    odds = {
        code: probability * (KNOWN_NAME_ODDS_FACTOR if code.partition(".")[0] in named_codes else 1)
        for code, probability in clause.reading.subjects.items()
    }
    odds_by_group: dict[str, dict[str, float]] = defaultdict(dict)
    for code, value in odds.items():
        odds_by_group[code.partition(".")[0]][code] = value
    group = max(odds_by_group.values(), key=lambda item: sum(item.values()))
    is_certain = sum(group.values()) >= MIN_SUBJECT_PROBABILITY * sum(odds.values())
    return find_likeliest_label(group) if is_certain else None


def choose_kind(clause: Clause) -> Kind:
    reading = clause.reading
    kind = find_likeliest_label(reading.kinds)
    is_subject_unclear = kind.area == "topic" and choose_subject(clause) is None
    if compute_certainty(clause, kind) < MIN_CERTAINTY or is_subject_unclear:
        # However it is worded, a product that has failed calls for another.
        is_failed = Tag.TRIED_PRODUCT in map(find_likeliest_label, reading.tags)
        return Kind.PRODUCT_OTHER if is_failed else Kind.OTHER_UNCLEAR
    return kind


def read_description(sentence: Sentence, reading: Reading) -> Request:
    named_codes = sentence.list_codes("symptom")
    odds = {
        code: probability * (KNOWN_NAME_ODDS_FACTOR if code in named_codes else 1)
        for code, probability in reading.symptoms.items()
    }
    causes = list_likely_labels(reading.causes, MIN_CAUSE_PROBABILITY)
    return Request(
        symptom_codes=tuple(list_likely_labels(odds, MIN_SYMPTOM_PROBABILITY) or named_codes)[
            :MAX_SYMPTOM_COUNT
        ],
        cause_probabilities={code: reading.causes[code] for code in causes},
    )


def read_labels(clause: Clause) -> Request:
    (sentence, reading, _), kind = clause, choose_kind(clause)
    recalled = sentence.list_codes("recalled") if kind is Kind.RECALL else ()
    request = Request(
        kind=kind,
        attributes=(
            *sentence.list_codes("detail"),
            *list_likely_labels(reading.flags, MIN_FLAG_PROBABILITY),
            *recalled,
        ),
        subject_code=choose_subject(clause) or None,
        form_codes=sentence.list_codes("form"),
        season_code=sentence.find_code("season"),
        day_period=sentence.find_code("day_period"),
        is_unequivocal=kind in (Kind.YES, Kind.LOG_UNDO)
        and reading.kinds[kind] >= MIN_UNEQUIVOCAL_PROBABILITY
        and not sentence.list_mentions("negation", "hesitation"),
    )
    # "Control of flower drop" describes a symptom, and "control of yellow rust" does not.
    is_described = kind is Kind.PEST_DIAGNOSE or (
        kind is Kind.PEST_CONTROL
        and sentence.find_code("symptom") not in (None, "insects")
        and Tag.PROBLEM not in map(find_likeliest_label, reading.tags)
    )
    return request.merge_slots(read_description(sentence, reading)) if is_described else request
