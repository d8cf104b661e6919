"""What a clause asks for, and what a conversation remembers between turns."""

from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Any, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, JsonValue

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.assistant.emergencies.kinds import EmergencyKind
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import AreaUnit, Language

# A conversation can be continued days later, when a "yes" no longer answers its last question.
MAX_STATE_AGE = timedelta(minutes=30)


class StateModel(BaseModel):
    model_config = ConfigDict(frozen=True)


class RecordKind(StrEnum):
    WATERING = "watering"
    RAIN = "rain"
    SOIL_CHECK = "soil_check"
    JOB = "job"


RECORD_KIND_BY_KIND: dict[Kind | None, RecordKind] = {
    Kind.LOG_WATERING: RecordKind.WATERING,
    Kind.LOG_RAIN: RecordKind.RAIN,
    Kind.LOG_NO_RAIN: RecordKind.RAIN,
    Kind.LOG_SOIL: RecordKind.SOIL_CHECK,
    Kind.LOG_FERTILIZER: RecordKind.JOB,
    Kind.LOG_SPRAY: RecordKind.JOB,
    Kind.LOG_WEEDING: RecordKind.JOB,
    Kind.LOG_SCOUTING: RecordKind.JOB,
}


# A stored turn, and a state of format 1, name only an intent.
USUAL_KIND_BY_INTENT: dict[str, Kind] = {
    Intent.IRRIGATION: Kind.WATER_WHEN,
    Intent.CROP_HEALTH: Kind.FIELD_STATUS,
    Intent.WEATHER: Kind.WEATHER_FORECAST,
    Intent.SPRAY_WINDOW: Kind.SPRAY_WINDOW,
    Intent.PEST_CONTROL: Kind.PEST_CONTROL,
    Intent.SYMPTOM_DIAGNOSIS: Kind.PEST_DIAGNOSE,
    Intent.FERTILIZER_DOSE: Kind.FERTILIZER_DOSE,
    Intent.WEED_CONTROL: Kind.WEED_CONTROL,
    Intent.SOWING_DATE: Kind.SOW_TIME,
    Intent.SEED_VARIETY: Kind.SOW_VARIETY,
    Intent.HARVEST: Kind.HARVEST_TIME,
    Intent.MARKET_PRICE: Kind.PRICE_MARKET,
}


class Request(StateModel):
    """What one clause asks or tells. A slot at its default was not mentioned."""

    kind: Kind | None = None
    # Follows from kind, and for a product or a subject from what that is.
    intent: Intent | None = None
    # The flags of training/labels.yaml, and the nutrients, weeds and details that are named.
    attributes: tuple[str, ...] = ()
    # Its subject is that of an earlier request.
    is_follow_up: bool = False

    field_id: UUID | None = None
    crop_code: str | None = None
    # The field that the answer said to water first.
    first_field_id: UUID | None = None
    variety_name: str | None = None
    form_codes: tuple[str, ...] = ()
    problem_codes: tuple[str, ...] = ()
    group_code: str | None = None
    symptom_codes: tuple[str, ...] = ()
    # How likely the network finds each problem that the description suggests.
    cause_probabilities: dict[str, float] = {}
    # Problems and groups that the farmer says are absent.
    negated_codes: tuple[str, ...] = ()
    # problem_codes is the likeliest cause, and the farmer has not confirmed it.
    is_problem_assumed: bool = False
    ingredient_code: str | None = None
    # ingredient_code is only spelt like the farmer's word, who has not confirmed it.
    is_product_uncertain: bool = False
    # Ingredients that the farmer has used without success, or does not want.
    tried_codes: tuple[str, ...] = ()
    # Topics that are named as a product or a variety.
    topic_codes: tuple[str, ...] = ()
    # A topic, a scheme, or a scheme's question as "scheme.question".
    subject_code: str | None = None

    # As the farmer said them, names that neither the knowledge base nor the farm has.
    unknown_crop: str | None = None
    unknown_problem: str | None = None
    unknown_product: str | None = None
    unknown_field: str | None = None

    state_name: str | None = None
    place_name: str | None = None
    season_code: str | None = None
    month: int | None = None
    # The first day asked about, counted from today.
    day_offset: int | None = None
    day_count: int | None = None
    day_period: str | None = None
    age_days: float | None = None
    # As the farmer states it, which overrides the field's calendar.
    days_to_harvest: int | None = None

    area_ha: float | None = None
    area_unit: AreaUnit | None = None
    # An area whose size depends on the farmer's settings or state.
    bigha_count: float | None = None
    duration_minutes: float | None = None
    depth_mm: float | None = None
    weight_kg: float | None = None
    bag_count: float | None = None
    volume_litres: float | None = None
    # In a correction, it has the unit of the amount that it replaces.
    bare_number: float | None = None
    # Words that the network marks as a day or an amount, but that could not be read.
    has_unread_day: bool = False
    has_unread_amount: bool = False

    is_correction: bool = False
    # A yes or an undo that is certain and has no "but". Nothing less changes the log.
    is_unequivocal: bool = False

    @property
    def area(self) -> str | None:
        return self.kind.area if self.kind else None

    @property
    def language(self) -> Language | None:
        """The language in which the farmer asks to be answered."""
        return next((item for item in Language if self.has_any(item.name.lower())), None)

    @property
    def record_kind(self) -> RecordKind | None:
        named_kinds = (kind for kind in RecordKind if self.has_any(kind))
        return RECORD_KIND_BY_KIND.get(self.kind) or next(named_kinds, None)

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

    def replace_kind(self, kind: Kind) -> Self:
        return self.model_copy(update={"kind": kind})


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
    # Rain can be told for the whole farm at once.
    other_field_ids: tuple[UUID, ...] = ()

    def list_copies(self) -> list[Self]:
        """Return the record of each of its fields."""
        field_ids = dict.fromkeys((self.field_id, *self.other_field_ids))
        return [self.model_copy(update={"field_id": field_id}) for field_id in field_ids]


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
    # The last request whose crop the next can inherit. One about the weather does not displace it.
    crop_request: Request | None = None
    diagnosis: PendingDiagnosis | None = None
    # What was read back and awaits a yes.
    pending_change: RecordChange | None = None
    # What the last turn stored.
    stored_change: RecordChange | None = None
    # The last record of this conversation, which "cancel it" refers to.
    last_record: Record | None = None
    # A report that lacks its day or amount, which the last reply asked for.
    incomplete_report: Request | None = None
    # Further reports of one turn, each read back once the one before it is stored.
    queued_reports: tuple[Request, ...] = ()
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
    def proposed_record(self) -> Record | None:
        """The new record that awaits a yes."""
        change = self.pending_change
        return change.new if change and change.old is None else None

    @property
    def previous_kind(self) -> Kind | None:
        """What the next turn follows. The reply to "When did you water?" completes a report."""
        return Kind.LOG_WATERING if self.awaits_watering_date else self.request.kind


def upgrade_state(stored_state: dict[str, Any]) -> dict[str, Any]:
    """Convert a state that names its request `query` and has a pending `watering`."""
    query = stored_state.get("query", {})
    kind = USUAL_KIND_BY_INTENT.get(query.get("intent"))
    state = {"request": {**query, "kind": kind}, **stored_state}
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
        selected_field_id=state.selected_field_id,
        request=state.request.select_slots("kind", "intent", "field_id", "crop_code"),
        has_self_harm_risk=state.has_self_harm_risk,
        product_codes=state.product_codes,
    )
