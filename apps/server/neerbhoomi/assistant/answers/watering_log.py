"""Logs a watering that the farmer reports, after reading it back."""

from datetime import date
from uuid import uuid4

from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.agronomy.scheduling import find_partial_run_minutes
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.wording import format_day, format_depth
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardTarget, Intent
from neerbhoomi.assistant.state import DialogueState, PendingWatering, Request
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.errors import InvalidInputError, NotFoundError
from neerbhoomi.irrigation_events.waterings import (
    MAX_DURATION_MINUTES,
    WateringAmount,
    build_amount_columns,
    check_log_date,
    create_irrigation_event,
    update_irrigation_event,
)
from neerbhoomi.localization.formatting import format_date, format_duration


def choose_amount(field: Field, request: Request, *, is_complete: bool) -> WateringAmount:
    """Without a pump set-up, hours give no depth, and the watering counts as a full one."""
    if request.depth_mm:
        return WateringAmount(gross_mm=request.depth_mm)
    state = load_field_state(field)
    minutes = request.duration_minutes
    if minutes is None and not is_complete:
        minutes = find_partial_run_minutes(state.system)
    has_flow = state.system.net_mm_per_minute is not None
    return WateringAmount(duration_minutes=minutes if has_flow else None)


def render_amount(context: Context, amount: WateringAmount) -> str:
    if amount.gross_mm:
        return context.translate("watering_log.depth", depth=format_depth(context, amount.gross_mm))
    if amount.duration_minutes:
        duration = format_duration(context.language, amount.duration_minutes)
        return context.translate("watering_log.duration", duration=duration)
    return context.translate("watering_log.full")


def render_watering(context: Context, name: str, amount: WateringAmount, day: date) -> str:
    return context.translate(
        f"watering_log.{name}", amount=render_amount(context, amount), day=format_day(context, day)
    )


def refuse_watering(context: Context, error_code: str) -> Answer:
    name = error_code if error_code in ("date_in_future", "watering_too_deep") else "refused"
    return Answer([context.translate(f"watering_log.{name}")], is_answered=False)


def propose_watering(context: Context, state: DialogueState) -> Answer:
    field, minutes = context.crop_field, context.request.duration_minutes
    if field is None:
        return ask_for_field(context)
    if minutes and minutes > MAX_DURATION_MINUTES:
        return refuse_watering(context, "watering_too_deep")
    previous = state.watering
    is_complete = state.awaits_watering_date or (previous is not None and previous.is_complete)
    amount = choose_amount(field, context.request, is_complete=is_complete)
    try:
        check_log_date(field, context.asked_date)
        build_amount_columns(field, amount)
    except InvalidInputError as error:
        return refuse_watering(context, error.code)

    note = None
    if minutes and amount == WateringAmount():
        duration = format_duration(context.language, minutes)
        note = context.translate("watering_log.no_pump", duration=duration)
    request = context.request.merge_slots(Request(field_id=field.id))
    pending = PendingWatering(
        event_id=uuid4(), date=context.asked_date, request=request, is_complete=is_complete
    )
    if previous and previous.is_logged and previous.request.field_id == field.id:
        pending = pending.model_copy(update={"event_id": previous.event_id, "is_logged": True})
    question_name = "correction" if pending.is_logged else "question"
    return Answer(
        [note, render_watering(context, question_name, amount, context.asked_date)],
        subject=context.translate("irrigation.subject"),
        is_answered=False,
        suggestions=("yes", "no"),
        watering=pending,
        request=Request(intent=Intent.IRRIGATION, field_id=field.id),
    )


def confirm_watering(context: Context, pending: PendingWatering) -> Answer:
    field = context.field
    if field is None or field.id != pending.request.field_id:
        return refuse_watering(context, "field_not_found")
    amount = choose_amount(field, pending.request, is_complete=pending.is_complete)
    store_watering = update_irrigation_event if pending.is_logged else create_irrigation_event
    try:
        store_watering(field, pending.event_id, pending.date, amount)
    except (InvalidInputError, NotFoundError) as error:
        return refuse_watering(context, error.code)
    card = AnswerCard(
        kind="water",
        title=context.translate("watering_log.title"),
        subtitle=f"{field.name} · {format_date(context.language, pending.date)}",
        target=AnswerCardTarget(screen="irrigation", field_id=field.id),
    )
    text = render_watering(context, "logged", amount, pending.date)
    return Answer(
        [text],
        subject=card.title,
        cards=[card],
        suggestions=("next_watering",),
        logged_watering=pending.model_copy(update={"is_logged": True}),
    )
