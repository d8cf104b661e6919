"""The gazetteer file that ships with the server. docs/data-credits.md names its sources."""

import csv
import lzma
from collections.abc import Iterable, Iterator
from pathlib import Path

from neerbhoomi.gazetteer.places import Place

BUNDLE_PATH = Path(__file__).parent / "data" / "places.csv.xz"
BUNDLE_SOURCE = "bundle"


def write_bundled_places(places: Iterable[Place]) -> None:
    with lzma.open(BUNDLE_PATH, "wt", encoding="utf-8", newline="") as file:
        csv.writer(file).writerows((*place[:-1], *place.other_names) for place in places)


def read_bundled_places() -> Iterator[Place]:
    with lzma.open(BUNDLE_PATH, "rt", encoding="utf-8", newline="") as file:
        for row in csv.reader(file):
            name, district, state, lat, lon, is_precise, pin_code, population, *other_names = row
            yield Place(
                name=name,
                district=district,
                state=state,
                lat=float(lat),
                lon=float(lon),
                is_precise=is_precise == "True",
                pin_code=pin_code,
                population=int(population),
                other_names=tuple(other_names),
            )
