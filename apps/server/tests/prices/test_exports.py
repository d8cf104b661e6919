from datetime import date

import pytest

from neerbhoomi.prices.commodities import identify_commodity
from neerbhoomi.prices.exports import read_export
from neerbhoomi.prices.tables import ExportError
from neerbhoomi.prices.values import parse_date, parse_price

TODAY = date(2027, 1, 8)
HEADER = "Market,Commodity,Min Price,Max Price,Modal Price,Price Unit,Price Date"
LAYOUTS = {
    "data.gov.in": (
        "State,District,Market,Commodity,Variety,Grade,Arrival_Date,"
        "Min_x0020_Price,Max_x0020_Price,Modal_x0020_Price\n"
        "Punjab,Ludhiana,Khanna,Wheat,Other,FAQ,05/01/2027,2500,2700,2640"
    ),
    "legacy with a byte-order mark": (
        "\ufeffSl no.,District Name,Market Name,Commodity,Variety,Grade,Min Price (Rs./Quintal),"
        "Max Price (Rs./Quintal),Modal Price (Rs./Quintal),Price Date\r\n"
        "1,Ludhiana,Khanna,Wheat,Other,FAQ,0,0,2640,05-Jan-27\r\n"
    ),
    "title and empty rows": (
        f",,Daily Price Report,,\n\n{HEADER}\n,,,,,,\n"
        'Khanna,Wheat,"2,500.00","2,700.00","2,640.00",Rs./Quintal,05-01-2027\n\n'
    ),
    "semicolons": f"{HEADER.replace(',', ';')}\nKhanna;Wheat;;;2.640,00;Rs./Quintal;05.01.2027",
}


@pytest.fixture
def read_text(tmp_path):
    def read(text, encoding="utf-8", **options):
        path = tmp_path / "export.csv"
        path.write_bytes(text.encode(encoding))
        return read_export(path, TODAY, **options)

    return read


@pytest.mark.parametrize("layout", LAYOUTS)
def test_layout_is_read(read_text, layout):
    export = read_text(LAYOUTS[layout])

    values = [(row.market.name, row.date, row.modal_price) for row in export.rows]
    assert values == [("Khanna", date(2027, 1, 5), 2640)]
    assert export.skipped_rows == []


@pytest.mark.parametrize(
    "text", ["03/12/2026", "3-12-26", "2026-12-03", "03 Dec 2026", "03/12/2026 00:00", "46359"]
)
def test_date_spelling_is_read(text):
    assert parse_date(text, is_month_first=False) == date(2026, 12, 3)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,25,000", 125_000),
        ("2,565.50", 2565.5),
        ("2565,5", 2565.5),
        ("₹ 2 565", 2565),
        ("0", None),
    ],
)
def test_price_spelling_is_read(text, expected):
    assert parse_price(text) == expected


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Khanna,Wheat,,,2.640,,05/01/2027", "price '2.640' is ambiguous"),
        ("Khanna,Wheat,,,-2640,,05/01/2027", "price '-2640' is not a positive number"),
        ("Khanna,Wheat,,,12,,05/01/2027", "modal_price '12' is too low"),
        ("Khanna,Wheat,2500,2700,26400,,05/01/2027", "modal_price 26400.0 is outside"),
        ("Khanna,Wheat,,,2640,Rs./Bundle,05/01/2027", "unit 'Rs./Bundle'"),
        ("Khanna,Wheat,,,2640,,Jan 2027", "date 'Jan 2027' is not a day, month and year"),
        ("Khanna,Wheat,,,2640,,09/01/2027", "date '09/01/2027' is in the future"),
        ("Khanna,Wheat,,,2,640,,05/01/2027", "row has 8 values, expected 7"),
        (",Wheat,,,2640,,05/01/2027", "market is empty"),
    ],
)
def test_invalid_row_is_skipped_with_its_line_and_reason(read_text, row, expected_reason):
    [skipped_row] = read_text(f"Title\n{HEADER}\n{row}").skipped_rows

    assert skipped_row.line_number == 3
    assert skipped_row.reason.startswith(expected_reason)


def test_month_first_date_rejects_the_file(read_text):
    with pytest.raises(ExportError, match=r"line 3: .* pass --month-first"):
        read_text(f"{HEADER}\nKhanna,Wheat,,,2640,,12/03/2026\nKhanna,Wheat,,,2640,,12/25/2026")


def test_month_first_option_exchanges_day_and_month(read_text):
    export = read_text(f"{HEADER}\nKhanna,Wheat,,,2640,,12/03/2026", is_month_first=True)

    assert export.rows[0].date == date(2026, 12, 3)


def test_file_without_header_is_rejected(read_text):
    with pytest.raises(ExportError, match="header"):
        read_text("Khanna,Wheat,2640")


def test_other_encoding_is_rejected(read_text):
    with pytest.raises(ExportError, match="UTF-8"):
        read_text(LAYOUTS["semicolons"], encoding="utf-16")


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Paddy(Common)", ("rice", "")),
        ("Paddy(Basmati)", ("rice", "basmati")),
        ("Rice", ("milled_rice", "")),
        ("Green Gram (Moong)(Whole)", ("green_gram", "")),
        ("Mustard Oil", ("mustard_oil", "")),
    ],
)
def test_commodity_is_identified(name, expected):
    assert identify_commodity(name) == expected
