from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_plan import build_farm_plan
from neerbhoomi.advice.summaries.farm_summaries import load_farm_summaries
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.farm_plan import FarmPlanField, FarmPlanResponse, FarmWaterSource
from neerbhoomi.api.schemas.language import LanguageQuery
from neerbhoomi.infrastructure.database import db
from neerbhoomi.water_sources.records import list_sources

router = Router("farm_plan")


@router.route("GET", "/farm-plan")
def get_farm_plan(user: User, query: LanguageQuery) -> FarmPlanResponse:
    """The order of the fields, and each pump's week."""
    language = query.language or user.language
    plan = build_farm_plan(load_farm_summaries(user.id, stores_new=True).values(), language)
    db.session.commit()
    return FarmPlanResponse(
        fields=list(map(FarmPlanField.from_field, plan.fields)),
        sources=[
            FarmWaterSource.from_source(source, plan, language) for source in list_sources(user.id)
        ],
    )
