import pytest

from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.references import resolve_references
from neerbhoomi.assistant.state import DialogueState, Request
from neerbhoomi.assistant.subjects import answer_subject
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization import Language
from neerbhoomi_dev.builders import create_field, seed_weather
from training.corpus import load_label_descriptions

CALL_CENTRE_PHONE = "1800-180-1551"
SHORT_GUIDE_KINDS = [
    Kind.SOW_TIME,
    Kind.SOW_VARIETY,
    Kind.HARVEST_TIME,
    Kind.WEED_CONTROL,
    Kind.WATER_SCHEDULE,
    Kind.GROW_GENERAL,
]
GUIDE_KINDS = [*SHORT_GUIDE_KINDS, Kind.FERTILIZER_DOSE, Kind.SOW_SEED_RATE, Kind.SOW_SPACING]


def list_content_requests():
    knowledge = load_knowledge_base()
    for crops, kinds in (
        (knowledge.crops, GUIDE_KINDS),
        (knowledge.minor_crops, SHORT_GUIDE_KINDS),
    ):
        yield from (Request(kind=kind, crop_code=code) for code in crops for kind in kinds)
    for code, problem in knowledge.problems.items():
        crop_code = problem.crop_codes[0]
        yield Request(kind=Kind.PEST_CONTROL, crop_code=crop_code, problem_codes=(code,))
        yield Request(
            kind=Kind.PEST_DIAGNOSE, crop_code=crop_code, symptom_codes=problem.symptom_codes
        )
    for code in load_label_descriptions()["subjects"].keys() - {"unknown_scheme"}:
        yield Request(kind=Kind.TOPIC_ABOUT, subject_code=code)


def answer_request(user, language, request, field=None):
    return answer_subject(
        Context(user, language, resolve_references(request, DialogueState()), field)
    )


@pytest.mark.parametrize("language", Language)
def test_every_entry_of_the_knowledge_base_has_an_answer(user, language):
    unanswered_requests = [
        request
        for request in list_content_requests()
        if not answer_request(user, language, request).is_answered
    ]

    assert unanswered_requests == []


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("crop_code", [None, "cotton", "okra", "coffee"])
def test_every_kind_of_question_gets_a_reply(user, field, language, crop_code):
    seed_weather(field)
    requests = [
        Request(kind=kind, crop_code=crop_code) for kind in Kind if kind.area not in (None, "log")
    ]

    assert [
        request
        for request in requests
        for selected_field in (field, None)
        if not answer_request(user, language, request, selected_field).join_sentences()
    ] == []


def test_urea_is_for_the_area_and_stage_of_the_field(dialogue, user):
    create_field(user, days_since_sowing=44)

    # 30 kg of nitrogen a hectare on 0.6 ha, at 46 % and 45 kg a bag.
    assert "Give 40 kilograms of urea" in dialogue.ask("How much urea?").text


def test_nitrogen_of_dap_is_credited(dialogue):
    text = dialogue.ask("How much fertilizer for 1 hectare of wheat?").text

    # 120 kg of nitrogen, less the 23.5 kg in 130 kg of DAP.
    assert "4.5 bags of urea, 2.5 bags of DAP" in text


def test_young_orchard_gets_the_dose_of_its_age(dialogue, user):
    create_field(user, crop_code="coconut", days_since_sowing=400)

    # A quarter of a grown palm's 2,000 g.
    assert "500 grams of potash" in dialogue.ask("How much fertilizer in total?").text


@pytest.mark.parametrize(
    ("language", "question", "expected_potash"),
    [
        ("en", "How much fertilizer for my 2 year old coconut trees?", "1 kilogram of potash"),
        ("en", "Fertilizer dose for six months old coconut", "200 grams of potash"),
        ("en", "How much fertilizer does coconut need per year?", "2 kilograms of potash"),
        ("hi", "दो साल के नारियल में कितनी खाद डालें", "1 किलो पोटाश"),
        ("ta", "இரண்டு வயது தென்னைக்கு எவ்வளவு உரம்", "1 கிலோ பொட்டாஷ்"),
    ],
)
def test_dose_follows_the_age_that_the_question_names(
    dialogue, language, question, expected_potash
):
    assert expected_potash in dialogue.ask(question, language).text


def test_fertilizer_is_held_back_before_heavy_rain(dialogue, user):
    seed_weather(create_field(user, days_since_sowing=44), {1: {"rain_mm": 70}})

    assert "heavy rain" in dialogue.ask("How much urea?").text


def test_soil_dose_is_not_given_for_a_spray(dialogue, field):
    assert "bags" not in dialogue.ask("How much urea do I spray on the leaves?").text


def test_missing_crop_is_asked_for_once(dialogue):
    assert dialogue.ask("Which variety is best?").text == "Which crop is it?"
    assert dialogue.ask("Mustard").text.startswith("Good varieties of mustard")


def test_crop_carries_over_to_the_next_question(dialogue, field):
    dialogue.ask("When do I sow mustard?")

    assert "varieties of mustard" in dialogue.ask("Which variety is best?").text


def test_dates_of_a_transplanted_crop_are_called_nursery_dates(dialogue):
    assert "for the nursery" in dialogue.ask("When do I transplant paddy?").text


def test_crop_without_guide_is_not_answered_for_the_field(dialogue, field):
    reply = dialogue.ask("How much fertilizer does coffee need?")

    assert not reply.is_answered
    assert CALL_CENTRE_PHONE in reply.text


def test_cause_is_checked_against_the_weather(dialogue, field):
    seed_weather(field, humidity_pct=90, t_min_c=8, t_max_c=18)
    dialogue.ask("There is yellow powder on the wheat leaves")

    assert "weather at your field favours" in dialogue.ask("Yes").text


def test_diagnosis_ends_after_two_questions(dialogue, field):
    dialogue.ask("The leaves are turning yellow")
    assert dialogue.ask("No").text.endswith("?")

    reply = dialogue.ask("No")

    assert not reply.is_answered
    assert CALL_CENTRE_PHONE in reply.text


def test_scheme_carries_over_to_the_next_question(dialogue):
    eligibility = load_knowledge_base().schemes["solar_pump"].eligibility.en
    dialogue.ask("Is there a subsidy for a solar pump?")

    assert eligibility in dialogue.ask("Who is eligible?").text


def test_question_out_of_scope_is_referred(dialogue):
    reply = dialogue.ask("Who won the cricket match?")

    assert (reply.intent, reply.is_answered) == ("out_of_scope", False)
    assert reply.cards[0].target.phone == CALL_CENTRE_PHONE
