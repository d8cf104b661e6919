"""Pests, diseases, deficiencies and disorders, and the symptoms that identify them."""

from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import Field, field_validator

from neerbhoomi.knowledge_base.models.base import (
    Code,
    KnowledgeModel,
    LocalizedText,
    PracticeReference,
    SourceReferences,
    Term,
    build_reference_validator,
)
from neerbhoomi.knowledge_base.models.crop_groups import CropCodes
from neerbhoomi.knowledge_base.models.remedies import Remedy

LANGUAGE_FORMS = ("en", "hi", "hi_latn", "ta", "ta_latn")

ProblemKind = Literal["pest", "disease", "deficiency", "disorder"]
WeatherCondition = Literal["humid", "rainy", "dry", "hot", "warm", "cool", "frost"]
IndexSignal = Literal["ndvi_patches", "ndvi_decline", "ndre_low", "ndwi_low"]


class Symptom(Term):
    """`parent_code` names the vaguer symptom that this one is a case of."""

    parent_code: Code | None = None

    @field_validator("aliases", mode="before")
    @classmethod
    def flatten_aliases(cls, aliases: dict[str, list[str]]) -> list[str]:
        if tuple(aliases) != LANGUAGE_FORMS or not all(aliases.values()):
            raise ValueError(f"aliases {aliases} must have entries for each of {LANGUAGE_FORMS}")
        return [alias for form_aliases in aliases.values() for alias in form_aliases]


class SymptomPictureCode(StrEnum):
    WET_PATCH = "wet_patch"
    RING_SPOTS = "ring_spots"
    ROUND_SPOTS = "round_spots"
    ANGULAR_SPOTS = "angular_spots"
    WHITE_POWDER = "white_powder"
    WHITE_BLISTERS = "white_blisters"
    MOSAIC = "mosaic"
    YELLOW_VEINS = "yellow_veins"
    SCORCHED_EDGES = "scorched_edges"
    LEAF_TRAILS = "leaf_trails"
    CHEWED_LEAF = "chewed_leaf"
    APHID_CLUSTER = "aphid_cluster"
    WHITE_FLIES = "white_flies"
    SILVER_STREAKS = "silver_streaks"
    YELLOW_STRIPES = "yellow_stripes"
    RUST_DOTS = "rust_dots"
    EYE_SPOTS = "eye_spots"
    DRY_TIP = "dry_tip"
    PALE_BANDS = "pale_bands"
    OLD_LEAVES_YELLOW = "old_leaves_yellow"
    NEW_LEAVES_YELLOW = "new_leaves_yellow"
    DEAD_HEART = "dead_heart"
    WILTED_PLANT = "wilted_plant"
    CURLED_LEAVES = "curled_leaves"
    CUPPED_LEAF = "cupped_leaf"
    BORED_FRUIT = "bored_fruit"
    BLACK_END = "black_end"


class SymptomPicture(KnowledgeModel):
    """A drawing that tells the problems of `problem_codes` from their look-alikes."""

    code: SymptomPictureCode
    label: LocalizedText
    problem_codes: Annotated[tuple[Code, ...], Field(min_length=1)]


class ProblemGroup(Term):
    """A vague name such as "fungus", with advice that holds for all of its problems."""

    kind: ProblemKind
    advice: LocalizedText
    sources: SourceReferences


ProblemGroupReference = Annotated[ProblemGroup, build_reference_validator("problem_groups")]


class Problem(Term):
    """`symptom_codes` starts with the most typical one; a yes to `question` confirms it.

    `prevalence` is 3 for a crop's leading problems and 1 for occasional ones; it is 3
    on `leading_crop_codes` and 1 on `occasional_crop_codes`.
    The conditions of `favouring_weather` hold together.
    `is_practice_first` marks a problem whose first practice does more than any product.
    """

    group: ProblemGroupReference
    secondary_group: ProblemGroupReference | None = None
    crop_codes: Annotated[CropCodes, Field(min_length=1)]
    prevalence: Literal[1, 2, 3]
    leading_crop_codes: CropCodes = ()
    occasional_crop_codes: CropCodes = ()
    symptom_codes: Annotated[tuple[Code, ...], Field(min_length=1)]
    question: LocalizedText
    favouring_weather: tuple[WeatherCondition, ...] = ()
    index_signal: IndexSignal | None = None
    practices: Annotated[tuple[PracticeReference, ...], Field(min_length=1)]
    is_practice_first: bool = False
    remedies: tuple[Remedy, ...] = ()
    sources: SourceReferences

    @property
    def group_codes(self) -> list[str]:
        return [group.code for group in (self.group, self.secondary_group) if group]

    def adapt_to_crop(self, crop_code: str | None) -> Self:
        """Return the problem with the prevalence that it has on crop_code."""
        if crop_code in self.leading_crop_codes:
            return self.model_copy(update={"prevalence": 3})
        if crop_code in self.occasional_crop_codes:
            return self.model_copy(update={"prevalence": 1})
        return self

    def list_remedies(self, crop_code: str | None) -> list[Remedy]:
        """Return the alternatives for crop_code, preferred first; for None, the common ones."""
        return [
            remedy
            for remedy in self.remedies
            if not remedy.crop_codes or crop_code in remedy.crop_codes
        ]
