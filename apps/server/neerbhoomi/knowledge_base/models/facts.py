"""Small facts, each keyed by a subject and the attributes that a question asks about."""

from typing import Annotated, Literal

from pydantic import Field

from neerbhoomi.knowledge_base.models.base import (
    Code,
    KnowledgeModel,
    LocalizedText,
    NonEmptyString,
    SourceReferences,
    Term,
)

Category = Literal[
    "weather",
    "fertilizer",
    "pest",
    "weed",
    "irrigation",
    "sowing",
    "seed",
    "growth",
    "harvest",
    "price",
    "scheme",
    "other",
]


class Fact(KnowledgeModel):
    """`text` is spoken, with the answer first; `details` are the card's lines and the "more".

    The fact answers a question that has all of `attributes`. Empty `crops` or `states` match any.
    """

    attributes: tuple[Code, ...] = ()
    crops: tuple[Code, ...] = ()
    states: tuple[NonEmptyString, ...] = ()
    text: LocalizedText
    details: tuple[LocalizedText, ...] = ()
    phone: Annotated[str, Field(pattern=r"^\d[\d-]+\d$")] | None = None
    sources: SourceReferences


class Topic(Term):
    """A subject that is no crop, problem or central scheme, such as frost or nano urea."""

    category: Category
    facts: Annotated[tuple[Fact, ...], Field(min_length=1)]


class CropFact(Fact):
    """A fact whose subject is the crop itself, such as wheat's late varieties."""

    category: Category
    attributes: Annotated[tuple[Code, ...], Field(min_length=1)]
    crops: Annotated[tuple[Code, ...], Field(min_length=1)]
