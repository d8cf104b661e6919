"""Water limits of the seven soil types, in m³/m³.

They are medians over the top metre of the Indian profiles in the DSSAT soil files. Alluvial soil
has the silt loam midpoints of FAO-56 Table 19. Single fields differ too much from these figures
for them to interpret a sensor.
"""

from dataclasses import dataclass

from neerbhoomi.agronomy.kinds import SoilType

HEAVY_SOILS = frozenset({SoilType.BLACK, SoilType.CLAY})

MM_PER_M = 1000


@dataclass(frozen=True)
class Soil:
    field_capacity: float
    wilting_point: float
    # What a puddled paddy field loses downwards in a day. Assumed from the texture.
    percolation_mm: float = 4
    # From a heavy watering until the soil can be ploughed. Assumed from the texture.
    draining_days: int = 6

    def compute_total_available_water(self, root_depth_m: float) -> float:
        """Return TAW in mm (FAO-56 equation 82)."""
        return MM_PER_M * (self.field_capacity - self.wilting_point) * root_depth_m


SOILS = {
    SoilType.ALLUVIAL: Soil(0.29, 0.15),
    SoilType.BLACK: Soil(0.35, 0.21, percolation_mm=3, draining_days=8),
    SoilType.RED: Soil(0.29, 0.19, percolation_mm=5, draining_days=4),
    SoilType.LATERITE: Soil(0.30, 0.20, percolation_mm=5, draining_days=4),
    SoilType.SANDY: Soil(0.10, 0.03, percolation_mm=5, draining_days=3),
    SoilType.CLAY: Soil(0.34, 0.22, percolation_mm=3, draining_days=8),
    SoilType.LOAMY: Soil(0.28, 0.15),
}
