import pytest

from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.storage import replace_places


@pytest.fixture(autouse=True)
def towns(dialogue, field):
    replace_places(
        "test",
        [
            Place("Khanna", "Ludhiana", "Punjab", 30.70, 76.22),
            Place("Karnal", "Karnal", "Haryana", 29.69, 76.98),
            Place("Rajkot", "Rajkot", "Gujarat", 22.30, 70.80),
        ],
    )


def build_row(price, day="07/01/2027", market="Punjab,Ludhiana,Khanna", commodity="Wheat"):
    return f"{market},{commodity},Other,FAQ,{day},0,0,{price}"


def test_nearest_market_is_quoted_with_distance_and_date(dialogue, import_prices):
    import_prices(build_row(2640), build_row(2700, market="Haryana,Karnal,Karnal"))

    text = dialogue.ask("What is the price of wheat?").text

    assert "Khanna, 57 kilometres from your field, for 2,640 rupees a quintal on 7 January" in text


def test_market_named_in_hindi_is_quoted(dialogue, import_prices):
    import_prices(build_row(2640), build_row(2700, market="Haryana,Karnal,Karnal"))

    assert "2,700" in dialogue.ask("करनाल मंडी में गेहूँ का भाव क्या है", "hi").text


def test_trend_compares_with_a_week_before(dialogue, import_prices):
    import_prices(build_row(2640), build_row(2635, "06/01/2027"), build_row(2560, "30/12/2026"))

    assert "80 rupees more than on 30 December" in dialogue.ask("wheat mandi rate").text


def test_old_price_is_called_old(dialogue, import_prices):
    import_prices(build_row(2400, "20/11/2026"))

    text = dialogue.ask("wheat mandi rate").text

    assert text.startswith("I have only an old price")
    assert "20 November 2026" in text


def test_distant_market_is_not_quoted_unless_named(dialogue, import_prices):
    import_prices(build_row(2900, market="Gujarat,Rajkot,Rajkot"))

    assert "2,900" not in dialogue.ask("wheat mandi rate").text
    assert "2,900" in dialogue.ask("and in Rajkot?").text


def test_named_form_is_quoted(dialogue, import_prices):
    import_prices(
        build_row(3000, commodity="Green Chilli"), build_row(15000, commodity="Dry Chillies")
    )

    assert "15,000" in dialogue.ask("What is the price of dry chilli?").text


def test_support_price_is_given_without_imported_prices(dialogue):
    text = dialogue.ask("What is the price of wheat?").text

    assert text.startswith("I have no mandi prices for wheat")
    assert "rabi marketing season 2027-28 is 2,610 rupees" in text


def test_crop_without_any_price_is_unanswered(dialogue):
    assert not dialogue.ask("What is the price of tomato?").is_answered
