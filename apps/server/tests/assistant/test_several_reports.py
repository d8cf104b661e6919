"""Further reports and undos change only the record that the farmer means."""

import pytest

from neerbhoomi.assistant.records import list_records
from neerbhoomi.assistant.state import RecordKind
from neerbhoomi.fields.records import remove_field
from neerbhoomi_dev.builders import create_field

WATERING = "I gave 40 mm of water today"


@pytest.fixture
def mustard_field(dialogue, user, field):
    dialogue.field_id = field.id
    return create_field(user, crop_code="mustard", name="Well side")


def ask_all(dialogue, *texts):
    return [dialogue.ask(text) for text in texts][-1]


def list_depths(field, kind=RecordKind.WATERING):
    return [record.depth_mm for record in list_records(field, kind, None)]


def list_weights(field):
    return {item.product_code: item.amount_kg for item in list_records(field, RecordKind.JOB, None)}


def test_each_product_gets_its_own_amount(dialogue, field):
    ask_all(dialogue, "I applied 2 bags of urea and 1 bag of DAP today", "Yes", "Yes")

    assert list_weights(field) == {"urea": 90, "dap": 50}


def test_weight_on_several_acres_is_the_total(dialogue, field):
    ask_all(dialogue, "I applied 50 kg of urea on 2 acres today", "Yes")

    assert list_weights(field) == {"urea": 50}


def test_too_adds_a_record(dialogue, field, mustard_field):
    ask_all(dialogue, WATERING, "Yes", "The mustard too", "Yes")

    assert list_depths(field) == list_depths(mustard_field) == [40]


def test_too_keeps_the_record_that_was_read_back(dialogue, field):
    ask_all(dialogue, "I applied one bag of urea today", "I also put DAP", "Yes", "Yes")

    assert list_weights(field) == {"urea": 45, "dap": None}


def test_watering_of_all_fields_is_stored_for_each(dialogue, field, mustard_field):
    ask_all(dialogue, "I watered all my fields yesterday", "Yes", "Yes")

    assert len(list_depths(field)) == len(list_depths(mustard_field)) == 1


def test_cancelling_a_correction_keeps_the_record(dialogue, field):
    ask_all(dialogue, WATERING, "Yes", "No, it was 50 mm", "Cancel")

    assert list_depths(field) == [40]


def test_undo_after_another_subject_needs_a_yes(dialogue, field):
    ask_all(dialogue, WATERING, "Yes", "How do I apply for crop insurance?", "Cancel it")

    assert list_depths(field) == [40]


def test_record_of_a_deleted_field_is_forgotten(dialogue, field, mustard_field):
    ask_all(dialogue, "I gave the mustard 40 mm of water today", "Yes")
    remove_field(mustard_field)

    assert dialogue.ask("Cancel it").text.startswith("I have removed nothing.")
