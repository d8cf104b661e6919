import pytest

from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.database import db

PLACES = [
    Place("Rampur", "Rampur", "Uttar Pradesh", 28.81, 79.02, population=300_000),
    Place("Rampur", "Ludhiana", "Punjab", 30.83, 76.06, pin_code="141418"),
    Place("Rampur", "Shimla", "Himachal Pradesh", 31.45, 77.63),
    Place("Begowal", "Ludhiana", "Punjab", 30.80, 76.08, is_precise=False, pin_code="141418"),
    Place("Begowal", "Kapurthala", "Punjab", 31.61, 75.52, is_precise=False, population=10_000),
    Place("Payal", "Ludhiana", "Punjab", 30.72, 76.05),
    Place("Naya", "Jind", "Haryana", 29.3, 76.3),
    Place("Naya Gaon", "Jhajjar", "Haryana", 28.6, 76.9),
    Place("Khatkar Kalan", "Shahid Bhagat Singh Nagar", "Punjab", 31.17, 76.02),
    Place("Thiruvaiyaru", "Thanjavur", "Tamil Nadu", 10.88, 79.10),
    Place("Thanjavur", "Thanjavur", "Tamil Nadu", 10.79, 79.14, other_names=("Tanjore",)),
]


@pytest.fixture
def search(client):
    replace_places("test", PLACES)
    db.session.commit()
    return lambda query: client.get("/places", query_string={"q": query}).json["items"]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("  KHATKAR  kalan ", "Khatkar Kalan"),
        ("Khatkarkalan", "Khatkar Kalan"),
        ("Khatkar Kalam", "Khatkar Kalan"),
        ("Khatkra Kalan", "Khatkar Kalan"),
        ("Khatk", "Khatkar Kalan"),
        ("Tiruvayyaru", "Thiruvaiyaru"),
        ("बेगोवाल", "Begowal"),
        ("திருவையாறு", "Thiruvaiyaru"),
        ("Tanjore", "Thanjavur"),
    ],
)
def test_spelling_variant_finds_place(search, query, expected_name):
    assert search(query)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_district"),
    [
        ("Rampur, Ludhiana", "Ludhiana"),
        ("Rampur, Himachal", "Shimla"),
        ("Rampur, HP", "Shimla"),
        ("rampur ludhiana", "Ludhiana"),
        ("रामपुर, लुधियाना", "Ludhiana"),
    ],
)
def test_region_selects_between_equal_names(search, query, expected_district):
    assert search(query)[0]["district"] == expected_district


def test_town_ranks_above_villages_of_its_name(search):
    assert search("Rampur")[0]["state"] == "Uttar Pradesh"


@pytest.mark.parametrize("query", ["141418", "141 418", "१४१४१८"])
def test_pin_code_lists_its_places(search, query):
    assert {item["name"] for item in search(query)} == {"Rampur", "Begowal"}


def test_position_of_postal_area_is_marked_imprecise(search):
    assert search("Begowal")[0]["isPrecise"] is False


@pytest.mark.parametrize(
    "query",
    [
        "30.825, 76.05",
        "30.825° N 76.05° E",
        "30°49'30.0\"N 76°03'00.0\"E",
        "https://maps.example/@30.825,76.05,17z",
        "https://maps.example/maps?q=30.825%2C76.05&z=17",
        "https://maps.example/maps/search/30.825,+76.05",
        "https://maps.example/?ll=30.70,75.90&q=30.825,76.05",
        "https://maps.example/place/Farm/@30.70,75.90,11z/data=!4m6!8m2!3d30.825!4d76.05",
    ],
)
def test_coordinates_are_returned_as_place(search, query):
    (item,) = search(query)

    assert (item["lat"], item["lon"]) == pytest.approx((30.825, 76.05))


@pytest.mark.parametrize(
    "query",
    [
        "",
        ",",
        "%",
        "' OR 1=1 --",
        "Zzyzxville",
        "95.5, 76.5",
        "R3G2+2F",
        "https://maps.example/141418",
    ],
)
def test_query_without_match_returns_no_items(search, query):
    assert search(query) == []


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Begowal village", "Begowal"),
        ("गांव बेगोवाल", "Begowal"),
        ("திருவையாறு கிராமம்", "Thiruvaiyaru"),
        ("Naya Gaon", "Naya Gaon"),
        ("VPO Naya Gaon", "Naya Gaon"),
    ],
)
def test_village_label_is_ignored_unless_in_name(search, query, expected_name):
    assert search(query)[0]["name"] == expected_name


@pytest.mark.parametrize(
    "query", ["gram Begowal tehsil Payal", "गाँव बेगोवाल जिला लुधियाना", "Begowal village Ludhiana"]
)
def test_labelled_region_selects_between_equal_names(search, query):
    assert search(query)[0]["district"] == "Ludhiana"


@pytest.mark.parametrize(
    "query", ["8J2RR3G2+2F", "https://maps.example/8J2RR3G2%2B2F", "r3g2+2f6 Payal, Punjab"]
)
def test_plus_code_is_returned_as_place(search, query):
    (item,) = search(query)

    assert (item["lat"], item["lon"]) == pytest.approx((30.8251, 76.0512), abs=0.0001)
