"""Counters for the metrics, added up in PostgreSQL so that they span processes and hosts.

increment_counter only changes memory, so it works in any thread and survives a rollback. The
counts are stored when the next request, task or call transaction of the process ends.
"""

import logging
from collections import Counter
from enum import StrEnum
from threading import Lock

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.database import Base, db

logger = logging.getLogger(__name__)


class CounterName(StrEnum):
    ERRORS = "errors"
    RECEIVED_BYTES = "received_bytes"


class ProviderName(StrEnum):
    COPERNICUS = "copernicus"
    EXPO_PUSH = "expo_push"
    LANGUAGE_MODEL = "language_model"
    OPEN_METEO = "open_meteo"
    SMTP = "smtp"
    TTS = "tts"
    WHISPER = "whisper"


class MetricCounter(Base):
    __tablename__ = "metric_counters"

    name: Mapped[CounterName] = mapped_column(primary_key=True)
    provider: Mapped[ProviderName] = mapped_column(primary_key=True)
    value: Mapped[int] = mapped_column(BigInteger)


_pending_counts: Counter[tuple[CounterName, ProviderName]] = Counter()
_pending_counts_lock = Lock()


def increment_counter(name: CounterName, provider: ProviderName, amount: int = 1) -> None:
    with _pending_counts_lock:
        _pending_counts[name, provider] += amount


def pop_pending_rows() -> list[dict[str, object]]:
    """Return the unstored counts in key order, so that concurrent writers cannot deadlock."""
    with _pending_counts_lock:
        counts = sorted(_pending_counts.items())
        _pending_counts.clear()
    return [
        {"name": name, "provider": provider, "value": value} for (name, provider), value in counts
    ]


def store_pending_counts() -> None:
    rows = pop_pending_rows()
    if not rows:
        return
    insertion = insert(MetricCounter).values(rows)
    statement = insertion.on_conflict_do_update(
        index_elements=["name", "provider"],
        set_={"value": MetricCounter.value + insertion.excluded.value},
    )
    try:
        with db.engine.begin() as connection:
            connection.execute(statement)
    except SQLAlchemyError:
        logger.exception("counts were dropped")
