"""Pests, diseases, deficiencies and disorders, and the symptoms that identify them."""

from typing import Annotated, Literal

from pydantic import Field, field_validator

from neerbhoomi.knowledge_base.models.base import (
    Code,
    LocalizedText,
    PracticeReference,
    SourceReferences,
    Term,
    build_reference_validator,
)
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


class ProblemGroup(Term):
    """A vague name such as "fungus", with advice that holds for all of its problems."""

    kind: ProblemKind
    advice: LocalizedText
    sources: SourceReferences


ProblemGroupReference = Annotated[ProblemGroup, build_reference_validator("problem_groups")]


class Problem(Term):
    """`symptom_codes` starts with the most typical one; a yes to `question` confirms it.

    `prevalence` is 3 for a crop's leading problems and 1 for occasional ones.
    The conditions of `favouring_weather` hold together.
    """

    group: ProblemGroupReference
    secondary_group: ProblemGroupReference | None = None
    crop_codes: Annotated[tuple[Code, ...], Field(min_length=1)]
    prevalence: Literal[1, 2, 3]
    symptom_codes: Annotated[tuple[Code, ...], Field(min_length=1)]
    question: LocalizedText
    favouring_weather: tuple[WeatherCondition, ...] = ()
    index_signal: IndexSignal | None = None
    practices: Annotated[tuple[PracticeReference, ...], Field(min_length=1)]
    remedies: tuple[Remedy, ...] = ()
    sources: SourceReferences

    @property
    def group_codes(self) -> list[str]:
        return [group.code for group in (self.group, self.secondary_group) if group]

    def list_remedies(self, crop_code: str | None) -> list[Remedy]:
        """Return the alternatives for crop_code, preferred first; for None, the common ones."""
        return [
            remedy
            for remedy in self.remedies
            if not remedy.crop_codes or crop_code in remedy.crop_codes
        ]
