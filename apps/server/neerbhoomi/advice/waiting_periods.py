"""The time after a spray during which the crop must not be harvested."""

from datetime import date, timedelta

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import format_date

# A spray whose period is unknown refers to its label for this long.
UNKNOWN_WAITING_DAYS = 21


def compute_waiting_end(spray: LoggedOperation) -> date:
    """Return the first date without a warning."""
    days = UNKNOWN_WAITING_DAYS if spray.waiting_days is None else spray.waiting_days
    return spray.date + timedelta(days=days)


def find_waiting_spray(state: FieldState, day: date) -> LoggedOperation | None:
    """Return the spray on the standing crop whose waiting period ends last, unless it is over."""
    if not state.calendar.has_crop_on(day):
        return None
    sprays = [
        item
        for item in state.operations
        if item.kind is OperationKind.SPRAY
        and item.date >= state.season.sowing_date
        and compute_waiting_end(item) > day
    ]
    return max(sprays, key=compute_waiting_end, default=None)


def render_waiting_warning(
    state: FieldState, language: Language, day: date | None = None
) -> str | None:
    """Return the warning against a harvest on day, by default today."""
    spray = find_waiting_spray(state, day or state.today)
    if spray is None:
        return None
    return translate(
        language,
        f"operations.waiting.{'unknown' if spray.waiting_days is None else 'known'}",
        spray_date=format_date(language, spray.date),
        end_date=format_date(language, compute_waiting_end(spray)),
    )
