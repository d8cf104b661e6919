import pytest

from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.database import db


@pytest.fixture
def get_soil_type(client):
    centres = {"Thanjavur": (10.8, 79.1), "Salem": (11.6, 78.1)}
    offsets = (-0.1, 0, 0.1)
    replace_places(
        "test",
        [
            Place("Village", district, "Tamil Nadu", lat + north, lon + east)
            for district, (lat, lon) in centres.items()
            for north in offsets
            for east in offsets
        ],
    )
    db.session.commit()
    return lambda lat, lon: client.get(f"/soil?lat={lat}&lon={lon}").json["soilType"]


def test_state_soil_is_suggested(get_soil_type):
    assert get_soil_type(11.62, 78.13) == "red"


def test_district_overrides_state(get_soil_type):
    assert get_soil_type(10.82, 79.13) == "alluvial"


def test_no_soil_is_suggested_beyond_the_last_village(get_soil_type):
    assert get_soil_type(10.8, 79.4) is None


def test_latitude_out_of_range_is_rejected(client):
    assert client.get("/soil?lat=91&lon=79").status_code == 422
