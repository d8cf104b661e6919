"""Markets: their identity across exports, their position, and look-up by a spoken name."""

import re
from collections.abc import Collection

from rapidfuzz.distance import Indel
from sqlalchemy import select

from neerbhoomi.gazetteer.models import PlaceName
from neerbhoomi.gazetteer.places import Place, build_name_keys
from neerbhoomi.gazetteer.search import score_region, search_by_name
from neerbhoomi.infrastructure.database import db
from neerbhoomi.prices.exports import MarketName
from neerbhoomi.prices.models import Market

COMMITTEE_PATTERN = re.compile(r"\bAPMC\b", re.IGNORECASE)
YARD_PATTERN = re.compile(
    r"\(.*|\b(new|grain|vegetable|veg|fruit|sub|main|market|mandi|yard)\b", re.IGNORECASE
)
# Unrelated short words can share a phonetic key, so their spelling has to be close too.
MIN_SPELLING_SIMILARITY = 0.6
# Almost any word is the name of some village.
MIN_TOWN_POPULATION = 50_000
MIN_TOWN_SIMILARITY = 0.8


def remove_matches(pattern: re.Pattern[str], name: str) -> str:
    return " ".join(pattern.sub("", name).split()).replace(" ,", ",").strip(",-. ") or name


def locate_town(town: str, district: str, state: str) -> Place | None:
    """Return town if the gazetteer has it in district, and otherwise the district's seat."""
    for name, required_district in ((town, district), (district, "")):
        for place in search_by_name(f"{name},{district},{state}") if name else ():
            pairs = ((name, place.name), (required_district, place.district), (state, place.state))
            if all(not expected or score_region(expected, actual) for expected, actual in pairs):
                return place
    return None


def build_market(market_name: MarketName) -> Market:
    name = remove_matches(COMMITTEE_PATTERN, market_name.name)
    name = re.sub(r"\s*\(\s*(.*?)\s*\)", r" (\1)", name.title() if name.isupper() else name)
    town = remove_matches(YARD_PATTERN, name)
    district = market_name.district.partition("(")[0].strip()
    return Market(
        key="/".join(
            build_name_keys(part).spelling for part in (market_name.state, district, name)
        ),
        name=name,
        town=town,
        district=district,
        town_phonetic_key=build_name_keys(town).phonetic,
        district_phonetic_key=build_name_keys(district).phonetic,
    )


def register_markets(market_names: Collection[MarketName]) -> dict[MarketName, Market]:
    """Return the market of each name, after storing new ones and locating unlocated ones."""
    markets_by_key = {market.key: market for market in db.session.scalars(select(Market))}
    markets = {}
    for market_name in market_names:
        new_market = build_market(market_name)
        market = markets[market_name] = markets_by_key.setdefault(new_market.key, new_market)
        if market.lat is None and (
            place := locate_town(
                market.town, market.district, market_name.state.removeprefix("NCT of ")
            )
        ):
            market.lat, market.lon = place.lat, place.lon
    db.session.add_all(markets.values())
    db.session.flush()
    return markets


def find_named_markets(names: Collection[str]) -> list[Market]:
    """Return the markets whose town is one of names, in any script, or else whose district is."""
    spelling_by_key = {keys.phonetic: keys.spelling for keys in map(build_name_keys, names)}
    if not spelling_by_key:
        return []

    def is_named(name: str) -> bool:
        keys = build_name_keys(name)
        spelling = spelling_by_key.get(keys.phonetic)
        return spelling is not None and (
            Indel.normalized_similarity(spelling, keys.spelling) >= MIN_SPELLING_SIMILARITY
        )

    markets = db.session.scalars(
        select(Market).where(
            Market.town_phonetic_key.in_(spelling_by_key)
            | Market.district_phonetic_key.in_(spelling_by_key)
        )
    ).all()
    return [market for market in markets if is_named(market.town)] or [
        market for market in markets if is_named(market.district)
    ]


def find_named_town(names: Collection[str]) -> Place | None:
    """Return the largest town that is one of names, in any script."""
    spelling_by_key = {keys.phonetic: keys.spelling for keys in map(build_name_keys, names)}
    if not spelling_by_key:
        return None
    towns = db.session.scalars(
        select(PlaceName)
        .where(
            PlaceName.phonetic_key.in_(spelling_by_key), PlaceName.population >= MIN_TOWN_POPULATION
        )
        .order_by(PlaceName.population.desc())
    )
    for town in towns:
        spelling = spelling_by_key[town.phonetic_key]
        if Indel.normalized_similarity(spelling, town.spelling_key) >= MIN_TOWN_SIMILARITY:
            return Place(town.name, town.district, town.state, town.lat, town.lon)
    return None
