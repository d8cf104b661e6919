"""The base class of every JSON payload."""

from typing import Self

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class CamelModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        extra="forbid",
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_optional(cls, source: object | None) -> Self | None:
        return None if source is None else cls.model_validate(source)


class Page[Item](CamelModel):
    """A list reply. Subclass it, so that the list has a readable name in openapi.json."""

    items: list[Item]
    next_cursor: str | None = None
