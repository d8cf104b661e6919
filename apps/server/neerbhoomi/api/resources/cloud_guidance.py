from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.cloud_guidance import CloudGuidanceResponse
from neerbhoomi.api.schemas.language import LanguageQuery
from neerbhoomi.fields.models import Field

router = Router("cloud_guidance")


@router.route("GET", "/fields/{fieldId}/cloud-guidance")
def get_cloud_guidance(user: User, field: Field, query: LanguageQuery) -> CloudGuidanceResponse:
    language = query.language or user.language
    return CloudGuidanceResponse.from_state(load_field_state(field), language)
