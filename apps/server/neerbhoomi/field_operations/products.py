"""The products that an operation can name."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cache

from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.knowledge_base.fertilizer_products import FERTILIZERS
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.base import LocalizedText
from neerbhoomi.knowledge_base.models.remedies import Ingredient


@dataclass(frozen=True)
class OperationProduct:
    code: str
    kind: OperationKind
    names: LocalizedText
    aliases: tuple[str, ...] = ()
    bag_kg: int | None = None
    waiting_days_by_crop: Mapping[str, int] = field(default_factory=dict)
    # False for nutrients and biological controls.
    has_waiting_period: bool = False

    def get_waiting_days(self, crop_code: str) -> int | None:
        """Return the registered period on crop_code, or None if the register gives none."""
        return self.waiting_days_by_crop.get(crop_code) if self.has_waiting_period else 0


def build_spray_product(ingredient: Ingredient) -> OperationProduct:
    registration = load_knowledge_base().registrations.get(ingredient.code)
    days_by_crop = registration.waiting_days_by_crop if registration else {}
    return OperationProduct(
        code=ingredient.code,
        kind=OperationKind.SPRAY,
        names=ingredient.name,
        aliases=(*ingredient.aliases, *ingredient.brands, *ingredient.ambiguous_brands),
        waiting_days_by_crop={crop: days for crop, days in days_by_crop.items() if days},
        has_waiting_period=ingredient.kind not in ("nutrient", "biological"),
    )


@cache
def list_products() -> tuple[OperationProduct, ...]:
    fertilizers = [
        OperationProduct(code, OperationKind.FERTILIZER, item.name, bag_kg=item.bag_kg)
        for code, item in FERTILIZERS.items()
    ]
    sprays = [
        build_spray_product(ingredient)
        for ingredient in load_knowledge_base().ingredients.values()
        if ingredient.kind != "rodenticide"
    ]
    return (*fertilizers, *sprays)


def find_product(kind: OperationKind, code: str | None) -> OperationProduct | None:
    return next((item for item in list_products() if (item.kind, item.code) == (kind, code)), None)
