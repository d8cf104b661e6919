"""The one wording of what to do about water, for screens, speech, reminders and reports."""

import re
from dataclasses import dataclass, replace
from datetime import date

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import DailyAdvice, Plan, Watering
from neerbhoomi.advice.rainfed_wording import (
    list_dry_spell_steps,
    render_dry_spell_status,
    render_fallen_rain,
    render_sowing_headline,
    render_sowing_reason,
)
from neerbhoomi.advice.waiting_periods import render_waiting_warning
from neerbhoomi.advice.watering_wording import (
    render_routine,
    render_watering,
    render_watering_headline,
)
from neerbhoomi.advice.wording_context import Message, WordingContext
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.agronomy.sowing import SowingOutlook
from neerbhoomi.localization import Language
from neerbhoomi.localization.formatting import format_quantity

SPACE_AFTER_NUMBER_PATTERN = re.compile(r"(?<=[\d¼½¾]) ")


@dataclass(frozen=True)
class AdviceText:
    # A short line above the headline.
    status: str
    headline: str
    # Whole sentences, or empty.
    detail: str
    # The headline and the detail, with amounts that a speech engine can read.
    spoken: str
    # The headline alone, as a spoken sentence.
    instruction: str
    # For a screen that draws runs, depth, fallen rain and steps: the detail without them.
    note: str
    # What to do in a dry spell.
    steps: list[str]


def asks_about_watering(context: WordingContext) -> bool:
    return context.day.unlogged_since_date is not None and context.day.date == context.today


def render_next_watering(context: WordingContext) -> str:
    if context.day.next_irrigation_date is None:
        return context.translate_with_date("detail.no_next", context.plan.forecast[-1].date)
    return context.translate(
        "detail.next", next_day=context.format_day(context.day.next_irrigation_date)
    )


def render_next_rain(context: WordingContext) -> str:
    rain = context.day.next_rain
    if rain is None:
        return context.translate("detail.no_rain")
    depth = format_quantity(context.language, rain.rain_mm, "millimetre")
    return context.translate("detail.rain", depth=depth, rain_day=context.format_day(rain.date))


def choose_sensor_wording(context: WordingContext) -> tuple[str, list[str]]:
    if context.state.system.is_ponded:
        return "standing_water", [context.translate("detail.standing_water")]
    if context.plan.needs_hand_check:
        return "hand_check", [context.translate("detail.hand_check")]
    names = ["sensor_wet", "wet_but_due"] if context.day.is_due else ["sensor_wet"]
    return "sensor_wet", [context.translate(f"detail.{name}") for name in names]


def choose_wording(context: WordingContext) -> tuple[str, list[str]]:
    """Return the name of the headline, and the details, of a day without an amount."""
    day, calendar, name = context.day, context.state.calendar, context.day.decision.value
    is_rainfed = context.state.field.irrigation_type is IrrigationType.RAINFED
    next_watering = [render_next_watering(context)] if day.next_irrigation_date else []
    match day.decision:
        case Decision.NOT_YET | Decision.WATERED:
            return name, [render_next_watering(context)]
        case Decision.WAIT_FOR_RAIN:
            return name, [render_next_rain(context), context.translate("detail.wait_for_rain")]
        case Decision.WAIT_FOR_CANAL:
            return name, [*next_watering, context.translate("detail.wait_for_canal")]
        case Decision.WAIT_FOR_PUMP if day.next_irrigation_date:
            next_day = context.format_day(day.next_irrigation_date)
            return name, [context.translate("detail.pump_turn", next_day=next_day)]
        case Decision.WAIT_FOR_WIND:
            return name, [context.translate("detail.wait_for_wind"), *next_watering]
        case Decision.SAVE_WATER if day.next_irrigation_date:
            next_day = context.format_day(day.next_irrigation_date)
            return name, [context.translate("detail.save_water", next_day=next_day)]
        case Decision.RAINFED:
            return name, [render_next_rain(context)]
        case Decision.SAVE_WATER:
            return "needs_rain", [render_next_rain(context), context.translate("detail.needs_rain")]
        case Decision.SENSOR_WET:
            return choose_sensor_wording(context)
        case Decision.NOT_SOWN:
            detail = context.translate_with_date("detail.not_sown", calendar.sowing_date)
            return "rainfed_not_sown" if is_rainfed else name, next_watering or [detail]
        case Decision.RESTING:
            end_date = calendar.find_rest_end_date(day.date)
            return name, [context.translate_with_date("detail.resting", end_date)]
        case Decision.READY_TO_HARVEST:
            if warning := render_waiting_warning(context.state, context.language, day.date):
                return "wait_to_harvest", [warning]
        case Decision.DRYING:
            detail = context.translate_with_date("detail.drying", calendar.harvest_date)
            return "rainfed_drying" if is_rainfed else name, [detail]
    return name, [context.translate(f"detail.{name}")]


def render_sowing(context: WordingContext, outlook: SowingOutlook) -> Message:
    figures = [render_fallen_rain(outlook, context.language)] if context.is_complete else []
    return Message(
        context.translate("status.not_sown"),
        render_sowing_headline(context.state, outlook, context.language, context.today),
        [*figures, render_sowing_reason(outlook, context.language)],
    )


def render_dry_spell(context: WordingContext) -> Message:
    steps = list_dry_spell_steps(context.state, context.day, context.language)
    return Message(
        render_dry_spell_status(context.day.dry_day_count, context.language),
        context.translate("headline.needs_rain"),
        [render_next_rain(context), *(steps if context.is_complete else [])],
    )


def render_decision(context: WordingContext) -> Message:
    if context.day.sowing:
        return render_sowing(context, context.day.sowing)
    if context.day.decision is Decision.DRY_SPELL:
        return render_dry_spell(context)
    if context.day.watering:
        return render_watering(context, context.day.watering)
    if context.day.decision is Decision.ROUTINE:
        return render_routine(context)
    name, details = choose_wording(context)
    status = context.translate(f"status.{context.day.decision}")
    return Message(status, context.translate(f"headline.{name}"), details)


def render_message(context: WordingContext) -> Message:
    message = render_decision(context)
    if not asks_about_watering(context):
        return message
    return Message(
        context.translate_with_date("status.unlogged", context.day.unlogged_since_date),
        context.translate("headline.unlogged"),
        [context.translate("detail.unlogged", advice=message.headline)],
    )


def render_sentence(context: WordingContext, text: str) -> str:
    return text if text.endswith("?") else context.translate("sentence", text=text)


def render_speech(context: WordingContext, message: Message) -> str:
    status, headline, details = message
    # Only the status of a watering names its day.
    has_status = context.day.watering and not asks_about_watering(context)
    texts = [status, headline] if has_status else [headline]
    sentences = (render_sentence(context, text) for text in texts)
    return " ".join([*sentences, *details])


def render_advice(
    state: FieldState, plan: Plan, day: DailyAdvice, language: Language, today: date | None = None
) -> AdviceText:
    """Return day's advice as it reads on today, which defaults to day's own date."""
    context = WordingContext(state, plan, day, language, today or day.date)
    status, headline, details = render_message(context)
    # A line must not break between a number and its unit.
    status, headline = (
        SPACE_AFTER_NUMBER_PATTERN.sub("\u00a0", text) for text in (status, headline)
    )
    spoken_message = render_message(replace(context, is_spoken=True))
    notes = render_message(replace(context, is_complete=False)).details
    return AdviceText(
        status=status,
        headline=headline,
        detail=" ".join(details),
        spoken=render_speech(context, spoken_message),
        instruction=render_sentence(context, spoken_message.headline),
        note=" ".join(notes),
        steps=list_dry_spell_steps(state, day, language),
    )


def render_next_amount(
    state: FieldState, plan: Plan, watering: Watering, language: Language
) -> str:
    """Return a spoken sentence with the amount of a coming watering."""
    context = WordingContext(state, plan, plan.today, language, state.today, is_spoken=True)
    headline = render_watering_headline(context, watering)
    return context.translate("detail.next_amount", advice=headline)
