"""Addresses as people write them, such as "gram Begowal tehsil Payal"."""

from functools import cache
from typing import NamedTuple

from neerbhoomi.localization.transliteration import romanize_text

VILLAGE_LABELS = "village vill vpo gram gaon ganv pind mauza गांव गाँव ग्राम मौजा கிராமம் ஊர்"
REGION_LABELS = (
    "tehsil tahsil teh taluk taluka block mandal post po near district distt dist zila jila state "
    "तहसील तालुका ब्लॉक पोस्ट जिला ज़िला राज्य வட்டம் தாலுகா மாவட்டம் அஞ்சல்"
)


class Address(NamedTuple):
    name: str
    regions: tuple[str, ...]


@cache
def romanize_labels(labels: str) -> frozenset[str]:
    return frozenset(romanize_text(labels).split())


def split_address(text: str) -> Address:
    name, *regions = [part.strip() for part in text.split(",") if part.strip()] or [""]
    return Address(name, tuple(regions))


def remove_village_label(name: str) -> str:
    labels = romanize_labels(VILLAGE_LABELS)
    match name.split():
        case [first, *rest] if rest and first in labels:
            return " ".join(rest)
        case [*rest, last] if rest and last in labels:
            return " ".join(rest)
    return name


def parse_address(query: str) -> list[Address]:
    """Return the readings of query, the most literal first: "Gaon" is a part of "Naya Gaon"."""
    text = " , ".join(map(romanize_text, query.split(",")))
    labels = romanize_labels(REGION_LABELS)
    address = split_address(" ".join("," if word in labels else word for word in text.split()))
    readings = [
        split_address(text),
        address,
        address._replace(name=remove_village_label(address.name)),
    ]
    return list(dict.fromkeys(readings))
