"""The one wording of what to do about water, for screens, speech, reminders and reports."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date
from itertools import islice
from typing import NamedTuple

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_amounts import add_minutes, compute_amount
from neerbhoomi.advice.plan_types import DailyAdvice, Plan, Watering
from neerbhoomi.advice.rainfed_wording import (
    list_dry_spell_steps,
    render_dry_spell_status,
    render_fallen_rain,
    render_sowing_headline,
    render_sowing_reason,
)
from neerbhoomi.advice.waiting_periods import render_waiting_warning
from neerbhoomi.agronomy.irrigation_system import MINUTES_PER_HOUR, AmountUnit
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.orchards import compute_basin_fraction
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.agronomy.sowing import SowingOutlook
from neerbhoomi.agronomy.watering_rules import WateringPurpose
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import (
    format_clock_time,
    format_date,
    format_duration,
    format_quantity,
    format_relative_day,
)

FRACTION_SIGNS = {0.25: "¼", 0.5: "½", 0.75: "¾"}
SPACE_AFTER_NUMBER_PATTERN = re.compile(r"(?<=[\d¼½¾]) ")
FEET_PER_METRE = 3.28
MAX_WATERING_DETAIL_COUNT = 2
# A smaller shortfall is within the error of the pump's flow.
MIN_SUFFICIENT_SUPPLY_FRACTION = 0.9
PREPARATION_PURPOSES = frozenset({WateringPurpose.PRE_SOWING, WateringPurpose.PUDDLING})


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


class Message(NamedTuple):
    status: str
    headline: str
    details: list[str]


@dataclass(frozen=True)
class AdviceRenderer:
    state: FieldState
    plan: Plan
    day: DailyAdvice
    language: Language
    # The date on which the text is read.
    today: date
    is_spoken: bool = False
    # False leaves out what a screen draws.
    is_complete: bool = True

    @property
    def asks_about_watering(self) -> bool:
        return self.day.unlogged_since_date is not None and self.day.date == self.today

    @property
    def is_early_turn(self) -> bool:
        system = self.state.system
        is_free_to_wait = not (
            system.irrigation_type is IrrigationType.DRIP or system.canal_turns.is_restricted
        )
        return self.state.pump_turns is not None and is_free_to_wait and not self.day.is_due

    def translate(self, key: str, **parameters: object) -> str:
        return translate(
            self.language,
            f"plan.{key}",
            plural_count=0,
            day=self.format_day(self.day.date),
            **parameters,
        )

    def translate_with_date(self, key: str, day: date | None) -> str:
        return self.translate(key, date=format_date(self.language, day or self.day.date))

    def format_day(self, day: date) -> str:
        return format_relative_day(self.language, day, self.today)

    def format_fraction(self, value: float, unit: str) -> str | None:
        """Return value as "2½ inches", if it is written and has such a fraction."""
        whole, fraction = divmod(value, 1)
        if self.is_spoken or fraction not in FRACTION_SIGNS:
            return None
        number = f"{int(whole) or ''}{FRACTION_SIGNS[fraction]}"
        return translate(self.language, f"units.{unit}", plural_count=max(1, value), value=number)

    def format_minutes(self, minutes: int) -> str:
        hours = minutes / MINUTES_PER_HOUR
        hours_text = self.format_fraction(hours, "hour") if hours > 1 else None
        return hours_text or format_duration(self.language, minutes)

    def format_amount(self, amount: float) -> str:
        unit = "inch" if self.state.system.amount_unit is AmountUnit.INCH else "litre"
        return self.format_fraction(amount, unit) or format_quantity(self.language, amount, unit, 2)

    def render_instruction(
        self, minutes: int | None, amount: float, *, is_daily: bool, is_pond_refill: bool = False
    ) -> str:
        system = self.state.system
        if minutes:
            name = "drip" if system.irrigation_type is IrrigationType.DRIP else "pump"
        elif system.amount_unit is not AmountUnit.INCH:
            name = system.amount_unit
        elif is_pond_refill:
            name = "paddy"
        else:
            name = "basin" if system.watered_fraction < 1 else "field"
        text = self.format_minutes(minutes) if minutes else self.format_amount(amount)
        if is_daily:
            text = self.translate("daily_amount", amount=text)
        return self.translate(f"headline.{name}", amount=text)

    def render_watering_headline(self, watering: Watering) -> str:
        system, start_time = self.state.system, watering.start_time
        is_drip = system.irrigation_type is IrrigationType.DRIP
        if start_time and watering.daily_minutes and not is_drip:
            end_time = add_minutes(start_time, watering.daily_minutes)
            return self.translate(
                "headline.pump_times",
                start=format_clock_time(self.language, start_time),
                end=format_clock_time(self.language, end_time),
            )
        return self.render_instruction(
            watering.daily_minutes,
            watering.amount,
            is_daily=is_drip and not watering.is_continued,
            is_pond_refill=system.is_ponded and watering.purpose is WateringPurpose.REFILL,
        )

    def list_watering_details(self, watering: Watering) -> Iterator[str]:
        """Yield the details in order of importance."""
        system, calendar = self.state.system, self.state.calendar
        if watering.is_continued and not watering.is_cut_short:
            yield self.translate("detail.continued")
        elif self.is_early_turn:
            yield self.translate("detail.early_turn")
        if watering.is_cut_short:
            yield self.translate("detail.next_turn")
        elif self.is_complete and watering.duration_minutes and watering.day_count > 1:
            total = self.format_minutes(watering.duration_minutes)
            yield self.translate("detail.several_days", total=total, count=watering.day_count)
        if watering.supply_fraction < MIN_SUFFICIENT_SUPPLY_FRACTION:
            supply_pct = float(f"{100 * watering.supply_fraction:.1g}")
            percentage = format_quantity(self.language, supply_pct, "percent")
            yield self.translate("detail.short_supply", percentage=percentage)

        is_single_run = self.is_complete and watering.daily_minutes and watering.day_count == 1
        if watering.purpose in PREPARATION_PURPOSES:
            yield self.translate(f"detail.{watering.purpose}")
        elif system.amount_unit is AmountUnit.INCH and system.watered_fraction < 1:
            age = self.state.today - calendar.sowing_date
            is_young = system.watered_fraction == compute_basin_fraction(calendar.crop, age)
            feet = round(FEET_PER_METRE * (calendar.crop.basin_diameter_m or 0))
            yield self.translate("detail.young_basin" if is_young else "detail.basin", feet=feet)
        elif system.is_ponded and watering.daily_minutes:
            yield self.translate("detail.paddy")
        elif is_single_run and not (watering.is_continued or watering.is_cut_short):
            name = "plant_litre" if system.amount_unit is AmountUnit.PLANT_LITRE else "depth"
            yield self.translate(f"detail.{name}", amount=self.format_amount(watering.amount))
        if watering.daily_minutes and system.is_flow_estimated:
            yield self.translate("detail.estimated_flow")

    def render_watering(self, watering: Watering) -> Message:
        is_estimate = self.plan.is_estimate and watering.purpose is WateringPurpose.REFILL
        return Message(
            self.translate(f"status.{'estimate' if is_estimate else watering.purpose}"),
            self.render_watering_headline(watering),
            list(islice(self.list_watering_details(watering), MAX_WATERING_DETAIL_COUNT)),
        )

    def render_routine(self) -> Message:
        system, routine_mm_by_date = self.state.system, self.state.log.routine_mm_by_date
        net_mm = routine_mm_by_date[self.day.date]
        minutes = round(net_mm / system.net_mm_per_minute) if system.net_mm_per_minute else None
        return Message(
            self.translate("status.routine"),
            self.render_instruction(minutes, compute_amount(system, net_mm), is_daily=True),
            [self.translate_with_date("detail.routine", max(routine_mm_by_date))],
        )

    def render_next_watering(self) -> str:
        if self.day.next_irrigation_date is None:
            return self.translate_with_date("detail.no_next", self.plan.forecast[-1].date)
        return self.translate(
            "detail.next", next_day=self.format_day(self.day.next_irrigation_date)
        )

    def render_next_rain(self) -> str:
        rain = self.day.next_rain
        if rain is None:
            return self.translate("detail.no_rain")
        depth = format_quantity(self.language, rain.rain_mm, "millimetre")
        return self.translate("detail.rain", depth=depth, rain_day=self.format_day(rain.date))

    def choose_sensor_wording(self) -> tuple[str, list[str]]:
        if self.state.system.is_ponded:
            return "standing_water", [self.translate("detail.standing_water")]
        if self.plan.needs_hand_check:
            return "hand_check", [self.translate("detail.hand_check")]
        names = ["sensor_wet", "wet_but_due"] if self.day.is_due else ["sensor_wet"]
        return "sensor_wet", [self.translate(f"detail.{name}") for name in names]

    def choose_wording(self) -> tuple[str, list[str]]:
        """Return the name of the headline, and the details, of a day without an amount."""
        day, calendar, name = self.day, self.state.calendar, self.day.decision.value
        is_rainfed = self.state.field.irrigation_type is IrrigationType.RAINFED
        next_watering = [self.render_next_watering()] if day.next_irrigation_date else []
        match day.decision:
            case Decision.NOT_YET | Decision.WATERED:
                return name, [self.render_next_watering()]
            case Decision.WAIT_FOR_RAIN:
                return name, [self.render_next_rain(), self.translate("detail.wait_for_rain")]
            case Decision.WAIT_FOR_CANAL:
                return name, [*next_watering, self.translate("detail.wait_for_canal")]
            case Decision.WAIT_FOR_PUMP if day.next_irrigation_date:
                next_day = self.format_day(day.next_irrigation_date)
                return name, [self.translate("detail.pump_turn", next_day=next_day)]
            case Decision.WAIT_FOR_WIND:
                return name, [self.translate("detail.wait_for_wind"), *next_watering]
            case Decision.SAVE_WATER if day.next_irrigation_date:
                next_day = self.format_day(day.next_irrigation_date)
                return name, [self.translate("detail.save_water", next_day=next_day)]
            case Decision.RAINFED:
                return name, [self.render_next_rain()]
            case Decision.SAVE_WATER:
                return "needs_rain", [self.render_next_rain(), self.translate("detail.needs_rain")]
            case Decision.SENSOR_WET:
                return self.choose_sensor_wording()
            case Decision.NOT_SOWN:
                detail = self.translate_with_date("detail.not_sown", calendar.sowing_date)
                return "rainfed_not_sown" if is_rainfed else name, next_watering or [detail]
            case Decision.RESTING:
                end_date = calendar.find_rest_end_date(day.date)
                return name, [self.translate_with_date("detail.resting", end_date)]
            case Decision.READY_TO_HARVEST:
                if warning := render_waiting_warning(self.state, self.language, day.date):
                    return "wait_to_harvest", [warning]
            case Decision.DRYING:
                detail = self.translate_with_date("detail.drying", calendar.harvest_date)
                return "rainfed_drying" if is_rainfed else name, [detail]
        return name, [self.translate(f"detail.{name}")]

    def render_sowing(self, outlook: SowingOutlook) -> Message:
        figures = [render_fallen_rain(outlook, self.language)] if self.is_complete else []
        return Message(
            self.translate("status.not_sown"),
            render_sowing_headline(self.state, outlook, self.language, self.today),
            [*figures, render_sowing_reason(outlook, self.language)],
        )

    def render_dry_spell(self) -> Message:
        steps = list_dry_spell_steps(self.state, self.day, self.language)
        return Message(
            render_dry_spell_status(self.day.dry_day_count, self.language),
            self.translate("headline.needs_rain"),
            [self.render_next_rain(), *(steps if self.is_complete else [])],
        )

    def render_decision(self) -> Message:
        if self.day.sowing:
            return self.render_sowing(self.day.sowing)
        if self.day.decision is Decision.DRY_SPELL:
            return self.render_dry_spell()
        if self.day.watering:
            return self.render_watering(self.day.watering)
        if self.day.decision is Decision.ROUTINE:
            return self.render_routine()
        name, details = self.choose_wording()
        status = self.translate(f"status.{self.day.decision}")
        return Message(status, self.translate(f"headline.{name}"), details)

    def render_message(self) -> Message:
        message = self.render_decision()
        if not self.asks_about_watering:
            return message
        return Message(
            self.translate_with_date("status.unlogged", self.day.unlogged_since_date),
            self.translate("headline.unlogged"),
            [self.translate("detail.unlogged", advice=message.headline)],
        )

    def render_sentence(self, text: str) -> str:
        return text if text.endswith("?") else self.translate("sentence", text=text)

    def render_speech(self, message: Message) -> str:
        status, headline, details = message
        # Only the status of a watering names its day.
        has_status = self.day.watering and not self.asks_about_watering
        sentences = map(self.render_sentence, [status, headline] if has_status else [headline])
        return " ".join([*sentences, *details])


def render_advice(
    state: FieldState, plan: Plan, day: DailyAdvice, language: Language, today: date | None = None
) -> AdviceText:
    """Return day's advice as it reads on today, which defaults to day's own date."""
    renderer = AdviceRenderer(state, plan, day, language, today or day.date)
    status, headline, details = renderer.render_message()
    # A line must not break between a number and its unit.
    status, headline = (
        SPACE_AFTER_NUMBER_PATTERN.sub("\u00a0", text) for text in (status, headline)
    )
    spoken_message = replace(renderer, is_spoken=True).render_message()
    notes = replace(renderer, is_complete=False).render_message().details
    return AdviceText(
        status=status,
        headline=headline,
        detail=" ".join(details),
        spoken=renderer.render_speech(spoken_message),
        instruction=renderer.render_sentence(spoken_message.headline),
        note=" ".join(notes),
        steps=list_dry_spell_steps(state, day, language),
    )


def render_next_amount(
    state: FieldState, plan: Plan, watering: Watering, language: Language
) -> str:
    """Return a spoken sentence with the amount of a coming watering."""
    renderer = AdviceRenderer(state, plan, plan.today, language, state.today, is_spoken=True)
    return renderer.translate(
        "detail.next_amount", advice=renderer.render_watering_headline(watering)
    )
