"""Turns a turn's text into one request for each thing that it asks or tells."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueAct, Request
from neerbhoomi.assistant.understanding.acts import (
    choose_act,
    collect_forms,
    find_record_kind,
    is_possible_report,
)
from neerbhoomi.assistant.understanding.evidence import has_weak_evidence, is_product_uncertain
from neerbhoomi.assistant.understanding.field_names import mark_field_names
from neerbhoomi.assistant.understanding.intents import choose_intent, find_nearest_crop
from neerbhoomi.assistant.understanding.interpreter import load_interpreter
from neerbhoomi.assistant.understanding.negation import remove_denied_names
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.slots import (
    extract_slots,
    has_subject_position,
    list_crop_codes,
)
from neerbhoomi.localization import Language

CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"(?<=[?।,;+&])|(?<=\.)\s|\s(?=(?:and|also|now|so|aur|ab|और|अब|तो|तथा|மற்றும்|அப்புறம்|அப்பறம்|"
    r"இப்ப|இப்போ|அடுத்து?|apram|appuram)\s)",
    re.IGNORECASE,
)
MAX_BOUNDARY_COUNT = 4
# A longer turn without a question word describes one matter.
MAX_KEYWORD_TURN_LENGTH = 14
MULTIPLE_FACT_INTENTS = (Intent.MARKET_PRICE, Intent.GOVERNMENT_SCHEME, Intent.WEATHER)
SHARED_SLOTS = ("crop_code", "field_id", "state_name", "area_ha", "area_unit", "unknown_subject")


class Clause(NamedTuple):
    sentence: Sentence
    request: Request


@dataclass(frozen=True)
class Speaker:
    """What the meaning of a turn depends on, besides its words."""

    today: date
    field_names: Mapping[UUID, str]
    bighas_per_acre: float | None = None
    # The last turn was about the past, so a bare "कल" is yesterday.
    is_past_implied: bool = False
    language: Language = Language.ENGLISH
    # An earlier turn has set the subject, so a stray word is unlikely to be a new one.
    has_subject: bool = False


def parse_clause(text: str, speaker: Speaker) -> Clause:
    parser, forms = load_interpreter().parser, collect_forms(text)
    sentence = mark_field_names(
        parser.parse_text(text, speaker.language), speaker.field_names, parser
    )
    sentence, negated_codes = remove_denied_names(sentence)
    is_question = "question" in forms
    is_past = "future" not in forms and (
        "past" in forms
        or (
            not is_question and (speaker.is_past_implied or bool(forms & {"completed", "not_done"}))
        )
    )
    request = extract_slots(
        sentence, speaker.today, is_past=is_past, bighas_per_acre=speaker.bighas_per_acre
    )
    if speaker.has_subject and not has_subject_position(sentence):
        request = request.omit_slots("unknown_subject")
    if "ineffective" in forms:
        request = request.merge_slots(Request(attributes=(*request.attributes, "substitute")))
    intent = choose_intent(request.merge_slots(Request(is_question=is_question)), sentence)
    crop_codes = list_crop_codes(sentence)
    is_about_variety = intent is Intent.SEED_VARIETY and not request.has_any("seed", "variety")
    is_about_subsidy = intent is Intent.GOVERNMENT_SCHEME and not (
        request.scheme_code or request.has_unknown_name
    )
    # "8 nahi 18" replaces one number with another.
    replaces_number = len(sentence.quantities) > 1 and sentence.list_mentions("negation")
    request = request.merge_slots(
        Request(
            intent=intent,
            tried_codes=sentence.list_codes("ingredient")
            if forms & {"tried", "ineffective"}
            else (),
            scheme_code=sentence.find_code("subsidized_item") if is_about_subsidy else None,
            crop_code=find_nearest_crop(sentence, intent, crop_codes)
            if intent and crop_codes
            else None,
            negated_codes=negated_codes,
            record_kind=find_record_kind(request),
            is_question=is_question,
            is_correction=bool(
                forms & {"deny", "mistake"}
                or sentence.list_mentions("denied")
                or (replaces_number and intent is None)
            ),
            is_done="completed" in forms
            and forms.isdisjoint({"question", "inquiry", "future", "not_done"}),
            attributes=(*request.attributes, "variety") if is_about_variety else (),
            is_not_done="not_done" in forms,
            is_plain_yes="affirm" in forms
            and not (is_question or "hesitation" in forms or sentence.list_mentions("negation")),
        )
    )
    reading = Request(
        act=choose_act(request, forms),
        is_possible_report=is_possible_report(request, forms),
        has_weak_evidence=has_weak_evidence(request, sentence) and "ineffective" not in forms,
        is_product_uncertain=is_product_uncertain(request, sentence) and not request.tried_codes,
    )
    return Clause(sentence, request.merge_slots(reading))


def get_subject(request: Request) -> tuple[object, ...]:
    return request.intent, request.problem_codes, request.group_code, request.scheme_code


def are_separate(first: Clause, second: Clause) -> bool:
    """Return whether each clause needs an answer of its own."""
    one, other = first.request, second.request
    if one.intent is Intent.GOVERNMENT_SCHEME and other.intent is None:
        return one.is_question and other.is_question and bool(other.attributes)
    if one.intent is None or other.intent is None or other.act is DialogueAct.REPORT:
        return False
    if one.act is DialogueAct.REPORT:
        return other.is_question
    word_count = len(first.sentence.words) + len(second.sentence.words)
    is_list = not (one.is_question or other.is_question) and word_count <= MAX_KEYWORD_TURN_LENGTH
    is_about_symptom = Intent.SYMPTOM_DIAGNOSIS in (one.intent, other.intent)
    # "What is this pest, and which medicine?" is one question.
    is_elaboration = one.intent is other.intent and not (
        any(get_subject(one)[1:]) and any(get_subject(other)[1:])
    )
    are_questions = one.is_question and other.is_question
    if are_questions and one.intent is other.intent and one.intent in MULTIPLE_FACT_INTENTS:
        return one.attributes != other.attributes
    return (
        (is_list or are_questions)
        and get_subject(one) != get_subject(other)
        and not (is_about_symptom or is_elaboration)
    )


def share_slots(request: Request, other: Request) -> Request:
    """Return request with the crop, field and place of other, unless it names its own."""
    if request.crop_code or request.field_id:
        return request
    return other.select_slots(*SHARED_SLOTS).merge_slots(request)


def split_subjects(clause: Clause) -> list[Request]:
    """Return a request for each of two crops or fields: "the price of wheat and mustard"."""
    request, sentence = clause.request, clause.sentence
    if request.act or request.intent not in (Intent.MARKET_PRICE, Intent.IRRIGATION):
        return [request]
    field_codes = sentence.list_codes("field")
    crop_codes = [] if field_codes else list_crop_codes(sentence)
    others = [
        *(Request(field_id=UUID(code)) for code in field_codes[1:]),
        *(Request(crop_code=code) for code in crop_codes if code != request.crop_code),
    ]
    if others and request.intent is Intent.IRRIGATION and request.has_any("first", "which"):
        return [Request(intent=request.intent, attributes=("all_fields",))]
    return [request, *(request.merge_slots(other) for other in others[:1])]


def parse_requests(text: str, speaker: Speaker) -> tuple[Sentence, list[Request]]:
    """Return the whole sentence, and its one or two requests in the order of their answers."""
    whole = parse_clause(text, speaker)
    boundaries = [match.start() for match in CLAUSE_BOUNDARY_PATTERN.finditer(text.rstrip(" ?.।"))]
    for index in boundaries[:MAX_BOUNDARY_COUNT] if whole.request.intent else ():
        first, second = (
            parse_clause(part, speaker) for part in (text[:index], text[index:].rstrip(" ?"))
        )
        if not are_separate(first, second):
            continue
        one, other = first.request, share_slots(second.request, first.request)
        if other.intent in (None, one.intent):
            other = one.select_slots("intent", "scheme_code", "topic_codes").merge_slots(other)
        if not one.is_question:
            one = share_slots(one, other)
        if one.act is not DialogueAct.REPORT:
            return whole.sentence, [one, other]
        # A report ends in a question to the farmer, so it is answered last. Undated, it is only
        # the background of the question.
        is_dated = one.day_count == 1 or one.duration_minutes or one.soil_feel
        return whole.sentence, [other, one] if is_dated and not one.is_not_done else [other]
    return whole.sentence, split_subjects(whole)
