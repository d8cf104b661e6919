"""The reader of GeoNames' 19-column format, used by IN.txt and cities500.txt."""

import re
import zipfile
import zlib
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


def find_text_file(path: Path) -> Path | zipfile.Path:
    """Return path, or the table inside it if it is an archive such as IN.zip."""
    if not zipfile.is_zipfile(path):
        return path
    members = [item for item in zipfile.Path(path).glob("*.txt") if item.name != "readme.txt"]
    if len(members) != 1:
        raise ValueError(f"the archive has {len(members)} .txt files beside readme.txt, expected 1")
    return members[0]


def unquote_cell(cell: str) -> str:
    """Undo a spreadsheet's quoting. GeoNames has none, so a name can start with a lone quote."""
    cell = cell.replace("\0", "").strip()
    return cell[1:-1].replace('""', '"') if cell.startswith('"') and cell.endswith('"') else cell


def parse_place(line: str) -> Place | None:
    """Return the place of line without its region, or None unless it is a settlement in India."""
    columns = list(map(unquote_cell, line.split("\t")))
    if len(columns) < COLUMN_COUNT or any(columns[COLUMN_COUNT:]):
        raise ValueError(
            f"has {len(columns)} tab-separated columns, not {COLUMN_COUNT}; "
            "use IN.zip of the GeoNames dump, not of its postal codes"
        )
    if columns[6] != POPULATED_PLACE_CLASS or columns[8] != "IN":
        return None
    if not columns[1]:
        raise ValueError("has no name")
    try:
        lat, lon, population = float(columns[4]), float(columns[5]), int(columns[14] or 0)
    except ValueError as error:
        raise ValueError(f"has an invalid position or population: {error}") from None
    if not (abs(lat) <= 90 and abs(lon) <= 180):
        raise ValueError(f"has the position {lat}, {lon}, which is out of range")
    return Place(
        name=anyascii(columns[1]),
        district="",
        state="",
        lat=round(lat, 4),
        lon=round(lon, 4),
        population=population,
        other_names=tuple(filter(SEARCHABLE_NAME_PATTERN.fullmatch, columns[3].split(","))),
    )


def read_indian_places(path: Path) -> list[Place]:
    """Return at least one place, or raise ValueError with the cause."""
    try:
        text = find_text_file(path).read_text(encoding="utf-8-sig")
    except (UnicodeDecodeError, zipfile.BadZipFile, zlib.error):
        raise ValueError("the file is neither UTF-8 text nor a complete ZIP archive") from None
    places = []
    for line_number, line in enumerate(text.split("\n"), start=1):
        try:
            if line.strip() and (place := parse_place(line)):
                places.append(place)
        except ValueError as error:
            raise ValueError(f"line {line_number} {error}") from None
    if not places:
        raise ValueError("no line has the feature class P and the country code IN")
    return places


def read_geonames_places(path: Path, known_places: Sequence[Place]) -> Iterator[Place]:
    """Yield the Indian places in path, each in the district of the nearest known_places."""
    voters = [place for place in known_places if place.is_precise]
    tree = KDTree([(place.lat, place.lon) for place in voters])
    for place in read_indian_places(path):
        _, voter_indices = tree.query((place.lat, place.lon), k=VOTER_COUNT)
        region = select_majority_region(
            Region(voters[index].district, voters[index].state) for index in voter_indices
        )
        yield place._replace(district=region.district, state=region.state)
