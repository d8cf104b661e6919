"""The SQLAlchemy extension and the base class of every model."""

import enum
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, func, make_url, select
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that adding a member needs no migration.
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def release_connection() -> None:
    """Return the session's connection to the pool before a slow request, if it has only read.

    A transaction that has written stays open, since its view, task or handler decides its end.
    """
    if db.session.scalar(select(func.pg_current_xact_id_if_assigned())) is None:
        db.session.commit()


@contextmanager
def discard_writes() -> Iterator[None]:
    """Roll back what the block writes, and keep the rest of the transaction."""
    savepoint = db.session.begin_nested()
    try:
        yield
    finally:
        # release_connection ends a transaction that has written nothing.
        if savepoint.is_active:
            savepoint.rollback()


def build_engine_url(database_url: str) -> str:
    """Return an ordinary postgresql:// database_url with the psycopg driver selected."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.render_as_string(hide_password=False)
