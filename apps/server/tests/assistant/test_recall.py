from datetime import timedelta

import pytest

from neerbhoomi_dev.builders import create_field, create_user, seed_weather
from neerbhoomi_dev.conversation_builders import ask_questions, store_conversation

QUESTION = "What did you tell me about watering last week?"


@pytest.fixture
def store_call(dialogue, user, field):
    seed_weather(field, et0_mm=5)

    def store(*questions, days_ago):
        exchanges = ask_questions(user, field, questions)
        return store_conversation(user, exchanges, field=field, age=timedelta(days=days_ago))

    return store


def test_answer_on_the_subject_is_recalled_with_its_date(dialogue, store_call):
    conversation = store_call("Should I water today?", days_ago=6)
    store_call("How much urea?", days_ago=2)

    reply = dialogue.ask(QUESTION)

    assert reply.text.startswith("On 2 January I said: Canal plot: Did you water?")
    assert reply.cards[0].target.conversation_id == conversation.id


def test_recalled_advice_is_not_passed_off_as_current(dialogue, store_call):
    store_call("Should I water today?", days_ago=6)

    assert dialogue.ask(QUESTION).text.endswith("so ask again before you act.")


def test_earlier_recall_is_not_recalled(dialogue, store_call):
    store_call("Should I water today?", days_ago=6)
    store_call(QUESTION, days_ago=1)

    assert dialogue.ask(QUESTION).text.startswith("On 2 January I said: Canal plot")


def test_answer_in_another_language_is_shown_but_not_spoken(dialogue, store_call):
    store_call("क्या आज पानी दूँ?", days_ago=6)

    reply = dialogue.ask(QUESTION)

    assert reply.text.isascii()
    assert "पानी" in reply.cards[0].rows[0].text


def test_answer_to_another_farmer_is_not_recalled(dialogue):
    other_user = create_user()
    other_field = create_field(other_user)
    seed_weather(other_field)
    store_conversation(other_user, ask_questions(other_user, other_field, ["Should I water?"]))

    assert not dialogue.ask(QUESTION).is_answered
