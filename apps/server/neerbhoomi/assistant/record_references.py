"""Completes a report with the record or question before it."""

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueAct, DialogueState, Record, RecordKind, Request

RECORD_SLOTS = (
    "day_offset",
    "duration_minutes",
    "depth_mm",
    "soil_feel",
    "rain_size",
    "weight_kg",
    "bag_count",
)
RECORD_KIND_BY_INTENT: dict[Intent | None, RecordKind] = {
    Intent.IRRIGATION: RecordKind.WATERING,
    Intent.FERTILIZER_DOSE: RecordKind.JOB,
}


def assign_bare_number(request: Request, record: Record) -> Request:
    """Read "make it two and a half" as hours if record has hours, and as millimetres of rain."""
    if request.bare_number and record.duration_minutes:
        amount = Request(duration_minutes=60 * request.bare_number)
    elif request.bare_number and record.kind is RecordKind.RAIN:
        amount = Request(depth_mm=request.bare_number)
    else:
        return request
    return request.omit_slots("has_unread_number").merge_slots(amount)


def resolve_report(request: Request, state: DialogueState) -> Request | None:
    """Return the report that request completes or corrects, as "no, yesterday" does."""
    if request.act is DialogueAct.UNDO or request.is_question:
        return None
    is_after_record = state.request.act is DialogueAct.REPORT and request.is_correction
    record = state.pending_change.new if state.pending_change else None
    record = record or (state.last_record if is_after_record else None)
    if (
        record
        and request.is_correction
        and not request.has_any_slot(*RECORD_SLOTS, "field_id", "crop_code")
    ):
        request = assign_bare_number(request, record)
    kind = RECORD_KIND_BY_INTENT.get(state.request.intent)
    if (
        request.is_done
        and request.day_count
        and request.intent is None
        and kind
        and not (record or state.incomplete_report)
    ):
        # "I gave it on Monday" reports what the last answer was about.
        subject = state.request.select_slots("attributes", "ingredient_code")
        return subject.merge_slots(request.omit_slots("attributes")).merge_slots(
            Request(act=DialogueAct.REPORT, record_kind=kind)
        )
    is_elliptical = request.intent is None or request.record_kind or request.soil_feel
    if not (
        is_elliptical
        and request.has_any_slot(
            *RECORD_SLOTS, "field_id", "crop_code", "ingredient_code", "has_unread_number"
        )
    ):
        return None
    report = request.merge_slots(Request(act=DialogueAct.REPORT))
    if state.incomplete_report:
        return state.incomplete_report.omit_slots("has_unread_number").merge_slots(report)
    if state.awaits_watering_date and request.day_count and request.act is not DialogueAct.REPORT:
        return report.merge_slots(Request(record_kind=RecordKind.WATERING))
    if record is None or request.record_kind not in (None, record.kind):
        return None
    return report.merge_slots(Request(record_kind=record.kind, is_correction=True))
