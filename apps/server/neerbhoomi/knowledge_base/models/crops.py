"""How a crop is sown, fertilized, weeded and harvested."""

import math
from dataclasses import asdict
from datetime import date
from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    NonNegativeFloat,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    model_validator,
)

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.knowledge_base.models.base import (
    KnowledgeModel,
    LocalizedText,
    NonEmptyString,
    PracticeReference,
    Range,
    SourceReferences,
    Term,
    build_reference_validator,
)

NON_LEAP_YEAR = 2001

Month = Annotated[int, Field(ge=1, le=12)]


class Region(Term):
    states: tuple[NonEmptyString, ...]


RegionReference = Annotated[Region, build_reference_validator("regions")]
StageReference = Annotated[Term, build_reference_validator("stages")]


class MonthDay(KnowledgeModel):
    """A day of any year, written in the data as `MM-DD`."""

    month: Month
    day: PositiveInt

    @model_validator(mode="before")
    @classmethod
    def parse_text(cls, text: str) -> dict[str, int]:
        parsed_date = date.fromisoformat(f"{NON_LEAP_YEAR}-{text}")
        return {"month": parsed_date.month, "day": parsed_date.day}

    def to_date(self, year: int) -> date:
        return date(year, self.month, self.day)


class RegionalEntry(KnowledgeModel):
    """Empty `regions` marks the default for states that no other entry covers."""

    regions: tuple[RegionReference, ...] = ()


class SowingWindow(RegionalEntry):
    season: Annotated[Term, build_reference_validator("seasons")]
    start: MonthDay
    end: MonthDay


class VarietyList(RegionalEntry):
    names: Annotated[tuple[NonEmptyString, ...], Field(min_length=1)]


class SeedRate(KnowledgeModel):
    per_hectare: Range
    unit: Literal["kg", "g", "setts", "plants"]
    note: LocalizedText | None = None


class Spacing(KnowledgeModel):
    """`plant_cm` is None for a crop that is sown in a continuous row."""

    row_cm: PositiveFloat
    plant_cm: PositiveFloat | None = None


class IrrigationStage(KnowledgeModel):
    """`day` counts from sowing or transplanting; it is None for a perennial crop."""

    stage: StageReference
    day: NonNegativeInt | None = None


class Nutrients(KnowledgeModel):
    n: NonNegativeFloat = 0
    p2o5: NonNegativeFloat = 0
    k2o: NonNegativeFloat = 0


class NutrientSplit(Nutrients):
    """One application: `day` days after sowing or transplanting, or every year in `month`."""

    stage: StageReference
    day: NonNegativeInt | None = None
    month: Month | None = None

    @model_validator(mode="after")
    def validate_timing(self) -> Self:
        if (self.day is None) == (self.month is None):
            raise ValueError(f"expected exactly one of day ({self.day}) and month ({self.month})")
        return self


class NutrientSchedule(RegionalEntry):
    """`advice` covers manure, micronutrients and the conditions that change `total`."""

    unit: Literal["kg_per_hectare", "g_per_plant"] = "kg_per_hectare"
    total: Nutrients
    splits: Annotated[tuple[NutrientSplit, ...], Field(min_length=1)]
    advice: LocalizedText
    rainfed_fraction: Annotated[float, Field(gt=0, le=1)] = 1
    has_single_rainfed_dose: bool = False

    @model_validator(mode="after")
    def validate_sums(self) -> Self:
        for nutrient, total in self.total:
            split_sum = sum(getattr(split, nutrient) for split in self.splits)
            if not math.isclose(split_sum, total):
                raise ValueError(f"splits of {nutrient} sum to {split_sum}, expected {total}")
        return self


class WeedControl(KnowledgeModel):
    practice: PracticeReference


class CropGuide(Term):
    """`duration_days` runs from sowing or transplanting to harvest; None for a perennial.

    `young_plant_nutrient_fractions` scales a perennial's schedule in each of its first years.
    """

    sowing_windows: Annotated[tuple[SowingWindow, ...], Field(min_length=1)]
    seed_rate: SeedRate
    seed_treatment: PracticeReference
    spacing: Spacing
    varieties: Annotated[tuple[VarietyList, ...], Field(min_length=1)]
    duration_days: Range | None = None
    irrigation_stages: Annotated[tuple[IrrigationStage, ...], Field(min_length=1)]
    nutrients: NutrientSchedule
    regional_nutrients: tuple[NutrientSchedule, ...] = ()
    young_plant_nutrient_fractions: tuple[Annotated[float, Field(gt=0, lt=1)], ...] = ()
    growth_advice: PracticeReference
    weed_control: WeedControl
    harvest_signs: LocalizedText
    storage: PracticeReference
    sources: SourceReferences

    @model_validator(mode="before")
    @classmethod
    def merge_crop_record(cls, row: dict[str, object]) -> dict[str, object]:
        """Add the facts that the guide shares with the scheduler and the app."""
        crop = CROPS[str(row["code"])]
        return row | {
            "name": asdict(crop.name),
            "aliases": crop.aliases,
            "spacing": asdict(crop.spacing),
            "sowing_windows": [asdict(window) for window in crop.sowing_windows],
            "irrigation_stages": [asdict(stage) for stage in crop.critical_stages],
        }


class MinorCrop(Term):
    """A short guide, for the plains, to a crop that cannot be selected. It has no doses.

    The crop is taken to share those problems of `similar_crop` that affect several crops.
    `sowing_months` holds first and last months, and `duration_days` runs to the first harvest.
    """

    similar_crop: Annotated[CropGuide, build_reference_validator("crops")]
    sowing_months: Annotated[tuple[tuple[Month, Month], ...], Field(min_length=1)]
    varieties: Annotated[tuple[NonEmptyString, ...], Field(min_length=1)]
    irrigation_advice: PracticeReference
    growth_advice: PracticeReference | None = None
    duration_days: Range | None = None
    harvest_advice: PracticeReference
    sources: SourceReferences
