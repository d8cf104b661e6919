"""Results that are computed for every field of an account, kept until the field's rows change.

PostgreSQL stamps each version of a row with the transaction that wrote it (xmin). One query sums
these stamps over a field's rows, so no writer in any process has to invalidate anything.
"""

import time
from collections.abc import Callable, Hashable, Mapping
from dataclasses import replace
from functools import cache
from itertools import batched
from typing import Any
from uuid import UUID

from cachetools import TTLCache
from sqlalchemy import Select, Table, Text, bindparam, cast, column, func, select, union_all

from neerbhoomi.advice.field_state import FieldState, load_unscheduled_states
from neerbhoomi.agronomy.pump_schedule import PumpTurns
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base, db
from neerbhoomi.weather.models import FieldWeatherCell

# Advice also depends on the time. Every zone's hours and days begin on a quarter of a UTC hour.
PERIOD_SECONDS = 15 * 60
MAX_RESULT_COUNT = 5_000
BATCH_SIZE = 10
# A table with one of these columns belongs to the fields that have its value.
KEY_NAME_BY_PARENT_TABLE = {
    "fields": "field_id",
    "seasons": "season_id",
    "weather_cells": "cell_id",
    "users": "user_id",
}
UNVERSIONED_TABLES = (
    # Advice does not read these.
    "alerts",
    "conversation_turns",
    "conversation_words",
    "conversations",
    "insight_rewordings",
    "user_sessions",
    # Thousands of rows a field, which change only together with its sensors row.
    "sensor_readings",
)

type FieldVersions = Mapping[UUID, Hashable]

_results: TTLCache[Hashable, Any] = TTLCache(MAX_RESULT_COUNT, PERIOD_SECONDS)


def list_versioned_tables() -> list[tuple[Table, str, str]]:
    """Return each table with the kind of key that links it to a field, and that key's column."""
    tables = []
    for table in Base.metadata.sorted_tables:
        links = [(name, name) for name in KEY_NAME_BY_PARENT_TABLE.values() if name in table.c]
        if table.name in KEY_NAME_BY_PARENT_TABLE:
            links = [(KEY_NAME_BY_PARENT_TABLE[table.name], "id")]
        if links and table.name not in UNVERSIONED_TABLES:
            tables.append((table, *links[0]))
    return tables


@cache
def select_field_versions() -> Select[UUID, Any]:
    """Select the fields of the parameter user_id, oldest first, with a checksum of their rows."""
    keys = (
        select(
            Field.id.label("field_id"),
            Season.id.label("season_id"),
            FieldWeatherCell.cell_id,
            Field.user_id,
            Field.created_at,
        )
        .join_from(Field, Season)
        .outerjoin(FieldWeatherCell, FieldWeatherCell.field_id == Field.id)
        .where(Field.user_id == bindparam("user_id"))
        .cte()
    )
    checksum = func.sum(func.hashtext(cast(column("xmin"), Text))).label("checksum")
    checksums = union_all(
        *(
            select(cast(table.c[column_name], Text).label("key"), checksum)
            .where(table.c[column_name].in_(select(keys.c[key_name])))
            .group_by(table.c[column_name])
            for table, key_name, column_name in list_versioned_tables()
        )
    ).subquery()
    field_keys = [cast(keys.c[name], Text) for name in KEY_NAME_BY_PARENT_TABLE.values()]
    return (
        select(keys.c.field_id, func.sum(checksums.c.checksum).label("checksum"))
        .join(checksums, checksums.c.key.in_(field_keys))
        .group_by(keys.c.field_id, keys.c.created_at)
        .order_by(keys.c.created_at, keys.c.field_id)
    )


def load_field_versions(user_id: UUID) -> FieldVersions:
    """Return the user's fields, oldest first, each with a value that changes with its advice."""
    period = get_current_time().timestamp() // PERIOD_SECONDS
    rows = db.session.execute(select_field_versions(), {"user_id": user_id}).all()
    return {row.field_id: (row.checksum, period) for row in rows}


def load_cached_results[Result, *Arguments](
    versions: FieldVersions,
    turns_by_field_id: Mapping[UUID, PumpTurns],
    compute: Callable[[FieldState, *Arguments], Result],
    *arguments: *Arguments,
) -> dict[UUID, Result]:
    """Return compute(state, *arguments) for each field of versions, in that order."""
    keys = {
        field_id: (compute, arguments, field_id, version, turns_by_field_id.get(field_id))
        for field_id, version in versions.items()
    }
    results = {field_id: _results.get(key) for field_id, key in keys.items()}
    missing_ids = [field_id for field_id, result in results.items() if result is None]
    for field_ids in batched(missing_ids, BATCH_SIZE):
        # A field that the session has loaded earlier could be older than its version.
        query = select(Field).where(Field.id.in_(field_ids))
        fields = db.session.scalars(query.execution_options(populate_existing=True)).all()
        for field_id, state in load_unscheduled_states(fields).items():
            scheduled_state = replace(state, pump_turns=turns_by_field_id.get(field_id))
            results[field_id] = _results[keys[field_id]] = compute(scheduled_state, *arguments)
            # Under gevent, this lets the other requests and calls of the process run.
            time.sleep(0)
    # A field that was deleted meanwhile has no result.
    return {field_id: result for field_id, result in results.items() if result is not None}
