"""Plus codes (Open Location Code), which map apps show for a spot without an address."""

import re

ALPHABET = "23456789CFGHJMPQRVWX"
# The size of a cell in degrees after each pair of digits. Further digits refine it below 14 m.
PAIR_RESOLUTIONS = (20, 1, 0.05, 0.0025, 0.000125)
PLUS_CODE_PATTERN = re.compile(
    rf"\b((?:[{ALPHABET}]{{2}}){{2,4}})\+([{ALPHABET}]{{2}})[{ALPHABET}]*\b",
    re.IGNORECASE | re.ASCII,
)

type Position = tuple[float, float]


def decode_axis(digits: str) -> float:
    """Return the centre of the cell in degrees. A short code omits the leading digits."""
    resolutions = PAIR_RESOLUTIONS[-len(digits) :]
    pairs = zip(digits.upper(), resolutions, strict=True)
    return sum(ALPHABET.index(digit) * size for digit, size in pairs) + resolutions[-1] / 2


def decode_plus_code(digits: str, reference: Position | None) -> Position | None:
    """Return the position of digits. A short code repeats, so take the one nearest reference."""
    lat, lon = decode_axis(digits[0::2]) - 90, decode_axis(digits[1::2]) - 180
    if omitted_pair_count := len(PAIR_RESOLUTIONS) - len(digits) // 2:
        if reference is None:
            return None
        period = PAIR_RESOLUTIONS[omitted_pair_count - 1]
        lat += period * round((reference[0] - lat) / period)
        lon += period * round((reference[1] - lon) / period)
    return (lat, lon) if abs(lat) <= 90 and abs(lon) <= 180 else None
