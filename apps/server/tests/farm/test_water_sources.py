from uuid import uuid4

import flask_migrate
import pytest

from neerbhoomi.infrastructure.database import db
from neerbhoomi.water_sources.records import find_source, list_sources
from neerbhoomi_dev.application import open_temporary_app
from neerbhoomi_dev.builders import PUNJAB, THANJAVUR, build_boundary, create_field, create_user
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup

DRUM_TEST = {"drumLitres": 200, "drumFillSeconds": 10}
RATED_PUMP = {"horsepower": 5, "lift_m": 20, "power_hours_per_day": 7}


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


@pytest.mark.parametrize(
    ("first_pump", "second_pump", "second_location", "expected_field_counts"),
    [
        (TUBE_WELL, TUBE_WELL, PUNJAB, [2]),
        (TUBE_WELL, TUBE_WELL, THANJAVUR, [1, 1]),
        (TUBE_WELL, TUBE_WELL | {"drum_fill_seconds": 11}, PUNJAB, [1, 1]),
        (RATED_PUMP, RATED_PUMP, PUNJAB, [1, 1]),
    ],
)
def test_migration_merges_only_nearby_pumps_with_the_same_drum_test(
    first_pump, second_pump, second_location, expected_field_counts
):
    with open_temporary_app():
        user = create_user()
        seed_setup(create_field(user), **first_pump)
        seed_setup(create_field(user, boundary=build_boundary(second_location)), **second_pump)
        flask_migrate.downgrade(revision="0007")

        flask_migrate.upgrade()

        field_counts = [len(source.field_ids) for source in list_sources(user.id)]
        db.session.close()

    assert field_counts == expected_field_counts
