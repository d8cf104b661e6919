"""The log of waterings."""

from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID, uuid5

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.agronomy.irrigation_system import IrrigationSystem
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.record_dates import validate_record_date
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError, NotFoundError
from neerbhoomi.irrigation_events.models import IrrigationEvent, LogConfirmation
from neerbhoomi.irrigation_events.setups import (
    build_irrigation_system,
    find_setup,
    load_irrigation_system,
)
from neerbhoomi.water_sources.records import find_source

MAX_DEPTH_MM = 500
MAX_DURATION_MINUTES = 14 * 24 * 60
MAX_WATERINGS_PER_DAY = 12
TYPICAL_DEPTHS_MM = {
    IrrigationType.FLOOD: 50,
    IrrigationType.SPRINKLER: 25,
    IrrigationType.MANUAL: 25,
    IrrigationType.RAINFED: 25,
    IrrigationType.DRIP: 8,
}


@dataclass(frozen=True)
class WateringAmount:
    """At most one depth or duration. With none, the watering is taken to have filled the soil."""

    mm: float | None = None
    gross_mm: float | None = None
    duration_minutes: float | None = None
    # Converts duration_minutes in place of the current pump's flow.
    flow_litres_per_hour: float | None = None
    is_routine: bool = False


def build_amount_columns(field: Field, amount: WateringAmount) -> dict[str, object]:
    system = load_irrigation_system(field)
    if amount.flow_litres_per_hour:
        system = replace(system, flow_litres_per_hour=amount.flow_litres_per_hour)
    if amount.mm is not None:
        net_mm = amount.mm
    elif amount.gross_mm is not None:
        net_mm = amount.gross_mm * system.efficiency
    elif amount.duration_minutes is None:
        net_mm = TYPICAL_DEPTHS_MM[field.irrigation_type]
    elif system.net_mm_per_minute is None:
        raise InvalidInputError("pump_flow_unknown", "durationMinutes needs a pump set-up")
    else:
        net_mm = amount.duration_minutes * system.net_mm_per_minute
    if net_mm > MAX_DEPTH_MM:
        raise InvalidInputError("watering_too_deep", f"{net_mm:.0f} mm exceeds {MAX_DEPTH_MM} mm")
    return {
        "mm": net_mm,
        "duration_minutes": amount.duration_minutes,
        "flow_litres_per_hour": system.flow_litres_per_hour if amount.duration_minutes else None,
        "fills_soil": amount == WateringAmount(),
        "is_routine": amount.is_routine,
    }


def get_irrigation_event(field: Field, event_id: UUID) -> IrrigationEvent:
    event = db.session.get(IrrigationEvent, event_id)
    if event is None or event.field_id != field.id:
        raise NotFoundError("watering_not_found", f"irrigation event {event_id} does not exist")
    return event


def list_irrigation_events(field: Field, max_count: int) -> list[IrrigationEvent]:
    """Return the newest waterings of every season, newest first."""
    return list(
        db.session.scalars(
            select(IrrigationEvent)
            .where(IrrigationEvent.field_id == field.id)
            .order_by(IrrigationEvent.date.desc(), IrrigationEvent.created_at.desc())
            .limit(max_count)
        )
    )


def check_watering_date(field: Field, event_id: UUID, day: date) -> None:
    validate_record_date(field, day)
    other_count = db.session.scalars(
        select(func.count()).where(
            IrrigationEvent.field_id == field.id,
            IrrigationEvent.date == day,
            IrrigationEvent.id != event_id,
        )
    ).one()
    if other_count >= MAX_WATERINGS_PER_DAY:
        raise InvalidInputError("too_many_waterings", f"date {day} has {other_count} waterings")


def create_irrigation_event(
    field: Field, event_id: UUID, day: date, amount: WateringAmount
) -> IrrigationEvent:
    """Store a watering. Repeating an event_id returns the stored watering unchanged."""
    if db.session.get(IrrigationEvent, event_id) is None:
        check_watering_date(field, event_id, day)
        db.session.execute(
            insert(IrrigationEvent)
            .values(id=event_id, field_id=field.id, date=day, **build_amount_columns(field, amount))
            .on_conflict_do_nothing()
        )
    return get_irrigation_event(field, event_id)


def update_irrigation_event(
    field: Field, event_id: UUID, day: date, amount: WateringAmount
) -> IrrigationEvent:
    event = get_irrigation_event(field, event_id)
    check_watering_date(field, event_id, day)
    event.date = day
    if amount.duration_minutes and not amount.flow_litres_per_hour:
        # Corrected hours keep the flow of the pump that ran them.
        amount = replace(amount, flow_litres_per_hour=event.flow_litres_per_hour)
    for name, value in build_amount_columns(field, amount).items():
        setattr(event, name, value)
    db.session.flush()
    return event


def recompute_timed_depths(field: Field, previous_system: IrrigationSystem) -> None:
    """Spread the active season's logged pump hours over field as it is after a correction."""
    if field.is_empty:
        return
    season, setup, source = field.current_season, find_setup(field), find_source(field)
    events = select(IrrigationEvent).where(
        IrrigationEvent.field_id == field.id, IrrigationEvent.season_id == season.id
    )
    for event in db.session.scalars(events):
        system = build_irrigation_system(field, season, event.date, setup, source)
        # The flow of emitters follows the area. An earlier pump keeps its own.
        if event.flow_litres_per_hour != previous_system.flow_litres_per_hour:
            system = replace(system, flow_litres_per_hour=event.flow_litres_per_hour)
        if event.duration_minutes and system.net_mm_per_minute:
            event.mm = min(MAX_DEPTH_MM, event.duration_minutes * system.net_mm_per_minute)
            event.flow_litres_per_hour = system.flow_litres_per_hour


def delete_irrigation_event(field: Field, event_id: UUID) -> None:
    db.session.delete(get_irrigation_event(field, event_id))


def confirm_log(field: Field, day: date | None = None, *, is_since_sowing: bool) -> None:
    """Record that the log of the active season lacks no watering as of day, by default today."""
    today = field.get_local_date()
    day = min(day or today, today)
    db.session.execute(
        insert(LogConfirmation)
        .values(season_id=field.current_season.id, date=day, is_since_sowing=is_since_sowing)
        .on_conflict_do_update(
            index_elements=["season_id"],
            set_={
                "date": func.greatest(LogConfirmation.date, day),
                "is_since_sowing": LogConfirmation.is_since_sowing | is_since_sowing,
            },
        )
    )


def record_last_watering(field: Field, day: date | None, answer_date: date | None = None) -> None:
    """Record the answer to "When did you last water?". None means not since sowing."""
    season = field.current_season
    if day is None or day < season.sowing_date:
        confirm_log(field, answer_date, is_since_sowing=True)
    else:
        create_irrigation_event(field, uuid5(season.id, day.isoformat()), day, WateringAmount())
