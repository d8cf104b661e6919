"""The plans of all of a farmer's fields, in the order in which to water them."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from uuid import UUID

from neerbhoomi.advice.farm_field import FarmField, get_order_key
from neerbhoomi.advice.summaries.farm_summaries import load_farm_summaries
from neerbhoomi.advice.summaries.field_summary import FieldSummary
from neerbhoomi.localization import Language


@dataclass(frozen=True)
class FarmPlan:
    # The field to water first comes first.
    fields: list[FarmField]


def build_farm_plan(summaries: Iterable[FieldSummary], language: Language) -> FarmPlan:
    fields = (
        replace(item.farm_field, text=item.watering_texts.get(language)) for item in summaries
    )
    return FarmPlan(sorted(fields, key=get_order_key))


def load_farm_plan(user_id: UUID, language: Language) -> FarmPlan:
    return build_farm_plan(load_farm_summaries(user_id).values(), language)
