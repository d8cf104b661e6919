"""Stores the rows of an export. Storing the same rows again changes nothing."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, exists, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.prices.exports import Export, PriceRow, SkippedRow
from neerbhoomi.prices.markets import register_markets
from neerbhoomi.prices.models import MarketPrice

PRICE_RETENTION = timedelta(days=365)
KEY_COLUMNS = ("market_id", "crop_code", "form", "variety", "grade", "date")
PRICE_COLUMNS = ("modal_price", "min_price", "max_price")


@dataclass(frozen=True)
class ImportReport:
    # New rows, and rows whose prices differed from the stored ones.
    stored_count: int
    unchanged_count: int
    skipped_rows: list[SkippedRow]
    unlocated_market_names: list[str]


def upsert_prices(rows_by_key: dict[tuple[object, ...], PriceRow]) -> int:
    """Return the number of rows that were inserted or changed."""
    if not rows_by_key:
        return 0
    statement = insert(MarketPrice)
    new_prices = {name: statement.excluded[name] for name in PRICE_COLUMNS}
    stored_prices = tuple_(*(MarketPrice.__table__.c[name] for name in PRICE_COLUMNS))
    upsert = statement.on_conflict_do_update(
        index_elements=KEY_COLUMNS,
        set_=new_prices,
        where=stored_prices.is_distinct_from(tuple_(*new_prices.values())),
    ).returning(MarketPrice.market_id)
    parameters = [
        dict(zip(KEY_COLUMNS, key, strict=True))
        | {name: getattr(row, name) for name in PRICE_COLUMNS}
        for key, row in rows_by_key.items()
    ]
    return len(db.session.connection().execute(upsert, parameters).all())


def store_export(export: Export) -> ImportReport:
    markets = register_markets(dict.fromkeys(row.market for row in export.rows))
    skipped_rows = list(export.skipped_rows)
    rows_by_key: dict[tuple[object, ...], PriceRow] = {}
    for row in export.rows:
        key = (markets[row.market].id, *row.commodity, row.variety, row.grade, row.date)
        first_row = rows_by_key.setdefault(key, row)
        if first_row is not row:
            reason = (
                f"same market, commodity, variety, grade and date as line {first_row.line_number}"
            )
            skipped_rows.append(SkippedRow(row.line_number, reason))
    stored_count = upsert_prices(rows_by_key)
    return ImportReport(
        stored_count=stored_count,
        unchanged_count=len(rows_by_key) - stored_count,
        skipped_rows=sorted(skipped_rows),
        unlocated_market_names=sorted(
            {market.name for market in markets.values() if market.lat is None}
        ),
    )


def delete_superseded_prices() -> None:
    """Delete old prices, except a market's last ones for a crop, which are still quoted."""
    newer = aliased(MarketPrice)
    db.session.execute(
        delete(MarketPrice).where(
            MarketPrice.date < (get_current_time() - PRICE_RETENTION).date(),
            exists().where(
                newer.crop_code == MarketPrice.crop_code,
                newer.market_id == MarketPrice.market_id,
                newer.form == MarketPrice.form,
                newer.date > MarketPrice.date,
            ),
        ),
        execution_options={"synchronize_session": False},
    )
