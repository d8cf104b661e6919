"""Alembic's environment, run by `flask db`."""

from alembic import context

from neerbhoomi.database import Base, db
from neerbhoomi.runtime import get_settings
from neerbhoomi.task_queue import declare_queues


def is_own_object(name: str | None, _type: str, _parent_names: object) -> bool:
    """Leave the tables of Celery's PostgreSQL broker to Celery."""
    return not (name or "").startswith("kombu_")


with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_own_object
    )
    with context.begin_transaction():
        context.run_migrations()

if get_settings().broker_url is None:
    declare_queues()
