import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PositiveFloat

from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.localization.sentences import capitalize_first

MAX_WAITING_DAYS = 400


class OperationPath(CamelModel):
    operation_id: UUID


class OperationUpdate(CamelModel):
    date: dt.date
    kind: OperationKind
    product_code: Annotated[str, Field(max_length=80)] | None = Field(
        None, description="A code of this kind from GET /products. Null for any other product."
    )
    amount_kg: PositiveFloat | None = Field(None, description="A fertilizer, on the whole field.")
    waiting_days: Annotated[int, Field(ge=0, le=MAX_WAITING_DAYS)] | None = Field(
        None, description="From a spray's label. Defaults to the registered period, if any."
    )


class OperationResponse(OperationUpdate):
    id: UUID


class OperationList(Page[OperationResponse]):
    """Newest first."""


class AdvisedProduct(CamelModel):
    """title and spoken replace the operation's once another of its products is recorded."""

    product_code: str
    amount_kg: float
    title: str
    spoken: str


class DueOperationResponse(CamelModel):
    """An operation of this kind from firstDate on completes it. It lapses after lastDate."""

    kind: OperationKind
    first_date: dt.date
    last_date: dt.date
    title: str
    detail: str
    spoken: str
    products: list[AdvisedProduct]


class OperationAdviceResponse(CamelModel):
    items: list[DueOperationResponse] = Field(description="At most three, the earliest first.")
    operations: list[OperationResponse] = Field(description="The season's sprays.")
    unknown_waiting_days: int = Field(description="How long a spray without waitingDays warns.")


class ProductNames(CamelModel):
    en: Annotated[str, AfterValidator(capitalize_first)]
    hi: str
    ta: str


class ProductResponse(CamelModel):
    code: str
    kind: OperationKind
    names: ProductNames
    aliases: list[str]
    bag_kg: int | None
    has_waiting_period: bool
    waiting_days_by_crop: dict[str, int]


class ProductList(Page[ProductResponse]):
    """A code is unique within its kind."""
