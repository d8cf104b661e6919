"""Everything that the farmer has told us about a field's water, as immutable values."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from functools import cached_property
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from neerbhoomi.agronomy.drip import ROUTINE_DAY_COUNT
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import (
    DrainageReport,
    IrrigationEvent,
    IrrigationSetup,
    LogConfirmation,
    RainCorrection,
)
from neerbhoomi.water_sources.models import FieldWaterSource, WaterSource

CREATION_ORDER = (IrrigationEvent.created_at, IrrigationEvent.id)
WATERING_ARRAYS = (
    select(
        func.array_agg(aggregate_order_by(IrrigationEvent.date, *CREATION_ORDER)).label(
            "watering_dates"
        ),
        func.array_agg(aggregate_order_by(IrrigationEvent.mm, *CREATION_ORDER)).label(
            "watering_depths"
        ),
        func.array_agg(aggregate_order_by(IrrigationEvent.fills_soil, *CREATION_ORDER)).label(
            "watering_fills"
        ),
        func.array_agg(aggregate_order_by(IrrigationEvent.is_routine, *CREATION_ORDER)).label(
            "watering_routines"
        ),
        func.array_agg(
            aggregate_order_by(func.coalesce(IrrigationEvent.duration_minutes, 0), *CREATION_ORDER)
        ).label("watering_durations"),
    )
    .where(
        IrrigationEvent.field_id == Season.field_id,
        IrrigationEvent.date >= bindparam("first_date"),
        IrrigationEvent.season_id == Season.id,
    )
    .lateral()
)
RAIN_ARRAYS = (
    select(
        func.array_agg(RainCorrection.date).label("rain_dates"),
        func.array_agg(RainCorrection.rain_mm).label("rain_depths"),
    )
    .where(
        RainCorrection.field_id == Season.field_id, RainCorrection.date >= bindparam("first_date")
    )
    .lateral()
)
# Of every season, since percolation belongs to the field.
DRAINAGE_ARRAYS = (
    select(
        func.array_agg(DrainageReport.date).label("drained_dates"),
        func.array_agg(DrainageReport.percolation_mm).label("percolations"),
    )
    .where(DrainageReport.field_id == Season.field_id)
    .lateral()
)
# One row for each field, since a round trip costs more than these few records. An array is NULL
# where there are no records.
LOG_QUERY = (
    select(
        Season.id,
        IrrigationSetup,
        WaterSource,
        LogConfirmation.date.label("confirmed_date"),
        LogConfirmation.is_since_sowing,
        WATERING_ARRAYS,
        RAIN_ARRAYS,
        DRAINAGE_ARRAYS,
    )
    .select_from(Season)
    .outerjoin(IrrigationSetup, IrrigationSetup.field_id == Season.field_id)
    .outerjoin(FieldWaterSource, FieldWaterSource.field_id == Season.field_id)
    .outerjoin(WaterSource, WaterSource.id == FieldWaterSource.source_id)
    .outerjoin(LogConfirmation)
    .join(WATERING_ARRAYS, true())
    .join(RAIN_ARRAYS, true())
    .join(DRAINAGE_ARRAYS, true())
    .where(Season.id.in_(bindparam("season_ids")))
    .execution_options(populate_existing=True)
)


class LoggedWatering(NamedTuple):
    date: date
    mm: float
    fills_soil: bool = False
    is_routine: bool = False
    # 0 unless the farmer gave the pump's running time.
    duration_minutes: float = 0
    # Of a routine's run: the days since the farmer confirmed the routine.
    routine_age_days: int = 0


@dataclass(frozen=True)
class WaterLog:
    # In date order. A routine has an item for each of its days, also after today.
    waterings: Sequence[LoggedWatering]
    rain_mm_by_date: Mapping[date, float]
    # When the farmer last said that no watering of the active season is missing.
    confirmed_date: date | None = None
    is_confirmed_since_sowing: bool = False
    setup: IrrigationSetup | None = None
    source: WaterSource | None = None
    # The days without standing water, each with the percolation that it implies.
    percolation_mm_by_drained_date: Mapping[date, float | None] = field(default_factory=dict)

    @cached_property
    def routine_mm_by_date(self) -> dict[date, float]:
        return {watering.date: watering.mm for watering in self.waterings if watering.is_routine}


def expand_routines(events: Sequence[LoggedWatering]) -> list[LoggedWatering]:
    """Return events in date order, with each routine repeated for a week or until the next one.

    events are in creation order, so that the newer of two routines of one date applies.
    """
    waterings = [event for event in events if not event.is_routine]
    routines = sorted((event for event in events if event.is_routine), key=lambda event: event.date)
    for routine, next_routine in pairwise([*routines, LoggedWatering(date.max, 0)]):
        day_count = min(ROUTINE_DAY_COUNT, (next_routine.date - routine.date).days)
        waterings += [
            routine._replace(date=routine.date + timedelta(days=offset), routine_age_days=offset)
            for offset in range(day_count)
        ]
    return sorted(waterings)


def load_season_logs(season_ids: Sequence[UUID], first_date: date) -> dict[UUID, WaterLog]:
    """Return each season's log from first_date on, in one query."""
    empty_log = WaterLog(waterings=[], rain_mm_by_date={})
    # A field that has been deleted since it was loaded has no row, and must not fail the others.
    logs = dict.fromkeys(season_ids, empty_log)
    for row in db.session.execute(LOG_QUERY, {"season_ids": season_ids, "first_date": first_date}):
        columns = (
            row.watering_dates,
            row.watering_depths,
            row.watering_fills,
            row.watering_routines,
            row.watering_durations,
        )
        drainage = zip(row.drained_dates or [], row.percolations or [], strict=True)
        logs[row.id] = WaterLog(
            waterings=expand_routines(list(map(LoggedWatering, *columns)))
            if row.watering_dates
            else [],
            rain_mm_by_date=dict(zip(row.rain_dates or [], row.rain_depths or [], strict=True)),
            confirmed_date=row.confirmed_date,
            is_confirmed_since_sowing=bool(row.is_since_sowing),
            setup=row.IrrigationSetup,
            source=row.WaterSource,
            percolation_mm_by_drained_date=dict(drainage),
        )
    return logs


def load_water_logs(fields: Sequence[Field], first_date: date) -> dict[UUID, WaterLog]:
    """Return the log of each field's current season by field id."""
    logs = load_season_logs([field.current_season.id for field in fields], first_date)
    return {field.id: logs[field.current_season.id] for field in fields}
