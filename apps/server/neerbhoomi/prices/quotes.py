"""The latest prices of a crop at named or nearby markets."""

import math
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple

from sqlalchemy import ColumnElement, Float, and_, cast, func, null, or_, select, true

from neerbhoomi.infrastructure.database import db
from neerbhoomi.prices.models import Market, MarketPrice

KM_PER_DEGREE = 111.2
# A price from further away says nothing about what the farmer would be paid.
MAX_DISTANCE_KM = 500
CANDIDATE_MARKET_COUNT = 30
QUOTE_COUNT = 3
# Ranks a market 35 km further away equal to a price that is a week older.
KM_PER_DAY_OF_AGE = 5
MAX_CURRENT_AGE = timedelta(days=7)
MIN_TREND_SPAN = timedelta(days=7)
MAX_TREND_SPAN = timedelta(days=31)


class Candidate(NamedTuple):
    market: Market
    distance_km: float | None
    last_date: date


@dataclass(frozen=True)
class Quote:
    market: Market
    distance_km: float | None
    price: MarketPrice
    # Of the same form, variety and grade: about a week before, or else the earliest since.
    earlier_price: MarketPrice | None

    def is_old(self, today: date) -> bool:
        return today - self.price.date > MAX_CURRENT_AGE


def build_distance_km(position: tuple[float, float] | None) -> ColumnElement[float]:
    if position is None:
        return cast(null(), Float)
    lat, lon = position
    north, east = Market.lat - lat, (Market.lon - lon) * math.cos(math.radians(lat))
    return func.sqrt(north * north + east * east) * KM_PER_DEGREE


def build_quote(market: Market, distance_km: float | None, prices: Sequence[MarketPrice]) -> Quote:
    """Quote the middle variety of the latest day. prices is ordered by date, then modal_price."""
    latest_prices = [price for price in prices if price.date == prices[-1].date]
    usual_prices = [price for price in latest_prices if not price.form] or latest_prices
    latest = usual_prices[(len(usual_prices) - 1) // 2]
    history = [
        price
        for price in prices
        if (price.form, price.variety, price.grade) == (latest.form, latest.variety, latest.grade)
        and price.date < latest.date
    ]
    week_old_prices = [price for price in history if latest.date - price.date >= MIN_TREND_SPAN]
    earlier_price = week_old_prices[-1] if week_old_prices else next(iter(history), None)
    return Quote(market, distance_km, latest, earlier_price)


def list_quotes(
    crop_code: str,
    today: date,
    *,
    position: tuple[float, float] | None,
    market_ids: Collection[int] = (),
    form: str | None = None,
) -> list[Quote]:
    """Return the quotes that are nearest to position (lat, lon) and newest, best first."""
    is_crop = and_(MarketPrice.crop_code == crop_code, MarketPrice.form == form if form else true())
    distance_km = build_distance_km(position)
    latest = (
        select(MarketPrice.date)
        .where(is_crop, MarketPrice.market_id == Market.id)
        .order_by(MarketPrice.date.desc())
        .limit(1)
        .lateral()
    )
    candidates = db.session.execute(
        select(Market, distance_km.label("distance_km"), latest.c.date)
        .join(latest, true())
        .where(Market.id.in_(market_ids) if market_ids else distance_km <= MAX_DISTANCE_KM)
        .order_by(distance_km, latest.c.date.desc(), Market.id)
        .limit(CANDIDATE_MARKET_COUNT)
    ).all()
    best_candidates = sorted(
        map(Candidate._make, candidates),
        key=lambda item: (
            (item.distance_km or 0) + KM_PER_DAY_OF_AGE * (today - item.last_date).days
        ),
    )[:QUOTE_COUNT]
    if not best_candidates:
        return []

    is_recent = or_(
        *(
            and_(MarketPrice.market_id == market.id, MarketPrice.date >= last_date - MAX_TREND_SPAN)
            for market, _, last_date in best_candidates
        )
    )
    prices = db.session.scalars(
        select(MarketPrice)
        .where(is_crop, is_recent)
        .order_by(MarketPrice.date, MarketPrice.modal_price, MarketPrice.variety)
    ).all()
    return [
        build_quote(market, distance, [price for price in prices if price.market_id == market.id])
        for market, distance, _ in best_candidates
    ]
