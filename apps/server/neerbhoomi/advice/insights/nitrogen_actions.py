"""What to do about pale leaves. Urea is advised only once the farmer has seen the symptom."""

from datetime import date, timedelta

from neerbhoomi.advice.fertilizer_doses import (
    find_leaching_date,
    find_next_dose,
    list_field_applications,
    list_season_operations,
)
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.findings import Action, ActionKind, Amount
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.knowledge_base.fertilizer_products import FERTILIZERS

# About 25 kg an acre. A correction never exceeds a scheduled dose either.
MAX_UREA_KG_PER_HECTARE = 60
# Later than this after the last scheduled dose, nitrogen delays ripening more than it adds yield.
MAX_DELAY_DAYS = 30
# Leaves take this long to respond, so a correction keeps this distance from any other dose.
RESPONSE_PERIOD = timedelta(days=14)


def find_last_nitrogen_date(state: FieldState) -> date | None:
    dates = [
        item.date
        for item in list_season_operations(state, OperationKind.FERTILIZER)
        if item.product_code is None or FERTILIZERS[item.product_code].n_fraction
    ]
    return max(dates, default=None)


def list_nitrogen_actions(state: FieldState, area_ha: float) -> list[Action]:
    if state.calendar.crop.is_legume:
        return [Action(ActionKind.CHECK_NODULES), Action(ActionKind.TEST_SOIL)]
    given_date = find_last_nitrogen_date(state)
    if given_date and state.today - given_date < RESPONSE_PERIOD:
        return [Action(ActionKind.AWAIT_UREA_EFFECT, given_date)]

    applications = list_field_applications(state, area_ha)
    urea_kg_by_day = {
        item.split.day: item.amounts.urea_kg for item in applications if item.split.day
    }
    leaf_check = Action(ActionKind.CHECK_OLD_LEAVES)
    if not urea_kg_by_day:
        return [leaf_check, Action(ActionKind.TEST_SOIL)]
    if (state.today - state.season.sowing_date).days > max(urea_kg_by_day) + MAX_DELAY_DAYS:
        return [Action(ActionKind.SKIP_UREA), Action(ActionKind.TEST_SOIL)]
    if rain_date := find_leaching_date(state, state.today):
        return [leaf_check, Action(ActionKind.DELAY_UREA, rain_date)]
    dose = find_next_dose(state, plan=None)
    if dose and dose.amounts.urea_kg and dose.due_date - state.today < RESPONSE_PERIOD:
        amounts = {Amount.UREA_KG: dose.amounts.urea_kg}
        return [leaf_check, Action(ActionKind.GIVE_DUE_UREA, amounts=amounts)]
    urea_kg = min(MAX_UREA_KG_PER_HECTARE * area_ha, max(urea_kg_by_day.values()))
    amounts = {Amount.UREA_KG: urea_kg, Amount.HECTARES: area_ha}
    return [leaf_check, Action(ActionKind.APPLY_UREA, amounts=amounts)]
