"""The question that separates a dormant account's owner from a new holder of its number."""

import math
from typing import Literal

from neerbhoomi.accounts.models import User
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.gazetteer.regions import find_region
from neerbhoomi.gazetteer.search import search_places
from neerbhoomi.localization.transliteration import build_phonetic_key

# About 16 km. A village of which only the postal area is known is about 14 km off.
MAX_DISTANCE_DEGREES = 0.15
# More results would let one common name cover much of a state.
ACCEPTED_RESULT_COUNT = 3

type AccountQuestion = Literal["place", "name"]


def list_field_positions(user: User) -> list[tuple[float, float]]:
    return [(field.centroid_lat, field.centroid_lon) for field in list_owned_fields(user)]


def select_question(user: User) -> AccountQuestion:
    """A place is preferred, since caller-ID apps show the name of a number's previous holder."""
    is_in_india = any(find_region(*position) for position in list_field_positions(user))
    return "place" if is_in_india else "name"


def is_correct_answer(user: User, answer: str) -> bool:
    if select_question(user) == "name":
        # The first word is enough, in any script.
        first_word = build_phonetic_key(answer).split()[:1]
        is_similar = bool(first_word) and first_word == build_phonetic_key(user.name).split()[:1]
        return is_similar or answer == user.name
    positions = list_field_positions(user)
    return any(
        math.dist((place.lat, place.lon), position) <= MAX_DISTANCE_DEGREES
        for place in search_places(answer)[:ACCEPTED_RESULT_COUNT]
        for position in positions
    )
