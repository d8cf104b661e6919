"""The one wording of fertilizer, for the week's card, the assistant and the nitrogen finding."""

from collections.abc import Iterable
from datetime import date

from neerbhoomi.advice.fertilizer_doses import (
    Timing,
    TimingKind,
    find_next_dose,
    list_season_operations,
)
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.knowledge_base.fertilizer import GRAMS_PER_KG, FertilizerAmounts
from neerbhoomi.knowledge_base.fertilizer_credit import MAX_CREDIT_AGE
from neerbhoomi.knowledge_base.fertilizer_products import Fertilizer
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import (
    MAX_WEEKDAY_OFFSET,
    format_date,
    format_list,
    format_number,
    format_quantity,
    format_weekday,
)

# Their dates are those of the watering or the rain, which the text names.
EVENT_TIMINGS = (TimingKind.AFTER_WATERING, TimingKind.AFTER_RAIN, TimingKind.AFTER_HEAVY_RAIN)


def render_bags(bag_count: float, language: Language, *, is_spoken: bool) -> str:
    if bag_count < 1:
        return translate(language, "operations.half_bag")
    number = format_number(bag_count, 1)
    value = number if is_spoken else number.replace(".5", "½")
    return translate(language, "units.bag", plural_count=bag_count, value=value)


def render_weight(
    product: Fertilizer, amount_kg: float, language: Language, *, is_spoken: bool = True
) -> str:
    """Return amount_kg of product, rounded, in bags, kilograms or grams."""
    if bag_count := product.count_bags(amount_kg):
        return render_bags(bag_count, language, is_spoken=is_spoken)
    amount_kg = product.round_weight(amount_kg)
    if amount_kg < 1:
        return format_quantity(language, amount_kg * GRAMS_PER_KG, "gram")
    if is_spoken:
        return format_quantity(language, amount_kg, "kilogram", 1)
    return translate(language, "operations.kilograms", value=format_number(amount_kg, 1))


def render_weights(
    weights: Iterable[tuple[Fertilizer, float]], language: Language, *, is_spoken: bool = True
) -> str:
    """Return weights as "1 bag of urea and 20 kilograms of potash", or "" for none."""
    texts = [
        translate(
            language,
            "operations.product_weight",
            product=product.name.get_text(language),
            weight=render_weight(product, amount_kg, language, is_spoken=is_spoken),
        )
        for product, amount_kg in weights
    ]
    return format_list(language, texts)


def render_amounts(
    amounts: FertilizerAmounts, language: Language, *, is_spoken: bool = True
) -> str:
    return render_weights(amounts.list_weights(), language, is_spoken=is_spoken)


def format_coming_day(language: Language, day: date, today: date) -> str:
    """Return day without "today" or "tomorrow", which a stored text would outlive."""
    is_this_week = (day - today).days <= MAX_WEEKDAY_OFFSET
    return format_weekday(language, day) if is_this_week else format_date(language, day)


def render_start(language: Language, text: str, day: date, today: date) -> str:
    """Return the phrase text, preceded by its first day if that is yet to come."""
    if day <= today:
        return text
    day_name = format_coming_day(language, day, today)
    return translate(language, "operations.from_day", day=day_name, text=text)


def render_timing(timing: Timing, language: Language, today: date) -> str:
    """Return timing as a phrase: "after Monday's watering"."""
    if timing == (TimingKind.AFTER_WATERING, today):
        return translate(language, "operations.timing.after_this_watering")
    day_name = format_coming_day(language, timing.date, today)
    text = translate(language, f"operations.timing.{timing.kind}", day=day_name)
    if timing.kind in (*EVENT_TIMINGS, TimingKind.AT_SOWING):
        return text
    return render_start(language, text, timing.date, today)


def render_fertilizer_advice(state: FieldState, plan: Plan | None, language: Language) -> list[str]:
    """Return spoken sentences: the next dose, and the recent record that it allows for."""
    sentences = [translate(language, "operations.fertilizer.finished")]
    if dose := find_next_dose(state, plan):
        is_later = (dose.timing.date - state.today).days > MAX_WEEKDAY_OFFSET
        key = f"operations.fertilizer.{'later' if is_later else 'spoken'}"
        timing = render_timing(dose.timing, language, state.today)
        products = render_amounts(dose.amounts, language)
        sentences = [translate(language, key, products=products, timing=timing)]
    given = list_season_operations(state, OperationKind.FERTILIZER)
    if given and state.today - given[-1].date <= MAX_CREDIT_AGE:
        given_date = format_date(language, given[-1].date)
        sentences.append(translate(language, "operations.fertilizer.counted", date=given_date))
    return sentences
