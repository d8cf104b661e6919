"""Completes a request with what the requests before it imply."""

from neerbhoomi.assistant.intents import (
    NUTRIENTS,
    PESTICIDE_INTENTS,
    PROBLEM_INTENTS,
    PRODUCT_INTENTS,
    WEED_ATTRIBUTES,
    choose_intent,
    find_product_intent,
)
from neerbhoomi.assistant.kinds import OWN_FIELD_KINDS, Kind
from neerbhoomi.assistant.record_references import resolve_report
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueState, Request

CROP_SLOTS = ("crop_code", "unknown_crop", "field_id", "unknown_field")
PLACE_SLOTS = ("place_name", "state_name")
AREA_SLOTS = ("area_ha", "area_unit", "bigha_count", "has_unread_amount")
DAY_SLOTS = ("day_offset", "day_count", "month", "has_unread_day")
PRODUCT_SLOTS = ("ingredient_code", "topic_codes", "unknown_product")
PROBLEM_SLOTS = (
    *("problem_codes", "group_code", "unknown_problem"),
    *("symptom_codes", "cause_probabilities"),
)
# What a request names of one of these replaces all of it: a new crop also ends the old field.
SLOT_GROUPS = (
    (*CROP_SLOTS, "form_codes", "variety_name", "days_to_harvest"),
    *(PLACE_SLOTS, AREA_SLOTS, DAY_SLOTS, PRODUCT_SLOTS, PROBLEM_SLOTS),
)
# These describe how one request was worded, so no later one inherits them.
WORDING_SLOTS = (
    *("is_follow_up", "is_correction", "is_unequivocal"),
    *("is_product_uncertain", "is_problem_assumed"),
)
# These hold for as long as the crop is the same.
CROP_ATTRIBUTES = ("basmati", "kabuli", "fodder", "ratoon", "direct_seeded", "rainfed", "summer")
# What a question about "it" asks, when "it" is no product.
KIND_BY_PREVIOUS_AREA: dict[tuple[str | None, Kind | None], Kind] = {
    ("sow", Kind.PRODUCT_DOSE): Kind.SOW_SEED_RATE,
    ("sow", Kind.PRODUCT_WHERE): Kind.SOW_SEED_SOURCE,
    ("sow", Kind.PRODUCT_TIME): Kind.SOW_TIME,
    ("sow", Kind.TOPIC_CONTACT): Kind.SOW_SEED_SOURCE,
    ("sow", Kind.TOPIC_DEADLINE): Kind.SOW_TIME,
    ("topic", Kind.PRODUCT_COST): Kind.TOPIC_COST,
    ("topic", Kind.PRODUCT_WHERE): Kind.TOPIC_CONTACT,
    ("product", Kind.TOPIC_COST): Kind.PRODUCT_COST,
    ("product", Kind.TOPIC_CONTACT): Kind.PRODUCT_WHERE,
    ("water", Kind.PRODUCT_DOSE): Kind.WATER_AMOUNT,
    ("water", Kind.PRODUCT_WATER): Kind.WATER_AMOUNT,
    ("water", Kind.PRODUCT_INTERVAL): Kind.WATER_WHEN,
}


def names_product(request: Request) -> bool:
    return request.has_any_slot(*PRODUCT_SLOTS) or request.has_any(*NUTRIENTS)


def is_same_crop(request: Request, other: Request) -> bool:
    return request.unknown_crop in (None, other.unknown_crop) and (
        None in (request.crop_code, other.crop_code) or request.crop_code == other.crop_code
    )


def build_follow_up(previous: Request, request: Request) -> Request:
    """Return previous with what request names in place of its own."""
    replaced = [name for group in SLOT_GROUPS if request.has_any_slot(*group[:4]) for name in group]
    if request.has_any_slot(*PROBLEM_SLOTS) and request.area != "product":
        replaced += PRODUCT_SLOTS
    attributes = previous.attributes
    if names_product(request):
        replaced += PRODUCT_SLOTS
        attributes = tuple(name for name in attributes if name not in NUTRIENTS)
    if request.has_any(*WEED_ATTRIBUTES):
        attributes = tuple(name for name in attributes if name not in WEED_ATTRIBUTES)
    if request.has_any_slot(*CROP_SLOTS):
        attributes = tuple(name for name in attributes if name != "all_fields")
    joined = Request(
        attributes=tuple(dict.fromkeys((*request.attributes, *attributes))),
        negated_codes=(*previous.negated_codes, *request.negated_codes),
        tried_codes=(*previous.tried_codes, *request.tried_codes),
        is_follow_up=True,
    )
    return previous.omit_slots(*replaced).merge_slots(request).merge_slots(joined)


def inherit_crop(request: Request, previous: Request) -> Request:
    """Keep the crop, its place and its size until the farmer names another.

    The potato's price or sowing date does not make "should I water today?" a question on potato.
    """
    if request.kind in OWN_FIELD_KINDS:
        is_continued = request.area in ("water", "spray") and (
            previous.intent in PESTICIDE_INTENTS or previous.area == request.area
        )
    else:
        is_continued = previous.area != "price" or request.area in ("price", "harvest", "topic")
    is_same_place = request.area == "weather" and previous.area != "price"
    names = [*PLACE_SLOTS] if is_same_place or previous.area == request.area else []
    names_other = request.has_any_slot("field_id", "unknown_crop") or (
        request.crop_code not in (None, previous.crop_code)
    )
    if is_continued and not names_other:
        names += ["crop_code", "unknown_crop", "age_days", "days_to_harvest", "form_codes"]
        names += [*PLACE_SLOTS, *AREA_SLOTS]
        kept = (name for name in previous.attributes if name in CROP_ATTRIBUTES)
        request = request.merge_slots(Request(attributes=(*request.attributes, *kept)))
    named = {name for group in SLOT_GROUPS[1:] if request.has_any_slot(*group) for name in group}
    return previous.select_slots(*set(names) - named).merge_slots(request)


def continue_description(request: Request, previous: Request) -> Request:
    """Add what the farmer sees to what they have described."""
    old, new = previous.cause_probabilities, request.cause_probabilities
    description = Request(
        symptom_codes=tuple(dict.fromkeys(request.symptom_codes + previous.symptom_codes)),
        cause_probabilities={code: old.get(code, 0) / 2 + new.get(code, 0) for code in old | new},
        negated_codes=(*request.negated_codes, *previous.negated_codes),
        tried_codes=(*request.tried_codes, *previous.tried_codes),
        is_follow_up=True,
    )
    return request.merge_slots(description)


def find_problem_request(request: Request, state: DialogueState) -> Request | None:
    """Return the last request about a problem of request's crop."""
    problem = state.problem_request
    if problem is None or not is_same_crop(request, problem):
        return None
    return problem.omit_slots(*set(WORDING_SLOTS) - {"is_problem_assumed"}, *DAY_SLOTS)


def resolve_product(request: Request, previous: Request, state: DialogueState) -> Request:
    """Complete "how much of it?" with the product, and "will neem do?" with the problem."""
    intent, problem = find_product_intent(request), find_problem_request(request, state)
    is_about_input = previous.intent in PRODUCT_INTENTS or names_product(previous)
    if request.kind is Kind.PRODUCT_MIX and is_about_input:
        return build_follow_up(previous, request).merge_slots(
            Request(attributes=(*request.attributes, *previous.attributes))
        )
    if intent is Intent.FERTILIZER_DOSE and previous.intent is not intent:
        return (problem or Request()).select_slots("problem_codes").merge_slots(request)
    if previous.kind is Kind.SOW_SEED_TREATMENT:
        return build_follow_up(previous, request.omit_slots("kind"))
    # "Can I spray tomorrow?" in between does not change which medicine is meant.
    has_own_subject = previous.area in ("grow", "topic", "log") or is_about_input
    if problem and (intent in PESTICIDE_INTENTS or previous.intent in PROBLEM_INTENTS):
        is_same_use = (intent is Intent.WEED_CONTROL) == (problem.intent is Intent.WEED_CONTROL)
        return build_follow_up(problem, request) if is_same_use or not intent else request
    if has_own_subject and intent in (None, previous.intent):
        return build_follow_up(previous.omit_slots(*DAY_SLOTS), request)
    return build_follow_up(problem, request) if problem and not intent else request


def resolve_question(request: Request, previous: Request, state: DialogueState) -> Request:
    has_subject = names_product(request) or request.subject_code
    if not has_subject and previous.kind is not Kind.SOW_SEED_TREATMENT:
        kind = KIND_BY_PREVIOUS_AREA.get((previous.area, request.kind))
        request = request.merge_slots(Request(kind=kind))
    # Good weather must not read as leave to spray a weedkiller that was just refused.
    has_no_herbicide = previous.kind is Kind.WEED_CONTROL and not previous.ingredient_code
    if request.kind is Kind.SPRAY_WINDOW and has_no_herbicide and not has_subject:
        request = request.replace_kind(Kind.WEED_CONTROL)
    if request.kind is Kind.WATER_AMOUNT and not request.has_any_slot(*CROP_SLOTS):
        request = request.merge_slots(Request(field_id=previous.first_field_id))
    stated, request = request, inherit_crop(request, state.crop_request or previous)
    if request.area == previous.area == "weather" and not request.has_any_slot(*DAY_SLOTS):
        return previous.select_slots(*DAY_SLOTS, *PLACE_SLOTS).merge_slots(request)
    if request.area == "product":
        # "The same medicine on pea?" keeps the product and not the problem.
        if not (names_product(request) or is_same_crop(stated, previous)):
            product = previous.select_slots("intent", *PRODUCT_SLOTS, "attributes")
            return build_follow_up(product, request)
        return resolve_product(request, previous, state)
    if request.area == "topic" and request.subject_code is None and previous.subject_code:
        subject_code = previous.subject_code.partition(".")[0]
        return request.merge_slots(Request(subject_code=subject_code, is_follow_up=True))
    problem = find_problem_request(request, state)
    if problem is None or previous.intent not in (*PESTICIDE_INTENTS, Intent.SPRAY_WINDOW):
        return request
    if request.kind is Kind.PEST_DIAGNOSE and problem.intent in PROBLEM_INTENTS:
        return continue_description(request, problem)
    is_about_weeds = problem.intent is Intent.WEED_CONTROL
    if request.area == ("weed" if is_about_weeds else "pest") or (
        is_about_weeds and stated == Request(kind=Kind.PEST_CONTROL)
    ):
        kind = Kind.WEED_CONTROL if is_about_weeds else None
        problem = problem.omit_slots(*PRODUCT_SLOTS)
        return build_follow_up(problem, request.merge_slots(Request(kind=kind)))
    return request


def complete_request(request: Request, state: DialogueState) -> Request:
    previous = state.request.omit_slots(*WORDING_SLOTS)
    if report := resolve_report(request, state):
        return report
    # Without a record to correct, "no, the mustard" corrects the question.
    is_same = request.kind is Kind.SAME or (
        request.kind is Kind.LOG_CORRECT
        and not request.has_any_slot("duration_minutes", "depth_mm", "bare_number")
        and (request.has_any_slot(*CROP_SLOTS) or (request.day_offset or 0) > 0)
    )
    if is_same and previous.kind and previous.area != "log":
        return build_follow_up(previous, request.omit_slots("kind"))
    if request.kind is Kind.SAME:
        # A bare name, with no question before it, or with one that was not understood.
        is_opening = state.was_answered or not state.last_text
        kind = Kind.SOW_GUIDE if request.crop_code and is_opening else Kind.OTHER_UNCLEAR
        return request.replace_kind(Kind.SELECT_FIELD if request.field_id else kind)
    if request.kind in (Kind.RECALL, Kind.SELECT_FIELD) or request.area in ("log", "other"):
        return request
    if request.area is None:
        reaction = Request(attributes=(*request.attributes, *previous.attributes))
        stated = request.select_slots("kind", "is_unequivocal", "days_to_harvest")
        return previous.merge_slots(stated).merge_slots(reaction)
    return resolve_question(request, previous, state)


def resolve_references(request: Request, state: DialogueState) -> Request:
    """Fill "that medicine", "how much?" and "no, yesterday" from the conversation."""
    request = complete_request(request, state)
    return request.merge_slots(Request(intent=choose_intent(request)))
