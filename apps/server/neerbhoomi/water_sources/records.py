"""Storage of water sources and of the fields that each serves."""

from collections.abc import Collection, Mapping
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, literal, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.accounts.models import User
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import NotFoundError
from neerbhoomi.water_sources.models import FieldWaterSource, WaterSource

PUMP_COLUMNS = frozenset(
    {"drum_litres", "drum_fill_seconds", "horsepower", "lift_m", "power_hours_per_day"}
)
SOURCES = select(WaterSource).execution_options(populate_existing=True)
HAS_FIELDS = exists().where(FieldWaterSource.source_id == WaterSource.id)


def find_source(field: Field) -> WaterSource | None:
    return db.session.scalar(
        SOURCES.join(FieldWaterSource).where(FieldWaterSource.field_id == field.id)
    )


def list_sources(user_id: UUID) -> list[WaterSource]:
    query = SOURCES.where(WaterSource.user_id == user_id, HAS_FIELDS).order_by(WaterSource.id)
    return list(db.session.scalars(query))


def lock_sources(user_id: UUID) -> None:
    """Wait for concurrent changes of the user's sources, each of which can move several fields."""
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


def delete_unused_sources(user_id: UUID) -> None:
    db.session.execute(delete(WaterSource).where(WaterSource.user_id == user_id, ~HAS_FIELDS))


def save_source(
    user_id: UUID, source_id: UUID, values: Mapping[str, object], field_ids: Collection[UUID]
) -> None:
    """Store values, which are columns of WaterSource, and make it serve exactly field_ids.

    An id that is none of the user's fields is ignored, since a queued request can outlive a field.
    """
    lock_sources(user_id)
    saved_id = db.session.scalar(
        insert(WaterSource)
        .values(id=source_id, user_id=user_id, **values)
        .on_conflict_do_update(
            index_elements=["id"], set_=values, where=WaterSource.user_id == user_id
        )
        .returning(WaterSource.id)
    )
    if saved_id is None:
        raise NotFoundError("water_source_not_found", f"water source {source_id} does not exist")
    db.session.execute(
        delete(FieldWaterSource).where(
            FieldWaterSource.source_id == source_id, FieldWaterSource.field_id.not_in(field_ids)
        )
    )
    links = (
        select(Field.id, literal(source_id))
        .where(Field.user_id == user_id, Field.id.in_(field_ids))
        .with_for_update(read=True, key_share=True)
    )
    db.session.execute(
        insert(FieldWaterSource)
        .from_select(["field_id", "source_id"], links)
        .on_conflict_do_update(index_elements=["field_id"], set_={"source_id": source_id})
    )
    delete_unused_sources(user_id)


def save_field_pump(field: Field, values: Mapping[str, object]) -> None:
    """Store values, which are PUMP_COLUMNS, in field's source. Without any, field has no source."""
    lock_sources(field.user_id)
    if all(value is None for value in values.values()):
        db.session.execute(delete(FieldWaterSource).filter_by(field_id=field.id))
        delete_unused_sources(field.user_id)
    elif source := find_source(field):
        save_source(field.user_id, source.id, values, source.field_ids or ())
    else:
        save_source(field.user_id, uuid4(), values, [field.id])
