"""The soil types and irrigation methods that a farmer chooses from."""

from enum import StrEnum


class SoilType(StrEnum):
    ALLUVIAL = "alluvial"
    BLACK = "black"
    RED = "red"
    LATERITE = "laterite"
    SANDY = "sandy"
    CLAY = "clay"
    LOAMY = "loamy"


class IrrigationType(StrEnum):
    DRIP = "drip"
    SPRINKLER = "sprinkler"
    FLOOD = "flood"
    RAINFED = "rainfed"
    MANUAL = "manual"


class PaddyMethod(StrEnum):
    FLOODED = "flooded"
    # Alternate wetting and drying.
    ALTERNATE = "alternate"
    DIRECT_SEEDED = "direct_seeded"
