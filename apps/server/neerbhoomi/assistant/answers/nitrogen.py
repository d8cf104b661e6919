"""Urea for a shortage that the conversation or the field's insight has found."""

from neerbhoomi.advice.assessment import load_assessment
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.findings import Action, ActionKind, Amount, Diagnosis
from neerbhoomi.advice.insights.nitrogen_actions import list_nitrogen_actions
from neerbhoomi.advice.insights.wording import format_amount, render_action
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.wording import choose_area, list_area_notices
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.intents import NUTRIENTS

NITROGEN_PROBLEM_CODE = "nitrogen_deficiency"
NON_NITROGEN_ATTRIBUTES = (*set(NUTRIENTS) - {"urea"}, "spray", "season_total")


def find_deficient_area_ha(context: Context, state: FieldState) -> float | None:
    if NITROGEN_PROBLEM_CODE in context.request.problem_codes:
        return choose_area(context)[0]
    if state.scenes.latest_scene is None:
        return None
    findings = load_assessment(state, compute_plan(state)).findings
    areas_ha = (item.area_ha for item in findings if item.diagnosis is Diagnosis.NITROGEN_SHORTAGE)
    return next(areas_ha, None)


def render_step(context: Context, action: Action) -> str:
    if action.kind is not ActionKind.APPLY_UREA:
        return render_action(context.preferences, action, where="", advice="")
    weight, area = (
        format_amount(context.preferences, name, action.amounts[name])
        for name in (Amount.UREA_KG, Amount.HECTARES)
    )
    dose = context.translate("fertilizer.shortage", weight=weight, area=area)
    return f"{dose} {context.translate('fertilizer.shortage_check')}"


def answer_nitrogen_shortage(context: Context) -> Answer | None:
    """Return None if no shortage is known, and the schedule therefore holds."""
    state = None if context.request.has_any(*NON_NITROGEN_ATTRIBUTES) else context.field_state
    area_ha = find_deficient_area_ha(context, state) if state else None
    if state is None or area_ha is None:
        return None
    actions = list_nitrogen_actions(state, area_ha)
    return Answer(
        [
            render_step(context, item)
            for item in actions
            if item.kind is not ActionKind.CHECK_OLD_LEAVES
        ],
        warnings=list_area_notices(context),
        subject=context.translate("fertilizer.title"),
        suggestions=("weather", "crop_health"),
    )
