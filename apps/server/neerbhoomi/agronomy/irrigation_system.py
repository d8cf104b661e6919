"""Conversions between the depth that the crop needs and what the farmer pumps."""

from dataclasses import dataclass, field
from datetime import date, time
from enum import StrEnum
from functools import cached_property

from neerbhoomi.agronomy.kinds import IrrigationType

LITRES_PER_MM_HECTARE = 10_000
MINUTES_PER_HOUR = 60
SECONDS_PER_HOUR = 3600
# The fraction of the pumped water that reaches the root zone. Typical values, not measured.
EFFICIENCIES = {
    IrrigationType.FLOOD: 0.60,
    IrrigationType.SPRINKLER: 0.75,
    IrrigationType.DRIP: 0.90,
    IrrigationType.MANUAL: 0.75,
    IrrigationType.RAINFED: 0.75,
}
# A paddy's percolation is a term of its balance, so only the channels lose water.
PONDED_EFFICIENCY = 0.85
# The longest run that is advised for one day, unless the farmer gives the hours of power.
DEFAULT_DAILY_RUN_HOURS = 16
MM_PER_INCH = 25.4
DAYS_PER_WEEK = 7

WATTS_PER_HORSEPOWER = 746
GRAVITY_M_S2 = 9.81
# With these, a 5 HP pump that lifts 6 m gives the 50,000 L/h that Kerala's farm department lists.
PUMP_EFFICIENCY = 0.44
PIPE_HEAD_M = 6
PRESSURE_HEADS_M = {IrrigationType.SPRINKLER: 25, IrrigationType.DRIP: 15}


def estimate_pump_flow(horsepower: float, lift_m: float, irrigation_type: IrrigationType) -> float:
    """Return a pump's flow in L/h from its hydraulic power."""
    head_m = lift_m + PIPE_HEAD_M + PRESSURE_HEADS_M.get(irrigation_type, 0)
    hydraulic_watts = PUMP_EFFICIENCY * WATTS_PER_HORSEPOWER * horsepower
    return SECONDS_PER_HOUR * hydraulic_watts / (GRAVITY_M_S2 * head_m)


def compute_daily_minutes(power_hours_per_day: float | None) -> int:
    return int(MINUTES_PER_HOUR * (power_hours_per_day or DEFAULT_DAILY_RUN_HOURS))


class AmountUnit(StrEnum):
    """The unit in which a farmer states an amount of water other than by pump time."""

    INCH = "inch"
    PLANT_LITRE = "plant_litre"
    LITRE = "litre"


@dataclass(frozen=True)
class CanalTurns:
    """The days that have water: weekdays, or every interval_days from turn_date, or else all."""

    # ISO weekdays, 1 for Monday.
    weekdays: frozenset[int] = frozenset()
    interval_days: int | None = None
    turn_date: date | None = None

    @property
    def day_fraction(self) -> float:
        if self.interval_days and self.turn_date:
            return 1 / self.interval_days
        return len(self.weekdays) / DAYS_PER_WEEK if self.weekdays else 1

    @property
    def is_restricted(self) -> bool:
        return self.day_fraction < 1

    def has_water_on(self, day: date) -> bool:
        if self.interval_days and self.turn_date:
            return (day - self.turn_date).days % self.interval_days == 0
        return not self.weekdays or day.isoweekday() in self.weekdays


@dataclass(frozen=True)
class IrrigationSystem:
    """How water reaches a field. An attribute is None where the farmer has not given it."""

    irrigation_type: IrrigationType
    area_ha: float
    flow_litres_per_hour: float | None = None
    is_flow_estimated: bool = False
    plant_area_m2: float | None = None
    power_hours_per_day: float | None = None
    power_start_time: time | None = None
    canal_turns: CanalTurns = field(default_factory=CanalTurns)
    # The part of area_ha to which depths apply. Below 1 in the basins of an orchard.
    watered_fraction: float = 1
    # Bunded paddy, which keeps water standing.
    is_ponded: bool = False

    @property
    def efficiency(self) -> float:
        return PONDED_EFFICIENCY if self.is_ponded else EFFICIENCIES[self.irrigation_type]

    @property
    def net_mm_per_minute(self) -> float | None:
        if self.flow_litres_per_hour is None:
            return None
        gross_mm_per_hour = self.flow_litres_per_hour / self.compute_litres(1)
        return self.efficiency * gross_mm_per_hour / MINUTES_PER_HOUR

    @property
    def max_daily_minutes(self) -> int:
        return compute_daily_minutes(self.power_hours_per_day)

    @cached_property
    def daily_capacity_mm(self) -> float:
        """The net depth that one day's power can pump. It is infinite for an unknown flow."""
        return (self.net_mm_per_minute or float("inf")) * self.max_daily_minutes

    @property
    def amount_unit(self) -> AmountUnit:
        is_drip = self.irrigation_type is IrrigationType.DRIP
        if self.plant_area_m2 and (is_drip or self.irrigation_type is IrrigationType.MANUAL):
            return AmountUnit.PLANT_LITRE
        return AmountUnit.LITRE if is_drip else AmountUnit.INCH

    @property
    def net_mm_per_unit(self) -> float:
        """The net depth that one amount_unit of applied water gives."""
        if self.amount_unit is AmountUnit.INCH:
            return self.efficiency * MM_PER_INCH
        return self.efficiency / (self.compute_litres_per_plant(1) or self.compute_litres(1))

    def compute_litres(self, depth_mm: float) -> float:
        return depth_mm * self.area_ha * self.watered_fraction * LITRES_PER_MM_HECTARE

    def compute_litres_per_plant(self, depth_mm: float) -> float | None:
        if self.plant_area_m2 is None or self.amount_unit is not AmountUnit.PLANT_LITRE:
            return None
        return depth_mm * self.plant_area_m2 * self.watered_fraction
