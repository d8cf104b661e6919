"""Prometheus metrics. They are read from PostgreSQL, so every API process reports the same."""

from collections.abc import Iterator
from datetime import datetime

from prometheus_client.core import CounterMetricFamily, GaugeMetricFamily, Metric
from prometheus_client.registry import Collector
from sqlalchemy import ColumnElement, Select, func, select

from neerbhoomi.accounts.codes import build_daily_code_limit
from neerbhoomi.alerts.models import Alert
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.counters import CounterName, MetricCounter, ProviderName
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import GLOBAL_SUBJECT, get_used_count
from neerbhoomi.runtime import get_settings
from neerbhoomi.satellite.models import SatelliteArea, SatelliteProduct, SceneRequest
from neerbhoomi.weather.models import WeatherCell
from neerbhoomi.weather.quota import QUOTA_FRACTIONS, build_quota_limit

# The time from which each row of a job may run. A lease or a retry delay moves it forward.
DUE_TIME_QUERIES: dict[str, Select[datetime] | Select[datetime | None]] = {
    "alerts": select(Alert.next_attempt_at),
    "weather": select(func.greatest(WeatherCell.next_refresh_at, WeatherCell.locked_until)),
    "satellite_search": select(SatelliteArea.next_search_at),
    "satellite_products": (
        select(func.greatest(SatelliteProduct.next_attempt_at, func.min(SceneRequest.requested_at)))
        .join_from(SatelliteProduct, SceneRequest)
        .group_by(SatelliteProduct.id)
    ),
}


def collect_job_metrics() -> list[Metric]:
    due_counts = GaugeMetricFamily("neerbhoomi_due_jobs", "Jobs that are due.", labels=["kind"])
    lags = GaugeMetricFamily(
        "neerbhoomi_job_lag_seconds", "How long the oldest due job has waited.", labels=["kind"]
    )
    now = get_current_time()
    for kind, query in DUE_TIME_QUERIES.items():
        due_at: ColumnElement[datetime] = query.subquery().c[0]
        due_count, oldest_due_at = db.session.execute(
            select(func.count(), func.min(due_at)).where(due_at <= now)
        ).one()
        due_counts.add_metric([kind], due_count)
        lags.add_metric([kind], (now - (oldest_due_at or now)).total_seconds())
    return [due_counts, lags]


def collect_provider_metrics() -> list[Metric]:
    rows = db.session.scalars(select(MetricCounter))
    values = {(row.name, row.provider): row.value for row in rows}
    error_counts = CounterMetricFamily(
        "neerbhoomi_provider_errors", "Failed or rate-limited requests.", labels=["provider"]
    )
    # Zeros are reported too, or increase() would miss a provider's first error.
    for provider in ProviderName:
        error_counts.add_metric([provider], values.get((CounterName.ERRORS, provider), 0))
    byte_count = CounterMetricFamily(
        "neerbhoomi_copernicus_received_bytes",
        "Bytes received from Copernicus.",
        value=values.get((CounterName.RECEIVED_BYTES, ProviderName.COPERNICUS), 0),
    )
    return [error_counts, byte_count]


def collect_quota_metrics() -> list[Metric]:
    used_counts = GaugeMetricFamily(
        "neerbhoomi_quota_used", "Use of a quota in its current 24 hours.", labels=["quota"]
    )
    max_counts = GaugeMetricFamily("neerbhoomi_quota_limit", "Size of a quota.", labels=["quota"])
    settings = get_settings()
    limits = [
        build_daily_code_limit(settings),
        *(
            build_quota_limit(name, settings.open_meteo_daily_call_limit)
            for name in QUOTA_FRACTIONS
        ),
    ]
    for limit in limits:
        used_counts.add_metric([limit.name], get_used_count(limit, GLOBAL_SUBJECT))
        max_counts.add_metric([limit.name], limit.max_count)
    return [used_counts, max_counts]


class DatabaseCollector(Collector):
    def collect(self) -> Iterator[Metric]:
        yield from collect_job_metrics()
        yield from collect_provider_metrics()
        yield from collect_quota_metrics()
