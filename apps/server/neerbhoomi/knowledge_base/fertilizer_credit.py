"""Subtracts the fertilizer that a farmer has given from a schedule."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import NamedTuple

from neerbhoomi.knowledge_base.fertilizer import (
    GRACE_PERIOD,
    MAX_ROUNDING_FRACTION,
    DueApplication,
    FertilizerAmounts,
    FertilizerApplication,
    list_due_applications,
)
from neerbhoomi.knowledge_base.fertilizer_products import DAP, FERTILIZERS, POTASH, UREA

# Nitrogen given longer before a split has been taken up or lost by then.
MAX_CREDIT_AGE = timedelta(days=30)
# A smaller remainder of a product is not worth another pass over the field.
MIN_REMAINDER_FRACTION = 0.4


class GivenFertilizer(NamedTuple):
    date: date
    product_code: str | None = None
    amount_kg: float | None = None


class NutrientWeights(NamedTuple):
    n_kg: float = 0
    p2o5_kg: float = 0
    k2o_kg: float = 0


def compute_nutrients(product_code: str, amount_kg: float) -> NutrientWeights:
    product = FERTILIZERS[product_code]
    fractions = (product.n_fraction, product.p2o5_fraction, product.k2o_fraction)
    return NutrientWeights(*(amount_kg * fraction for fraction in fractions))


def sum_nutrients(weights: Sequence[NutrientWeights]) -> NutrientWeights:
    return NutrientWeights(*map(sum, zip(*weights, strict=True)))


def estimate_nutrients(given: GivenFertilizer, need: NutrientWeights) -> NutrientWeights:
    """Without an amount, a product has met the need for its main nutrient; an unlisted one, all."""
    if given.product_code is None:
        return need
    fractions = compute_nutrients(given.product_code, 1)
    advised_kg = need[fractions.index(max(fractions))] / max(fractions)
    return compute_nutrients(given.product_code, given.amount_kg or advised_kg)


def compute_lack(need_kg: float, supply_kg: float) -> float:
    lack_kg = need_kg - supply_kg
    return lack_kg if lack_kg > MAX_ROUNDING_FRACTION * need_kg else 0


def compute_remainder(advised: FertilizerAmounts, lack: NutrientWeights) -> FertilizerAmounts:
    def drop_small(amount_kg: float, advised_kg: float) -> float:
        return amount_kg if 0 < MIN_REMAINDER_FRACTION * advised_kg <= amount_kg else 0

    dap_kg = drop_small(lack.p2o5_kg / DAP.p2o5_fraction, advised.dap_kg)
    urea_kg = (lack.n_kg - dap_kg * DAP.n_fraction) / UREA.n_fraction
    return FertilizerAmounts(
        urea_kg=drop_small(urea_kg, advised.urea_kg),
        dap_kg=dap_kg,
        potash_kg=drop_small(lack.k2o_kg / POTASH.k2o_fraction, advised.potash_kg),
    )


def find_open_application(
    applications: Sequence[FertilizerApplication],
    given: Sequence[GivenFertilizer],
    sowing_date: date,
    today: date,
) -> DueApplication | None:
    """Return what remains of the first application that is neither given nor past its time.

    Each of given counts for the first split whose grace period it falls in or precedes. Weighed
    nitrogen beyond that split's need counts for the next. A split without a record may well have
    been given, so it adds nothing to later ones.
    """
    surplus_n_kg, previous_date = 0.0, date.min
    for due in list_due_applications(applications, sowing_date, today):
        advised, last_date = due.application.amounts, due.due_date + GRACE_PERIOD
        need = sum_nutrients(
            [compute_nutrients(item.code, kg) for item, kg in advised.list_weights()]
        )
        start_date = max(previous_date + GRACE_PERIOD, due.due_date - MAX_CREDIT_AGE)
        own = [item for item in given if start_date < item.date <= last_date]
        credit_n_kg = surplus_n_kg if due.due_date - previous_date <= MAX_CREDIT_AGE else 0
        supply = sum_nutrients(
            [NutrientWeights(credit_n_kg), *(estimate_nutrients(item, need) for item in own)]
        )
        remainder = compute_remainder(advised, NutrientWeights(*map(compute_lack, need, supply)))
        if today <= last_date and remainder.list_weights():
            return DueApplication(
                FertilizerApplication(due.application.split, remainder), due.due_date
            )

        weighed = [
            estimate_nutrients(item, need) for item in own if item.product_code and item.amount_kg
        ]
        excess_n_kg = sum_nutrients(weighed).n_kg + credit_n_kg - need.n_kg
        surplus_n_kg = excess_n_kg if excess_n_kg > MAX_ROUNDING_FRACTION * need.n_kg else 0
        previous_date = due.due_date
    return None
