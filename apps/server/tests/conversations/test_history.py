from datetime import timedelta

import pytest

from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.calls.transcript import build_exchange
from neerbhoomi.conversations.recall import list_past_answers
from neerbhoomi.conversations.search_index import load_vocabulary
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import Language
from neerbhoomi_dev.builders import create_field, create_user
from neerbhoomi_dev.conversation_builders import store_conversation


def create_conversation(
    user, question="Question?", answer="Answer.", *, intent="weather", field=None, age_days=0
):
    reply = Reply(
        text=answer,
        language=Language.ENGLISH,
        intent=Intent(intent),
        is_answered=True,
        subject=None,
        field_id=field and field.id,
        cards=(),
        suggestions=(),
        state={},
    )
    exchange = build_exchange(question, Language.ENGLISH, reply)
    return store_conversation(user, [exchange], age=timedelta(days=age_days))


def list_items(client, **query):
    return client.get("/conversations", query_string=query).json["items"]


def list_titles(client, **query):
    return [item["title"] for item in list_items(client, **query)]


def save_answer(client, conversation, is_saved=True):
    path = f"/conversations/{conversation.id}/turns/{conversation.turns[2].id}"
    return client.patch(path, json={"isSaved": is_saved})


def test_pages_hold_every_conversation_once_with_the_newest_first(client, user):
    for age_days in range(25):
        create_conversation(user, f"Day {age_days}", age_days=age_days)

    first_page = client.get("/conversations").json
    second_page = client.get(f"/conversations?cursor={first_page['nextCursor']}").json

    titles = [item["title"] for item in first_page["items"] + second_page["items"]]
    assert titles == [f"Day {age_days}" for age_days in range(25)]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("query", ["cursor=abc", "topic=cricket", "fieldId=1", f"q={'a' * 101}"])
def test_invalid_query_is_refused(client, query):
    assert client.get(f"/conversations?{query}").status_code == 422


def test_list_is_filtered_by_field(client, user, field):
    create_conversation(user, "Canal", field=field)
    create_conversation(user, "Well", field=create_field(user))

    assert list_titles(client, fieldId=field.id) == ["Canal"]


def test_list_is_filtered_by_topic(client, user):
    create_conversation(user, "Rain", intent="weather")
    create_conversation(user, "Urea", intent="fertilizer_dose")

    assert list_titles(client, topic="fertilizer_dose") == ["Urea"]


def test_conversation_outlives_its_field(client, user, field):
    create_conversation(user, field=field)

    client.delete(f"/fields/{field.id}")

    assert [item["fieldId"] for item in list_items(client)] == [None]


@pytest.mark.parametrize(
    ("question", "search_text"),
    [
        ("Mustard price?", "MUST"),
        ("Mustard price?", "price mustard"),
        ("Mustard price?", "musterd"),
        ("Which fertilizer?", "fertelizar"),
        ("गेहूँ में पानी?", "गेहूं"),
        ("सिंचाई कब करें?", "सिचाई"),
        ("सरसों का भाव?", "sarson"),
        ("गेहूँ में पानी?", "paani"),
        ("यूरिया कितना?", "urea"),
        ("How much urea?", "யூரியா"),
        ("தண்ணீரை எப்போது விடலாம்?", "தண்ணீர்"),
        ("தண்ணீர் எப்போது?", "தன்ணீர்"),
        ("தண்ணீர் எப்போது?", "thanneer"),
    ],
)
def test_search_tolerates_spelling_and_script(client, user, question, search_text):
    create_conversation(user, question)
    create_conversation(user, "Unrelated, कुछ और, வேறு")

    assert list_titles(client, q=search_text) == [question]


def test_word_of_several_phonetic_parts_does_not_disturb_search(client, user):
    create_conversation(user, "plot_no_two में पानी?")

    assert list_titles(client, q="paani") == ["plot_no_two में पानी?"]


def test_correctly_spelled_word_finds_no_similar_word(client, user):
    create_conversation(user, "Mustard price?")
    create_conversation(user, "Sow rice?")

    assert list_titles(client, q="price") == ["Mustard price?"]


@pytest.mark.parametrize("search_text", ["mustard tractor", "advice", "hello", "__", "3000"])
def test_search_needs_every_word_in_a_question_or_answer(client, user, search_text):
    create_conversation(user, "Mustard price?", "It is 5000.")

    assert list_titles(client, q=search_text) == []


def test_search_names_the_best_turn_and_its_words_as_written(client, user):
    conversation = create_conversation(user, "Mustard price?", "Mustard sells well at Karnal.")

    [item] = list_items(client, q="musterd karnal")

    [excerpt] = item["excerpts"]
    assert excerpt["turnId"] == str(conversation.turns[2].id)
    assert excerpt["matchedWords"] == ["Mustard", "Karnal"]


def test_saved_filter_lists_the_saved_answers(client, user):
    save_answer(client, create_conversation(user, answer="Keep this."))
    unsaved = create_conversation(user)
    save_answer(client, unsaved)
    save_answer(client, unsaved, is_saved=False)

    [item] = list_items(client, isSaved="true")

    assert [excerpt["text"] for excerpt in item["excerpts"]] == ["Keep this."]


@pytest.fixture
def other_conversation(app):
    return create_conversation(create_user(), "Mustard price?")


@pytest.mark.parametrize("suffix", ["", "?q=mustard", "/changes"])
def test_another_users_conversation_is_not_listed(client, other_conversation, suffix):
    assert client.get(f"/conversations{suffix}").json["items"] == []


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_another_users_conversation_answers_404(client, other_conversation, method):
    assert client.open(f"/conversations/{other_conversation.id}", method=method).status_code == 404


def test_another_users_answer_cannot_be_saved(client, other_conversation):
    assert save_answer(client, other_conversation).status_code == 404


def test_deletion_of_all_keeps_other_users(create_client, client, user):
    create_conversation(user, "Mustard price?")

    create_client(create_user()).delete("/conversations")

    assert list_titles(client, q="mustard") == ["Mustard price?"]


def test_deletion_leaves_none_of_the_conversations_own_words(client, user):
    conversation = create_conversation(user, "Mustard loan?")
    create_conversation(user, "Mustard?")

    client.delete(f"/conversations/{conversation.id}")

    assert list_titles(client) == ["Mustard?"]
    assert sorted(load_vocabulary(user.id).words) == ["answer", "mustard"]


def test_deletion_of_all_keeps_later_conversations(client, user):
    create_conversation(user, "Older", age_days=3)
    until = create_conversation(user, "Old", age_days=2).last_turn_at
    create_conversation(user, "New")

    client.delete("/conversations", query_string={"until": until.isoformat()})

    assert list_titles(client) == ["New"]


def test_changes_after_a_cursor_hold_only_what_changed(client, user):
    changed, unchanged, deleted = (create_conversation(user) for _ in range(3))
    cursor = client.get("/conversations/changes").json["nextCursor"]
    save_answer(client, changed)
    client.delete(f"/conversations/{deleted.id}")

    changes = client.get(f"/conversations/changes?cursor={cursor}").json

    assert [item["id"] for item in changes["items"]] == [str(changed.id)]
    assert changes["retainedIds"] == [str(unchanged.id), str(changed.id)]


def test_recall_returns_the_answers_of_a_topic_and_period(user):
    create_conversation(user, answer="Too old.", intent="irrigation", age_days=20)
    create_conversation(user, answer="Water today.", intent="irrigation", age_days=5)
    create_conversation(user, answer="No rain.", intent="weather", age_days=5)
    now = get_current_time()

    answers = list_past_answers(user.id, ["irrigation"], now - timedelta(days=7), now)

    assert [turn.text for turn in answers] == ["Water today."]
