"""Completes a request with what the turns before it imply."""

from neerbhoomi.assistant.record_references import resolve_report
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueAct, DialogueState, Request

PROBLEM_INTENTS = (Intent.PEST_CONTROL, Intent.SYMPTOM_DIAGNOSIS)
PESTICIDE_INTENTS = (*PROBLEM_INTENTS, Intent.WEED_CONTROL)
PRODUCT_INTENTS = (*PESTICIDE_INTENTS, Intent.FERTILIZER_DOSE)
# "Which variety?" after "When do I sow mustard?" is about mustard, but "Should I water?" is not.
CULTIVATION_INTENTS = (*PRODUCT_INTENTS, Intent.SOWING_DATE, Intent.SEED_VARIETY, Intent.HARVEST)
PRODUCT_ATTRIBUTES = (
    *("mixing", "compatibility", "waiting_period", "safety", "rainfast"),
    *("interval", "again", "substitute", "organic", "cost", "order"),
)
# A follow-up with one of these asks something new about the same subject.
ASKED_ATTRIBUTES = frozenset(
    {
        *PRODUCT_ATTRIBUTES,
        *("amount", "time", "method", "preparation", "prevention", "symptoms", "cause", "benefit"),
        *("location", "eligibility", "application", "documents", "contact", "status", "claim"),
        *("deadline", "season_total", "per_plant", "outlook", "traits", "duration", "zone"),
        *(
            "last_watering",
            "irrigation_end",
            "schedule",
            "first",
            "next",
            "change",
            "age",
            "soil_moisture",
        ),
    }
)
# These occur in a question about anything: "how do I recharge my phone?".
GENERAL_ATTRIBUTES = frozenset({"time", "method", "cause", "status", "location", "preparation"})
SELF_EXPLAINING_ATTRIBUTES = (
    *("which", "jobs", "all_fields", "medicine", "control", "variety", "spacing", "seed_rate"),
    *("seed_treatment", "soil_moisture", "other_day", "time_of_day"),
)
SUBJECT_SLOTS = (
    *("field_id", "crop_code", "problem_codes", "group_code", "negated_codes", "ingredient_code"),
    *("banned_pesticide_code", "scheme_code", "scheme_question_codes", "topic_codes"),
)
DETAIL_SLOTS = (
    *("day_offset", "duration_minutes", "depth_mm", "weight_kg", "bag_count"),
    *("field_id", "crop_code", "state_name", "season_code", "month", "span_days", "area_ha"),
    *("negated_codes", "volume_litres"),
    *("has_unknown_area", "attributes", "scheme_question_codes", "form_codes"),
)
# These describe one clause's wording, so a later turn never inherits them.
WORDING_SLOTS = (
    *("act", "language", "is_question", "is_follow_up", "is_correction", "is_plain_yes"),
    *(
        "is_done",
        "is_not_done",
        "record_kind",
        "has_unread_number",
        "unexplained_words",
        "unknown_subject",
    ),
    *("has_unknown_name", "has_unknown_area", "unclear_word"),
    *("has_weak_evidence", "is_product_uncertain", "is_possible_report"),
)


def refers_to_product(request: Request, previous: Request) -> bool:
    """Return whether request asks more about the last product: "in how much water?"."""
    names_subject = request.problem_codes or request.group_code or request.symptom_codes
    if previous.intent not in PRODUCT_INTENTS or (
        names_subject and not request.has_any("compatibility")
    ):
        return False
    is_pesticide = previous.intent is not Intent.FERTILIZER_DOSE
    match request.intent:
        case Intent.IRRIGATION:
            is_about_field = request.has_any("irrigating") or request.day_count or request.field_id
            asks_amount = is_pesticide and request.has_any("amount") and not is_about_field
            return request.has_any("mixing", "compatibility", "order") or asks_amount
        case Intent.PEST_CONTROL:
            is_same = request.ingredient_code in (
                None,
                previous.ingredient_code,
                *request.tried_codes,
            )
            return request.has_any("compatibility") or (is_same and not request.has_any("attack"))
        case Intent.SPRAY_WINDOW:
            return request.has_any("interval", "again", "rainfast")
        case Intent.WEATHER:
            return request.has_any("rainfast")
        case Intent.MARKET_PRICE:
            return is_pesticide and not (request.crop_code or request.has_any("market"))
        case Intent.FERTILIZER_DOSE:
            return is_pesticide and request.has_any("compatibility")
        case Intent.HARVEST:
            is_same_crop = request.crop_code in (None, previous.crop_code)
            return (
                is_pesticide
                and is_same_crop
                and bool(previous.ingredient_code or request.has_any("spray"))
            )
    return False


def build_follow_up(previous: Request, request: Request) -> Request:
    """Return previous with the new slots. A new field or crop replaces both old ones."""
    if request.field_id or request.crop_code:
        request = request.omit_slots("unknown_subject")
        previous = previous.omit_slots(
            "field_id", "crop_code", "form_codes", "span_days", "variety_name"
        )
    if request.place_names or request.state_name:
        previous = previous.omit_slots("place_names", "market_name", "state_name")
    if request.day_count or request.span_days or request.has_any("next"):
        previous = previous.omit_slots("is_past", "day_offset", "day_count")
    kept = previous.attributes
    if not ASKED_ATTRIBUTES.isdisjoint(request.attributes):
        kept = tuple(name for name in kept if name not in ASKED_ATTRIBUTES)
        previous = previous.omit_slots("scheme_question_codes")
    if request.area_ha:
        # An area asks for an amount, which none of these has.
        kept = tuple(
            name for name in kept if name not in ("compatibility", "waiting_period", "variety")
        )
    if request.field_id or request.crop_code:
        kept = tuple(name for name in kept if name != "all_fields")
    attributes = tuple(dict.fromkeys((*request.attributes, *kept)))
    return previous.merge_slots(request).merge_slots(
        Request(
            intent=previous.intent,
            attributes=attributes,
            is_follow_up=True,
            tried_codes=(*previous.tried_codes, *request.tried_codes),
        )
    )


def build_product_follow_up(previous: Request, request: Request) -> Request:
    attributes = request.attributes
    if request.intent is Intent.HARVEST:
        attributes = ("waiting_period",)
    elif request.intent is Intent.MARKET_PRICE:
        attributes = ("cost",)
    elif request.intent is Intent.IRRIGATION and not request.has_any("order"):
        attributes = ("mixing",)
    request = request.omit_slots("problem_codes", "group_code", "symptom_codes")
    return build_follow_up(previous, request.merge_slots(Request(attributes=attributes)))


def list_inherited_slots(request: Request, previous: Request) -> list[str]:
    is_about_other_crop = request.field_id or request.crop_code not in (None, previous.crop_code)
    if is_about_other_crop or (request.unknown_subject and not request.crop_code):
        return []
    names = []
    if previous.intent in (
        None,
        Intent.IRRIGATION,
        Intent.CROP_HEALTH,
        *CULTIVATION_INTENTS,
    ) and request.intent in (
        *CULTIVATION_INTENTS,
        Intent.MARKET_PRICE,
    ):
        names += ["crop_code", "state_name"]
    asks_for_schedule = request.has_any("time", "interval", "schedule") and not request.has_any(
        "pump", "next", "last_watering", "all_fields"
    )
    is_same_crop = previous.intent in PROBLEM_INTENTS or (
        previous.intent in CULTIVATION_INTENTS and asks_for_schedule
    )
    if is_same_crop and request.intent is Intent.IRRIGATION:
        # "So should I water it?" is about the sick crop, and "today" about the farmer's field.
        names += [] if request.day_count else ["crop_code"]
    if previous.intent is Intent.MARKET_PRICE and request.has_any("storage"):
        names += ["crop_code"]
    if request.intent is previous.intent:
        names += ["crop_code"]
        is_about_same_subject = not (request.scheme_code or request.topic_codes) and (
            request.scheme_question_codes or not ASKED_ATTRIBUTES.isdisjoint(request.attributes)
        )
        if request.intent is Intent.GOVERNMENT_SCHEME and is_about_same_subject:
            names += ["scheme_code", "topic_codes"]
    return names


def continue_symptoms(request: Request, state: DialogueState) -> Request:
    """Add what the farmer sees to the symptoms of the open diagnosis."""
    previous = state.request
    denied_codes = state.diagnosis.asked_codes[-1:] if state.diagnosis and request.act else ()
    slots = Request(
        symptom_codes=tuple(dict.fromkeys(request.symptom_codes + previous.symptom_codes)),
        negated_codes=(*request.negated_codes, *previous.negated_codes, *denied_codes),
    )
    return request.merge_slots(slots)


def resolve_question(request: Request, state: DialogueState) -> Request:
    """Complete a request that names its own area."""
    previous = state.request.omit_slots(*WORDING_SLOTS)
    is_same_crop = request.crop_code in (None, previous.crop_code)
    if state.diagnosis and request.intent is Intent.SYMPTOM_DIAGNOSIS and is_same_crop:
        request = continue_symptoms(request, state)
    request = request.omit_slots("act")
    is_bare_choice = request.has_any("all_fields") and not request.has_any("water", "pump")
    if is_bare_choice and previous.intent is Intent.CROP_HEALTH:
        return build_follow_up(previous, request)
    if refers_to_product(request, previous):
        return build_product_follow_up(previous, request)
    if (
        previous.has_any("image", "satellite")
        and request.has_any("water", "fertilizer")
        and request.problem_codes
    ):
        # "Is that a lack of water or of fertilizer?" asks what the image shows.
        return previous.select_slots("intent", "crop_code").merge_slots(
            Request(act=DialogueAct.WHY)
        )
    # "Can I spray tomorrow?" in between does not change which medicine is meant.
    problem = state.problem_request
    is_about_product = request.has_any("medicine") or (
        request.has_any("mixing") and previous.intent is not Intent.FERTILIZER_DOSE
    )
    if problem and is_about_product and refers_to_product(request, problem):
        return build_product_follow_up(problem.omit_slots(*WORDING_SLOTS), request)
    request = previous.select_slots(*list_inherited_slots(request, previous)).merge_slots(request)
    if (
        problem
        and request.intent is Intent.FERTILIZER_DOSE
        and request.crop_code in (None, problem.crop_code)
    ):
        return problem.select_slots("problem_codes").merge_slots(request)
    return request


def resolve_fragment(request: Request, state: DialogueState) -> Request:
    """Complete a request that names no area: "yes", "why?", "and the mustard?"."""
    previous = state.request.omit_slots(*WORDING_SLOTS)
    names_place = request.place_names and previous.intent in (Intent.MARKET_PRICE, Intent.WEATHER)
    is_reaction = request.act in (DialogueAct.WHY, DialogueAct.REPEAT, DialogueAct.MORE)
    has_details = request.has_any_slot(*DETAIL_SLOTS) and not (
        is_reaction and not request.has_any("amount", "interval")
    )
    if request.language or (request.act and not has_details):
        return previous.merge_slots(request.select_slots("act", "language", "is_plain_yes"))
    request = request.omit_slots("act")
    if request.has_any("rainfast") and previous.intent not in PRODUCT_INTENTS:
        return request.merge_slots(Request(intent=Intent.SPRAY_WINDOW))
    names_time = request.day_count == 1 or request.has_any("time_of_day")
    if previous.intent in PESTICIDE_INTENTS and names_time and not request.is_past:
        # After a remedy, "is tomorrow all right?" asks when to spray it.
        return request.merge_slots(Request(intent=Intent.SPRAY_WINDOW))
    if (
        request.has_any("jobs")
        and previous.intent in (None, Intent.IRRIGATION)
        and request.is_question
    ):
        return request.merge_slots(Request(intent=Intent.CROP_HEALTH))
    if previous.intent is Intent.SPRAY_WINDOW and request.has_any("amount", *PRODUCT_ATTRIBUTES):
        previous = (state.problem_request or previous).omit_slots(*WORDING_SLOTS)
    is_anchored = names_place or request.has_any_slot("crop_code", "field_id", "area_ha")
    is_specific = not (ASKED_ATTRIBUTES - GENERAL_ATTRIBUTES).isdisjoint(request.attributes)
    is_new_subject = request.unknown_subject and not (is_anchored or is_specific)
    if not (state.was_answered or is_anchored):
        # "Which crop is it?" is still open, so the selected field's crop is not assumed.
        previous = previous.merge_slots(state.request.select_slots("unknown_subject"))
    if previous.intent in (None, Intent.OUT_OF_SCOPE) or is_new_subject:
        return request
    return build_follow_up(previous, request) if has_details or names_place else request


def asks_for_remedy(request: Request) -> bool:
    names_subject = request.problem_codes or request.symptom_codes or request.group_code
    if names_subject:
        return False
    return bool(request.tried_codes) or request.has_any(
        "medicine",
        "spray",
        "control",
        "amount",
        "jobs",
        "next_step",
        "fertilizer",
        *PRODUCT_ATTRIBUTES,
    )


def is_unclear(request: Request, previous: Request) -> bool:
    """Return whether a later turn asks its question in words that nothing explains.

    "Then shall I postpone the harvest?" names an area, but that area's usual answer misses it.
    """
    can_name_place = (request.intent or previous.intent) in (Intent.MARKET_PRICE, Intent.WEATHER)
    is_specific = (
        request.has_any(*ASKED_ATTRIBUTES, *SELF_EXPLAINING_ATTRIBUTES)
        or request.has_any_slot(*SUBJECT_SLOTS, "day_count", "area_ha", "act", "language")
        or request.intent is Intent.OUT_OF_SCOPE
    )
    return bool(request.unclear_word) and not (is_specific or can_name_place)


def asks_for_unknown_dose(request: Request, previous: Request) -> bool:
    """Return whether "how much X?" names something else than the product being discussed."""
    is_bare = request.attributes == ("amount",) and not request.has_any_slot(
        "intent", "area_ha", "has_unknown_area", "volume_litres"
    )
    return is_bare and bool(request.unexplained_words) and previous.intent in PRODUCT_INTENTS


def resolve_references(request: Request, state: DialogueState) -> Request:
    """Fill "that medicine", "how much?" and "no, yesterday" from the conversation."""
    if report := resolve_report(request, state):
        return report
    if request.act in (
        DialogueAct.REPORT,
        DialogueAct.UNDO,
        DialogueAct.RECALL,
        DialogueAct.SELECT_FIELD,
    ):
        return request
    is_awaited = (state.diagnosis and request.intent in (None, *PROBLEM_INTENTS)) or (
        state.pending_change and not request.is_question
    )
    if asks_for_unknown_dose(request, state.request):
        return request.merge_slots(Request(has_weak_evidence=True))
    if state.diagnosis and asks_for_remedy(request):
        # The farmer has skipped the question, so the likeliest cause is treated.
        problem = state.request.merge_slots(Request(problem_codes=state.diagnosis.asked_codes[-1:]))
        state = state.model_copy(update={"request": problem, "diagnosis": None})
    elif is_awaited and request.act is DialogueAct.AFFIRM:
        return resolve_fragment(request.select_slots("act", "is_plain_yes"), state)
    if state.request.intent and is_unclear(request, state.request):
        return request.select_slots("unclear_word", "is_question")
    if request.has_any("again") and state.request.intent in PRODUCT_INTENTS and not request.act:
        request = request.merge_slots(Request(attributes=("interval", *request.attributes)))
    return resolve_question(request, state) if request.intent else resolve_fragment(request, state)
