"""Figures of evaluations and benchmarks, and their report."""

import importlib
import pkgutil
from dataclasses import dataclass
from types import ModuleType


@dataclass(frozen=True)
class Measurement:
    """A measured value, with its target where one is set."""

    name: str
    value: float
    unit: str = ""
    minimum: float | None = None
    maximum: float | None = None

    @property
    def is_on_target(self) -> bool:
        return (self.minimum is None or self.value >= self.minimum) and (
            self.maximum is None or self.value <= self.maximum
        )

    def format_row(self) -> str:
        value = f"{self.value:,.0f}" if abs(self.value) >= 1_000 else f"{self.value:.4g}"
        row = f"  {self.name:<72} {value:>9} {self.unit:<10}"
        bounds = ((">=", self.minimum), ("<=", self.maximum))
        if target := ", ".join(f"{sign} {bound:g}" for sign, bound in bounds if bound is not None):
            return f"{row} target {target}: {'met' if self.is_on_target else 'MISSED'}"
        return row.rstrip()


def run_measurements(
    package: ModuleType, function_name: str, module_names: list[str] | None, *arguments: object
) -> int:
    """Call function_name in the modules of package that have it, and return the exit status."""
    missed_count = 0
    for name in module_names or [module.name for module in pkgutil.iter_modules(package.__path__)]:
        if name == "__main__":
            continue
        module = importlib.import_module(f"{package.__name__}.{name}")
        if measure := getattr(module, function_name, None):
            print(name, flush=True)
            for measurement in measure(*arguments):
                print(measurement.format_row(), flush=True)
                missed_count += not measurement.is_on_target
    print(f"{missed_count} targets missed")
    return 1 if missed_count else 0
