"""The two scales on which probes report moisture. Every rule works on the volumetric one."""

from collections.abc import Sequence
from datetime import timedelta

from neerbhoomi.sensors.models import SensorScale
from neerbhoomi.sensors.screening import Reading

# A relative probe reads about 100 in saturated soil, which holds about 40 % of water. The true
# gain differs by soil, but a filter does not learn it reliably; calibration removes the offset.
RELATIVE_GAIN = 2.5
SCALES_BY_NAME_PREFIX = {
    "flower care": SensorScale.VOLUMETRIC,
    "b-parasite": SensorScale.RELATIVE,
    # The name that a b-parasite advertises.
    "prst": SensorScale.RELATIVE,
}
# The porosity of heavy clay.
MAX_POROSITY_PCT = 60
# Distinct values over hours tell a relative probe from a stuck one, or one in a glass of water.
MIN_DISTINCT_VALUE_COUNT = 3
MIN_EVIDENCE_DURATION = timedelta(hours=6)


def convert_to_volumetric(reported_pct: float, scale: SensorScale | None) -> float:
    return round(reported_pct / RELATIVE_GAIN, 2) if scale is SensorScale.RELATIVE else reported_pct


def detect_scale_by_name(name: str) -> SensorScale | None:
    prefix = next(filter(name.casefold().startswith, SCALES_BY_NAME_PREFIX), None)
    return SCALES_BY_NAME_PREFIX[prefix] if prefix else None


def detect_scale_by_readings(readings: Sequence[Reading]) -> SensorScale | None:
    """Return RELATIVE if readings, which are in time order, exceed what any soil can hold."""
    high_readings = [reading for reading in readings if reading.moisture_pct > MAX_POROSITY_PCT]
    if len({reading.moisture_pct for reading in high_readings}) < MIN_DISTINCT_VALUE_COUNT:
        return None
    is_lasting = high_readings[-1].at - high_readings[0].at >= MIN_EVIDENCE_DURATION
    return SensorScale.RELATIVE if is_lasting else None
