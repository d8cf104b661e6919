"""Active ingredients, their legal status and the remedies that name them."""

from typing import Annotated, Literal, Self

from pydantic import Field, PositiveFloat, PositiveInt, model_validator

from neerbhoomi.knowledge_base.models.base import (
    Code,
    KnowledgeModel,
    NonEmptyString,
    SourceReference,
    SourceReferences,
    Term,
    build_reference_validator,
)

IngredientKind = Literal[
    "insecticide", "fungicide", "herbicide", "rodenticide", "biological", "hormone", "nutrient"
]
ApplicationMethod = Literal[
    "spray", "seed_treatment", "drench", "soil", "bait", "pre_emergence", "post_emergence"
]


class Product(Term):
    """Brands are model-written. An ambiguous one, such as Tilt, is also an everyday word."""

    brands: tuple[NonEmptyString, ...] = ()
    ambiguous_brands: tuple[NonEmptyString, ...] = ()


class Ingredient(Product):
    kind: IngredientKind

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


class NutrientDose(KnowledgeModel):
    """An amount of the fertilizer as sold, whose grade is `formulation`."""

    amount: PositiveFloat
    unit: Literal["g_per_litre", "kg_per_hectare"]
    formulation: NonEmptyString | None = None


class Remedy(KnowledgeModel):
    """A nutrient, or a product without a registered dose, for which the answer cites the label.

    Empty `crop_codes` means every crop of the problem.
    """

    ingredient: IngredientReference
    method: ApplicationMethod = "spray"
    dose: NutrientDose | None = None
    crop_codes: tuple[Code, ...] = ()

    @model_validator(mode="after")
    def validate_dose(self) -> Self:
        if self.dose and self.ingredient.kind != "nutrient":
            raise ValueError(f"dose of {self.ingredient.code} must be a use in formulations/")
        return self
