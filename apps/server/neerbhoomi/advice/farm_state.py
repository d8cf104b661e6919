"""Field states with their turns on a shared pump. All advice starts from these, and so agrees."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from neerbhoomi.advice.field_cache import FieldVersions, load_cached_results, load_field_versions
from neerbhoomi.advice.field_state import FieldState, load_unscheduled_states
from neerbhoomi.advice.pump_demand import compute_pump_demand
from neerbhoomi.agronomy.irrigation_system import compute_daily_minutes
from neerbhoomi.agronomy.pump_schedule import PumpDemand, PumpTurns, schedule_pump
from neerbhoomi.fields.models import Field
from neerbhoomi.water_sources.models import WaterSource
from neerbhoomi.water_sources.records import list_sources


def compute_dated_demand(state: FieldState) -> tuple[date, PumpDemand]:
    return state.today, compute_pump_demand(state)


def schedule_source(
    source: WaterSource, versions: FieldVersions, changed_state: FieldState | None = None
) -> dict[UUID, PumpTurns]:
    """Return the turns of source's fields, with changed_state in place of that field's records."""
    field_ids = set(source.field_ids or ())
    source_versions = {key: version for key, version in versions.items() if key in field_ids}
    results = load_cached_results(source_versions, {}, compute_dated_demand)
    if changed_state:
        results[changed_state.field.id] = compute_dated_demand(changed_state)
    if not results:
        return {}
    dates, demands = zip(*results.values(), strict=True)
    return schedule_pump(demands, dates[0], compute_daily_minutes(source.power_hours_per_day))


def schedule_sources(
    sources: Iterable[WaterSource], load_versions: Callable[[UUID], FieldVersions]
) -> dict[UUID, PumpTurns]:
    return {
        field_id: turns
        for source in sources
        if source.is_shared
        for field_id, turns in schedule_source(source, load_versions(source.user_id)).items()
    }


def load_field_states(fields: Sequence[Field]) -> dict[UUID, FieldState]:
    """Return the state of each field's active season."""
    states = load_unscheduled_states(fields)
    sources = {state.log.source for state in states.values() if state.log.source}
    turns = schedule_sources(sources, load_field_versions)
    return {key: replace(state, pump_turns=turns.get(key)) for key, state in states.items()}


def load_field_state(field: Field) -> FieldState:
    return load_field_states([field])[field.id]


def reschedule_state(state: FieldState) -> FieldState:
    """Return state, which has unsaved changes, with the turns that they would give it."""
    if state.pump_turns is None or state.log.source is None:
        return state
    turns = schedule_source(state.log.source, load_field_versions(state.field.user_id), state)
    return replace(state, pump_turns=turns.get(state.field.id))


def list_field_results[Result, *Arguments](
    user_id: UUID, compute: Callable[[FieldState, *Arguments], Result], *arguments: *Arguments
) -> list[Result]:
    """Return compute(state, *arguments) for each of the user's fields, oldest first.

    Requests share the results, which must therefore hold no ORM object and never be changed.
    """
    versions = load_field_versions(user_id)
    turns = schedule_sources(list_sources(user_id), lambda _: versions)
    return list(load_cached_results(versions, turns, compute, *arguments).values())
