from sqlalchemy import select

from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.database import db
from neerbhoomi.prices.models import Market, MarketPrice

ROW = "Punjab,Ludhiana,Khanna APMC,Wheat,Other,FAQ,05/01/2027,2500,2700,2640"
KHANNA = Place("Khanna", "Ludhiana", "Punjab", 30.70, 76.22)


def list_values(column):
    return db.session.scalars(select(column)).all()


def test_second_import_changes_nothing(import_prices):
    import_prices(ROW)

    result = import_prices(ROW)

    assert "0 imported, 1 unchanged, 0 skipped" in result.output
    assert list_values(MarketPrice.modal_price) == [2640]


def test_corrected_price_replaces_the_stored_one(import_prices):
    import_prices(ROW)

    import_prices(ROW.replace("2640", "2650").replace("Khanna APMC", "KHANNA"))

    assert list_values(MarketPrice.modal_price) == [2650]


def test_repeated_row_is_reported(import_prices):
    result = import_prices(ROW, ROW)

    assert "prices.csv:3: skipped: same market" in result.output
    assert result.exit_code == 0


def test_file_without_usable_row_fails(import_prices):
    result = import_prices(ROW.replace("2640", "n/a"))

    assert "no usable row" in result.output
    assert result.exit_code == 1


def test_market_is_located_once_the_gazetteer_has_it(import_prices):
    assert "found by name only: Khanna" in import_prices(ROW).output
    replace_places("test", [KHANNA])

    import_prices(ROW)

    assert list_values(Market.lat) == [KHANNA.lat]


def test_district_seat_is_preferred_to_namesake_in_another_state(import_prices):
    namesake = Place("Khanna", "Mahoba", "Uttar Pradesh", 25.56, 80.07)
    replace_places("test", [namesake, Place("Ludhiana", "Ludhiana", "Punjab", 30.9, 75.85)])

    import_prices(ROW)

    assert list_values(Market.lat) == [30.9]
