import pytest

from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_checks.records import save_soil_check
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.scenarios.irrigation import create_paddy_field, create_wheat


@pytest.fixture
def get_terms(get_plan):
    return lambda field: {
        term["cause"]: term["mm"] for term in get_plan(field)["advice"]["needTerms"]
    }


@pytest.mark.parametrize(
    "options",
    [
        {},
        {"rain_mm_by_offset": {-3: 200}},
        {"moistures_pct": (23, 21, 19)},
        {"moistures_pct": [40]},
    ],
    ids=["dry", "heavy_rain", "sensor", "wet_sensor"],
)
def test_terms_add_up_to_the_need(user, get_plan, get_terms, options):
    field = create_wheat(user, **options)

    assert sum(get_terms(field).values()) == pytest.approx(get_plan(field)["netMm"], abs=0.5)


@pytest.mark.parametrize(
    "options", [{}, {"rain_mm_by_offset": {-3: 200}}, {"moistures_pct": (23, 21, 19)}]
)
def test_crop_use_is_the_evapotranspiration_since_the_watering(user, get_plan, get_terms, options):
    field = create_wheat(user, 8, passes=(), et0_mm=4.6, **options)

    assert get_terms(field)["crop_use"] == pytest.approx(8 * 4.6 * get_plan(field)["kc"], abs=2)


def test_rain_counts_with_its_effective_depth(user, get_terms):
    assert get_terms(create_wheat(user, rain_mm_by_offset={-3: 20}))["rain"] == -16


def test_dry_soil_check_adds_to_the_need(user, get_terms):
    field = create_wheat(user, 5)
    save_soil_check(field, field.get_local_date(), SoilFeel.DRY)
    db.session.commit()

    assert get_terms(field)["soil_check"] > 0


def test_image_that_changes_nothing_is_not_listed(user, get_terms):
    assert "satellite" not in get_terms(create_wheat(user, 1))


@pytest.fixture
def due_paddy(user):
    create_paddy_field(user, watered_days_ago=7)
    return list_owned_fields(user)[0]


def test_paddy_terms_add_up_to_its_refill(due_paddy, get_plan, get_terms):
    watering = get_plan(due_paddy)["advice"]["days"][0]["watering"]

    assert sum(get_terms(due_paddy).values()) == pytest.approx(watering["netMm"], abs=3)


def test_paddy_crop_use_excludes_seepage(due_paddy, get_plan, get_terms):
    etc_mm = get_plan(due_paddy)["advice"]["days"][0]["etcMm"]

    assert get_terms(due_paddy)["crop_use"] == pytest.approx(7 * etc_mm, abs=2)


def test_paddy_terms_add_up_to_its_net_need(due_paddy, get_plan, get_terms):
    assert sum(get_terms(due_paddy).values()) == round(get_plan(due_paddy)["netMm"]) == 53
