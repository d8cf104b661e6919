"""The language and area unit in which a farmer reads and hears text."""

from dataclasses import dataclass
from enum import StrEnum

ACRES_PER_HECTARE = 10_000 / 4_046.8564224


class Language(StrEnum):
    ENGLISH = "en"
    HINDI = "hi"
    TAMIL = "ta"


class AreaUnit(StrEnum):
    HECTARE = "hectare"
    ACRE = "acre"
    GUNTHA = "guntha"
    CENT = "cent"
    KANAL = "kanal"
    BIGHA = "bigha"


UNITS_PER_ACRE = {
    AreaUnit.HECTARE: 1 / ACRES_PER_HECTARE,
    AreaUnit.ACRE: 1,
    AreaUnit.GUNTHA: 40,
    AreaUnit.CENT: 100,
    AreaUnit.KANAL: 8,
}


@dataclass(frozen=True)
class Preferences:
    language: Language
    area_unit: AreaUnit = AreaUnit.ACRE
    # A bigha differs by region, so the farmer confirms its size.
    bighas_per_acre: float | None = None

    def convert_area(self, area_ha: float) -> float:
        """Return area_ha in area_unit."""
        units_per_acre = UNITS_PER_ACRE.get(self.area_unit, self.bighas_per_acre)
        if units_per_acre is None:
            raise ValueError("area_unit is bigha, but bighas_per_acre is None")
        return area_ha * ACRES_PER_HECTARE * units_per_acre
