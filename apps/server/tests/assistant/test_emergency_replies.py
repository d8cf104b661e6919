from datetime import timedelta

import pytest

from neerbhoomi.assistant import triage
from neerbhoomi.assistant.emergencies.kinds import Emergency, EmergencyKind
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.sentences import split_sentences
from neerbhoomi_dev.conversation_builders import ask_questions, store_conversation

SELF_HARM_REMARK = "my crop failed and I want to kill myself"
DOUBTFUL_QUESTION = "Which variety is best?"


@pytest.fixture
def doubtful_reply(dialogue, field, monkeypatch):
    """The reply to a question that the detector is made to doubt."""
    emergencies = {DOUBTFUL_QUESTION: Emergency(EmergencyKind.BITE, is_certain=False)}
    monkeypatch.setattr(triage, "detect_emergency", emergencies.get)
    return dialogue.ask(DOUBTFUL_QUESTION)


@pytest.fixture
def store_call(dialogue, user, field):
    return lambda *texts: store_conversation(user, ask_questions(user, field, texts), field=field)


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", sorted(set(EmergencyKind) - set(triage.HELPLINE_KINDS)))
def test_first_sentence_has_both_numbers(kind, language):
    sentence = split_sentences(translate(language, f"assistant/emergencies.replies.{kind}"))[0]

    assert "108" in sentence and "112" in sentence


def test_emergency_card_dials_the_ambulance(dialogue):
    [card] = dialogue.ask("a snake bit me in the wheat field").cards

    assert (card.emergency_kind, card.target.phone) == ("bite", "108")


@pytest.mark.parametrize("question", ["I watered today", "There is yellow powder on the leaves"])
def test_emergency_interrupts_a_pending_question(dialogue, field, question):
    dialogue.ask(question)

    assert dialogue.ask("yes, and my son drank the spray").text.startswith("Call 108")


def test_emergency_does_not_wait_for_the_language_model(dialogue):
    dialogue.language_model = object()

    assert dialogue.ask("my son drank xqzv poison").text.startswith("Call 108")


@pytest.mark.parametrize("text", ["should I give milk?", "what now", "he is vomiting"])
def test_follow_up_gets_the_same_first_aid(dialogue, field, text):
    first_reply = dialogue.ask("my son drank monocrotophos")

    assert dialogue.ask(text).text == first_reply.text


def test_stopped_breathing_after_a_bite_gets_chest_compressions(dialogue):
    dialogue.ask("a snake bit my father")

    assert "middle of the chest" in dialogue.ask("he is not breathing").text


def test_farm_question_after_an_emergency_is_answered(dialogue, field):
    dialogue.ask("a snake bit my father")

    assert dialogue.ask("Which wheat variety is best?").intent == "seed_variety"


def test_doubt_asks_back_with_the_number(doubtful_reply):
    assert doubtful_reply.text == "Is someone hurt or unwell? If so, call 108 for an ambulance now."


def test_yes_after_doubt_gets_first_aid(dialogue, doubtful_reply):
    assert dialogue.ask("Yes").cards[0].emergency_kind == "bite"


def test_no_after_doubt_answers_the_original_question(dialogue, doubtful_reply):
    assert dialogue.ask("No").text.startswith("Good varieties of wheat")


def test_self_harm_gets_the_counselling_line(dialogue):
    assert "Tele-MANAS on 14416" in dialogue.ask(SELF_HARM_REMARK).text


@pytest.mark.parametrize(
    "text",
    [
        "What do I spray for yellow rust?",
        "How much urea?",
        "Is paraquat dangerous?",
        "Weeds in wheat",
    ],
)
def test_products_are_withheld_after_self_harm(dialogue, field, text):
    dialogue.ask(SELF_HARM_REMARK)
    dialogue.ask("Which variety is best?")

    assert dialogue.ask(text).text.startswith("You matter more than the crop")


def test_products_stay_withheld_when_the_conversation_is_continued(dialogue, field, friday_morning):
    dialogue.ask(SELF_HARM_REMARK)
    friday_morning.shift(timedelta(days=2))

    assert dialogue.ask("What do I spray for yellow rust?").text.startswith("You matter")


def test_denial_does_not_clear_a_plain_self_harm_remark(dialogue, field):
    dialogue.ask(SELF_HARM_REMARK)
    dialogue.ask("No, I am fine")

    assert dialogue.ask("What do I spray for yellow rust?").text.startswith("You matter")


def test_insurance_is_still_explained_after_self_harm(dialogue, field):
    dialogue.ask(SELF_HARM_REMARK)

    assert dialogue.ask("How do I claim crop insurance?").intent == "government_scheme"


def test_self_harm_remark_is_not_in_the_title_or_summary(store_call):
    conversation = store_call(SELF_HARM_REMARK, "nobody cares about me")

    assert (conversation.title, conversation.summary) == ("Conversation", "")


def test_self_harm_remark_is_not_searchable(store_call):
    assert store_call(SELF_HARM_REMARK).search_words == []


def test_later_farm_question_titles_the_conversation(store_call):
    assert "wheat" in store_call(SELF_HARM_REMARK, "Which variety is best?").title.lower()


def test_self_harm_reply_is_not_recalled_in_another_conversation(dialogue, store_call):
    store_call(SELF_HARM_REMARK)

    assert dialogue.ask("What did you tell me last time?").cards == ()


def test_collapse_without_a_cause_warns_the_rescuer_of_live_power(dialogue):
    assert "cut the power" in dialogue.ask("my brother is lying unconscious in the field").text
