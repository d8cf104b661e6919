"""Figures of evaluations and benchmarks, and their report."""

import importlib
import pkgutil
from dataclasses import dataclass
from types import ModuleType


@dataclass(frozen=True)
class Measurement:
    """A measured value, with its target where one is set.

    known_shortfall is the documented distance from a target that has never been met.
    """

    name: str
    value: float
    unit: str = ""
    minimum: float | None = None
    maximum: float | None = None
    known_shortfall: float = 0

    def _is_within(self, distance: float) -> bool:
        return (self.minimum is None or self.value >= self.minimum - distance) and (
            self.maximum is None or self.value <= self.maximum + distance
        )

    @property
    def is_on_target(self) -> bool:
        return self._is_within(0)

    @property
    def is_regression(self) -> bool:
        return not self._is_within(self.known_shortfall)

    def format_row(self) -> str:
        value = f"{self.value:,.0f}" if abs(self.value) >= 1_000 else f"{self.value:.4g}"
        row = f"  {self.name:<72} {value:>9} {self.unit:<10}"
        bounds = ((">=", self.minimum), ("<=", self.maximum))
        if target := ", ".join(f"{sign} {bound:g}" for sign, bound in bounds if bound is not None):
            return f"{row} target {target}: {'met' if self.is_on_target else 'MISSED'}"
        return row.rstrip()


def run_measurements(
    package: ModuleType, function_name: str, module_names: list[str] | None, *arguments: object
) -> list[Measurement]:
    """Call function_name in the modules of package that have it, and return the missed targets."""
    misses = []
    for name in module_names or [module.name for module in pkgutil.iter_modules(package.__path__)]:
        if name == "__main__":
            continue
        module = importlib.import_module(f"{package.__name__}.{name}")
        if measure := getattr(module, function_name, None):
            print(name, flush=True)
            for measurement in measure(*arguments):
                print(measurement.format_row(), flush=True)
                if not measurement.is_on_target:
                    misses.append(measurement)
    print(f"{len(misses)} targets missed")
    return misses
