"""Every kind of record can be told, corrected and undone."""

from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from neerbhoomi.assistant.records import list_records
from neerbhoomi.assistant.state import RecordKind
from neerbhoomi.calls.writes import list_writes
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.builders import create_field

REPORTS = {
    RecordKind.WATERING: "I gave 40 mm of water today",
    RecordKind.RAIN: "It rained 20 mm today",
    RecordKind.SOIL_CHECK: "The soil is dry",
    RecordKind.JOB: "I applied one bag of urea today",
}


@pytest.fixture(params=RecordKind)
def stored_kind(request, dialogue, field):
    dialogue.ask(REPORTS[request.param])
    dialogue.ask("Yes")
    return request.param


def list_dates(field, kind):
    return [record.date for record in list_records(field, kind, None)]


def test_record_is_stored(field, stored_kind):
    assert list_dates(field, stored_kind) == [date(2027, 1, 8)]


def test_record_is_corrected(dialogue, field, stored_kind):
    dialogue.ask("No, it was yesterday")
    dialogue.ask("Yes")

    assert list_dates(field, stored_kind) == [date(2027, 1, 7)]


def test_record_is_undone(dialogue, field, stored_kind):
    dialogue.ask("Cancel it")

    assert list_dates(field, stored_kind) == []


def test_duplicate_is_not_stored(dialogue, field, stored_kind):
    assert "already has" in dialogue.ask(REPORTS[stored_kind]).text

    dialogue.ask("Yes")

    assert len(list_dates(field, stored_kind)) == 1


@pytest.mark.parametrize("kind", RecordKind)
def test_writes_reproduce_the_records(dialogue, client, field, kind):
    texts = (REPORTS[kind], "Yes", "No, it was yesterday", "Yes")
    writes = [write for text in texts for write in list_writes(dialogue.ask(text).state)]
    expected = [item.model_dump(exclude={"id"}) for item in list_records(field, kind, None)]
    db.session.rollback()

    for write in writes:
        method, template = write.route.split()
        client.open(template.format(**write.path), method=method, json=write.body)

    assert [item.model_dump(exclude={"id"}) for item in list_records(field, kind, None)] == expected


def test_record_of_another_conversation_is_deleted_only_after_a_yes(dialogue, field):
    for text in (REPORTS[RecordKind.RAIN], "Yes"):
        dialogue.ask(text)
    dialogue.state = None

    dialogue.ask("Delete today's rain")
    assert list_dates(field, RecordKind.RAIN) != []
    dialogue.ask("Yes")

    assert list_dates(field, RecordKind.RAIN) == []


@pytest.mark.parametrize(
    ("texts", "expected_mm"),
    [
        (["कल बारिश हुई थी", "हल्की"], 4),
        (["It did not rain yesterday"], 0),
        (["आधा इंच बारिश हुई"], 12.7),
    ],
)
def test_rain_is_stored_with_its_amount(dialogue, field, texts, expected_mm):
    for text in (*texts, "Yes"):
        dialogue.ask(text)

    assert [item.depth_mm for item in list_records(field, RecordKind.RAIN, None)] == [expected_mm]


def test_pending_watering_of_the_released_state_is_stored(dialogue, field):
    query = {"intent": "irrigation", "concepts": ["water"], "field_id": str(field.id)}
    dialogue.state = {
        "query": query,
        "watering": {"date": "2027-01-07", "event_id": str(uuid4()), "query": query},
        "updated_at": datetime.now(UTC).isoformat(),
    }

    dialogue.ask("Yes")

    assert list_dates(field, RecordKind.WATERING) == [date(2027, 1, 7)]


def test_rain_on_all_fields_is_stored_for_each(dialogue, user, field):
    other_field = create_field(user, name="River field", crop_code="potato")

    for text in ("It rained 8 mm yesterday on all my fields", "Yes"):
        dialogue.ask(text)

    assert [list_dates(item, RecordKind.RAIN) for item in (field, other_field)] == [
        [date(2027, 1, 7)]
    ] * 2


def test_second_record_of_a_turn_is_read_back_after_the_first(dialogue, field):
    for text in ("I watered yesterday, and I also applied one bag of urea", "Yes", "Yes"):
        dialogue.ask(text)

    assert [list_dates(field, kind) for kind in (RecordKind.WATERING, RecordKind.JOB)] == [
        [date(2027, 1, 7)]
    ] * 2


def test_record_survives_a_question_in_place_of_its_yes(dialogue, field):
    for text in (REPORTS[RecordKind.JOB], "Will it rain tomorrow?", "Yes"):
        dialogue.ask(text)

    assert list_dates(field, RecordKind.JOB) == [date(2027, 1, 8)]
