from uuid import uuid4

from neerbhoomi.assistant.records import list_records
from neerbhoomi.assistant.state import RecordKind
from neerbhoomi.calls.writes import build_body
from neerbhoomi.irrigation_events.waterings import WateringAmount, create_irrigation_event


def test_routine_is_reported_as_a_routine(field):
    amount = WateringAmount(mm=5, is_routine=True)
    create_irrigation_event(field, uuid4(), field.get_local_date(), amount)

    [record] = list_records(field, RecordKind.WATERING, None)

    assert build_body(record)["isRoutine"] is True
