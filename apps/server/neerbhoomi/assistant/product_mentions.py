"""Checks every pesticide that a turn names or implies, whatever it asks."""

from dataclasses import replace

from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.product_safety.checks import (
    ProductCheck,
    Verdict,
    check_product_safety,
    mentions_leftover,
)
from neerbhoomi.assistant.state import DialogueState, Request
from neerbhoomi.assistant.understanding.sentences import parse_sentence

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
    if len(set(codes)) == 1 and mentions_leftover(text) and not context.request.is_follow_up:
        codes += [
            field.crop_code for field in context.fields if field.id == state.selected_field_id
        ]
    return list(dict.fromkeys(codes))


def check_mentioned_products(
    context: Context, text: str, state: DialogueState
) -> list[ProductCheck]:
    request = context.request
    is_same_product = (
        (request.is_follow_up and request.kind is not Kind.PRODUCT_OTHER)
        or request.kind in (Kind.WHY, Kind.MORE, Kind.LANGUAGE)
        or request.area == "spray"
    )
    checks = check_product_safety(
        text,
        [
            replace(context, request=Request(crop_code=code)).target_crop
            if code
            else context.target_crop
            for code in list_treated_crop_codes(context, text, state)
        ],
        names_unknown_product=request.unknown_product is not None and request.area != "log",
        implied_codes=state.product_codes if is_same_product else (),
    )
    return [
        check
        for check in checks
        if not (check.product and check.product.code in request.tried_codes)
        or check.verdict not in MILD_VERDICTS
    ]
