"""The order of the farm's fields in words, for the assistant, the reminder and the screens."""

from collections.abc import Sequence

from neerbhoomi.advice.farm_field import FarmField
from neerbhoomi.advice.farm_plan import FarmPlan
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import format_list, format_relative_day

# A listener cannot keep a longer list in mind.
MAX_NAMED_FIELD_COUNT = 3


def render_later_fields(fields: Sequence[FarmField], language: Language) -> str | None:
    """Return "Then A on Monday and B on Friday.", or None if none of fields has a date."""
    items = [
        translate(
            language,
            "farm.dated_field",
            name=field.name,
            day=format_relative_day(language, field.next_irrigation_date, field.date),
        )
        for field in fields[:MAX_NAMED_FIELD_COUNT]
        if field.next_irrigation_date
    ]
    return translate(language, "farm.then", fields=format_list(language, items)) if items else None


def render_power_shortage(fields: Sequence[FarmField], language: Language) -> str | None:
    names = [field.name for field in fields if field.lacks_power]
    if not names:
        return None
    if len(names) > MAX_NAMED_FIELD_COUNT:
        names = [translate(language, "farm.field_count", count=len(names))]
    return translate(language, "farm.power_shortage", fields=format_list(language, names))


def render_farm_order(plan: FarmPlan, language: Language) -> list[str]:
    """Return the spoken answer to "Which field first?"."""
    first = next(iter(plan.fields), None)
    if first is None or first.next_irrigation_date is None:
        return [translate(language, "farm.none_due")]
    day = format_relative_day(language, first.next_irrigation_date, first.date)
    key = "farm.first" if first.is_watered_today else "farm.first_later"
    sentences = (
        translate(language, key, name=first.name, day=day),
        first.text.instruction if first.text else None,
        render_later_fields(plan.fields[1:], language),
        render_power_shortage(plan.fields, language),
    )
    return [sentence for sentence in sentences if sentence]
