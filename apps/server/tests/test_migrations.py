import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from neerbhoomi.infrastructure.database import Base, db
from neerbhoomi_dev.application import open_temporary_app


def test_migrations_create_the_schema_of_the_models():
    with open_temporary_app(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table():
    with open_temporary_app():
        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
