"""Invented mandi prices, dated relative to today."""

from datetime import timedelta

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.prices.commodities import Commodity
from neerbhoomi.prices.exports import Export, MarketName, PriceRow
from neerbhoomi.prices.storage import store_export

# Rupees a quintal.
COMMON_PRICES = {
    "rice": 2380,
    "maize": 2100,
    "pearl_millet": 2400,
    "chickpea": 5700,
    "green_gram": 8200,
    "black_gram": 7600,
    "pigeon_pea": 7300,
    "groundnut": 6800,
    "sesame": 11000,
    "cotton": 7400,
    "onion": 1800,
    "tomato": 1600,
}
NORTHERN_PRICES = {**COMMON_PRICES, "wheat": 2520, "potato": 900, "mustard": 6100, "soybean": 4600}
SOUTHERN_PRICES = {**COMMON_PRICES, "banana": 2600, "turmeric": 13200, "coconut": 4200}
PRICES_BY_MARKET = {
    MarketName("Punjab", "Ludhiana", "Jagraon"): NORTHERN_PRICES,
    MarketName("Punjab", "Ludhiana", "Khanna"): NORTHERN_PRICES,
    MarketName("Punjab", "Ludhiana", "Ludhiana"): NORTHERN_PRICES,
    MarketName("Madhya Pradesh", "Indore", "Indore"): NORTHERN_PRICES,
    MarketName("Madhya Pradesh", "Vidisha", "Vidisha"): NORTHERN_PRICES,
    MarketName("Tamil Nadu", "Thanjavur", "Thanjavur"): SOUTHERN_PRICES,
    MarketName("Tamil Nadu", "Salem", "Salem"): SOUTHERN_PRICES,
    MarketName("Tamil Nadu", "Erode", "Erode"): SOUTHERN_PRICES,
}
FACTOR_BY_AGE_DAYS = {1: 1.0, 8: 0.98}
RUPEES_BETWEEN_MARKETS = 15


def seed_sample_prices() -> None:
    """Store yesterday's and last week's prices at markets near the sample farms."""
    today = get_current_time().date()
    rows = [
        PriceRow(
            0,
            market,
            Commodity(crop_code),
            "Sample",
            "FAQ",
            today - timedelta(days=age_days),
            round(rupees * factor) + index * RUPEES_BETWEEN_MARKETS,
            None,
            None,
        )
        for index, (market, prices) in enumerate(PRICES_BY_MARKET.items())
        for crop_code, rupees in prices.items()
        for age_days, factor in FACTOR_BY_AGE_DAYS.items()
    ]
    store_export(Export(rows))
    db.session.commit()
