import json

import pytest

from neerbhoomi.assistant.passages import retrieve_passages
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization import Language
from neerbhoomi_dev.builders import seed_weather
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from tests.fixtures.language_model import FakeLanguageModel

UNCLEAR_TEXT = "hmm uh the the"


@pytest.fixture
def language_model():
    return FakeLanguageModel()


@pytest.fixture
def ask_open_question(dialogue, field, language_model):
    seed_weather(field, {1: {"rain_mm": 37}})

    def ask(answer, is_known=True):
        language_model.replies = [
            json.dumps({"kind": "other.farming"}),
            json.dumps({"is_known": is_known, "answer": answer}),
        ]
        return dialogue.ask(UNCLEAR_TEXT)

    return ask


def test_clear_question_does_not_reach_the_model(dialogue, field, language_model):
    dialogue.ask("Which variety is best?")

    assert language_model.requests == []


def test_model_resolves_an_unclear_kind(dialogue, field, language_model):
    language_model.replies = [json.dumps({"kind": "sow.variety"})]

    assert dialogue.ask(UNCLEAR_TEXT).text.startswith("Good varieties of wheat")


def test_grounded_answer_is_used_and_marked(ask_open_question):
    reply = ask_open_question("Wait, as 37 millimetres of rain is coming.")

    assert reply.text == "Wait, as 37 millimetres of rain is coming."
    assert reply.cards[0].source.startswith("Worded by AI")


def test_no_transaction_is_open_while_the_model_answers(ask_open_question, language_model):
    complete_chat, transaction_states = language_model.complete_chat, []

    def record_transaction_state(*arguments, **options):
        transaction_states.append(db.session().in_transaction())
        return complete_chat(*arguments, **options)

    language_model.complete_chat = record_transaction_state

    ask_open_question("Wait.")

    assert transaction_states == [False, False]


def test_model_sees_the_farm_context(ask_open_question, field, language_model):
    seed_scenes(field, [Pass(days_ago=2)])

    ask_open_question("Wait.")

    farm = " ".join(json.loads(language_model.requests[1]["messages"][1]["content"])["farm"])
    assert all(text in farm for text in ("wheat", "30 October 2026", "NDVI", "37 millimetres"))


@pytest.mark.parametrize(
    "answer",
    [
        "Wheat sells for 9,999 rupees.",
        "Give 37 kilograms of it.",
        "Spray endosulfan.",
        "Spray imidacloprid.",
        "बारिश का इंतज़ार करें।",
        "",
    ],
)
def test_unsupported_answer_is_discarded(ask_open_question, answer):
    assert not ask_open_question(answer).is_answered


def test_answer_that_the_model_does_not_know_is_discarded(ask_open_question):
    assert not ask_open_question("Perhaps.", is_known=False).is_answered


@pytest.mark.parametrize("replies", [[], ["not JSON", "{}"]])
def test_model_failure_gives_the_call_centre(dialogue, field, language_model, replies):
    language_model.replies = list(replies)

    assert dialogue.ask(UNCLEAR_TEXT).cards[0].target.phone == "1800-180-1551"


def test_model_is_never_asked_for_a_price(dialogue, field, language_model):
    dialogue.ask("What is the price of tomato?")

    assert language_model.requests == []


def test_passage_is_retrieved_by_a_romanized_name():
    assert retrieve_passages("kenchua khad kya hai", Language.ENGLISH)[0].startswith("vermicompost")
