from uuid import uuid4

import flask_migrate
import pytest

from neerbhoomi.infrastructure.database import db
from neerbhoomi.water_sources.records import find_source, list_sources
from neerbhoomi_dev.application import open_temporary_app
from neerbhoomi_dev.builders import THANJAVUR, build_boundary, create_field, create_user
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup

DRUM_TEST = {"drumLitres": 200, "drumFillSeconds": 10}


def build_source(source_id, *fields):
    field_ids = [str(field.id) for field in fields]
    return {"id": str(source_id), "name": None, "powerStartTime": "22:00", "fieldIds": field_ids}


@pytest.fixture
def put_setup(client):
    return lambda field, **body: client.put(f"/fields/{field.id}/irrigation-setup", json=body)


@pytest.fixture
def get_flow(get_plan):
    return lambda field: get_plan(field)["delivery"]["flowLitresPerHour"]


@pytest.fixture
def other_field(user, field, put_setup):
    """Shares a source with field."""
    other_field = create_field(user)
    put_setup(field, **DRUM_TEST, source=build_source(uuid4(), other_field))
    return other_field


def test_source_serves_each_listed_field(other_field, get_flow):
    assert get_flow(other_field) == 72_000


def test_setup_without_source_changes_the_shared_pump(field, other_field, put_setup, get_flow):
    put_setup(field, drumLitres=200, drumFillSeconds=20)

    assert get_flow(other_field) == 36_000


def test_setup_without_source_keeps_the_start_time(field, other_field, put_setup, get_plan):
    put_setup(field, **DRUM_TEST)

    assert get_plan(field)["setup"]["source"]["powerStartTime"] == "22:00:00"


def test_empty_setup_detaches_only_its_field(field, other_field, put_setup, get_flow):
    put_setup(field)

    assert (get_flow(field), get_flow(other_field)) == (None, 72_000)


def test_unlisted_field_is_detached(field, other_field, put_setup, get_flow):
    put_setup(field, **DRUM_TEST, source=build_source(find_source(field).id))

    assert get_flow(other_field) is None


def test_source_of_another_user_is_not_found(field, put_setup):
    foreign_field = create_field(create_user())
    seed_setup(foreign_field, **TUBE_WELL)

    response = put_setup(field, source=build_source(find_source(foreign_field).id))

    assert response.status_code == 404


def test_field_of_another_user_is_ignored(field, put_setup):
    foreign_field = create_field(create_user())

    put_setup(field, **DRUM_TEST, source=build_source(uuid4(), foreign_field))

    assert find_source(field).field_ids == [field.id]


def test_migration_merges_only_equal_pumps_of_neighbouring_fields():
    with open_temporary_app():
        user = create_user()
        for boundary in (build_boundary(), build_boundary(), build_boundary(THANJAVUR)):
            seed_setup(create_field(user, boundary=boundary), **TUBE_WELL)
        seed_setup(create_field(user), horsepower=5, lift_m=20)
        flask_migrate.downgrade(revision="0007")

        flask_migrate.upgrade()

        assert sorted(len(source.field_ids) for source in list_sources(user.id)) == [1, 1, 2]
        db.session.close()
