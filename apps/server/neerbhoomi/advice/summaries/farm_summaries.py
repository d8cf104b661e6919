"""The summaries of all of a farmer's fields. One that is missing or outdated is computed."""

import time
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from neerbhoomi.advice.farm_state import schedule_sources
from neerbhoomi.advice.field_balance import FieldBalance, compute_field_balance
from neerbhoomi.advice.field_state import FieldState, reload_unscheduled_states
from neerbhoomi.advice.plan import build_plan
from neerbhoomi.advice.pump_demand import DatedDemand, build_pump_demand
from neerbhoomi.advice.summaries.field_summary import FieldSummary, build_field_summary
from neerbhoomi.advice.summaries.storage import load_current_summaries, store_summaries
from neerbhoomi.advice.summaries.versions import load_field_versions
from neerbhoomi.agronomy.pump_schedule import PumpTurns
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.water_sources.records import list_sources


@dataclass(frozen=True)
class UnscheduledField:
    """What is computed for a field before its pump's time is divided."""

    state: FieldState
    balance: FieldBalance | None
    demand: DatedDemand | None


def yield_to_event_loop() -> None:
    """Let the process's other requests and calls run. With 0, gevent rarely polls its sockets."""
    time.sleep(1e-6)


def load_unscheduled_fields(field_ids: Collection[UUID]) -> dict[UUID, UnscheduledField]:
    fields = {}
    for field_id, state in reload_unscheduled_states(field_ids).items():
        yield_to_event_loop()
        balance, demand = compute_field_balance(state), None
        if state.log.source and state.log.source.is_shared:
            demand = DatedDemand(state.today, build_pump_demand(state, balance))
        fields[field_id] = UnscheduledField(state, balance, demand)
    return fields


def summarize_field(field: UnscheduledField, turns: PumpTurns | None) -> FieldSummary:
    yield_to_event_loop()
    state = field.state.replace_turns(turns)
    plan = build_plan(state, field.balance) if field.balance else None
    return build_field_summary(state, plan, field.demand)


def compute_outdated_summaries(
    user_id: UUID, field_ids: Collection[UUID], stored: Mapping[UUID, FieldSummary]
) -> dict[UUID, FieldSummary]:
    """Return a summary for each of field_ids that stored lacks or has with other pump turns."""
    fields = load_unscheduled_fields([key for key in field_ids if key not in stored])
    demands = {
        key: item.demand
        for key in field_ids
        if (item := stored.get(key) or fields.get(key)) and item.demand
    }
    turns = schedule_sources(list_sources(user_id), demands)
    fields |= load_unscheduled_fields(
        [key for key in stored if stored[key].turns != turns.get(key)]
    )
    return {key: summarize_field(field, turns.get(key)) for key, field in fields.items()}


def load_farm_summaries(user_id: UUID, *, stores_new: bool = False) -> dict[UUID, FieldSummary]:
    """Return the summary of each of the user's fields, the oldest field first.

    stores_new is only for a transaction without other writes, since a second write to a row in
    one transaction does not change its version.
    """
    field_ids = db.session.scalars(select(Field.id).filter_by(user_id=user_id)).all()
    versions = load_field_versions(field_ids)
    stored = load_current_summaries(versions)
    computed = compute_outdated_summaries(user_id, versions, stored)
    if stores_new and computed:
        store_summaries(computed, versions)
    summaries = stored | computed
    # A field that was deleted meanwhile has no summary.
    return {key: summaries[key] for key in versions if key in summaries}
