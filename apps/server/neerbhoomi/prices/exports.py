"""Reads the price exports of Agmarknet and data.gov.in."""

import re
from dataclasses import dataclass, field
from datetime import date
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from neerbhoomi.prices.commodities import Commodity, identify_commodity
from neerbhoomi.prices.tables import ExportError, Table, list_tables
from neerbhoomi.prices.values import DateOrderError, parse_date, parse_price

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


def read_header(table: Table) -> list[str | None] | None:
    """Consume table up to its header. Return the columns, with None for one that is not read."""
    for _, names in islice(table, MAX_TITLE_LINE_COUNT):
        columns = [
            COLUMN_BY_HEADER.get(HEADER_NOISE_PATTERN.sub("", name.lower())) for name in names
        ]
        if all(column in columns for column in REQUIRED_COLUMNS):
            return columns
    return None


def parse_row(
    line_number: int,
    columns: list[str | None],
    values: list[str],
    today: date,
    is_month_first: bool,
) -> PriceRow:
    if len(values) < len(columns) or any(values[len(columns) :]):
        raise ValueError(f"row has {len(values)} values, expected {len(columns)}")
    cells = dict(zip(columns, values, strict=False))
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


def read_export(path: Path, today: date, *, is_month_first: bool = False) -> Export:
    """Return the rows of path. Numeric dates are day first, as every Indian export writes them."""
    tables = [(table, columns) for table in list_tables(path) if (columns := read_header(table))]
    if not tables:
        raise ExportError(
            f"none of the first {MAX_TITLE_LINE_COUNT} lines is a header with Market, Commodity, "
            "Modal Price, and Arrival Date or Price Date"
        )
    export = Export()
    for table, columns in tables:
        for line_number, cells in table:
            values = [" ".join(cell.replace("\0", "").split()) for cell in cells]
            if not any(values):
                continue
            try:
                export.rows.append(parse_row(line_number, columns, values, today, is_month_first))
            except DateOrderError as error:
                raise ExportError(f"line {line_number}: {error}") from None
            except ValueError as error:
                export.skipped_rows.append(SkippedRow(line_number, str(error)))
    return export
