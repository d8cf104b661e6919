import pytest

from neerbhoomi.gazetteer.bundle import read_bundled_places
from neerbhoomi.gazetteer.soil import load_soil_table


@pytest.fixture(scope="module")
def places():
    return list(read_bundled_places())


def test_bundle_has_150000_places(places):
    assert len(places) >= 150_000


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
