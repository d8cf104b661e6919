"""Types shared by every data file."""

from typing import Annotated, Self

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PositiveFloat,
    ValidationInfo,
    model_validator,
)

MODEL_WRITTEN_SOURCE_CODE = "model_written"

Code = Annotated[str, Field(pattern=r"^[a-z][a-z0-9_]*$")]
NonEmptyString = Annotated[str, Field(min_length=1)]


class KnowledgeModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


def build_reference_validator(table_name: str) -> BeforeValidator:
    """Return a validator that replaces a code by its entry in context[table_name]."""

    def resolve_reference(code: str, info: ValidationInfo) -> object:
        table = (info.context or {}).get(table_name, {})
        if code not in table:
            raise ValueError(f"code {code!r} is not defined in {table_name}")
        return table[code]

    return BeforeValidator(resolve_reference)


class LocalizedText(KnowledgeModel):
    en: NonEmptyString
    hi: NonEmptyString
    ta: NonEmptyString

    def get_text(self, language: str) -> str:
        return {"en": self.en, "hi": self.hi, "ta": self.ta}[language]


class Range(KnowledgeModel):
    """A closed interval, written in the data as `[minimum, maximum]` or as one number."""

    minimum: PositiveFloat
    maximum: PositiveFloat

    @model_validator(mode="before")
    @classmethod
    def parse_bounds(cls, value: object) -> object:
        match value:
            case int() | float():
                return {"minimum": value, "maximum": value}
            case [minimum, maximum]:
                return {"minimum": minimum, "maximum": maximum}
        return value

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.minimum > self.maximum:
            raise ValueError(f"minimum {self.minimum} is greater than maximum {self.maximum}")
        return self

    def contains_range(self, other: Self) -> bool:
        return self.minimum <= other.minimum and other.maximum <= self.maximum


class Entry(KnowledgeModel):
    code: Code


class Term(Entry):
    """An entry that a farmer can name. `aliases` holds further spellings in any script."""

    name: LocalizedText
    aliases: tuple[NonEmptyString, ...] = ()

    @property
    def all_names(self) -> tuple[str, ...]:
        return (self.name.en, self.name.hi, self.name.ta, *self.aliases)


class Practice(Entry):
    """One sentence of advice that several crops or problems share."""

    text: LocalizedText


class Source(Entry):
    """`is_second_hand` marks a publication read only as quoted by third parties."""

    title: NonEmptyString
    publisher: NonEmptyString
    url: Annotated[str, Field(pattern=r"^https?://")] | None = None
    is_second_hand: bool = False


PracticeReference = Annotated[Practice, build_reference_validator("practices")]
SourceReference = Annotated[Source, build_reference_validator("sources")]
SourceReferences = Annotated[tuple[SourceReference, ...], Field(min_length=1)]
