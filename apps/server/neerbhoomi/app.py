"""The application factory."""

from pathlib import Path

from flask import Flask
from flask_compress import Compress
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from neerbhoomi import cli, tasks
from neerbhoomi.api import monitoring
from neerbhoomi.api.authentication import register_authentication
from neerbhoomi.api.errors import register_error_handlers
from neerbhoomi.api.request_log import register_request_log
from neerbhoomi.api.routers import ROUTERS
from neerbhoomi.calls.server import register_call_server
from neerbhoomi.infrastructure.counters import store_pending_counts
from neerbhoomi.infrastructure.database import build_engine_url, db
from neerbhoomi.infrastructure.database_connections import build_engine_options
from neerbhoomi.infrastructure.discovery import import_submodules
from neerbhoomi.infrastructure.request_limits import register_request_limits
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.infrastructure.task_queue import configure_celery
from neerbhoomi.pages import views as pages
from neerbhoomi.providers.container import Providers
from neerbhoomi.runtime import register_runtime

MAX_BODY_BYTES = 256 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, providers: Providers) -> Flask:
    app = Flask("neerbhoomi", static_folder=None)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS=build_engine_options(settings),
    )
    register_runtime(app, settings, providers)
    # Teardown functions run in reverse order, so the session has returned its connection by then.
    app.teardown_appcontext(lambda _error: store_pending_counts())
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    register_request_log(app)
    register_request_limits(app)
    register_authentication(app)
    register_error_handlers(app)
    for router in ROUTERS:
        app.register_blueprint(router.blueprint)
    app.register_blueprint(monitoring.blueprint)
    app.register_blueprint(pages.blueprint)
    register_call_server(app)
    for module in import_submodules(cli):
        app.cli.add_command(module.commands)

    schedule: dict[str, object] = {}
    for module in import_submodules(tasks):
        schedule.update(getattr(module, "SCHEDULE", {}))
    configure_celery(app, settings, schedule)
    return app
