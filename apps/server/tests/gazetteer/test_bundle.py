import pytest

from neerbhoomi.gazetteer.bundle import read_bundled_places
from neerbhoomi.gazetteer.search import search_places
from neerbhoomi.gazetteer.soil import load_soil_table
from neerbhoomi.gazetteer.storage import replace_places

GEONAMES_ROW = "\t".join(
    [
        "1",
        "Hiware Bāzār",
        "",
        "",
        "19.0686",
        "74.6011",
        "P",
        "PPL",
        "IN",
        *[""] * 5,
        "1250",
        *[""] * 4,
    ]
)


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


def test_geonames_import_adds_village_with_its_district(app, tmp_path):
    path = tmp_path / "IN.txt"
    path.write_text(f"{GEONAMES_ROW}\r\n\r\n", encoding="utf-8-sig")

    app.test_cli_runner().invoke(args=["gazetteer", "import", str(path)])

    assert search_places("Hiware Bazar")[0].district == "Ahmednagar"


def test_geonames_import_names_the_postal_format(app, tmp_path):
    path = tmp_path / "IN.txt"
    path.write_text("\t".join(["IN"] * 12))

    result = app.test_cli_runner().invoke(args=["gazetteer", "import", str(path)])

    assert "line 1 has 12 tab-separated columns, not 19" in result.output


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
