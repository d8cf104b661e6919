"""Keeps further reports waiting, since only one record at a time is read back."""

from collections.abc import Iterator, Sequence

from neerbhoomi.assistant.record_references import is_further_report
from neerbhoomi.assistant.reported_values import get_report_kind
from neerbhoomi.assistant.state import (
    RECORD_KIND_BY_KIND,
    DialogueState,
    RecordChange,
    RecordKind,
    Request,
)
from neerbhoomi.fields.models import Field


def expand_farm_reports(requests: Sequence[Request], fields: Sequence[Field]) -> Iterator[Request]:
    """Yield "I watered all the fields" once for each. One record of rain covers them all."""
    sown_fields = [field for field in fields if not field.is_empty]
    for request in requests:
        is_per_field = RECORD_KIND_BY_KIND.get(request.kind) not in (None, RecordKind.RAIN)
        is_farm_wide = request.has_any("all_fields") and not request.has_any_slot(
            "field_id", "crop_code"
        )
        if is_per_field and is_farm_wide and sown_fields:
            yield from (request.merge_slots(Request(field_id=field.id)) for field in sown_fields)
        else:
            yield request


def build_queued_report(
    request: Request, state: DialogueState, *, is_first_request: bool
) -> Request | None:
    """Return request as a report of its own, if another still awaits its yes or a detail."""
    is_waiting = state.pending_change or state.incomplete_report
    if state.proposed_record and is_further_report(request):
        if request.kind not in RECORD_KIND_BY_KIND:
            request = request.replace_kind(get_report_kind(state.proposed_record))
    elif is_first_request or not (request.record_kind and is_waiting):
        return None
    day_slots = ("day_offset", "day_count") if request.kind in RECORD_KIND_BY_KIND else ()
    return state.request.select_slots(*day_slots).merge_slots(request.omit_slots("is_unequivocal"))


def drop_orphaned_records(state: DialogueState, fields: Sequence[Field]) -> DialogueState:
    """Return state without its records if one of their fields has been deleted."""
    change, field_ids = state.pending_change or RecordChange(), {field.id for field in fields}
    records = filter(None, (state.last_record, change.old, change.new))
    if all(field_ids.issuperset((item.field_id, *item.other_field_ids)) for item in records):
        return state
    return state.model_copy(update={"last_record": None, "pending_change": None})
