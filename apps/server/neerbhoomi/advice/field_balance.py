"""A field's water balance up to today. It does not depend on the turns of a shared pump."""

from dataclasses import dataclass

from neerbhoomi.advice.balance_inputs import BalanceInputs, build_balance_inputs, build_root_zone
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.agronomy.water_balance import BalanceDay, compute_balance


@dataclass(frozen=True)
class FieldBalance:
    inputs: BalanceInputs
    # One day for each of inputs.past.
    history: list[BalanceDay]


def compute_field_balance(state: FieldState) -> FieldBalance | None:
    """Return None until the field's weather has arrived."""
    inputs = build_balance_inputs(state)
    if inputs is None:
        return None
    return FieldBalance(inputs, compute_balance(inputs.past, build_root_zone(state)))
