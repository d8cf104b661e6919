import json

import pytest

from neerbhoomi.advice.insights.findings import Diagnosis
from neerbhoomi.infrastructure.task_queue import REWORDING_QUEUE
from neerbhoomi_dev.scenarios.insights import FIELD_BUILDERS
from neerbhoomi_dev.water_builders import seed_watering
from tests.fixtures.language_model import FakeLanguageModel

REWORDED_SUMMARY = "The leaves there are dry, and your sensor agrees at 19 percent."


@pytest.fixture
def language_model():
    return FakeLanguageModel()


@pytest.fixture
def field(user):
    return FIELD_BUILDERS[Diagnosis.WATER_STRESS](user)


@pytest.fixture
def get_insight(client, field):
    return lambda: client.get(f"/fields/{field.id}/insight").json


@pytest.fixture
def reword_insight(language_model, get_insight, run_queued_tasks):
    """Lets the model answer with `replies`, and returns the insight from before it did."""

    def run_rewording(*replies):
        language_model.replies = list(replies)
        catalog_insight = get_insight()
        run_queued_tasks()
        return catalog_insight

    return run_rewording


def encode_reply(summary):
    return json.dumps({"summary": summary})


def test_job_has_a_queue_of_its_own(get_insight, queued_tasks):
    get_insight()

    assert [task.queue for task, *_ in queued_tasks] == [REWORDING_QUEUE]


def test_reads_enqueue_one_job_and_never_call_model(get_insight, language_model, queued_tasks):
    get_insight()
    get_insight()

    assert (len(queued_tasks), language_model.requests) == (1, [])


def test_model_changes_summary_only(reword_insight, get_insight):
    catalog_insight = reword_insight(encode_reply(REWORDED_SUMMARY))

    assert get_insight() == {**catalog_insight, "summary": REWORDED_SUMMARY, "isReworded": True}


def test_model_sees_summary_only(reword_insight, language_model):
    catalog_insight = reword_insight(encode_reply(REWORDED_SUMMARY))

    _instructions, message = language_model.requests[0]["messages"]
    assert message["content"] == catalog_insight["summary"]


@pytest.mark.parametrize(
    "replies",
    [
        pytest.param([encode_reply("Your sensor reads 12 percent.")], id="new number"),
        pytest.param([encode_reply("पत्तियाँ सूखी हैं।")], id="wrong script"),
        pytest.param([encode_reply("The leaves are dry. " * 20)], id="too long"),
        pytest.param([encode_reply("")], id="empty"),
        pytest.param([REWORDED_SUMMARY], id="not JSON"),
        pytest.param([], id="timeout"),
    ],
)
def test_unusable_reply_leaves_catalog_text(reword_insight, get_insight, replies):
    catalog_insight = reword_insight(*replies)

    assert get_insight() == catalog_insight


def test_new_evidence_discards_rewording(reword_insight, get_insight, field):
    reword_insight(encode_reply(REWORDED_SUMMARY))

    seed_watering(field, days_ago=0)

    assert get_insight()["isReworded"] is False
