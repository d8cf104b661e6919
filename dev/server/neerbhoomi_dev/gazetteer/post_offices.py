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
from neerbhoomi.gazetteer.regions import Region, select_majority_region
from neerbhoomi.prices.quotes import KM_PER_DEGREE

OFFICE_SUFFIX_PATTERN = re.compile(
    r"\b(?:N\.?D\.?)?(?:[BSH]\.? ?O|G\.?P\.?O)\b\.?|\(.*?(?:\)|$)", re.I
)
# In "Rampur SO Ludhiana", the words after the office type tell offices of one name apart.
QUALIFIER_PATTERN = re.compile(r"(?<=\w) +[BSH]\.?O\b.*")
# A district's main PIN prefixes each hold at least this fraction of its offices.
MIN_PREFIX_FRACTION = 0.1
# A postal area further than this from those of the main prefixes does not straddle the border.
MAX_BORDER_DISTANCE_KM = 35
# More offices than this under one prefix are a remote part of the district, not a typing error.
MAX_OUTLIER_COUNT = 5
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


def remove_office_type(name: str) -> str:
    words = OFFICE_SUFFIX_PATTERN.sub(" ", QUALIFIER_PATTERN.sub("", name)).split()
    return " ".join(words).strip(" .,-")


def read_offices(path: Path) -> Iterator[Place]:
    for row in json.loads(gzip.decompress(path.read_bytes())):
        name = remove_office_type(row["o"])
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
        (row[1], build_name_keys(remove_office_type(row[2])).spelling): (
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


def is_in_india(office: Place) -> bool:
    return 6 <= office.lat <= 37.5 and 68 <= office.lon <= 97.5


def find_district_outliers(offices: list[Place]) -> Iterator[Place]:
    """Yield the offices whose postal area is far from the rest of their listed district."""
    located = list(filter(is_in_india, offices))
    centres = compute_median_positions(located, lambda office: office.pin_code)
    offices_by_region = defaultdict(list)
    for office in offices:
        if office.pin_code in centres:
            offices_by_region[office.district, office.state].append(office)

    for members in offices_by_region.values():
        counts = Counter(office.pin_code[:3] for office in members)
        main_centres = {
            centres[office.pin_code]
            for office in members
            if counts[office.pin_code[:3]] >= MIN_PREFIX_FRACTION * len(members)
        }
        for office in members:
            if counts[office.pin_code[:3]] <= MAX_OUTLIER_COUNT and all(
                compute_distance_km(centres[office.pin_code], centre) > MAX_BORDER_DISTANCE_KM
                for centre in main_centres
            ):
                yield office


def correct_districts(offices: list[Place]) -> Iterator[Place]:
    """Give each outlier the district of most offices whose PIN differs only in its last digit."""
    outliers = set(find_district_outliers(offices))
    regions_by_prefix = defaultdict(list)
    for office in offices:
        if office not in outliers:
            regions_by_prefix[office.pin_code[:5]].append(Region(office.district, office.state))
    for office in offices:
        if office in outliers and (regions := regions_by_prefix[office.pin_code[:5]]):
            district, state = select_majority_region(regions)
            yield office._replace(district=district, state=state)
        else:
            yield office


def select_plausible_offices(offices: list[Place]) -> list[Place]:
    """Return the offices whose own position is in India and near their district."""
    located = list(filter(is_in_india, offices))
    centres = compute_median_positions(located, lambda office: (office.state, office.district))
    return [
        office
        for office in located
        if compute_distance_km(get_position(office), centres[office.state, office.district])
        <= MAX_DISTRICT_DISTANCE_KM
    ]


def build_villages(offices_path: Path, postal_path: Path) -> Iterator[Place]:
    """Yield each office at the most reliable of the positions that the two files give."""
    offices = list(correct_districts(list(read_offices(offices_path))))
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
