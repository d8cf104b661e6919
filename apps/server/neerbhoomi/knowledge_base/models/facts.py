"""Small facts, each keyed by a subject and the kinds of question that it answers."""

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

    The fact answers a request that has one of its `kinds`, one of its `attributes` (flags, and the
    codes of the assistant's vocabulary), one of its `crops` and one of its `states`. An empty list
    matches any.
    """

    kinds: tuple[NonEmptyString, ...] = ()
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
    """A fact whose subject is the crop itself, such as wheat's late varieties.

    One without `crops` is the general answer for the crops of which nothing else is known.
    """

    kinds: Annotated[tuple[NonEmptyString, ...], Field(min_length=1)]
