"""Fixtures of every test. Those of one area are in tests/fixtures."""

import dataclasses
from collections import deque
from pathlib import Path

import celery
import flask_migrate
import hypothesis
import pytest
from flask.testing import FlaskClient
from kombu.utils import json
from sqlalchemy import text

from neerbhoomi.accounts.sessions import create_session_token
from neerbhoomi.app import create_app
from neerbhoomi.infrastructure.counters import pop_pending_rows
from neerbhoomi.infrastructure.database import Base, db
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.container import Providers
from neerbhoomi_dev.builders import create_field, create_user
from neerbhoomi_dev.databases import create_temporary_database

pytest_plugins = [
    f"tests.fixtures.{path.stem}" for path in sorted(Path(__file__).parent.glob("fixtures/*.py"))
]

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")

migrated_database_urls = set()


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key="test-" * 8,
        broker_url="memory://",
        database_timeout_seconds=120,
    )


@pytest.fixture
def providers(request):
    """Each provider is the fixture of its name, which a test module can override."""
    names = [attribute.name for attribute in dataclasses.fields(Providers)]
    return Providers(**{name: request.getfixturevalue(name) for name in names})


@pytest.fixture
def queued_tasks(monkeypatch):
    """The (task, args, kwargs) that were enqueued and have not run."""
    queue = deque()

    def enqueue_task(task, args=None, kwargs=None, **_options):
        queue.append((task, *json.loads(json.dumps([args or [], kwargs or {}]))))

    monkeypatch.setattr(celery.Task, "apply_async", enqueue_task)
    return queue


@pytest.fixture
def run_queued_tasks(app, queued_tasks):
    """Runs enqueued tasks, and those that they enqueue, as a worker would."""

    def run_tasks():
        db.session.commit()
        while queued_tasks:
            task, args, kwargs = queued_tasks.popleft()
            task(*args, **kwargs)
        db.session.expire_all()

    return run_tasks


@pytest.fixture
def app(settings, providers, queued_tasks):
    """The application on an empty database, with its context entered."""
    # Discards the counts of provider tests that ran without an application.
    pop_pending_rows()
    app = create_app(settings, providers)
    app.test_client_class = IsolatedClient
    with app.app_context():
        if settings.database_url not in migrated_database_urls:
            flask_migrate.upgrade()
            migrated_database_urls.add(settings.database_url)
        yield app
        db.session.rollback()
        tables = reversed(Base.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    def create_signed_in_client(user):
        client = app.test_client()
        client.token = create_session_token(user)
        db.session.commit()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_signed_in_client


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def client(create_client, user):
    """A client that is signed in as `user`."""
    return create_client(user)


@pytest.fixture
def field(user):
    """The user's 0.6 ha of flood-irrigated wheat in Punjab, sown 70 days ago."""
    return create_field(user)
