"""Field states with their turns on a shared pump. All advice starts from these, and so agrees."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from uuid import UUID

from neerbhoomi.advice.field_state import (
    FieldState,
    load_unscheduled_states,
    reload_unscheduled_states,
)
from neerbhoomi.advice.pump_demand import DatedDemand, compute_pump_demand
from neerbhoomi.advice.summaries.storage import load_current_summaries
from neerbhoomi.advice.summaries.versions import load_field_versions
from neerbhoomi.agronomy.irrigation_system import compute_daily_minutes
from neerbhoomi.agronomy.pump_schedule import PumpTurns, schedule_pump
from neerbhoomi.fields.models import Field
from neerbhoomi.water_sources.models import WaterSource


def compute_dated_demand(state: FieldState) -> DatedDemand:
    return DatedDemand(state.today, compute_pump_demand(state))


def load_demands(
    sources: Collection[WaterSource], loaded_states: Mapping[UUID, FieldState]
) -> dict[UUID, DatedDemand]:
    """Return the stored or else computed demand of each field of sources, the oldest first."""
    if not sources:
        return {}
    versions = load_field_versions([key for source in sources for key in source.field_ids or ()])
    stored = {key: summary.demand for key, summary in load_current_summaries(versions).items()}
    missing_ids = [key for key in versions if not stored.get(key) and key not in loaded_states]
    states = {**loaded_states, **reload_unscheduled_states(missing_ids)}
    return {
        key: stored.get(key) or compute_dated_demand(states[key])
        for key in versions
        # A field that was deleted meanwhile has neither.
        if stored.get(key) or key in states
    }


def schedule_sources(
    sources: Iterable[WaterSource], demands: Mapping[UUID, DatedDemand]
) -> dict[UUID, PumpTurns]:
    """Return the turns of the fields of demands, whose order decides between equal needs."""
    turns = {}
    for source in sources:
        field_ids = set(source.field_ids or ())
        if items := [item for key, item in demands.items() if key in field_ids]:
            daily_minutes = compute_daily_minutes(source.power_hours_per_day)
            turns.update(
                schedule_pump([item.demand for item in items], items[0].date, daily_minutes)
            )
    return turns


def load_field_states(fields: Sequence[Field]) -> dict[UUID, FieldState]:
    """Return the state of each field's current season."""
    states = load_unscheduled_states(fields)
    sources = {state.log.source for state in states.values()}
    shared_sources = [source for source in sources if source and source.is_shared]
    turns = schedule_sources(shared_sources, load_demands(shared_sources, states))
    return {key: state.replace_turns(turns.get(key)) for key, state in states.items()}


def load_field_state(field: Field) -> FieldState:
    return load_field_states([field])[field.id]


def reschedule_state(state: FieldState) -> FieldState:
    """Return state, which has unsaved changes, with the turns that they would give it."""
    if state.pump_turns is None or state.log.source is None:
        return state
    sources, field_id = [state.log.source], state.field.id
    demands = load_demands(sources, {field_id: state}) | {field_id: compute_dated_demand(state)}
    return state.replace_turns(schedule_sources(sources, demands).get(field_id))
