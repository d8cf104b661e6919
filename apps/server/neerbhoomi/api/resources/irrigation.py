from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.irrigation import IrrigationPlanResponse
from neerbhoomi.api.schemas.language import LanguageQuery
from neerbhoomi.fields.models import Field
from neerbhoomi.tasks.weather import request_viewed_weather

router = Router("irrigation")


@router.route("GET", "/fields/{fieldId}/irrigation")
def get_irrigation_plan(user: User, field: Field, query: LanguageQuery) -> IrrigationPlanResponse:
    state = load_field_state(field)
    request_viewed_weather(field, state.weather)
    language = query.language or user.language
    return IrrigationPlanResponse.from_plan(state, compute_plan(state), language)
