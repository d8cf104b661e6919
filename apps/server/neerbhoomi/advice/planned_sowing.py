"""Keeps a rainfed field unsown for as long as its plan says to wait."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Date, cast, func, select

from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.fields.models import Field, Season, SeasonStatus
from neerbhoomi.fields.seasons import lock_field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite.subscriptions import subscribe_field

# Once the rain has come, the plan says "Sow now" for up to this long before it assumes a crop.
POSTPONEMENT = timedelta(days=3)


def list_fields_sown_tomorrow() -> list[UUID]:
    """Return the ids of the rainfed fields whose planned sowing date is their local tomorrow."""
    local_date = cast(func.timezone(Field.time_zone, get_current_time()), Date)
    query = select(Field.id).where(
        Season.field_id == Field.id,
        Season.status == SeasonStatus.ACTIVE,
        Field.irrigation_type == IrrigationType.RAINFED,
        Season.sowing_date == local_date + 1,
    )
    return list(db.session.scalars(query))


def postpone_sowing(field: Field) -> None:
    """Move a sowing that is planned for tomorrow, if the plan advises against sowing."""
    lock_field(field)
    state = load_field_state(field)
    if (state.season.sowing_date - state.today).days != 1:
        return
    plan = compute_plan(state)
    # Days without weather count as dry, which is no reason to change the farmer's date.
    if plan and plan.today.decision is Decision.WAIT_TO_SOW and not plan.missing_weather_day_count:
        state.season.sowing_date += POSTPONEMENT
        subscribe_field(field, has_new_zones=False)
