"""An insight never contradicts the Irrigation screen, whatever the sources say."""

import pytest

from neerbhoomi.advice.assessment import assess_field
from neerbhoomi.advice.insights.findings import ActionKind, Diagnosis
from neerbhoomi.advice.insights.observations import SHORTAGE_DECISIONS
from neerbhoomi.advice.insights.wording import render_finding
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.localization import Language, Preferences, translate
from neerbhoomi.localization.generated_text import has_expected_script
from tests.insights.generated_states import given_random_states

pytestmark = pytest.mark.usefixtures("app")

DECISIONS_BY_ACTION = {
    ActionKind.START_AT_PATCH: {Decision.WATER_TODAY},
    ActionKind.START_SEASON: {Decision.READY_TO_HARVEST},
    ActionKind.DRAIN: set(Decision) - {Decision.WATER_TODAY, Decision.WAIT_FOR_CANAL},
}


def list_actions(state, plan):
    return [action for finding in assess_field(state, plan).findings for action in finding.actions]


@given_random_states
def test_each_action_agrees_with_decision(state):
    plan = compute_plan(state)

    for action in list_actions(state, plan):
        assert plan.today.decision in DECISIONS_BY_ACTION.get(action.kind, Decision)


@given_random_states
def test_advised_watering_appears_once(state):
    plan = compute_plan(state)

    kinds = [action.kind for action in list_actions(state, plan)]

    assert plan.today.watering is None or kinds.count(ActionKind.FOLLOW_PLAN) == 1


@given_random_states
def test_present_shortage_is_claimed_only_when_plan_shows_one(state):
    plan = compute_plan(state)

    claims_shortage = any(
        finding.diagnosis is Diagnosis.WATER_STRESS and finding.is_current
        for finding in assess_field(state, plan).findings
    )

    assert not claims_shortage or (plan.today.is_due and plan.today.decision in SHORTAGE_DECISIONS)


@given_random_states
def test_main_finding_has_one_to_three_actions(state):
    assert 1 <= len(assess_field(state, compute_plan(state)).findings[0].actions) <= 3


@given_random_states
def test_every_finding_has_text_in_every_language(state):
    for finding in assess_field(state, compute_plan(state)).findings:
        for language in Language:
            rendered = render_finding(
                Preferences(language), finding, translate(language, "plan.detail.no_rain")
            )
            texts = [rendered.title, rendered.summary, *rendered.actions]
            assert all(has_expected_script(text, language) for text in texts)
