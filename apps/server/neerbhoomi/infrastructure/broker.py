"""Celery's default broker, which keeps its queues in PostgreSQL."""

from kombu.transport import TRANSPORT_ALIASES, sqlalchemy

from neerbhoomi.infrastructure.database import build_engine_url

BUSY_POLL_SECONDS = 0.02


class DatabaseTransport(sqlalchemy.Transport):  # type: ignore[misc]
    def drain_events(self, connection: object, timeout: float | None = None) -> None:
        """Wait only briefly while every process has a task.

        Celery acknowledges finished tasks between two calls of this method, and takes no new task
        until then. With its timeout of 2 s, a process would run one task every 2 s.
        """
        is_busy = not all(channel.qos.can_consume() for channel in self.channels)
        super().drain_events(connection, BUSY_POLL_SECONDS if is_busy else timeout)


TRANSPORT_ALIASES["database"] = f"{__name__}:DatabaseTransport"


def build_broker_url(database_url: str) -> str:
    return f"database+{build_engine_url(database_url)}"
