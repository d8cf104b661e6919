"""Active ingredients, their doses and the evidence that a dose requires."""

from typing import Annotated, Literal, Self

from pydantic import Field, PositiveInt, model_validator

from neerbhoomi.knowledge_base.models.base import (
    MODEL_WRITTEN_SOURCE_CODE,
    Code,
    KnowledgeModel,
    NonEmptyString,
    Range,
    SourceReference,
    SourceReferences,
    Term,
    build_reference_validator,
)

MIN_DOSE_PUBLISHER_COUNT = 2

IngredientKind = Literal[
    "insecticide", "fungicide", "herbicide", "rodenticide", "biological", "hormone", "nutrient"
]
ApplicationMethod = Literal[
    "spray", "seed_treatment", "drench", "soil", "bait", "pre_emergence", "post_emergence"
]
DoseUnit = Literal[
    "ml_per_litre", "g_per_litre", "ml_per_hectare", "g_per_hectare", "kg_per_hectare"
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


class DoseEvidence(KnowledgeModel):
    """The amount that `source` states on `page` of its PDF, in the unit of the dose."""

    source: SourceReference
    page: PositiveInt | None = None
    amount: Range


class Dose(KnowledgeModel):
    """An amount of the product as sold (`formulation`), not of its active ingredient.

    `waiting_days` is the registered minimum between the application and the harvest.
    """

    amount: Range
    unit: DoseUnit
    formulation: NonEmptyString | None = None
    water_litres_per_hectare: PositiveInt | None = None
    waiting_days: PositiveInt | None = None
    evidence: tuple[DoseEvidence, ...] = ()

    @model_validator(mode="after")
    def validate_agreement(self) -> Self:
        for item in self.evidence:
            if not item.amount.contains_range(self.amount):
                raise ValueError(
                    f"amount ({self.amount}) is outside that of {item.source.code} ({item.amount})"
                )
        return self


class Remedy(KnowledgeModel):
    """A product to apply. Without `dose`, the answer refers to the product's label.

    Empty `crop_codes` means every crop of the problem.
    """

    ingredient: IngredientReference
    method: ApplicationMethod = "spray"
    dose: Dose | None = None
    crop_codes: tuple[Code, ...] = ()

    @model_validator(mode="after")
    def validate_pesticide_dose(self) -> Self:
        if self.dose is None or self.ingredient.kind == "nutrient":
            return self
        publishers = {
            item.source.publisher
            for item in self.dose.evidence
            if item.source.code != MODEL_WRITTEN_SOURCE_CODE
        }
        if len(publishers) < MIN_DOSE_PUBLISHER_COUNT:
            raise ValueError(
                f"dose of {self.ingredient.code} has evidence from {len(publishers)} publishers, "
                f"expected at least {MIN_DOSE_PUBLISHER_COUNT}"
            )
        if self.dose.formulation is None:
            raise ValueError(f"dose of {self.ingredient.code} has no formulation")
        return self
