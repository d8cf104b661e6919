import pytest

from neerbhoomi.gazetteer.bundle import read_bundled_places
from neerbhoomi.gazetteer.search import search_places
from neerbhoomi.gazetteer.soil import load_soil_table
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.database import db


@pytest.fixture(scope="module")
def places():
    return list(read_bundled_places())


def test_soil_table_has_every_state(places):
    assert load_soil_table().keys() == {place.state for place in places}


def test_soil_table_names_only_existing_districts(places):
    overridden_regions = {
        (state, district)
        for state, soils in load_soil_table().items()
        for districts in soils.districts.values()
        for district in districts
    }

    assert overridden_regions <= {(place.state, place.district) for place in places}


def test_soil_near_nagpur_is_black(client, places):
    replace_places("test", (place for place in places if place.district == "Nagpur"))
    db.session.commit()

    reply = client.get("/soil?lat=21.22&lon=78.95").json

    assert reply == {"soilType": "black", "district": "Nagpur", "state": "Maharashtra"}


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Kanpur, UP", ("Kanpur", "Kanpur Nagar")),
        ("Gurugram", ("Gurugram", "Gurugram")),
        ("Rampur, Ludhiana", ("Rampur", "Ludhiana")),
        ("Agartala", ("Agartala", "West Tripura")),
        ("Gorakhpur", ("Gorakhpur", "Gorakhpur")),
    ],
)
def test_place_is_first_and_in_its_district(app, places, query, expected):
    replace_places("test", (place for place in places if place.name.startswith(query[:3])))

    assert search_places(query)[0][:2] == expected
