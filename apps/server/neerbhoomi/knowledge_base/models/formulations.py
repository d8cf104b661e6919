"""Pesticides as they are sold, and their registered doses."""

import re
from typing import Annotated, Literal, Self

from pydantic import Field, PositiveFloat, PositiveInt, model_validator

from neerbhoomi.knowledge_base.models.base import Code, KnowledgeModel, Range, SourceReferences
from neerbhoomi.knowledge_base.models.remedies import ApplicationMethod, IngredientReference

LIQUID_TYPES = ("EC", "SC", "SL", "OD", "CS", "L", "FS", "ZC")
SOLID_TYPES = ("WP", "WG", "WDG", "SG", "SP", "DF", "GR", "WS", "RB")
DRY_METHODS = ("soil", "seed_treatment", "bait")
# The register rounds its figures.
ACTIVE_TOLERANCE = 0.1
# A liquid's concentration is by weight, and its dose by volume.
MAX_DENSITY_G_ML = 1.25
MAX_AMOUNT_PER_LITRE = 5

WeedKind = Literal["grasses", "broadleaf", "sedges", "mixed"]


class RegisteredUse(KnowledgeModel):
    """`amount` of the product, which holds `active_g` of its ingredient, in `water_litres`.

    That covers a hectare, unless `is_dilution`: a tree takes as much as wets it.
    A seed treatment covers a kilogram of seed, and a bait one burrow.
    `page` is that of the register's PDF. The waiting period is in registrations.yaml.
    """

    crop_code: Code
    problem_codes: tuple[Code, ...] = ()
    weed_kind: WeedKind | None = None
    days_after_sowing: Range | None = None
    method: ApplicationMethod = "spray"
    active_g: PositiveFloat
    amount: PositiveFloat
    water_litres: Annotated[int, Field(ge=100, le=2000)] | None = None
    is_dilution: bool = False
    page: PositiveInt | None = None

    @model_validator(mode="after")
    def validate_concentration(self) -> Self:
        if (self.water_litres is None) != (self.method in DRY_METHODS):
            raise ValueError(f"water_litres {self.water_litres} contradicts method {self.method}")
        if self.water_litres and self.amount > MAX_AMOUNT_PER_LITRE * self.water_litres:
            raise ValueError(
                f"amount {self.amount} in water_litres {self.water_litres} "
                f"exceeds {MAX_AMOUNT_PER_LITRE} a litre"
            )
        return self


class Formulation(KnowledgeModel):
    """`active_pct` replaces the percentages of `name` where the register counts otherwise."""

    ingredient: IngredientReference
    name: Annotated[str, Field(pattern=rf"\d% ({'|'.join(LIQUID_TYPES + SOLID_TYPES)})$")]
    active_pct: PositiveFloat | None = None
    needs_surfactant: bool = False
    sources: SourceReferences
    uses: Annotated[tuple[RegisteredUse, ...], Field(min_length=1)]

    @property
    def is_liquid(self) -> bool:
        return self.name.split()[-1] in LIQUID_TYPES

    @model_validator(mode="after")
    def validate_active_amounts(self) -> Self:
        """The register states each dose twice, so a misprint or a shifted row shows here."""
        active_pct = self.active_pct or sum(map(float, re.findall(r"([\d.]+)%", self.name)))
        max_ratio = MAX_DENSITY_G_ML if self.is_liquid else 1 + ACTIVE_TOLERANCE
        for use in self.uses:
            expected_g = use.amount * active_pct / 100
            if not 1 - ACTIVE_TOLERANCE <= use.active_g / expected_g <= max_ratio:
                raise ValueError(
                    f"active_g of {self.ingredient.code} on {use.crop_code} is {use.active_g}, "
                    f"expected about {expected_g:g}"
                )
        return self
