"""Questions about a treatment, each of which gets that one fact: "in how much water?"."""

from collections.abc import Sequence

from neerbhoomi.advice.waiting_periods import render_waiting_warning
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.doses import (
    is_tank_product,
    list_mixing_notes,
    render_treatment,
    translate_dose,
)
from neerbhoomi.assistant.answers.product_warnings import check_remedy, render_remedy_precaution
from neerbhoomi.assistant.answers.wording import list_area_notices
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.treatments import Treatment
from neerbhoomi.localization.formatting import format_quantity

TREATMENT_SUGGESTIONS = ("spray_interval", "waiting_period", "other_product", "spray")


def is_tried(request: Request, treatment: Treatment) -> bool:
    """A product that was used is not prescribed again, but its waiting period can be asked."""
    is_about_use = request.kind in (Kind.PRODUCT_WAITING, Kind.PRODUCT_SAFETY)
    return treatment.ingredient.code in request.tried_codes and not is_about_use


def choose_treatment(request: Request, treatments: Sequence[Treatment]) -> Treatment | None:
    """Return the treatment named, or the one after it if the farmer asks for another."""
    treatments = [item for item in treatments if not is_tried(request, item)]
    codes = list(dict.fromkeys(item.ingredient.code for item in treatments))
    index = 0
    if request.ingredient_code in codes:
        index = codes.index(request.ingredient_code) + (request.kind is Kind.PRODUCT_OTHER)
    return next((item for item in treatments if item.ingredient.code in codes[index:]), None)


def build_treatment_request(request: Request, treatment: Treatment) -> Request:
    """Return the request that later turns continue, in which "that medicine" is treatment."""
    kind = Kind.PRODUCT_DOSE if request.kind is Kind.PRODUCT_OTHER else request.kind
    return request.merge_slots(Request(kind=kind, ingredient_code=treatment.ingredient.code))


def render_other_product_notice(context: Context, treatment: Treatment) -> str | None:
    """Keep the dose of treatment from being taken for that of the product that was named."""
    request = context.request
    is_other = request.unknown_product or request.ingredient_code not in (
        None,
        treatment.ingredient.code,
    )
    is_expected = request.tried_codes or request.kind is Kind.PRODUCT_OTHER
    return context.translate("doses.other_product") if is_other and not is_expected else None


def list_mixing_sentences(context: Context, treatment: Treatment) -> list[str]:
    if not is_tank_product(treatment):
        return [render_treatment(context, treatment)]
    keys = ["mixing.tank", *(["mixing.total"] if treatment.water_litres_per_hectare else [])]
    sentences = [translate_dose(context, key, treatment) for key in keys]
    return sentences + list_mixing_notes(context, treatment)


def render_waiting_period(context: Context, treatment: Treatment) -> str:
    check = check_remedy(context, treatment)
    name = context.get_text(treatment.ingredient.name)
    if check and check.waiting_days:
        days = format_quantity(context.language, check.waiting_days, "day")
        return context.translate("doses.waiting.days", product=name, days=days)
    key = "none" if treatment.ingredient.kind == "nutrient" else "label"
    return context.translate(f"doses.waiting.{key}", product=name)


def list_asked_sentences(context: Context, treatment: Treatment) -> Sequence[str | None]:
    match context.request.kind:
        case Kind.PRODUCT_WAITING:
            state = context.field_state
            warning = render_waiting_warning(state, context.language) if state else None
            return [render_waiting_period(context, treatment), warning]
        case Kind.PRODUCT_DOSE | Kind.PRODUCT_WATER if context.request.ingredient_code:
            return list_mixing_sentences(context, treatment)
        case Kind.PRODUCT_INTERVAL:
            is_single = treatment.ingredient.kind == "herbicide" or treatment.method != "spray"
            return [context.translate(f"doses.interval.{'once' if is_single else 'repeat'}")]
        case Kind.PRODUCT_TIME if treatment.ingredient.kind != "herbicide":
            return [context.translate("inputs.time")]
        case Kind.PRODUCT_SAFETY:
            return [render_remedy_precaution(context, treatment), context.translate("doses.safety")]
    return []


def answer_dose_question(context: Context, treatment: Treatment) -> Answer | None:
    """Return None if the request asks for the treatment itself."""
    sentences = list_asked_sentences(context, treatment)
    if not sentences or render_other_product_notice(context, treatment):
        return None
    request = build_treatment_request(context.request, treatment)
    return Answer(
        sentences,
        warnings=list_area_notices(context),
        suggestions=TREATMENT_SUGGESTIONS,
        request=request,
    )
