"""A version of each field that changes with every row and file that its advice is computed from.

PostgreSQL stamps each version of a row with the transaction that wrote it (xmin). One query sums
these stamps over a field's rows, so no writer in any process has to invalidate anything.
"""

import hashlib
from collections.abc import Collection
from functools import cache
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Table, Text, any_, bindparam, cast, column, func, select, union_all

from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.database import Base, db
from neerbhoomi.water_sources.models import FieldWaterSource
from neerbhoomi.weather.models import FieldWeatherCell

# A table belongs to the fields that have its value in the first of these columns.
KEY_NAME_BY_PARENT_TABLE = {
    "water_sources": "source_id",
    "fields": "field_id",
    "seasons": "season_id",
    "weather_cells": "cell_id",
}
# The columns that lead from a field's id to each of its keys.
LINK_BY_KEY_NAME = {
    "source_id": (FieldWaterSource.field_id, FieldWaterSource.source_id),
    "field_id": (Field.id, Field.id),
    "season_id": (Season.field_id, Season.id),
    "cell_id": (FieldWeatherCell.field_id, FieldWeatherCell.cell_id),
}
UNVERSIONED_TABLES = (
    # Advice is not computed from these.
    "alerts",
    "conversation_turns",
    "conversations",
    "field_summaries",
    "insight_rewordings",
    # Thousands of rows a field, which change only together with its sensor_days.
    "sensor_readings",
    # The state of the refresh job, which changes with every view.
    "weather_cells",
)


def hash_directory(directory: Path) -> str:
    digest = hashlib.sha256()
    for path in sorted(directory.rglob("*")):
        if path.is_file() and path.parent.name != "__pycache__":
            digest.update(path.read_bytes())
    return digest.hexdigest()[:16]


# A release can change any rule, crop record or text.
PACKAGE_DIGEST = hash_directory(Path(__file__).parents[2])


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


def select_checksums(key_name: str) -> Select[UUID, Any]:
    """Select a checksum for each of the parameter field_ids and each table linked by key_name."""
    field_id, key = LINK_BY_KEY_NAME[key_name]
    links = (
        select(field_id.label("field_id"), key.label("key"))
        .where(field_id == any_(bindparam("field_ids")))
        .cte()
    )
    keys = func.array(select(links.c.key).scalar_subquery())
    checksum = func.sum(func.hashtext(cast(column("xmin"), Text))).label("checksum")
    checksums = union_all(
        *(
            select(table.c[column_name].label("key"), checksum)
            .where(table.c[column_name] == any_(keys))
            .group_by(table.c[column_name])
            for table, table_key_name, column_name in list_versioned_tables()
            if table_key_name == key_name
        )
    ).subquery()
    return select(links.c.field_id, checksums.c.checksum).join(
        checksums, checksums.c.key == links.c.key
    )


@cache
def select_field_checksums() -> Select[UUID, Any]:
    parts = union_all(*map(select_checksums, LINK_BY_KEY_NAME)).subquery()
    return (
        select(Field.id, func.sum(parts.c.checksum).label("checksum"))
        .join(parts, parts.c.field_id == Field.id)
        .group_by(Field.id)
        .order_by(Field.created_at, Field.id)
    )


def load_field_versions(field_ids: Collection[UUID]) -> dict[UUID, str]:
    """Return the version of each of field_ids that exists, the oldest field first."""
    rows = db.session.execute(select_field_checksums(), {"field_ids": list(field_ids)})
    return {row.id: f"{PACKAGE_DIGEST}:{row.checksum}" for row in rows}
