"""The cells of a CSV file, an HTML table or a workbook, as text."""

import csv
import io
import zipfile
from collections.abc import Iterator
from datetime import datetime
from pathlib import Path

import lxml.html
import openpyxl

from neerbhoomi.prices.values import NUMERIC_DATE_PATTERN

DELIMITERS = ",;\t|"

# Each row has its number in the file, and its cells.
type Table = Iterator[tuple[int, list[str]]]


class ExportError(ValueError):
    """The whole file is unusable."""


def read_delimited_table(text: str, delimiter: str) -> Table:
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True)
    try:
        for cells in reader:
            yield reader.line_num, cells
    except csv.Error as error:
        raise ExportError(f"the file is not valid CSV: {error}") from None


def read_html_table(text: str) -> Table:
    parser = lxml.html.HTMLParser(encoding="utf-8")
    document = lxml.html.document_fromstring(f"<html>{text}".encode(), parser)
    for number, row in enumerate(document.iter("tr"), start=1):
        yield number, [cell.text_content() for cell in row.iterchildren("th", "td")]


def format_cell(value: object) -> str:
    if isinstance(value, float):
        return f"{value:.2f}"
    return "" if value is None else str(value)


def reject_partly_converted_dates(column: tuple[object, ...]) -> None:
    """A month-first spreadsheet turns 05/01 into 1 May, and leaves 25/01 as text."""
    texts = [value for value in column if NUMERIC_DATE_PATTERN.fullmatch(str(value))]
    if texts and any(isinstance(value, datetime) for value in column):
        raise ExportError(
            f"date {texts[0]!r} is text among date cells, so day and month may be exchanged in "
            "those; import the file as it was downloaded"
        )


def list_sheet_tables(path: Path) -> Iterator[Table]:
    try:
        workbook = openpyxl.load_workbook(io.BytesIO(path.read_bytes()), data_only=True)
    except (KeyError, OSError, SyntaxError, ValueError, zipfile.BadZipFile):
        raise ExportError("the file is a ZIP archive but not an .xlsx workbook") from None
    for sheet in workbook.worksheets:
        for column in sheet.iter_cols(values_only=True):
            reject_partly_converted_dates(column)
        yield enumerate((list(map(format_cell, row)) for row in sheet.values), start=1)


def list_tables(path: Path) -> list[Table]:
    """Return the ways to read path. Its suffix is ignored, since Agmarknet names HTML ".xls"."""
    if zipfile.is_zipfile(path):
        return list(list_sheet_tables(path))
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError:
        raise ExportError('the file is not UTF-8 text; save it as "CSV UTF-8" or .xlsx') from None
    if text.lstrip().startswith("<"):
        return [read_html_table(text)]
    return [read_delimited_table(text, delimiter) for delimiter in DELIMITERS]
