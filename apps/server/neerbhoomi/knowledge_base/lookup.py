"""Selects the entries that apply to a crop, a state or a date."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.crops import (
    CropGuide,
    NutrientSchedule,
    RegionalEntry,
    SowingWindow,
)
from neerbhoomi.knowledge_base.models.general import SupportPrice
from neerbhoomi.knowledge_base.models.problems import Problem


@dataclass(frozen=True)
class SowingPeriod:
    """The occurrence of `window` that is open now or opens next."""

    window: SowingWindow
    start_date: date
    end_date: date
    is_open: bool


def list_sowing_periods(crop: CropGuide, state: str | None, today: date) -> list[SowingPeriod]:
    """Return the sowing periods of crop in state, earliest first. Never empty."""
    periods = [
        _compute_sowing_period(window, today)
        for window in _filter_by_state(crop.sowing_windows, state)
    ]
    return sorted(periods, key=lambda period: period.start_date)


def list_varieties(crop: CropGuide, state: str | None) -> list[str]:
    """Return the variety names of crop for state. Never empty."""
    return [name for entry in _filter_by_state(crop.varieties, state) for name in entry.names]


def get_nutrient_schedule(crop: CropGuide, state: str | None) -> NutrientSchedule:
    return _filter_by_state([crop.nutrients, *crop.regional_nutrients], state)[0]


def list_problems(crop_code: str | None, group_code: str | None = None) -> list[Problem]:
    """Return the matching problems, most prevalent first. A None argument matches all."""
    problems = [
        problem.adapt_to_crop(crop_code)
        for problem in load_knowledge_base().problems.values()
        if crop_code in (None, *problem.crop_codes) and group_code in (None, *problem.group_codes)
    ]
    return sorted(problems, key=lambda problem: (-problem.prevalence, len(problem.crop_codes)))


def list_support_prices(crop_code: str) -> list[SupportPrice]:
    """Return the prices of crop_code: latest marketing year first, then the common grade."""
    prices = [
        price for price in load_knowledge_base().support_prices if price.crop_code == crop_code
    ]
    return sorted(prices, key=lambda price: price.marketing_year, reverse=True)


def _filter_by_state[Row: RegionalEntry](entries: Sequence[Row], state: str | None) -> list[Row]:
    state_entries = [
        entry for entry in entries if any(state in region.states for region in entry.regions)
    ]
    return state_entries or [entry for entry in entries if not entry.regions]


def _compute_sowing_period(window: SowingWindow, today: date) -> SowingPeriod:
    end_date = window.end.to_date(today.year)
    if end_date < today:
        end_date = window.end.to_date(today.year + 1)
    start_date = window.start.to_date(end_date.year)
    if start_date > end_date:
        start_date = window.start.to_date(end_date.year - 1)
    return SowingPeriod(window, start_date, end_date, is_open=start_date <= today)
