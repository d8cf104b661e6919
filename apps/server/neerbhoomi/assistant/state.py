"""What a question asks for, and what a conversation remembers between turns."""

from datetime import date, datetime, timedelta
from typing import Self
from uuid import UUID

from pydantic import AliasChoices, BaseModel, ConfigDict, Field, JsonValue

from neerbhoomi.assistant.emergencies.kinds import EmergencyKind
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import Language

# A conversation can be continued days later, when a "yes" no longer answers its last question.
MAX_STATE_AGE = timedelta(minutes=30)


class StateModel(BaseModel):
    model_config = ConfigDict(frozen=True)


class Request(StateModel):
    """What one clause asks for. A slot at its default was not mentioned."""

    intent: Intent | None = None
    field_id: UUID | None = None
    crop_code: str | None = None
    form_codes: tuple[str, ...] = ()
    problem_codes: tuple[str, ...] = ()
    group_code: str | None = None
    symptom_codes: tuple[str, ...] = ()
    ingredient_code: str | None = None
    banned_pesticide_code: str | None = None
    scheme_code: str | None = None
    scheme_question_codes: tuple[str, ...] = ()
    topic_codes: tuple[str, ...] = ()
    season_code: str | None = None
    attributes: tuple[str, ...] = ()
    # Problems, groups and symptoms that the farmer says are absent.
    negated_codes: tuple[str, ...] = ()
    # Content words that no name or attribute explains.
    unexplained_words: tuple[str, ...] = ()
    # The Indian state that is named, or that holds the named district.
    state_name: str | None = None
    # The first day asked about, counted from today.
    day_offset: int | None = None
    day_count: int | None = None
    area_ha: float | None = None
    plant_age_days: float | None = None
    duration_minutes: float | None = None
    depth_mm: float | None = None
    has_unknown_name: bool = False
    has_unknown_crop: bool = False
    # A growing condition is named, such as rainfed land or salty soil.
    has_condition: bool = False
    # Words that nothing else explains, and that can therefore name a market.
    place_names: tuple[str, ...] = ()

    def merge_slots(self, other: Self) -> Self:
        """Return this request with the slots that other mentions replaced."""
        return self.model_copy(update=other.model_dump(exclude_defaults=True))


class PendingDiagnosis(StateModel):
    """The problems whose question was asked. The last one awaits its answer."""

    asked_codes: tuple[str, ...]


class PendingWatering(StateModel):
    """A watering that was read back and awaits a yes."""

    # Fixed here, so that a yes that is processed twice logs one watering.
    event_id: UUID
    date: date
    request: Request = Field(validation_alias=AliasChoices("request", "query"))
    # event_id is in the log already, so a yes corrects it.
    is_logged: bool = False
    # The answer to "When did you last water?", which is a whole run and not one day of it.
    is_complete: bool = False


class DialogueState(StateModel):
    updated_at: datetime | None = None
    request: Request = Field(default=Request(), validation_alias=AliasChoices("request", "query"))
    diagnosis: PendingDiagnosis | None = None
    watering: PendingWatering | None = None
    # What the last turn logged, which the next turn can correct.
    logged_watering: PendingWatering | None = None
    awaits_watering_date: bool = False
    last_text: str | None = None
    last_language: Language | None = None
    was_answered: bool = False
    # What the last reply gave first aid for, or asked about.
    emergency_kind: EmergencyKind | None = None
    # The turn that got "Is someone hurt?". A no gets its ordinary answer.
    deferred_question: str | None = None
    # Lasts for the whole conversation.
    has_self_harm_risk: bool = False
    # The pesticides of the last question, to which "and tomorrow?" still refers.
    product_codes: tuple[str, ...] = ()


def restore_state(stored_state: dict[str, JsonValue] | None) -> DialogueState:
    """Return stored_state, or only its topic and risk once it is older than MAX_STATE_AGE."""
    state = DialogueState.model_validate(stored_state or {})
    if state.updated_at is None or get_current_time() - state.updated_at <= MAX_STATE_AGE:
        return state
    request = state.request
    return DialogueState(
        request=Request(
            intent=request.intent, field_id=request.field_id, crop_code=request.crop_code
        ),
        has_self_harm_risk=state.has_self_harm_risk,
        product_codes=state.product_codes,
    )
