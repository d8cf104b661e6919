"""What to do about pale leaves. Urea is advised only once the farmer has seen the symptom."""

from datetime import timedelta

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.findings import Action, ActionKind, Amount
from neerbhoomi.knowledge_base.fertilizer import compute_applications
from neerbhoomi.knowledge_base.loader import load_knowledge_base

# About 25 kg an acre. A correction never exceeds a scheduled dose either.
MAX_UREA_KG_PER_HECTARE = 60
# Later than this after the last scheduled dose, nitrogen delays ripening more than it adds yield.
MAX_DELAY_DAYS = 30
MIN_LEACHING_RAIN_MM = 20
LEACHING_DAY_COUNT = 3


def list_leaching_warnings(state: FieldState) -> list[Action]:
    dates = (state.today + timedelta(days=offset) for offset in range(LEACHING_DAY_COUNT))
    return [
        Action(ActionKind.DELAY_UREA, day.date)
        for day in map(state.weather.days.get, dates)
        if day and (day.rain_mm or 0) >= MIN_LEACHING_RAIN_MM
    ]


def list_nitrogen_actions(state: FieldState, area_ha: float) -> list[Action]:
    crop = state.calendar.crop
    if crop.is_legume:
        return [Action(ActionKind.CHECK_NODULES), Action(ActionKind.TEST_SOIL)]

    applications = compute_applications(load_knowledge_base().crops[crop.code], area_ha)
    urea_kg_by_day = {
        item.split.day: item.amounts.urea_kg for item in applications if item.split.day
    }
    leaf_check = Action(ActionKind.CHECK_OLD_LEAVES)
    if not urea_kg_by_day:
        return [leaf_check, Action(ActionKind.TEST_SOIL)]
    if (state.today - state.season.sowing_date).days > max(urea_kg_by_day) + MAX_DELAY_DAYS:
        return [Action(ActionKind.SKIP_UREA), Action(ActionKind.TEST_SOIL)]
    if warnings := list_leaching_warnings(state):
        return [leaf_check, warnings[-1]]
    urea_kg = min(MAX_UREA_KG_PER_HECTARE * area_ha, max(urea_kg_by_day.values()))
    amounts = {Amount.KILOGRAMS: urea_kg, Amount.HECTARES: area_ha}
    return [leaf_check, Action(ActionKind.APPLY_UREA, amounts=amounts)]
