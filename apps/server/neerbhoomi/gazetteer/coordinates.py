"""Coordinates as people paste them from a map app."""

import re

DECIMAL_PATTERN = re.compile(
    r"(?<![\d.])(-?\d{1,2}\.\d+)\s*°?\s*([NS]?)[\s,;]+(-?\d{1,3}\.\d+)\s*°?\s*([EW]?)",
    re.IGNORECASE,
)
SEXAGESIMAL_PATTERN = re.compile(
    r"""(\d{1,3})°\s*(\d{1,2})['′]\s*(\d{1,2}(?:\.\d+)?)["″]\s*([NSEW])""", re.IGNORECASE
)


def apply_hemisphere(degrees: float, hemisphere: str) -> float:
    return -degrees if hemisphere.upper() in ("S", "W") else degrees


def parse_coordinates(text: str) -> tuple[float, float] | None:
    """Return the (latitude, longitude) in text, which can be a map link."""
    if len(angles := SEXAGESIMAL_PATTERN.findall(text)) == 2:
        lat, lon = (
            apply_hemisphere(int(degrees) + int(minutes) / 60 + float(seconds) / 3600, hemisphere)
            for degrees, minutes, seconds, hemisphere in angles
        )
    elif match := DECIMAL_PATTERN.search(text):
        lat = apply_hemisphere(float(match[1]), match[2])
        lon = apply_hemisphere(float(match[3]), match[4])
    else:
        return None
    return (lat, lon) if abs(lat) <= 90 and abs(lon) <= 180 else None
