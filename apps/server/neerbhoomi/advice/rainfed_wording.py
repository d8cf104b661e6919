"""The parts of plan_wording that concern sowing and dry spells."""

from datetime import date

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import DailyAdvice
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.agronomy.sowing import SowingOutlook, SowingReason
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import format_quantity, format_weekday

DAY_NAMES = {0: "today", 1: "tomorrow"}
# After a more recent shower, the count would understate the shortage.
MIN_NAMED_DRY_DAY_COUNT = 4
STEP_NAMES = ("first", "second")
# With this much rain forecast by tomorrow, hoeing or bought water would be wasted.
MIN_RELIEVING_RAIN_MM = 15


def render_sowing_headline(
    state: FieldState, outlook: SowingOutlook, language: Language, today: date
) -> str:
    crop, name, day = state.calendar.crop, "wait_for_rain", ""
    verb = "plant" if crop.is_transplanted or crop.is_perennial else "sow"
    if outlook.reason.allows_sowing:
        name = "now"
    elif outlook.reason is SowingReason.FELT_WET:
        name = "wait_to_dry"
    elif outlook.rain_date:
        day_key = f"rainfed.day.{DAY_NAMES.get((outlook.rain_date - today).days, 'other')}"
        day = translate(language, day_key, day=format_weekday(language, outlook.rain_date))
        name = "after_rain"
    return translate(
        language, f"rainfed.headline.{name}", sow=translate(language, f"rainfed.{verb}"), day=day
    )


def render_sowing_reason(outlook: SowingOutlook, language: Language) -> str:
    return translate(
        language,
        f"rainfed.reason.{outlook.reason}",
        needed=format_quantity(language, outlook.needed_mm, "millimetre"),
    )


def render_fallen_rain(outlook: SowingOutlook, language: Language) -> str:
    fallen = format_quantity(language, outlook.fallen_mm, "millimetre")
    return translate(language, "rainfed.fallen", fallen=fallen)


def render_dry_spell_status(day_count: int, language: Language) -> str:
    name = "dry_days" if day_count >= MIN_NAMED_DRY_DAY_COUNT else "little_rain"
    return translate(language, f"rainfed.status.{name}", count=day_count)


def list_dry_spell_steps(state: FieldState, day: DailyAdvice, language: Language) -> list[str]:
    """Return what limits the loss at the crop's stage, or nothing outside a dry spell."""
    if day.decision is not Decision.DRY_SPELL:
        return []
    rain = day.next_rain
    if rain and rain.rain_mm >= MIN_RELIEVING_RAIN_MM and (rain.date - day.date).days <= 1:
        return []
    if state.calendar.crop.is_perennial:
        name = "orchard"
    elif state.calendar.crop.is_paddy:
        name = "paddy"
    else:
        name = state.calendar.get_crop_day(day.date).stage
    return [translate(language, f"rainfed.steps.{name}.{step}") for step in STEP_NAMES]
