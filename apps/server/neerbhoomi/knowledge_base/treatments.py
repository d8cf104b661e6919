"""What to apply to one crop against a problem or weeds, and how much goes in a sprayer's tank."""

from dataclasses import dataclass, replace

from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.base import Range, Source
from neerbhoomi.knowledge_base.models.formulations import Formulation, RegisteredUse, WeedKind
from neerbhoomi.knowledge_base.models.problems import Problem
from neerbhoomi.knowledge_base.models.remedies import ApplicationMethod, Ingredient, Remedy

# A knapsack sprayer.
TANK_LITRES = 15
# The register's commonest volume. It does not hold for trees, whose size varies.
SPRAY_LITRES_PER_HECTARE = 500
TREE_GROUP_CODES = ("fruit_trees", "plantation_trees")
# Trichoderma overruns mushroom beds, and what kills caterpillars on mulberry kills silkworms.
UNTREATED_CROP_CODES = ("mushroom", "mulberry")
# These are picked every few days, so nobody observes a longer waiting period on them.
PICKED_GROUP_CODES = ("fruit_vegetables", "gourds")
MAX_PICKED_WAITING_DAYS = 10
ROUNDING_STEPS = (1, 0.5, 0.1)
# Less than the error of a measuring cap.
MAX_ROUNDING_ERROR = 0.07


@dataclass(frozen=True)
class Treatment:
    """A product for one crop, with exactly one of its four amounts."""

    ingredient: Ingredient
    method: ApplicationMethod
    formulation: str | None = None
    # Millilitres if is_liquid, and otherwise grams.
    amount_per_litre: float | None = None
    is_liquid: bool = False
    water_litres_per_hectare: int | None = None
    # Litres if is_liquid.
    soil_kg_per_hectare: float | None = None
    amount_per_kg_seed: float | None = None
    # For one tree, or for one burrow if the method is a bait.
    grams_per_site: float | None = None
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
    """Return the treatments of problem on crop_code, the preferred one first.

    An unknown crop, or one that problem does not list, gets only the biological ones.
    """
    if crop_code in UNTREATED_CROP_CODES:
        return []
    pesticides = [
        _build_pesticide(formulation, use)
        for formulation, use in _list_uses(crop_code)
        if problem.code in use.problem_codes
    ]
    pesticides.sort(key=lambda item: _rank_waiting_period(item.ingredient, crop_code or ""))
    remedies = [
        _build_remedy(item, crop_code or "")
        for item in problem.list_remedies(crop_code)
        if crop_code in problem.crop_codes or item.ingredient.kind == "biological"
    ]
    # A seed treatment does nothing for the standing crop.
    return sorted([*pesticides, *remedies], key=lambda item: item.method == "seed_treatment")


def list_herbicides(crop_code: str | None) -> list[Herbicide]:
    return [
        Herbicide(_build_pesticide(formulation, use), use.weed_kind, use.days_after_sowing)
        for formulation, use in _list_uses(crop_code)
        if use.weed_kind and use.days_after_sowing
    ]


def _is_in_groups(crop_code: str, group_codes: tuple[str, ...]) -> bool:
    groups = load_knowledge_base().crop_groups
    return any(crop_code in groups[code].crop_codes for code in group_codes)


def _rank_waiting_period(ingredient: Ingredient, crop_code: str) -> tuple[bool, bool]:
    """Return a sort key. A stated waiting period is safer than "see the label"."""
    days = load_knowledge_base().registrations[ingredient.code].waiting_days_by_crop[crop_code]
    is_long = (days or 0) > MAX_PICKED_WAITING_DAYS
    return days is None, is_long and _is_in_groups(crop_code, PICKED_GROUP_CODES)


def _list_uses(crop_code: str | None) -> list[tuple[Formulation, RegisteredUse]]:
    formulations = load_knowledge_base().formulations
    return [(item, use) for item in formulations for use in item.uses if use.crop_code == crop_code]


def _build_pesticide(formulation: Formulation, use: RegisteredUse) -> Treatment:
    return Treatment(
        formulation.ingredient,
        use.method,
        formulation.name,
        amount_per_litre=use.amount / use.water_litres if use.water_litres else None,
        is_liquid=formulation.is_liquid,
        water_litres_per_hectare=None if use.is_dilution else use.water_litres,
        soil_kg_per_hectare=use.amount / 1000 if use.method == "soil" else None,
        amount_per_kg_seed=use.amount if use.method == "seed_treatment" else None,
        grams_per_site=use.amount if use.method == "bait" else None,
        needs_surfactant=formulation.needs_surfactant,
        sources=formulation.sources,
    )


def _build_remedy(remedy: Remedy, crop_code: str) -> Treatment:
    dose, is_tree = remedy.get_dose(), _is_in_groups(crop_code, TREE_GROUP_CODES)
    treatment = Treatment(remedy.ingredient, remedy.method, dose.formulation, sources=dose.sources)
    if is_tree and dose.g_per_tree:
        return replace(treatment, grams_per_site=dose.g_per_tree)
    if dose.unit == "kg_per_hectare":
        return replace(treatment, soil_kg_per_hectare=dose.amount)
    if dose.unit == "g_per_kg_seed":
        return replace(treatment, amount_per_kg_seed=dose.amount)
    is_by_area = remedy.method == "spray" and not is_tree
    return replace(
        treatment,
        amount_per_litre=dose.amount,
        is_liquid=dose.unit == "ml_per_litre",
        water_litres_per_hectare=SPRAY_LITRES_PER_HECTARE if is_by_area else None,
    )
