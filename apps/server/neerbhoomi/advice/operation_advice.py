"""The work of the coming week other than watering, from the crop guide."""

import datetime as dt
from dataclasses import dataclass
from datetime import date, timedelta

from neerbhoomi.advice.fertilizer_doses import TimingKind, find_next_dose, list_season_operations
from neerbhoomi.advice.fertilizer_wording import render_start, render_timing, render_weights
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import COMING_DAY_COUNT
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.waiting_periods import render_waiting_warning
from neerbhoomi.advice.weather_conditions import list_weather_conditions
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.knowledge_base.fertilizer import GRACE_PERIOD
from neerbhoomi.knowledge_base.fertilizer_products import Fertilizer
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_problems
from neerbhoomi.knowledge_base.models.problems import Problem
from neerbhoomi.knowledge_base.weeding import get_weeding_days
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.sentences import capitalize_first

ONE_DAY = timedelta(days=1)
REST_OF_WEEK = timedelta(days=COMING_DAY_COUNT)
# Half of the shortest interval between two weedings, so that a record counts for one of them.
WEEDING_TOLERANCE = timedelta(days=7)
# A hoe smears wet soil, and weeds that are cut before a rain or a watering take root again.
MIN_WETTING_MM = 10
WET_DAY_OFFSETS = (-2, -1, 0, 1)
SCOUTING_INTERVAL = timedelta(days=7)
SCOUTED_STAGES = (GrowthStage.DEVELOPMENT, GrowthStage.MID)
LEADING_PREVALENCE = 3


@dataclass(frozen=True)
class ProductAmount:
    product_code: str
    amount_kg: float
    # The operation's title and speech for this product alone.
    title: str
    spoken: str


@dataclass(frozen=True)
class DueOperation:
    kind: OperationKind
    # The first suitable day.
    date: dt.date
    # A record of this kind from first_date on completes it. After last_date it is dropped.
    first_date: dt.date
    last_date: dt.date
    title: str
    detail: str
    spoken: str
    products: tuple[ProductAmount, ...] = ()


def find_due_fertilizer(state: FieldState, plan: Plan, language: Language) -> DueOperation | None:
    dose = find_next_dose(state, plan)
    if dose is None or dose.timing.kind is TimingKind.HELD_FOR_RAIN:
        return None
    given = list_season_operations(state, OperationKind.FERTILIZER)
    first_date = max([dose.due_date - GRACE_PERIOD, *(item.date + ONE_DAY for item in given)])
    timing, weights = render_timing(dose.timing, language, state.today), dose.amounts.list_weights()

    def render_title(*weights: tuple[Fertilizer, float]) -> str:
        products = render_weights(weights, language, is_spoken=False)
        return translate(language, "operations.fertilizer.title", products=products)

    def render_speech(*weights: tuple[Fertilizer, float]) -> str:
        products = render_weights(weights, language)
        return translate(language, "operations.fertilizer.spoken", products=products, timing=timing)

    return DueOperation(
        kind=OperationKind.FERTILIZER,
        date=dose.timing.date,
        first_date=min(state.today, first_date),
        last_date=dose.last_date,
        title=render_title(*weights),
        detail=capitalize_first(timing),
        spoken=render_speech(*weights),
        products=tuple(
            ProductAmount(
                product_code=product.code,
                amount_kg=product.round_weight(amount_kg),
                title=render_title((product, amount_kg)),
                spoken=render_speech((product, amount_kg)),
            )
            for product, amount_kg in weights
        ),
    )


def list_weeding_dates(state: FieldState) -> list[date]:
    """Return the dates of weedings, and of herbicide sprays, which replace them."""
    ingredients = load_knowledge_base().ingredients
    herbicide_codes = {code for code, item in ingredients.items() if item.kind == "herbicide"}
    return [
        item.date
        for item in state.operations
        if item.kind is OperationKind.WEEDING or item.product_code in herbicide_codes
    ]


def find_dry_date(state: FieldState, plan: Plan, first_date: date, last_date: date) -> date | None:
    """Return the first day of the period with no wetting just before or after it."""
    is_drip = state.field.irrigation_type is IrrigationType.DRIP
    wet_dates = {
        day.date
        for day in (*plan.history[:-1], *plan.projection)
        if day.inputs.rain_mm + (0 if is_drip else day.inputs.irrigation_mm) >= MIN_WETTING_MM
    }
    dates = map(date.fromordinal, range(first_date.toordinal(), last_date.toordinal() + 1))
    for day in dates:
        if wet_dates.isdisjoint(day + offset * ONE_DAY for offset in WET_DAY_OFFSETS):
            return day
    return None


def find_due_weeding(state: FieldState, plan: Plan, language: Language) -> DueOperation | None:
    latest_date = max(list_weeding_dates(state), default=date.min)
    for day_count in get_weeding_days(load_knowledge_base().crops[state.season.crop_code]):
        due_date = state.season.sowing_date + timedelta(days=day_count)
        first_date, last_date = due_date - WEEDING_TOLERANCE, due_date + WEEDING_TOLERANCE
        if latest_date < first_date and state.today <= last_date:
            break
    else:
        return None
    day, name = max(state.today, due_date), "paddy"
    if not state.system.is_ponded:
        day, name = find_dry_date(state, plan, day, last_date) or day, "dry_soil"
    method = translate(language, f"operations.weeding.{name}")
    timing = render_start(language, method, day, state.today)
    return DueOperation(
        kind=OperationKind.WEEDING,
        date=day,
        first_date=first_date,
        last_date=last_date,
        title=translate(language, "operations.weeding.title"),
        detail=capitalize_first(timing),
        spoken=translate(language, "operations.weeding.spoken", timing=timing),
    )


def find_favoured_problem(state: FieldState) -> Problem | None:
    """Return the leading pest or disease of the crop that the recent weather suits."""
    conditions = list_weather_conditions(state)
    problems = (
        problem
        for problem in list_problems(state.season.crop_code)
        if problem.prevalence == LEADING_PREVALENCE
        and problem.group.kind in ("pest", "disease")
        and problem.favouring_weather
        and conditions.issuperset(problem.favouring_weather)
    )
    return next(problems, None)


def find_due_scouting(state: FieldState, language: Language) -> DueOperation | None:
    first_date = state.today - SCOUTING_INTERVAL + ONE_DAY
    visit_dates = [
        *(item.date for item in state.checks.inspections),
        *(item.date for item in list_season_operations(state, OperationKind.SCOUTING)),
        *(item.date for item in list_season_operations(state, OperationKind.SPRAY)),
    ]
    # A tree's pests follow its flushes and flowering, which its stage does not tell.
    stage = state.calendar.get_crop_day(state.today).stage
    is_exposed = stage in SCOUTED_STAGES and not state.calendar.crop.is_perennial
    problem = find_favoured_problem(state)
    if problem is None or not is_exposed or any(day >= first_date for day in visit_dates):
        return None
    name, question = problem.name.get_text(language), problem.question.get_text(language)
    return DueOperation(
        kind=OperationKind.SCOUTING,
        date=state.today,
        first_date=first_date,
        last_date=state.today + REST_OF_WEEK,
        title=translate(language, "operations.scouting.title", problem=name),
        detail=question,
        spoken=translate(language, "operations.scouting.spoken", problem=name),
    )


def list_due_operations(
    state: FieldState, plan: Plan | None, language: Language
) -> list[DueOperation]:
    """Return at most one operation of each of the three kinds, the earliest first."""
    if plan is None or state.calendar.has_ended_by(state.today):
        return []
    operations = (
        find_due_fertilizer(state, plan, language),
        find_due_weeding(state, plan, language),
        find_due_scouting(state, language),
    )
    return sorted(
        (item for item in operations if item and item.date <= state.today + REST_OF_WEEK),
        key=lambda item: item.date,
    )


def render_weekly_operations(state: FieldState, plan: Plan | None, language: Language) -> list[str]:
    """Return one spoken sentence per due operation, and the warning of a waiting period."""
    sentences = [item.spoken for item in list_due_operations(state, plan, language)]
    warning = render_waiting_warning(state, language)
    return [*sentences, warning] if warning else sentences
