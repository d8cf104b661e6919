"""What the sensor and the farmer's hand have found, as the plan uses it."""

from datetime import date

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.agronomy.soil_feel import SoilCheckObservation, compute_check_weight


def find_last_check_date(state: FieldState) -> date | None:
    """Return the date of the active season's latest soil check."""
    dates = (day for day in state.checks.feel_by_date if day >= state.season.sowing_date)
    return max(dates, default=None)


def weigh_soil_checks(state: FieldState) -> dict[date, SoilCheckObservation]:
    """Weigh each check by how long the balance had run without word from the farmer."""
    record_dates = {*state.checks.feel_by_date, *(item.date for item in state.log.waterings)}
    checks = {}
    for day, feel in state.checks.feel_by_date.items():
        ages = (
            (day - item).days for item in record_dates if state.season.sowing_date <= item < day
        )
        checks[day] = SoilCheckObservation(feel, compute_check_weight(min(ages, default=None)))
    return checks
