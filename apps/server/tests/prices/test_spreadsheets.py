import zipfile
from datetime import date

import openpyxl
import pytest

from neerbhoomi.prices.exports import read_export
from neerbhoomi.prices.tables import ExportError

TODAY = date(2027, 1, 8)
HEADER = ["Market Name", "Commodity", "Modal Price (Rs./Quintal)", "Price Date", "Grade"]
HTML_REPORT = """
<div><table class="tableagmark_new" border="1">
  <tr><th>Market Name</th><th>Commodity</th><th>Modal Price<br>(Rs./Quintal)</th>
    <th>Price Date</th></tr>
  <tr><td><span>Khanna&nbsp;</span></td><td>Wheat</td><td>
    <span>2640</span></td><td>05 Jan 2027</td></tr>
</table></div>
"""


@pytest.fixture
def path(tmp_path):
    return tmp_path / "Agmarknet_Price_Report.xls"


def write_workbook(path, *rows):
    workbook = openpyxl.Workbook()
    sheet = workbook.create_sheet("Prices")
    for row in (["Daily price report"], [], HEADER, *rows):
        sheet.append(row)
    workbook.save(path)


def list_prices(path):
    return [(row.market.name, row.modal_price, row.date) for row in read_export(path, TODAY).rows]


def test_html_table_named_xls_is_read(path):
    path.write_text(HTML_REPORT)

    assert list_prices(path) == [("Khanna", 2640, date(2027, 1, 5))]


@pytest.mark.parametrize("cells", [[2640.5, date(2027, 1, 5)], ["2,640.50", "05/01/2027"]])
def test_workbook_with_typed_or_text_cells_is_read(path, cells):
    write_workbook(path, ["Khanna", "Wheat", *cells])

    assert list_prices(path) == [("Khanna", 2640.5, date(2027, 1, 5))]


def test_workbook_whose_dates_were_partly_converted_is_refused(path):
    write_workbook(
        path, ["Khanna", "Wheat", 2640, date(2026, 5, 12)], ["Khanna", "Wheat", 2650, "25/12/2026"]
    )

    with pytest.raises(ExportError, match="day and month may be exchanged"):
        list_prices(path)


def test_archive_that_is_no_workbook_is_refused(path):
    zipfile.ZipFile(path, "w").close()

    with pytest.raises(ExportError, match="ZIP archive"):
        list_prices(path)
