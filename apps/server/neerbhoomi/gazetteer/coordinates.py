"""Coordinates as people paste them from a map app."""

import re
from urllib.parse import unquote_plus

DECIMAL_PATTERN = re.compile(
    r"(?<![\d.])(-?\d{1,2}\.\d+)\s*°?\s*([NS]?)[\s,;]+(-?\d{1,3}\.\d+)\s*°?\s*([EW]?)",
    re.IGNORECASE,
)
SEXAGESIMAL_PATTERN = re.compile(
    r"""(\d{1,3})°\s*(\d{1,2})['′]\s*(\d{1,2}(?:\.\d+)?)["″]\s*([NSEW])""", re.IGNORECASE
)
# A place link holds its pin after the position of the camera, which can be kilometres away.
PIN_PATTERN = re.compile(r"!3d(-?[\d.]+)!4d(-?[\d.]+)")
CAMERA_PATTERN = re.compile(r"@-?[\d.]+,-?[\d.]+|\bs?ll=-?[\d.]+,-?[\d.]+")


def apply_hemisphere(degrees: float, hemisphere: str) -> float:
    return -degrees if hemisphere.upper() in ("S", "W") else degrees


def parse_angles(text: str) -> tuple[float, float] | None:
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


def parse_coordinates(text: str) -> tuple[float, float] | None:
    """Return the (latitude, longitude) in text. In a map link, the camera's position ranks last."""
    decoded_text = unquote_plus(text)
    if pins := PIN_PATTERN.findall(decoded_text):
        return parse_angles(",".join(pins[-1]))
    return parse_angles(CAMERA_PATTERN.sub("", decoded_text)) or parse_angles(decoded_text)
