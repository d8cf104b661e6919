"""Conversions between the depth that the crop needs and what the farmer pumps."""

from dataclasses import dataclass

from neerbhoomi.agronomy.kinds import IrrigationType

LITRES_PER_MM_HECTARE = 10_000
MINUTES_PER_HOUR = 60
SECONDS_PER_HOUR = 3600
# The share of the pumped water that reaches the root zone. Typical values, not measured.
EFFICIENCIES = {
    IrrigationType.FLOOD: 0.60,
    IrrigationType.SPRINKLER: 0.75,
    IrrigationType.DRIP: 0.90,
    IrrigationType.MANUAL: 0.75,
    IrrigationType.RAINFED: 0.75,
}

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


@dataclass(frozen=True)
class IrrigationSystem:
    """How water reaches a field. An attribute is None where the farmer has not given it."""

    irrigation_type: IrrigationType
    area_ha: float
    flow_litres_per_hour: float | None = None
    is_flow_estimated: bool = False
    plant_area_m2: float | None = None
    power_hours_per_day: float | None = None
    # ISO weekdays, 1 for Monday. Empty where water is available on any day.
    canal_weekdays: frozenset[int] = frozenset()
    # The part of area_ha to which depths apply. Below 1 in the basins of a young orchard.
    watered_share: float = 1

    @property
    def efficiency(self) -> float:
        return EFFICIENCIES[self.irrigation_type]

    @property
    def net_mm_per_minute(self) -> float | None:
        if self.flow_litres_per_hour is None:
            return None
        gross_mm_per_hour = self.flow_litres_per_hour / self.compute_litres(1)
        return self.efficiency * gross_mm_per_hour / MINUTES_PER_HOUR

    @property
    def daily_capacity_mm(self) -> float | None:
        """The net depth that one day's power can pump."""
        if self.net_mm_per_minute is None or self.power_hours_per_day is None:
            return None
        return self.net_mm_per_minute * MINUTES_PER_HOUR * self.power_hours_per_day

    def compute_litres(self, depth_mm: float) -> float:
        return depth_mm * self.area_ha * self.watered_share * LITRES_PER_MM_HECTARE

    def compute_litres_per_plant(self, depth_mm: float) -> float | None:
        if self.plant_area_m2 is None:
            return None
        return depth_mm * self.plant_area_m2 * self.watered_share

    def has_water_on(self, iso_weekday: int) -> bool:
        return not self.canal_weekdays or iso_weekday in self.canal_weekdays
