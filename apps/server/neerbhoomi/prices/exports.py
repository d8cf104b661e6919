"""Reads the CSV exports of Agmarknet and data.gov.in."""

import csv
import re
from dataclasses import dataclass, field
from datetime import date
from pathlib import Path
from typing import NamedTuple

from neerbhoomi.prices.commodities import Commodity, identify_commodity
from neerbhoomi.prices.values import DateOrderError, parse_date, parse_price

DELIMITERS = ",;\t|"
MAX_TITLE_LINE_COUNT = 30
# Lower values are prices of a bunch or a piece.
MIN_QUINTAL_PRICE = 50
QUINTAL_PATTERN = re.compile("quintal|qtl", re.IGNORECASE)
# Removes data.gov.in's escaped space, the legacy price unit, and punctuation.
HEADER_NOISE_PATTERN = re.compile(r"_x0020_|rs\W*quintal|[^a-z]")
COLUMN_BY_HEADER = {
    "state": "state",
    "stateut": "state",
    "statename": "state",
    "district": "district",
    "districtname": "district",
    "market": "market",
    "marketname": "market",
    "commodity": "commodity",
    "variety": "variety",
    "grade": "grade",
    "minprice": "min_price",
    "maxprice": "max_price",
    "modalprice": "modal_price",
    "priceunit": "unit",
    "date": "date",
    "arrivaldate": "date",
    "pricedate": "date",
    "reporteddate": "date",
}
REQUIRED_COLUMNS = ("market", "commodity", "modal_price", "date")


class ExportError(ValueError):
    """The whole file is unusable."""


class MarketName(NamedTuple):
    state: str
    district: str
    name: str


@dataclass(frozen=True)
class PriceRow:
    line_number: int
    market: MarketName
    commodity: Commodity
    variety: str
    grade: str
    date: date
    modal_price: float
    min_price: float | None
    max_price: float | None


class SkippedRow(NamedTuple):
    line_number: int
    reason: str


@dataclass
class Export:
    rows: list[PriceRow] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)


class Header(NamedTuple):
    line_number: int
    delimiter: str
    # None for a column that is not read.
    columns: list[str | None]


def find_header(lines: list[str]) -> Header:
    for line_number, line in enumerate(lines[:MAX_TITLE_LINE_COUNT], start=1):
        for delimiter in DELIMITERS:
            names = next(csv.reader([line.lower()], delimiter=delimiter))
            columns = [COLUMN_BY_HEADER.get(HEADER_NOISE_PATTERN.sub("", name)) for name in names]
            if all(column in columns for column in REQUIRED_COLUMNS):
                return Header(line_number, delimiter, columns)
    raise ExportError(
        f"none of the first {MAX_TITLE_LINE_COUNT} lines is a header with Market, Commodity, "
        "Modal Price, and Arrival Date or Price Date"
    )


def parse_row(
    line_number: int, header: Header, values: list[str], today: date, is_month_first: bool
) -> PriceRow:
    if len(values) < len(header.columns) or any(values[len(header.columns) :]):
        raise ValueError(f"row has {len(values)} values, expected {len(header.columns)}")
    cells = dict(zip(header.columns, values, strict=False))
    for column in REQUIRED_COLUMNS:
        if not cells[column]:
            raise ValueError(f"{column} is empty")
    if (unit := cells.get("unit")) and not QUINTAL_PATTERN.search(unit):
        raise ValueError(f"unit {unit!r} is not rupees per quintal")
    price_date = parse_date(cells["date"], is_month_first)
    if price_date > today:
        raise ValueError(f"date {cells['date']!r} is in the future ({price_date})")
    min_price, modal_price, max_price = (
        parse_price(cells.get(column, "")) for column in ("min_price", "modal_price", "max_price")
    )
    if modal_price is None or modal_price < MIN_QUINTAL_PRICE:
        raise ValueError(f"modal_price {cells['modal_price']!r} is too low for a quintal")
    if not (min_price or modal_price) <= modal_price <= (max_price or modal_price):
        raise ValueError(f"modal_price {modal_price} is outside {min_price} to {max_price}")
    return PriceRow(
        line_number=line_number,
        market=MarketName(cells.get("state", ""), cells.get("district", ""), cells["market"]),
        commodity=identify_commodity(cells["commodity"]),
        variety=cells.get("variety", ""),
        grade=cells.get("grade", ""),
        date=price_date,
        modal_price=modal_price,
        min_price=min_price,
        max_price=max_price,
    )


def parse_lines(lines: list[str], today: date, is_month_first: bool) -> Export:
    header = find_header(lines)
    reader = csv.reader(
        lines[header.line_number :], delimiter=header.delimiter, skipinitialspace=True
    )
    export = Export()
    for raw_values in reader:
        line_number = header.line_number + reader.line_num
        values = [" ".join(value.replace("\0", "").split()) for value in raw_values]
        if not any(values):
            continue
        try:
            export.rows.append(parse_row(line_number, header, values, today, is_month_first))
        except DateOrderError as error:
            raise ExportError(f"line {line_number}: {error}") from None
        except ValueError as error:
            export.skipped_rows.append(SkippedRow(line_number, str(error)))
    return export


def read_export(path: Path, today: date, *, is_month_first: bool = False) -> Export:
    """Return the rows of path. Numeric dates are day first, as every Indian export writes them."""
    try:
        with path.open(encoding="utf-8-sig") as file:
            return parse_lines(file.readlines(), today, is_month_first)
    except UnicodeDecodeError:
        raise ExportError('the file is not UTF-8 text; save it as "CSV UTF-8"') from None
    except csv.Error as error:
        raise ExportError(f"the file is not valid CSV: {error}") from None
