"""Active ingredients, their legal status and the remedies that name them."""

from typing import Annotated, Literal, Self

from pydantic import Field, PositiveFloat, PositiveInt, field_validator, model_validator

from neerbhoomi.knowledge_base.models.base import (
    Code,
    KnowledgeModel,
    NonEmptyString,
    SourceReference,
    SourceReferences,
    Term,
    build_reference_validator,
)
from neerbhoomi.knowledge_base.models.crop_groups import CropCodes

IngredientKind = Literal[
    "insecticide",
    "fungicide",
    "herbicide",
    "rodenticide",
    "biological",
    "mineral",
    "hormone",
    "nutrient",
]
ApplicationMethod = Literal[
    "spray", "seed_treatment", "drench", "soil", "bait", "pre_emergence", "post_emergence"
]


class Product(Term):
    """Brands are model-written. An ambiguous one, such as Tilt, is also an everyday word."""

    brands: tuple[NonEmptyString, ...] = ()
    ambiguous_brands: tuple[NonEmptyString, ...] = ()


class Dose(KnowledgeModel):
    """An amount of the product as sold, whose grade is `formulation`."""

    amount: PositiveFloat
    unit: Literal["g_per_litre", "ml_per_litre", "kg_per_hectare", "g_per_kg_seed"]
    # Replaces a dose by area on trees.
    g_per_tree: PositiveFloat | None = None
    formulation: NonEmptyString | None = None
    sources: tuple[SourceReference, ...] = ()


class Ingredient(Product):
    """`doses` hold on any crop, so only a product that needs no crop's registration has them."""

    kind: IngredientKind
    doses: tuple[tuple[ApplicationMethod, Dose], ...] = ()

    @field_validator("doses", mode="before")
    @classmethod
    def convert_doses(cls, doses: dict[str, object]) -> list[tuple[str, object]]:
        """Return the mapping's items, which keep the ingredient hashable."""
        return list(doses.items())

    @property
    def is_chemical_pesticide(self) -> bool:
        return self.kind in ("insecticide", "fungicide", "herbicide", "rodenticide")


IngredientReference = Annotated[Ingredient, build_reference_validator("ingredients")]


class Registration(KnowledgeModel):
    """The crops that an ingredient is registered for. An unknown waiting period is None."""

    ingredient: IngredientReference
    waiting_days_by_crop: dict[Code, PositiveInt | None] = Field(default_factory=dict)
    is_non_selective: bool = False
    source: SourceReference


class BannedPesticide(Product):
    """A pesticide that must not be used on any crop, or only not on `crop_codes` if given."""

    status: Literal["banned", "withdrawn", "refused", "restricted", "antibiotic"]
    crop_codes: tuple[Code, ...] = ()
    sources: SourceReferences


class Remedy(KnowledgeModel):
    """A product other than a chemical pesticide. `dose` replaces the ingredient's own.

    Empty `crop_codes` means every crop of the problem.
    """

    ingredient: IngredientReference
    method: ApplicationMethod = "spray"
    dose: Dose | None = None
    crop_codes: CropCodes = ()

    def get_dose(self) -> Dose:
        return self.dose or dict(self.ingredient.doses)[self.method]

    @model_validator(mode="after")
    def validate_dose(self) -> Self:
        if self.ingredient.is_chemical_pesticide:
            raise ValueError(f"dose of {self.ingredient.code} must be a use in formulations/")
        if not (self.dose or self.method in dict(self.ingredient.doses)):
            raise ValueError(f"{self.ingredient.code} has no dose for method {self.method}")
        return self
