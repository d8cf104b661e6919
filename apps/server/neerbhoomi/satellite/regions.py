"""Where in a field a set of zones lies, in words that a farmer can walk to."""

import math
from collections.abc import Collection, Sequence
from enum import StrEnum

import numpy as np

from neerbhoomi.fields.models import Zone
from neerbhoomi.localization import Language, translate

WHOLE_FIELD_FRACTION = 0.9
MOST_OF_FIELD_FRACTION = 0.6
# Distances are in units of half the field's extent.
MAX_CENTRE_OFFSET = 0.3
MAX_CENTRE_SPREAD = 0.6
MAX_SPREAD = 0.8


class FieldRegion(StrEnum):
    """The first eight are in compass order."""

    NORTH = "north"
    NORTH_EAST = "north_east"
    EAST = "east"
    SOUTH_EAST = "south_east"
    SOUTH = "south"
    SOUTH_WEST = "south_west"
    WEST = "west"
    NORTH_WEST = "north_west"
    CENTRE = "centre"
    SCATTERED = "scattered"
    MOST = "most"
    WHOLE = "whole"


COMPASS_REGIONS = list(FieldRegion)[:8]


def locate_zones(zones: Sequence[Zone], zone_ids: Collection[int]) -> FieldRegion:
    """Return the region that zone_ids occupy among zones, which are all zones of a season."""
    if not zone_ids:
        raise ValueError("zone_ids is empty")
    selection = list(zone_ids)
    areas = np.array([zone["area_ha"] for zone in zones])
    fraction = areas[selection].sum() / areas.sum()
    if fraction >= WHOLE_FIELD_FRACTION:
        return FieldRegion.WHOLE
    if fraction >= MOST_OF_FIELD_FRACTION:
        return FieldRegion.MOST

    vertices = np.concatenate([zone["polygon"]["coordinates"][0] for zone in zones])
    centres = np.array([(zone["lon"], zone["lat"]) for zone in zones])
    field_centre = np.average(centres, axis=0, weights=areas)
    positions = (centres[selection] - field_centre) / (np.ptp(vertices, axis=0) / 2)
    east, north = np.average(positions, axis=0, weights=areas[selection])
    spread = np.average(np.linalg.norm(positions - (east, north), axis=1), weights=areas[selection])
    if math.hypot(east, north) < MAX_CENTRE_OFFSET:
        return FieldRegion.CENTRE if spread <= MAX_CENTRE_SPREAD else FieldRegion.SCATTERED
    if spread > MAX_SPREAD:
        return FieldRegion.SCATTERED
    return COMPASS_REGIONS[round(math.degrees(math.atan2(east, north)) / 45)]


def format_region(language: Language, region: FieldRegion) -> str:
    """Return region as a subject: "the north-east corner"."""
    return translate(language, f"regions.{region}.name")


def format_region_locative(language: Language, region: FieldRegion) -> str:
    """Return "in the north-east corner". Hindi and Tamil inflect the noun for it."""
    return translate(language, f"regions.{region}.locative")
