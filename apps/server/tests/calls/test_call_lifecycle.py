from datetime import timedelta

import pytest
import time_machine

from neerbhoomi.accounts.users import delete_user
from neerbhoomi.assistant.phrases import get_disclaimer, get_greeting
from neerbhoomi.conversations.models import Conversation
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization import Language
from neerbhoomi.tasks.conversations import close_abandoned_calls
from neerbhoomi_dev.builders import seed_weather

QUESTION = "When should I sow wheat?"


@pytest.fixture
def clock(monkeypatch):
    """A stopped clock, which calls check at once after it has been shifted."""
    monkeypatch.setattr("neerbhoomi.calls.call.HEARTBEAT_INTERVAL_SECONDS", 1 / 64)
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


def list_intents(conversation):
    return [turn["intent"] for turn in conversation["turns"] if turn["role"] == "assistant"]


def test_call_opens_with_a_greeting_in_the_requested_language(caller):
    caller.start_call("ta")
    caller.wait_for_event("state")

    [greeting] = caller.list_payloads("caption")
    assert (greeting["text"], greeting["intent"]) == (get_greeting(Language.TAMIL), "greeting")


def test_call_listens_after_speaking_its_greeting(caller):
    caller.start_call()
    caller.wait_for_event("state")

    states = [payload["state"] for payload in caller.list_payloads("state")]
    assert states == ["connecting", "listening", "speaking", "listening"]


def test_typed_question_is_answered_in_its_language(caller, call):
    assert caller.type_question("गेहूँ कब बोएँ?")["language"] == "hi"


def test_follow_up_uses_the_previous_turn(caller, call):
    answer = caller.type_question(QUESTION)

    assert caller.type_question("Say that again")["text"] == answer["text"]


def test_turn_is_committed_before_its_caption_is_sent(caller, call, fetch_conversation):
    answer = caller.type_question(QUESTION)

    conversation = fetch_conversation(call)
    assert (conversation["turns"][-1]["id"], conversation["endedAt"]) == (answer["id"], None)


def test_transcript_keeps_the_cards_of_an_answer(caller, call, field, fetch_conversation):
    seed_weather(field)
    answer = caller.type_question("Will it rain tomorrow?")

    seed_weather(field, rain_mm=70)

    assert answer["cards"]
    assert fetch_conversation(call)["turns"][-1]["cards"] == answer["cards"]


def test_first_answered_question_names_the_conversation(caller, call, field, fetch_conversation):
    seed_weather(field)
    caller.type_question("Hello")
    answer = caller.type_question("Will it rain tomorrow?")
    caller.type_question(QUESTION)

    conversation = fetch_conversation(call)
    assert conversation["topic"] == "weather"
    assert answer["text"].startswith(conversation["summary"])


def test_hang_up_is_reported_as_the_end_reason(caller, call):
    assert caller.end_call()["reason"] == "hang_up"


def test_call_ends_with_the_spoken_disclaimer_in_the_last_language(caller, call):
    caller.type_question("गेहूँ कब बोएँ?")

    caller.end_call()

    disclaimer = caller.list_payloads("caption")[-1]
    assert disclaimer["text"] == get_disclaimer(Language.HINDI)
    assert caller.list_payloads("audio:out", turnId=disclaimer["id"])


def test_call_without_a_question_leaves_no_conversation(caller, call):
    caller.end_call()

    assert db.session.query(Conversation).count() == 0


def test_idle_call_holds_no_database_connection(caller, call):
    caller.type_question(QUESTION)
    db.session.close()

    assert db.engine.pool.checkedout() == 0


def test_dropped_connection_closes_the_conversation(caller, call, fetch_conversation):
    caller.type_question(QUESTION)

    caller.drop_connection()
    caller.wait_until(lambda: fetch_conversation(call)["endedAt"])

    assert fetch_conversation(call)["endReason"] == "connection_lost"
    assert list_intents(fetch_conversation(call)) == ["greeting", "sowing_date", "disclaimer"]


def test_reconnection_resumes_the_conversation_and_its_dialogue(
    caller, call, connect_caller, client, fetch_conversation
):
    answer = caller.type_question(QUESTION)
    caller.drop_connection()
    caller.wait_until(lambda: fetch_conversation(call)["endedAt"])

    second_caller = connect_caller(client.token)
    second_caller.start_call(conversationId=call["conversationId"], isResumed=True)
    second_caller.type_question("Say that again")

    texts = [turn["text"] for turn in fetch_conversation(call)["turns"]]
    assert texts[1:] == [QUESTION, answer["text"], "Say that again", answer["text"]]


def test_late_disconnection_does_not_close_a_resumed_call(caller, call, connect_caller, client):
    second_caller = connect_caller(client.token)
    second_caller.start_call(conversationId=call["conversationId"], isResumed=True)

    caller.drop_connection()

    assert second_caller.type_question(QUESTION)["intent"] == "sowing_date"


def test_resumed_call_keeps_its_start_time(clock, call, connect_caller, client):
    clock.shift(timedelta(minutes=3))

    resumed = connect_caller(client.token).start_call(
        conversationId=call["conversationId"], isResumed=True
    )

    assert resumed["elapsedSeconds"] == pytest.approx(180)


def test_continued_conversation_adds_up_the_durations_of_its_calls(
    clock, caller, call, fetch_conversation
):
    caller.type_question(QUESTION)
    clock.shift(timedelta(minutes=2))
    caller.end_call()
    clock.shift(timedelta(days=1))

    continued = caller.start_call(conversationId=call["conversationId"])
    clock.shift(timedelta(minutes=1))
    caller.end_call()

    assert (continued["elapsedSeconds"], len(continued["turns"])) == (0, 4)
    assert fetch_conversation(call)["durationSeconds"] == pytest.approx(180)


def test_warning_comes_at_14_minutes(clock, caller, call):
    clock.shift(timedelta(minutes=14, milliseconds=1))

    assert caller.wait_for_event("call:warning")["remainingSeconds"] == pytest.approx(60, abs=0.01)


def test_call_ends_at_15_minutes_with_the_disclaimer(clock, caller, call, fetch_conversation):
    caller.type_question(QUESTION)

    clock.shift(timedelta(minutes=15, milliseconds=1))

    assert caller.wait_for_event("call:end")["reason"] == "time_limit"
    assert list_intents(fetch_conversation(call))[-1] == "disclaimer"


def test_sign_out_ends_an_idle_call(clock, caller, call, client):
    client.post("/auth/sign-out")

    assert caller.wait_for_event("call:end")["reason"] == "signed_out"


def test_question_after_account_deletion_ends_the_call_unanswered(caller, call, user):
    delete_user(user)
    db.session.commit()

    caller.send_event("chat:text", {"text": QUESTION})

    assert caller.wait_for_event("call:end")["reason"] == "signed_out"
    assert caller.list_payloads("caption", role="user") == []


def test_deletion_of_its_conversation_ends_the_call(clock, caller, call, client):
    client.delete(f"/conversations/{call['conversationId']}")

    assert caller.wait_for_event("call:end")["reason"] == "superseded"


def test_live_call_is_not_closed_as_abandoned(clock, caller, call, fetch_conversation):
    clock.shift(timedelta(minutes=5))
    caller.type_question(QUESTION)

    close_abandoned_calls()

    assert fetch_conversation(call)["endedAt"] is None


def test_call_that_logs_a_watering_is_not_titled_yes(caller, call, fetch_conversation):
    caller.type_question("I gave 30 mm of water today")

    answer = caller.type_question("Yes")

    assert fetch_conversation(call)["title"] == answer["cards"][0]["title"]
