"""Completes a question with what earlier turns and the selected field imply."""

from collections.abc import Sequence
from uuid import UUID

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueState, Query
from neerbhoomi.fields.models import Field

PROBLEM_INTENTS = (Intent.PEST_CONTROL, Intent.SYMPTOM_DIAGNOSIS)
# "Which variety?" after "When do I sow mustard?" is about mustard, but "Should I water?" is not.
CULTIVATION_INTENTS = (
    *PROBLEM_INTENTS,
    Intent.FERTILIZER_DOSE,
    Intent.WEED_CONTROL,
    Intent.SOWING_DATE,
    Intent.SEED_VARIETY,
    Intent.HARVEST,
)


def list_inherited_slots(intent: Intent, slots: Query, previous: Query) -> set[str]:
    if slots.field_id or slots.crop_code not in (None, previous.crop_code):
        return set()
    names = {"field_id"}
    if previous.intent in CULTIVATION_INTENTS and intent in (
        *CULTIVATION_INTENTS,
        Intent.MARKET_PRICE,
    ):
        names.add("crop_code")
    is_about_new_problem = slots.group_code or slots.symptom_codes or slots.topic_codes
    if (
        intent is Intent.PEST_CONTROL
        and not is_about_new_problem
        and "attack" not in slots.concepts
    ):
        names.add("problem_codes")
    if intent is previous.intent and (slots.aspects or slots.scheme_question_codes):
        names.add("scheme_code")
    return names


def build_query(intent: Intent, slots: Query, state: DialogueState) -> Query:
    previous = state.query
    inherited = previous.model_dump(include=list_inherited_slots(intent, slots, previous))
    query = Query(intent=intent, **inherited).merge_slots(slots)
    if state.diagnosis and intent is Intent.SYMPTOM_DIAGNOSIS and inherited:
        symptom_codes = tuple(dict.fromkeys(slots.symptom_codes + previous.symptom_codes))
        return query.merge_slots(Query(symptom_codes=symptom_codes))
    return query


def build_follow_up(previous: Query, slots: Query) -> Query:
    """Return previous with the new slots. A new field or crop replaces both old ones."""
    if slots.field_id or slots.crop_code:
        previous = previous.model_copy(
            update={"field_id": None, "crop_code": None, "form_codes": (), "plant_age_days": None}
        )
    return previous.merge_slots(slots)


def needs_crop_name(query: Query) -> bool:
    """Return whether the answer depends on a crop whose name was not recognized."""
    is_general = query.topic_codes or query.banned_pesticide_code
    return query.has_unknown_crop and query.intent in CULTIVATION_INTENTS and not is_general


def choose_field(query: Query, fields: Sequence[Field], selected_id: UUID | None) -> Field | None:
    """Return the field named, else one with the crop named, else the selected or first one."""
    return max(
        fields,
        key=lambda field: (
            field.id == query.field_id,
            field.active_season.crop_code == query.crop_code,
            field.id == selected_id,
        ),
        default=None,
    )
