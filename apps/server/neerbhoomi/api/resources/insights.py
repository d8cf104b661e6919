from dataclasses import replace

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.insights.insight import build_insight
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.assessment import InsightFinding, InsightResponse
from neerbhoomi.api.schemas.language import LanguageQuery
from neerbhoomi.fields.models import Field
from neerbhoomi.tasks.insights import request_reworded_summary

router = Router("insights")


@router.route("GET", "/fields/{fieldId}/insight")
def get_insight(user: User, field: Field, query: LanguageQuery) -> InsightResponse:
    state = load_field_state(field)
    preferences = replace(user.preferences, language=query.language or user.language)
    insight = build_insight(state, compute_plan(state), preferences)
    reworded_summary = request_reworded_summary(field.id, insight)
    first_finding, *other_findings = map(InsightFinding.from_rendered, insight.findings)
    first_finding.summary = reworded_summary or insight.summary
    return InsightResponse(
        **dict(first_finding),
        scene_id=insight.scene_id,
        date=state.today,
        language=insight.language,
        is_reworded=reworded_summary is not None,
        other_findings=other_findings,
        disclaimer=insight.disclaimer,
    )
