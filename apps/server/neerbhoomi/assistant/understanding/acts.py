"""What a clause does besides asking: it agrees, corrects, thanks, or reports an event."""

import re
from collections.abc import Set
from functools import cache

from neerbhoomi.assistant.phrase_patterns import normalize_text, read_vocabulary
from neerbhoomi.assistant.state import DialogueAct, RecordKind, Request
from neerbhoomi.assistant.understanding.vocabulary import DATA_DIRECTORY

# Of two acts in one clause, as in "no, say that again", the earlier in this list counts.
SUBJECTLESS_ACTS = (
    DialogueAct.REPEAT,
    DialogueAct.MORE,
    DialogueAct.WHY,
    DialogueAct.UNSURE,
    DialogueAct.DENY,
    DialogueAct.THANKS,
    DialogueAct.AFFIRM,
    DialogueAct.HELLO,
)
JOB_ATTRIBUTES = ("fertilizer", "micronutrient", "sulphur", "weed", "spray", "medicine", "scouting")


@cache
def load_grammar() -> dict[str, re.Pattern[str]]:
    return read_vocabulary(DATA_DIRECTORY / "grammar.yaml")


def collect_forms(text: str) -> frozenset[str]:
    """Return the names of the patterns of data/grammar.yaml that text has."""
    words = normalize_text(text)
    forms = {name for name, pattern in load_grammar().items() if pattern.search(words)}
    return frozenset(forms | {"question"} if "?" in text else forms)


def find_record_kind(request: Request) -> RecordKind | None:
    if request.soil_feel and request.has_any("soil", "soil_moisture"):
        return RecordKind.SOIL_CHECK
    if request.problem_codes or request.symptom_codes or request.scheme_code:
        return None
    if request.has_any("rain") and not request.has_any("irrigating", "pump"):
        return RecordKind.RAIN
    if request.has_any(*JOB_ATTRIBUTES) or request.ingredient_code:
        return RecordKind.JOB
    if request.has_any("water", "pump", "last_watering") or request.duration_minutes:
        return RecordKind.WATERING
    return None


def is_report(request: Request, forms: Set[str]) -> bool:
    if request.record_kind is None or not forms.isdisjoint(
        {"question", "inquiry", "future", "ineffective"}
    ):
        return False
    corrects_amount = request.is_correction and (request.duration_minutes or request.depth_mm)
    return (
        bool(corrects_amount)
        or request.record_kind is RecordKind.SOIL_CHECK
        or bool(forms & {"completed", "not_done"})
    )


def choose_act(request: Request, forms: Set[str]) -> DialogueAct | None:
    if DialogueAct.RECALL in forms:
        return DialogueAct.RECALL
    if DialogueAct.UNDO in forms and (request.record_kind or request.intent is None):
        return DialogueAct.UNDO
    if is_report(request, forms):
        return DialogueAct.REPORT
    if request.intent is None and "switch" in forms and (request.field_id or request.crop_code):
        return DialogueAct.SELECT_FIELD
    acts = SUBJECTLESS_ACTS if request.intent is None else (DialogueAct.DENY, DialogueAct.AFFIRM)
    act = next((act for act in acts if act in forms), None)
    # "Okay, and is that enough?" agrees to nothing.
    return None if act is DialogueAct.AFFIRM and "question" in forms else act


def is_possible_report(request: Request, forms: Set[str]) -> bool:
    """Return whether a statement tells of a watering or rain without a known verb."""
    day_offset = request.day_offset or 0
    has_time = request.duration_minutes or day_offset < 0 or request.has_any("time_of_day")
    has_amount = request.depth_mm or (request.rain_size and day_offset < 0)
    is_watering = request.record_kind is RecordKind.WATERING and has_time
    is_rain = request.record_kind is RecordKind.RAIN and request.day_count and has_amount
    return (
        bool(is_watering or is_rain)
        and day_offset <= 0
        and forms.isdisjoint({"question", "inquiry", "future"})
    )
