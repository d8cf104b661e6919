"""Databases for development, tests, evaluations and benchmarks on the local PostgreSQL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from sqlalchemy import make_url

# The local socket, with the operating system user's role. Linux distributions move the socket
# out of libpq's default directory.
LINUX_SOCKET_DIRECTORY = Path("/var/run/postgresql")
DEFAULT_SERVER_URL = "postgresql:///postgres" + (
    f"?host={LINUX_SOCKET_DIRECTORY}" if LINUX_SOCKET_DIRECTORY.is_dir() else ""
)
DEVELOPMENT_DATABASE_NAME = "neerbhoomi_dev"
EMPTY_TEMPLATE_NAME = "template0"


def build_database_url(database_name: str | None = None) -> str:
    """Return the address of database_name on the server that DATABASE_URL names."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    url = url.set(drivername="postgresql", database=database_name or url.database)
    return url.render_as_string(hide_password=False)


@contextmanager
def connect_to_server() -> Iterator[psycopg.Connection]:
    try:
        with psycopg.connect(build_database_url(), autocommit=True) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"PostgreSQL is not usable ({reason}). Start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST/postgres for a role with CREATEDB."
        ) from None


def create_database(database_name: str, template_name: str = EMPTY_TEMPLATE_NAME) -> str:
    """Create database_name unless it exists, and return its address."""
    with connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
            names = map(sql.Identifier, (database_name, template_name))
            connection.execute(statement.format(*names))
    return build_database_url(database_name)


@contextmanager
def create_temporary_database(template_name: str = EMPTY_TEMPLATE_NAME) -> Iterator[str]:
    """Yield the address of a copy of the database template_name, and drop it afterwards."""
    database_name = f"neerbhoomi_temporary_{secrets.token_hex(6)}"
    database_url = create_database(database_name, template_name)
    try:
        yield database_url
    finally:
        with connect_to_server() as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(database_name)))
