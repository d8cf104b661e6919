"""Summaries in PostgreSQL, where every process finds them."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.advice.models import StoredSummary
from neerbhoomi.advice.summaries.field_summary import FieldSummary
from neerbhoomi.advice.summaries.versions import load_field_versions
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db

UNEXPIRED_QUERY = select(StoredSummary.field_id, StoredSummary.version, StoredSummary.json).where(
    StoredSummary.field_id == any_(bindparam("field_ids")),
    StoredSummary.computed_at <= bindparam("now"),
    StoredSummary.expires_at > bindparam("now"),
)


def load_current_summaries(versions: Mapping[UUID, str]) -> dict[UUID, FieldSummary]:
    """Return the stored summaries that were computed from versions and have not expired."""
    parameters = {"field_ids": list(versions), "now": get_current_time()}
    return {
        field_id: FieldSummary.model_validate_json(json)
        for field_id, version, json in db.session.execute(UNEXPIRED_QUERY, parameters)
        if version == versions[field_id]
    }


def store_summaries(summaries: Mapping[UUID, FieldSummary], versions: Mapping[UUID, str]) -> None:
    """Store summaries, which were computed after versions had been read."""
    # A read does not wait for a field that is being changed or deleted.
    unlocked_ids = db.session.scalars(
        select(Field.id)
        .where(Field.id.in_(summaries))
        .with_for_update(read=True, key_share=True, skip_locked=True)
    ).all()
    # All writers follow the order of load_field_versions, and so cannot deadlock.
    rows = [
        {
            "field_id": field_id,
            "version": None if summaries[field_id].is_provisional else version,
            "computed_at": summaries[field_id].computed_at,
            "expires_at": summaries[field_id].expires_at,
            "json": summaries[field_id].model_dump_json(),
        }
        for field_id, version in load_field_versions(unlocked_ids).items()
        # Deleting a row that was inserted meanwhile would bring the earlier version back.
        if version == versions[field_id]
    ]
    if rows:
        statement = insert(StoredSummary)
        db.session.connection().execute(
            statement.on_conflict_do_update(index_elements=["field_id"], set_=statement.excluded),
            rows,
        )
