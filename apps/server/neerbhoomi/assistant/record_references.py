"""Completes a report with the record or question before it."""

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.assistant.intents import NUTRIENTS
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.reported_values import RAIN_MM_BY_SIZE, get_report_kind
from neerbhoomi.assistant.state import (
    RECORD_KIND_BY_KIND,
    DialogueState,
    Record,
    RecordKind,
    Request,
)

VALUE_SLOTS = (
    *("field_id", "crop_code", "unknown_field", "day_count", "has_unread_day", "ingredient_code"),
    *("duration_minutes", "depth_mm", "weight_kg", "bag_count", "bare_number", "has_unread_amount"),
)
WATERING_SLOTS = ("day_count", "has_unread_day", "duration_minutes", "depth_mm")
# With a value, each of these changes the record that was just read back.
CORRECTING_KINDS = (Kind.LOG_CORRECT, Kind.SAME, Kind.YES, Kind.NO)


def names_value(request: Request) -> bool:
    return request.has_any_slot(*VALUE_SLOTS) or request.has_any(
        *SoilFeel, *RAIN_MM_BY_SIZE, *NUTRIENTS, "all_fields"
    )


def is_further_report(request: Request) -> bool:
    """Return whether request adds a record, as "the mustard too" does, and corrects none."""
    names_other = request.has_any_slot("field_id", "crop_code", "ingredient_code")
    is_report = request.kind in (*CORRECTING_KINDS, *RECORD_KIND_BY_KIND)
    return is_report and request.has_any("also") and (names_other or request.has_any(*NUTRIENTS))


def assign_bare_number(request: Request, kind: RecordKind | None) -> Request:
    """Read "make it two and a half" as hours of a watering, and as millimetres of rain."""
    if request.bare_number is None:
        return request
    amounts: dict[RecordKind | None, Request] = {
        RecordKind.WATERING: Request(duration_minutes=60 * request.bare_number),
        RecordKind.RAIN: Request(depth_mm=request.bare_number),
    }
    return amounts.get(kind, Request(has_unread_amount=True)).merge_slots(request)


def find_current_record(state: DialogueState) -> Record | None:
    """Return the record that was just read back or stored."""
    if state.pending_change:
        return state.pending_change.new
    return state.last_record if state.request.area in ("log", "water") else None


def resolve_report(request: Request, state: DialogueState) -> Request | None:
    """Return the report that request completes or corrects, as "no, yesterday" does."""
    incomplete, record = state.incomplete_report, find_current_record(state)
    is_value = request.kind in CORRECTING_KINDS and names_value(request)
    is_value = is_value or request.kind is Kind.LOG_CORRECT
    values = request.omit_slots("kind", "is_unequivocal")
    if incomplete and (is_value or request.kind is incomplete.kind):
        known = incomplete.omit_slots("has_unread_day", "has_unread_amount", "unknown_field")
        return known.merge_slots(assign_bare_number(values, incomplete.record_kind))
    if is_value and state.awaits_watering_date and not state.pending_change:
        # "And the mustard?" and "And tomorrow?" are still questions.
        is_report = request.has_any_slot(*WATERING_SLOTS) and (request.day_offset or 0) <= 0
        return values.replace_kind(Kind.LOG_WATERING) if is_report else None
    is_recent = state.request.area == "log" or request.kind is Kind.LOG_CORRECT
    if record is None or not is_recent:
        return None
    # "It was 12 millimetres" adds to the rain that was read back. Another day's is a new record.
    is_addition = (
        state.pending_change is not None
        and request.kind is get_report_kind(record)
        and not request.has_any_slot("day_count", "field_id", "crop_code")
    )
    if not (is_value or is_addition):
        return None
    report = Request(kind=get_report_kind(record), is_correction=True)
    return assign_bare_number(values, record.kind).merge_slots(report)
