"""A place, and the keys by which it is found."""

from typing import NamedTuple

from neerbhoomi.localization.transliteration import build_phonetic_key, romanize_text


class Place(NamedTuple):
    name: str
    district: str
    state: str
    lat: float
    lon: float
    # False where only the postal area is known, which is about 14 km off.
    is_precise: bool = True
    # Empty or 0 where unknown.
    pin_code: str = ""
    population: int = 0
    other_names: tuple[str, ...] = ()


class NameKeys(NamedTuple):
    spelling: str
    phonetic: str


def build_name_keys(name: str) -> NameKeys:
    """Spaces are dropped, since Rae Bareli is also written Raebareli."""
    spelling = romanize_text(name).replace(" ", "")
    return NameKeys(spelling, build_phonetic_key(spelling))
