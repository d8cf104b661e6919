"""Alembic's environment, run by `flask db`."""

import importlib
from pathlib import Path

from alembic import context

import neerbhoomi
from neerbhoomi.infrastructure.database import Base, db
from neerbhoomi.infrastructure.task_queue import declare_queues
from neerbhoomi.runtime import get_settings


def is_own_object(name: str | None, _type: str, _parent_names: object) -> bool:
    """Leave the tables of Celery's PostgreSQL broker to Celery."""
    return not (name or "").startswith("kombu_")


# The application imports some packages only on first use.
for models_path in Path(neerbhoomi.__file__).parent.glob("*/models.py"):
    importlib.import_module(f"neerbhoomi.{models_path.parent.name}.models")

with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_own_object
    )
    with context.begin_transaction():
        context.run_migrations()

if get_settings().broker_url is None:
    declare_queues()
