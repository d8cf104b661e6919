import datetime as dt

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.cloud_guidance import (
    CloudSituation,
    GuidanceStep,
    ImageConfidence,
    PassOutlook,
    build_cloud_guidance,
)
from neerbhoomi.advice.cloud_wording import word_cloud_guidance
from neerbhoomi.advice.field_state import load_field_state
from neerbhoomi.api.routing import Router
from neerbhoomi.fields.models import Field
from neerbhoomi.localization import Language
from neerbhoomi.schema import CamelModel

router = Router("cloud_guidance")


class CloudGuidanceQuery(CamelModel):
    """language defaults to that of the profile."""

    language: Language | None = None


class NextPassResponse(CamelModel):
    date: dt.date
    clear_chance_pct: int | None
    outlook: PassOutlook


class GuidanceStepResponse(CamelModel):
    kind: GuidanceStep
    text: str


class CloudGuidanceResponse(CamelModel):
    situation: CloudSituation
    title: str
    message: str
    image_date: dt.date | None
    image_age_days: int | None
    confidence: ImageConfidence
    next_pass: NextPassResponse | None
    steps: list[GuidanceStepResponse]
    walk_zone_ids: list[int]


@router.route("GET", "/fields/{fieldId}/cloud-guidance")
def get_cloud_guidance(
    user: User, field: Field, query: CloudGuidanceQuery
) -> CloudGuidanceResponse:
    guidance = build_cloud_guidance(load_field_state(field))
    wording = word_cloud_guidance(guidance, query.language or user.language)
    return CloudGuidanceResponse.model_validate(vars(guidance) | vars(wording), extra="ignore")
