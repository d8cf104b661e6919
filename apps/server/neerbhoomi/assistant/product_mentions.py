"""Checks every pesticide that a turn names or implies, whatever it asks."""

from neerbhoomi.assistant.context import Context, choose_field
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.product_safety.checks import (
    ProductCheck,
    Verdict,
    check_product_safety,
    mentions_leftover,
)
from neerbhoomi.assistant.state import DialogueState, Request
from neerbhoomi.assistant.understanding.sentences import parse_sentence
from neerbhoomi.knowledge_base.loader import load_knowledge_base

# Of a product that has already failed, only a ban or a danger to the crop still needs saying.
MILD_VERDICTS = (Verdict.REGISTERED, Verdict.UNREGISTERED, Verdict.UNKNOWN_CROP)


def list_treated_crop_codes(context: Context, text: str, state: DialogueState) -> list[str | None]:
    """Return every crop that the farmer may be about to treat, even if the network chose one."""
    sentence = parse_sentence(text)
    # "Tobacco caterpillar" names no crop, and neither does "50 gram".
    other_indices = sentence.collect_indices("problem", "symptom", "topic", "unit")
    codes = [
        context.crop_code,
        *(
            mention.code
            for mention in sentence.list_mentions("crop")
            if mention.is_exact and not other_indices.issuperset(mention.indices)
        ),
    ]
    # In "left over from the maize, can I use it here?", the only crop named is not the target.
    is_leftover = len(set(codes)) == 1 and mentions_leftover(text)
    if is_leftover and not context.request.is_follow_up:
        selected_field = choose_field(Request(), context.fields, state.selected_field_id)
        codes += [selected_field.crop_code] if selected_field else []
    return list(dict.fromkeys(codes))


def check_mentioned_products(
    context: Context, text: str, state: DialogueState
) -> list[ProductCheck]:
    request = context.request
    is_same_product = (
        (request.is_follow_up and request.kind is not Kind.PRODUCT_OTHER)
        or request.kind in (Kind.WHY, Kind.MORE, Kind.LANGUAGE)
        or (request.area == "spray" and request.crop_code in (None, state.request.crop_code))
    )
    implied_codes = state.product_codes if is_same_product else ()
    # "The same on mustard?" is about the product that the assistant has just advised.
    is_about_product = request.area == "product" and request.kind is not Kind.PRODUCT_OTHER
    code = request.ingredient_code or ""
    if not implied_codes and is_about_product and code in load_knowledge_base().registrations:
        implied_codes = (code,)
    checks = check_product_safety(
        text,
        [
            context.update_request(crop_code=code).target_crop
            for code in list_treated_crop_codes(context, text, state)
        ],
        names_unknown_product=request.unknown_product is not None and request.area != "log",
        implied_codes=implied_codes,
    )
    return [
        check
        for check in checks
        if not (check.product and check.product.code in request.tried_codes)
        or check.verdict not in MILD_VERDICTS
    ]
