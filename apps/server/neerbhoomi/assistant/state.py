"""What a clause asks for, and what a conversation remembers between turns."""

from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Any, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, JsonValue

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.assistant.emergencies.kinds import EmergencyKind
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import AreaUnit, Language

# A conversation can be continued days later, when a "yes" no longer answers its last question.
MAX_STATE_AGE = timedelta(minutes=30)


class StateModel(BaseModel):
    model_config = ConfigDict(frozen=True)


class DialogueAct(StrEnum):
    """What a clause does when it asks no new question."""

    AFFIRM = "affirm"
    DENY = "deny"
    UNSURE = "unsure"
    WHY = "why"
    MORE = "more"
    REPEAT = "repeat"
    RECALL = "recall"
    HELLO = "hello"
    THANKS = "thanks"
    REPORT = "report"
    UNDO = "undo"
    SELECT_FIELD = "select_field"


class RecordKind(StrEnum):
    WATERING = "watering"
    RAIN = "rain"
    SOIL_CHECK = "soil_check"
    JOB = "job"


class Request(StateModel):
    """What one clause asks or tells. A slot at its default was not mentioned."""

    intent: Intent | None = None
    act: DialogueAct | None = None
    # Codes of data/vocabulary: the areas named, what is asked about the subject, and conditions.
    attributes: tuple[str, ...] = ()
    is_question: bool = False
    # The clause names no area, and completes the request before it.
    is_follow_up: bool = False
    # The language in which the farmer asks to be answered.
    language: Language | None = None

    field_id: UUID | None = None
    crop_code: str | None = None
    variety_name: str | None = None
    form_codes: tuple[str, ...] = ()
    problem_codes: tuple[str, ...] = ()
    group_code: str | None = None
    symptom_codes: tuple[str, ...] = ()
    ingredient_code: str | None = None
    banned_pesticide_code: str | None = None
    scheme_code: str | None = None
    scheme_question_codes: tuple[str, ...] = ()
    topic_codes: tuple[str, ...] = ()
    # Problems, groups and symptoms that the farmer says are absent.
    negated_codes: tuple[str, ...] = ()

    state_name: str | None = None
    # Words that can name a town, and the one that stands beside "mandi" or "district".
    place_names: tuple[str, ...] = ()
    market_name: str | None = None

    season_code: str | None = None
    month: int | None = None
    is_past: bool = False
    # The first day asked about, counted from today.
    day_offset: int | None = None
    day_count: int | None = None
    # A time without a direction: the crop's age, or the length of a forecast.
    span_days: float | None = None

    area_ha: float | None = None
    area_unit: AreaUnit | None = None
    # The area is in a local unit whose size the farmer has not set.
    has_unknown_area: bool = False
    duration_minutes: float | None = None
    depth_mm: float | None = None
    weight_kg: float | None = None
    bag_count: float | None = None
    # In a correction, it has the unit of the amount that it replaces.
    bare_number: float | None = None
    volume_litres: float | None = None

    record_kind: RecordKind | None = None
    soil_feel: SoilFeel | None = None
    rain_size: str | None = None
    is_possible_report: bool = False
    is_done: bool = False
    is_not_done: bool = False
    is_correction: bool = False
    # A yes without a "but" or a question. Nothing less stores a record.
    is_plain_yes: bool = False
    has_unread_number: bool = False

    # Nouns that no name or attribute explains, and the one that the answer can depend on.
    unexplained_words: tuple[str, ...] = ()
    unknown_subject: str | None = None
    # An unexplained word of any kind, in a clause that describes no plant.
    unclear_word: str | None = None
    # An unexplained word stands beside "pest", "disease" or "scheme".
    has_unknown_name: bool = False
    has_weak_evidence: bool = False
    # ingredient_code comes from a spelling correction, and the farmer has not confirmed it.
    is_product_uncertain: bool = False
    # Ingredients that the farmer has already used against the problem.
    tried_codes: tuple[str, ...] = ()

    def has_any(self, *attributes: str) -> bool:
        return any(attribute in self.attributes for attribute in attributes)

    def has_any_slot(self, *names: str) -> bool:
        return bool(self.model_dump(include=set(names), exclude_defaults=True))

    def merge_slots(self, other: Self) -> Self:
        """Return this request with the slots that other mentions replaced."""
        return self.model_copy(update=other.model_dump(exclude_defaults=True))

    def select_slots(self, *names: str) -> Self:
        return type(self)(**self.model_dump(include=set(names)))

    def omit_slots(self, *names: str) -> Self:
        return type(self)(**self.model_dump(exclude=set(names)))


class PendingDiagnosis(StateModel):
    """The problems whose question was asked. The last one awaits its answer."""

    asked_codes: tuple[str, ...]


class Record(StateModel):
    """An entry of a field's log, as the farmer told it."""

    kind: RecordKind
    # Fixed when it is read back, so that a yes that is processed twice stores one record.
    id: UUID
    field_id: UUID
    date: date
    duration_minutes: float | None = None
    depth_mm: float | None = None
    is_routine: bool = False
    soil_feel: SoilFeel | None = None
    operation_kind: OperationKind | None = None
    product_code: str | None = None
    amount_kg: float | None = None


class RecordChange(StateModel):
    """A new record has no `old`, and a deleted one no `new`."""

    old: Record | None = None
    new: Record | None = None

    @property
    def is_update(self) -> bool:
        """The stored row is changed in place, and not replaced by another."""
        return self.old is not None and self.new is not None and self.old.id == self.new.id


class DialogueState(StateModel):
    updated_at: datetime | None = None
    selected_field_id: UUID | None = None
    request: Request = Request()
    # The last request about a crop problem, which other questions do not displace.
    problem_request: Request | None = None
    diagnosis: PendingDiagnosis | None = None
    # What was read back and awaits a yes.
    pending_change: RecordChange | None = None
    # What the last turn stored.
    stored_change: RecordChange | None = None
    # The last record of this conversation, which "cancel it" refers to.
    last_record: Record | None = None
    # A report that lacks its day or amount, which the last reply asked for.
    incomplete_report: Request | None = None
    awaits_watering_date: bool = False
    last_text: str | None = None
    # What the last reply left out and offered.
    remaining_text: str | None = None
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

    @property
    def is_about_past(self) -> bool:
        request = self.request
        return self.awaits_watering_date or request.is_past or request.act is DialogueAct.REPORT


def upgrade_state(stored_state: dict[str, Any]) -> dict[str, Any]:
    """Convert a state that names its request `query` and has a pending `watering`."""
    state = {"request": stored_state.get("query", {}), **stored_state}
    if watering := stored_state.get("watering"):
        record = {**watering["query"], **watering, "kind": "watering", "id": watering["event_id"]}
        state["pending_change"] = {
            "old": record if watering.get("is_logged") else None,
            "new": record,
        }
    return state


def restore_state(stored_state: dict[str, JsonValue] | None) -> DialogueState:
    """Return stored_state, or only its topic and risk once it is older than MAX_STATE_AGE."""
    state = DialogueState.model_validate(upgrade_state(stored_state or {}))
    if state.updated_at is None or get_current_time() - state.updated_at <= MAX_STATE_AGE:
        return state
    return DialogueState(
        request=state.request.select_slots("intent", "field_id", "crop_code"),
        has_self_harm_risk=state.has_self_harm_risk,
        product_codes=state.product_codes,
    )
