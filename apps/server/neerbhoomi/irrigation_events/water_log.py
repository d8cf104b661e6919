"""Everything that the farmer has told us about a field's water, as immutable values."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, true

from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import (
    IrrigationEvent,
    IrrigationSetup,
    LogConfirmation,
    RainCorrection,
)

WATERING_ARRAYS = (
    select(
        func.array_agg(IrrigationEvent.date).label("watering_dates"),
        func.array_agg(IrrigationEvent.mm).label("watering_depths"),
        func.array_agg(IrrigationEvent.fills_soil).label("watering_fills"),
    )
    .where(
        IrrigationEvent.field_id == Season.field_id, IrrigationEvent.date >= bindparam("first_date")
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
# One row for each field, since a round trip costs more than these few records. An array is NULL
# where there are no records.
LOG_QUERY = (
    select(
        Season.field_id,
        IrrigationSetup,
        LogConfirmation.date.label("confirmed_date"),
        LogConfirmation.is_since_sowing,
        WATERING_ARRAYS,
        RAIN_ARRAYS,
    )
    .select_from(Season)
    .outerjoin(IrrigationSetup, IrrigationSetup.field_id == Season.field_id)
    .outerjoin(LogConfirmation)
    .join(WATERING_ARRAYS, true())
    .join(RAIN_ARRAYS, true())
    .where(Season.id.in_(bindparam("season_ids")))
)


class LoggedWatering(NamedTuple):
    date: date
    mm: float
    fills_soil: bool = False


@dataclass(frozen=True)
class WaterLog:
    # In date order.
    waterings: Sequence[LoggedWatering]
    rain_mm_by_date: Mapping[date, float]
    # When the farmer last said that no watering of the active season is missing.
    confirmed_date: date | None = None
    is_confirmed_since_sowing: bool = False
    setup: IrrigationSetup | None = None

    def sum_depths_by_date(self) -> dict[date, float]:
        """Return the net depth in mm of each date that has a watering."""
        depths_mm: dict[date, float] = defaultdict(float)
        for watering in self.waterings:
            depths_mm[watering.date] += watering.mm
        return dict(depths_mm)


def load_water_logs(fields: Sequence[Field], first_date: date) -> dict[UUID, WaterLog]:
    """Return each field's log from first_date on, in one query."""
    season_ids = [field.active_season.id for field in fields]
    empty_log = WaterLog(
        waterings=[],
        rain_mm_by_date={},
        confirmed_date=None,
        is_confirmed_since_sowing=False,
        setup=None,
    )
    # A field that has been deleted since it was loaded has no row, and must not fail the others.
    logs = {field.id: empty_log for field in fields}
    for row in db.session.execute(LOG_QUERY, {"season_ids": season_ids, "first_date": first_date}):
        columns = (row.watering_dates, row.watering_depths, row.watering_fills)
        logs[row.field_id] = WaterLog(
            waterings=sorted(map(LoggedWatering, *columns)) if row.watering_dates else [],
            rain_mm_by_date=dict(zip(row.rain_dates or [], row.rain_depths or [], strict=True)),
            confirmed_date=row.confirmed_date,
            is_confirmed_since_sowing=bool(row.is_since_sowing),
            setup=row.IrrigationSetup,
        )
    return logs
