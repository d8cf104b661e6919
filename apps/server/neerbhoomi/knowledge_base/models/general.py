"""Schemes and support prices."""

from typing import Annotated, Literal

from pydantic import Field, PositiveInt

from neerbhoomi.knowledge_base.models.base import (
    Code,
    KnowledgeModel,
    LocalizedText,
    NonEmptyString,
    SourceReferences,
    Term,
)


class SchemeQuestion(Term):
    """A frequent question about one scheme, such as PM-KISAN's e-KYC.

    Besides by its name, it is asked by a request with one of `kinds` or of `attributes`.
    """

    kinds: tuple[NonEmptyString, ...] = ()
    attributes: tuple[Code, ...] = ()
    answer: LocalizedText


class Scheme(Term):
    benefit: LocalizedText
    eligibility: LocalizedText
    application: LocalizedText
    contact: LocalizedText
    phone: Annotated[str, Field(pattern=r"^\d[\d-]+\d$")]
    website: Annotated[str, Field(pattern=r"^https://")] | None = None
    questions: tuple[SchemeQuestion, ...] = ()
    sources: SourceReferences


class SupportPrice(KnowledgeModel):
    """A minimum support price, or for `season` "sugar" the fair and remunerative price."""

    crop_code: Code
    season: Literal["kharif", "rabi", "sugar", "copra"]
    marketing_year: Annotated[str, Field(pattern=r"^20\d\d(-\d\d)?$")]
    rupees_per_quintal: PositiveInt
    grade: LocalizedText | None = None
    sources: SourceReferences
