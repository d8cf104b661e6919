"""The one to three things that a farmer should do about a finding."""

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.findings import (
    Action,
    ActionKind,
    Diagnosis,
    EvidenceKind,
    EvidenceStance,
    Finding,
)
from neerbhoomi.advice.insights.nitrogen_actions import list_nitrogen_actions
from neerbhoomi.advice.plan_types import Plan
from neerbhoomi.advice.weather_conditions import list_weather_conditions
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.knowledge_base.diagnosis import rank_problems

MAX_ACTION_COUNT = 3
NAMED_PROBLEM_COUNT = 2
# Plants that are sown later than this fraction of the season do not catch up.
MAX_GAP_FILLING_FRACTION = 0.2
EQUIPMENT_CHECKS = {
    IrrigationType.FLOOD: ActionKind.CHECK_CHANNEL,
    IrrigationType.DRIP: ActionKind.CHECK_DRIPPERS,
    IrrigationType.SPRINKLER: ActionKind.CHECK_SPRINKLERS,
}
ROUTINE_ACTIONS = {
    Diagnosis.WEAK_EVERY_SEASON: [ActionKind.CHECK_GROUND, ActionKind.TEST_SOIL],
    Diagnosis.EARLY_GROWTH: [ActionKind.WEED],
    Diagnosis.HEALTHY: [ActionKind.WALK],
    Diagnosis.NOT_ENOUGH_EVIDENCE: [ActionKind.WALK],
    Diagnosis.MOSTLY_CLOUDED: [ActionKind.WALK],
    Diagnosis.NOT_SOWN: [ActionKind.PREPARE_FIELD],
}
# The plan's advice is the last action after these decisions, and otherwise the first.
ROUTINE_DECISIONS = frozenset(
    {Decision.NOT_YET, Decision.WATERED, Decision.ROUTINE, Decision.SENSOR_WET}
)
DECISIONS_WITHOUT_ACTION = frozenset(
    {Decision.NOT_SOWN, Decision.RAINFED, Decision.READY_TO_HARVEST}
)


def choose_water_stress_kinds(
    state: FieldState, plan: Plan | None, finding: Finding
) -> list[ActionKind]:
    if not finding.is_current:
        has_had_water = finding.has_evidence(EvidenceKind.WATERED_SINCE)
        return [ActionKind.CHECK_RECOVERY if has_had_water else ActionKind.FEEL_SOIL]
    kinds = [ActionKind.FEEL_SOIL] if finding.list_evidence(EvidenceStance.DISAGREES) else []
    irrigation_type = state.field.irrigation_type
    if finding.zone_ids and plan and plan.today.watering:
        if irrigation_type is not IrrigationType.DRIP:
            kinds.append(ActionKind.START_AT_PATCH)
        if irrigation_type in EQUIPMENT_CHECKS:
            kinds.append(EQUIPMENT_CHECKS[irrigation_type])
    return kinds


def list_scouting_actions(state: FieldState, finding: Finding) -> list[Action]:
    candidates = rank_problems(
        state.season.crop_code,
        symptom_codes=(),
        weather=list_weather_conditions(state),
        index_signals=finding.index_signals,
    )
    problem_codes = tuple(
        item.problem.code for item in candidates if item.problem.group.kind in ("pest", "disease")
    )[:NAMED_PROBLEM_COUNT]
    if "ndwi_low" in finding.index_signals:
        actions = [Action(ActionKind.CHECK_ROOTS)]
    else:
        actions = [Action(ActionKind.LOOK_FOR_PROBLEMS, problem_codes=problem_codes)]
    if not finding.zone_ids and finding.has_evidence(EvidenceKind.THIN_FIELD):
        actions.append(Action(ActionKind.CHECK_SEASON))
    return [*actions, Action(ActionKind.HOLD_SPRAY)]


def choose_kinds(state: FieldState, plan: Plan | None, finding: Finding) -> list[ActionKind]:
    """Return the actions of the diagnoses whose actions carry no amounts."""
    is_disputed = bool(finding.list_evidence(EvidenceStance.DISAGREES))
    match finding.diagnosis:
        case Diagnosis.WATER_STRESS:
            return choose_water_stress_kinds(state, plan, finding)
        case Diagnosis.WATERLOGGING if finding.is_current:
            return [ActionKind.DRAIN, ActionKind.HOLD_FERTILIZER]
        case Diagnosis.WATERLOGGING:
            return [ActionKind.CHECK_ROOTS, ActionKind.CLEAR_DRAINS]
        case Diagnosis.UNEVEN_WATERING:
            check = EQUIPMENT_CHECKS.get(state.field.irrigation_type, ActionKind.FEEL_SOIL)
            return [check, ActionKind.REACH_PATCH]
        case Diagnosis.POOR_EMERGENCE if not finding.zone_ids:
            return [ActionKind.CHECK_GAPS, ActionKind.CHECK_SEASON]
        case Diagnosis.POOR_EMERGENCE:
            age_days = (state.today - state.season.sowing_date).days
            is_in_time = age_days <= MAX_GAP_FILLING_FRACTION * state.season.duration_days
            return [
                ActionKind.CHECK_GAPS,
                ActionKind.FILL_GAPS if is_in_time else ActionKind.WEED,
            ]
        case Diagnosis.RIPENING | Diagnosis.HARVEST if is_disputed:
            return [ActionKind.CHECK_RIPENESS, ActionKind.EXTEND_SEASON]
        case Diagnosis.RIPENING:
            return [ActionKind.CHECK_RIPENESS]
        case Diagnosis.HARVEST:
            return [ActionKind.CHECK_RIPENESS, ActionKind.START_SEASON]
    return [ActionKind.FEEL_SOIL] if is_disputed else ROUTINE_ACTIONS.get(finding.diagnosis, [])


def list_own_actions(state: FieldState, plan: Plan | None, finding: Finding) -> list[Action]:
    """Return the actions of finding. Without plan, none of them refers to today's watering."""
    if finding.diagnosis is Diagnosis.NITROGEN_SHORTAGE:
        return list_nitrogen_actions(state, finding.area_ha)
    if finding.diagnosis is Diagnosis.NEEDS_SCOUTING:
        return list_scouting_actions(state, finding)
    return [Action(kind) for kind in choose_kinds(state, plan, finding)]


def list_main_actions(state: FieldState, plan: Plan | None, finding: Finding) -> tuple[Action, ...]:
    """Return the actions of the most urgent finding, which include the plan's advice."""
    actions = list_own_actions(state, plan, finding)
    disagreeing_kinds = {item.kind for item in finding.list_evidence(EvidenceStance.DISAGREES)}
    if (
        finding.has_evidence(EvidenceKind.SENSOR_EXCLUDED)
        or EvidenceKind.SENSOR_DRY in disagreeing_kinds
    ):
        actions.append(Action(ActionKind.CHECK_SENSOR))

    if plan is None or plan.today.decision in DECISIONS_WITHOUT_ACTION:
        return tuple(actions[:MAX_ACTION_COUNT])
    if plan.needs_hand_check:
        actions = [action for action in actions if action.kind is not ActionKind.FEEL_SOIL]
    actions, plan_action = actions[: MAX_ACTION_COUNT - 1], Action(ActionKind.FOLLOW_PLAN)
    is_routine = plan.today.decision in ROUTINE_DECISIONS and not plan.needs_hand_check
    return (*actions, plan_action) if is_routine else (plan_action, *actions)
