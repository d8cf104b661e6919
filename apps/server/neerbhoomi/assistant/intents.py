"""The coarse subject under which a request is filed, in the API and in the history."""

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.facts import Category

PROBLEM_INTENTS = (Intent.PEST_CONTROL, Intent.SYMPTOM_DIAGNOSIS)
PESTICIDE_INTENTS = (*PROBLEM_INTENTS, Intent.WEED_CONTROL)
PRODUCT_INTENTS = (*PESTICIDE_INTENTS, Intent.FERTILIZER_DOSE)
NUTRIENTS = ("urea", "dap", "potash", "ssp", "npk", "zinc", "boron", "iron", "sulphur")
WEED_ATTRIBUTES = ("sedges", "grasses", "broadleaf")
INTENT_BY_AREA: dict[str | None, Intent] = {
    None: Intent.GREETING,
    "log": Intent.IRRIGATION,
    "water": Intent.IRRIGATION,
    "field": Intent.CROP_HEALTH,
    "grow": Intent.CROP_HEALTH,
    "weather": Intent.WEATHER,
    "spray": Intent.SPRAY_WINDOW,
    "pest": Intent.PEST_CONTROL,
    "product": Intent.PEST_CONTROL,
    "weed": Intent.WEED_CONTROL,
    "fertilizer": Intent.FERTILIZER_DOSE,
    "sow": Intent.SOWING_DATE,
    "harvest": Intent.HARVEST,
    "price": Intent.MARKET_PRICE,
    "topic": Intent.GOVERNMENT_SCHEME,
    "other": Intent.OUT_OF_SCOPE,
}
INTENT_BY_KIND: dict[Kind | None, Intent] = {
    Kind.PEST_DIAGNOSE: Intent.SYMPTOM_DIAGNOSIS,
    Kind.PRODUCT_ORDER: Intent.FERTILIZER_DOSE,
    Kind.SOW_VARIETY: Intent.SEED_VARIETY,
    Kind.SOW_VARIETY_TRAITS: Intent.SEED_VARIETY,
    Kind.SOW_SEED_RATE: Intent.SEED_VARIETY,
    Kind.SOW_SEED_TREATMENT: Intent.SEED_VARIETY,
    Kind.SOW_SEED_SOURCE: Intent.SEED_VARIETY,
}
INTENT_BY_CATEGORY: dict[Category, Intent] = {
    "weather": Intent.WEATHER,
    "fertilizer": Intent.FERTILIZER_DOSE,
    "pest": Intent.PEST_CONTROL,
    "weed": Intent.WEED_CONTROL,
    "irrigation": Intent.IRRIGATION,
    "sowing": Intent.SOWING_DATE,
    "seed": Intent.SEED_VARIETY,
    "growth": Intent.CROP_HEALTH,
    "harvest": Intent.HARVEST,
    "price": Intent.MARKET_PRICE,
    "scheme": Intent.GOVERNMENT_SCHEME,
    "other": Intent.OUT_OF_SCOPE,
}
INTENT_BY_INGREDIENT_KIND = {"nutrient": Intent.FERTILIZER_DOSE, "herbicide": Intent.WEED_CONTROL}


def find_product_intent(request: Request) -> Intent | None:
    """Return None if request names no product that the knowledge base has."""
    knowledge = load_knowledge_base()
    if ingredient := knowledge.ingredients.get(
        request.ingredient_code or next(iter(request.tried_codes), "")
    ):
        return INTENT_BY_INGREDIENT_KIND.get(ingredient.kind, Intent.PEST_CONTROL)
    if request.has_any(*NUTRIENTS):
        return Intent.FERTILIZER_DOSE
    categories = (knowledge.topics[code].category for code in request.topic_codes)
    return next((INTENT_BY_CATEGORY[item] for item in categories if item != "seed"), None)


def choose_intent(request: Request) -> Intent:
    topic = load_knowledge_base().topics.get(request.subject_code or "")
    if request.area == "topic" and topic:
        return INTENT_BY_CATEGORY[topic.category]
    if request.area == "product" and (intent := find_product_intent(request) or request.intent):
        return intent
    if request.area is None and request.intent:
        return request.intent
    return INTENT_BY_KIND.get(request.kind) or INTENT_BY_AREA[request.area]
