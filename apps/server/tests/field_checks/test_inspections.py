from uuid import uuid4

import pytest

from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.scenarios.insights import create_observed_field
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes

THIN_CORNER = Patch(canopy=-0.3)


@pytest.fixture
def field(user):
    return create_observed_field(user, [Pass(7), Pass(2, patches=[THIN_CORNER])])


@pytest.fixture
def get_insight(client, field):
    return lambda: client.get(f"/fields/{field.id}/insight").json


@pytest.fixture
def post_inspection(client, field, get_insight):
    body = {"id": str(uuid4()), "date": "2027-01-08", "zoneIds": get_insight()["zoneIds"]}
    return lambda outcome, **changes: client.post(
        f"/fields/{field.id}/inspections", json={**body, "outcome": outcome, **changes}
    )


@pytest.mark.parametrize(
    ("outcome", "expected"),
    [
        ("dry", "Watering falls short in the north-east corner"),
        ("waterlogged", "Water is standing in the north-east corner"),
        ("pests", "There are pests or disease in the north-east corner"),
        ("yellow", "The leaves are yellow in the north-east corner"),
        ("nothing_wrong", "The crop looks healthy"),
        ("not_crop", "The crop looks healthy"),
    ],
)
def test_outcome_settles_the_finding(post_inspection, get_insight, outcome, expected):
    post_inspection(outcome)

    assert get_insight()["title"] == expected


@pytest.mark.parametrize(
    ("outcome", "expected"), [("nothing_wrong", "checked"), ("not_crop", "not_crop")]
)
def test_map_explains_a_dismissed_patch(client, field, post_inspection, outcome, expected):
    post_inspection(outcome)

    image = client.get(f"/fields/{field.id}").json["overview"]["image"]
    assert set(image["zoneConditions"]) == {"healthy", expected}


def test_dismissed_patch_returns_once_it_is_stressed(field, post_inspection, get_insight):
    post_inspection("nothing_wrong")

    seed_scenes(field, [Pass(0, patches=[Patch(ndvi=0.2)])])

    assert get_insight()["condition"] == "stressed"


def test_tree_is_not_reported_in_the_next_season(client, field, post_inspection, time_machine):
    post_inspection("not_crop")
    season = {"id": str(uuid4()), "cropCode": "maize", "sowingDate": "2027-01-09"}
    client.post(f"/fields/{field.id}/seasons", json=season)
    time_machine.move_to("2027-03-19T06:30:00Z", tick=False)
    db.session.expire_all()

    seed_scenes(field, [Pass(2, patches=[THIN_CORNER])])

    assert client.get(f"/fields/{field.id}").json["overview"]["findings"] == []


def test_deleted_inspection_reopens_the_finding(client, field, post_inspection, get_insight):
    inspection_id = post_inspection("not_crop").json["id"]

    client.delete(f"/fields/{field.id}/inspections/{inspection_id}")

    assert get_insight()["diagnosis"] == "needs_scouting"


def test_repeated_request_stores_one_inspection(client, field, post_inspection):
    post_inspection("pests")

    post_inspection("pests")

    assert len(client.get(f"/fields/{field.id}/inspections").json["items"]) == 1


@pytest.mark.parametrize(
    ("outcome", "changes"),
    [("not_crop", {"zoneIds": []}), ("pests", {"zoneIds": [99]}), ("dry", {"date": "2027-01-10"})],
    ids=["whole field as a tree", "unknown zone", "future date"],
)
def test_impossible_inspection_is_rejected(client, field, post_inspection, outcome, changes):
    assert "error" in post_inspection(outcome, **changes).json
