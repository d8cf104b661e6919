"""What the farmer tells: each record is read back, and stored only after a plain yes."""

from dataclasses import replace
from uuid import uuid4

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field, ask_which_field
from neerbhoomi.assistant.answers.wording import format_day, format_depth
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.record_references import is_further_report, names_value
from neerbhoomi.assistant.records import apply_change, list_records, validate_record
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardTarget, Intent
from neerbhoomi.assistant.reported_values import (
    build_record,
    find_rain_mm,
    find_soil_feel,
    get_report_kind,
)
from neerbhoomi.assistant.state import (
    DialogueState,
    Record,
    RecordChange,
    RecordKind,
    Request,
)
from neerbhoomi.field_operations.products import find_product
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import get_owned_field
from neerbhoomi.infrastructure.errors import InvalidInputError, NotFoundError
from neerbhoomi.localization.formatting import (
    format_date,
    format_duration,
    format_list,
    format_quantity,
)

MAX_NAMED_FIELD_COUNT = 2
EXPLAINED_ERROR_CODES = ("date_in_future", "watering_too_deep")


def render_entry(context: Context, record: Record) -> str:
    """Return what record holds, as a noun phrase: "a watering of 3 hours"."""
    if record.soil_feel:
        return context.translate(f"records.entry.{record.soil_feel}")
    if kind := record.operation_kind:
        product = find_product(kind, record.product_code)
        name = (
            context.get_text(product.names)
            if product
            else context.translate(
                f"records.product.{'fertilizer' if kind == 'fertilizer' else 'spray'}"
            )
        )
        weight = (
            format_quantity(context.language, record.amount_kg, "kilogram")
            if record.amount_kg
            else ""
        )
        key = f"records.entry.{'weighed_' if weight else ''}{kind}"
        return context.translate(key, product=name, weight=weight)
    if record.duration_minutes:
        amount = format_duration(context.language, record.duration_minutes)
    elif record.depth_mm:
        amount = format_depth(context, record.depth_mm)
    else:
        return context.translate(f"records.entry.{record.kind}_without_amount")
    return context.translate(f"records.entry.{record.kind}", amount=amount)


def render_record(context: Context, name: str, record: Record) -> str:
    entry, day = render_entry(context, record), format_day(context, record.date)
    names = [get_owned_field(context.user, item.field_id).name for item in record.list_copies()]
    field = format_list(context.language, names)
    if len(names) > MAX_NAMED_FIELD_COUNT:
        field = context.translate("records.many_fields", count=len(names))
    return context.translate(f"records.{name}", entry=entry, day=day, field=field)


def build_answer(context: Context, *sentences: str | None) -> Answer:
    subject = context.translate("records.subject")
    return Answer(sentences, is_answered=False, subject=subject, intent=Intent.IRRIGATION)


def refuse_record(context: Context, error_code: str) -> Answer:
    name = error_code if error_code in EXPLAINED_ERROR_CODES else "refused"
    return build_answer(context, context.translate(f"records.{name}"))


def propose_change(context: Context, change: RecordChange, *sentences: str | None) -> Answer:
    answer = build_answer(context, *sentences)
    return replace(answer, suggestions=("yes", "no"), pending_change=change)


def store_change(context: Context, change: RecordChange) -> Answer:
    record = change.new or change.old
    if record is None:
        raise ValueError("change has neither an old nor a new record")
    try:
        apply_change(context.user, change)
    except (InvalidInputError, NotFoundError) as error:
        return refuse_record(context, error.code)
    field = get_owned_field(context.user, record.field_id)
    name = "stored" if change.new else "deleted"
    card = AnswerCard(
        kind="water",
        title=context.translate(f"records.title.{record.kind if change.new else name}"),
        subtitle=f"{field.name} · {format_date(context.language, record.date)}",
        target=AnswerCardTarget(screen="irrigation", field_id=field.id),
    )
    return replace(
        build_answer(context, render_record(context, name, record)),
        is_answered=True,
        subject=card.title,
        cards=[card],
        suggestions=("next_watering", "undo") if change.new else ("next_watering",),
        stored_change=change,
        request=context.request.select_slots("attributes", "ingredient_code").merge_slots(
            Request(kind=get_report_kind(record), intent=Intent.IRRIGATION)
        ),
    )


def find_missing_detail(request: Request, is_correction: bool) -> str | None:
    """Return the key of the question to ask, since a record is never stored on a guess."""
    if is_correction and not names_value(request):
        return "what_to_change"
    if (request.day_count or 1) > 1 or request.has_unread_day:
        return "which_day"
    if request.kind is Kind.LOG_SOIL:
        return None if find_soil_feel(request) or is_correction else "how_wet"
    if request.kind is Kind.LOG_RAIN:
        has_amount = find_rain_mm(request) is not None
        return (
            None
            if has_amount or (is_correction and not request.has_unread_amount)
            else "how_much_rain"
        )
    is_unread = request.has_unread_amount or (request.bare_number and not request.duration_minutes)
    return "how_long" if request.kind is Kind.LOG_WATERING and is_unread else None


def has_same_values(record: Record, other: Record) -> bool:
    identity = {"id", "other_field_ids"}
    return record.model_dump(exclude=identity) == other.model_dump(exclude=identity)


def propose_new_record(context: Context, field: Field, record: Record) -> Answer:
    """Read record back, unless the log already has it."""
    request = context.request
    stored_records = [
        item
        for item in list_records(field, record.kind, record.date)
        if (item.operation_kind, item.product_code) == (record.operation_kind, record.product_code)
    ]
    if not stored_records:
        note = None
        if (
            request.duration_minutes
            and record.kind is RecordKind.WATERING
            and not record.duration_minutes
        ):
            duration = format_duration(context.language, request.duration_minutes)
            note = context.translate("records.no_pump", duration=duration)
        if request.kind is Kind.LOG_RAIN and request.depth_mm is None and find_rain_mm(request):
            note = context.translate("records.estimated_rain")
        question = render_record(context, "question", record)
        return propose_change(context, RecordChange(new=record), note, question)

    same = [item for item in stored_records if has_same_values(item, record)]
    stored = (same or stored_records)[0]
    notice = render_record(context, "exists", stored)
    is_watering = record.kind is RecordKind.WATERING
    is_duplicate = same or (is_watering and not (request.duration_minutes or request.depth_mm))
    if is_duplicate and not (is_watering and request.has_any("add")):
        answer = build_answer(context, notice, context.translate("records.duplicate"))
        return replace(answer, is_answered=True)
    is_addition = is_watering and not request.is_correction
    question = context.translate(
        "records.addition" if is_addition else "records.replacement",
        entry=render_entry(context, record),
    )
    if is_addition:
        return propose_change(context, RecordChange(new=record), notice, question)
    identity = stored.model_dump(include={"id", "date", "is_routine"})
    change = RecordChange(old=stored, new=record.model_copy(update=identity))
    return propose_change(context, change, notice, question)


def propose_deletion(context: Context, field: Field, kind: RecordKind) -> Answer | None:
    is_dated = context.request.day_count or context.request.kind is Kind.LOG_NOT_DONE
    for record in list_records(field, kind, context.asked_date if is_dated else None):
        question = render_record(context, "deletion", record)
        return propose_change(context, RecordChange(old=record), question)
    return None


def find_corrected_change(request: Request, state: DialogueState) -> RecordChange | None:
    """Return the change that request corrects: the one read back, or the one just stored."""
    change = state.pending_change
    if change is None:
        change = RecordChange(old=state.last_record, new=state.last_record)
    if not (request.is_correction and change.new and change.new.kind is request.record_kind):
        return None
    if is_further_report(request):
        return RecordChange(new=change.new.model_copy(update={"id": uuid4(), "amount_kg": None}))
    return change


def answer_record(context: Context, state: DialogueState) -> Answer:
    request = context.request
    corrected = find_corrected_change(request, state)
    base = corrected.new if corrected else None
    if base and not request.has_any_slot("field_id", "crop_code"):
        context = replace(context, field=get_owned_field(context.user, base.field_id))
    field = context.crop_field
    if field is None or (request.unknown_field and not request.crop_code):
        answer = ask_which_field(context) if request.unknown_field else ask_for_field(context)
        return replace(answer, incomplete_report=request.omit_slots("crop_code", "unknown_crop"))
    if name := find_missing_detail(request, is_correction=corrected is not None):
        answer = build_answer(context, context.translate(f"records.{name}"))
        return replace(answer, incomplete_report=request, pending_change=corrected)

    record = build_record(context, field, base, is_whole_run=state.awaits_watering_date)
    try:
        validate_record(field, record)
    except InvalidInputError as error:
        return refuse_record(context, error.code)
    old = corrected.old if corrected else None
    if old and (old.other_field_ids != record.other_field_ids or not has_same_values(old, record)):
        question = render_record(context, "correction", record)
        return propose_change(context, RecordChange(old=old, new=record), question)
    return propose_new_record(context, field, record)


def answer_undo(context: Context, state: DialogueState) -> Answer:
    """Delete the record that the last turn stored at once, and any other only after a yes."""
    request, record, field = context.request, state.last_record, context.crop_field
    pending = state.pending_change
    if state.incomplete_report or (pending and pending.new):
        return build_answer(context, context.translate("records.not_stored"))
    # To "Shall I remove it?", "remove it" is a yes, but "cancel" can mean either.
    if (
        pending
        and request.is_unequivocal
        and not (request.has_any("cancel") or names_value(request))
    ):
        return store_change(context, pending)
    record = pending.old if pending else record
    is_last_record = (
        record is not None
        and request.record_kind in (None, record.kind)
        and (request.day_count is None or context.asked_date == record.date)
        and not (field and (request.field_id or request.crop_code) and field.id != record.field_id)
    )
    if record and is_last_record:
        change, question = RecordChange(old=record), render_record(context, "deletion", record)
        is_just_stored = state.stored_change is not None
        # "The spray entry" is only parsed as some job, so it may not be this one.
        if request.is_unequivocal and is_just_stored and request.record_kind is not RecordKind.JOB:
            return store_change(context, change)
        return propose_change(context, change, question)
    if not (request.record_kind or request.day_count):
        return build_answer(context, context.translate("records.which_entry"))
    kind = request.record_kind or RecordKind.WATERING
    return (field and propose_deletion(context, field, kind)) or build_answer(
        context, context.translate("records.not_found")
    )


def answer_not_done(context: Context, state: DialogueState) -> Answer:
    """Offer to delete the record of what the farmer says did not happen."""
    kind, field = context.request.record_kind, context.crop_field
    deletion = propose_deletion(context, field, kind) if field and kind else None
    answer = build_answer(context, context.translate("records.not_done"))
    return (None if state.pending_change else deletion) or replace(
        answer, suggestions=("irrigation",)
    )


def answer_report(context: Context, state: DialogueState) -> Answer:
    match context.request.kind:
        case Kind.LOG_UNDO:
            return answer_undo(context, state)
        case Kind.LOG_NOT_DONE:
            return answer_not_done(context, state)
        case Kind.LOG_CORRECT:
            return build_answer(context, context.translate("records.nothing_to_correct"))
    return answer_record(context, state)


def repeat_proposal(context: Context, record: Record) -> Answer:
    return propose_change(
        context, RecordChange(new=record), render_record(context, "question", record)
    )
