"""The parts of plan_wording that state an amount of water."""

from collections.abc import Iterator
from itertools import islice

from neerbhoomi.advice.plan_amounts import add_minutes, compute_amount
from neerbhoomi.advice.plan_types import Watering
from neerbhoomi.advice.wording_context import Message, WordingContext
from neerbhoomi.agronomy.irrigation_system import MINUTES_PER_HOUR, AmountUnit
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.orchards import compute_basin_fraction
from neerbhoomi.agronomy.watering_rules import WateringPurpose
from neerbhoomi.localization import translate
from neerbhoomi.localization.formatting import format_clock_time, format_duration, format_quantity

FRACTION_SIGNS = {0.25: "¼", 0.5: "½", 0.75: "¾"}
FEET_PER_METRE = 3.28
MAX_WATERING_DETAIL_COUNT = 2
# A smaller shortfall is within the error of the pump's flow.
MIN_SUFFICIENT_SUPPLY_FRACTION = 0.9
PREPARATION_PURPOSES = frozenset({WateringPurpose.PRE_SOWING, WateringPurpose.PUDDLING})


def format_fraction(context: WordingContext, value: float, unit: str) -> str | None:
    """Return value as "2½ inches", if it is written and has such a fraction."""
    whole, fraction = divmod(value, 1)
    if context.is_spoken or fraction not in FRACTION_SIGNS:
        return None
    number = f"{int(whole) or ''}{FRACTION_SIGNS[fraction]}"
    return translate(context.language, f"units.{unit}", plural_count=max(1, value), value=number)


def format_minutes(context: WordingContext, minutes: int) -> str:
    hours = minutes / MINUTES_PER_HOUR
    hours_text = format_fraction(context, hours, "hour") if hours > 1 else None
    return hours_text or format_duration(context.language, minutes)


def format_amount(context: WordingContext, amount: float) -> str:
    unit = "inch" if context.state.system.amount_unit is AmountUnit.INCH else "litre"
    return format_fraction(context, amount, unit) or format_quantity(
        context.language, amount, unit, 2
    )


def is_early_turn(context: WordingContext) -> bool:
    system = context.state.system
    is_free_to_wait = not (
        system.irrigation_type is IrrigationType.DRIP or system.canal_turns.is_restricted
    )
    return context.state.pump_turns is not None and is_free_to_wait and not context.day.is_due


def render_instruction(
    context: WordingContext,
    minutes: int | None,
    amount: float,
    *,
    is_daily: bool,
    is_pond_refill: bool = False,
) -> str:
    system = context.state.system
    if minutes:
        name = "drip" if system.irrigation_type is IrrigationType.DRIP else "pump"
    elif system.amount_unit is not AmountUnit.INCH:
        name = system.amount_unit
    elif is_pond_refill:
        name = "paddy"
    else:
        name = "basin" if system.watered_fraction < 1 else "field"
    text = format_minutes(context, minutes) if minutes else format_amount(context, amount)
    if is_daily:
        text = context.translate("daily_amount", amount=text)
    return context.translate(f"headline.{name}", amount=text)


def render_watering_headline(context: WordingContext, watering: Watering) -> str:
    system, start_time = context.state.system, watering.start_time
    is_drip = system.irrigation_type is IrrigationType.DRIP
    if start_time and watering.daily_minutes and not is_drip:
        end_time = add_minutes(start_time, watering.daily_minutes)
        return context.translate(
            "headline.pump_times",
            start=format_clock_time(context.language, start_time),
            end=format_clock_time(context.language, end_time),
        )
    return render_instruction(
        context,
        watering.daily_minutes,
        watering.amount,
        is_daily=is_drip and not watering.is_continued,
        is_pond_refill=system.is_ponded and watering.purpose is WateringPurpose.REFILL,
    )


def list_watering_details(context: WordingContext, watering: Watering) -> Iterator[str]:
    """Yield the details in order of importance."""
    system, calendar = context.state.system, context.state.calendar
    if watering.is_continued and not watering.is_cut_short:
        yield context.translate("detail.continued")
    elif is_early_turn(context):
        yield context.translate("detail.early_turn")
    if watering.is_cut_short:
        yield context.translate("detail.next_turn")
    elif context.is_complete and watering.duration_minutes and watering.day_count > 1:
        total = format_minutes(context, watering.duration_minutes)
        yield context.translate("detail.several_days", total=total, count=watering.day_count)
    if watering.supply_fraction < MIN_SUFFICIENT_SUPPLY_FRACTION:
        supply_pct = float(f"{100 * watering.supply_fraction:.1g}")
        percentage = format_quantity(context.language, supply_pct, "percent")
        yield context.translate("detail.short_supply", percentage=percentage)

    is_single_run = context.is_complete and watering.daily_minutes and watering.day_count == 1
    if watering.purpose in PREPARATION_PURPOSES:
        yield context.translate(f"detail.{watering.purpose}")
    elif system.amount_unit is AmountUnit.INCH and system.watered_fraction < 1:
        age = context.state.today - calendar.sowing_date
        is_young = system.watered_fraction == compute_basin_fraction(calendar.crop, age)
        feet = round(FEET_PER_METRE * (calendar.crop.basin_diameter_m or 0))
        yield context.translate("detail.young_basin" if is_young else "detail.basin", feet=feet)
    elif system.is_ponded and watering.daily_minutes:
        yield context.translate("detail.paddy")
    elif is_single_run and not (watering.is_continued or watering.is_cut_short):
        name = "plant_litre" if system.amount_unit is AmountUnit.PLANT_LITRE else "depth"
        yield context.translate(f"detail.{name}", amount=format_amount(context, watering.amount))
    if watering.daily_minutes and system.is_flow_estimated:
        yield context.translate("detail.estimated_flow")


def render_watering(context: WordingContext, watering: Watering) -> Message:
    is_estimate = context.plan.is_estimate and watering.purpose is WateringPurpose.REFILL
    return Message(
        context.translate(f"status.{'estimate' if is_estimate else watering.purpose}"),
        render_watering_headline(context, watering),
        list(islice(list_watering_details(context, watering), MAX_WATERING_DETAIL_COUNT)),
    )


def render_routine(context: WordingContext) -> Message:
    system, routine_mm_by_date = context.state.system, context.state.log.routine_mm_by_date
    net_mm = routine_mm_by_date[context.day.date]
    minutes = round(net_mm / system.net_mm_per_minute) if system.net_mm_per_minute else None
    return Message(
        context.translate("status.routine"),
        render_instruction(context, minutes, compute_amount(system, net_mm), is_daily=True),
        [context.translate_with_date("detail.routine", max(routine_mm_by_date))],
    )
