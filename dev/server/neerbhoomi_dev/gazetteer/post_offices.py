"""Villages from India Post's directory, positioned with the help of GeoNames' postal file."""

import gzip
import json
import math
import re
from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Iterator
from pathlib import Path
from statistics import median

from neerbhoomi.gazetteer.places import Place, build_name_keys
from neerbhoomi.prices.quotes import KM_PER_DEGREE

OFFICE_SUFFIX_PATTERN = re.compile(
    r"\b(?:N\.?D\.?)?(?:[BSH]\.? ?O|G\.?P\.?O)\b\.?|\(.*?(?:\)|$)", re.I
)
VILLAGE_ACCURACY = "4"
# A position that more rows share is that of a postal area, not of a village.
MAX_GEONAMES_SHARE_COUNT = 4
MAX_OFFICE_SHARE_COUNT = 2
MAX_DISTRICT_DISTANCE_KM = 100
MAX_POSTAL_AREA_DISTANCE_KM = 25

type Position = tuple[float, float]


def get_position(place: Place) -> Position:
    return place.lat, place.lon


def compute_distance_km(first: Position, second: Position) -> float:
    east_degrees = (first[1] - second[1]) * math.cos(math.radians(first[0]))
    return KM_PER_DEGREE * math.hypot(first[0] - second[0], east_degrees)


def format_region_name(name: str) -> str:
    title = name.title().removeprefix("The ").replace(" And ", " and ")
    return re.sub(r"\b(Ntr|Spsr)\b", lambda match: match[0].upper(), title)


def read_offices(path: Path) -> Iterator[Place]:
    for row in json.loads(gzip.decompress(path.read_bytes())):
        name = " ".join(OFFICE_SUFFIX_PATTERN.sub(" ", row["o"]).split()).strip(" .,-")
        if name and row["s"] != "NA":
            # Some rows swap the two; in India the latitude is always the smaller.
            lat, lon = sorted((row["a"] or 0, row["n"] or 0))
            yield Place(
                name=name.title() if name.isupper() or name.islower() else name,
                district=format_region_name(row["i"]),
                state=format_region_name(row["s"]),
                lat=lat,
                lon=lon,
                pin_code=row["p"],
            )


def read_postal_positions(path: Path) -> dict[tuple[str, str], tuple[Position, bool]]:
    """Return (position, is_precise) by PIN code and spelling key."""
    rows = [line.split("\t") for line in path.read_text(encoding="utf-8").splitlines()]
    share_counts = Counter((row[9], row[10]) for row in rows)
    return {
        (row[1], build_name_keys(OFFICE_SUFFIX_PATTERN.sub(" ", row[2])).spelling): (
            (float(row[9]), float(row[10])),
            row[11] == VILLAGE_ACCURACY
            and share_counts[row[9], row[10]] <= MAX_GEONAMES_SHARE_COUNT,
        )
        for row in rows
    }


def compute_median_positions(
    offices: list[Place], get_group: Callable[[Place], Hashable]
) -> dict[Hashable, Position]:
    positions_by_group: dict[Hashable, set[Position]] = defaultdict(set)
    for office in offices:
        positions_by_group[get_group(office)].add(get_position(office))
    return {
        group: (median(lat for lat, _ in positions), median(lon for _, lon in positions))
        for group, positions in positions_by_group.items()
    }


def select_plausible_offices(offices: list[Place]) -> list[Place]:
    """Return the offices whose own position is in India and near their district."""
    located = [office for office in offices if 6 <= office.lat <= 37.5 and 68 <= office.lon <= 97.5]
    centres = compute_median_positions(located, lambda office: (office.state, office.district))
    return [
        office
        for office in located
        if compute_distance_km(get_position(office), centres[office.state, office.district])
        <= MAX_DISTRICT_DISTANCE_KM
    ]


def build_villages(offices_path: Path, postal_path: Path) -> Iterator[Place]:
    """Yield each office at the most reliable of the positions that the two files give."""
    offices = list(read_offices(offices_path))
    postal_positions = read_postal_positions(postal_path)
    plausible_offices = select_plausible_offices(offices)
    area_centres = compute_median_positions(plausible_offices, lambda office: office.pin_code)
    share_counts = Counter(map(get_position, offices))
    precise_offices = {
        office
        for office in plausible_offices
        if share_counts[get_position(office)] <= MAX_OFFICE_SHARE_COUNT
        and compute_distance_km(get_position(office), area_centres[office.pin_code])
        <= MAX_POSTAL_AREA_DISTANCE_KM
    }

    for office in offices:
        postal_key = (office.pin_code, build_name_keys(office.name).spelling)
        position, is_precise = postal_positions.get(postal_key, (None, False))
        if not is_precise and office in precise_offices:
            position, is_precise = get_position(office), True
        elif not is_precise:
            position = area_centres.get(office.pin_code, position)
        if position:
            lat, lon = position
            yield office._replace(lat=round(lat, 4), lon=round(lon, 4), is_precise=is_precise)
