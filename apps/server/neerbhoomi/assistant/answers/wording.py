"""Phrases that several answers share."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date

from babel import dates, lists

from neerbhoomi.assistant.context import Context
from neerbhoomi.knowledge_base.models.base import MODEL_WRITTEN_SOURCE_CODE, Range, Source, Term
from neerbhoomi.localization import AreaUnit, Preferences
from neerbhoomi.localization.catalog import LOCALES
from neerbhoomi.localization.formatting import (
    format_area,
    format_date,
    format_millimetres,
    format_number,
    format_quantity,
    format_relative_day,
    format_weekday,
)
from neerbhoomi.localization.preferences import ACRES_PER_HECTARE

WEATHER_SOURCE = "Open-Meteo"
# For a farmer who has set no size. Where a state has several, the smaller bigha is taken, since too
# little of a product does less harm than too much. The figures are from unofficial tables.
BIGHAS_PER_ACRE_BY_STATE = {
    "Assam": 3,
    "Bihar": 1.6,
    "Gujarat": 2.5,
    "Madhya Pradesh": 3.6,
    "Rajasthan": 2.5,
    "West Bengal": 3,
}
DEFAULT_BIGHAS_PER_ACRE = 5


def format_day(context: Context, day: date) -> str:
    return format_relative_day(context.language, day, context.today)


def format_day_label(context: Context, day: date) -> str:
    """Return day for a card, which is also read on later days."""
    return f"{format_weekday(context.language, day)}, {format_date(context.language, day)}"


def format_month(context: Context, month: int) -> str:
    return str(dates.get_month_names(locale=LOCALES[context.language])[month])


def format_depth(context: Context, depth_mm: float) -> str:
    return format_millimetres(context.language, depth_mm)


def format_stage(context: Context, stage: Term, days_after_sowing: int | None) -> str:
    name = context.get_text(stage.name)
    if not days_after_sowing:
        return name
    return context.translate("general.stage_day", stage=name, day=days_after_sowing)


def format_alternatives(context: Context, items: Sequence[str]) -> str:
    return lists.format_list(items, "or", LOCALES[context.language])


def format_range(context: Context, amount: Range, unit: str, factor: float = 1) -> str:
    """Return amount times factor, as "40 to 50 kilograms".

    A converted amount keeps two significant digits, so that 500 ml a hectare is 200 ml an acre.
    """
    minimum, maximum = (
        value if factor == 1 else float(f"{value * factor:.2g}")
        for value in (amount.minimum, amount.maximum)
    )
    upper = format_quantity(context.language, maximum, unit, 2)
    if minimum == maximum:
        return upper
    return context.translate("general.range", lower=format_number(minimum, 2), upper=upper)


def get_reference_area_ha(context: Context) -> float:
    """Return the area for which rates are given: an acre, unless the farmer uses hectares."""
    return 1 if context.user.area_unit is AreaUnit.HECTARE else 1 / ACRES_PER_HECTARE


def format_reference_area(context: Context) -> str:
    unit = AreaUnit.HECTARE if get_reference_area_ha(context) == 1 else AreaUnit.ACRE
    return format_area(replace(context.preferences, area_unit=unit), get_reference_area_ha(context))


def get_bighas_per_acre(context: Context) -> float:
    usual = BIGHAS_PER_ACRE_BY_STATE.get(context.state_name or "", DEFAULT_BIGHAS_PER_ACRE)
    return context.user.bighas_per_acre or usual


def choose_area(context: Context) -> tuple[float, str]:
    """Return the area named, or the field's, or the reference area: in hectares and in words."""
    request, field, preferences = context.request, context.crop_field, context.preferences
    if request.bigha_count:
        size = get_bighas_per_acre(context)
        area_ha = request.bigha_count / size / ACRES_PER_HECTARE
        return area_ha, format_area(Preferences(context.language, AreaUnit.BIGHA, size), area_ha)
    if request.area_ha:
        preferences = replace(preferences, area_unit=request.area_unit or preferences.area_unit)
        return request.area_ha, format_area(preferences, request.area_ha)
    if field is None or request.has_unread_amount:
        return get_reference_area_ha(context), format_reference_area(context)
    return field.area_ha, format_area(preferences, field.area_ha)


def list_area_notices(context: Context) -> list[str]:
    """Return what choose_area had to assume about the farmer's unit."""
    if context.request.bigha_count and not context.user.bighas_per_acre:
        count = format_number(get_bighas_per_acre(context), 1)
        return [context.translate("general.assumed_bigha", count=count)]
    return []


def format_source(context: Context, source: Source) -> str:
    if source.code == MODEL_WRITTEN_SOURCE_CODE:
        return context.translate("general.model_written")
    if source.is_second_hand:
        return context.translate("general.second_hand", publisher=source.publisher)
    return source.publisher


def format_sources(
    context: Context, sources: Iterable[Source], *, has_weather: bool = False
) -> str:
    names = list(dict.fromkeys(format_source(context, source) for source in sources))
    return " · ".join([*names, WEATHER_SOURCE] if has_weather else names)
