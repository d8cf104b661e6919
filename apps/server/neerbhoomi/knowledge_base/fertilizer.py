"""Converts a nutrient schedule into urea, DAP and potash (MOP) for one field."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from neerbhoomi.knowledge_base.fertilizer_products import DAP, POTASH, UREA, Fertilizer
from neerbhoomi.knowledge_base.lookup import get_nutrient_schedule
from neerbhoomi.knowledge_base.models.crops import CropGuide, NutrientSplit

GRAMS_PER_KG = 1000
DAYS_PER_YEAR = 365
# A split is still worth applying this long after its date.
GRACE_PERIOD = timedelta(days=10)
# With the grace period, a yearly split stays due until about the end of its month.
YEARLY_SPLIT_DAY_OF_MONTH = 20
# A smaller lack or surplus of a nutrient is within the rounding to bags.
MAX_ROUNDING_FRACTION = 0.25


@dataclass(frozen=True)
class FertilizerAmounts:
    urea_kg: float
    dap_kg: float
    potash_kg: float

    def list_weights(self) -> list[tuple[Fertilizer, float]]:
        """Return each product that is needed, with its kilograms."""
        weights = ((UREA, self.urea_kg), (DAP, self.dap_kg), (POTASH, self.potash_kg))
        return [(product, amount_kg) for product, amount_kg in weights if amount_kg]


@dataclass(frozen=True)
class FertilizerApplication:
    split: NutrientSplit
    amounts: FertilizerAmounts


@dataclass(frozen=True)
class DueApplication:
    application: FertilizerApplication
    due_date: date


def compute_applications(
    crop: CropGuide,
    area_ha: float,
    plant_count: float | None = None,
    state: str | None = None,
    age_days: int | None = None,
    *,
    is_rainfed: bool = False,
) -> list[FertilizerApplication]:
    """Return the products for each split of crop on area_ha in state.

    DAP supplies all P2O5. Its nitrogen is subtracted from the urea of the same split, and any
    surplus from later splits. plant_count applies to per-plant schedules only, and defaults to
    the crop's lowest recommended density. age_days since planting reduces the amounts for a young
    perennial; None means full-grown.
    """
    if area_ha <= 0:
        raise ValueError(f"area_ha must be positive, got {area_ha}")
    if plant_count is not None and plant_count <= 0:
        raise ValueError(f"plant_count must be positive, got {plant_count}")
    schedule = get_nutrient_schedule(crop, state)
    scale = area_ha
    if schedule.unit == "g_per_plant":
        scale = (plant_count or crop.seed_rate.per_hectare.minimum * area_ha) / GRAMS_PER_KG

    if age_days is not None:
        scale *= _get_age_fraction(crop, age_days)
    splits = schedule.splits
    if is_rainfed:
        scale *= schedule.rainfed_fraction
        if schedule.has_single_rainfed_dose:
            splits = (splits[0].model_copy(update=dict(schedule.total)),)

    applications = []
    nitrogen_credit_kg = 0.0
    for split in splits:
        dap_kg = split.p2o5 * scale / DAP.p2o5_fraction
        nitrogen_balance_kg = split.n * scale - dap_kg * DAP.n_fraction - nitrogen_credit_kg
        # A handful of urea beside the DAP cannot be spread, so it joins a later split, if any.
        is_negligible = nitrogen_balance_kg <= MAX_ROUNDING_FRACTION * split.n * scale
        nitrogen_credit_kg = -nitrogen_balance_kg if is_negligible else 0.0
        amounts = FertilizerAmounts(
            urea_kg=0.0 if is_negligible else nitrogen_balance_kg / UREA.n_fraction,
            dap_kg=dap_kg,
            potash_kg=split.k2o * scale / POTASH.k2o_fraction,
        )
        applications.append(FertilizerApplication(split, amounts))
    return applications


def sum_applications(applications: Sequence[FertilizerApplication]) -> FertilizerAmounts:
    return FertilizerAmounts(
        urea_kg=sum(application.amounts.urea_kg for application in applications),
        dap_kg=sum(application.amounts.dap_kg for application in applications),
        potash_kg=sum(application.amounts.potash_kg for application in applications),
    )


def list_due_applications(
    applications: Sequence[FertilizerApplication], sowing_date: date, today: date
) -> list[DueApplication]:
    """Return applications on their dates, in order. A yearly one is listed for two years."""
    due_applications = (
        DueApplication(application, due_date)
        for application in applications
        for due_date in _list_due_dates(application.split, sowing_date, today)
    )
    return sorted(due_applications, key=lambda item: item.due_date)


def _get_age_fraction(crop: CropGuide, age_days: int) -> float:
    year_index = max(age_days, 0) // DAYS_PER_YEAR
    fractions = crop.young_plant_nutrient_fractions
    return fractions[year_index] if year_index < len(fractions) else 1.0


def _list_due_dates(split: NutrientSplit, sowing_date: date, today: date) -> list[date]:
    if split.month is None:
        return [sowing_date + timedelta(days=split.day or 0)]
    years = (today.year, today.year + 1)
    return [date(year, split.month, YEARLY_SPLIT_DAY_OF_MONTH) for year in years]
