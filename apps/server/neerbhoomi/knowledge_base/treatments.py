"""What to apply to one crop against a problem or weeds, and how much goes in a sprayer's tank."""

from dataclasses import dataclass

from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.base import Range, Source
from neerbhoomi.knowledge_base.models.formulations import Formulation, RegisteredUse, WeedKind
from neerbhoomi.knowledge_base.models.problems import Problem
from neerbhoomi.knowledge_base.models.remedies import ApplicationMethod, Ingredient, Remedy

# A knapsack sprayer.
TANK_LITRES = 15
# The register's commonest volume. It does not hold for trees, whose size varies.
NUTRIENT_SPRAY_LITRES_PER_HECTARE = 500
ROUNDING_STEPS = (1, 0.5, 0.1)
# Less than the error of a measuring cap.
MAX_ROUNDING_ERROR = 0.07


@dataclass(frozen=True)
class Treatment:
    """A product for one crop. With neither amount, its dose is the label's."""

    ingredient: Ingredient
    method: ApplicationMethod
    formulation: str | None = None
    # Millilitres if is_liquid, and otherwise grams.
    amount_per_litre: float | None = None
    is_liquid: bool = False
    water_litres_per_hectare: int | None = None
    soil_kg_per_hectare: float | None = None
    needs_surfactant: bool = False
    sources: tuple[Source, ...] = ()

    def compute_tank_amount(self, tank_litres: float = TANK_LITRES) -> float:
        return round_amount((self.amount_per_litre or 0) * tank_litres)

    def compute_tank_count(self, area_ha: float, tank_litres: float = TANK_LITRES) -> float | None:
        """Return whole tanks, or a fraction where a whole one would overdose a small plot."""
        if self.water_litres_per_hectare is None:
            return None
        count = self.water_litres_per_hectare * area_ha / tank_litres
        return round_amount(count)


@dataclass(frozen=True)
class Herbicide:
    treatment: Treatment
    weed_kind: WeedKind
    days_after_sowing: Range


def round_amount(amount: float) -> float:
    """Return the roundest number within MAX_ROUNDING_ERROR of amount."""
    values = (round(round(amount / step) * step, 1) for step in ROUNDING_STEPS)
    return next(
        (value for value in values if abs(value - amount) <= MAX_ROUNDING_ERROR * amount),
        round(amount, 2),
    )


def list_treatments(problem: Problem, crop_code: str | None) -> list[Treatment]:
    """Return the treatments of problem on crop_code, the preferred one first."""
    if crop_code is None or crop_code not in problem.crop_codes:
        return []
    registrations = load_knowledge_base().registrations
    pesticides = [
        _build_pesticide(formulation, use)
        for formulation, use in _list_uses(crop_code)
        if problem.code in use.problem_codes
    ]
    # A stated waiting period is safer than "see the label".
    pesticides.sort(
        key=lambda item: registrations[item.ingredient.code].waiting_days_by_crop[crop_code] is None
    )
    return pesticides + [
        _build_remedy(item, crop_code) for item in problem.list_remedies(crop_code)
    ]


def list_herbicides(crop_code: str | None) -> list[Herbicide]:
    return [
        Herbicide(_build_pesticide(formulation, use), use.weed_kind, use.days_after_sowing)
        for formulation, use in _list_uses(crop_code)
        if use.weed_kind and use.days_after_sowing
    ]


def _list_uses(crop_code: str | None) -> list[tuple[Formulation, RegisteredUse]]:
    formulations = load_knowledge_base().formulations
    return [(item, use) for item in formulations for use in item.uses if use.crop_code == crop_code]


def _build_pesticide(formulation: Formulation, use: RegisteredUse) -> Treatment:
    return Treatment(
        formulation.ingredient,
        use.method,
        formulation.name,
        amount_per_litre=use.amount / use.water_litres,
        is_liquid=formulation.is_liquid,
        water_litres_per_hectare=None if use.is_dilution else use.water_litres,
        needs_surfactant=formulation.needs_surfactant,
        sources=formulation.sources,
    )


def _build_remedy(remedy: Remedy, crop_code: str) -> Treatment:
    ingredient, method, dose = remedy.ingredient, remedy.method, remedy.dose
    if dose is None:
        return Treatment(ingredient, method)
    if dose.unit == "kg_per_hectare":
        return Treatment(ingredient, method, dose.formulation, soil_kg_per_hectare=dose.amount)
    guide = load_knowledge_base().crops.get(crop_code)
    is_annual = guide is not None and guide.duration_days is not None
    return Treatment(
        ingredient,
        method,
        dose.formulation,
        amount_per_litre=dose.amount,
        water_litres_per_hectare=NUTRIENT_SPRAY_LITRES_PER_HECTARE if is_annual else None,
    )
