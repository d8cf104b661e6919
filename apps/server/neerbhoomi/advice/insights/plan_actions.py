"""The plan as an action. No other code of an insight decides when or how much to water."""

from neerbhoomi.advice.insights.findings import Action, ActionKind, Amount
from neerbhoomi.advice.plan_types import Plan, Watering
from neerbhoomi.agronomy.scheduling import Decision


def describe_watering(watering: Watering) -> Action:
    if watering.daily_minutes:
        return Action(ActionKind.RUN_PUMP, amounts={Amount.MINUTES: watering.daily_minutes})
    amounts = {Amount.DEPTH_MM: watering.net_mm, Amount.LITRES: watering.gross_litres}
    return Action(ActionKind.GIVE_WATER, amounts=amounts)


def describe_plan(plan: Plan) -> Action | None:
    today = plan.today
    if today.watering:
        return describe_watering(today.watering)
    match today.decision:
        case Decision.SENSOR_WET:
            return Action(ActionKind.FEEL_SOIL_FIRST if plan.needs_hand_check else ActionKind.WAIT)
        case Decision.NOT_YET | Decision.WATERED:
            next_date = today.next_irrigation_date
            return Action(ActionKind.WAIT_UNTIL if next_date else ActionKind.WAIT, next_date)
        case Decision.WAIT_FOR_RAIN if today.next_rain:
            rain = today.next_rain
            return Action(ActionKind.WAIT_FOR_RAIN, rain.date, {Amount.DEPTH_MM: rain.rain_mm})
        case Decision.WAIT_FOR_CANAL:
            return Action(ActionKind.WAIT_FOR_CANAL)
        case Decision.LAST_WATERING_UNKNOWN:
            return Action(ActionKind.TELL_LAST_WATERING)
        case Decision.RAINFED if today.is_due:
            return Action(ActionKind.SAVE_MOISTURE)
        case Decision.DRYING:
            return Action(ActionKind.STOP_WATERING)
    return None
