"""Everything that the farmer has told us about a field's water, as immutable values."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from neerbhoomi.database import db
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.irrigation_events.models import (
    IrrigationEvent,
    IrrigationSetup,
    LogConfirmation,
    RainCorrection,
)

WATERINGS_QUERY = (
    select(
        IrrigationEvent.field_id,
        IrrigationEvent.date,
        IrrigationEvent.mm,
        IrrigationEvent.fills_soil,
    )
    .where(
        IrrigationEvent.field_id.in_(bindparam("field_ids")),
        IrrigationEvent.date >= bindparam("first_date"),
    )
    .order_by(IrrigationEvent.date)
)
RAIN_QUERY = select(RainCorrection.field_id, RainCorrection.date, RainCorrection.rain_mm).where(
    RainCorrection.field_id.in_(bindparam("field_ids")),
    RainCorrection.date >= bindparam("first_date"),
)
ANSWERS_QUERY = (
    select(Season.field_id, IrrigationSetup, LogConfirmation.date, LogConfirmation.is_since_sowing)
    .select_from(Season)
    .outerjoin(IrrigationSetup, IrrigationSetup.field_id == Season.field_id)
    .outerjoin(LogConfirmation)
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


def load_water_logs(fields: Sequence[Field], first_date: date) -> dict[UUID, WaterLog]:
    """Return each field's log from first_date on, in three queries."""
    parameters = {"field_ids": [field.id for field in fields], "first_date": first_date}
    waterings = defaultdict(list)
    for field_id, *values in db.session.execute(WATERINGS_QUERY, parameters):
        waterings[field_id].append(LoggedWatering._make(values))
    rain: dict[UUID, dict[date, float]] = defaultdict(dict)
    for field_id, day, rain_mm in db.session.execute(RAIN_QUERY, parameters):
        rain[field_id][day] = rain_mm

    season_ids = [field.active_season.id for field in fields]
    rows = db.session.execute(ANSWERS_QUERY, {"season_ids": season_ids})
    return {
        field_id: WaterLog(
            waterings[field_id], rain[field_id], confirmed_date, bool(is_since_sowing), setup
        )
        for field_id, setup, confirmed_date, is_since_sowing in rows
    }
