"""Which answer a question about the farm or farming gets."""

from collections.abc import Callable
from dataclasses import replace

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.crop_health import answer_crop_health, answer_growth
from neerbhoomi.assistant.answers.facts import answer_fact, answer_topic
from neerbhoomi.assistant.answers.fallbacks import (
    answer_other,
    answer_unknown,
    ask_for_crop,
    ask_which_field,
)
from neerbhoomi.assistant.answers.fertilizer import answer_fertilizer_dose
from neerbhoomi.assistant.answers.harvest import answer_harvest
from neerbhoomi.assistant.answers.irrigation import answer_irrigation
from neerbhoomi.assistant.answers.pests import answer_crop_problem
from neerbhoomi.assistant.answers.prices import answer_market_price
from neerbhoomi.assistant.answers.products import answer_product
from neerbhoomi.assistant.answers.schemes import answer_government_scheme
from neerbhoomi.assistant.answers.sowing import answer_sowing
from neerbhoomi.assistant.answers.spray import answer_spray_window
from neerbhoomi.assistant.answers.weather import answer_weather
from neerbhoomi.assistant.answers.weeds import answer_weed_control
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.facts import find_crop_fact
from neerbhoomi.assistant.kinds import OWN_FIELD_KINDS, Kind
from neerbhoomi.knowledge_base.loader import load_knowledge_base

# The selected field's crop is already sown, so it is not assumed to be the one that is meant.
NEW_CROP_KINDS = (Kind.SOW_GUIDE, Kind.SOW_NURSERY)
FARM_KINDS = (Kind.WATER_ORDER, Kind.FIELD_JOBS, Kind.FIELD_LIST)
CROP_INDEPENDENT_AREAS = ("topic", "other", "weather", "spray", "price", "pest")


def answer_named_subject(context: Context) -> Answer:
    request = context.request
    codes = [request.subject_code] if request.subject_code else request.topic_codes
    if not codes and request.kind is Kind.TOPIC_CONTACT:
        codes = ["agriculture_office"]
    answers = (answer_topic(context, code) for code in codes)
    return next(filter(None, answers), None) or answer_government_scheme(context)


ANSWER_FUNCTION_BY_AREA: dict[str | None, Callable[[Context], Answer]] = {
    "water": answer_irrigation,
    "field": answer_crop_health,
    "weather": answer_weather,
    "spray": answer_spray_window,
    "pest": answer_crop_problem,
    "weed": answer_weed_control,
    "fertilizer": answer_fertilizer_dose,
    "product": answer_product,
    "sow": answer_sowing,
    "grow": answer_growth,
    "harvest": answer_harvest,
    "price": answer_market_price,
    "topic": answer_named_subject,
}


def answer_named_topic(context: Context) -> Answer | None:
    """Answer about a variety, or about an input that the crop's own advice would leave out."""
    request, topics = context.request, load_knowledge_base().topics
    is_about_input = (
        request.area in ("fertilizer", "grow") or request.kind is Kind.SOW_SEED_TREATMENT
    )
    codes = (
        code for code in request.topic_codes if is_about_input or topics[code].category == "seed"
    )
    return next(filter(None, (answer_topic(context, code) for code in codes)), None)


def answer_subject(context: Context) -> Answer:
    """Prefer the field's own data, then a fact for the crop, its guide, and a general fact."""
    request = context.request
    is_about_one_field = request.kind in OWN_FIELD_KINDS and not (
        request.kind in FARM_KINDS or request.has_any("all_fields")
    )
    if request.unknown_field and is_about_one_field:
        return ask_which_field(context)
    if request.unknown_crop and request.area not in CROP_INDEPENDENT_AREAS:
        return answer_unknown(context, "general.unknown_word", word=request.unknown_crop)
    if request.kind in NEW_CROP_KINDS and not request.has_any_slot("crop_code", "field_id"):
        return ask_for_crop(context)
    has_own_data = context.crop_field and request.kind in (
        *OWN_FIELD_KINDS,
        Kind.WATER_STOP,
        Kind.WATER_PER_PLANT,
    )
    if not has_own_data and (
        answer := answer_named_topic(context) or answer_fact(context, find_crop_fact(context))
    ):
        return answer
    answer = ANSWER_FUNCTION_BY_AREA.get(request.area, answer_other)(context)
    if answer.is_unknown and (
        general := answer_fact(context, find_crop_fact(context, is_general=True))
    ):
        return replace(general, cards=[*general.cards, *answer.cards])
    return answer
