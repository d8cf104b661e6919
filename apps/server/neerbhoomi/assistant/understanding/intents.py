"""The area of a clause. Its words name the candidates, and the classifier only ranks them."""

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.interpreter import load_interpreter
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.facts import Category

# Without a word that names an area, the classifier alone has to be this sure.
MIN_UNSUPPORTED_PROBABILITY = 0.8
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
# Nobody mentions these in passing, whereas "I have watered" can precede any question.
DECISIVE_ATTRIBUTES = {
    Intent.GOVERNMENT_SCHEME: "scheme",
    Intent.MARKET_PRICE: "price support_price best_market",
    Intent.WEED_CONTROL: "weed",
    Intent.SEED_VARIETY: "variety seed_rate seed_treatment",
    Intent.SOWING_DATE: "any_crop spacing intercrop",
    Intent.CROP_HEALTH: "satellite ndvi image",
    Intent.OUT_OF_SCOPE: "other_language reminder",
}
SUPPORTING_ATTRIBUTES = {
    Intent.IRRIGATION: "water pump soil_moisture last_watering irrigation_end all_fields",
    Intent.WEATHER: "weather temperature rain wind storm frost fog cloud",
    Intent.CROP_HEALTH: "health cloud age growth tillering flowering fruit_size pruning",
    Intent.PEST_CONTROL: "attack medicine",
    Intent.FERTILIZER_DOSE: "fertilizer micronutrient sulphur other_nutrient",
    Intent.SOWING_DATE: "sowing",
    Intent.SEED_VARIETY: "seed",
    Intent.HARVEST: "harvest storage yield",
    Intent.MARKET_PRICE: "market selling",
    Intent.OUT_OF_SCOPE: "office",
}
# These give the area only of a clause that names a crop and nothing else.
CROP_ATTRIBUTES = {
    Intent.CROP_HEALTH: "status zone",
    Intent.SOWING_DATE: "cultivation nursery land_preparation depth direct_seeded",
    Intent.SEED_VARIETY: "best hybrid traits short_duration resistant",
    Intent.HARVEST: "duration",
    Intent.PEST_CONTROL: "control spray protection",
}


def list_area_attributes(intent: Intent | None) -> list[str]:
    tables = (DECISIVE_ATTRIBUTES, SUPPORTING_ATTRIBUTES)
    return [
        name
        for table in tables
        for key, names in table.items()
        if key is intent
        for name in names.split()
    ]


def match_attributes(request: Request, table: dict[Intent, str]) -> set[Intent]:
    return {intent for intent, names in table.items() if request.has_any(*names.split())}


def collect_topic_intents(request: Request) -> set[Intent]:
    """A topic counts only if one of its facts has the request's attributes."""
    topics = (load_knowledge_base().topics[code] for code in request.topic_codes)
    return {
        INTENT_BY_CATEGORY[topic.category]
        for topic in topics
        if any(set(fact.attributes) <= set(request.attributes) for fact in topic.facts)
    }


def asks_for_spray_time(request: Request) -> bool:
    """Tell "can I spray tomorrow?" from "what do I spray at flowering?"."""
    is_timed = request.day_count or request.has_any("time", "weather", "wind", "rain", "fog")
    asks_for_product = request.has_any("flowering") or (
        request.has_any("which") and not request.has_any("time", "weather")
    )
    return (
        request.has_any("spray")
        and bool(is_timed)
        and (request.day_offset or 0) >= 0
        and not asks_for_product
    )


def collect_decisive_intents(request: Request, sentence: Sentence) -> set[Intent]:
    asks_for_market_contact = {"market", "contact"} <= set(request.attributes)
    if (request.has_any("non_farming") or asks_for_market_contact) and not request.crop_code:
        return {Intent.OUT_OF_SCOPE}
    intents = match_attributes(request, DECISIVE_ATTRIBUTES) | collect_topic_intents(request)
    if request.has_any("variety") and {"sowing", "time"} <= set(request.attributes):
        intents.add(Intent.SOWING_DATE)
    if request.scheme_code:
        intents.add(Intent.GOVERNMENT_SCHEME)
    if request.problem_codes and not request.has_any("resistant"):
        intents.add(Intent.PEST_CONTROL)
    elif request.symptom_codes and (
        sentence.find_code("plant_part") or request.has_any("suspected_cause")
    ):
        intents.add(Intent.SYMPTOM_DIAGNOSIS)
    if request.has_any("jobs") and request.day_count and not intents:
        return (
            {Intent.CROP_HEALTH}
            if not request.has_any("spray", "water", "rain", "frost")
            else set()
        )
    if request.has_any("cloud") and request.has_any("method") and not request.has_any("weather"):
        intents.add(Intent.CROP_HEALTH)
    if request.has_any("all_fields") and request.has_any("health", "status", "worst"):
        return {Intent.CROP_HEALTH}
    if request.has_any("livestock") and not (request.crop_code or collect_topic_intents(request)):
        return intents & {Intent.GOVERNMENT_SCHEME} or {Intent.OUT_OF_SCOPE}
    if intents and asks_for_spray_time(request) and request.day_count:
        intents.add(Intent.SPRAY_WINDOW)
    return intents


def collect_supported_intents(request: Request) -> set[Intent]:
    intents = match_attributes(request, SUPPORTING_ATTRIBUTES)
    if request.has_any("growth"):
        # "Which fertilizer increases the yield?" asks how to grow the crop.
        intents -= (
            {Intent.HARVEST}
            if request.has_any("amount")
            else {Intent.HARVEST, Intent.FERTILIZER_DOSE}
        )
    if request.has_any("storage"):
        intents -= {Intent.SEED_VARIETY, Intent.PEST_CONTROL}
    if request.has_any("rainfast") and request.has_any("rain") and not request.day_count:
        return {Intent.SPRAY_WINDOW}
    if request.soil_feel and request.has_any("soil"):
        intents.add(Intent.IRRIGATION)
    if request.group_code or request.banned_pesticide_code:
        intents.add(Intent.PEST_CONTROL)
    if request.symptom_codes and not request.has_any("soil", "soil_moisture"):
        intents.add(Intent.SYMPTOM_DIAGNOSIS)
    if request.ingredient_code:
        kind = load_knowledge_base().ingredients[request.ingredient_code].kind
        # Beside a product, water and a pump are the sprayer's.
        intents -= set() if request.has_any("irrigating") else {Intent.IRRIGATION}
        intents.add(INTENT_BY_INGREDIENT_KIND.get(kind, Intent.PEST_CONTROL))
    if asks_for_spray_time(request):
        return intents - {Intent.WEATHER} | {Intent.SPRAY_WINDOW}
    if request.has_any("spray") and not intents:
        asks_for_product = (
            request.has_any("which", "amount", "flowering") or not request.is_question
        )
        intents.add(Intent.PEST_CONTROL if asks_for_product else Intent.SPRAY_WINDOW)
    return intents


def collect_crop_intents(request: Request, sentence: Sentence) -> set[Intent]:
    if request.has_any("jobs") and (
        request.day_count or request.span_days or request.has_any("which")
    ):
        return {Intent.CROP_HEALTH}
    if not sentence.collect_word_indices("crop", "field", "field_word", "crop_word"):
        return set()
    if request.variety_name:
        return {Intent.SEED_VARIETY}
    return match_attributes(request, CROP_ATTRIBUTES)


def choose_intent(request: Request, sentence: Sentence) -> Intent | None:
    """Return None for a clause that names no area, such as "and tomorrow?"."""
    candidates = (
        collect_decisive_intents(request, sentence)
        or collect_supported_intents(request)
        or collect_crop_intents(request, sentence)
    )
    if len(candidates) <= 1:
        return next(iter(candidates), None)
    probabilities = load_interpreter().classifier.predict_intents(sentence)
    return max(sorted(candidates), key=lambda intent: probabilities[intent])


def guess_intent(sentence: Sentence) -> Intent | None:
    """Return the intent of a clause that names no area, if its wording is that of the examples."""
    probabilities = load_interpreter().classifier.predict_intents(sentence)
    intent = max(probabilities, key=lambda item: probabilities[item])
    is_certain = probabilities[intent] >= MIN_UNSUPPORTED_PROBABILITY
    return intent if is_certain and intent is not Intent.GREETING else None


def find_nearest_crop(sentence: Sentence, intent: Intent, crop_codes: list[str]) -> str:
    """Of several crops, return the one beside the question: "after wheat, can I sow moong?"."""
    names = list_area_attributes(intent)
    anchors = [item for item in sentence.list_mentions("attribute") if item.code in names]
    if not anchors or intent is Intent.MARKET_PRICE:
        return crop_codes[0]
    index = max(min(item.word_indices) for item in anchors)
    crops = [item for item in sentence.list_mentions("crop") if item.code in crop_codes]
    return min(crops, key=lambda item: abs(min(item.word_indices) - index)).code
