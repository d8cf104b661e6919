"""Place search against geo-tagged villages, and soil suggestions against surveyed profiles."""

import random
from pathlib import Path
from statistics import mean, median
from string import ascii_lowercase

from evaluation.csv_rows import Row, read_rows
from neerbhoomi.gazetteer.places import Place, build_name_keys
from neerbhoomi.gazetteer.regions import find_region
from neerbhoomi.gazetteer.search import search_places
from neerbhoomi.gazetteer.soil import suggest_soil
from neerbhoomi_dev.application import open_temporary_app
from neerbhoomi_dev.builders import load_gazetteer
from neerbhoomi_dev.gazetteer.post_offices import compute_distance_km, get_position
from neerbhoomi_dev.measurements import Measurement


def read_position(row: Row) -> tuple[float, float]:
    return float(row["latitude"]), float(row["longitude"])


def replace_one_letter(name: str, generator: random.Random) -> str:
    index = generator.choice([index for index, letter in enumerate(name) if letter.isalpha()])
    letter = generator.choice(ascii_lowercase.replace(name[index].lower(), ""))
    return name[:index] + letter + name[index + 1 :]


def find_in_first_three(query: str, village: Row) -> Place | None:
    expected = (build_name_keys(village["name"]), village["state"].lower())
    for place in search_places(query)[:3]:
        if (build_name_keys(place.name), place.state.lower()) == expected:
            return place
    return None


def search_villages(villages: list[Row], query_format: str) -> list[Place | None]:
    generator = random.Random(1)
    return [
        find_in_first_three(
            query_format.format(misspelled=replace_one_letter(row["name"], generator), **row), row
        )
        for row in villages
    ]


def compute_found_pct(places: list[Place | None]) -> float:
    return 100 * mean(place is not None for place in places)


def evaluate_search(villages: list[Row]) -> list[Measurement]:
    """The names are unique only within their state, so a bare name can mean another village."""
    exact = search_villages(villages, "{name}, {state}")
    misspelled = search_villages(villages, "{misspelled}, {state}")
    bare_exact = search_villages(villages, "{name}")
    bare_misspelled = search_villages(villages, "{misspelled}")
    errors_km = [
        compute_distance_km(get_position(place), read_position(village)) if place else float("inf")
        for place, village in zip(exact, villages, strict=True)
    ]
    return [
        Measurement("In first three: village, state", compute_found_pct(exact), "%", minimum=95),
        Measurement("  with one letter wrong", compute_found_pct(misspelled), "%", minimum=85),
        Measurement("In first three: village alone", compute_found_pct(bare_exact), "%"),
        Measurement("  with one letter wrong", compute_found_pct(bare_misspelled), "%"),
        Measurement("Median position error", median(errors_km), "km", maximum=1.5),
    ]


def evaluate_soil(sites: list[Row]) -> list[Measurement]:
    regions = [find_region(*read_position(site)) for site in sites]
    soils = [suggest_soil(region) if region else None for region in regions]

    def compute_match_pct(column: str) -> float:
        pairs = zip(soils, sites, strict=True)
        return 100 * mean(soil in site[column].split("|") for soil, site in pairs)

    return [
        Measurement("Soil: expected class", compute_match_pct("expected_classes"), "%"),
        Measurement(
            "Soil: acceptable class", compute_match_pct("acceptable_classes"), "%", minimum=75
        ),
    ]


def evaluate(data_directory: Path) -> list[Measurement]:
    with open_temporary_app():
        load_gazetteer()
        return [
            *evaluate_search(read_rows(data_directory / "gazetteer/village_reference_points.csv")),
            *evaluate_soil(read_rows(data_directory / "soil/evaluation_points.csv")),
        ]
