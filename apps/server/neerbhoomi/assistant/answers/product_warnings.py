"""What is said about a pesticide: a warning before the answer, or precautions after it."""

from collections.abc import Sequence
from dataclasses import replace

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import build_call_centre_card
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.product_safety.checks import ProductCheck, Verdict, check_product
from neerbhoomi.assistant.product_safety.names import find_product_codes
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.treatments import Treatment
from neerbhoomi.localization.formatting import format_quantity

MAX_WARNING_COUNT = 2
# After a warning, "the weather suits spraying" or "the crop looks healthy" sounds like a yes.
REPLACED_INTENTS = (
    Intent.SPRAY_WINDOW,
    Intent.WEATHER,
    Intent.CROP_HEALTH,
    Intent.GREETING,
    Intent.OUT_OF_SCOPE,
    None,
)
# The answers to these are themselves a part of the precaution.
UNCAUTIONED_KINDS = (Kind.PRODUCT_WAITING, Kind.PRODUCT_SAFETY, Kind.PRODUCT_INTERVAL)
# Bees do not work these crops, or they are harvested before they flower.
CROP_CODES_WITHOUT_BEES = (
    "wheat",
    "rice",
    "barley",
    "sugarcane",
    "potato",
    "cabbage",
    "cauliflower",
    "turmeric",
    "ginger",
    "garlic",
)


def render_verdict(context: Context, check: ProductCheck) -> str:
    crop_context = replace(context, request=Request(crop_code=check.crop.code))
    return crop_context.translate(
        f"products.verdicts.{check.verdict}",
        product=context.get_text(check.product.name) if check.product else "",
        days=format_quantity(context.language, check.waiting_days or 0, "day"),
    )


def render_precaution(context: Context, waiting_days: int | None) -> str:
    if waiting_days is None:
        return context.translate("products.precautions.label")
    days = format_quantity(context.language, waiting_days, "day")
    return context.translate("products.precautions.waiting", days=days)


def append_bee_precaution(context: Context, precaution: str) -> str:
    if context.crop_code in CROP_CODES_WITHOUT_BEES:
        return precaution
    return f"{precaution} {context.translate('products.bees')}"


def is_insecticide(check: ProductCheck) -> bool:
    ingredient = load_knowledge_base().ingredients.get(check.product.code if check.product else "")
    return ingredient is not None and ingredient.kind == "insecticide"


def check_remedy(context: Context, remedy: Treatment) -> ProductCheck | None:
    """Return None for a remedy that leaves no pesticide on the standing crop."""
    if not remedy.ingredient.is_chemical_pesticide or remedy.method == "seed_treatment":
        return None
    return check_product(remedy.ingredient.code, context.target_crop)


def render_remedy_warning(context: Context, remedy: Treatment) -> str | None:
    """Return why remedy must not be used now, or None if it may be."""
    check = check_remedy(context, remedy)
    return render_verdict(context, check) if check and not check.is_allowed else None


def render_remedy_precaution(context: Context, remedy: Treatment) -> str | None:
    if remedy.ingredient.kind == "nutrient":
        return None
    check = check_remedy(context, remedy)
    if check is None or remedy.method == "bait":
        return context.translate("products.precautions.clothing")
    precaution = render_precaution(context, check.waiting_days)
    reaches_flowers = remedy.method == "spray" and is_insecticide(check)
    return append_bee_precaution(context, precaution) if reaches_flowers else precaution


def add_warnings(context: Context, answer: Answer, checks: Sequence[ProductCheck]) -> Answer:
    """Put warnings before answer, or in its place if it could be taken for an approval."""
    warnings = list(dict.fromkeys(render_verdict(context, check) for check in checks))
    warnings = warnings[:MAX_WARNING_COUNT]
    intent = answer.intent or context.request.intent
    codes = {check.product.code for check in checks if check.product}
    is_alternative = (
        answer.is_answered
        and intent not in REPLACED_INTENTS
        and codes.isdisjoint(find_product_codes(answer.join_sentences()))
    )
    if is_alternative or answer.pending_change or answer.stored_change:
        return replace(answer, warnings=warnings)
    product = checks[0].product
    return Answer(
        [context.translate("problems.name_pest")],
        warnings=warnings,
        cards=[build_call_centre_card(context)],
        subject=context.get_text(product.name) if product else None,
        is_answered=checks[0].verdict not in (Verdict.UNKNOWN_PRODUCT, Verdict.UNKNOWN_CROP),
        intent=intent
        if intent in (Intent.SPRAY_WINDOW, Intent.WEED_CONTROL)
        else Intent.PEST_CONTROL,
    )


def apply_product_checks(
    context: Context, answer: Answer, checks: Sequence[ProductCheck]
) -> Answer:
    if failed_checks := [check for check in checks if not check.is_allowed]:
        answer = add_warnings(context, answer, failed_checks)
    elif checks and answer.precaution is None and context.request.kind not in UNCAUTIONED_KINDS:
        periods = [check.waiting_days for check in checks if check.waiting_days]
        waiting_days = max(periods) if len(periods) == len(checks) else None
        precaution = render_precaution(context, waiting_days)
        if any(map(is_insecticide, checks)):
            precaution = append_bee_precaution(context, precaution)
        answer = replace(answer, precaution=precaution)
    elif not checks and answer.is_answered and context.request.kind is Kind.SPRAY_WINDOW:
        # The question may name a product that nothing recognized as one.
        precaution = append_bee_precaution(
            context, context.translate("products.precautions.weather_only")
        )
        answer = answer if answer.intent else replace(answer, precaution=precaution)
    codes = dict.fromkeys(check.product.code for check in checks if check.product)
    return replace(answer, product_codes=tuple(codes))
