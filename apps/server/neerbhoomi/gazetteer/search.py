"""Place search by name, PIN code or coordinates.

Misspellings are found by looking up every spelling one edit away in a B-tree index, so the time
does not grow with the number of places.
"""

import math
import re
from collections.abc import Iterator
from functools import lru_cache
from string import ascii_lowercase
from typing import NamedTuple
from urllib.parse import unquote

from rapidfuzz.distance import OSA
from sqlalchemy import ARRAY, ColumnElement, Executable, Text, any_, bindparam, func, select

from neerbhoomi.gazetteer.addresses import Address, parse_address, remove_village_label
from neerbhoomi.gazetteer.coordinates import parse_coordinates
from neerbhoomi.gazetteer.models import PlaceName
from neerbhoomi.gazetteer.places import NameKeys, Place, build_name_keys
from neerbhoomi.gazetteer.plus_codes import PLUS_CODE_PATTERN, Position, decode_plus_code
from neerbhoomi.gazetteer.regions import Region, find_region
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization.transliteration import romanize_text

MAX_RESULT_COUNT = 10
MAX_CANDIDATE_COUNT = 400
MIN_NAME_LENGTH = 2
MIN_PREFIX_LENGTH = 3
MAX_EDITED_NAME_LENGTH = 30
MAX_REGION_WORD_COUNT = 3
MAX_REGION_COUNT = 4
MIN_NAME_SCORE = 0.6
MIN_REGION_SCORE = 0.7
MIN_PHONETIC_SCORE = 0.7
PREFIX_SCORE = 0.74
REGION_WEIGHT = 0.5
# The fraction of a difference in spelling that is forgiven when the names sound alike.
PHONETIC_WEIGHT = 0.3
# A city outranks a village with an equally close name, but not one that is a letter closer.
POPULATION_WEIGHT = 0.01
# For each kind of label that a reading of the query leaves out.
READING_PENALTY = 0.05
# About 30 km, the reach of a tehsil.
NEARBY_DEGREES = 0.3
LINK_PATTERN = re.compile(r"https?://\S+")
PLACE_COLUMNS = [PlaceName.__table__.c[name] for name in Place._fields[:-1]]


class Candidate(NamedTuple):
    keys: NameKeys
    place: Place


class PlaceMatch(NamedTuple):
    score: float
    region_score: float
    place: Place


def build_candidate_query(*conditions: ColumnElement[bool]) -> Executable:
    return (
        select(PlaceName.spelling_key, PlaceName.phonetic_key, *PLACE_COLUMNS)
        .where(*conditions)
        .order_by(PlaceName.population.desc(), PlaceName.is_precise.desc(), PlaceName.id)
        .limit(bindparam("max_count"))
    )


# One string is sent several times faster than an array of hundreds. The subquery hides the edits
# from the planner, which would take longer to estimate their rows than to read them.
ANY_EDIT = any_(
    select(func.string_to_array(bindparam("edits"), ",")).scalar_subquery().cast(ARRAY(Text))
)
SIMILAR_SPELLING_QUERY = build_candidate_query(
    (PlaceName.spelling_key == ANY_EDIT) | (PlaceName.phonetic_key == bindparam("phonetic_key"))
)
SIMILAR_SOUND_QUERY = build_candidate_query(PlaceName.phonetic_key == ANY_EDIT)
PREFIX_QUERY = build_candidate_query(
    PlaceName.spelling_key > bindparam("prefix"), PlaceName.spelling_key < bindparam("upper_bound")
)
PIN_CODE_QUERY = build_candidate_query(PlaceName.pin_code == bindparam("pin_code"))


def list_single_edits(key: str) -> set[str]:
    """Return key with one letter inserted, replaced, deleted or swapped with the next."""
    edits = set()
    for index in range(len(key) + 1):
        head, tail = key[:index], key[index:]
        edits |= {head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]}
        edits |= {head + letter + rest for letter in ascii_lowercase for rest in (tail, tail[1:])}
    return edits


def format_edits(key: str) -> str:
    is_editable = MIN_PREFIX_LENGTH < len(key) <= MAX_EDITED_NAME_LENGTH
    return ",".join(list_single_edits(key)) if is_editable else key


def select_candidates(query: Executable, max_count: int, **parameters: str) -> list[Candidate]:
    rows = db.session.execute(query, {"max_count": max_count, **parameters}).all()
    return [Candidate(NameKeys._make(row[:2]), Place._make((*row[2:], ()))) for row in rows]


def find_candidates(name: NameKeys) -> list[Candidate]:
    spelling, phonetic_key = name
    candidates = select_candidates(
        SIMILAR_SPELLING_QUERY,
        MAX_CANDIDATE_COUNT,
        edits=format_edits(spelling),
        phonetic_key=phonetic_key,
    )
    if len(spelling) >= MIN_PREFIX_LENGTH:
        candidates += select_candidates(
            PREFIX_QUERY, MAX_CANDIDATE_COUNT // 4, prefix=spelling, upper_bound=f"{spelling}~"
        )
    if len(candidates) < MAX_RESULT_COUNT:
        candidates += select_candidates(
            SIMILAR_SOUND_QUERY, MAX_CANDIDATE_COUNT // 4, edits=format_edits(phonetic_key)
        )
    return candidates


def score_name(typed: NameKeys, stored: NameKeys) -> float:
    """Return a similarity from 0 to 1."""
    spelling_score = OSA.normalized_similarity(typed.spelling, stored.spelling)
    if typed.phonetic == stored.phonetic:
        return max(MIN_PHONETIC_SCORE, spelling_score + PHONETIC_WEIGHT * (1 - spelling_score))
    if stored.spelling.startswith(typed.spelling):
        return max(spelling_score, PREFIX_SCORE)
    return spelling_score


@lru_cache(maxsize=4096)
def score_region(typed_region: str, region_name: str) -> float:
    typed = build_name_keys(typed_region)
    initials = "".join(word[0] for word in region_name.split() if word[0].isupper()).lower()
    score = 1 if typed.spelling == initials else score_name(typed, build_name_keys(region_name))
    return score if score >= MIN_REGION_SCORE else 0


def score_regions(typed_region: str, places: list[Place]) -> list[float]:
    """Return how well each place fits a district, a state, or else a nearby town or tehsil."""
    scores = [
        max(score_region(typed_region, place.district), score_region(typed_region, place.state))
        for place in places
    ]
    if not places or any(scores):
        return scores
    phonetic_key = build_name_keys(typed_region).phonetic
    towns = select_candidates(SIMILAR_SOUND_QUERY, MAX_RESULT_COUNT, edits=phonetic_key)
    positions = [(town.place.lat, town.place.lon) for town in towns]
    return [
        any(math.dist((place.lat, place.lon), position) <= NEARBY_DEGREES for position in positions)
        for place in places
    ]


def score_places(address: Address) -> Iterator[PlaceMatch]:
    """Yield each place whose name resembles that of address."""
    typed = build_name_keys(address.name)
    if len(typed.spelling) < MIN_NAME_LENGTH:
        return
    candidates = find_candidates(typed)
    places = [candidate.place for candidate in candidates]
    scores_by_region = [
        score_regions(region, places) for region in address.regions[:MAX_REGION_COUNT]
    ]
    for index, (keys, place) in enumerate(candidates):
        if (name_score := score_name(typed, keys)) >= MIN_NAME_SCORE:
            region_score = sum(scores[index] for scores in scores_by_region)
            # The seat of a district ranks as if it were ten times as large.
            size = math.log10(1 + place.population) + (place.name == place.district)
            score = name_score + REGION_WEIGHT * region_score + POPULATION_WEIGHT * size
            yield PlaceMatch(score, region_score, place)


def search_by_name(query: str) -> list[Place]:
    addresses = parse_address(query)
    matches = [
        match._replace(score=match.score - index * READING_PENALTY)
        for index, address in enumerate(addresses)
        for match in score_places(address)
    ]
    if not any(match.score >= 1 for match in matches):
        # The last words can be a region that was typed without a comma.
        words = addresses[-1].name.split()
        for index in range(max(1, len(words) - MAX_REGION_WORD_COUNT), len(words)):
            name = remove_village_label(" ".join(words[:index]))
            address = Address(name, (" ".join(words[index:]),))
            matches += [match for match in score_places(address) if match.region_score > 0]
    matches.sort(key=lambda match: match.score, reverse=True)
    return list(dict.fromkeys(match.place for match in matches))[:MAX_RESULT_COUNT]


def search_by_pin_code(pin_code: str, typed_name: str) -> list[Place]:
    """Return every place of the postal area, the one most like typed_name first."""
    typed = build_name_keys(typed_name)
    candidates = select_candidates(PIN_CODE_QUERY, MAX_CANDIDATE_COUNT, pin_code=pin_code)
    candidates.sort(key=lambda candidate: score_name(typed, candidate.keys), reverse=True)
    return list(dict.fromkeys(candidate.place for candidate in candidates))


def locate_plus_code(query: str) -> Position | None:
    """A short code needs the name of a nearby place, as in "R3G2+2F Begowal"."""
    text = unquote(query)
    if not (match := PLUS_CODE_PATTERN.search(text)):
        return None
    places = search_by_name(text[match.end() :])
    return decode_plus_code(match[1] + match[2], (places[0].lat, places[0].lon) if places else None)


def search_places(query: str) -> list[Place]:
    """Return the best matches first."""
    if position := parse_coordinates(query) or locate_plus_code(query):
        lat, lon = position
        region = find_region(lat, lon) or Region("", "")
        return [Place(f"{lat:.5f}, {lon:.5f}", region.district, region.state, lat, lon)]
    # A short link holds no position, and is not followed. The text shared with it may name one.
    query = LINK_PATTERN.sub("", query)
    text = romanize_text(query)
    if match := re.search(r"\b(\d{3}) ?(\d{3})\b", text):
        return search_by_pin_code(match[1] + match[2], text.replace(match[0], ""))
    return search_by_name(query)
