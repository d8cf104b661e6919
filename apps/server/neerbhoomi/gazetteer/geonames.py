"""The reader of GeoNames' 19-column format, used by IN.txt and cities500.txt."""

import re
from collections.abc import Iterator, Sequence
from pathlib import Path

from anyascii import anyascii
from scipy.spatial import KDTree

from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.regions import VOTER_COUNT, Region, select_majority_region

COLUMN_COUNT = 19
POPULATED_PLACE_CLASS = "P"
# Latin names, leaving out airport codes and machine transliterations; Devanagari; Tamil.
SEARCHABLE_NAME_PATTERN = re.compile(r"[A-Z][a-z][A-Za-z ]+|[\u0900-\u097f ]+|[\u0b80-\u0bff ]+")


def read_indian_rows(path: Path) -> Iterator[list[str]]:
    with path.open(encoding="utf-8-sig") as file:
        for line_number, line in enumerate(file, start=1):
            if not line.strip():
                continue
            columns = line.split("\t")
            if len(columns) != COLUMN_COUNT:
                raise ValueError(
                    f"line {line_number} has {len(columns)} tab-separated columns, not "
                    f"{COLUMN_COUNT}; use IN.txt of the GeoNames dump, not of its postal codes"
                )
            if columns[6] == POPULATED_PLACE_CLASS and columns[8] == "IN":
                yield columns


def read_geonames_places(path: Path, known_places: Sequence[Place]) -> Iterator[Place]:
    """Yield the Indian places in path, each in the district of the nearest known_places."""
    voters = [place for place in known_places if place.is_precise]
    tree = KDTree([(place.lat, place.lon) for place in voters])
    for columns in read_indian_rows(path):
        lat, lon = round(float(columns[4]), 4), round(float(columns[5]), 4)
        _, voter_indices = tree.query((lat, lon), k=VOTER_COUNT)
        region = select_majority_region(
            Region(voters[index].district, voters[index].state) for index in voter_indices
        )
        yield Place(
            name=anyascii(columns[1]),
            district=region.district,
            state=region.state,
            lat=lat,
            lon=lon,
            population=int(columns[14] or 0),
            other_names=tuple(filter(SEARCHABLE_NAME_PATTERN.fullmatch, columns[3].split(","))),
        )
