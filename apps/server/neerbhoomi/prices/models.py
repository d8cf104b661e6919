import datetime as dt

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.database import Base


class Market(Base):
    __tablename__ = "markets"

    id: Mapped[int] = mapped_column(primary_key=True)
    # State, district and name, without the differences of case and punctuation between exports.
    key: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    town: Mapped[str]
    district: Mapped[str]
    town_phonetic_key: Mapped[str] = mapped_column(index=True)
    district_phonetic_key: Mapped[str] = mapped_column(index=True)
    # None if the gazetteer has neither the town nor its district's seat.
    lat: Mapped[float | None]
    lon: Mapped[float | None]


class MarketPrice(Base):
    """One row of an export. Prices are in rupees per quintal."""

    __tablename__ = "market_prices"
    __table_args__ = (Index(None, "crop_code", "market_id", "date"),)

    market_id: Mapped[int] = mapped_column(
        ForeignKey("markets.id", ondelete="CASCADE"), primary_key=True
    )
    crop_code: Mapped[str] = mapped_column(primary_key=True)
    # Such as "dry" or "basmati". Empty for the form in which the crop is usually sold.
    form: Mapped[str] = mapped_column(primary_key=True)
    variety: Mapped[str] = mapped_column(primary_key=True)
    grade: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    modal_price: Mapped[float]
    min_price: Mapped[float | None]
    max_price: Mapped[float | None]
