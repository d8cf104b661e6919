"""Completes a question with what earlier turns and the selected field imply."""

from collections.abc import Sequence
from uuid import UUID

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueState, Request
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


def list_inherited_slots(intent: Intent, slots: Request, previous: Request) -> set[str]:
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
        and "attack" not in slots.attributes
    ):
        names.add("problem_codes")
    if intent is previous.intent and (slots.attributes or slots.scheme_question_codes):
        names.add("scheme_code")
    return names


def build_query(intent: Intent, slots: Request, state: DialogueState) -> Request:
    previous = state.request
    inherited = previous.model_dump(include=list_inherited_slots(intent, slots, previous))
    request = Request(intent=intent, **inherited).merge_slots(slots)
    if state.diagnosis and intent is Intent.SYMPTOM_DIAGNOSIS and inherited:
        symptom_codes = tuple(dict.fromkeys(slots.symptom_codes + previous.symptom_codes))
        return request.merge_slots(Request(symptom_codes=symptom_codes))
    return request


def build_follow_up(previous: Request, slots: Request) -> Request:
    """Return previous with the new slots. A new field or crop replaces both old ones."""
    if slots.field_id or slots.crop_code:
        previous = previous.model_copy(
            update={"field_id": None, "crop_code": None, "form_codes": (), "plant_age_days": None}
        )
    return previous.merge_slots(slots)


def needs_crop_name(request: Request) -> bool:
    """Return whether the answer depends on a crop whose name was not recognized."""
    is_general = request.topic_codes or request.banned_pesticide_code
    return request.has_unknown_crop and request.intent in CULTIVATION_INTENTS and not is_general


def choose_field(
    request: Request, fields: Sequence[Field], selected_id: UUID | None
) -> Field | None:
    """Return the field named, else one with the crop named, else the selected or first one."""
    return max(
        fields,
        key=lambda field: (
            field.id == request.field_id,
            field.active_season.crop_code == request.crop_code,
            field.id == selected_id,
        ),
        default=None,
    )
